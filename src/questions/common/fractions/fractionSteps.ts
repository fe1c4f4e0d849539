import {
  createRational,
  exact,
  findGcd,
  findLcm,
  invertRational,
  math,
  text,
  toDecimal,
  type Expression,
  type Rational,
  type Step,
} from '../../authoring';
import { writeFraction, type SumOperator } from './calculations';
import type { FractionTerms } from './pickFractions';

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

export function findCommonDenominator(
  fractions: readonly FractionTerms[],
): number {
  return fractions.map(({ denominator }) => denominator).reduce(findLcm);
}

export function explainRenaming(fractions: readonly FractionTerms[]): Step {
  const common = findCommonDenominator(fractions);
  return {
    en: text`The least common multiple of the denominators is ${common}. Use it as the common denominator.`,
    zh: text`分母的最小公倍数是${common}，用它作公分母通分。`,
    equation: fractions
      .filter(({ denominator }) => denominator !== common)
      .map(writeFraction)
      .map(
        fraction =>
          math`${fraction} = ${exact`${fraction} × ${common}`}/${common}`,
      ),
  };
}

export function explainLikeSum(
  leftCount: number,
  operator: SumOperator,
  rightCount: number,
  denominator: number,
): Step {
  return {
    en: `Keep the denominator and ${operator === '+' ? 'add' : 'subtract'} the numerators.`,
    zh: `分母不变，分子相${operator === '+' ? '加' : '减'}。`,
    equation: math`${leftCount}/${denominator} ${operator} ${rightCount}/${denominator} = ${exact`${leftCount} ${operator} ${rightCount}`}/${denominator}`,
  };
}

export function explainFractionSum(
  left: Rational,
  operator: SumOperator,
  right: Rational,
): Step[] {
  const common = findCommonDenominator([left, right]);
  const leftCount = (left.numerator * common) / left.denominator;
  const rightCount = (right.numerator * common) / right.denominator;
  const resultCount =
    operator === '+' ? leftCount + rightCount : leftCount - rightCount;
  return [
    ...(left.denominator === right.denominator
      ? []
      : [explainRenaming([left, right])]),
    explainLikeSum(leftCount, operator, rightCount, common),
    ...explainReducing(resultCount, common),
  ];
}

export function explainFractionProduct(
  left: Rational,
  right: Rational,
): Step[] {
  const numerator = left.numerator * right.numerator;
  const denominator = left.denominator * right.denominator;
  const hasWholeFactor = left.denominator === 1 || right.denominator === 1;
  const rule = hasWholeFactor
    ? {
        en: 'Multiply the numerator by the whole number and keep the denominator.',
        zh: '用分子乘整数的积作分子，分母不变。',
      }
    : {
        en: 'Multiply the numerators, and multiply the denominators.',
        zh: '用分子相乘的积作分子，分母相乘的积作分母。',
      };
  const denominators = hasWholeFactor
    ? denominator
    : math`${left.denominator} × ${right.denominator}`;
  return [
    {
      ...rule,
      equation: math`(${left.numerator} × ${right.numerator})/${denominators} = ${numerator}/${denominator}`,
    },
    ...explainReducing(numerator, denominator),
  ];
}

export function explainFractionQuotient(
  dividend: Rational,
  divisor: Rational,
): Step[] {
  const reciprocal = invertRational(divisor);
  return [
    {
      en: text`Dividing by ${divisor} is the same as multiplying by its reciprocal.`,
      zh: text`除以${divisor}，等于乘它的倒数。`,
      equation: math`${dividend} ÷ ${divisor} = ${dividend} × ${reciprocal}`,
    },
    ...explainFractionProduct(dividend, reciprocal),
  ];
}

export function explainLowestTerms(fraction: Rational): Step {
  return {
    en: text`The only common factor of ${fraction.numerator} and ${fraction.denominator} is ${1}, so ${fraction} is in lowest terms.`,
    zh: text`${fraction.numerator}和${fraction.denominator}只有公因数${1}，所以${fraction}是最简分数。`,
  };
}

export function explainFractionAsDecimal(fraction: Rational): Step {
  return {
    en: 'Divide the numerator by the denominator.',
    zh: '用分子除以分母，化成小数。',
    equation: math`${fraction} = ${fraction.numerator} ÷ ${fraction.denominator} = ${toDecimal(fraction)}`,
  };
}

/** The equation 1/2 + 1/3 = (3 + 2)/6 = 5/6. */
export function writeFractionSum(
  left: Rational,
  operator: SumOperator,
  right: Rational,
): Expression {
  const common = findCommonDenominator([left, right]);
  return math`${left} ${operator} ${right} = (${exact`${left} × ${common}`} ${operator} ${exact`${right} × ${common}`})/${common} = ${exact`${left} ${operator} ${right}`}`;
}
