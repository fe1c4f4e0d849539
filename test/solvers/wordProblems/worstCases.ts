import { listIntegers } from '../search';
import { createFormSolver } from '../wholeNumbers/forms';
import { findLeast } from './unknowns';

function countWorstCaseSuspects(itemCount, panSize) {
  return Math.max(panSize, itemCount - 2 * panSize);
}

/** Minimax over every pan size, built up from one item. */
function countFewestWeighings(itemCount) {
  const weighingCounts = [0, 0];
  for (const count of listIntegers(2, itemCount)) {
    const costs = listIntegers(1, Math.floor(count / 2)).map(
      panSize => 1 + weighingCounts[countWorstCaseSuspects(count, panSize)],
    );
    weighingCounts[count] = Math.min(...costs);
  }
  return weighingCounts[itemCount];
}

export const solveWeighing = createFormSolver({
  fewestWeighings: ({ numbers: [itemCount] }) =>
    countFewestWeighings(itemCount),
  mostItems: ({ numbers: [weighingCount] }) =>
    findLeast(itemCount => countFewestWeighings(itemCount + 1) > weighingCount),
  worstCaseAfterWeighing: ({ numbers: [itemCount, panSize] }) =>
    countWorstCaseSuspects(itemCount, panSize),
});

/** Deals the items round-robin, which minimizes the size of the fullest hole. */
function measureFullestHole(itemCount, holeCount) {
  const holes = Array(holeCount).fill(0);
  for (const index of listIntegers(1, itemCount)) {
    holes[index % holeCount] += 1;
  }
  return Math.max(...holes);
}

function solveSureColor({ text }) {
  const [, targetColor] = text.match(/sure of an? (\w+)/);
  const balls = [...text.matchAll(/(\d+) (\w+)/g)].flatMap(([, count, color]) =>
    Array(Number(count)).fill(color),
  );
  const otherBalls = balls.filter(color => color !== targetColor);
  return findLeast(drawCount => drawCount > otherBalls.length);
}

export const solvePigeonhole = createFormSolver({
  fullestHole: ({ numbers: [itemCount, holeCount] }) =>
    measureFullestHole(itemCount, holeCount),
  sureColor: solveSureColor,
  sureMatch: ({ numbers: [holeCount, matchSize] }) =>
    findLeast(
      itemCount => measureFullestHole(itemCount, holeCount) >= matchSize,
    ),
});
