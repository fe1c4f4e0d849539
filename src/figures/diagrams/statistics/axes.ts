import type { Expression } from '../../../math/expression';
import { createRange } from '../../../math/integers';
import { createDecimal } from '../../../math/values';
import type { Language } from '../../../types/language';
import { drawLabel, drawLine, type StrokeStyle } from '../../draw';
import type { LabelContent, SceneElement, Stroke } from '../../scene';

export interface NumericAxis {
  /** 0 by default. */
  minimum?: number;
  maximum: number;
  /** The distance between grid lines. */
  step: number;
  /** Labels every nth grid line; 1 by default. At most 8 labels fit on a vertical axis. */
  labelInterval?: number;
  title?: LabelContent;
}

export interface CategoryAxis {
  categories: readonly LabelContent[];
  title?: LabelContent;
}

/** A plot's origin is at (0, 0), so its top edge is at y = -PLOT_HEIGHT. */
export const PLOT_WIDTH = 256;
export const PLOT_HEIGHT = 120;
export const AXIS_FONT_SIZE = 13;
export const AXIS_STYLE = { weight: 'thin' } as const;

export const GRID_STYLE = { color: 'dim', weight: 'grid' } as const;
const TICK_LABEL_Y = 14;
const TICK_LENGTH = 4;
const MAX_DECIMAL_PLACES = 3;

/** Chart data are plain numbers, which may be decimals. */
export function toChartValue(value: number): Expression {
  return createDecimal(
    Math.round(value * 10 ** MAX_DECIMAL_PLACES),
    MAX_DECIMAL_PLACES,
  );
}

function toAxisRatio(
  { minimum = 0, maximum }: NumericAxis,
  value: number,
): number {
  return (value - minimum) / (maximum - minimum);
}

export function toPlotX(axis: NumericAxis, value: number): number {
  return toAxisRatio(axis, value) * PLOT_WIDTH;
}

export function toPlotY(axis: NumericAxis, value: number): number {
  return -toAxisRatio(axis, value) * PLOT_HEIGHT;
}

export function toCategoryX(index: number, categoryCount: number): number {
  return ((index + 0.5) * PLOT_WIDTH) / categoryCount;
}

export function drawHorizontalLine(
  y: number,
  left: number,
  right: number,
  style?: StrokeStyle,
): Stroke {
  return drawLine(
    [
      [left, y],
      [right, y],
    ],
    style,
  );
}

export function drawVerticalLine(
  x: number,
  top: number,
  bottom: number,
  style?: StrokeStyle,
): Stroke {
  return drawLine(
    [
      [x, top],
      [x, bottom],
    ],
    style,
  );
}

function listTicks({ minimum = 0, maximum, step }: NumericAxis): number[] {
  return createRange(0, Math.round((maximum - minimum) / step)).map(
    index => minimum + index * step,
  );
}

function listLabeledTicks(axis: NumericAxis): number[] {
  return listTicks(axis).filter(
    (_, index) => index % (axis.labelInterval ?? 1) === 0,
  );
}

export function drawChartTitle(
  title: LabelContent | undefined,
  y: number,
  language: Language,
  centerX = PLOT_WIDTH / 2,
): SceneElement[] {
  return title === undefined
    ? []
    : [drawLabel(title, [centerX, y], language, { fontSize: 14 })];
}

function drawHorizontalTitle(
  title: LabelContent | undefined,
  y: number,
  language: Language,
): SceneElement[] {
  return title === undefined
    ? []
    : [
        drawLabel(title, [PLOT_WIDTH / 2, y], language, {
          color: 'dim',
          fontSize: AXIS_FONT_SIZE,
        }),
      ];
}

/** The vertical axis with its grid lines. Its title is written above it. */
export function drawVerticalAxis(
  axis: NumericAxis,
  language: Language,
): SceneElement[] {
  const tickLabels = listLabeledTicks(axis).map(tick =>
    drawLabel(toChartValue(tick), [-7, toPlotY(axis, tick)], language, {
      fontSize: AXIS_FONT_SIZE,
      align: 'right',
    }),
  );
  const left = -7 - Math.max(...tickLabels.map(({ width }) => width));
  return [
    ...listTicks(axis)
      .slice(1)
      .map(tick =>
        drawHorizontalLine(toPlotY(axis, tick), 0, PLOT_WIDTH, GRID_STYLE),
      ),
    drawVerticalLine(0, -PLOT_HEIGHT - 6, 0, AXIS_STYLE),
    ...tickLabels,
    ...(axis.title === undefined
      ? []
      : [
          drawLabel(axis.title, [left, -PLOT_HEIGHT - 18], language, {
            color: 'dim',
            fontSize: AXIS_FONT_SIZE,
            align: 'left',
          }),
        ]),
  ];
}

export function drawVerticalGrid(
  axis: NumericAxis,
  height = PLOT_HEIGHT,
): SceneElement[] {
  return listTicks(axis).map(tick =>
    drawVerticalLine(toPlotX(axis, tick), -height, 0, GRID_STYLE),
  );
}

export function drawHorizontalAxis(
  axis: NumericAxis,
  language: Language,
): SceneElement[] {
  return [
    drawHorizontalLine(0, 0, PLOT_WIDTH, AXIS_STYLE),
    ...listLabeledTicks(axis).flatMap(tick => [
      drawVerticalLine(toPlotX(axis, tick), 0, TICK_LENGTH, AXIS_STYLE),
      drawLabel(
        toChartValue(tick),
        [toPlotX(axis, tick), TICK_LABEL_Y],
        language,
        { fontSize: AXIS_FONT_SIZE },
      ),
    ]),
    ...drawHorizontalTitle(axis.title, TICK_LABEL_Y + 18, language),
  ];
}

/** Labels that would touch their neighbors alternate between two rows. */
export function drawCategoryAxis(
  { categories, title }: CategoryAxis,
  language: Language,
): SceneElement[] {
  const labels = categories.map(category =>
    drawLabel(category, [0, 0], language, { fontSize: AXIS_FONT_SIZE }),
  );
  const isStaggered = labels
    .slice(1)
    .some(
      (label, index) =>
        (label.width + labels[index].width) / 2 + 2 >
        PLOT_WIDTH / labels.length,
    );
  const rowHeight = Math.max(...labels.map(({ height }) => height)) + 3;
  return [
    drawHorizontalLine(0, 0, PLOT_WIDTH, AXIS_STYLE),
    ...labels.map((label, index) => {
      const rowIndex = isStaggered ? index % 2 : 0;
      return {
        ...label,
        center: [
          toCategoryX(index, labels.length),
          6 + (rowIndex + 0.5) * rowHeight,
        ] as const,
      };
    }),
    ...drawHorizontalTitle(
      title,
      16 + rowHeight * (isStaggered ? 2 : 1),
      language,
    ),
  ];
}

export function drawCategoryTicks(categoryCount: number): SceneElement[] {
  return createRange(0, categoryCount - 1).map(index =>
    drawVerticalLine(
      toCategoryX(index, categoryCount),
      0,
      TICK_LENGTH,
      AXIS_STYLE,
    ),
  );
}
