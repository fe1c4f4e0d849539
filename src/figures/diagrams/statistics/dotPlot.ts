import type { Value } from '../../../math/expression';
import { createRange } from '../../../math/integers';
import type { Language } from '../../../types/language';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import { drawDot, drawLabel, translateElements } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import {
  AXIS_FONT_SIZE,
  drawCategoryAxis,
  drawCategoryTicks,
  drawChartTitle,
  toCategoryX,
} from './axes';
import {
  describeAxisTitles,
  describeHeading,
  describeMarks,
} from './chartHeader';

interface DotSeries {
  name?: Sentence;
  /** How many dots stand above each tick. */
  counts: readonly number[];
}

/** One dot plot, or two stacked on the same scale. */
export interface DotPlotDiagram {
  type: 'dotPlot';
  title?: Sentence;
  axisTitle: Sentence;
  /** Evenly spaced values. */
  ticks: readonly Value[];
  series: readonly DotSeries[];
}

const DOT_SPACING = 14;
const DOT_RADIUS = 5;
const SERIES_GAP = 30;
const DOT = { en: 'dot', zh: '圆点' };

function measureHeight({ counts }: DotSeries): number {
  return Math.max(...counts) * DOT_SPACING + 4;
}

function drawDots(
  series: DotSeries,
  seriesIndex: number,
  language: Language,
): SceneElement[] {
  const { name, counts } = series;
  const color = seriesIndex === 0 ? 'sky' : 'coral';
  const dots = counts.flatMap((count, index) =>
    createRange(1, count).map(position =>
      drawDot(
        [toCategoryX(index, counts.length), 4 - position * DOT_SPACING],
        color,
        DOT_RADIUS,
      ),
    ),
  );
  return name
    ? [
        ...dots,
        drawLabel(name, [-4, -10], language, {
          color,
          fontSize: AXIS_FONT_SIZE,
          align: 'right',
        }),
      ]
    : dots;
}

export function drawDotPlot(
  { title, axisTitle, ticks, series }: DotPlotDiagram,
  language: Language,
): Scene {
  const elements = drawChartTitle(title, -16, language);
  let baseline = 0;
  series.forEach((dotSeries, index) => {
    baseline += measureHeight(dotSeries);
    const isLast = index === series.length - 1;
    const plot = [
      ...drawCategoryAxis(
        { categories: ticks, title: isLast ? axisTitle : undefined },
        language,
      ),
      ...drawCategoryTicks(ticks.length),
      ...drawDots(dotSeries, index, language),
    ];
    elements.push(...translateElements(plot, [0, baseline]));
    baseline += SERIES_GAP;
  });
  return createScene(elements);
}

export function describeDotPlot({
  title,
  axisTitle,
  ticks,
  series,
}: DotPlotDiagram): Sentence {
  return joinSentences([
    ...series.flatMap(({ name, counts }) => [
      describeHeading({ en: 'A dot plot', zh: '点线图' }, name ?? title),
      ...counts.map((count, index) =>
        describeMarks(
          { en: text`Above ${ticks[index]}`, zh: text`${ticks[index]}的上方` },
          DOT,
          count,
        ),
      ),
    ]),
    ...describeAxisTitles(axisTitle),
  ]);
}
