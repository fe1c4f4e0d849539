import {
  applyColor,
  COUNTING_UNIT_NAMES,
  createNumberAnswer,
  getPlaceName,
  math,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  askNumberThatRounds,
  askRoundedNumber,
  describeRoundingMethod,
  pickUnroundedNumber,
  roundToPlace,
} from './rounding';

interface Params {
  digitCounts: number[];
}

function askEstimate(random: Random, exponent: number): Problem {
  const isSum = random.pickBoolean();
  const operator = isSum ? '+' : '-';
  const applyOperator = (first: number, second: number) =>
    isSum ? first + second : first - second;
  const operands = random.pickWhere(
    () => [
      pickUnroundedNumber(random, 3, exponent),
      pickUnroundedNumber(random, 3, exponent),
    ],
    ([first, second]) =>
      applyOperator(first, second) > 100 && applyOperator(first, second) < 1000,
  );
  const [left, right] = operands;
  const [roundedLeft, roundedRight] = operands.map(operand =>
    roundToPlace(operand, exponent),
  );
  const estimate = applyOperator(roundedLeft, roundedRight);
  const unit = COUNTING_UNIT_NAMES[exponent];
  const verb = isSum
    ? { en: 'add', zh: '相加' }
    : { en: 'subtract', zh: '相减' };
  return {
    form: isSum ? 'estimateSum' : 'estimateDifference',
    prompt: {
      en: `Round each number to the nearest ${unit.en}, then ${verb.en}.`,
      zh: `估算：先把每个数四舍五入到${unit.zh}位，再${verb.zh}。`,
    },
    display: math`${applyColor(left, 'sky')} ${operator} ${applyColor(right, 'coral')} ≈ □`,
    answer: createNumberAnswer(estimate),
    hint: describeRoundingMethod(exponent),
    steps: [
      {
        en: `Use the ${getPlaceName(exponent - 1).en} digit to round each number.`,
        zh: `看${getPlaceName(exponent - 1).zh}上的数，分别求出近似数。`,
        equation: [
          math`${left} ≈ ${roundedLeft}`,
          math`${right} ≈ ${roundedRight}`,
        ],
      },
      {
        en: `Then ${verb.en} the rounded numbers.`,
        zh: `再把近似数${verb.zh}。`,
        equation: math`${roundedLeft} ${operator} ${roundedRight} = ${estimate}`,
      },
    ],
    slips: { calculatedBeforeRounding: applyOperator(left, right) },
  };
}

export function generateRoundAndEstimate(
  random: Random,
  { digitCounts }: Params,
  { level }: GeneratorContext,
): Problem {
  const digitCount = random.pickOne(digitCounts);
  const exponent = random.pickInteger(1, digitCount - 1);
  if (level === 'full' && random.pickBoolean(0.6)) {
    return askEstimate(random, exponent);
  }
  const value = pickUnroundedNumber(random, digitCount, exponent);
  return random.pickBoolean(0.3)
    ? askNumberThatRounds(random, value, exponent)
    : askRoundedNumber(value, exponent);
}
