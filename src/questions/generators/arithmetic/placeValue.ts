import { formatDigits } from '../../../wording/numerals';
import {
  countDecimalPlaces,
  defineNoun,
  toFloat,
  exact,
  toRational,
  type Bilingual,
  type Unit,
  type Value,
} from '../../authoring';

const LOWEST_EXPONENT = -4;
const PLACE_NAMES = [
  { en: 'ten-thousandth', zh: '万分' },
  { en: 'thousandth', zh: '千分' },
  { en: 'hundredth', zh: '百分' },
  { en: 'tenth', zh: '十分' },
  { en: 'one', zh: '个' },
  { en: 'ten', zh: '十' },
  { en: 'hundred', zh: '百' },
  { en: 'thousand', zh: '千' },
  { en: 'ten thousand', zh: '万' },
  { en: 'hundred thousand', zh: '十万' },
];

/** "tens" and 十位 for an `exponent` of 1. */
export function getPlaceName(exponent: number): Bilingual {
  const { en, zh } = PLACE_NAMES[exponent - LOWEST_EXPONENT];
  return { en: `${en}s`, zh: `${zh}位` };
}

/** The unit of "3 tens" and 3个十. `exponent` must be positive. */
export function getCountingUnit(exponent: number): Unit {
  const { en, zh } = PLACE_NAMES[exponent - LOWEST_EXPONENT];
  return defineNoun(en, '个', zh);
}

/** The most decimal places that any of the terminating `values` has. */
export function countPlaces(...values: Value[]): number {
  return Math.max(
    ...values.map(value => countDecimalPlaces(toRational(value)) ?? 0),
  );
}

/** As written in a column: no grouping, and padded with zeros to `places`. */
export function formatNumeral(
  value: Value,
  places = countPlaces(value),
): string {
  return formatDigits({ kind: 'number', value: toRational(value), places });
}

/** The digits by column, from the right. */
export function listColumnDigits(numeral: string): number[] {
  return [...numeral.replace('.', '')].map(Number).reverse();
}

/** The last `digitCount` digits, with the decimal point if it lies among them. */
export function sliceLastDigits(numeral: string, digitCount: number): string {
  const ending = numeral.slice(-digitCount);
  return ending.includes('.') ? numeral.slice(-digitCount - 1) : ending;
}

/** 0.35 gives 35. */
export function removeDecimalPoint(value: Value): number {
  return toFloat(exact`${value} × ${10 ** countPlaces(value)}`);
}
