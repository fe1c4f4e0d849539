import {
  BOX,
  createNumberAnswer,
  createRational,
  joinValues,
  math,
  MISSING_NUMBER_PROMPT,
  text,
  type Problem,
  type Random,
  type Value,
} from '../../authoring';
import { explainFilledBox } from './missingNumbers';

interface Params {
  maxFactor: number;
}

function askFactor(random: Random, known: number, missing: number): Problem {
  const product = known * missing;
  const factors = random.shuffleItems<Value>([known, BOX]);
  const filledFactors = factors.map(factor =>
    factor === BOX ? missing : factor,
  );
  return {
    form: 'factor',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`${joinValues(factors, '×')} = ${product}`,
    answer: createNumberAnswer(missing, { form: 'integer' }),
    hint: {
      en: text`How many groups of ${known} make ${product}? Division undoes multiplication.`,
      zh: text`想乘法口诀：${known}和几相乘得${product}？`,
    },
    steps: [
      {
        en: 'Divide the product by the factor you know.',
        zh: '一个因数等于积除以另一个因数。',
        equation: math`${product} ÷ ${known} = ${missing}`,
      },
      explainFilledBox(math`${joinValues(filledFactors, '×')} = ${product}`),
    ],
    slips: {
      appliedShownOperation: product * known,
      subtractedToFindFactor: product - known,
    },
  };
}

function askDivisor(quotient: number, divisor: number): Problem {
  const dividend = quotient * divisor;
  return {
    form: 'divisor',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`${dividend} ÷ □ = ${quotient}`,
    answer: createNumberAnswer(divisor, { form: 'integer' }),
    hint: {
      en: text`Think of multiplication: ${quotient} times what number is ${dividend}?`,
      zh: text`想乘法：${quotient}乘几等于${dividend}？`,
    },
    steps: [
      {
        en: 'The divisor is the dividend divided by the quotient.',
        zh: '除数等于被除数除以商。',
        equation: math`${dividend} ÷ ${quotient} = ${divisor}`,
      },
      explainFilledBox(math`${dividend} ÷ ${divisor} = ${quotient}`),
    ],
    slips: {
      invertedWrongOperation: dividend * quotient,
      subtractedToFindFactor: dividend - quotient,
    },
  };
}

function askDividend(quotient: number, divisor: number): Problem {
  const dividend = quotient * divisor;
  return {
    form: 'dividend',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`□ ÷ ${divisor} = ${quotient}`,
    answer: createNumberAnswer(dividend, { form: 'integer' }),
    hint: {
      en: text`A number was split into ${divisor} equal groups of ${quotient}. Put the groups back together.`,
      zh: text`把一个数平均分成${divisor}份，每份是${quotient}。原来的数是多少？`,
    },
    steps: [
      {
        en: 'The dividend is the quotient times the divisor.',
        zh: '被除数等于商乘除数。',
        equation: math`${quotient} × ${divisor} = ${dividend}`,
      },
      explainFilledBox(math`${dividend} ÷ ${divisor} = ${quotient}`),
    ],
    slips: {
      appliedShownOperation: createRational(
        Math.max(quotient, divisor),
        Math.min(quotient, divisor),
      ),
    },
  };
}

export function generateMissingFactor(
  random: Random,
  { maxFactor }: Params,
): Problem {
  const first = random.pickInteger(2, maxFactor);
  const second = random.pickInteger(2, 9);
  return random.pickBoolean(0.4)
    ? askFactor(random, first, second)
    : random.pickOne([askDivisor, askDividend])(first, second);
}
