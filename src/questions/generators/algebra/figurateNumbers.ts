import { substituteVariables } from '../../../math/substituteVariables';
import {
  createNumberAnswer,
  createRange,
  math,
  sumNumbers,
  text,
  toList,
  type Diagram,
  type Expression,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';

interface Params {
  maxPosition: number;
}

interface DotPattern {
  listRows: (position: number) => number[];
  /** The number of dots in figure n. */
  writeRule: () => Expression;
  explanation: Sentence;
}

const SQUARE_PICTURE: Diagram = { type: 'layeredSquare', layerCount: 4 };

const QUADRATIC_PATTERNS: DotPattern[] = [
  {
    listRows: position => repeatRow(position, position),
    writeRule: () => math`n × n`,
    explanation: {
      en: 'Each figure is a square. Its number tells the rows and the dots in each row.',
      zh: '每个图都是正方形，行数和每行的点数都等于图的序号。',
    },
  },
  {
    listRows: position => repeatRow(position + 1, position),
    writeRule: () => math`n × (n + 1)`,
    explanation: {
      en: 'The figure number tells the rows. Each row has one more dot than that.',
      zh: text`行数等于图的序号，每行的点数比行数多${1}。`,
    },
  },
  {
    listRows: position => createRange(1, position),
    writeRule: () => math`(1 + n) × n ÷ 2`,
    explanation: {
      en: 'The rows count up to the figure number. Add the first and last rows, multiply by the number of rows, and halve.',
      zh: text`各行的点数从${1}依次增加到图的序号。用首尾两行点数的和乘行数，再除以${2}。`,
    },
  },
];

/** Each lists the rows of the figure at a position. */
const LINEAR_PATTERNS: DotPattern['listRows'][] = [
  position => [position, position + 1],
  position => [position, position + 1, position],
  position => [position, position + 1, position + 2],
  position => [2 * position + 1, ...repeatRow(1, position)],
  position => [
    ...repeatRow(1, position - 1),
    2 * position - 1,
    ...repeatRow(1, position - 1),
  ],
];

function repeatRow(length: number, rowCount: number): number[] {
  return createRange(1, rowCount).map(() => length);
}

function describeTarget(position: number): Sentence {
  return {
    en: text`The pattern continues. How many dots are in Figure ${position}?`,
    zh: text`照这样画下去，图${position}有多少个点？`,
  };
}

function askLinearFigure(random: Random, position: number): Problem {
  const figures = [1, 2, 3].map(random.pickOne(LINEAR_PATTERNS));
  const counts = figures.map(sumNumbers);
  const growth = counts[1] - counts[0];
  const total = counts[0] + growth * (position - 1);
  return {
    form: 'linearFigure',
    prompt: describeTarget(position),
    diagram: { type: 'dotFigures', figures },
    answer: createNumberAnswer(total),
    hint: {
      en: 'How many dots are added each time? How many times are they added after the first figure?',
      zh: '每次增加几个点？从第一个图起，一共增加了几次？',
    },
    steps: [
      {
        en: text`Count the dots. Each figure has ${growth} more.`,
        zh: text`数一数各图的点数，每次增加${growth}。`,
        equation: toList(counts),
      },
      {
        en: text`To reach Figure ${position}, they are added ${position - 1} times.`,
        zh: text`从图${1}到图${position}，一共增加${position - 1}次。`,
        equation: math`${counts[0]} + ${growth} × ${position - 1} = ${total}`,
      },
    ],
    slips: {
      countedExtraPatternJump: total + growth,
      gaveNextFigure: counts[2] + growth,
    },
  };
}

function askQuadraticFigure(random: Random, position: number): Problem {
  const { listRows, writeRule, explanation } =
    random.pickOne(QUADRATIC_PATTERNS);
  const countDots = (n: number) => sumNumbers(listRows(n));
  const writeCount = (n: number) =>
    math`${substituteVariables(writeRule(), { n })} = ${countDots(n)}`;
  return {
    form: 'quadraticFigure',
    prompt: describeTarget(position),
    diagram: { type: 'dotFigures', figures: [1, 2, 3, 4].map(listRows) },
    answer: createNumberAnswer(countDots(position)),
    hint: {
      en: 'Compare each figure’s number with its rows and with the dots in each row.',
      zh: '看看图的序号与行数、每行的点数有什么关系。',
    },
    steps: [
      explanation,
      {
        en: text`Test the rule on Figure ${4}.`,
        zh: text`先用图${4}验证这个规律。`,
        equation: writeCount(4),
      },
      {
        en: text`Use it for Figure ${position}.`,
        zh: text`再算图${position}的点数。`,
        equation: writeCount(position),
      },
    ],
    slips: {
      gaveNextFigure: countDots(5),
      repeatedLastPatternJump:
        countDots(4) + (countDots(4) - countDots(3)) * (position - 4),
    },
  };
}

function askOddSum(position: number): Problem {
  const last = 2 * position - 1;
  return {
    form: 'oddSum',
    prompt: {
      en: 'Picture more layers on the square. Find the sum of these odd numbers.',
      zh: '想象点阵接着往外画，算出这些连续奇数的和。',
    },
    display: math`1 + 3 + 5 + … + ${last} = □`,
    diagram: SQUARE_PICTURE,
    answer: createNumberAnswer(position ** 2),
    hint: {
      en: 'Each odd number adds one layer to the square. How many layers will there be?',
      zh: '每加一个奇数，正方形就多一层。一共有几层？',
    },
    steps: [
      {
        en: 'Count the odd numbers. Each is one layer.',
        zh: '先求有几个奇数，每个奇数是一层。',
        equation: math`(${last} + 1) ÷ 2 = ${position}`,
      },
      {
        en: text`They make a square with ${position} dots on each side.`,
        zh: text`它们正好拼成每边有${position}个点的正方形。`,
        equation: math`${position}^2 = ${position ** 2}`,
      },
    ],
    slips: { squaredLastOddNumber: last ** 2 },
  };
}

export function generateFigurateNumbers(
  random: Random,
  { maxPosition }: Params,
): Problem {
  const position = random.pickInteger(5, maxPosition);
  return random.pickBoolean(0.25)
    ? askOddSum(position)
    : random.pickOne([askLinearFigure, askQuadraticFigure])(random, position);
}
