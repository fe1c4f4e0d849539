import {
  createNumberAnswer,
  createRange,
  createRational,
  decimal,
  findGcd,
  joinValues,
  math,
  pickForLevel,
  sumNumbers,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { createSumEquation, pickPartition } from './dataSets';

interface Params {
  /** Each list totals 10. */
  weightLists: number[][];
  scoreStep: number;
}

const SCORE = { en: 'Score', zh: '成绩（分）' };
const ASSESSMENTS = [
  {
    title: { en: 'Math grade', zh: '数学学期成绩' },
    parts: [
      { en: 'Quiz', zh: '平时' },
      { en: 'Exam', zh: '考试' },
      { en: 'Project', zh: '实践' },
    ],
  },
  {
    title: { en: 'Speech contest', zh: '演讲比赛成绩' },
    parts: [
      { en: 'Content', zh: '内容' },
      { en: 'Voice', zh: '表达' },
      { en: 'Style', zh: '效果' },
    ],
  },
  {
    title: { en: 'Language test', zh: '外语测试成绩' },
    parts: [
      { en: 'Oral', zh: '口语' },
      { en: 'Reading', zh: '阅读' },
      { en: 'Writing', zh: '写作' },
    ],
  },
  {
    title: { en: 'Robot contest', zh: '机器人比赛成绩' },
    parts: [
      { en: 'Design', zh: '设计' },
      { en: 'Tasks', zh: '任务' },
      { en: 'Talk', zh: '答辩' },
    ],
  },
];
const COUNTED_VARIABLES = [
  {
    title: { en: 'Books read last month', zh: '上个月的阅读量' },
    value: { en: 'Books', zh: '本数' },
    frequency: { en: 'Students', zh: '人数' },
    question: {
      en: 'What is the mean number of books per student?',
      zh: '平均每人读了多少本书？',
    },
  },
  {
    title: { en: 'Goals this season', zh: '本赛季进球情况' },
    value: { en: 'Goals', zh: '进球数' },
    frequency: { en: 'Games', zh: '场数' },
    question: {
      en: 'What is the mean number of goals per game?',
      zh: '平均每场进多少个球？',
    },
  },
  {
    title: { en: 'People in each home', zh: '家庭人口情况' },
    value: { en: 'People', zh: '人口数' },
    frequency: { en: 'Homes', zh: '户数' },
    question: {
      en: 'What is the mean number of people per home?',
      zh: '平均每户有多少人？',
    },
  },
];

function sumProducts(values: number[], weights: number[]): number {
  return sumNumbers(values.map((value, index) => value * weights[index]));
}

function explainWholeWeights(values: number[], weights: number[]): Step[] {
  const [total, weightTotal] = [
    sumProducts(values, weights),
    sumNumbers(weights),
  ];
  return [
    {
      en: 'Multiply each value by its weight.',
      zh: '每个数据乘它的权。',
      equation: values.map(
        (value, index) =>
          math`${value} × ${weights[index]} = ${value * weights[index]}`,
      ),
    },
    {
      en: 'Add the products, and add the weights.',
      zh: '分别求出乘积的和与权的和。',
      equation: [
        createSumEquation(values.map((value, index) => value * weights[index])),
        createSumEquation(weights),
      ],
    },
    {
      en: 'Divide by the total weight.',
      zh: '用乘积的和除以权的和。',
      equation: math`${total} ÷ ${weightTotal} = ${decimal`${total} ÷ ${weightTotal}`}`,
    },
  ];
}

function solveWeightedMean(
  values: number[],
  weights: number[],
): Omit<Problem, 'form' | 'prompt'> {
  return {
    answer: createNumberAnswer(
      decimal`${sumProducts(values, weights)} ÷ ${sumNumbers(weights)}`,
    ),
    hint: {
      en: 'The values do not count equally. Multiply each one by its weight first.',
      zh: '各个数据的“权”不同，先把每个数据乘它的权。',
    },
    steps: explainWholeWeights(values, weights),
    slips: {
      ignoredWeights: createRational(sumNumbers(values), values.length),
    },
  };
}

function pickAssessment(random: Random, { weightLists, scoreStep }: Params) {
  const weights = random.shuffleItems(random.pickOne(weightLists));
  const { title, parts } = random.pickOne(ASSESSMENTS);
  const scores = random.pickMany(
    createRange(60, 100, scoreStep),
    weights.length,
  );
  return {
    title,
    weights,
    scores,
    rows: [
      ['', ...parts.slice(0, weights.length)],
      [SCORE, ...scores],
    ],
  };
}

function askPercentWeights(random: Random, params: Params): Problem {
  const { title, weights, scores, rows } = pickAssessment(random, params);
  const percents = weights.map(weight => math`${weight * 10}%`);
  const shares = scores.map(
    (score, index) => decimal`${score} × ${percents[index]}`,
  );
  const sum = joinValues(shares, '+');
  return {
    ...solveWeightedMean(scores, weights),
    form: 'percentWeights',
    prompt: {
      en: 'Find the weighted mean of the scores. Do not round.',
      zh: '按表中的权重计算，加权平均分是多少？结果不取近似值。',
    },
    diagram: {
      type: 'table',
      title,
      headers: 'both',
      rows: [...rows, [{ en: 'Weight', zh: '权重' }, ...percents]],
    },
    steps: [
      {
        en: 'Multiply each score by its weight.',
        zh: '每项成绩乘它的权重。',
        equation: scores.map(
          (score, index) =>
            math`${score} × ${percents[index]} = ${shares[index]}`,
        ),
      },
      {
        en: text`The weights total ${math`100%`}, so just add.`,
        zh: text`权重之和是${math`100%`}，直接相加。`,
        equation: math`${sum} = ${decimal`${sum}`}`,
      },
    ],
  };
}

function askRatioWeights(random: Random, params: Params): Problem {
  const { title, weights, scores, rows } = pickAssessment(random, params);
  const divisor = weights.reduce(findGcd);
  const terms = weights.map(weight => weight / divisor);
  const ratio = joinValues(terms, ':');
  return {
    form: 'ratioWeights',
    prompt: {
      en: text`The scores are weighted ${ratio}, in order. Find the weighted mean. Do not round.`,
      zh: text`各项成绩依次按${ratio}的比计算，加权平均分是多少？结果不取近似值。`,
    },
    diagram: { type: 'table', title, headers: 'both', rows },
    ...solveWeightedMean(scores, terms),
  };
}

function askFrequencyMean(random: Random): Problem {
  const { title, value, frequency, question } =
    random.pickOne(COUNTED_VARIABLES);
  const values = createRange(1, 4);
  const counts = pickPartition(
    random,
    random.pickOne([10, 20, 25]),
    values.length,
    1,
  );
  const solution = solveWeightedMean(values, counts);
  return {
    ...solution,
    form: 'frequencyTable',
    prompt: {
      en: `${question.en} Do not round.`,
      zh: `${question.zh}结果不取近似值。`,
    },
    diagram: {
      type: 'table',
      title,
      headers: 'column',
      rows: [
        [value, ...values],
        [frequency, ...counts],
      ],
    },
    hint: {
      en: 'The bottom row tells how many times to count each value above it.',
      zh: '第二行表示每个数据出现了几次，出现几次就要算几次。',
    },
    steps: [
      {
        en: `The weight of each value is its number of ${frequency.en.toLowerCase()}.`,
        zh: `${value.zh}是数据，对应的${frequency.zh}是它的权。`,
      },
      ...solution.steps,
    ],
  };
}

export function generateWeightedMean(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askPercentWeights, askRatioWeights],
    [askFrequencyMean],
  )(random, params);
}
