import { createRange } from '../math/integers';

export type Point = readonly [x: number, y: number];

export const ORIGIN: Point = [0, 0];

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

const DEGREES_PER_ARC_SEGMENT = 7.5;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function addPoints([x1, y1]: Point, [x2, y2]: Point): Point {
  return [x1 + x2, y1 + y2];
}

export function measureDistance([x1, y1]: Point, [x2, y2]: Point): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

/** The direction from `start` to `end`, in degrees from the x-axis toward the y-axis. */
export function measureDirection(start: Point, end: Point): number {
  return (Math.atan2(end[1] - start[1], end[0] - start[0]) * 180) / Math.PI;
}

export function movePoint(
  [x, y]: Point,
  direction: number,
  distance: number,
): Point {
  return [
    x + distance * Math.cos(toRadians(direction)),
    y + distance * Math.sin(toRadians(direction)),
  ];
}

/** `ratio` 0.5 gives the midpoint, and above 1 a point beyond `end`. */
export function interpolatePoints(
  start: Point,
  end: Point,
  ratio = 0.5,
): Point {
  return [
    start[0] + (end[0] - start[0]) * ratio,
    start[1] + (end[1] - start[1]) * ratio,
  ];
}

export function rotatePoint(
  point: Point,
  degrees: number,
  center: Point = [0, 0],
): Point {
  return movePoint(
    center,
    measureDirection(center, point) + degrees,
    measureDistance(center, point),
  );
}

export function findCentroid(points: readonly Point[]): Point {
  const [x, y] = points.reduce(addPoints);
  return [x / points.length, y / points.length];
}

export function findBounds(points: readonly Point[]): Rect {
  const bounds = {
    left: Infinity,
    top: Infinity,
    right: -Infinity,
    bottom: -Infinity,
  };
  for (const point of points) {
    bounds.left = Math.min(bounds.left, point[0]);
    bounds.right = Math.max(bounds.right, point[0]);
    bounds.top = Math.min(bounds.top, point[1]);
    bounds.bottom = Math.max(bounds.bottom, point[1]);
  }
  return bounds;
}

export function expandRect(
  { left, top, right, bottom }: Rect,
  margin: number,
): Rect {
  return {
    left: left - margin,
    top: top - margin,
    right: right + margin,
    bottom: bottom + margin,
  };
}

export function listRectCorners(
  left: number,
  top: number,
  width: number,
  height: number,
): Point[] {
  return [
    [left, top],
    [left + width, top],
    [left + width, top + height],
    [left, top + height],
  ];
}

export function listArcPoints(
  center: Point,
  radius: number,
  startAngle = 0,
  endAngle = 360,
): Point[] {
  const segmentCount = Math.max(
    2,
    Math.ceil(Math.abs(endAngle - startAngle) / DEGREES_PER_ARC_SEGMENT),
  );
  return createRange(0, segmentCount).map(index =>
    movePoint(
      center,
      startAngle + ((endAngle - startAngle) * index) / segmentCount,
      radius,
    ),
  );
}
