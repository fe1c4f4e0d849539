import { createRange } from '../../../math/integers';
import { toQuantity } from '../../../math/values';
import { text, type Sentence } from '../../../wording/text';
import { drawDot, drawGlyph } from '../../draw';
import { createScene, type Scene } from '../../scene';
import type { Point } from '../../vectors';
import type { PicturedNoun } from '../common/counters';
import { DOT } from '../common/dotNoun';

/** Equal rows of dots, or of glyphs when `noun` is set. */
export interface ArrayDiagram {
  type: 'array';
  rowCount: number;
  columnCount: number;
  noun?: PicturedNoun;
}

const MAX_WIDTH = 280;
const MAX_HEIGHT = 130;
const MAX_CELL_SIZE = 36;
const ROW = { one: 'row', other: 'rows', measureWord: '行', zh: '' };

export function drawArray({
  rowCount,
  columnCount,
  noun,
}: ArrayDiagram): Scene {
  const cellSize = Math.min(
    MAX_CELL_SIZE,
    MAX_WIDTH / columnCount,
    MAX_HEIGHT / rowCount,
  );
  return createScene(
    createRange(0, rowCount * columnCount - 1).map(index => {
      const center: Point = [
        (index % columnCount) * cellSize,
        Math.floor(index / columnCount) * cellSize,
      ];
      return noun
        ? drawGlyph(noun.icon, center, cellSize * 0.86, {
            color: 'sky',
            countGroup: 0,
          })
        : drawDot(center, 'sky', cellSize * 0.28);
    }),
  );
}

export function describeArray({
  rowCount,
  columnCount,
  noun,
}: ArrayDiagram): Sentence {
  const rows = toQuantity(rowCount, ROW);
  const rowContent = toQuantity(columnCount, noun ?? DOT);
  return {
    en: text`An array has ${rows}, with ${rowContent} in each row.`,
    zh: text`一共有${rows}，每行有${rowContent}。`,
  };
}
