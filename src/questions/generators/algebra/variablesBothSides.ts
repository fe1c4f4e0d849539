import { listChildren } from '../../../math/expression';
import {
  algebra,
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  createRational,
  math,
  pickForLevel,
  text,
  toList,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  explainLinearEquation,
  writeLinearEquation,
  type LinearEquation,
} from '../../common/equationSteps';
import { askBalance } from './equationBalance';
import { SOLVE_PROMPT } from './prompts';

interface Params {
  minCoefficient: number;
  maxCoefficient: number;
}

/** ax + b = cx + d, with its solution x. */
interface Terms {
  a: number;
  b: number;
  c: number;
  d: number;
  x: number;
}

const HINT = {
  en: 'Collect the variable terms on one side and the numbers on the other. A term that changes sides changes sign.',
  zh: '把含未知数的项移到一边，常数项移到另一边。移项要变号。',
};

function pickTerms(
  random: Random,
  { minCoefficient, maxCoefficient }: Params,
): Terms {
  return random.pickWhere(
    () => {
      const [a, c] = random.pickMany(
        createRange(minCoefficient, maxCoefficient),
        2,
      );
      const b = random.pickNonZero(15);
      const x = random.pickNonZero(9);
      return { a, b, c, d: (a - c) * x + b, x };
    },
    ({ a, b, c, d }) =>
      ![a, c, d, a + c, b + d].includes(0) && Math.abs(d) <= 30,
  );
}

function askSolution(random: Random, params: Params): Problem {
  const { a, b, c, d, x } = pickTerms(random, params);
  const equation: LinearEquation = { left: [a, b], right: [c, d] };
  return {
    form: 'solve',
    prompt: SOLVE_PROMPT,
    display: writeLinearEquation(equation),
    answer: createNumberAnswer(x, { layout: math`x = □` }),
    hint: HINT,
    steps: explainLinearEquation(equation),
    slips: {
      movedTermKeepingSign: createRational(d + b, a - c),
      stoppedBeforeIsolating: d - b,
    },
  };
}

function askCollectedForm(random: Random, params: Params): Problem {
  // The four options must have four different solutions.
  const { a, b, c, d } = random.pickWhere(
    () => pickTerms(random, params),
    terms => Math.abs(terms.a * terms.b) !== Math.abs(terms.c * terms.d),
  );
  const writeCollected = (movedCoefficient: number, movedConstant: number) =>
    algebra`${a}x + ${movedCoefficient}x = ${d} + ${movedConstant}`;
  const [variableTerm, oppositeTerm] = [c, -c].map(
    coefficient => algebra`${coefficient}x`,
  );
  return {
    form: 'collectTerms',
    prompt: {
      en: 'Which equation has the terms moved correctly?',
      zh: '把这个方程移项，哪个结果是正确的？',
    },
    display: algebra`${a}x + ${b} = ${c}x + ${d}`,
    answer: createChoiceAnswer(writeCollected(-c, -b), [
      writeCollected(c, -b),
      writeCollected(-c, b),
    ]),
    hint: HINT,
    steps: [
      {
        en: text`To remove ${variableTerm} from the right, add ${oppositeTerm} to both sides.`,
        zh: text`把右边的${variableTerm}移到左边，变成${oppositeTerm}。`,
        equation: algebra`${a}x + ${-c}x + ${b} = ${d}`,
      },
      {
        en: text`To remove ${b} from the left, add ${-b} to both sides.`,
        zh: text`把左边的${b}移到右边，变成${-b}。`,
        equation: writeCollected(-c, -b),
      },
    ],
    slips: { movedTermKeepingSign: writeCollected(c, b) },
  };
}

function askEqualValues(random: Random, params: Params): Problem {
  const { a, b, c, d, x } = pickTerms(random, params);
  const equation: LinearEquation = { left: [a, b], right: [c, d] };
  return {
    form: 'equalValues',
    prompt: {
      en: text`For what value of ${math`x`} do these two expressions have the same value?`,
      zh: text`当${math`x`}取何值时，下面两个式子的值相等？`,
    },
    display: toList(listChildren(writeLinearEquation(equation))),
    answer: createNumberAnswer(x, { layout: math`x = □` }),
    hint: {
      en: 'Set the two expressions equal, then collect the variable terms on one side.',
      zh: '先用等号连接两个式子列出方程，再移项求解。',
    },
    steps: [
      {
        en: 'Set the two expressions equal.',
        zh: '根据两个式子的值相等列出方程。',
        equation: writeLinearEquation(equation),
      },
      ...explainLinearEquation(equation),
    ],
    slips: { movedTermKeepingSign: createRational(d - b, a + c) },
  };
}

function askTwoSidedBalance(random: Random): Problem {
  const rightCount = random.pickInteger(1, 3);
  const extraCount = random.pickInteger(1, 3);
  const weight = random.pickInteger(1, 12);
  const x = random.pickInteger(2, 9);
  return {
    ...askBalance(
      [rightCount + extraCount, weight],
      [rightCount, extraCount * x + weight],
    ),
    slips: { stoppedBeforeIsolating: extraCount * x },
  };
}

export function generateVariablesBothSides(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askTwoSidedBalance, askSolution],
    [askSolution, askCollectedForm, askEqualValues],
  );
  return askForm(random, params);
}
