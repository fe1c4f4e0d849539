import {
  createRange,
  getMainMoneyUnit,
  pickForLevel,
  text,
  toMoney,
  type CountableNoun,
  type Currency,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import {
  createPictureOptions,
  pickNearbyCounts,
} from '../../common/countOptions';
import { getCoinUnit } from './amounts';
import { LOW_PRICE_GOODS, SMALL_GOODS, TOYS } from './goods';
import { askPayingForOne, askPayingForTwo } from './paying';
import { createPilePicture, explainCountingMoney } from './pieces';

interface Params {
  maxCount: number;
}

/** Goods, and the one kind of piece that pays for them. */
interface PaymentContext {
  goods: CountableNoun[];
  pieceCents: number;
  currency: Currency;
}

/** A larger pile is too small to count on an option's tile. */
const MAX_PILE_COUNT = 6;

function describePieceHint({ pieceCents, currency }: PaymentContext): Sentence {
  const piece = toMoney(pieceCents, currency);
  return {
    en: text`Each one is worth ${piece}. Count them one at a time.`,
    zh: text`每个都是${piece}，一个一个地数。`,
  };
}

function askPrice(
  random: Random,
  context: PaymentContext,
  { maxCount }: Params,
): Problem {
  const { goods, pieceCents, currency } = context;
  const cents = random.pickInteger(2, maxCount) * pieceCents;
  return {
    ...askPayingForOne(
      { noun: random.pickOne(goods), cents },
      [pieceCents],
      currency,
    ),
    hint: describePieceHint(context),
    slips: {
      countedOneTwice: cents - pieceCents,
      skippedOneWhenCounting: cents + pieceCents,
    },
  };
}

function askPile(
  random: Random,
  context: PaymentContext,
  { maxCount }: Params,
): Problem {
  const { goods, pieceCents, currency } = context;
  const noun = random.pickOne(goods);
  const count = random.pickInteger(2, Math.min(maxCount, MAX_PILE_COUNT));
  const cents = count * pieceCents;
  const price = toMoney(cents, currency);
  const listPieces = (pieceCount: number) =>
    createRange(1, pieceCount).map(() => pieceCents);
  return {
    form: 'findPile',
    identity: `findPile:${cents}`,
    prompt: {
      en: text`The ${noun.one} costs ${price}. Tap exactly that much money.`,
      zh: text`${noun.zh}的价钱是${price}，哪一堆钱正好？`,
    },
    diagram: { type: 'priceTags', currency, items: [{ noun, cents }] },
    ...createPictureOptions(
      count,
      pickNearbyCounts(random, count, MAX_PILE_COUNT),
      option => createPilePicture(listPieces(option), currency),
    ),
    hint: describePieceHint(context),
    steps: explainCountingMoney(listPieces(count), currency),
  };
}

function askTwoPrices(
  random: Random,
  { goods, pieceCents, currency }: PaymentContext,
  { maxCount }: Params,
): Problem {
  const items = random.pickMany(goods, 2).map(noun => ({
    noun,
    cents: random.pickInteger(1, Math.floor(maxCount / 2)) * pieceCents,
  }));
  return askPayingForTwo(items, [pieceCents], currency);
}

export function generatePayWithOnes(
  random: Random,
  params: Params,
  { currency, level }: GeneratorContext,
): Problem {
  const context = random.pickOne<PaymentContext>([
    {
      goods: LOW_PRICE_GOODS,
      pieceCents: getCoinUnit(currency).baseAmount,
      currency,
    },
    {
      goods: currency === 'USD' ? TOYS : SMALL_GOODS,
      pieceCents: getMainMoneyUnit(currency).baseAmount,
      currency,
    },
  ]);
  return pickForLevel(
    random,
    level,
    [askPrice, askPrice, askPile],
    [askTwoPrices],
  )(random, context, params);
}
