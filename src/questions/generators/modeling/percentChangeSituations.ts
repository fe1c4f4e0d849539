import {
  COUNT_UNITS,
  getMainMoneyUnit,
  text,
  UNITS,
  type Currency,
  type Expression,
  type Sentence,
  type Unit,
} from '../../authoring';
import type { AmountRange } from './storyUnits';

export interface PercentChangeSituation {
  unit: Unit;
  range: AmountRange;
  isIncrease: boolean;
  /** The amount compared against, then the other amount. */
  names: [Sentence, Sentence];
  askPercent: (before: Expression, after: Expression) => Sentence;
  askOriginal: (change: Expression, after: Expression) => Sentence;
}

export function listPercentChangeSituations(
  currency: Currency,
): PercentChangeSituation[] {
  return [
    {
      unit: COUNT_UNITS.member,
      range: [20, 80],
      isIncrease: true,
      names: [
        { en: 'before', zh: '去年' },
        { en: 'now', zh: '今年' },
      ],
      askPercent: (before, after) => ({
        en: text`A chess club grew from ${before} to ${after}. By what percent did it grow?`,
        zh: text`棋社去年有${before}，今年有${after}。今年比去年增加了百分之几？`,
      }),
      askOriginal: (change, after) => ({
        en: text`After growing by ${change}, a chess club has ${after}. How many did it have before?`,
        zh: text`棋社今年有${after}，比去年增加了${change}。去年有多少人？`,
      }),
    },
    {
      unit: UNITS.tonne,
      range: [40, 300],
      isIncrease: true,
      names: [
        { en: 'before', zh: '去年' },
        { en: 'now', zh: '今年' },
      ],
      askPercent: (before, after) => ({
        en: text`A farm grew ${before} of wheat last year and ${after} this year. What is the percent increase?`,
        zh: text`农场去年收小麦${before}，今年收${after}。今年比去年增产百分之几？`,
      }),
      askOriginal: (change, after) => ({
        en: text`A farm's wheat crop rose by ${change} to ${after}. What was it before?`,
        zh: text`农场今年收小麦${after}，比去年增产${change}。去年收多少吨？`,
      }),
    },
    {
      unit: COUNT_UNITS.tree,
      range: [120, 500],
      isIncrease: true,
      names: [
        { en: 'planned', zh: '计划' },
        { en: 'planted', zh: '实际' },
      ],
      askPercent: (before, after) => ({
        en: text`Volunteers planned to plant ${before} but planted ${after}. By what percent did they beat the plan?`,
        zh: text`志愿者计划植树${before}，实际植树${after}。实际比计划多百分之几？`,
      }),
      askOriginal: (change, after) => ({
        en: text`Volunteers beat their plan by ${change} and planted ${after}. How many had they planned?`,
        zh: text`志愿者实际植树${after}，比计划多${change}。计划植树多少棵？`,
      }),
    },
    {
      unit: getMainMoneyUnit(currency),
      range: currency === 'CNY' ? [300, 900] : [120, 400],
      isIncrease: false,
      names: [
        { en: 'before', zh: '原价' },
        { en: 'now', zh: '现价' },
      ],
      askPercent: (before, after) => ({
        en: text`A bike is marked down from ${before} to ${after}. By what percent is the price cut?`,
        zh: text`一辆自行车原价${before}，现价${after}。降价了百分之几？`,
      }),
      askOriginal: (change, after) => ({
        en: text`After a price cut of ${change}, a bike costs ${after}. What did it cost before?`,
        zh: text`一辆自行车降价${change}后卖${after}。原价是多少？`,
      }),
    },
    {
      unit: UNITS.minute,
      range: [40, 160],
      isIncrease: false,
      names: [
        { en: 'before', zh: '原来' },
        { en: 'now', zh: '现在' },
      ],
      askPercent: (before, after) => ({
        en: text`A drive took ${before}. With a new tunnel it takes ${after}. By what percent is it shorter?`,
        zh: text`开车进城原来要${before}，隧道通车后只要${after}。时间缩短了百分之几？`,
      }),
      askOriginal: (change, after) => ({
        en: text`A new tunnel cuts the time of a drive by ${change}, to ${after}. How long did it take before?`,
        zh: text`隧道通车后，开车进城只要${after}，比原来缩短了${change}。原来要多少分钟？`,
      }),
    },
    {
      unit: UNITS.kilogram,
      range: [60, 240],
      isIncrease: false,
      names: [
        { en: 'May', zh: '五月' },
        { en: 'June', zh: '六月' },
      ],
      askPercent: (before, after) => ({
        en: text`A cafeteria threw out ${before} of food in May and ${after} in June. What is the percent decrease?`,
        zh: text`食堂五月的厨余垃圾有${before}，六月有${after}。六月比五月减少了百分之几？`,
      }),
      askOriginal: (change, after) => ({
        en: text`A cafeteria threw out ${change} less food in June than in May. June's waste was ${after}. What was May's?`,
        zh: text`食堂六月的厨余垃圾有${after}，比五月减少了${change}。五月有多少千克？`,
      }),
    },
  ];
}
