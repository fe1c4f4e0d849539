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
  listPositionsAround,
  listPositionsBeside,
  placeLabel,
} from '../../../placeLabel';
import {
  createScene,
  type Scene,
  type SceneElement,
  type Stroke,
} from '../../../scene';
import { measureDirection, type Point } from '../../../vectors';
import {
  listGridValues,
  toScenePoint,
  type CoordPlaneDiagram,
  type PlanePath,
} from './coordPlaneDiagram';
import { traceCurve } from './curves';
import { drawScale } from './drawScale';

const AXIS_OVERHANG = 18;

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
