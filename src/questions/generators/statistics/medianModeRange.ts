import {
  createNumberAnswer,
  createRange,
  sortAscending,
  sumNumbers,
  text,
  toList,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createGapEquation,
  expandCounts,
  explainSorting,
  pickIntegers,
} from './dataSets';
import {
  createDataPrompt,
  createDotPlot,
  MEASUREMENTS,
  type Measurement,
} from './measurements';
import { explainMedian, findMiddlePair, findMidpoint } from './median';

interface Params {
  valueCounts: number[];
  maxValue: number;
}

const MIN_VALUE = 8;

function pickValues(
  random: Random,
  { valueCounts, maxValue }: Params,
): number[] {
  return random.pickMany(
    createRange(MIN_VALUE, maxValue),
    random.pickOne(valueCounts),
  );
}

function askMedian(
  random: Random,
  measurement: Measurement,
  params: Params,
): Problem {
  const values = pickValues(random, params);
  const sorted = sortAscending(values);
  return {
    form: 'median',
    prompt: createDataPrompt(measurement, values, {
      en: 'What is the median?',
      zh: '这组数据的中位数是多少？',
    }),
    answer: createNumberAnswer(findMidpoint(sorted)),
    hint: {
      en: 'Put the values in order before you look for the middle.',
      zh: '先把数据按大小排好，再找中间位置。',
    },
    steps: [explainSorting(values), explainMedian(sorted)],
    slips: {
      skippedSortingData: findMidpoint(values),
      tookOneMiddleValue: findMiddlePair(sorted)[0],
    },
  };
}

function askMode(
  random: Random,
  measurement: Measurement,
  params: Params,
): Problem {
  const [mode, runnerUp, ...singles] = pickValues(random, params);
  const modeCount = 3;
  const values = random.shuffleItems([
    ...expandCounts([mode, runnerUp], [modeCount, 2]),
    ...singles.slice(0, 3),
  ]);
  return {
    form: 'mode',
    prompt: createDataPrompt(measurement, values, {
      en: 'What is the mode?',
      zh: '这组数据的众数是多少？',
    }),
    answer: createNumberAnswer(mode),
    hint: {
      en: 'Count how often each value appears.',
      zh: '数一数每个数据各出现了几次。',
    },
    steps: [
      explainSorting(values),
      {
        en: text`${mode} appears ${modeCount} times, more than any other value, so it is the mode.`,
        zh: text`${mode}出现了${modeCount}次，次数最多，所以众数是${mode}。`,
      },
    ],
    slips: {
      confusedValueWithFrequency: modeCount,
      usedAnotherStatistic: findMidpoint(sortAscending(values)),
    },
  };
}

function askRange(
  random: Random,
  measurement: Measurement,
  params: Params,
): Problem {
  const values = pickValues(random, params);
  const [least, greatest] = [Math.min(...values), Math.max(...values)];
  return {
    form: 'range',
    prompt: createDataPrompt(measurement, values, {
      en: 'What is the range?',
      zh: '这组数据的极差是多少？',
    }),
    answer: createNumberAnswer(greatest - least),
    hint: {
      en: 'The range tells how far apart the greatest and least values are.',
      zh: '极差表示最大值与最小值相差多少。',
    },
    steps: [
      explainSorting(values),
      {
        en: 'Subtract the least value from the greatest.',
        zh: '用最大值减去最小值。',
        equation: createGapEquation(greatest, least),
      },
    ],
    slips: {
      skippedSortingData: Math.abs(values[values.length - 1] - values[0]),
      gaveAmountNotDifference: greatest,
    },
  };
}

function askPlotMedian(
  random: Random,
  measurement: Measurement,
  { maxValue }: Params,
): Problem {
  const least = random.pickInteger(MIN_VALUE, maxValue - 4);
  const distinctValues = createRange(least, least + 4);
  const values = expandCounts(
    distinctValues,
    random.pickWhere(
      () => pickIntegers(random, 5, 1, 4),
      counts => sumNumbers(counts) <= 11,
    ),
  );
  return {
    form: 'plotMedian',
    prompt: {
      en: 'Each dot is one value. What is the median?',
      zh: '图中每个点表示一个数据，这组数据的中位数是多少？',
    },
    diagram: createDotPlot(measurement, [{ values }]),
    answer: createNumberAnswer(findMidpoint(values)),
    hint: {
      en: 'Find the middle dot, not the middle of the number line.',
      zh: '要找排在正中间的点，而不是横轴的中间。',
    },
    steps: [
      {
        en: 'Write one value for each dot, from left to right.',
        zh: '从左往右，每个点写出一个数据。',
        equation: toList(values),
      },
      explainMedian(values),
    ],
    slips: {
      ignoredFrequencies: findMidpoint(distinctValues),
      tookOneMiddleValue: findMiddlePair(values)[0],
    },
  };
}

export function generateMedianModeRange(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const askForm = random.pickOne(
    level === 'easy'
      ? [askMedian, askMode, askRange]
      : [askMedian, askMedian, askMode, askRange, askPlotMedian],
  );
  return askForm(random, random.pickOne(MEASUREMENTS), params);
}
