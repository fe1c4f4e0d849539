import { DOT } from '../../../figures/diagrams/common/dotNoun';
import {
  clampNumber,
  createRange,
  omitChineseNoun,
  sortAscending,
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
    en: text`Start with ${start} and count on ${end - start} more.`,
    zh: text`从${start}接着往后数${toQuantity(end - start, omitChineseNoun(DOT))}。`,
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
