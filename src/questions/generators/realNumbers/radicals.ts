import {
  algebra,
  createBoxesAnswer,
  listFactors,
  math,
  type Expression,
  type KeypadAnswer,
  type Random,
} from '../../authoring';

export const SQUARE_FREE_RADICANDS = [2, 3, 5, 6, 7, 10];

/** The number `coefficient` × √`radicand`. */
interface Radical {
  coefficient: number;
  radicand: number;
}

/** √`value` with its greatest square factor taken out. */
export function simplifyRadical(value: number): Radical {
  const coefficient = Math.max(
    ...listFactors(value).filter(factor => value % factor ** 2 === 0),
  );
  return { coefficient, radicand: value / coefficient ** 2 };
}

export function writeRadical({ coefficient, radicand }: Radical): Expression {
  return algebra`${coefficient}sqrt(${radicand})`;
}

/** The equation √12 = √(4 × 3) = 2√3. */
export function writeSimplification(value: number): Expression {
  const radical = simplifyRadical(value);
  return math`sqrt(${value}) = sqrt(${radical.coefficient ** 2} × ${radical.radicand}) = ${writeRadical(radical)}`;
}

export function createRadicalAnswer({
  coefficient,
  radicand,
}: Radical): KeypadAnswer {
  return createBoxesAnswer([coefficient, radicand], { form: 'integer' });
}

export function pickNonSquare(
  random: Random,
  minimum: number,
  maximum: number,
): number {
  return random.pickWhere(
    () => random.pickInteger(minimum, maximum),
    value => simplifyRadical(value).radicand > 1,
  );
}
