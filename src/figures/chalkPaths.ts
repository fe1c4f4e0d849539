import { Random } from '../math/random';
import type { ChalkColor } from '../types/chalk';
import { listHatchSegments } from './hatching';
import type { SceneElement, Stroke } from './scene';
import {
  interpolatePoints,
  measureDirection,
  measureDistance,
  movePoint,
  type Point,
} from './vectors';

type ChalkPaint = Stroke['weight'] | 'hatch' | 'tint' | 'solid';

/** SVG path data for everything in a scene that shares one style. */
export interface ChalkPath {
  key: string;
  paint: ChalkPaint;
  color: ChalkColor;
  isDashed: boolean;
  data: string;
}

const PAINT_ORDER: ChalkPaint[] = [
  'grid',
  'tint',
  'hatch',
  'thin',
  'normal',
  'bold',
  'solid',
];
const MIN_CURVED_LENGTH = 24;
const MAX_CURVE_OFFSET = 1.3;

export function formatPoint([x, y]: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function tracePolyline(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Bows each long segment slightly. The vertices stay exact, so figures stay to scale. */
function traceByHand(points: readonly Point[], random: Random): string {
  return points
    .map((point, index) => {
      if (index === 0) {
        return `M${formatPoint(point)}`;
      }
      const previous = points[index - 1];
      if (measureDistance(previous, point) < MIN_CURVED_LENGTH) {
        return `L${formatPoint(point)}`;
      }
      const curveOffset = (random.pickFloat() * 2 - 1) * MAX_CURVE_OFFSET;
      const controlPoint = movePoint(
        interpolatePoints(previous, point),
        measureDirection(previous, point) + 90,
        curveOffset,
      );
      return `Q${formatPoint(controlPoint)} ${formatPoint(point)}`;
    })
    .join('');
}

/** Merges strokes and fills by style, so that a scene paints as a few native paths. */
export function createChalkPaths(
  elements: readonly SceneElement[],
): ChalkPath[] {
  const random = new Random(elements.length);
  const paths = new Map<string, ChalkPath>();
  function appendData(
    paint: ChalkPaint,
    color: ChalkColor,
    data: string,
    isDashed = false,
  ) {
    const key = `${paint}-${color}-${isDashed}`;
    paths.set(key, {
      key,
      paint,
      color,
      isDashed,
      data: (paths.get(key)?.data ?? '') + data,
    });
  }

  for (const element of elements) {
    if (element.kind === 'stroke') {
      const { points, weight, color, isDashed } = element;
      appendData(
        weight,
        color,
        weight === 'grid' ? tracePolyline(points) : traceByHand(points, random),
        isDashed,
      );
    } else if (element.kind === 'fill') {
      const { rings, style, color } = element;
      appendData(
        style === 'solid' ? 'solid' : 'tint',
        color,
        rings.map(ring => `${tracePolyline(ring)}Z`).join(''),
      );
      if (style === 'hatch') {
        appendData(
          'hatch',
          color,
          listHatchSegments(rings).map(tracePolyline).join(''),
        );
      }
    }
  }
  return [...paths.values()].sort(
    (left, right) =>
      PAINT_ORDER.indexOf(left.paint) - PAINT_ORDER.indexOf(right.paint),
  );
}
