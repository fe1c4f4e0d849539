import type { ChalkColor } from '../../../types/chalk';
import type { Sentence } from '../../../wording/text';
import { drawGlyph } from '../../draw';
import { createScene, type Scene } from '../../scene';
import type { PicturedNoun } from '../common/counters';

export type SizeRank = 1 | 2 | 3 | 4;

export interface SizedPictureDiagram {
  type: 'sizedPicture';
  noun: PicturedNoun;
  size: SizeRank;
  color: ChalkColor;
}

const GLYPH_SIZES = { 1: 28, 2: 48, 3: 76, 4: 116 };

/** Every size shares the frame of the largest, so that option tiles are equal. */
const FRAME = { left: -58, top: -58, right: 58, bottom: 58 };

export const SIZE_NAMES = {
  1: { en: 'small', zh: '小的' },
  2: { en: 'medium', zh: '中等大小的' },
  3: { en: 'big', zh: '大的' },
  4: { en: 'very big', zh: '很大的' },
};

export function drawSizedPicture({
  noun,
  size,
  color,
}: SizedPictureDiagram): Scene {
  return createScene(
    [drawGlyph(noun.icon, [0, 0], GLYPH_SIZES[size], { color })],
    FRAME,
  );
}

export function describeSizedPicture({
  noun,
  size,
}: SizedPictureDiagram): Sentence {
  const { en, zh } = SIZE_NAMES[size];
  return { en: `${en} ${noun.one}`, zh: zh + noun.zh };
}
