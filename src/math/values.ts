import type { ChalkColor } from '../types/chalk';
import type { Bilingual, Currency } from '../types/language';
import { evaluateExactly } from './evaluate';
import type { Expression, Unit, Value } from './expression';
import {
  countDecimalPlaces,
  createRational,
  roundRational,
  toFloat,
  type Rational,
} from './rational';

export const BOX: Expression = { kind: 'box' };

function applySign(isNegative: boolean, operand: Expression): Expression {
  return isNegative ? { kind: 'signed', sign: '−', operand } : operand;
}

function createNumber(
  { numerator, denominator }: Rational,
  places: number,
): Expression {
  const value = { numerator: Math.abs(numerator), denominator };
  return applySign(numerator < 0, { kind: 'number', value, places });
}

/** A rational is written as an integer or as a fraction in lowest terms. */
export function toExpression(value: Value): Expression {
  if (typeof value === 'number') {
    return createNumber(createRational(value), 0);
  }
  if ('kind' in value) {
    return value;
  }
  return value.denominator === 1
    ? createNumber(value, 0)
    : toFraction(value.numerator, value.denominator);
}

export function toRational(value: Value): Rational {
  return evaluateExactly(toExpression(value));
}

export function toNumber(value: Value): number {
  return typeof value === 'number' ? value : toFloat(toRational(value));
}

export function sortAscending<Item extends Value>(
  values: readonly Item[],
): Item[] {
  return [...values].sort((left, right) => toNumber(left) - toNumber(right));
}

/** Written as given, without reducing. */
export function toFraction(numerator: number, denominator: number): Expression {
  return applySign(numerator * denominator < 0, {
    kind: 'fraction',
    numerator: toExpression(Math.abs(numerator)),
    denominator: toExpression(Math.abs(denominator)),
  });
}

/** With `places`, rounds or pads to that many places; without, the value must terminate. */
export function toDecimal(value: Value, places?: number): Expression {
  const rational = toRational(value);
  const shownPlaces = places ?? countDecimalPlaces(rational);
  if (shownPlaces === null) {
    throw new RangeError(
      `${rational.numerator}/${rational.denominator} has no terminating decimal`,
    );
  }
  return createNumber(roundRational(rational, shownPlaces), shownPlaces);
}

/** `createDecimal(314, 2)` is 3.14. Trailing zeros are dropped. */
export function createDecimal(digits: number, places: number): Expression {
  return toDecimal(createRational(digits, 10 ** places));
}

export function createMixedNumber(
  whole: Value,
  numerator: Value,
  denominator: Value,
): Expression {
  return {
    kind: 'mixed',
    whole: toExpression(whole),
    fraction: {
      kind: 'fraction',
      numerator: toExpression(numerator),
      denominator: toExpression(denominator),
    },
  };
}

/** "5 R 3" in English and "5……3" in Chinese. */
export function toRemainder(quotient: Value, remainder: Value): Expression {
  return {
    kind: 'remainder',
    quotient: toExpression(quotient),
    remainder: toExpression(remainder),
  };
}

/** A number with its unit or noun: "3 ducks", "3只鸭子". */
export function toQuantity(amount: Value, unit: Unit): Expression {
  return { kind: 'quantity', operand: toExpression(amount), unit };
}

/** Money in its named units: "37¢", "$1.25", "1元2角5分". */
export function toMoney(cents: number, currency: Currency): Expression {
  return {
    kind: 'money',
    cents: createRational(cents).numerator,
    currency,
    isDecimal: false,
  };
}

/** Money as a decimal of the main unit: "$0.37", "1.25元". */
export function toPrice(cents: number, currency: Currency): Expression {
  return {
    kind: 'money',
    cents: createRational(cents).numerator,
    currency,
    isDecimal: true,
  };
}

/** "3:30" in English and "3时30分" in Chinese. */
export function toTime(hour: number, minute: number): Expression {
  return { kind: 'time', hour, minute, isDigital: false };
}

/** "3:30" in both languages. */
export function toDigitalTime(hour: number, minute: number): Expression {
  return { kind: 'time', hour, minute, isDigital: true };
}

/** "3rd" and "第3". */
export function toOrdinal(position: number): Expression {
  return { kind: 'ordinal', position };
}

/** Words inside maths, or notation that is spoken differently from how it is written. */
export function toWord(
  written: Bilingual | string,
  spoken?: Bilingual,
): Expression {
  return {
    kind: 'word',
    written:
      typeof written === 'string' ? { en: written, zh: written } : written,
    spoken,
  };
}

export function toList(items: readonly Value[]): Expression {
  return { kind: 'list', items: items.map(toExpression) };
}

/** Values side by side, as "2 h 15 min". */
export function toSequence(...items: Value[]): Expression {
  return { kind: 'sequence', items: items.map(toExpression) };
}

/** Equations or inequalities stacked behind a brace. */
export function toSystem(...items: Expression[]): Expression {
  return { kind: 'system', items };
}

/** `toRepeatingDecimal('0.8', '3')` is 0.8333… */
export function toRepeatingDecimal(prefix: string, cycle: string): Expression {
  return { kind: 'repeating', prefix, cycle };
}

export function applyColor(value: Value, color: ChalkColor): Expression {
  return { ...toExpression(value), color };
}
