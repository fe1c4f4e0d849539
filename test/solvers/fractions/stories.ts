import { findPositiveInput } from '../bisection';
import { evaluate } from '../evaluate';
import { solveDisplayBox } from './equations';

/** The answer is the factor that takes the second number of the story back to the first. */
export function solveDivision(view) {
  const [dividend, divisor] = view.numbers;
  return view.display
    ? solveDisplayBox(view)
    : findPositiveInput(quotient => quotient * divisor, dividend);
}

export function solveMultiplication(view) {
  const [first, second] = view.numbers;
  return view.display
    ? solveDisplayBox(view)
    : findPositiveInput(product => product / second, first);
}

export function solvePercentOfNumber({ form, values }) {
  if (form === 'findPercent') {
    const [whole, part] = values.map(value => evaluate(value));
    return findPositiveInput(percent => (whole * percent) / 100, part);
  }
  const rate = evaluate(values.find(({ symbol }) => symbol === '%'));
  const whole = evaluate(values.find(({ symbol }) => symbol !== '%'));
  return findPositiveInput(part => part / whole, rate);
}
