import {
  clampNumber,
  createChoiceAnswer,
  createRange,
  text,
  toList,
  toQuantity,
  type ChalkColor,
  type CountableNoun,
  type Diagram,
  type Problem,
  type Random,
  type Step,
  type Unit,
} from '../../authoring';
import { sortAscending } from './numberLists';

export interface CountRange {
  minCount: number;
  maxCount: number;
}

export const COUNTER_COLORS: ChalkColor[] = [
  'yellow',
  'sky',
  'coral',
  'mint',
  'lilac',
];

const OPTION_COUNT = 4;

export function pickCount(
  random: Random,
  { minCount, maxCount }: CountRange,
): number {
  return random.pickInteger(minCount, maxCount);
}

/** A compact group, shaped to fit an option's tile. */
export function createGroupPicture(
  noun: CountableNoun,
  count: number,
  color: ChalkColor,
): Diagram {
  const columnCount = clampNumber(count, 1, count > 6 ? 4 : 3);
  return { type: 'counters', groups: [{ noun, count, color, columnCount }] };
}

export function pickScatteredPicture(
  random: Random,
  noun: CountableNoun,
  count: number,
  [rowCount, columnCount]: [number, number],
): Diagram {
  const cellIndexes = sortAscending(
    random.pickMany(createRange(0, rowCount * columnCount - 1), count),
  );
  return {
    type: 'counters',
    groups: [
      {
        noun,
        count,
        color: random.pickOne(COUNTER_COLORS),
        columnCount,
        cellIndexes,
      },
    ],
  };
}

export function listCountingSlips(count: number): Problem['slips'] {
  return { countedOneTwice: count + 1, skippedOneWhenCounting: count - 1 };
}

/** Consecutive counts, with `count` at any rank among them so that its rank is no clue. */
export function pickNearbyCounts(
  random: Random,
  count: number,
  maxCount: number,
): number[] {
  const lastStart = Math.min(count, Math.max(1, maxCount - OPTION_COUNT + 1));
  const firstStart = Math.min(lastStart, Math.max(1, count - OPTION_COUNT + 1));
  const start = random.pickInteger(firstStart, lastStart);
  return createRange(start, start + OPTION_COUNT - 1);
}

/** Numeral options for "how many?", with the counting slips that fall among them. */
export function pickNumeralOptions(
  random: Random,
  count: number,
  maxCount: number,
): Pick<Problem, 'answer' | 'slips'> {
  const counts = pickNearbyCounts(random, count, maxCount);
  return {
    answer: createChoiceAnswer(count, counts),
    slips: {
      countedOneTwice: counts.find(option => option === count + 1),
      skippedOneWhenCounting: counts.find(option => option === count - 1),
    },
  };
}

/** Picture options for "which has this many?". Counting one twice makes a smaller group seem right. */
export function createPictureOptions(
  count: number,
  counts: readonly number[],
  createPicture: (count: number) => Diagram,
): Pick<Problem, 'answer' | 'slips'> {
  const findPicture = (option: number) =>
    counts.includes(option) ? createPicture(option) : undefined;
  return {
    answer: createChoiceAnswer(createPicture(count), counts.map(createPicture)),
    slips: {
      countedOneTwice: findPicture(count - 1),
      skippedOneWhenCounting: findPicture(count + 1),
    },
  };
}

export function explainCounting(count: number, noun: Unit): Step[] {
  return [
    {
      en: `Say one number for each ${noun.one}.`,
      zh: `点一${noun.measureWord}${noun.zh}，数一个数。`,
      equation: toList(createRange(1, count)),
    },
    {
      en: text`The last number tells how many: ${toQuantity(count, noun)}.`,
      zh: text`最后数到${count}，就是${toQuantity(count, noun)}。`,
    },
  ];
}

export function explainCountingOn(start: number, end: number): Step {
  return {
    en: text`Start with ${start} and count on.`,
    zh: text`从${start}接着往后数。`,
    equation: toList(createRange(start + 1, end)),
  };
}

/** A full ten frame, and the rest of `count` in a second color. */
export function createTeenGrid(count: number): Diagram {
  return {
    type: 'tenGrid',
    groups: [
      { count: 10, color: 'sky' },
      { count: count - 10, color: 'coral' },
    ],
  };
}
