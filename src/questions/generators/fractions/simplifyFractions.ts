import {
  applyColor,
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  createRational,
  findGcd,
  invertRational,
  math,
  text,
  toFraction,
  toQuantity,
  toRational,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  explainLowestTerms,
  explainReducing,
} from '../../common/fractions/fractionSteps';
import {
  pickFractionUpTo,
  pickProperFraction,
  type DenominatorParams,
} from '../../common/fractions/pickFractions';

interface Params extends DenominatorParams {
  factors: number[];
}

const MEASURES = [
  { small: UNITS.minute, large: UNITS.hour, rate: 60, step: 1 },
  { small: UNITS.hour, large: UNITS.day, rate: 24, step: 1 },
  { small: UNITS.month, large: UNITS.year, rate: 12, step: 1 },
  { small: UNITS.centimeter, large: UNITS.meter, rate: 100, step: 5 },
  { small: UNITS.gram, large: UNITS.kilogram, rate: 1000, step: 50 },
];

function askLowestTerms(numerator: number, denominator: number): Problem {
  const reduced = createRational(numerator, denominator);
  const divisor = findGcd(numerator, denominator);
  return {
    form: 'simplify',
    prompt: {
      en: 'Write the fraction in lowest terms.',
      zh: '把下面的分数化成最简分数。',
    },
    display: math`${numerator}/${denominator} = □`,
    answer: createNumberAnswer(reduced, { form: 'lowestTerms' }),
    hint: {
      en: 'Find the greatest number that divides both the numerator and the denominator.',
      zh: '先找出分子和分母的最大公因数。',
    },
    steps: [
      {
        en: text`The greatest common factor of ${numerator} and ${denominator} is ${divisor}.`,
        zh: text`${numerator}和${denominator}的最大公因数是${divisor}。`,
        equation: [numerator, denominator].map(
          term =>
            math`${term} = ${term / divisor} × ${applyColor(divisor, 'sky')}`,
        ),
      },
      ...explainReducing(numerator, denominator),
    ],
    slips: {
      scaledOneTermOnly: toFraction(reduced.numerator, denominator),
      swappedFractionTerms: invertRational(reduced),
    },
  };
}

function askFractionOfUnit(random: Random): Problem {
  const { small, large, rate, step } = random.pickOne(MEASURES);
  const amount = random.pickOne(
    createRange(step, rate - step, step).filter(
      candidate => findGcd(candidate, rate) > 1,
    ),
  );
  const [part, whole] = [toQuantity(amount, small), toQuantity(1, large)];
  const { answer, steps, slips } = askLowestTerms(amount, rate);
  return {
    form: 'fractionOfUnit',
    prompt: {
      en: text`What fraction of ${whole} is ${part}? Use lowest terms.`,
      zh: text`${part}是${whole}的几分之几？用最简分数表示。`,
    },
    answer,
    hint: {
      en: 'Put both amounts in the smaller unit, write the fraction, then simplify it.',
      zh: '先统一成较小的单位，写出分数，再约分。',
    },
    steps: [
      {
        en: text`${whole} is ${toQuantity(rate, small)}, so the fraction is ${toFraction(amount, rate)}.`,
        zh: text`${whole}是${toQuantity(rate, small)}，${part}就是它的${toFraction(amount, rate)}。`,
      },
      ...steps,
    ],
    slips,
  };
}

function askWhichIsSimplest(random: Random): Problem {
  const simplest = random.pickWhere(
    () =>
      pickProperFraction(
        random,
        random.pickOne([9, 14, 15, 16, 20, 21, 25, 27, 28, 35]),
      ),
    ({ numerator }) => numerator > 3,
  );
  const reducibles = random.pickMany(createRange(3, 7), 3).map(denominator => {
    const reduced = pickProperFraction(random, denominator);
    const factor = random.pickOne([2, 3, 3, 5, 7]);
    return toFraction(reduced.numerator * factor, denominator * factor);
  });
  return {
    form: 'chooseLowestTerms',
    prompt: {
      en: 'Which fraction is already in lowest terms?',
      zh: '下面哪个分数是最简分数？',
    },
    answer: createChoiceAnswer(simplest, reducibles),
    hint: {
      en: 'Check each fraction. Do its numerator and denominator share a factor greater than one?',
      zh: '逐个看一看：分子和分母还能同时除以几？',
    },
    steps: [
      {
        en: 'Three of the fractions can be simplified.',
        zh: '有三个分数还能约分。',
        equation: reducibles.map(
          fraction => math`${fraction} = ${toRational(fraction)}`,
        ),
      },
      explainLowestTerms(simplest),
    ],
  };
}

export function generateSimplifyFractions(
  random: Random,
  { maxDenominator, factors }: Params,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.45)) {
    return random.pickBoolean()
      ? askFractionOfUnit(random)
      : askWhichIsSimplest(random);
  }
  const { numerator, denominator } = pickFractionUpTo(random, maxDenominator);
  const factor = random.pickOne(factors);
  return askLowestTerms(numerator * factor, denominator * factor);
}
