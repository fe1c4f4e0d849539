import { expandMoney } from '../../../wording/money';
import {
  BOX,
  createBoxesAnswer,
  createNumberAnswer,
  createRange,
  exact,
  getMainMoneyUnit,
  MONEY_UNITS,
  toDecimal,
  toFloat,
  toPrice,
  toQuantity,
  toRational,
  toSequence,
  type Currency,
  type Expression,
  type KeypadAnswer,
  type MoneyUnit,
  type Value,
} from '../../authoring';

/** The unit that children count coins in: cents, or jiao. */
export function getCoinUnit(currency: Currency): MoneyUnit {
  return MONEY_UNITS[currency][1];
}

/** An `amount` of the main unit, written as a price. */
export function toAmount(amount: Value, currency: Currency): Expression {
  return toPrice(toFloat(exact`${amount} × 100`), currency);
}

/** One box for an `amount` of the main unit. Dollars with cents are shown to two places. */
export function createAmountAnswer(
  amount: Value,
  currency: Currency,
): KeypadAnswer {
  const showsCents = currency === 'USD' && toRational(amount).denominator > 1;
  return createNumberAnswer(toDecimal(amount, showsCents ? 2 : undefined), {
    unit: getMainMoneyUnit(currency),
    form: 'decimal',
  });
}

/** Boxes for the main unit and the coin unit. Every split with the right total is accepted. */
export function createTwoUnitAnswer(
  cents: number,
  currency: Currency,
): KeypadAnswer {
  const coinUnit = getCoinUnit(currency);
  const [values, ...alternatives] = createRange(0, Math.floor(cents / 100))
    .reverse()
    .map(mainCount => [
      mainCount,
      (cents - mainCount * 100) / coinUnit.baseAmount,
    ]);
  return createBoxesAnswer(values, {
    layout: toSequence(
      toQuantity(BOX, getMainMoneyUnit(currency)),
      toQuantity(BOX, coinUnit),
    ),
    alternatives,
  });
}

/** The amount in named units in both languages: "3 dollars 5 cents", never "$3.05". */
export function toNamedUnits(cents: number, currency: Currency): Expression {
  return expandMoney(
    { kind: 'money', cents, currency, isDecimal: false },
    'en',
  );
}

export function toCoinUnits(cents: number, currency: Currency): Expression {
  const unit = getCoinUnit(currency);
  return toQuantity(cents / unit.baseAmount, unit);
}
