import { PERIOD_LENGTHS } from '../../../figures/diagrams/wholeNumbers/placeValueTable';
import { integerInChinese } from '../../../wording/chineseNumbers';
import { integerInEnglish } from '../../../wording/englishNumbers';
import { groupDigits, spellEachDigit } from '../../../wording/numerals';
import {
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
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

/** The non-zero parts when the digits are cut into groups of `groupLength`, highest first. */
function splitIntoGroups(value: number, groupLength: number): number[] {
  return createRange(0, listDigits(value).length - 1, groupLength)
    .map(
      exponent =>
        (value % 10 ** (exponent + groupLength)) - (value % 10 ** exponent),
    )
    .filter(part => part > 0)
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
  const english = joinLines(
    splitIntoGroups(value, PERIOD_LENGTHS.en),
    ', then ',
  );
  const chinese = joinLines(splitIntoGroups(value, PERIOD_LENGTHS.zh), '、');
  return {
    en: text`Take one group of three digits at a time: ${english}.`,
    zh: text`四位一级，从高到低一级一级地看：${chinese}。`,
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
          zh: '先找“亿”字和“万”字分级，后面每级都要写满四位，不够用零占位。',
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
        : concatenateNumbers(splitIntoGroups(value, 1)),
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
            zh: '从右边起四位一级，先分级，再从最高级读起。',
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
