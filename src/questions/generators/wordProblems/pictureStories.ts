import {
  createNumberAnswer,
  createRange,
  joinAsList,
  joinSentences,
  math,
  text,
  toQuantity,
  type CountableNoun,
  type Problem,
  type Random,
} from '../../authoring';
import { createCurrentCountQuestion } from './changeSituations';
import {
  SMALL_CHANGES,
  type SmallChangeSituation,
} from './smallChangeSituations';

interface Params {
  maxTotal: number;
}

function solveSum(
  noun: CountableNoun,
  total: number,
  change: number,
): Omit<Problem, 'form' | 'prompt'> {
  const start = total - change;
  const counting = joinAsList(createRange(start + 1, total));
  return {
    diagram: {
      type: 'counters',
      groups: [
        { noun, count: start, color: 'sky', columnCount: Math.ceil(start / 2) },
        {
          noun,
          count: change,
          color: 'coral',
          columnCount: Math.ceil(change / 2),
          hasFrame: true,
        },
      ],
    },
    answer: createNumberAnswer(total),
    hint: {
      en: 'Count the first group. Then keep counting with the second group.',
      zh: '把两部分合起来，数完一边，接着数另一边。',
    },
    steps: [
      {
        en: text`Start at ${start} and count on: ${counting.en}.`,
        zh: text`从${start}往后接着数：${counting.zh}。`,
        equation: math`${start} + ${change} = ${total}`,
      },
    ],
    slips: {
      choseOppositeStoryOperation: Math.abs(start - change),
      repeatedStoryNumber: change,
    },
  };
}

function askJoining(
  { noun, describeStart, describeGain }: SmallChangeSituation,
  total: number,
  change: number,
): Problem {
  return {
    form: 'join',
    prompt: joinSentences([
      describeStart(toQuantity(total - change, noun)),
      describeGain(change),
      createCurrentCountQuestion(noun),
    ]),
    ...solveSum(noun, total, change),
  };
}

function askCombining(
  { noun }: SmallChangeSituation,
  total: number,
  secondCount: number,
): Problem {
  const firstGroup = toQuantity(total - secondCount, noun);
  return {
    form: 'putTogether',
    prompt: {
      en: text`I drew ${firstGroup}. My friend drew ${secondCount}. How many did we draw in all?`,
      zh: text`我画了${firstGroup}，好朋友画了${secondCount}${noun.measureWord}。我们一共画了几${noun.measureWord}？`,
    },
    ...solveSum(noun, total, secondCount),
  };
}

function askSeparating(
  { noun, describeStart, describeLoss }: SmallChangeSituation,
  total: number,
  change: number,
): Problem {
  return {
    form: 'takeAway',
    prompt: joinSentences([
      describeStart(toQuantity(total, noun)),
      describeLoss(change),
      { en: 'How many are left?', zh: `还剩几${noun.measureWord}？` },
    ]),
    diagram: {
      type: 'counters',
      groups: [{ noun, count: total, crossedOutCount: change, color: 'sky' }],
    },
    answer: createNumberAnswer(total - change),
    hint: {
      en: 'The crossed-out ones are gone. Count the others.',
      zh: '划掉的已经不在了，数一数剩下的。',
    },
    steps: [
      {
        en: text`Take ${change} away from ${total}.`,
        zh: text`从${total}里面去掉${change}。`,
        equation: math`${total} - ${change} = ${total - change}`,
      },
    ],
    slips: {
      choseOppositeStoryOperation: total + change,
      repeatedStoryNumber: change,
    },
  };
}

export function generatePictureStories(
  random: Random,
  { maxTotal }: Params,
): Problem {
  const total = random.pickInteger(3, maxTotal);
  // A story starts with at least 2, so that its verb is plural.
  const change = random.pickInteger(1, total - 2);
  const problem = random.pickOne([
    askJoining,
    askCombining,
    askSeparating,
    askSeparating,
  ])(random.pickOne(SMALL_CHANGES), total, change);
  return { ...problem, identity: `${problem.form}:${total}:${change}` };
}
