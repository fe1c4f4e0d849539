import { findGcd, findLcm } from './integers';

/** Always in lowest terms, with a positive denominator. */
export interface Rational {
  readonly numerator: number;
  readonly denominator: number;
}

const MAX_DECIMAL_PLACES = 15;

export function createRational(numerator: number, denominator = 1): Rational {
  if (
    !Number.isSafeInteger(numerator) ||
    !Number.isSafeInteger(denominator) ||
    denominator === 0
  ) {
    throw new RangeError(
      `Expected safe integers and a non-zero denominator, got ${numerator}/${denominator}`,
    );
  }
  if (numerator === 0) {
    return { numerator: 0, denominator: 1 };
  }
  const divisor = findGcd(numerator, denominator) * Math.sign(denominator);
  return { numerator: numerator / divisor, denominator: denominator / divisor };
}

export function addRationals(left: Rational, right: Rational): Rational {
  const denominator = findLcm(left.denominator, right.denominator);
  return createRational(
    left.numerator * (denominator / left.denominator) +
      right.numerator * (denominator / right.denominator),
    denominator,
  );
}

export function negateRational({ numerator, denominator }: Rational): Rational {
  return createRational(-numerator, denominator);
}

export function multiplyRationals(left: Rational, right: Rational): Rational {
  // Cross-reducing first keeps the products within the safe integer range.
  const first = createRational(left.numerator, right.denominator);
  const second = createRational(right.numerator, left.denominator);
  return createRational(
    first.numerator * second.numerator,
    first.denominator * second.denominator,
  );
}

export function invertRational({ numerator, denominator }: Rational): Rational {
  return createRational(denominator, numerator);
}

export function raiseRational(base: Rational, exponent: number): Rational {
  if (!Number.isInteger(exponent)) {
    throw new RangeError(`Expected an integer exponent, got ${exponent}`);
  }
  const factor = exponent < 0 ? invertRational(base) : base;
  let result = createRational(1);
  for (let count = 0; count < Math.abs(exponent); count++) {
    result = multiplyRationals(result, factor);
  }
  return result;
}

export function areRationalsEqual(left: Rational, right: Rational): boolean {
  return (
    left.numerator === right.numerator && left.denominator === right.denominator
  );
}

/** Rounds half away from zero. */
export function roundRational(
  { numerator, denominator }: Rational,
  places: number,
): Rational {
  const scale = 10 ** places;
  if (scale % denominator === 0) {
    return { numerator, denominator };
  }
  const doubled = BigInt(Math.abs(numerator)) * BigInt(2 * scale);
  const rounded = (doubled + BigInt(denominator)) / BigInt(2 * denominator);
  return createRational(Math.sign(numerator) * Number(rounded), scale);
}

/** Null when the decimal expansion does not terminate. */
export function countDecimalPlaces({ denominator }: Rational): number | null {
  for (let places = 0; places <= MAX_DECIMAL_PLACES; places++) {
    if (10 ** places % denominator === 0) {
      return places;
    }
  }
  return null;
}

/** For drawing and ordering. Exact only when the value is an integer. */
export function toFloat({ numerator, denominator }: Rational): number {
  return numerator / denominator;
}
