import {
  applyColor,
  createNumberAnswer,
  math,
  text,
  type Bilingual,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
  type Value,
} from '../../authoring';

interface Params {
  maxValue: number;
}

const OFFSETS = [-1, 0, 1];

function explainMove(start: number, change: number): Step {
  const moves: Record<number, Bilingual> = {
    10: { en: 'One row down is ten more.', zh: '往下一格，多十。' },
    [-10]: { en: 'One row up is ten less.', zh: '往上一格，少十。' },
    1: { en: 'One square to the right is one more.', zh: '往右一格，多一。' },
    [-1]: { en: 'One square to the left is one less.', zh: '往左一格，少一。' },
  };
  return {
    ...moves[change],
    equation: math`${start} ${change > 0 ? '+' : '-'} ${Math.abs(change)} = ${start + change}`,
  };
}

/** The 3 × 3 piece of the chart around `center`. */
function createChartPiece(
  center: number,
  getCell: (value: number) => Value | string,
): Diagram {
  return {
    type: 'table',
    rows: OFFSETS.map(row =>
      OFFSETS.map(column => getCell(center + 10 * row + column)),
    ),
  };
}

function explainChart(center: number, target: number): Step {
  return {
    en: text`A hundred chart has rows of ten. Here is the piece around ${center}.`,
    zh: text`百数表每行有十个数，这是${center}周围的一部分。`,
    diagram: createChartPiece(center, value =>
      value === target ? applyColor(value, 'mint') : value,
    ),
  };
}

function askSquare(
  center: number,
  rowChange: number,
  columnChange: number,
): Problem {
  const rowValue = center + rowChange;
  const target = rowValue + columnChange;
  const isDiagonal = columnChange !== 0;
  const shownValues = isDiagonal ? [center] : [center - 1, center, center + 1];
  const getShownCell = (value: number) =>
    shownValues.includes(value) ? value : '';
  return {
    form: isDiagonal ? 'diagonalSquare' : 'squareInColumn',
    prompt: {
      en: 'This is a piece of a hundred chart. Which number goes at the question mark?',
      zh: '这是百数表的一部分，问号处应该填多少？',
    },
    diagram: createChartPiece(center, value =>
      value === target ? '?' : getShownCell(value),
    ),
    answer: createNumberAnswer(target),
    hint: {
      en: 'Numbers grow by ten as you go down, and by one as you go right.',
      zh: '往下一格多十，往右一格多一。',
    },
    steps: [
      explainChart(center, target),
      explainMove(center, rowChange),
      ...(isDiagonal ? [explainMove(rowValue, columnChange)] : []),
    ],
    slips: {
      changedOnesInsteadOfTens: isDiagonal
        ? undefined
        : center + rowChange / 10,
      countedInWrongDirection: target - 2 * rowChange,
    },
  };
}

function askTenMoreOrLess(start: number, change: number): Problem {
  const word = change > 0 ? { en: 'more', zh: '多' } : { en: 'less', zh: '少' };
  return {
    form: change > 0 ? 'tenMore' : 'tenLess',
    prompt: {
      en: text`What is ${10} ${word.en} than ${start}?`,
      zh: text`比${start}${word.zh}${10}的数是多少？`,
    },
    answer: createNumberAnswer(start + change),
    hint: {
      en: 'Only the tens digit changes.',
      zh: '个位不变，只有十位在变。',
    },
    steps: [explainChart(start, start + change), explainMove(start, change)],
    slips: {
      changedOnesInsteadOfTens: start + change / 10,
      countedInWrongDirection: start - change,
    },
  };
}

export function generateHundredChart(
  random: Random,
  { maxValue }: Params,
  { level }: GeneratorContext,
): Problem {
  // Away from the edges of the chart, so that all eight neighbors exist.
  const center =
    random.pickInteger(10, maxValue - 20, 10) + random.pickInteger(2, 9);
  const rowChange = 10 * random.pickSign();
  if (random.pickBoolean(0.35)) {
    return askTenMoreOrLess(center, rowChange);
  }
  return askSquare(
    center,
    rowChange,
    level === 'easy' ? 0 : random.pickOne(OFFSETS),
  );
}
