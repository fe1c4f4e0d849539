import { createFormSolver } from '../forms';
import { listIntegers } from '../search';
import { findLeastInteger } from './unknowns';

function countWorstCaseCandidates(itemCount, panSize) {
  return Math.max(panSize, itemCount - 2 * panSize);
}

/** Minimax over every pan size, built up from one item. */
function countMinimumWeighings(itemCount) {
  const weighingCounts = [0, 0];
  for (const count of listIntegers(2, itemCount)) {
    const costs = listIntegers(1, Math.floor(count / 2)).map(
      panSize => 1 + weighingCounts[countWorstCaseCandidates(count, panSize)],
    );
    weighingCounts[count] = Math.min(...costs);
  }
  return weighingCounts[itemCount];
}

export const solveWeighing = createFormSolver({
  fewestWeighings: ({ numbers: [itemCount] }) =>
    countMinimumWeighings(itemCount),
  mostItems: ({ numbers: [weighingCount] }) =>
    findLeastInteger(
      itemCount => countMinimumWeighings(itemCount + 1) > weighingCount,
    ),
  worstCaseAfterWeighing: ({ numbers: [itemCount, panSize] }) =>
    countWorstCaseCandidates(itemCount, panSize),
});

/** Deals the items round-robin, which minimizes the size of the largest bucket. */
function computeMaxBucketSize(itemCount, bucketCount) {
  const buckets = Array(bucketCount).fill(0);
  for (const index of listIntegers(1, itemCount)) {
    buckets[index % bucketCount] += 1;
  }
  return Math.max(...buckets);
}

function solveSureColor({ text }) {
  const [, targetColor] = text.match(/sure of an? (\w+)/);
  const balls = [...text.matchAll(/(\d+) (\w+)/g)].flatMap(([, count, color]) =>
    Array(Number(count)).fill(color),
  );
  const otherBalls = balls.filter(color => color !== targetColor);
  return findLeastInteger(drawCount => drawCount > otherBalls.length);
}

export const solvePigeonhole = createFormSolver({
  fullestHole: ({ numbers: [itemCount, bucketCount] }) =>
    computeMaxBucketSize(itemCount, bucketCount),
  sureColor: solveSureColor,
  sureMatch: ({ numbers: [bucketCount, matchSize] }) =>
    findLeastInteger(
      itemCount => computeMaxBucketSize(itemCount, bucketCount) >= matchSize,
    ),
});
