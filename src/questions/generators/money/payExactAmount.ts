import {
  createMoneyAnswer,
  joinValues,
  math,
  text,
  toMoney,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';

interface Params {
  /** In the smallest coin on offer: cents, or 角. */
  maxPrice: number;
}

const DENOMINATIONS = { USD: [1, 5, 10, 25], CNY: [10, 50, 100, 500] };

function listFewestPieces(
  cents: number,
  denominations: readonly number[],
): number[] {
  const largest = Math.max(
    ...denominations.filter(denomination => denomination <= cents),
  );
  return cents === 0
    ? []
    : [largest, ...listFewestPieces(cents - largest, denominations)];
}

export function generatePayExactAmount(
  random: Random,
  { maxPrice }: Params,
  { currency }: GeneratorContext,
): Problem {
  const denominations = DENOMINATIONS[currency];
  const cents = random.pickWhere(
    () => random.pickInteger(6, maxPrice) * denominations[0],
    candidate => !denominations.includes(candidate),
  );
  const price = toMoney(cents, currency);
  const pieces = listFewestPieces(cents, denominations);
  return {
    form: 'pay',
    prompt: {
      en: text`An eraser costs ${price}. Pay the exact amount.`,
      zh: text`一块橡皮${price}，怎样付钱正好？`,
    },
    answer: createMoneyAnswer(cents, currency, denominations),
    hint: {
      en: 'Start with the largest piece that fits, then count on.',
      zh: '先付面值大的，再用面值小的凑够。',
    },
    steps: [
      {
        en: 'Take the largest pieces that fit first.',
        zh: '从面值大的开始付。',
        diagram: { type: 'coins', currency, pieces },
      },
      {
        en: 'Add them up to check.',
        zh: '加起来检查一下。',
        equation: math`${joinValues(
          pieces.map(piece => toMoney(piece, currency)),
          '+',
        )} = ${price}`,
      },
    ],
  };
}
