import {
  createChoiceAnswer,
  text,
  type Diagram,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  CATEGORIES,
  createSortedGraph,
  describeGroups,
  listCounts,
  pickGroups,
  type SortedGroup,
} from './sortingProps';

interface Params {
  maxCount: number;
}

const EXTREMES = [
  { form: 'most', amountZh: '多', row: { en: 'longest', zh: '长' }, sign: -1 },
  {
    form: 'fewest',
    amountZh: '少',
    row: { en: 'shortest', zh: '短' },
    sign: 1,
  },
];

function toPicture({ noun, color }: SortedGroup): Diagram {
  return { type: 'picture', noun, color };
}

function explainCounts(groups: SortedGroup[]): Step {
  const { en, zh } = describeGroups(groups);
  return { en: text`Count each row: ${en}.`, zh: text`一行一行地数：${zh}。` };
}

function askExtreme(random: Random, groups: SortedGroup[]): Problem {
  const { form, amountZh, row, sign } = random.pickOne(EXTREMES);
  const [target, middle, opposite] = [...groups].sort(
    (left, right) => sign * (left.count - right.count),
  );
  return {
    form,
    prompt: { en: `Which row has the ${form}?`, zh: `哪一种最${amountZh}？` },
    answer: createChoiceAnswer(toPicture(target), [toPicture(middle)]),
    hint: {
      en: `Look for the ${row.en} row.`,
      zh: `找一找，哪一行最${row.zh}？`,
    },
    steps: [
      explainCounts(groups),
      {
        en: `The row of ${target.noun.other} is the ${row.en}, so it has the ${form}.`,
        zh: `${target.noun.zh}这一行最${row.zh}，所以${target.noun.zh}最${amountZh}。`,
      },
    ],
    slips: { choseOppositeExtreme: toPicture(opposite) },
  };
}

function askRowWithCount(random: Random, groups: SortedGroup[]): Problem {
  const [target, ...others] = random.shuffleItems(groups);
  return {
    form: 'rowWithCount',
    prompt: {
      en: text`Which row has exactly ${target.count}?`,
      zh: text`哪一种的数量正好是${target.count}？`,
    },
    answer: createChoiceAnswer(toPicture(target), others.map(toPicture)),
    hint: { en: 'Count the pictures in each row.', zh: '一行一行地数一数。' },
    steps: [
      explainCounts(groups),
      {
        en: text`The row of ${target.noun.other} has ${target.count}.`,
        zh: text`数量是${target.count}的是${target.noun.zh}。`,
      },
    ],
  };
}

export function generatePictureGraphMost(
  random: Random,
  { maxCount }: Params,
): Problem {
  const groups = pickGroups(
    random,
    random.pickMany(random.pickOne(CATEGORIES).members, 3),
    1,
    maxCount,
  );
  const problem = random.pickBoolean(0.75)
    ? askExtreme(random, groups)
    : askRowWithCount(random, groups);
  return {
    ...problem,
    diagram: createSortedGraph(groups),
    identity: `${problem.form}:${listCounts(groups)}`,
  };
}
