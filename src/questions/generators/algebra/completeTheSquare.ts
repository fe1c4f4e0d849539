import {
  algebra,
  createBoxesAnswer,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { describeOperation } from '../../common/equationSteps';
import { writePolynomial } from './polynomials';
import { addNegativeNote } from './prompts';
import {
  explainRadicalRootCheck,
  explainSquareRoots,
  isSquareFree,
  writeQuadraticEquation,
} from './quadraticRoots';

interface Params {
  maxHalfCoefficient: number;
}

/** x² + 2px + c = 0, which is (x + p)² = q. */
interface Square {
  p: number;
  q: number;
  c: number;
}

const HINT = {
  en: 'Halve the middle coefficient, then square it. That number completes the square.',
  zh: '加上一次项系数一半的平方，就能配成完全平方式。',
};

function pickSquare(random: Random, { maxHalfCoefficient }: Params): Square {
  const p = random.pickNonZero(maxHalfCoefficient);
  const c = random.pickWhere(
    () => random.pickNonZero(12),
    constant => isSquareFree(p * p - constant),
  );
  return { p, q: p * p - c, c };
}

function explainHalving(p: number): Step {
  return {
    en: text`Halve the coefficient of ${math`x`}, then square it.`,
    zh: '求一次项系数一半的平方。',
    equation: [math`${2 * p} ÷ 2 = ${p}`, math`${p}^2 = ${p * p}`],
  };
}

function explainCompleting({ p, q, c }: Square): Step[] {
  return [
    {
      ...describeOperation(c > 0 ? '-' : '+', Math.abs(c)),
      equation: algebra`x^2 + ${2 * p}x = ${-c}`,
    },
    explainHalving(p),
    {
      ...describeOperation('+', p * p),
      equation: algebra`x^2 + ${2 * p}x + ${p * p} = ${q}`,
    },
    {
      en: 'Write the left side as a square.',
      zh: '把左边写成完全平方的形式。',
      equation: algebra`(x + ${p})^2 = ${q}`,
    },
  ];
}

function askMissingConstant({ p }: Square): Problem {
  return {
    form: 'missingConstant',
    prompt: addNegativeNote({ en: 'Complete the square.', zh: '配方。' }),
    display: algebra`x^2 + ${2 * p}x + □ = (x + □)^2`,
    answer: createBoxesAnswer([p * p, p]),
    hint: HINT,
    steps: [
      explainHalving(p),
      {
        en: text`Adding ${p * p} makes a perfect square.`,
        zh: text`加上${p * p}，就配成了完全平方式。`,
        equation: algebra`x^2 + ${2 * p}x + ${p * p} = (x + ${p})^2`,
      },
    ],
    slips: {
      leftCoefficientUnhalved: [4 * p * p, 2 * p],
      droppedSignOfTerm: [p * p, Math.abs(p)],
    },
  };
}

function askRewrittenEquation(square: Square): Problem {
  const { p, q, c } = square;
  return {
    form: 'rewriteEquation',
    prompt: addNegativeNote({
      en: 'Rewrite the equation by completing the square.',
      zh: '把方程配方。',
    }),
    display: writeQuadraticEquation([1, 2 * p, c]),
    answer: createBoxesAnswer([p, q], { layout: math`(x + □)^2 = □` }),
    hint: HINT,
    steps: explainCompleting(square),
    slips: {
      leftCompletedSquareUnbalanced: [p, -c],
      movedTermKeepingSign: [p, p * p + c],
      leftCoefficientUnhalved: [2 * p, 4 * p * p - c],
    },
  };
}

function askRewrittenExpression({ p, q, c }: Square): Problem {
  return {
    form: 'rewriteExpression',
    prompt: addNegativeNote({
      en: 'Rewrite the expression by completing the square.',
      zh: '把这个二次三项式配方。',
    }),
    display: writePolynomial([1, 2 * p, c]),
    answer: createBoxesAnswer([p, -q], { layout: math`(x + □)^2 + □` }),
    hint: HINT,
    steps: [
      explainHalving(p),
      {
        en: text`Add and subtract ${p * p}, so that the value stays the same.`,
        zh: text`加上${p * p}再减去${p * p}，式子的值不变。`,
        equation: algebra`(x^2 + ${2 * p}x + ${p * p}) - ${p * p} + ${c}`,
      },
      {
        en: 'Write the square, and combine the numbers.',
        zh: '写成完全平方的形式，再合并常数项。',
        equation: algebra`(x + ${p})^2 - ${q}`,
      },
    ],
    slips: {
      leftCompletedSquareUnbalanced: [p, c],
      leftCoefficientUnhalved: [2 * p, c - 4 * p * p],
    },
  };
}

function askRoots(square: Square): Problem {
  const { p, q, c } = square;
  return {
    form: 'solve',
    prompt: addNegativeNote({
      en: 'Solve by completing the square.',
      zh: '用配方法解方程。',
    }),
    display: writeQuadraticEquation([1, 2 * p, c]),
    answer: createBoxesAnswer([-p, q], { layout: math`x = □ ± sqrt(□)` }),
    hint: HINT,
    steps: [
      ...explainCompleting(square),
      explainSquareRoots(writePolynomial([1, p]), math`sqrt(${q})`),
      {
        ...describeOperation(p > 0 ? '-' : '+', Math.abs(p)),
        equation: math`x = ${-p} ± sqrt(${q})`,
      },
      explainRadicalRootCheck([1, 2 * p, c], -p, q),
    ],
    slips: {
      reversedSignsOfRoots: [p, q],
      leftCompletedSquareUnbalanced: [-p, -c],
    },
  };
}

export function generateCompleteTheSquare(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askMissingConstant, askRewrittenEquation],
    [askRewrittenExpression, askRoots],
  );
  return askForm(pickSquare(random, params));
}
