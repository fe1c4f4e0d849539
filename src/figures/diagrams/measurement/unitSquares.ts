import { createRange } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import { drawLine, drawPolygon, fillPolygon } from '../../draw';
import { createScene, type Scene } from '../../scene';
import { listRectCorners, type Point } from '../../vectors';

export interface SquareRow {
  /** The column index of the first whole square. */
  start: number;
  wholeCount: number;
  /** Adds half a square at each end of the row. */
  hasHalves?: boolean;
}

/** A figure shaded on squared paper, row by row from the top. */
interface UnitSquaresDiagram {
  type: 'unitSquares';
  columnCount: number;
  rows: SquareRow[];
  color: ChalkColor;
}

const CELL_SIZE = 28;

function listRowCells(
  { start, wholeCount, hasHalves }: SquareRow,
  rowIndex: number,
): Point[][] {
  const listCorners = (column: number) =>
    listRectCorners(
      column * CELL_SIZE,
      rowIndex * CELL_SIZE,
      CELL_SIZE,
      CELL_SIZE,
    );
  const halves = [
    listCorners(start - 1).slice(1),
    listCorners(start + wholeCount).filter((_, index) => index !== 1),
  ];
  return [
    ...createRange(start, start + wholeCount - 1).map(listCorners),
    ...(hasHalves ? halves : []),
  ];
}

export function drawUnitSquares({
  columnCount,
  rows,
  color,
}: UnitSquaresDiagram): Scene {
  const [width, height] = [columnCount * CELL_SIZE, rows.length * CELL_SIZE];
  return createScene([
    ...createRange(0, width, CELL_SIZE).map(x =>
      drawLine(
        [
          [x, 0],
          [x, height],
        ],
        { weight: 'grid' },
      ),
    ),
    ...createRange(0, height, CELL_SIZE).map(y =>
      drawLine(
        [
          [0, y],
          [width, y],
        ],
        { weight: 'grid' },
      ),
    ),
    ...rows
      .flatMap(listRowCells)
      .flatMap(cell => [
        fillPolygon(cell, color, 'tint'),
        drawPolygon(cell, { color, weight: 'thin' }),
      ]),
  ]);
}

export function describeUnitSquares({ rows }: UnitSquaresDiagram): Sentence {
  return joinSentences(
    rows.map(({ wholeCount, hasHalves }) => ({
      en: text`A row of ${wholeCount} ${wholeCount === 1 ? 'square' : 'squares'}${hasHalves ? ' and two half squares' : ''}.`,
      zh: text`一行有${wholeCount}个整格${hasHalves ? '和两个半格' : ''}。`,
    })),
  );
}
