import {
  createDecimal,
  createNumberAnswer,
  createRange,
  decimal,
  exact,
  math,
  pickForLevel,
  text,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Value,
} from '../../authoring';
import {
  describeOperation,
  explainCheck,
  explainLinearEquation,
  writeLinearEquation,
  type LinearEquation,
} from '../../common/equationSteps';
import { askBalance } from './equationBalance';
import { SOLVE_PROMPT } from './prompts';

interface Params {
  maxValue: number;
  decimalPlaces: number[];
}

const OPERATIONS = {
  '+': { form: 'add', inverse: '-' },
  '-': { form: 'subtract', inverse: '+' },
  '×': { form: 'multiply', inverse: '÷' },
  '÷': { form: 'divide', inverse: '×' },
} as const;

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

function createEquationQuestion(
  display: Expression,
  x: Value,
): Pick<Problem, 'prompt' | 'display' | 'answer' | 'hint'> {
  return {
    prompt: SOLVE_PROMPT,
    display,
    answer: createNumberAnswer(x, { layout: math`x = □`, form: 'decimal' }),
    hint: HINT,
  };
}

/** Asks for x in x `operator` `operand` = `result`. */
function askInverse(
  operator: keyof typeof OPERATIONS,
  operand: Value,
  result: Expression,
): Problem {
  const { form, inverse } = OPERATIONS[operator];
  const left =
    operator === '×' ? math`${operand}x` : math`x ${operator} ${operand}`;
  const display = math`${left} = ${result}`;
  const x = decimal`${result} ${inverse} ${operand}`;
  return {
    form,
    ...createEquationQuestion(display, x),
    steps: [
      {
        ...describeOperation(inverse, operand),
        equation: [
          math`${left} ${inverse} ${operand} = ${result} ${inverse} ${operand}`,
          math`x = ${x}`,
        ],
      },
      explainCheck(display, { x }, true),
    ],
    slips: {
      repeatedOperationWhenSolving: exact`abs(${result} ${operator} ${operand})`,
      subtractedToFindFactor:
        operator === '×' ? exact`${result} - ${operand}` : undefined,
    },
  };
}

function askAdditive(random: Random, params: Params): Problem {
  const [part, operand] = pickNumbers(random, params);
  return random.pickBoolean()
    ? askInverse('+', operand, decimal`${part} + ${operand}`)
    : askInverse('-', operand, part);
}

function askMultiplicative(random: Random, params: Params): Problem {
  const [factor] = pickNumbers(random, params);
  const operand = random.pickInteger(2, 9);
  return random.pickBoolean()
    ? askInverse('×', operand, decimal`${factor} × ${operand}`)
    : askInverse('÷', operand, factor);
}

function askSubtrahend(random: Random, params: Params): Problem {
  const [x, difference] = pickNumbers(random, params);
  const minuend = exact`${x} + ${difference}`;
  const equation: LinearEquation = {
    left: [-1, minuend],
    right: [0, difference],
    isDecimal: true,
    avoidsNegatives: true,
  };
  return {
    form: 'subtractFrom',
    ...createEquationQuestion(writeLinearEquation(equation), x),
    hint: {
      en: text`Here ${math`x`} is what is taken away. Try adding ${math`x`} to both sides.`,
      zh: text`这里的${math`x`}是减数，可以先在两边同时加上${math`x`}。`,
    },
    steps: explainLinearEquation(equation),
    slips: { invertedWrongOperation: exact`${minuend} + ${difference}` },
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
    [askOneStepBalance, askAdditive, askMultiplicative],
    [askSubtrahend],
  );
  return askForm(random, params);
}
