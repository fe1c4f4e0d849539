import {
  createDecimal,
  createPercentAnswer,
  decimal,
  exact,
  joinSentences,
  math,
  text,
  toPercent,
  toQuantity,
  UNITS,
  type Bilingual,
  type Currency,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { createAmountAnswer, toAmount } from './amounts';
import { createPercentEquation } from './percents';

interface Params {
  /** Yearly rates in hundredths of a percent: 275 is 2.75%. */
  basisPoints: number[];
}

interface Deposit {
  owner: Bilingual;
  principal: number;
  percent: Expression;
  yearCount: number;
  yearlyInterest: Expression;
  interest: Expression;
  currency: Currency;
}

const OWNERS: Bilingual[] = [
  { en: 'Grandma', zh: '奶奶' },
  { en: 'Grandpa', zh: '爷爷' },
  { en: 'Ms. Wang', zh: '王阿姨' },
  { en: 'Mr. Zhang', zh: '张叔叔' },
  { en: 'A flower shop', zh: '一家花店' },
  { en: 'A soccer club', zh: '一家足球俱乐部' },
];
const HINT = {
  en: 'Simple interest is the principal times the yearly rate times the number of years.',
  zh: '利息等于本金乘年利率，再乘存期。',
};

function describeDeposit({
  owner,
  principal,
  percent,
  yearCount,
  currency,
}: Deposit): Sentence {
  const [amount, term, rate] = [
    toAmount(principal, currency),
    toQuantity(yearCount, UNITS.year),
    toPercent(percent),
  ];
  return {
    en: text`${owner.en} deposits ${amount} for ${term} at ${rate} simple interest per year.`,
    zh: text`${owner.zh}把${amount}存入银行，存期${term}，年利率是${rate}（按单利计算）。`,
  };
}

function explainInterest({
  principal,
  percent,
  yearCount,
  yearlyInterest,
  interest,
  currency,
}: Deposit): Step[] {
  return [
    {
      en: 'Find the interest for one year.',
      zh: '先求一年的利息。',
      equation: math`${principal} × ${percent}% = ${toAmount(yearlyInterest, currency)}`,
    },
    {
      en: 'Multiply by the number of years.',
      zh: '再乘存期。',
      equation: math`${yearlyInterest} × ${yearCount} = ${toAmount(interest, currency)}`,
    },
  ];
}

function explainYearlyInterest({
  yearCount,
  yearlyInterest,
  interest,
  currency,
}: Deposit): Step {
  return {
    en: 'Find the interest for one year.',
    zh: '先求一年的利息。',
    equation: math`${interest} ÷ ${yearCount} = ${toAmount(yearlyInterest, currency)}`,
  };
}

function askInterest(deposit: Deposit): Problem {
  const { principal, yearlyInterest, interest, currency } = deposit;
  return {
    form: 'findInterest',
    prompt: joinSentences([
      describeDeposit(deposit),
      {
        en: 'How much interest does the deposit earn in all?',
        zh: '到期时可以得到多少利息？',
      },
    ]),
    answer: createAmountAnswer(interest, currency),
    hint: HINT,
    steps: explainInterest(deposit),
    slips: {
      ignoredNumberOfYears: yearlyInterest,
      confusedExtraWithTotal: exact`${principal} + ${interest}`,
    },
  };
}

function askBalance(deposit: Deposit): Problem {
  const { principal, yearlyInterest, interest, currency } = deposit;
  const balance = exact`${principal} + ${interest}`;
  return {
    form: 'findBalance',
    prompt: joinSentences([
      describeDeposit(deposit),
      {
        en: 'How much is in the account at the end?',
        zh: '到期时一共可以取回多少钱？',
      },
    ]),
    answer: createAmountAnswer(balance, currency),
    hint: {
      en: 'The account holds the deposit and the interest for every year.',
      zh: '取回的钱包括本金和利息两部分。',
    },
    steps: [
      ...explainInterest(deposit),
      {
        en: 'Add the interest to the deposit.',
        zh: '本金加利息，就是取回的钱。',
        equation: math`${principal} + ${interest} = ${toAmount(balance, currency)}`,
      },
    ],
    slips: {
      confusedExtraWithTotal: interest,
      ignoredNumberOfYears: exact`${principal} + ${yearlyInterest}`,
    },
  };
}

function askRate(deposit: Deposit): Problem {
  const { principal, percent, yearCount, yearlyInterest, interest, currency } =
    deposit;
  const [amount, earned, term] = [
    toAmount(principal, currency),
    toAmount(interest, currency),
    toQuantity(yearCount, UNITS.year),
  ];
  return {
    form: 'findRate',
    prompt: {
      en: text`A deposit of ${amount} earns ${earned} in simple interest over ${term}. What is the yearly rate?`,
      zh: text`把${amount}存入银行，存期${term}，按单利计算得到利息${earned}。年利率是多少？`,
    },
    answer: createPercentAnswer(percent),
    hint: {
      en: 'Find the interest for one year. What percent of the deposit is it?',
      zh: '年利率是一年的利息占本金的百分比。',
    },
    steps: [
      explainYearlyInterest(deposit),
      {
        en: 'Divide it by the deposit.',
        zh: '再除以本金。',
        equation: createPercentEquation(yearlyInterest, principal),
      },
    ],
    slips: { ignoredNumberOfYears: exact`${percent} × ${yearCount}` },
  };
}

function askPrincipal(deposit: Deposit): Problem {
  const { principal, percent, yearCount, yearlyInterest, interest, currency } =
    deposit;
  const [rate, earned, term] = [
    toPercent(percent),
    toAmount(interest, currency),
    toQuantity(yearCount, UNITS.year),
  ];
  return {
    form: 'findPrincipal',
    prompt: {
      en: text`At ${rate} simple interest per year, a deposit earns ${earned} over ${term}. How much was deposited?`,
      zh: text`一笔存款的年利率是${rate}，存期${term}，按单利计算得到利息${earned}。本金是多少？`,
    },
    answer: createAmountAnswer(principal, currency),
    hint: {
      en: 'Find the interest for one year, then work backward from the rate.',
      zh: '先求一年的利息，再根据年利率倒推本金。',
    },
    steps: [
      explainYearlyInterest(deposit),
      {
        en: 'Divide it by the yearly rate.',
        zh: '再除以年利率。',
        equation: math`${yearlyInterest} ÷ ${percent}% = ${toAmount(principal, currency)}`,
      },
    ],
    slips: { ignoredNumberOfYears: principal * yearCount },
  };
}

export function generateSimpleInterest(
  random: Random,
  { basisPoints }: Params,
  { currency, level }: GeneratorContext,
): Problem {
  const principal = random.pickInteger(1000, 9000, 1000);
  const percent = createDecimal(random.pickOne(basisPoints), 2);
  const yearCount = random.pickOne([2, 3, 5]);
  const yearlyInterest = decimal`${principal} × ${percent}%`;
  const interest = decimal`${yearlyInterest} × ${yearCount}`;
  const forms =
    level === 'easy'
      ? [askInterest, askInterest, askBalance]
      : [askInterest, askBalance, askRate, askPrincipal];
  return random.pickOne(forms)({
    owner: random.pickOne(OWNERS),
    principal,
    percent,
    yearCount,
    yearlyInterest,
    interest,
    currency,
  });
}
