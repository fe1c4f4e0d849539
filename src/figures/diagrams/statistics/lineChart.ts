import type { Language } from '../../../types/language';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import { drawDot, drawLabel, drawLine, fillPolygon } from '../../draw';
import { listPositionsAround, placeLabel } from '../../placeLabel';
import {
  createScene,
  type LabelContent,
  type Scene,
  type SceneElement,
} from '../../scene';
import { listRectCorners, type Point } from '../../vectors';
import {
  AXIS_FONT_SIZE,
  drawCategoryAxis,
  drawCategoryTicks,
  drawHorizontalAxis,
  drawVerticalAxis,
  drawVerticalGrid,
  toCategoryX,
  toChartValue,
  toPlotX,
  toPlotY,
  type CategoryAxis,
  type NumericAxis,
} from './axes';
import {
  describeAxisTitles,
  describeEntry,
  describeHeading,
  describeSeries,
  drawChartHeader,
} from './chartHeader';

export interface LineSeries {
  name?: LabelContent;
  /** On a category axis, x is the index of the category. */
  points: readonly Point[];
}

/** A line chart of one or two series. */
export interface LineChartDiagram {
  type: 'lineChart';
  title?: Sentence;
  xAxis: CategoryAxis | NumericAxis;
  yAxis: NumericAxis;
  series: readonly LineSeries[];
  /** Writes each y value beside its point. */
  showsValues?: boolean;
}

/** The second series is dashed and has square markers, so that color is not the only difference. */
const SERIES_STYLES = [
  { color: 'sky' },
  { color: 'coral', isDashed: true },
] as const;

function drawMarker([x, y]: Point, seriesIndex: number): SceneElement {
  const { color } = SERIES_STYLES[seriesIndex];
  return seriesIndex === 0
    ? drawDot([x, y], color)
    : fillPolygon(listRectCorners(x - 3.5, y - 3.5, 7, 7), color, 'solid');
}

function toPlotPoint({ xAxis, yAxis }: LineChartDiagram, [x, y]: Point): Point {
  return [
    'categories' in xAxis
      ? toCategoryX(x, xAxis.categories.length)
      : toPlotX(xAxis, x),
    toPlotY(yAxis, y),
  ];
}

export function drawLineChart(
  diagram: LineChartDiagram,
  language: Language,
): Scene {
  const { xAxis, yAxis, series, showsValues } = diagram;
  const elements = [
    ...('categories' in xAxis
      ? [
          ...drawCategoryAxis(xAxis, language),
          ...drawCategoryTicks(xAxis.categories.length),
        ]
      : [...drawVerticalGrid(xAxis), ...drawHorizontalAxis(xAxis, language)]),
    ...drawVerticalAxis(yAxis, language),
    ...series.flatMap(({ points }, index) => {
      const plotPoints = points.map(point => toPlotPoint(diagram, point));
      return [
        drawLine(plotPoints, SERIES_STYLES[index]),
        ...plotPoints.map(point => drawMarker(point, index)),
      ];
    }),
    ...drawChartHeader(diagram, language, ([x, y], index) => [
      drawLine(
        [
          [x - 12, y],
          [x + 10, y],
        ],
        SERIES_STYLES[index],
      ),
      drawMarker([x - 1, y], index),
    ]),
  ];
  const labeledPoints = showsValues
    ? series.flatMap(({ points }) => points)
    : [];
  for (const point of labeledPoints) {
    const label = drawLabel(toChartValue(point[1]), [0, 0], language, {
      fontSize: AXIS_FONT_SIZE,
    });
    elements.push(
      placeLabel(
        label,
        listPositionsAround(toPlotPoint(diagram, point), -90, label),
        elements,
      ),
    );
  }
  return createScene(elements);
}

export function describeDataPoint([x, y]: Point): Sentence {
  return {
    en: text`${toChartValue(y)} at ${toChartValue(x)}`,
    zh: text`${toChartValue(x)}对应${toChartValue(y)}`,
  };
}

export function describeLineChart({
  title,
  xAxis,
  yAxis,
  series,
}: LineChartDiagram): Sentence {
  const describePoint = ([x, y]: Point) =>
    'categories' in xAxis
      ? describeEntry(xAxis.categories[x], toChartValue(y))
      : describeDataPoint([x, y]);
  return joinSentences([
    describeHeading({ en: 'A line graph', zh: '折线图' }, title),
    ...describeAxisTitles(xAxis.title, yAxis.title),
    ...series.map(({ name, points }) =>
      describeSeries(name, points.map(describePoint)),
    ),
  ]);
}
