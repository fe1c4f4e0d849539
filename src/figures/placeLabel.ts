import type { Size } from '../wording/measureRuns';
import { getElementBounds, type Label, type SceneElement } from './scene';
import {
  expandRect,
  interpolatePoints,
  movePoint,
  toRadians,
  type Point,
  type Rect,
} from './vectors';

const CLEARANCE = 1.5;
const GAPS = [4, 10, 18];
const ANGLE_OFFSETS = [0, 30, -30, 60, -60, 90, -90, 120, -120, 150, -150, 180];
/** Directions between `ANGLE_OFFSETS` are tried next, because a narrow angle may contain none of `ANGLE_OFFSETS`. */
const ANGLE_STEP = 15;
const SEGMENT_RATIOS = [0.5, 0.38, 0.62, 0.26, 0.74];

function doRectsOverlap(first: Rect, second: Rect): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** Separating-axis test on the two axes of `rect` and the normal of the segment. */
function doesSegmentCrossRect(start: Point, end: Point, rect: Rect): boolean {
  const halfWidth = (rect.right - rect.left) / 2;
  const halfHeight = (rect.bottom - rect.top) / 2;
  const dx = (end[0] - start[0]) / 2;
  const dy = (end[1] - start[1]) / 2;
  const offsetX = start[0] + dx - rect.left - halfWidth;
  const offsetY = start[1] + dy - rect.top - halfHeight;
  return (
    Math.abs(offsetX) < halfWidth + Math.abs(dx) &&
    Math.abs(offsetY) < halfHeight + Math.abs(dy) &&
    Math.abs(dx * offsetY - dy * offsetX) <=
      halfWidth * Math.abs(dy) + halfHeight * Math.abs(dx)
  );
}

/** Whether `element` would make text inside `rect` hard to read. */
export function doesObstruct(element: SceneElement, rect: Rect): boolean {
  switch (element.kind) {
    case 'stroke':
      return (
        element.weight !== 'grid' &&
        element.points.some(
          (point, index) =>
            index > 0 &&
            doesSegmentCrossRect(element.points[index - 1], point, rect),
        )
      );
    case 'fill':
      return (
        element.style === 'solid' &&
        doRectsOverlap(getElementBounds(element), rect)
      );
    default:
      return doRectsOverlap(getElementBounds(element), rect);
  }
}

/** The center that leaves `gap` between `anchor` and the nearest edge of a label of `size`. */
export function offsetLabel(
  anchor: Point,
  direction: number,
  size: Size,
  gap: number,
): Point {
  const radians = toRadians(direction);
  const halfExtent =
    (Math.abs(Math.cos(radians)) * size.width +
      Math.abs(Math.sin(radians)) * size.height) /
    2;
  return movePoint(anchor, direction, halfExtent + gap);
}

/** Centers around `anchor`, the nearest to `direction` first. */
export function listPositionsAround(
  anchor: Point,
  direction: number,
  size: Size,
): Point[] {
  return GAPS.flatMap(gap =>
    [...ANGLE_OFFSETS, ...ANGLE_OFFSETS.map(turn => turn + ANGLE_STEP)].map(
      turn => offsetLabel(anchor, direction + turn, size, gap + 2),
    ),
  );
}

/** Centers beside a segment, the middle and the side facing `normal` first. */
export function listPositionsBeside(
  start: Point,
  end: Point,
  normal: number,
  size: Size,
): Point[] {
  return GAPS.flatMap(gap =>
    SEGMENT_RATIOS.flatMap(ratio =>
      [normal, normal + 180].map(side =>
        offsetLabel(interpolatePoints(start, end, ratio), side, size, gap),
      ),
    ),
  );
}

export function findFreePosition(
  label: Label,
  candidates: readonly Point[],
  obstacles: readonly SceneElement[],
): Point | undefined {
  return candidates.find(center => {
    const rect = expandRect(getElementBounds({ ...label, center }), CLEARANCE);
    return !obstacles.some(obstacle => doesObstruct(obstacle, rect));
  });
}

/** Moves `label` to the first free candidate, or to the first candidate when none is free. */
export function placeLabel(
  label: Label,
  candidates: readonly Point[],
  obstacles: readonly SceneElement[],
): Label {
  return {
    ...label,
    center: findFreePosition(label, candidates, obstacles) ?? candidates[0],
  };
}
