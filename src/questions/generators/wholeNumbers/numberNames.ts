import {
  PERIOD_LENGTHS,
  PERIODS,
} from '../../../figures/diagrams/wholeNumbers/placeValueTable';
import type { Language } from '../../../types/language';
import { integerInChinese } from '../../../wording/chineseNumbers';
import { integerInEnglish } from '../../../wording/englishNumbers';
import { groupDigits, spellEachDigit } from '../../../wording/numerals';
import {
  createChoiceAnswer,
  createNumberAnswer,
  joinLines,
  listDigits,
  text,
  toWord,
  type Expression,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  concatenateNumbers,
  createPlaceTable,
  describePlaces,
  dropZeros,
  explainWritingDigits,
  getDigitValue,
  listNonZeroPlaces,
  reverseDigits,
} from './places';

const MIN_LARGE_NUMBER = 10_000;

/** Written as usual but spoken digit by digit, so that speech gives away neither its name nor its places. */
export function toDigitwiseNumber(value: number): Expression {
  const digits = String(value);
  return toWord(
    { en: groupDigits(digits, 'en'), zh: digits },
    { en: spellEachDigit(digits, 'en'), zh: spellEachDigit(digits, 'zh') },
  );
}

/** Textbooks write 二千 and 二万 in a number's name, where speech has 两. */
function toNumberName(value: number): Expression {
  return toWord({
    en: integerInEnglish(value),
    zh: integerInChinese(value).replace(/两/g, '二'),
  });
}

/** The periods that are not empty, highest first: 8,060,045 has 8, 60 and 45. */
function listPeriods(
  value: number,
  language: Language,
): { name: string; count: number }[] {
  const periodSize = 10 ** PERIOD_LENGTHS[language];
  return PERIODS[language].names
    .map((name, index) => ({
      name: name.toLowerCase(),
      count: Math.floor(value / periodSize ** index) % periodSize,
    }))
    .filter(({ count }) => count > 0)
    .reverse();
}

function explainNameParts(value: number): Step {
  if (value < MIN_LARGE_NUMBER) {
    const parts = describePlaces(listNonZeroPlaces(value));
    return {
      en: text`The number has ${parts.en}.`,
      zh: text`这个数里有${parts.zh}。`,
    };
  }
  const english = listPeriods(value, 'en').map(
    ({ name, count }) => text`${count} in the ${name}`,
  );
  const chinese = listPeriods(value, 'zh').map(
    ({ name, count }) => text`${name}上是${count}`,
  );
  return {
    en: text`Take one group of three digits at a time: ${joinLines(english, ', ')}.`,
    zh: text`四位一级，一级一级地看：${joinLines(chinese, '，')}。`,
  };
}

export function askDigitsFromWords(value: number): Problem {
  const words = toNumberName(value);
  const isLarge = value >= MIN_LARGE_NUMBER;
  return {
    form: 'wordsToDigits',
    prompt: {
      en: text`Write this number in digits: ${words}.`,
      zh: text`${words}写作多少？`,
    },
    answer: createNumberAnswer(value),
    hint: isLarge
      ? {
          en: 'After the first group, every group needs three digits. Fill empty places with zeros.',
          zh: '先找“亿”字和“万”字分级，后面每级都要写满四位，空位用零占位。',
        }
      : {
          en: 'Write one digit for each place, starting with the highest.',
          zh: '从高位写起，每个数位上只写一个数字。',
        },
    steps: [explainNameParts(value), ...explainWritingDigits(value)],
    slips: {
      droppedPlaceholderZero: dropZeros(value),
      wroteEachPartInFull: isLarge
        ? undefined
        : concatenateNumbers(listNonZeroPlaces(value).map(getDigitValue)),
      reversedDigits: value < 100 ? reverseDigits(value) : undefined,
    },
  };
}

/** `value` must have a 0 and two other digits, so that moving a digit gives other numbers. */
export function askWordsFromDigits(random: Random, value: number): Problem {
  const [leading, ...rest] = listDigits(value);
  const rotations = rest.map((_, index) =>
    concatenateNumbers([
      leading,
      ...rest.slice(index),
      ...rest.slice(0, index),
    ]),
  );
  const withoutOneZero = Number(String(value).replace('0', ''));
  const words = toNumberName(value);
  return {
    form: 'digitsToWords',
    prompt: { en: 'How do you read this number?', zh: '这个数读作什么？' },
    display: toDigitwiseNumber(value),
    answer: createChoiceAnswer(
      words,
      random.shuffleItems(rotations).map(toNumberName),
    ),
    hint:
      value >= MIN_LARGE_NUMBER
        ? {
            en: 'Read each group of three digits, then say the name of its group.',
            zh: '先分级，从最高级读起。每级末尾的零不读，其他数位连续几个零只读一个。',
          }
        : {
            en: 'Find the place of each digit, then read from the highest place.',
            zh: '从高位读起，中间的零只读一个，末尾的零不读。',
          },
    steps: [
      { ...explainNameParts(value), diagram: createPlaceTable(value) },
      { en: text`Read it as ${words}.`, zh: text`读作：${words}。` },
    ],
    slips: { droppedPlaceholderZero: toNumberName(withoutOneZero) },
  };
}
