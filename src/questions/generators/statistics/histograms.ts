import {
  COUNT_UNITS,
  createNumberAnswer,
  createPercentAnswer,
  createRange,
  decimal,
  math,
  pickForLevel,
  SCORE_UNIT,
  sortAscending,
  sumNumbers,
  text,
  toList,
  toQuantity,
  UNITS,
  type Bilingual,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Unit,
} from '../../authoring';
import {
  createGapEquation,
  createSumEquation,
  pickPartition,
} from './dataSets';

interface Params {
  totals: number[];
}

interface HistogramContext {
  title: Bilingual;
  axisTitle: Bilingual;
  /** Completes "How many students … less than 80 points?" and "……低于80分". */
  amountPrefix: Bilingual;
  unit: Unit;
  firstEdge: number;
  binWidth: number;
}

interface HistogramData extends HistogramContext {
  edges: number[];
  counts: number[];
}

const BIN_COUNT = 5;
const CONTEXTS: HistogramContext[] = [
  {
    title: { en: 'Heights in our class', zh: '全班同学的身高' },
    axisTitle: { en: 'Height (cm)', zh: '身高（厘米）' },
    amountPrefix: { en: 'have a height of', zh: '身高' },
    unit: UNITS.centimeter,
    firstEdge: 145,
    binWidth: 5,
  },
  {
    title: { en: 'Science quiz results', zh: '科学测验成绩' },
    axisTitle: { en: 'Quiz score (points)', zh: '测验成绩（分）' },
    amountPrefix: { en: 'scored', zh: '成绩' },
    unit: SCORE_UNIT,
    firstEdge: 50,
    binWidth: 10,
  },
  {
    title: { en: 'How long we exercise', zh: '同学们的锻炼情况' },
    axisTitle: { en: 'Daily exercise (minutes)', zh: '每天锻炼时间（分钟）' },
    amountPrefix: { en: 'exercise for', zh: '锻炼时间' },
    unit: UNITS.minute,
    firstEdge: 10,
    binWidth: 10,
  },
  {
    title: { en: 'How heavy our backpacks are', zh: '同学们的书包有多重' },
    axisTitle: { en: 'Backpack mass (kg)', zh: '书包质量（千克）' },
    amountPrefix: { en: 'carry', zh: '书包质量' },
    unit: UNITS.kilogram,
    firstEdge: 2,
    binWidth: 1,
  },
  {
    title: { en: 'Field day results', zh: '运动会成绩' },
    axisTitle: { en: 'Softball throw (m)', zh: '掷垒球成绩（米）' },
    amountPrefix: { en: 'threw', zh: '成绩' },
    unit: UNITS.meter,
    firstEdge: 12,
    binWidth: 4,
  },
];

function createHistogram(
  { title, axisTitle, edges, counts }: HistogramData,
  missingIndex?: number,
): Diagram {
  const step = Math.max(...counts) > 10 ? 5 : 2;
  return {
    type: 'barChart',
    title,
    xAxis: { binEdges: edges, title: axisTitle },
    yAxis: {
      maximum: (Math.ceil(Math.max(...counts) / step) + 1) * step,
      step,
      title: { en: 'Number of students', zh: '频数（学生人数）' },
    },
    series: [
      {
        values: counts.map((count, index) =>
          index === missingIndex ? null : count,
        ),
      },
    ],
    showsValues: true,
  };
}

function askCumulativeCount(random: Random, data: HistogramData): Problem {
  const { edges, counts, unit, amountPrefix } = data;
  const index = random.pickInteger(2, 3);
  const edge = toQuantity(edges[index], unit);
  const isAtLeast = random.pickBoolean();
  const selected = isAtLeast ? counts.slice(index) : counts.slice(0, index);
  return {
    form: isAtLeast ? 'countAtLeast' : 'countBelow',
    prompt: {
      en: text`Each bar includes its left end. How many students ${amountPrefix.en} ${isAtLeast ? 'at least' : 'less than'} ${edge}?`,
      zh: text`每组含最小值，不含最大值。${amountPrefix.zh}${isAtLeast ? '不低于' : '低于'}${edge}的有多少人？`,
    },
    diagram: createHistogram(data),
    answer: createNumberAnswer(sumNumbers(selected), {
      unit: COUNT_UNITS.student,
    }),
    hint: {
      en: 'Find that value on the horizontal axis. Which side of it do you need?',
      zh: '先在横轴上找到这个数，想一想该看它左边还是右边的几组。',
    },
    steps: [
      {
        en: text`Read the bars to the ${isAtLeast ? 'right' : 'left'} of ${edges[index]}.`,
        zh: text`读出${edges[index]}${isAtLeast ? '右' : '左'}边各组的频数。`,
        equation: toList(selected),
      },
      {
        en: 'Add their frequencies.',
        zh: '把这些频数加起来。',
        equation: createSumEquation(selected),
      },
    ],
    slips: {
      leftOutOneGroup: counts[isAtLeast ? index : index - 1],
      readWrongCategory: sumNumbers(counts) - sumNumbers(selected),
    },
  };
}

