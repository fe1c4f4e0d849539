import {
  math,
  text,
  toCoordinates,
  type CoordPlaneDiagram,
  type Point,
} from '../../authoring';
import { expandParabola, type Parabola } from './parabolas';

type MarkedPoint = NonNullable<CoordPlaneDiagram['points']>[number];

const SKETCH_MARGIN = 2;
const SKETCH_COLUMN_COUNT = 10;
const SKETCH_ROW_COUNT = 6;
const VERTEX_DEPTH = 5;

function fitAxis(
  values: number[],
  cellCount: number,
): CoordPlaneDiagram['xAxis'] {
  const minimum = Math.min(0, ...values) - SKETCH_MARGIN;
  const maximum = Math.max(0, ...values) + SKETCH_MARGIN;
  return { minimum, maximum, step: (maximum - minimum) / cellCount };
}

export function labelPoint(at: Point): MarkedPoint {
  return { at, label: toCoordinates(at) };
}

/** A parabola with its axis of symmetry and a point on each side. */
export function sketchSymmetry(
  parabola: Parabola,
  points: MarkedPoint[],
): CoordPlaneDiagram {
  const { h, k } = parabola;
  const yAxis = fitAxis(
    [k, ...points.map(({ at }) => at[1])],
    SKETCH_ROW_COUNT,
  );
  return {
    type: 'coordPlane',
    isSketch: true,
    xAxis: fitAxis(
      points.map(({ at }) => at[0]),
      SKETCH_COLUMN_COUNT,
    ),
    yAxis,
    curves: [{ kind: 'parabola', ...expandParabola(parabola) }],
    paths: [
      {
        vertices: [
          [h, yAxis.minimum],
          [h, yAxis.maximum],
        ],
        color: 'yellow',
        weight: 'thin',
        isDashed: true,
      },
    ],
    points,
    description: {
      en: text`A parabola with a marked point on each side of the dashed line ${math`x = ${h}`}.`,
      zh: text`一条抛物线，虚线${math`x = ${h}`}的两侧各标出了一个点。`,
    },
  };
}

/** One of the many parabolas through two points at the same height. */
export function sketchMirrorPoints(
  first: MarkedPoint,
  second: MarkedPoint,
): CoordPlaneDiagram {
  const [x, y] = first.at;
  const h = (x + second.at[0]) / 2;
  return sketchSymmetry(
    { a: VERTEX_DEPTH / (x - h) ** 2, h, k: y - VERTEX_DEPTH },
    [first, second],
  );
}

/** Height against time. Every flight is drawn alike, so the answer cannot be measured. */
export function sketchFlight(): CoordPlaneDiagram {
  const flight = { a: -0.125, h: 5, k: 3.6 };
  const peak: Point = [flight.h, flight.k];
  return {
    type: 'coordPlane',
    isSketch: true,
    xAxis: { minimum: 0, maximum: 11 },
    yAxis: { minimum: 0, maximum: 4 },
    curves: [{ kind: 'parabola', ...expandParabola(flight) }],
    paths: [
      {
        vertices: [[flight.h, 0], peak],
        label: math`?`,
        color: 'yellow',
        weight: 'thin',
        isDashed: true,
      },
    ],
    points: [{ at: peak }],
    description: {
      en: 'A graph of height against time rises to a peak, then falls to the ground. The height of the peak has a question mark.',
      zh: '高度随时间变化的图象先上升到最高点，再下降到地面。最高点的高度标有问号。',
    },
  };
}
