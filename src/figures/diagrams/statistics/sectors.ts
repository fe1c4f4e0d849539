import type { ChalkColor } from '../../../types/chalk';
import { drawLine, fillPolygon } from '../../draw';
import type { SceneElement } from '../../scene';
import { listArcPoints, type Point } from '../../vectors';

export const CENTER: Point = [0, 0];
export const TOP_ANGLE = -90;
export const CATEGORY_COLORS: ChalkColor[] = [
  'sky',
  'coral',
  'mint',
  'lilac',
  'yellow',
];

/** A tinted sector with its arc and its first radius. */
export function drawSector(
  radius: number,
  startAngle: number,
  endAngle: number,
  color: ChalkColor,
): SceneElement[] {
  const arc = listArcPoints(CENTER, radius, startAngle, endAngle);
  return [
    fillPolygon([CENTER, ...arc], color, 'tint'),
    drawLine(arc),
    drawLine([CENTER, arc[0]], { weight: 'thin' }),
  ];
}
