import {
  createPercentAnswer,
  decimal,
  exact,
  getMainMoneyUnit,
  joinSentences,
  math,
  pickForLevel,
  text,
  toPercent,
  toQuantity,
  type Bilingual,
  type Currency,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
  type Value,
} from '../../authoring';
import { createAmountAnswer, toAmount } from './amounts';
import { COSTLY_PRODUCTS, pickOffer, type Offer } from './goods';
import { createPercentEquation, describeDiscount } from './percents';

interface Params {
  /** Of the cost. A negative percent is a loss. */
  profitPercents: number[];
}

/** `price` is what the shop paid. */
interface Trade extends Offer {
  percent: number;
  operator: '+' | '-';
  outcome: Bilingual;
  sellingPrice: number;
}

function pickTrade(
  random: Random,
  { profitPercents }: Params,
  currency: Currency,
): Trade {
  const offer = pickOffer(random, COSTLY_PRODUCTS, currency);
  const signedPercent = random.pickOne(profitPercents);
  return {
    ...offer,
    percent: Math.abs(signedPercent),
    operator: signedPercent > 0 ? '+' : '-',
    outcome:
      signedPercent > 0
        ? { en: 'profit', zh: '盈利' }
        : { en: 'loss', zh: '亏损' },
    sellingPrice: (offer.price * (100 + signedPercent)) / 100,
  };
}

function askSellingPrice({
  noun,
  price,
  currency,
  percent,
  operator,
  outcome,
  sellingPrice,
}: Trade): Problem {
  const [cost, rate] = [toAmount(price, currency), toPercent(percent)];
  const difference = Math.abs(sellingPrice - price);
  return {
    form: 'findSellingPrice',
    prompt: {
      en: text`A store buys a ${noun.one} for ${cost} and sells it at a ${outcome.en} of ${rate} of the cost. What is the selling price?`,
      zh: text`一${noun.measureWord}${noun.zh}的进价是${cost}，卖出后${outcome.zh}${rate}。售价是多少？`,
    },
    answer: createAmountAnswer(sellingPrice, currency),
    hint: {
      en: `Find the ${outcome.en} in money first. Is the selling price above or below the cost?`,
      zh: `${outcome.zh}的百分数以进价为标准，先求${outcome.zh}了多少钱。`,
    },
    steps: [
      {
        en: `Find the ${outcome.en}.`,
        zh: `先求${outcome.zh}了多少钱。`,
        equation: math`${price} × ${rate} = ${toAmount(difference, currency)}`,
      },
      {
        en:
          operator === '+'
            ? 'Add it to the cost.'
            : 'Subtract it from the cost.',
        zh: `再用进价${operator === '+' ? '加上' : '减去'}它。`,
        equation: math`${price} ${operator} ${difference} = ${toAmount(sellingPrice, currency)}`,
      },
    ],
    slips: {
      confusedExtraWithTotal: difference,
      treatedPercentAsMoney: exact`${price} ${operator} ${percent}`,
    },
  };
}

function askRate({
  noun,
  price,
  currency,
  percent,
  outcome,
  sellingPrice,
}: Trade): Problem {
  const [cost, sold] = [
    toAmount(price, currency),
    toAmount(sellingPrice, currency),
  ];
  const difference = Math.abs(sellingPrice - price);
  return {
    form: 'findPercent',
    prompt: {
      en: text`A store buys a ${noun.one} for ${cost} and sells it for ${sold}. The ${outcome.en} is what percent of the cost?`,
      zh: text`一${noun.measureWord}${noun.zh}的进价是${cost}，售价是${sold}，${outcome.zh}的钱是进价的百分之几？`,
    },
    answer: createPercentAnswer(percent),
    hint: {
      en: `Find the ${outcome.en} in money first. Divide by the cost, not by the selling price.`,
      zh: `先求${outcome.zh}了多少钱，再除以进价，注意不是除以售价。`,
    },
    steps: [
      {
        en: `Find the ${outcome.en}.`,
        zh: `先求${outcome.zh}了多少钱。`,
        equation: math`${Math.max(price, sellingPrice)} - ${Math.min(price, sellingPrice)} = ${toAmount(difference, currency)}`,
      },
      {
        en: 'Divide it by the cost.',
        zh: '再除以进价。',
        equation: createPercentEquation(difference, price),
      },
    ],
    slips: {
      usedNewAmountAsBase: exact`100 × ${difference} ÷ ${sellingPrice}`,
      treatedPercentAsMoney: difference,
    },
  };
}

