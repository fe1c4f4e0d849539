import {
  createNumberAnswer,
  createRange,
  defineNoun,
  joinAsList,
  omitChineseNoun,
  STORY_NOUNS,
  sumNumbers,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createSumEquation,
  explainComparing,
  findMaxIndex,
  hasUniqueMaximum,
  pickIntegers,
} from './dataSets';
import { createDotKey } from './measurements';

interface Params {
  maxLengthCount: number;
  maxDotCount: number;
}

interface LengthData {
  noun: ReturnType<typeof defineNoun>;
  lengths: number[];
  counts: number[];
}

const MEASURED_OBJECTS = [
  { noun: defineNoun('leaf', '片', '树叶', 'leaves'), minLength: 4 },
  { noun: defineNoun('pencil', '支', '铅笔'), minLength: 9 },
  { noun: STORY_NOUNS.ribbon, minLength: 15 },
  { noun: STORY_NOUNS.shell, minLength: 2 },
  { noun: defineNoun('pea pod', '个', '豆荚'), minLength: 5 },
  { noun: defineNoun('carrot', '根', '胡萝卜'), minLength: 12 },
];

function askCountAtLength(
  random: Random,
  { noun, lengths, counts }: LengthData,
): Problem {
  const index = random.pickInteger(0, lengths.length - 1);
  const length = toQuantity(lengths[index], UNITS.centimeter);
  return {
    form: 'countAtLength',
    prompt: {
      en: text`How many ${noun.other} are ${length} long?`,
      zh: text`长${length}的${noun.zh}有几${noun.measureWord}？`,
    },
    answer: createNumberAnswer(counts[index], { unit: omitChineseNoun(noun) }),
    hint: {
      en: 'Find that length on the line and look above it.',
      zh: '先在横线上找到这个长度，再看它的上方。',
    },
    steps: [
      {
        en: text`Find ${lengths[index]} on the line. Each dot above it is one ${noun.one}.`,
        zh: text`在横线上找到${lengths[index]}，它上方的每个点表示一${noun.measureWord}${noun.zh}。`,
      },
      {
        en: text`Count the dots: ${toQuantity(counts[index], noun)}.`,
        zh: text`数一数这些点，有${toQuantity(counts[index], noun)}。`,
      },
    ],
    slips: {
      confusedValueWithFrequency: lengths[index],
      countedEveryKind: sumNumbers(counts),
    },
  };
}

function askCountBeyondLength(
  random: Random,
  { noun, lengths, counts }: LengthData,
): Problem {
  const index = random.pickInteger(2, lengths.length - 3);
  const isLonger = random.pickBoolean();
  const selectBeyond = (values: number[]) =>
    isLonger ? values.slice(index + 1) : values.slice(0, index);
  const total = sumNumbers(selectBeyond(counts));
  const length = toQuantity(lengths[index], UNITS.centimeter);
  const comparison = isLonger
    ? { en: 'longer', zh: '长' }
    : { en: 'shorter', zh: '短' };
  const lengthList = joinAsList(selectBeyond(lengths));
  return {
    form: isLonger ? 'countLonger' : 'countShorter',
    prompt: {
      en: text`How many ${noun.other} are ${comparison.en} than ${length}?`,
      zh: text`比${length}${comparison.zh}的${noun.zh}有几${noun.measureWord}？`,
    },
    answer: createNumberAnswer(total, { unit: omitChineseNoun(noun) }),
    hint: {
      en: `Count only the dots to the ${isLonger ? 'right' : 'left'} of that length.`,
      zh: `只数这个长度${isLonger ? '右' : '左'}边的点。`,
    },
    steps: [
      {
        en: text`These lengths are ${comparison.en} than ${length}: ${lengthList.en}.`,
        zh: text`比${length}${comparison.zh}的是${lengthList.zh}厘米。`,
      },
      {
        en: 'Add the dots above them.',
        zh: '把它们上方的点数加起来。',
        equation: createSumEquation(selectBeyond(counts)),
      },
    ],
    slips: { includedBoundaryValue: total + counts[index] },
  };
}

function askMostCommonLength(
  _random: Random,
  { noun, lengths, counts }: LengthData,
): Problem {
  const index = findMaxIndex(counts);
  const length = toQuantity(lengths[index], UNITS.centimeter);
  return {
    form: 'mostCommonLength',
    prompt: {
      en: 'Which length is the most common?',
      zh: `长几厘米的${noun.zh}最多？`,
    },
    answer: createNumberAnswer(lengths[index], { unit: UNITS.centimeter }),
    hint: {
      en: 'Find the tallest stack of dots and look under it.',
      zh: '找到点最多的一列，再看它下面的数。',
    },
    steps: [
      {
        en: text`The tallest stack has ${counts[index]} dots.`,
        zh: text`最高的一列有${counts[index]}个点。`,
      },
      {
        en: text`It stands above ${length}.`,
        zh: text`这一列对着的长度是${length}。`,
      },
    ],
    slips: { confusedValueWithFrequency: counts[index] },
  };
}

function askLengthSpread(
  _random: Random,
  { noun, lengths, counts }: LengthData,
): Problem {
  const [shortest, longest] = [Math.min(...lengths), Math.max(...lengths)];
  return {
    form: 'lengthSpread',
    prompt: {
      en: `How much longer is the longest ${noun.one} than the shortest?`,
      zh: `最长的${noun.zh}比最短的长几厘米？`,
    },
    answer: createNumberAnswer(longest - shortest, { unit: UNITS.centimeter }),
    hint: {
      en: 'Read the lengths under the first dot and the last dot.',
      zh: '看看最左边和最右边的点各对着几。',
    },
    steps: [
      {
        en: text`The dots start at ${shortest} and end at ${longest}.`,
        zh: text`最短的是${shortest}厘米，最长的是${longest}厘米。`,
      },
      explainComparing(longest, shortest),
    ],
    slips: {
      gaveAmountNotDifference: longest,
      confusedValueWithFrequency: Math.max(...counts) - Math.min(...counts),
    },
  };
}

export function generateLinePlots(
  random: Random,
  { maxLengthCount, maxDotCount }: Params,
  { level }: GeneratorContext,
): Problem {
  const { noun, minLength } = random.pickOne(MEASURED_OBJECTS);
  const shortest = minLength + random.pickInteger(0, 2);
  const longest = shortest + random.pickInteger(5, maxLengthCount) - 1;
  const lengths = createRange(shortest, longest);
  const counts = random.pickWhere(
    () => pickIntegers(random, lengths.length, 1, maxDotCount),
    hasUniqueMaximum,
  );
  const askForm = random.pickOne(
    level === 'easy'
      ? [askCountAtLength, askMostCommonLength]
      : [
          askMostCommonLength,
          askCountBeyondLength,
          askCountBeyondLength,
          askLengthSpread,
        ],
  );
  return {
    ...askForm(random, { noun, lengths, counts }),
    diagram: {
      type: 'dotPlot',
      title: createDotKey(noun),
      axisTitle: { en: 'Length (cm)', zh: '长度（厘米）' },
      ticks: createRange(shortest - 1, longest + 1),
      series: [{ counts: [0, ...counts, 0] }],
    },
  };
}
