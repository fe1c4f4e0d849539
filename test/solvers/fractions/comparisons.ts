import { solveComparison, solveSign } from '../comparisons';
import { evaluate } from '../evaluate';
import { findLowestTerms, isCloseToInteger } from '../integers';
import { listIntegers } from '../search';
import { evaluateInBaseUnits } from '../units';
import { solveDisplayBox } from './equations';

export function solveUnlikeComparison(view) {
  if (view.form !== 'leastCommonDenominator') {
    return solveComparison(view);
  }
  return listIntegers(1, 200).find(candidate =>
    view.numbers.every(value => isCloseToInteger(value * candidate)),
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
