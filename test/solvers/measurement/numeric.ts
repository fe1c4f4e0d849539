import { isClose } from '../evaluate';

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
