import {
  evaluateDisplay,
  solvePower,
  solveRoot,
  solveScientificNotation,
} from './calculations';
import { solveRationality, solveRepeatingDecimal } from './classification';
import { solveRadical, solveRootEstimate } from './radicals';
import {
  solveOppositeOrAbsoluteValue,
  solveSignedOrder,
  solveSignedQuantity,
  solveSignedSum,
} from './signedNumbers';
import { solveSpecialAngle } from './specialAngles';

export const REAL_NUMBERS_SOLVERS = {
  'negative-numbers': solveSignedQuantity,
  'whole-number-powers': solvePower,
  'order-rational-numbers': solveSignedOrder,
  'opposites-absolute-value': solveOppositeOrAbsoluteValue,
  'add-subtract-signed': solveSignedSum,
  'multiply-divide-signed': evaluateDisplay,
  'signed-powers-mixed': evaluateDisplay,
  'square-cube-roots': solveRoot,
  'repeating-decimals': solveRepeatingDecimal,
  'rational-or-irrational': solveRationality,
  'estimate-roots': solveRootEstimate,
  'zero-negative-exponents': solvePower,
  'scientific-notation': solveScientificNotation,
  'simplify-radicals': solveRadical,
  'radical-operations': solveRadical,
  'special-angle-trig': solveSpecialAngle,
};