function describeUnknownCost(currency: Currency): Sentence {
  const unknown = toQuantity(math`x`, getMainMoneyUnit(currency));
  return {
    en: text`Let the cost be ${unknown}.`,
    zh: text`设进价是${unknown}。`,
  };
}

function explainSolvingForCost(
  coefficient: Value,
  constant: Value,
  cost: number,
): Step[] {
  return [
    {
      en: 'Simplify the left side.',
      zh: '化简方程的左边。',
      equation: math`${coefficient}x = ${constant}`,
    },
    {
      en: text`Divide both sides by ${coefficient}.`,
      zh: text`系数化为${1}。`,
      equation: math`x = ${cost}`,
    },
  ];
}

function askCost({
  noun,
  price,
  currency,
  percent,
  operator,
  outcome,
  sellingPrice,
}: Trade): Problem {
  const [sold, rate] = [toAmount(sellingPrice, currency), toPercent(percent)];
  return {
    form: 'findCost',
    prompt: {
      en: text`A store sells a ${noun.one} for ${sold}, at a ${outcome.en} of ${rate} of the cost. What did it cost the store?`,
      zh: text`一${noun.measureWord}${noun.zh}以${sold}卖出，${outcome.zh}${rate}。它的进价是多少？`,
    },
    answer: createAmountAnswer(price, currency),
    hint: {
      en: `The ${outcome.en} is a percent of the cost, not of the selling price. Write an equation for the cost.`,
      zh: `${outcome.zh}的百分数以进价为标准。把进价设为未知数，列方程。`,
    },
    steps: [
      {
        ...joinSentences([
          describeUnknownCost(currency),
          { en: 'Write an equation.', zh: '根据题意列方程。' },
        ]),
        equation: math`(1 ${operator} ${rate})x = ${sellingPrice}`,
      },
      ...explainSolvingForCost(
        decimal`1 ${operator} ${rate}`,
        sellingPrice,
        price,
      ),
    ],
    slips: {
      usedNewAmountAsBase: exact`${sellingPrice} × (1 ${operator === '+' ? '-' : '+'} ${rate})`,
    },
  };
}

function askCostBeforeMarkup(random: Random, currency: Currency): Problem {
  const { noun, price } = pickOffer(random, COSTLY_PRODUCTS, currency);
  const markup = random.pickOne([40, 50, 60]);
  const percentOff = random.pickOne([10, 20, 25]);
  const paidShare = toPercent(100 - percentOff);
  const markedFactor = decimal`1 + ${markup}%`;
  const sellingFactor = decimal`${markedFactor} × ${paidShare}`;
  const margin = decimal`${sellingFactor} - 1`;
  const profit = decimal`${margin} × ${price}`;
  const discount = describeDiscount(percentOff);
  return {
    form: 'findCostBeforeMarkup',
    prompt: {
      en: text`A store prices a ${noun.one} ${toPercent(markup)} above cost, then sells it at ${discount.en} and still makes ${toAmount(profit, currency)} in profit. What did it cost the store?`,
      zh: text`一${noun.measureWord}${noun.zh}按进价提高${toPercent(markup)}后标价，再打${discount.zh}卖出，仍获利${toAmount(profit, currency)}。它的进价是多少？`,
    },
    answer: createAmountAnswer(price, currency),
    hint: {
      en: 'Write the marked price, then the selling price, in terms of the cost. The profit is the selling price minus the cost.',
      zh: '先用进价表示标价和售价，再根据售价减进价等于利润列方程。',
    },
    steps: [
      {
        ...joinSentences([
          describeUnknownCost(currency),
          { en: 'Write the marked price.', zh: '先表示出标价。' },
        ]),
        equation: math`(1 + ${markup}%)x = ${markedFactor}x`,
      },
      {
        en: text`At ${discount.en}, the selling price is ${paidShare} of that.`,
        zh: text`打${discount.zh}，售价是标价的${paidShare}。`,
        equation: math`${markedFactor}x × ${paidShare} = ${sellingFactor}x`,
      },
      {
        en: 'The selling price minus the cost is the profit.',
        zh: '根据售价减进价等于利润，列方程。',
        equation: math`${sellingFactor}x - x = ${profit}`,
      },
      ...explainSolvingForCost(margin, profit, price),
    ],
    slips: {
      addedSuccessivePercents: exact`${profit} ÷ ${markup - percentOff}%`,
    },
  };
}

export function generateProfitAndLoss(
  random: Random,
  params: Params,
  { currency, level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.3)) {
    return askCostBeforeMarkup(random, currency);
  }
  return pickForLevel(
    random,
    level,
    [askSellingPrice, askRate],
    [askCost, askCost],
  )(pickTrade(random, params, currency));
}
