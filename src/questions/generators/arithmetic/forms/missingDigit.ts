import type { ColumnDiagram } from '../../../../figures/diagrams/arithmetic/column';
import { HIDDEN_DIGIT } from '../../../../figures/diagrams/arithmetic/digitGrid';
import {
  createNumberAnswer,
  getPlaceName,
  text,
  wrapNumber,
  type Problem,
  type Random,
} from '../../../authoring';
import {
  calculateInteger,
  toEquation,
  undoCalculation,
  type AdditiveCalculation,
} from '../calculation';
import { createFinishedColumns } from '../methods/columnSums';
import { listColumnDigits } from '../placeValue';

type Row = 'top' | 'bottom';

function hideDigit(numeral: string, column: number): string {
  const index = numeral.length - 1 - column;
  return numeral.slice(0, index) + HIDDEN_DIGIT + numeral.slice(index + 1);
}

/** The calculation that recovers the number in `row` from the other two. */
function invertCalculation(
  calculation: AdditiveCalculation,
  row: Row,
): AdditiveCalculation {
  const { left, operator } = calculation;
  const result = calculateInteger(calculation);
  if (row === 'top') {
    return undoCalculation(calculation);
  }
  return operator === '+'
    ? { left: result, operator: '-', right: left }
    : { left, operator: '-', right: result };
}

export function askMissingDigit(
  random: Random,
  calculation: AdditiveCalculation,
): Problem {
  const finished = createFinishedColumns(calculation);
  const { top, operator, bottom, result } = finished;
  const row = random.pickOne<Row>(['top', 'bottom']);
  const column = random.pickInteger(0, finished[row].length - 1);
  const inverse = invertCalculation(calculation, row);
  const [digit, left, right] = [
    calculateInteger(inverse),
    inverse.left,
    inverse.right,
  ].map(value => listColumnDigits(String(value))[column] ?? 0);
  const resultWithoutRegrouping = calculateInteger({ ...inverse, left, right });
  const diagram: ColumnDiagram = {
    type: 'column',
    top,
    operator,
    bottom,
    result,
  };
  const placeName = getPlaceName(column);
  return {
    form: 'missingDigit',
    prompt: { en: 'Which digit is hidden?', zh: '竖式的方框里应该填几？' },
    diagram: { ...diagram, [row]: hideDigit(finished[row], column) },
    answer: createNumberAnswer(digit),
    hint: {
      en: `Work through the columns from the ones, and watch for ${operator === '+' ? 'carrying' : 'borrowing'}.`,
      zh: `从个位起一位一位地想，注意有没有${operator === '+' ? '进位' : '退位'}。`,
    },
    steps: [
      {
        en: 'Work backward from the two complete numbers.',
        zh: '用两个已知的数，倒着算出方框所在的数。',
        equation: toEquation(inverse),
      },
      {
        en: text`Its ${placeName.en} digit is ${digit}. Check it in columns.`,
        zh: text`它的${placeName.zh}上是${digit}。填进竖式验算一下。`,
        diagram: finished,
      },
    ],
    slips: {
      ignoredRegroupingInColumn: wrapNumber(resultWithoutRegrouping, 10),
    },
  };
}
