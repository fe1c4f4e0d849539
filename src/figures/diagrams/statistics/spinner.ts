import type { Language } from '../../../types/language';
import { text, type Sentence } from '../../../wording/text';
import { drawArrow, drawDot, drawGlyph, drawLabel } from '../../draw';
import { createScene, type Scene } from '../../scene';
import { movePoint } from '../../vectors';
import type { PicturedNoun } from '../common/counters';
import { describeSeries } from './chartHeader';
import { CATEGORY_COLORS, CENTER, drawSector, TOP_ANGLE } from './sectors';

export interface SpinnerDiagram {
  type: 'spinner';
  /** Equal sectors, clockwise from the top. Each shows a number or a picture. */
  sectors: readonly (number | PicturedNoun)[];
  /** Sized for an answer option. */
  isCompact?: boolean;
}

const RADIUS = 76;
const COMPACT_RADIUS = 46;

export function drawSpinner(
  { sectors, isCompact }: SpinnerDiagram,
  language: Language,
): Scene {
  const radius = isCompact ? COMPACT_RADIUS : RADIUS;
  const sweep = 360 / sectors.length;
  const icons = [
    ...new Set(
      sectors.flatMap(sector =>
        typeof sector === 'number' ? [] : [sector.icon],
      ),
    ),
  ];
  return createScene([
    ...sectors.flatMap((sector, index) => {
      const startAngle = TOP_ANGLE + index * sweep;
      const position = movePoint(CENTER, startAngle + sweep / 2, radius * 0.74);
      const isNumber = typeof sector === 'number';
      const color = CATEGORY_COLORS[isNumber ? 0 : icons.indexOf(sector.icon)];
      return [
        ...drawSector(radius, startAngle, startAngle + sweep, color),
        isNumber
          ? drawLabel(sector, position, language)
          : drawGlyph(sector.icon, position, isCompact ? 17 : 22, { color }),
      ];
    }),
    // The pointer rests on a boundary, so that it suggests no outcome.
    ...drawArrow([CENTER, movePoint(CENTER, TOP_ANGLE, radius * 0.48)], {
      color: 'yellow',
      weight: 'bold',
    }),
    drawDot(CENTER, 'yellow'),
  ]);
}

export function describeSpinner({ sectors }: SpinnerDiagram): Sentence {
  return describeSeries(
    {
      en: text`A spinner with ${sectors.length} equal parts`,
      zh: text`平均分成${sectors.length}份的转盘`,
    },
    sectors.map(sector =>
      typeof sector === 'number' ? sector : { en: sector.one, zh: sector.zh },
    ),
  );
}
