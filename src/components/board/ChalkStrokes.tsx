import { Fragment, memo } from 'react';
import { Path } from 'react-native-svg';
import { COLORS } from '../../config/theme';
import { createChalkPaths } from '../../figures/chalkPaths';
import type { SceneElement } from '../../figures/scene';

interface ChalkStrokesProps {
  elements: readonly SceneElement[];
}

const FILL_OPACITIES = { solid: 1, tint: 0.16 };
const STROKE_STYLES = {
  grid: { width: 1, opacity: 0.22, hasGrain: false },
  hatch: { width: 1.2, opacity: 0.85, hasGrain: false },
  thin: { width: 1.3, opacity: 0.95, hasGrain: false },
  normal: { width: 1.9, opacity: 0.95, hasGrain: true },
  bold: { width: 3.4, opacity: 0.95, hasGrain: true },
};
const GRAIN_EXTRA_WIDTH = 1.7;
const GRAIN_DASHES = [1, 2.5, 3, 1.5, 0.8, 3.2, 2, 1.2];
const LINE_DASHES = [5, 5];

/** Goes inside an Svg. */
export const ChalkStrokes = memo(function ChalkStrokes({
  elements,
}: ChalkStrokesProps) {
  return createChalkPaths(elements).map(
    ({ key, paint, color, isDashed, data }) => {
      if (paint === 'solid' || paint === 'tint') {
        return (
          <Path
            key={key}
            d={data}
            fill={COLORS[color]}
            fillOpacity={FILL_OPACITIES[paint]}
            fillRule={paint === 'tint' ? 'evenodd' : 'nonzero'}
          />
        );
      }
      const { width, opacity, hasGrain } = STROKE_STYLES[paint];
      const stroke = {
        d: data,
        fill: 'none',
        stroke: COLORS[color],
        strokeLinejoin: 'round',
      } as const;
      return (
        <Fragment key={key}>
          <Path
            {...stroke}
            strokeWidth={width}
            strokeOpacity={opacity}
            strokeLinecap="round"
            strokeDasharray={isDashed ? LINE_DASHES : undefined}
          />
          {hasGrain && !isDashed && (
            <Path
              {...stroke}
              strokeWidth={width + GRAIN_EXTRA_WIDTH}
              strokeOpacity={0.3}
              strokeDasharray={GRAIN_DASHES}
            />
          )}
        </Fragment>
      );
    },
  );
});
