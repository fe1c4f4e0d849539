import { createRange } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
import { text, type Sentence } from '../../../wording/text';
import { drawGlyph, drawLine } from '../../draw';
import { createScene, type Scene } from '../../scene';
import { repeatNoun, type PicturedNoun } from '../common/counters';

interface CounterRow {
  noun: PicturedNoun;
  count: number;
  color: ChalkColor;
}

/** Two rows of things, aligned one to one from the left. */
export interface MatchedRowsDiagram {
  type: 'matchedRows';
  rows: [top: CounterRow, bottom: CounterRow];
  /** Joins each pair with a line. */
  showsPairs?: boolean;
}

const MAX_WIDTH = 290;
const MAX_CELL_SIZE = 54;
const ROW_GAP = 22;

export function drawMatchedRows({
  rows,
  showsPairs,
}: MatchedRowsDiagram): Scene {
  const counts = rows.map(({ count }) => count);
  const cellSize = Math.min(MAX_CELL_SIZE, MAX_WIDTH / Math.max(...counts));
  const pairCount = showsPairs ? Math.min(...counts) : 0;
  return createScene([
    ...rows.flatMap(({ noun, count, color }, rowIndex) =>
      createRange(0, count - 1).map(index =>
        drawGlyph(
          noun.icon,
          [index * cellSize, rowIndex * (cellSize + ROW_GAP)],
          cellSize * 0.88,
          { color, countGroup: rowIndex },
        ),
      ),
    ),
    ...createRange(0, pairCount - 1).map(index =>
      drawLine([
        [index * cellSize, cellSize / 2],
        [index * cellSize, cellSize / 2 + ROW_GAP],
      ]),
    ),
  ]);
}

export function describeMatchedRows({ rows }: MatchedRowsDiagram): Sentence {
  const [top, bottom] = rows.map(({ noun, count }) => repeatNoun(noun, count));
  return {
    en: text`Top row: ${top.en}. Bottom row: ${bottom.en}.`,
    zh: text`上面一行：${top.zh}。下面一行：${bottom.zh}。`,
  };
}
