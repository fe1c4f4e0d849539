import {
  applyColor,
  createNumberAnswer,
  createRange,
  exact,
  math,
  sortAscending,
  text,
  toFraction,
  toQuantity,
  UNITS,
  type Diagram,
  type Problem,
  type Random,
  type Rational,
  type Step,
} from '../../authoring';
import { explainFractionProduct } from '../../common/fractions/fractionSteps';
import {
  pickProperFraction,
  type DenominatorParams,
} from '../../common/fractions/pickFractions';

const MAX_PICTURED_ROW_COUNT = 8;

function createAreaModel(
  columns: Rational,
  rows: Rational,
  options?: { isSquare: boolean },
): Diagram | undefined {
  return rows.denominator <= MAX_PICTURED_ROW_COUNT
    ? { type: 'fractionArea', columns, rows, ...options }
    : undefined;
}

function createProductSolution(
  left: Rational,
  right: Rational,
  meaning: Step,
): Omit<Problem, 'form' | 'prompt'> {
  return {
    answer: createNumberAnswer(exact`${left} × ${right}`),
    hint: {
      en: 'Multiply top by top and bottom by bottom. No common denominator is needed.',
      zh: '分子乘分子，分母乘分母，能约分的可以先约分。',
    },
    steps: [meaning, ...explainFractionProduct(left, right)],
    slips: {
      multipliedCrosswise: exact`${left} ÷ ${right}`,
      addedDenominatorsInProduct: toFraction(
        left.numerator * right.numerator,
        left.denominator + right.denominator,
      ),
    },
  };
}

function askProduct(left: Rational, right: Rational): Problem {
  return {
    form: 'product',
    prompt: { en: 'Multiply the fractions.', zh: '算一算。' },
    display: math`${applyColor(left, 'sky')} × ${applyColor(right, 'coral')} = □`,
    ...createProductSolution(left, right, {
      en: text`The product is ${right} of ${left}.`,
      zh: text`这是求${left}的${right}是多少。`,
      diagram: createAreaModel(left, right),
    }),
  };
}

function askFractionOfFraction(left: Rational, right: Rational): Problem {
  return {
    form: 'fractionOf',
    prompt: {
      en: text`What is ${right} of ${left}?`,
      zh: text`${left}的${right}是多少？`,
    },
    diagram: createAreaModel(left, right),
    ...createProductSolution(left, right, {
      en: 'To find a fraction of an amount, multiply.',
      zh: '求一个数的几分之几是多少，用乘法。',
    }),
  };
}

function askRectangleArea(left: Rational, right: Rational): Problem {
  const [width, length] = sortAscending([left, right]);
  const [widthInMeters, lengthInMeters] = [width, length].map(side =>
    toQuantity(side, UNITS.meter),
  );
  return {
    form: 'rectangleArea',
    prompt: {
      en: text`A rectangular board is ${lengthInMeters} long and ${widthInMeters} wide. What is its area?`,
      zh: text`一块长方形木板长${lengthInMeters}，宽${widthInMeters}，它的面积是多少？`,
    },
    ...createProductSolution(length, width, {
      en: 'Area is length times width. The board covers part of a square meter.',
      zh: '长方形的面积等于长乘宽，这块木板占一平方米的一部分。',
      diagram: createAreaModel(length, width, { isSquare: true }),
    }),
    answer: createNumberAnswer(exact`${left} × ${right}`, {
      unit: UNITS.squareMeter,
    }),
  };
}

export function generateMultiplyFractions(
  random: Random,
  { maxDenominator }: DenominatorParams,
): Problem {
  const [left, right] = random
    .pickMany(createRange(2, maxDenominator), 2)
    .map(denominator => pickProperFraction(random, denominator));
  const askForm = random.pickOne([
    askProduct,
    askProduct,
    askProduct,
    askFractionOfFraction,
    askFractionOfFraction,
    askRectangleArea,
  ]);
  return askForm(left, right);
}
