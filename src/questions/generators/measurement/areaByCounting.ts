import type { SquareRow } from '../../../figures/diagrams/measurement/unitSquares';
import {
  createRange,
  joinAsList,
  joinValues,
  math,
  pickForLevel,
  sumNumbers,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  appendResult,
  createMeasureAnswer,
  pickColor,
} from '../../common/measures/measures';

interface Params {
  columnCount: number;
  maxRowCount: number;
}

function createCountingTask(
  random: Random,
  rows: SquareRow[],
  { columnCount }: Params,
): Pick<Problem, 'prompt' | 'diagram' | 'answer' | 'identity'> {
  const unitSquare = toQuantity(1, UNITS.squareCentimeter);
  const area = sumNumbers(
    rows.map(({ wholeCount, hasHalves }) => wholeCount + (hasHalves ? 1 : 0)),
  );
  return {
    prompt: {
      en: text`Each square is ${unitSquare}. What is the shaded area?`,
      zh: text`每个小方格是${unitSquare}，涂色部分的面积是多少？`,
    },
    diagram: {
      type: 'unitSquares',
      columnCount,
      rows,
      color: pickColor(random),
    },
    answer: createMeasureAnswer(area, UNITS.squareCentimeter),
    identity: JSON.stringify(rows),
  };
}

function askIrregularFigure(random: Random, params: Params): Problem {
  // Every row covers the middle column, so the figure is connected.
  const middle = Math.floor(params.columnCount / 2);
  const rows = createRange(1, random.pickInteger(3, params.maxRowCount)).map(
    () => {
      const start = random.pickInteger(0, middle - 1);
      return {
        start,
        wholeCount: random.pickInteger(middle + 1, params.columnCount) - start,
      };
    },
  );
  const counts = rows.map(({ wholeCount }) => wholeCount);
  const list = joinAsList(counts);
  return {
    form: 'wholeSquares',
    ...createCountingTask(random, rows, params),
    hint: {
      en: 'Count the shaded squares one row at a time.',
      zh: '一行一行地数涂色的方格。',
    },
    steps: [
      {
        en: text`Count each row from the top: ${list.en}.`,
        zh: text`从上往下，每行的方格数是${list.zh}。`,
      },
      {
        en: 'Add the rows.',
        zh: '把各行加起来。',
        equation: appendResult(joinValues(counts, '+'), UNITS.squareCentimeter),
      },
    ],
    slips: { includedUnshadedArea: rows.length * params.columnCount },
  };
}

function askRectangle(random: Random, params: Params): Problem {
  const rowCount = random.pickInteger(2, params.maxRowCount);
  const wholeCount = random.pickInteger(3, params.columnCount - 1);
  return {
    form: 'rectangle',
    ...createCountingTask(
      random,
      createRange(1, rowCount).map(() => ({ start: 1, wholeCount })),
      params,
    ),
    hint: {
      en: 'The rows are all alike. Count one row, then count the rows.',
      zh: '每行的方格一样多，数一数每行几个、有几行。',
    },
    steps: [
      {
        en: text`There are ${rowCount} rows of ${wholeCount} squares.`,
        zh: text`每行${wholeCount}个方格，有${rowCount}行。`,
      },
      {
        en: 'Multiply to count them all.',
        zh: '用乘法算出方格总数。',
        equation: appendResult(
          math`${wholeCount} × ${rowCount}`,
          UNITS.squareCentimeter,
        ),
      },
    ],
    slips: {
      confusedAreaAndPerimeter: 2 * (rowCount + wholeCount),
      includedUnshadedArea: rowCount * params.columnCount,
    },
  };
}

function askWithHalves(random: Random, params: Params): Problem {
  const slopedCount = random.pickInteger(1, 3);
  const topCount = random.pickInteger(1, params.columnCount - 2 * slopedCount);
  const baseCount = topCount + 2 * slopedCount;
  const margin = Math.floor((params.columnCount - baseCount) / 2);
  const rows = createRange(
    0,
    random.pickInteger(slopedCount, params.maxRowCount - 1),
  ).map<SquareRow>(index =>
    index < slopedCount
      ? {
          start: margin + slopedCount - index,
          wholeCount: topCount + 2 * index,
          hasHalves: true,
        }
      : { start: margin, wholeCount: baseCount },
  );
  const counts = rows.map(({ wholeCount }) => wholeCount);
  const wholeTotal = sumNumbers(counts);
  return {
    form: 'halfSquares',
    ...createCountingTask(random, rows, params),
    hint: {
      en: 'Count the whole squares first. Then pair up the half squares.',
      zh: '先数整格，再把半格两个两个地拼成整格。',
    },
    steps: [
      {
        en: 'Count the whole squares in each row.',
        zh: '先数每行的整格。',
        equation: appendResult(joinValues(counts, '+')),
      },
      {
        en: text`Pair the ${2 * slopedCount} half squares into whole ones.`,
        zh: text`还有${2 * slopedCount}个半格，每两个拼成一个整格。`,
        equation: appendResult(math`${2 * slopedCount} ÷ 2`),
      },
      {
        en: 'Add them together.',
        zh: '合起来就是面积。',
        equation: appendResult(
          math`${wholeTotal} + ${slopedCount}`,
          UNITS.squareCentimeter,
        ),
      },
    ],
    slips: {
      countedHalfSquaresAsWhole: wholeTotal + 2 * slopedCount,
      stoppedAfterFirstStep: wholeTotal,
    },
  };
}

export function generateAreaByCounting(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askIrregularFigure, askRectangle],
    [askWithHalves],
  )(random, params);
}
