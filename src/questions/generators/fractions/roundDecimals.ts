import {
  createChoiceAnswer,
  createDecimal,
  createNumberAnswer,
  getDigit,
  getPlaceName,
  math,
  text,
  toDecimal,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { pickSignificantDigits } from '../../common/fractions/pickFractions';
import { PLACE } from '../../common/fractions/prompts';
import { describeRoundingRule } from '../../common/rounding';

interface Params {
  maxPlaces: number;
  maxWhole: number;
}

/** Indexed by the number of places kept. */
const PRECISIONS = [
  { en: 'the nearest whole number', zh: '保留整数' },
  { en: 'the nearest tenth', zh: '保留一位小数' },
  { en: 'the nearest hundredth', zh: '保留两位小数' },
];
/** A decimal with one place more than is kept, indexed like `PRECISIONS`. */
const SOURCE_NAMES_ZH = ['一位小数', '两位小数', '三位小数'];
const HINT = {
  en: 'Find the last place you keep. The digit just to its right decides whether to round up.',
  zh: '先找到要保留的数位，再看它的下一位，用“四舍五入”法。',
};

function explainRounding(
  digits: number,
  givenPlaces: number,
  places: number,
): Step[] {
  const value = createDecimal(digits, givenPlaces);
  const keptDigits = Math.floor(digits / 10 ** (givenPlaces - places));
  const nextDigit = getDigit(digits, givenPlaces - places - 1);
  const [lower, upper] = [keptDigits, keptDigits + 1].map(count =>
    toDecimal(createDecimal(count, places), places),
  );
  const place = getPlaceName(-(places + 1));
  const decision = describeRoundingRule(nextDigit);
  return [
    {
      en: text`${value} lies between ${lower} and ${upper}.`,
      zh: text`${value}在${lower}和${upper}之间。`,
      diagram: {
        type: 'numberLine',
        minimum: lower,
        maximum: upper,
        step: createDecimal(1, places + 1),
        labels: [lower, upper].map(at => ({ at, label: at })),
        marks: [{ at: value, label: value }],
      },
    },
    {
      en: text`The ${place.en} digit is ${nextDigit}. That is ${decision.en}.`,
      zh: text`${place.zh}上是${nextDigit}，${decision.zh}。`,
      equation: math`${value} ≈ ${toDecimal(value, places)}`,
    },
  ];
}

function askRoundedValue(
  random: Random,
  keptDigits: number,
  places: number,
): Problem {
  const givenPlaces = Math.min(3, places + random.pickInteger(1, 2));
  const scale = 10 ** (givenPlaces - places);
  const digits =
    keptDigits * scale + pickSignificantDigits(random, 1, scale - 1);
  const value = createDecimal(digits, givenPlaces);
  return {
    form: 'round',
    prompt: {
      en: `Round to ${PRECISIONS[places].en}.`,
      zh: `用“四舍五入”法${PRECISIONS[places].zh}。`,
    },
    display: math`${value} ≈ □`,
    answer: createNumberAnswer(toDecimal(value, places), { form: 'decimal' }),
    hint: HINT,
    steps: explainRounding(digits, givenPlaces, places),
    slips: {
      truncatedDecimal: createDecimal(keptDigits, places),
      roundedToAnotherPlace: toDecimal(value, places === 0 ? 1 : places - 1),
    },
  };
}

function askRoundingSource(
  random: Random,
  keptDigits: number,
  places: number,
): Problem {
  const rounded = toDecimal(createDecimal(keptDigits, places), places);
  const createOption = (offset: number) =>
    createDecimal(keptDigits * 10 + offset, places + 1);
  const offset = random.pickOne([-5, -4, -3, -2, -1, 1, 2, 3, 4]);
  return {
    form: 'whichRoundsTo',
    prompt: {
      en: text`Which number becomes ${rounded} when rounded to ${PRECISIONS[places].en}?`,
      zh: text`下面哪个数用“四舍五入”法${PRECISIONS[places].zh}后是${rounded}？`,
    },
    answer: createChoiceAnswer(
      createOption(offset),
      random.pickMany([-12, -9, -7, -6, 11, 13], 2).map(createOption),
    ),
    hint: HINT,
    steps: explainRounding(keptDigits * 10 + offset, places + 1, places),
    slips: { truncatedDecimal: createOption(random.pickInteger(5, 9)) },
  };
}

function askRoundingBound(
  random: Random,
  keptDigits: number,
  places: number,
): Problem {
  const rounded = toDecimal(createDecimal(keptDigits, places), places);
  const [least, greatest] = [-5, 4].map(offset =>
    createDecimal(keptDigits * 10 + offset, places + 1),
  );
  const bound = random.pickOne([
    { value: greatest, en: 'greatest', zh: '最大', truncatedOffset: 9 },
    { value: least, en: 'least', zh: '最小', truncatedOffset: 0 },
  ]);
  const length = toQuantity(places + 1, PLACE);
  return {
    form: `${bound.en}Source`,
    prompt: {
      en: text`A number has ${length} after the decimal point. Rounded to ${PRECISIONS[places].en}, it is ${rounded}. What is the ${bound.en} it can be?`,
      zh: text`一个${SOURCE_NAMES_ZH[places]}，用“四舍五入”法${PRECISIONS[places].zh}后是${rounded}。这个数${bound.zh}是多少？`,
    },
    answer: createNumberAnswer(bound.value, { form: 'decimal' }),
    hint: {
      en: 'Some numbers round down to it, and some round up. Which last digits round down? Which round up?',
      zh: '“四舍”得到的，原数比它大；“五入”得到的，原数比它小。',
    },
    steps: [
      {
        en: text`A number just below ${rounded} rounds up to it if it ends in ${5} or more.`,
        zh: text`“五入”得到${rounded}，原数比它小，末位最小是${5}。`,
        equation: math`${least} ≈ ${rounded}`,
      },
      {
        en: text`A number just above ${rounded} rounds down to it if it ends in ${4} or less.`,
        zh: text`“四舍”得到${rounded}，原数比它大，末位最大是${4}。`,
        equation: math`${greatest} ≈ ${rounded}`,
      },
      {
        en: text`So the ${bound.en} possible number is ${bound.value}.`,
        zh: text`所以这个数${bound.zh}是${bound.value}。`,
      },
    ],
    slips: {
      truncatedDecimal: createDecimal(
        keptDigits * 10 + bound.truncatedOffset,
        places + 1,
      ),
    },
  };
}

export function generateRoundDecimals(
  random: Random,
  { maxPlaces, maxWhole }: Params,
  { level }: GeneratorContext,
): Problem {
  const places = random.pickInteger(0, maxPlaces);
  const askForm =
    level === 'easy'
      ? askRoundedValue
      : random.pickOne([
          askRoundedValue,
          askRoundedValue,
          askRoundedValue,
          askRoundingSource,
          askRoundingBound,
        ]);
  return askForm(
    random,
    random.pickInteger(2, maxWhole * 10 ** places),
    places,
  );
}
