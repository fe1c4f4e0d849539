import type { Language } from '../../../types/language';
import { drawPolygon, drawValueLabel } from '../../draw';
import type { SceneElement } from '../../scene';
import { listRectCorners, type Point } from '../../vectors';

export const GAP_NAME = { en: 'a gap', zh: '空位' };

/** A dashed square with a question mark, where a term of a pattern is missing. */
export function drawGap(
  [x, y]: Point,
  size: number,
  language: Language,
): SceneElement[] {
  return [
    drawPolygon(listRectCorners(x - size / 2, y - size / 2, size, size), {
      color: 'yellow',
      weight: 'thin',
      isDashed: true,
    }),
    drawValueLabel('?', [x, y], language, { fontSize: 18 }),
  ];
}
