import { toOrdinal } from '../../../math/values';
import type { ChalkColor } from '../../../types/chalk';
import type { Language } from '../../../types/language';
import { joinAsList, text, type Sentence } from '../../../wording/text';
import { drawGlyph, drawLabel, drawLine, fillPolygon } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import type { PicturedNoun } from '../common/counters';

interface LineMember {
  noun: PicturedNoun;
  color: ChalkColor;
}

/** Animals waiting in line behind a flag. */
export interface LineUpDiagram {
  type: 'lineUp';
  /** From the flag backward. */
  members: LineMember[];
  flagSide: 'left' | 'right';
  showsOrdinals?: boolean;
}

const MAX_WIDTH = 296;
const MAX_CELL_SIZE = 70;
const FLAG = { en: 'flag', zh: '小旗' };

/** Taller than the animals, so that it is not counted as one of them. */
function drawFlag(pitch: number, groundY: number): SceneElement[] {
  const cellSize = Math.abs(pitch);
  const [poleX, topY] = [0.3 * pitch, -1.05 * cellSize];
  return [
    fillPolygon(
      [
        [poleX, topY],
        [-0.45 * pitch, topY + 0.3 * cellSize],
        [poleX, topY + 0.6 * cellSize],
      ],
      'coral',
      'solid',
    ),
    drawLine([
      [poleX, topY],
      [poleX, groundY],
    ]),
  ];
}

export function drawLineUp(
  { members, flagSide, showsOrdinals }: LineUpDiagram,
  language: Language,
): Scene {
  const cellSize = Math.min(MAX_CELL_SIZE, MAX_WIDTH / (members.length + 1));
  const pitch = flagSide === 'left' ? cellSize : -cellSize;
  const groundY = cellSize / 2 + 4;
  const ordinals = members.map((_, index) =>
    drawLabel(
      toOrdinal(index + 1),
      [(index + 1) * pitch, groundY + 20],
      language,
    ),
  );
  return createScene([
    ...drawFlag(pitch, groundY),
    ...members.map(({ noun, color }, index) =>
      drawGlyph(noun.icon, [(index + 1) * pitch, 0], cellSize * 0.88, {
        color,
      }),
    ),
    // No arrowhead: a child could take it for the way to count, or the way the line faces.
    drawLine(
      [
        [-0.4 * pitch, groundY],
        [(members.length + 0.4) * pitch, groundY],
      ],
      { color: 'dim' },
    ),
    ...(showsOrdinals ? ordinals : []),
  ]);
}

export function describeLineUp({ members, flagSide }: LineUpDiagram): Sentence {
  const names = [
    FLAG,
    ...members.map(({ noun }) => ({ en: noun.one, zh: noun.zh })),
  ];
  const list = joinAsList(flagSide === 'left' ? names : names.reverse());
  return {
    en: text`From left to right: ${list.en}.`,
    zh: text`从左到右依次是：${list.zh}。`,
  };
}
