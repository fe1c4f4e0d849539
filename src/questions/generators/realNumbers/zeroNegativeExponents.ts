import {
  createNumberAnswer,
  exact,
  invertRational,
  math,
  text,
  toRational,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createCalculation,
  createFractionCalculation,
  equateToValue,
  explainFinalSum,
} from '../../common/fractions/calculations';
import { pickFractionUpTo } from '../../common/fractions/pickFractions';
import {
  expandPower,
  MISSING_EXPONENT_PROMPT,
  pickPower,
  writePowerValue,
  type Power,
} from './powers';

interface Params {
  maxPower: number;
}

const RULE = {
  en: 'A negative exponent means the reciprocal of the positive power.',
  zh: '一个数的负整数次幂，等于它的正整数次幂的倒数。',
};

function askNegativePower({ base, exponent }: Power): Problem {
  const power = base ** exponent;
  return {
    ...createCalculation('negativeExponent', math`${base}^${-exponent}`),
    hint: RULE,
    steps: [
      { ...RULE, equation: math`${base}^${-exponent} = 1/${base}^${exponent}` },
      {
        en: text`The denominator is ${equateToValue(expandPower(base, exponent))}.`,
        zh: text`分母是${equateToValue(expandPower(base, exponent))}。`,
        equation: equateToValue(math`${base}^${-exponent}`),
      },
    ],
    slips: {
      negatedForNegativeExponent: -power,
      multipliedBaseByExponent: -base * exponent,
    },
  };
}

function askFractionPower(random: Random): Problem {
  const base = pickFractionUpTo(random, 5);
  const exponent = random.pickInteger(2, 3);
  const reciprocal = invertRational(base);
  return {
    ...createFractionCalculation('fractionBase', math`${base}^${-exponent}`),
    hint: RULE,
    steps: [
      {
        en: 'Take the reciprocal of the base, and make the exponent positive.',
        zh: '把底数变成它的倒数，指数变成正数。',
        equation: math`${base}^${-exponent} = ${reciprocal}^${exponent}`,
      },
      {
        en: 'Work out the power.',
        zh: '再算乘方。',
        equation: writePowerValue(reciprocal, exponent),
      },
    ],
    slips: { negatedForNegativeExponent: exact`-${base}^${exponent}` },
  };
}

function askWithZeroPower(random: Random): Problem {
  const zeroPower = math`${random.pickSign() * random.pickInteger(2, 15)}^0`;
  const base = random.pickInteger(2, 6);
  const exponent = random.pickInteger(1, 2);
  const negativePower = math`${base}^${-exponent}`;
  const operator = random.pickOne(['+', '-']);
  return {
    ...createFractionCalculation(
      'zeroExponent',
      math`${zeroPower} ${operator} ${negativePower}`,
    ),
    hint: {
      en: 'A zero power is what you get by dividing a power by itself. A negative exponent gives a reciprocal.',
      zh: '零次幂可以看作两个相同的幂相除；负整数指数幂要取倒数。',
    },
    steps: [
      {
        en: text`Any nonzero number to the power of ${0} is ${1}.`,
        zh: text`任何不等于${0}的数的${0}次幂都等于${1}。`,
        equation: equateToValue(zeroPower),
      },
      { ...RULE, equation: equateToValue(negativePower) },
      explainFinalSum(1, operator, toRational(negativePower)),
    ],
    slips: {
      treatedZeroPowerAsZero: exact`0 ${operator} ${negativePower}`,
      negatedForNegativeExponent: exact`1 ${operator} ${-(base ** exponent)}`,
    },
  };
}

function askExponent({ base, exponent }: Power): Problem {
  const power = base ** exponent;
  return {
    form: 'missingExponent',
    prompt: MISSING_EXPONENT_PROMPT,
    display: math`1/${power} = ${base}^□`,
    answer: createNumberAnswer(-exponent),
    hint: {
      en: 'Write the denominator as a power of the base. What kind of exponent gives a reciprocal?',
      zh: '先把分母写成幂的形式，再想什么样的指数表示倒数。',
    },
    steps: [
      {
        en: text`Write ${power} as a power of ${base}.`,
        zh: text`把${power}写成以${base}为底的幂。`,
        equation: math`${power} = ${base}^${exponent}`,
      },
      { ...RULE, equation: math`1/${base}^${exponent} = ${base}^${-exponent}` },
    ],
    slips: { reversedExponentSign: exponent },
  };
}

function askQuotient(
  { base, exponent }: Power,
  dividendExponent: number,
): Problem {
  const divisorExponent = dividendExponent + exponent;
  const { steps, slips } = askNegativePower({ base, exponent });
  return {
    ...createCalculation(
      'quotientOfPowers',
      math`${base}^${dividendExponent} ÷ ${base}^${divisorExponent}`,
    ),
    hint: {
      en: 'The bases match, so subtract the exponents in the order they are written.',
      zh: '同底数幂相除，底数不变，指数相减。',
    },
    steps: [
      {
        en: 'Keep the base and subtract the exponents.',
        zh: '底数不变，指数相减。',
        equation: math`${base}^(${dividendExponent} - ${divisorExponent}) = ${base}^${-exponent}`,
      },
      ...steps,
    ],
    slips: { ...slips, reversedExponentSign: base ** exponent },
  };
}

export function generateZeroNegativeExponents(
  random: Random,
  { maxPower }: Params,
  { level }: GeneratorContext,
): Problem {
  const power = pickPower(random, maxPower);
  if (level === 'full' && random.pickBoolean(0.35)) {
    return random.pickBoolean()
      ? askFractionPower(random)
      : askQuotient(power, random.pickInteger(2, 5));
  }
  if (random.pickBoolean(0.55)) {
    return random.pickBoolean(0.6)
      ? askWithZeroPower(random)
      : askExponent(power);
  }
  return askNegativePower({
    ...power,
    base: level === 'full' ? power.base * random.pickSign() : power.base,
  });
}
