import {
  joinAsList,
  joinValues,
  math,
  sumNumbers,
  text,
  toMoney,
  type Currency,
  type Diagram,
  type Expression,
  type Step,
} from '../../authoring';
import { toNamedUnits } from './amounts';

/** Ascending, in cents or fen. */
export const ALL_DENOMINATIONS: Record<Currency, number[]> = {
  USD: [1, 5, 10, 25, 100, 500, 1000, 2000, 5000, 10000],
  CNY: [1, 5, 10, 50, 100, 500, 1000, 2000, 5000, 10000],
};

/** With these, any price of up to 99 coin units can be paid. */
export const COIN_UNIT_DENOMINATIONS: Record<Currency, number[]> = {
  USD: [1, 5, 10, 25],
  CNY: [10, 50, 100, 500],
};

/** Both currencies have these. */
export const MAIN_UNIT_DENOMINATIONS = [100, 500, 1000, 2000];

export function createCoinsPicture(
  pieces: readonly number[],
  currency: Currency,
): Diagram {
  return { type: 'coins', currency, pieces };
}

/** A compact pile, shaped to fit an option's tile. */
export function createPilePicture(
  pieces: readonly number[],
  currency: Currency,
): Diagram {
  return { type: 'coins', currency, pieces, maxColumnCount: 3 };
}

export function listFewestPieces(
  cents: number,
  denominations: readonly number[],
): number[] {
  if (cents === 0) {
    return [];
  }
  const largest = Math.max(
    ...denominations.filter(denomination => denomination <= cents),
  );
  return [largest, ...listFewestPieces(cents - largest, denominations)];
}

export function createMoneyEquation(
  operands: readonly number[],
  operator: '+' | '-',
  result: number,
  currency: Currency,
): Expression {
  return math`${joinValues(
    operands.map(cents => toMoney(cents, currency)),
    operator,
  )} = ${toMoney(result, currency)}`;
}

/** Counts `pieces` in the order given, saying the total so far at each one. */
export function explainTotal(
  pieces: readonly number[],
  currency: Currency,
): Step {
  const runningTotals = joinAsList(
    pieces.map((_, index) =>
      toMoney(sumNumbers(pieces.slice(0, index + 1)), currency),
    ),
  );
  return {
    en: text`Count on, one piece at a time: ${runningTotals.en}.`,
    zh: text`一边加一边数：${runningTotals.zh}。`,
  };
}

export function explainCountingMoney(
  pieces: readonly number[],
  currency: Currency,
): Step[] {
  const total = toNamedUnits(sumNumbers(pieces), currency);
  return [
    explainTotal(pieces, currency),
    { en: text`That is ${total} in all.`, zh: text`一共是${total}。` },
  ];
}

export function explainPaying(
  cents: number,
  denominations: readonly number[],
  currency: Currency,
): Step[] {
  const pieces = listFewestPieces(cents, denominations);
  const amount = toMoney(cents, currency);
  return [
    {
      en: text`Here is one way to make ${amount}.`,
      zh: text`${amount}可以这样凑。`,
      diagram: createCoinsPicture(pieces, currency),
    },
    ...(pieces.length > 1 ? [explainTotal(pieces, currency)] : []),
  ];
}
