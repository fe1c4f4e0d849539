import {
  createDecimal,
  createNumberAnswer,
  createRange,
  decimal,
  exact,
  math,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Value,
} from '../../authoring';
import { askBalance } from './equationBalance';
import {
  describeOperation,
  explainCheck,
  explainLinearEquation,
  solveLinearEquation,
  writeLinearEquation,
  type LinearEquation,
  type LinearSide,
} from './equationSteps';
import { pickForLevel } from './pickers';
import { SOLVE_PROMPT } from './prompts';

interface Params {
  maxValue: number;
  decimalPlaces: number[];
}

const HINT = {
  en: 'Undo what was done to the letter, and do the same to both sides.',
  zh: '根据等式的性质，在方程两边做同样的运算，使一边只剩下未知数。',
};

function pickNumbers(
  random: Random,
  { maxValue, decimalPlaces }: Params,
): Expression[] {
  const places = random.pickOne(decimalPlaces);
  return random
    .pickMany(createRange(2, maxValue), 2)
    .map(digits => createDecimal(digits, places));
}

function askSolution(
  form: string,
  left: LinearSide,
  result: Value,
  slips: Problem['slips'],
): Problem {
  const equation: LinearEquation = {
    left,
    right: [0, result],
    isDecimal: true,
    avoidsNegatives: true,
  };
  return {
    form,
    prompt: SOLVE_PROMPT,
    display: writeLinearEquation(equation),
    answer: createNumberAnswer(solveLinearEquation(equation), {
      layout: math`x = □`,
      form: 'decimal',
    }),
    hint: HINT,
    steps: explainLinearEquation(equation),
    slips,
  };
}

function askAddition(random: Random, params: Params): Problem {
  const [x, addend] = pickNumbers(random, params);
  const sum = exact`${x} + ${addend}`;
  return askSolution('add', [1, addend], sum, {
    appliedShownOperation: exact`${sum} + ${addend}`,
  });
}

function askSubtraction(random: Random, params: Params): Problem {
  const [difference, subtrahend] = pickNumbers(random, params);
  return askSolution('subtract', [1, exact`-${subtrahend}`], difference, {
    appliedShownOperation: exact`abs(${difference} - ${subtrahend})`,
  });
}

function askSubtrahend(random: Random, params: Params): Problem {
  const [x, difference] = pickNumbers(random, params);
  const minuend = exact`${x} + ${difference}`;
  return askSolution('subtractFrom', [-1, minuend], difference, {
    invertedWrongOperation: exact`${minuend} + ${difference}`,
  });
}

function askMultiplication(random: Random, params: Params): Problem {
  const [x] = pickNumbers(random, params);
  const factor = random.pickInteger(2, 9);
  const product = exact`${factor} × ${x}`;
  return askSolution('multiply', [factor, 0], product, {
    appliedShownOperation: exact`${product} × ${factor}`,
    subtractedToFindFactor: exact`${product} - ${factor}`,
  });
}

function askDivision(random: Random, params: Params): Problem {
  const [quotient] = pickNumbers(random, params);
  const divisor = random.pickInteger(2, 9);
  const x = decimal`${quotient} × ${divisor}`;
  const display = math`x ÷ ${divisor} = ${quotient}`;
  return {
    form: 'divide',
    prompt: SOLVE_PROMPT,
    display,
    answer: createNumberAnswer(x, { layout: math`x = □` }),
    hint: HINT,
    steps: [
      {
        ...describeOperation('×', divisor),
        equation: math`x = ${quotient} × ${divisor} = ${x}`,
      },
      explainCheck(display, { x }, true),
    ],
    slips: { appliedShownOperation: exact`${quotient} ÷ ${divisor}` },
  };
}

function askOneStepBalance(random: Random): Problem {
  const x = random.pickInteger(3, 25);
  const [count, weight] = random.pickBoolean()
    ? [1, random.pickInteger(5, 40)]
    : [random.pickInteger(2, 4), 0];
  return askBalance([count, weight], [0, count * x + weight]);
}

export function generateOneStepEquations(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askOneStepBalance, askAddition, askSubtraction, askMultiplication],
    [askDivision, askSubtrahend],
  );
  return askForm(random, params);
}
