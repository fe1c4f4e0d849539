import {
  MONEY_UNITS,
  type Currency,
  type Random,
  type Unit,
} from '../../authoring';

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

/** Dollars or yuan. */
export function getMainMoneyUnit(currency: Currency): Unit {
  return MONEY_UNITS[currency][0];
}
