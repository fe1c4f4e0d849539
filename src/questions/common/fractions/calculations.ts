import {
  createNumberAnswer,
  decimal,
  math,
  toFraction,
  toPercent,
  toRational,
  type Expression,
  type NumberForm,
  type Problem,
  type Step,
  type Value,
} from '../../authoring';
import type { FractionTerms } from './pickFractions';
import { CALCULATE_PROMPT, excludeMixedNumbers } from './prompts';

export type SumOperator = '+' | '-';

/** The equation that ends on the exact value of `expression`. */
export function equateToValue(expression: Expression): Expression {
  return math`${expression} = ${toRational(expression)}`;
}

type Calculation = Pick<Problem, 'form' | 'prompt' | 'display' | 'answer'>;

/** Asks for the exact value of `expression`. */
export function createCalculation(
  form: string,
  expression: Expression,
  numberForm?: NumberForm,
): Calculation {
  return {
    form,
    prompt: CALCULATE_PROMPT,
    display: math`${expression} = □`,
    answer: createNumberAnswer(toRational(expression), { form: numberForm }),
  };
}

/** A calculation whose `form` can give a fraction greater than 1. */
export function createFractionCalculation(
  form: string,
  expression: Expression,
): Calculation {
  return {
    ...createCalculation(form, expression),
    prompt: excludeMixedNumbers(CALCULATE_PROMPT),
  };
}

export function writeFraction({
  numerator,
  denominator,
}: FractionTerms): Expression {
  return toFraction(numerator, denominator);
}

export function convertToPercent(value: Value): Expression {
  return toPercent(decimal`${value} × 100`);
}

/** The last step of a calculation whose two terms are known. */
export function explainFinalSum(
  left: Value,
  operator: SumOperator,
  right: Value,
): Step {
  return {
    en: operator === '+' ? 'Then add.' : 'Then subtract.',
    zh: operator === '+' ? '最后算加法。' : '最后算减法。',
    equation: equateToValue(math`${left} ${operator} ${right}`),
  };
}
