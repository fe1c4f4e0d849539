import { evaluateExactly } from './evaluate';
import type { Expression, Value } from './expression';
import { normalizeTerms } from './normalizeTerms';
import { NotationParser, type Token } from './NotationParser';
import type { Rational } from './rational';
import { toDecimal, toExpression } from './values';

/** An interpolated string is notation, such as an operator or a vertex name. */
type Hole = Value | string;

const TOKEN_PATTERN =
  /\d+(?:\.\d+)?|sqrt|cbrt|abs|arc|sin|cos|tan|∠\d|(?:[∠△⊙]?[A-Z][A-Z′]*|[a-z])(?:_(?:\d+|[a-z]))?|\S/g;

function tokenizeNotation(notation: string): Token[] {
  return notation.replace(/-/g, '−').match(TOKEN_PATTERN) ?? [];
}

/** Maths as written, with brackets added around interpolated values that need them. */
export function math(
  literals: readonly string[],
  ...holes: Hole[]
): Expression {
  const tokens: Token[] = [];
  let notation = literals[0];
  holes.forEach((hole, index) => {
    if (typeof hole === 'string') {
      notation += hole + literals[index + 1];
    } else {
      tokens.push(...tokenizeNotation(notation), toExpression(hole));
      notation = literals[index + 1];
    }
  });
  return new NotationParser([
    ...tokens,
    ...tokenizeNotation(notation),
  ]).parseAll();
}

/** As `math`, with signs folded and coefficients of 0 and 1 dropped. */
export function algebra(
  literals: readonly string[],
  ...holes: Hole[]
): Expression {
  return normalizeTerms(math(literals, ...holes));
}

/** The exact value of the notation. */
export function exact(literals: readonly string[], ...holes: Hole[]): Rational {
  return evaluateExactly(math(literals, ...holes));
}

/** The exact value of the notation, written as a decimal. */
export function decimal(
  literals: readonly string[],
  ...holes: Hole[]
): Expression {
  return toDecimal(exact(literals, ...holes));
}

/** `joinValues([2, 3, 4], '+')` is 2 + 3 + 4. */
export function joinValues(
  values: readonly Value[],
  separator: string,
): Expression {
  return math(['', ...values.slice(1).map(() => separator), ''], ...values);
}
