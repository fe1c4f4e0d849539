import { drawLabel, drawLine, drawPolygon, fillPolygon } from '../figures/draw';
import { createScene, type Scene, type SceneElement } from '../figures/scene';
import { listRectCorners } from '../figures/vectors';

const AXIS_LABEL_WIDTH = 48;
const PLOT_HEIGHT = 76;
const MAX_BAR_WIDTH = 28;
/** A narrower bar is one chalk stroke. */
const MIN_HATCHED_WIDTH = 12;
const GRID_PERCENTS = [0, 50, 100];
const LABEL_STYLE = { color: 'dim', fontSize: 12 } as const;

function locatePercent(percent: number): number {
  return (-percent / 100) * PLOT_HEIGHT;
}

function drawBar(x: number, width: number, percent: number): SceneElement[] {
  const top = locatePercent(percent) - 0.1;
  if (width < MIN_HATCHED_WIDTH) {
    return [
      drawLine(
        [
          [x, 0],
          [x, top],
        ],
        { color: 'sky', weight: 'bold' },
      ),
    ];
  }
  const corners = listRectCorners(x - width / 2, top, width, -top);
  return [fillPolygon(corners, 'sky'), drawPolygon(corners, { color: 'sky' })];
}

/** A bar for each percent. An undefined percent leaves a gap, where 0% leaves a mark. */
export function drawAccuracyChart(
  percents: readonly (number | undefined)[],
  [firstLabel, lastLabel]: [string, string],
  width: number,
): Scene {
  const plotWidth = width - AXIS_LABEL_WIDTH;
  const slotWidth = plotWidth / percents.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth / 2);
  return createScene([
    ...GRID_PERCENTS.flatMap(percent => [
      drawLine(
        [
          [0, locatePercent(percent)],
          [plotWidth, locatePercent(percent)],
        ],
        { weight: 'grid' },
      ),
      drawLabel(`${percent}%`, [-6, locatePercent(percent)], 'en', {
        ...LABEL_STYLE,
        align: 'right',
      }),
    ]),
    ...percents.flatMap((percent, index) =>
      percent === undefined
        ? []
        : drawBar((index + 0.5) * slotWidth, barWidth, percent),
    ),
    ...(firstLabel === lastLabel
      ? [drawLabel(firstLabel, [plotWidth / 2, 14], 'en', LABEL_STYLE)]
      : [
          drawLabel(firstLabel, [0, 14], 'en', {
            ...LABEL_STYLE,
            align: 'left',
          }),
          drawLabel(lastLabel, [plotWidth, 14], 'en', {
            ...LABEL_STYLE,
            align: 'right',
          }),
        ]),
  ]);
}
