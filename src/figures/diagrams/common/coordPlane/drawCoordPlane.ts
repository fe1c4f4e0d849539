import { createRange } from '../../../../math/integers';
import { math } from '../../../../math/notation';
import type { Language } from '../../../../types/language';
import {
  drawArrow,
  drawDot,
  drawLabel,
  drawLine,
  drawPolygon,
  drawValueLabel,
  fillPolygon,
} from '../../../draw';
import {
  findFreePosition,
  listPositionsAround,
  listPositionsBeside,
  offsetLabel,
  placeLabel,
} from '../../../placeLabel';
import {
  createScene,
  type Label,
  type Scene,
  type SceneElement,
  type Stroke,
} from '../../../scene';
import { measureDirection, type Point } from '../../../vectors';
import {
  countCells,
  toScenePoint,
  type Axis,
  type CoordPlaneDiagram,
  type PlanePath,
} from './coordPlaneDiagram';
import { traceCurve } from './curves';

const AXIS_OVERHANG = 18;
const SCALE_STYLE = { color: 'dim', fontSize: 13 } as const;

function listGridValues({ minimum, maximum, step = 1 }: Axis): number[] {
  return createRange(minimum, maximum, step);
}

function listScaleValues(axis: Axis): number[] {
  const hasWideLabels = axis.minimum < 0 || axis.maximum > 10;
  const skipsAlternateLabels = countCells(axis) > (hasWideLabels ? 7 : 10);
  const interval = (axis.step ?? 1) * (skipsAlternateLabels ? 2 : 1);
  return listGridValues(axis).filter(
    value => value !== 0 && value % interval === 0,
  );
}

function drawGrid(diagram: CoordPlaneDiagram): Stroke[] {
  const { xAxis, yAxis } = diagram;
  const lines: Point[][] = [
    ...listGridValues(xAxis).map<Point[]>(x => [
      [x, yAxis.minimum],
      [x, yAxis.maximum],
    ]),
    ...listGridValues(yAxis).map<Point[]>(y => [
      [xAxis.minimum, y],
      [xAxis.maximum, y],
    ]),
  ];
  return lines.map(line =>
    drawLine(
      line.map(point => toScenePoint(diagram, point)),
      { weight: 'grid' },
    ),
  );
}

function drawPath(path: PlanePath, vertices: Point[]): SceneElement[] {
  const style = { ...path, color: path.color ?? 'sky' };
  if (path.hasArrow) {
    return drawArrow(vertices, style);
  }
  const outline = path.isClosed
    ? drawPolygon(vertices, style)
    : drawLine(vertices, style);
  return path.fill
    ? [fillPolygon(vertices, path.fill, 'tint'), outline]
    : [outline];
}

/** A scale number moves to the other side of its axis, or is omitted, where a graph covers it. */
function drawScale(
  diagram: CoordPlaneDiagram,
  language: Language,
  obstacles: readonly SceneElement[],
): Label[] {
  const entries = [
    { content: 'O', at: [0, 0] as const, sides: [135, 45, 225] },
    ...listScaleValues(diagram.xAxis).map(x => ({
      content: x,
      at: [x, 0] as const,
      sides: [90, 270],
    })),
    ...listScaleValues(diagram.yAxis).map(y => ({
      content: y,
      at: [0, y] as const,
      sides: [180, 0],
    })),
  ];
  const labels: Label[] = [];
  for (const { content, at, sides } of diagram.isSketch
    ? entries.slice(0, 1)
    : entries) {
    const label = drawLabel(content, [0, 0], language, SCALE_STYLE);
    const positions = sides.flatMap(side =>
      [3, 7].map(gap =>
        offsetLabel(toScenePoint(diagram, at), side, label, gap),
      ),
    );
    const center = findFreePosition(label, positions, obstacles);
    if (center && findFreePosition(label, [center], labels)) {
      labels.push({ ...label, center });
    }
  }
  return labels;
}

export function drawCoordPlane(
  diagram: CoordPlaneDiagram,
  language: Language,
): Scene {
  const { xAxis, yAxis, points = [], curves = [], paths = [] } = diagram;
  const projectPoint = (point: Point) => toScenePoint(diagram, point);
  const xAxisEnd: Point = [
    projectPoint([xAxis.maximum, 0])[0] + AXIS_OVERHANG,
    0,
  ];
  const yAxisEnd: Point = [
    0,
    projectPoint([0, yAxis.maximum])[1] - AXIS_OVERHANG,
  ];
  const curveParts = curves.map(curve =>
    traceCurve(diagram, curve).map(part => part.map(projectPoint)),
  );
  const elements: SceneElement[] = [
    ...drawArrow([projectPoint([xAxis.minimum, 0]), xAxisEnd], {
      weight: 'thin',
    }),
    ...drawArrow([projectPoint([0, yAxis.minimum]), yAxisEnd], {
      weight: 'thin',
    }),
    ...curves.flatMap((curve, index) =>
      curveParts[index].map(part =>
        drawLine(part, { ...curve, color: curve.color ?? 'sky' }),
      ),
    ),
    ...paths.flatMap(path => drawPath(path, path.vertices.map(projectPoint))),
    ...points.map(({ at, color = 'coral' }) =>
      drawDot(projectPoint(at), color, 4),
    ),
  ];

  for (const { at, label: content, color = 'coral' } of points) {
    if (content !== undefined) {
      const label = drawValueLabel(content, [0, 0], language, { color });
      const outward = measureDirection(
        [0, 0],
        [Math.sign(at[0]) || 1, -Math.sign(at[1]) || -1],
      );
      elements.push(
        placeLabel(
          label,
          listPositionsAround(projectPoint(at), outward, label),
          elements,
        ),
      );
    }
  }
  for (const { vertices, label: content, color = 'sky' } of paths) {
    if (content !== undefined) {
      const label = drawValueLabel(content, [0, 0], language, { color });
      const [start, end] = vertices.map(projectPoint);
      const normal = measureDirection(start, end) + 90;
      elements.push(
        placeLabel(
          label,
          listPositionsBeside(start, end, normal, label),
          elements,
        ),
      );
    }
  }
  const xTitle = drawLabel(
    xAxis.title ?? math`x`,
    [xAxisEnd[0], 28],
    language,
    { align: 'right' },
  );
  const isLongTitle = xTitle.width > 2 * AXIS_OVERHANG;
  elements.push(
    isLongTitle
      ? xTitle
      : placeLabel(xTitle, listPositionsAround(xAxisEnd, 0, xTitle), elements),
  );
  const yTitle = drawLabel(yAxis.title ?? math`y`, [0, 0], language);
  elements.push(
    placeLabel(yTitle, listPositionsAround(yAxisEnd, 0, yTitle), elements),
  );
  elements.push(...drawScale(diagram, language, elements));
  curves.forEach(({ label: content, color = 'sky' }, index) => {
    if (content !== undefined) {
      const label = drawLabel(content, [0, 0], language, { color });
      const anchors = curveParts[index]
        .flat()
        .reverse()
        .filter((_, sampleIndex) => sampleIndex % 8 === 1);
      elements.push(
        placeLabel(
          label,
          anchors.flatMap(anchor => listPositionsAround(anchor, 180, label)),
          elements,
        ),
      );
    }
  });
  return createScene([
    ...(diagram.isSketch ? [] : drawGrid(diagram)),
    ...elements,
  ]);
}
