import {
  COUNT_UNITS,
  text,
  UNITS,
  type Expression,
  type Sentence,
  type Unit,
  type Value,
} from '../../authoring';
import type { AmountRange } from './storyUnits';

export interface UnknownWholeSituation {
  unit: Unit;
  range: AmountRange;
  describePart: (share: Value, part: Expression) => Sentence;
  describeRemainder: (share: Value, remainder: Expression) => Sentence;
  question: Sentence;
}

export const UNKNOWN_WHOLE_SITUATIONS: UnknownWholeSituation[] = [
  {
    unit: COUNT_UNITS.page,
    range: [80, 240],
    describePart: (share, part) => ({
      en: text`Anna has read ${part}, which is ${share} of her book.`,
      zh: text`安安看了${part}，正好是全书的${share}。`,
    }),
    describeRemainder: (share, remainder) => ({
      en: text`Anna has read ${share} of her book and has ${remainder} to go.`,
      zh: text`安安看了一本书的${share}，还剩${remainder}没看。`,
    }),
    question: {
      en: 'How many pages does the book have?',
      zh: '这本书一共有多少页？',
    },
  },
  {
    unit: UNITS.kilometer,
    range: [100, 480],
    describePart: (share, part) => ({
      en: text`After ${part}, a truck has covered ${share} of its route.`,
      zh: text`一辆货车行驶了${part}，是全程的${share}。`,
    }),
    describeRemainder: (share, remainder) => ({
      en: text`A truck has covered ${share} of its route and is ${remainder} from the end.`,
      zh: text`一辆货车行驶了全程的${share}，离终点还有${remainder}。`,
    }),
    question: { en: 'How long is the route?', zh: '全程是多少千米？' },
  },
  {
    unit: UNITS.liter,
    range: [40, 160],
    describePart: (share, part) => ({
      en: text`Pouring ${part} into an empty fish tank fills ${share} of it.`,
      zh: text`往空鱼缸里倒入${part}水，正好占鱼缸容积的${share}。`,
    }),
    describeRemainder: (share, remainder) => ({
      en: text`A fish tank is ${share} full. Another ${remainder} would fill it.`,
      zh: text`鱼缸里的水占容积的${share}，再倒入${remainder}正好装满。`,
    }),
    question: {
      en: 'How much does the full tank hold?',
      zh: '鱼缸的容积是多少升？',
    },
  },
  {
    unit: COUNT_UNITS.seat,
    range: [120, 400],
    describePart: (share, part) => ({
      en: text`A theater has sold ${part}, or ${share} of all its seats.`,
      zh: text`剧场已订出${part}座位，占全部座位的${share}。`,
    }),
    describeRemainder: (share, remainder) => ({
      en: text`In a theater, ${share} of the seats are taken and ${remainder} are empty.`,
      zh: text`剧场里${share}的座位坐了人，还有${remainder}空座位。`,
    }),
    question: {
      en: 'How many seats are there in all?',
      zh: '剧场一共有多少个座位？',
    },
  },
  {
    unit: UNITS.kilogram,
    range: [40, 200],
    describePart: (share, part) => ({
      en: text`A school kitchen cooked ${part} of rice. That was ${share} of what it bought.`,
      zh: text`食堂买来一批大米，吃了${part}，占这批大米的${share}。`,
    }),
    describeRemainder: (share, remainder) => ({
      en: text`A school kitchen cooked ${share} of the rice it bought, leaving ${remainder}.`,
      zh: text`食堂买来一批大米，吃了${share}，还剩${remainder}。`,
    }),
    question: { en: 'How much rice did it buy?', zh: '这批大米有多少千克？' },
  },
  {
    unit: COUNT_UNITS.piece,
    range: [100, 500],
    describePart: (share, part) => ({
      en: text`With ${part} in place, ${share} of a jigsaw puzzle is done.`,
      zh: text`一幅拼图已经拼好${part}，完成了${share}。`,
    }),
    describeRemainder: (share, remainder) => ({
      en: text`A jigsaw puzzle is ${share} done, with ${remainder} still in the box.`,
      zh: text`一幅拼图完成了${share}，还有${remainder}没拼。`,
    }),
    question: {
      en: 'How many pieces does it have in all?',
      zh: '这幅拼图一共有多少块？',
    },
  },
];
