import {
  createNumberAnswer,
  math,
  MISSING_NUMBER_PROMPT,
  OBJECTS,
  pickForLevel,
  text,
  toQuantity,
  toRemainder,
  type CountableNoun,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  askQuotientAndRemainder,
  createRemainderDivision,
  type RemainderDivision,
} from './forms/remainderForm';
import { FOODS } from './forms/story';
import {
  createGroupedPicture,
  createUndividedPicture,
} from './methods/pictures';
import { formatRhyme } from './methods/timesTables';

interface Params {
  maxDivisor: number;
  maxQuotient: number;
}

const MAX_PICTURED_COUNT = 24;
const MAX_PICTURED_GROUP_COUNT = 5;

function askDivisionOf(
  noun: CountableNoun,
  division: RemainderDivision,
): Problem {
  const { dividend, divisor, quotient, remainder } = division;
  const product = divisor * quotient;
  const isPictured =
    dividend <= MAX_PICTURED_COUNT && quotient <= MAX_PICTURED_GROUP_COUNT;
  return askQuotientAndRemainder(division, {
    diagram: isPictured ? createUndividedPicture(noun, dividend) : undefined,
    hint: {
      en: text`Go up the ${divisor} times table as far as you can without passing ${dividend}.`,
      zh: text`想：${divisor}和几相乘的积最接近${dividend}，又比它小？`,
    },
    steps: [
      {
        en: text`${quotient} groups of ${divisor} fit in ${dividend}. One more group would be too many.`,
        zh: text`想口诀：${formatRhyme(divisor, quotient)}。${dividend}里面最多有${quotient}个${divisor}。`,
        equation: math`${quotient} × ${divisor} = ${product}`,
        diagram: isPictured
          ? createGroupedPicture(noun, quotient, divisor, remainder)
          : undefined,
      },
      {
        en: 'Subtract to see what is left.',
        zh: '再算还剩多少。',
        equation: math`${dividend} - ${product} = ${remainder}`,
      },
    ],
  });
}

function askDivision(division: RemainderDivision): Problem {
  return askDivisionOf(OBJECTS.apple, division);
}

function askPackingStory(division: RemainderDivision, random: Random): Problem {
  const noun = random.pickOne(FOODS);
  const total = toQuantity(division.dividend, noun);
  return {
    ...askDivisionOf(noun, division),
    form: 'remainderStory',
    prompt: {
      en: text`Pack ${total} into as many bags of ${division.divisor} as you can. How many bags are full, and how many ${noun.other} are left?`,
      zh: text`有${total}，每${division.divisor}${noun.measureWord}装一袋。最多可以装满几袋，还剩几${noun.measureWord}？`,
    },
    diagram: undefined,
  };
}

function askDividend({
  dividend,
  divisor,
  quotient,
  remainder,
}: RemainderDivision): Problem {
  const product = divisor * quotient;
  return {
    form: 'dividendFromRemainder',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`□ ÷ ${divisor} = ${toRemainder(quotient, remainder)}`,
    answer: createNumberAnswer(dividend),
    hint: {
      en: 'Find how many are in the full groups, then add what was left over.',
      zh: '被除数等于商乘除数，再加余数。',
    },
    steps: [
      {
        en: text`There are ${quotient} full groups of ${divisor}.`,
        zh: `先用商乘除数：${formatRhyme(divisor, quotient)}。`,
        equation: math`${quotient} × ${divisor} = ${product}`,
      },
      {
        en: 'Add the remainder.',
        zh: '再加上余数。',
        equation: math`${product} + ${remainder} = ${dividend}`,
      },
    ],
    slips: { forgotToAddRemainder: product },
  };
}

function askLargestRemainder({ divisor }: RemainderDivision): Problem {
  return {
    form: 'largestRemainder',
    prompt: {
      en: text`A whole number is divided by ${divisor}. What is the largest remainder it can have?`,
      zh: text`一个数除以${divisor}，余数最大是几？`,
    },
    answer: createNumberAnswer(divisor - 1),
    hint: {
      en: 'When would the leftovers be enough for another group?',
      zh: '想一想，余数和除数谁大？',
    },
    steps: [
      {
        en: text`With ${divisor} left over you could make another group, so the remainder is less than ${divisor}.`,
        zh: text`剩下${divisor}个就又能分一份，所以余数要比除数${divisor}小。`,
      },
      {
        en: text`The largest remainder is one less than ${divisor}.`,
        zh: text`最大的余数比除数少${1}。`,
        equation: math`${divisor} - 1 = ${divisor - 1}`,
      },
    ],
    slips: { remainderNotBelowDivisor: divisor },
  };
}

export function generateDivisionWithRemainder(
  random: Random,
  { maxDivisor, maxQuotient }: Params,
  { level }: GeneratorContext,
): Problem {
  const divisor = random.pickInteger(2, maxDivisor);
  const division = createRemainderDivision(
    divisor,
    random.pickInteger(2, maxQuotient),
    random.pickInteger(1, divisor - 1),
  );
  return pickForLevel(
    random,
    level,
    [askDivision, askDivision, askDivision, askPackingStory],
    [askDividend, askLargestRemainder],
  )(division, random);
}
