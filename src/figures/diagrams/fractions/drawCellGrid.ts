import { createRange } from '../../../math/integers';
import type { Size } from '../../../wording/measureRuns';
import { drawLine, drawPolygon } from '../../draw';
import type { Stroke } from '../../scene';
import { listRectCorners, type Point } from '../../vectors';

/** A rectangle of equal cells, with its top left corner at the origin. */
export function drawCellGrid(
  { width, height }: Size,
  columnCount: number,
  rowCount: number,
): Stroke[] {
  const verticals = createRange(1, columnCount - 1)
    .map(column => (column * width) / columnCount)
    .map<Point[]>(x => [
      [x, 0],
      [x, height],
    ]);
  const horizontals = createRange(1, rowCount - 1)
    .map(row => (row * height) / rowCount)
    .map<Point[]>(y => [
      [0, y],
      [width, y],
    ]);
  return [
    ...[...verticals, ...horizontals].map(ends =>
      drawLine(ends, { color: 'dim', weight: 'thin' }),
    ),
    drawPolygon(listRectCorners(0, 0, width, height)),
  ];
}
