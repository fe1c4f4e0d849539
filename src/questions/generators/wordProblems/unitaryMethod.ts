import type { ModelBar } from '../../../figures/diagrams/common/barModel';
import {
  createNumberAnswer,
  createRange,
  joinSentences,
  math,
  MONEY_UNITS,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
  type Unit,
  type Value,
} from '../../authoring';
import { createEqualParts, showAmount } from './barModels';
import { defineCountUnit, explainGrouping, type Story } from './story';

interface Params {
  maxFactor: number;
}

interface RateSituation {
  countUnit: Unit;
  /** The session's money by default. */
  amountUnit?: Unit;
  tellRate: (count: number, amount: Value) => Sentence;
  askAmount: (count: number) => Sentence;
  askCount: (amount: Value) => Sentence;
}

interface RateData extends Required<RateSituation> {
  rate: number;
  count: number;
  newCount: number;
}

const RATE_SITUATIONS: RateSituation[] = [
  {
    countUnit: defineCountUnit('notebook', '本'),
    tellRate: (count, amount) => ({
      en: text`${count} notebooks cost ${amount}.`,
      zh: text`买${count}本笔记本用了${amount}。`,
    }),
    askAmount: count => ({
      en: text`How much do ${count} of them cost?`,
      zh: text`买${count}本同样的笔记本要多少钱？`,
    }),
    askCount: amount => ({
      en: text`How many can you buy for ${amount}?`,
      zh: text`${amount}可以买几本同样的笔记本？`,
    }),
  },
  {
    countUnit: UNITS.hour,
    amountUnit: UNITS.meter,
    tellRate: (count, amount) => ({
      en: text`In ${count} hours, a crew paves ${amount} of road.`,
      zh: text`工程队${count}小时铺路${amount}。`,
    }),
    askAmount: count => ({
      en: text`At that rate, how much does it pave in ${count} hours?`,
      zh: text`照这样计算，${count}小时能铺多少米？`,
    }),
    askCount: amount => ({
      en: text`At that rate, how long does it take to pave ${amount}?`,
      zh: text`照这样计算，铺${amount}要几小时？`,
    }),
  },
  {
    countUnit: defineCountUnit('hive', '箱'),
    amountUnit: UNITS.kilogram,
    tellRate: (count, amount) => ({
      en: text`${count} beehives give ${amount} of honey.`,
      zh: text`${count}箱蜜蜂酿了${amount}蜂蜜。`,
    }),
    askAmount: count => ({
      en: text`At that rate, how much do ${count} hives give?`,
      zh: text`照这样计算，${count}箱蜜蜂能酿多少千克？`,
    }),
    askCount: amount => ({
      en: text`At that rate, how many hives give ${amount}?`,
      zh: text`照这样计算，酿${amount}蜂蜜要几箱蜜蜂？`,
    }),
  },
  {
    countUnit: defineCountUnit('bucket', '个'),
    amountUnit: UNITS.liter,
    tellRate: (count, amount) => ({
      en: text`${count} matching buckets hold ${amount} of water.`,
      zh: text`${count}个同样的水桶能装${amount}水。`,
    }),
    askAmount: count => ({
      en: text`How much do ${count} such buckets hold?`,
      zh: text`${count}个这样的水桶能装多少升？`,
    }),
    askCount: amount => ({
      en: text`How many such buckets hold ${amount}?`,
      zh: text`装${amount}水要几个这样的水桶？`,
    }),
  },
];
const REGROUPING_STORIES: Story<
  [size: number, count: number, newSize: number]
>[] = [
  {
    unit: UNITS.day,
    tell: (size, count, newSize) => ({
      en: text`Reading ${size} pages a day, I finish a book in ${count} days. How long would it take at ${newSize} pages a day?`,
      zh: text`一本书，每天看${size}页，${count}天看完。如果每天看${newSize}页，几天能看完？`,
    }),
  },
  {
    unit: defineCountUnit('row', '行'),
    tell: (size, count, newSize) => ({
      en: text`Dancers stand ${size} to a row in ${count} rows. If they stand ${newSize} to a row, how many rows are there?`,
      zh: text`同学们排队，每行${size}人，排成${count}行。如果每行${newSize}人，能排几行？`,
    }),
  },
  {
    unit: defineCountUnit('bag', '袋'),
    tell: (size, count, newSize) => ({
      en: text`With ${size} oranges in each bag, a grocer fills ${count} bags. How many bags would the same oranges fill with ${newSize} in each?`,
      zh: text`一些橙子，每袋装${size}个，正好装${count}袋。如果每袋装${newSize}个，能装几袋？`,
    }),
  },
  {
    unit: defineCountUnit('trip', '次'),
    tell: (size, count, newSize) => ({
      en: text`Carrying ${size} boxes a trip, a cart clears a pile in ${count} trips. How many trips would it take with ${newSize} boxes a trip?`,
      zh: text`一堆货物，每次运${size}箱，${count}次运完。如果每次运${newSize}箱，几次能运完？`,
    }),
  },
];
const RATE_HINT = {
  en: 'First find the amount for just one.',
  zh: '先求出一份是多少。',
};

