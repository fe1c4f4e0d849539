import {
  createNumberAnswer,
  exact,
  findLcm,
  invertRational,
  joinSentences,
  math,
  text,
  toDecimal,
  toExpression,
  toQuantity,
  toRational,
  type Diagram,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Rational,
  type Step,
  type Value,
} from '../../authoring';
import { convertToPercent } from '../../common/fractions/calculations';
import { createShareBar } from '../../common/fractions/fractionDiagrams';
import {
  pickNonUnitFraction,
  type DenominatorParams,
} from '../../common/fractions/pickFractions';
import { pickMultiple } from './storyUnits';
import {
  UNKNOWN_WHOLE_SITUATIONS,
  type UnknownWholeSituation,
} from './unknownWholeSituations';

const PERCENTS = [10, 15, 20, 25, 30, 35, 40, 45, 60, 70, 75, 80];

/** The share that is used comes first, as it does in the story. */
function createRemainderBar(usedShare: Expression, remainder: Value): Diagram {
  const { numerator, denominator } = toRational(usedShare);
  return {
    type: 'barModel',
    bars: [
      {
        parts: [
          { size: numerator, color: 'sky' },
          { size: denominator - numerator, color: 'coral' },
        ],
        braces: [
          { label: math`?` },
          { label: usedShare, span: [0, 0], isBelow: true },
          { label: remainder, span: [1, 1], isBelow: true },
        ],
      },
    ],
  };
}

function explainWhole(share: Expression, part: Rational): Step[] {
  const calculation =
    share.kind === 'fraction'
      ? math`${part} × ${invertRational(toRational(share))}`
      : math`${part} ÷ ${toDecimal(share)}`;
  return [
    {
      en: text`Call the whole ${math`x`}. Then ${share} of ${math`x`} is ${part}.`,
      zh: text`单位“${1}”未知，设它为${math`x`}，它的${share}是${part}。`,
      equation: math`x × ${share} = ${part}`,
    },
    {
      en: 'Divide the amount by its share of the whole.',
      zh: '用已知的量除以它对应的分率。',
      equation: math`x = ${part} ÷ ${share} = ${calculation} = ${exact`${part} ÷ ${share}`}`,
    },
  ];
}

function askFromPart(
  { unit, describePart, question }: UnknownWholeSituation,
  share: Expression,
  whole: number,
): Problem {
  const part = exact`${whole} × ${share}`;
  return {
    form: share.kind === 'fraction' ? 'fromFraction' : 'fromPercent',
    prompt: joinSentences([
      describePart(share, toQuantity(part, unit)),
      question,
    ]),
    diagram: createShareBar(toRational(share), math`?`, toQuantity(part, unit)),
    answer: createNumberAnswer(whole, { unit }),
    hint: {
      en: 'You know a part and need the whole, so the answer is larger. Divide the part by its share.',
      zh: text`已知部分求单位“${1}”，用除法，也可以列方程。`,
    },
    steps: explainWhole(share, part),
    slips: {
      treatedPartAsWhole: exact`${part} × ${share}`,
      gaveTheOtherPart: exact`${whole} - ${part}`,
    },
  };
}

function askFromRemainder(
  { unit, describeRemainder, question }: UnknownWholeSituation,
  share: Expression,
  whole: number,
): Problem {
  const remainingFraction = exact`1 - ${share}`;
  const remainingShare =
    share.kind === 'fraction'
      ? toExpression(remainingFraction)
      : convertToPercent(remainingFraction);
  const remainder = exact`${whole} × ${remainingFraction}`;
  return {
    form: 'fromRest',
    prompt: joinSentences([
      describeRemainder(share, toQuantity(remainder, unit)),
      question,
    ]),
    diagram: createRemainderBar(share, toQuantity(remainder, unit)),
    answer: createNumberAnswer(whole, { unit }),
    hint: {
      en: 'The amount you know is what remains. What share of the whole is that?',
      zh: text`已知的是剩下的量，先求它占单位“${1}”的多少。`,
    },
    steps: [
      {
        en: 'Find the share that remains.',
        zh: '先求剩下的量对应的分率。',
        equation: math`1 - ${share} = ${remainingShare}`,
      },
      ...explainWhole(remainingShare, remainder),
    ],
    slips: {
      matchedAmountWithWrongShare: exact`${remainder} ÷ ${share}`,
      treatedPartAsWhole: exact`${remainder} × (1 + ${share})`,
    },
  };
}

export function generateFindTheWhole(
  random: Random,
  { maxDenominator }: DenominatorParams,
  { level }: GeneratorContext,
): Problem {
  const situation = random.pickOne(UNKNOWN_WHOLE_SITUATIONS);
  const share =
    level === 'full' && random.pickBoolean(0.35)
      ? math`${random.pickOne(PERCENTS)}%`
      : toExpression(pickNonUnitFraction(random, maxDenominator));
  const whole = pickMultiple(
    random,
    situation.range,
    findLcm(toRational(share).denominator, 10),
  );
  return level === 'full' && random.pickBoolean(0.4)
    ? askFromRemainder(situation, share, whole)
    : askFromPart(situation, share, whole);
}
