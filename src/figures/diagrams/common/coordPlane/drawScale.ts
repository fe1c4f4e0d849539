import type { Language } from '../../../../types/language';
import { drawLabel } from '../../../draw';
import { findFreePosition, offsetLabel } from '../../../placeLabel';
import type { Label, SceneElement } from '../../../scene';
import { movePoint, ORIGIN, type Point } from '../../../vectors';
import {
  countCells,
  getCellSize,
  listGridValues,
  toScenePoint,
  type Axis,
  type CoordPlaneDiagram,
} from './coordPlaneDiagram';

interface Tick {
  axis: 'x' | 'y';
  /** Centered on the tick until it is placed. */
  label: Label;
}

const SCALE_STYLE = { color: 'dim', fontSize: 13 } as const;
/** Directions from a point to its label, in order of preference. */
const LABEL_SIDES = { origin: [135, 45, 225, 315], x: [90, 270], y: [180, 0] };
const LABEL_GAPS = [3, 7];
const MIN_SHIFT = 4;
/** The space between a fully shifted number and its own grid line. */
const GRID_LINE_GAP = 2;

function listScaleValues(axis: Axis): number[] {
  const hasWideLabels = axis.minimum < 0 || axis.maximum > 10;
  const skipsAlternateLabels = countCells(axis) > (hasWideLabels ? 7 : 10);
  const interval = (axis.step ?? 1) * (skipsAlternateLabels ? 2 : 1);
  return listGridValues(axis).filter(
    value => value !== 0 && value % interval === 0,
  );
}

function listTicks(diagram: CoordPlaneDiagram, language: Language): Tick[] {
  const createTick = (axis: Tick['axis'], value: number, point: Point) => ({
    axis,
    label: drawLabel(
      value,
      toScenePoint(diagram, point),
      language,
      SCALE_STYLE,
    ),
  });
  return [
    ...listScaleValues(diagram.xAxis).map(x => createTick('x', x, [x, 0])),
    ...listScaleValues(diagram.yAxis).map(y => createTick('y', y, [0, y])),
  ];
}

function listSidePositions(label: Label, sides: readonly number[]): Point[] {
  return sides.flatMap(side =>
    LABEL_GAPS.map(gap => offsetLabel(label.center, side, label, gap)),
  );
}

/** Shifts along the axis by less than half of `cellSize`, so a number stays nearest to its own grid line. */
function listShiftedPositions(
  { axis, label }: Tick,
  cellSize: number,
): Point[] {
  const [direction, extent] =
    axis === 'x' ? [0, label.width] : [90, label.height];
  return [MIN_SHIFT, extent / 2 + GRID_LINE_GAP]
    .filter(shift => shift < cellSize / 2)
    .flatMap(shift =>
      listSidePositions(label, LABEL_SIDES[axis]).flatMap(position => [
        movePoint(position, direction, -shift),
        movePoint(position, direction, shift),
      ]),
    );
}

/** A position outside every shaded area if there is one, else any free position. */
function findOriginPosition(
  label: Label,
  obstacles: readonly SceneElement[],
): Point | undefined {
  const positions = listSidePositions(label, LABEL_SIDES.origin);
  const solidObstacles = obstacles.map<SceneElement>(element =>
    element.kind === 'fill' ? { ...element, style: 'solid' } : element,
  );
  return (
    findFreePosition(label, positions, solidObstacles) ??
    findFreePosition(label, positions, obstacles)
  );
}

/** A number that a graph covers moves across its axis, then along it, and is omitted if neither is free. */
export function drawScale(
  diagram: CoordPlaneDiagram,
  language: Language,
  obstacles: readonly SceneElement[],
): Label[] {
  const originLabel = drawLabel('O', ORIGIN, language, SCALE_STYLE);
  const originCenter = findOriginPosition(originLabel, obstacles);
  const labels = originCenter ? [{ ...originLabel, center: originCenter }] : [];
  if (diagram.isSketch) {
    return labels;
  }

  const coveredTicks: Tick[] = [];
  for (const tick of listTicks(diagram, language)) {
    const positions = listSidePositions(tick.label, LABEL_SIDES[tick.axis]);
    const center = findFreePosition(tick.label, positions, obstacles);
    if (!center) {
      coveredTicks.push(tick);
    } else if (findFreePosition(tick.label, [center], labels)) {
      labels.push({ ...tick.label, center });
    }
  }
  // Shifted numbers are placed last, so that they never displace a centered one.
  for (const tick of coveredTicks) {
    const positions = listShiftedPositions(tick, getCellSize(diagram));
    const center = findFreePosition(tick.label, positions, [
      ...obstacles,
      ...labels,
    ]);
    if (center) {
      labels.push({ ...tick.label, center });
    }
  }
  return labels;
}