function createKnownBar({ rate, count }: RateData): ModelBar {
  return {
    parts: createEqualParts(count, rate),
    braces: [{ label: rate * count }],
  };
}

function explainRate({ rate, count, countUnit }: RateData): Step {
  return {
    en: `Find the amount for one ${countUnit.one}.`,
    zh: `先求每${countUnit.zh}是多少。`,
    equation: math`${rate * count} ÷ ${count} = ${rate}`,
  };
}

function askNewAmount(data: RateData): Problem {
  const { rate, count, newCount, countUnit, amountUnit, tellRate, askAmount } =
    data;
  const target = toQuantity(newCount, countUnit);
  return {
    form: 'amountForCount',
    prompt: joinSentences([
      tellRate(count, toQuantity(rate * count, amountUnit)),
      askAmount(newCount),
    ]),
    diagram: {
      type: 'barModel',
      bars: [
        createKnownBar(data),
        {
          parts: createEqualParts(newCount, rate),
          braces: [{ label: math`?`, isBelow: true }],
        },
      ],
    },
    answer: createNumberAnswer(rate * newCount, { unit: amountUnit }),
    hint: RATE_HINT,
    steps: [
      explainRate(data),
      {
        en: text`Multiply to find the amount for ${target}.`,
        zh: text`再求${target}是多少。`,
        equation: math`${rate} × ${newCount} = ${rate * newCount}`,
      },
    ],
    slips: {
      stoppedAfterFirstStep: rate,
      multipliedTheWholeAmount: rate * count * newCount,
    },
  };
}

function askNewCount(data: RateData): Problem {
  const { rate, count, newCount, countUnit, amountUnit, tellRate, askCount } =
    data;
  const amount = rate * newCount;
  return {
    form: 'countForAmount',
    prompt: joinSentences([
      tellRate(count, toQuantity(rate * count, amountUnit)),
      askCount(toQuantity(amount, amountUnit)),
    ]),
    diagram: {
      type: 'barModel',
      bars: [createKnownBar(data), { parts: [showAmount(amount)] }],
    },
    answer: createNumberAnswer(newCount, { unit: countUnit, form: 'integer' }),
    hint: RATE_HINT,
    steps: [explainRate(data), explainGrouping(amount, rate)],
    slips: { stoppedAfterFirstStep: rate },
  };
}

function askRegrouping(random: Random, { maxFactor }: Params): Problem {
  const [size, count, newSize] = random.pickWhere(
    () => random.pickMany(createRange(2, maxFactor), 3),
    ([first, second, divisor]) =>
      (first * second) % divisor === 0 &&
      first * second <= 12 * divisor &&
      first * second > divisor,
  );
  const total = size * count;
  const { unit, tell } = random.pickOne(REGROUPING_STORIES);
  return {
    form: 'regroupTotal',
    prompt: tell(size, count, newSize),
    diagram: {
      type: 'barModel',
      bars: [
        { parts: [showAmount(size), ...createEqualParts(count - 1, size)] },
        {
          parts: [
            showAmount(newSize),
            { size: total - newSize, isDashed: true },
          ],
        },
      ],
    },
    answer: createNumberAnswer(total / newSize, { unit, form: 'integer' }),
    hint: {
      en: 'The total does not change. Find it first.',
      zh: '总数不变，先求出总数。',
    },
    steps: [
      {
        en: 'Find the total.',
        zh: '先求总数。',
        equation: math`${size} × ${count} = ${total}`,
      },
      explainGrouping(total, newSize),
    ],
    slips: { stoppedAfterFirstStep: total },
  };
}

export function generateUnitaryMethod(
  random: Random,
  params: Params,
  { level, currency }: GeneratorContext,
): Problem {
  if (random.pickBoolean(0.35)) {
    return askRegrouping(random, params);
  }
  const [count, newCount] = random.pickMany(
    createRange(2, params.maxFactor),
    2,
  );
  const data = {
    amountUnit: MONEY_UNITS[currency][0],
    ...random.pickOne(RATE_SITUATIONS),
    rate: random.pickInteger(3, params.maxFactor),
    count,
    newCount,
  };
  return level === 'full' && random.pickBoolean()
    ? askNewCount(data)
    : askNewAmount(data);
}
