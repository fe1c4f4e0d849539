import type { Language } from '../../../types/language';
import {
  joinAsList,
  joinSentences,
  text,
  type Sentence,
} from '../../../wording/text';
import { drawDot, drawLabel } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import {
  countDecimalDigits,
  countDigits,
  describeNumeral,
  drawNumeral,
  drawRule,
  locateColumn,
  ROW_HEIGHT,
} from './digitGrid';

/** A digit of the top number that borrowing has changed. */
export interface RegroupedDigit {
  column: number;
  value: number;
  isDecremented: boolean;
}

/** A calculation in columns (竖式). Numerals are as written, and `?` stands for a hidden digit. */
export interface ColumnDiagram {
  type: 'column';
  top: string;
  operator: '+' | '−' | '×';
  bottom: string;
  /** The amount carried into each column, from the right. */
  carries?: number[];
  regroupedDigits?: RegroupedDigit[];
  /** `top` times each digit of `bottom`, from the right. */
  partialProducts?: number[];
  /** The digits of the result that are known so far. */
  result?: string;
}

const NOTE_FONT_SIZE = 14;
const NOTE_Y = -21;
const RULE_GAP = 17;
const OPERATOR_NAMES = {
  '+': { en: 'plus', zh: '加' },
  '−': { en: 'minus', zh: '减' },
  '×': { en: 'times', zh: '乘' },
};

/** Factors align on their last digits, and the terms of a sum or difference on their decimal points. */
function findLastColumn(
  { top, operator, bottom }: ColumnDiagram,
  numeral: string,
): number {
  return operator === '×'
    ? 0
    : Math.max(countDecimalDigits(top), countDecimalDigits(bottom)) -
        countDecimalDigits(numeral);
}

function countColumns(diagram: ColumnDiagram): number {
  const { top, bottom } = diagram;
  return Math.max(
    ...[top, bottom].map(
      numeral => countDigits(numeral) + findLastColumn(diagram, numeral),
    ),
  );
}

function drawNote(
  value: number,
  column: number,
  y: number,
  language: Language,
): SceneElement {
  return drawLabel(value, [locateColumn(column), y], language, {
    color: 'yellow',
    fontSize: NOTE_FONT_SIZE,
  });
}

/** English crosses out and rewrites a regrouped digit; Chinese puts a dot (退位点) on each digit that lends. */
function drawTopNumber(
  diagram: ColumnDiagram,
  language: Language,
): SceneElement[] {
  const { top, regroupedDigits = [] } = diagram;
  const style = {
    color: 'sky',
    lastColumn: findLastColumn(diagram, top),
  } as const;
  if (language === 'zh') {
    return [
      ...drawNumeral(top, 0, language, style),
      ...regroupedDigits
        .filter(({ isDecremented }) => isDecremented)
        .map(({ column }) =>
          drawDot([locateColumn(column), -RULE_GAP], 'yellow', 2.5),
        ),
    ];
  }
  const crossedOutColumns = regroupedDigits.map(({ column }) => column);
  return [
    ...drawNumeral(top, 0, language, { ...style, crossedOutColumns }),
    ...regroupedDigits.map(({ column, value }) =>
      drawNote(value, column, NOTE_Y, language),
    ),
  ];
}

/** English fills the columns to the right of a shifted product with zeros; Chinese leaves them empty. */
function drawPartialProduct(
  product: number,
  lastColumn: number,
  y: number,
  language: Language,
): SceneElement[] {
  const zeros = '0'.repeat(language === 'en' ? lastColumn : 0);
  return [
    ...drawNumeral(String(product), y, language, { lastColumn }),
    ...drawNumeral(zeros, y, language, { color: 'dim' }),
  ];
}

export function drawColumn(diagram: ColumnDiagram, language: Language): Scene {
  const {
    operator,
    bottom,
    carries = [],
    partialProducts = [],
    result = '',
  } = diagram;
  // Chinese writes carries just above the line, and English above the top number.
  const hasCarryRow = language === 'zh' && carries.some(carry => carry > 0);
  const carryY = hasCarryRow ? ROW_HEIGHT + RULE_GAP + 1 : NOTE_Y;
  const ruleY = hasCarryRow ? carryY + 10 : ROW_HEIGHT + RULE_GAP;
  const hasSecondRule = partialProducts.length > 0 && result !== '';
  const resultRuleY = hasSecondRule
    ? ruleY + 2 * RULE_GAP + (partialProducts.length - 1) * ROW_HEIGHT
    : ruleY;
  const operatorColumn = countColumns(diagram) + 0.25;
  const leftColumn = Math.max(
    operatorColumn,
    countDigits(result) - 1,
    ...partialProducts.map(
      (product, index) => String(product).length + index - 1,
    ),
  );
  return createScene([
    ...drawTopNumber(diagram, language),
    ...drawNumeral(operator, ROW_HEIGHT, language, {
      lastColumn: operatorColumn,
    }),
    ...drawNumeral(bottom, ROW_HEIGHT, language, {
      color: 'coral',
      lastColumn: findLastColumn(diagram, bottom),
    }),
    ...carries.flatMap((carry, column) =>
      carry > 0 ? [drawNote(carry, column, carryY, language)] : [],
    ),
    drawRule(leftColumn, ruleY),
    ...partialProducts.flatMap((product, index) =>
      drawPartialProduct(
        product,
        index,
        ruleY + RULE_GAP + index * ROW_HEIGHT,
        language,
      ),
    ),
    ...(hasSecondRule ? [drawRule(leftColumn, resultRuleY)] : []),
    ...drawNumeral(result, resultRuleY + RULE_GAP, language, { color: 'mint' }),
  ]);
}

export function describeColumn({
  top,
  operator,
  bottom,
  partialProducts = [],
  result,
}: ColumnDiagram): Sentence {
  const [first, second] = [top, bottom].map(describeNumeral);
  const operatorName = OPERATOR_NAMES[operator];
  const setup = {
    en: text`In columns: ${first.en} ${operatorName.en} ${second.en}.`,
    zh: text`竖式：${first.zh}${operatorName.zh}${second.zh}。`,
  };
  const rows = [
    ...partialProducts.map((product, index) => product * 10 ** index),
    ...(result ? [describeNumeral(result)] : []),
  ];
  const rowList = joinAsList(rows);
  return rows.length === 0
    ? setup
    : joinSentences([
        setup,
        {
          en: text`Under the line: ${rowList.en}.`,
          zh: text`横线下面是${rowList.zh}。`,
        },
      ]);
}
