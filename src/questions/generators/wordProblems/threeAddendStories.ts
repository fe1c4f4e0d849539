import {
  createNumberAnswer,
  math,
  sumNumbers,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
  type Unit,
} from '../../authoring';
import {
  createKnownAmount,
  createPartWholeModel,
  createUnknownAmount,
} from './barModels';
import {
  CHILD,
  defineCountUnit,
  pickAddends,
  type Addends,
  type Story,
} from './story';

interface Params {
  maxTotal: number;
}

const STORIES: Story<Addends>[] = [
  {
    unit: defineCountUnit('shell', '个'),
    describeStory: (first, second, third) => ({
      en: text`At the beach I found ${first} shells, then ${second}, then ${third} more. How many did I find?`,
      zh: text`我在海边先捡了${first}个贝壳，又捡了${second}个，最后捡了${third}个。一共捡了多少个？`,
    }),
  },
  {
    unit: defineCountUnit('flower', '朵'),
    describeStory: (first, second, third) => ({
      en: text`A vase holds ${first} red, ${second} yellow and ${third} white flowers. How many flowers is that?`,
      zh: text`花瓶里有${first}朵红花、${second}朵黄花和${third}朵白花。一共有多少朵花？`,
    }),
  },
  {
    unit: defineCountUnit('ring', '个'),
    describeStory: (first, second, third) => ({
      en: text`In a ring toss, I landed ${first} rings, then ${second}, then ${third}. How many did I land in all?`,
      zh: text`玩套圈游戏，我三轮分别套中${first}个、${second}个和${third}个。一共套中多少个？`,
    }),
  },
  {
    unit: defineCountUnit('book', '本'),
    describeStory: (first, second, third) => ({
      en: text`The top shelf has ${first} books, the middle ${second} and the bottom ${third}. How many books are there?`,
      zh: text`书架上层有${first}本书，中层有${second}本，下层有${third}本。一共有多少本书？`,
    }),
  },
  {
    unit: defineCountUnit('crane', '只'),
    describeStory: (first, second, third) => ({
      en: text`Mom folded ${first} paper cranes, Dad folded ${second} and I folded ${third}. How many did we fold?`,
      zh: text`妈妈折了${first}只纸鹤，爸爸折了${second}只，我折了${third}只。一共折了多少只？`,
    }),
  },
  {
    unit: defineCountUnit('bird', '只'),
    describeStory: (first, second, third) => ({
      en: text`A farm has ${first} hens, ${second} ducks and ${third} geese. How many birds is that in all?`,
      zh: text`农场里有${first}只鸡、${second}只鸭和${third}只鹅。鸡、鸭、鹅一共有多少只？`,
    }),
  },
];
const EQUAL_GROUP_STORIES: Story<[count: number, size: number]>[] = [
  {
    unit: CHILD,
    describeStory: (count, size) => ({
      en: text`There are ${count} teams, with ${size} children on each. How many children are there?`,
      zh: text`有${count}个小组，每组${size}人。一共有多少人？`,
    }),
  },
  {
    unit: defineCountUnit('pear', '个'),
    describeStory: (count, size) => ({
      en: text`There are ${count} plates, with ${size} pears on each. How many pears are there?`,
      zh: text`桌上有${count}盘梨，每盘${size}个。一共有多少个梨？`,
    }),
  },
];

const MISSING_PART_STORIES: Story<
  [total: number, first: number, second: number]
>[] = [
  {
    unit: defineCountUnit('flower', '朵'),
    describeStory: (total, first, second) => ({
      en: text`Of ${total} flowers, ${first} are red, ${second} are yellow and the rest are white. How many are white?`,
      zh: text`一共有${total}朵花，${first}朵是红的，${second}朵是黄的，其余是白的。白花有几朵？`,
    }),
  },
  {
    unit: defineCountUnit('crane', '只'),
    describeStory: (total, first, second) => ({
      en: text`We folded ${total} paper cranes. Mom folded ${first}, Dad folded ${second} and I did the rest. How many did I fold?`,
      zh: text`我和爸爸、妈妈一共折了${total}只纸鹤。妈妈折了${first}只，爸爸折了${second}只，我折了几只？`,
    }),
  },
  {
    unit: defineCountUnit('page', '页'),
    describeStory: (total, first, second) => ({
      en: text`My book has ${total} pages. I read ${first} yesterday and ${second} today. How many are left to read?`,
      zh: text`一本书有${total}页，我昨天看了${first}页，今天看了${second}页。还有几页没看？`,
    }),
  },
];

