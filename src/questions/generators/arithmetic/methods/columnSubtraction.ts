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

function findBorrowSource(values: number[], column: number): number {
  return values.findIndex((value, index) => index > column && value > 0);
}

/** The column values after `column` borrows. Each 0 between it and the source column becomes 9. */
function borrowTen(values: number[], column: number): number[] {
  const sourceColumn = findBorrowSource(values, column);
  return values.map((value, index) => {
    if (index === column) {
      return value + 10;
    }
    return index > column && index <= sourceColumn ? (value + 9) % 10 : value;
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
      isDecremented: value !== digits[column] + 10,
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

/** A column to the left of the subtrahend's first digit. */
function explainUnpairedColumn(
  digit: number,
  value: number,
  exponent: number,
): Sentence {
  const { en, zh } = getPlaceName(exponent);
  if (digit === value) {
    return {
      en: text`There is nothing to subtract in the ${en}. Bring down the ${value}.`,
      zh: text`${zh}上的${value}直接落下来。`,
    };
  }
  return joinSentences([
    describeColumnStart(digit, value, exponent),
    value === 0
      ? { en: 'A zero at the front is not written.', zh: '最高位上的零不写。' }
      : { en: 'Bring it down.', zh: '直接落下来。' },
  ]);
}

function describeBorrow(
  values: number[],
  column: number,
  subtrahend: number,
  places: number,
): Sentence {
  const value = values[column];
  const sourceColumn = findBorrowSource(values, column);
  const sourcePlace = getPlaceName(sourceColumn - places);
  const nextPlace = getPlaceName(column + 1 - places);
  return sourceColumn === column + 1
    ? {
        en: text`Since ${value} is less than ${subtrahend}, borrow from the ${sourcePlace.en} to make ${value + 10}.`,
        zh: text`${value}减${subtrahend}不够减，从${sourcePlace.zh}退${1}当${10}，合成${value + 10}。`,
      }
    : {
        en: text`Since ${value} is less than ${subtrahend} and there are no ${nextPlace.en}, borrow from the ${sourcePlace.en}, one place at a time, to make ${value + 10}.`,
        zh: text`${value}减${subtrahend}不够减，${nextPlace.zh}上是${0}，就从${sourcePlace.zh}起一位一位地退${1}当${10}，合成${value + 10}。`,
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
      step:
        column < bottomDigits.length
          ? {
              ...joinSentences(sentences),
              equation: math`${values[column]} - ${subtrahend} = ${values[column] - subtrahend}`,
            }
          : explainUnpairedColumn(digit, values[column], column - places),
      isRegrouped,
      marks: { regroupedDigits: listRegroupedDigits(topDigits, values) },
    };
  });
}
