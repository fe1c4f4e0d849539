import {
  algebra,
  createNumberAnswer,
  createRange,
  createRational,
  math,
  pickForLevel,
  sumNumbers,
  text,
  toExpression,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { explainLinearSolution, substituteInto } from './equationSteps';
import type { CoefficientParams, LinearFunction } from './graphs';

interface Params extends CoefficientParams {
  minInput: number;
}

const MAX_INPUT = 6;

function pickInput(random: Random, minInput: number): number {
  return random.pickOne(
    createRange(minInput, MAX_INPUT).filter(input => Math.abs(input) > 1),
  );
}

function pickLinear(random: Random, maxCoefficient: number): LinearFunction {
  return {
    slope: random.pickSign() * random.pickInteger(2, maxCoefficient),
    intercept: random.pickNonZero(9),
  };
}

function createValueQuestion(
  rule: Expression,
  coefficients: number[],
  input: number,
): Omit<Problem, 'form'> {
  const terms = coefficients.map(
    (coefficient, index) =>
      coefficient * input ** (coefficients.length - 1 - index),
  );
  const value = sumNumbers(terms);
  const sum = terms
    .map(toExpression)
    .reduce((left, right) => algebra`${left} + ${right}`);
  return {
    prompt: {
      en: text`Find ${math`f(${input})`} for this function.`,
      zh: text`已知下面的函数，求${math`f(${input})`}的值。`,
    },
    display: math`f(x) = ${rule}`,
    answer: createNumberAnswer(value, { layout: math`f(${input}) = □` }),
    hint: {
      en: text`Replace every ${math`x`} with the input. Put a negative input in parentheses.`,
      zh: text`把每个${math`x`}都换成给定的数，负数要加括号。`,
    },
    steps: [
      {
        en: text`Replace ${math`x`} with ${input}.`,
        zh: text`把${math`x = ${input}`}代入。`,
        equation: math`f(${input}) = ${substituteInto(coefficients, input)}`,
      },
      {
        en: 'Work out each term, then combine them.',
        zh: '先算出每一项，再相加减。',
        equation: math`${sum} = ${value}`,
      },
    ],
  };
}

function askLinearValue(
  random: Random,
  { maxCoefficient, minInput }: Params,
): Problem {
  const { slope, intercept } = pickLinear(random, maxCoefficient);
  const input = pickInput(random, minInput);
  return {
    form: 'linearValue',
    ...createValueQuestion(
      algebra`${slope}x + ${intercept}`,
      [slope, intercept],
      input,
    ),
    slips: {
      swappedInputAndOutput: createRational(input - intercept, slope),
      droppedSignOfInput: slope * Math.abs(input) + intercept,
    },
  };
}

function askQuadraticValue(
  random: Random,
  { maxCoefficient, minInput }: Params,
): Problem {
  const [a, b, c] = [
    random.pickOne([1, 1, 2, -1]),
    random.pickNonZero(maxCoefficient),
    random.pickInteger(-5, 5),
  ];
  const input = pickInput(random, minInput);
  return {
    form: 'quadraticValue',
    ...createValueQuestion(algebra`${a}x^2 + ${b}x + ${c}`, [a, b, c], input),
    slips: {
      keptSquaredInputNegative: a * input * Math.abs(input) + b * input + c,
      droppedSignOfInput: a * input ** 2 + b * Math.abs(input) + c,
    },
  };
}

function askInput(
  random: Random,
  { maxCoefficient, minInput }: Params,
): Problem {
  const { slope, intercept } = pickLinear(random, maxCoefficient);
  const input = pickInput(random, minInput);
  const output = slope * input + intercept;
  const rule = algebra`${slope}x + ${intercept}`;
  return {
    form: 'input',
    prompt: {
      en: text`Find ${math`x`} so that ${math`f(x) = ${output}`}.`,
      zh: text`已知下面的函数，当${math`f(x) = ${output}`}时，求${math`x`}的值。`,
    },
    display: math`f(x) = ${rule}`,
    answer: createNumberAnswer(input, { layout: math`x = □` }),
    hint: {
      en: 'You know the output. Write an equation to find the input.',
      zh: '已知的是函数值，要列方程求自变量的值。',
    },
    steps: [
      {
        en: 'Set the rule equal to the output.',
        zh: text`令函数值等于${output}。`,
        equation: math`${rule} = ${output}`,
      },
      explainLinearSolution(slope, input),
      {
        en: 'Check by substituting.',
        zh: '代入检验。',
        equation: math`${substituteInto([slope, intercept], input)} = ${output}`,
      },
    ],
    slips: { swappedInputAndOutput: slope * output + intercept },
  };
}

export function generateFunctionNotation(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askLinearValue, askQuadraticValue],
    [askInput],
  )(random, params);
}
