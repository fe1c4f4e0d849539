import {
  createPercentAnswer,
  exact,
  joinSentences,
  math,
  pickForLevel,
  text,
  toPercent,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { createAmountAnswer, toAmount } from './amounts';
import { COSTLY_PRODUCTS, pickOffer, type Offer } from './goods';
import { createPercentEquation, describeDiscount } from './percents';

interface Params {
  percentsOff: number[];
}

interface Discount extends Offer {
  percentOff: number;
  saving: number;
  salePrice: number;
}

function explainShare(percentOff: number): Step {
  const name = describeDiscount(percentOff);
  const share = toPercent(100 - percentOff);
  return {
    en: text`With ${name.en}, you pay ${share} of the original price.`,
    zh: text`${name.zh}就是按原价的${share}出售，便宜了${toPercent(percentOff)}。`,
  };
}

function describeSale({
  noun,
  price,
  currency,
  percentOff,
}: Discount): Sentence {
  const name = describeDiscount(percentOff);
  const original = toAmount(price, currency);
  return {
    en: text`A ${noun.one} priced at ${original} is on sale at ${name.en}.`,
    zh: text`一${noun.measureWord}${noun.zh}原价${original}，现在打${name.zh}出售。`,
  };
}

function askSalePrice(discount: Discount): Problem {
  const { price, currency, percentOff, saving, salePrice } = discount;
  return {
    form: 'findSalePrice',
    prompt: joinSentences([
      describeSale(discount),
      { en: 'What is the sale price?', zh: '现价是多少？' },
    ]),
    answer: createAmountAnswer(salePrice, currency),
    hint: {
      en: 'Work out what percent of the original price you still pay.',
      zh: '几折就是原价的百分之几十，几几折就是原价的百分之几十几。',
    },
    steps: [
      explainShare(percentOff),
      {
        en: 'Find that percent of the original price.',
        zh: '原价乘折扣就是现价。',
        equation: math`${price} × ${100 - percentOff}% = ${toAmount(salePrice, currency)}`,
      },
    ],
    slips: {
      confusedSavingWithSalePrice: saving,
      treatedPercentAsMoney:
        price > percentOff ? price - percentOff : undefined,
    },
  };
}

function askSaving(discount: Discount): Problem {
  const { price, currency, percentOff, saving, salePrice } = discount;
  return {
    form: 'findSaving',
    prompt: joinSentences([
      describeSale(discount),
      { en: 'How much money do you save?', zh: '比原价便宜了多少钱？' },
    ]),
    answer: createAmountAnswer(saving, currency),
    hint: {
      en: 'The percent off tells what part of the original price you save.',
      zh: '先想现价比原价少了百分之几。',
    },
    steps: [
      explainShare(percentOff),
      {
        en: 'The saving is the part that you do not pay.',
        zh: '求出便宜的这一部分。',
        equation: math`${price} × ${percentOff}% = ${toAmount(saving, currency)}`,
      },
    ],
    slips: {
      confusedSavingWithSalePrice: salePrice,
      treatedPercentAsMoney: percentOff,
    },
  };
}

function askOriginalPrice({
  noun,
  price,
  currency,
  percentOff,
  salePrice,
}: Discount): Problem {
  const name = describeDiscount(percentOff);
  const paid = toAmount(salePrice, currency);
  return {
    form: 'findOriginalPrice',
    prompt: {
      en: text`At ${name.en}, a ${noun.one} costs ${paid}. What was the original price?`,
      zh: text`一${noun.measureWord}${noun.zh}打${name.zh}后是${paid}，原价是多少？`,
    },
    answer: createAmountAnswer(price, currency),
    hint: {
      en: 'The sale price is a percent of the original price. Work backward by dividing.',
      zh: '已知原价的百分之几是多少，求原价，用除法。',
    },
    steps: [
      explainShare(percentOff),
      {
        en: 'Divide the sale price by that percent.',
        zh: '现价除以折扣就是原价。',
        equation: math`${salePrice} ÷ ${100 - percentOff}% = ${toAmount(price, currency)}`,
      },
    ],
    slips: { usedNewAmountAsBase: exact`${salePrice} × ${100 + percentOff}%` },
  };
}

function askPercentOff({
  noun,
  price,
  currency,
  percentOff,
  saving,
  salePrice,
}: Discount): Problem {
  const [original, paid] = [
    toAmount(price, currency),
    toAmount(salePrice, currency),
  ];
  return {
    form: 'findPercentOff',
    prompt: {
      en: text`A ${noun.one} is marked down from ${original} to ${paid}. What percent off is that?`,
      zh: text`一${noun.measureWord}${noun.zh}原价${original}，现价${paid}，比原价便宜了百分之几？`,
    },
    answer: createPercentAnswer(percentOff),
    hint: {
      en: 'Find the saving first. What percent of the original price is it?',
      zh: '先求便宜了多少钱，再看它占原价的百分之几。',
    },
    steps: [
      {
        en: 'Find the saving.',
        zh: '先求便宜了多少钱。',
        equation: math`${price} - ${salePrice} = ${toAmount(saving, currency)}`,
      },
      {
        en: 'Divide it by the original price.',
        zh: '再除以原价。',
        equation: createPercentEquation(saving, price),
      },
    ],
    slips: {
      confusedSavingWithSalePrice: 100 - percentOff,
      treatedPercentAsMoney: saving,
    },
  };
}

export function generateDiscounts(
  random: Random,
  { percentsOff }: Params,
  { currency, level }: GeneratorContext,
): Problem {
  const offer = pickOffer(random, COSTLY_PRODUCTS, currency);
  const percentOff = random.pickOne(percentsOff);
  const saving = (offer.price * percentOff) / 100;
  return pickForLevel(
    random,
    level,
    [askSalePrice, askSaving],
    [askOriginalPrice, askPercentOff],
  )({
    ...offer,
    percentOff,
    saving,
    salePrice: offer.price - saving,
  });
}
