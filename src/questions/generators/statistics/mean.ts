import {
  COUNT_UNITS,
  createNumberAnswer,
  joinAsList,
  joinValues,
  math,
  pickForLevel,
  pickPeople,
  sumNumbers,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Unit,
  type Value,
} from '../../authoring';
import { createSumEquation, pickDeviations } from './dataSets';
import { createDataPrompt, MEASUREMENTS } from './measurements';
import { TIME_SERIES_CONTEXTS } from './timeSeries';

interface Params {
  maxValueCount: number;
  maxMean: number;
}

const TOTAL_STORIES: {
  unit: Unit;
  describeStory: (count: number, mean: Value) => Sentence;
}[] = [
  {
    unit: UNITS.kilogram,
    describeStory: (count, mean) => ({
      en: text`The mean mass of ${count} crates is ${mean}. What is their total mass?`,
      zh: text`${count}箱货物平均每箱重${mean}，一共重多少千克？`,
    }),
  },
  {
    unit: COUNT_UNITS.student,
    describeStory: (count, mean) => ({
      en: text`${count} buses carry a mean of ${mean} each. How many students do they carry in all?`,
      zh: text`${count}辆校车平均每辆坐${mean}，一共坐了多少人？`,
    }),
  },
  {
    unit: UNITS.kilometer,
    describeStory: (count, mean) => ({
      en: text`Over ${count} days, a cyclist rides a mean of ${mean} a day. How far is that in all?`,
      zh: text`叔叔骑行了${count}天，平均每天骑${mean}，一共骑了多少千米？`,
    }),
  },
];

function pickValues(
  random: Random,
  { maxValueCount }: Params,
  mean: number,
): number[] {
  return pickDeviations(
    random,
    random.pickInteger(maxValueCount - 1, maxValueCount),
    7,
  ).map(deviation => mean + deviation);
}

function solveMean(
  values: number[],
  unit: Unit,
): Omit<Problem, 'form' | 'prompt'> {
  const total = sumNumbers(values);
  const mean = total / values.length;
  return {
    answer: createNumberAnswer(mean, { unit, form: 'integer' }),
    hint: {
      en: 'Put all the amounts together, then share them out equally.',
      zh: '先求总数，再平均分：总数除以份数就是平均数。',
    },
    steps: [
      {
        en: 'Add all the values.',
        zh: '先求出总数。',
        equation: createSumEquation(values),
      },
      {
        en: text`Divide by the number of values, ${values.length}.`,
        zh: text`一共有${values.length}个数据，用总数除以${values.length}。`,
        equation: math`${total} ÷ ${values.length} = ${mean}`,
      },
    ],
    slips: { gaveTotalNotMean: total },
  };
}

function askListMean(random: Random, params: Params): Problem {
  const measurement = random.pickOne(MEASUREMENTS);
  const values = pickValues(
    random,
    params,
    random.pickInteger(12, params.maxMean),
  );
  return {
    form: 'listMean',
    prompt: createDataPrompt(measurement, values, {
      en: 'What is the mean?',
      zh: '平均数是多少？',
    }),
    ...solveMean(values, measurement.unit),
  };
}

function askChartMean(random: Random, params: Params): Problem {
  const { title, axisTitle, measure, periods, unit } =
    random.pickOne(TIME_SERIES_CONTEXTS);
  const values = pickValues(
    random,
    params,
    random.pickInteger(10, params.maxMean),
  );
  const { ratePhrase } = periods[0];
  return {
    form: 'chartMean',
    prompt: {
      en: `What is the mean ${measure.en} ${ratePhrase.en}?`,
      zh: `平均${ratePhrase.zh}的${measure.zh}是多少？`,
    },
    diagram: {
      type: 'barChart',
      title,
      xAxis: { categories: values.map((_, index) => periods[index].label) },
      yAxis: {
        maximum: Math.ceil(Math.max(...values) / 10) * 10 + 10,
        step: 10,
        title: axisTitle,
      },
      series: [{ values }],
      showsValues: true,
    },
    ...solveMean(values, unit),
  };
}

function askTotal(random: Random, { maxMean }: Params): Problem {
  const { unit, describeStory } = random.pickOne(TOTAL_STORIES);
  const [count, mean] = [
    random.pickInteger(3, 8),
    random.pickInteger(15, maxMean),
  ];
  return {
    form: 'totalFromMean',
    prompt: describeStory(count, toQuantity(mean, unit)),
    answer: createNumberAnswer(count * mean, { unit }),
    hint: {
      en: 'The mean is what each would have if the total were shared equally.',
      zh: '平均数是把总数平均分以后每份的数量。',
    },
    steps: [
      {
        en: text`Evened out, there are ${count} equal shares of ${mean}.`,
        zh: text`移多补少以后，相当于${count}个${mean}。`,
      },
      {
        en: 'Multiply the mean by the number of shares.',
        zh: '平均数乘份数等于总数。',
        equation: math`${mean} × ${count} = ${count * mean}`,
      },
    ],
    slips: { addedInsteadOfMultiplying: count + mean },
  };
}

function askMissingScore(random: Random, params: Params): Problem {
  const [{ name }] = pickPeople(random, 1);
  const mean = random.pickInteger(78, 93);
  const [missing, ...known] = pickValues(random, params, mean);
  const count = known.length + 1;
  const scores = joinAsList(known);
  return {
    form: 'missingValue',
    prompt: {
      en: text`${name} took ${count} quizzes and has a mean score of ${mean}. The earlier scores were ${scores.en}. What was the last score?`,
      zh: text`${name}参加了${count}次测验，平均分是${mean}分。前几次的成绩分别是${scores.zh}分，最后一次得了多少分？`,
    },
    answer: createNumberAnswer(missing),
    hint: {
      en: 'Use the mean to find the total of all the scores.',
      zh: '先根据平均分求出总分。',
    },
    steps: [
      {
        en: 'Multiply to find the total of all the scores.',
        zh: '平均分乘次数，求出总分。',
        equation: math`${mean} × ${count} = ${mean * count}`,
      },
      {
        en: 'Subtract the scores you know.',
        zh: '减去已知的几次成绩。',
        equation: math`${joinValues([mean * count, ...known], '-')} = ${missing}`,
      },
    ],
    slips: { stoppedAfterFirstStep: mean * count },
  };
}

export function generateMean(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askListMean, askChartMean],
    [askTotal, askMissingScore],
  )(random, params);
}
