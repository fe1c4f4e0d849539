import {
  createBoxesAnswer,
  joinValues,
  math,
  text,
  type Problem,
  type Random,
} from '../../authoring';
import { pickFactorPair } from './factorPairs';
import { pickDistinctMagnitudes, pickMultiplier } from './pickers';
import {
  joinTerms,
  listTerms,
  multiplyPolynomials,
  pickVariable,
  scalePolynomial,
  writeMonomial,
  writePolynomial,
  writeProduct,
} from './polynomials';
import { writePartialProducts } from './productSteps';
import { addNegativeNote, EXPAND_PROMPT } from './prompts';

interface Params {
  maxLeadingCoefficient: number;
  maxConstant: number;
}

const EVERY_TERM_HINT = {
  en: 'Multiply every term of the first factor by every term of the second. Watch the signs.',
  zh: '用第一个因式的每一项去乘第二个因式的每一项，注意符号。',
};

function askMonomials(random: Random): Problem {
  const coefficients = [pickMultiplier(random, 4), pickMultiplier(random, 5)];
  const [left, right] = coefficients.map(() => ({
    x: random.pickInteger(1, 4),
    y: random.pickInteger(1, 3),
  }));
  const coefficient = coefficients[0] * coefficients[1];
  const [x, y] = [left.x + right.x, left.y + right.y];
  return {
    form: 'monomials',
    prompt: addNegativeNote({ en: 'Multiply.', zh: EXPAND_PROMPT.zh }),
    display: math`${writeMonomial(coefficients[0], left)} · ${writeMonomial(coefficients[1], right)}`,
    answer: createBoxesAnswer([coefficient, x, y], { layout: math`□x^□ y^□` }),
    hint: {
      en: 'Multiply the numbers. Then multiply the powers of each variable.',
      zh: '系数与系数相乘，同底数幂分别相乘。',
    },
    steps: [
      {
        en: 'Multiply the coefficients.',
        zh: '把系数相乘。',
        equation: math`${joinValues(coefficients, '×')} = ${coefficient}`,
      },
      {
        en: 'Add the exponents of each variable.',
        zh: '同底数幂相乘，指数相加。',
        equation: math`${coefficient}x^(${left.x} + ${right.x}) y^(${left.y} + ${right.y}) = ${writeMonomial(coefficient, { x, y })}`,
      },
    ],
    slips: {
      mixedUpExponentLaws: [coefficient, left.x * right.x, left.y * right.y],
    },
  };
}

function askMonomialTimesTrinomial(random: Random): Problem {
  const multiplier = pickMultiplier(random, 4);
  const trinomial = [
    random.pickInteger(1, 3),
    ...pickDistinctMagnitudes(random, 5, 2),
  ];
  const result = scalePolynomial(trinomial, multiplier);
  const resultTerms = listTerms([...result, 0]);
  return {
    form: 'monomialTimesTrinomial',
    prompt: addNegativeNote(EXPAND_PROMPT),
    display: writeProduct([[multiplier, 0], trinomial]),
    answer: createBoxesAnswer(result, { layout: math`□x^3 + □x^2 + □x` }),
    hint: {
      en: 'The term in front, with its sign, multiplies every term inside.',
      zh: '用单项式连同它的符号，去乘多项式的每一项。',
    },
    steps: [
      {
        en: text`Multiply each term by ${math`${multiplier}x`}.`,
        zh: text`用${math`${multiplier}x`}去乘多项式的每一项。`,
        equation: listTerms(trinomial).map(
          (term, index) =>
            math`${multiplier}x · ${term} = ${resultTerms[index]}`,
        ),
      },
      {
        en: 'Add the products.',
        zh: '再把所得的积相加。',
        equation: joinTerms(resultTerms),
      },
    ],
    slips: {
      keptSignsAfterMinus: [
        result[0],
        ...scalePolynomial(trinomial.slice(1), Math.abs(multiplier)),
      ],
    },
  };
}

function askBinomials(
  random: Random,
  { maxLeadingCoefficient, maxConstant }: Params,
): Problem {
  const variable = pickVariable(random);
  const [left, right] = pickFactorPair(
    random,
    random.pickInteger(1, maxLeadingCoefficient),
    maxConstant,
  );
  const [a, b, c] = multiplyPolynomials(left, right);
  return {
    form: 'binomials',
    prompt: addNegativeNote(EXPAND_PROMPT),
    display: writeProduct([left, right], variable),
    answer: createBoxesAnswer([a, b, c], {
      layout: math`□${variable}^2 + □${variable} + □`,
    }),
    hint: EVERY_TERM_HINT,
    steps: [
      {
        en: 'Multiply each term of the first factor by each term of the second.',
        zh: '用第一个多项式的每一项乘第二个多项式的每一项。',
        equation: writePartialProducts(left, right, variable),
      },
      {
        en: 'Combine like terms.',
        zh: '合并同类项。',
        equation: writePolynomial([a, b, c], variable),
      },
    ],
    slips: { omittedCrossProducts: [a, 0, c], droppedSignOfTerm: [a, b, -c] },
  };
}

export function generateMultiplyPolynomials(
  random: Random,
  params: Params,
): Problem {
  return random.pickBoolean()
    ? askBinomials(random, params)
    : random.pickOne([askMonomials, askMonomialTimesTrinomial])(random);
}
