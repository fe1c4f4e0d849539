import { substituteVariables } from '../../../math/substituteVariables';
import {
  algebra,
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  createRational,
  math,
  text,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
  type Value,
} from '../../authoring';
import {
  explainCheck,
  explainIsolating,
  explainLinearEquation,
  writeLinearEquation,
  type LinearEquation,
} from '../../common/equationSteps';
import { explainExpanding } from './expansionSteps';
import { pickDistinctMagnitudes } from './pickers';
import { hasSmallCoefficients, writeProduct } from './polynomials';
import { NO_SOLUTION, SOLVE_PROMPT } from './prompts';

const HINT = {
  en: 'Multiply every term by the common denominator. At the end, make sure that no denominator is zero.',
  zh: '两边的每一项都乘最简公分母，化成整式方程。最后要检验分母是否为零。',
};

/** numerator/(x − pole) + addend = (x + shift)/(x − pole), whose cleared form has the solution x. */
interface SharedDenominatorEquation {
  numerator: number;
  addend: number;
  shift: number;
  pole: number;
  x: number;
}

function explainClearing(denominator: Expression, cleared: Expression): Step {
  return {
    en: text`Multiply both sides by ${denominator}.`,
    zh: text`去分母：两边同时乘${denominator}。`,
    equation: cleared,
  };
}

/** a/(x + p) = b/(x + q), with its solution x. */
function pickEqualFractions(random: Random) {
  return random.pickWhere(
    () => {
      const x = random.pickNonZero(9);
      const [p, q] = random.pickMany(
        createRange(-5, 5).filter(shift => shift !== -x),
        2,
      );
      const { numerator: a, denominator: b } = createRational(x + p, x + q);
      return { a, b, p, q, x };
    },
    ({ a, b, p, q }) =>
      a > 0 && hasSmallCoefficients([a * q, b * p, b * p - a * q]),
  );
}

function askEqualFractions(random: Random): Problem {
  const { a, b, p, q, x } = pickEqualFractions(random);
  const display = algebra`${a}/(x + ${p}) = ${b}/(x + ${q})`;
  const equation: LinearEquation = { left: [a, a * q], right: [b, b * p] };
  const cleared = algebra`${a}(x + ${q}) = ${b}(x + ${p})`;
  return {
    form: 'equalFractions',
    prompt: SOLVE_PROMPT,
    display,
    answer: createNumberAnswer(x, { layout: math`x = □` }),
    hint: HINT,
    steps: [
      explainClearing(
        writeProduct(
          q === 0
            ? [
                [1, q],
                [1, p],
              ]
            : [
                [1, p],
                [1, q],
              ],
        ),
        cleared,
      ),
      explainExpanding(writeLinearEquation(equation), equation),
      ...explainLinearEquation(equation, display),
    ],
    slips: {
      pairedWrongProportionTerms: createRational(b * q - a * p, a - b),
      distributedToFirstTermOnly: createRational(p - q, a - b),
    },
  };
}

function pickSharedDenominator(
  random: Random,
  isExtraneous: boolean,
): SharedDenominatorEquation {
  return random.pickWhere(
    () => {
      const [pole, other] = pickDistinctMagnitudes(random, 6, 2);
      const x = isExtraneous ? pole : other;
      const addend = random.pickOne([-3, -2, 2, 3, 4]);
      const shift = random.pickInteger(-6, 6);
      return {
        numerator: x + shift - addend * (x - pole),
        addend,
        shift,
        pole,
        x,
      };
    },
    ({ numerator, addend, shift, pole, x }) =>
      numerator > 0 &&
      numerator < 10 &&
      shift !== -pole &&
      hasSmallCoefficients([
        addend * pole,
        numerator - addend * pole,
        (addend - 1) * x,
      ]),
  );
}

function writeSharedDenominator(
  { addend, shift, pole }: SharedDenominatorEquation,
  numerator: Value,
): Expression {
  return algebra`${numerator}/(x - ${pole}) + ${addend} = (x + ${shift})/(x - ${pole})`;
}

