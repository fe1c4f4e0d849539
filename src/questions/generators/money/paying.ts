import type { PricedItem } from '../../../figures/diagrams/money/priceTags';
import {
  createMoneyAnswer,
  sumNumbers,
  text,
  toMoney,
  type Currency,
  type Problem,
  type Step,
} from '../../authoring';
import { createMoneyEquation, explainPaying } from './pieces';

export function explainAddingPrices(
  items: readonly PricedItem[],
  currency: Currency,
): Step {
  const prices = items.map(({ cents }) => cents);
  return {
    en: 'Add the two prices.',
    zh: '先算两样东西一共多少钱。',
    equation: createMoneyEquation(prices, '+', sumNumbers(prices), currency),
  };
}

export function askPayingForTwo(
  items: PricedItem[],
  denominations: readonly number[],
  currency: Currency,
): Problem {
  const [first, second] = items;
  const total = first.cents + second.cents;
  const [firstPrice, secondPrice] = items.map(({ cents }) =>
    toMoney(cents, currency),
  );
  return {
    form: 'payForTwo',
    identity: `payForTwo:${first.cents}:${second.cents}`,
    prompt: {
      en: text`The ${first.noun.one} is ${firstPrice} and the ${second.noun.one} is ${secondPrice}. Pay exactly enough for both.`,
      zh: text`${first.noun.zh}${firstPrice}，${second.noun.zh}${secondPrice}。两样都买，怎样付钱正好？`,
    },
    diagram: { type: 'priceTags', currency, items },
    answer: createMoneyAnswer(total, currency, denominations),
    hint: {
      en: 'Pay for one thing first, then pay for the other.',
      zh: '先付一样东西的钱，再付另一样的。',
    },
    steps: [
      explainAddingPrices(items, currency),
      ...explainPaying(total, denominations, currency),
    ],
    slips: { leftOutOneItem: first.cents },
  };
}

export function askPayingForOne(
  item: PricedItem,
  denominations: readonly number[],
  currency: Currency,
): Omit<Problem, 'hint'> {
  const { noun, cents } = item;
  const price = toMoney(cents, currency);
  return {
    form: 'pay',
    identity: `pay:${cents}`,
    prompt: {
      en: text`The ${noun.one} costs ${price}. Pay the exact amount.`,
      zh: text`${noun.zh}的价钱是${price}，怎样付钱正好？`,
    },
    diagram: { type: 'priceTags', currency, items: [item] },
    answer: createMoneyAnswer(cents, currency, denominations),
    steps: explainPaying(cents, denominations, currency),
  };
}
