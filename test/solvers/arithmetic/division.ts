import { collectNumbers } from '../evaluate';
import { divideBySubtraction } from '../integers';
import { findUnique, listIntegers } from '../search';

const PLACE_NAMES = ['Ones', 'Tens', 'Hundreds', 'Thousands'];

export function solveQuotientAndRemainder({ display }) {
  const [dividend, divisor] = collectNumbers(display);
  return divideBySubtraction(dividend, divisor);
}

export function solveDivisionStory({ numbers: [total, groupSize] }) {
  return divideBySubtraction(total, groupSize);
}

export function solveDividend({ display }) {
  const [divisor, ...expected] = collectNumbers(display);
  return findUnique(listIntegers(0, 100), dividend =>
    divideBySubtraction(dividend, divisor).every(
      (value, index) => value === expected[index],
    ),
  );
}

export function solveLargestRemainder({ numbers: [divisor] }) {
  return Math.max(...listIntegers(0, 100).map(dividend => dividend % divisor));
}

export function solveFirstQuotientPlace(view) {
  const [quotient] = solveQuotientAndRemainder(view);
  return PLACE_NAMES[String(quotient).length - 1];
}
