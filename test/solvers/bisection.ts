import { isClose } from './evaluate';

const ITERATION_COUNT = 120;
const MIN_POSITIVE_INPUT = 1e-13;

/** Narrows [`minimum`, `maximum`] to where the monotonic function `compute` crosses `target`. */
export function bisectInterval(compute, target, minimum, maximum) {
  const isIncreasing = compute(minimum) < compute(maximum);
  let [low, high] = [minimum, maximum];
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const midpoint = (low + high) / 2;
    const isBelowTarget = compute(midpoint) < target;
    [low, high] =
      isBelowTarget === isIncreasing ? [midpoint, high] : [low, midpoint];
  }
  return low;
}

/** The positive input at which the monotonic function `compute` equals `target`. Throws if there is none. */
export function findPositiveInput(compute, target, maximum = 1e9) {
  const input = bisectInterval(compute, target, MIN_POSITIVE_INPUT, maximum);
  if (!isClose(compute(input), target)) {
    throw new Error(`No input in (0, ${maximum}] gives target ${target}`);
  }
  return input;
}
