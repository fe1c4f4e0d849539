import { createFormSolver } from '../forms';
import { solveCircleArea, solveCircumference, solveSector } from './circles';
import {
  solveContainer,
  solveExtremeOnGrid,
  solveLengthClues,
  solveLengthOrder,
  solveLengthOrHeight,
  solveSize,
} from './comparisons';
import { solveMapScale, solveUnits } from './conversions';
import {
  solveInchParts,
  solveLengthDifference,
  solveMixedInches,
  solveObjectLength,
  solveProtractor,
} from './instruments';
import { solvePlaneFigure, solveUnitSquares } from './polygons';
import { solveCuboidSurface, solveCuboidVolume, solvePrism } from './prisms';
import {
  solveConeSurface,
  solveCylinderSurface,
  solveRoundVolume,
  solveSphere,
} from './roundSolids';
import {
  solveLevelBalance,
  solveRealWeight,
  solveTiltedBalance,
} from './weights';

const solveWeightComparison = createFormSolver({
  heavier: solveTiltedBalance,
  heaviestInLife: solveRealWeight,
  lighter: solveTiltedBalance,
  lightestInLife: solveRealWeight,
  sameWeight: solveLevelBalance,
});

const solveLengthComparison = createFormSolver({
  longestFirst: solveLengthOrder,
  longestFromClues: solveLengthClues,
  longestOnGrid: solveExtremeOnGrid,
  shortestFirst: solveLengthOrder,
  shortestFromClues: solveLengthClues,
  shortestOnGrid: solveExtremeOnGrid,
});

const solveMeasuredLength = createFormSolver(
  {
    difference: solveLengthDifference,
    mixedNumber: solveMixedInches,
    spaceCount: solveInchParts,
  },
  solveObjectLength,
);

export const MEASUREMENT_SOLVERS = {
  'big-and-small': solveSize,
  'long-and-short': solveLengthOrHeight,
  'full-and-empty': solveContainer,
  'heavy-and-light': solveWeightComparison,
  'order-by-length': solveLengthComparison,
  'measure-with-units': solveMeasuredLength,
  'measure-with-ruler': solveMeasuredLength,
  'meters-and-centimeters': solveUnits,
  'grams-and-kilograms': solveUnits,
  'metric-length': solveUnits,
  'mass-and-capacity': solveUnits,
  perimeter: solvePlaneFigure,
  'area-by-counting': solveUnitSquares,
  'rectangle-area': solvePlaneFigure,
  'ruler-fractions': solveMeasuredLength,
  protractor: solveProtractor,
  'area-units': solveUnits,
  'rectangle-missing-side': solvePlaneFigure,
  'convert-with-decimals': solveUnits,
  'parallelogram-area': solvePlaneFigure,
  'triangle-area': solvePlaneFigure,
  'trapezoid-area': solvePlaneFigure,
  'cuboid-volume': solveCuboidVolume,
  'volume-and-capacity-units': solveUnits,
  'composite-area': solvePlaneFigure,
  'cuboid-surface-area': solveCuboidSurface,
  circumference: solveCircumference,
  'circle-area': solveCircleArea,
  'map-scales': solveMapScale,
  'cylinder-surface-area': solveCylinderSurface,
  'cylinder-cone-volume': solveRoundVolume,
  'prism-volume': solvePrism,
  'sphere-volume': solveSphere,
  'arcs-and-sectors': solveSector,
  'cone-surface': solveConeSurface,
};
