import { createFormSolver } from '../forms';
import { computeDotProduct, rotatePoint, subtractPoints } from '../geometry';
import { findUnique } from '../search';
import { isParallel, readPoints } from './outlines';

const DIRECTION_PATTERN = /(north|south)(east|west)?|east|west/;
const CARDINAL_VECTORS = { n: [0, 1], e: [1, 0], s: [0, -1], w: [-1, 0] };
const TURN_DEGREES = { left: 90, back: 180, right: -90 };

/** The vector of the first compass direction in `text`. */
function parseDirection(text) {
  const [name] = text.match(DIRECTION_PATTERN);
  return [
    name.includes('east') - name.includes('west'),
    name.includes('north') - name.includes('south'),
  ];
}

/** The vector of a bearing such as "30° east of north" or "30° E of N". */
function parseBearing(text) {
  const [, degrees, toward, from] = text
    .toLowerCase()
    .match(/(\d+)° (\w)\w* of (\w)/);
  return findUnique(
    [1, -1].map(sign => rotatePoint(CARDINAL_VECTORS[from], sign * degrees)),
    vector => computeDotProduct(vector, CARDINAL_VECTORS[toward]) > 0,
  );
}

function isSameDirection(first, second) {
  return isParallel(first, second) && computeDotProduct(first, second) > 0;
}

function acceptDirection(vector) {
  return choice => isSameDirection(parseDirection(choice.text), vector);
}

function acceptBearing(vector) {
  return choice => isSameDirection(parseBearing(choice.text), vector);
}

function measureMapOffset({ rows }, originName, targetName) {
  const positions = Object.fromEntries(
    rows.flatMap((row, rowIndex) =>
      row.map((noun, columnIndex) => [noun.one, [columnIndex, -rowIndex]]),
    ),
  );
  return subtractPoints(positions[targetName], positions[originName]);
}

function solveBuilding({ diagram, text }) {
  const [, origin] = text.match(/of the (.+)\?/);
  return choice =>
    isSameDirection(
      measureMapOffset(diagram, origin, choice.text),
      parseDirection(text),
    );
}

function solveMapDirection({ diagram, text }) {
  const [, target, origin] = text.match(/is the (.+) from the (.+)\?/);
  return acceptDirection(measureMapOffset(diagram, origin, target));
}

function solveFacing({ text }) {
  const [side] = text.match(/left|right|back/);
  return acceptDirection(rotatePoint(parseDirection(text), TURN_DEGREES[side]));
}

export const solveCompassDirection = createFormSolver({
  building: solveBuilding,
  direction: solveMapDirection,
  facing: solveFacing,
  returnDirection: ({ text }) =>
    acceptDirection(rotatePoint(parseDirection(text), 180)),
});

export const solveBearing = createFormSolver({
  bearing: ({ diagram }) =>
    acceptBearing(subtractPoints(...readPoints(diagram, 'BA'))),
  distance: ({ diagram, numbers: [, partLength] }) =>
    (readPoints(diagram, diagram.dots).length - 1) * partLength,
  reverseBearing: ({ text }) =>
    acceptBearing(rotatePoint(parseBearing(text), 180)),
});
