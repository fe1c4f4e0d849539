import { createFormSolver } from '../forms';

const LINE_POSITIONS = [
  'entirely outside the circle',
  'a tangent to the circle',
  'a secant of the circle',
];
const POINT_POSITIONS = [
  'outside the circle',
  'on the circle',
  'inside the circle',
];

/** The number of real roots t of t² + offset² = radius². */
function countIntersections(radius, offset) {
  const root = Math.sqrt(radius ** 2 - offset ** 2);
  return Number.isNaN(root) ? 0 : new Set([root, -root]).size;
}

function countStatedIntersections({ numbers: [size, distance], text }) {
  const radius = text.includes('diameter') ? size / 2 : size;
  return countIntersections(radius, distance);
}

export const solveCirclePosition = createFormSolver({
  axisPosition: ({ numbers: [x, y, radius], text }) =>
    LINE_POSITIONS[countIntersections(radius, text.includes('x-axis') ? y : x)],
  commonPoints: countStatedIntersections,
  linePosition: view => LINE_POSITIONS[countStatedIntersections(view)],
  // P is classified by the line through P that is perpendicular to OP.
  pointPosition: view => POINT_POSITIONS[countStatedIntersections(view)],
});
