import {
  algebra,
  createRange,
  findGcd,
  joinValues,
  math,
  sumNumbers,
  type Expression,
  type Random,
  type Value,
} from '../../authoring';

/** Integer coefficients, highest power first: [2, 0, -3] is 2x² − 3. */
export type Polynomial = readonly number[];

/** Exponents by variable name. */
export type Exponents = Readonly<Record<string, number>>;

const MAX_COEFFICIENT = 20;

export function hasSmallCoefficients(polynomial: Polynomial): boolean {
  return polynomial.every(
    coefficient => Math.abs(coefficient) <= MAX_COEFFICIENT,
  );
}

/** Adds signed terms without calculating: 3x and −2 give 3x − 2. */
export function joinTerms(terms: readonly Value[]): Expression {
  return algebra`${joinValues(terms, '+')}`;
}

export function writeMonomial(
  coefficient: Value,
  exponents: Exponents,
): Expression {
  const powers = Object.entries(exponents)
    .filter(([, exponent]) => exponent !== 0)
    .map(([variable, exponent]) => math`${variable}^${exponent}`);
  return algebra`${joinValues([coefficient, ...powers], '')}`;
}

export function listTerms(
  polynomial: Polynomial,
  variable = 'x',
): Expression[] {
  return polynomial.map((coefficient, index) =>
    writeMonomial(coefficient, { [variable]: polynomial.length - 1 - index }),
  );
}

export function writePolynomial(
  polynomial: Polynomial,
  variable = 'x',
): Expression {
  return joinTerms(listTerms(polynomial, variable));
}

/** The factors side by side, as 2(x + 1)(x − 3). A monomial factor must come first. */
export function writeProduct(
  factors: readonly Polynomial[],
  variable = 'x',
): Expression {
  return algebra`${joinValues(
    factors.map(factor => writePolynomial(factor, variable)),
    '',
  )}`;
}

export function scalePolynomial(
  polynomial: Polynomial,
  multiplier: number,
): number[] {
  return polynomial.map(coefficient => coefficient * multiplier);
}

/** `left` and `right` must have the same length. */
export function addPolynomials(left: Polynomial, right: Polynomial): number[] {
  return left.map((coefficient, index) => coefficient + right[index]);
}

export function multiplyPolynomials(
  left: Polynomial,
  right: Polynomial,
): number[] {
  return createRange(0, left.length + right.length - 2).map(resultIndex =>
    sumNumbers(
      left.map(
        (coefficient, index) => coefficient * (right[resultIndex - index] ?? 0),
      ),
    ),
  );
}

/** ax + b with a > 0, b ≠ 0 and no common factor. */
export function pickBinomial(
  random: Random,
  maxCoefficient: number,
  maxConstant: number,
): [number, number] {
  return random.pickWhere<[number, number]>(
    () => [
      random.pickInteger(1, maxCoefficient),
      random.pickNonZero(maxConstant),
    ],
    ([coefficient, constant]) => findGcd(coefficient, constant) === 1,
  );
}

export function pickVariable(random: Random): string {
  return random.pickOne(['x', 'x', 'y', 'a', 'm']);
}
