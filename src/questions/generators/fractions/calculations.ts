import {
  createNumberAnswer,
  decimal,
  math,
  toFraction,
  toRational,
  type Expression,
  type NumberForm,
  type Problem,
  type Step,
  type Value,
} from '../../authoring';
import type { FractionTerms } from './pickFractions';
import { addImproperFractionNote, CALCULATE_PROMPT } from './prompts';

export type SumOperator = '+' | '-';

/** The equation that ends on the exact value of `expression`. */
export function equateToValue(expression: Expression): Expression {
  return math`${expression} = ${toRational(expression)}`;
}

/** Asks for the exact value of `expression`. */
export function createCalculation(
  form: string,
  expression: Expression,
  numberForm?: NumberForm,
): Pick<Problem, 'form' | 'prompt' | 'display' | 'answer'> {
  return {
    form,
    prompt: addImproperFractionNote(CALCULATE_PROMPT, toRational(expression)),
    display: math`${expression} = □`,
    answer: createNumberAnswer(toRational(expression), { form: numberForm }),
  };
}

export function writeFraction({
  numerator,
  denominator,
}: FractionTerms): Expression {
  return toFraction(numerator, denominator);
}

export function toPercent(value: Value): Expression {
  return math`${decimal`${value} × 100`}%`;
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
