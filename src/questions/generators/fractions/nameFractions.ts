import {
  createChoiceAnswer,
  createNumberAnswer,
  text,
  toFraction,
  type Bilingual,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { createFractionModel } from '../../common/fractions/fractionDiagrams';
import type {
  DenominatorParams,
  FractionTerms,
} from '../../common/fractions/pickFractions';

function explainNaming(
  { numerator, denominator }: FractionTerms,
  state: Bilingual,
): Step[] {
  return [
    {
      en: text`The whole is cut into ${denominator} equal parts, so each part is ${toFraction(1, denominator)}.`,
      zh: text`整个图形平均分成${denominator}份，每份是它的${toFraction(1, denominator)}。`,
    },
    {
      en: text`${numerator} of them ${numerator === 1 ? 'is' : 'are'} ${state.en}. That is ${toFraction(numerator, denominator)} of the whole.`,
      zh: text`${state.zh}的有${numerator}份，就是它的${toFraction(numerator, denominator)}。`,
    },
  ];
}

const SHADED = { en: 'shaded', zh: '涂色' };
const UNSHADED = { en: 'not shaded', zh: '没有涂色' };

function askFractionOfShape(random: Random, fraction: FractionTerms): Problem {
  const { denominator } = fraction;
  const isShaded = random.pickBoolean(0.7);
  const state = isShaded ? SHADED : UNSHADED;
  const numerator = isShaded
    ? fraction.numerator
    : denominator - fraction.numerator;
  return {
    form: isShaded ? 'shaded' : 'unshaded',
    prompt: {
      en: `What fraction of the shape is ${state.en}?`,
      zh: `${state.zh}的部分占整个图形的几分之几？`,
    },
    diagram: createFractionModel(random.pickOne(['bar', 'pie']), [fraction]),
    answer: createNumberAnswer(toFraction(numerator, denominator)),
    hint: {
      en: `Count all the equal parts for the bottom number. Count the parts that are ${state.en} for the top number.`,
      zh: `一共平均分成几份，分母就是几；${state.zh}的有几份，分子就是几。`,
    },
    steps: explainNaming({ numerator, denominator }, state),
    slips: {
      comparedPartWithPart: toFraction(numerator, denominator - numerator),
      gaveTheOtherPart: toFraction(denominator - numerator, denominator),
      swappedFractionTerms: toFraction(denominator, numerator),
    },
    identity: `${state.en} ${numerator}/${denominator}`,
  };
}

function askMatchingPicture(random: Random, fraction: FractionTerms): Problem {
  const { numerator, denominator } = fraction;
  const createPie = (shadedCount: number, partCount: number) =>
    createFractionModel('pie', [
      { numerator: shadedCount, denominator: partCount },
    ]);
  return {
    form: 'matchPicture',
    prompt: {
      en: text`Which circle has ${toFraction(numerator, denominator)} shaded?`,
      zh: text`哪个圆的涂色部分可以用${toFraction(numerator, denominator)}表示？`,
    },
    answer: createChoiceAnswer(
      createPie(numerator, denominator),
      random.shuffleItems([
        createPie(numerator, denominator + 1),
        createPie(numerator + 1, denominator + 1),
        createPie(numerator, denominator + 2),
      ]),
    ),
    hint: {
      en: 'The bottom number counts all the equal parts. The top number counts the shaded ones.',
      zh: '分母表示一共平均分成几份，分子表示涂了几份。',
    },
    steps: explainNaming(fraction, SHADED),
    slips: {
      comparedPartWithPart:
        numerator + denominator <= 12
          ? createPie(numerator, numerator + denominator)
          : undefined,
      gaveTheOtherPart: createPie(denominator - numerator, denominator),
    },
  };
}

export function generateNameFractions(
  random: Random,
  { maxDenominator }: DenominatorParams,
): Problem {
  const denominator = random.pickInteger(2, maxDenominator);
  const fraction = {
    numerator: random.pickInteger(1, denominator - 1),
    denominator,
  };
  return random.pickBoolean(0.7)
    ? askFractionOfShape(random, fraction)
    : askMatchingPicture(random, fraction);
}
