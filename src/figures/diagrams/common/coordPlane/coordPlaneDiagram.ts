import { clampNumber, createRange } from '../../../../math/integers';
import type { ChalkColor } from '../../../../types/chalk';
import type { Sentence } from '../../../../wording/text';
import type { StrokeStyle } from '../../../draw';
import type { LabelContent } from '../../../scene';
import type { Point } from '../../../vectors';

export interface Axis {
  minimum: number;
  maximum: number;
  /** The value of one grid cell; 1 by default. */
  step?: number;
  title?: LabelContent;
}

export type CurveEquation =
  | { kind: 'line'; slope: number; intercept: number }
  /** y = ax² + bx + c */
  | { kind: 'parabola'; a: number; b: number; c: number }
  /** y = k/x */
  | { kind: 'hyperbola'; k: number };

export type Curve = CurveEquation & StrokeStyle & { label?: LabelContent };

export interface PlanePath extends StrokeStyle {
  vertices: readonly Point[];
  isClosed?: boolean;
  hasArrow?: boolean;
  fill?: ChalkColor;
  /** Written beside the first segment. */
  label?: LabelContent;
}

/** Both axes include 0. */
export interface CoordPlaneDiagram {
  type: 'coordPlane';
  xAxis: Axis;
  yAxis: Axis;
  /** Omits the grid and scale, where reading them would do the question's work. */
  isSketch?: boolean;
  points?: { at: Point; label?: LabelContent; color?: ChalkColor }[];
  curves?: Curve[];
  paths?: PlanePath[];
  /** Replaces the default description, which gives the coordinates of everything drawn. */
  description?: Sentence;
}

const MAX_WIDTH = 250;
const MAX_HEIGHT = 204;

export function countCells({ minimum, maximum, step = 1 }: Axis): number {
  return (maximum - minimum) / step;
}

export function listGridValues({ minimum, maximum, step = 1 }: Axis): number[] {
  return createRange(minimum, maximum, step);
}

export function getCellSize({ xAxis, yAxis }: CoordPlaneDiagram): number {
  return Math.min(
    MAX_WIDTH / countCells(xAxis),
    MAX_HEIGHT / countCells(yAxis),
  );
}

export function toScenePoint(diagram: CoordPlaneDiagram, [x, y]: Point): Point {
  const cellSize = getCellSize(diagram);
  return [
    (x / (diagram.xAxis.step ?? 1)) * cellSize,
    (-y / (diagram.yAxis.step ?? 1)) * cellSize,
  ];
}

function snapToAxis(
  { minimum, maximum, step = 1 }: Axis,
  cellOffset: number,
): number {
  // Adding 0 turns −0 into 0.
  return clampNumber(Math.round(cellOffset) * step, minimum, maximum) + 0;
}

export function findNearestGridPoint(
  diagram: CoordPlaneDiagram,
  [sceneX, sceneY]: Point,
): Point {
  const cellSize = getCellSize(diagram);
  return [
    snapToAxis(diagram.xAxis, sceneX / cellSize),
    snapToAxis(diagram.yAxis, -sceneY / cellSize),
  ];
}

/** A square plane with both axes from `minimum` to `maximum`. */
export function createPlane(
  minimum: number,
  maximum: number,
): CoordPlaneDiagram {
  return {
    type: 'coordPlane',
    xAxis: { minimum, maximum },
    yAxis: { minimum, maximum },
  };
}
