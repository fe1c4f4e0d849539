// An outline is a counterclockwise list of [x, y] vertices, as drawn. A curve is a run of short sides.
import {
  computeCrossProduct,
  listCorners,
  measureAngle,
  measureDistance,
  measureSignedArea,
  rotatePoint,
  subtractPoints,
} from '../geometry';

const TOLERANCE = 2e-3;

export function isNear(left, right) {
  return Math.abs(left - right) < TOLERANCE;
}

export function areAllNear(numbers) {
  return numbers.every(number => isNear(number, numbers[0]));
}

export function isSamePoint(first, second) {
  return isNear(measureDistance(first, second), 0);
}

export function isParallel(first, second) {
  return isNear(computeCrossProduct(first, second), 0);
}

/** Degrees counterclockwise from the positive x-axis. */
export function measureHeading([x, y]) {
  return (Math.atan2(y, x) * 180) / Math.PI;
}

/** The drawn positions of concatenated point names, such as "p0p1" or "AA′". */
export function readPoints({ points, rotation = 0, isMirrored }, names) {
  return (names.match(/[A-Za-z]\d*′?/g) ?? []).map(name => {
    const [x, y] = points[name];
    return rotatePoint([isMirrored ? -x : x, y], rotation);
  });
}

export function listSideVectors(outline) {
  return listCorners(outline).map(([, vertex, next]) =>
    subtractPoints(next, vertex),
  );
}

export function listSideLengths(outline) {
  return listSideVectors(outline).map(side => Math.hypot(...side));
}

export function measureCorner(corner) {
  return measureAngle(corner, [0, 1, 2]);
}

export function listAngles(outline) {
  return listCorners(outline).map(measureCorner);
}

/** Drops collinear vertices and orders the rest counterclockwise. */
export function toOutline(vertices) {
  const corners = listCorners(vertices)
    .filter(corner => measureCorner(corner) < 179.9)
    .map(([, vertex]) => vertex);
  return measureSignedArea(corners) < 0 ? corners.reverse() : corners;
}

export function readOutline(diagram, polygon = diagram.polygons[0]) {
  return toOutline(readPoints(diagram, polygon.vertices));
}

export function readOutlines(diagram) {
  return diagram.polygons.map(polygon => readOutline(diagram, polygon));
}

/** The width and height of the bounding box. */
export function measureExtent(vertices) {
  return [0, 1].map(axis => {
    const coordinates = vertices.map(vertex => vertex[axis]);
    return Math.max(...coordinates) - Math.min(...coordinates);
  });
}
