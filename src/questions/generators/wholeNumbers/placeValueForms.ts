import { toBlockNumber } from '../../../figures/diagrams/common/baseTen';
import {
  BOX,
  createBoxesAnswer,
  createNumberAnswer,
  createRange,
  listDigits,
  sumNumbers,
  text,
  toSequence,
  type Problem,
  type Random,
} from '../../authoring';
import {
  concatenateNumbers,
  createPlaceTable,
  describePlaces,
  dropZeros,
  explainDigitPlace,
  explainWritingDigits,
  getDigitValue,
  listPlaces,
  pickDistinctDigitNumber,
  pickHighPlace,
  toCountingUnits,
  type PlaceDigit,
} from './places';

/** Every way to trade higher units for lower ones: 4 tens 7 ones is also 3 tens 17 ones. */
function listRegroupings(value: number, exponent: number): number[][] {
  if (exponent === 0) {
    return [[value]];
  }
  const unit = 10 ** exponent;
  return createRange(0, Math.floor(value / unit)).flatMap(count =>
    listRegroupings(value - count * unit, exponent - 1).map(rest => [
      count,
      ...rest,
    ]),
  );
}

export function askPlaceDigits(value: number): Problem {
  const places = listPlaces(value);
  const digits = listDigits(value);
  const hasHundreds = places.length > 2;
  const units = hasHundreds
    ? { en: 'hundreds, tens and ones', zh: '几个百、几个十和几个一' }
    : { en: 'tens and ones', zh: '几个十和几个一' };
  const parts = describePlaces(places);
  return {
    form: 'splitIntoPlaces',
    prompt: {
      en: text`Split ${value} into ${units.en}.`,
      zh: text`${value}是由${units.zh}组成的？`,
    },
    answer: createBoxesAnswer(digits, {
      layout: toSequence(
        ...places.map(({ exponent }) => toCountingUnits(BOX, exponent)),
      ),
      alternatives: listRegroupings(value, places.length - 1),
    }),
    identity: `splitIntoPlaces:${value}`,
    hint: {
      en: `From the right, the digits count the ones, then the tens${hasHundreds ? ', then the hundreds' : ''}.`,
      zh: `从右边起，第一位是个位，第二位是十位${hasHundreds ? '，第三位是百位' : ''}。`,
    },
    steps: [
      {
        en: 'Each digit has its own place.',
        zh: '看看每个数字在什么数位上。',
        diagram: createPlaceTable(value),
      },
      {
        en: text`${value} is ${parts.en}.`,
        zh: text`${value}是由${parts.zh}组成的。`,
        diagram: { type: 'baseTen', numbers: [toBlockNumber(value)] },
      },
    ],
    slips: {
      reversedDigits: [...digits].reverse(),
      gaveValueForUnitCount: places.map(getDigitValue),
    },
  };
}

/** `places` are named in the order given. */
export function askComposedNumber(places: readonly PlaceDigit[]): Problem {
  const value = sumNumbers(places.map(getDigitValue));
  const parts = describePlaces(places);
  return {
    form: 'composeFromPlaces',
    prompt: {
      en: text`What number is made of ${parts.en}?`,
      zh: text`由${parts.zh}组成的数是多少？`,
    },
    answer: createNumberAnswer(value),
    hint: {
      en: 'Start with the highest place. Write a zero for any place that is not named.',
      zh: '从最高位写起，没有说到的数位要用零占位。',
    },
    steps: explainWritingDigits(value),
    slips: {
      droppedPlaceholderZero: dropZeros(value),
      wroteDigitsInOrderHeard: concatenateNumbers(
        places.map(({ digit }) => digit),
      ),
    },
  };
}

export function askDigitValue(random: Random, digitCount: number): Problem {
  const value = pickDistinctDigitNumber(random, digitCount);
  const place = pickHighPlace(random, value);
  const { digit, exponent } = place;
  const digitValue = getDigitValue(place);
  const units = toCountingUnits(digit, exponent);
  return {
    form: 'digitValue',
    hidesNumberWords: true,
    prompt: {
      en: text`What is the value of the ${digit} in ${value}?`,
      zh: text`${value}中的${digit}相当于多少个一？`,
    },
    answer: createNumberAnswer(digitValue),
    hint: {
      en: 'Name the places from the right until you reach that digit.',
      zh: '从个位起一位一位地数，看这个数字在什么数位上。',
    },
    steps: [
      explainDigitPlace(value, place),
      {
        en: text`It stands for ${units}, which is ${digitValue}.`,
        zh: text`它表示${units}，也就是${digitValue}。`,
      },
    ],
    slips: { gaveDigitForItsValue: digit, miscountedPlaces: digitValue / 10 },
  };
}
