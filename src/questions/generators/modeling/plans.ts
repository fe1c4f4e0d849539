import type { LineSeries } from '../../../figures/diagrams/statistics/lineChart';
import { getChineseUnitName } from '../../../wording/units';
import {
  getMainMoneyUnit,
  math,
  text,
  toMoney,
  toQuantity,
  type Currency,
  type Diagram,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import type { LinearEquation } from '../../common/equationSteps';
import { PLAN_SITUATIONS, type PlanSituation } from './planSituations';

/** One plan costs `fee` plus `lowRate` a unit, and the other `highRate` a unit. */
export interface Plans {
  situation: PlanSituation;
  currency: Currency;
  fee: number;
  lowRate: number;
  highRate: number;
  breakEven: number;
}

const MAX_RATE_GAP = 4;

export function pickPlans(random: Random, currency: Currency): Plans {
  const situation = random.pickOne(PLAN_SITUATIONS);
  const [minRate, maxRate] = situation.rates;
  const rateGap = random.pickInteger(2, MAX_RATE_GAP);
  const baseRate = random.pickInteger(minRate, maxRate - rateGap);
  const scale = currency === 'CNY' ? situation.yuanScale : 1;
  const breakEven = random.pickOne(situation.breakEvenCounts);
  return {
    situation,
    currency,
    breakEven,
    fee: scale * rateGap * breakEven,
    lowRate: scale * baseRate,
    highRate: scale * (baseRate + rateGap),
  };
}

export function describePlans({
  situation,
  currency,
  fee,
  lowRate,
  highRate,
}: Plans): Sentence[] {
  const [feeCost, lowCost, highCost] = [fee, lowRate, highRate].map(amount =>
    toMoney(100 * amount, currency),
  );
  return [
    situation.describeFeePlan(feeCost, lowCost),
    situation.describeFlatPlan(highCost),
  ];
}

export function createCostChart(
  { situation, currency }: Plans,
  series: LineSeries[],
): Diagram {
  const points = series.flatMap(line => line.points);
  const maxCount = Math.max(...points.map(([count]) => count));
  const maxCost = Math.max(...points.map(([, cost]) => cost));
  const step = Math.min(
    ...[5, 10, 20, 50, 100, 200, 500, 1000, 2000].filter(
      candidate => maxCost < 5 * candidate,
    ),
  );
  const money = getMainMoneyUnit(currency);
  return {
    type: 'lineChart',
    xAxis: {
      maximum: maxCount,
      step: maxCount / 2,
      title: {
        en: situation.unit.other,
        zh: `${situation.amountNameZh}（${getChineseUnitName(situation.unit)}）`,
      },
    },
    yAxis: {
      maximum: step * (Math.floor(maxCost / step) + 1),
      step,
      title: { en: money.other, zh: money.zh },
    },
    series,
    showsValues: series.length === 1,
  };
}

export function explainCosts(plans: Plans): Step {
  const {
    situation: { names, unit, verbZh },
    fee,
    lowRate,
    highRate,
    breakEven,
  } = plans;
  const counts = [0, breakEven, 2 * breakEven];
  const [feeCost, flatCost] = [math`${lowRate}x + ${fee}`, math`${highRate}x`];
  return {
    en: text`For ${math`x`} ${unit.other}, ${names[0].en} costs ${feeCost} and ${names[1].en} costs ${flatCost}.`,
    zh: text`设${verbZh}${toQuantity(math`x`, unit)}，${names[0].zh}的费用是${feeCost}，${names[1].zh}的费用是${flatCost}。`,
    diagram: createCostChart(plans, [
      {
        name: math`y = ${feeCost}`,
        points: counts.map(count => [count, fee + lowRate * count]),
      },
      {
        name: math`y = ${flatCost}`,
        points: counts.map(count => [count, highRate * count]),
      },
    ]),
  };
}

export function createCostEquation({
  fee,
  lowRate,
  highRate,
}: Plans): LinearEquation {
  return { left: [highRate, 0], right: [lowRate, fee] };
}
