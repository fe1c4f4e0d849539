import { formatDigits } from '../../../wording/numerals';
import {
  countDecimalPlaces,
  toFloat,
  exact,
  toRational,
  type Value,
} from '../../authoring';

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
