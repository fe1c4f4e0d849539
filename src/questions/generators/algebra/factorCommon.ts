import {
  algebra,
  BOX,
  createBoxesAnswer,
  createChoiceAnswer,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  hasSmallCoefficients,
  joinTerms,
  listTerms,
  multiplyPolynomials,
  pickBinomial,
  pickVariable,
  scalePolynomial,
  writeMonomial,
  writeProduct,
  type Polynomial,
} from './polynomials';
import { addNegativeNote, FACTOR_PROMPT } from './prompts';
import { hasRationalRoots } from './quadraticRoots';

const HINT = {
  en: 'Take the greatest common factor of the coefficients, and the lowest power of each shared variable.',
  zh: '系数取最大公因数，字母取各项都有的，指数取最低的。',
};

/** A common factor and a binomial whose product has small coefficients. */
function pickScaledBinomial(random: Random): {
  factor: number;
  binomial: Polynomial;
} {
  return random.pickWhere(
    () => ({
      factor: random.pickInteger(2, 6),
      binomial: pickBinomial(random, 5, 7),
    }),
    ({ factor, binomial }) =>
      hasSmallCoefficients(scalePolynomial(binomial, factor)),
  );
}

/** Factors `factor` × `variable` out of its product with `quotient`. */
function askFactored(
  form: string,
  factor: number,
  quotient: Polynomial,
  variable: string,
): Problem {
  const common = math`${factor}${variable}`;
  const terms = listTerms(multiplyPolynomials([factor, 0], quotient), variable);
  const boxes = quotient.map((_, index) =>
    writeMonomial(BOX, { [variable]: quotient.length - 1 - index }),
  );
  const values = [factor, ...quotient];
  return {
    form,
    prompt: addNegativeNote({
      en: 'Factor out the greatest common factor.',
      zh: '用提公因式法分解因式。',
    }),
    display: joinTerms(terms),
    answer: createBoxesAnswer(values, {
      layout: math`□${variable}(${joinTerms(boxes)})`,
      alternatives: [scalePolynomial(values, -1)],
    }),
    hint: HINT,
    steps: [
      {
        en: text`The greatest common factor is ${common}. Find what it multiplies in each term.`,
        zh: text`各项的公因式是${common}，把每一项写成它与另一个因式的积。`,
        equation: listTerms(quotient, variable).map(
          (term, index) => math`${terms[index]} = ${common} · ${term}`,
        ),
      },
      {
        en: text`Write ${common} in front, and the rest in parentheses.`,
        zh: text`把${common}提到括号外面。`,
        equation: writeProduct([[factor, 0], quotient], variable),
      },
    ],
    slips: {
      dividedFirstTermOnly: [
        factor,
        quotient[0],
        ...scalePolynomial(quotient.slice(1), factor),
      ],
      lostTermWhenFactoring:
        Math.abs(quotient[quotient.length - 1]) === 1
          ? [...values.slice(0, -1), 0]
          : undefined,
    },
  };
}

function askTwoTerms(random: Random): Problem {
  const { factor, binomial } = pickScaledBinomial(random);
  return askFactored('twoTerms', factor, binomial, pickVariable(random));
}

function askThreeTerms(random: Random): Problem {
  const quotient = random.pickWhere(
    () => [random.pickInteger(1, 4), random.pickNonZero(4), random.pickSign()],
    trinomial => !hasRationalRoots(trinomial),
  );
  return askFactored(
    'threeTerms',
    random.pickInteger(2, 5),
    quotient,
    pickVariable(random),
  );
}

function askCommonFactor(random: Random): Problem {
  const { factor, binomial } = pickScaledBinomial(random);
  const coefficients = scalePolynomial(binomial, factor);
  const [xPowers, yPowers] = [
    random.pickMany([1, 2, 3, 4], 2),
    random.pickMany([1, 2, 3], 2),
  ];
  const lowest = { x: Math.min(...xPowers), y: Math.min(...yPowers) };
  const highest = { x: Math.max(...xPowers), y: Math.max(...yPowers) };
  const magnitudes = coefficients.map(Math.abs);
  const otherCoefficient = random.pickOne(
    [1, ...magnitudes].filter(magnitude => magnitude !== factor),
  );
  return {
    form: 'findCommonFactor',
    prompt: {
      en: 'What is the greatest common factor of the terms?',
      zh: '要把这个多项式分解彻底，应提取的公因式是什么？',
    },
    display: joinTerms(
      coefficients.map((coefficient, index) =>
        writeMonomial(coefficient, { x: xPowers[index], y: yPowers[index] }),
      ),
    ),
    answer: createChoiceAnswer(
      writeMonomial(factor, lowest),
      [lowest, highest].map(exponents =>
        writeMonomial(otherCoefficient, exponents),
      ),
    ),
    hint: HINT,
    steps: [
      {
        en: text`The greatest common factor of ${magnitudes[0]} and ${magnitudes[1]} is ${factor}.`,
        zh: text`${magnitudes[0]}和${magnitudes[1]}的最大公因数是${factor}。`,
      },
      {
        en: 'Multiply it by the lowest power of each variable.',
        zh: '再乘各相同字母的最低次幂。',
        equation: writeMonomial(factor, lowest),
      },
    ],
    slips: { tookHighestPowerAsCommon: writeMonomial(factor, highest) },
  };
}

function askBinomialFactor(random: Random): Problem {
  const shift = random.pickInteger(1, 7);
  // Two equal factors would be written as a square, which the boxes cannot hold.
  const [a, b] = random.pickWhere(
    () => pickBinomial(random, 5, 7),
    ([coefficient, constant]) =>
      Math.abs(constant) > 1 && (coefficient > 1 || constant !== -shift),
  );
  const common = math`(x - ${shift})`;
  const isReversed = random.pickBoolean();
  const aligned = algebra`${a}x${common} + ${b}${common}`;
  const alignment = {
    en: 'The two differences are opposites. Rewrite the second to match the first.',
    zh: '两个括号里的式子互为相反数，先把它们化成相同的。',
    equation: [math`${shift} - x = -${common}`, aligned],
  };
  return {
    form: isReversed ? 'oppositeBinomials' : 'commonBinomial',
    prompt: addNegativeNote(FACTOR_PROMPT),
    display: isReversed
      ? algebra`${a}x${common} + ${-b}(${shift} - x)`
      : aligned,
    answer: createBoxesAnswer([a, b], { layout: math`${common}(□x + □)` }),
    hint: isReversed
      ? {
          en: 'Make the two parentheses match first. Reversing a difference changes its sign.',
          zh: '先把两个括号里的式子变成一样的。交换被减数和减数，要添一个负号。',
        }
      : {
          en: 'Treat what is in parentheses as one factor. What multiplies it in each term?',
          zh: '把括号里的式子看作一个整体，看看它在每一项里分别乘了什么。',
        },
    steps: [
      isReversed
        ? alignment
        : {
            en: text`Both terms have the factor ${common}.`,
            zh: text`两项都含有因式${common}。`,
          },
      {
        en: text`Factor out ${common}.`,
        zh: text`提取公因式${common}。`,
        equation: writeProduct([
          [1, -shift],
          [a, b],
        ]),
      },
    ],
    slips: isReversed
      ? { treatedOppositesAsEqual: [a, -b] }
      : { droppedSignOfTerm: [a, -b] },
  };
}

export function generateFactorCommon(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askTwoTerms, askCommonFactor],
    [askThreeTerms, askBinomialFactor],
  )(random);
}
