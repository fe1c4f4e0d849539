import type {
  ColumnDiagram,
  RegroupedDigit,
} from '../../../../figures/diagrams/arithmetic/column';
import {
  getPlaceName,
  joinSentences,
  math,
  text,
  type Sentence,
} from '../../../authoring';
import { listColumnDigits } from '../placeValue';
import type { ColumnWork } from './columnWork';

function findLenderColumn(values: number[], column: number): number {
  return values.findIndex((value, index) => index > column && value > 0);
}

/** The column values after `column` borrows. Each 0 between it and the lender becomes 9. */
function borrowTen(values: number[], column: number): number[] {
  const lenderColumn = findLenderColumn(values, column);
  return values.map((value, index) => {
    if (index === column) {
      return value + 10;
    }
    return index > column && index <= lenderColumn ? (value + 9) % 10 : value;
  });
}

function listRegroupedDigits(
  digits: number[],
  values: number[],
): RegroupedDigit[] {
  return values
    .map((value, column) => ({
      column,
      value,
      hasLent: value !== digits[column] + 10,
    }))
    .filter(({ column, value }) => value !== digits[column]);
}

function describeColumnStart(
  digit: number,
  value: number,
  exponent: number,
): Sentence {
  const { en, zh } = getPlaceName(exponent);
  return digit === value
    ? { en: `Subtract the ${en}.`, zh: `${zh}相减。` }
    : {
        en: text`In the ${en}, the ${digit} is now ${value}.`,
        zh: text`${zh}上的${digit}退位后是${value}。`,
      };
}

function describeBorrow(
  values: number[],
  column: number,
  subtrahend: number,
  places: number,
): Sentence {
  const value = values[column];
  const lenderColumn = findLenderColumn(values, column);
  const lender = getPlaceName(lenderColumn - places);
  const neighbor = getPlaceName(column + 1 - places);
  return lenderColumn === column + 1
    ? {
        en: text`Since ${value} is less than ${subtrahend}, borrow from the ${lender.en} to make ${value + 10}.`,
        zh: text`${value}减${subtrahend}不够减，从${lender.zh}退${1}当${10}，合成${value + 10}。`,
      }
    : {
        en: text`Since ${value} is less than ${subtrahend} and there are no ${neighbor.en}, borrow from the ${lender.en}, one place at a time, to make ${value + 10}.`,
        zh: text`${value}减${subtrahend}不够减，${neighbor.zh}上是${0}，就从${lender.zh}起一位一位地退${1}当${10}，合成${value + 10}。`,
      };
}

/** `top` and `bottom` both have `places` decimal places, and `top` is the greater. */
export function listSubtractionColumns(
  { top, bottom }: ColumnDiagram,
  places: number,
): ColumnWork[] {
  const topDigits = listColumnDigits(top);
  const bottomDigits = listColumnDigits(bottom);
  let values = topDigits;
  return topDigits.map((digit, column) => {
    const subtrahend = bottomDigits[column] ?? 0;
    const isRegrouped = values[column] < subtrahend;
    const sentences = [
      describeColumnStart(digit, values[column], column - places),
    ];
    if (isRegrouped) {
      sentences.push(describeBorrow(values, column, subtrahend, places));
      values = borrowTen(values, column);
    }
    return {
      step: {
        ...joinSentences(sentences),
        equation: math`${values[column]} - ${subtrahend} = ${values[column] - subtrahend}`,
      },
      isRegrouped,
      marks: { regroupedDigits: listRegroupedDigits(topDigits, values) },
    };
  });
}
