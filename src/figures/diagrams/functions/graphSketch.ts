import { createRange } from '../../../math/integers';
import { math } from '../../../math/notation';
import type { Language } from '../../../types/language';
import type { Sentence } from '../../../wording/text';
import { drawArrow, drawDot, drawLabel, drawLine } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import {
  interpolatePoints,
  listArcPoints,
  rotatePoint,
  type Point,
} from '../../vectors';

type SketchedCurve =
  | { kind: 'line'; slopeSign: number; interceptSign: number }
  | { kind: 'parabola' | 'vShape'; opening: 'up' | 'down' | 'left' | 'right' }
  | { kind: 'circle' };

/** A graph without a scale, small enough to be an answer option. */
interface GraphSketchDiagram {
  type: 'graphSketch';
  curve: SketchedCurve;
  /** Adds a vertical line, with a dot wherever it meets the curve. */
  hasVerticalLine?: boolean;
}

const HALF_WIDTH = 50;
const HALF_HEIGHT = 40;
const VERTICAL_LINE_OFFSET = 19;
const OPENINGS = {
  up: { rotation: 0, zh: '上' },
  right: { rotation: 90, zh: '右' },
  down: { rotation: 180, zh: '下' },
  left: { rotation: 270, zh: '左' },
};
const OPEN_CURVES = {
  parabola: { exponent: 2, en: 'A rounded curve', zh: '曲线' },
  vShape: { exponent: 1, en: 'A line with one sharp bend', zh: '折线' },
};

function traceSketch(curve: SketchedCurve): Point[] {
  switch (curve.kind) {
    case 'line':
      return [-28, 28].map(offset => [
        curve.slopeSign * (offset - 8 * curve.interceptSign),
        -offset - 8 * curve.interceptSign,
      ]);
    case 'circle':
      return listArcPoints([0, 0], 24);
    default:
      return createRange(-12, 12).map(index => {
        const rise = Math.abs(index / 12) ** OPEN_CURVES[curve.kind].exponent;
        return rotatePoint(
          [2.2 * index, 14 - 40 * rise],
          OPENINGS[curve.opening].rotation,
        );
      });
  }
}

function drawVerticalLineTest(trace: Point[]): SceneElement[] {
  const reachesRight = trace.some(([x]) => x > VERTICAL_LINE_OFFSET);
  const lineX = reachesRight ? VERTICAL_LINE_OFFSET : -VERTICAL_LINE_OFFSET;
  const crossings = trace.slice(1).flatMap((end, index) => {
    const start = trace[index];
    const ratio = (lineX - start[0]) / (end[0] - start[0]);
    return ratio >= 0 && ratio < 1
      ? [interpolatePoints(start, end, ratio)]
      : [];
  });
  return [
    drawLine(
      [
        [lineX, -HALF_HEIGHT + 4],
        [lineX, HALF_HEIGHT - 4],
      ],
      { color: 'coral', weight: 'thin', isDashed: true },
    ),
    ...crossings.map(crossing => drawDot(crossing, 'yellow')),
  ];
}

export function drawGraphSketch(
  { curve, hasVerticalLine }: GraphSketchDiagram,
  language: Language,
): Scene {
  const axisStyle = { color: 'dim', weight: 'thin' } as const;
  const labelStyle = { color: 'dim', fontSize: 13 } as const;
  const trace = traceSketch(curve);
  return createScene([
    ...drawArrow(
      [
        [-HALF_WIDTH, 0],
        [HALF_WIDTH, 0],
      ],
      axisStyle,
    ),
    ...drawArrow(
      [
        [0, HALF_HEIGHT],
        [0, -HALF_HEIGHT - 4],
      ],
      axisStyle,
    ),
    drawLabel(math`x`, [HALF_WIDTH + 8, 0], language, labelStyle),
    drawLabel(math`y`, [10, -HALF_HEIGHT - 7], language, labelStyle),
    drawLine(trace, { color: 'sky' }),
    ...(hasVerticalLine ? drawVerticalLineTest(trace) : []),
  ]);
}

export function describeGraphSketch({ curve }: GraphSketchDiagram): Sentence {
  switch (curve.kind) {
    case 'line': {
      const isRising = curve.slopeSign > 0;
      const isAbove = curve.interceptSign > 0;
      return {
        en: `A line that ${isRising ? 'rises' : 'falls'} to the right and passes ${isAbove ? 'above' : 'below'} the origin`,
        zh: `从左向右${isRising ? '上升' : '下降'}、从原点${isAbove ? '上' : '下'}方穿过的直线`,
      };
    }
    case 'circle':
      return { en: 'A circle around the origin', zh: '以原点为圆心的圆' };
    default:
      return {
        en: `${OPEN_CURVES[curve.kind].en} that opens ${curve.opening}`,
        zh: `开口向${OPENINGS[curve.opening].zh}的${OPEN_CURVES[curve.kind].zh}`,
      };
  }
}
