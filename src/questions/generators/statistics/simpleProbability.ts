import {
  createNumberAnswer,
  createRange,
  createRational,
  math,
  sumNumbers,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import { createGapEquation, createSumEquation, pickIntegers } from './dataSets';
import { explainMatches, explainProbability } from './probability';

interface Params {
  maxSectorCount: number;
  maxBallCount: number;
}

interface NumberEvent {
  form: string;
  name: Sentence;
  isMatch: (value: number) => boolean;
  hasBoundary?: boolean;
}

const HINT = {
  en: 'Count all the equally likely outcomes, then the ones that fit.',
  zh: '先数一共有多少种等可能的结果，再数符合条件的有几种。',
};
const BALL_COLORS = [
  { en: 'red', zh: '红' },
  { en: 'white', zh: '白' },
  { en: 'blue', zh: '蓝' },
];

function pickNumberEvent(random: Random, sectorCount: number): NumberEvent {
  const threshold = random.pickInteger(3, sectorCount - 2);
  const divisor = random.pickInteger(3, 4);
  return random.pickOne<NumberEvent>([
    {
      form: 'spinnerGreater',
      name: {
        en: text`a number greater than ${threshold}`,
        zh: text`大于${threshold}的数`,
      },
      isMatch: value => value > threshold,
      hasBoundary: true,
    },
    {
      form: 'spinnerLess',
      name: {
        en: text`a number less than ${threshold}`,
        zh: text`小于${threshold}的数`,
      },
      isMatch: value => value < threshold,
      hasBoundary: true,
    },
    {
      form: 'spinnerMultiple',
      name: { en: text`a multiple of ${divisor}`, zh: text`${divisor}的倍数` },
      isMatch: value => value % divisor === 0,
    },
    {
      form: 'spinnerOdd',
      name: { en: 'an odd number', zh: '奇数' },
      isMatch: value => value % 2 === 1,
    },
  ]);
}

function listProbabilitySlips(
  favorableCount: number,
  outcomeCount: number,
): Problem['slips'] {
  return {
    dividedByUnfavorableCount: createRational(
      favorableCount,
      outcomeCount - favorableCount,
    ),
    gaveOppositeProbability: createRational(
      outcomeCount - favorableCount,
      outcomeCount,
    ),
  };
}

function askSpinner(random: Random, { maxSectorCount }: Params): Problem {
  const sectorCount = random.pickInteger(5, maxSectorCount);
  const sectors = createRange(1, sectorCount);
  const { form, name, isMatch, hasBoundary } = pickNumberEvent(
    random,
    sectorCount,
  );
  const matches = sectors.filter(isMatch);
  return {
    form,
    prompt: {
      en: text`The spinner’s parts are equal. What is the probability of spinning ${name.en}? Give a fraction.`,
      zh: text`转盘的各个扇形大小相同。转动一次，指针指向${name.zh}的概率是多少？用分数表示。`,
    },
    diagram: { type: 'spinner', sectors },
    answer: createNumberAnswer(createRational(matches.length, sectorCount)),
    hint: HINT,
    steps: [
      {
        en: text`The spinner has ${sectorCount} equally likely outcomes.`,
        zh: text`一共有${sectorCount}种等可能的结果。`,
      },
      explainMatches(matches.length, matches),
      explainProbability(matches.length, sectorCount),
    ],
    slips: {
      includedBoundaryValue: hasBoundary
        ? createRational(matches.length + 1, sectorCount)
        : undefined,
      ...listProbabilitySlips(matches.length, sectorCount),
    },
  };
}

function askBag(random: Random, { maxBallCount }: Params): Problem {
  const counts = pickIntegers(random, BALL_COLORS.length, 2, maxBallCount);
  const total = sumNumbers(counts);
  const index = random.pickInteger(0, BALL_COLORS.length - 1);
  const isComplement = random.pickBoolean(0.4);
  const favorableCount = isComplement ? total - counts[index] : counts[index];
  const { en, zh } = BALL_COLORS[index];
  const event = isComplement
    ? { en: `not ${en}`, zh: `不是${zh}球` }
    : { en, zh: `是${zh}球` };
  return {
    form: isComplement ? 'bagNotColor' : 'bagColor',
    prompt: {
      en: text`A bag holds ${counts[0]} red, ${counts[1]} white and ${counts[2]} blue balls. You draw one at random. What is the probability that it is ${event.en}? Give a fraction.`,
      zh: text`袋中有${counts[0]}个红球、${counts[1]}个白球和${counts[2]}个蓝球，它们除颜色外都相同。随机摸出一个，${event.zh}的概率是多少？用分数表示。`,
    },
    answer: createNumberAnswer(createRational(favorableCount, total)),
    hint: HINT,
    steps: [
      {
        en: 'Count all the balls.',
        zh: '先求球的总数。',
        equation: createSumEquation(counts),
      },
      {
        en: text`${favorableCount} of them are ${event.en}.`,
        zh: text`其中${event.zh}的有${favorableCount}个。`,
        equation: isComplement
          ? createGapEquation(total, counts[index])
          : undefined,
      },
      explainProbability(favorableCount, total),
    ],
    slips: {
      ...listProbabilitySlips(favorableCount, total),
      assumedEquallyLikely: createRational(isComplement ? 2 : 1, 3),
    },
  };
}

function askBallTotal(random: Random): Problem {
  const denominator = random.pickInteger(3, 8);
  const probability = createRational(
    random.pickInteger(1, denominator - 1),
    denominator,
  );
  const multiplier = random.pickInteger(2, 6);
  const [redCount, total] = [
    probability.numerator * multiplier,
    probability.denominator * multiplier,
  ];
  return {
    form: 'totalFromProbability',
    prompt: {
      en: text`A bag holds ${redCount} red balls and some white ones. The probability of drawing red is ${probability}. How many balls are in the bag?`,
      zh: text`袋中有${redCount}个红球和一些白球，随机摸出一个是红球的概率为${probability}。袋中一共有多少个球？`,
    },
    answer: createNumberAnswer(total),
    hint: {
      en: 'The probability tells what fraction of all the balls are red.',
      zh: '摸到红球的概率，就是红球个数占总数的几分之几。',
    },
    steps: [
      {
        en: text`The ${redCount} red balls are ${probability} of all the balls.`,
        zh: text`${redCount}个红球占总数的${probability}。`,
      },
      {
        en: 'Divide to find the whole.',
        zh: '用除法求出总数。',
        equation: math`${redCount} ÷ ${probability} = ${total}`,
      },
    ],
    slips: { leftOutOneGroup: total - redCount },
  };
}

export function generateSimpleProbability(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return level === 'full' && random.pickBoolean(0.2)
    ? askBallTotal(random)
    : random.pickOne([askSpinner, askBag])(random, params);
}
