import {
  applyColor,
  createNumberAnswer,
  createRange,
  createRational,
  exact,
  joinValues,
  math,
  MISSING_NUMBER_PROMPT,
  text,
  toFraction,
  type GeneratorContext,
  type Problem,
  type Random,
  type Rational,
} from '../../authoring';
import { createRepeatedPies } from '../../common/fractions/fractionDiagrams';
import { explainFractionProduct } from '../../common/fractions/fractionSteps';
import {
  pickProperFraction,
  type DenominatorParams,
} from '../../common/fractions/pickFractions';
import { excludeMixedNumbers } from '../../common/fractions/prompts';

interface Params extends DenominatorParams {
  maxWhole: number;
}

const MAX_REPEATED_COUNT = 4;

function askProduct(
  fraction: Rational,
  whole: number,
  isWholeFirst: boolean,
): Problem {
  const { numerator, denominator } = fraction;
  const factors = [applyColor(fraction, 'sky'), applyColor(whole, 'coral')];
  return {
    form: 'product',
    prompt: excludeMixedNumbers({ en: 'Multiply.', zh: '算一算。' }),
    display: math`${joinValues(isWholeFirst ? factors.reverse() : factors, '×')} = □`,
    diagram: createRepeatedPies(fraction, whole),
    answer: createNumberAnswer(exact`${whole} × ${fraction}`),
    hint: {
      en: 'The parts stay the same size. How many parts are there in all?',
      zh: '每一份的大小不变，想一想一共有几份。',
    },
    steps: [
      {
        en: text`This is ${whole} groups of ${fraction}.`,
        zh: text`这是求${whole}个${fraction}的和。`,
      },
      ...explainFractionProduct(fraction, createRational(whole)),
    ],
    slips: {
      multipliedBothTermsByWhole: fraction,
      addedWholeToNumerator: toFraction(numerator + whole, denominator),
    },
  };
}

function askRepeatedSum(fraction: Rational, whole: number): Problem {
  return {
    ...askProduct(fraction, whole, false),
    form: 'repeatedSum',
    prompt: excludeMixedNumbers({
      en: 'Use multiplication to find the sum.',
      zh: '用乘法求出下面的和。',
    }),
    display: math`${joinValues(
      createRange(1, whole).map(() => fraction),
      '+',
    )} = □`,
    diagram: undefined,
    slips: { addedLikeDenominators: fraction },
  };
}

function askMissingFactor(fraction: Rational, whole: number): Problem {
  const { numerator, denominator } = fraction;
  const partCount = numerator * whole;
  return {
    form: 'missingFactor',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`□ × ${fraction} = ${partCount}/${denominator}`,
    answer: createNumberAnswer(whole, { form: 'integer' }),
    hint: {
      en: 'The denominators match. What was the numerator multiplied by?',
      zh: '分母没有变，想一想分子乘了几。',
    },
    steps: [
      {
        en: text`There are ${partCount} parts in all, with ${numerator} in each group.`,
        zh: text`分母不变，分子从${numerator}变成了${partCount}。`,
        equation: math`${partCount} ÷ ${numerator} = ${whole}`,
      },
      {
        en: 'Check by multiplying.',
        zh: '用乘法验算。',
        equation: math`${whole} × ${fraction} = ${partCount}/${denominator}`,
      },
    ],
    slips: { addedWholeToNumerator: partCount - numerator },
  };
}

export function generateFractionTimesWhole(
  random: Random,
  { maxDenominator, maxWhole }: Params,
  { level }: GeneratorContext,
): Problem {
  const fraction = pickProperFraction(
    random,
    random.pickInteger(3, maxDenominator),
  );
  const whole = random.pickInteger(2, maxWhole);
  if (whole <= MAX_REPEATED_COUNT && random.pickBoolean(0.35)) {
    return askRepeatedSum(fraction, whole);
  }
  return level === 'full' && random.pickBoolean(0.25)
    ? askMissingFactor(fraction, whole)
    : askProduct(fraction, whole, random.pickBoolean());
}
