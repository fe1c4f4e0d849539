import type { ModelBar } from '../../../figures/diagrams/common/barModel';
import {
  createNumberAnswer,
  createRational,
  exact,
  joinSentences,
  math,
  text,
  toFloat,
  toQuantity,
  type Problem,
  type Random,
  type Rational,
  type Sentence,
  type Value,
} from '../../authoring';
import {
  explainFractionSum,
  writeFractionSum,
} from '../../common/fractions/fractionSteps';
import { listFractionSumSlips } from '../../common/fractions/fractionSumSlips';
import {
  pickUnlikeFractions,
  type UnlikeFractionParams,
} from '../../common/fractions/pickFractions';
import { SUM_SITUATIONS, type SumSituation } from './fractionSumSituations';

function attachUnit({ unit }: SumSituation, fraction: Rational): Value {
  return unit ? toQuantity(fraction, unit) : fraction;
}

function createPrompt(
  situation: SumSituation,
  [larger, smaller]: Rational[],
  question: Sentence,
): Sentence {
  return joinSentences([
    situation.describeStory(
      attachUnit(situation, larger),
      attachUnit(situation, smaller),
    ),
    question,
  ]);
}

/** Two parts end to end, each with its fraction underneath. */
function createPartsBar(
  fractions: Rational[],
): Required<Omit<ModelBar, 'name'>> {
  return {
    parts: fractions.map((fraction, index) => ({
      size: toFloat(fraction),
      color: index === 0 ? 'sky' : 'coral',
    })),
    braces: fractions.map((label, index) => ({
      label,
      span: [index, index],
      isBelow: true,
    })),
  };
}

function askTotal(situation: SumSituation, fractions: Rational[]): Problem {
  const [larger, smaller] = fractions;
  const { parts, braces } = createPartsBar(fractions);
  return {
    form: 'total',
    prompt: createPrompt(situation, fractions, situation.totalQuestion),
    diagram: {
      type: 'barModel',
      bars: [{ parts, braces: [...braces, { label: math`?` }] }],
    },
    answer: createNumberAnswer(exact`${larger} + ${smaller}`, {
      unit: situation.unit,
    }),
    hint: {
      en: 'Put the two parts together. Rename them with a common denominator first.',
      zh: '把两部分合起来用加法，记得先通分。',
    },
    steps: [
      {
        en: 'Add the two parts.',
        zh: '求两部分的和，用加法。',
        equation: math`${larger} + ${smaller}`,
      },
      ...explainFractionSum(larger, '+', smaller),
    ],
    slips: listFractionSumSlips(larger, '+', smaller),
  };
}

function askDifference(
  situation: SumSituation,
  fractions: Rational[],
): Problem {
  const [larger, smaller] = fractions;
  const difference = exact`${larger} - ${smaller}`;
  return {
    form: 'difference',
    prompt: createPrompt(situation, fractions, situation.subtractionQuestion),
    answer: createNumberAnswer(difference, { unit: situation.unit }),
    hint: {
      en: 'Subtract the smaller amount from the larger. Rename them with a common denominator first.',
      zh: '求相差多少用减法，记得先通分。',
    },
    steps: [
      {
        en: 'Subtract to find the difference.',
        zh: '求两个量相差多少，用减法。',
        equation: math`${larger} - ${smaller}`,
        diagram: {
          type: 'barModel',
          bars: [
            { parts: [{ size: toFloat(larger) }], braces: [{ label: larger }] },
            {
              parts: [
                { size: toFloat(smaller) },
                { size: toFloat(difference), isDashed: true, label: math`?` },
              ],
              braces: [{ label: smaller, span: [0, 0], isBelow: true }],
            },
          ],
        },
      },
      ...explainFractionSum(larger, '-', smaller),
    ],
    slips: listFractionSumSlips(larger, '-', smaller),
  };
}

function askRemainder(situation: SumSituation, fractions: Rational[]): Problem {
  const [larger, smaller] = fractions;
  const sum = exact`${larger} + ${smaller}`;
  const remainder = exact`1 - ${sum}`;
  const { parts, braces } = createPartsBar(fractions);
  return {
    form: 'rest',
    prompt: createPrompt(situation, fractions, situation.subtractionQuestion),
    diagram: {
      type: 'barModel',
      bars: [
        {
          parts: [
            ...parts,
            { size: toFloat(remainder), isDashed: true, label: math`?` },
          ],
          braces,
        },
      ],
    },
    answer: createNumberAnswer(remainder),
    hint: {
      en: 'The whole thing counts as one. Add the two parts, then take them away from the whole.',
      zh: text`把整体看作单位“${1}”，从里面减去已知的两部分。`,
    },
    steps: [
      ...askTotal(situation, fractions).steps,
      {
        en: text`The whole is ${1}. Take away the two parts.`,
        zh: text`把整体看作单位“${1}”，减去这两部分的和。`,
        equation: writeFractionSum(createRational(1), '-', sum),
      },
    ],
    slips: {
      gaveTheOtherPart: sum,
      combinedDenominators: exact`1 - ${larger.numerator + smaller.numerator}/${larger.denominator + smaller.denominator}`,
    },
  };
}

export function generateFractionSumStories(
  random: Random,
  params: UnlikeFractionParams,
): Problem {
  const situation = random.pickOne(SUM_SITUATIONS);
  const fractions = random.pickWhere(
    () => pickUnlikeFractions(random, params),
    ([larger, smaller]) => toFloat(exact`${larger} + ${smaller}`) < 0.95,
  );
  const askSubtraction = situation.unit ? askDifference : askRemainder;
  return random.pickBoolean(0.4)
    ? askTotal(situation, fractions)
    : askSubtraction(situation, fractions);
}
