import {
  text,
  UNITS,
  type Sentence,
  type Unit,
  type Value,
} from '../../authoring';
import { defineCountUnit, type Story } from './story';

export interface RateSituation {
  countUnit: Unit;
  /** The session's money by default. */
  amountUnit?: Unit;
  findRateInstruction: Sentence;
  describeRate: (count: number, amount: Value) => Sentence;
  askAmount: (count: number) => Sentence;
  askCount: (amount: Value) => Sentence;
}

export const RATE_SITUATIONS: RateSituation[] = [
  {
    countUnit: defineCountUnit('notebook', '本'),
    findRateInstruction: {
      en: 'First find the cost of one notebook.',
      zh: '先求一本笔记本多少钱。',
    },
    describeRate: (count, amount) => ({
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
    findRateInstruction: {
      en: 'First find how much he builds in one hour.',
      zh: '先求一小时修多少米。',
    },
    describeRate: (count, amount) => ({
      en: text`In ${count} hours, a farmer builds ${amount} of fence.`,
      zh: text`王叔叔${count}小时修了${amount}篱笆。`,
    }),
    askAmount: count => ({
      en: text`At that rate, how much does he build in ${count} hours?`,
      zh: text`照这样计算，${count}小时能修多少米？`,
    }),
    askCount: amount => ({
      en: text`At that rate, how long does it take to build ${amount}?`,
      zh: text`照这样计算，修${amount}要几小时？`,
    }),
  },
  {
    countUnit: defineCountUnit('hive', '箱'),
    amountUnit: UNITS.kilogram,
    findRateInstruction: {
      en: 'First find how much one hive gives.',
      zh: '先求一箱蜜蜂酿多少千克蜂蜜。',
    },
    describeRate: (count, amount) => ({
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
    findRateInstruction: {
      en: 'First find how much one bucket holds.',
      zh: '先求一个水桶能装多少升水。',
    },
    describeRate: (count, amount) => ({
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

export const REGROUPING_STORIES: Story<
  [size: number, count: number, newSize: number]
>[] = [
  {
    unit: UNITS.day,
    describeStory: (size, count, newSize) => ({
      en: text`Reading ${size} pages a day, I finish a book in ${count} days. How long would it take at ${newSize} pages a day?`,
      zh: text`一本书，每天看${size}页，${count}天看完。如果每天看${newSize}页，几天能看完？`,
    }),
  },
  {
    unit: defineCountUnit('row', '行'),
    describeStory: (size, count, newSize) => ({
      en: text`Students stand ${size} to a row in ${count} rows. If they stand ${newSize} to a row, how many rows are there?`,
      zh: text`同学们排队，每行${size}人，排成${count}行。如果每行${newSize}人，能排几行？`,
    }),
  },
  {
    unit: defineCountUnit('bag', '袋'),
    describeStory: (size, count, newSize) => ({
      en: text`With ${size} oranges in each bag, a grocer fills ${count} bags. How many bags would the same oranges fill with ${newSize} in each?`,
      zh: text`一些橙子，每袋装${size}个，正好装${count}袋。如果每袋装${newSize}个，能装几袋？`,
    }),
  },
  {
    unit: defineCountUnit('trip', '次'),
    describeStory: (size, count, newSize) => ({
      en: text`Carrying ${size} boxes a trip, a cart clears a pile in ${count} trips. How many trips would it take with ${newSize} boxes a trip?`,
      zh: text`一堆货物，每次运${size}箱，${count}次运完。如果每次运${newSize}箱，几次能运完？`,
    }),
  },
];
