import { text, type Sentence } from '../../../wording/text';
import { drawBrace, drawLabel, fillPolygon } from '../../draw';
import { createScene, type Scene } from '../../scene';
import { listRectCorners } from '../../vectors';
import type { Rational } from '../../../math/rational';
import type { Language } from '../../../types/language';
import { drawCellGrid } from './drawCellGrid';

/** A fraction of a fraction: some columns of a whole are tinted, and some rows of those are hatched. */
export interface FractionAreaDiagram {
  type: 'fractionArea';
  columns: Rational;
  rows: Rational;
  /** Set where the fractions are lengths, so that both are drawn to one scale. */
  isSquare?: boolean;
}

const RECTANGLE_SIZE = { width: 190, height: 90 };
const SQUARE_SIZE = { width: 130, height: 130 };

export function drawFractionArea(
  { columns, rows, isSquare }: FractionAreaDiagram,
  language: Language,
): Scene {
  const whole = isSquare ? SQUARE_SIZE : RECTANGLE_SIZE;
  const shadedWidth = (whole.width * columns.numerator) / columns.denominator;
  const shadedHeight = (whole.height * rows.numerator) / rows.denominator;
  return createScene([
    fillPolygon(
      listRectCorners(0, 0, shadedWidth, whole.height),
      'sky',
      'tint',
    ),
    fillPolygon(listRectCorners(0, 0, shadedWidth, shadedHeight), 'coral'),
    ...drawCellGrid(whole, columns.denominator, rows.denominator),
    drawBrace([0, -3], [shadedWidth, -3], 'sky'),
    drawLabel(columns, [shadedWidth / 2, -34], language, { color: 'sky' }),
    drawBrace([-3, shadedHeight], [-3, 0], 'coral'),
    drawLabel(rows, [-17, shadedHeight / 2], language, {
      color: 'coral',
      align: 'right',
    }),
  ]);
}

export function describeFractionArea({
  columns,
  rows,
}: FractionAreaDiagram): Sentence {
  return {
    en: text`${columns} of a rectangle is colored, and ${rows} of the colored part is striped.`,
    zh: text`一个长方形的${columns}涂了颜色，涂色部分的${rows}又画上了斜线。`,
  };
}
