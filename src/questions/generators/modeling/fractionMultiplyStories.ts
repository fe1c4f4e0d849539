import {
  createNumberAnswer,
  exact,
  joinSentences,
  math,
  text,
  toFloat,
  toQuantity,
  type Diagram,
  type Expression,
  type Problem,
  type Random,
  type Rational,
  type Step,
  type Unit,
} from '../../authoring';
import { equateToValue } from '../../common/fractions/calculations';
import { createUnitParts } from '../../common/fractions/fractionDiagrams';
import {
  pickFractionUpTo,
  type DenominatorParams,
} from '../../common/fractions/pickFractions';
import {
  FRACTION_CHANGE_SITUATIONS,
  type FractionChangeSituation,
} from './fractionChangeSituations';
import { pickMultiple } from './storyUnits';

const MAX_CHANGE = 0.5;

function createComparisonBars(
  { names, isIncrease }: FractionChangeSituation,
  base: Expression,
  { numerator, denominator }: Rational,
  asked: 'result' | 'change',
): Diagram {
  const sharedCount = isIncrease ? denominator : denominator - numerator;
  const parts = [
    ...createUnitParts(sharedCount, { color: 'sky' }),
    ...createUnitParts(numerator, { color: 'coral', isDashed: !isIncrease }),
  ];
  const spans = {
    result: [0, (isIncrease ? parts.length : sharedCount) - 1],
    change: [sharedCount, parts.length - 1],
  } as const;
  return {
    type: 'barModel',
    bars: [
      {
        name: names[0],
        parts: createUnitParts(denominator),
        braces: [{ label: base }],
      },
      {
        name: names[1],
        parts,
        braces: [{ label: math`?`, span: spans[asked], isBelow: true }],
      },
    ],
  };
}

function explainChange(unit: Unit, base: number, change: Rational): Step[] {
  return [
    {
      en: text`The ${change} is a fraction of ${toQuantity(base, unit)}, so that amount is the whole.`,
      zh: text`题中是和${toQuantity(base, unit)}相比，所以把${toQuantity(base, unit)}看作单位“${1}”。`,
    },
    {
      en: text`The difference is ${change} of the whole.`,
      zh: text`相差的部分是单位“${1}”的${change}，用乘法。`,
      equation: equateToValue(math`${base} × ${change}`),
    },
  ];
}

function askResult(
  situation: FractionChangeSituation,
  base: number,
  change: Rational,
): Problem {
  const { unit, isIncrease, describeStory, resultQuestion } = situation;
  const [operator, inverseOperator] = isIncrease ? ['+', '-'] : ['-', '+'];
  const difference = exact`${base} × ${change}`;
  return {
    form: isIncrease ? 'fractionMore' : 'fractionLess',
    prompt: joinSentences([
      describeStory(toQuantity(base, unit), change),
      resultQuestion,
    ]),
    diagram: createComparisonBars(
      situation,
      toQuantity(base, unit),
      change,
      'result',
    ),
    answer: createNumberAnswer(exact`${base} ${operator} ${difference}`, {
      unit,
    }),
    hint: {
      en: 'First find the difference: it is a fraction of the amount you know.',
      zh: text`先找准单位“${1}”，求出相差的部分。`,
    },
    steps: [
      ...explainChange(unit, base, change),
      {
        en: isIncrease ? 'Add the difference.' : 'Subtract the difference.',
        zh: isIncrease ? '再加上多出的部分。' : '再减去少的部分。',
        equation: equateToValue(math`${base} ${operator} ${difference}`),
      },
    ],
    slips: {
      confusedChangeWithResult: difference,
      changedInWrongDirection: exact`${base} ${inverseOperator} ${difference}`,
    },
  };
}

function askChange(
  situation: FractionChangeSituation,
  base: number,
  change: Rational,
): Problem {
  const { unit, isIncrease, describeStory, changeQuestion } = situation;
  return {
    form: 'amountOfChange',
    prompt: joinSentences([
      describeStory(toQuantity(base, unit), change),
      changeQuestion,
    ]),
    diagram: createComparisonBars(
      situation,
      toQuantity(base, unit),
      change,
      'change',
    ),
    answer: createNumberAnswer(exact`${base} × ${change}`, { unit }),
    hint: {
      en: 'The question asks only for the difference. What amount is it a fraction of?',
      zh: '题目只问相差的部分。想一想它是哪个量的几分之几。',
    },
    steps: explainChange(unit, base, change),
    slips: {
      confusedChangeWithResult: exact`${base} × (1 ${isIncrease ? '+' : '-'} ${change})`,
      stoppedAtOneShare: base / change.denominator,
    },
  };
}

export function generateFractionMultiplyStories(
  random: Random,
  { maxDenominator }: DenominatorParams,
): Problem {
  const situation = random.pickOne(FRACTION_CHANGE_SITUATIONS);
  const change = random.pickWhere(
    () => pickFractionUpTo(random, maxDenominator),
    fraction => toFloat(fraction) < MAX_CHANGE,
  );
  const base = pickMultiple(
    random,
    situation.range,
    change.denominator * (situation.range[0] >= 100 ? 10 : 1),
  );
  return random.pickBoolean(0.25)
    ? askChange(situation, base, change)
    : askResult(situation, base, change);
}
