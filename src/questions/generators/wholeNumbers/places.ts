import {
  applyColor,
  createRange,
  getCountingUnit,
  getPlaceName,
  joinAsList,
  listDigits,
  text,
  toQuantity,
  toSentence,
  type Diagram,
  type Expression,
  type Random,
  type Sentence,
  type Step,
  type Value,
} from '../../authoring';

export interface PlaceDigit {
  digit: number;
  /** 0 for the ones, 1 for the tens, and so on. */
  exponent: number;
}

const MAX_SMALL_TABLE_DIGITS = 4;

/** "4 tens" and 4个十. */
export function toCountingUnits(count: Value, exponent: number): Expression {
  return toQuantity(count, getCountingUnit(exponent));
}

export function getDigitValue({ digit, exponent }: PlaceDigit): number {
  return digit * 10 ** exponent;
}

/** From the highest place to the ones. */
export function listPlaces(value: number): PlaceDigit[] {
  return listDigits(value).map((digit, index, digits) => ({
    digit,
    exponent: digits.length - 1 - index,
  }));
}

export function listNonZeroPlaces(value: number): PlaceDigit[] {
  return listPlaces(value).filter(({ digit }) => digit > 0);
}

/** Writes the numbers side by side: 30 and 6 give 306. */
export function concatenateNumbers(values: readonly number[]): number {
  return Number(values.join(''));
}

export function reverseDigits(value: number): number {
  return concatenateNumbers(listDigits(value).reverse());
}

export function pickNumberWithZeros(
  random: Random,
  digitCount: number,
  zeroCount: number,
): number {
  const zeroIndexes = random.pickMany(
    createRange(1, digitCount - 1),
    zeroCount,
  );
  return concatenateNumbers(
    createRange(0, digitCount - 1).map(index =>
      zeroIndexes.includes(index) ? 0 : random.pickInteger(1, 9),
    ),
  );
}

/** No digit is 0 or repeats, so that naming a digit names a place. */
export function pickDistinctDigitNumber(
  random: Random,
  digitCount: number,
): number {
  return concatenateNumbers(random.pickMany(createRange(1, 9), digitCount));
}

/** One of the four highest places, and never the ones. */
export function pickHighPlace(random: Random, value: number): PlaceDigit {
  return random.pickOne(
    listPlaces(value).filter(
      ({ exponent }, index) => exponent > 0 && index < 4,
    ),
  );
}

/** "3 hundreds, 4 tens and 6 ones". */
export function describePlaces(places: readonly PlaceDigit[]): Sentence {
  const quantities = places.map(({ digit, exponent }) =>
    toCountingUnits(digit, exponent),
  );
  const last = quantities[quantities.length - 1];
  if (quantities.length === 1) {
    return toSentence(last);
  }
  const leading = joinAsList(quantities.slice(0, -1));
  return {
    en: text`${leading.en} and ${last}`,
    zh: text`${leading.zh}和${last}`,
  };
}

export function createPlaceTable(
  value: number,
  highlightedExponent?: number,
): Diagram {
  const places = listPlaces(value);
  if (places.length > MAX_SMALL_TABLE_DIGITS) {
    return { type: 'placeValueTable', value, highlightedExponent };
  }
  return {
    type: 'table',
    headers: 'row',
    rows: [
      places.map(({ exponent }) => getPlaceName(exponent)),
      places.map(({ digit, exponent }) =>
        exponent === highlightedExponent ? applyColor(digit, 'yellow') : digit,
      ),
    ],
  };
}

export function explainWritingDigits(value: number): Step[] {
  const hasZero = listDigits(value).includes(0);
  return [
    {
      en: text`Put each digit in its place.${hasZero ? text` An empty place gets a ${0}.` : ''}`,
      zh: text`从高位写起，哪一位上是几就写几${hasZero ? text`，一个单位也没有就写${0}` : ''}。`,
      diagram: createPlaceTable(value),
    },
    { en: text`The number is ${value}.`, zh: text`这个数写作${value}。` },
  ];
}

export function explainDigitPlace(
  value: number,
  { digit, exponent }: PlaceDigit,
): Step {
  const place = getPlaceName(exponent);
  return {
    en: text`The ${digit} is in the ${place.en} place.`,
    zh: text`${digit}在${place.zh}上。`,
    diagram: createPlaceTable(value, exponent),
  };
}

export function dropZeros(value: number): number {
  return concatenateNumbers(listDigits(value).filter(digit => digit > 0));
}
