import { createFormSolver } from '../forms';
import {
  measureDistance,
  measureSignedArea,
  subtractPoints,
} from '../geometry';
import { listCartesianProduct, sumValues } from '../lists';
import { findUnique, listIntegers } from '../search';
import {
  isSamePoint,
  listSideLengths,
  measureHeading,
  toOutline,
} from './outlines';
import { hasOnlyRightAngles } from './shapeNames';

const SEARCH_RANGE = listIntegers(-25, 25);
const GRID_POINTS = listCartesianProduct([SEARCH_RANGE, SEARCH_RANGE]);
const QUADRANTS = ['first', 'second', 'third', 'fourth'];

export function findGridPoint(predicate) {
  return findUnique(GRID_POINTS, predicate);
}

/** The ordered pairs written in `text`. A coordinate that is a letter stays a string. */
export function listPromptPoints(text) {
  const pairs = text.replaceAll('−', '-').matchAll(/\((-?\w+), (-?\w+)\)/g);
  return [...pairs].map(([, ...coordinates]) =>
    coordinates.map(value => (/\d/.test(value) ? Number(value) : value)),
  );
}

/** The total of moves such as "2 units left and 1 unit up". */
export function parseOffset(text) {
  const countUnits = direction =>
    Number(text.match(new RegExp(`(\\d+)\\sunits? ${direction}`))?.[1] ?? 0);
  return [
    countUnits('right') - countUnits('left'),
    countUnits('up') - countUnits('down'),
  ];
}

export function findTranslatedPoint(start, offset) {
  return findGridPoint(end => isSamePoint(subtractPoints(end, start), offset));
}

export function solveStatedMove({ text }) {
  return findTranslatedPoint(listPromptPoints(text)[0], parseOffset(text));
}

function listPlottedPoints({ diagram }) {
  return diagram.points.map(point => point.at);
}

function solveSeat({ text }) {
  const findSeat = name => listPromptPoints(text.slice(text.indexOf(name)))[0];
  const [column] = findSeat(text.match(/same column as (\w+)/)[1]);
  const [, row] = findSeat(text.match(/same row as (\w+)/)[1]);
  return [column, row];
}

const PLOTTING_SOLVERS = {
  plot: ({ numbers }) => numbers,
  read: view => listPlottedPoints(view)[0],
};

export const solveOrderedPair = createFormSolver({
  ...PLOTTING_SOLVERS,
  afterMove: solveStatedMove,
  seat: solveSeat,
});

function classifyQuadrant(point) {
  if (point.includes(0)) {
    return 'on an axis';
  }
  return `${QUADRANTS.at(Math.floor(measureHeading(point) / 90))} quadrant`;
}

function solveFromDistances({ numbers: [fromXAxis, fromYAxis], text }) {
  return findGridPoint(
    ([x, y]) =>
      measureDistance([x, y], [x, 0]) === fromXAxis &&
      measureDistance([x, y], [0, y]) === fromYAxis &&
      text.includes(classifyQuadrant([x, y])),
  );
}

export const solveQuadrantPoint = createFormSolver({
  ...PLOTTING_SOLVERS,
  fromDistances: solveFromDistances,
  quadrant: ({ numbers }) => classifyQuadrant(numbers),
});

function solveFourthVertex(view) {
  const vertices = listPlottedPoints(view);
  return findGridPoint(point => hasOnlyRightAngles([...vertices, point]));
}

export const solveGridPolygon = createFormSolver({
  distance: ({ text }) => measureDistance(...listPromptPoints(text)),
  fourthVertex: solveFourthVertex,
  rectangleArea: view => measureSignedArea(toOutline(listPlottedPoints(view))),
  rectanglePerimeter: view =>
    sumValues(listSideLengths(listPlottedPoints(view))),
  triangleArea: ({ text }) =>
    measureSignedArea(toOutline(listPromptPoints(text))),
});
