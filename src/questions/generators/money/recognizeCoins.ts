import {
  COUNT_UNITS,
  createChoiceAnswer,
  createRange,
  listDigits,
  text,
  toMoney,
  toQuantity,
  type Currency,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { pickNumeralOptions } from '../../common/countOptions';
import { createCoinsPicture } from './pieces';

const COINS: Record<Currency, number[]> = {
  USD: [1, 5, 10, 25],
  CNY: [1, 5, 10, 50, 100],
};
const US_COIN_NAMES: Record<number, string> = {
  1: 'penny',
  5: 'nickel',
  10: 'dime',
  25: 'quarter',
};
const READING_HINTS: Record<Currency, Sentence> = {
  USD: {
    en: 'Look at the number on each coin.',
    zh: '看一看每枚硬币上的数字。',
  },
  CNY: {
    en: 'Look at the number on each coin, and at the character after it.',
    zh: '先看硬币上的数字，再看是元、角还是分。',
  },
};

function describeCoin(cents: number, currency: Currency): Sentence {
  const value = toMoney(cents, currency);
  return {
    en:
      currency === 'USD'
        ? text`${US_COIN_NAMES[cents]}, worth ${value}`
        : text`coin worth ${value}`,
    zh: text`${value}的硬币`,
  };
}

function explainCoin(cents: number, currency: Currency): Step {
  const coin = describeCoin(cents, currency);
  return {
    en: text`This is the ${coin.en}.`,
    zh: text`这就是${coin.zh}。`,
    diagram: createCoinsPicture([cents], currency),
  };
}

/** The number printed on a coin, without its unit. */
function getFaceNumber(cents: number, currency: Currency): number {
  return currency === 'CNY' ? listDigits(cents)[0] : cents;
}

function askCoin(random: Random, currency: Currency): Problem {
  const [target, ...others] = random.shuffleItems(COINS[currency]);
  const coin = describeCoin(target, currency);
  const value = toMoney(target, currency);
  const confusable = others.find(
    cents => getFaceNumber(cents, currency) === getFaceNumber(target, currency),
  );
  return {
    form: 'findCoin',
    prompt: { en: text`Tap the ${coin.en}.`, zh: text`哪一枚是${coin.zh}？` },
    answer: createChoiceAnswer(
      createCoinsPicture([target], currency),
      others.map(cents => createCoinsPicture([cents], currency)),
    ),
    hidesNumberWords: true,
    hint: READING_HINTS[currency],
    steps: [
      {
        en: text`A coin shows what it is worth. This one says ${value}.`,
        zh: text`硬币上写着它的面值，这一枚写的是${value}。`,
      },
    ],
    slips: {
      ignoredMoneyUnit:
        confusable && createCoinsPicture([confusable], currency),
    },
  };
}

function askExtremeCoin(random: Random, currency: Currency): Problem {
  const chosen = random.pickMany(COINS[currency], 3);
  const coins = COINS[currency].filter(cents => chosen.includes(cents));
  const isMost = random.pickBoolean();
  const [target, ...others] = isMost ? [...coins].reverse() : coins;
  const word = isMost
    ? { en: 'most', zh: '最大' }
    : { en: 'least', zh: '最小' };
  const direction = isMost ? 1 : -1;
  const byFaceNumber = others.find(
    cents =>
      direction *
        (getFaceNumber(cents, currency) - getFaceNumber(target, currency)) >
      0,
  );
  // A nickel is larger than a dime.
  const isSizeMisleading =
    currency === 'USD' &&
    [target, others[0]].every(cents => cents === 5 || cents === 10);
  return {
    form: isMost ? 'worthMost' : 'worthLeast',
    identity: `${word.en}:${coins}`,
    prompt: {
      en: `Which coin is worth the ${word.en}?`,
      zh: `哪一枚硬币的面值${word.zh}？`,
    },
    answer: createChoiceAnswer(
      createCoinsPicture([target], currency),
      others.map(cents => createCoinsPicture([cents], currency)),
    ),
    hint:
      currency === 'USD'
        ? {
            en: 'Compare the numbers on the coins, not their sizes.',
            zh: '比一比硬币上的数字，不要只看个头。',
          }
        : {
            en: 'Yuan are worth more than jiao, and jiao are worth more than fen.',
            zh: '先看单位：元比角大，角比分大。',
          },
    steps: [
      {
        en: 'Line them up by value, from least to greatest.',
        zh: '按面值从小到大排一排。',
        diagram: createCoinsPicture(coins, currency),
      },
      {
        en: text`${toMoney(target, currency)} is the ${word.en}.`,
        zh: text`面值${word.zh}的是${toMoney(target, currency)}。`,
      },
    ],
    slips: {
      ignoredMoneyUnit:
        byFaceNumber && createCoinsPicture([byFaceNumber], currency),
      judgedCoinBySize: isSizeMisleading
        ? createCoinsPicture([others[0]], currency)
        : undefined,
    },
  };
}

function askCoinCount(random: Random, currency: Currency): Problem {
  const [target, ...others] = random.shuffleItems(COINS[currency]);
  const count = random.pickInteger(2, 5);
  const matches = createRange(1, count).map(() => target);
  const pieces = random.shuffleItems([...matches, ...others]);
  const value = toMoney(target, currency);
  const { answer, slips } = pickNumeralOptions(random, count, pieces.length);
  return {
    form: 'countOneKind',
    identity: `count:${target}:${count}`,
    prompt: {
      en: text`How many of these coins are worth ${value} each?`,
      zh: text`数一数，${value}的硬币有几枚？`,
    },
    diagram: createCoinsPicture(pieces, currency),
    answer,
    hint: READING_HINTS[currency],
    steps: [
      explainCoin(target, currency),
      {
        en: text`There are ${toQuantity(count, COUNT_UNITS.coin)} like it.`,
        zh: text`这样的硬币有${toQuantity(count, COUNT_UNITS.coin)}。`,
        diagram: createCoinsPicture(matches, currency),
      },
    ],
    slips: { countedEveryKind: pieces.length, ...slips },
  };
}

export function generateRecognizeCoins(
  random: Random,
  _params: object,
  { currency, level }: GeneratorContext,
): Problem {
  const forms =
    level === 'easy'
      ? [askCoin, askCoin, askCoinCount]
      : [askCoin, askExtremeCoin, askCoinCount];
  return random.pickOne(forms)(random, currency);
}
