import {
  areRationalsEqual,
  createRange,
  createRational,
  exact,
  invertRational,
  joinValues,
  math,
  negateRational,
  text,
  toNumber,
  toRational,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
  type Value,
} from '../../authoring';
import {
  createCalculation,
  createFractionCalculation,
  equateToValue,
} from '../../common/fractions/calculations';
import {
  pickFractionUpTo,
  pickNonUnitFraction,
} from '../../common/fractions/pickFractions';
import { bracketIfNegative, pickSigns } from './signedNumbers';

interface Params {
  limit: number;
}

const HINT = {
  en: 'Count the negative numbers to find the sign. Then work with the absolute values.',
  zh: '先数一数有几个负数，确定结果的符号，再用绝对值计算。',
};

function explainSign(operands: readonly Value[]): Step {
  const negativeCount = operands.filter(
    operand => toNumber(operand) < 0,
  ).length;
  const isPositive = negativeCount % 2 === 0;
  if (operands.length === 2) {
    return isPositive
      ? {
          en: 'The two signs are the same, so the result is positive.',
          zh: '两数相乘或相除，同号得正。',
        }
      : {
          en: 'The two signs differ, so the result is negative.',
          zh: '两数相乘或相除，异号得负。',
        };
  }
  const parity = isPositive
    ? {
        en: 'An even count gives a positive result',
        zh: '偶数，所以结果是正数',
      }
    : {
        en: 'An odd count gives a negative result',
        zh: '奇数，所以结果是负数',
      };
  return {
    en: text`Count the negative numbers: ${negativeCount}. ${parity.en}.`,
    zh: text`算式中有${negativeCount}个负数，个数是${parity.zh}。`,
  };
}

function createSignedSolution(
  expression: Expression,
  operands: readonly Value[],
  magnitudeWork: Expression,
): Pick<Problem, 'hint' | 'steps' | 'slips'> {
  const result = toRational(expression);
  return {
    hint: HINT,
    steps: [
      explainSign(operands),
      {
        en: 'Calculate with the absolute values.',
        zh: '用各数的绝对值计算。',
        equation: magnitudeWork,
      },
      {
        en: text`With its sign, the result is ${result}.`,
        zh: text`带上符号，结果是${result}。`,
      },
    ],
    slips: { misappliedProductSignRule: negateRational(result) },
  };
}

function askProduct(
  random: Random,
  factorCount: number,
  limit: number,
): Problem {
  const magnitudes = createRange(1, factorCount).map(() =>
    random.pickInteger(2, limit),
  );
  const factors = pickSigns(random, magnitudes);
  const product = joinValues(factors.map(bracketIfNegative), '×');
  return {
    ...createCalculation(
      factorCount === 2 ? 'product' : 'threeFactors',
      product,
    ),
    ...createSignedSolution(
      product,
      factors,
      equateToValue(joinValues(magnitudes, '×')),
    ),
  };
}

function askQuotient(random: Random, limit: number): Problem {
  const divisor = random.pickInteger(2, limit);
  const magnitudes = [divisor * random.pickInteger(2, limit), divisor];
  const operands = pickSigns(random, magnitudes);
  const quotient = joinValues(operands.map(bracketIfNegative), '÷');
  return {
    ...createCalculation('quotient', quotient, 'integer'),
    ...createSignedSolution(
      quotient,
      operands,
      equateToValue(joinValues(magnitudes, '÷')),
    ),
  };
}

function askFractionChain(random: Random): Problem {
  const [first, second, third] = random.pickWhere(
    () => [
      pickFractionUpTo(random, 9),
      createRational(random.pickInteger(2, 9)),
      pickNonUnitFraction(random, 9),
    ],
    ([fraction, whole, divisor]) => {
      const { numerator, denominator } =
        exact`${fraction} × ${whole} ÷ ${divisor}`;
      return (
        !areRationalsEqual(fraction, divisor) &&
        Math.max(numerator, denominator) <= 20
      );
    },
  );
  const operands = pickSigns(random, [first, second, third]);
  const chain = math`${bracketIfNegative(operands[0])} × ${operands[1]} ÷ ${operands[2]}`;
  const solution = createSignedSolution(
    chain,
    operands,
    math`${first} × ${second} ÷ ${third} = ${first} × ${second} × ${invertRational(third)} = ${exact`${first} × ${second} ÷ ${third}`}`,
  );
  return {
    ...createFractionCalculation('fractionChain', chain),
    ...solution,
    slips: {
      ...solution.slips,
      multipliedWithoutInverting: toRational(joinValues(operands, '×')),
    },
  };
}

export function generateMultiplyDivideSigned(
  random: Random,
  { limit }: Params,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.55)) {
    return random.pickBoolean(0.6)
      ? askFractionChain(random)
      : askProduct(random, 3, 6);
  }
  return random.pickBoolean()
    ? askProduct(random, 2, limit)
    : askQuotient(random, limit);
}
