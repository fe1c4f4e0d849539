import {
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  defineNoun,
  getDigit,
  OBJECTS,
  text,
  toList,
  toQuantity,
  type Bilingual,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { createGroupPicture } from './counting';
import { createMatchedRows } from './matching';
import { pickOptions } from './numberLists';

interface Params {
  maxValue: number;
}

/** Indexed by the remainder on division by 2. */
const PARITY_NAMES: Bilingual[] = [
  { en: 'even', zh: '双数' },
  { en: 'odd', zh: '单数' },
];
const PAIR = defineNoun('pair', '对', '');

function explainEndings(parity: number): Step {
  const name = PARITY_NAMES[parity];
  return {
    en: `An ${name.en} number ends in one of these digits.`,
    zh: `${name.zh}的个位上是这些数字。`,
    equation: toList(createRange(parity, 9, 2)),
  };
}

function askNumber(
  random: Random,
  parity: number,
  { maxValue }: Params,
): Problem {
  const name = PARITY_NAMES[parity];
  const [target, ...others] = pickOptions(
    random,
    createRange(3, maxValue),
    value => value % 2 === parity,
  );
  return {
    form: parity === 0 ? 'findEven' : 'findOdd',
    prompt: { en: `Which number is ${name.en}?`, zh: `哪个数是${name.zh}？` },
    answer: createChoiceAnswer(target, others),
    hint: {
      en: `Look at each ones digit and put that many in pairs. Which has ${parity === 0 ? 'none' : 'one'} left over?`,
      zh: `看个位上的数，两个两个地分，哪个${parity === 0 ? '正好分完' : '会剩下一个'}？`,
    },
    steps: [
      explainEndings(parity),
      {
        en: text`The ones digit of ${target} is ${target % 10}, so it is ${name.en}.`,
        zh: text`${target}的个位上是${target % 10}，所以它是${name.zh}。`,
      },
    ],
    slips: {
      judgedParityByTensDigit: others.find(
        value => value > 9 && getDigit(value, 1) % 2 === parity,
      ),
    },
  };
}

function askNext(
  random: Random,
  parity: number,
  { maxValue }: Params,
): Problem {
  const name = PARITY_NAMES[parity];
  const start = random.pickInteger(3, maxValue - 2);
  const [target, other] =
    start % 2 === parity ? [start + 2, start + 1] : [start + 1, start + 2];
  return {
    form: parity === 0 ? 'nextEven' : 'nextOdd',
    prompt: {
      en: text`What is the first ${name.en} number after ${start}?`,
      zh: text`${start}后面的第一个${name.zh}是多少？`,
    },
    answer: createNumberAnswer(target),
    hint: {
      en: 'Odd and even numbers take turns. Count on and check each ones digit.',
      zh: '单数和双数是轮流出现的。往后数，看看个位。',
    },
    steps: [
      explainEndings(parity),
      {
        en: text`Count on from ${start}. The first to end that way is ${target}.`,
        zh: text`从${start}往后数，第一个这样的数是${target}。`,
      },
    ],
    slips: { confusedOddAndEven: other },
  };
}

function askGroup(random: Random, parity: number): Problem {
  const name = PARITY_NAMES[parity];
  const noun = random.pickOne(Object.values(OBJECTS));
  const counts = pickOptions(
    random,
    createRange(3, 12),
    count => count % 2 === parity,
  );
  const [picture, ...otherPictures] = counts.map(count =>
    createGroupPicture(noun, count, 'sky'),
  );
  const [count] = counts;
  const pairCount = Math.floor(count / 2);
  const remainder =
    parity === 0
      ? { en: 'none', zh: '没有剩余' }
      : { en: 'one', zh: `还剩一${noun.measureWord}` };
  return {
    form: parity === 0 ? 'findEvenGroup' : 'findOddGroup',
    identity: `group:${count}`,
    prompt: {
      en: `Which group has an ${name.en} number of ${noun.other}?`,
      zh: `哪一组${noun.zh}的数量是${name.zh}？`,
    },
    answer: createChoiceAnswer(picture, otherPictures),
    hint: {
      en: 'Make pairs. An even number has none left over, and an odd number has one.',
      zh: '两个两个地配对，正好配完是双数，剩下一个是单数。',
    },
    steps: [
      {
        en: text`Put ${toQuantity(count, noun)} in pairs.`,
        zh: text`把${toQuantity(count, noun)}两两配对。`,
        diagram: {
          ...createMatchedRows([noun, noun], [count - pairCount, pairCount]),
          showsPairs: true,
        },
      },
      {
        en: text`They make ${toQuantity(pairCount, PAIR)} with ${remainder.en} left over, so ${count} is ${name.en}.`,
        zh: text`配成${toQuantity(pairCount, PAIR)}，${remainder.zh}，所以${count}是${name.zh}。`,
      },
    ],
    slips: { confusedOddAndEven: otherPictures[0] },
  };
}

export function generateOddAndEven(random: Random, params: Params): Problem {
  return random.pickOne([askNumber, askNumber, askNext, askGroup])(
    random,
    random.pickInteger(0, 1),
    params,
  );
}