function askBinPercent(random: Random, data: HistogramData): Problem {
  const { edges, counts } = data;
  const index = random.pickInteger(0, BIN_COUNT - 1);
  const total = sumNumbers(counts);
  const percent = decimal`${counts[index]} × 100 ÷ ${total}`;
  return {
    form: 'binPercent',
    prompt: {
      en: text`What percent of the students are in the interval from ${edges[index]} to ${edges[index + 1]}?`,
      zh: text`${edges[index]}到${edges[index + 1]}这一组的人数占总人数的百分之几？`,
    },
    diagram: createHistogram(data),
    answer: createPercentAnswer(percent),
    hint: {
      en: 'First find how many students there are in all.',
      zh: '先求出总人数。',
    },
    steps: [
      {
        en: 'Add all the frequencies.',
        zh: '各组频数之和就是总人数。',
        equation: createSumEquation(counts),
      },
      {
        en: 'Divide that bar’s frequency by the total.',
        zh: '用这一组的频数除以总人数。',
        equation: math`${counts[index]} ÷ ${total} = ${percent}%`,
      },
    ],
    slips: { confusedPercentWithAmount: counts[index] },
  };
}

function askMissingFrequency(random: Random, data: HistogramData): Problem {
  const missingIndex = random.pickInteger(1, BIN_COUNT - 2);
  const total = sumNumbers(data.counts);
  const knownCounts = data.counts.filter((_, index) => index !== missingIndex);
  return {
    form: 'missingFrequency',
    prompt: {
      en: text`The histogram is for ${total} students. How many belong in the missing bar?`,
      zh: text`这是${total}名学生的频数分布直方图，缺少的一组有多少人？`,
    },
    diagram: createHistogram(data, missingIndex),
    answer: createNumberAnswer(data.counts[missingIndex], {
      unit: COUNT_UNITS.student,
    }),
    hint: {
      en: 'Every student is counted in exactly one bar.',
      zh: '各组的频数之和等于总人数。',
    },
    steps: [
      {
        en: 'Add the bars that are shown.',
        zh: '先求已知各组的频数之和。',
        equation: createSumEquation(knownCounts),
      },
      {
        en: 'Subtract from the total.',
        zh: '再用总人数减去这个和。',
        equation: createGapEquation(total, sumNumbers(knownCounts)),
      },
    ],
    slips: { stoppedAfterFirstStep: sumNumbers(knownCounts) },
  };
}

export function generateHistograms(
  random: Random,
  { totals }: Params,
  { level }: GeneratorContext,
): Problem {
  const context = random.pickOne(CONTEXTS);
  const total = random.pickOne(totals);
  const sorted = sortAscending(
    random.pickWhere(
      () => pickPartition(random, total, BIN_COUNT, 2),
      parts => Math.max(...parts) <= total * 0.4,
    ),
  );
  // The two smallest frequencies go at the ends, as in most real measurements.
  const [leftTail, rightTail] = random.shuffleItems(sorted.slice(0, 2));
  const counts = [leftTail, ...random.shuffleItems(sorted.slice(2)), rightTail];
  const edges = createRange(0, BIN_COUNT).map(
    index => context.firstEdge + index * context.binWidth,
  );
  const askForm = pickForLevel(
    random,
    level,
    [askCumulativeCount, askMissingFrequency],
    [askBinPercent],
  );
  return askForm(random, { ...context, edges, counts });
}
