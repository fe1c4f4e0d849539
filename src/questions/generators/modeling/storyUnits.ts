import type { Random } from '../../authoring';

/** The amounts that are believable in a story. */
export type AmountRange = readonly [minimum: number, maximum: number];

export function pickMultiple(
  random: Random,
  [minimum, maximum]: AmountRange,
  factor: number,
): number {
  return (
    factor *
    random.pickInteger(
      Math.ceil(minimum / factor),
      Math.floor(maximum / factor),
    )
  );
}
