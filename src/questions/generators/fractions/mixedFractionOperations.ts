import {
  exact,
  invertRational,
  math,
  text,
  type Expression,
  type Problem,
  type Random,
  type Rational,
} from '../../authoring';
import {
  createFractionCalculation,
  equateToValue,
} from '../../common/fractions/calculations';
import {
  findCommonDenominator,
  writeFractionSum,
} from '../../common/fractions/fractionSteps';
import {
  pickProperFraction,
  pickUnlikeFractions,
  type UnlikeFractionParams,
} from '../../common/fractions/pickFractions';

const MAX_RESULT_TERM = 36;
const ORDER_HINT = {
  en: 'Parentheses come first, then multiplying and dividing, then adding and subtracting.',
  zh: '运算顺序和整数相同：先算括号里的，再算乘除，最后算加减。',
};
const PRODUCT_NAMES = {
  '×': { en: 'multiply', zh: '乘法' },
  '÷': { en: 'divide', zh: '除法' },
};

function isSimpleFraction({ numerator, denominator }: Rational): boolean {
  return (
    numerator > 0 &&
    denominator > 1 &&
    Math.max(numerator, denominator) <= MAX_RESULT_TERM
  );
}

function writeProduct(
  left: Rational,
  operator: '×' | '÷',
  right: Rational,
): Expression {
  const result = exact`${left} ${operator} ${right}`;
  return operator === '×'
    ? math`${left} × ${right} = ${result}`
    : math`${left} ÷ ${right} = ${left} × ${invertRational(right)} = ${result}`;
}

function pickOperands(random: Random, params: UnlikeFractionParams) {
  const [first, second] = pickUnlikeFractions(random, params);
  return {
    first,
    second,
    third: pickProperFraction(random, random.pickOne(params.denominators)),
    sumOperator: random.pickOne(['+', '-']),
    productOperator: random.pickOne(['×', '÷']),
  };
}

function askBracketsFirst(
  random: Random,
  params: UnlikeFractionParams,
): Problem {
  const { first, second, third, sumOperator, productOperator } =
    random.pickWhere(
      () => pickOperands(random, params),
      operands =>
        isSimpleFraction(
          exact`(${operands.first} ${operands.sumOperator} ${operands.second}) ${operands.productOperator} ${operands.third}`,
        ),
    );
  const name = PRODUCT_NAMES[productOperator];
  return {
    ...createFractionCalculation(
      'bracketsFirst',
      math`(${first} ${sumOperator} ${second}) ${productOperator} ${third}`,
    ),
    hint: ORDER_HINT,
    steps: [
      {
        en: 'Work inside the parentheses first, with a common denominator.',
        zh: '先通分，算出括号里的结果。',
        equation: writeFractionSum(first, sumOperator, second),
      },
      {
        en: `Then ${name.en}.`,
        zh: `再算${name.zh}。`,
        equation: writeProduct(
          exact`${first} ${sumOperator} ${second}`,
          productOperator,
          third,
        ),
      },
    ],
    slips: {
      ignoredBrackets: exact`abs(${first} ${sumOperator} ${second} ${productOperator} ${third})`,
    },
  };
}

function askProductFirst(
  random: Random,
  params: UnlikeFractionParams,
): Problem {
  const { first, second, third, sumOperator, productOperator } =
    random.pickWhere(
      () => pickOperands(random, params),
      operands => {
        const product = exact`${operands.second} ${operands.productOperator} ${operands.third}`;
        return (
          isSimpleFraction(product) &&
          isSimpleFraction(
            exact`${operands.first} ${operands.sumOperator} ${product}`,
          )
        );
      },
    );
  const name = PRODUCT_NAMES[productOperator];
  return {
    ...createFractionCalculation(
      'productFirst',
      math`${first} ${sumOperator} ${second} ${productOperator} ${third}`,
    ),
    hint: ORDER_HINT,
    steps: [
      {
        en: `First ${name.en}.`,
        zh: `先算${name.zh}。`,
        equation: writeProduct(second, productOperator, third),
      },
      {
        en: `Then ${sumOperator === '+' ? 'add' : 'subtract'}, with a common denominator.`,
        zh: `再算${sumOperator === '+' ? '加' : '减'}法，分母不同要先通分。`,
        equation: writeFractionSum(
          first,
          sumOperator,
          exact`${second} ${productOperator} ${third}`,
        ),
      },
    ],
    slips: {
      calculatedLeftToRight: exact`(${first} ${sumOperator} ${second}) ${productOperator} ${third}`,
    },
  };
}

function askDistribution(
  random: Random,
  params: UnlikeFractionParams,
): Problem {
  const { first, second, sumOperator } = pickOperands(random, params);
  const whole =
    findCommonDenominator([first, second]) * random.pickInteger(1, 3);
  const [firstProduct, secondProduct] = [first, second].map(
    fraction => exact`${fraction} × ${whole}`,
  );
  return {
    ...createFractionCalculation(
      'distribute',
      math`(${first} ${sumOperator} ${second}) × ${whole}`,
    ),
    hint: {
      en: 'Both denominators divide the whole number. Try the distributive property.',
      zh: '括号外的数是两个分母的公倍数，试试乘法分配律。',
    },
    steps: [
      {
        en: text`Multiply each fraction by ${whole}.`,
        zh: text`运用乘法分配律，两个分数分别乘${whole}。`,
        equation: [first, second].map(fraction =>
          equateToValue(math`${fraction} × ${whole}`),
        ),
      },
      {
        en: `Then ${sumOperator === '+' ? 'add' : 'subtract'} the products.`,
        zh: `再把两个积相${sumOperator === '+' ? '加' : '减'}。`,
        equation: equateToValue(
          math`${firstProduct} ${sumOperator} ${secondProduct}`,
        ),
      },
    ],
    slips: {
      ignoredBrackets:
        sumOperator === '+' ? exact`${first} + ${secondProduct}` : undefined,
    },
  };
}

function askCommonFactor(
  random: Random,
  { denominators }: UnlikeFractionParams,
): Problem {
  const [factor, first] = random
    .pickMany(
      denominators.filter(denominator => denominator > 2),
      2,
    )
    .map(denominator => pickProperFraction(random, denominator));
  const second = exact`1 - ${first}`;
  const expression = math`${first} × ${factor} + ${second} × ${factor}`;
  return {
    ...createFractionCalculation('commonFactor', expression),
    hint: {
      en: 'Both products share a factor. Use the distributive property backward.',
      zh: '加号两边有相同的因数，试试乘法分配律。',
    },
    steps: [
      {
        en: text`Take out the common factor ${factor}.`,
        zh: text`把相同的因数${factor}提到括号外面。`,
        equation: math`(${first} + ${second}) × ${factor}`,
      },
      {
        en: text`The fractions in the parentheses add up to ${1}.`,
        zh: text`括号里两个分数的和正好是${1}。`,
        equation: equateToValue(math`1 × ${factor}`),
      },
    ],
    slips: {
      calculatedLeftToRight: exact`(${first} × ${factor} + ${second}) × ${factor}`,
    },
  };
}

export function generateMixedFractionOperations(
  random: Random,
  params: UnlikeFractionParams,
): Problem {
  const askForm = random.pickOne([
    askBracketsFirst,
    askBracketsFirst,
    askProductFirst,
    askProductFirst,
    askDistribution,
    askCommonFactor,
  ]);
  return askForm(random, params);
}
