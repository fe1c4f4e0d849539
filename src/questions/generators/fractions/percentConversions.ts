import {
  createDecimal,
  createNumberAnswer,
  createPercentAnswer,
  createRange,
  createRational,
  decimal,
  findGcd,
  math,
  text,
  toDecimal,
  toFraction,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { convertToPercent } from '../../common/fractions/calculations';
import {
  explainFractionAsDecimal,
  explainReducing,
} from '../../common/fractions/fractionSteps';
import { pickProperFraction } from '../../common/fractions/pickFractions';

interface Params {
  denominators: number[];
  maxPercent: number;
}

const HUNDREDTHS_HINT = {
  en: 'Percent means out of one hundred. How many hundredths is this?',
  zh: '百分之几就是几个百分之一。想一想这里有几个百分之一。',
};

function explainHundredthsAsPercent(percent: number): Step {
  return {
    en: 'A percent counts hundredths.',
    zh: '在分子后面添上百分号，写成百分数。',
    equation: math`${percent}/100 = ${percent}%`,
  };
}

function explainPercentAsHundredths(percent: number): Step {
  return {
    en: text`Write the percent as a fraction over ${100}.`,
    zh: text`把百分数写成分母是${100}的分数。`,
    equation: math`${percent}% = ${percent}/100`,
  };
}

function pickPercent(random: Random, { maxPercent }: Params): number {
  return random.pickWhere(
    () => random.pickInteger(2, random.pickOne([12, 99, maxPercent])),
    percent => percent !== 100,
  );
}

function askShadedPercent(random: Random): Problem {
  const shadedCount = random.pickInteger(11, 95);
  return {
    form: 'readGrid',
    prompt: {
      en: 'What percent of the big square is shaded?',
      zh: '涂色部分占大正方形的百分之几？',
    },
    diagram: { type: 'hundredthsGrid', shadedCount },
    answer: createPercentAnswer(shadedCount, { form: 'decimal' }),
    hint: HUNDREDTHS_HINT,
    steps: [
      {
        en: text`${shadedCount} of the ${100} small squares are shaded.`,
        zh: text`${100}个小格中涂了${shadedCount}个。`,
      },
      explainHundredthsAsPercent(shadedCount),
    ],
    slips: {
      gaveTheOtherPart: 100 - shadedCount,
      confusedPercentWithDecimal: createDecimal(shadedCount, 2),
    },
  };
}

function askFractionAsPercent(
  random: Random,
  { denominators }: Params,
): Problem {
  const fraction = pickProperFraction(random, random.pickOne(denominators));
  return {
    form: 'fractionToPercent',
    prompt: {
      en: 'Write the fraction as a percent. Use a decimal if you need one.',
      zh: '把分数化成百分数，百分号前可以是小数。',
    },
    display: math`${fraction} = □%`,
    answer: createPercentAnswer(decimal`${fraction} × 100`, {
      form: 'decimal',
    }),
    hint: {
      en: 'Write the fraction as a decimal first, then as a percent.',
      zh: '先把分数化成小数，再化成百分数。',
    },
    steps: [
      explainFractionAsDecimal(fraction),
      {
        en: 'Move the decimal point two places to the right and add the percent sign.',
        zh: '把小数点向右移动两位，再添上百分号。',
        equation: math`${toDecimal(fraction)} = ${convertToPercent(fraction)}`,
      },
    ],
    slips: {
      confusedPercentWithDecimal: fraction,
      copiedFractionDigits:
        fraction.numerator === 1 ? fraction.denominator : fraction.numerator,
    },
  };
}

function askDecimalAsPercent(random: Random, params: Params): Problem {
  const percent = pickPercent(random, params);
  const value = createDecimal(percent, 2);
  return {
    form: 'decimalToPercent',
    prompt: { en: 'Write the decimal as a percent.', zh: '把小数化成百分数。' },
    display: math`${value} = □%`,
    answer: createPercentAnswer(percent, { form: 'decimal' }),
    hint: HUNDREDTHS_HINT,
    steps: [
      {
        en: text`Write the decimal as a fraction over ${100}.`,
        zh: text`把小数写成分母是${100}的分数。`,
        equation: math`${value} = ${percent}/100`,
      },
      explainHundredthsAsPercent(percent),
    ],
    slips: {
      confusedPercentWithDecimal: value,
      miscountedPointShift: createDecimal(
        percent < 10 ? percent * 100 : percent,
        1,
      ),
    },
  };
}

function askPercentAsDecimal(random: Random, params: Params): Problem {
  const percent = pickPercent(random, params);
  const value = createDecimal(percent, 2);
  return {
    form: 'percentToDecimal',
    prompt: { en: 'Write the percent as a decimal.', zh: '把百分数化成小数。' },
    display: math`${percent}% = □`,
    answer: createNumberAnswer(value, { form: 'decimal' }),
    hint: HUNDREDTHS_HINT,
    steps: [
      explainPercentAsHundredths(percent),
      {
        en: text`Dividing by ${100} moves the decimal point two places to the left.`,
        zh: text`除以${100}，小数点向左移动两位。`,
        equation: math`${percent} ÷ 100 = ${value}`,
      },
    ],
    slips: {
      confusedPercentWithDecimal: percent,
      miscountedPointShift: createDecimal(percent, 1),
    },
  };
}

function askPercentAsFraction(random: Random): Problem {
  const percent = random.pickOne(
    createRange(2, 98).filter(candidate => findGcd(candidate, 100) > 2),
  );
  return {
    form: 'percentToFraction',
    prompt: {
      en: 'Write the percent as a fraction in lowest terms.',
      zh: '把百分数化成最简分数。',
    },
    display: math`${percent}% = □`,
    answer: createNumberAnswer(createRational(percent, 100), {
      form: 'lowestTerms',
    }),
    hint: {
      en: 'Write the percent as hundredths, then simplify.',
      zh: text`先写成分母是${100}的分数，再约分。`,
    },
    steps: [
      explainPercentAsHundredths(percent),
      ...explainReducing(percent, 100),
    ],
    slips: {
      copiedFractionDigits: toFraction(1, percent),
      miscountedPointShift: createRational(percent, 10),
    },
  };
}

export function generatePercentConversions(
  random: Random,
  params: Params,
): Problem {
  const askForm = random.pickOne([
    askShadedPercent,
    askFractionAsPercent,
    askFractionAsPercent,
    askDecimalAsPercent,
    askPercentAsDecimal,
    askPercentAsFraction,
  ]);
  return askForm(random, params);
}
