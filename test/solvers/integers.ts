import { isClose } from './evaluate';
import { listIntegers } from './search';

export function isCloseToInteger(value) {
  return isClose(value, Math.round(value));
}

/** The numerator and denominator of `value` in lowest terms. */
export function findLowestTerms(value) {
  const denominator = listIntegers(1, 200).find(candidate =>
    isCloseToInteger(value * candidate),
  );
  return [Math.round(value * denominator), denominator];
}

export function addRepeatedly(start, increment, count) {
  return listIntegers(1, count).reduce(total => total + increment, start);
}

export function divideBySubtraction(dividend, divisor) {
  let [quotient, remainder] = [0, dividend];
  while (remainder >= divisor) {
    remainder -= divisor;
    quotient += 1;
  }
  return [quotient, remainder];
}
