import {
  ANIMALS,
  defineNoun,
  joinSentences,
  OBJECTS,
  text,
  toWord,
  type CountableNoun,
  type Sentence,
  type Value,
} from '../../authoring';

/** An amount that grows or shrinks. */
export interface ChangeSituation<Noun = ReturnType<typeof defineNoun>> {
  noun: Noun;
  /** `amount` includes the noun: "5 ducks" or "some ducks". */
  tellStart: (amount: Value) => Sentence;
  tellGain: (count: number) => Sentence;
  tellLoss: (count: number) => Sentence;
}

/** For amounts up to 20. */
export const SMALL_CHANGES: ChangeSituation<CountableNoun>[] = [
  {
    noun: ANIMALS.duck,
    tellStart: amount => ({
      en: text`There were ${amount} on the pond.`,
      zh: text`池塘里有${amount}。`,
    }),
    tellGain: count => ({
      en: text`Then ${count} more swam over.`,
      zh: text`又游来${count}只。`,
    }),
    tellLoss: count => ({
      en: text`Then ${count} swam away.`,
      zh: text`游走了${count}只。`,
    }),
  },
  {
    noun: OBJECTS.cookie,
    tellStart: amount => ({
      en: text`Dad baked ${amount}.`,
      zh: text`爸爸烤了${amount}。`,
    }),
    tellGain: count => ({
      en: text`Then he baked ${count} more.`,
      zh: text`他又烤了${count}块。`,
    }),
    tellLoss: count => ({
      en: text`We ate ${count} of them.`,
      zh: text`我们吃了${count}块。`,
    }),
  },
  {
    noun: OBJECTS.balloon,
    tellStart: amount => ({
      en: text`A clown was holding ${amount}.`,
      zh: text`小丑拿着${amount}。`,
    }),
    tellGain: count => ({
      en: text`He blew up ${count} more.`,
      zh: text`他又吹了${count}个。`,
    }),
    tellLoss: count => ({
      en: text`The wind blew ${count} away.`,
      zh: text`风吹走了${count}个。`,
    }),
  },
  {
    noun: OBJECTS.car,
    tellStart: amount => ({
      en: text`The parking lot had ${amount}.`,
      zh: text`停车场里有${amount}。`,
    }),
    tellGain: count => ({
      en: text`Then ${count} more drove in.`,
      zh: text`又开来${count}辆。`,
    }),
    tellLoss: count => ({
      en: text`Then ${count} drove off.`,
      zh: text`开走了${count}辆。`,
    }),
  },
  {
    noun: OBJECTS.carrot,
    tellStart: amount => ({
      en: text`A rabbit had ${amount}.`,
      zh: text`小兔有${amount}。`,
    }),
    tellGain: count => ({
      en: text`It pulled up ${count} more.`,
      zh: text`它又拔了${count}根。`,
    }),
    tellLoss: count => ({
      en: text`Its family ate ${count}.`,
      zh: text`它和家人吃了${count}根。`,
    }),
  },
  {
    noun: ANIMALS.bird,
    tellStart: amount => ({
      en: text`There were ${amount} in a tree.`,
      zh: text`树上有${amount}。`,
    }),
    tellGain: count => ({
      en: text`Then ${count} more landed.`,
      zh: text`又飞来${count}只。`,
    }),
    tellLoss: count => ({
      en: text`Then ${count} flew away.`,
      zh: text`飞走了${count}只。`,
    }),
  },
  {
    noun: OBJECTS.apple,
    tellStart: amount => ({
      en: text`Grandma had ${amount}.`,
      zh: text`奶奶的篮子里有${amount}。`,
    }),
    tellGain: count => ({
      en: text`She picked ${count} more.`,
      zh: text`她又摘了${count}个。`,
    }),
    tellLoss: count => ({
      en: text`She used ${count} for juice.`,
      zh: text`榨果汁用了${count}个。`,
    }),
  },
  {
    noun: OBJECTS.boat,
    tellStart: amount => ({
      en: text`There were ${amount} at the dock.`,
      zh: text`码头边停着${amount}。`,
    }),
    tellGain: count => ({
      en: text`Then ${count} more sailed in.`,
      zh: text`又开来${count}条。`,
    }),
    tellLoss: count => ({
      en: text`Then ${count} sailed away.`,
      zh: text`开走了${count}条。`,
    }),
  },
];

