import {
  createBoxesAnswer,
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  joinAsList,
  math,
  OBJECTS,
  omitChineseNoun,
  text,
  type CountableNoun,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { toRepeatedSum } from './methods/timesTables';

interface Params {
  maxGroupCount: number;
  maxGroupSize: number;
}

interface Groups {
  count: number;
  size: number;
  noun: CountableNoun;
}

function explainAddends({ count, size }: Groups): Step[] {
  return [
    {
      en: text`The number ${size} appears ${count} times.`,
      zh: text`相同的加数是${size}，一共有${count}个。`,
    },
    {
      en: text`${count} groups of ${size} can be written as a multiplication.`,
      zh: text`${count}个${size}相加，可以写成乘法。`,
      equation: math`${toRepeatedSum(count, size)} = ${count} × ${size}`,
    },
  ];
}

function askGroupCount(groups: Groups): Problem {
  const { count, size } = groups;
  return {
    form: 'countEqualAddends',
    prompt: {
      en: 'Write the addition as a multiplication.',
      zh: '把加法算式改写成乘法算式。',
    },
    display: math`${toRepeatedSum(count, size)} = □ × ${size}`,
    answer: createNumberAnswer(count),
    hint: {
      en: text`Count how many times ${size} appears in the addition.`,
      zh: text`数一数有几个${size}相加。`,
    },
    steps: explainAddends(groups),
    slips: { gaveTotalForPart: count * size },
  };
}

function askMatchingProduct(groups: Groups, random: Random): Problem {
  const { count, size } = groups;
  const otherSize = size + random.pickSign();
  return {
    ...askGroupCount(groups),
    form: 'matchAddition',
    prompt: {
      en: 'Which one means the same as this addition?',
      zh: '这个加法算式可以改写成哪个算式？',
    },
    display: toRepeatedSum(count, size),
    answer: createChoiceAnswer(math`${count} × ${size}`, [
      math`${size} × ${size}`,
      math`${count + 1} × ${otherSize}`,
      math`${count + 1} × ${size}`,
      math`${count} × ${otherSize}`,
    ]),
    slips: { addedInsteadOfMultiplying: math`${count} + ${size}` },
  };
}

function askArrayTotal({ count, size, noun }: Groups): Problem {
  const total = count * size;
  const counted = joinAsList(createRange(size, total, size));
  return {
    form: 'arrayTotal',
    identity: `array:${count}×${size}`,
    prompt: {
      en: `Count by rows. How many ${noun.other} are there?`,
      zh: `一行一行地数，一共有多少${noun.measureWord}${noun.zh}？`,
    },
    diagram: { type: 'array', rowCount: count, columnCount: size, noun },
    answer: createNumberAnswer(total, { unit: omitChineseNoun(noun) }),
    hint: {
      en: 'How many are in one row? How many rows are there?',
      zh: '先看每行有几个，再看有这样的几行。',
    },
    steps: [
      {
        en: text`There are ${count} rows of ${size}. Count by rows: ${counted.en}.`,
        zh: text`每行${size}${noun.measureWord}，有${count}行。一行一行地数：${counted.zh}。`,
        equation: math`${toRepeatedSum(count, size)} = ${total}`,
      },
      {
        en: 'Write it as a multiplication.',
        zh: text`${count}个${size}相加，写成乘法。`,
        equation: math`${count} × ${size} = ${total}`,
      },
    ],
    slips: {
      addedInsteadOfMultiplying: count + size,
      oneGroupTooFew: total - size,
      oneGroupTooMany: total + size,
    },
  };
}

function askArrayEquation(groups: Groups): Problem {
  const { count, size } = groups;
  const total = count * size;
  return {
    ...askArrayTotal(groups),
    form: 'arrayEquation',
    prompt: {
      en: 'Multiply the number of rows by the number in each row.',
      zh: '按行数和每行的个数写乘法算式。',
    },
    display: math`□ × □ = □`,
    answer: createBoxesAnswer([count, size, total], {
      alternatives: [[size, count, total]],
    }),
    slips: { addedInsteadOfMultiplying: [count, size, count + size] },
  };
}

export function generateEqualGroups(
  random: Random,
  { maxGroupCount, maxGroupSize }: Params,
): Problem {
  const groups = {
    count: random.pickInteger(2, maxGroupCount),
    size: random.pickInteger(2, maxGroupSize),
    noun: random.pickOne(Object.values(OBJECTS)),
  };
  return random.pickOne([
    askGroupCount,
    askMatchingProduct,
    askArrayTotal,
    askArrayEquation,
  ])(groups, random);
}
