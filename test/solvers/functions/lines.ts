import { isClose, isSatisfied } from '../evaluate';
import { findUnique, listIntegers } from '../search';
import {
  evaluatePoint,
  isOnGraph,
  listEquations,
  listGivenPoints,
  readCurve,
  searchIntegers,
  toFunction,
} from './graphs';

const SLOPE_CANDIDATES = [
  ...new Set(
    listIntegers(1, 30).flatMap(denominator =>
      listIntegers(-60, 60).map(numerator => numerator / denominator),
    ),
  ),
];
const LINE_SAMPLE_INPUTS = listIntegers(-400, 400).map(index => index / 20);
const QUADRANT_SIGNS = {
  'first quadrant': [1, 1],
  'second quadrant': [-1, 1],
  'third quadrant': [-1, -1],
  'fourth quadrant': [1, -1],
};

function searchSlope(points) {
  const [[x0, y0], ...others] = points.map(point => evaluatePoint(point));
  return findUnique(SLOPE_CANDIDATES, slope =>
    others.every(([x, y]) => isClose(y0 + slope * (x - x0), y)),
  );
}

export function solveProportionalityConstant(view) {
  const [amount, hours] = view.numbers;
  const points = view.diagram ? listGivenPoints(view) : [[hours, amount]];
  return searchSlope([[0, 0], ...points]);
}

export function solveSlope(view) {
  if (view.form !== 'missingCoordinate') {
    return searchSlope(listGivenPoints(view));
  }
  const [slope, x1, y1, x2] = view.numbers;
  return searchIntegers(1, 100, ([y2]) =>
    isClose((y2 - y1) / (x2 - x1), slope),
  );
}

export function solveLinearGraph(view) {
  const [equation] = listEquations(view);
  const line = toFunction(equation);
  if (view.form === 'missedQuadrant') {
    return ({ text }) => {
      const [xSign, ySign] = QUADRANT_SIGNS[text];
      return !LINE_SAMPLE_INPUTS.some(
        x => x * xSign > 0 && line(x) * ySign > 0,
      );
    };
  }
  if (view.form === 'sketch') {
    return ({ diagram: { curve } }) =>
      curve.slopeSign === Math.sign(line(1) - line(0)) &&
      curve.interceptSign === Math.sign(line(0));
  }
  const zeroIndex = view.text.includes('x-axis') ? 1 : 0;
  return searchIntegers(
    2,
    view.diagram.xAxis.maximum,
    point => point[zeroIndex] === 0 && isOnGraph(equation, point),
  );
}

export function solveGraphicalSystem(view) {
  const { curves, xAxis } = view.diagram;
  if (view.form === 'inequality') {
    const solidLine = readCurve(curves.find(({ isDashed }) => !isDashed));
    const dashedLine = readCurve(curves.find(({ isDashed }) => isDashed));
    const [inequality] = listEquations(view);
    return ({ expression }) =>
      LINE_SAMPLE_INPUTS.every(
        x =>
          isSatisfied(expression, { x }) ===
          isSatisfied(inequality, { y1: solidLine(x), y2: dashedLine(x) }),
      );
  }
  return searchIntegers(
    2,
    xAxis.maximum,
    ([x, y]) =>
      curves.every(curve => isClose(readCurve(curve)(x), y)) &&
      listEquations(view).every(equation => isOnGraph(equation, [x, y])),
  );
}

export function solveStoryGraph({ form, diagram }) {
  const [{ points }] = diagram.series;
  const segments = points.slice(1).map(([time, amount], index) => ({
    duration: time - points[index][0],
    change: amount - points[index][1],
  }));
  const direction = { risingRate: 1, pause: 0, fallingRate: -1 }[form];
  const { duration, change } = findUnique(
    segments,
    segment => Math.sign(segment.change) === direction,
  );
  return direction === 0 ? duration : Math.abs(change) / duration;
}
