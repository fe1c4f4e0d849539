import { findPositiveInput } from '../bisection';
import { evaluate, isSatisfied } from '../evaluate';
import { findLowestTerms } from '../integers';
import { findUnique, substituteNumbers } from '../search';

export function solveDisplayBox({ display }) {
  const [left, right] = display.items;
  return findPositiveInput(
    box => evaluate(left, { box }) / evaluate(right, { box }),
    1,
  );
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
