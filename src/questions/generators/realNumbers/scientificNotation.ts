import {
  createBoxesAnswer,
  createDecimal,
  createNumberAnswer,
  decimal,
  exact,
  listDigits,
  math,
  text,
  toDecimal,
  toExpression,
  toQuantity,
  type Expression,
  type GeneratorContext,
  type KeypadAnswer,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import { pickSignificantDigits } from '../../common/fractions/pickFractions';
import { PLACE } from '../../common/fractions/prompts';

interface Params {
  maxExponent: number;
  maxDigits: number;
}

/** `coefficient` is at least 1 and less than 10. */
interface Scientific {
  coefficient: Expression;
  exponent: number;
}

function writeScientific({ coefficient, exponent }: Scientific): Expression {
  return math`${coefficient} × 10^${exponent}`;
}

function createScientificAnswer({
  coefficient,
  exponent,
}: Scientific): KeypadAnswer {
  return createBoxesAnswer([coefficient, exponent], {
    layout: math`□ × 10^□`,
    form: 'decimal',
  });
}

function describeMove(offset: number): Sentence {
  const distance = toQuantity(Math.abs(offset), PLACE);
  return {
    en: text`${distance} to the ${offset > 0 ? 'right' : 'left'}`,
    zh: text`向${offset > 0 ? '右' : '左'}移动${distance}`,
  };
}

function askScientificForm(number: Scientific): Problem {
  const { coefficient, exponent } = number;
  const value = toDecimal(writeScientific(number));
  const move = describeMove(-exponent);
  const reason =
    exponent > 0
      ? {
          en: text`The number is greater than ${10}, so the exponent is positive.`,
          zh: text`原数大于${10}，指数是正数。`,
        }
      : {
          en: text`The number is less than ${1}, so the exponent is negative.`,
          zh: text`原数小于${1}，指数是负数。`,
        };
  return {
    form: exponent > 0 ? 'largeNumber' : 'smallNumber',
    prompt: {
      en: 'Write the number in scientific notation.',
      zh: '用科学记数法表示下面的数。',
    },
    display: value,
    answer: createScientificAnswer(number),
    hint: {
      en: 'Put the decimal point after the first nonzero digit, and count the places it moved.',
      zh: text`把小数点移到第一个不是${0}的数字后面，数一数移动了几位。`,
    },
    steps: [
      {
        en: text`Move the decimal point ${move.en} to get ${coefficient}, which is between ${1} and ${10}.`,
        zh: text`把小数点${move.zh}，得到${1}和${10}之间的数${coefficient}。`,
      },
      { ...reason, equation: math`${value} = ${writeScientific(number)}` },
    ],
    slips: {
      reversedExponentSign: [coefficient, -exponent],
      miscountedPointShift: [coefficient, exponent + 1],
    },
  };
}

function askStandardForm(number: Scientific): Problem {
  const { exponent } = number;
  const expression = writeScientific(number);
  const move = describeMove(exponent);
  return {
    form: 'toStandardForm',
    prompt: {
      en: 'Write the number without a power of ten.',
      zh: '写出下面用科学记数法表示的数的原数。',
    },
    display: expression,
    answer: createNumberAnswer(toDecimal(expression), {
      form: exponent > 0 ? 'integer' : 'decimal',
    }),
    hint: {
      en: 'The exponent tells how many places the decimal point moves, and its sign tells which way.',
      zh: '指数的绝对值是小数点移动的位数，指数的符号决定移动的方向。',
    },
    steps: [
      {
        en: text`The exponent is ${exponent}, so move the decimal point ${move.en}.`,
        zh: text`指数是${exponent}，把小数点${move.zh}。`,
      },
      {
        en: text`Write ${0} in each empty place.`,
        zh: text`位数不够时用${0}补足。`,
        equation: math`${expression} = ${toDecimal(expression)}`,
      },
    ],
    slips: {
      shiftedPointWrongWay: writeScientific({ ...number, exponent: -exponent }),
      miscountedPointShift: writeScientific({
        ...number,
        exponent: exponent + Math.sign(exponent),
      }),
    },
  };
}

function askProduct(random: Random): Problem {
  // The result's exponent is one more than the sum. Nobody writes 35 as 3.5 × 10¹.
  const exponents = random.pickWhere(
    () => [1, random.pickSign()].map(sign => sign * random.pickInteger(2, 7)),
    ([first, second]) => Math.abs(first + second + 1) > 1,
  );
  const [left, right] = exponents.map(exponent => ({
    coefficient: toExpression(random.pickInteger(4, 9)),
    exponent,
  }));
  const product = exact`${left.coefficient} × ${right.coefficient}`;
  const exponentSum = left.exponent + right.exponent;
  const result = {
    coefficient: decimal`${product} ÷ 10`,
    exponent: exponentSum + 1,
  };
  return {
    form: 'product',
    prompt: {
      en: 'Multiply. Answer in scientific notation.',
      zh: '计算，结果用科学记数法表示。',
    },
    display: math`(${writeScientific(left)}) × (${writeScientific(right)})`,
    answer: createScientificAnswer(result),
    hint: {
      en: 'Multiply the front numbers and add the exponents. Then check that the front number is less than ten.',
      zh: text`前面的数相乘，指数相加，再看前面的数是不是小于${10}。`,
    },
    steps: [
      {
        en: 'Multiply the front numbers, and add the exponents.',
        zh: '前面的数相乘；同底数幂相乘，指数相加。',
        equation: [
          math`${left.coefficient} × ${right.coefficient} = ${product}`,
          math`10^${left.exponent} × 10^${right.exponent} = 10^${exponentSum}`,
        ],
      },
      {
        en: text`${product} is more than ${10}, so divide it by ${10} and raise the exponent by ${1}.`,
        zh: text`${product}大于${10}，把它除以${10}，同时把指数加${1}。`,
        equation: math`${product} × 10^${exponentSum} = ${writeScientific(result)}`,
      },
    ],
    slips: { miscountedPointShift: [result.coefficient, exponentSum] },
  };
}

export function generateScientificNotation(
  random: Random,
  { maxExponent, maxDigits }: Params,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.2)) {
    return askProduct(random);
  }
  const digits = pickSignificantDigits(
    random,
    11,
    random.pickOne([99, maxDigits]),
  );
  const exponent = random.pickBoolean()
    ? random.pickInteger(3, maxExponent)
    : -random.pickInteger(2, maxExponent - 2);
  const number = {
    coefficient: createDecimal(digits, listDigits(digits).length - 1),
    exponent,
  };
  return random.pickBoolean(0.7)
    ? askScientificForm(number)
    : askStandardForm(number);
}
