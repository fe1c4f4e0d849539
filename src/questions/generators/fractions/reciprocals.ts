import {
  createDecimal,
  createMixedNumber,
  createNumberAnswer,
  exact,
  invertRational,
  joinSentences,
  math,
  MISSING_NUMBER_PROMPT,
  pickForLevel,
  text,
  toRational,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
  type Value,
} from '../../authoring';
import { writeFraction } from '../../common/fractions/calculations';
import {
  pickFractionUpTo,
  type DenominatorParams,
} from '../../common/fractions/pickFractions';
import { excludeMixedNumbers } from '../../common/fractions/prompts';

const SWAP_HINT = {
  en: 'Two reciprocals multiply to make one. What must happen to the numerator and denominator?',
  zh: text`乘积是${1}的两个数互为倒数。想一想分子和分母的位置要怎样变。`,
};
const CONVERSION_HINT = {
  en: 'Two reciprocals multiply to make one. Write the number as a single fraction first.',
  zh: text`乘积是${1}的两个数互为倒数。先把这个数写成真分数或假分数。`,
};

function createPrompt(value: Value): Sentence {
  return {
    en: text`What is the reciprocal of ${value}?`,
    zh: text`${value}的倒数是多少？`,
  };
}

function askReciprocal(
  form: string,
  value: Value,
  conversion: Step[] = [],
): Problem {
  const reciprocal = invertRational(toRational(value));
  const swapped =
    reciprocal.denominator === 1
      ? math`${writeFraction(reciprocal)} = ${reciprocal}`
      : reciprocal;
  return {
    form,
    prompt: excludeMixedNumbers(createPrompt(value)),
    answer: createNumberAnswer(reciprocal),
    hint: conversion.length > 0 ? CONVERSION_HINT : SWAP_HINT,
    steps: [
      ...conversion,
      {
        en: text`Swap the numerator and denominator to get ${swapped}.`,
        zh: text`交换分子和分母的位置，得到${swapped}。`,
      },
      {
        en: text`Check that the product is ${1}.`,
        zh: text`检验：两个数的乘积是${1}。`,
        equation: math`${toRational(value)} × ${reciprocal} = 1`,
      },
    ],
    slips: { didNotInvert: value },
  };
}

function explainConversion(value: Value): Step[] {
  return [
    {
      en: 'Write the number as a single fraction.',
      zh: '先把这个数写成真分数或假分数。',
      equation: math`${value} = ${writeFraction(toRational(value))}`,
    },
  ];
}

function askOfFraction(random: Random, maxDenominator: number): Problem {
  const fraction = pickFractionUpTo(random, maxDenominator);
  return askReciprocal(
    'ofFraction',
    fraction.numerator > 1 && random.pickBoolean(0.3)
      ? invertRational(fraction)
      : fraction,
  );
}

function askOfWholeNumber(random: Random, maxDenominator: number): Problem {
  const whole = random.pickInteger(2, 2 * maxDenominator);
  return askReciprocal('ofWholeNumber', whole, explainConversion(whole));
}

function askOfDecimal(random: Random): Problem {
  const value = createDecimal(
    random.pickOne([
      5, 10, 15, 20, 25, 30, 35, 40, 50, 60, 70, 75, 80, 90, 120, 125, 150, 160,
      240, 250,
    ]),
    2,
  );
  return {
    ...askReciprocal('ofDecimal', value, explainConversion(value)),
    prompt: joinSentences([
      createPrompt(value),
      {
        en: 'Do not answer with a decimal or a mixed number.',
        zh: '结果不要写成小数或带分数。',
      },
    ]),
    // The form stops 1/0.4 from passing as the reciprocal of 0.4.
    answer: createNumberAnswer(exact`1 ÷ ${value}`, { form: 'fraction' }),
  };
}

function askOfMixedNumber(random: Random): Problem {
  const whole = random.pickInteger(1, 4);
  const fraction = pickFractionUpTo(random, 8);
  const mixed = createMixedNumber(
    whole,
    fraction.numerator,
    fraction.denominator,
  );
  return {
    ...askReciprocal('ofMixedNumber', mixed, explainConversion(mixed)),
    slips: {
      didNotInvert: mixed,
      invertedFractionPartOnly: exact`${whole} + ${invertRational(fraction)}`,
    },
  };
}

function askMissingFactor(random: Random, maxDenominator: number): Problem {
  const fraction = pickFractionUpTo(random, maxDenominator);
  const problem = askReciprocal('missingFactor', fraction);
  return {
    ...problem,
    prompt: excludeMixedNumbers(MISSING_NUMBER_PROMPT),
    display: math`${fraction} × □ = 1`,
    steps: [
      {
        en: text`The product is ${1}, so the missing number is the reciprocal of ${fraction}.`,
        zh: text`乘积是${1}，要填的数就是${fraction}的倒数。`,
      },
      ...problem.steps,
    ],
  };
}

export function generateReciprocals(
  random: Random,
  { maxDenominator }: DenominatorParams,
  { level }: GeneratorContext,
): Problem {
  const askForm = pickForLevel(
    random,
    level,
    [askOfFraction, askOfWholeNumber, askMissingFactor],
    [askOfDecimal, askOfMixedNumber],
  );
  return askForm(random, maxDenominator);
}
