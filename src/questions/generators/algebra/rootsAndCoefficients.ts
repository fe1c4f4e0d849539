import {
  algebra,
  createBoxesAnswer,
  createNumberAnswer,
  createRational,
  exact,
  math,
  negateRational,
  pickForLevel,
  text,
  toRational,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { pickDistinctMagnitudes } from './pickers';
import type { Polynomial } from './polynomials';
import { addNegativeNote } from './prompts';
import {
  explainCoefficients,
  findDiscriminant,
  pickQuadratic,
  writeQuadraticEquation,
} from './quadraticRoots';

interface Params {
  maxLeadingCoefficient: number;
}

function pickRealQuadratic(
  random: Random,
  { maxLeadingCoefficient }: Params,
): Polynomial {
  return pickQuadratic(
    random,
    maxLeadingCoefficient,
    quadratic => findDiscriminant(quadratic) > 0,
  );
}

function describeRoots(request: Sentence): Sentence {
  return {
    en: text`The roots of this equation are ${math`x_1`} and ${math`x_2`}. ${request.en}`,
    zh: text`设${math`x_1`}、${math`x_2`}是这个方程的两个根，${request.zh}`,
  };
}

function createHint(): Sentence {
  const [equation, sum, product] = [
    math`ax^2 + bx + c = 0`,
    math`-b/a`,
    math`c/a`,
  ];
  return {
    en: text`The roots of ${equation} add up to ${sum} and multiply to ${product}.`,
    zh: text`方程${equation}的两根之和是${sum}，两根之积是${product}。`,
  };
}

function explainSum([a, b]: Polynomial): Step {
  return {
    en: 'The coefficients give the sum of the roots.',
    zh: '由根与系数的关系，求两根的和。',
    equation: math`x_1 + x_2 = -b/a = ${createRational(-b, a)}`,
  };
}

function explainProduct([a, , c]: Polynomial): Step {
  return {
    en: 'The coefficients give the product of the roots.',
    zh: '由根与系数的关系，求两根的积。',
    equation: math`x_1 x_2 = c/a = ${createRational(c, a)}`,
  };
}

function askSumOrProduct(random: Random, params: Params): Problem {
  const quadratic = pickRealQuadratic(random, params);
  const [a, b, c] = quadratic;
  const isSum = random.pickBoolean();
  const numerator = isSum ? -b : c;
  return {
    form: isSum ? 'sum' : 'product',
    prompt: describeRoots(
      isSum
        ? { en: 'Find their sum.', zh: '求两根的和。' }
        : { en: 'Find their product.', zh: '求两根的积。' },
    ),
    display: writeQuadraticEquation(quadratic),
    answer: createNumberAnswer(createRational(numerator, a), {
      layout: isSum ? math`x_1 + x_2 = □` : math`x_1 x_2 = □`,
    }),
    hint: createHint(),
    steps: [
      explainCoefficients(quadratic),
      isSum ? explainSum(quadratic) : explainProduct(quadratic),
    ],
    slips: {
      mistookSignInRootRelation: createRational(-numerator, a),
      ignoredLeadingCoefficient: numerator,
    },
  };
}

function askSymmetricExpression(random: Random): Problem {
  const isReciprocalSum = random.pickBoolean();
  const quadratic = pickRealQuadratic(random, {
    maxLeadingCoefficient: isReciprocalSum ? 2 : 1,
  });
  const [a, b, c] = quadratic;
  const [sum, product] = [createRational(-b, a), createRational(c, a)];
  const [target, rewritten, calculation] = isReciprocalSum
    ? [
        math`1/x_1 + 1/x_2`,
        math`(x_1 + x_2)/(x_1 x_2)`,
        math`${sum} ÷ ${product}`,
      ]
    : [
        math`x_1^2 + x_2^2`,
        math`(x_1 + x_2)^2 - 2x_1 x_2`,
        math`${sum}^2 - 2 × ${product}`,
      ];
  const value = toRational(calculation);
  return {
    form: isReciprocalSum ? 'sumOfReciprocals' : 'sumOfSquares',
    prompt: describeRoots(
      isReciprocalSum
        ? { en: 'Find the sum of their reciprocals.', zh: '求两根的倒数和。' }
        : { en: 'Find the sum of their squares.', zh: '求两根的平方和。' },
    ),
    display: writeQuadraticEquation(quadratic),
    answer: createNumberAnswer(value, { layout: math`${target} = □` }),
    hint: {
      en: 'Rewrite the expression using only the sum and the product of the roots.',
      zh: '把式子变形，用两根的和与两根的积来表示。',
    },
    steps: [
      explainCoefficients(quadratic),
      explainSum(quadratic),
      explainProduct(quadratic),
      {
        en: 'Write the expression with that sum and product.',
        zh: '把要求的式子用两根的和与积表示。',
        equation: math`${target} = ${rewritten}`,
      },
      {
        en: 'Substitute.',
        zh: '代入求值。',
        equation: math`${calculation} = ${value}`,
      },
    ],
    slips: isReciprocalSum
      ? { mistookSignInRootRelation: negateRational(value) }
      : { omittedCrossProducts: exact`${sum}^2` },
  };
}

function askOtherRoot(random: Random): Problem {
  const [known, other] = pickDistinctMagnitudes(random, 7, 2);
  const product = known * other;
  return {
    form: 'otherRoot',
    prompt: {
      en: text`One root of this equation in ${math`x`} is ${known}. Find the other root.`,
      zh: text`这个关于${math`x`}的方程有一个根是${known}，求它的另一个根。`,
    },
    display: algebra`x^2 + kx + ${product} = 0`,
    answer: createNumberAnswer(other, { layout: math`x_2 = □` }),
    hint: {
      en: 'Which does the equation tell you: the sum of the roots, or their product?',
      zh: '从方程中能直接知道两根的和，还是两根的积？',
    },
    steps: [
      {
        en: text`The leading coefficient is ${1}, so the product of the roots is the constant term.`,
        zh: text`二次项系数是${1}，所以两根的积等于常数项。`,
        equation: math`${known} · x_2 = ${product}`,
      },
      {
        en: 'Divide by the root you know.',
        zh: '用两根的积除以已知的根。',
        equation: math`x_2 = ${product} ÷ ${known} = ${other}`,
      },
    ],
    slips: { mistookSignInRootRelation: -other },
  };
}

function askEquation(random: Random): Problem {
  const [first, second] = pickDistinctMagnitudes(random, 7, 2);
  const [sum, product] = [first + second, first * second];
  return {
    form: 'buildEquation',
    prompt: addNegativeNote({
      en: text`Complete the equation whose roots are ${first} and ${second}.`,
      zh: text`写出以${first}和${second}为根的一元二次方程。`,
    }),
    display: math`x^2 + □x + □ = 0`,
    answer: createBoxesAnswer([-sum, product]),
    hint: createHint(),
    steps: [
      {
        en: 'Find the sum and the product of the roots.',
        zh: '求出两根的和与积。',
        equation: [
          math`${first} + ${second} = ${sum}`,
          math`${first} × ${second} = ${product}`,
        ],
      },
      {
        en: 'The middle coefficient is the opposite of the sum, and the constant is the product.',
        zh: '一次项系数是两根之和的相反数，常数项是两根之积。',
        equation: writeQuadraticEquation([1, -sum, product]),
      },
    ],
    slips: { mistookSignInRootRelation: [sum, product] },
  };
}

export function generateRootsAndCoefficients(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSumOrProduct],
    [askSymmetricExpression, askOtherRoot, askEquation],
  )(random, params);
}
