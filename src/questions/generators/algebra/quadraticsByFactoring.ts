import {
  algebra,
  createRational,
  math,
  negateRational,
  pickForLevel,
  text,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { describeOperation } from '../../common/equationSteps';
import { pickOrderedFactorPair } from './factorPairs';
import { pickMultiplier } from './pickers';
import {
  multiplyPolynomials,
  writePolynomial,
  writeProduct,
  type Polynomial,
} from './polynomials';
import { explainFindingFactors } from './productSteps';
import {
  createRootsQuestion,
  writeQuadraticEquation,
  writeRoots,
} from './quadraticRoots';

interface Params {
  maxConstant: number;
}

const INSTRUCTION = { en: 'Solve by factoring.', zh: '用因式分解法解方程。' };

const HINT = {
  en: 'Make one side zero and factor the other. A product is zero only when one of its factors is zero.',
  zh: '使方程一边为零，把另一边分解因式。积为零，至少有一个因式为零。',
};

function explainStandardForm(
  factors: [Polynomial, Polynomial],
  operation: Sentence,
): Step {
  return {
    ...operation,
    equation: writeQuadraticEquation(multiplyPolynomials(...factors)),
  };
}

function explainFactored(factors: [Polynomial, Polynomial]): Step {
  return {
    en: 'Factor the left side.',
    zh: '把左边分解因式。',
    equation: math`${writeProduct(factors)} = 0`,
  };
}

/** `openingSteps` lead from `equation` to the product of `factors` set equal to zero. */
function askRoots(
  form: string,
  equation: Expression,
  factors: Polynomial[],
  openingSteps: Step[],
): Problem {
  const roots = factors.map(([a, b]) => createRational(-b, a));
  const [first, second] = factors.map(
    factor => math`${writePolynomial(factor)} = 0`,
  );
  return {
    form,
    ...createRootsQuestion(INSTRUCTION, equation, roots, [
      ...openingSteps,
      {
        en: text`The product is zero, so ${first} or ${second}.`,
        zh: text`积为零，所以${first}或${second}。`,
        equation: writeRoots(roots),
      },
    ]),
    hint: HINT,
    slips: {
      reversedSignsOfRoots: roots.map(negateRational),
      missedSecondRoot: [roots[1], roots[1]],
    },
  };
}

function askStandardForm(
  random: Random,
  { maxConstant }: Params,
  leadingCoefficient = 1,
): Problem {
  const factors = pickOrderedFactorPair(
    random,
    leadingCoefficient,
    maxConstant,
  );
  return askRoots(
    leadingCoefficient === 1 ? 'monic' : 'nonMonic',
    writeQuadraticEquation(multiplyPolynomials(...factors)),
    factors,
    [...explainFindingFactors(...factors), explainFactored(factors)],
  );
}

function askNonMonic(random: Random, params: Params): Problem {
  return askStandardForm(random, params, random.pickInteger(2, 3));
}

function askWithZeroRoot(random: Random, { maxConstant }: Params): Problem {
  const scale = random.pickInteger(1, 3);
  const root = pickMultiplier(random, maxConstant);
  const factors: [Polynomial, Polynomial] = [
    [scale, 0],
    [1, -root],
  ];
  return askRoots(
    'zeroRoot',
    algebra`${scale}x^2 = ${scale * root}x`,
    factors,
    [
      explainStandardForm(
        factors,
        describeOperation(
          root > 0 ? '-' : '+',
          math`${scale * Math.abs(root)}x`,
        ),
      ),
      explainFactored(factors),
    ],
  );
}

function askAfterRearranging(random: Random, { maxConstant }: Params): Problem {
  const factors = pickOrderedFactorPair(random, 1, maxConstant);
  const [, b, c] = multiplyPolynomials(...factors);
  return askRoots('rearrangeFirst', algebra`x(x + ${b}) = ${-c}`, factors, [
    {
      en: 'The right side is not zero, so expand first.',
      zh: '右边不是零，要先去括号。',
      equation: algebra`x^2 + ${b}x = ${-c}`,
    },
    explainStandardForm(
      factors,
      describeOperation(c > 0 ? '+' : '-', Math.abs(c)),
    ),
    ...explainFindingFactors(...factors),
    explainFactored(factors),
  ]);
}

export function generateQuadraticsByFactoring(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askStandardForm, askWithZeroRoot],
    [askNonMonic, askAfterRearranging],
  );
  return askForm(random, params);
}
