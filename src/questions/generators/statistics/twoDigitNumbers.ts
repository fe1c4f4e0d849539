import {
  createNumberAnswer,
  createRange,
  joinAsList,
  sortAscending,
  text,
  toList,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { createSumEquation } from './dataSets';

export const LISTING_HINT = {
  en: 'Choose a tens digit and try each other digit in the ones place. Then change the tens digit.',
  zh: '先固定十位上的数，再换个位上的数，按顺序写，才能不重复、不遗漏。',
};

export function pickDigits(
  random: Random,
  count: number,
  hasZero: boolean,
): number[] {
  const digits = sortAscending(
    random.pickMany(createRange(1, 9), hasZero ? count - 1 : count),
  );
  return hasZero ? [0, ...digits] : digits;
}

/** The two-digit numbers without a repeated digit, grouped by their tens digit. */
export function listNumbersByTens(digits: number[]): number[][] {
  return digits
    .filter(tens => tens !== 0)
    .map(tens =>
      digits.filter(ones => ones !== tens).map(ones => 10 * tens + ones),
    );
}

export function createDigitPrompt(
  digits: number[],
  question: Sentence,
): Sentence {
  const { en, zh } = joinAsList(digits);
  return {
    en: text`Use two different digits from this list: ${en}. ${question.en}`,
    zh: text`用${zh}组成两位数，十位上和个位上的数不能一样。${question.zh}`,
  };
}

export function explainListing(digits: number[]): Step {
  const equation = listNumbersByTens(digits).map(toList);
  return digits.includes(0)
    ? {
        en: text`The tens digit cannot be ${0}. List the numbers in order.`,
        zh: text`${0}不能放在十位上。按顺序写出所有的两位数。`,
        equation,
      }
    : {
        en: 'Let each digit take a turn in the tens place.',
        zh: '让每个数轮流放在十位上，按顺序写出来。',
        equation,
      };
}

export function askNumberCount(digits: number[]): Problem {
  const groups = listNumbersByTens(digits);
  const orderedPairCount = digits.length * (digits.length - 1);
  return {
    form: 'numberCount',
    prompt: createDigitPrompt(digits, {
      en: 'How many different two-digit numbers can you make?',
      zh: '能组成几个两位数？',
    }),
    answer: createNumberAnswer(groups.flat().length),
    hint: LISTING_HINT,
    steps: [
      explainListing(digits),
      {
        en: 'Count the numbers in every row.',
        zh: '把每一行的个数加起来。',
        equation: createSumEquation(groups.map(group => group.length)),
      },
    ],
    slips: {
      putZeroInTensPlace: orderedPairCount,
      ignoredOrderOfPair: orderedPairCount / 2,
    },
  };
}
