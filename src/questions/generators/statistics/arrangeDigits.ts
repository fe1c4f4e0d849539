import {
  createNumberAnswer,
  text,
  toList,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  askNumberCount,
  createDigitPrompt,
  explainListing,
  LISTING_HINT,
  listNumbersByTens,
  pickDigits,
} from './twoDigitNumbers';

function askExtremeNumber(random: Random, digits: number[]): Problem {
  const isGreatest = random.pickBoolean();
  const numbers = listNumbersByTens(digits).flat();
  const extreme = isGreatest ? Math.max(...numbers) : Math.min(...numbers);
  const word = isGreatest
    ? { en: 'greatest', zh: '最大' }
    : { en: 'smallest', zh: '最小' };
  const reversed = (extreme % 10) * 10 + Math.floor(extreme / 10);
  return {
    form: `${word.en}Number`,
    prompt: createDigitPrompt(random.shuffleItems(digits), {
      en: `What is the ${word.en} two-digit number you can make?`,
      zh: `${word.zh}的两位数是多少？`,
    }),
    answer: createNumberAnswer(extreme),
    hint: {
      en: 'The tens digit matters most. Choose it first.',
      zh: '比大小先看十位，所以先选十位上的数。',
    },
    steps: [
      explainListing(digits),
      {
        en: text`The ${word.en} of them is ${extreme}.`,
        zh: text`其中${word.zh}的是${extreme}。`,
      },
    ],
    slips:
      reversed < 10
        ? { putZeroInTensPlace: reversed }
        : { choseOnesDigitFirst: reversed },
    identity: `${word.en}:${digits}`,
  };
}

function askCountAbove(random: Random, digits: number[]): Problem {
  const numbers = listNumbersByTens(digits).flat();
  const threshold = random.pickOne(numbers.slice(0, -2));
  const matches = numbers.filter(number => number > threshold);
  return {
    form: 'countAbove',
    prompt: createDigitPrompt(digits, {
      en: text`How many two-digit numbers greater than ${threshold} can you make?`,
      zh: text`比${threshold}大的有几个？`,
    }),
    answer: createNumberAnswer(matches.length),
    hint: LISTING_HINT,
    steps: [
      explainListing(digits),
      {
        en: text`${matches.length} of them are greater than ${threshold}.`,
        zh: text`比${threshold}大的有${matches.length}个。`,
        equation: toList(matches),
      },
    ],
    slips: { includedBoundaryValue: matches.length + 1 },
  };
}

export function generateArrangeDigits(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  const digits = pickDigits(
    random,
    3,
    level === 'full' && random.pickBoolean(0.4),
  );
  if (random.pickBoolean(0.4)) {
    return askNumberCount(digits);
  }
  return level === 'full' && random.pickBoolean()
    ? askCountAbove(random, digits)
    : askExtremeNumber(random, digits);
}
