import {
  createNumberAnswer,
  createRange,
  math,
  SCORE_UNIT,
  text,
  toQuantity,
  UNITS,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Unit,
} from '../../authoring';
import { DEGREE_CELSIUS } from './signedNumbers';

interface Params {
  limit: number;
}

interface OppositePair {
  unit: Unit;
  positive: (amount: Expression) => Sentence;
  negative: (amount: Expression) => Sentence;
}
const OPPOSITE_PAIRS: OppositePair[] = [
  {
    unit: UNITS.meter,
    positive: amount => ({
      en: text`${amount} above sea level`,
      zh: text`高于海平面${amount}`,
    }),
    negative: amount => ({
      en: text`${amount} below sea level`,
      zh: text`低于海平面${amount}`,
    }),
  },
  {
    unit: DEGREE_CELSIUS,
    positive: amount => ({
      en: text`${amount} above zero`,
      zh: text`零上${amount}`,
    }),
    negative: amount => ({
      en: text`${amount} below zero`,
      zh: text`零下${amount}`,
    }),
  },
  {
    unit: UNITS.meter,
    positive: amount => ({
      en: text`walking ${amount} east`,
      zh: text`向东走${amount}`,
    }),
    negative: amount => ({
      en: text`walking ${amount} west`,
      zh: text`向西走${amount}`,
    }),
  },
  {
    unit: SCORE_UNIT,
    positive: amount => ({
      en: text`winning ${amount}`,
      zh: text`比赛中得${amount}`,
    }),
    negative: amount => ({
      en: text`losing ${amount}`,
      zh: text`比赛中扣${amount}`,
    }),
  },
  {
    unit: UNITS.centimeter,
    positive: amount => ({
      en: text`a river rising ${amount}`,
      zh: text`水位上升${amount}`,
    }),
    negative: amount => ({
      en: text`a river falling ${amount}`,
      zh: text`水位下降${amount}`,
    }),
  },
];

function askOppositeQuantity(random: Random, limit: number): Problem {
  const pair = random.pickOne(OPPOSITE_PAIRS);
  const [givenSize, askedSize] = random.pickMany(createRange(2, limit), 2);
  const isNegative = random.pickBoolean(0.8);
  const given = (isNegative ? pair.positive : pair.negative)(
    toQuantity(givenSize, pair.unit),
  );
  const asked = (isNegative ? pair.negative : pair.positive)(
    toQuantity(askedSize, pair.unit),
  );
  const givenRecord = toQuantity(
    math`${isNegative ? '+' : '-'}${givenSize}`,
    pair.unit,
  );
  const value = isNegative ? -askedSize : askedSize;
  const askedRecord = toQuantity(
    math`${isNegative ? '-' : '+'}${askedSize}`,
    pair.unit,
  );
  return {
    form: 'oppositeQuantity',
    prompt: {
      en: text`If ${given.en} is written as ${givenRecord}, how is ${asked.en} written?`,
      zh: text`如果${given.zh}记作${givenRecord}，那么${asked.zh}记作什么？`,
    },
    answer: createNumberAnswer(value, { unit: pair.unit }),
    hint: {
      en: 'Opposite directions get opposite signs.',
      zh: '意义相反的两个量，一个用正数表示，另一个就用负数表示。',
    },
    steps: [
      {
        en: `The two amounts go in opposite directions, so this one is ${isNegative ? 'negative' : 'positive'}.`,
        zh: `这两个量的意义相反，所以要用${isNegative ? '负' : '正'}数表示。`,
      },
      {
        en: text`Its size is ${askedSize}, so write ${askedRecord}${isNegative ? '' : text`, or just ${toQuantity(value, pair.unit)}`}.`,
        zh: text`${asked.zh}记作${askedRecord}${isNegative ? '' : text`，也可以省略正号，写成${toQuantity(value, pair.unit)}`}。`,
      },
    ],
    slips: { reversedDirectionSign: -value },
  };
}

function askPointValue(random: Random, limit: number): Problem {
  const step = random.pickOne(
    [1, 2, 5].filter(candidate => 7 * candidate <= limit),
  );
  const stepCount = random.pickInteger(2, 7);
  const value = -stepCount * step;
  return {
    form: 'readPoint',
    prompt: {
      en: text`What number is at point ${math`A`}?`,
      zh: text`直线上的点${math`A`}表示什么数？`,
    },
    diagram: {
      type: 'numberLine',
      minimum: -7 * step,
      maximum: 3 * step,
      step,
      labels: [0, step, 2 * step].map(at => ({ at, label: at })),
      marks: [{ at: value, label: math`A` }],
    },
    answer: createNumberAnswer(value),
    hint: {
      en: 'Start at zero. Which way is the point, and how much is each step worth?',
      zh: text`从${0}看起：这个点在哪一边？每一格表示多少？`,
    },
    steps: [
      {
        en: text`The point is ${stepCount} steps from ${0}, and each step is ${step}.`,
        zh: text`这个点离${0}有${stepCount}格，每格表示${step}。`,
        equation: math`${stepCount} × ${step} = ${-value}`,
      },
      {
        en: text`Numbers to the left of ${0} are negative, so it is ${value}.`,
        zh: text`${0}左边的数是负数，所以它表示${value}。`,
      },
    ],
    slips: { reversedDirectionSign: -value },
  };
}

function askDifferenceFromStandard(random: Random): Problem {
  const standard = random.pickInteger(70, 85, 5);
  const [excess, shortfall] = random.pickMany(createRange(2, 14), 2);
  const score = standard - shortfall;
  return {
    form: 'differenceFromStandard',
    prompt: {
      en: text`Scores are compared with the average of ${standard}, so ${standard + excess} is recorded as ${math`+${excess}`}. How is a score of ${score} recorded?`,
      zh: text`以平均分${standard}分为标准，${standard + excess}分记作${math`+${excess}`}分。${score}分应记作多少分？`,
    },
    answer: createNumberAnswer(-shortfall, { unit: SCORE_UNIT }),
    hint: {
      en: 'How far is the score from the average? Is it above or below?',
      zh: '这个分数和平均分相差多少？是高于还是低于平均分？',
    },
    steps: [
      {
        en: 'Find how far the score is from the average.',
        zh: '先求它和平均分相差多少。',
        equation: math`${standard} - ${score} = ${shortfall}`,
      },
      {
        en: text`It is below the average, so record it as ${-shortfall}.`,
        zh: text`低于平均分用负数表示，记作${-shortfall}分。`,
      },
    ],
    slips: { reversedDirectionSign: shortfall },
  };
}

export function generateNegativeNumbers(
  random: Random,
  { limit }: Params,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.3)) {
    return askDifferenceFromStandard(random);
  }
  return random.pickBoolean(0.65)
    ? askOppositeQuantity(random, limit)
    : askPointValue(random, limit);
}
