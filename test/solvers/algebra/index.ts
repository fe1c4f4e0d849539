import {
  solveFormulaRearrangement,
  solveLinearEquation,
  solveLinearSystem,
  solveProportion,
  solveRationalEquation,
} from './equations';
import {
  solveExponentLaw,
  solveFractionReduction,
  solveFractionSum,
  solveIdentity,
  solveLettersForNumbers,
  solvePolynomialProduct,
  solveSpecialProduct,
  solveSubstitution,
} from './expressions';
import {
  solveCommonFactor,
  solveIdentityFactoring,
  solveTrinomialFactoring,
} from './factoring';
import { solveInequality } from './inequalities';
import { solveTermsAndDegree } from './monomials';
import {
  solveFactFamily,
  solveMissingNumber,
  solveNumericalExpression,
  solveOperandChange,
  solvePictureEquation,
  solveTrueOrFalse,
} from './numberSentences';
import {
  solveFigurateNumber,
  solveGrowingPattern,
  solveNumberPattern,
  solveRepeatingPattern,
} from './patterns';
import {
  solveCompletedSquare,
  solveDiscriminant,
  solveQuadraticEquation,
  solveRootsAndCoefficients,
} from './quadratics';
import { solveExpressionStory } from './stories';

export const ALGEBRA_SOLVERS = {
  'repeating-patterns': solveRepeatingPattern,
  'growing-patterns': solveGrowingPattern,
  'number-patterns': solveNumberPattern,
  'figurate-numbers': solveFigurateNumber,
  'picture-to-equation': solvePictureEquation,
  'fact-families': solveFactFamily,
  'missing-addend': solveMissingNumber,
  'missing-factor': solveMissingNumber,
  'true-or-false-equations': solveTrueOrFalse,
  'product-quotient-rules': solveOperandChange,
  'write-numerical-expressions': solveNumericalExpression,
  'model-with-expressions': solveExpressionStory,
  'terms-and-degree': solveTermsAndDegree,
  'letters-for-numbers': solveLettersForNumbers,
  'evaluate-expressions': solveSubstitution,
  'equivalent-expressions': solveIdentity,
  'combine-like-terms': solveIdentity,
  'exponent-laws': solveExponentLaw,
  'multiply-polynomials': solvePolynomialProduct,
  'special-products': solveSpecialProduct,
  'algebraic-fractions': solveFractionReduction,
  'add-algebraic-fractions': solveFractionSum,
  'one-step-equations': solveLinearEquation,
  'two-step-equations': solveLinearEquation,
  'variables-both-sides': solveLinearEquation,
  'equations-with-fractions': solveLinearEquation,
  'solve-proportions': solveProportion,
  'systems-substitution': solveLinearSystem,
  'systems-elimination': solveLinearSystem,
  'rational-equations': solveRationalEquation,
  'rearrange-formulas': solveFormulaRearrangement,
  'graph-inequalities': solveInequality,
  'linear-inequalities': solveInequality,
  'inequality-systems': solveInequality,
  'factor-common': solveCommonFactor,
  'factor-with-identities': solveIdentityFactoring,
  'factor-trinomials': solveTrinomialFactoring,
  'quadratics-by-roots': solveQuadraticEquation,
  'quadratics-by-factoring': solveQuadraticEquation,
  'quadratic-formula': solveQuadraticEquation,
  'complete-the-square': solveCompletedSquare,
  discriminant: solveDiscriminant,
  'roots-and-coefficients': solveRootsAndCoefficients,
};
