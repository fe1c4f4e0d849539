import { solveQuadraticStory, solveSystemStory } from './equationStories';
import {
  solveFractionChange,
  solveFractionOfSet,
  solveFractionSum,
  solvePercentChange,
  solveRatioShare,
  solveWhole,
} from './fractionStories';
import {
  solveInverseProportion,
  solveMotion,
  solvePlans,
  solveWorkRate,
} from './rates';
import { solveRightTriangle } from './rightTriangles';

export const MODELING_SOLVERS = {
  'fraction-of-a-set': solveFractionOfSet,
  'fraction-sum-stories': solveFractionSum,
  'fraction-multiply-stories': solveFractionChange,
  'share-in-a-ratio': solveRatioShare,
  'find-the-whole': solveWhole,
  'work-rate': solveWorkRate,
  'percent-change': solvePercentChange,
  'meeting-and-chasing': solveMotion,
  'system-stories': solveSystemStory,
  'compare-plans': solvePlans,
  'quadratic-equation-stories': solveQuadraticStory,
  'inverse-proportion-stories': solveInverseProportion,
  'solve-right-triangles': solveRightTriangle,
};
