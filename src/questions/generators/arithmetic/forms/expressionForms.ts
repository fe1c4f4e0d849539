import {
  createNumberAnswer,
  math,
  toRational,
  type Expression,
  type Problem,
} from '../../../authoring';
import {
  explainEvaluation,
  listGroups,
  listOrderSlips,
} from '../methods/operationOrder';
import { CALCULATE_PROMPT } from './calculationForms';

const PRECEDENCE_HINT = {
  en: 'Multiply and divide from left to right, then add and subtract.',
  zh: '先乘除，后加减；同级运算从左往右算。',
};

export const ORDER_HINT = {
  en: `Parentheses come first. ${PRECEDENCE_HINT.en}`,
  zh: `有括号先算括号里面的。${PRECEDENCE_HINT.zh}`,
};

export function askExpressionValue(expression: Expression): Problem {
  return {
    form: 'evaluate',
    prompt: CALCULATE_PROMPT,
    display: math`${expression} = □`,
    answer: createNumberAnswer(toRational(expression), { form: 'integer' }),
    hint: listGroups(expression).length > 0 ? ORDER_HINT : PRECEDENCE_HINT,
    steps: explainEvaluation(expression),
    slips: listOrderSlips(expression),
  };
}
