import type { PricedItem } from '../../../figures/diagrams/money/priceTags';
import {
  addArticle,
  createMoneyAnswer,
  createNumberAnswer,
  getMainMoneyUnit,
  joinValues,
  math,
  pickPeople,
  sumNumbers,
  text,
  toMoney,
  toQuantity,
  type CountableNoun,
  type Currency,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { getCoinUnit, toCoinUnits } from './amounts';
import { SMALL_GOODS, TOYS } from './goods';
import { explainAddingPrices } from './paying';
import {
  ALL_DENOMINATIONS,
  COIN_UNIT_DENOMINATIONS,
  createMoneyEquation,
  explainPaying,
  listFewestPieces,
  MAIN_UNIT_DENOMINATIONS,
} from './pieces';

interface Params {
  /** In multiples of the smallest denomination. */
  payments: number[];
  priceStep: number;
}

/** Goods, and the pieces that their change is given in. */
interface SaleContext {
  goods: CountableNoun[];
  denominations: number[];
  currency: Currency;
}

interface Sale extends SaleContext {
  items: PricedItem[];
  paidCents: number;
}

const MIN_PRICE = 15;
const MAX_PRICE = 69;
const MAX_TOY_PRICES: Record<Currency, number> = { USD: 35, CNY: MAX_PRICE };
const HINT = {
  en: 'Count up from the cost to the amount paid.',
  zh: '想一想：付的钱比花的钱多多少？',
};

function sumPrices(items: readonly PricedItem[]): number {
  return sumNumbers(items.map(({ cents }) => cents));
}

/** Subtracting each digit from ten makes 100 − 65 come out as 45. */
function findChangeWithoutBorrow(
  changeCents: number,
  { denominations }: SaleContext,
): number | undefined {
  const tenCents = 10 * denominations[0];
  return changeCents % tenCents === 0 ? undefined : changeCents + tenCents;
}

function askChange(sale: Sale): Problem {
  const { items, paidCents, denominations, currency } = sale;
  const costCents = sumPrices(items);
  const changeCents = paidCents - costCents;
  const paid = toMoney(paidCents, currency);
  const { noun } = items[0];
  const cost = toMoney(costCents, currency);
  return {
    form: 'giveChange',
    identity: `${paidCents}:${costCents}`,
    prompt: {
      en: text`The ${noun.one} costs ${cost}. A customer pays ${paid}. Give the change.`,
      zh: text`${noun.zh}的价钱是${cost}，顾客付了${paid}，请你找钱。`,
    },
    diagram: { type: 'priceTags', currency, items },
    answer: createMoneyAnswer(changeCents, currency, denominations),
    hint: HINT,
    steps: [
      {
        en: 'The change is the amount paid minus the cost.',
        zh: '付的钱减去花的钱，就是要找的钱。',
        equation: createSubtraction(paidCents, costCents, sale),
      },
      ...explainPaying(changeCents, denominations, currency),
    ],
    slips: {
      gaveThePriceItself: costCents,
      changeOffByTen: findChangeWithoutBorrow(changeCents, sale),
    },
  };
}

/** Works in the unit of the smallest denomination, so that $1 − 65¢ is shown as 100 cents − 65 cents. */
function createSubtraction(
  paidCents: number,
  partCents: number,
  { denominations, currency }: SaleContext,
): Expression[] {
  const remainingCents = paidCents - partCents;
  const equation = createMoneyEquation(
    [paidCents, partCents],
    '-',
    remainingCents,
    currency,
  );
  if (denominations[0] >= 100 || paidCents < 100) {
    return [equation];
  }
  const [paid, part, remainder] = [paidCents, partCents, remainingCents].map(
    cents => toCoinUnits(cents, currency),
  );
  return [
    math`${toMoney(paidCents, currency)} = ${paid}`,
    joinValues(
      [
        math`${paid} - ${part}`,
        remainder,
        ...(remainingCents >= 100 ? [toMoney(remainingCents, currency)] : []),
      ],
      '=',
    ),
  ];
}

function askChangeForTwo(sale: Sale): Problem {
  const { items, paidCents, currency } = sale;
  const problem = askChange(sale);
  const paid = toMoney(paidCents, currency);
  return {
    ...problem,
    form: 'giveChangeForTwo',
    prompt: {
      en: text`A customer buys both and pays ${paid}. Give the change.`,
      zh: text`顾客买了这两样东西，付了${paid}，请你找钱。`,
    },
    steps: [explainAddingPrices(items, currency), ...problem.steps],
    slips: { ...problem.slips, leftOutOneItem: paidCents - items[0].cents },
  };
}

function askPriceFromChange(random: Random, sale: Sale): Problem {
  const { items, paidCents, denominations, currency } = sale;
  const [{ noun, cents }] = items;
  const [{ name }] = pickPeople(random, 1);
  const unit =
    denominations[0] === 100
      ? getMainMoneyUnit(currency)
      : getCoinUnit(currency);
  const [paid, change] = [
    toMoney(paidCents, currency),
    toMoney(paidCents - cents, currency),
  ];
  const price = toQuantity(cents / unit.baseAmount, unit);
  return {
    form: 'priceFromChange',
    identity: `${paidCents}:${cents}`,
    prompt: {
      en: text`${name} pays ${paid} for ${addArticle(noun.one)} and gets ${change} back. How many ${unit.other} does it cost?`,
      zh: text`${name}买${noun.zh}，付了${paid}，找回${change}。${noun.zh}的价钱是多少${unit.zh}？`,
    },
    answer: createNumberAnswer(cents / unit.baseAmount, { unit }),
    hint: {
      en: 'The price and the change together make the amount paid.',
      zh: '花的钱和找回的钱合起来，就是付的钱。',
    },
    steps: [
      {
        en: 'Take the change away from the amount paid.',
        zh: '用付的钱减去找回的钱。',
        equation: createSubtraction(paidCents, paidCents - cents, sale),
      },
      {
        en: text`The ${noun.one} costs ${price}.`,
        zh: text`${noun.zh}的价钱是${price}。`,
      },
    ],
    slips: { addedWholeAndPart: (2 * paidCents - cents) / unit.baseAmount },
  };
}

function pickSale(
  random: Random,
  { payments, priceStep }: Params,
  itemCount: number,
  currency: Currency,
): Sale {
  const context = random.pickOne<SaleContext>([
    {
      goods: SMALL_GOODS,
      denominations: COIN_UNIT_DENOMINATIONS[currency],
      currency,
    },
    { goods: TOYS, denominations: MAIN_UNIT_DENOMINATIONS, currency },
  ]);
  const [unitCents] = context.denominations;
  const paidCents = random.pickOne(payments) * unitCents;
  const maxPrice = Math.min(
    context.goods === TOYS ? MAX_TOY_PRICES[currency] : MAX_PRICE,
    Math.floor((paidCents / unitCents - 1) / itemCount),
  );
  // The customer needs every piece of the payment: 16¢ is not paid with two quarters.
  const smallestPiece = Math.min(
    ...listFewestPieces(paidCents, ALL_DENOMINATIONS[currency]),
  );
  const items = random.pickWhere(
    () =>
      random.pickMany(context.goods, itemCount).map(noun => ({
        noun,
        cents: random.pickInteger(MIN_PRICE, maxPrice, priceStep) * unitCents,
      })),
    candidates => paidCents - sumPrices(candidates) < smallestPiece,
  );
  return { ...context, items, paidCents };
}

export function generateMakeChange(
  random: Random,
  params: Params,
  { currency, level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.3)) {
    return askChangeForTwo(pickSale(random, params, 2, currency));
  }
  const sale = pickSale(random, params, 1, currency);
  return random.pickBoolean(0.25)
    ? askPriceFromChange(random, sale)
    : askChange(sale);
}
