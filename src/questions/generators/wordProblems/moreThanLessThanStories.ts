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

interface Params {
  maxAmount: number;
  maxGap: number;
}

export function generateMoreThanLessThanStories(
  random: Random,
  { maxAmount, maxGap }: Params,
  { level }: GeneratorContext,
): Problem {
  const { unit, subjects, words, describeAmount, describeGap, askAmount } =
    random.pickOne(COMPARISONS);
  const [knownSubject, askedSubject] = random.shuffleItems(subjects);
  const gap = random.pickInteger(5, maxGap);
  const smaller = random.pickInteger(12, maxAmount - gap);
  const larger = smaller + gap;
  const asksLarger = random.pickBoolean();
  const [known, asked] = asksLarger ? [smaller, larger] : [larger, smaller];
  const [askedWord, knownWord] = asksLarger
    ? [words.more, words.less]
    : [words.less, words.more];
  // An inverted story says "more" where the learner must subtract, or the reverse.
  const isInverted = level === 'full' && random.pickBoolean(0.3);
  const directRelation = describeGap(
    askedSubject,
    knownSubject,
    askedWord,
    gap,
  );
  const relation = isInverted
    ? describeGap(knownSubject, askedSubject, knownWord, gap)
    : directRelation;
  const inversionStep = joinSentences([
    { en: 'Say it the other way around.', zh: '反过来说，' },
    directRelation,
  ]);
  return {
    form: `${asksLarger ? 'larger' : 'smaller'}${isInverted ? 'Inverted' : 'Direct'}`,
    prompt: joinSentences([
      describeAmount(knownSubject, known),
      relation,
      askAmount(askedSubject),
    ]),
    diagram: asksLarger
      ? createComparisonModel(
          [askedSubject.label, knownSubject.label],
          createUnknownAmount(larger),
          createKnownAmount(smaller),
          createKnownAmount(gap),
        )
      : createComparisonModel(
          [knownSubject.label, askedSubject.label],
          createKnownAmount(larger),
          createUnknownAmount(smaller),
          createKnownAmount(gap),
        ),
    answer: createNumberAnswer(asked, { unit }),
    hint: {
      en: 'First decide: are you looking for the bigger amount or the smaller one?',
      zh: '先想一想：要求的是较大的数，还是较小的数？',
    },
    steps: [
      ...(isInverted ? [inversionStep] : []),
      {
        en: text`You need the number that is ${gap} ${asksLarger ? 'more' : 'less'} than ${known}.`,
        zh: text`要求的是比${known}${asksLarger ? '多' : '少'}${gap}的数。`,
      },
      asksLarger
        ? {
            en: 'Add the difference.',
            zh: '求较大的数，用加法。',
            equation: math`${known} + ${gap} = ${asked}`,
          }
        : {
            en: 'Subtract the difference.',
            zh: '求较小的数，用减法。',
            equation: math`${known} - ${gap} = ${asked}`,
          },
    ],
    slips: {
      choseOppositeStoryOperation: asksLarger
        ? Math.abs(known - gap)
        : known + gap,
      repeatedStoryNumber: gap,
    },
  };
}
