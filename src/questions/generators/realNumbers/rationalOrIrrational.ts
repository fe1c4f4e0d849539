import {
  createChoiceAnswer,
  createDecimal,
  createNumberAnswer,
  math,
  text,
  toExpression,
  toFraction,
  toList,
  toRepeatingDecimal,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { equateToValue } from '../../common/fractions/calculations';
import { pickProperFraction } from '../../common/fractions/pickFractions';
import { pickNonSquare } from './radicals';

interface Params {
  maxRadicand: number;
}

interface Example {
  value: Expression;
  reason: Step;
}

const LIST_LENGTH = 4;
const HINT = {
  en: 'Simplify the roots first. An irrational number has a decimal that never ends and never repeats.',
  zh: '先看带根号的数能不能开得尽方。无限不循环小数才是无理数。',
};

function createExactRootExample(value: Expression): Example {
  return {
    value,
    reason: {
      en: text`${equateToValue(value)}, so it is rational.`,
      zh: text`${equateToValue(value)}，是有理数。`,
    },
  };
}

/** One of each kind, with a square root first. */
function pickRationals(random: Random): Example[] {
  const fraction = random.pickOne([
    toFraction(22, 7),
    toExpression(pickProperFraction(random, random.pickOne([7, 11, 13]))),
  ]);
  const repeating = toRepeatingDecimal(
    `${random.pickInteger(0, 3)}.`,
    String(random.pickInteger(1, 8)),
  );
  const terminating = createDecimal(
    random.pickOne([3140, 1414, 1732, 2236, 101]),
    3,
  );
  const others = [
    createExactRootExample(
      math`cbrt(${(random.pickSign() * random.pickInteger(2, 5)) ** 3})`,
    ),
    {
      value: fraction,
      reason: {
        en: text`${fraction} is a fraction of two integers, so it is rational.`,
        zh: text`${fraction}是分数，是有理数。`,
      },
    },
    {
      value: repeating,
      reason: {
        en: text`${repeating} repeats, so it is rational.`,
        zh: text`${repeating}是无限循环小数，是有理数。`,
      },
    },
    {
      value: terminating,
      reason: {
        en: text`${terminating} terminates, so it is rational.`,
        zh: text`${terminating}是有限小数，是有理数。`,
      },
    },
  ];
  return [
    createExactRootExample(math`sqrt(${random.pickInteger(2, 11) ** 2})`),
    ...random.shuffleItems(others),
  ];
}

function createSquareRootExample(radicand: number): Example {
  const value = math`sqrt(${radicand})`;
  return {
    value,
    reason: {
      en: text`${radicand} is not a perfect square, so ${value} is irrational.`,
      zh: text`${radicand}开平方开不尽，${value}是无理数。`,
    },
  };
}

function pickIrrationals(random: Random, maxRadicand: number): Example[] {
  const withPi = random.pickOne([
    math`π`,
    math`π/${random.pickInteger(2, 4)}`,
    math`${random.pickInteger(2, 3)}π`,
    math`π - ${random.pickInteger(1, 3)}`,
  ]);
  const nonCube = random.pickOne([2, 4, 9, 16, 25]);
  const cubeRoot = math`cbrt(${nonCube})`;
  return random.shuffleItems([
    createSquareRootExample(pickNonSquare(random, 2, 11)),
    createSquareRootExample(pickNonSquare(random, 12, maxRadicand)),
    {
      value: withPi,
      reason: {
        en: text`The decimal of ${withPi} never ends or repeats, so it is irrational.`,
        zh: text`${withPi}是无限不循环小数，是无理数。`,
      },
    },
    {
      value: cubeRoot,
      reason: {
        en: text`${nonCube} is not a perfect cube, so ${cubeRoot} is irrational.`,
        zh: text`${nonCube}开立方开不尽，${cubeRoot}是无理数。`,
      },
    },
  ]);
}

function createOddOneOut(
  target: Example,
  others: Example[],
): Omit<Problem, 'form' | 'prompt'> {
  return {
    // Only rational options have number words.
    hidesNumberWords: true,
    answer: createChoiceAnswer(
      target.value,
      others.map(({ value }) => value),
    ),
    hint: HINT,
    steps: [...others, target].map(({ reason }) => reason),
  };
}

function askIrrational(rationals: Example[], irrational: Example): Problem {
  return {
    form: 'chooseIrrational',
    prompt: { en: 'Which number is irrational?', zh: '下面哪个数是无理数？' },
    ...createOddOneOut(irrational, rationals.slice(0, 3)),
    slips: { assumedEveryRootIrrational: rationals[0].value },
  };
}

function askRational(rational: Example, irrationals: Example[]): Problem {
  return {
    form: 'chooseRational',
    prompt: { en: 'Which number is rational?', zh: '下面哪个数是有理数？' },
    ...createOddOneOut(rational, irrationals.slice(0, 3)),
  };
}

function askIrrationalCount(
  random: Random,
  rationals: Example[],
  irrationals: Example[],
): Problem {
  const count = random.pickInteger(1, LIST_LENGTH - 1);
  const examples = random.shuffleItems([
    ...irrationals.slice(0, count),
    ...rationals.slice(0, LIST_LENGTH - count),
  ]);
  return {
    form: 'countIrrationals',
    prompt: {
      en: 'How many of these numbers are irrational?',
      zh: '下面这些数中，有几个无理数？',
    },
    display: toList(examples.map(({ value }) => value)),
    answer: createNumberAnswer(count),
    hint: HINT,
    steps: [
      ...examples.map(({ reason }) => reason),
      {
        en: text`So ${count} of the numbers ${count === 1 ? 'is' : 'are'} irrational.`,
        zh: text`无理数一共有${count}个。`,
      },
    ],
    slips: { assumedEveryRootIrrational: count + 1 },
  };
}

export function generateRationalOrIrrational(
  random: Random,
  { maxRadicand }: Params,
  { level }: GeneratorContext,
): Problem {
  const rationals = pickRationals(random);
  const irrationals = pickIrrationals(random, maxRadicand);
  if (level === 'full' && random.pickBoolean(0.3)) {
    return askIrrationalCount(random, rationals, irrationals);
  }
  return random.pickBoolean(0.6)
    ? askIrrational(rationals, irrationals[0])
    : askRational(random.pickOne(rationals), irrationals);
}
