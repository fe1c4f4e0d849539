import {
  createChoiceAnswer,
  createDecimal,
  createRange,
  math,
  text,
  toFraction,
  toSymbol,
  type Expression,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  createSignQuestion,
  findComparisonSign,
  toComparison,
} from '../../common/comparisons';
import { pickProperFraction } from '../../common/fractions/pickFractions';

interface Params {
  hasDecimals: boolean;
}

const EFFECTS = {
  '<': { en: 'less than', zh: '小于' },
  '=': { en: 'equal to', zh: '等于' },
  '>': { en: 'greater than', zh: '大于' },
};
const HINT = {
  en: 'You do not need to multiply. Is the second factor less than, equal to or greater than one?',
  zh: text`不用算出积，只要把第二个因数和${1}比一比。`,
};

function pickFactor(
  random: Random,
  signAgainstOne: keyof typeof EFFECTS,
  { hasDecimals }: Params,
): Expression {
  const denominator = random.pickInteger(3, 12);
  if (signAgainstOne === '=') {
    return toFraction(denominator, denominator);
  }
  const isAboveOne = signAgainstOne === '>';
  if (hasDecimals && random.pickBoolean(0.35)) {
    return createDecimal(
      isAboveOne ? random.pickInteger(101, 140) : random.pickInteger(60, 99),
      2,
    );
  }
  const { numerator } = pickProperFraction(random, denominator);
  return toFraction(
    isAboveOne ? denominator + numerator : numerator,
    denominator,
  );
}

function explainScaling(base: number, factor: Expression): Step[] {
  const effect = EFFECTS[findComparisonSign(factor, 1)];
  return [
    {
      en: text`Compare the second factor with ${1}.`,
      zh: text`先把第二个因数和${1}比一比。`,
      equation: toComparison(factor, 1),
    },
    {
      en: text`When the factor is ${effect.en} ${1}, the product is ${effect.en} the number you started with.`,
      zh: text`一个数（${0}除外）乘${effect.zh}${1}的数，积${effect.zh}这个数。`,
      equation: toComparison(math`${base} × ${factor}`, base),
    },
  ];
}

function askSign(random: Random, base: number, params: Params): Problem {
  const factor = pickFactor(
    random,
    random.pickOne(['<', '<', '<', '>', '>', '=']),
    params,
  );
  return {
    ...createSignQuestion(math`${base} × ${factor}`, base),
    form: 'sign',
    prompt: {
      en: 'Without calculating, choose the sign.',
      zh: '不计算，选出圆圈里应该填的符号。',
    },
    hint: HINT,
    steps: explainScaling(base, factor),
    slips: { assumedProductIsLarger: toSymbol('>') },
  };
}

function askWhichProduct(
  random: Random,
  base: number,
  params: Params,
): Problem {
  const [sign, oppositeSign] = random.pickMany(['<', '>'], 2);
  const factor = pickFactor(random, sign, params);
  const otherFactors = [
    pickFactor(random, '=', params),
    ...createRange(1, 5).map(() => pickFactor(random, oppositeSign, params)),
  ];
  return {
    form: sign === '<' ? 'chooseSmallerProduct' : 'chooseLargerProduct',
    prompt: {
      en: text`Without calculating, which product is ${EFFECTS[sign].en} ${base}?`,
      zh: text`不计算，哪个算式的积${EFFECTS[sign].zh}${base}？`,
    },
    answer: createChoiceAnswer(
      math`${base} × ${factor}`,
      otherFactors.map(other => math`${base} × ${other}`),
    ),
    hint: HINT,
    steps: explainScaling(base, factor),
  };
}

export function generateMultiplicationAsScaling(
  random: Random,
  params: Params,
): Problem {
  const base = random.pickInteger(12, 96);
  return random.pickBoolean(0.6)
    ? askSign(random, base, params)
    : askWhichProduct(random, base, params);
}
