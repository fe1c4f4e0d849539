import {
  createRange,
  createRational,
  findGcd,
  math,
  text,
  type Random,
  type Rational,
  type Step,
} from '../../authoring';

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

/** No step when the fraction is already in lowest terms. */
export function explainReducing(
  numerator: number,
  denominator: number,
): Step[] {
  const divisor = findGcd(numerator, denominator);
  if (divisor === 1) {
    return [];
  }
  return [
    {
      en: text`Simplify: divide the numerator and denominator by ${divisor}.`,
      zh: text`约分：分子和分母同时除以${divisor}。`,
      equation: math`${numerator}/${denominator} = ${createRational(numerator, denominator)}`,
    },
  ];
}
