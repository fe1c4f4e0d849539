// Measurements on coordinates. `points` maps one-letter names to [x, y].

export function getVector(points, [from, to]) {
  return [points[to][0] - points[from][0], points[to][1] - points[from][1]];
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

export function measureAngle(points, [start, vertex, end]) {
  const first = getVector(points, [vertex, start]);
  const second = getVector(points, [vertex, end]);
  const radians = Math.atan2(
    Math.abs(computeCrossProduct(first, second)),
    computeDotProduct(first, second),
  );
  return (radians * 180) / Math.PI;
}

export function sumNumbers(numbers) {
  return numbers.reduce((sum, number) => sum + number, 0);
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
  return sumNumbers(
    listCorners(vertices).map(corner => measureLength(points, corner)),
  );
}

/** The shoelace formula. */
export function measureArea(points, vertices) {
  const products = listCorners(vertices).map(([previous, vertex]) =>
    computeCrossProduct(points[previous], points[vertex]),
  );
  return Math.abs(sumNumbers(products)) / 2;
}
