import { createRange } from '../../../../math/integers';
import { interpolatePoints, type Point } from '../../../vectors';
import type {
  Axis,
  CoordPlaneDiagram,
  CurveEquation,
} from './coordPlaneDiagram';

const SAMPLE_COUNT = 96;

export function evaluateCurve(curve: CurveEquation, x: number): number {
  switch (curve.kind) {
    case 'line':
      return curve.slope * x + curve.intercept;
    case 'parabola':
      return (curve.a * x + curve.b) * x + curve.c;
    case 'hyperbola':
      return curve.k / x;
  }
}

export function isOnAxis({ minimum, maximum }: Axis, value: number): boolean {
  return value >= minimum && value <= maximum;
}

function findEdgeCrossing(
  inside: Point,
  outside: Point,
  { minimum, maximum }: Axis,
): Point {
  const edge = outside[1] > maximum ? maximum : minimum;
  return Number.isFinite(outside[1])
    ? interpolatePoints(
        inside,
        outside,
        (edge - inside[1]) / (outside[1] - inside[1]),
      )
    : inside;
}

/** The parts of `curve` that lie on the plane, as polylines. */
export function traceCurve(
  { xAxis, yAxis }: CoordPlaneDiagram,
  curve: CurveEquation,
): Point[][] {
  const samples = createRange(0, SAMPLE_COUNT).map<Point>(index => {
    const x =
      xAxis.minimum + ((xAxis.maximum - xAxis.minimum) * index) / SAMPLE_COUNT;
    return [x, evaluateCurve(curve, x)];
  });
  const parts: Point[][] = [[]];
  samples.forEach((sample, index) => {
    const previous = samples[Math.max(0, index - 1)];
    const isInside = isOnAxis(yAxis, sample[1]);
    const wasInside = isOnAxis(yAxis, previous[1]);
    if (curve.kind === 'hyperbola' && previous[0] * sample[0] < 0) {
      parts.push([]);
    } else if (isInside && !wasInside) {
      parts.push([findEdgeCrossing(sample, previous, yAxis)]);
    } else if (wasInside && !isInside) {
      parts[parts.length - 1].push(findEdgeCrossing(previous, sample, yAxis));
    }
    if (isInside) {
      parts[parts.length - 1].push(sample);
    }
  });
  return parts.filter(part => part.length > 1);
}
