import { toBlockNumber } from '../../../../figures/diagrams/common/baseTen';
import type { CounterGroup } from '../../../../figures/diagrams/common/counters';
import {
  createRange,
  joinAsList,
  text,
  type CountableNoun,
  type Diagram,
  type Step,
} from '../../../authoring';
import { calculateInteger, type AdditiveCalculation } from '../calculation';

/** At most two rows, so that two groups fit side by side above the keypad. */
function countGroupColumns(count: number): number {
  return count <= 3 ? count : Math.ceil(count / 2);
}

/** Two groups for a sum, and one group with some crossed out for a difference. */
export function createSumPicture(
  { left, operator, right }: AdditiveCalculation,
  noun: CountableNoun,
): Diagram {
  return {
    type: 'counters',
    groups:
      operator === '+'
        ? [
            {
              noun,
              count: left,
              color: 'sky',
              columnCount: countGroupColumns(left),
            },
            {
              noun,
              count: right,
              color: 'coral',
              columnCount: countGroupColumns(right),
            },
          ]
        : [{ noun, count: left, color: 'sky', crossedOutCount: right }],
  };
}

export function explainPictureCount(calculation: AdditiveCalculation): Step {
  const result = calculateInteger(calculation);
  if (result === 0) {
    return {
      en: text`None are left. That is ${0}.`,
      zh: text`一个也没有了，用${0}表示。`,
    };
  }
  const counted = joinAsList(createRange(1, result));
  return calculation.operator === '+'
    ? {
        en: text`Count them all: ${counted.en}.`,
        zh: text`合起来数一数：${counted.zh}。`,
      }
    : {
        en: text`Count what is left: ${counted.en}.`,
        zh: text`数一数剩下的：${counted.zh}。`,
      };
}

/** Each addend in a ten frame of its own. */
export function createAddendGrids({
  left,
  right,
}: AdditiveCalculation): Diagram {
  return {
    type: 'tenGrid',
    groups: [
      { count: left },
      { count: right, color: 'coral', startsNewGrid: true },
    ],
  };
}

/** Base-ten blocks for both addends, or for the number that is subtracted from. */
export function createOperandBlocks({
  left,
  operator,
  right,
}: AdditiveCalculation): Diagram {
  const addedBlocks = operator === '+' ? [toBlockNumber(right, 'coral')] : [];
  return {
    type: 'baseTen',
    numbers: [toBlockNumber(left, 'sky'), ...addedBlocks],
  };
}

/** Things in rows of eight, not yet divided. */
export function createUndividedPicture(
  noun: CountableNoun,
  count: number,
): Diagram {
  return {
    type: 'counters',
    groups: [{ noun, count, color: 'sky', columnCount: Math.min(count, 8) }],
  };
}

/** Framed groups of `size`, followed by the `remainder` outside any frame. */
export function createGroupedPicture(
  noun: CountableNoun,
  groupCount: number,
  size: number,
  remainder = 0,
): Diagram {
  const columnCount = size > 3 ? 2 : 1;
  const fullGroup: CounterGroup = {
    noun,
    count: size,
    color: 'sky',
    columnCount,
    hasFrame: true,
  };
  const remainderGroups: CounterGroup[] =
    remainder > 0
      ? [{ noun, count: remainder, color: 'coral', columnCount }]
      : [];
  return {
    type: 'counters',
    groups: [
      ...createRange(1, groupCount).map(() => fullGroup),
      ...remainderGroups,
    ],
  };
}
