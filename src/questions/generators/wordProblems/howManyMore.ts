import {
  createNumberAnswer,
  joinSentences,
  math,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createComparisonModel,
  createKnownAmount,
  createUnknownAmount,
} from './barModels';
import { COMPARISONS } from './comparisonSituations';
import { pickParts } from './story';

interface Params {
  maxAmount: number;
}

export function generateHowManyMore(
  random: Random,
  { maxAmount }: Params,
  { level }: GeneratorContext,
): Problem {
  const { unit, subjects, words, describeAmount, askGap, askMatch } =
    random.pickOne(COMPARISONS);
  const [largerSubject, smallerSubject] = random.shuffleItems(subjects);
  const [smaller, gap] = pickParts(random, maxAmount);
  const larger = smaller + gap;
  const variants = [
    {
      form: 'howManyMore',
      question: askGap(largerSubject, smallerSubject, words.more),
      namedAmount: larger,
    },
    {
      form: 'howManyFewer',
      question: askGap(smallerSubject, largerSubject, words.less),
      namedAmount: smaller,
    },
    {
      form: 'howManyToMatch',
      question: askMatch(smallerSubject, largerSubject),
      namedAmount: larger,
    },
  ];
  const { form, question, namedAmount } =
    level === 'easy' ? variants[0] : random.pickOne(variants);
  return {
    form,
    prompt: joinSentences([
      ...random.shuffleItems([
        describeAmount(largerSubject, larger),
        describeAmount(smallerSubject, smaller),
      ]),
      question,
    ]),
    diagram: createComparisonModel(
      [largerSubject.label, smallerSubject.label],
      createKnownAmount(larger),
      createKnownAmount(smaller),
      createUnknownAmount(gap),
    ),
    answer: createNumberAnswer(gap, { unit }),
    hint: {
      en: 'Part of the long bar matches the short bar. How much is the extra part?',
      zh: '长的那条里，有一部分和短的同样多。多出来的部分是多少？',
    },
    steps: [
      {
        en: text`Take away the ${smaller} that match. What is left is the difference.`,
        zh: text`从${larger}里去掉同样多的${smaller}，剩下的就是相差的部分。`,
        equation: math`${larger} - ${smaller} = ${gap}`,
      },
    ],
    slips: {
      addedToCompare: larger + smaller,
      gaveAmountNotDifference: namedAmount,
    },
    identity: `${larger}-${smaller}`,
  };
}