function explainSharedClearing(
  { addend, shift, pole }: SharedDenominatorEquation,
  numerator: Value,
): Step {
  return explainClearing(
    algebra`(x - ${pole})`,
    algebra`${numerator} + ${addend}(x - ${pole}) = x + ${shift}`,
  );
}

function askSharedDenominator(
  random: Random,
  allowsNoSolution: boolean,
): Problem {
  const rationalEquation = pickSharedDenominator(
    random,
    allowsNoSolution && random.pickBoolean(),
  );
  const { numerator, addend, shift, pole, x } = rationalEquation;
  const display = writeSharedDenominator(rationalEquation, numerator);
  const equation: LinearEquation = {
    left: [addend, numerator - addend * pole],
    right: [1, shift],
  };
  const unscaledSolution = numerator + addend - shift;
  const rejection = {
    en: text`Check: ${math`x = ${x}`} makes a denominator zero, so the equation has no solution.`,
    zh: text`检验：当${math`x = ${x}`}时分母为零，它不是原方程的解，所以原方程无解。`,
    equation: math`${substituteVariables(algebra`x - ${pole}`, { x: pole })} = 0`,
  };
  const problem = {
    prompt: SOLVE_PROMPT,
    display,
    hint: HINT,
    steps: [
      explainSharedClearing(rationalEquation, numerator),
      explainExpanding(
        algebra`${numerator} + ${addend}x - ${addend * pole} = x + ${shift}`,
        equation,
      ),
      ...explainIsolating(equation),
      x === pole ? rejection : explainCheck(display, { x }),
    ],
  };
  if (!allowsNoSolution) {
    return {
      ...problem,
      form: 'sharedDenominator',
      answer: createNumberAnswer(x, { layout: math`x = □` }),
      slips: { skippedTermWhenClearing: unscaledSolution },
    };
  }
  const writeSolution = (value: number) => math`x = ${value}`;
  return {
    ...problem,
    form: 'solutionOrNone',
    answer: createChoiceAnswer(x === pole ? NO_SOLUTION : writeSolution(x), [
      NO_SOLUTION,
      ...[pole, -x, 0, x + 1].map(writeSolution),
    ]),
    slips: {
      keptExtraneousRoot: x === pole ? writeSolution(pole) : undefined,
      skippedTermWhenClearing: writeSolution(unscaledSolution),
    },
  };
}

function askParameter(random: Random): Problem {
  const rationalEquation = pickSharedDenominator(random, true);
  const { numerator, addend, shift, pole } = rationalEquation;
  return {
    form: 'parameterForNoSolution',
    prompt: {
      en: text`This equation in ${math`x`} has no solution. Find ${math`m`}.`,
      zh: text`这个关于${math`x`}的分式方程无解，求${math`m`}的值。`,
    },
    display: writeSharedDenominator(rationalEquation, math`m`),
    answer: createNumberAnswer(numerator, { layout: math`m = □` }),
    hint: {
      en: 'Clear the denominators. The solution of the new equation must make a denominator zero.',
      zh: '先去分母。原方程无解，说明整式方程的解使分母为零。',
    },
    steps: [
      explainSharedClearing(rationalEquation, math`m`),
      {
        en: 'This equation always has one solution. It fails only if it makes the denominator zero.',
        zh: '这个整式方程总有一个解。只有这个解使分母为零，原方程才无解。',
        equation: math`x = ${pole}`,
      },
      {
        en: 'Substitute that value.',
        zh: '把它代入整式方程。',
        equation: [
          math`m ${addend > 0 ? '+' : '-'} ${Math.abs(addend)} × 0 = ${substituteVariables(algebra`x + ${shift}`, { x: pole })}`,
          math`m = ${numerator}`,
        ],
      },
    ],
  };
}

export function generateRationalEquations(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  if (level === 'easy' || random.pickBoolean(0.3)) {
    return askEqualFractions(random);
  }
  return random.pickBoolean(0.2)
    ? askParameter(random)
    : askSharedDenominator(random, random.pickBoolean());
}
