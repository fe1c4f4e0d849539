import { createRange, type Random } from '../../authoring';

/** An integer from -limit to limit other than −1, 0 and 1. */
export function pickMultiplier(random: Random, limit: number): number {
  return random.pickSign() * random.pickInteger(2, limit);
}

/** `count` non-zero integers from -limit to limit, no two of them equal or opposite. */
export function pickDistinctMagnitudes(
  random: Random,
  limit: number,
  count: number,
): number[] {
  return random
    .pickMany(createRange(1, limit), count)
    .map(magnitude => random.pickSign() * magnitude);
}
