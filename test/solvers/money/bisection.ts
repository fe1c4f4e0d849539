import { isClose } from '../evaluate';

const ITERATION_COUNT = 100;
const MAX_CENTS = 1e9;

/** The input in [0, `maximum`] at which the monotonic function `compute` returns `target`. */
function findInput(compute, target, maximum) {
  const isIncreasing = compute(maximum) > compute(0);
  let [low, high] = [0, maximum];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const middle = (low + high) / 2;
    const isBelowTarget = compute(middle) < target;
    [low, high] =
      isBelowTarget === isIncreasing ? [middle, high] : [low, middle];
  }
  if (!isClose(compute(high), target)) {
    throw new Error(`No input in [0, ${maximum}] gives ${target}`);
  }
  return high;
}

/** Converts to dollars or yuan. Throws on a fraction of a cent, which a learner would have to round. */
export function toMajorUnits(cents) {
  if (!isClose(cents, Math.round(cents))) {
    throw new Error(`Expected an integer number of cents, got ${cents}`);
  }
  return Math.round(cents) / 100;
}

/** The amount, in major units, whose value in cents `compute` maps to `target`. */
export function findAmount(compute, target) {
  return toMajorUnits(findInput(compute, target, MAX_CENTS));
}

export function findPercent(compute, target) {
  return findInput(compute, target, 100);
}
