import {
  math,
  sortAscending,
  toWord,
  type Bilingual,
  type Expression,
  type Random,
  type ShapeDiagram,
} from '../../authoring';
import { markEqualAngles, markEqualSegments } from './figureMarks';

export type Criterion = 'SSS' | 'SAS' | 'ASA' | 'AAS' | 'HL' | 'SSA' | 'AAA';

/** The matching parts of △ABC and △DEF in order around the triangle. Sides have odd indexes. */
const PARTS = [
  ['BAC', 'EDF'],
  ['AB', 'DE'],
  ['ABC', 'DEF'],
  ['BC', 'EF'],
  ['ACB', 'DFE'],
  ['AC', 'DF'],
];

export const PART_INDEXES = [0, 1, 2, 3, 4, 5];

export const GENERAL_CRITERIA: Criterion[] = ['SSS', 'SAS', 'ASA', 'AAS'];

export const CRITERION_PARTS: Record<Criterion, Bilingual> = {
  SSS: { en: 'three sides', zh: '三边' },
  SAS: { en: 'two sides and the angle between them', zh: '两边和它们的夹角' },
  ASA: { en: 'two angles and the side between them', zh: '两角和它们的夹边' },
  AAS: {
    en: 'two angles and a side that is not between them',
    zh: '两角和其中一个角的对边',
  },
  HL: {
    en: 'the hypotenuse and a leg of right triangles',
    zh: '直角三角形的斜边和一条直角边',
  },
  SSA: {
    en: 'two sides and an angle that is not between them',
    zh: '两边和其中一边的对角',
  },
  AAA: { en: 'three angles', zh: '三个角' },
};

const CHINESE_NAMES: Record<Criterion, string> = {
  SSS: '边边边',
  SAS: '边角边',
  ASA: '角边角',
  AAS: '角角边',
  HL: '斜边、直角边',
  SSA: '边边角',
  AAA: '角角角',
};

function isSide(partIndex: number): boolean {
  return partIndex % 2 === 1;
}

export function getCriterionName(criterion: Criterion): Expression {
  return toWord(criterion, {
    en: [...criterion].join(' '),
    zh: CHINESE_NAMES[criterion],
  });
}

export function classifyParts(partIndexes: number[]): Criterion {
  const isConsecutive = partIndexes.some(start =>
    [1, 2].every(offset =>
      partIndexes.includes((start + offset) % PARTS.length),
    ),
  );
  switch (partIndexes.filter(isSide).length) {
    case 3:
      return 'SSS';
    case 2:
      return isConsecutive ? 'SAS' : 'SSA';
    case 1:
      return isConsecutive ? 'ASA' : 'AAS';
    default:
      return 'AAA';
  }
}

export function pickParts(random: Random, criterion: Criterion): number[] {
  return sortAscending(
    random.pickWhere(
      () => random.pickMany(PART_INDEXES, 3),
      partIndexes => classifyParts(partIndexes) === criterion,
    ),
  );
}

/** "AB = DE" or "∠A = ∠D". */
export function describeEquality(partIndex: number): Expression {
  const [first, second] = PARTS[partIndex];
  return isSide(partIndex)
    ? math`${first} = ${second}`
    : math`∠${first[1]} = ∠${second[1]}`;
}

export function markParts(
  partIndexes: number[],
): Pick<ShapeDiagram, 'segments' | 'angles'> {
  return {
    segments: partIndexes
      .filter(isSide)
      .flatMap((partIndex, index) =>
        markEqualSegments(PARTS[partIndex], index + 1),
      ),
    angles: partIndexes
      .filter(partIndex => !isSide(partIndex))
      .flatMap((partIndex, index) =>
        markEqualAngles(PARTS[partIndex], index + 1),
      ),
  };
}
