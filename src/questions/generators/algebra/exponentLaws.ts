import {
  algebra,
  createBoxesAnswer,
  createNumberAnswer,
  createRange,
  createRational,
  exact,
  math,
  text,
  toRational,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { pickMultiplier } from './pickers';
import { pickVariable, writeMonomial } from './polynomials';
import {
  addNegativeNote,
  createGivenValuesPrompt,
  SIMPLIFY_PROMPT,
} from './prompts';

interface Params {
  maxExponent: number;
}

const PROMPT = {
  en: 'Write it as a single power.',
  zh: '计算，把结果写成幂的形式。',
};

const COUNT_FACTORS_HINT = {
  en: 'Write each power as a repeated product. How many factors are there in the end?',
  zh: '把幂写成连乘的形式，看看最后有几个相同的因式。',
};

const LAWS = {
  '+': {
    en: 'To multiply powers of the same base, add the exponents.',
    zh: '同底数幂相乘，底数不变，指数相加。',
  },
  '-': {
    en: 'To divide powers of the same base, subtract the exponents.',
    zh: '同底数幂相除，底数不变，指数相减。',
  },
  '×': {
    en: 'To raise a power to a power, multiply the exponents.',
    zh: '幂的乘方，底数不变，指数相乘。',
  },
};

type ExponentOperator = keyof typeof LAWS;

/** The expression in powers of `base` whose exponent is `first` `operator` `second`. */
function writePowers(
  base: string,
  first: number,
  operator: ExponentOperator,
  second: number,
): Expression {
  return operator === '×'
    ? math`(${base}^${first})^${second}`
    : algebra`${base}^${first} ${operator === '+' ? '·' : '÷'} ${base}^${second}`;
}

function explainLaw(
  base: string,
  first: number,
  operator: ExponentOperator,
  second: number,
): Step {
  const exponent = math`${first} ${operator} ${second}`;
  return {
    ...LAWS[operator],
    equation: math`${writePowers(base, first, operator, second)} = ${base}^${exponent} = ${base}^${toRational(exponent)}`,
  };
}

function askSingleLaw(random: Random, { maxExponent }: Params): Problem {
  const base = pickVariable(random);
  const operator = random.pickOne(['+', '-', '×']);
  const second = random.pickInteger(2, operator === '×' ? 4 : maxExponent);
  const first =
    random.pickInteger(3, operator === '×' ? 5 : maxExponent) +
    (operator === '-' ? second : 0);
  const letter = math`${base}`;
  const { form, meaning, confusedExponent } = {
    '+': {
      form: 'product',
      meaning: {
        en: text`There are ${first} factors of ${letter}, and then ${second} more.`,
        zh: text`先是${first}个${letter}相乘，再接着乘${second}个${letter}。`,
      },
      confusedExponent: first * second,
    },
    '-': {
      form: 'quotient',
      meaning: {
        en: text`Dividing cancels ${second} of the ${first} factors of ${letter}.`,
        zh: text`被除式是${first}个${letter}相乘，相除时约去其中的${second}个。`,
      },
      confusedExponent: createRational(first, second),
    },
    '×': {
      form: 'powerOfPower',
      meaning: {
        en: text`There are ${second} groups, each with ${first} factors of ${letter}.`,
        zh: text`这是${second}个${math`${base}^${first}`}相乘，每个里面有${first}个因式${letter}。`,
      },
      confusedExponent: first + second,
    },
  }[operator];
  return {
    form,
    prompt: PROMPT,
    display: math`${writePowers(base, first, operator, second)} = ${base}^□`,
    answer: createNumberAnswer(exact`${first} ${operator} ${second}`),
    hint: COUNT_FACTORS_HINT,
    steps: [meaning, explainLaw(base, first, operator, second)],
    slips: { mixedUpExponentLaws: confusedExponent },
  };
}

function askTwoLaws(random: Random): Problem {
  const base = pickVariable(random);
  const [inner, outer] = random.pickMany([2, 3, 4], 2);
  const operator = random.pickOne(['+', '-']);
  const last = random.pickInteger(1, 4);
  return {
    form: 'twoLaws',
    prompt: PROMPT,
    display: algebra`(${base}^${inner})^${outer} ${operator === '+' ? '·' : '÷'} ${base}^${last} = ${base}^□`,
    answer: createNumberAnswer(exact`${inner * outer} ${operator} ${last}`),
    hint: {
      en: 'Work out the power of a power first. Then multiply or divide.',
      zh: '先算幂的乘方，再算同底数幂的乘除。',
    },
    steps: [
      explainLaw(base, inner, '×', outer),
      explainLaw(base, inner * outer, operator, last),
    ],
    slips: {
      mixedUpExponentLaws: exact`${inner + outer} ${operator} ${last}`,
      overlookedExponentOfOne: last === 1 ? inner * outer : undefined,
    },
  };
}

function askPowerOfProduct(random: Random): Problem {
  const power = random.pickInteger(2, 4);
  const coefficient = pickMultiplier(random, power === 2 ? 4 : 2);
  const [a, b] = random.pickMany(createRange(1, 4), 2);
  const expression = math`(${writeMonomial(coefficient, { a, b })})^${power}`;
  const exponents = [a * power, b * power];
  return {
    form: 'powerOfProduct',
    prompt: addNegativeNote(SIMPLIFY_PROMPT),
    display: expression,
    answer: createBoxesAnswer([coefficient ** power, ...exponents], {
      layout: math`□a^□ b^□`,
    }),
    hint: {
      en: 'The outer exponent applies to every factor, including the number and its sign.',
      zh: '括号里的每一个因式都要乘方，系数连同符号也不例外。',
    },
    steps: [
      {
        en: 'Raise each factor to the power.',
        zh: '积的乘方，等于把每一个因式分别乘方。',
        equation: algebra`${coefficient}^${power} · (a^${a})^${power} · (b^${b})^${power}`,
      },
      {
        ...LAWS['×'],
        equation: math`${expression} = ${writeMonomial(coefficient ** power, { a: exponents[0], b: exponents[1] })}`,
      },
    ],
    slips: {
      leftCoefficientUnraised: [coefficient, ...exponents],
      mixedUpExponentLaws: [coefficient ** power, a + power, b + power],
    },
  };
}

function askFromGivenPowers(random: Random): Problem {
  const [first, second] = random.pickMany(createRange(2, 5), 2);
  return {
    form: 'givenPowers',
    prompt: createGivenValuesPrompt(
      math`a^m = ${first}`,
      math`a^n = ${second}`,
    ),
    display: math`a^(m + n) = □`,
    answer: createNumberAnswer(first * second),
    hint: {
      en: 'Which operation on two powers makes their exponents add?',
      zh: '想一想：两个同底数幂做什么运算时，指数相加？',
    },
    steps: [
      {
        en: 'A sum of exponents comes from a product of powers.',
        zh: '逆用同底数幂的乘法法则。',
        equation: math`a^(m + n) = a^m · a^n`,
      },
      {
        en: 'Substitute the given values.',
        zh: '代入已知的值。',
        equation: math`${first} × ${second} = ${first * second}`,
      },
    ],
    slips: { mixedUpExponentLaws: first + second },
  };
}

export function generateExponentLaws(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return level === 'easy' || random.pickBoolean(0.3)
    ? askSingleLaw(random, params)
    : random.pickOne([askTwoLaws, askPowerOfProduct, askFromGivenPowers])(
        random,
      );
}
