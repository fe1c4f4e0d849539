import {
  applyColor,
  createNumberAnswer,
  createRational,
  exact,
  math,
  type GeneratorContext,
  type Problem,
  type Random,
  type Rational,
} from '../../authoring';
import type { SumOperator } from '../../common/fractions/calculations';
import { createFractionModel } from '../../common/fractions/fractionDiagrams';
import { explainFractionSum } from '../../common/fractions/fractionSteps';
import { listFractionSumSlips } from '../../common/fractions/fractionSumSlips';
import {
  pickUnlikeFractions,
  type UnlikeFractionParams,
} from '../../common/fractions/pickFractions';
import { excludeMixedNumbers } from '../../common/fractions/prompts';

const HINT = {
  en: 'The parts are different sizes. Rename the fractions with a common denominator first.',
  zh: '分数单位不同，不能直接相加减，要先通分。',
};

function askResult(
  left: Rational,
  operator: SumOperator,
  right: Rational,
): Problem {
  return {
    form: operator === '+' ? 'add' : 'subtract',
    prompt:
      operator === '+'
        ? excludeMixedNumbers({ en: 'Add the fractions.', zh: '算一算。' })
        : { en: 'Subtract the fractions.', zh: '算一算。' },
    display: math`${applyColor(left, 'sky')} ${operator} ${applyColor(right, 'coral')} = □`,
    diagram: createFractionModel('bar', [left, right]),
    answer: createNumberAnswer(exact`${left} ${operator} ${right}`),
    hint: HINT,
    steps: explainFractionSum(left, operator, right),
    slips: listFractionSumSlips(left, operator, right),
  };
}

function askMissingAddend(sum: Rational, addend: Rational): Problem {
  return {
    form: 'missingAddend',
    prompt: {
      en: 'Find the missing fraction.',
      zh: '在方框里填上合适的分数。',
    },
    display: math`${addend} + □ = ${sum}`,
    answer: createNumberAnswer(exact`${sum} - ${addend}`),
    hint: {
      en: 'Subtract the addend you know from the sum. You will need a common denominator.',
      zh: '用和减去已知的加数，记得先通分。',
    },
    steps: [
      {
        en: 'The missing addend is the sum minus the other addend.',
        zh: '一个加数等于和减另一个加数。',
        equation: math`${sum} - ${addend}`,
      },
      ...explainFractionSum(sum, '-', addend),
    ],
    slips: {
      combinedDenominators: createRational(
        Math.abs(sum.numerator - addend.numerator),
        Math.abs(sum.denominator - addend.denominator),
      ),
    },
  };
}

export function generateAddUnlikeFractions(
  random: Random,
  params: UnlikeFractionParams,
  { level }: GeneratorContext,
): Problem {
  const [larger, smaller] = pickUnlikeFractions(random, params);
  if (level === 'full' && random.pickBoolean(0.2)) {
    return askMissingAddend(larger, smaller);
  }
  const [left, right] = random.shuffleItems([larger, smaller]);
  return random.pickBoolean()
    ? askResult(left, '+', right)
    : askResult(larger, '-', smaller);
}
