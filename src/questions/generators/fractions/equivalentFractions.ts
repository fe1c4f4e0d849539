import {
  createChoiceAnswer,
  createNumberAnswer,
  math,
  text,
  toFraction,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Rational,
} from '../../authoring';
import { createFractionModel } from '../../common/fractions/fractionDiagrams';
import {
  pickFractionUpTo,
  type DenominatorParams,
  type FractionTerms,
} from '../../common/fractions/pickFractions';

interface Params extends DenominatorParams {
  maxFactor: number;
}

const MAX_PICTURED_PART_COUNT = 24;
const TERM_NAMES = { numerator: '分子', denominator: '分母' };
const HINT = {
  en: 'A fraction keeps its value when its numerator and denominator are multiplied or divided by the same number.',
  zh: text`分子和分母同时乘或除以相同的数（${0}除外），分数的大小不变。`,
};

function createComparisonModel(
  fractions: FractionTerms[],
): Diagram | undefined {
  return fractions.every(
    ({ denominator }) => denominator <= MAX_PICTURED_PART_COUNT,
  )
    ? createFractionModel('bar', fractions)
    : undefined;
}

function askMissingTerm(
  source: FractionTerms,
  target: FractionTerms,
  missing: keyof FractionTerms,
  factor: number,
): Problem {
  const known = missing === 'numerator' ? 'denominator' : 'numerator';
  const change =
    target[known] > source[known]
      ? { operator: '×', en: 'multiplied', zh: '乘' }
      : { operator: '÷', en: 'divided', zh: '除以' };
  const incomplete =
    missing === 'numerator'
      ? math`□/${target.denominator}`
      : math`${target.numerator}/□`;
  const additiveResult = source[missing] + target[known] - source[known];
  return {
    form: missing === 'numerator' ? 'missingNumerator' : 'missingDenominator',
    prompt: {
      en: 'Make the fractions equal.',
      zh: '在方框里填数，使两个分数相等。',
    },
    display: math`${source.numerator}/${source.denominator} = ${incomplete}`,
    answer: createNumberAnswer(target[missing], { form: 'integer' }),
    hint: HINT,
    steps: [
      {
        en: text`The ${known} was ${change.en} by ${factor}.`,
        zh: text`${TERM_NAMES[known]}${change.zh}${factor}。`,
        equation: math`${source[known]} ${change.operator} ${factor} = ${target[known]}`,
      },
      {
        en: `Do the same to the ${missing}.`,
        zh: text`要使分数的大小不变，${TERM_NAMES[missing]}也要${change.zh}${factor}。`,
        equation: math`${source[missing]} ${change.operator} ${factor} = ${target[missing]}`,
        diagram: createComparisonModel([source, target]),
      },
    ],
    slips: {
      changedTermsByAdding: additiveResult > 0 ? additiveResult : undefined,
      scaledOneTermOnly: source[missing],
    },
  };
}

function askEqualFraction(
  random: Random,
  fraction: Rational,
  scaled: FractionTerms,
  factor: number,
): Problem {
  const { numerator, denominator } = fraction;
  const equal = toFraction(scaled.numerator, scaled.denominator);
  return {
    form: 'chooseEquivalent',
    prompt: {
      en: text`Which fraction is equal to ${fraction}?`,
      zh: text`下面哪个分数和${fraction}相等？`,
    },
    answer: createChoiceAnswer(
      equal,
      random.shuffleItems([
        toFraction(scaled.numerator, scaled.denominator + denominator),
        toFraction(
          scaled.numerator + 2 * numerator,
          scaled.denominator + denominator,
        ),
        toFraction(scaled.numerator + 1, scaled.denominator + 1),
      ]),
    ),
    hint: HINT,
    steps: [
      {
        en: text`Multiply both ${numerator} and ${denominator} by ${factor}.`,
        zh: text`把分子${numerator}和分母${denominator}同时乘${factor}。`,
        equation: math`(${numerator} × ${factor})/(${denominator} × ${factor}) = ${equal}`,
      },
      {
        en: 'There are more parts and each is smaller, so the amount is the same.',
        zh: '份数变多了，每份变小了，分数的大小不变。',
        equation: math`${fraction} = ${equal}`,
        diagram: createComparisonModel([fraction, scaled]),
      },
    ],
    slips: {
      changedTermsByAdding: toFraction(
        numerator + factor,
        denominator + factor,
      ),
      scaledOneTermOnly: toFraction(numerator, scaled.denominator),
    },
  };
}

export function generateEquivalentFractions(
  random: Random,
  { maxDenominator, maxFactor }: Params,
  { level }: GeneratorContext,
): Problem {
  const fraction = pickFractionUpTo(random, maxDenominator);
  const factor = random.pickInteger(2, maxFactor);
  const scaled = {
    numerator: fraction.numerator * factor,
    denominator: fraction.denominator * factor,
  };
  if (random.pickBoolean(0.25)) {
    return askEqualFraction(random, fraction, scaled, factor);
  }
  if (level === 'easy') {
    return {
      ...askMissingTerm(fraction, scaled, 'numerator', factor),
      diagram: createComparisonModel([fraction, { ...scaled, numerator: 0 }]),
    };
  }
  const [source, target] = random.shuffleItems([fraction, scaled]);
  return askMissingTerm(
    source,
    target,
    random.pickOne(['numerator', 'denominator']),
    factor,
  );
}
