import { evaluate, isClose, isSatisfied } from '../evaluate';
import { findUnique, listIntegers, substituteNumbers } from '../search';

const BISECTION_COUNT = 120;
const MAX_RATIO_TERM = 150;

/** The positive input at which the monotonic function `compute` equals `target`, by bisection. */
export function findPositiveInput(compute, target) {
  let [low, high] = [1e-13, 1e9];
  const isIncreasing = compute(low) < compute(high);
  for (let count = 0; count < BISECTION_COUNT; count++) {
    const middle = (low + high) / 2;
    const isBelowTarget = compute(middle) < target;
    [low, high] =
      isBelowTarget === isIncreasing ? [middle, high] : [low, middle];
  }
  if (!isClose(compute(low), target)) {
    throw new Error(`No positive input gives target ${target}`);
  }
  return low;
}

export function solveDisplayBox({ display }) {
  const [left, right] = display.items;
  return findPositiveInput(
    box => evaluate(left, { box }) / evaluate(right, { box }),
    1,
  );
}

/** The least positive integers whose quotient is `value`. */
export function findLowestTerms(value) {
  const denominator = listIntegers(1, MAX_RATIO_TERM).find(candidate =>
    isClose(value * candidate, Math.round(value * candidate)),
  );
  return [Math.round(value * denominator), denominator];
}

export function solveSimplestRatio({ display, numbers: [first, second] }) {
  return findLowestTerms(display ? evaluate(display.items[0]) : first / second);
}

export function solveFractionAsDivision(view) {
  const { form, display, numbers } = view;
  if (form === 'equalShare') {
    const [total, shareCount] = numbers;
    return findPositiveInput(share => share * shareCount, total);
  }
  if (form === 'writeDivision') {
    const { numerator, denominator } = display.items[0];
    const terms = [evaluate(numerator), evaluate(denominator)];
    return findUnique([terms, [...terms].reverse()], filling =>
      isSatisfied(substituteNumbers(display, filling)),
    );
  }
  return solveDisplayBox(view);
}

export function solveReciprocal(view) {
  return view.display
    ? solveDisplayBox(view)
    : findPositiveInput(factor => factor * view.numbers[0], 1);
}
