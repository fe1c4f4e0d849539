import {
  createNumberAnswer,
  createRange,
  defineNoun,
  joinSentences,
  math,
  omitChineseNoun,
  text,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { createKnownAmount, createPartWholeModel } from './barModels';
import { askMissCount } from './penaltyScores';
import { defineCountUnit, PERSON, type Story } from './story';

interface Params {
  maxKindCount: number;
}

interface Kind {
  noun: ReturnType<typeof defineNoun>;
  /** How many of the story's `unit` each one has. */
  rate: number;
}

interface Situation extends Story<
  [lowRate: number, highRate: number, count: number, total: number]
> {
  lesser: Kind;
  greater: Kind;
}

const SITUATIONS: Situation[] = [
  {
    lesser: { noun: defineNoun('chicken', '只', '鸡'), rate: 2 },
    greater: { noun: defineNoun('rabbit', '只', '兔'), rate: 4 },
    unit: defineCountUnit('leg', '只脚'),
    describeStory: (lowRate, highRate, count, total) => ({
      en: text`Chickens have ${lowRate} legs and rabbits have ${highRate}. A pen of both has ${count} heads and ${total} legs.`,
      zh: text`鸡有${lowRate}只脚，兔有${highRate}只脚。笼子里的鸡和兔共有${count}个头、${total}只脚。`,
    }),
  },
  {
    lesser: { noun: defineNoun('bicycle', '辆', '自行车'), rate: 2 },
    greater: { noun: defineNoun('tricycle', '辆', '三轮车'), rate: 3 },
    unit: defineCountUnit('wheel', '个轮子'),
    describeStory: (lowRate, highRate, count, total) => ({
      en: text`Bicycles have ${lowRate} wheels and tricycles have ${highRate}. A shop has a mix of ${count} bicycles and tricycles, with ${total} wheels in all.`,
      zh: text`自行车有${lowRate}个轮子，三轮车有${highRate}个轮子。两种车共${count}辆，有${total}个轮子。`,
    }),
  },
  {
    lesser: { noun: defineNoun('small boat', '条', '小船'), rate: 4 },
    greater: { noun: defineNoun('big boat', '条', '大船'), rate: 6 },
    unit: PERSON,
    describeStory: (lowRate, highRate, count, total) => ({
      en: text`A small boat seats ${lowRate} and a big boat seats ${highRate}. In all, ${count} full boats carry ${total} people.`,
      zh: text`小船坐${lowRate}人，大船坐${highRate}人。一共租了${count}条船，${total}人正好坐满。`,
    }),
  },
  {
    lesser: { noun: defineNoun('beetle', '只', '甲虫'), rate: 6 },
    greater: { noun: defineNoun('spider', '只', '蜘蛛'), rate: 8 },
    unit: defineCountUnit('leg', '条腿'),
    describeStory: (lowRate, highRate, count, total) => ({
      en: text`Beetles have ${lowRate} legs and spiders have ${highRate}. There are ${count} of these bugs on a log, with ${total} legs in all.`,
      zh: text`甲虫有${lowRate}条腿，蜘蛛有${highRate}条腿。甲虫和蜘蛛共${count}只，有${total}条腿。`,
    }),
  },
  {
    lesser: { noun: defineNoun('easy question', '道', '基础题'), rate: 2 },
    greater: { noun: defineNoun('hard question', '道', '挑战题'), rate: 5 },
    unit: defineCountUnit('point', '分'),
    describeStory: (lowRate, highRate, count, total) => ({
      en: text`An easy question earns ${lowRate} points and a hard one earns ${highRate}. A team gets ${count} right and earns ${total} points.`,
      zh: text`答对一道基础题得${lowRate}分，一道挑战题得${highRate}分。某队答对${count}道题，共得${total}分。`,
    }),
  },
  {
    lesser: {
      noun: defineNoun('small box', '个', '小盒', 'small boxes'),
      rate: 4,
    },
    greater: {
      noun: defineNoun('big box', '个', '大盒', 'big boxes'),
      rate: 9,
    },
    unit: defineCountUnit('pear', '个梨'),
    describeStory: (lowRate, highRate, count, total) => ({
      en: text`A small box holds ${lowRate} pears and a big box holds ${highRate}. In all, ${count} full boxes hold ${total} pears.`,
      zh: text`小盒装${lowRate}个梨，大盒装${highRate}个梨。${count}个盒子正好装满${total}个梨。`,
    }),
  },
];

/** The assumption method (假设法): suppose that all are of the lesser kind, then make up the shortfall. */
function explainAssumption(
  { lesser, greater, unit }: Situation,
  count: number,
  greaterCount: number,
): Step[] {
  const rateGap = greater.rate - lesser.rate;
  const assumedTotal = count * lesser.rate;
  const shortfall = greaterCount * rateGap;
  const total = assumedTotal + shortfall;
  return [
    {
      en: text`Suppose all ${count} were ${lesser.noun.other}. That would make ${toQuantity(assumedTotal, unit)}.`,
      zh: text`假设${count}${lesser.noun.measureWord}全是${lesser.noun.zh}，一共就是${toQuantity(assumedTotal, unit)}。`,
      equation: math`${count} × ${lesser.rate} = ${assumedTotal}`,
    },
    {
      en: text`That is ${toQuantity(shortfall, unit)} too few.`,
      zh: text`比实际少了${toQuantity(shortfall, unit)}。`,
      equation: math`${total} - ${assumedTotal} = ${shortfall}`,
      diagram: createPartWholeModel(
        [
          createKnownAmount(assumedTotal),
          { ...createKnownAmount(shortfall), isDashed: true },
        ],
        total,
      ),
    },
    {
      en: text`Swapping one ${lesser.noun.one} for one ${greater.noun.one} adds ${toQuantity(rateGap, unit)}.`,
      zh: text`每把一${lesser.noun.measureWord}${lesser.noun.zh}换成${greater.noun.zh}，就多${toQuantity(rateGap, unit)}。`,
      equation: math`${greater.rate} - ${lesser.rate} = ${rateGap}`,
    },
    {
      en: `The number of swaps is the number of ${greater.noun.other}.`,
      zh: `需要换几次，就有几${greater.noun.measureWord}${greater.noun.zh}。`,
      equation: math`${shortfall} ÷ ${rateGap} = ${greaterCount}`,
    },
  ];
}

export function generateChickensAndRabbits(
  random: Random,
  { maxKindCount }: Params,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.2)) {
    return askMissCount(random);
  }
  const situation = random.pickOne(SITUATIONS);
  const { lesser, greater, describeStory } = situation;
  const [lesserCount, greaterCount] = random.pickMany(
    createRange(2, maxKindCount),
    2,
  );
  const count = lesserCount + greaterCount;
  const total = lesserCount * lesser.rate + greaterCount * greater.rate;
  const asksGreater = level === 'easy' || random.pickBoolean();
  const { noun } = asksGreater ? greater : lesser;
  const askedCount = asksGreater ? greaterCount : lesserCount;
  const lesserQuantity = toQuantity(lesserCount, lesser.noun);
  const greaterQuantity = toQuantity(greaterCount, greater.noun);
  const remainderStep = {
    en: `The rest are ${lesser.noun.other}.`,
    zh: `其余的是${lesser.noun.zh}。`,
    equation: math`${count} - ${greaterCount} = ${lesserCount}`,
  };
  return {
    form: asksGreater ? 'countOfSecondKind' : 'countOfFirstKind',
    prompt: joinSentences([
      describeStory(lesser.rate, greater.rate, count, total),
      {
        en: `How many are ${noun.other}?`,
        zh: `其中${noun.zh}有几${noun.measureWord}？`,
      },
    ]),
    answer: createNumberAnswer(askedCount, { unit: omitChineseNoun(noun) }),
    hint: {
      en: `Suppose they were all ${lesser.noun.other}. How far short would the total be?`,
      zh: `用假设法：如果全是${lesser.noun.zh}，总数会比实际少多少？`,
    },
    steps: [
      ...explainAssumption(situation, count, greaterCount),
      ...(asksGreater ? [] : [remainderStep]),
      {
        en: text`Check with ${lesserQuantity} and ${greaterQuantity}, ${count} in all.`,
        zh: text`检验：${lesserQuantity}和${greaterQuantity}，共${count}${lesser.noun.measureWord}。`,
        equation: math`${lesserCount} × ${lesser.rate} + ${greaterCount} × ${greater.rate} = ${total}`,
      },
    ],
    slips: {
      gaveCountOfOtherKind: count - askedCount,
      stoppedAfterFirstStep: total - count * lesser.rate,
    },
  };
}
