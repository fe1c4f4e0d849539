import { ALGEBRA_SOLVERS } from './algebra';
import { ARITHMETIC_SOLVERS } from './arithmetic';
import { CLOCK_SOLVERS } from './clock';
import { FRACTIONS_SOLVERS } from './fractions';
import { FUNCTIONS_SOLVERS } from './functions';
import { MEASUREMENT_SOLVERS } from './measurement';
import { MODELING_SOLVERS } from './modeling';
import { MONEY_SOLVERS } from './money';
import { REAL_NUMBERS_SOLVERS } from './realNumbers';
import { SHAPES_SOLVERS } from './shapes';
import { STATISTICS_SOLVERS } from './statistics';
import { THEOREMS_SOLVERS } from './theorems';
import { WHOLE_NUMBERS_SOLVERS } from './wholeNumbers';
import { WORD_PROBLEMS_SOLVERS } from './wordProblems';

export const SOLVERS = {
  ...ALGEBRA_SOLVERS,
  ...ARITHMETIC_SOLVERS,
  ...CLOCK_SOLVERS,
  ...FRACTIONS_SOLVERS,
  ...FUNCTIONS_SOLVERS,
  ...MEASUREMENT_SOLVERS,
  ...MODELING_SOLVERS,
  ...MONEY_SOLVERS,
  ...REAL_NUMBERS_SOLVERS,
  ...SHAPES_SOLVERS,
  ...STATISTICS_SOLVERS,
  ...THEOREMS_SOLVERS,
  ...WHOLE_NUMBERS_SOLVERS,
  ...WORD_PROBLEMS_SOLVERS,
};
