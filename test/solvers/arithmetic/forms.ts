import {
  solveDividend,
  solveFirstQuotientPlace,
  solveLargestRemainder,
  solveQuotientAndRemainder,
  solveRemainderStory,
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
  solveFinalLanding,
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
  solvePictureDivision,
  solvePictureEquation,
  solveRepeatedAddition,
} from './pictures';
import {
  solveInverseCheck,
  solveMissingDigit,
  solveUnitCount,
} from './placeValue';
import { solveChainStory, solveEqualGroupsStory, solveStory } from './stories';

const FORM_SOLVERS = {
  addStory: solveStory,
  arrayEquation: solveArrayEquation,
  arrayTotal: solveArrayTotal,
  chainStory: solveChainStory,
  chooseCheck: solveInverseCheck,
  combineSteps: solveCombinedSteps,
  completeAddition: solvePictureEquation,
  completeSubtraction: solvePictureEquation,
  countUnits: solveUnitCount,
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
  remainderStory: solveRemainderStory,
  shareEqually: solveStory,
  subtractStory: solveStory,
  totalMinusGroupsStory: solveEqualGroupsStory,
  totalOfJumps: solveJumpTotal,
  writeDivision: solvePictureDivision,
};

/** Topics share form names. `defaultSolver` takes the forms that have no entry in `FORM_SOLVERS`. */
function createTopicSolver(defaultSolver) {
  return view => (FORM_SOLVERS[view.form] ?? defaultSolver)(view);
}

export const solveCalculation = createTopicSolver(solveDisplay);
export const solveCounters = createTopicSolver(solveByCounting);
export const solveJumps = createTopicSolver(solveFinalLanding);
