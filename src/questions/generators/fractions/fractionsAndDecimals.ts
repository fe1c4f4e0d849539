import {
  countDecimalPlaces,
  createDecimal,
  createNumberAnswer,
  decimal,
  exact,
  getPlaceName,
  listDigits,
  math,
  text,
  toDecimal,
  toFraction,
  type Problem,
  type Random,
  type Rational,
} from '../../authoring';
import { createSignQuestion, toComparison } from '../../common/comparisons';
import { writeFraction } from '../../common/fractions/calculations';
import {
  explainFractionAsDecimal,
  explainLowestTerms,
  explainReducing,
} from '../../common/fractions/fractionSteps';
import {
  pickProperFraction,
  type FractionTerms,
} from '../../common/fractions/pickFractions';

interface Params {
  denominators: number[];
}

/** The same value over 10, 100 or 1000. */
function renameOverPowerOfTen(fraction: Rational): FractionTerms {
  const denominator = 10 ** (countDecimalPlaces(fraction) ?? 0);
  return {
    numerator: (fraction.numerator * denominator) / fraction.denominator,
    denominator,
  };
}

function askDecimal(fraction: Rational): Problem {
  const { numerator, denominator } = fraction;
  const renamed = renameOverPowerOfTen(fraction);
  const factor = renamed.denominator / denominator;
  const denominatorLength = listDigits(denominator).length;
  return {
    form: 'toDecimal',
    prompt: { en: 'Write the fraction as a decimal.', zh: '把分数化成小数。' },
    display: math`${fraction} = □`,
    answer: createNumberAnswer(toDecimal(fraction), { form: 'decimal' }),
    hint: {
      en: 'Divide the numerator by the denominator, or rename the fraction in tenths, hundredths or thousandths.',
      zh: '用分子除以分母，或者先化成十分之几、百分之几、千分之几。',
    },
    steps: [
      factor === 1
        ? {
            en: 'A fraction bar means divide.',
            zh: '分数线相当于除号。',
            equation: math`${fraction} = ${numerator} ÷ ${denominator}`,
          }
        : {
            en: text`To make the denominator ${renamed.denominator}, multiply the numerator and denominator by ${factor}.`,
            zh: text`分子和分母同时乘${factor}，把分母化成${renamed.denominator}。`,
            equation: math`${fraction} = ${writeFraction(renamed)}`,
          },
      {
        en: text`To divide by ${renamed.denominator}, move the decimal point one place left for each zero.`,
        zh: text`分母${renamed.denominator}里有几个${0}，就写成几位小数。`,
        equation: math`${writeFraction(renamed)} = ${toDecimal(fraction)}`,
      },
    ],
    slips: {
      copiedFractionDigits: decimal`${numerator} + ${createDecimal(denominator, denominatorLength)}`,
      usedWrongDecimalPlace: decimal`${fraction} × 10`,
    },
  };
}

function askFraction(fraction: Rational): Problem {
  const { numerator, denominator } = renameOverPowerOfTen(fraction);
  const place = getPlaceName(-(listDigits(denominator).length - 1));
  const reducing = explainReducing(numerator, denominator);
  return {
    form: 'toFraction',
    prompt: {
      en: 'Write the decimal as a fraction in lowest terms.',
      zh: '把小数化成最简分数。',
    },
    display: math`${toDecimal(fraction)} = □`,
    answer: createNumberAnswer(fraction, { form: 'lowestTerms' }),
    hint: {
      en: 'The place of the last digit gives the denominator. Then simplify.',
      zh: '先看是几位小数，写成十分之几、百分之几或千分之几，再约分。',
    },
    steps: [
      {
        en: text`The last digit is in the ${place.en} place, so the denominator is ${denominator}.`,
        zh: text`末位在${place.zh}上，所以分母是${denominator}。`,
        equation: math`${toDecimal(fraction)} = ${numerator}/${denominator}`,
      },
      ...(reducing.length > 0 ? reducing : [explainLowestTerms(fraction)]),
    ],
    slips: {
      copiedFractionDigits: toFraction(1, numerator),
      usedWrongDecimalPlace: exact`${fraction} × 10`,
    },
  };
}

function askSign(fraction: Rational, random: Random): Problem {
  const offset = random.pickOne([-3, -2, -1, 0, 0, 1, 2, 5]);
  const other = decimal`abs(${toDecimal(fraction, 2)} + ${createDecimal(offset, 2)})`;
  return {
    form: 'sign',
    ...createSignQuestion(fraction, other),
    hint: {
      en: 'Write the fraction as a decimal first.',
      zh: '先把分数化成小数，再比较。',
    },
    steps: [
      explainFractionAsDecimal(fraction),
      {
        en: text`Compare the decimals: ${toComparison(toDecimal(fraction), other)}.`,
        zh: text`比较两个小数：${toComparison(toDecimal(fraction), other)}。`,
        equation: toComparison(fraction, other),
      },
    ],
  };
}

export function generateFractionsAndDecimals(
  random: Random,
  { denominators }: Params,
): Problem {
  const fraction = pickProperFraction(random, random.pickOne(denominators));
  if (random.pickBoolean(0.2)) {
    return askSign(fraction, random);
  }
  return random.pickBoolean() ? askDecimal(fraction) : askFraction(fraction);
}
