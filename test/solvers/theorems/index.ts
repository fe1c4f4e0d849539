import { solveComplementsAndSupplements, solvePolygonAngles } from './angles';
import { solveCongruenceTest } from './congruence';
import { solveCounterexample } from './counterexamples';
import { solveParallelogram } from './parallelograms';
import { solveByMeasuring, solveMarkedAngle } from './scaleFigures';
import { solveSimilarFigures, solveSimilarityTest } from './similarity';
import {
  solveDistance,
  solvePythagoreanConverse,
  solveTriangleInequality,
} from './triangleSides';

export const THEOREMS_SOLVERS = {
  'add-angles': solveMarkedAngle,
  'triangle-angle-sum': solveMarkedAngle,
  'complementary-supplementary': solveComplementsAndSupplements,
  'vertical-angles': solveByMeasuring,
  'parallel-line-angles': solveByMeasuring,
  counterexamples: solveCounterexample,
  'triangle-inequality': solveTriangleInequality,
  'exterior-angles': solveByMeasuring,
  'polygon-angles': solvePolygonAngles,
  'congruent-parts': solveByMeasuring,
  'congruence-tests': solveCongruenceTest,
  'isosceles-triangles': solveByMeasuring,
  'bisector-properties': solveByMeasuring,
  'pythagorean-theorem': solveByMeasuring,
  'pythagorean-converse': solvePythagoreanConverse,
  'parallelogram-properties': solveParallelogram,
  'distance-between-points': solveDistance,
  'special-parallelograms': solveByMeasuring,
  midsegment: solveByMeasuring,
  'inscribed-angles': solveByMeasuring,
  'similarity-tests': solveSimilarityTest,
  'parallel-proportional-segments': solveByMeasuring,
  'trig-ratios': solveByMeasuring,
  'chord-theorem': solveByMeasuring,
  'cyclic-quadrilaterals': solveByMeasuring,
  'tangent-properties': solveByMeasuring,
  'similar-figure-ratios': solveSimilarFigures,
};
