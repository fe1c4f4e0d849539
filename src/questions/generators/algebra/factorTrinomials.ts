import {
  createBoxesAnswer,
  math,
  pickForLevel,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { createFactorsAnswer, pickOrderedFactorPair } from './factorPairs';
import {
  hasSmallCoefficients,
  multiplyPolynomials,
  scalePolynomial,
  writePolynomial,
  writeProduct,
  type Polynomial,
} from './polynomials';
import {
  explainCommonFactor,
  explainFactorCheck,
  explainFindingFactors,
} from './productSteps';
import { addNegativeNote, FACTOR_PROMPT } from './prompts';

interface Params {
  maxConstant: number;
}

const WRITE_FACTORS = {
  en: 'Use those numbers to write the factors.',
  zh: '用这些数写出两个因式。',
};

function explainFactoring(left: Polynomial, right: Polynomial): Step[] {
  return [
    ...explainFindingFactors(left, right),
    { ...WRITE_FACTORS, equation: writeProduct([left, right]) },
    explainFactorCheck(left, right),
  ];
}

function askMonic(random: Random, { maxConstant }: Params): Problem {
  const [left, right] = pickOrderedFactorPair(random, 1, maxConstant);
  const constants = [left[1], right[1]];
  return {
    form: 'monic',
    prompt: addNegativeNote(FACTOR_PROMPT),
    display: writePolynomial(multiplyPolynomials(left, right)),
    answer: createBoxesAnswer(constants, {
      layout: math`(x + □)(x + □)`,
      isAnyOrder: true,
    }),
    hint: {
      en: 'Look for two numbers that multiply to the constant and add to the middle coefficient.',
      zh: '找两个数：积等于常数项，和等于一次项系数。',
    },
    steps: explainFactoring(left, right),
    slips: { choseWrongSignsInFactors: scalePolynomial(constants, -1) },
  };
}

function askNonMonic(random: Random, { maxConstant }: Params): Problem {
  const [left, right] = pickOrderedFactorPair(
    random,
    random.pickInteger(2, 3),
    maxConstant,
  );
  return {
    form: 'nonMonic',
    prompt: addNegativeNote(FACTOR_PROMPT),
    display: writePolynomial(multiplyPolynomials(left, right)),
    answer: createFactorsAnswer(left, right, math`(□x + □)(□x + □)`),
    hint: {
      en: 'Split the first and last terms into factors. Try pairings until the cross products add up to the middle term.',
      zh: '把二次项系数和常数项分别分解，交叉相乘再相加，凑出一次项系数。',
    },
    steps: explainFactoring(left, right),
    slips: {
      choseWrongSignsInFactors: [left[0], -left[1], right[0], -right[1]],
    },
  };
}

function askAfterCommonFactor(random: Random): Problem {
  const factor = random.pickInteger(2, 3);
  const [left, right] = random.pickWhere(
    () => pickOrderedFactorPair(random, 1, 5),
    pair =>
      hasSmallCoefficients(
        scalePolynomial(multiplyPolynomials(...pair), factor),
      ),
  );
  const quotient = multiplyPolynomials(left, right);
  return {
    form: 'commonFactorFirst',
    prompt: addNegativeNote(FACTOR_PROMPT),
    display: writePolynomial(scalePolynomial(quotient, factor)),
    answer: createBoxesAnswer([factor, left[1], right[1]], {
      layout: math`□(x + □)(x + □)`,
      alternatives: [[factor, right[1], left[1]]],
    }),
    hint: {
      en: 'Take out the common factor first. Then factor what is left.',
      zh: '先提公因式，再用十字相乘法分解。',
    },
    steps: [
      explainCommonFactor(factor, quotient),
      ...explainFindingFactors(left, right),
      { ...WRITE_FACTORS, equation: writeProduct([[factor], left, right]) },
    ],
    slips: { choseWrongSignsInFactors: [factor, -left[1], -right[1]] },
  };
}

export function generateFactorTrinomials(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askMonic, askMonic],
    [askNonMonic, askAfterCommonFactor],
  );
  return askForm(random, params);
}
