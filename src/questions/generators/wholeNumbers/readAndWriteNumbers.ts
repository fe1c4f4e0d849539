import {
  createNumberAnswer,
  joinValues,
  math,
  text,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { askExtremeNumber, pickRearrangements } from './comparisons';
import { replaceWithBox } from './numberLists';
import { askDigitsFromWords, askWordsFromDigits } from './numberNames';
import { askComposedNumber } from './placeValueForms';
import {
  concatenateNumbers,
  createPlaceTable,
  dropZeros,
  explainDigitPlace,
  getDigitValue,
  listNonZeroPlaces,
  pickNumberWithZeros,
  toCountingUnits,
} from './places';

interface Params {
  digitCounts: number[];
}

function explainExpandedForm(value: number): Step[] {
  const terms = listNonZeroPlaces(value).map(getDigitValue);
  return [
    {
      en: 'Each part belongs to one place.',
      zh: '每个加数对应一个数位。',
      diagram: createPlaceTable(value),
    },
    {
      en: 'The parts add up to the number.',
      zh: '各部分合起来就是这个数。',
      equation: math`${joinValues(terms, '+')} = ${value}`,
    },
  ];
}

function askStandardForm(value: number): Problem {
  const terms = listNonZeroPlaces(value).map(getDigitValue);
  return {
    form: 'expandedToStandard',
    prompt: { en: 'Put the parts together.', zh: '根据数的组成填一填。' },
    display: math`${joinValues(terms, '+')} = □`,
    answer: createNumberAnswer(value),
    hint: {
      en: 'Each part gives one digit. A place with no part gets a zero.',
      zh: '每个加数对应一个数位，缺少的数位用零占位。',
    },
    steps: explainExpandedForm(value),
    slips: {
      droppedPlaceholderZero: dropZeros(value),
      wroteEachPartInFull: concatenateNumbers(terms),
    },
  };
}

function askMissingPart(random: Random, value: number): Problem {
  const places = listNonZeroPlaces(value);
  const place = random.pickOne(places.slice(0, -1));
  const term = getDigitValue(place);
  const units = toCountingUnits(place.digit, place.exponent);
  return {
    form: 'missingExpandedTerm',
    prompt: {
      en: 'Fill in the missing part.',
      zh: '根据数的组成，填出缺少的部分。',
    },
    display: math`${value} = ${joinValues(replaceWithBox(places.map(getDigitValue), term), '+')}`,
    answer: createNumberAnswer(term),
    hint: {
      en: 'Which digit has no part yet? Think about what it is worth.',
      zh: '哪个数位上的数还没有写出来？想想它表示多少。',
    },
    steps: [
      explainDigitPlace(value, place),
      {
        en: text`The missing part is ${units}, which is ${term}.`,
        zh: text`缺少的是${units}，也就是${term}。`,
      },
    ],
    slips: { gaveDigitForItsValue: place.digit },
    hidesNumberWords: true,
  };
}

export function generateReadWriteTo10000(
  random: Random,
  { digitCounts }: Params,
): Problem {
  const digitCount = random.pickOne(digitCounts);
  const pickValue = (minZeroCount: number) =>
    pickNumberWithZeros(
      random,
      digitCount,
      random.pickInteger(minZeroCount, digitCount - 2),
    );
  // Three terms of an expanded form are as many as fit on one line.
  const expandedValue = pickNumberWithZeros(random, digitCount, digitCount - 3);
  return random.pickOne([
    () => askDigitsFromWords(pickValue(0)),
    () => askWordsFromDigits(random, pickValue(1)),
    () => askStandardForm(expandedValue),
    () => askMissingPart(random, expandedValue),
  ])();
}

export function generateReadWriteLargeNumbers(
  random: Random,
  { digitCounts }: Params,
): Problem {
  const digitCount = random.pickOne(digitCounts);
  const pickValue = (nonZeroCount: number) =>
    pickNumberWithZeros(random, digitCount, digitCount - nonZeroCount);
  return random.pickOne([
    () => askDigitsFromWords(pickValue(random.pickInteger(3, 4))),
    () => askWordsFromDigits(random, pickValue(3)),
    () => askComposedNumber(listNonZeroPlaces(pickValue(3))),
    () => askExtremeNumber(random, pickRearrangements(random, pickValue(3), 4)),
  ])();
}
