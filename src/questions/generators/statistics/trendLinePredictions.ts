import {
  algebra,
  capitalizeText,
  createDecimal,
  createNumberAnswer,
  createRange,
  decimal,
  math,
  pickForLevel,
  text,
  toQuantity,
  type Diagram,
  type Expression,
  type GeneratorContext,
  type Point,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import {
  TREND_CONTEXTS,
  type TrendContext,
  type Variable,
} from './trendContexts';

interface Trend extends Pick<TrendContext, 'x' | 'y'> {
  slopeTenths: number;
  slope: Expression;
  intercept: number;
}

const MAX_PLOTTED_X = 10;

function predictValue({ slopeTenths, intercept }: Trend, x: number): number {
  return intercept + (slopeTenths * x) / 10;
}

function createAxisTitle(
  { en, zh, unit }: Variable,
  letter: Expression,
): Sentence {
  return {
    en: text`${capitalizeText(en)} ${letter} (${unit.other})`,
    zh: text`${zh}${letter}（${unit.zh}）`,
  };
}

function createPlot(random: Random, trend: Trend): Diagram {
  const trendLine = [0, MAX_PLOTTED_X].map<Point>(x => [
    x,
    predictValue(trend, x),
  ]);
  return {
    type: 'scatterPlot',
    xAxis: {
      maximum: MAX_PLOTTED_X,
      step: 2,
      title: createAxisTitle(trend.x, math`x`),
    },
    yAxis: {
      maximum:
        Math.ceil((Math.max(...trendLine.map(([, y]) => y)) + 1) / 10) * 10,
      step: 10,
      title: createAxisTitle(trend.y, math`y`),
    },
    points: createRange(1, MAX_PLOTTED_X - 1).map(x => [
      x,
      predictValue(trend, x) +
        (x % 2 === 0 ? -1 : 1) * random.pickInteger(0, 2),
    ]),
    trendLine,
  };
}

function createPrompt(
  { slope, intercept }: Trend,
  question: Sentence,
): Sentence {
  const equation = algebra`y = ${slope}x + ${intercept}`;
  return {
    en: text`The trend line is ${equation}. ${question.en}`,
    zh: text`趋势线是${equation}。${question.zh}`,
  };
}

function askPrediction(random: Random, trend: Trend): Problem {
  const { x, y, slope, intercept } = trend;
  const input = random.pickInteger(11, 14);
  const product = decimal`${slope} × ${input}`;
  const prediction = decimal`${product} + ${intercept}`;
  return {
    form: 'predictY',
    prompt: createPrompt(trend, {
      en: text`Predict the ${y.en} at ${toQuantity(input, x.unit)}.`,
      zh: text`如果${x.zh}是${toQuantity(input, x.unit)}，预计${y.zh}是多少？`,
    }),
    answer: createNumberAnswer(prediction, { unit: y.unit }),
    hint: {
      en: text`The ${x.en} is ${math`x`}. Substitute it into the equation.`,
      zh: text`${x.zh}是${math`x`}，把它代入趋势线的解析式。`,
    },
    steps: [
      {
        en: text`Substitute ${math`x = ${input}`}.`,
        zh: text`把${math`x = ${input}`}代入。`,
        equation: math`y = ${slope} × ${input} + ${intercept}`,
      },
      {
        en: 'Multiply, then add.',
        zh: '先乘后加。',
        equation: math`y = ${product} + ${intercept} = ${prediction}`,
      },
    ],
    slips: { leftOutTrendIntercept: product },
  };
}

function askInput(random: Random, trend: Trend): Problem {
  const { x, y, slope, intercept } = trend;
  const input = random.pickInteger(11, 14);
  const product = decimal`${slope} × ${input}`;
  const output = decimal`${product} + ${intercept}`;
  return {
    form: 'predictX',
    prompt: createPrompt(trend, {
      en: text`For what ${math`x`} does it predict ${toQuantity(output, y.unit)}?`,
      zh: text`如果${y.zh}是${toQuantity(output, y.unit)}，估计${x.zh}是多少？`,
    }),
    answer: createNumberAnswer(input, { unit: x.unit }),
    hint: {
      en: text`You are given ${math`y`}. Substitute it and solve for ${math`x`}.`,
      zh: text`已知的是${math`y`}，代入后解方程求${math`x`}。`,
    },
    steps: [
      {
        en: text`Substitute ${math`y = ${output}`}.`,
        zh: text`把${math`y = ${output}`}代入。`,
        equation: algebra`${slope}x + ${intercept} = ${output}`,
      },
      {
        en: text`Subtract ${intercept} from both sides.`,
        zh: text`两边同时减去${intercept}。`,
        equation: algebra`${slope}x = ${product}`,
      },
      {
        en: text`Divide both sides by ${slope}.`,
        zh: text`两边同时除以${slope}。`,
        equation: math`x = ${input}`,
      },
      {
        en: 'Check by substituting.',
        zh: '代入检验。',
        equation: math`${slope} × ${input} + ${intercept} = ${output}`,
      },
    ],
    slips: {
      substitutedForWrongVariable: decimal`${slope} × ${output} + ${intercept}`,
      stoppedAfterFirstStep: product,
    },
  };
}

function askPredictedChange(random: Random, trend: Trend): Problem {
  const { x, y, slopeTenths, slope, intercept } = trend;
  const increase = random.pickInteger(2, 6);
  const rate = createDecimal(Math.abs(slopeTenths), 1);
  const change = decimal`${rate} × ${increase}`;
  const direction =
    slopeTenths > 0 ? { en: 'rise', zh: '增加' } : { en: 'fall', zh: '减少' };
  return {
    form: 'predictChange',
    prompt: createPrompt(trend, {
      en: text`By how much does ${math`y`} ${direction.en} when ${math`x`} grows by ${increase}?`,
      zh: text`${x.zh}每增加${toQuantity(increase, x.unit)}，预计${y.zh}${direction.zh}多少？`,
    }),
    answer: createNumberAnswer(change, { unit: y.unit }),
    hint: {
      en: text`The slope is the change in ${math`y`} for each unit of ${math`x`}.`,
      zh: text`${math`x`}的系数表示${math`x`}每增加一个单位时${math`y`}的变化量。`,
    },
    steps: [
      {
        en: text`The slope is ${slope}, so ${math`y`} ${direction.en}s by ${rate} for each unit of ${math`x`}.`,
        zh: text`${math`x`}的系数是${slope}，${math`x`}每增加${1}，${math`y`}就${direction.zh}${rate}。`,
      },
      {
        en: text`Multiply by the change in ${math`x`}.`,
        zh: text`再乘${math`x`}的增加量。`,
        equation: math`${rate} × ${increase} = ${change}`,
      },
    ],
    slips: {
      gaveAmountNotDifference: decimal`${slope} × ${increase} + ${intercept}`,
      stoppedAfterFirstStep: rate,
    },
  };
}

export function generateTrendLinePredictions(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  const { x, y, slopes, intercepts } = random.pickOne(TREND_CONTEXTS);
  const slopeTenths = random.pickOne(
    slopes.filter(tenths => level === 'full' || tenths % 10 === 0),
  );
  const trend = {
    x,
    y,
    slopeTenths,
    slope: createDecimal(slopeTenths, 1),
    intercept: random.pickInteger(...intercepts),
  };
  const askForm = pickForLevel(
    random,
    level,
    [askPrediction],
    [askInput, askPredictedChange],
  );
  const problem = askForm(random, trend);
  return {
    ...problem,
    diagram: createPlot(random, trend),
    identity: JSON.stringify(problem.prompt.en),
  };
}