function explainAdding([first, second, third]: Addends): Step[] {
  const orders = [
    [first, second, third],
    [first, third, second],
    [second, third, first],
  ];
  const tenFirstOrder = orders.find(([left, right]) => left + right === 10);
  const [left, right, last] = tenFirstOrder ?? orders[0];
  const method = tenFirstOrder
    ? {
        en: 'Two of the numbers make ten. Add them first.',
        zh: '有两个数能凑成十，先加这两个。',
      }
    : { en: 'Add the first two parts.', zh: '先把前两部分加起来。' };
  return [
    { ...method, equation: math`${left} + ${right} = ${left + right}` },
    {
      en: 'Then add the other part.',
      zh: '再加上剩下的一部分。',
      equation: math`${left + right} + ${last} = ${left + right + last}`,
    },
  ];
}

function solveSum(
  addends: Addends,
  unit: Unit,
): Omit<Problem, 'form' | 'prompt'> {
  return {
    diagram: createPartWholeModel(addends.map(createKnownAmount), math`?`),
    answer: createNumberAnswer(sumNumbers(addends), { unit }),
    hint: {
      en: 'Add two of the parts first. Then add the last part.',
      zh: '先把其中两部分加起来，再加剩下的一部分。',
    },
    steps: explainAdding(addends),
    slips: { leftOutOneGroup: addends[0] + addends[1] },
    identity: addends.join('+'),
  };
}

function askThreeParts(random: Random, { maxTotal }: Params): Problem {
  const addends = pickAddends(random, maxTotal);
  const { unit, describeStory } = random.pickOne(STORIES);
  return {
    form: 'threeParts',
    prompt: describeStory(...addends),
    ...solveSum(addends, unit),
  };
}

function askThreeEqualGroups(random: Random, { maxTotal }: Params): Problem {
  const size = random.pickInteger(2, Math.floor(maxTotal / 3));
  const { unit, describeStory } = random.pickOne(EQUAL_GROUP_STORIES);
  const solution = solveSum([size, size, size], unit);
  return {
    ...solution,
    form: 'threeEqualGroups',
    prompt: describeStory(3, size),
    slips: { ...solution.slips, addedInsteadOfMultiplying: 3 + size },
  };
}

function askMissingPart(random: Random, { maxTotal }: Params): Problem {
  const [first, second, missing] = pickAddends(random, maxTotal);
  const knownTotal = first + second;
  const total = knownTotal + missing;
  const { unit, describeStory } = random.pickOne(MISSING_PART_STORIES);
  return {
    form: 'missingPart',
    prompt: describeStory(total, first, second),
    diagram: createPartWholeModel(
      [
        createKnownAmount(first),
        createKnownAmount(second),
        createUnknownAmount(missing),
      ],
      total,
    ),
    answer: createNumberAnswer(missing, { unit }),
    hint: {
      en: 'Add the parts you know. How many more make the whole?',
      zh: '先把知道的两部分合起来，再想还差多少才是总数。',
    },
    steps: [
      {
        en: 'Add the parts you know.',
        zh: '先把知道的两部分加起来。',
        equation: math`${first} + ${second} = ${knownTotal}`,
      },
      {
        en: 'Take them away from the whole.',
        zh: '再从总数里去掉。',
        equation: math`${total} - ${knownTotal} = ${missing}`,
      },
    ],
    slips: {
      stoppedAfterFirstStep: knownTotal,
      leftOutOneGroup: total - first,
      choseOppositeStoryOperation: total + knownTotal,
    },
    identity: `${total}-${first}-${second}`,
  };
}

export function generateThreeAddendStories(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.25)) {
    return askMissingPart(random, params);
  }
  return random.pickBoolean(0.8)
    ? askThreeParts(random, params)
    : askThreeEqualGroups(random, params);
}
