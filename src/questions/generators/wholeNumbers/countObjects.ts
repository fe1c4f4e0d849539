import { DOT } from '../../../figures/diagrams/common/dotNoun';
import {
  ANIMALS,
  COUNTABLE_NOUNS,
  createNumberAnswer,
  OBJECTS,
  text,
  toQuantity,
  type CountableNoun,
  type Diagram,
  type Problem,
  type Random,
  type Sentence,
  type Step,
  type Unit,
} from '../../authoring';
import { pickNumeralOptions } from '../../common/countOptions';
import {
  COUNTER_COLORS,
  createTeenGrid,
  explainCounting,
  explainCountingOn,
  listCountingSlips,
  pickCount,
  pickScatteredPicture,
  type CountRange,
} from './counting';

const MAX_SMALL_COUNT = 5;

function describeCountingMethod(noun: CountableNoun): Sentence {
  return {
    en: `Touch each ${noun.one} once as you count.`,
    zh: `用手指点着${noun.zh}数，点一${noun.measureWord}，数一个数。`,
  };
}

function askSmallCount(
  random: Random,
  noun: CountableNoun,
  count: number,
): Omit<Problem, 'form'> {
  return {
    identity: count,
    prompt: {
      en: `How many ${noun.other}?`,
      zh: `数一数，有几${noun.measureWord}${noun.zh}？`,
    },
    hint: describeCountingMethod(noun),
    ...pickNumeralOptions(random, count, MAX_SMALL_COUNT),
    steps: explainCounting(count, noun),
  };
}

function askRow(random: Random, count: number): Problem {
  const noun = random.pickOne(COUNTABLE_NOUNS);
  return {
    ...askSmallCount(random, noun, count),
    form: 'countRow',
    diagram: {
      type: 'counters',
      groups: [{ noun, count, color: random.pickOne(COUNTER_COLORS) }],
    },
  };
}

function askScattered(random: Random, count: number): Problem {
  const noun = random.pickOne(COUNTABLE_NOUNS);
  return {
    ...askSmallCount(random, noun, count),
    form: 'countScattered',
    diagram: pickScatteredPicture(random, noun, count, [2, 4]),
  };
}

function askOneKind(random: Random, count: number): Problem {
  const noun = random.pickOne(Object.values(ANIMALS));
  const otherCount = random.pickWhere(
    () => random.pickInteger(2, 3),
    candidate => candidate !== count,
  );
  const problem = askSmallCount(random, noun, count);
  return {
    ...problem,
    form: 'countOneKind',
    diagram: {
      type: 'counters',
      groups: random.shuffleItems([
        { noun, count, color: 'yellow', columnCount: Math.ceil(count / 2) },
        {
          noun: random.pickOne(Object.values(OBJECTS)),
          count: otherCount,
          color: 'sky',
          columnCount: 1,
        },
      ]),
    },
    slips: { countedEveryKind: count + otherCount, ...problem.slips },
  };
}

export function generateCountTo5(random: Random, params: CountRange): Problem {
  const ask = random.pickOne([
    askRow,
    askRow,
    askScattered,
    askScattered,
    askOneKind,
  ]);
  return ask(random, pickCount(random, params));
}

function explainCountingPastTen(count: number, noun: Unit): Step[] {
  if (count <= 10) {
    return explainCounting(count, noun);
  }
  return [
    {
      en: text`Count ${toQuantity(10, noun)} first.`,
      zh: text`先数出${toQuantity(10, noun)}。`,
      diagram: createTeenGrid(count),
    },
    explainCountingOn(10, count),
    {
      en: text`There are ${toQuantity(count, noun)}.`,
      zh: text`一共有${toQuantity(count, noun)}。`,
    },
  ];
}

export function generateCountTo20(random: Random, params: CountRange): Problem {
  const count = pickCount(random, params);
  const pictured = random.pickOne(COUNTABLE_NOUNS);
  const color = random.pickOne(COUNTER_COLORS);
  const leftCount = Math.ceil(count / 2);
  const diagrams = {
    countRows: { type: 'counters', groups: [{ noun: pictured, count, color }] },
    countTwoGroups: {
      type: 'counters',
      groups: [
        {
          noun: pictured,
          count: leftCount,
          color: 'sky',
          columnCount: Math.ceil(leftCount / 3),
        },
        {
          noun: pictured,
          count: count - leftCount,
          color: 'coral',
          columnCount: Math.ceil(leftCount / 3),
        },
      ],
    },
    countScattered: pickScatteredPicture(random, pictured, count, [
      3,
      Math.ceil(count / 3) + 1,
    ]),
    countTenGrid: { type: 'tenGrid', groups: [{ count, color }] },
  } satisfies Record<string, Diagram>;
  const [form, diagram] = random.pickOne(Object.entries(diagrams));
  const noun = diagram.type === 'tenGrid' ? DOT : pictured;
  return {
    form,
    identity: `${form}:${count}`,
    prompt: {
      en: `How many ${noun.other} in all?`,
      zh: `数一数，一共有多少${noun.measureWord}${noun.zh}？`,
    },
    hint: describeCountingMethod(noun),
    diagram,
    answer: createNumberAnswer(count),
    steps: explainCountingPastTen(count, noun),
    slips: listCountingSlips(count),
  };
}
