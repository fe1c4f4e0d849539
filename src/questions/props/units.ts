import type { Unit } from '../../math/expression';
import type { Currency } from '../../types/language';
import { MONEY_UNITS } from '../../wording/money';

export type MoneyUnit = (typeof MONEY_UNITS)[Currency][number];

export const SPEED_UNITS = {
  kilometerPerHour: {
    one: 'kilometer per hour',
    other: 'kilometers per hour',
    zh: '千米每时',
    symbol: 'km/h',
  },
  meterPerMinute: {
    one: 'meter per minute',
    other: 'meters per minute',
    zh: '米每分',
    symbol: 'm/min',
  },
  meterPerSecond: {
    one: 'meter per second',
    other: 'meters per second',
    zh: '米每秒',
    symbol: 'm/s',
  },
} satisfies Record<string, Unit>;

export const SCORE_UNIT: Unit = { one: 'point', other: 'points', zh: '分' };

/** Dollars, or yuan. */
export function getMainMoneyUnit(currency: Currency): MoneyUnit {
  return MONEY_UNITS[currency][0];
}
