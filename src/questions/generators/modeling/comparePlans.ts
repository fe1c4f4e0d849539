import { getChineseUnitName } from '../../../wording/units';
import {
  createNumberAnswer,
  createRational,
  exact,
  getMainMoneyUnit,
  joinSentences,
  math,
  sortAscending,
  text,
  toQuantity,
  toRational,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import {
  explainIsolating,
  explainLinearEquation,
  writeLinearEquation,
  type LinearEquation,
} from '../../common/equationSteps';
import { equateToValue } from '../../common/fractions/calculations';
import {
  createCostChart,
  createCostEquation,
  describePlans,
  explainCosts,
  pickPlans,
  type Plans,
} from './plans';

const GRAPH_COUNTS = [0, 2, 4];
const HINT = {
  en: 'Write the total cost of each choice as a function of the amount used, then compare the two.',
  zh: '先分别写出两种方案的总费用与数量的函数关系，再比较。',
};

function createBreakEvenQuestion({
  situation: { unit, verbZh },
}: Plans): Sentence {
  return {
    en: `What number of ${unit.other} makes the total costs equal?`,
    zh: `${verbZh}多少${getChineseUnitName(unit)}时，两种方式的费用相同？`,
  };
}

function askBreakEven(plans: Plans): Problem {
  const {
    situation: { unit },
    fee,
    highRate,
    breakEven,
  } = plans;
  const equation = createCostEquation(plans);
  return {
    form: 'breakEven',
    prompt: joinSentences([
      ...describePlans(plans),
      createBreakEvenQuestion(plans),
    ]),
    answer: createNumberAnswer(breakEven, { unit }),
    hint: HINT,
    steps: [
      explainCosts(plans),
      {
        en: 'Set the two costs equal.',
        zh: '令两种费用相等。',
        equation: writeLinearEquation(equation),
      },
      ...explainLinearEquation(equation),
    ],
    slips: {
      gaveCostInsteadOfCount: highRate * breakEven,
      omittedPartOfPlanCost: createRational(fee, highRate),
    },
  };
}

function askBreakEvenFromGraph(plans: Plans): Problem {
  const { situation, highRate } = plans;
  const problem = askBreakEven(plans);
  const [, count] = GRAPH_COUNTS;
  return {
    ...problem,
    form: 'breakEvenFromGraph',
    prompt: joinSentences([
      describePlans(plans)[0],
      situation.graphCaption,
      createBreakEvenQuestion(plans),
    ]),
    diagram: createCostChart(plans, [
      { points: GRAPH_COUNTS.map(amount => [amount, highRate * amount]) },
    ]),
    steps: [
      {
        en: 'The graph is a line through the origin. Its slope is the unit price.',
        zh: '图象是过原点的直线，先求出单价。',
        equation: math`${highRate * count} ÷ ${count} = ${highRate}`,
      },
      ...problem.steps,
    ],
  };
}

function askLeastCount(plans: Plans): Problem {
  const {
    situation: { names, unit, verbZh },
    breakEven,
  } = plans;
  const inequality: LinearEquation = {
    ...createCostEquation(plans),
    sign: '>',
  };
  return {
    form: 'leastCountToSave',
    prompt: joinSentences([
      ...describePlans(plans),
      {
        en: `What is the least whole number of ${unit.other} for which ${names[0].en} is cheaper?`,
        zh: `至少${verbZh}多少${getChineseUnitName(unit)}（取整数）时，${names[0].zh}更省钱？`,
      },
    ]),
    answer: createNumberAnswer(breakEven + 1, { unit }),
    hint: HINT,
    steps: [
      explainCosts(plans),
      {
        en: `We need ${names[1].en} to cost more.`,
        zh: `${names[1].zh}的费用要更高，列出不等式。`,
        equation: writeLinearEquation(inequality),
      },
      ...explainIsolating(inequality),
      {
        en: text`At ${breakEven} the costs are only equal, so the least whole number is ${breakEven + 1}.`,
        zh: text`取${breakEven}时两种费用相同，所以最小的整数是${breakEven + 1}。`,
      },
    ],
    slips: { countedEqualCostAsCheaper: breakEven },
  };
}

function askSaving(plans: Plans, count: number): Problem {
  const { situation, currency, fee, lowRate, highRate } = plans;
  const amount = toQuantity(count, situation.unit);
  const costs = [
    math`${lowRate} × ${count} + ${fee}`,
    math`${highRate} × ${count}`,
  ];
  const [lower, higher] = sortAscending(costs).map(toRational);
  return {
    form: 'saving',
    prompt: joinSentences([
      ...describePlans(plans),
      {
        en: text`For ${amount}, how much does the cheaper choice save?`,
        zh: text`按${amount}计算，较便宜的方式能省多少钱？`,
      },
    ]),
    answer: createNumberAnswer(exact`${higher} - ${lower}`, {
      unit: getMainMoneyUnit(currency),
    }),
    hint: HINT,
    steps: [
      explainCosts(plans),
      {
        en: text`Work out both costs for ${amount}.`,
        zh: text`分别算出${amount}的费用。`,
        equation: costs.map(equateToValue),
      },
      {
        en: 'Subtract the lower cost from the higher.',
        zh: '用较高的费用减去较低的费用。',
        equation: equateToValue(math`${higher} - ${lower}`),
      },
    ],
    slips: { omittedPartOfPlanCost: (highRate - lowRate) * count },
  };
}

export function generateComparePlans(
  random: Random,
  _params: object,
  { level, currency }: GeneratorContext,
): Problem {
  const plans = pickPlans(random, currency);
  if (random.pickBoolean(0.25)) {
    return askSaving(
      plans,
      plans.breakEven + random.pickOne([-3, -2, 2, 4, 5, 10]),
    );
  }
  const askForm =
    level === 'easy'
      ? askBreakEven
      : random.pickOne([askBreakEven, askBreakEvenFromGraph, askLeastCount]);
  return askForm(plans);
}
