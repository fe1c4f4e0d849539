import {
  createNumberAnswer,
  decimal,
  math,
  pickForLevel,
  text,
  toFraction,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import { createSumEquation, pickPartition } from './dataSets';
import { pickSurvey, toHeading } from './surveys';

interface Params {
  /** Factors of 200, so that every estimate is a whole number. */
  sampleSizes: number[];
}

interface SampleStory {
  /** The believable share of matches, in percent. */
  percentRange: [minimum: number, maximum: number];
  describeStory: (
    sampleSize: number,
    matchCount: number,
    population: number,
  ) => Sentence;
}

const STORIES: SampleStory[] = [
  {
    percentRange: [15, 45],
    describeStory: (sampleSize, matchCount, population) => ({
      en: text`In a random sample of ${sampleSize} students, ${matchCount} bike to school. Predict how many of the school’s ${population} students do.`,
      zh: text`随机调查${sampleSize}名学生，其中${matchCount}人骑车上学。估计全校${population}名学生中有多少人骑车上学。`,
    }),
  },
  {
    percentRange: [2, 12],
    describeStory: (sampleSize, matchCount, population) => ({
      en: text`An inspector tests ${sampleSize} random bulbs and finds ${matchCount} faulty. Predict how many of the batch of ${population} are faulty.`,
      zh: text`随机抽检${sampleSize}个灯泡，有${matchCount}个不合格。估计这批${population}个灯泡中有多少个不合格。`,
    }),
  },
  {
    percentRange: [75, 95],
    describeStory: (sampleSize, matchCount, population) => ({
      en: text`A gardener tests ${sampleSize} random seeds and ${matchCount} sprout. Predict how many of ${population} such seeds would sprout.`,
      zh: text`随机取${sampleSize}粒种子做试验，有${matchCount}粒发芽。估计${population}粒这样的种子中有多少粒能发芽。`,
    }),
  },
  {
    percentRange: [40, 85],
    describeStory: (sampleSize, matchCount, population) => ({
      en: text`Of ${sampleSize} homes picked at random, ${matchCount} sort their trash. Predict how many of the town’s ${population} homes do.`,
      zh: text`随机走访${sampleSize}户家庭，有${matchCount}户坚持垃圾分类。估计全镇${population}户中有多少户坚持垃圾分类。`,
    }),
  },
  {
    percentRange: [30, 70],
    describeStory: (sampleSize, matchCount, population) => ({
      en: text`A grower checks ${sampleSize} random peaches and ${matchCount} are ripe. Predict how many of all ${population} peaches are ripe.`,
      zh: text`果农随机查看${sampleSize}个桃子，有${matchCount}个已经成熟。估计${population}个桃子中有多少个已经成熟。`,
    }),
  },
];

function pickPopulation(random: Random): number {
  return random.pickInteger(600, 3000, 200);
}

function solveEstimate(
  sampleSize: number,
  matchCount: number,
  population: number,
): Omit<Problem, 'form' | 'prompt'> {
  const percent = decimal`${matchCount} × 100 ÷ ${sampleSize}`;
  const estimate = (population * matchCount) / sampleSize;
  return {
    answer: createNumberAnswer(estimate),
    hint: {
      en: 'Expect the same share in the whole population as in the sample.',
      zh: '用样本中所占的百分比，估计总体中所占的百分比。',
    },
    steps: [
      {
        en: 'Find the share in the sample.',
        zh: '求出在样本中所占的百分比。',
        equation: math`${matchCount} ÷ ${sampleSize} = ${percent}%`,
      },
      {
        en: 'Take the same share of the population.',
        zh: '用总体的数量乘这个百分比。',
        equation: math`${population} × ${percent}% = ${estimate}`,
      },
    ],
    slips: {
      confusedSampleWithPopulation: matchCount,
      confusedPercentWithAmount: percent,
    },
  };
}

function askFromStory(random: Random, { sampleSizes }: Params): Problem {
  const { percentRange, describeStory } = random.pickOne(STORIES);
  const sampleSize = random.pickOne(sampleSizes);
  const [minimum, maximum] = percentRange.map(percent =>
    Math.max(2, Math.round((sampleSize * percent) / 100)),
  );
  const [matchCount, population] = [
    random.pickInteger(minimum, maximum),
    pickPopulation(random),
  ];
  return {
    form: 'fromStory',
    prompt: describeStory(sampleSize, matchCount, population),
    ...solveEstimate(sampleSize, matchCount, population),
  };
}

function askFromTable(random: Random, { sampleSizes }: Params): Problem {
  const sampleSize = random.pickOne(sampleSizes);
  const counts = pickPartition(
    random,
    sampleSize,
    4,
    Math.ceil(sampleSize / 10),
  );
  const { title, entries } = pickSurvey(random, counts);
  const { name, count } = random.pickOne(entries);
  const population = pickPopulation(random);
  const solution = solveEstimate(sampleSize, count, population);
  return {
    ...solution,
    form: 'fromTable',
    prompt: {
      en: text`The table shows a random sample’s votes. Predict how many of all ${population} students would choose ${name.en}.`,
      zh: text`随机抽取部分学生调查，每人选一项，人数如下表。估计全校${population}名学生中选${name.zh}的有多少人。`,
    },
    diagram: {
      type: 'table',
      title,
      headers: 'row',
      rows: [entries.map(entry => toHeading(entry.name)), counts],
    },
    steps: [
      {
        en: 'Find the sample size.',
        zh: '先求样本容量。',
        equation: createSumEquation(counts),
      },
      ...solution.steps,
    ],
  };
}

function askRecapture(random: Random): Problem {
  const taggedCount = random.pickInteger(30, 100, 10);
  const recapturedCount = random.pickInteger(2, 8);
  const ratio = random.pickInteger(10, 25, 5);
  const catchSize = recapturedCount * ratio;
  const share = toFraction(recapturedCount, catchSize);
  return {
    form: 'recapture',
    prompt: {
      en: text`${taggedCount} fish are tagged and put back in a pond. Later, ${catchSize} fish are caught and ${recapturedCount} have tags. Use a proportion to estimate the number of fish in the pond.`,
      zh: text`从鱼塘捞出${taggedCount}条鱼，做上记号后放回。过一段时间再捞出${catchSize}条，其中${recapturedCount}条有记号。估计鱼塘里有多少条鱼。`,
    },
    answer: createNumberAnswer(taggedCount * ratio),
    hint: {
      en: 'Tagged fish make up about the same share of the pond as of the second catch.',
      zh: '有记号的鱼在样本中所占的比例，约等于它们在整个鱼塘中所占的比例。',
    },
    steps: [
      {
        en: text`Let the pond hold ${math`x`} fish. Set the two shares equal.`,
        zh: text`设鱼塘里有${math`x`}条鱼，根据有记号的鱼所占的比例列方程。`,
        equation: math`${taggedCount}/x = ${share}`,
      },
      {
        en: 'Solve the proportion.',
        zh: '解这个方程。',
        equation: math`x = ${taggedCount} × ${catchSize} ÷ ${recapturedCount} = ${taggedCount * ratio}`,
      },
    ],
    slips: {
      confusedSampleWithPopulation: taggedCount + catchSize - recapturedCount,
    },
  };
}

export function generateEstimateFromSample(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFromStory],
    [askFromTable, askRecapture],
  )(random, params);
}
