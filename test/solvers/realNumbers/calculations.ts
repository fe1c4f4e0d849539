import { findPositiveInput } from '../bisection';
import { collectNumbers, evaluate, isClose } from '../evaluate';
import { findUnique, listIntegers, searchBox } from '../search';

/** Evaluates a bare expression, or the side of an equation that is left of its box. */
export function evaluateDisplay({ display }) {
  return evaluate(display.kind === 'relation' ? display.items[0] : display);
}

export function solvePower(view) {
  const { form, display } = view;
  if (form === 'missingExponent') {
    return searchBox(display, -9, 12);
  }
  if (form === 'writeAsPower') {
    const [base] = collectNumbers(display);
    const exponent = findUnique(listIntegers(1, 12), candidate =>
      isClose(base ** candidate, evaluate(display)),
    );
    return [base, exponent];
  }
  return evaluateDisplay(view);
}

export function solveRoot(view) {
  if (view.display) {
    return evaluateDisplay(view);
  }
  const root = findPositiveInput(value => value * value, view.numbers[0]);
  return [root, -root];
}

export function solveScientificNotation(view) {
  const value = evaluateDisplay(view);
  return view.form === 'toStandardForm'
    ? value
    : value.toExponential(8).split('e').map(Number);
}
