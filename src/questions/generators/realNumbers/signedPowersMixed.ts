import {
  exact,
  listFactors,
  math,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createCalculation,
  equateToValue,
  explainFinalSum,
} from '../../common/fractions/calculations';
import { pickPower, writePowerValue, type Power } from './powers';

interface Params {
  maxPower: number;
}

const ORDER_HINT = {
  en: 'Parentheses first, then powers, then multiplying and dividing, then adding and subtracting.',
  zh: '先乘方，再乘除，最后加减；有括号的先算括号里的。',
};
const BASE_HINT = {
  en: 'Is the minus sign inside parentheses? That decides whether it is part of the base.',
  zh: '先看负号在不在括号里，弄清底数是什么。',
};

function askPowerOfNegative({ base, exponent }: Power): Problem {
  const value = (-base) ** exponent;
  return {
    ...createCalculation('negativeBase', math`${-base}^${exponent}`),
    hint: BASE_HINT,
    steps: [
      value > 0
        ? {
            en: text`The base is ${-base}. An even power of a negative number is positive.`,
            zh: text`底数是${-base}，负数的偶次幂是正数。`,
          }
        : {
            en: text`The base is ${-base}. An odd power of a negative number is negative.`,
            zh: text`底数是${-base}，负数的奇次幂是负数。`,
          },
      {
        en: 'Multiply the factors.',
        zh: '写成连乘的形式计算。',
        equation: writePowerValue(-base, exponent),
      },
    ],
    slips: {
      misreadSignedBase: -value,
      multipliedBaseByExponent: -base * exponent,
    },
  };
}

function askNegatedPower({ base, exponent }: Power): Problem {
  const expression = math`-${base}^${exponent}`;
  return {
    ...createCalculation('negatedPower', expression),
    hint: BASE_HINT,
    steps: [
      {
        en: text`There are no parentheses, so the base is just ${base}.`,
        zh: text`没有括号，底数是${base}，先算乘方。`,
        equation: writePowerValue(base, exponent),
      },
      {
        en: 'Then take the opposite.',
        zh: '再取它的相反数。',
        equation: equateToValue(expression),
      },
    ],
    slips: {
      misreadSignedBase: base ** exponent,
      multipliedBaseByExponent: -base * exponent,
    },
  };
}

function askPowerAndProduct(random: Random): Problem {
  const { base, exponent } = pickPower(random, 36);
  const power = (-base) ** exponent;
  const [first, second] = [random.pickInteger(2, 6), -random.pickInteger(2, 7)];
  const operator = random.pickOne(['+', '-']);
  return {
    ...createCalculation(
      'powerAndProduct',
      math`${-base}^${exponent} ${operator} ${first} × ${second}`,
    ),
    hint: ORDER_HINT,
    steps: [
      {
        en: 'Work out the power first.',
        zh: '先算乘方。',
        equation: writePowerValue(-base, exponent),
      },
      {
        en: 'Multiply next.',
        zh: '接着算乘法。',
        equation: equateToValue(math`${first} × ${second}`),
      },
      explainFinalSum(power, operator, first * second),
    ],
    slips: {
      misreadSignedBase: exact`${-power} ${operator} ${first * second}`,
      calculatedLeftToRight: exact`(${power} ${operator} ${first}) × ${second}`,
      misappliedProductSignRule: exact`${power} ${operator} ${-first * second}`,
    },
  };
}

function askBracketedPower(random: Random): Problem {
  const base = random.pickInteger(2, 5);
  const minuend = random.pickInteger(1, 5);
  const gap = random.pickInteger(2, 6);
  const divisor = random.pickOne(
    listFactors(gap ** 2).filter(factor => factor > 1 && factor < 10),
  );
  const quotient = gap ** 2 / divisor;
  const square = base ** 2;
  return {
    ...createCalculation(
      'bracketedPower',
      math`-${base}^2 + (${minuend} - ${minuend + gap})^2 ÷ ${divisor}`,
    ),
    hint: ORDER_HINT,
    steps: [
      {
        en: 'Start inside the parentheses.',
        zh: '先算括号里的。',
        equation: equateToValue(math`${minuend} - ${minuend + gap}`),
      },
      {
        en: text`Work out the powers. The first base is ${base}, not ${-base}.`,
        zh: text`算乘方。注意第一个乘方的底数是${base}，不是${-base}。`,
        equation: [math`-${base}^2`, math`${-gap}^2`].map(equateToValue),
      },
      {
        en: 'Divide next.',
        zh: '接着算除法。',
        equation: math`${gap ** 2} ÷ ${divisor} = ${quotient}`,
      },
      explainFinalSum(-square, '+', quotient),
    ],
    slips: {
      misreadSignedBase: square + quotient,
      calculatedLeftToRight: exact`(${gap ** 2} - ${square}) ÷ ${divisor}`,
    },
  };
}

export function generateSignedPowersMixed(
  random: Random,
  { maxPower }: Params,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.75)) {
    return random.pickBoolean()
      ? askPowerAndProduct(random)
      : askBracketedPower(random);
  }
  const power = pickPower(random, maxPower);
  return random.pickBoolean(0.6)
    ? askPowerOfNegative(power)
    : askNegatedPower(power);
}
