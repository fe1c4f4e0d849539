import { text, type Sentence } from '../../../wording/text';
import { drawPolygon, fillPolygon } from '../../draw';
import { createScene, type Scene } from '../../scene';
import { listRectCorners } from '../../vectors';
import { drawCellGrid } from './drawCellGrid';

/** One whole as 10 × 10 cells, shaded a column at a time. */
export interface HundredthsGridDiagram {
  type: 'hundredthsGrid';
  shadedCount: number;
}

const CELL_SIZE = 14;
const SIDE = 10 * CELL_SIZE;

export function drawHundredthsGrid({
  shadedCount,
}: HundredthsGridDiagram): Scene {
  const fullWidth = Math.floor(shadedCount / 10) * CELL_SIZE;
  const partHeight = (shadedCount % 10) * CELL_SIZE;
  const regions = [
    { left: 0, width: fullWidth, height: SIDE },
    { left: fullWidth, width: CELL_SIZE, height: partHeight },
  ]
    .filter(({ width, height }) => width > 0 && height > 0)
    .map(({ left, width, height }) => listRectCorners(left, 0, width, height));
  return createScene([
    ...regions.flatMap(corners => [
      fillPolygon(corners, 'sky'),
      drawPolygon(corners, { color: 'sky', weight: 'bold' }),
    ]),
    ...drawCellGrid({ width: SIDE, height: SIDE }, 10, 10),
  ]);
}

export function describeHundredthsGrid({
  shadedCount,
}: HundredthsGridDiagram): Sentence {
  const columnCount = Math.floor(shadedCount / 10);
  const cellCount = shadedCount % 10;
  return {
    en: text`A square has ${10} columns of ${10} cells. Full columns shaded: ${columnCount}. Other cells shaded: ${cellCount}.`,
    zh: text`一个正方形平均分成${10}列，每列${10}格。涂色的有${columnCount}整列，另外还有${cellCount}格。`,
  };
}
