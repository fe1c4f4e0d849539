import {
  createChoiceAnswer,
  createNumberAnswer,
  text,
  type Bilingual,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createGapEquation,
  explainComparing,
  findMaxIndex,
  hasUniqueMaximum,
  pickIntegers,
} from './dataSets';
import { TIME_SERIES_CONTEXTS, type TimeSeriesContext } from './timeSeries';
import {
  askSeriesGap,
  askWidestGap,
  GRID_LINE_COUNT,
  pickTwoSeries,
} from './twoSeriesQuestions';

interface Params {
  steps: number[];
}

function createChart(
  { title, periods, axisTitle, seriesNames }: TimeSeriesContext,
  step: number,
  valueLists: number[][],
): Diagram {
  return {
    type: 'lineChart',
    title,
    xAxis: { categories: periods.map(({ label }) => label) },
    yAxis: { maximum: GRID_LINE_COUNT * step, step, title: axisTitle },
    series: valueLists.map((values, seriesIndex) => ({
      name: valueLists.length > 1 ? seriesNames[seriesIndex] : undefined,
      points: values.map((value, index) => [index, value]),
    })),
  };
}

function listChanges(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]);
}

function askChange(
  random: Random,
  { periods, measure, unit }: TimeSeriesContext,
  values: number[],
): Problem {
  const index = random.pickInteger(0, values.length - 2);
  const [before, after] = values.slice(index);
  const [start, end] = periods.slice(index).map(({ name }) => name);
  const direction =
    after > before
      ? { en: 'increase', zh: '增加' }
      : { en: 'decrease', zh: '减少' };
  return {
    form: 'change',
    prompt: {
      en: `By how much did the ${measure.en} ${direction.en} from ${start.en} to ${end.en}?`,
      zh: `${end.zh}的${measure.zh}比${start.zh}${direction.zh}了多少？`,
    },
    answer: createNumberAnswer(Math.abs(after - before), { unit }),
    hint: {
      en: 'Read both points on the scale, then compare them.',
      zh: '对着纵轴读出这两个点表示的数，再比较。',
    },
    steps: [
      {
        en: text`Read the points: ${before} for ${start.en} and ${after} for ${end.en}.`,
        zh: text`读出两个点的数据：${start.zh}是${before}，${end.zh}是${after}。`,
      },
      explainComparing(before, after),
    ],
    slips: { gaveAmountNotDifference: after, addedToCompare: before + after },
  };
}

function askSteepestRise(
  _random: Random,
  { periods, measure }: TimeSeriesContext,
  values: number[],
): Problem {
  const changes = listChanges(values);
  const intervals = changes.map<Bilingual>((_, index) => {
    const [start, end] = periods.slice(index).map(({ label }) => label);
    return { en: `${start.en} to ${end.en}`, zh: `${start.zh}到${end.zh}` };
  });
  const steepest = intervals[findMaxIndex(changes)];
  return {
    form: 'steepestRise',
    prompt: {
      en: `When did the ${measure.en} increase the most?`,
      zh: `${measure.zh}在哪一段增加得最多？`,
    },
    answer: createChoiceAnswer(steepest, intervals),
    hint: {
      en: 'Look for the segment that climbs most steeply from left to right.',
      zh: '从左往右看，哪一段线段上升得最陡？',
    },
    steps: [
      {
        en: 'Find the rise of each segment that goes up.',
        zh: '算出每一段上升的线段各增加了多少。',
        equation: changes.flatMap((change, index) =>
          change > 0
            ? [createGapEquation(values[index], values[index + 1])]
            : [],
        ),
      },
      {
        en: text`The greatest rise is ${Math.max(...changes)}, from ${steepest.en}.`,
        zh: text`${steepest.zh}增加了${Math.max(...changes)}，增加得最多。`,
      },
    ],
    slips: {
      choseHighestNotBiggestChange: intervals[findMaxIndex(values) - 1],
    },
  };
}

export function generateLineGraphs(
  random: Random,
  { steps }: Params,
  { level }: GeneratorContext,
): Problem {
  const step = random.pickOne(steps);
  const context = random.pickOne(TIME_SERIES_CONTEXTS);
  if (level === 'full' && random.pickBoolean(0.4)) {
    const data = pickTwoSeries(random, context, step);
    return {
      ...random.pickOne([askSeriesGap, askWidestGap])(random, data),
      diagram: createChart(data, step, [data.first, data.second]),
    };
  }
  const values = random.pickWhere(
    () =>
      pickIntegers(
        random,
        context.periods.length,
        step,
        GRID_LINE_COUNT * step,
        step,
      ),
    candidate => {
      const changes = listChanges(candidate);
      return (
        !changes.includes(0) &&
        hasUniqueMaximum(changes) &&
        changes.filter(change => change > 0).length >= 2
      );
    },
  );
  return {
    ...random.pickOne([askChange, askSteepestRise])(random, context, values),
    diagram: createChart(context, step, [values]),
  };
}
