import {
  solveDomain,
  solveFunctionValue,
  solveIdentifyFunction,
} from './functionConcepts';
import { solveCoefficients } from './graphs';
import { solveInverseProportion } from './hyperbolas';
import {
  solveGraphicalSystem,
  solveLinearGraph,
  solveProportionalityConstant,
  solveSlope,
  solveStoryGraph,
} from './lines';
import {
  solveIntercepts,
  solveOptimization,
  solveShift,
  solveVertex,
} from './parabolas';
import { solvePairedPatterns, solveSequence } from './patterns';
import {
  solveDirectOrInverse,
  solveInputOutputTable,
  solveTwoVariableRule,
} from './tables';

export const FUNCTIONS_SOLVERS = {
  'input-output-tables': solveInputOutputTable,
  'pattern-rules': solveSequence,
  'paired-patterns': solvePairedPatterns,
  'two-variable-rules': solveTwoVariableRule,
  'direct-or-inverse': solveDirectOrInverse,
  'constant-of-proportionality': solveProportionalityConstant,
  'identify-functions': solveIdentifyFunction,
  slope: solveSlope,
  'linear-graphs': solveLinearGraph,
  'story-graphs': solveStoryGraph,
  'equation-of-a-line': solveCoefficients,
  'graphical-systems': solveGraphicalSystem,
  'function-notation': solveFunctionValue,
  'function-domain': solveDomain,
  'parabola-vertex': solveVertex,
  'shift-parabolas': solveShift,
  'inverse-proportion-function': solveInverseProportion,
  'parabola-intercepts': solveIntercepts,
  sequences: solveSequence,
  'find-quadratic-function': solveCoefficients,
  'quadratic-optimization': solveOptimization,
};
