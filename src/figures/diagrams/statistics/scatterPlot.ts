import { math } from '../../../math/notation';
import type { Language } from '../../../types/language';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import { drawDot, drawLabel, drawLine } from '../../draw';
import { listPositionsAround, placeLabel } from '../../placeLabel';
import { createScene, type Scene } from '../../scene';
import type { Point } from '../../vectors';
import {
  drawChartTitle,
  drawHorizontalAxis,
  drawVerticalAxis,
  drawVerticalGrid,
  toPlotX,
  toPlotY,
  type NumericAxis,
} from './axes';
import {
  describeAxisTitles,
  describeHeading,
  describeSeries,
  TITLE_Y,
} from './chartHeader';
import { describeDataPoint } from './lineChart';

export interface ScatterPlotDiagram {
  type: 'scatterPlot';
  title?: Sentence;
  xAxis: NumericAxis;
  yAxis: NumericAxis;
  points: readonly Point[];
  /** Letters written beside some of `points`. */
  namedPoints?: Record<string, Point>;
  /** The two ends of a trend line. */
  trendLine?: readonly Point[];
}

export function drawScatterPlot(
  {
    title,
    xAxis,
    yAxis,
    points,
    namedPoints = {},
    trendLine,
  }: ScatterPlotDiagram,
  language: Language,
): Scene {
  const toPlotPoint = ([x, y]: Point): Point => [
    toPlotX(xAxis, x),
    toPlotY(yAxis, y),
  ];
  const elements = [
    ...drawChartTitle(title, TITLE_Y, language),
    ...drawVerticalGrid(xAxis),
    ...drawVerticalAxis(yAxis, language),
    ...drawHorizontalAxis(xAxis, language),
    ...(trendLine
      ? [drawLine(trendLine.map(toPlotPoint), { color: 'coral' })]
      : []),
    ...points.map(point => drawDot(toPlotPoint(point), 'sky')),
  ];
  for (const [name, point] of Object.entries(namedPoints)) {
    const label = drawLabel(math`${name}`, [0, 0], language, {
      color: 'yellow',
      fontSize: 14,
    });
    elements.push(
      placeLabel(
        label,
        listPositionsAround(toPlotPoint(point), -90, label),
        elements,
      ),
    );
  }
  return createScene(elements);
}

export function describeScatterPlot({
  title,
  xAxis,
  yAxis,
  points,
  namedPoints = {},
  trendLine,
}: ScatterPlotDiagram): Sentence {
  return joinSentences([
    describeHeading(
      trendLine
        ? { en: 'A scatter plot with a trend line', zh: '画有趋势线的散点图' }
        : { en: 'A scatter plot', zh: '散点图' },
      title,
    ),
    ...describeAxisTitles(xAxis.title, yAxis.title),
    describeSeries(undefined, points.map(describeDataPoint)),
    ...Object.entries(namedPoints).map(([name, point]) =>
      describeSeries(
        { en: text`Point ${math`${name}`}`, zh: text`点${math`${name}`}` },
        [describeDataPoint(point)],
      ),
    ),
  ]);
}
