import {
  algebra,
  BOX,
  createBoxesAnswer,
  math,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { createFactorsAnswer } from './factorPairs';
import {
  hasSmallCoefficients,
  multiplyPolynomials,
  scalePolynomial,
  writePolynomial,
  writeProduct,
} from './polynomials';
import { explainCommonFactor } from './productSteps';
import { addNegativeNote, FACTOR_PROMPT } from './prompts';
import {
  pickTermPair,
  writeBinomial,
  writePairTerms,
  writeQuadraticForm,
  writeSquarePattern,
  type TermPair,
} from './squareIdentities';

const DIFFERENCE_RULE = {
  en: 'A difference of squares is the sum of the two bases times their difference.',
  zh: '两个数的平方差，等于这两个数的和与这两个数的差的积。',
};

const SQUARE_RULE = {
  en: 'So it is the square of a binomial.',
  zh: '用完全平方公式分解。',
};

function askDifferenceOfSquares(pair: TermPair): Problem {
  const [a, b] = [pair.a, Math.abs(pair.b)];
  const [first, second] = writePairTerms(pair, [a, b]);
  const display = writeQuadraticForm(pair, [a * a, 0, -b * b]);
  const factorLayout = writeBinomial(pair, [BOX, BOX]);
  return {
    form: 'differenceOfSquares',
    prompt: addNegativeNote(FACTOR_PROMPT),
    display,
    answer: createFactorsAnswer(
      [a, b],
      [a, -b],
      math`(${factorLayout})(${factorLayout})`,
    ),
    hint: {
      en: 'Each term is a square. What is it the square of?',
      zh: '两项分别是什么的平方？想一想平方差公式。',
    },
    steps: [
      {
        en: 'Write each term as a square.',
        zh: '把两项都写成平方的形式。',
        equation: math`${display} = ${first}^2 - ${second}^2`,
      },
      {
        ...DIFFERENCE_RULE,
        equation: math`(${first} + ${second})(${first} - ${second})`,
      },
    ],
    slips: {
      factoredDifferenceAsSquare: [a, -b, a, -b],
      skippedSquareRootOfTerm: [a * a, b, a * a, -b],
    },
  };
}

function askPerfectSquare(pair: TermPair): Problem {
  const { a, b } = pair;
  return {
    form: 'perfectSquare',
    prompt: addNegativeNote(FACTOR_PROMPT),
    display: writeQuadraticForm(pair, [a * a, 2 * a * b, b * b]),
    answer: createBoxesAnswer([a, b], {
      layout: math`(${writeBinomial(pair, [BOX, BOX])})^2`,
      alternatives: [[-a, -b]],
    }),
    hint: {
      en: 'The first and last terms are squares. The middle term tells you the sign.',
      zh: '首尾两项都是平方，中间一项的符号决定是和还是差。',
    },
    steps: [
      {
        en: 'The outer terms are squares, and the middle term has twice the product of their bases.',
        zh: '首尾两项是两个数的平方，中间一项含有这两个数的积的两倍。',
        equation: writeSquarePattern(pair),
      },
      { ...SQUARE_RULE, equation: math`(${writeBinomial(pair, [a, b])})^2` },
    ],
    slips: {
      choseWrongSignsInFactors: [a, -b],
      skippedSquareRootOfTerm: [a * a, b],
    },
  };
}

function askAfterCommonFactor(random: Random): Problem {
  const isSquare = random.pickBoolean();
  const createQuotient = (constant: number) =>
    multiplyPolynomials([1, constant], [1, isSquare ? constant : -constant]);
  const [factor, b] = random.pickWhere(
    () => [random.pickInteger(2, 7), random.pickNonZero(3)],
    ([multiplier, constant]) =>
      hasSmallCoefficients(
        scalePolynomial(createQuotient(constant), multiplier),
      ),
  );
  const quotient = createQuotient(b);
  const magnitude = Math.abs(b);
  return {
    form: isSquare ? 'commonFactorThenSquare' : 'commonFactorThenDifference',
    prompt: addNegativeNote(FACTOR_PROMPT),
    display: writePolynomial(scalePolynomial(quotient, factor)),
    answer: isSquare
      ? createBoxesAnswer([factor, b], { layout: math`□(x + □)^2` })
      : createBoxesAnswer([factor, magnitude, -magnitude], {
          layout: math`□(x + □)(x + □)`,
          alternatives: [[factor, -magnitude, magnitude]],
        }),
    hint: {
      en: 'Take out the common factor first. Then look for an identity.',
      zh: '先提公因式，再看能用哪个公式。',
    },
    steps: [
      explainCommonFactor(factor, quotient),
      isSquare
        ? {
            en: 'What is left is a perfect square trinomial.',
            zh: '括号里是完全平方式，继续分解。',
            equation: algebra`${factor}(x + ${b})^2`,
          }
        : {
            ...DIFFERENCE_RULE,
            equation: writeProduct([[factor], [1, magnitude], [1, -magnitude]]),
          },
    ],
    slips: isSquare
      ? { choseWrongSignsInFactors: [factor, -b] }
      : { factoredDifferenceAsSquare: [factor, -magnitude, -magnitude] },
  };
}

export function generateFactorWithIdentities(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  return level === 'full' && random.pickBoolean(0.3)
    ? askAfterCommonFactor(random)
    : random.pickOne([askDifferenceOfSquares, askPerfectSquare])(
        pickTermPair(random, level === 'full'),
      );
}
