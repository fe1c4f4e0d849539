import {
  createChoiceAnswer,
  createNumberAnswer,
  math,
  pickForLevel,
  sortAscending,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createGapEquation,
  createMeanEquation,
  explainComparing,
  findMaxIndex,
  hasUniqueMaximum,
  pickDeviations,
} from './dataSets';
import { createBoxPlot, pickSummary } from './fiveNumberSummary';
import { createDotPlot, MEASUREMENTS, type Measurement } from './measurements';

const SET_NAMES = [
  { en: 'Set A', zh: '甲组' },
  { en: 'Set B', zh: '乙组' },
  { en: 'Set C', zh: '丙组' },
];

function nameSummaries(summaries: number[][]) {
  return summaries.map((summary, index) => ({
    name: SET_NAMES[index],
    summary,
  }));
}

function askMeanGap(random: Random, measurement: Measurement): Problem {
  const lowerMean = random.pickInteger(10, 20);
  const gap = random.pickInteger(1, 3);
  const means = random.shuffleItems([lowerMean, lowerMean + gap]);
  const dataSets = means.map((mean, index) => ({
    name: SET_NAMES[index],
    values: sortAscending(pickDeviations(random, 5, 2)).map(
      deviation => mean + deviation,
    ),
  }));
  return {
    form: 'meanGap',
    prompt: {
      en: 'Each dot is one value. How far apart are the means of the two sets?',
      zh: '每个点表示一个数据，两组数据的平均数相差多少？',
    },
    diagram: createDotPlot(measurement, dataSets),
    answer: createNumberAnswer(gap, { unit: measurement.unit }),
    hint: {
      en: 'Find the mean of each plot. Count a value once for every dot above it.',
      zh: '分别求出两组的平均数，一个数上方有几个点就要算几次。',
    },
    steps: [
      ...dataSets.map(({ name, values }) => ({
        en: `Find the mean of ${name.en}.`,
        zh: `求${name.zh}的平均数。`,
        equation: createMeanEquation(values),
      })),
      explainComparing(means[0], means[1]),
    ],
    slips: {
      gaveTotalNotMean: gap * 5,
      gaveAmountNotDifference: lowerMean + gap,
    },
  };
}

function askMedianGap(random: Random, measurement: Measurement): Problem {
  const first = pickSummary(random);
  const second = random.pickWhere(
    () => pickSummary(random),
    summary => summary[2] !== first[2],
  );
  const [firstMedian, secondMedian] = [first[2], second[2]];
  return {
    form: 'medianGap',
    prompt: {
      en: 'How far apart are the medians of the two sets?',
      zh: '两组数据的中位数相差多少？',
    },
    diagram: createBoxPlot(measurement, nameSummaries([first, second])),
    answer: createNumberAnswer(Math.abs(firstMedian - secondMedian), {
      unit: measurement.unit,
    }),
    hint: {
      en: 'The line inside each box marks its median.',
      zh: '箱体里的竖线表示中位数。',
    },
    steps: [
      {
        en: text`The median of Set A is ${firstMedian}, and that of Set B is ${secondMedian}.`,
        zh: text`甲组的中位数是${firstMedian}，乙组的中位数是${secondMedian}。`,
      },
      explainComparing(firstMedian, secondMedian),
    ],
    slips: {
      usedAnotherStatistic: Math.abs(first[4] - second[4]),
      gaveAmountNotDifference: Math.max(firstMedian, secondMedian),
    },
  };
}

function askWidestBox(random: Random, measurement: Measurement): Problem {
  const measureBox = ([, lower, , upper]: number[]) => upper - lower;
  const summaries = random.pickWhere(
    () => SET_NAMES.map(() => pickSummary(random)),
    candidates => hasUniqueMaximum(candidates.map(measureBox)),
  );
  const widest = SET_NAMES[findMaxIndex(summaries.map(measureBox))];
  return {
    form: 'greatestInterquartileRange',
    prompt: {
      en: 'Judging by the interquartile range, which set varies the most?',
      zh: '从四分位距来看，哪一组数据最分散？',
    },
    diagram: createBoxPlot(measurement, nameSummaries(summaries)),
    answer: createChoiceAnswer(widest, SET_NAMES),
    hint: {
      en: 'The interquartile range covers the middle half of the data.',
      zh: '四分位距反映中间一半数据的分散程度。',
    },
    steps: [
      {
        en: 'Find the width of each box, from top to bottom.',
        zh: '从上到下，求出每个箱体的宽度。',
        equation: summaries.map(([, lower, , upper]) =>
          createGapEquation(upper, lower),
        ),
      },
      {
        en: `${widest.en} has the widest box, so it varies the most.`,
        zh: `${widest.zh}的箱体最宽，数据最分散。`,
      },
    ],
    slips: {
      confusedRangeWithInterquartileRange:
        SET_NAMES[
          findMaxIndex(summaries.map(summary => summary[4] - summary[0]))
        ],
    },
  };
}

function askGapInDeviations(
  random: Random,
  { axisTitle }: Measurement,
): Problem {
  const [deviation, multiple, lowerMean] = [
    random.pickInteger(2, 5),
    random.pickInteger(2, 5),
    random.pickInteger(15, 30),
  ];
  const gap = deviation * multiple;
  return {
    form: 'gapInDeviations',
    prompt: {
      en: 'The difference between the means is how many times the mean absolute deviation (MAD)?',
      zh: '两组数据平均数的差，是平均绝对偏差的几倍？',
    },
    diagram: {
      type: 'table',
      title: axisTitle,
      headers: 'both',
      rows: [
        ['', { en: 'Mean', zh: '平均数' }, { en: 'MAD', zh: '平均绝对偏差' }],
        ...random
          .shuffleItems([lowerMean, lowerMean + gap])
          .map((mean, index) => [SET_NAMES[index], mean, deviation]),
      ],
    },
    answer: createNumberAnswer(multiple),
    hint: {
      en: 'Find the gap between the means, then measure it in deviations.',
      zh: '先求平均数的差，再看它里面有几个平均绝对偏差。',
    },
    steps: [
      {
        en: 'Subtract the means.',
        zh: '求两个平均数的差。',
        equation: createGapEquation(lowerMean + gap, lowerMean),
      },
      {
        en: 'Divide by the mean absolute deviation.',
        zh: '除以平均绝对偏差。',
        equation: math`${gap} ÷ ${deviation} = ${multiple}`,
      },
    ],
    slips: { stoppedAfterFirstStep: gap },
  };
}

export function generateCompareDistributions(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askMedianGap, askWidestBox],
    [askMeanGap, askGapInDeviations],
  );
  return askForm(random, random.pickOne(MEASUREMENTS));
}
