import {
  createNumberAnswer,
  math,
  sumNumbers,
  text,
  type Problem,
  type Random,
  type Step,
  type Unit,
} from '../../authoring';
import { createPartWholeModel, showAmount } from './barModels';
import { CHILD, defineCountUnit, type Story } from './story';

interface Params {
  maxTotal: number;
}

type Addends = [first: number, second: number, third: number];

const STORIES: Story<Addends>[] = [
  {
    unit: defineCountUnit('shell', '个'),
    tell: (first, second, third) => ({
      en: text`At the beach I found ${first} shells, then ${second}, then ${third} more. How many did I find?`,
      zh: text`我在海边先捡了${first}个贝壳，又捡了${second}个，最后捡了${third}个。一共捡了多少个？`,
    }),
  },
  {
    unit: defineCountUnit('flower', '朵'),
    tell: (first, second, third) => ({
      en: text`A vase holds ${first} red, ${second} yellow and ${third} white flowers. How many flowers is that?`,
      zh: text`花瓶里有${first}朵红花、${second}朵黄花和${third}朵白花。一共有多少朵花？`,
    }),
  },
  {
    unit: defineCountUnit('ring', '个'),
    tell: (first, second, third) => ({
      en: text`In a ring toss, I landed ${first} rings, then ${second}, then ${third}. How many did I land in all?`,
      zh: text`玩套圈游戏，我三轮分别套中${first}个、${second}个和${third}个。一共套中多少个？`,
    }),
  },
  {
    unit: defineCountUnit('book', '本'),
    tell: (first, second, third) => ({
      en: text`The top shelf has ${first} books, the middle ${second} and the bottom ${third}. How many books are there?`,
      zh: text`书架上层有${first}本书，中层有${second}本，下层有${third}本。一共有多少本书？`,
    }),
  },
  {
    unit: defineCountUnit('crane', '只'),
    tell: (first, second, third) => ({
      en: text`Mom folded ${first} paper cranes, Dad folded ${second} and I folded ${third}. How many did we fold?`,
      zh: text`妈妈折了${first}只纸鹤，爸爸折了${second}只，我折了${third}只。一共折了多少只？`,
    }),
  },
  {
    unit: defineCountUnit('bird', '只'),
    tell: (first, second, third) => ({
      en: text`A farm has ${first} hens, ${second} ducks and ${third} geese. How many birds is that in all?`,
      zh: text`农场里有${first}只鸡、${second}只鸭和${third}只鹅。鸡、鸭、鹅一共有多少只？`,
    }),
  },
];
const EQUAL_GROUP_STORIES: Story<[count: number, size: number]>[] = [
  {
    unit: CHILD,
    tell: (count, size) => ({
      en: text`There are ${count} teams, with ${size} children on each. How many children are there?`,
      zh: text`有${count}个小组，每组${size}人。一共有多少人？`,
    }),
  },
  {
    unit: defineCountUnit('pear', '个'),
    tell: (count, size) => ({
      en: text`There are ${count} plates, with ${size} pears on each. How many pears are there?`,
      zh: text`桌上有${count}盘梨，每盘${size}个。一共有多少个梨？`,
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
    diagram: createPartWholeModel(addends.map(showAmount), math`?`),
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
  const pickAddend = () => random.pickInteger(2, 9);
  const addends = random.pickWhere<Addends>(
    () => [pickAddend(), pickAddend(), pickAddend()],
    values => sumNumbers(values) <= maxTotal,
  );
  const { unit, tell } = random.pickOne(STORIES);
  return {
    form: 'threeParts',
    prompt: tell(...addends),
    ...solveSum(addends, unit),
  };
}

function askThreeEqualGroups(random: Random, { maxTotal }: Params): Problem {
  const size = random.pickInteger(2, Math.floor(maxTotal / 3));
  const { unit, tell } = random.pickOne(EQUAL_GROUP_STORIES);
  const solution = solveSum([size, size, size], unit);
  return {
    ...solution,
    form: 'threeEqualGroups',
    prompt: tell(3, size),
    slips: { ...solution.slips, addedInsteadOfGrouping: 3 + size },
  };
}

export function generateThreeAddendStories(
  random: Random,
  params: Params,
): Problem {
  return random.pickBoolean(0.8)
    ? askThreeParts(random, params)
    : askThreeEqualGroups(random, params);
}
