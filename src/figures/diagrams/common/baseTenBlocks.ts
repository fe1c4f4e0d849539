import { createRange } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
import {
  drawLine,
  drawPolygon,
  fillPolygon,
  translateElements,
} from '../../draw';
import type { SceneElement } from '../../scene';
import { listRectCorners, type Point } from '../../vectors';

export type BlockKind = 'thousands' | 'hundreds' | 'tens' | 'ones';

/** In unit cubes. A thousand is a smaller face plus its depth, so that every row has one height. */
export const BLOCK_SIZES: Record<BlockKind, Point> = {
  thousands: [10, 10],
  hundreds: [10, 10],
  tens: [1, 10],
  ones: [1, 1],
};
const CUBE_DEPTH = 2;

function drawFace(
  [columnCount, rowCount]: Point,
  unitSize: number,
  color: ChalkColor,
): SceneElement[] {
  const [width, height] = [columnCount * unitSize, rowCount * unitSize];
  const outline = listRectCorners(0, 0, width, height);
  const dividers = [
    ...createRange(1, columnCount - 1).map<Point[]>(column => [
      [column * unitSize, 0],
      [column * unitSize, height],
    ]),
    ...createRange(1, rowCount - 1).map<Point[]>(row => [
      [0, row * unitSize],
      [width, row * unitSize],
    ]),
  ];
  // A rod's cubes must be countable; 'thin' dividers would clutter a face of 100.
  const weight = columnCount === 1 ? 'thin' : 'grid';
  return [
    fillPolygon(outline, color, 'tint'),
    ...dividers.map(points => drawLine(points, { color, weight })),
    drawPolygon(outline, { color, weight: 'thin' }),
  ];
}

function drawCube(unitSize: number, color: ChalkColor): SceneElement[] {
  const size = BLOCK_SIZES.thousands[0] * unitSize;
  const depth = CUBE_DEPTH * unitSize;
  const face = size - depth;
  const sides: Point[][] = [
    [
      [0, depth],
      [depth, 0],
      [size, 0],
      [face, depth],
    ],
    [
      [face, depth],
      [size, 0],
      [size, face],
      [face, size],
    ],
  ];
  return [
    ...translateElements(drawFace(BLOCK_SIZES.hundreds, face / 10, color), [
      0,
      depth,
    ]),
    ...sides.flatMap(side => [
      fillPolygon(side, color),
      drawPolygon(side, { color, weight: 'thin' }),
    ]),
  ];
}

/** One block with its top left corner at the origin. */
export function drawBlock(
  kind: BlockKind,
  unitSize: number,
  color: ChalkColor,
): SceneElement[] {
  return kind === 'thousands'
    ? drawCube(unitSize, color)
    : drawFace(BLOCK_SIZES[kind], unitSize, color);
}
