import {
  createDecimal,
  createPercentAnswer,
  decimal,
  exact,
  joinSentences,
  math,
  text,
  toPercent,
  toPrice,
  type Bilingual,
  type Currency,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { createAmountAnswer, toAmount } from './amounts';
import { COSTLY_PRODUCTS, pickOffer } from './goods';
import { createPercentEquation } from './percents';

interface Params {
  taxPercents: number[];
  servicePercents: number[];
}

/** A percent that is added to a price. */
interface Surcharge {
  name: Bilingual;
  story: Sentence;
  price: number;
  percent: number;
  currency: Currency;
}

/** Monthly figures. China taxes the first 3000 yuan above 5000 at 3%. */
const INCOME_TAXES: Record<Currency, { allowance: number; percent: number }> = {
  USD: { allowance: 1200, percent: 10 },
  CNY: { allowance: 5000, percent: 3 },
};

function pickSalesTax(
  random: Random,
  { taxPercents }: Params,
  currency: Currency,
): Surcharge {
  const { noun, price } = pickOffer(random, COSTLY_PRODUCTS, currency);
  const percent = random.pickOne(taxPercents);
  const [amount, rate] = [toAmount(price, currency), toPercent(percent)];
  const story = {
    en: text`A ${noun.one} costs ${amount} before tax. The tax rate is ${rate}.`,
    zh: text`一${noun.measureWord}${noun.zh}的不含税价是${amount}，购买时还要按${rate}的税率缴税。`,
  };
  return { name: { en: 'tax', zh: '税款' }, story, price, percent, currency };
}

function pickServiceCharge(
  random: Random,
  { servicePercents }: Params,
  currency: Currency,
): Surcharge {
  const price =
    currency === 'USD'
      ? random.pickInteger(30, 120, 5)
      : random.pickInteger(150, 600, 10);
  const percent = random.pickOne(servicePercents);
  const [amount, rate] = [toAmount(price, currency), toPercent(percent)];
  const story = {
    en: text`A family dinner costs ${amount}, and the restaurant adds a service charge of ${rate}.`,
    zh: text`一家人在餐厅用餐，餐费是${amount}，餐厅另收${rate}的服务费。`,
  };
  return {
    name: { en: 'service charge', zh: '服务费' },
    story,
    price,
    percent,
    currency,
  };
}

function explainCharge({ name, price, percent, currency }: Surcharge): Step[] {
  const rate = createDecimal(percent, 2);
  return [
    {
      en: 'Write the percent as a decimal.',
      zh: '把百分数化成小数。',
      equation: math`${percent}% = ${rate}`,
    },
    {
      en: `Multiply to find the ${name.en}.`,
      zh: `用乘法求出${name.zh}。`,
      equation: math`${price} × ${rate} = ${toPrice(price * percent, currency)}`,
    },
  ];
}

function askCharge(surcharge: Surcharge): Problem {
  const { name, story, price, percent, currency } = surcharge;
  return {
    form: 'findCharge',
    prompt: joinSentences([
      story,
      { en: `How much is the ${name.en}?`, zh: `${name.zh}是多少？` },
    ]),
    answer: createAmountAnswer(exact`${price} × ${percent}%`, currency),
    hint: {
      en: 'To find a percent of a price, write the percent as a decimal and multiply.',
      zh: '求一个数的百分之几是多少，用乘法。',
    },
    steps: explainCharge(surcharge),
    slips: {
      confusedExtraWithTotal: exact`${price} × ${100 + percent}%`,
      treatedPercentAsMoney: percent,
    },
  };
}

function askTotal(surcharge: Surcharge): Problem {
  const { name, story, price, percent, currency } = surcharge;
  const charge = decimal`${price} × ${percent}%`;
  const total = exact`${price} + ${charge}`;
  return {
    form: 'findTotal',
    prompt: joinSentences([
      story,
      { en: 'What is the total to pay?', zh: '一共要付多少钱？' },
    ]),
    answer: createAmountAnswer(total, currency),
    hint: {
      en: `Find the ${name.en} first, then add it to the price.`,
      zh: `先求出${name.zh}，再加上原来的价钱。`,
    },
    steps: [
      ...explainCharge(surcharge),
      {
        en: 'Add it to the price.',
        zh: '再加上原来的价钱。',
        equation: math`${price} + ${charge} = ${toAmount(total, currency)}`,
      },
    ],
    slips: {
      confusedExtraWithTotal: charge,
      treatedPercentAsMoney: price + percent,
    },
  };
}

function askTaxRate({ price, percent, currency }: Surcharge): Problem {
  const tax = decimal`${price} × ${percent}%`;
  const total = decimal`${price} + ${tax}`;
  const [before, after] = [
    toAmount(price, currency),
    toAmount(total, currency),
  ];
  return {
    form: 'findTaxRate',
    prompt: {
      en: text`A receipt shows ${before} before tax and ${after} with tax. What is the tax rate?`,
      zh: text`一张发票上，不含税的金额是${before}，含税的金额是${after}。税率是多少？`,
    },
    answer: createPercentAnswer(percent),
    hint: {
      en: 'Find the tax first. What percent of the price before tax is it?',
      zh: '先求税款，再看它占不含税金额的百分之几。',
    },
    steps: [
      {
        en: 'Find the tax.',
        zh: '先求税款。',
        equation: math`${total} - ${price} = ${toAmount(tax, currency)}`,
      },
      {
        en: 'Divide it by the price before tax.',
        zh: '再除以不含税的金额。',
        equation: createPercentEquation(tax, price),
      },
    ],
    slips: {
      confusedExtraWithTotal: 100 + percent,
      treatedPercentAsMoney: tax,
    },
  };
}

function askIncomeTax(random: Random, currency: Currency): Problem {
  const { allowance, percent } = INCOME_TAXES[currency];
  const taxable = random.pickInteger(600, 3000, 100);
  const income = allowance + taxable;
  const tax = exact`${taxable} × ${percent}%`;
  const [pay, untaxed, rate] = [
    toAmount(income, currency),
    toAmount(allowance, currency),
    toPercent(percent),
  ];
  return {
    form: 'findIncomeTax',
    prompt: {
      en: text`Ms. Li earns ${pay} a month. The first ${untaxed} is tax-free and the rest is taxed at ${rate}. How much is her monthly tax?`,
      zh: text`李阿姨的月工资是${pay}，扣除${untaxed}后，余下的部分按${rate}的税率缴纳个人所得税。她每月应缴税多少？`,
    },
    answer: createAmountAnswer(tax, currency),
    hint: {
      en: 'Only part of the pay is taxed. Find that part first.',
      zh: '不是全部工资都要缴税，先求应纳税的部分。',
    },
    steps: [
      {
        en: 'Find the part that is taxed.',
        zh: '先求应纳税的部分。',
        equation: math`${income} - ${allowance} = ${toAmount(taxable, currency)}`,
      },
      {
        en: 'Multiply it by the tax rate.',
        zh: '再乘税率。',
        equation: math`${taxable} × ${percent}% = ${toAmount(tax, currency)}`,
      },
    ],
    slips: { taxedWholeIncome: exact`${income} × ${percent}%` },
  };
}

export function generateTaxAndTips(
  random: Random,
  params: Params,
  { currency, level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.45)) {
    return random.pickBoolean()
      ? askTaxRate(pickSalesTax(random, params, currency))
      : askIncomeTax(random, currency);
  }
  const surcharge = random.pickOne([pickSalesTax, pickServiceCharge])(
    random,
    params,
    currency,
  );
  return random.pickOne([askCharge, askTotal])(surcharge);
}
