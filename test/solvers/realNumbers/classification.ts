import { evaluate } from '../evaluate';
import { isCloseToInteger } from '../integers';
import { listIntegers } from '../search';
import { evaluateDisplay } from './calculations';

const MAX_DENOMINATOR = 1000;
const MAX_QUOTIENT_DIGITS = 20;

/** Runs long division and reports whether the remainder reaches 0. */
function isTerminating({ numerator, denominator }) {
  let remainder = evaluate(numerator);
  for (let count = 0; count < MAX_QUOTIENT_DIGITS; count++) {
    remainder = (remainder * 10) % evaluate(denominator);
  }
  return remainder === 0;
}

export function solveRepeatingDecimal(view) {
  switch (view.form) {
    case 'chooseTerminating':
      return ({ expression }) => isTerminating(expression);
    case 'chooseRepeating':
      return ({ expression }) => !isTerminating(expression);
    case 'toRepeatingDecimal':
      return view.numbers[0];
    default:
      return evaluateDisplay(view);
  }
}

/** A written decimal is rational. Any other value is rational when a small multiple of it is an integer. */
function isRational(node) {
  const value = evaluate(node);
  return (
    node.kind === 'number' ||
    listIntegers(1, MAX_DENOMINATOR).some(denominator =>
      isCloseToInteger(value * denominator),
    )
  );
}

export function solveRationality({ text, display }) {
  if (display) {
    return display.items.filter(item => !isRational(item)).length;
  }
  return ({ expression }) =>
    isRational(expression) !== text.includes('irrational');
}
