import {
  COUNT_UNITS,
  text,
  UNITS,
  type Expression,
  type Rational,
  type Sentence,
  type Unit,
} from '../../authoring';
import type { AmountRange } from './storyUnits';

export interface FractionChangeSituation {
  unit: Unit;
  range: AmountRange;
  isIncrease: boolean;
  /** The amount compared against, then the other amount. */
  names: [Sentence, Sentence];
  describeStory: (base: Expression, change: Rational) => Sentence;
  resultQuestion: Sentence;
  changeQuestion: Sentence;
}

export const FRACTION_CHANGE_SITUATIONS: FractionChangeSituation[] = [
  {
    unit: COUNT_UNITS.kite,
    range: [24, 96],
    isIncrease: true,
    names: [
      { en: 'Friday', zh: '周五' },
      { en: 'Saturday', zh: '周六' },
    ],
    describeStory: (base, change) => ({
      en: text`A shop sold ${base} on Friday and ${change} more than that on Saturday.`,
      zh: text`商店周五卖出${base}风筝，周六卖出的比周五多${change}。`,
    }),
    resultQuestion: {
      en: 'How many did it sell on Saturday?',
      zh: '周六卖出多少个？',
    },
    changeQuestion: {
      en: 'How many more kites did it sell on Saturday?',
      zh: '周六比周五多卖出多少个？',
    },
  },
  {
    unit: UNITS.centimeter,
    range: [40, 120],
    isIncrease: true,
    names: [
      { en: 'before', zh: '原来' },
      { en: 'now', zh: '现在' },
    ],
    describeStory: (base, change) => ({
      en: text`A sunflower was ${base} tall. Since then it has grown by ${change} of that height.`,
      zh: text`一棵向日葵原来高${base}，现在比原来长高了${change}。`,
    }),
    resultQuestion: { en: 'How tall is it now?', zh: '现在高多少厘米？' },
    changeQuestion: { en: 'How much has it grown?', zh: '长高了多少厘米？' },
  },
  {
    unit: UNITS.kilogram,
    range: [120, 480],
    isIncrease: true,
    names: [
      { en: 'last year', zh: '去年' },
      { en: 'this year', zh: '今年' },
    ],
    describeStory: (base, change) => ({
      en: text`Grandpa picked ${base} of pears last year. This year the crop is ${change} larger.`,
      zh: text`爷爷的果园去年收梨${base}，今年比去年增产${change}。`,
    }),
    resultQuestion: {
      en: "What is this year's crop?",
      zh: '今年收梨多少千克？',
    },
    changeQuestion: { en: 'How much more is that?', zh: '今年增产多少千克？' },
  },
  {
    unit: UNITS.minute,
    range: [24, 72],
    isIncrease: false,
    names: [
      { en: 'bus', zh: '公交车' },
      { en: 'subway', zh: '地铁' },
    ],
    describeStory: (base, change) => ({
      en: text`The bus to the zoo takes ${base}. The subway takes ${change} less time.`,
      zh: text`去动物园坐公交车要${base}，坐地铁的时间比坐公交车少${change}。`,
    }),
    resultQuestion: {
      en: 'How long does the subway take?',
      zh: '坐地铁要多少分钟？',
    },
    changeQuestion: {
      en: 'How much time does it save?',
      zh: '坐地铁能节省多少分钟？',
    },
  },
  {
    unit: UNITS.liter,
    range: [60, 150],
    isIncrease: false,
    names: [
      { en: 'old', zh: '旧' },
      { en: 'new', zh: '新' },
    ],
    describeStory: (base, change) => ({
      en: text`An old washer used ${base} of water a load. A new one cuts that by ${change}.`,
      zh: text`旧洗衣机每次用水${base}，新洗衣机比旧的节水${change}。`,
    }),
    resultQuestion: {
      en: 'How much does the new one use?',
      zh: '新洗衣机每次用水多少升？',
    },
    changeQuestion: {
      en: 'How much is saved on each load?',
      zh: '每次能节水多少升？',
    },
  },
  {
    unit: COUNT_UNITS.visitor,
    range: [200, 600],
    isIncrease: false,
    names: [
      { en: 'Sunday', zh: '周日' },
      { en: 'Tuesday', zh: '周二' },
    ],
    describeStory: (base, change) => ({
      en: text`A museum had ${base} on Sunday. On Tuesday it had ${change} fewer.`,
      zh: text`博物馆周日接待观众${base}，周二接待的比周日少${change}。`,
    }),
    resultQuestion: {
      en: 'How many came on Tuesday?',
      zh: '周二接待观众多少人？',
    },
    changeQuestion: {
      en: 'How many fewer is that?',
      zh: '周二比周日少多少人？',
    },
  },
];
