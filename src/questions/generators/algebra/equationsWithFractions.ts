import {
  algebra,
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  createRational,
  findGcd,
  findLcm,
  math,
  pickForLevel,
  text,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  explainLinearEquation,
  solveLinearEquation,
  type LinearEquation,
} from '../../common/equationSteps';
import { explainExpanding } from './expansionSteps';
import { pickDistinctMagnitudes } from './pickers';
import {
  scalePolynomial,
  writePolynomial,
  type Polynomial,
} from './polynomials';
import { PARENTHESES_HINT, SOLVE_PROMPT } from './prompts';

interface Params {
  maxDenominator: number;
}

/** first / denominators[0] − second / denominators[1] = result, with its solution x. */
interface FractionEquation {
  first: Polynomial;
  second: Polynomial;
  denominators: number[];
  result: number;
  x: number;
}

const CLEARING_HINT = {
  en: 'Multiply every term on both sides by the least common denominator. Keep each numerator in parentheses.',
  zh: '两边的每一项都乘各分母的最小公倍数，分子是多项式的要加上括号。',
};

function askParentheses(random: Random): Problem {
  const [leftFactor, rightFactor] = random.pickMany(createRange(2, 6), 2);
  const multiplier = random.pickSign() * rightFactor;
  const [leftShift, rightShift, x] = pickDistinctMagnitudes(random, 6, 3);
  const extra = leftFactor * (x + leftShift) - multiplier * (x + rightShift);
  const display = algebra`${leftFactor}(x + ${leftShift}) = ${extra} + ${multiplier}(x + ${rightShift})`;
  const left = [leftFactor, leftFactor * leftShift] as const;
  const equation: LinearEquation = {
    left,
    right: [multiplier, extra + multiplier * rightShift],
  };
  return {
    form: 'parentheses',
    prompt: SOLVE_PROMPT,
    display,
    answer: createNumberAnswer(x, { layout: math`x = □` }),
    hint: PARENTHESES_HINT,
    steps: [
      explainExpanding(
        algebra`${writePolynomial(left)} = ${extra} + ${multiplier}x + ${multiplier * rightShift}`,
        equation,
      ),
      ...explainLinearEquation(equation, display),
    ],
    slips: {
      distributedToFirstTermOnly: solveLinearEquation({
        left: [leftFactor, leftShift],
        right: [multiplier, extra + Math.sign(multiplier) * rightShift],
      }),
      keptSignsAfterMinus: solveLinearEquation({
        left,
        right: [multiplier, extra + rightFactor * rightShift],
      }),
    },
  };
}

/** Both fractions have integer values at the solution, so the check is easy to follow. */
function pickFractionEquation(
  random: Random,
  { maxDenominator }: Params,
): FractionEquation {
  const denominators = random.pickMany(createRange(2, maxDenominator), 2);
  return random.pickWhere(
    () => {
      const x = random.pickNonZero(7);
      const values = random.pickMany(createRange(-4, 4), 2);
      const [first, second] = denominators.map((denominator, index) => {
        const coefficient = random.pickInteger(1, 3);
        return [coefficient, denominator * values[index] - coefficient * x];
      });
      return { first, second, denominators, result: values[0] - values[1], x };
    },
    ({ first, second }) =>
      first[0] * denominators[1] !== second[0] * denominators[0] &&
      [first, second].every(
        ([coefficient, constant]) =>
          constant !== 0 &&
          Math.abs(constant) < 10 &&
          findGcd(coefficient, constant) === 1,
      ),
  );
}

function writeFractionEquation({
  first,
  second,
  denominators,
  result,
}: FractionEquation): Expression {
  return math`${writePolynomial(first)}/${denominators[0]} - ${writePolynomial(second)}/${denominators[1]} = ${result}`;
}

/** The numerators after multiplying by the least common denominator, and the step that does so. */
function clearDenominators({
  first,
  second,
  denominators,
  result,
}: FractionEquation) {
  const common = findLcm(denominators[0], denominators[1]);
  const [firstMultiplier, secondMultiplier] = denominators.map(
    denominator => common / denominator,
  );
  return {
    minuend: scalePolynomial(first, firstMultiplier),
    subtrahend: scalePolynomial(second, secondMultiplier),
    total: common * result,
    step: {
      en: text`Multiply both sides by ${common} to clear the denominators.`,
      zh: text`去分母：两边同时乘${common}。`,
      equation: algebra`${firstMultiplier}(${writePolynomial(first)}) - ${secondMultiplier}(${writePolynomial(second)}) = ${common * result}`,
    },
  };
}

function askFractions(random: Random, params: Params): Problem {
  const fractionEquation = pickFractionEquation(random, params);
  const {
    minuend: [a, b],
    subtrahend: [c, d],
    total,
    step,
  } = clearDenominators(fractionEquation);
  const equation: LinearEquation = { left: [a - c, b - d], right: [0, total] };
  const display = writeFractionEquation(fractionEquation);
  return {
    form: 'fractions',
    prompt: SOLVE_PROMPT,
    display,
    answer: createNumberAnswer(fractionEquation.x, { layout: math`x = □` }),
    hint: CLEARING_HINT,
    steps: [
      step,
      explainExpanding(
        algebra`${a}x + ${b} - ${c}x - ${d} = ${total}`,
        equation,
      ),
      ...explainLinearEquation(equation, display),
    ],
    slips: {
      skippedTermWhenClearing: createRational(
        fractionEquation.result - b + d,
        a - c,
      ),
      keptSignsAfterMinus: createRational(total - b - d, a - c),
    },
  };
}

function askClearedForm(random: Random, params: Params): Problem {
  // The two slips must not cancel or coincide, or two options would share a solution.
  const fractionEquation = random.pickWhere(
    () => pickFractionEquation(random, params),
    candidate => {
      const cleared = clearDenominators(candidate);
      return (
        Math.abs(cleared.total - candidate.result) !==
        Math.abs(2 * cleared.subtrahend[1])
      );
    },
  );
  const {
    minuend,
    subtrahend: [c, d],
    total,
    step,
  } = clearDenominators(fractionEquation);
  const writeCleared = (constant: number, right: number) =>
    algebra`${writePolynomial(minuend)} - ${c}x + ${constant} = ${right}`;
  return {
    form: 'clearDenominators',
    prompt: {
      en: 'Clear the denominators and remove the parentheses. Which equation do you get?',
      zh: '去分母、去括号后，得到的是哪个方程？',
    },
    display: writeFractionEquation(fractionEquation),
    answer: createChoiceAnswer(writeCleared(-d, total), [
      writeCleared(d, fractionEquation.result),
    ]),
    hint: CLEARING_HINT,
    steps: [
      step,
      {
        en: 'Remove the parentheses. The minus sign changes the sign of both terms after it.',
        zh: '去括号：括号前是负号，括号里的两项都要变号。',
        equation: writeCleared(-d, total),
      },
    ],
    slips: {
      skippedTermWhenClearing: writeCleared(-d, fractionEquation.result),
      keptSignsAfterMinus: writeCleared(d, total),
    },
  };
}

export function generateEquationsWithFractions(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askParentheses, askClearedForm],
    [askFractions, askFractions],
  );
  return askForm(random, params);
}
