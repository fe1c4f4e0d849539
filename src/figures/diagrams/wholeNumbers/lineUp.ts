import { toOrdinal } from '../../../math/values';
import type { ChalkColor } from '../../../types/chalk';
import type { Language } from '../../../types/language';
import { joinAsList, text, type Sentence } from '../../../wording/text';
import { drawArrow, drawGlyph, drawLabel } from '../../draw';
import { createScene, type Scene } from '../../scene';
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

export function drawLineUp(
  { members, flagSide, showsOrdinals }: LineUpDiagram,
  language: Language,
): Scene {
  const cellSize = Math.min(MAX_CELL_SIZE, MAX_WIDTH / (members.length + 1));
  const pitch = flagSide === 'left' ? cellSize : -cellSize;
  const groundY = cellSize / 2 + 8;
  const ordinals = members.map((_, index) =>
    drawLabel(
      toOrdinal(index + 1),
      [(index + 1) * pitch, groundY + 20],
      language,
    ),
  );
  return createScene([
    drawGlyph('flag-variant', [0, 0], cellSize * 0.9, {
      color: 'coral',
      isMirrored: flagSide === 'left',
    }),
    ...members.map(({ noun, color }, index) =>
      drawGlyph(noun.icon, [(index + 1) * pitch, 0], cellSize * 0.88, {
        color,
      }),
    ),
    ...drawArrow(
      [
        [(members.length + 0.4) * pitch, groundY],
        [0, groundY],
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
