import { compareValues } from './evaluate';
import { findMaximum } from './search';
import { evaluateInBaseUnits } from './units';

const MINIMUM_PATTERN = /smallest|shortest|lightest|least|fewer|fewest/;

/** The item with the greatest or least value, whichever `text` asks for. */
export function findExtremeItem(text, items, getValue) {
  const sign = MINIMUM_PATTERN.test(text) ? -1 : 1;
  return findMaximum(items, item => sign * getValue(item));
}

export function acceptExtremeChoice({ text, choices }, getValue) {
  const extreme = findExtremeItem(text, choices, getValue);
  return choice => choice === extreme;
}

export function solveExtremeNumber(view) {
  return acceptExtremeChoice(view, choice => choice.value);
}

export function solveSign({ display }) {
  const [left, right] = display.items.map(item => evaluateInBaseUnits(item));
  return choice => compareValues(left, choice.text, right);
}

/** Covers the sign in the circle, the greatest or least option, and the option within stated bounds. */
export function solveComparison(view) {
  const { text, display, numbers } = view;
  if (display) {
    return solveSign(view);
  }
  if (/greatest|least/.test(text)) {
    return solveExtremeNumber(view);
  }
  const predicates = {
    between: ({ value }) => numbers[0] <= value && value <= numbers[1],
    'greater than': ({ value }) => compareValues(value, '>', numbers[0]),
    'less than': ({ value }) => compareValues(value, '<', numbers[0]),
  };
  return predicates[Object.keys(predicates).find(key => text.includes(key))];
}
