import {
  COUNTABLE_NOUNS,
  createChoiceAnswer,
  createRange,
  text,
  toList,
  toQuantity,
  type Problem,
  type Random,
} from '../../authoring';

interface Params {
  maxCount: number;
}

export function generateCountTo5(
  random: Random,
  { maxCount }: Params,
): Problem {
  const count = random.pickInteger(1, maxCount);
  const noun = random.pickOne(COUNTABLE_NOUNS);
  return {
    form: 'count',
    identity: count,
    prompt: {
      en: `How many ${noun.other}?`,
      zh: `数一数，有几${noun.measureWord}${noun.zh}？`,
    },
    diagram: {
      type: 'counters',
      groups: [
        { noun, count, columnCount: Math.min(count, random.pickOne([3, 5])) },
      ],
    },
    answer: createChoiceAnswer(count, random.shuffleItems(createRange(1, 5))),
    hint: {
      en: `Touch each ${noun.one} once as you count.`,
      zh: '用手指点着数，点一个，数一个。',
    },
    steps: [
      {
        en: `Say one number for each ${noun.one}.`,
        zh: `点一${noun.measureWord}${noun.zh}，数一个数。`,
        equation: toList(createRange(1, count)),
      },
      {
        en: text`The last number tells how many: ${toQuantity(count, noun)}.`,
        zh: text`最后数到${count}，就是${toQuantity(count, noun)}。`,
      },
    ],
    slips: {
      countedOneTwice: count + 1,
      skippedOneWhenCounting: count > 1 ? count - 1 : undefined,
    },
  };
}
