import { findUnique, listIntegers } from '../search';

const CANDIDATES = listIntegers(1, 5000);

/** The only positive integer that passes `predicate`. */
export function findUnknown(predicate) {
  return findUnique(CANDIDATES, predicate);
}

/** The least positive integer that passes `predicate`. */
export function findLeast(predicate) {
  return CANDIDATES.find(predicate);
}

export function addRepeatedly(addend, count) {
  return Array(count)
    .fill(addend)
    .reduce((total, value) => total + value);
}
