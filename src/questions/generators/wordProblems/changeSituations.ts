import {
  defineNoun,
  joinSentences,
  STORY_NOUNS,
  text,
  toWord,
  type Sentence,
  type Value,
} from '../../authoring';

/** An amount that grows or shrinks. */
export interface ChangeSituation {
  noun: ReturnType<typeof defineNoun>;
  /** `amount` includes the noun: "5 ducks" or "some ducks". */
  describeStart: (amount: Value) => Sentence;
  describeGain: (count: number) => Sentence;
  describeLoss: (count: number) => Sentence;
}

/** For amounts up to 100. */
export const LARGE_CHANGES: ChangeSituation[] = [
  {
    noun: defineNoun('rider', '名', '乘客'),
    describeStart: amount => ({
      en: text`A subway car had ${amount}.`,
      zh: text`一节地铁车厢里有${amount}。`,
    }),
    describeGain: count => ({
      en: text`Then ${count} got on.`,
      zh: text`上来了${count}名。`,
    }),
    describeLoss: count => ({
      en: text`Then ${count} got off.`,
      zh: text`下去了${count}名。`,
    }),
  },
  {
    noun: STORY_NOUNS.book,
    describeStart: amount => ({
      en: text`The class shelf held ${amount}.`,
      zh: text`图书角有${amount}。`,
    }),
    describeGain: count => ({
      en: text`The teacher added ${count}.`,
      zh: text`老师又放上${count}本。`,
    }),
    describeLoss: count => ({
      en: text`Students borrowed ${count}.`,
      zh: text`同学们借走${count}本。`,
    }),
  },
  {
    noun: defineNoun('bun', '个', '包子'),
    describeStart: amount => ({
      en: text`A shop had ${amount} ready.`,
      zh: text`早餐店蒸好了${amount}。`,
    }),
    describeGain: count => ({
      en: text`The cook steamed ${count} more.`,
      zh: text`师傅又蒸了${count}个。`,
    }),
    describeLoss: count => ({
      en: text`Customers bought ${count}.`,
      zh: text`卖出${count}个。`,
    }),
  },
  {
    noun: STORY_NOUNS.sticker,
    describeStart: amount => ({
      en: text`An album held ${amount}.`,
      zh: text`贴纸册里有${amount}。`,
    }),
    describeGain: count => ({
      en: text`My sister put in ${count} more.`,
      zh: text`姐姐又贴上${count}张。`,
    }),
    describeLoss: count => ({
      en: text`I took out ${count}.`,
      zh: text`我取走${count}张。`,
    }),
  },
  {
    noun: defineNoun('sheep', '只', '羊', 'sheep'),
    describeStart: amount => ({
      en: text`There were ${amount} on a hill.`,
      zh: text`山坡上有${amount}。`,
    }),
    describeGain: count => ({
      en: text`Another ${count} joined them.`,
      zh: text`又跑来${count}只。`,
    }),
    describeLoss: count => ({
      en: text`A farmer led ${count} home.`,
      zh: text`牧民赶走了${count}只。`,
    }),
  },
  {
    noun: defineNoun('package', '个', '包裹'),
    describeStart: amount => ({
      en: text`A mail room held ${amount}.`,
      zh: text`快递站有${amount}。`,
    }),
    describeGain: count => ({
      en: text`A van brought ${count} more.`,
      zh: text`货车又送来${count}个。`,
    }),
    describeLoss: count => ({
      en: text`People picked up ${count}.`,
      zh: text`大家取走了${count}个。`,
    }),
  },
];

export function createCurrentCountQuestion({
  other,
  measureWord,
  zh,
}: ChangeSituation['noun']): Sentence {
  return {
    en: `How many ${other} are there now?`,
    zh: `现在有多少${measureWord}${zh}？`,
  };
}

export function describeUnknownStart(
  { noun, describeStart }: ChangeSituation,
  changes: Sentence[],
  endCount: number,
): Sentence {
  return joinSentences([
    describeStart(toWord({ en: `some ${noun.other}`, zh: `一些${noun.zh}` })),
    ...changes,
    {
      en: text`Now there are ${endCount}. How many were there at first?`,
      zh: text`现在有${endCount}${noun.measureWord}。原来有多少${noun.measureWord}？`,
    },
  ]);
}
