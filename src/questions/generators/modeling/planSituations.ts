import {
  defineNoun,
  text,
  UNITS,
  type Bilingual,
  type Expression,
  type Sentence,
  type Unit,
} from '../../authoring';
import type { AmountRange } from './storyUnits';

/** Amounts are in dollars. Yuan amounts are `yuanScale` times as large. */
export interface PlanSituation {
  unit: Unit;
  rates: AmountRange;
  breakEvenCounts: number[];
  yuanScale: number;
  /** The plan with a fixed fee, then the plan without. */
  names: [Bilingual, Bilingual];
  /** The Chinese verb that takes the amount, as 租 in 租5天. */
  verbZh: string;
  /** What the amount measures, for the Chinese title of a graph's axis. */
  amountNameZh: string;
  /** Introduces the plan without a fee when a graph gives its price. */
  graphCaption: Sentence;
  describeFeePlan: (fee: Expression, rate: Expression) => Sentence;
  describeFlatPlan: (rate: Expression) => Sentence;
}

export const PLAN_SITUATIONS: PlanSituation[] = [
  {
    unit: defineNoun('visit', '次', ''),
    rates: [2, 8],
    breakEvenCounts: [8, 10, 12, 15, 20],
    yuanScale: 5,
    names: [
      { en: 'the membership', zh: '办会员卡' },
      { en: 'paying per visit', zh: '不办卡' },
    ],
    verbZh: '游泳',
    amountNameZh: '次数',
    graphCaption: {
      en: 'The graph shows the cost without it.',
      zh: '不办卡的费用如图。',
    },
    describeFeePlan: (fee, rate) => ({
      en: text`A pool membership costs ${fee}, plus ${rate} a visit.`,
      zh: text`游泳馆办会员卡要${fee}，每次再付${rate}。`,
    }),
    describeFlatPlan: rate => ({
      en: text`Without it, each visit is ${rate}.`,
      zh: text`不办卡每次${rate}。`,
    }),
  },
  {
    unit: defineNoun('shirt', '件', ''),
    rates: [6, 12],
    breakEvenCounts: [10, 15, 20, 25, 30],
    yuanScale: 5,
    names: [
      { en: 'the factory', zh: '找工厂' },
      { en: 'the shop', zh: '找网店' },
    ],
    verbZh: '定制',
    amountNameZh: '数量',
    graphCaption: {
      en: 'The graph shows what a shop charges.',
      zh: '网店的收费如图。',
    },
    describeFeePlan: (fee, rate) => ({
      en: text`A factory prints team shirts for ${fee} in setup costs, plus ${rate} each.`,
      zh: text`定制班服，工厂收制版费${fee}，每件另收${rate}。`,
    }),
    describeFlatPlan: rate => ({
      en: text`A shop charges ${rate} a shirt and nothing else.`,
      zh: text`网店不收制版费，每件${rate}。`,
    }),
  },
  {
    unit: UNITS.day,
    rates: [5, 12],
    breakEvenCounts: [5, 6, 7, 8, 10],
    yuanScale: 4,
    names: [
      { en: 'the shop', zh: '向车行租' },
      { en: 'the hotel', zh: '向酒店租' },
    ],
    verbZh: '租',
    amountNameZh: '时间',
    graphCaption: {
      en: 'The graph shows what a hotel charges.',
      zh: '向酒店租的费用如图。',
    },
    describeFeePlan: (fee, rate) => ({
      en: text`A shop rents out bikes for a fee of ${fee}, plus ${rate} a day.`,
      zh: text`租自行车，车行收服务费${fee}，每天另收${rate}。`,
    }),
    describeFlatPlan: rate => ({
      en: text`A hotel charges just ${rate} a day.`,
      zh: text`酒店每天收${rate}，没有其他费用。`,
    }),
  },
  {
    unit: UNITS.kilogram,
    rates: [3, 7],
    breakEvenCounts: [5, 6, 8, 10],
    yuanScale: 3,
    names: [
      { en: 'the orchard', zh: '从果园买' },
      { en: 'the market', zh: '在市场买' },
    ],
    verbZh: '买',
    amountNameZh: '质量',
    graphCaption: {
      en: 'The graph shows what a market charges.',
      zh: '在市场买的费用如图。',
    },
    describeFeePlan: (fee, rate) => ({
      en: text`An orchard charges ${fee} to deliver, plus ${rate} a kilogram for peaches.`,
      zh: text`从果园买桃，运费${fee}，桃每千克${rate}。`,
    }),
    describeFlatPlan: rate => ({
      en: text`The market sells them at ${rate} a kilogram.`,
      zh: text`市场上每千克${rate}，不用运费。`,
    }),
  },
  {
    unit: UNITS.kilometer,
    rates: [2, 6],
    breakEvenCounts: [15, 20, 25, 30, 40],
    yuanScale: 3,
    names: [
      { en: 'the van', zh: '租货车' },
      { en: 'the courier', zh: '用快运' },
    ],
    verbZh: '运',
    amountNameZh: '路程',
    graphCaption: {
      en: 'The graph shows what a courier charges.',
      zh: '快运的收费如图。',
    },
    describeFeePlan: (fee, rate) => ({
      en: text`Moving a sofa by van costs ${fee}, plus ${rate} a kilometer.`,
      zh: text`运一套沙发，租货车要付出车费${fee}，每千米另付${rate}。`,
    }),
    describeFlatPlan: rate => ({
      en: text`A courier charges only by distance, at ${rate} a kilometer.`,
      zh: text`快运只按路程收费，每千米${rate}。`,
    }),
  },
  {
    unit: UNITS.month,
    rates: [8, 15],
    breakEvenCounts: [12, 15, 18, 20, 24, 30],
    yuanScale: 5,
    names: [
      { en: 'buying', zh: '购买' },
      { en: 'renting', zh: '租用' },
    ],
    verbZh: '使用',
    amountNameZh: '时间',
    graphCaption: {
      en: 'The graph shows the full cost of renting.',
      zh: '租用的总费用如图。',
    },
    describeFeePlan: (fee, rate) => ({
      en: text`Buying a water filter costs ${fee}, plus ${rate} a month for cartridges.`,
      zh: text`购买一台净水器要${fee}，每月滤芯费${rate}。`,
    }),
    describeFlatPlan: rate => ({
      en: text`Renting one, cartridges included, is ${rate} a month.`,
      zh: text`租用每月${rate}，含滤芯费。`,
    }),
  },
];
