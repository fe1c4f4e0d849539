import type { MatchedRowsDiagram } from '../../../figures/diagrams/wholeNumbers/matchedRows';
import {
  ANIMALS,
  OBJECTS,
  type CountableNoun,
  type Step,
} from '../../authoring';

/** An animal, then the thing that each one wants. */
export const MATCHING_PAIRS = [
  [ANIMALS.rabbit, OBJECTS.carrot],
  [ANIMALS.cat, ANIMALS.fish],
  [ANIMALS.butterfly, OBJECTS.flower],
  [ANIMALS.dog, OBJECTS.ball],
  [ANIMALS.snail, OBJECTS.leaf],
  [ANIMALS.elephant, OBJECTS.apple],
  [ANIMALS.penguin, OBJECTS.balloon],
];

export const ROW_COLORS = ['sky', 'coral'] as const;

export function createMatchedRows(
  nouns: readonly CountableNoun[],
  counts: readonly number[],
): MatchedRowsDiagram {
  const [top, bottom] = ROW_COLORS.map((color, index) => ({
    noun: nouns[index],
    count: counts[index],
    color,
  }));
  return { type: 'matchedRows', rows: [top, bottom] };
}

export function explainMatching(
  nouns: readonly CountableNoun[],
  counts: readonly number[],
): Step {
  const [top, bottom] = nouns;
  return {
    en: `Match one ${top.one} with one ${bottom.one}.`,
    zh: `一${top.measureWord}${top.zh}对一${bottom.measureWord}${bottom.zh}，连一连。`,
    diagram: { ...createMatchedRows(nouns, counts), showsPairs: true },
  };
}
