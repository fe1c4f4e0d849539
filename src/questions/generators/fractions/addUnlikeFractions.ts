import {
  applyColor,
  createNumberAnswer,
  createRational,
  exact,
  findLcm,
  math,
  text,
  toFloat,
  toFraction,
  type GeneratorContext,
  type Problem,
  type Random,
  type Rational,
  type Step,
} from '../../authoring';
import { explainReducing, pickProperFraction } from './fractionSteps';

interface Params {
  denominators: number[];
  maxCommonDenominator: number;
}

type Operator = '+' | '-';

const HINT = {
  en: 'The parts are different sizes. Rename the fractions with a common denominator first.',
  zh: '分数单位不同，不能直接相加减，要先通分。',
};

/** The larger fraction comes first, so that a difference is positive. */
function pickUnlikeFractions(
  random: Random,
  { denominators, maxCommonDenominator }: Params,
): Rational[] {
  return random
    .pickWhere(
      () => random.pickMany(denominators, 2),
      ([first, second]) => findLcm(first, second) <= maxCommonDenominator,
    )
    .map(denominator => pickProperFraction(random, denominator))
    .sort((left, right) => toFloat(right) - toFloat(left));
}

function explainCalculation(
  left: Rational,
  operator: Operator,
  right: Rational,
): Step[] {
  const common = findLcm(left.denominator, right.denominator);
  const leftCount = (left.numerator * common) / left.denominator;
  const rightCount = (right.numerator * common) / right.denominator;
  const resultCount =
    operator === '+' ? leftCount + rightCount : leftCount - rightCount;
  return [
    {
      en: text`The least common multiple of ${left.denominator} and ${right.denominator} is ${common}. Use it as the denominator.`,
      zh: text`${left.denominator}和${right.denominator}的最小公倍数是${common}，用它作公分母通分。`,
      equation: [left, right]
        .filter(({ denominator }) => denominator !== common)
        .map(
          fraction =>
            math`${fraction} = ${exact`${fraction} × ${common}`}/${common}`,
        ),
    },
    {
      en: `Keep the denominator and ${operator === '+' ? 'add' : 'subtract'} the numerators.`,
      zh: `分母不变，分子相${operator === '+' ? '加' : '减'}。`,
      equation: math`${leftCount}/${common} ${operator} ${rightCount}/${common} = ${resultCount}/${common}`,
    },
    ...explainReducing(resultCount, common),
  ];
}

function askResult(
  left: Rational,
  operator: Operator,
  right: Rational,
): Problem {
  const numeratorResult = exact`${left.numerator} ${operator} ${right.numerator}`;
  return {
    form: operator === '+' ? 'add' : 'subtract',
    prompt: {
      en: `${operator === '+' ? 'Add' : 'Subtract'} the fractions.`,
      zh: '算一算。',
    },
    display: math`${applyColor(left, 'sky')} ${operator} ${applyColor(right, 'coral')} = □`,
    diagram: {
      type: 'fractionModel',
      shape: 'bar',
      wholes: [
        {
          partCount: left.denominator,
          shadedCount: left.numerator,
          color: 'sky',
        },
        {
          partCount: right.denominator,
          shadedCount: right.numerator,
          color: 'coral',
        },
      ],
    },
    answer: createNumberAnswer(exact`${left} ${operator} ${right}`),
    hint: HINT,
    steps: explainCalculation(left, operator, right),
    slips: {
      combinedDenominators: exact`abs(${numeratorResult}/(${left.denominator} ${operator} ${right.denominator}))`,
      keptNumeratorsWhenRenaming: toFraction(
        Math.abs(numeratorResult.numerator),
        findLcm(left.denominator, right.denominator),
      ),
    },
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
      ...explainCalculation(sum, '-', addend),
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
  params: Params,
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
