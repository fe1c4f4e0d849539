import { createRange } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
import type { Language } from '../../../types/language';
import { joinAsList, type Sentence } from '../../../wording/text';
import { drawBrace, drawGlyph } from '../../draw';
import { createScene, type Scene } from '../../scene';
import type { Point } from '../../vectors';
import type { PicturedNoun } from '../common/counters';
import { drawGap, GAP_NAME } from './patternGap';

export interface PatternItem {
  noun: PicturedNoun;
  color: ChalkColor;
}

export interface PatternRowDiagram {
  type: 'patternRow';
  /** Null is a missing item. */
  items: (PatternItem | null)[];
  /** Draws a brace under each complete group of this many items. */
  groupSize?: number;
}

const MAX_WIDTH = 304;
const MAX_CELL_SIZE = 52;

export function drawPatternRow(
  { items, groupSize }: PatternRowDiagram,
  language: Language,
): Scene {
  const cellSize = Math.min(MAX_CELL_SIZE, MAX_WIDTH / items.length);
  const itemSize = cellSize * 0.9;
  const pictures = items.flatMap((item, index) => {
    const center: Point = [(index + 0.5) * cellSize, -cellSize / 2];
    return item
      ? [drawGlyph(item.noun.icon, center, itemSize, { color: item.color })]
      : drawGap(center, itemSize, language);
  });
  const braces = groupSize
    ? createRange(groupSize, items.length, groupSize).map(end =>
        drawBrace(
          [end * cellSize - 3, 2],
          [(end - groupSize) * cellSize + 3, 2],
        ),
      )
    : [];
  return createScene([...pictures, ...braces]);
}

export function describePatternRow({ items }: PatternRowDiagram): Sentence {
  return joinAsList(
    items.map(item =>
      item ? { en: item.noun.one, zh: item.noun.zh } : GAP_NAME,
    ),
  );
}
