import {
  clampNumber,
  createRange,
  wrapNumber,
} from '../../../../math/integers';
import type { ChalkColor } from '../../../../types/chalk';
import { splitPointNames } from '../../../constructions';
import { drawLine } from '../../../draw';
import {
  findFreePosition,
  listPositionsAround,
  offsetLabel,
  placeLabel,
} from '../../../placeLabel';
import {
  getElementBounds,
  type Label,
  type SceneElement,
  type Stroke,
} from '../../../scene';
import {
  expandRect,
  listArcPoints,
  measureDirection,
  measureDistance,
  movePoint,
  type Point,
} from '../../../vectors';
import type { ShapeAngle } from './shapeDiagram';

interface Wedge {
  vertex: Point;
  startDirection: number;
  sweep: number;
  armLength: number;
  arcRadius: number;
}

const RIGHT_ANGLE_SIZE = 10;
const ARC_SPACING = 4;
const ADJACENT_ARC_OFFSET = 7;
const MAX_LABEL_DISTANCE = 78;

export function createWedge(
  [first, vertex, second]: readonly Point[],
  arcOffset = 0,
): Wedge {
  const firstDirection = measureDirection(vertex, first);
  const secondDirection = measureDirection(vertex, second);
  const turn = wrapNumber(secondDirection - firstDirection, 360);
  const sweep = Math.min(turn, 360 - turn);
  const armLength = Math.min(
    measureDistance(vertex, first),
    measureDistance(vertex, second),
  );
  return {
    vertex,
    startDirection: turn <= 180 ? firstDirection : secondDirection,
    sweep,
    armLength,
    // The radius varies with the sweep, so the arcs of adjacent angles do not merge into one.
    arcRadius:
      Math.min(armLength * 0.42, clampNumber(29 - sweep / 7, 12, 28)) +
      arcOffset,
  };
}

/** Equal angles get equal radii, so the second half of a bisected angle needs an offset to read as its own arc. */
export function findArcOffset(
  angles: readonly ShapeAngle[],
  index: number,
): number {
  const { vertices, arcCount } = angles[index];
  const [start, vertex] = splitPointNames(vertices);
  const isSecondHalf =
    arcCount !== undefined &&
    angles
      .slice(0, index)
      .some(
        other =>
          other.arcCount === arcCount &&
          other.vertices.endsWith(vertex + start),
      );
  return isSecondHalf ? ADJACENT_ARC_OFFSET : 0;
}

export function drawAngleMark(
  wedge: Wedge,
  { isRight, arcCount = 1 }: ShapeAngle,
  color: ChalkColor,
): Stroke[] {
  const { vertex, startDirection, sweep, arcRadius } = wedge;
  const style = { color, weight: 'thin' } as const;
  if (isRight) {
    const size = Math.min(RIGHT_ANGLE_SIZE, arcRadius);
    const corner = movePoint(vertex, startDirection + 45, size * Math.SQRT2);
    return [
      drawLine(
        [
          movePoint(vertex, startDirection, size),
          corner,
          movePoint(vertex, startDirection + 90, size),
        ],
        style,
      ),
    ];
  }
  return createRange(0, arcCount - 1).map(index =>
    drawLine(
      listArcPoints(
        vertex,
        arcRadius + index * ARC_SPACING,
        startDirection,
        startDirection + sweep,
      ),
      style,
    ),
  );
}

/** Places `label` inside the angle, or outside with a leader line when the angle is too narrow. */
export function placeAngleLabel(
  wedge: Wedge,
  label: Label,
  obstacles: readonly SceneElement[],
): SceneElement[] {
  const { vertex, startDirection, sweep, armLength, arcRadius } = wedge;
  const bisector = startDirection + sweep / 2;
  const maxDistance = clampNumber(armLength * 0.62, 42, MAX_LABEL_DISTANCE);
  const insidePositions = createRange(
    Math.round(arcRadius) + 8,
    maxDistance,
    4,
  ).flatMap(distance =>
    [0, 0.15, -0.15, 0.28, -0.28].map(turn =>
      movePoint(vertex, bisector + turn * sweep, distance),
    ),
  );
  const center = findFreePosition(label, insidePositions, obstacles);
  if (center) {
    return [{ ...label, center }];
  }

  const arcMiddle = movePoint(vertex, bisector, arcRadius);
  const outsidePositions = [14, 22, 30, 40].flatMap(gap =>
    [90, -90, 125, -125, 55, -55].map(turn =>
      offsetLabel(arcMiddle, bisector + turn, label, gap),
    ),
  );
  const placed = placeLabel(
    label,
    [
      ...outsidePositions,
      ...listPositionsAround(vertex, bisector + 180, label),
    ],
    obstacles,
  );
  const { left, top, right, bottom } = expandRect(getElementBounds(placed), 1);
  const leaderEnd: Point = [
    clampNumber(arcMiddle[0], left, right),
    clampNumber(arcMiddle[1], top, bottom),
  ];
  return [
    placed,
    drawLine([arcMiddle, leaderEnd], { color: label.color, weight: 'thin' }),
  ];
}
