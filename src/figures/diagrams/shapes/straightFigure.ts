import { math } from '../../../math/notation';
import type { Language } from '../../../types/language';
import { text, type Sentence } from '../../../wording/text';
import { drawArrow, drawDot, drawLabel, drawLine } from '../../draw';
import { createScene, type Scene } from '../../scene';
import { movePoint } from '../../vectors';

/** A segment, ray or line through two lettered points. */
export interface StraightFigureDiagram {
  type: 'straightFigure';
  /** From left to right. `isExtended` continues the figure past the point, to an arrowhead. */
  points: { name: string; isExtended: boolean }[];
  rotation: number;
  isSmall?: boolean;
}

export function drawStraightFigure(
  { points, rotation, isSmall }: StraightFigureDiagram,
  language: Language,
): Scene {
  const halfLength = isSmall ? 30 : 60;
  return createScene(
    points.flatMap(({ name, isExtended }, index) => {
      const direction = rotation + (index === 0 ? 180 : 0);
      const point = movePoint([0, 0], direction, halfLength);
      return [
        ...(isExtended
          ? drawArrow([[0, 0], movePoint(point, direction, halfLength)], {
              color: 'sky',
            })
          : [drawLine([[0, 0], point], { color: 'sky' })]),
        drawDot(point, 'chalk', 4),
        drawLabel(name, movePoint(point, rotation + 90, 20), language),
      ];
    }),
  );
}

export function describeStraightFigure({
  points,
}: StraightFigureDiagram): Sentence {
  const [left, right] = points.map(({ name, isExtended }) => {
    const point = math`${name}`;
    return isExtended
      ? { en: text`goes on past ${point}`, zh: text`过点${point}继续延伸` }
      : { en: text`stops at ${point}`, zh: text`到点${point}为止` };
  });
  return {
    en: text`a straight path that ${left.en} and ${right.en}`,
    zh: text`一条直的线，一头${left.zh}，另一头${right.zh}`,
  };
}
