import {
  defineNoun,
  MONEY_UNITS,
  type Currency,
  type Random,
  type Unit,
} from '../../authoring';

/** Chinese counts these with a measure word alone, as an answer line does. */
export const COUNT_UNITS = {
  kite: defineNoun('kite', '个', ''),
  member: defineNoun('member', '人', ''),
  page: defineNoun('page', '页', ''),
  piece: defineNoun('piece', '块', ''),
  seat: defineNoun('seat', '个', ''),
  sticker: defineNoun('sticker', '张', ''),
  student: defineNoun('student', '人', ''),
  tree: defineNoun('tree', '棵', ''),
  visitor: defineNoun('visitor', '人', ''),
};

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
