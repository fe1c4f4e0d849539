import { isNote } from '../../../figures/diagrams/common/coins';
import {
  applyColor,
  COUNT_UNITS,
  createNumberAnswer,
  defineNoun,
  getMainMoneyUnit,
  math,
  text,
  toMoney,
  toQuantity,
  toSymbol,
  type Currency,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import {
  createSignAnswer,
  findComparisonSign,
  SIGN_PROMPT,
} from '../../common/comparisons';
import {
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
  maxPieceCount: number;
}

/** In cents or fen. Counted in coin units, these stay within the 120 of grade 1. */
const MAX_MIXED_AMOUNT: Record<Currency, number> = { USD: 120, CNY: 990 };

function pickMixedAmount(random: Random, currency: Currency): number {
  return random.pickWhere(
    () =>
      random.pickInteger(
        100,
        MAX_MIXED_AMOUNT[currency],
        getCoinUnit(currency).baseAmount,
      ),
    cents => cents % 100 > 0,
  );
}

function describeRate(currency: Currency): Sentence {
  const [main, coins] = [
    toNamedUnits(100, currency),
    toCoinUnits(100, currency),
  ];
  return {
    en: text`Remember that ${main} is ${coins}.`,
    zh: text`想一想：${main}等于${coins}。`,
  };
}

/** The amounts that a conversion names: 3 yuan 2 jiao, 3 yuan, 30 jiao, 2 jiao and 32 jiao. */
function splitAmount(
  cents: number,
  currency: Currency,
): Record<'mixed' | 'main' | 'traded' | 'rest' | 'total', Expression> {
  const remainder = cents % 100;
  return {
    mixed: toNamedUnits(cents, currency),
    main: toNamedUnits(cents - remainder, currency),
    traded: toCoinUnits(cents - remainder, currency),
    rest: toCoinUnits(remainder, currency),
    total: toCoinUnits(cents, currency),
  };
}

function explainToCoinUnit(cents: number, currency: Currency): Step[] {
  const { mixed, main, traded, rest, total } = splitAmount(cents, currency);
  return [
    {
      en: text`${main} can be traded for ${traded}.`,
      zh: text`${main}就是${traded}。`,
    },
    {
      en: text`So ${mixed} is the same as ${total}.`,
      zh: text`所以${mixed}就是${total}。`,
      equation: math`${traded} + ${rest} = ${total}`,
    },
  ];
}

function explainToTwoUnits(cents: number, currency: Currency): Step[] {
  const { mixed, main, traded, rest, total } = splitAmount(cents, currency);
  return [
    {
      en: text`Split ${total} into ${traded} and ${rest}.`,
      zh: text`把${total}分成${traded}和${rest}。`,
    },
    {
      en: text`Trade the ${traded} for ${main}. Now you have ${mixed}.`,
      zh: text`${traded}就是${main}，合起来是${mixed}。`,
    },
  ];
}

function askExchange(
  random: Random,
  currency: Currency,
  { maxPieceCount }: Params,
): Problem {
  const [small, large] = random.pickWhere(
    () => random.pickMany(ALL_DENOMINATIONS[currency], 2),
    ([first, second]) =>
      second % first === 0 && second / first <= maxPieceCount,
  );
  const count = large / small;
  const pieces = listFewestPieces(large, [small]);
  const [smallValue, largeValue] = [
    toMoney(small, currency),
    toMoney(large, currency),
  ];
  const kind = isNote(small, currency)
    ? defineNoun('bill', '张', '')
    : COUNT_UNITS.coin;
  return {
    form: 'exchangePiece',
    prompt: {
      en: text`How many ${kind.other} worth ${smallValue} each make ${largeValue}?`,
      zh: text`${largeValue}可以换几${kind.measureWord}${smallValue}？`,
    },
    diagram: createCoinsPicture([large, small], currency),
    answer: createNumberAnswer(count, { unit: kind }),
    hint: {
      en: text`Count up ${smallValue} at a time until you reach ${largeValue}.`,
      zh: text`每次加${smallValue}，一直数到${largeValue}，看看数了几次。`,
    },
    steps: [
      {
        ...explainTotal(pieces, currency),
        diagram: createCoinsPicture(pieces, currency),
      },
      {
        en: text`It takes ${toQuantity(count, kind)}.`,
        zh: text`可以换${toQuantity(count, kind)}。`,
      },
    ],
    slips: { assumedTenPerExchange: 10 },
  };
}

function askCoinUnits(random: Random, currency: Currency): Problem {
  const cents = pickMixedAmount(random, currency);
  const unit = getCoinUnit(currency);
  const mixed = toNamedUnits(cents, currency);
  return {
    form: 'toCoinUnit',
    prompt: {
      en: text`How many ${unit.other} are in ${mixed}?`,
      zh: text`${mixed}是多少${unit.zh}？`,
    },
    answer: createNumberAnswer(cents / unit.baseAmount, { unit }),
    hint: describeRate(currency),
    steps: explainToCoinUnit(cents, currency),
    slips: {
      ignoredMoneyUnit:
        Math.floor(cents / 100) + (cents % 100) / unit.baseAmount,
    },
  };
}

function askMixedUnits(random: Random, currency: Currency): Problem {
  const cents = pickMixedAmount(random, currency);
  const [main, coin] = [getMainMoneyUnit(currency), getCoinUnit(currency)];
  const amount = toCoinUnits(cents, currency);
  return {
    form: 'toTwoUnits',
    prompt: {
      en: text`Trade ${amount} for as many ${main.other} as you can. What do you have now?`,
      zh: text`把${amount}尽量换成整${main.zh}，是几${main.zh}几${coin.zh}？`,
    },
    answer: { ...createTwoUnitAnswer(cents, currency), alternatives: [] },
    hint: {
      en: text`Every ${toCoinUnits(100, currency)} make one ${main.one}. See what is left over.`,
      zh: text`每${toCoinUnits(100, currency)}可以换一${main.zh}，再看看还剩多少。`,
    },
    steps: explainToTwoUnits(cents, currency),
  };
}

function askComparison(random: Random, currency: Currency): Problem {
  const left = pickMixedAmount(random, currency);
  const unit = getCoinUnit(currency);
  const right =
    left +
    random.pickInteger(-1, 1) * random.pickInteger(1, 9) * unit.baseAmount;
  const [mixed, coins] = [
    toNamedUnits(left, currency),
    toCoinUnits(right, currency),
  ];
  return {
    form: 'compareAmounts',
    prompt: SIGN_PROMPT,
    display: math`${applyColor(mixed, 'sky')} ○ ${applyColor(coins, 'coral')}`,
    answer: createSignAnswer(left, right),
    hint: {
      en: `Change the first amount into ${unit.other}, then compare.`,
      zh: `先把左边换成多少${unit.zh}，再比较。`,
    },
    steps: [
      ...explainToCoinUnit(left, currency),
      {
        en: 'Now the units match, so compare the numbers.',
        zh: '单位相同了，再比大小。',
        equation: math`${toCoinUnits(left, currency)} ${findComparisonSign(left, right)} ${coins}`,
      },
    ],
    slips: { ignoredMoneyUnit: toSymbol('<') },
  };
}

export function generateMoneyUnits(
  random: Random,
  params: Params,
  { currency, level }: GeneratorContext,
): Problem {
  const forms =
    level === 'easy'
      ? [askExchange, askExchange, askCoinUnits]
      : [askExchange, askCoinUnits, askMixedUnits, askComparison];
  return random.pickOne(forms)(random, currency, params);
}
