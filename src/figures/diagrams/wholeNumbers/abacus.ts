import { createRange } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
import type { Language } from '../../../types/language';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import {
  drawGlyph,
  drawLabel,
  drawLine,
  drawPolygon,
  translateElements,
} from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { listRectCorners } from '../../vectors';
import { toQuantity } from '../../../math/values';
import { getPlaceName } from '../../../wording/placeNames';

/** A place-value abacus (计数器) of up to three rods. */
export interface AbacusDiagram {
  type: 'abacus';
  /** From the highest place to the ones. */
  beadCounts: readonly number[];
}

const BEAD = { one: 'bead', other: 'beads', measureWord: '颗', zh: '珠子' };
const BEAD_COLORS: ChalkColor[] = ['coral', 'sky', 'mint'];
const BEAD_PITCH = 14;
const ROD_HEIGHT = 134;
const ROD_PITCH = 84;
const BASE_HEIGHT = 28;

function drawRod(
  beadCount: number,
  exponent: number,
  language: Language,
): SceneElement[] {
  return [
    drawLine(
      [
        [0, 0],
        [0, -ROD_HEIGHT],
      ],
      { color: 'dim', weight: 'thin' },
    ),
    ...createRange(1, beadCount).map(position =>
      drawGlyph(
        'ellipse',
        [0, (0.4 - position) * BEAD_PITCH],
        BEAD_PITCH * 1.3,
        { color: BEAD_COLORS[exponent] },
      ),
    ),
    drawPolygon(listRectCorners(-ROD_PITCH / 2, 0, ROD_PITCH, BASE_HEIGHT), {
      weight: 'thin',
    }),
    drawLabel(getPlaceName(exponent), [0, BASE_HEIGHT / 2], language, {
      fontSize: 14,
    }),
  ];
}

export function drawAbacus(
  { beadCounts }: AbacusDiagram,
  language: Language,
): Scene {
  return createScene(
    beadCounts.flatMap((beadCount, index) =>
      translateElements(
        drawRod(beadCount, beadCounts.length - 1 - index, language),
        [index * ROD_PITCH, 0],
      ),
    ),
  );
}

export function describeAbacus({ beadCounts }: AbacusDiagram): Sentence {
  return joinSentences([
    { en: 'An abacus.', zh: '一个计数器。' },
    ...beadCounts.map((beadCount, index) => {
      const place = getPlaceName(beadCounts.length - 1 - index);
      const beads = toQuantity(beadCount, BEAD);
      return {
        en: text`The ${place.en} rod has ${beads}.`,
        zh: text`${place.zh}上有${beads}。`,
      };
    }),
  ]);
}
