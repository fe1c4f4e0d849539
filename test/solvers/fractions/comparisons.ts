import { compareValues, evaluate, isClose } from '../evaluate';
import { listIntegers } from '../search';
import { evaluateInBaseUnits } from '../units';
import { findLowestTerms, solveDisplayBox } from './equations';

export function solveSign({ display }) {
  const [left, right] = display.items.map(item => evaluate(item));
  return ({ text }) => compareValues(left, text, right);
}

/** Covers the sign in the circle, the greatest or least option, and the option within stated bounds. */
export function solveComparison(view) {
  const { text, display, choices, numbers } = view;
  if (display) {
    return solveSign(view);
  }
  const values = choices.map(({ value }) => value);
  const predicates = {
    greatest: ({ value }) => isClose(value, Math.max(...values)),
    least: ({ value }) => isClose(value, Math.min(...values)),
    between: ({ value }) => numbers[0] <= value && value <= numbers[1],
    'greater than': ({ value }) => compareValues(value, '>', numbers[0]),
    'less than': ({ value }) => compareValues(value, '<', numbers[0]),
  };
  return predicates[Object.keys(predicates).find(key => text.includes(key))];
}

export function solveUnlikeComparison(view) {
  if (view.form !== 'leastCommonDenominator') {
    return solveComparison(view);
  }
  return listIntegers(1, 200).find(candidate =>
    view.numbers.every(value =>
      isClose(value * candidate, Math.round(value * candidate)),
    ),
  );
}

export function solveEquivalentFraction(view) {
  return view.choices ? view.numbers[0] : solveDisplayBox(view);
}

export function solveFractionOrDecimal(view) {
  return view.choices ? solveSign(view) : solveDisplayBox(view);
}

export function solveLowestTerms(view) {
  if (view.choices) {
    return ({ value, expression }) =>
      findLowestTerms(value)[1] === evaluate(expression.denominator);
  }
  if (view.display) {
    return solveDisplayBox(view);
  }
  const [whole, part] = view.values.map(value => evaluateInBaseUnits(value));
  return part / whole;
}
