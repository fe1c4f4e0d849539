import type { BarPart } from '../../../figures/diagrams/common/barModel';
import {
  createRange,
  math,
  type ChalkColor,
  type Diagram,
  type Sentence,
  type Value,
} from '../../authoring';

/** A length in a bar model, with the label that the learner sees. */
export interface Amount {
  size: number;
  label: Value;
}

const PART_COLORS: ChalkColor[] = ['sky', 'coral', 'lilac'];

export function createKnownAmount(size: number): Amount {
  return { size, label: size };
}

export function createUnknownAmount(size: number): Amount {
  return { size, label: math`?` };
}

export function createEqualParts(count: number, size = 1): BarPart[] {
  return createRange(1, count).map(() => ({ size }));
}

export function createPartWholeModel(parts: BarPart[], whole: Value): Diagram {
  return {
    type: 'barModel',
    bars: [
      {
        parts: parts.map((part, index) => ({
          color: PART_COLORS[index],
          ...part,
        })),
        braces: [{ label: whole }],
      },
    ],
  };
}

/** `names` lists the larger amount's name first. */
export function createComparisonModel(
  names: readonly Sentence[],
  larger: Amount,
  smaller: Amount,
  gap: Amount,
): Diagram {
  return {
    type: 'barModel',
    bars: [
      { name: names[0], parts: [larger] },
      { name: names[1], parts: [smaller, { ...gap, isDashed: true }] },
    ],
  };
}

export function createEqualGroupsModel(
  groupCount: number,
  groupLabel: Value,
  whole: Value,
): Diagram {
  return {
    type: 'barModel',
    bars: [
      {
        parts: createEqualParts(groupCount),
        braces: [
          { label: whole },
          { label: groupLabel, span: [0, 0], isBelow: true },
        ],
      },
    ],
  };
}

/** Marks off only the first group, so that the number of groups cannot be counted. */
export function createFirstGroupModel(
  groupCount: number,
  groupLabel: Value,
  whole: Value,
): Diagram {
  return {
    type: 'barModel',
    bars: [
      {
        parts: [{ size: 1 }, { size: groupCount - 1, isDashed: true }],
        braces: [
          { label: whole },
          { label: groupLabel, span: [0, 0], isBelow: true },
        ],
      },
    ],
  };
}
