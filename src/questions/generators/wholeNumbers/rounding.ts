import {
  COUNTING_UNIT_NAMES,
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  getDigit,
  getPlaceName,
  math,
  sortAscending,
  text,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { describeRoundingRule } from '../../common/rounding';

export const WAN_EXPONENT = 4;

export function roundToPlace(value: number, exponent: number): number {
  return Math.round(value / 10 ** exponent) * 10 ** exponent;
}

/** The multiple on the other side of `value` from its rounded value. */
export function roundInOppositeDirection(
  value: number,
  exponent: number,
): number {
  const rounded = roundToPlace(value, exponent);
  return rounded + (rounded > value ? -1 : 1) * 10 ** exponent;
}

/** A number whose deciding digit is not 0, so that there is something to round. */
export function pickUnroundedNumber(
  random: Random,
  digitCount: number,
  exponent: number,
): number {
  return random.pickWhere(
    () =>
      random.pickInteger(
        10 ** (digitCount - 1),
        9 * 10 ** (digitCount - 1),
        10 ** Math.max(0, exponent - 3),
      ),
    value => getDigit(value, exponent - 1) > 0,
  );
}

export function describeRoundingMethod(exponent: number): Sentence {
  const place = getPlaceName(exponent - 1);
  return {
    en: `Look at the ${place.en} digit. Five or more rounds up, and less than five rounds down.`,
    zh: `看${place.zh}上的数：小于五就舍去，满五就向前一位进一。`,
  };
}

export function explainRounding(value: number, exponent: number): Step[] {
  const rounded = roundToPlace(value, exponent);
  const [lower, upper] = sortAscending([
    rounded,
    roundInOppositeDirection(value, exponent),
  ]);
  const digit = getDigit(value, exponent - 1);
  const place = getPlaceName(exponent - 1);
  const step = 10 ** (exponent - 1);
  const rule = describeRoundingRule(digit);
  return [
    {
      en: text`${value} is between ${lower} and ${upper}.`,
      zh: text`${value}在${lower}和${upper}之间。`,
      diagram: {
        type: 'numberLine',
        minimum: lower - 2 * step,
        maximum: upper + 2 * step,
        step,
        labels: [lower, upper].map(at => ({ at, label: at })),
        marks: [{ at: value }],
      },
    },
    {
      en: text`Its ${place.en} digit is ${digit}. That is ${rule.en}.`,
      zh: text`${place.zh}上是${digit}，${rule.zh}。`,
      equation: math`${value} ≈ ${rounded}`,
    },
  ];
}

export function askRoundedNumber(value: number, exponent: number): Problem {
  // From 万 up, a Chinese learner would otherwise answer 8 for 8万.
  const fullNumberNote = exponent >= WAN_EXPONENT ? '，写出完整的近似数' : '';
  return {
    form: 'roundToPlace',
    prompt: {
      en: `Round to the nearest ${COUNTING_UNIT_NAMES[exponent].en}.`,
      zh: `把这个数四舍五入到${getPlaceName(exponent).zh}${fullNumberNote}。`,
    },
    display: math`${value} ≈ □`,
    answer: createNumberAnswer(roundToPlace(value, exponent)),
    hint: describeRoundingMethod(exponent),
    steps: explainRounding(value, exponent),
    slips: {
      roundedTheWrongWay: roundInOppositeDirection(value, exponent),
      roundedToAnotherPlace: roundToPlace(
        value,
        exponent === 1 ? 2 : exponent - 1,
      ),
    },
  };
}

export function askNumberThatRounds(
  random: Random,
  value: number,
  exponent: number,
): Problem {
  const rounded = roundToPlace(value, exponent);
  const unit = 10 ** exponent;
  const distractors = createRange(
    rounded - unit,
    rounded + unit,
    Math.max(1, unit / 100),
  ).filter(
    candidate =>
      candidate % unit !== 0 && roundToPlace(candidate, exponent) !== rounded,
  );
  // Every option ends in the same digits, so that the right one does not stand out.
  const ending = value % Math.max(1, unit / 100);
  return {
    form: 'whichRoundsTo',
    prompt: {
      en: text`Which number is ${rounded} when rounded to the nearest ${COUNTING_UNIT_NAMES[exponent].en}?`,
      zh: text`哪个数四舍五入到${getPlaceName(exponent).zh}是${rounded}？`,
    },
    answer: createChoiceAnswer(
      value,
      random.pickMany(distractors, 3).map(distractor => distractor + ending),
    ),
    hint: describeRoundingMethod(exponent),
    steps: explainRounding(value, exponent),
    hidesNumberWords: true,
  };
}
