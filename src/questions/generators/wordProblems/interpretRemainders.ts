import {
  createNumberAnswer,
  math,
  text,
  toQuantity,
  toRemainder,
  UNITS,
  type Problem,
  type Random,
  type Step,
  type Unit,
} from '../../authoring';
import {
  createEqualParts,
  createFirstGroupModel,
  createKnownAmount,
} from './barModels';
import { defineCountUnit, PERSON, type Story } from './story';

interface Params {
  maxDivisor: number;
  maxQuotient: number;
}

interface DivisionStory extends Story<[total: number, size: number]> {
  sizeRange: [minimum: number, maximum: number];
}

/** Its answer is a number of groups. */
interface RoundingStory extends DivisionStory {
  /** What the total and the remainder count. */
  itemUnit: Unit;
  /** Making one more group, as a verb phrase. */
  oneMoreZh: string;
}

interface Interpretation {
  result: number;
  step: Step;
  slips: Problem['slips'];
}

interface DivisionForm<Situation extends DivisionStory> {
  form: string;
  stories: Situation[];
  interpret: (
    quotient: number,
    remainder: number,
    story: Situation,
  ) => Interpretation;
}

const ROUND_UP_STORIES: RoundingStory[] = [
  {
    unit: defineCountUnit('bus', '辆', 'buses'),
    itemUnit: PERSON,
    oneMoreZh: '再加一辆车',
    sizeRange: [30, 45],
    describeStory: (total, size) => ({
      en: text`${total} people go on a school trip. Each bus seats ${size}. How many buses are needed to seat everyone?`,
      zh: text`${total}名师生去春游，每辆车限乘${size}人，至少需要几辆车？`,
    }),
  },
  {
    unit: defineCountUnit('table', '张'),
    itemUnit: defineCountUnit('guest', '位客人'),
    oneMoreZh: '再加一张桌子',
    sizeRange: [6, 12],
    describeStory: (total, size) => ({
      en: text`${total} guests come to a party. A table seats ${size}. How many tables are needed to seat everyone?`,
      zh: text`${total}位客人来聚餐，每张桌子最多坐${size}人，至少需要几张桌子？`,
    }),
  },
  {
    unit: defineCountUnit('trip', '次'),
    itemUnit: defineCountUnit('crate', '箱'),
    oneMoreZh: '再运一次',
    sizeRange: [12, 25],
    describeStory: (total, size) => ({
      en: text`A van must move ${total} crates and can carry ${size} at a time. What is the least number of trips it can make?`,
      zh: text`有${total}箱货物，小货车每次最多运${size}箱，至少几次才能运完？`,
    }),
  },
  {
    unit: defineCountUnit('page', '页'),
    itemUnit: defineCountUnit('photo', '张照片'),
    oneMoreZh: '再用一页',
    sizeRange: [4, 9],
    describeStory: (total, size) => ({
      en: text`I have ${total} photos. An album page holds ${size}. How many pages are needed to hold them all?`,
      zh: text`有${total}张照片，相册每页最多放${size}张，全部放完至少要几页？`,
    }),
  },
];
const ROUND_DOWN_STORIES: RoundingStory[] = [
  {
    unit: defineCountUnit('bow', '个'),
    itemUnit: UNITS.centimeter,
    oneMoreZh: '再做一个蝴蝶结',
    sizeRange: [25, 45],
    describeStory: (total, size) => ({
      en: text`A ribbon is ${total} centimeters long. One bow takes ${size} centimeters. How many whole bows can you make?`,
      zh: text`一根彩带长${total}厘米，做一个蝴蝶结要${size}厘米，最多能做几个？`,
    }),
  },
  {
    unit: defineCountUnit('bouquet', '束'),
    itemUnit: defineCountUnit('rose', '枝'),
    oneMoreZh: '再扎一束',
    sizeRange: [6, 12],
    describeStory: (total, size) => ({
      en: text`A florist has ${total} roses. A bouquet needs ${size}. How many full bouquets can she make?`,
      zh: text`花店有${total}枝玫瑰，每${size}枝扎一束，最多能扎几束？`,
    }),
  },
  {
    unit: defineCountUnit('prize', '份'),
    itemUnit: defineCountUnit('ticket', '张奖券'),
    oneMoreZh: '再换一份奖品',
    sizeRange: [12, 30],
    describeStory: (total, size) => ({
      en: text`You have ${total} game tickets. A prize costs ${size}. What is the greatest number of prizes you can get?`,
      zh: text`有${total}张奖券，每${size}张换一份奖品，最多能换几份？`,
    }),
  },
  {
    unit: defineCountUnit('cake', '个'),
    itemUnit: defineCountUnit('egg', '个鸡蛋'),
    oneMoreZh: '再做一个蛋糕',
    sizeRange: [4, 8],
    describeStory: (total, size) => ({
      en: text`A bakery has ${total} eggs. One cake takes ${size}. How many whole cakes can it bake?`,
      zh: text`蛋糕店有${total}个鸡蛋，做一个蛋糕要用${size}个，最多能做几个蛋糕？`,
    }),
  },
];
const REMAINDER_STORIES: DivisionStory[] = [
  {
    unit: defineCountUnit('pencil', '支'),
    sizeRange: [6, 24],
    describeStory: (total, size) => ({
      en: text`A teacher ties ${total} pencils into as many bundles of ${size} as she can. How many pencils are left?`,
      zh: text`有${total}支铅笔，每${size}支扎一捆。尽量多扎，最后还剩几支？`,
    }),
  },
  {
    unit: defineCountUnit('egg', '个'),
    sizeRange: [8, 30],
    describeStory: (total, size) => ({
      en: text`A farm packs ${total} eggs in boxes of ${size}, filling as many boxes as it can. How many eggs are left?`,
      zh: text`有${total}个鸡蛋，每${size}个装满一盒。尽量多装，最后还剩几个？`,
    }),
  },
];

