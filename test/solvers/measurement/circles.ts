import { collectNumbers } from '../evaluate';
import { createFormSolver } from '../forms';
import { searchInput } from '../search';
import { convertToAnswerUnit, listBaseAmounts } from './conversions';
import { integratePolynomial } from './numeric';
import { measurePolygonArea } from './polygons';

/** Uses 3.14 where the prompt states it. Otherwise the result is the coefficient of π. */
export function getCircumference(radius, { text }) {
  return 2 * radius * (text.includes('Use 3.14') ? 3.14 : 1);
}

/** Sums concentric circumferences. */
export function getDiskArea(radius, view, innerRadius = 0) {
  return integratePolynomial(
    distance => getCircumference(distance, view),
    innerRadius,
    radius,
  );
}

/** A labeled segment that ends at the center is a radius. Any other is as long as a diameter. */
function readRadius({ diagram: { segments, circles } }) {
  const { ends, label } = segments.find(segment => segment.label);
  const [length] = collectNumbers(label);
  return ends.includes(circles[0].center) ? length : length / 2;
}

function solveFullCircumference(view) {
  return getCircumference(readRadius(view), view);
}

function solveDiameter(view) {
  return searchInput(
    diameter => getCircumference(diameter / 2, view),
    view.numbers[0],
  );
}

function solveWheelDistance(view) {
  const [diameter] = listBaseAmounts(view);
  const turnCount = view.numbers[1];
  return convertToAnswerUnit(
    turnCount * getCircumference(diameter / 2, view),
    view,
  );
}

export const solveCircumference = createFormSolver({
  findDiameter: solveDiameter,
  findRadius: view => solveDiameter(view) / 2,
  fromDiameter: solveFullCircumference,
  fromRadius: solveFullCircumference,
  semicircle: view => solveFullCircumference(view) / 2 + 2 * readRadius(view),
  wheelDistance: solveWheelDistance,
});

function solveDiskArea(view) {
  return getDiskArea(readRadius(view), view);
}

export const solveCircleArea = createFormSolver({
  fromCircumference: view => getDiskArea(solveDiameter(view) / 2, view),
  fromDiameter: solveDiskArea,
  fromRadius: solveDiskArea,
  ring: view => getDiskArea(view.numbers[0], view, view.numbers[1]),
  squareCorners: view => measurePolygonArea(view) - solveDiskArea(view),
});

function readTurnFraction({ diagram }) {
  return collectNumbers(diagram.angles[0].label)[0] / 360;
}

export function solveArcLength(view) {
  return solveFullCircumference(view) * readTurnFraction(view);
}

export const solveSector = createFormSolver({
  arcLength: solveArcLength,
  findAngle: view =>
    searchInput(
      degrees => (solveFullCircumference(view) * degrees) / 360,
      view.numbers[0],
    ),
  findRadius: view =>
    searchInput(
      radius => getCircumference(radius, view) * readTurnFraction(view),
      view.numbers[0],
    ),
  sectorArea: view => (solveArcLength(view) * readRadius(view)) / 2,
});
