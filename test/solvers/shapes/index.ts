import { solveAngleKind, solveTessellation, solveTriangleKind } from './angles';
import { solveCirclePosition } from './circlePositions';
import { solveComposeShapes, solveJoinShapes } from './composition';
import {
  solveGridPolygon,
  solveOrderedPair,
  solveQuadrantPoint,
} from './coordinates';
import { solveCrossSection } from './crossSections';
import { solveCubeCount, solveCubeStackViews } from './cubeStacks';
import { solveBearing, solveCompassDirection } from './directions';
import {
  solveBasicShapes,
  solveFlatShapes,
  solveMatchShapes,
  solvePolygonNames,
  solveShapeAttributes,
  solveSidesAndCorners,
} from './flatShapes';
import {
  solveLineRelation,
  solveSegmentLength,
  solveStraightFigure,
} from './lines';
import { solveNet } from './nets';
import { solvePartition } from './partitions';
import { solveAboveBelowInside, solveLeftAndRight } from './positions';
import {
  solveParallelogramOrTrapezoid,
  solveQuadrilateral,
  solveShapeHierarchy,
} from './quadrilaterals';
import {
  solveFlatOrSolid,
  solveObjectView,
  solveSolidShape,
  solveThreeViews,
} from './solids';
import {
  solveLineSymmetry,
  solvePointSymmetry,
  solveRigidMotion,
} from './symmetry';
import {
  solveDilation,
  solveReflection,
  solveRotation,
  solveTranslation,
} from './transformations';

export const SHAPES_SOLVERS = {
  'match-shapes': solveMatchShapes,
  'name-basic-shapes': solveBasicShapes,
  'above-below-inside': solveAboveBelowInside,
  'flat-shapes': solveFlatShapes,
  'solid-shapes': solveSolidShape,
  'left-and-right': solveLeftAndRight,
  'flat-or-solid': solveFlatOrSolid,
  'sides-and-corners': solveSidesAndCorners,
  'join-shapes': solveJoinShapes,
  'shape-attributes': solveShapeAttributes,
  'compose-shapes': solveComposeShapes,
  'halves-and-quarters': solvePartition,
  'name-polygons': solvePolygonNames,
  'right-acute-obtuse': solveAngleKind,
  'views-of-objects': solveObjectView,
  'slide-flip-turn': solveRigidMotion,
  'equal-shares-of-shapes': solvePartition,
  'compass-directions': solveCompassDirection,
  quadrilaterals: solveQuadrilateral,
  'lines-rays-segments': solveStraightFigure,
  'parallel-perpendicular': solveLineRelation,
  'parallelograms-trapezoids': solveParallelogramOrTrapezoid,
  'lines-of-symmetry': solveLineSymmetry,
  'classify-triangles': solveTriangleKind,
  tessellations: solveTessellation,
  'cube-stack-views': solveCubeStackViews,
  'ordered-pairs': solveOrderedPair,
  'shape-hierarchy': solveShapeHierarchy,
  'count-unit-cubes': solveCubeCount,
  nets: solveNet,
  'bearings-and-distance': solveBearing,
  'four-quadrants': solveQuadrantPoint,
  'polygons-on-grid': solveGridPolygon,
  'segment-midpoints': solveSegmentLength,
  'cross-sections': solveCrossSection,
  'translate-points': solveTranslation,
  'reflect-points': solveReflection,
  'rotate-points': solveRotation,
  'point-symmetry': solvePointSymmetry,
  'three-views': solveThreeViews,
  dilations: solveDilation,
  'line-circle-positions': solveCirclePosition,
};
