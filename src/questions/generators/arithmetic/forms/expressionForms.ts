import {
  createNumberAnswer,
  math,
  toRational,
  type Expression,
  type Problem,
} from '../../../authoring';
import { explainEvaluation, listOrderSlips } from '../methods/operationOrder';
import { CALCULATE_PROMPT } from './calculationForms';

export const ORDER_HINT = {
  en: 'Parentheses come first. Then multiply and divide, and last add and subtract, each from left to right.',
  zh: '有括号先算括号里面的；先乘除，后加减；同级运算从左往右算。',
};

export function askExpressionValue(expression: Expression): Problem {
  return {
    form: 'evaluate',
    prompt: CALCULATE_PROMPT,
    display: math`${expression} = □`,
    answer: createNumberAnswer(toRational(expression), { form: 'integer' }),
    hint: ORDER_HINT,
    steps: explainEvaluation(expression),
    slips: listOrderSlips(expression),
  };
}
