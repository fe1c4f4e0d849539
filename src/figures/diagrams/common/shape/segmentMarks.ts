import { createRange } from '../../../../math/integers';
import { drawArrowhead, drawBrace, drawLine } from '../../../draw';
import { listPositionsBeside, placeLabel } from '../../../placeLabel';
import type { Label, SceneElement, Stroke } from '../../../scene';
import {
  interpolatePoints,
  measureDirection,
  measureDistance,
  movePoint,
  type Point,
} from '../../../vectors';
import type { ShapeSegment } from './shapeDiagram';

const MARK_SPACING = 5;
const TICK_HALF_LENGTH = 5;
const BRACE_GAP = 4;
const BRACE_LABEL_GAP = 12;
const MARK_STYLE = { color: 'mint', weight: 'thin' } as const;

function listMarkPositions(
  start: Point,
  end: Point,
  ratio: number,
  count: number,
): Point[] {
  const middle = interpolatePoints(start, end, ratio);
  return createRange(1, count).map(index =>
    movePoint(
      middle,
      measureDirection(start, end),
      (index - (count + 1) / 2) * MARK_SPACING,
    ),
  );
}

export function drawSegmentMarks(
  [start, end]: readonly Point[],
  { tickCount = 0, arrowCount = 0 }: ShapeSegment,
): Stroke[] {
  const direction = measureDirection(start, end);
  const ticks = listMarkPositions(start, end, 0.5, tickCount).map(point =>
    drawLine(
      [
        movePoint(point, direction + 90, TICK_HALF_LENGTH),
        movePoint(point, direction - 90, TICK_HALF_LENGTH),
      ],
      MARK_STYLE,
    ),
  );
  const arrows = listMarkPositions(start, end, 0.82, arrowCount).map(point =>
    drawArrowhead(point, direction, MARK_STYLE),
  );
  return [...ticks, ...arrows];
}

/** Places `label` beside the segment, on the side away from `figureCenter` when that is free. */
export function placeSegmentLabel(
  ends: readonly Point[],
  { hasBrace }: ShapeSegment,
  label: Label,
  figureCenter: Point,
  obstacles: readonly SceneElement[],
): SceneElement[] {
  const middle = interpolatePoints(ends[0], ends[1]);
  const leftNormal = measureDirection(ends[0], ends[1]) - 90;
  const isLeftOutward =
    measureDistance(movePoint(middle, leftNormal, 1), figureCenter) >=
    measureDistance(movePoint(middle, leftNormal, -1), figureCenter) - 1e-6;
  const [start, end] = isLeftOutward ? ends : [ends[1], ends[0]];
  const normal = measureDirection(start, end) - 90;
  if (!hasBrace) {
    return [
      placeLabel(
        label,
        listPositionsBeside(start, end, normal, label),
        obstacles,
      ),
    ];
  }
  const brace = drawBrace(
    movePoint(start, normal, BRACE_GAP),
    movePoint(end, normal, BRACE_GAP),
  );
  const braceTip = movePoint(middle, normal, BRACE_LABEL_GAP);
  return [
    brace,
    placeLabel(label, listPositionsBeside(braceTip, braceTip, normal, label), [
      ...obstacles,
      brace,
    ]),
  ];
}
