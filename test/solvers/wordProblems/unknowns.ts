import { findUnique, listIntegers } from '../search';

const CANDIDATES = listIntegers(1, 5000);

/** The only positive integer that passes `predicate`. */
export function findUnknown(predicate) {
  return findUnique(CANDIDATES, predicate);
}

/** The least positive integer that passes `predicate`. */
export function findLeastInteger(predicate) {
  return CANDIDATES.find(predicate);
}
