import type { ChalkColor } from '../../../types/chalk';
import type { Sentence } from '../../../wording/text';
import { drawGlyph } from '../../draw';
import { createScene, type Scene } from '../../scene';
import type { PicturedNoun } from './counters';

/** One pictured thing, usually an answer option. */
export interface PictureDiagram {
  type: 'picture';
  noun: PicturedNoun;
  color?: ChalkColor;
}

const PICTURE_SIZE = 64;

export function drawPicture({ noun, color }: PictureDiagram): Scene {
  return createScene([drawGlyph(noun.icon, [0, 0], PICTURE_SIZE, { color })]);
}

export function describePicture({ noun }: PictureDiagram): Sentence {
  return { en: noun.one, zh: noun.zh };
}
