import {
  findScale,
  measureScaledLength,
  measureUnknownSegment,
} from '../figureScale';
import { createFormSolver } from '../forms';
import {
  listCorners,
  measureArea,
  measureDistanceToLine,
  measurePerimeter,
} from '../geometry';
import { sumValues } from '../lists';
import { listIntegers, searchInput } from '../search';
import { solveRectangleStory } from './conversions';
import { assertClose } from './numeric';

function measurePolygonPerimeter(view, polygonIndex = 0) {
  const { points, polygons } = view.diagram;
  return (
    measurePerimeter(points, polygons[polygonIndex].vertices) * findScale(view)
  );
}

export function measurePolygonArea(view, polygonIndex = 0) {
  const { points, polygons } = view.diagram;
  return (
    measureArea(points, polygons[polygonIndex].vertices) * findScale(view) ** 2
  );
}

const MEASURES = {
  area: measurePolygonArea,
  perimeter: measurePolygonPerimeter,
};

function solvePolygon(view) {
  const requested = view.text.match(
    /Find (?:its|the|the shaded) (area|perimeter)/,
  )?.[1];
  return requested ? MEASURES[requested](view) : measureUnknownSegment(view);
}

export function solveUnitSquares({ diagram }) {
  return sumValues(
    diagram.rows.flatMap(({ wholeCount, hasHalves }) => [
      ...Array(wholeCount).fill(1),
      ...(hasHalves ? [0.5, 0.5] : []),
    ]),
  );
}

function solveLargestSquare(view) {
  const sideLengths = listCorners(view.diagram.polygons[0].vertices).map(
    ([previous, vertex]) => measureScaledLength(view, [previous, vertex]),
  );
  return Math.min(...sideLengths) ** 2;
}

function solveRebentWire(view) {
  return searchInput(side => 4 * side, measurePolygonPerimeter(view)) ** 2;
}

function solveSecondHeight(view) {
  const { a, b, d } = view.diagram.points;
  assertClose(measureScaledLength(view, 'ad'), view.numbers[2]);
  return measureDistanceToLine(b, [a, d]) * findScale(view);
}

function solveLogPile({ numbers: [rowCount, topCount, bottomCount] }) {
  const rows = listIntegers(topCount, bottomCount);
  assertClose(rows.length, rowCount);
  return sumValues(rows);
}

function solveSquareHole(view) {
  assertClose(measurePolygonPerimeter(view, 1) / 4, view.numbers[0]);
  return measurePolygonArea(view) - measurePolygonArea(view, 1);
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
