import {
  algebra,
  createBoxesAnswer,
  createDecimal,
  createRange,
  math,
  toExpression,
  toNumber,
  type Expression,
  type KeypadAnswer,
  type Random,
  type Unit,
  type Value,
} from '../../authoring';
import {
  pickFractionUpTo,
  pickSignificantDigits,
} from '../../common/fractions/pickFractions';

type NumberKind = 'integer' | 'decimal' | 'fraction';

export interface SignedParams {
  /** The greatest absolute value of an integer. */
  limit: number;
  kinds: NumberKind[];
}

export const DEGREE_CELSIUS: Unit = {
  one: 'degree Celsius',
  other: 'degrees Celsius',
  zh: '摄氏度',
  symbol: '°C',
};

/** Brackets a negative number, for the start of an expression, where `math` adds none. */
export function bracketIfNegative(value: Value): Expression {
  return toNumber(value) < 0 ? math`(${value})` : toExpression(value);
}

/** The opposite of a written number, in the same form: a decimal stays a decimal. */
export function negateNumber(value: Value): Expression {
  const written = toExpression(value);
  return written.kind === 'signed' ? written.operand : algebra`-${written}`;
}

/** The absolute value of a written number, in the same form. */
export function toMagnitude(value: Value): Expression {
  return toNumber(value) < 0 ? negateNumber(value) : toExpression(value);
}

/** A positive integer, one-place decimal or proper fraction. */
function pickMagnitude(
  random: Random,
  kind: NumberKind,
  limit: number,
): Expression {
  switch (kind) {
    case 'integer':
      return toExpression(random.pickInteger(1, limit));
    case 'decimal':
      return createDecimal(pickSignificantDigits(random, 1, 99), 1);
    case 'fraction':
      return toExpression(pickFractionUpTo(random, 8));
  }
}

/** Positive numbers of one kind, no two of them equal. */
export function pickMagnitudes(
  random: Random,
  { limit, kinds }: SignedParams,
  count: number,
): Expression[] {
  const kind = random.pickOne(kinds);
  return random.pickWhere(
    () => createRange(1, count).map(() => pickMagnitude(random, kind, limit)),
    values => new Set(values.map(toNumber)).size === count,
  );
}

/** Gives each of `magnitudes` a sign, so that at least one is negative. */
export function pickSigns(
  random: Random,
  magnitudes: readonly Value[],
): Value[] {
  return random.pickWhere(
    () =>
      magnitudes.map(magnitude =>
        random.pickBoolean() ? negateNumber(magnitude) : magnitude,
      ),
    values => values.some(value => toNumber(value) < 0),
  );
}

/** A number and its opposite, in either order. */
export function createOppositesAnswer(magnitude: Value): KeypadAnswer {
  return createBoxesAnswer([magnitude, negateNumber(magnitude)], {
    layout: math`□, □`,
    isAnyOrder: true,
  });
}
