import {
  createChoiceAnswer,
  math,
  text,
  toNumber,
  toRational,
  type Expression,
  type Problem,
  type Random,
} from '../../authoring';
import { askExpressionValue, ORDER_HINT } from './forms/expressionForms';
import {
  explainEvaluation,
  flattenExpression,
  listLeafOperations,
} from './methods/operationOrder';

interface Params {
  maxFactor: number;
  hasSquareBrackets: boolean;
}

/** Built from the inside out, so that every intermediate result is a positive integer. */
function pickExpression(
  random: Random,
  { maxFactor, hasSquareBrackets }: Params,
): Expression {
  const sum = random.pickInteger(5, maxFactor);
  const part = random.pickInteger(2, sum - 2);
  const [factor, quotient] = [
    random.pickInteger(2, 6),
    random.pickInteger(2, 9),
  ];
  const extra = random.pickInteger(11, 60);
  const product = sum * factor;
  const singleLevel = [
    math`${extra} + (${part} + ${sum - part}) × ${factor}`,
    math`${product + extra} - ${factor} × (${sum + quotient} - ${quotient})`,
    math`${product} ÷ (${sum + extra} - ${extra}) × ${quotient}`,
    math`${quotient} × (${extra} + ${product} ÷ ${factor})`,
    math`(${part} + ${sum - part}) × (${extra + quotient} - ${extra})`,
    math`(${product + part * quotient} - ${sum} × ${factor}) ÷ ${part}`,
  ];
  const nested = [
    math`${product * quotient} ÷ [(${part} + ${sum - part}) × ${factor}]`,
    math`${quotient} × [(${product + extra} - ${extra}) ÷ ${factor}]`,
    math`[${sum + factor * quotient} - (${part} + ${sum - part})] ÷ ${factor}`,
    math`${factor} × [${extra + sum} - (${part} + ${sum - part})]`,
    math`${factor * quotient} ÷ [${product} ÷ (${sum + extra} - ${extra})]`,
  ];
  return random.pickOne(
    hasSquareBrackets ? [...singleLevel, ...nested] : singleLevel,
  );
}

/** Each operator with the two numbers beside it. */
function listAdjacentPairs(expression: Expression): Expression[] {
  const { numbers, operators } = flattenExpression(expression);
  return operators.map(
    (operator, index) =>
      math`${numbers[index]} ${operator} ${numbers[index + 1]}`,
  );
}

function haveDistinctValues(expressions: Expression[]): boolean {
  return (
    new Set(expressions.map(expression => toNumber(expression))).size ===
    expressions.length
  );
}

function askFirstOperation(random: Random, params: Params): Problem {
  const expression = random.pickWhere(
    () => pickExpression(random, params),
    candidate =>
      listLeafOperations(candidate).length === 1 &&
      haveDistinctValues(listAdjacentPairs(candidate)),
  );
  const pairs = listAdjacentPairs(expression);
  return {
    form: 'firstOperation',
    prompt: {
      en: 'By the order of operations, which part comes first?',
      zh: '按运算顺序，第一步应该算什么？',
    },
    display: expression,
    answer: createChoiceAnswer(listLeafOperations(expression)[0], pairs),
    hint: ORDER_HINT,
    steps: explainEvaluation(expression),
    slips: { calculatedLeftToRight: pairs[0] },
  };
}

function askBracketPosition(random: Random, { maxFactor }: Params): Problem {
  const options = random.pickWhere(() => {
    const [addend, factor] = [
      random.pickInteger(2, maxFactor),
      random.pickInteger(2, 9),
    ];
    const minuend = random.pickInteger(4, 9);
    const subtrahend = random.pickInteger(1, minuend - 2);
    return [
      math`${addend} + ${factor} × ${minuend} - ${subtrahend}`,
      math`(${addend} + ${factor}) × ${minuend} - ${subtrahend}`,
      math`${addend} + ${factor} × (${minuend} - ${subtrahend})`,
      math`(${addend} + ${factor}) × (${minuend} - ${subtrahend})`,
    ];
  }, haveDistinctValues);
  const correct = random.pickOne(options);
  const target = toRational(correct);
  return {
    form: 'placeBrackets',
    prompt: {
      en: text`Parentheses change the result. Which one equals ${target}?`,
      zh: text`括号的位置不同，得数也不同。哪个算式的得数是${target}？`,
    },
    answer: createChoiceAnswer(correct, options),
    hint: ORDER_HINT,
    steps: [
      {
        en: 'Try each one. This is the one that works.',
        zh: '逐个算一算，符合要求的是这个算式。',
        equation: correct,
      },
      ...explainEvaluation(correct),
    ],
  };
}

export function generateOrderOfOperations(
  random: Random,
  params: Params,
): Problem {
  const askValue = () => askExpressionValue(pickExpression(random, params));
  return random.pickOne([
    askValue,
    askValue,
    askValue,
    () => askFirstOperation(random, params),
    () => askBracketPosition(random, params),
  ])();
}
