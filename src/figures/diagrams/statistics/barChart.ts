import type { Language } from '../../../types/language';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import {
  drawLabel,
  drawPolygon,
  drawValueLabel,
  fillPolygon,
} from '../../draw';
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
  drawVerticalAxis,
  PLOT_WIDTH,
  toCategoryX,
  toChartValue,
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

interface BinAxis {
  /** The boundaries of a histogram's intervals: one more than there are bars. */
  binEdges: readonly number[];
  title?: LabelContent;
}

interface BarSeries {
  name?: LabelContent;
  /** A `null` bar is missing, and is marked with a question mark. */
  values: readonly (number | null)[];
}

/** A bar chart of one or two series, or a histogram when `xAxis` has `binEdges`. */
export interface BarChartDiagram {
  type: 'barChart';
  title?: Sentence;
  xAxis: CategoryAxis | BinAxis;
  yAxis: NumericAxis;
  series: readonly BarSeries[];
  /** Writes each value above its bar, so `yAxis` must reach past the tallest bar. */
  showsValues?: boolean;
}

const MAX_BAR_WIDTH = 30;

/** The second series is hatched, so that color is not the only difference. */
function drawBar(corners: Point[], seriesIndex: number): SceneElement[] {
  const color = seriesIndex === 0 ? 'sky' : 'coral';
  return [
    fillPolygon(corners, color, seriesIndex === 0 ? 'tint' : 'hatch'),
    drawPolygon(corners, { color }),
  ];
}

function locateBar(
  { xAxis, series }: BarChartDiagram,
  seriesIndex: number,
  index: number,
): { left: number; width: number } {
  if ('binEdges' in xAxis) {
    const edgeCount = xAxis.binEdges.length;
    return {
      left: toCategoryX(index, edgeCount),
      width: PLOT_WIDTH / edgeCount,
    };
  }
  const categoryCount = xAxis.categories.length;
  const width = Math.min(
    MAX_BAR_WIDTH,
    (0.76 * PLOT_WIDTH) / categoryCount / series.length,
  );
  return {
    left:
      toCategoryX(index, categoryCount) +
      (seriesIndex - series.length / 2) * width,
    width,
  };
}

function drawSeries(
  diagram: BarChartDiagram,
  seriesIndex: number,
  language: Language,
): SceneElement[] {
  return diagram.series[seriesIndex].values.flatMap((value, index) => {
    const { left, width } = locateBar(diagram, seriesIndex, index);
    const centerX = left + width / 2;
    if (value === null) {
      return [drawValueLabel('?', [centerX, -14], language)];
    }
    const top = toPlotY(diagram.yAxis, value);
    const bar = drawBar(listRectCorners(left, top, width, -top), seriesIndex);
    return diagram.showsValues
      ? [
          ...bar,
          drawLabel(toChartValue(value), [centerX, top - 9], language, {
            fontSize: AXIS_FONT_SIZE,
          }),
        ]
      : bar;
  });
}

export function drawBarChart(
  diagram: BarChartDiagram,
  language: Language,
): Scene {
  const { xAxis, yAxis, series } = diagram;
  const categories =
    'binEdges' in xAxis ? xAxis.binEdges.map(toChartValue) : xAxis.categories;
  return createScene([
    ...drawVerticalAxis(yAxis, language),
    ...series.flatMap((_, index) => drawSeries(diagram, index, language)),
    ...drawCategoryAxis({ categories, title: xAxis.title }, language),
    ...drawChartHeader(diagram, language, ([x, y], index) =>
      drawBar(listRectCorners(x - 6, y - 6, 14, 12), index),
    ),
  ]);
}

function listBarNames({ xAxis }: BarChartDiagram): readonly LabelContent[] {
  if ('categories' in xAxis) {
    return xAxis.categories;
  }
  const edges = xAxis.binEdges.map(toChartValue);
  return edges.slice(1).map((edge, index) => ({
    en: text`the bar from ${edges[index]} to ${edge}`,
    zh: text`${edges[index]}到${edge}这一组`,
  }));
}

export function describeBarChart(diagram: BarChartDiagram): Sentence {
  const { title, xAxis, yAxis, series } = diagram;
  const barNames = listBarNames(diagram);
  return joinSentences([
    describeHeading(
      'binEdges' in xAxis
        ? { en: 'A histogram', zh: '频数分布直方图' }
        : { en: 'A bar chart', zh: '条形统计图' },
      title,
    ),
    ...describeAxisTitles(xAxis.title, yAxis.title),
    ...series.map(({ name, values }) =>
      describeSeries(
        name,
        values.map((value, index) =>
          describeEntry(
            barNames[index],
            value === null
              ? { en: 'missing', zh: '未知的' }
              : toChartValue(value),
          ),
        ),
      ),
    ),
  ]);
}
