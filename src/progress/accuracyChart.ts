import { drawLabel, drawLine } from '../figures/draw';
import { createScene, type Scene } from '../figures/scene';

const PLOT_WIDTH = 250;
const PLOT_HEIGHT = 76;
const GRID_PERCENTS = [0, 50, 100];
const LABEL_STYLE = { color: 'dim', fontSize: 12 } as const;

function locatePercent(percent: number): number {
  return (-percent / 100) * PLOT_HEIGHT;
}

/** A bar for each percent. An undefined percent leaves a gap, where 0% leaves a dot. */
export function drawAccuracyChart(
  percents: readonly (number | undefined)[],
  firstLabel: string,
  lastLabel: string,
): Scene {
  const bars = percents.flatMap((percent, index) => {
    const x = ((index + 0.5) / percents.length) * PLOT_WIDTH;
    return percent === undefined
      ? []
      : [
          drawLine(
            [
              [x, 0],
              [x, locatePercent(percent) - 0.1],
            ],
            { color: 'sky', weight: 'bold' },
          ),
        ];
  });
  return createScene([
    ...GRID_PERCENTS.flatMap(percent => [
      drawLine(
        [
          [0, locatePercent(percent)],
          [PLOT_WIDTH, locatePercent(percent)],
        ],
        { weight: 'grid' },
      ),
      drawLabel(`${percent}%`, [-6, locatePercent(percent)], 'en', {
        ...LABEL_STYLE,
        align: 'right',
      }),
    ]),
    ...bars,
    ...(firstLabel === lastLabel
      ? [drawLabel(firstLabel, [PLOT_WIDTH / 2, 14], 'en', LABEL_STYLE)]
      : [
          drawLabel(firstLabel, [0, 14], 'en', {
            ...LABEL_STYLE,
            align: 'left',
          }),
          drawLabel(lastLabel, [PLOT_WIDTH, 14], 'en', {
            ...LABEL_STYLE,
            align: 'right',
          }),
        ]),
  ]);
}
