import {
  solveChangeStory,
  solveComparedAmount,
  solveDifference,
  solvePartsAndWhole,
  solvePictureStory,
} from './additiveStories';
import {
  solveEqualGroups,
  solveJourney,
  solveRemainderStory,
  solveTimesAsMany,
  solveUnitaryMethod,
} from './multiplicativeStories';
import { solveIntervals, solveQueue } from './positions';
import { solveLogicClues, solveOverlap, solveTwoKinds } from './reasoning';
import { solvePigeonhole, solveWeighing } from './worstCases';

export const WORD_PROBLEMS_SOLVERS = {
  'picture-stories': solvePictureStory,
  'part-whole-stories': solvePartsAndWhole,
  'three-addend-stories': solvePartsAndWhole,
  'how-many-more': solveDifference,
  'start-unknown-stories': solveChangeStory,
  'queue-problems': solveQueue,
  'more-than-less-than-stories': solveComparedAmount,
  'multiply-divide-stories': solveEqualGroups,
  'two-step-add-stories': solveChangeStory,
  'logic-clues': solveLogicClues,
  'times-as-many': solveTimesAsMany,
  'unitary-method': solveUnitaryMethod,
  'overlapping-groups': solveOverlap,
  'speed-time-distance': solveJourney,
  'interpret-remainders': solveRemainderStory,
  'chickens-and-rabbits': solveTwoKinds,
  'tree-planting': solveIntervals,
  'find-the-fake': solveWeighing,
  pigeonhole: solvePigeonhole,
};
