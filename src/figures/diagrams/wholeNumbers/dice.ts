import type { ChalkColor } from '../../../types/chalk';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import { drawGlyph, drawPolygon, translateElements } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { listRectCorners } from '../../vectors';
import { repeatNoun } from '../common/counters';
import { DOT } from '../common/dotNoun';

/** One or two dice, each showing 1 to 6 dots. */
export interface DiceDiagram {
  type: 'dice';
  faces: readonly number[];
}

export const MAX_FACE = 6;

/** The occupied cells of a 3 × 3 grid, by face. */
const DOT_CELLS: Record<number, number[]> = {
  1: [4],
  2: [2, 6],
  3: [2, 4, 6],
  4: [0, 2, 6, 8],
  5: [0, 2, 4, 6, 8],
  6: [0, 3, 6, 2, 5, 8],
};
const DIE_COLORS: ChalkColor[] = ['sky', 'coral'];
const DIE_SIZE = 112;
const DIE_GAP = 8;
const DOT_PITCH = 32;
const DOT_SIZE = 29;

function drawDie(face: number, color: ChalkColor): SceneElement[] {
  return [
    drawPolygon(
      listRectCorners(-DIE_SIZE / 2, -DIE_SIZE / 2, DIE_SIZE, DIE_SIZE),
      { weight: 'bold' },
    ),
    ...DOT_CELLS[face].map(cell =>
      drawGlyph(
        DOT.icon,
        [((cell % 3) - 1) * DOT_PITCH, (Math.floor(cell / 3) - 1) * DOT_PITCH],
        DOT_SIZE,
        { color, countGroup: 0 },
      ),
    ),
  ];
}

export function drawDice({ faces }: DiceDiagram): Scene {
  return createScene(
    faces.flatMap((face, index) =>
      translateElements(drawDie(face, DIE_COLORS[index]), [
        index * (DIE_SIZE + DIE_GAP),
        0,
      ]),
    ),
  );
}

export function describeDice({ faces }: DiceDiagram): Sentence {
  return joinSentences(
    faces.map((face, index) => {
      const dots = repeatNoun(DOT, face);
      return {
        en: text`${index === 0 ? 'A' : 'Another'} die: ${dots.en}.`,
        zh: text`${index === 0 ? '' : '另'}一张点子图：${dots.zh}。`,
      };
    }),
  );
}
