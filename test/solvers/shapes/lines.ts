import { createFormSolver } from '../forms';
import {
  computeDotProduct,
  getVector,
  measureLength,
  rotatePoint,
  subtractPoints,
} from '../geometry';
import { findCommonZero } from '../linearSystems';
import { sortAscending } from '../lists';
import { findUnique } from '../search';
import { isNear, isParallel, readPoints } from './outlines';

const NAMES_BY_ENDPOINT_COUNT = ['line', 'ray', 'segment'];
const PATTERNS_BY_ENDPOINT_COUNT = [
  /no endpoints|past both ends/,
  /one endpoint|just one end|beam/,
  /two endpoints|between two nails|can be measured/,
];

function listEndpoints(diagram) {
  return diagram.points.filter(point => !point.isExtended);
}

function solveNamedFigure({ text }) {
  const [, kind, firstName] = text.match(/shows (\w+) ([A-Z])/);
  return choice => {
    const endpoints = listEndpoints(choice.diagram);
    return (
      NAMES_BY_ENDPOINT_COUNT[endpoints.length] === kind &&
      (kind !== 'ray' || endpoints[0].name === firstName)
    );
  };
}

function countSegments({ diagram }) {
  const names = Object.keys(diagram.positions);
  return names.flatMap(start => names.filter(end => start < end)).length;
}

export const solveStraightFigure = createFormSolver({
  fromClue: ({ text }) =>
    findUnique(NAMES_BY_ENDPOINT_COUNT, (_, endpointCount) =>
      PATTERNS_BY_ENDPOINT_COUNT[endpointCount].test(text),
    ),
  name: ({ diagram }) => NAMES_BY_ENDPOINT_COUNT[listEndpoints(diagram).length],
  picture: solveNamedFigure,
  segmentCount: countSegments,
});

function classifyVectors(first, second) {
  if (isParallel(first, second)) {
    return 'parallel';
  }
  return isNear(computeDotProduct(first, second), 0)
    ? 'perpendicular'
    : 'oblique';
}

/** How two lettered segments, such as "AB" and "CD", lie to each other. */
export function classifySegments({ points }, first, second) {
  return classifyVectors(getVector(points, first), getVector(points, second));
}

function solveLinePair({ text }) {
  return ({ diagram }) => {
    const vectors = diagram.segments.map(({ ends }) =>
      subtractPoints(...readPoints(diagram, ends)),
    );
    return text.includes(classifyVectors(...vectors));
  };
}

function solveShortestPath({ choices, diagram: { points } }) {
  const lengths = choices.map(choice => measureLength(points, choice.text));
  return choice =>
    isNear(measureLength(points, choice.text), Math.min(...lengths));
}

function solveRelatedSide({ diagram, text }) {
  const [, relation, side] = text.match(/(\w+) to ([A-Z]{2})/);
  return choice => classifySegments(diagram, side, choice.text) === relation;
}

function solveThirdLine({ text }) {
  const vectors = text
    .match(/parallel|perpendicular/g)
    .map(relation => rotatePoint([1, 0], relation === 'parallel' ? 0 : 90));
  return classifyVectors(...vectors);
}

export const solveLineRelation = createFormSolver({
  pair: solveLinePair,
  shortestPath: solveShortestPath,
  side: solveRelatedSide,
  thirdLine: solveThirdLine,
});

/** Solves the prompt's conditions as a linear system. The figure supplies only the order of the points. */
export function solveSegmentLength({ diagram, text }) {
  const names = Object.keys(diagram.positions).sort(
    (left, right) => diagram.positions[left] - diagram.positions[right],
  );
  const measureSpan = (positions, ends) => {
    const [startIndex, endIndex] = sortAscending(
      [...ends].map(name => names.indexOf(name)),
    );
    return positions[endIndex] - positions[startIndex];
  };
  const lengthResiduals = [...text.matchAll(/([A-Z]{2}) = (\d+)/g)].map(
    ([, ends, length]) =>
      positions =>
        measureSpan(positions, ends) - Number(length),
  );
  const midpointResiduals = [
    ...text.matchAll(/(\w) is the midpoint of (\w)(\w)/g),
  ].map(
    ([, midpoint, start, end]) =>
      positions =>
        measureSpan(positions, [start, midpoint]) -
        measureSpan(positions, [midpoint, end]),
  );
  const solution = findCommonZero([
    ([firstPosition]) => firstPosition,
    ...lengthResiduals,
    ...midpointResiduals,
  ]);
  return measureSpan(solution, text.match(/Find (\w\w)/)[1]);
}
