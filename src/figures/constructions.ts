import { createRange } from '../math/integers';
import {
  addPoints,
  interpolatePoints,
  measureDirection,
  movePoint,
  ORIGIN,
  type Point,
} from './vectors';

export type Triangle = Record<'A' | 'B' | 'C', Point>;

export type Quadrilateral = Record<'A' | 'B' | 'C' | 'D', Point>;

/** Where the line through `first` and `second` meets the line through `third` and `fourth`. */
export function intersectLines(
  first: Point,
  second: Point,
  third: Point,
  fourth: Point,
): Point {
  const [dx, dy] = [fourth[0] - third[0], fourth[1] - third[1]];
  const ratio =
    ((third[0] - first[0]) * dy - (third[1] - first[1]) * dx) /
    ((second[0] - first[0]) * dy - (second[1] - first[1]) * dx);
  return interpolatePoints(first, second, ratio);
}

/** The foot of the perpendicular from `point` to the line through `start` and `end`. */
export function projectOntoLine(point: Point, start: Point, end: Point): Point {
  return intersectLines(
    start,
    end,
    point,
    movePoint(point, measureDirection(start, end) + 90, 1),
  );
}

/** BC lies on the x-axis with A above it. */
export function constructTriangleFromSides(
  ab: number,
  bc: number,
  ca: number,
): Triangle {
  const x = (ab * ab + bc * bc - ca * ca) / (2 * bc);
  return { A: [x, Math.sqrt(ab * ab - x * x)], B: ORIGIN, C: [bc, 0] };
}

/** BC lies on the x-axis with A above it. */
export function constructTriangleFromAngles(
  angleB: number,
  angleC: number,
  bc = 1,
): Triangle {
  const C: Point = [bc, 0];
  const A = intersectLines(
    ORIGIN,
    movePoint(ORIGIN, angleB, 1),
    C,
    movePoint(C, 180 - angleC, 1),
  );
  return { A, B: ORIGIN, C };
}

/** BC lies on the x-axis with A above B and D above C. A right angle gives a rectangle. */
export function constructParallelogram(
  ab: number,
  bc: number,
  angleB = 90,
): Quadrilateral {
  const A = movePoint(ORIGIN, angleB, ab);
  return { A, B: ORIGIN, C: [bc, 0], D: addPoints(A, [bc, 0]) };
}

/** Centered on the origin, with a horizontal side at the lowest y. */
export function constructRegularPolygon(
  sideCount: number,
  radius = 1,
): Point[] {
  return createRange(0, sideCount - 1).map(index =>
    movePoint(ORIGIN, -90 + (360 * (index - 0.5)) / sideCount, radius),
  );
}

/** Splits "AB′c1" into the point names A, B′ and c1. */
export function splitPointNames(names: string): string[] {
  return names.match(/[A-Za-z]′*\d*/g) ?? [];
}

export function namePoints(
  names: string,
  points: readonly Point[],
): Record<string, Point> {
  return Object.fromEntries(
    splitPointNames(names).map((name, index) => [name, points[index]]),
  );
}
