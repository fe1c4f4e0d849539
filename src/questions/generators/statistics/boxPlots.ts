import {
  createNumberAnswer,
  createRange,
  decimal,
  math,
  pickForLevel,
  sortAscending,
  text,
  toList,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { createGapEquation, explainSorting } from './dataSets';
import { createBoxPlot, pickSummary } from './fiveNumberSummary';
import {
  createDataPrompt,
  MEASUREMENTS,
  type Measurement,
} from './measurements';
import { createMidpointEquation, findMidpoint } from './median';

interface Params {
  /** 8 or 12, for which the common definitions of quartiles agree. */
  valueCounts: number[];
}

const QUARTILE_HINT = {
  en: 'Order the values and split them into two halves. A quartile is the median of a half.',
  zh: '先排序，再把数据分成前后两半，每一半的中位数就是四分位数。',
};
const HALVES = [
  { en: 'lower', zh: '前', quartileZh: '下四分位数' },
  { en: 'upper', zh: '后', quartileZh: '上四分位数' },
];

function pickValues(random: Random, { valueCounts }: Params): number[] {
  return random.pickMany(createRange(8, 40), random.pickOne(valueCounts));
}

function splitInHalf(values: number[]): number[][] {
  return [values.slice(0, values.length / 2), values.slice(values.length / 2)];
}

function explainQuartile(half: number[], halfIndex: number): Step {
  const { en, zh, quartileZh } = HALVES[halfIndex];
  return {
    en: `The ${en} quartile is the median of the ${en} half.`,
    zh: `${quartileZh}是${zh}一半数据的中位数。`,
    equation: [toList(half), createMidpointEquation(half)],
  };
}

function askQuartile(
  random: Random,
  measurement: Measurement,
  params: Params,
): Problem {
  const values = pickValues(random, params);
  const sorted = sortAscending(values);
  const halfIndex = random.pickInteger(0, 1);
  const half = splitInHalf(sorted)[halfIndex];
  const { en, quartileZh } = HALVES[halfIndex];
  return {
    form: `${en}Quartile`,
    prompt: createDataPrompt(measurement, values, {
      en: `What is the ${en} quartile?`,
      zh: `这组数据的${quartileZh}是多少？`,
    }),
    answer: createNumberAnswer(findMidpoint(half)),
    hint: QUARTILE_HINT,
    steps: [explainSorting(values), explainQuartile(half, halfIndex)],
    slips: {
      skippedSortingData: findMidpoint(splitInHalf(values)[halfIndex]),
      usedAnotherStatistic: findMidpoint(sorted),
    },
  };
}

function askInterquartileRange(
  random: Random,
  measurement: Measurement,
  params: Params,
): Problem {
  const values = pickValues(random, params);
  const halves = splitInHalf(sortAscending(values));
  const [lower, upper] = halves.map(findMidpoint);
  const spread = decimal`${upper} - ${lower}`;
  return {
    form: 'interquartileRange',
    prompt: createDataPrompt(measurement, values, {
      en: 'What is the interquartile range?',
      zh: '这组数据的四分位距是多少？',
    }),
    answer: createNumberAnswer(spread),
    hint: QUARTILE_HINT,
    steps: [
      explainSorting(values),
      ...halves.map(explainQuartile),
      {
        en: 'Subtract the lower quartile from the upper quartile.',
        zh: '四分位距等于上四分位数减下四分位数。',
        equation: math`${upper} - ${lower} = ${spread}`,
      },
    ],
    slips: {
      confusedRangeWithInterquartileRange:
        Math.max(...values) - Math.min(...values),
    },
  };
}

function askPlotSpread(random: Random, measurement: Measurement): Problem {
  const summary = pickSummary(random);
  const [minimum, lower, , upper, maximum] = summary;
  const [{ form, name, extent, start, end }, other] = random.shuffleItems([
    {
      form: 'plotRange',
      name: { en: 'range', zh: '极差' },
      extent: { en: 'whole plot', zh: '整个图形' },
      start: minimum,
      end: maximum,
    },
    {
      form: 'plotInterquartileRange',
      name: { en: 'interquartile range', zh: '四分位距' },
      extent: { en: 'box', zh: '箱体' },
      start: lower,
      end: upper,
    },
  ]);
  return {
    form,
    prompt: {
      en: `What is the ${name.en} of the data in this box plot?`,
      zh: `根据箱线图，这组数据的${name.zh}是多少？`,
    },
    diagram: createBoxPlot(measurement, [{ summary }]),
    answer: createNumberAnswer(end - start, { unit: measurement.unit }),
    hint: {
      en: 'The range spans all the data. The interquartile range spans only the middle half.',
      zh: '极差看全部数据的两端，四分位距看中间一半数据的两端。',
    },
    steps: [
      {
        en: text`The ${name.en} is the width of the ${extent.en}, from ${start} to ${end}.`,
        zh: text`${name.zh}对应${extent.zh}的宽度，从${start}到${end}。`,
      },
      {
        en: 'Subtract the two ends.',
        zh: '把两端的数相减。',
        equation: createGapEquation(end, start),
      },
    ],
    slips: {
      confusedRangeWithInterquartileRange: other.end - other.start,
      gaveAmountNotDifference: end,
    },
  };
}

function askPlotQuartile(random: Random, measurement: Measurement): Problem {
  const summary = pickSummary(random);
  const [{ form, name, mark, value }, other] = random.shuffleItems([
    {
      form: 'plotLowerQuartile',
      name: { en: 'lower quartile', zh: '下四分位数' },
      mark: { en: 'left edge of the box', zh: '箱体左端的竖线' },
      value: summary[1],
    },
    {
      form: 'plotMedian',
      name: { en: 'median', zh: '中位数' },
      mark: { en: 'line inside the box', zh: '箱体里的竖线' },
      value: summary[2],
    },
    {
      form: 'plotUpperQuartile',
      name: { en: 'upper quartile', zh: '上四分位数' },
      mark: { en: 'right edge of the box', zh: '箱体右端的竖线' },
      value: summary[3],
    },
  ]);
  return {
    form,
    prompt: {
      en: `Read the ${name.en} from this box plot.`,
      zh: `从箱线图中读出这组数据的${name.zh}。`,
    },
    diagram: createBoxPlot(measurement, [{ summary }]),
    answer: createNumberAnswer(value, { unit: measurement.unit }),
    hint: {
      en: 'The box’s three vertical lines mark the lower quartile, the median and the upper quartile.',
      zh: '箱体的三条竖线分别表示下四分位数、中位数和上四分位数。',
    },
    steps: [
      {
        en: `The ${name.en} is the ${mark.en}.`,
        zh: `${mark.zh}表示${name.zh}。`,
      },
      {
        en: text`Follow it down to the scale: ${value}.`,
        zh: text`它对着横轴上的${value}。`,
      },
    ],
    slips: { usedAnotherStatistic: other.value },
  };
}

export function generateBoxPlots(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askPlotQuartile, askPlotSpread, askQuartile],
    [askInterquartileRange],
  );
  return askForm(random, random.pickOne(MEASUREMENTS), params);
}
