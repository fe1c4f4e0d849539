import type { ChalkColor } from '../../../types/chalk';
import type { Language } from '../../../types/language';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import { drawLabel, drawPolygon, fillPolygon } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { listRectCorners } from '../../vectors';
import {
  AXIS_FONT_SIZE,
  drawChartTitle,
  drawHorizontalAxis,
  drawHorizontalLine,
  drawVerticalGrid,
  drawVerticalLine,
  toChartValue,
  toPlotX,
  type NumericAxis,
} from './axes';
import { describeAxisTitles, describeHeading } from './chartHeader';

interface BoxSeries {
  name?: Sentence;
  /** The minimum, lower quartile, median, upper quartile and maximum. */
  summary: readonly number[];
}

/** Up to three box plots on the same scale. */
export interface BoxPlotDiagram {
  type: 'boxPlot';
  title?: Sentence;
  axis: NumericAxis;
  series: readonly BoxSeries[];
}

const ROW_HEIGHT = 38;
const BOX_HEIGHT = 24;
const PLOT_PADDING = 8;
const COLORS: ChalkColor[] = ['sky', 'coral', 'lilac'];

function drawBox(
  [minimum, lower, median, upper, maximum]: number[],
  y: number,
  color: ChalkColor,
): SceneElement[] {
  const top = y - BOX_HEIGHT / 2;
  const corners = listRectCorners(lower, top, upper - lower, BOX_HEIGHT);
  return [
    fillPolygon(corners, color, 'tint'),
    drawPolygon(corners, { color }),
    drawVerticalLine(median, top, top + BOX_HEIGHT, { color, weight: 'bold' }),
    drawHorizontalLine(y, minimum, lower, { color }),
    drawHorizontalLine(y, upper, maximum, { color }),
    ...[minimum, maximum].map(x =>
      drawVerticalLine(x, y - 6, y + 6, { color }),
    ),
  ];
}

export function drawBoxPlot(
  { title, axis, series }: BoxPlotDiagram,
  language: Language,
): Scene {
  const height = series.length * ROW_HEIGHT + 2 * PLOT_PADDING;
  return createScene([
    ...drawChartTitle(title, -height - 14, language),
    ...drawVerticalGrid(axis, height),
    ...drawHorizontalAxis(axis, language),
    ...series.flatMap(({ name, summary }, index) => {
      const y = PLOT_PADDING - height + (index + 0.5) * ROW_HEIGHT;
      const color = COLORS[index];
      const box = drawBox(
        summary.map(value => toPlotX(axis, value)),
        y,
        color,
      );
      return name
        ? [
            ...box,
            drawLabel(name, [-6, y], language, {
              color,
              fontSize: AXIS_FONT_SIZE,
              align: 'right',
            }),
          ]
        : box;
    }),
  ]);
}

export function describeBoxPlot({
  title,
  axis,
  series,
}: BoxPlotDiagram): Sentence {
  return joinSentences([
    ...series.flatMap(({ name, summary }) => {
      const [minimum, lower, median, upper, maximum] =
        summary.map(toChartValue);
      return [
        describeHeading({ en: 'A box plot', zh: '箱线图' }, name ?? title),
        {
          en: text`The whiskers end at ${minimum} and ${maximum}. The box runs from ${lower} to ${upper}, with a line at ${median}.`,
          zh: text`两条须的端点分别在${minimum}和${maximum}处，箱体从${lower}到${upper}，箱内的竖线在${median}处。`,
        },
      ];
    }),
    ...describeAxisTitles(axis.title),
  ]);
}
