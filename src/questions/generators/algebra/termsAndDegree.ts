import {
  algebra,
  createNumberAnswer,
  createRational,
  joinAsList,
  joinValues,
  math,
  pickForLevel,
  sumNumbers,
  text,
  toList,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { explainIsolating } from '../../common/equationSteps';
import { pickDistinctMagnitudes, pickMultiplier } from './pickers';
import {
  joinTerms,
  listTerms,
  pickBinomial,
  writeMonomial,
  writePolynomial,
  type Exponents,
} from './polynomials';

interface Params {
  maxExponent: number;
}

const DEGREE_RULE = {
  en: 'The degree of a monomial is the sum of the exponents of its variables.',
  zh: '单项式的次数是所有字母的指数的和。',
};

const DEGREE_HINT = {
  en: 'The degree adds up the exponents. Every variable counts, even with no exponent written.',
  zh: '次数是各字母的指数的和，没有写出指数的字母也不能漏掉。',
};

function pickExponents(random: Random, { maxExponent }: Params): Exponents {
  const variables = [...random.pickOne(['xy', 'ab', 'mn', 'xyz', 'abc'])];
  return Object.fromEntries(
    variables.map(variable => [variable, random.pickInteger(1, maxExponent)]),
  );
}

function askMonomialDegree(random: Random, params: Params): Problem {
  const exponents = pickExponents(random, params);
  const values = Object.values(exponents);
  const degree = sumNumbers(values);
  const listed = joinAsList(values);
  return {
    form: 'monomialDegree',
    prompt: {
      en: 'What is the degree of this monomial?',
      zh: '这个单项式的次数是多少？',
    },
    display: writeMonomial(pickMultiplier(random, 9), exponents),
    answer: createNumberAnswer(degree),
    hint: DEGREE_HINT,
    steps: [
      {
        en: text`The exponents of the variables are ${listed.en}.`,
        zh: text`各字母的指数分别是${listed.zh}。`,
      },
      {
        ...DEGREE_RULE,
        equation: math`${joinValues(values, '+')} = ${degree}`,
      },
    ],
    slips: {
      overlookedExponentOfOne: sumNumbers(values.filter(value => value > 1)),
      tookLargestExponentAsDegree: Math.max(...values),
    },
  };
}

function askMonomialCoefficient(random: Random, params: Params): Problem {
  const exponents = pickExponents(random, params);
  const [denominator, numerator] = random.pickBoolean()
    ? [1, random.pickNonZero(9)]
    : pickBinomial(random, 5, 5);
  const magnitude = algebra`${writeMonomial(Math.abs(numerator), exponents)}/${denominator}`;
  const monomial = numerator < 0 ? math`-${magnitude}` : magnitude;
  const coefficient = createRational(numerator, denominator);
  return {
    form: 'monomialCoefficient',
    // The only number with words would be the answer.
    hidesNumberWords: true,
    prompt: {
      en: 'What is the coefficient of this monomial?',
      zh: '这个单项式的系数是多少？',
    },
    display: monomial,
    answer: createNumberAnswer(coefficient),
    hint: {
      en: 'Write it as a number times the variables. Any sign or denominator belongs to the number.',
      zh: '把它写成一个数与字母相乘的形式，符号和分母都属于这个数。',
    },
    steps: [
      {
        en: 'Separate the number from the variables.',
        zh: '把数字因数和字母部分分开。',
        equation: math`${monomial} = ${coefficient} · ${writeMonomial(1, exponents)}`,
      },
      {
        en: text`The coefficient is the number factor, ${coefficient}.`,
        zh: text`数字因数就是系数，所以系数是${coefficient}。`,
      },
    ],
    slips: {
      droppedSignOfTerm: createRational(Math.abs(numerator), denominator),
    },
  };
}

function askPolynomialDegree(random: Random, { maxExponent }: Params): Problem {
  const mixed = {
    x: random.pickInteger(1, maxExponent),
    y: random.pickInteger(1, 3),
  };
  const pureDegree = random.pickWhere(
    () => random.pickInteger(1, maxExponent + 1),
    candidate => candidate !== mixed.x + mixed.y,
  );
  const exponents = random.shuffleItems([mixed, { x: pureDegree, y: 0 }]);
  const terms = exponents.map(powers =>
    writeMonomial(random.pickNonZero(7), powers),
  );
  const degrees = exponents.map(({ x, y }) => x + y);
  const degree = Math.max(...degrees);
  return {
    form: 'polynomialDegree',
    prompt: {
      en: 'What is the degree of this polynomial?',
      zh: '这个多项式的次数是多少？',
    },
    display: joinTerms([...terms, random.pickNonZero(9)]),
    answer: createNumberAnswer(degree),
    hint: {
      en: 'Find the degree of each term on its own, then compare them.',
      zh: '先分别求出每一项的次数，再比较。',
    },
    steps: [
      ...exponents.map(({ x, y }, index) => ({
        en: text`The term ${terms[index]} has degree ${x + y}.`,
        zh: text`${terms[index]}这一项的次数是${x + y}。`,
        equation: y > 0 ? math`${x} + ${y} = ${x + y}` : undefined,
      })),
      {
        en: text`A polynomial takes the highest degree among its terms: ${degree}.`,
        zh: text`次数最高的项的次数就是多项式的次数，所以是${degree}。`,
      },
    ],
    slips: {
      addedDegreesOfTerms: sumNumbers(degrees),
      tookLargestExponentAsDegree: Math.max(mixed.x, mixed.y, pureDegree),
    },
  };
}

function askTermCoefficient(random: Random): Problem {
  const polynomial = pickDistinctMagnitudes(random, 9, 4);
  const index = random.pickInteger(0, 2);
  const terms = listTerms(polynomial);
  const coefficient = polynomial[index];
  return {
    form: 'termCoefficient',
    // The words for − 7x would be "seven", without the sign.
    hidesNumberWords: true,
    prompt: {
      en: text`What is the coefficient of the term of degree ${3 - index}?`,
      zh: `这个多项式的${['三', '二', '一'][index]}次项的系数是多少？`,
    },
    display: writePolynomial(polynomial),
    answer: createNumberAnswer(coefficient),
    hint: {
      en: 'Find the term by its exponent. What number, with its sign, multiplies the variable part?',
      zh: '先根据指数找到这一项，再看它的数字因数，注意带上前面的符号。',
    },
    steps: [
      {
        en: 'List the terms, each with its sign.',
        zh: '连同符号写出各项。',
        equation: toList(terms),
      },
      {
        en: text`The term we need is ${terms[index]}. Its coefficient is ${coefficient}.`,
        zh: text`要找的项是${terms[index]}，它的系数是${coefficient}。`,
      },
    ],
    slips: { droppedSignOfTerm: Math.abs(coefficient) },
  };
}

function askMissingExponent(random: Random, { maxExponent }: Params): Problem {
  const known = random.pickInteger(1, maxExponent);
  const missing = random.pickInteger(2, 6);
  const degree = known + missing;
  return {
    form: 'missingExponent',
    prompt: {
      en: text`This monomial in ${math`x`} and ${math`y`} has degree ${degree}. Find ${math`m`}.`,
      zh: text`这个关于${math`x`}、${math`y`}的单项式的次数是${degree}，求${math`m`}的值。`,
    },
    display: algebra`${pickMultiplier(random, 9)}x^m y^${known}`,
    answer: createNumberAnswer(missing, { layout: math`m = □` }),
    hint: DEGREE_HINT,
    steps: [
      { ...DEGREE_RULE, equation: math`m + ${known} = ${degree}` },
      ...explainIsolating({
        left: [1, known],
        right: [0, degree],
        variable: 'm',
      }),
    ],
    slips: { tookLargestExponentAsDegree: degree },
  };
}

export function generateTermsAndDegree(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askMonomialDegree, askMonomialCoefficient, askTermCoefficient],
    [askPolynomialDegree, askMissingExponent],
  );
  return askForm(random, params);
}
