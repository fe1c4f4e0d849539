// Written calculations put one digit in each cell. Column 0 is the rightmost, centered on x = 0.
import { math } from '../../../math/notation';
import type { ChalkColor } from '../../../types/chalk';
import type { Language } from '../../../types/language';
import {
  joinAsList,
  text,
  toSentence,
  type Sentence,
} from '../../../wording/text';
import { drawDot, drawLine, drawPolygon, drawValueLabel } from '../../draw';
import type { SceneElement, Stroke } from '../../scene';
import { listRectCorners, type Point } from '../../vectors';

interface NumeralStyle {
  color?: ChalkColor;
  /** The column of the numeral's last digit. */
  lastColumn?: number;
  crossedOutColumns?: number[];
}

export const HIDDEN_DIGIT = '?';
export const ROW_HEIGHT = 27;
const CELL_WIDTH = 20;
const DIGIT_FONT_SIZE = 22;

export function locateColumn(column: number): number {
  return -column * CELL_WIDTH;
}

export function countDigits(numeral: string): number {
  return numeral.replace('.', '').length;
}

export function countDecimalDigits(numeral: string): number {
  return numeral.split('.')[1]?.length ?? 0;
}

function drawDigit(
  digit: string,
  [x, y]: Point,
  language: Language,
  color: ChalkColor,
  isCrossedOut: boolean,
): SceneElement[] {
  const label = drawValueLabel(digit, [x, y], language, {
    color,
    fontSize: DIGIT_FONT_SIZE,
    isCrossedOut,
  });
  const markStyle = { color: 'yellow', weight: 'thin' } as const;
  if (digit === HIDDEN_DIGIT) {
    return [
      label,
      drawPolygon(listRectCorners(x - 10, y - 12.5, 20, 25), markStyle),
    ];
  }
  const slash: Point[] = [
    [x - 8, y + 9],
    [x + 8, y - 9],
  ];
  return isCrossedOut ? [label, drawLine(slash, markStyle)] : [label];
}

/** The decimal point sits between two cells, so that it never shifts a digit. */
export function drawNumeral(
  numeral: string,
  y: number,
  language: Language,
  {
    color = 'chalk',
    lastColumn = 0,
    crossedOutColumns = [],
  }: NumeralStyle = {},
): SceneElement[] {
  const digits = [...numeral.replace('.', '')]
    .reverse()
    .flatMap((digit, index) => {
      const column = lastColumn + index;
      return drawDigit(
        digit,
        [locateColumn(column), y],
        language,
        color,
        crossedOutColumns.includes(column),
      );
    });
  const pointX = locateColumn(lastColumn + countDecimalDigits(numeral) - 0.5);
  return numeral.includes('.')
    ? [...digits, drawDot([pointX, y + 8], color, 2)]
    : digits;
}

/** A horizontal line across the cells from `leftColumn` to column 0. */
export function drawRule(leftColumn: number, y: number): Stroke {
  return drawLine(
    [
      [locateColumn(leftColumn + 0.5), y],
      [locateColumn(-0.5), y],
    ],
    { weight: 'thin' },
  );
}

export function describeNumeral(numeral: string): Sentence {
  if (!numeral.includes(HIDDEN_DIGIT)) {
    return toSentence(math`${numeral}`);
  }
  const digits = joinAsList(
    [...numeral].map(digit =>
      digit === HIDDEN_DIGIT ? { en: 'a box', zh: '方框' } : Number(digit),
    ),
  );
  return {
    en: text`the number written as ${digits.en}`,
    zh: text`各位上依次是${digits.zh}的数`,
  };
}
