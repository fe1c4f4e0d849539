import {
  algebra,
  math,
  type Expression,
  type Random,
  type Value,
} from '../../authoring';
import {
  hasSmallCoefficients,
  joinTerms,
  multiplyPolynomials,
  pickBinomial,
  writeMonomial,
} from './polynomials';

/** The terms of an identity such as (ax + by)², where the second may have no variable. */
export interface TermPair {
  a: number;
  b: number;
  firstVariable: string;
  /** Empty when the second term is a number. */
  secondVariable: string;
}

/** Every coefficient of the pair's square is small. */
export function pickTermPair(
  random: Random,
  allowsTwoVariables: boolean,
): TermPair {
  const [a, b] = random.pickWhere(
    () => pickBinomial(random, 4, 4),
    pair => hasSmallCoefficients(multiplyPolynomials(pair, pair)),
  );
  const [firstVariable, secondVariable] = random.pickOne(['xy', 'mn', 'pq']);
  return {
    a,
    b,
    firstVariable,
    secondVariable:
      allowsTwoVariables && random.pickBoolean() ? secondVariable : '',
  };
}

/** The pair's two terms with `coefficients` in place of its own. */
export function writePairTerms(
  { firstVariable, secondVariable }: TermPair,
  coefficients: readonly Value[],
): Expression[] {
  return [firstVariable, secondVariable].map(
    (variable, index) => algebra`${coefficients[index]}${variable}`,
  );
}

export function writeBinomial(
  pair: TermPair,
  coefficients: readonly Value[],
): Expression {
  return joinTerms(writePairTerms(pair, coefficients));
}

/** ax² + bxy + cy² in the pair's variables. */
export function writeQuadraticForm(
  { firstVariable, secondVariable }: TermPair,
  coefficients: readonly Value[],
): Expression {
  return joinTerms(
    coefficients.map((coefficient, index) =>
      writeMonomial(coefficient, {
        [firstVariable]: 2 - index,
        [secondVariable]: secondVariable ? index : 0,
      }),
    ),
  );
}

/** The pair's square as the identity gives it, before any term is calculated. */
export function writeSquarePattern(pair: TermPair): Expression {
  const [first, second] = writePairTerms(pair, [pair.a, Math.abs(pair.b)]);
  return math`${first}^2 ${pair.b > 0 ? '+' : '-'} 2 · ${first} · ${second} + ${second}^2`;
}
