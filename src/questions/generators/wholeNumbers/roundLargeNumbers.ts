import {
  COUNTING_UNIT_NAMES,
  createNumberAnswer,
  getPlaceName,
  listDigits,
  math,
  text,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  askNumberThatRounds,
  askRoundedNumber,
  describeRoundingMethod,
  explainRounding,
  pickUnroundedNumber,
  roundInOppositeDirection,
  roundToPlace,
  WAN_EXPONENT,
} from './rounding';

interface Params {
  digitCounts: number[];
}

const YI_EXPONENT = 8;

/** The answer counts 万 or 亿, as Chinese textbooks write it. */
function askRoundedUnitCount(random: Random, digitCount: number): Problem {
  const exponent = digitCount > YI_EXPONENT ? YI_EXPONENT : WAN_EXPONENT;
  const value = pickUnroundedNumber(
    random,
    Math.min(digitCount, exponent + 3),
    exponent,
  );
  const { en, zh } = COUNTING_UNIT_NAMES[exponent];
  const unit = { one: en, other: `${en}s`, zh };
  const rounded = roundToPlace(value, exponent);
  const count = rounded / 10 ** exponent;
  return {
    form: 'roundToUnitCount',
    prompt: {
      en: text`Round ${value} to the nearest ${en}. How many ${unit.other} is that?`,
      zh: text`把${value}这个数四舍五入到${zh}位，约是多少${zh}？`,
    },
    answer: createNumberAnswer(count, { unit }),
    hint: describeRoundingMethod(exponent),
    steps: [
      ...explainRounding(value, exponent),
      {
        en: text`Drop the last ${exponent} zeros to count the ${unit.other}: ${count}.`,
        zh: text`去掉末尾的${exponent}个${0}，改写成${toQuantity(count, unit)}。`,
      },
    ],
    slips: {
      roundedTheWrongWay:
        roundInOppositeDirection(value, exponent) / 10 ** exponent,
      gaveValueForUnitCount: rounded,
    },
  };
}

function askRoundingLimit(
  rounded: number,
  exponent: number,
  isGreatest: boolean,
): Problem {
  const half = 10 ** exponent / 2;
  const halfway = isGreatest ? rounded + half : rounded - half;
  const [lower, upper] = [halfway - half, halfway + half];
  const limit = isGreatest ? halfway - 1 : halfway;
  const word = isGreatest
    ? { en: 'greatest', zh: '最大' }
    : { en: 'least', zh: '最小' };
  return {
    form: isGreatest ? 'greatestThatRounds' : 'leastThatRounds',
    prompt: {
      en: text`A whole number rounded to the nearest ${COUNTING_UNIT_NAMES[exponent].en} is ${rounded}. What is the ${word.en} it could be?`,
      zh: text`一个整数四舍五入到${getPlaceName(exponent).zh}是${rounded}，这个数${word.zh}是多少？`,
    },
    answer: createNumberAnswer(limit),
    hint: isGreatest
      ? {
          en: 'The greatest such number was rounded down. How large can its dropped digits be?',
          zh: '最大的数是“四舍”得到的，想想尾数最大能是多少。',
        }
      : {
          en: 'The least such number was rounded up. How small can its dropped digits be?',
          zh: '最小的数是“五入”得到的，想想尾数最小能是多少。',
        },
    steps: [
      {
        en: text`Find the point halfway between ${lower} and ${upper}.`,
        zh: text`先找出${lower}和${upper}正中间的数。`,
        equation: math`${lower} + ${half} = ${halfway}`,
      },
      isGreatest
        ? {
            en: 'The halfway point itself rounds up, so take one less.',
            zh: '这个数要“五入”，比它少一的数才能“四舍”。',
            equation: math`${halfway} - 1 = ${limit}`,
          }
        : {
            en: text`${limit} just rounds up, and any smaller number rounds down.`,
            zh: text`${limit}正好能“五入”，再小就要舍去了。`,
          },
    ],
    slips: { misjudgedHalfwayPoint: limit + 1 },
  };
}

export function generateRoundLargeNumbers(
  random: Random,
  { digitCounts }: Params,
  { level }: GeneratorContext,
): Problem {
  const digitCount = random.pickOne(digitCounts);
  const exponent = digitCount - random.pickInteger(1, 2);
  // From 2 up in the leading place, so that every number that rounds the same way has as many digits.
  const value = random.pickWhere(
    () => pickUnroundedNumber(random, digitCount, exponent),
    candidate => listDigits(candidate)[0] > 1,
  );
  if (level === 'full' && random.pickBoolean(0.2)) {
    return askRoundingLimit(
      roundToPlace(value, exponent),
      exponent,
      random.pickBoolean(),
    );
  }
  return random.pickOne([
    () => askRoundedNumber(value, exponent),
    () => askRoundedNumber(value, exponent),
    () => askRoundedUnitCount(random, digitCount),
    () => askNumberThatRounds(random, value, exponent),
  ])();
}
