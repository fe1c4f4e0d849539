import { listArcPoints, movePoint, type Point } from '../../../vectors';
import type { RoundSolid, Wireframe } from './solidDiagram';

const ORIGIN: Point = [0, 0];
const ELLIPSE_RATIO = 0.32;
const BAR_OFFSET_RATIO = 0.45;
const SPHERE_RADIUS_DIRECTION = 55;

/** An arc of a horizontal circle at `elevation`. Directions from 180 to 360 face the viewer. */
function listRimPoints(
  radius: number,
  elevation: number,
  startAngle: number,
  endAngle: number,
): Point[] {
  return listArcPoints(ORIGIN, radius, startAngle, endAngle).map(([x, y]) => [
    x,
    elevation + y * ELLIPSE_RATIO,
  ]);
}

function createRimDimensions(
  radius: number,
  elevation: number,
): Wireframe['dimensionLines'] {
  const rightEnd: Point = [radius, elevation];
  const barOffset = (elevation > 0 ? 1 : -1) * radius * BAR_OFFSET_RATIO;
  return {
    radius: { ends: [[0, elevation], rightEnd], isAuxiliary: true, barOffset },
    diameter: {
      ends: [[-radius, elevation], rightEnd],
      isAuxiliary: true,
      barOffset,
    },
  };
}

/** A solid on a circular base. `profile` runs from the right end of the base to its left end. */
function createProfileWireframe(radius: number, profile: Point[]): Wireframe {
  const frontRim = listRimPoints(radius, 0, 180, 360);
  return {
    visibleEdges: [frontRim, profile],
    hiddenEdges: [listRimPoints(radius, 0, 0, 180)],
    visibleFaces: [[...frontRim, ...profile]],
    dimensionLines: createRimDimensions(radius, 0),
  };
}

function projectCylinder(radius: number, height: number): Wireframe {
  const wireframe = createProfileWireframe(radius, [
    [radius, 0],
    ...listRimPoints(radius, height, 0, 180),
    [-radius, 0],
  ]);
  return {
    ...wireframe,
    visibleEdges: [
      ...wireframe.visibleEdges,
      listRimPoints(radius, height, 180, 360),
    ],
    dimensionLines: {
      ...createRimDimensions(radius, height),
      height: {
        ends: [
          [radius, 0],
          [radius, height],
        ],
      },
    },
  };
}

function projectCone(radius: number, height: number): Wireframe {
  const apex: Point = [0, height];
  const wireframe = createProfileWireframe(radius, [
    [radius, 0],
    apex,
    [-radius, 0],
  ]);
  return {
    ...wireframe,
    dimensionLines: {
      ...wireframe.dimensionLines,
      height: { ends: [ORIGIN, apex], isAuxiliary: true },
      slantHeight: { ends: [[radius, 0], apex] },
    },
  };
}

function projectHemisphere(radius: number): Wireframe {
  return createProfileWireframe(radius, listArcPoints(ORIGIN, radius, 0, 180));
}

function projectSphere(radius: number): Wireframe {
  const outline = listArcPoints(ORIGIN, radius);
  const [upperEnd, lowerEnd] = [radius, -radius].map(distance =>
    movePoint(ORIGIN, SPHERE_RADIUS_DIRECTION, distance),
  );
  return {
    ...createProfileWireframe(radius, outline),
    visibleFaces: [outline],
    dimensionLines: {
      radius: { ends: [ORIGIN, upperEnd], isAuxiliary: true },
      diameter: { ends: [upperEnd, lowerEnd], isAuxiliary: true },
    },
  };
}

export function projectRoundSolid(solid: RoundSolid): Wireframe {
  switch (solid.shape) {
    case 'cylinder':
      return projectCylinder(solid.radius, solid.height);
    case 'cone':
      return projectCone(solid.radius, solid.height);
    case 'hemisphere':
      return projectHemisphere(solid.radius);
    case 'sphere':
      return projectSphere(solid.radius);
  }
}
