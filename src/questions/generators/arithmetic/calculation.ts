import {
  applyColor,
  decimal,
  math,
  toNumber,
  type Expression,
  type Problem,
  type Random,
  type Sentence,
  type Value,
} from '../../authoring';

export type AdditiveOperator = '+' | '-';

export type Operator = AdditiveOperator | '×' | '÷';

export type NumberRange = [minimum: number, maximum: number];

export interface Calculation {
  left: Value;
  operator: Operator;
  right: Value;
}

/** A sum or difference of whole numbers. */
export interface AdditiveCalculation extends Calculation {
  left: number;
  operator: AdditiveOperator;
  right: number;
}

/** A calculation with the method that solves it, from which several question forms are built. */
export interface WorkedCalculation
  extends Calculation, Pick<Problem, 'diagram' | 'hint' | 'steps' | 'slips'> {
  /** The prompt for asking the bare calculation, where it should name the method. */
  instruction?: Sentence;
}

export function calculateResult({
  left,
  operator,
  right,
}: Calculation): Expression {
  return decimal`${left} ${operator} ${right}`;
}

export function calculateInteger(calculation: Calculation): number {
  return toNumber(calculateResult(calculation));
}

export function toOperation({
  left,
  operator,
  right,
}: Calculation): Expression {
  return math`${left} ${operator} ${right}`;
}

export function toColoredOperation({
  left,
  operator,
  right,
}: Calculation): Expression {
  return math`${applyColor(left, 'sky')} ${operator} ${applyColor(right, 'coral')}`;
}

export function toEquation(calculation: Calculation): Expression {
  return math`${toOperation(calculation)} = ${calculateResult(calculation)}`;
}

/** The same for every question of `form` on these numbers, whatever its story or pictured noun. */
export function createIdentity(
  form: string,
  { left, operator, right }: Calculation,
): string {
  return JSON.stringify([form, left, operator, right]);
}

/** `part + change`, or the subtraction that undoes it. */
export function combineParts(
  part: number,
  operator: AdditiveOperator,
  change: number,
): AdditiveCalculation {
  return {
    left: operator === '+' ? part : part + change,
    operator,
    right: change,
  };
}

/** Both operands and the result are from 1 to `maxTotal`. */
export function pickCalculationWithin(
  random: Random,
  operator: AdditiveOperator,
  maxTotal: number,
): AdditiveCalculation {
  const [part, change] = random.pickWhere(
    () => [random.pickInteger(1, maxTotal), random.pickInteger(1, maxTotal)],
    ([first, second]) => first + second <= maxTotal,
  );
  return combineParts(part, operator, change);
}

export function pickAdditiveOperator(random: Random): AdditiveOperator {
  return random.pickOne(['+', '-']);
}

export function invertOperator(operator: AdditiveOperator): AdditiveOperator {
  return operator === '+' ? '-' : '+';
}

/** The calculation that leads from the result back to `left`. */
export function undoCalculation(
  calculation: AdditiveCalculation,
): AdditiveCalculation {
  return {
    left: calculateInteger(calculation),
    operator: invertOperator(calculation.operator),
    right: calculation.right,
  };
}

/** An integer in `range` whose last digit is not 0. */
export function pickNonRoundNumber(random: Random, range: NumberRange): number {
  return random.pickWhere(
    () => random.pickInteger(...range),
    value => value % 10 !== 0,
  );
}
