import { createFormSolver } from '../forms';
import {
  solveDividend,
  solveDivisionStory,
  solveFirstQuotientPlace,
  solveLargestRemainder,
  solveQuotientAndRemainder,
} from './division';
import {
  solveDisplay,
  solveEqualBoxes,
  solveFromKnownFact,
  solveMatchingValue,
} from './equations';
import {
  solveCombinedSteps,
  solveFirstOperation,
  solveLawName,
} from './expressions';
import {
  solveDrawnHops,
  solveFinalPosition,
  solveHops,
  solveJumpTotal,
  solveMissingJump,
} from './numberLines';
import {
  createOffsetSolver,
  solveArrayEquation,
  solveArrayTotal,
  solveByCounting,
  solveEmptyCells,
  solvePictureBoxes,
  solvePictureDivision,
  solveRepeatedAddition,
} from './pictures';
import {
  solveInverseCheck,
  solveMissingDigit,
  solvePlaceUnitCount,
} from './placeValue';
import { solveChainStory, solveEqualGroupsStory, solveStory } from './stories';

// The family's topics share form names, and differ only in their default solver.
const FORM_SOLVERS = {
  addStory: solveStory,
  arrayEquation: solveArrayEquation,
  arrayTotal: solveArrayTotal,
  chainStory: solveChainStory,
  chooseCheck: solveInverseCheck,
  combineSteps: solveCombinedSteps,
  completeAddition: solvePictureBoxes,
  completeSubtraction: solvePictureBoxes,
  countUnits: solvePlaceUnitCount,
  dividendFromRemainder: solveDividend,
  divideStory: solveStory,
  divideWithRemainder: solveQuotientAndRemainder,
  fillFrame: solveEmptyCells,
  findDoubledNumber: solveEqualBoxes,
  firstOperation: solveFirstOperation,
  firstQuotientPlace: solveFirstQuotientPlace,
  foldedFingers: solveStory,
  fromKnownFact: solveFromKnownFact,
  groupsPlusExtraStory: solveEqualGroupsStory,
  hopBack: solveHops,
  hopForward: solveHops,
  imagineOneFewer: createOffsetSolver(-1),
  imagineOneMore: createOffsetSolver(1),
  largestRemainder: solveLargestRemainder,
  makeGroups: solveStory,
  matchAddition: solveRepeatedAddition,
  matchResult: solveMatchingValue,
  missingDigit: solveMissingDigit,
  missingJump: solveMissingJump,
  multiplyStory: solveStory,
  nameLaw: solveLawName,
  pickOneFewer: createOffsetSolver(-1),
  pickOneMore: createOffsetSolver(1),
  pickPair: solveMatchingValue,
  placeBrackets: solveMatchingValue,
  readHops: solveDrawnHops,
  remainderStory: solveDivisionStory,
  shareEqually: solveStory,
  subtractStory: solveStory,
  totalMinusGroupsStory: solveEqualGroupsStory,
  totalOfJumps: solveJumpTotal,
  writeDivision: solvePictureDivision,
};

export const solveCalculation = createFormSolver(FORM_SOLVERS, solveDisplay);
export const solveCounters = createFormSolver(FORM_SOLVERS, solveByCounting);
export const solveJumps = createFormSolver(FORM_SOLVERS, solveFinalPosition);
