import {
  algebra,
  createNumberAnswer,
  createRational,
  exact,
  math,
  pickForLevel,
  toRational,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  explainLinearEquation,
  type LinearSide,
} from '../../common/equationSteps';
import { askBalance } from './equationBalance';
import { writePolynomial } from './polynomials';
import { SOLVE_PROMPT } from './prompts';

interface Params {
  maxCoefficient: number;
  maxConstant: number;
}

const HINT = {
  en: 'First undo the adding or subtracting. Then undo the multiplying or dividing.',
  zh: '先在两边加上或减去同一个数，再在两边乘或除以同一个数。',
};

function askSolution(
  form: string,
  left: LinearSide,
  writtenLeft: Expression,
  x: number,
): Problem {
  const [coefficient, constant] = left;
  const result = exact`${coefficient} × ${x} + ${constant}`;
  const display = math`${writtenLeft} = ${result}`;
  return {
    form,
    prompt: SOLVE_PROMPT,
    display,
    answer: createNumberAnswer(x, { layout: math`x = □` }),
    hint: HINT,
    steps: explainLinearEquation({ left, right: [0, result] }, display),
    slips: {
      movedTermKeepingSign: exact`(${result} + ${constant}) ÷ ${coefficient}`,
      stoppedBeforeIsolating: exact`${result} - ${constant}`,
      droppedSignOfTerm: toRational(coefficient).numerator < 0 ? -x : undefined,
    },
  };
}

function askIntegerCoefficient(
  random: Random,
  { maxCoefficient, maxConstant }: Params,
): Problem {
  const left = [
    random.pickInteger(2, maxCoefficient),
    random.pickNonZero(maxConstant),
  ] as const;
  return askSolution(
    'multiplyThenAdd',
    left,
    writePolynomial(left),
    random.pickNonZero(9),
  );
}

function askNegativeCoefficient(
  random: Random,
  { maxCoefficient, maxConstant }: Params,
): Problem {
  const magnitude = random.pickInteger(2, maxCoefficient);
  const constant = random.pickInteger(1, maxConstant);
  return askSolution(
    'subtractFromConstant',
    [-magnitude, constant],
    math`${constant} - ${magnitude}x`,
    random.pickNonZero(9),
  );
}

function askFractionCoefficient(
  random: Random,
  { maxCoefficient, maxConstant }: Params,
): Problem {
  const divisor = random.pickInteger(2, maxCoefficient);
  const constant = random.pickNonZero(maxConstant);
  return askSolution(
    'divideThenAdd',
    [createRational(1, divisor), constant],
    algebra`x/${divisor} + ${constant}`,
    divisor * random.pickNonZero(8),
  );
}

function askTwoStepBalance(random: Random, { maxConstant }: Params): Problem {
  const count = random.pickInteger(2, 5);
  const weight = random.pickInteger(1, maxConstant);
  const x = random.pickInteger(2, 12);
  return {
    ...askBalance([count, weight], [0, count * x + weight]),
    slips: { stoppedBeforeIsolating: count * x },
  };
}

export function generateTwoStepEquations(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askTwoStepBalance, askIntegerCoefficient],
    [askNegativeCoefficient, askFractionCoefficient],
  );
  return askForm(random, params);
}
