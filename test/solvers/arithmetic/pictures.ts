import { collectNumbers, isSatisfied } from '../evaluate';
import { sumValues } from '../lists';
import { findUnique, listIntegers, substituteNumbers } from '../search';

/** The counters or dots that are not crossed out. */
function countRemaining({ groups }) {
  return sumValues(
    groups.map(({ count, crossedOutCount = 0 }) => count - crossedOutCount),
  );
}

/** Returns `numbers`, which were read from a diagram. Throws unless they satisfy `display`. */
export function verifyBoxes(display, numbers) {
  if (display && !isSatisfied(substituteNumbers(display, numbers))) {
    throw new Error(`Diagram values ${numbers} do not satisfy the display`);
  }
  return numbers;
}

export function solveByCounting({ diagram, display }) {
  const [count] = verifyBoxes(display, [countRemaining(diagram)]);
  return count;
}

export function createOffsetSolver(offset) {
  return ({ diagram }) =>
    choice =>
      (choice.diagram ? countRemaining(choice.diagram) : choice.value) ===
      countRemaining(diagram) + offset;
}

export function solvePictureBoxes({ diagram, display }) {
  const [first, second] = diagram.groups;
  const change = second?.count ?? first.crossedOutCount;
  return verifyBoxes(display, [change, countRemaining(diagram)]);
}

export function solveEmptyCells({ diagram, numbers: [target] }) {
  return findUnique(
    listIntegers(0, target),
    added => countRemaining(diagram) + added === target,
  );
}

export function solveArrayTotal({ diagram: { rowCount, columnCount } }) {
  return sumValues(Array(rowCount).fill(columnCount));
}

export function solveArrayEquation(view) {
  const { rowCount, columnCount } = view.diagram;
  return verifyBoxes(view.display, [
    rowCount,
    columnCount,
    solveArrayTotal(view),
  ]);
}

/** Accepts a product of the addend and the addend count, in either order. */
export function solveRepeatedAddition({ display }) {
  const addends = collectNumbers(display);
  return ({ expression, numbers, value }) =>
    expression.operator === '×' &&
    numbers.includes(addends.length) &&
    value === sumValues(addends);
}

export function solvePictureDivision({ diagram: { groups }, display }) {
  const groupSize = findUnique(listIntegers(1, 10), size =>
    groups.every(({ count }) => count === size),
  );
  return verifyBoxes(display, [groups.length, groupSize]);
}
