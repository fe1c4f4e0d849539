import { listIntegers } from '../search';
import { solveRectangleStory } from './conversions';
import { createFormSolver } from './forms';
import { assertClose, searchInput, sumValues } from './numeric';

// These solvers measure coordinates. The figures check proves that the labels agree with them.

function listEdges({ points, polygons }, polygonIndex = 0) {
  const vertices = [...polygons[polygonIndex].vertices].map(
    name => points[name],
  );
  return vertices.map((vertex, index) => [
    vertex,
    vertices[(index + 1) % vertices.length],
  ]);
}

function measureEdge([[x1, y1], [x2, y2]]) {
  return Math.hypot(x2 - x1, y2 - y1);
}

function measurePerimeter(diagram, polygonIndex = 0) {
  return sumValues(listEdges(diagram, polygonIndex).map(measureEdge));
}

/** The shoelace formula. */
export function measureArea(diagram, polygonIndex = 0) {
  const crossProducts = listEdges(diagram, polygonIndex).map(
    ([[x1, y1], [x2, y2]]) => x1 * y2 - x2 * y1,
  );
  return Math.abs(sumValues(crossProducts)) / 2;
}

function measureUnknownSegment({ points, segments }) {
  const { ends } = segments.find(
    ({ label }) => label && label.kind !== 'quantity',
  );
  return measureEdge([...ends].map(name => points[name]));
}

const MEASURES = { area: measureArea, perimeter: measurePerimeter };

/** Measures what the prompt asks for, after checking any measure that it states. */
function solvePolygon({ text, numbers, diagram }) {
  const stated = text.match(/^The (area|perimeter) of/)?.[1];
  if (stated) {
    assertClose(MEASURES[stated](diagram), numbers[0]);
  }
  const requested = text.match(
    /Find (?:its|the|the shaded) (area|perimeter)/,
  )?.[1];
  return requested
    ? MEASURES[requested](diagram)
    : measureUnknownSegment(diagram);
}

export function solveUnitSquares({ diagram }) {
  return sumValues(
    diagram.rows.flatMap(({ wholeCount, hasHalves }) => [
      ...Array(wholeCount).fill(1),
      ...(hasHalves ? [0.5, 0.5] : []),
    ]),
  );
}

function solveLargestSquare({ diagram }) {
  return Math.min(...listEdges(diagram).map(measureEdge)) ** 2;
}

function solveRebentWire({ diagram }) {
  return searchInput(side => 4 * side, measurePerimeter(diagram)) ** 2;
}

/** The distance from vertex b to the line through a and d. */
function solveSecondHeight({ numbers, diagram }) {
  const { a, b, d } = diagram.points;
  assertClose(measureEdge([a, d]), numbers[2]);
  return measureEdge([a, b]) * Math.sin(Math.atan2(d[1] - a[1], d[0] - a[0]));
}

function solveLogPile({ numbers: [rowCount, topCount, bottomCount] }) {
  const rows = listIntegers(topCount, bottomCount);
  assertClose(rows.length, rowCount);
  return sumValues(rows);
}

function solveSquareHole({ numbers: [side], diagram }) {
  assertClose(measurePerimeter(diagram, 1) / 4, side);
  return measureArea(diagram) - measureArea(diagram, 1);
}

export const solvePlaneFigure = createFormSolver(
  {
    largestSquare: solveLargestSquare,
    logPile: solveLogPile,
    rebentWire: solveRebentWire,
    secondHeight: solveSecondHeight,
    squareHole: solveSquareHole,
    story: solveRectangleStory,
  },
  solvePolygon,
);
