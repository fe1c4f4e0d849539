import { isClose } from '../evaluate';
import { findUnique, listIntegers } from '../search';

export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

export function findMaximum(items, getValue) {
  const maximum = Math.max(...items.map(getValue));
  return findUnique(items, item => isClose(getValue(item), maximum));
}

/** The only integer from 1 to `maximum` that `compute` maps to `expected`. */
export function searchInput(compute, expected, maximum = 360) {
  return findUnique(listIntegers(1, maximum), input =>
    isClose(compute(input), expected),
  );
}

export function assertClose(actual, expected) {
  if (!isClose(actual, expected)) {
    throw new Error(
      `Expected the stated value ${expected}, measured ${actual}`,
    );
  }
}

/** Simpson's rule, which is exact for polynomials up to degree 3. */
export function integratePolynomial(polynomial, start, end) {
  const midpoint = (start + end) / 2;
  return (
    ((end - start) / 6) *
    (polynomial(start) + 4 * polynomial(midpoint) + polynomial(end))
  );
}

export function listPermutations(items) {
  if (items.length === 0) {
    return [[]];
  }
  return items.flatMap((item, index) =>
    listPermutations(items.filter((_, other) => other !== index)).map(rest => [
      item,
      ...rest,
    ]),
  );
}
