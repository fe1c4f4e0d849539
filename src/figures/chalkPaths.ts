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
const MIN_BOWED_LENGTH = 24;
const MAX_BOW = 1.3;

function formatPoint([x, y]: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function traceStraight(points: readonly Point[]): string {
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
      if (measureDistance(previous, point) < MIN_BOWED_LENGTH) {
        return `L${formatPoint(point)}`;
      }
      const bow = (random.pickFloat() * 2 - 1) * MAX_BOW;
      const control = movePoint(
        interpolatePoints(previous, point),
        measureDirection(previous, point) + 90,
        bow,
      );
      return `Q${formatPoint(control)} ${formatPoint(point)}`;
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
        weight === 'grid' ? traceStraight(points) : traceByHand(points, random),
        isDashed,
      );
    } else if (element.kind === 'fill') {
      const { rings, style, color } = element;
      appendData(
        style === 'solid' ? 'solid' : 'tint',
        color,
        rings.map(ring => `${traceStraight(ring)}Z`).join(''),
      );
      if (style === 'hatch') {
        appendData(
          'hatch',
          color,
          listHatchSegments(rings).map(traceStraight).join(''),
        );
      }
    }
  }
  return [...paths.values()].sort(
    (left, right) =>
      PAINT_ORDER.indexOf(left.paint) - PAINT_ORDER.indexOf(right.paint),
  );
}
