import type { PricedItem } from '../../../figures/diagrams/money/priceTags';
import {
  createChoiceAnswer,
  createMoneyAnswer,
  createRange,
  pickForLevel,
  sumNumbers,
  text,
  toMoney,
  type Currency,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { getCoinUnit } from './amounts';
import { SMALL_GOODS } from './goods';
import { askPayingForOne, askPayingForTwo } from './paying';
import {
  COIN_UNIT_DENOMINATIONS,
  createMoneyEquation,
  createPilePicture,
  explainCountingMoney,
  explainPaying,
  listFewestPieces,
} from './pieces';

interface Params {
  /** In coin units: cents, or jiao. */
  maxPrice: number;
}

const MIN_PRICE = 11;
const MAX_PILE_COUNT = 5;
const HINT = {
  en: 'Start with the piece of greatest value that is not too much, then count on.',
  zh: '先付面值大的，再用面值小的凑够。',
};

/** The price takes two or more pieces, and few enough to picture. */
function pickItem(
  random: Random,
  { maxPrice }: Params,
  currency: Currency,
): PricedItem {
  const cents = random.pickWhere(
    () =>
      random.pickInteger(MIN_PRICE, maxPrice) *
      getCoinUnit(currency).baseAmount,
    candidate => {
      const { length } = listFewestPieces(
        candidate,
        COIN_UNIT_DENOMINATIONS[currency],
      );
      return length > 1 && length <= MAX_PILE_COUNT;
    },
  );
  return { noun: random.pickOne(SMALL_GOODS), cents };
}

function askPrice(random: Random, params: Params, currency: Currency): Problem {
  const item = pickItem(random, params, currency);
  const onesCents = item.cents % (10 * getCoinUnit(currency).baseAmount);
  return {
    ...askPayingForOne(item, COIN_UNIT_DENOMINATIONS[currency], currency),
    hint: HINT,
    slips: { stoppedShortOfPrice: item.cents - onesCents },
  };
}

function askRemainder(
  random: Random,
  params: Params,
  currency: Currency,
): Problem {
  const { noun, cents } = pickItem(random, params, currency);
  const denominations = COIN_UNIT_DENOMINATIONS[currency];
  const pieces = listFewestPieces(cents, denominations);
  const paidCents = sumNumbers(
    pieces.slice(0, random.pickInteger(1, Math.ceil(pieces.length / 2))),
  );
  const [price, paid] = [
    toMoney(cents, currency),
    toMoney(paidCents, currency),
  ];
  return {
    form: 'payTheRest',
    identity: `payTheRest:${cents}`,
    prompt: {
      en: text`The ${noun.one} costs ${price}. You have paid ${paid}. Pay the rest.`,
      zh: text`${noun.zh}的价钱是${price}，已经付了${paid}，请把还差的钱付清。`,
    },
    diagram: { type: 'priceTags', currency, items: [{ noun, cents }] },
    answer: createMoneyAnswer(cents - paidCents, currency, denominations),
    hint: {
      en: text`Count on from ${paid} until you reach ${price}.`,
      zh: text`从${paid}接着数，数到${price}为止。`,
    },
    steps: [
      {
        en: 'Take away what is already paid.',
        zh: '先算还差多少钱。',
        equation: createMoneyEquation(
          [cents, paidCents],
          '-',
          cents - paidCents,
          currency,
        ),
      },
      ...explainPaying(cents - paidCents, denominations, currency),
    ],
    slips: { gaveThePriceItself: cents },
  };
}

function askPile(random: Random, params: Params, currency: Currency): Problem {
  const { noun, cents } = pickItem(random, params, currency);
  const denominations = COIN_UNIT_DENOMINATIONS[currency];
  const price = toMoney(cents, currency);
  const pieces = listFewestPieces(cents, denominations);
  const otherPiles = createRange(-10, 10)
    .map(offset =>
      listFewestPieces(cents + offset * denominations[0], denominations),
    )
    .filter(
      pile => sumNumbers(pile) !== cents && pile.length <= MAX_PILE_COUNT,
    );
  return {
    form: 'findPile',
    identity: `findPile:${cents}`,
    prompt: {
      en: text`The ${noun.one} costs ${price}. Which is exactly that much?`,
      zh: text`${noun.zh}的价钱是${price}，哪一堆钱正好？`,
    },
    answer: createChoiceAnswer(
      createPilePicture(pieces, currency),
      random
        .shuffleItems(otherPiles)
        .map(pile => createPilePicture(pile, currency)),
    ),
    hint: {
      en: 'Count each group, starting with the piece that is worth the most.',
      zh: '每一堆都从面值大的数起。',
    },
    steps: explainCountingMoney(pieces, currency),
  };
}

function askTwoPrices(
  random: Random,
  _params: Params,
  currency: Currency,
): Problem {
  // Grade 1 adds whole tens to a two-digit number.
  const prices = [
    random.pickInteger(MIN_PRICE, 49),
    random.pickInteger(20, 40, 10),
  ];
  const items = random.pickMany(SMALL_GOODS, 2).map((noun, index) => ({
    noun,
    cents: prices[index] * getCoinUnit(currency).baseAmount,
  }));
  return askPayingForTwo(items, COIN_UNIT_DENOMINATIONS[currency], currency);
}

export function generatePayExactAmount(
  random: Random,
  params: Params,
  { currency, level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askPrice, askPrice, askPile],
    [askRemainder, askTwoPrices],
  )(random, params, currency);
}
