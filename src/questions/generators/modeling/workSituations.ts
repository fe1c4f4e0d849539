import {
  defineNoun,
  text,
  UNITS,
  type Expression,
  type Sentence,
  type Unit,
} from '../../authoring';
import type { AmountRange } from './storyUnits';

export interface WorkSituation {
  unit: Unit;
  /** The believable times for one worker alone. */
  range: AmountRange;
  describeFirst: (time: Expression) => Sentence;
  describeSecond: (time: Expression) => Sentence;
  describeTogether: (time: Expression) => Sentence;
  describeHeadStart: (time: Expression) => Sentence;
  togetherQuestion: Sentence;
  remainingQuestion: Sentence;
  secondQuestion: Sentence;
}

export const WORK_SITUATIONS: WorkSituation[] = [
  {
    unit: UNITS.day,
    range: [8, 45],
    describeFirst: time => ({
      en: text`One crew can pave a road in ${time}.`,
      zh: text`修一条路，甲队单独修要${time}。`,
    }),
    describeSecond: time => ({
      en: text`A second crew would need ${time}.`,
      zh: text`乙队单独修要${time}。`,
    }),
    describeTogether: time => ({
      en: text`With a second crew, it takes only ${time}.`,
      zh: text`甲、乙两队合修只要${time}。`,
    }),
    describeHeadStart: time => ({
      en: text`The first works alone for ${time}, and then both work.`,
      zh: text`甲队先修${time}，剩下的两队合修。`,
    }),
    togetherQuestion: {
      en: 'How long do they take together?',
      zh: '两队合修，多少天能修完？',
    },
    remainingQuestion: {
      en: 'How many more days do they need?',
      zh: '还要多少天才能修完？',
    },
    secondQuestion: {
      en: 'How long would the second crew take alone?',
      zh: '乙队单独修要多少天？',
    },
  },
  {
    unit: UNITS.hour,
    range: [3, 24],
    describeFirst: time => ({
      en: text`A wide pipe fills an empty pool in ${time}.`,
      zh: text`一个空水池，只开粗水管，${time}可以注满。`,
    }),
    describeSecond: time => ({
      en: text`A narrow pipe fills it in ${time}.`,
      zh: text`只开细水管，${time}可以注满。`,
    }),
    describeTogether: time => ({
      en: text`With a narrow pipe open too, it fills in ${time}.`,
      zh: text`粗、细两管同时开，${time}可以注满。`,
    }),
    describeHeadStart: time => ({
      en: text`The wide pipe runs for ${time} before the narrow one is opened too.`,
      zh: text`先开粗水管${time}，再两管同时开。`,
    }),
    togetherQuestion: {
      en: 'How long does it take with both open?',
      zh: '两管同时开，多少小时可以注满？',
    },
    remainingQuestion: {
      en: 'How many more hours does it take to fill the pool?',
      zh: '还要多少小时才能注满？',
    },
    secondQuestion: {
      en: 'How long would the narrow pipe take alone?',
      zh: '只开细水管，多少小时可以注满？',
    },
  },
  {
    unit: UNITS.minute,
    range: [6, 36],
    describeFirst: time => ({
      en: text`A new printer prints a stack of flyers in ${time}.`,
      zh: text`打印一批资料，新打印机要${time}。`,
    }),
    describeSecond: time => ({
      en: text`The old one takes ${time}.`,
      zh: text`旧打印机要${time}。`,
    }),
    describeTogether: time => ({
      en: text`Sharing the job with the old one takes ${time}.`,
      zh: text`新、旧两台同时打印要${time}。`,
    }),
    describeHeadStart: time => ({
      en: text`The new one prints for ${time}, and then the old one joins in.`,
      zh: text`新打印机先打印${time}，再两台同时打印。`,
    }),
    togetherQuestion: {
      en: 'How long does it take if they share the job?',
      zh: '两台同时打印，要多少分钟？',
    },
    remainingQuestion: {
      en: 'How many more minutes do they need?',
      zh: '还要多少分钟才能打印完？',
    },
    secondQuestion: {
      en: 'How long would the old one take alone?',
      zh: '只用旧打印机要多少分钟？',
    },
  },
  {
    unit: UNITS.minute,
    range: [20, 90],
    describeFirst: time => ({
      en: text`Grandma can wrap all the dumplings for dinner in ${time}.`,
      zh: text`包晚饭的饺子，奶奶一个人包要${time}。`,
    }),
    describeSecond: time => ({
      en: text`Dad would take ${time}.`,
      zh: text`爸爸一个人包要${time}。`,
    }),
    describeTogether: time => ({
      en: text`When Dad helps, they finish in ${time}.`,
      zh: text`和爸爸一起包只要${time}。`,
    }),
    describeHeadStart: time => ({
      en: text`Grandma starts, and after ${time} Dad joins her.`,
      zh: text`奶奶先包了${time}，爸爸再来一起包。`,
    }),
    togetherQuestion: {
      en: 'How long do they take together?',
      zh: '两人一起包，要多少分钟？',
    },
    remainingQuestion: {
      en: 'How many more minutes do they need?',
      zh: '还要多少分钟才能包完？',
    },
    secondQuestion: {
      en: 'How long would Dad take alone?',
      zh: '爸爸一个人包要多少分钟？',
    },
  },
  {
    unit: defineNoun('trip', '次', ''),
    range: [3, 24],
    describeFirst: time => ({
      en: text`A big truck can move a pile of sand in ${time}.`,
      zh: text`运一堆沙子，只用大卡车要运${time}。`,
    }),
    describeSecond: time => ({
      en: text`A small truck needs ${time}.`,
      zh: text`只用小卡车要运${time}。`,
    }),
    describeTogether: time => ({
      en: text`If a small truck goes too, they need ${time} each.`,
      zh: text`大、小两辆卡车一起运，各运${time}正好运完。`,
    }),
    describeHeadStart: time => ({
      en: text`The big truck makes ${time} alone, and then they go together.`,
      zh: text`大卡车先运${time}，剩下的两辆车一起运。`,
    }),
    togetherQuestion: {
      en: 'If they go together, how many trips does each make?',
      zh: '两辆车一起运，各运多少次能运完？',
    },
    remainingQuestion: {
      en: 'How many more trips does each truck make?',
      zh: '还要各运多少次才能运完？',
    },
    secondQuestion: {
      en: 'How many trips would the small truck need alone?',
      zh: '只用小卡车要运多少次？',
    },
  },
  {
    unit: UNITS.day,
    range: [10, 60],
    describeFirst: time => ({
      en: text`A stack of hay would feed the horse for ${time}.`,
      zh: text`一堆草料，只喂马可以吃${time}。`,
    }),
    describeSecond: time => ({
      en: text`It would feed the donkey for ${time}.`,
      zh: text`只喂驴可以吃${time}。`,
    }),
    describeTogether: time => ({
      en: text`It would feed the horse and the donkey for ${time}.`,
      zh: text`马和驴一起吃，可以吃${time}。`,
    }),
    describeHeadStart: time => ({
      en: text`The horse eats from it for ${time}, and then they share the rest.`,
      zh: text`马先吃了${time}，剩下的草料由马和驴一起吃。`,
    }),
    togetherQuestion: {
      en: 'How long will it feed both?',
      zh: '马和驴一起吃，可以吃多少天？',
    },
    remainingQuestion: {
      en: 'How many more days does the hay last?',
      zh: '还可以吃多少天？',
    },
    secondQuestion: {
      en: 'How long would it feed just the donkey?',
      zh: '只喂驴可以吃多少天？',
    },
  },
];
