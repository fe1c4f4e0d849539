import {
  createRange,
  createRational,
  findGcd,
  findLcm,
  toFloat,
  type Random,
  type Rational,
} from '../../authoring';

/** A fraction as written, which unlike a `Rational` need not be in lowest terms. */
export interface FractionTerms {
  numerator: number;
  denominator: number;
}

export interface DenominatorParams {
  maxDenominator: number;
}

export interface UnlikeFractionParams {
  denominators: number[];
  maxCommonDenominator: number;
}

/** A fraction below 1 that is already in lowest terms over `denominator`. */
export function pickProperFraction(
  random: Random,
  denominator: number,
): Rational {
  const numerators = createRange(1, denominator - 1).filter(
    numerator => findGcd(numerator, denominator) === 1,
  );
  return createRational(random.pickOne(numerators), denominator);
}

export function pickFractionUpTo(
  random: Random,
  maxDenominator: number,
): Rational {
  return pickProperFraction(random, random.pickInteger(2, maxDenominator));
}

/** A proper fraction whose numerator is at least 2. */
export function pickNonUnitFraction(
  random: Random,
  maxDenominator: number,
): Rational {
  return random.pickWhere(
    () => pickFractionUpTo(random, maxDenominator),
    ({ numerator }) => numerator > 1,
  );
}

/** The larger fraction comes first, so that a difference is positive. */
export function pickUnlikeFractions(
  random: Random,
  { denominators, maxCommonDenominator }: UnlikeFractionParams,
  count = 2,
): Rational[] {
  return random
    .pickWhere(
      () => random.pickMany(denominators, count),
      candidates => candidates.reduce(findLcm) <= maxCommonDenominator,
    )
    .map(denominator => pickProperFraction(random, denominator))
    .sort((left, right) => toFloat(right) - toFloat(left));
}

/** An integer whose last digit is not 0, so that a decimal made from it keeps all its places. */
export function pickSignificantDigits(
  random: Random,
  minimum: number,
  maximum: number,
): number {
  return random.pickWhere(
    () => random.pickInteger(minimum, maximum),
    digits => digits % 10 !== 0,
  );
}
