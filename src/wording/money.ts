import type { Expression, ExpressionOf, Unit } from '../math/expression';
import { createDecimal, toQuantity, toSequence } from '../math/values';
import type { Currency, Language } from '../types/language';
import { groupDigits } from './numerals';

interface MoneyUnit extends Unit {
  baseAmount: number;
}

/** Each currency's units, the main unit first. */
export const MONEY_UNITS: Record<Currency, MoneyUnit[]> = {
  CNY: [
    { baseAmount: 100, one: 'yuan', other: 'yuan', zh: '元' },
    { baseAmount: 10, one: 'jiao', other: 'jiao', zh: '角' },
    { baseAmount: 1, one: 'fen', other: 'fen', zh: '分' },
  ],
  USD: [
    { baseAmount: 100, one: 'dollar', other: 'dollars', zh: '美元' },
    { baseAmount: 1, one: 'cent', other: 'cents', zh: '美分' },
  ],
};

/** The amount as quantities, which is how it is spoken and how Chinese writes it. */
export function expandMoney(
  { cents, currency, isDecimal }: ExpressionOf<'money'>,
  language: Language,
): Expression {
  const units = MONEY_UNITS[currency];
  const isReadInUnits = !isDecimal || (language === 'en' && currency === 'USD');
  if (cents <= 0 || !isReadInUnits) {
    return toQuantity(createDecimal(cents, 2), units[0]);
  }
  const quantities = units.flatMap((unit, index) => {
    const remainder = index === 0 ? cents : cents % units[index - 1].baseAmount;
    const count = Math.floor(remainder / unit.baseAmount);
    return count === 0 ? [] : [toQuantity(count, unit)];
  });
  return toSequence(...quantities);
}

/** "$1.25", "37¢" or "¥1.25"; null where the language writes the units' names instead. */
export function formatWithCurrencySign(
  { cents, currency, isDecimal }: ExpressionOf<'money'>,
  language: Language,
): string | null {
  if (language === 'zh' || (currency === 'CNY' && !isDecimal)) {
    return null;
  }
  const sign = cents < 0 ? '−' : '';
  const magnitude = Math.abs(cents);
  if (!isDecimal && magnitude < 100) {
    return `${sign}${magnitude}¢`;
  }
  const whole = groupDigits(String(Math.floor(magnitude / 100)), language);
  const fraction =
    magnitude % 100 === 0 ? '' : `.${String(magnitude % 100).padStart(2, '0')}`;
  return `${sign}${currency === 'USD' ? '$' : '¥'}${whole}${fraction}`;
}
