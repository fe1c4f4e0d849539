import {
  createDecimal,
  getMainMoneyUnit,
  joinSentences,
  math,
  MONEY_UNITS,
  text,
  toDecimal,
  toQuantity,
  type Currency,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import {
  createAmountAnswer,
  createTwoUnitAnswer,
  getCoinUnit,
  toCoinUnits,
  toNamedUnits,
} from './amounts';
import {
  ALL_DENOMINATIONS,
  createCoinsPicture,
  explainTotal,
  listFewestPieces,
} from './pieces';

interface Params {
  maxMainCount: number;
  /** 10 keeps every price to one decimal place. */
  centsStep: number;
}

const MAX_PIECE_COUNT = 6;
const HINTS: Record<Currency, Sentence> = {
  USD: {
    en: 'Dollars go before the point. Cents take the two places after it.',
    zh: '小数点左边表示美元，右边两位表示美分。',
  },
  CNY: {
    en: 'Yuan go before the point. Jiao take the first place after it, and fen the second.',
    zh: '小数点左边表示元，右边第一位表示角，第二位表示分。',
  },
};

/** Dollars are written to two places, and yuan to as few as they need. */
function toMainUnits(cents: number, currency: Currency): Expression {
  return toQuantity(
    toDecimal(createDecimal(cents, 2), currency === 'USD' ? 2 : undefined),
    getMainMoneyUnit(currency),
  );
}

function explainDecimal(cents: number, currency: Currency): Step[] {
  const [main, ...smallUnits] = MONEY_UNITS[currency];
  const toEquation = (amount: number) =>
    math`${toNamedUnits(amount, currency)} = ${toMainUnits(amount, currency)}`;
  const wholeStep = {
    en: `Put the whole ${main.other} before the point.`,
    zh: `整${main.zh}数写在小数点的左边。`,
    equation: toEquation(cents),
  };
  return [
    {
      en: `Think of each smaller unit as part of one ${main.one}.`,
      zh: `先想较小的单位是多少${main.zh}。`,
      equation: smallUnits.map(unit => toEquation(unit.baseAmount)),
    },
    {
      en: `Write the part that is less than one ${main.one} after the point.`,
      zh: `不满一${main.zh}的部分写在小数点的右边。`,
      equation: toEquation(cents % 100),
    },
    ...(cents > 100 ? [wholeStep] : []),
  ];
}

function askDecimal(cents: number, currency: Currency): Problem {
  const unit = getMainMoneyUnit(currency);
  const amount = toNamedUnits(cents, currency);
  const remainder = cents % 100;
  const hasOneDecimalPlace = currency === 'CNY' && remainder % 10 === 0;
  return {
    form: 'unitsToDecimal',
    prompt: {
      en: text`Write ${amount} in ${unit.other}, as a decimal.`,
      zh: text`${amount}写成小数是多少${unit.zh}？`,
    },
    answer: createAmountAnswer(createDecimal(cents, 2), currency),
    hint: HINTS[currency],
    steps: explainDecimal(cents, currency),
    slips: {
      misplacedCentsDigit:
        remainder < 10 ? createDecimal(cents + 9 * remainder, 2) : undefined,
      leftOutPricePoint: hasOneDecimalPlace ? cents / 10 : cents,
    },
  };
}

function askPicturedDecimal(cents: number, currency: Currency): Problem {
  const unit = getMainMoneyUnit(currency);
  const pieces = listFewestPieces(cents, ALL_DENOMINATIONS[currency]);
  const smallCoins = pieces.filter(piece => piece < 100);
  const problem = askDecimal(cents, currency);
  const amount = toNamedUnits(cents, currency);
  const smallCoinsStep = joinSentences([
    {
      en: `Start with the coins worth less than one ${unit.one}.`,
      zh: `先看面值不满一${unit.zh}的硬币。`,
    },
    explainTotal(smallCoins, currency),
  ]);
  return {
    ...problem,
    form: 'piecesToDecimal',
    prompt: {
      en: `Write this money in ${unit.other}, as a decimal.`,
      zh: `这些钱用小数表示是多少${unit.zh}？`,
    },
    diagram: createCoinsPicture(pieces, currency),
    steps: [
      ...(smallCoins.length > 1 ? [smallCoinsStep] : []),
      {
        en: text`All the money together is ${amount}.`,
        zh: text`所有的钱合起来是${amount}。`,
      },
      ...problem.steps,
    ],
  };
}

function askUnits(cents: number, currency: Currency): Problem {
  const [main, coin] = [getMainMoneyUnit(currency), getCoinUnit(currency)];
  const price = toMainUnits(cents, currency);
  const amount = toNamedUnits(cents, currency);
  const remainder = cents % 100;
  return {
    form: 'decimalToUnits',
    prompt: {
      en: text`Write ${price} in ${main.other} and ${coin.other}.`,
      zh: text`${price}是几${main.zh}几${coin.zh}？`,
    },
    answer: createTwoUnitAnswer(cents, currency),
    hint: HINTS[currency],
    steps: [
      {
        en: `The part after the point tells the ${coin.other}.`,
        zh: `小数点右边的部分表示多少${coin.zh}。`,
        equation: math`${toMainUnits(remainder, currency)} = ${toCoinUnits(remainder, currency)}`,
      },
      {
        en: text`The part before the point tells the ${main.other}. Together, that is ${amount}.`,
        zh: text`小数点左边的部分表示多少${main.zh}，合起来是${amount}。`,
      },
    ],
    slips: {
      misplacedCentsDigit:
        remainder % 10 === 0
          ? [Math.floor(cents / 100), remainder / 10]
          : undefined,
    },
  };
}

/** A zero in the tenths or the hundredths is the hard case, so it comes often. */
function pickCents(
  random: Random,
  { maxMainCount, centsStep }: Params,
  minMainCount: number,
): number {
  const remainder = random.pickOne([
    random.pickInteger(1, 9) * centsStep,
    random.pickInteger(10, 90, 10),
    random.pickInteger(centsStep, 99, centsStep),
  ]);
  return random.pickInteger(minMainCount, maxMainCount) * 100 + remainder;
}

export function generatePricesAsDecimals(
  random: Random,
  params: Params,
  { currency }: GeneratorContext,
): Problem {
  const isEasyToCount = (cents: number) =>
    listFewestPieces(cents, ALL_DENOMINATIONS[currency]).length <=
    MAX_PIECE_COUNT;
  const centsStep = Math.max(
    params.centsStep,
    getCoinUnit(currency).baseAmount,
  );
  return random.pickOne([
    () => askDecimal(pickCents(random, params, 0), currency),
    () =>
      askPicturedDecimal(
        random.pickWhere(() => pickCents(random, params, 1), isEasyToCount),
        currency,
      ),
    () => askUnits(pickCents(random, { ...params, centsStep }, 1), currency),
  ])();
}
