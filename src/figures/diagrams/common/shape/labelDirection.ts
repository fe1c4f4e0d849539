import { wrapNumber } from '../../../../math/integers';
import type { SceneElement } from '../../../scene';
import {
  measureDirection,
  measureDistance,
  toRadians,
  type Point,
} from '../../../vectors';

const TOLERANCE = 0.01;
/** Shorter segments belong to curves and marks. */
const MIN_EDGE_LENGTH = 16;

function listEdges(outlines: readonly SceneElement[]): Point[][] {
  return outlines
    .flatMap(element => (element.kind === 'stroke' ? [element.points] : []))
    .flatMap(points =>
      points.slice(1).map((end, index) => [points[index], end]),
    )
    .filter(([start, end]) => measureDistance(start, end) >= MIN_EDGE_LENGTH);
}

function isOnEdge(point: Point, [start, end]: readonly Point[]): boolean {
  const pathLength =
    measureDistance(start, point) + measureDistance(point, end);
  return pathLength - measureDistance(start, end) < TOLERANCE;
}

/** Perpendicular to a straight line through `point`, on a side that no other edge leaves; else `outward`. */
export function findLabelDirection(
  point: Point,
  outward: number,
  outlines: readonly SceneElement[],
): number {
  const edgeDirections = listEdges(outlines)
    .filter(edge => isOnEdge(point, edge))
    .flat()
    .filter(end => measureDistance(point, end) > TOLERANCE)
    .map(end => measureDirection(point, end))
    .sort((left, right) => left - right);
  const freeNormals = edgeDirections.flatMap((direction, index) => {
    const nextDirection = edgeDirections[(index + 1) % edgeDirections.length];
    const sweep = wrapNumber(nextDirection - direction, 360);
    return Math.abs(sweep - 180) < TOLERANCE ? [direction + 90] : [];
  });
  return (
    freeNormals.find(normal => Math.cos(toRadians(normal - outward)) > 0) ??
    freeNormals[0] ??
    outward
  );
}
