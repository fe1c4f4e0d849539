import { listArcPoints, movePoint, ORIGIN, type Point } from '../../../vectors';
import type { RoundSolid, Wireframe } from './solidDiagram';
const ELLIPSE_RATIO = 0.32;
/** Distances, in radii, at which a dimension bar clears a rim or the whole outline. */
const RIM_BAR_RATIO = 0.48;
const OUTLINE_BAR_RATIO = 1.15;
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
  barOffsetRatio: number,
): Wireframe['dimensionLines'] {
  const rightEnd: Point = [radius, elevation];
  const barOffset: Point = [0, barOffsetRatio * radius];
  return {
    radius: { ends: [[0, elevation], rightEnd], isAuxiliary: true, barOffset },
    diameter: {
      ends: [[-radius, elevation], rightEnd],
      isAuxiliary: true,
      barOffset,
    },
  };
}

/** A solid on a circular base. `profile` runs from right to left, and leaves the rim at `tangentAngle`. */
function createProfileWireframe(
  radius: number,
  profile: Point[],
  tangentAngle = 0,
): Wireframe {
  const frontRim = listRimPoints(
    radius,
    0,
    180 - tangentAngle,
    360 + tangentAngle,
  );
  return {
    visibleEdges: [frontRim, profile],
    hiddenEdges: [listRimPoints(radius, 0, tangentAngle, 180 - tangentAngle)],
    visibleFaces: [[...frontRim, ...profile]],
    dimensionLines: createRimDimensions(radius, 0, -RIM_BAR_RATIO),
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
      ...createRimDimensions(radius, height, RIM_BAR_RATIO),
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
  const tangentAngle =
    (Math.asin(Math.min(1, (radius * ELLIPSE_RATIO) / height)) * 180) / Math.PI;
  const [[x, y]] = listRimPoints(radius, 0, tangentAngle, 90);
  const wireframe = createProfileWireframe(
    radius,
    [[x, y], apex, [-x, y]],
    tangentAngle,
  );
  return {
    ...wireframe,
    dimensionLines: {
      ...wireframe.dimensionLines,
      height: {
        ends: [ORIGIN, apex],
        isAuxiliary: true,
        barOffset: [-radius * OUTLINE_BAR_RATIO, 0],
      },
      slantHeight: { ends: [[radius, 0], apex] },
    },
  };
}

function projectHemisphere(radius: number): Wireframe {
  return createProfileWireframe(radius, listArcPoints(ORIGIN, radius, 0, 180));
}

function projectSphere(radius: number): Wireframe {
  const outline = listArcPoints(ORIGIN, radius);
  const upperEnd = movePoint(ORIGIN, SPHERE_RADIUS_DIRECTION, radius);
  return {
    ...createProfileWireframe(radius, outline),
    visibleFaces: [outline],
    dimensionLines: {
      ...createRimDimensions(radius, 0, OUTLINE_BAR_RATIO),
      radius: { ends: [ORIGIN, upperEnd], isAuxiliary: true },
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
