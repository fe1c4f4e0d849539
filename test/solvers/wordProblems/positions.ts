import { createFormSolver } from '../forms';
import { addRepeatedly } from '../integers';
import { listIntegers } from '../search';
import { findLeastInteger } from './unknowns';

export const solveQueue = createFormSolver({
  countBehind: ({ numbers: [total, position] }) =>
    listIntegers(1, total).filter(other => other > position).length,
  countBetween: ({ numbers: [first, second] }) =>
    listIntegers(1, second).filter(
      position => position > first && position < second,
    ).length,
  totalFromNeighbors: ({ numbers: [aheadCount, behindCount] }) =>
    [...Array(aheadCount), 'child', ...Array(behindCount)].length,
  totalFromPositions: ({ numbers: [frontPosition, backPosition] }) =>
    findLeastInteger(
      total => listIntegers(1, total).at(-backPosition) === frontPosition,
    ),
});

/** Places an object at each multiple of `spacing`, then applies the end rule in `text`. */
function countObjects(text, spacing, length) {
  if (length % spacing !== 0) {
    return NaN;
  }
  const offsets = listIntegers(0, length).filter(
    offset => offset % spacing === 0,
  );
  if (text.includes('all around')) {
    return new Set(offsets.map(offset => offset % length)).size;
  }
  if (text.includes('gap at both ends')) {
    return offsets.slice(1, -1).length;
  }
  return text.includes('each end') ? offsets.length : offsets.slice(1).length;
}

export function solveIntervals({ form, text, numbers: [spacing, given] }) {
  if (form === 'intervalTime') {
    return addRepeatedly(0, spacing, listIntegers(2, given).length);
  }
  return text.includes('How many')
    ? countObjects(text, spacing, given)
    : findLeastInteger(length => countObjects(text, spacing, length) === given);
}
