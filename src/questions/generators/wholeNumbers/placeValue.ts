import { toBlockNumber } from '../../../figures/diagrams/common/baseTen';
import {
  createNumberAnswer,
  listDigits,
  sumNumbers,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  describePlaces,
  dropZeros,
  explainWritingDigits,
  listNonZeroPlaces,
  pickNumberWithZeros,
  reverseDigits,
} from './places';
import {
  askComposedNumber,
  askDigitValue,
  askPlaceDigits,
} from './placeValueForms';

interface Params {
  digitCount: number;
  maxValue: number;
  /** The share of numbers that have a 0 in one place. */
  zeroProbability: number;
}

function askPicturedNumber(
  value: number,
): Pick<Problem, 'answer' | 'steps' | 'slips'> {
  const parts = describePlaces(listNonZeroPlaces(value));
  return {
    answer: createNumberAnswer(value),
    steps: [
      {
        en: text`The picture shows ${parts.en}.`,
        zh: text`图中有${parts.zh}。`,
      },
      ...explainWritingDigits(value),
    ],
    slips: {
      droppedPlaceholderZero: dropZeros(value),
      countedTensAsOnes: sumNumbers(listDigits(value)),
      reversedDigits: reverseDigits(value),
    },
  };
}

function askBlocks(value: number): Problem {
  return {
    form: 'readBlocks',
    prompt: {
      en: 'What number do the blocks show?',
      zh: '这些方块表示的数是多少？',
    },
    diagram: { type: 'baseTen', numbers: [toBlockNumber(value)] },
    hint:
      value < 100
        ? {
            en: 'Each tower is a ten. Count the tens, then the ones.',
            zh: '一条是一个十。先数有几个十，再数有几个一。',
          }
        : {
            en: 'A square is a hundred and a tower is a ten. Count each kind of block.',
            zh: '一板是一个百，一条是一个十，分别数一数。',
          },
    ...askPicturedNumber(value),
  };
}

function askAbacus(value: number): Problem {
  return {
    form: 'readAbacus',
    prompt: {
      en: 'What number does the abacus show?',
      zh: '计数器上表示的数是多少？',
    },
    diagram: { type: 'abacus', beadCounts: listDigits(value) },
    hint: {
      en: 'Count the beads on each rod. Each rod gives one digit.',
      zh: '哪一位上有几颗珠子，就在那一位上写几。',
    },
    ...askPicturedNumber(value),
  };
}

export function generatePlaceValue(
  random: Random,
  { digitCount, maxValue, zeroProbability }: Params,
  { level }: GeneratorContext,
): Problem {
  const value = random.pickWhere(
    () =>
      pickNumberWithZeros(
        random,
        digitCount,
        random.pickBoolean(zeroProbability) ? 1 : 0,
      ),
    candidate => candidate <= maxValue,
  );
  const places = listNonZeroPlaces(value);
  return random.pickOne([
    () => askBlocks(value),
    () => askAbacus(value),
    () => askPlaceDigits(value),
    () =>
      askComposedNumber(
        level === 'easy' ? places : random.shuffleItems(places),
      ),
    () =>
      level === 'easy' ? askBlocks(value) : askDigitValue(random, digitCount),
  ])();
}
