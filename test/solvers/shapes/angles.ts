import { createFormSolver } from '../forms';
import { rotatePoint } from '../geometry';
import { sumValues } from '../lists';
import { findUnique, listIntegers } from '../search';
import {
  isNear,
  listAngles,
  listSideLengths,
  measureCorner,
  readOutline,
  readOutlines,
  readPoints,
} from './outlines';

const NAMES_BY_DISTINCT_LENGTH_COUNT = {
  1: 'equilateral',
  2: 'isosceles, not equilateral',
  3: 'scalene',
};

function classifyAngle(degrees) {
  if (isNear(degrees, 90)) {
    return 'right';
  }
  return degrees < 90 ? 'acute' : 'obtuse';
}

function classifyTriangle(angles) {
  return `${classifyAngle(Math.max(...angles))} triangle`;
}

function measureMarkedAngle(diagram) {
  return measureCorner(readPoints(diagram, diagram.angles[0].vertices));
}

function listDrawnAngles(diagram) {
  return listAngles(readOutline(diagram));
}

function measureClockAngle({ hour, minute }) {
  const hourHand = rotatePoint([0, 1], -30 * (hour + minute / 60));
  const minuteHand = rotatePoint([0, 1], -6 * minute);
  return measureCorner([hourHand, [0, 0], minuteHand]);
}

export const solveAngleKind = createFormSolver({
  clockAngle: ({ diagram }) => classifyAngle(measureClockAngle(diagram)),
  countInShape: ({ diagram, text }) =>
    listDrawnAngles(diagram).filter(angle =>
      text.includes(classifyAngle(angle)),
    ).length,
  kind: ({ diagram }) => classifyAngle(measureMarkedAngle(diagram)),
  picture: view => choice =>
    view.text.includes(classifyAngle(measureMarkedAngle(choice.diagram))),
});

function classifyBySides({ diagram }) {
  const lengths = listSideLengths(readOutline(diagram));
  const distinctLengths = new Set(lengths.map(length => length.toFixed(3)));
  return NAMES_BY_DISTINCT_LENGTH_COUNT[distinctLengths.size];
}

export const solveTriangleKind = createFormSolver({
  byAngles: ({ diagram }) => classifyTriangle(listDrawnAngles(diagram)),
  bySides: classifyBySides,
  fromTwoAngles: ({ numbers }) =>
    classifyTriangle([...numbers, 180 - sumValues(numbers)]),
  picture: view => choice =>
    view.text.includes(classifyTriangle(listDrawnAngles(choice.diagram))),
});

/** The angle that the drawn regular tiles leave free around their common vertex. */
function measureUncoveredAngle({ diagram }) {
  const angles = readOutlines(diagram).map(tile => listAngles(tile)[0]);
  return Math.round(360 - sumValues(angles));
}

function countTiles(cornerDegrees, gapDegrees) {
  return findUnique(listIntegers(1, 36), count =>
    isNear(count * cornerDegrees, gapDegrees),
  );
}

function canTessellate({ diagram }) {
  return 360 % Math.round(measureMarkedAngle(diagram)) === 0;
}

export const solveTessellation = createFormSolver({
  fillerCount: view => countTiles(view.numbers[0], measureUncoveredAngle(view)),
  gapAngle: measureUncoveredAngle,
  nonTilingShape: () => choice => !canTessellate(choice),
  tilesAtPoint: ({ diagram }) => countTiles(measureMarkedAngle(diagram), 360),
  tilingShape: () => canTessellate,
});
