import {
  COUNTING_UNIT_NAMES,
  createChoiceAnswer,
  createNumberAnswer,
  getDigit,
  getPlaceName,
  math,
  text,
  toNumberWords,
  toOrdinal,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { pickNearbyCounts } from '../../common/countOptions';
import { toDigitwiseNumber } from './numberNames';
import {
  createPlaceTable,
  explainDigitPlace,
  pickDistinctDigitNumber,
  pickHighPlace,
  type PlaceDigit,
} from './places';
import { askDigitValue } from './placeValueForms';

interface Params {
  digitCounts: number[];
}

const PLACE_HINT = {
  en: 'Start at the right and name the places: ones, tens, hundreds, and on up.',
  zh: '从右边起四位一级，先分级，再按数位顺序数。',
};

function explainLocating(value: number, place: PlaceDigit): Step[] {
  const position = toOrdinal(place.exponent + 1);
  const name = getPlaceName(place.exponent);
  return [
    {
      en: text`The ${position} place from the right is the ${name.en} place.`,
      zh: text`从右边起，${position}位是${name.zh}。`,
    },
    explainDigitPlace(value, place),
  ];
}

function askDigitInPlace(random: Random, digitCount: number): Problem {
  const value = pickDistinctDigitNumber(random, digitCount);
  const place = pickHighPlace(random, value);
  const name = getPlaceName(place.exponent);
  return {
    form: 'digitInPlace',
    prompt: {
      en: `Which digit is in the ${name.en} place?`,
      zh: `这个数${name.zh}上的数字是几？`,
    },
    display: toDigitwiseNumber(value),
    hidesNumberWords: true,
    answer: createNumberAnswer(place.digit),
    hint: PLACE_HINT,
    steps: explainLocating(value, place),
    slips: { miscountedPlaces: getDigit(value, place.exponent - 1) },
  };
}

function askPlaceName(random: Random, digitCount: number): Problem {
  const value = pickDistinctDigitNumber(random, digitCount);
  const place = pickHighPlace(random, value);
  const exponents = pickNearbyCounts(
    random,
    place.exponent,
    COUNTING_UNIT_NAMES.length - 1,
  );
  return {
    form: 'namePlace',
    prompt: {
      en: text`In which place is the ${place.digit}?`,
      zh: text`这个数中的${place.digit}在什么数位上？`,
    },
    display: toDigitwiseNumber(value),
    hidesNumberWords: true,
    answer: createChoiceAnswer(
      getPlaceName(place.exponent),
      exponents.map(getPlaceName),
    ),
    hint: PLACE_HINT,
    steps: explainLocating(value, place),
    slips: { miscountedPlaces: getPlaceName(place.exponent - 1) },
  };
}

function askUnitRatio(random: Random, digitCount: number): Problem {
  const higherExponent = digitCount - 1;
  const lowerExponent = higherExponent - random.pickInteger(1, 2);
  const [lower, higher] = [
    COUNTING_UNIT_NAMES[lowerExponent],
    COUNTING_UNIT_NAMES[higherExponent],
  ];
  const ratio = 10 ** (higherExponent - lowerExponent);
  return {
    form: 'unitsInUnit',
    prompt: {
      en: text`How many ${lower.en}s make ${10 ** higherExponent}?`,
      zh: text`${toNumberWords(10 ** higherExponent)}里面有多少个${toNumberWords(10 ** lowerExponent)}？`,
    },
    answer: createNumberAnswer(ratio, { form: 'integer' }),
    hint: {
      en: 'Find both places on a place-value chart. How far apart are they?',
      zh: '想一想数位顺序表，这两个计数单位相差几位？',
    },
    steps: [
      {
        en: text`Each place is worth ${10} times the place to its right.`,
        zh: text`每相邻两个计数单位之间的进率都是${10}。`,
        diagram: createPlaceTable(10 ** higherExponent, lowerExponent),
      },
      {
        en: `The ${higher.en}s are ${ratio === 10 ? 'one place' : 'two places'} to the left of the ${lower.en}s.`,
        zh: `${higher.zh}位比${lower.zh}位高${ratio === 10 ? '一' : '两'}位。`,
        equation: math`${10 ** higherExponent} ÷ ${10 ** lowerExponent} = ${ratio}`,
      },
    ],
    slips: { miscountedPlaces: ratio === 10 ? 100 : 10 },
  };
}

export function generateLargePlaceValue(
  random: Random,
  { digitCounts }: Params,
): Problem {
  return random.pickOne([
    askDigitValue,
    askDigitValue,
    askDigitInPlace,
    askPlaceName,
    askUnitRatio,
  ])(random, random.pickOne(digitCounts));
}
