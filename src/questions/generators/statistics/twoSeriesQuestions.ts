import {
  createChoiceAnswer,
  createNumberAnswer,
  text,
  toQuantity,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  createGapEquation,
  explainComparing,
  findMaxIndex,
  hasUniqueMaximum,
  pickIntegers,
} from './dataSets';
import type { TimeSeriesContext } from './timeSeries';

export interface TwoSeriesData extends TimeSeriesContext {
  first: number[];
  second: number[];
}

export const GRID_LINE_COUNT = 7;
export const LEGEND_HINT = {
  en: 'Use the key to tell the two apart, and read each value on the scale.',
  zh: '先看图例分清两组数据，再对着纵轴读数。',
};

function listGaps(first: number[], second: number[]): number[] {
  return first.map((value, index) => Math.abs(value - second[index]));
}

/** Every value lies on a grid line, the series never meet, and one period has the widest gap. */
export function pickTwoSeries(
  random: Random,
  context: TimeSeriesContext,
  step: number,
): TwoSeriesData {
  const periods = context.periods.slice(0, 4);
  const pickValues = () =>
    pickIntegers(random, periods.length, step, GRID_LINE_COUNT * step, step);
  const first = pickValues();
  const second = random.pickWhere(pickValues, values => {
    const gaps = listGaps(first, values);
    return !gaps.includes(0) && hasUniqueMaximum(gaps);
  });
  return { ...context, periods, first, second };
}

export function explainPeriod(
  {
    periods,
    seriesNames: [firstName, secondName],
    unit,
    first,
    second,
  }: TwoSeriesData,
  index: number,
): Step {
  const { name } = periods[index];
  const [firstAmount, secondAmount] = [first, second].map(values =>
    toQuantity(values[index], unit),
  );
  return {
    en: text`Read the values for ${name.en}: ${firstAmount} for ${firstName.en} and ${secondAmount} for ${secondName.en}.`,
    zh: text`读出${name.zh}的数据：${firstName.zh}${firstAmount}，${secondName.zh}${secondAmount}。`,
  };
}

export function askSeriesGap(random: Random, data: TwoSeriesData): Problem {
  const {
    periods,
    seriesNames: [firstName, secondName],
    measure,
    unit,
    first,
    second,
  } = data;
  const index = random.pickInteger(0, periods.length - 1);
  return {
    form: 'seriesGap',
    prompt: {
      en: `By how much did the ${measure.en} differ between ${firstName.en} and ${secondName.en} ${periods[index].phraseEn}?`,
      zh: `${firstName.zh}和${secondName.zh}${periods[index].name.zh}的${measure.zh}相差多少？`,
    },
    answer: createNumberAnswer(listGaps(first, second)[index], { unit }),
    hint: LEGEND_HINT,
    steps: [
      explainPeriod(data, index),
      explainComparing(first[index], second[index]),
    ],
    slips: {
      addedToCompare: first[index] + second[index],
      gaveAmountNotDifference: Math.max(first[index], second[index]),
    },
  };
}

export function askWidestGap(
  _random: Random,
  {
    periods,
    seriesNames: [firstName, secondName],
    measure,
    first,
    second,
  }: TwoSeriesData,
): Problem {
  const gaps = listGaps(first, second);
  const { name, phraseEn } = periods[findMaxIndex(gaps)];
  return {
    form: 'widestGap',
    prompt: {
      en: `When was the difference between ${firstName.en} and ${secondName.en} greatest?`,
      zh: `${firstName.zh}和${secondName.zh}的${measure.zh}什么时候相差最大？`,
    },
    answer: createChoiceAnswer(
      name,
      periods.map(period => period.name),
    ),
    hint: {
      en: 'Compare the gaps, not the heights.',
      zh: '要比的是两个数据的差，不是谁最高。',
    },
    steps: [
      {
        en: 'Find each difference, from left to right.',
        zh: '从左往右，依次算出相差多少。',
        equation: first.map((value, index) =>
          createGapEquation(value, second[index]),
        ),
      },
      {
        en: text`The greatest difference is ${Math.max(...gaps)}, ${phraseEn}.`,
        zh: text`${name.zh}相差${Math.max(...gaps)}，相差最大。`,
      },
    ],
    slips: {
      choseHighestNotBiggestChange:
        periods[
          findMaxIndex(
            first.map((value, index) => Math.max(value, second[index])),
          )
        ].name,
    },
  };
}