function roundQuotientUp(
  quotient: number,
  remainder: number,
  { unit, itemUnit, oneMoreZh }: RoundingStory,
): Interpretation {
  const leftover = toQuantity(remainder, itemUnit);
  return {
    result: quotient + 1,
    step: {
      en: text`One more ${unit.one} is needed for the ${leftover} left over.`,
      zh: text`还剩${leftover}，要${oneMoreZh}，用“进一法”。`,
      equation: math`${quotient} + 1 = ${quotient + 1}`,
    },
    slips: { droppedNeededRemainder: quotient },
  };
}

function roundQuotientDown(
  quotient: number,
  remainder: number,
  { unit, itemUnit, oneMoreZh }: RoundingStory,
): Interpretation {
  const result = toQuantity(quotient, unit);
  const leftover = toQuantity(remainder, itemUnit);
  return {
    result: quotient,
    step: {
      en: text`With only ${leftover} left, there is not enough for another ${unit.one}. That makes ${result}.`,
      zh: text`剩下的${leftover}不够${oneMoreZh}，用“去尾法”，最多是${result}。`,
    },
    slips: {
      countedIncompleteGroup: quotient + 1,
      confusedLeftoverWithGroups: remainder,
    },
  };
}

function keepRemainder(
  quotient: number,
  remainder: number,
  { unit }: DivisionStory,
): Interpretation {
  const result = toQuantity(remainder, unit);
  return {
    result: remainder,
    step: {
      en: text`What is left is the remainder: ${result}.`,
      zh: text`余数就是剩下的数量，还剩${result}。`,
    },
    slips: { confusedLeftoverWithGroups: quotient },
  };
}

function askDivision<Situation extends DivisionStory>(
  random: Random,
  { maxDivisor, maxQuotient }: Params,
  { form, stories, interpret }: DivisionForm<Situation>,
): Problem {
  const story = random.pickOne(
    stories.filter(({ sizeRange }) => sizeRange[0] <= maxDivisor),
  );
  const { unit, sizeRange, describeStory } = story;
  const size = random.pickInteger(
    sizeRange[0],
    Math.min(sizeRange[1], maxDivisor),
  );
  const [quotient, remainder] = [
    random.pickInteger(4, maxQuotient),
    random.pickInteger(Math.ceil(size / 4), size - 1),
  ];
  const total = size * quotient + remainder;
  const { result, step, slips } = interpret(quotient, remainder, story);
  return {
    form,
    prompt: describeStory(total, size),
    diagram: createFirstGroupModel(total / size, size, total),
    answer: createNumberAnswer(result, { unit }),
    hint: {
      en: 'Divide, then think about what the remainder means in this story.',
      zh: '先除一除，再结合实际想一想：余下的部分该怎么办？',
    },
    steps: [
      {
        en: 'Find the quotient and the remainder.',
        zh: '先算出商和余数。',
        equation: math`${total} ÷ ${size} = ${toRemainder(quotient, remainder)}`,
        diagram: {
          type: 'barModel',
          bars: [
            {
              parts: [
                createKnownAmount(size),
                ...createEqualParts(quotient - 1, size),
                { ...createKnownAmount(remainder), color: 'coral' },
              ],
              braces: [{ label: total }],
            },
          ],
        },
      },
      step,
    ],
    slips,
  };
}

export function generateInterpretRemainders(
  random: Random,
  params: Params,
): Problem {
  return random.pickOne([
    () =>
      askDivision(random, params, {
        form: 'roundUp',
        stories: ROUND_UP_STORIES,
        interpret: roundQuotientUp,
      }),
    () =>
      askDivision(random, params, {
        form: 'roundDown',
        stories: ROUND_DOWN_STORIES,
        interpret: roundQuotientDown,
      }),
    () =>
      askDivision(random, params, {
        form: 'leftover',
        stories: REMAINDER_STORIES,
        interpret: keepRemainder,
      }),
  ])();
}
