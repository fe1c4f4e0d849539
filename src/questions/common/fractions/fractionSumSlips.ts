import {
  exact,
  findLcm,
  toFraction,
  type Problem,
  type Rational,
} from '../../authoring';
import type { SumOperator } from './calculations';

/** The slips in adding or subtracting two fractions with different denominators. */
export function listFractionSumSlips(
  left: Rational,
  operator: SumOperator,
  right: Rational,
): Problem['slips'] {
  const numeratorResult = exact`${left.numerator} ${operator} ${right.numerator}`;
  return {
    combinedDenominators: exact`abs(${numeratorResult}/(${left.denominator} ${operator} ${right.denominator}))`,
    keptNumeratorsWhenRenaming: toFraction(
      Math.abs(numeratorResult.numerator),
      findLcm(left.denominator, right.denominator),
    ),
  };
}
