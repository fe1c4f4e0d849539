import {
  ANIMALS,
  OBJECTS,
  text,
  type CountableNoun,
  type Sentence,
} from '../../authoring';
import type { ChangeSituation } from './changeSituations';

export interface SmallChangeSituation extends ChangeSituation {
  noun: CountableNoun;
  describeSecondLoss: (count: number) => Sentence;
}

/** For amounts up to 20. */
export const SMALL_CHANGES: SmallChangeSituation[] = [
  {
    noun: ANIMALS.duck,
    describeStart: amount => ({
      en: text`There were ${amount} on the pond.`,
      zh: text`池塘里有${amount}。`,
    }),
    describeGain: count => ({
      en: text`Then ${count} more swam over.`,
      zh: text`又游来${count}只。`,
    }),
    describeLoss: count => ({
      en: text`Then ${count} swam away.`,
      zh: text`游走了${count}只。`,
    }),
    describeSecondLoss: count => ({
      en: text`Later ${count} flew away.`,
      zh: text`又飞走了${count}只。`,
    }),
  },
  {
    noun: OBJECTS.cookie,
    describeStart: amount => ({
      en: text`Dad baked ${amount}.`,
      zh: text`爸爸烤了${amount}。`,
    }),
    describeGain: count => ({
      en: text`Then he baked ${count} more.`,
      zh: text`他又烤了${count}块。`,
    }),
    describeLoss: count => ({
      en: text`We ate ${count} of them.`,
      zh: text`我们吃了${count}块。`,
    }),
    describeSecondLoss: count => ({
      en: text`We gave ${count} away.`,
      zh: text`又送给邻居${count}块。`,
    }),
  },
  {
    noun: OBJECTS.balloon,
    describeStart: amount => ({
      en: text`A clown was holding ${amount}.`,
      zh: text`小丑拿着${amount}。`,
    }),
    describeGain: count => ({
      en: text`He blew up ${count} more.`,
      zh: text`他又吹了${count}个。`,
    }),
    describeLoss: count => ({
      en: text`The wind blew ${count} away.`,
      zh: text`风吹走了${count}个。`,
    }),
    describeSecondLoss: count => ({
      en: text`He gave ${count} away.`,
      zh: text`他又送给小朋友${count}个。`,
    }),
  },
  {
    noun: OBJECTS.car,
    describeStart: amount => ({
      en: text`The parking lot had ${amount}.`,
      zh: text`停车场里有${amount}。`,
    }),
    describeGain: count => ({
      en: text`Then ${count} more drove in.`,
      zh: text`又开来${count}辆。`,
    }),
    describeLoss: count => ({
      en: text`Then ${count} drove off.`,
      zh: text`开走了${count}辆。`,
    }),
    describeSecondLoss: count => ({
      en: text`Later another ${count} drove off.`,
      zh: text`又开走了${count}辆。`,
    }),
  },
  {
    noun: OBJECTS.carrot,
    describeStart: amount => ({
      en: text`A rabbit had ${amount}.`,
      zh: text`小兔有${amount}。`,
    }),
    describeGain: count => ({
      en: text`It pulled up ${count} more.`,
      zh: text`它又拔了${count}根。`,
    }),
    describeLoss: count => ({
      en: text`Its family ate ${count}.`,
      zh: text`它和家人吃了${count}根。`,
    }),
    describeSecondLoss: count => ({
      en: text`It gave ${count} away.`,
      zh: text`又送给小羊${count}根。`,
    }),
  },
  {
    noun: ANIMALS.bird,
    describeStart: amount => ({
      en: text`There were ${amount} in a tree.`,
      zh: text`树上有${amount}。`,
    }),
    describeGain: count => ({
      en: text`Then ${count} more landed.`,
      zh: text`又飞来${count}只。`,
    }),
    describeLoss: count => ({
      en: text`Then ${count} flew away.`,
      zh: text`飞走了${count}只。`,
    }),
    describeSecondLoss: count => ({
      en: text`Later another ${count} flew away.`,
      zh: text`又飞走了${count}只。`,
    }),
  },
  {
    noun: OBJECTS.apple,
    describeStart: amount => ({
      en: text`Grandma had ${amount}.`,
      zh: text`奶奶的篮子里有${amount}。`,
    }),
    describeGain: count => ({
      en: text`She picked ${count} more.`,
      zh: text`她又摘了${count}个。`,
    }),
    describeLoss: count => ({
      en: text`She used ${count} for juice.`,
      zh: text`榨果汁用了${count}个。`,
    }),
    describeSecondLoss: count => ({
      en: text`We ate ${count}.`,
      zh: text`我们又吃了${count}个。`,
    }),
  },
  {
    noun: OBJECTS.boat,
    describeStart: amount => ({
      en: text`There were ${amount} at the dock.`,
      zh: text`码头边停着${amount}。`,
    }),
    describeGain: count => ({
      en: text`Then ${count} more sailed in.`,
      zh: text`又开来${count}条。`,
    }),
    describeLoss: count => ({
      en: text`Then ${count} sailed away.`,
      zh: text`开走了${count}条。`,
    }),
    describeSecondLoss: count => ({
      en: text`Later another ${count} sailed away.`,
      zh: text`又开走了${count}条。`,
    }),
  },
];
