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
import {
  createCurrentCountQuestion,
  SMALL_CHANGES,
  type ChangeSituation,
} from './changeSituations';

interface Params {
  maxTotal: number;
}

function askJoining(
  { noun, tellStart, tellGain }: ChangeSituation<CountableNoun>,
  total: number,
  change: number,
): Problem {
  const start = total - change;
  const counting = joinAsList(createRange(start + 1, total));
  return {
    form: 'join',
    prompt: joinSentences([
      tellStart(toQuantity(start, noun)),
      tellGain(change),
      createCurrentCountQuestion(noun),
    ]),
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
      en: 'There are more now. Count both groups together.',
      zh: '数量变多了，把两部分合起来数一数。',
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

function askSeparating(
  { noun, tellStart, tellLoss }: ChangeSituation<CountableNoun>,
  total: number,
  change: number,
): Problem {
  return {
    form: 'takeAway',
    prompt: joinSentences([
      tellStart(toQuantity(total, noun)),
      tellLoss(change),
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
  const problem = random.pickOne([askJoining, askSeparating])(
    random.pickOne(SMALL_CHANGES),
    total,
    change,
  );
  return { ...problem, identity: `${problem.form}:${total}:${change}` };
}
