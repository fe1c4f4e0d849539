import type { Language } from '../../../../types/language';
import {
  drawArrow,
  drawArrowhead,
  drawDot,
  drawLine,
  drawValueLabel,
  fillPolygon,
} from '../../../draw';
import { createScene, type Scene, type SceneElement } from '../../../scene';
import {
  addPoints,
  findBounds,
  interpolatePoints,
  measureDirection,
  type Point,
} from '../../../vectors';
import { createWedge, drawAngleMark } from '../shape/angleMarks';
import { placeSegmentLabel } from '../shape/segmentMarks';
import { projectPolyhedron } from './polyhedra';
import { projectRoundSolid } from './roundSolids';
import {
  DIMENSIONS,
  type Dimension,
  type SolidDiagram,
  type Wireframe,
} from './solidDiagram';

type FitSize = readonly [width: number, height: number];

const FULL_SIZE: FitSize = [190, 130];
const SMALL_SIZE: FitSize = [100, 84];
const CENTER: Point = [0, 0];

/** Maps wireframe coordinates to scene coordinates centered on the origin. */
function createProjection(
  { visibleEdges }: Wireframe,
  [width, height]: FitSize,
): (point: Point) => Point {
  const { left, top, right, bottom } = findBounds(visibleEdges.flat());
  const scale = Math.min(width / (right - left), height / (bottom - top));
  return ([x, y]) => [
    (x - (left + right) / 2) * scale,
    ((top + bottom) / 2 - y) * scale,
  ];
}

function drawAuxiliaryLine(
  dimension: Dimension,
  [start, end]: readonly Point[],
): SceneElement[] {
  const line = drawLine([start, end], {
    color: 'sky',
    weight: 'thin',
    isDashed: dimension === 'height',
  });
  if (dimension === 'height') {
    const wedge = createWedge([addPoints(start, [30, 0]), start, end]);
    return [
      line,
      ...drawAngleMark(wedge, { vertices: '', isRight: true }, 'mint'),
    ];
  }
  return [
    line,
    drawDot(
      dimension === 'radius' ? start : interpolatePoints(start, end),
      'sky',
      2.5,
    ),
  ];
}

function drawDimensionBar(
  ends: readonly Point[],
  barEnds: readonly Point[],
): SceneElement[] {
  const style = { color: 'sky', weight: 'thin' } as const;
  return [
    ...ends.map((end, index) =>
      drawLine([end, barEnds[index]], { weight: 'grid' }),
    ),
    ...drawArrow(barEnds, style),
    drawArrowhead(barEnds[0], measureDirection(barEnds[1], barEnds[0]), style),
  ];
}

/** The solid centered on the origin and scaled to fit `size`, for scenes that hold several solids. */
export function drawSolidElements(
  diagram: SolidDiagram,
  size: FitSize,
  language: Language,
): SceneElement[] {
  const { labels = {}, color } = diagram;
  const wireframe =
    'radius' in diagram
      ? projectRoundSolid(diagram)
      : projectPolyhedron(diagram);
  const projectPoint = createProjection(wireframe, size);
  const labeledLines = DIMENSIONS.flatMap(dimension => {
    const line = wireframe.dimensionLines[dimension];
    const value = labels[dimension];
    if (!line || value === undefined) {
      return [];
    }
    const labelEnds = line.ends.map(end =>
      projectPoint(addPoints(end, line.barOffset ?? [0, 0])),
    );
    return [
      {
        ...line,
        ends: line.ends.map(projectPoint),
        labelEnds,
        dimension,
        value,
      },
    ];
  });
  const elements: SceneElement[] = [
    ...wireframe.visibleFaces.map(face =>
      fillPolygon(face.map(projectPoint), color ?? 'dim', 'tint'),
    ),
    ...wireframe.hiddenEdges.map(edge =>
      drawLine(edge.map(projectPoint), {
        color: color ?? 'dim',
        weight: 'thin',
        isDashed: true,
      }),
    ),
    ...labeledLines.flatMap(({ isAuxiliary, dimension, ends }) =>
      isAuxiliary ? drawAuxiliaryLine(dimension, ends) : [],
    ),
    ...labeledLines.flatMap(({ barOffset, ends, labelEnds }) =>
      barOffset ? drawDimensionBar(ends, labelEnds) : [],
    ),
    ...wireframe.visibleEdges.map(edge =>
      drawLine(edge.map(projectPoint), { color }),
    ),
  ];
  for (const { labelEnds, value } of labeledLines) {
    const label = drawValueLabel(value, CENTER, language, { color: 'sky' });
    elements.push(
      ...placeSegmentLabel(labelEnds, { ends: '' }, label, CENTER, elements),
    );
  }
  return elements;
}

export function drawSolid(diagram: SolidDiagram, language: Language): Scene {
  return createScene(
    drawSolidElements(
      diagram,
      diagram.isSmall ? SMALL_SIZE : FULL_SIZE,
      language,
    ),
  );
}
