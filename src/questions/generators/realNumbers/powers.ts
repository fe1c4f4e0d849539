import {
  createRange,
  exact,
  joinValues,
  math,
  type Expression,
  type Random,
  type Value,
} from '../../authoring';
import { bracketIfNegative } from './signedNumbers';

export interface Power {
  base: number;
  exponent: number;
}

export const MISSING_EXPONENT_PROMPT = {
  en: 'Find the missing exponent.',
  zh: '在方框里填上合适的指数。',
};

/** A power of at most `maxValue`. Never 2², which multiplying the base by the exponent also gives. */
export function pickPower(random: Random, maxValue: number): Power {
  return random.pickWhere(
    () => ({
      base: random.pickInteger(2, 12),
      exponent: random.pickInteger(2, 5),
    }),
    ({ base, exponent }) =>
      base ** exponent <= maxValue && base ** exponent !== base * exponent,
  );
}

/** `base` multiplied by itself, written out. */
export function expandPower(base: Value, exponent: number): Expression {
  return joinValues(
    createRange(1, exponent).map(() => bracketIfNegative(base)),
    '×',
  );
}

/** The equation 2³ = 2 × 2 × 2 = 8. */
export function writePowerValue(base: Value, exponent: number): Expression {
  return math`${base}^${exponent} = ${expandPower(base, exponent)} = ${exact`${base}^${exponent}`}`;
}
