import {
  applyColor,
  createNumberAnswer,
  exact,
  math,
  MISSING_NUMBER_PROMPT,
  text,
  toFraction,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import type { SumOperator } from '../../common/fractions/calculations';
import { createFractionModel } from '../../common/fractions/fractionDiagrams';
import { explainLikeSum } from '../../common/fractions/fractionSteps';
import type { DenominatorParams } from '../../common/fractions/pickFractions';

const HINT = {
  en: 'The parts are all the same size, so just work out how many parts there are.',
  zh: '每份同样大，想一想结果是几个几分之一。',
};

function explainCounting(
  left: number,
  operator: SumOperator,
  right: number,
  denominator: number,
): Step[] {
  const unit = toFraction(1, denominator);
  return [
    {
      en: text`Each part is ${unit}. Start with ${left} of them and ${operator === '+' ? 'add' : 'take away'} ${right}.`,
      zh: text`${left}个${unit}${operator === '+' ? '加上' : '减去'}${right}个${unit}。`,
      equation: math`${left} ${operator} ${right} = ${exact`${left} ${operator} ${right}`}`,
    },
    explainLikeSum(left, operator, right, denominator),
  ];
}

function askResult(
  left: number,
  operator: SumOperator,
  right: number,
  denominator: number,
): Problem {
  const isSum = operator === '+';
  return {
    form: isSum ? 'add' : 'subtract',
    prompt: {
      en: `${isSum ? 'Add' : 'Subtract'} the fractions.`,
      zh: '算一算。',
    },
    display: math`${applyColor(toFraction(left, denominator), 'sky')} ${operator} ${applyColor(toFraction(right, denominator), 'coral')} = □`,
    diagram: createFractionModel(
      'bar',
      [left, right].map(numerator => ({ numerator, denominator })),
    ),
    answer: createNumberAnswer(
      toFraction(isSum ? left + right : left - right, denominator),
    ),
    hint: HINT,
    steps: explainCounting(left, operator, right, denominator),
    slips: {
      addedLikeDenominators: isSum
        ? toFraction(left + right, 2 * denominator)
        : undefined,
      gavePartCountOnly: isSum ? left + right : left - right,
    },
  };
}

function askDifferenceFromOne(numerator: number, denominator: number): Problem {
  return {
    form: 'subtractFromOne',
    prompt: { en: 'Subtract from one whole.', zh: '算一算。' },
    display: math`1 - ${applyColor(toFraction(numerator, denominator), 'sky')} = □`,
    diagram: createFractionModel('bar', [{ numerator, denominator }]),
    answer: createNumberAnswer(
      toFraction(denominator - numerator, denominator),
    ),
    hint: {
      en: 'Write the whole as a fraction with the same denominator.',
      zh: '先把被减数写成分子和分母相同的分数。',
    },
    steps: [
      {
        en: text`One whole is all ${denominator} parts.`,
        zh: text`${1}可以看作${denominator}个${toFraction(1, denominator)}。`,
        equation: math`1 = ${denominator}/${denominator}`,
      },
      explainLikeSum(denominator, '-', numerator, denominator),
    ],
    slips: { gavePartCountOnly: denominator - numerator },
  };
}

function askMissingAddend(
  sum: number,
  addend: number,
  denominator: number,
): Problem {
  return {
    form: 'missingAddend',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`${addend}/${denominator} + □ = ${sum}/${denominator}`,
    answer: createNumberAnswer(toFraction(sum - addend, denominator)),
    hint: {
      en: 'How many more parts of this size do you need to reach the sum?',
      zh: '再加几个几分之一，才能得到右边的和？',
    },
    steps: [
      {
        en: 'Subtract the part you know from the sum.',
        zh: '用和减去已知的加数。',
      },
      ...explainCounting(sum, '-', addend, denominator),
    ],
    slips: { gavePartCountOnly: sum - addend },
  };
}

export function generateAddLikeFractions(
  random: Random,
  { maxDenominator }: DenominatorParams,
  { level }: GeneratorContext,
): Problem {
  const denominator = random.pickInteger(4, maxDenominator);
  const sum = random.pickInteger(2, denominator - 1);
  const addend = random.pickInteger(1, sum - 1);
  if (level === 'full' && random.pickBoolean(0.4)) {
    return random.pickBoolean()
      ? askDifferenceFromOne(sum, denominator)
      : askMissingAddend(sum, addend, denominator);
  }
  return random.pickBoolean()
    ? askResult(addend, '+', sum - addend, denominator)
    : askResult(sum, '-', addend, denominator);
}
