import {
  createNumberAnswer,
  pickForLevel,
  sumNumbers,
  toList,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { createSumEquation } from './dataSets';
import { TIME_SERIES_CONTEXTS } from './timeSeries';
import {
  askSeriesGap,
  askWidestGap,
  explainPeriod,
  GRID_LINE_COUNT,
  LEGEND_HINT,
  pickTwoSeries,
  type TwoSeriesData,
} from './twoSeriesQuestions';

interface Params {
  steps: number[];
}

function askPeriodTotal(random: Random, data: TwoSeriesData): Problem {
  const {
    periods,
    seriesNames: [firstName, secondName],
    measure,
    unit,
    first,
    second,
  } = data;
  const index = random.pickInteger(0, periods.length - 1);
  const values = [first[index], second[index]];
  return {
    form: 'periodTotal',
    prompt: {
      en: `What is the total for ${firstName.en} and ${secondName.en} ${periods[index].phraseEn}?`,
      zh: `${firstName.zh}和${secondName.zh}${periods[index].name.zh}的${measure.zh}一共是多少？`,
    },
    answer: createNumberAnswer(sumNumbers(values), { unit }),
    hint: LEGEND_HINT,
    steps: [
      explainPeriod(data, index),
      {
        en: 'Add the two bars.',
        zh: '把两个数据加起来。',
        equation: createSumEquation(values),
      },
    ],
    slips: { leftOutOneGroup: Math.max(...values) },
  };
}

function askSeriesTotal(
  random: Random,
  { periods, seriesNames, measure, unit, first, second }: TwoSeriesData,
): Problem {
  const index = random.pickInteger(0, 1);
  const name = seriesNames[index];
  const [values, otherValues] = index === 0 ? [first, second] : [second, first];
  const [start, end] = [periods[0].name, periods[periods.length - 1].name];
  return {
    form: 'seriesTotal',
    prompt: {
      en: `What is the total for ${name.en} from ${start.en} through ${end.en}?`,
      zh: `${name.zh}${start.zh}至${end.zh}的${measure.zh}一共是多少？`,
    },
    answer: createNumberAnswer(sumNumbers(values), { unit }),
    hint: LEGEND_HINT,
    steps: [
      {
        en: `In each pair, the bar on the ${index === 0 ? 'left' : 'right'} is for ${name.en}.`,
        zh: `每组中${index === 0 ? '左' : '右'}边的直条表示${name.zh}。`,
        equation: toList(values),
      },
      {
        en: 'Add those bars.',
        zh: '把这些数据加起来。',
        equation: createSumEquation(values),
      },
    ],
    slips: {
      readWrongCategory: sumNumbers(otherValues),
      leftOutOneGroup: sumNumbers(values.slice(0, -1)),
    },
  };
}

export function generateDoubleBarCharts(
  random: Random,
  { steps }: Params,
  { level }: GeneratorContext,
): Problem {
  const step = random.pickOne(steps);
  const data = pickTwoSeries(
    random,
    random.pickOne(TIME_SERIES_CONTEXTS),
    step,
  );
  const askForm = pickForLevel(
    random,
    level,
    [askSeriesGap, askPeriodTotal],
    [askSeriesTotal, askWidestGap],
  );
  return {
    ...askForm(random, data),
    diagram: {
      type: 'barChart',
      title: data.title,
      xAxis: { categories: data.periods.map(({ label }) => label) },
      yAxis: { maximum: GRID_LINE_COUNT * step, step, title: data.axisTitle },
      series: [data.first, data.second].map((values, index) => ({
        name: data.seriesNames[index],
        values,
      })),
    },
  };
}