/** For amounts up to 100. */
export const LARGE_CHANGES: ChangeSituation[] = [
  {
    noun: defineNoun('rider', '名', '乘客'),
    tellStart: amount => ({
      en: text`A subway car had ${amount}.`,
      zh: text`一节地铁车厢里有${amount}。`,
    }),
    tellGain: count => ({
      en: text`Then ${count} got on.`,
      zh: text`有${count}名上车。`,
    }),
    tellLoss: count => ({
      en: text`Then ${count} got off.`,
      zh: text`有${count}名下车。`,
    }),
  },
  {
    noun: defineNoun('book', '本', '书'),
    tellStart: amount => ({
      en: text`The class shelf held ${amount}.`,
      zh: text`图书角有${amount}。`,
    }),
    tellGain: count => ({
      en: text`The teacher added ${count}.`,
      zh: text`老师又放上${count}本。`,
    }),
    tellLoss: count => ({
      en: text`Students borrowed ${count}.`,
      zh: text`同学们借走${count}本。`,
    }),
  },
  {
    noun: defineNoun('bun', '个', '包子'),
    tellStart: amount => ({
      en: text`A shop had ${amount} ready.`,
      zh: text`早餐店蒸好了${amount}。`,
    }),
    tellGain: count => ({
      en: text`The cook steamed ${count} more.`,
      zh: text`师傅又蒸了${count}个。`,
    }),
    tellLoss: count => ({
      en: text`Customers bought ${count}.`,
      zh: text`卖出${count}个。`,
    }),
  },
  {
    noun: defineNoun('sticker', '张', '贴纸'),
    tellStart: amount => ({
      en: text`An album held ${amount}.`,
      zh: text`贴纸册里有${amount}。`,
    }),
    tellGain: count => ({
      en: text`My sister put in ${count} more.`,
      zh: text`姐姐又贴上${count}张。`,
    }),
    tellLoss: count => ({
      en: text`I took out ${count}.`,
      zh: text`我取走${count}张。`,
    }),
  },
  {
    noun: defineNoun('sheep', '只', '羊', 'sheep'),
    tellStart: amount => ({
      en: text`There were ${amount} on a hill.`,
      zh: text`山坡上有${amount}。`,
    }),
    tellGain: count => ({
      en: text`Another ${count} joined them.`,
      zh: text`又跑来${count}只。`,
    }),
    tellLoss: count => ({
      en: text`A farmer led ${count} home.`,
      zh: text`牧民赶回家${count}只。`,
    }),
  },
  {
    noun: defineNoun('parcel', '个', '包裹'),
    tellStart: amount => ({
      en: text`A mail room held ${amount}.`,
      zh: text`快递站有${amount}。`,
    }),
    tellGain: count => ({
      en: text`A van brought ${count} more.`,
      zh: text`货车又送来${count}个。`,
    }),
    tellLoss: count => ({
      en: text`People picked up ${count}.`,
      zh: text`被取走${count}个。`,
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

export function tellUnknownStart(
  { noun, tellStart }: ChangeSituation,
  changes: Sentence[],
  endCount: number,
): Sentence {
  return joinSentences([
    tellStart(toWord({ en: `some ${noun.other}`, zh: `一些${noun.zh}` })),
    ...changes,
    {
      en: text`Now there are ${endCount}. How many were there at first?`,
      zh: text`现在有${endCount}${noun.measureWord}。原来有多少${noun.measureWord}？`,
    },
  ]);
}
