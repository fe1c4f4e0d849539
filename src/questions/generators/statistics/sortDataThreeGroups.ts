import {
  capitalizeText,
  createNumberAnswer,
  math,
  pickForLevel,
  sumNumbers,
  text,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  createGapEquation,
  createSumEquation,
  explainComparing,
} from './dataSets';
import {
  createSortedGraph,
  describeGroups,
  listCounts,
  pickGroups,
  shuffleGroups,
  SYMBOLS,
  type SortedGroup,
} from './sortingProps';

interface Params {
  maxCount: number;
}

function createTable(
  groups: SortedGroup[],
  missingGroup?: SortedGroup,
): Diagram {
  return {
    type: 'table',
    title: { en: 'Stickers sorted by shape', zh: '按形状整理贴纸' },
    headers: 'row',
    rows: [
      groups.map(({ noun }) => ({
        en: capitalizeText(noun.other),
        zh: noun.zh,
      })),
      groups.map(group => (group === missingGroup ? math`?` : group.count)),
    ],
  };
}

function explainSortingByShape(groups: SortedGroup[]): Step {
  const { en, zh } = describeGroups(groups);
  return {
    en: text`Sort by shape and count: ${en}.`,
    zh: text`按形状分一分，数一数：${zh}。`,
    diagram: createSortedGraph(groups),
  };
}

function askLargestGroup(random: Random, groups: SortedGroup[]): Problem {
  const counts = listCounts(groups);
  const largest = Math.max(...counts);
  return {
    form: 'largestGroup',
    prompt: {
      en: 'Sort by shape. How many are in the biggest group?',
      zh: '按形状分一分，最多的一类有几个？',
    },
    diagram: shuffleGroups(random, groups),
    answer: createNumberAnswer(largest),
    hint: {
      en: 'Count one shape at a time. Then compare.',
      zh: '一种一种地数，再比一比。',
    },
    steps: [
      explainSortingByShape(groups),
      {
        en: text`The biggest group has ${largest}.`,
        zh: text`最多的一类有${largest}个。`,
      },
    ],
    slips: {
      countedEveryKind: sumNumbers(counts),
      choseOppositeExtreme: Math.min(...counts),
    },
  };
}

function askDifference(random: Random, groups: SortedGroup[]): Problem {
  const [larger, smaller] = random
    .pickMany(groups, 2)
    .sort((left, right) => right.count - left.count);
  return {
    form: 'difference',
    prompt: {
      en: `How many more ${larger.noun.other} than ${smaller.noun.other} are there?`,
      zh: `${larger.noun.zh}比${smaller.noun.zh}多几${larger.noun.measureWord}？`,
    },
    diagram: shuffleGroups(random, groups),
    answer: createNumberAnswer(larger.count - smaller.count),
    hint: {
      en: 'Count each of the two shapes. Then find the difference.',
      zh: '先数出这两种各有几个，再算相差多少。',
    },
    steps: [
      explainSortingByShape(groups),
      explainComparing(larger.count, smaller.count),
    ],
    slips: {
      addedToCompare: larger.count + smaller.count,
      gaveAmountNotDifference: larger.count,
    },
  };
}

function askTableTotal(_random: Random, groups: SortedGroup[]): Problem {
  const counts = listCounts(groups);
  return {
    form: 'tableTotal',
    prompt: {
      en: 'How many stickers are there in all?',
      zh: '一共有多少张贴纸？',
    },
    diagram: createTable(groups),
    answer: createNumberAnswer(sumNumbers(counts)),
    hint: { en: 'Put all the groups together.', zh: '把每一类的数量合起来。' },
    steps: [
      {
        en: 'Add the three groups.',
        zh: '把三类的数量加起来。',
        equation: createSumEquation(counts),
      },
    ],
    slips: { leftOutOneGroup: counts[0] + counts[1] },
  };
}

function askMissingGroup(random: Random, groups: SortedGroup[]): Problem {
  const missingGroup = random.pickOne(groups);
  const knownCounts = listCounts(
    groups.filter(group => group !== missingGroup),
  );
  const total = sumNumbers(listCounts(groups));
  return {
    form: 'missingGroup',
    prompt: {
      en: text`There are ${total} stickers in all. How many are ${missingGroup.noun.other}?`,
      zh: text`一共有${total}张贴纸，形状是${missingGroup.noun.zh}的有几张？`,
    },
    diagram: createTable(groups, missingGroup),
    answer: createNumberAnswer(missingGroup.count),
    hint: {
      en: 'Take the groups you know away from the total.',
      zh: '从总数里去掉已经知道的两类。',
    },
    steps: [
      {
        en: 'Add the groups you know.',
        zh: '先把知道的两类加起来。',
        equation: createSumEquation(knownCounts),
      },
      {
        en: 'Take them away from the total.',
        zh: '再从总数里去掉。',
        equation: createGapEquation(total, sumNumbers(knownCounts)),
      },
    ],
    slips: {
      stoppedAfterFirstStep: sumNumbers(knownCounts),
      leftOutOneGroup: total - knownCounts[0],
    },
  };
}

export function generateSortDataThreeGroups(
  random: Random,
  { maxCount }: Params,
  { level }: GeneratorContext,
): Problem {
  const groups = pickGroups(random, random.pickMany(SYMBOLS, 3), 2, maxCount);
  const askForm = pickForLevel(
    random,
    level,
    [askLargestGroup, askTableTotal],
    [askDifference, askMissingGroup],
  );
  const problem = askForm(random, groups);
  return { ...problem, identity: `${problem.form}:${listCounts(groups)}` };
}
