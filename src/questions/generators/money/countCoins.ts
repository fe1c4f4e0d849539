import {
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  getMainMoneyUnit,
  pickForLevel,
  sumNumbers,
  text,
  toMoney,
  type Currency,
  type GeneratorContext,
  type MoneyUnit,
  type Problem,
  type Random,
} from '../../authoring';
import { createTwoUnitAnswer, getCoinUnit } from './amounts';
import {
  COIN_UNIT_DENOMINATIONS,
  createCoinsPicture,
  createPilePicture,
  explainCountingMoney,
  explainTotal,
  MAIN_UNIT_DENOMINATIONS,
} from './pieces';

interface Params {
  maxPieceCount: number;
}

/** Grade 1 counts to 100. */
const MAX_UNIT_COUNT = 99;

function pickPieces(
  random: Random,
  denominations: readonly number[],
  { maxPieceCount }: Params,
): number[] {
  return random.pickWhere(
    () =>
      createRange(1, random.pickInteger(3, maxPieceCount))
        .map(() => random.pickOne(denominations))
        .sort((left, right) => right - left),
    pieces =>
      new Set(pieces).size > 1 &&
      sumNumbers(pieces) <= MAX_UNIT_COUNT * denominations[0],
  );
}

function askTotal(
  pieces: readonly number[],
  currency: Currency,
): Omit<Problem, 'form' | 'answer'> {
  return {
    identity: pieces.join(),
    prompt: { en: 'How much money is here?', zh: '数一数，一共有多少钱？' },
    diagram: createCoinsPicture(pieces, currency),
    hint: {
      en: 'Start with the piece that is worth the most, then count on.',
      zh: '先数面值大的，再接着数面值小的。',
    },
    steps: explainCountingMoney(pieces, currency),
  };
}

function askUnitTotal(
  form: string,
  pieces: readonly number[],
  unit: MoneyUnit,
  currency: Currency,
): Problem {
  return {
    ...askTotal(pieces, currency),
    form,
    answer: createNumberAnswer(sumNumbers(pieces) / unit.baseAmount, { unit }),
    slips: { countedPiecesNotValue: pieces.length },
  };
}

function askCoins(random: Random, params: Params, currency: Currency): Problem {
  const pieces = random.pickWhere(
    () => pickPieces(random, COIN_UNIT_DENOMINATIONS[currency], params),
    candidates => sumNumbers(candidates) % 100 > 0,
  );
  const cents = sumNumbers(pieces);
  if (cents < 100) {
    return askUnitTotal('countCoins', pieces, getCoinUnit(currency), currency);
  }
  return {
    ...askTotal(pieces, currency),
    form: 'countInTwoUnits',
    answer: createTwoUnitAnswer(cents, currency),
  };
}

function askNotes(random: Random, params: Params, currency: Currency): Problem {
  return askUnitTotal(
    'countNotes',
    pickPieces(random, MAIN_UNIT_DENOMINATIONS, params),
    getMainMoneyUnit(currency),
    currency,
  );
}

function askGreatestTotal(
  random: Random,
  _params: Params,
  currency: Currency,
): Problem {
  const piles = random
    .pickWhere(
      () =>
        createRange(1, 3).map(() =>
          pickPieces(
            random,
            COIN_UNIT_DENOMINATIONS[currency].filter(cents => cents <= 100),
            { maxPieceCount: 4 },
          ),
        ),
      candidates =>
        new Set(candidates.map(sumNumbers)).size === candidates.length,
    )
    .sort((left, right) => sumNumbers(right) - sumNumbers(left));
  const [greatest, ...others] = piles;
  const total = toMoney(sumNumbers(greatest), currency);
  const longerPile = others.find(pile => pile.length > greatest.length);
  return {
    form: 'findGreatestTotal',
    prompt: {
      en: 'Which group of coins is worth the most?',
      zh: '哪一堆的钱最多？',
    },
    answer: createChoiceAnswer(
      createPilePicture(greatest, currency),
      others.map(pile => createPilePicture(pile, currency)),
    ),
    hint: {
      en: 'Work out what each group is worth, then compare.',
      zh: '先数出每一堆是多少钱，再比一比。',
    },
    steps: [
      ...piles.map(pile => ({
        ...explainTotal(pile, currency),
        diagram: createCoinsPicture(pile, currency),
      })),
      {
        en: text`The group with ${total} is worth the most.`,
        zh: text`${total}的那一堆钱最多。`,
      },
    ],
    slips: {
      countedPiecesNotValue:
        longerPile && createPilePicture(longerPile, currency),
    },
  };
}

export function generateCountCoins(
  random: Random,
  params: Params,
  { currency, level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askCoins, askCoins, askNotes],
    [askGreatestTotal],
  )(random, params, currency);
}
