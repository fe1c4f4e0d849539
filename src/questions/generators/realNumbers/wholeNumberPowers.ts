import {
  applyColor,
  createBoxesAnswer,
  createNumberAnswer,
  createRange,
  exact,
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
import {
  expandPower,
  MISSING_EXPONENT_PROMPT,
  pickPower,
  writePowerValue,
  type Power,
} from './powers';

interface Params {
  maxValue: number;
}

const HINT = {
  en: 'The exponent tells how many copies of the base are multiplied together.',
  zh: '右上角的指数是几，就表示几个相同的数相乘。',
};

function askValue({ base, exponent }: Power): Problem {
  return {
    ...createCalculation(
      'value',
      math`${applyColor(base, 'sky')}^${applyColor(exponent, 'coral')}`,
    ),
    hint: HINT,
    steps: [
      {
        en: text`Write ${base} as a factor ${exponent} times.`,
        zh: text`它表示${exponent}个${base}相乘。`,
        equation: math`${base}^${exponent} = ${expandPower(base, exponent)}`,
      },
      {
        en: 'Multiply from left to right.',
        zh: '从左往右依次相乘。',
        equation: createRange(1, exponent - 1).map(count =>
          equateToValue(math`${base ** count} × ${base}`),
        ),
      },
    ],
    slips: { multipliedBaseByExponent: base * exponent },
  };
}

function askPowerNotation(base: number, exponent: number): Problem {
  const product = expandPower(base, exponent);
  return {
    form: 'writeAsPower',
    prompt: {
      en: 'Write the product as a power of its repeated factor.',
      zh: '以相同的因数为底数，把算式写成乘方的形式。',
    },
    display: product,
    answer: createBoxesAnswer([base, exponent], { layout: math`□^□` }),
    hint: HINT,
    steps: [
      {
        en: text`The repeated factor is ${base}, so that is the base.`,
        zh: text`相同的因数是${base}，它是底数。`,
      },
      {
        en: text`It appears ${exponent} times, so that is the exponent.`,
        zh: text`一共有${exponent}个${base}相乘，指数是${exponent}。`,
        equation: math`${product} = ${base}^${exponent}`,
      },
    ],
    slips: { swappedBaseAndExponent: [exponent, base] },
  };
}

function askExponent({ base, exponent }: Power): Problem {
  const value = base ** exponent;
  return {
    form: 'missingExponent',
    prompt: MISSING_EXPONENT_PROMPT,
    display: math`${base}^□ = ${value}`,
    answer: createNumberAnswer(exponent),
    hint: HINT,
    steps: [
      {
        en: text`Keep multiplying by ${base} until you reach ${value}.`,
        zh: text`用${base}连乘，直到积是${value}。`,
        equation: equateToValue(expandPower(base, exponent)),
      },
      {
        en: text`That took ${exponent} factors.`,
        zh: text`一共用了${exponent}个${base}。`,
        equation: math`${base}^${exponent} = ${value}`,
      },
    ],
    slips: { multipliedBaseByExponent: value / base },
  };
}

function askCombination(random: Random): Problem {
  const first = pickPower(random, 125);
  const second = random.pickWhere(
    () => pickPower(random, 125),
    ({ base }) => base !== first.base,
  );
  const [firstValue, secondValue] = [first, second].map(
    ({ base, exponent }) => base ** exponent,
  );
  const operator = firstValue > secondValue ? '-' : '+';
  return {
    ...createCalculation(
      'combinePowers',
      math`${first.base}^${first.exponent} ${operator} ${second.base}^${second.exponent}`,
    ),
    hint: {
      en: 'Work out each power before you add or subtract.',
      zh: '先分别算出乘方，再算加减。',
    },
    steps: [
      {
        en: 'Work out the powers first.',
        zh: '先算乘方。',
        equation: [first, second].map(({ base, exponent }) =>
          writePowerValue(base, exponent),
        ),
      },
      explainFinalSum(firstValue, operator, secondValue),
    ],
    slips: {
      multipliedBaseByExponent: exact`${first.base * first.exponent} ${operator} ${second.base * second.exponent}`,
    },
  };
}

export function generateWholeNumberPowers(
  random: Random,
  { maxValue }: Params,
  { level }: GeneratorContext,
): Problem {
  const power = pickPower(random, maxValue);
  if (level === 'full' && random.pickBoolean()) {
    return random.pickBoolean(0.35)
      ? askExponent(power)
      : askCombination(random);
  }
  return random.pickBoolean(0.65)
    ? askValue(power)
    : askPowerNotation(random.pickInteger(2, 9), random.pickInteger(2, 5));
}
