// Measurements on coordinates. `points` maps one-letter names to [x, y].

import { sumValues } from './lists';

export function getVector(points, [from, to]) {
  return subtractPoints(points[to], points[from]);
}

export function computeCrossProduct(first, second) {
  return first[0] * second[1] - first[1] * second[0];
}

export function computeDotProduct(first, second) {
  return first[0] * second[0] + first[1] * second[1];
}

export function measureLength(points, ends) {
  return Math.hypot(...getVector(points, ends));
}

export function measureAngleBetween(first, second) {
  const radians = Math.atan2(
    Math.abs(computeCrossProduct(first, second)),
    computeDotProduct(first, second),
  );
  return (radians * 180) / Math.PI;
}

export function measureAngle(points, [start, vertex, end]) {
  return measureAngleBetween(
    getVector(points, [vertex, start]),
    getVector(points, [vertex, end]),
  );
}

/** Each vertex with its neighbors, as [previous, vertex, next]. */
export function listCorners(vertices) {
  return [...vertices].map((vertex, index) => [
    vertices.at(index - 1),
    vertex,
    vertices[(index + 1) % vertices.length],
  ]);
}

export function measurePerimeter(points, vertices) {
  return sumValues(
    listCorners(vertices).map(corner => measureLength(points, corner)),
  );
}

export function subtractPoints(first, second) {
  return first.map((coordinate, axis) => coordinate - second[axis]);
}

export function measureDistance(first, second) {
  return Math.hypot(...subtractPoints(first, second));
}

export function rotatePoint([x, y], degrees) {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** The shoelace formula. Negative when `vertices` run clockwise. */
export function measureSignedArea(vertices) {
  const products = listCorners(vertices).map(([, vertex, next]) =>
    computeCrossProduct(vertex, next),
  );
  return sumValues(products) / 2;
}

export function measureArea(points, vertices) {
  return Math.abs(measureSignedArea([...vertices].map(name => points[name])));
}

export function measureDistanceToLine(point, [start, end]) {
  const area = Math.abs(measureSignedArea([point, start, end]));
  return (2 * area) / measureDistance(start, end);
}
