import { solveComparison } from '../comparisons';
import {
  solveEquivalentFraction,
  solveFractionOrDecimal,
  solveLowestTerms,
  solveUnlikeComparison,
} from './comparisons';
import {
  solveDecimalPlaceValue,
  solveGridOrDisplay,
  solveRounding,
} from './decimals';
import {
  solveDisplayBox,
  solveFractionAsDivision,
  solveReciprocal,
  solveSimplestRatio,
} from './equations';
import {
  solveMixedNumber,
  solveNumberLinePoint,
  solveShadedFraction,
} from './pictures';
import {
  solveDivision,
  solveMultiplication,
  solvePercentOfNumber,
} from './stories';

export const FRACTIONS_SOLVERS = {
  'name-fractions': solveShadedFraction,
  'fractions-on-number-line': solveNumberLinePoint,
  'compare-simple-fractions': solveComparison,
  'add-like-fractions': solveDisplayBox,
  'equivalent-fractions': solveEquivalentFraction,
  'decimal-place-value': solveDecimalPlaceValue,
  'compare-decimals': solveComparison,
  'mixed-numbers': solveMixedNumber,
  'fraction-times-whole': solveDisplayBox,
  'powers-of-ten-shift': solveDisplayBox,
  'round-decimals': solveRounding,
  'fraction-as-division': solveFractionAsDivision,
  'simplify-fractions': solveLowestTerms,
  'compare-unlike-fractions': solveUnlikeComparison,
  'fractions-and-decimals': solveFractionOrDecimal,
  'add-unlike-fractions': solveDisplayBox,
  'multiply-fractions': solveMultiplication,
  'multiplication-as-scaling': solveComparison,
  'divide-unit-fractions': solveDivision,
  reciprocals: solveReciprocal,
  'simplify-ratios': solveSimplestRatio,
  'percent-conversions': solveGridOrDisplay,
  'divide-fractions': solveDivision,
  'mixed-fraction-operations': solveDisplayBox,
  'percent-of-a-number': solvePercentOfNumber,
};
