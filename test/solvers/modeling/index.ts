import { solveQuadraticStory, solveSystemStory } from './equationStories';
import {
  solveFractionChange,
  solveFractionOfSet,
  solveFractionSumStory,
  solvePercentChangeStory,
  solveRatioShare,
  solveWhole,
} from './fractionStories';
import {
  solveInverseProportionStory,
  solveMotionStory,
  solvePlans,
  solveWorkRate,
} from './rates';
import { solveRightTriangle } from './rightTriangles';

export const MODELING_SOLVERS = {
  'fraction-of-a-set': solveFractionOfSet,
  'fraction-sum-stories': solveFractionSumStory,
  'fraction-multiply-stories': solveFractionChange,
  'share-in-a-ratio': solveRatioShare,
  'find-the-whole': solveWhole,
  'work-rate': solveWorkRate,
  'percent-change': solvePercentChangeStory,
  'meeting-and-chasing': solveMotionStory,
  'system-stories': solveSystemStory,
  'compare-plans': solvePlans,
  'quadratic-equation-stories': solveQuadraticStory,
  'inverse-proportion-stories': solveInverseProportionStory,
  'solve-right-triangles': solveRightTriangle,
};
