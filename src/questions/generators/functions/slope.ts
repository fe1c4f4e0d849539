import {
  addPoints,
  createNumberAnswer,
  createRange,
  createRational,
  invertRational,
  math,
  negateRational,
  pickForLevel,
  text,
  toCoordinates,
  type Diagram,
  type GeneratorContext,
  type Point,
  type Problem,
  type Random,
} from '../../authoring';
import {
  appendFractionNote,
  createValueTable,
  isOnGrid,
  pickGridPoint,
  plotLines,
} from './graphs';

interface Params {
  minRise: number;
  maxRun: number;
}

const MAX_RISE = 7;

const HINT = {
  en: 'Divide the vertical change by the horizontal change. Subtract in the same order for both.',
  zh: '用纵坐标的变化量除以横坐标的变化量，相减的顺序要一致。',
};

/** Two grid points, the left one first. */
function pickPoints(random: Random, { minRise, maxRun }: Params): Point[] {
  return random.pickWhere(
    () => {
      const start = pickGridPoint(random);
      return [
        start,
        addPoints(start, [
          random.pickInteger(2, maxRun),
          random.pickInteger(minRise, MAX_RISE),
        ]),
      ];
    },
    ([start, end]) => isOnGrid(end) && start[1] !== end[1],
  );
}

function solveSlope(
  [[x1, y1], [x2, y2]]: Point[],
  workedGraph?: Diagram,
): Pick<Problem, 'answer' | 'hint' | 'steps' | 'slips'> {
  const [run, rise] = [x2 - x1, y2 - y1];
  const slope = createRational(rise, run);
  return {
    answer: createNumberAnswer(slope),
    hint: HINT,
    steps: [
      {
        en: text`From ${math`(${x1}, ${y1})`} to ${math`(${x2}, ${y2})`}, find the rise, which is the change in ${math`y`}.`,
        zh: text`从点${math`(${x1}, ${y1})`}到点${math`(${x2}, ${y2})`}，先求${math`y`}的变化量。`,
        equation: math`${y2} - ${y1} = ${rise}`,
        diagram: workedGraph,
      },
      {
        en: text`Find the run, which is the change in ${math`x`}, in the same order.`,
        zh: text`按同样的顺序求${math`x`}的变化量。`,
        equation: math`${x2} - ${x1} = ${run}`,
      },
      {
        en: 'The slope is the rise divided by the run.',
        zh: text`斜率等于${math`y`}的变化量除以${math`x`}的变化量。`,
        equation: math`${rise} ÷ ${run} = ${slope}`,
      },
    ],
    slips: {
      invertedRateOfChange: invertRational(slope),
      reversedSlopeSign: negateRational(slope),
    },
  };
}

function askFromGraph(random: Random, params: Params): Problem {
  const [start, end] = pickPoints(random, params);
  const slope = (end[1] - start[1]) / (end[0] - start[0]);
  const graph = {
    ...plotLines({ slope, intercept: start[1] - slope * start[0] }),
    points: [{ at: start }, { at: end }],
  };
  return {
    form: 'graph',
    prompt: appendFractionNote({
      en: 'What is the slope of this line?',
      zh: '图中直线的斜率是多少？',
    }),
    diagram: graph,
    ...solveSlope([start, end], {
      ...graph,
      paths: [
        {
          vertices: [start, [end[0], start[1]], end],
          color: 'yellow',
          isDashed: true,
        },
      ],
    }),
  };
}

function askFromPoints(random: Random, params: Params): Problem {
  const points = pickPoints(random, params);
  const [start, end] = points.map(toCoordinates);
  return {
    form: 'twoPoints',
    prompt: appendFractionNote({
      en: text`What is the slope of the line through ${start} and ${end}?`,
      zh: text`一条直线经过点${start}和${end}，它的斜率是多少？`,
    }),
    ...solveSlope(points),
  };
}

function askFromTable(random: Random, params: Params): Problem {
  const [start, end] = pickPoints(random, params);
  const [xValues, yValues] = [0, 1].map(axis =>
    createRange(0, 3).map(
      index => start[axis] + index * (end[axis] - start[axis]),
    ),
  );
  return {
    form: 'table',
    prompt: appendFractionNote({
      en: 'These points lie on one line. What is its slope?',
      zh: '表中各点在同一条直线上，这条直线的斜率是多少？',
    }),
    diagram: createValueTable(xValues, yValues),
    ...solveSlope([start, end]),
  };
}

function askMissingCoordinate(random: Random, params: Params): Problem {
  const [[x1, y1], [x2, y2]] = pickPoints(random, params);
  const [run, rise] = [x2 - x1, y2 - y1];
  const slope = createRational(rise, run);
  return {
    form: 'missingCoordinate',
    prompt: {
      en: text`A line with slope ${slope} passes through ${math`(${x1}, ${y1})`} and ${math`(${x2}, n)`}. Find ${math`n`}.`,
      zh: text`斜率为${slope}的直线经过点${math`(${x1}, ${y1})`}和${math`(${x2}, n)`}，求${math`n`}的值。`,
    },
    answer: createNumberAnswer(y2, { layout: math`n = □` }),
    hint: {
      en: text`The slope is how much ${math`y`} changes for each step of one in ${math`x`}.`,
      zh: text`斜率表示${math`x`}每增加一个单位时${math`y`}的变化量。`,
    },
    steps: [
      {
        en: 'Find the run.',
        zh: text`求${math`x`}的变化量。`,
        equation: math`${x2} - ${x1} = ${run}`,
      },
      {
        en: 'The rise is the slope times the run.',
        zh: text`${math`y`}的变化量等于斜率乘${math`x`}的变化量。`,
        equation: math`${slope} × ${run} = ${rise}`,
      },
      {
        en: text`Add the rise to the first value of ${math`y`}.`,
        zh: '把它加到第一个点的纵坐标上。',
        equation: math`n = ${y1} + ${rise} = ${y2}`,
      },
    ],
    slips: { reversedSlopeSign: y1 - rise, omittedStartingValue: rise },
  };
}

export function generateSlope(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFromGraph, askFromPoints],
    [askFromTable, askMissingCoordinate],
  )(random, params);
}
