import {
  createChoiceAnswer,
  createDecimal,
  createNumberAnswer,
  createRange,
  decimal,
  joinValues,
  math,
  pickPeople,
  sortAscending,
  sumNumbers,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import { createMeanEquation, findMaxIndex, pickDeviations } from './dataSets';
import { createDataPrompt, createDotPlot, MEASUREMENTS } from './measurements';

interface Params {
  maxDeviation: number;
  maxMean: number;
}

function createQuestion(valueCount: number): Sentence {
  return {
    en: text`Find the variance, dividing by ${valueCount}.`,
    zh: text`求这组数据的方差（除以${valueCount}）。`,
  };
}

function solveVariance(values: number[]): Omit<Problem, 'form' | 'prompt'> {
  const count = values.length;
  const mean = sumNumbers(values) / count;
  const squares = values.map(value => (value - mean) ** 2);
  const variance = decimal`${sumNumbers(squares)} ÷ ${count}`;
  return {
    answer: createNumberAnswer(variance),
    hint: {
      en: 'Find the mean, then average the squared distances from it.',
      zh: '先求平均数，再求各数据与平均数之差的平方的平均数。',
    },
    steps: [
      {
        en: 'Find the mean.',
        zh: '先求平均数。',
        equation: createMeanEquation(values),
      },
      {
        en: 'Square each value’s difference from the mean.',
        zh: '求每个数据与平均数之差的平方。',
        equation: values.map(
          (value, index) => math`(${value} - ${mean})^2 = ${squares[index]}`,
        ),
      },
      {
        en: 'The variance is the mean of those squares.',
        zh: '这些平方的平均数就是方差。',
        equation: createMeanEquation(squares),
      },
    ],
    slips: {
      gaveTotalNotMean: sumNumbers(squares),
      skippedSquaringDeviations: decimal`${sumNumbers(values.map(value => Math.abs(value - mean)))} ÷ ${count}`,
      stoppedAfterFirstStep: mean,
    },
  };
}

function askListVariance(
  random: Random,
  { maxDeviation, maxMean }: Params,
): Problem {
  const mean = random.pickInteger(10, maxMean);
  const values = pickDeviations(
    random,
    random.pickInteger(4, 5),
    maxDeviation,
  ).map(deviation => mean + deviation);
  return {
    form: 'listVariance',
    prompt: createDataPrompt(
      random.pickOne(MEASUREMENTS),
      values,
      createQuestion(values.length),
    ),
    ...solveVariance(values),
  };
}

function askPlotVariance(random: Random, { maxMean }: Params): Problem {
  const mean = random.pickInteger(10, maxMean);
  const values = sortAscending(pickDeviations(random, 5, 3)).map(
    deviation => mean + deviation,
  );
  const question = createQuestion(values.length);
  return {
    form: 'plotVariance',
    prompt: {
      en: text`Each dot is one value. ${question.en}`,
      zh: text`每个点表示一个数据，${question.zh}`,
    },
    diagram: createDotPlot(random.pickOne(MEASUREMENTS), [{ values }]),
    ...solveVariance(values),
  };
}

function askSteadiest(random: Random): Problem {
  const names = pickPeople(random, 4).map(({ name }) => name);
  const varianceTenths = random.pickMany(createRange(3, 28), names.length);
  const steadiest = names[varianceTenths.indexOf(Math.min(...varianceTenths))];
  const toVariance = (tenths: number) => createDecimal(tenths, 1);
  return {
    form: 'steadiest',
    prompt: {
      en: 'Four archers have the same mean score. Whose scores are the most consistent?',
      zh: '四名同学射箭的平均成绩相同，谁的成绩最稳定？',
    },
    diagram: {
      type: 'table',
      headers: 'both',
      rows: [
        ['', ...names],
        [{ en: 'Variance', zh: '方差' }, ...varianceTenths.map(toVariance)],
      ],
    },
    answer: createChoiceAnswer(steadiest, names),
    hint: {
      en: 'Variance measures how widely scores swing around their mean.',
      zh: '方差反映数据波动的大小。',
    },
    steps: [
      {
        en: 'Put the variances in order.',
        zh: '比较方差的大小。',
        equation: joinValues(
          sortAscending(varianceTenths).map(toVariance),
          '<',
        ),
      },
      {
        en: text`${steadiest} has the least variance, and so the most consistent scores.`,
        zh: text`方差越小，成绩越稳定，所以${steadiest}的成绩最稳定。`,
      },
    ],
    slips: { tookLargeVarianceAsSteady: names[findMaxIndex(varianceTenths)] },
  };
}

export function generateVariance(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return random.pickOne(
    level === 'easy'
      ? [askListVariance, askSteadiest]
      : [askListVariance, askListVariance, askPlotVariance, askSteadiest],
  )(random, params);
}
