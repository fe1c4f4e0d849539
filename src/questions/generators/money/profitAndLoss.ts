import {
  decimal,
  exact,
  getMainMoneyUnit,
  math,
  pickForLevel,
  text,
  toPercent,
  toQuantity,
  type Bilingual,
  type Currency,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
  type Value,
} from '../../authoring';
import { createAmountAnswer, toAmount } from './amounts';
import { COSTLY_PRODUCTS, pickOffer, type Offer } from './goods';
import { createPercentAnswer, describeDiscount } from './percents';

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

const HINT = {
  en: 'A profit or loss percent is always a percent of the cost.',
  zh: '盈利或亏损的百分之几，都是以进价为标准的。',
};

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
    hint: HINT,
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
    hint: HINT,
    steps: [
      {
        en: `Find the ${outcome.en}.`,
        zh: `先求${outcome.zh}了多少钱。`,
        equation: math`${Math.max(price, sellingPrice)} - ${Math.min(price, sellingPrice)} = ${toAmount(difference, currency)}`,
      },
      {
        en: 'Divide it by the cost.',
        zh: '再除以进价。',
        equation: math`${difference} ÷ ${price} = ${percent}%`,
      },
    ],
    slips: {
      usedNewAmountAsBase: exact`100 × ${difference} ÷ ${sellingPrice}`,
      treatedPercentAsMoney: difference,
    },
  };
}

function explainCostEquation(
  equation: Expression,
  coefficient: Value,
  constant: Value,
  { price, currency }: Offer,
): Step[] {
  const unknown = toQuantity(math`x`, getMainMoneyUnit(currency));
  return [
    {
      en: text`Let the cost be ${unknown} and write an equation.`,
      zh: text`设进价是${unknown}，列方程。`,
      equation,
    },
    {
      en: 'Simplify the left side.',
      zh: '化简方程的左边。',
      equation: math`${coefficient}x = ${constant}`,
    },
    {
      en: text`Divide both sides by ${coefficient}.`,
      zh: text`系数化为${1}。`,
      equation: math`x = ${price}`,
    },
  ];
}

function askCost(trade: Trade): Problem {
  const { noun, price, currency, percent, operator, outcome, sellingPrice } =
    trade;
  const [sold, rate] = [toAmount(sellingPrice, currency), toPercent(percent)];
  return {
    form: 'findCost',
    prompt: {
      en: text`A store sells a ${noun.one} for ${sold}, at a ${outcome.en} of ${rate} of the cost. What did it cost the store?`,
      zh: text`一${noun.measureWord}${noun.zh}以${sold}卖出，${outcome.zh}${rate}。它的进价是多少？`,
    },
    answer: createAmountAnswer(price, currency),
    hint: HINT,
    steps: explainCostEquation(
      math`(1 ${operator} ${rate})x = ${sellingPrice}`,
      decimal`1 ${operator} ${rate}`,
      sellingPrice,
      trade,
    ),
    slips: {
      usedNewAmountAsBase: exact`${sellingPrice} × (1 ${operator === '+' ? '-' : '+'} ${rate})`,
    },
  };
}

function askCostBeforeMarkup(random: Random, currency: Currency): Problem {
  const offer = pickOffer(random, COSTLY_PRODUCTS, currency);
  const { noun, price } = offer;
  const markup = random.pickOne([40, 50, 60]);
  const percentOff = random.pickOne([10, 20, 25]);
  const margin = decimal`(1 + ${markup}%) × ${100 - percentOff}% - 1`;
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
    steps: explainCostEquation(
      math`(1 + ${markup}%)x × ${100 - percentOff}% - x = ${profit}`,
      margin,
      profit,
      offer,
    ),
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
