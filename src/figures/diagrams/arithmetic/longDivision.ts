import type { Language } from '../../../types/language';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import { drawLine } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { addPoints, type Point } from '../../vectors';
import {
  countDecimalDigits,
  countDigits,
  describeNumeral,
  drawNumeral,
  drawRule,
  locateColumn,
  ROW_HEIGHT,
} from './digitGrid';

/** The work for one digit of the quotient. */
export interface DivisionStage {
  /** The column of the dividend, from the right, that the quotient digit stands above. */
  column: number;
  partialDividend: number;
  quotientDigit: number;
  product: number;
  remainder: number;
}

/** A long division. Numerals are as written, and `stages` is the work done so far. */
export interface LongDivisionDiagram {
  type: 'longDivision';
  dividend: string;
  divisor: string;
  stages?: DivisionStage[];
}

const RULE_GAP = 15;
const STAGE_HEIGHT = ROW_HEIGHT + 2 * RULE_GAP;
/** Relative to the left end of the line over the dividend. */
const BRACKET_CURVE: Point[] = [
  [0, 0],
  [0.5, 9],
  [-0.5, 17],
  [-3, 24],
  [-7, 29],
];

function drawQuotient(
  dividend: string,
  stages: DivisionStage[],
  language: Language,
): SceneElement[] {
  const tenthsColumn = countDecimalDigits(dividend) - 1;
  const quotient = stages
    .map(
      ({ column, quotientDigit }) =>
        `${column === tenthsColumn ? '.' : ''}${quotientDigit}`,
    )
    .join('');
  return drawNumeral(quotient, -2 * RULE_GAP, language, {
    color: 'mint',
    lastColumn: stages[stages.length - 1].column,
  });
}

/** A stage whose quotient digit is 0 gets no rows, as on paper. */
function drawSubtractions(
  dividend: string,
  stages: DivisionStage[],
  language: Language,
): SceneElement[] {
  const subtractions = stages.filter(({ product }) => product > 0);
  const lastStage = stages[stages.length - 1];
  return subtractions.flatMap(({ column, product }, index) => {
    const productY = index * STAGE_HEIGHT + ROW_HEIGHT;
    const nextStage: DivisionStage | undefined = subtractions[index + 1];
    const difference = nextStage?.partialDividend ?? lastStage.remainder;
    return [
      ...drawNumeral(String(product), productY, language, {
        lastColumn: column,
      }),
      drawRule(countDigits(dividend) - 1, productY + RULE_GAP),
      ...drawNumeral(String(difference), productY + 2 * RULE_GAP, language, {
        lastColumn: (nextStage ?? lastStage).column,
      }),
    ];
  });
}

export function drawLongDivision(
  { dividend, divisor, stages }: LongDivisionDiagram,
  language: Language,
): Scene {
  const digitCount = countDigits(dividend);
  const corner: Point = [locateColumn(digitCount - 0.25), -RULE_GAP];
  return createScene([
    ...drawNumeral(dividend, 0, language, { color: 'sky' }),
    ...drawNumeral(divisor, 0, language, {
      color: 'coral',
      lastColumn: digitCount + 0.7,
    }),
    drawRule(digitCount - 0.75, -RULE_GAP),
    drawLine(
      BRACKET_CURVE.map(point => addPoints(corner, point)),
      { weight: 'thin' },
    ),
    ...(stages
      ? [
          ...drawQuotient(dividend, stages, language),
          ...drawSubtractions(dividend, stages, language),
        ]
      : []),
  ]);
}

export function describeLongDivision({
  dividend,
  divisor,
  stages = [],
}: LongDivisionDiagram): Sentence {
  const [inside, outside] = [dividend, divisor].map(describeNumeral);
  return joinSentences([
    {
      en: text`Long division: ${inside.en} divided by ${outside.en}.`,
      zh: text`除法竖式：${inside.zh}除以${outside.zh}。`,
    },
    ...stages.map(({ partialDividend, quotientDigit, remainder }) => ({
      en: text`Dividing ${partialDividend} gives ${quotientDigit}, with ${remainder} left.`,
      zh: text`除到${partialDividend}，商${quotientDigit}，余${remainder}。`,
    })),
  ]);
}
