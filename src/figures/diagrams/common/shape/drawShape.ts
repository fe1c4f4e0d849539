import { listNodes, type Value } from '../../../../math/expression';
import { wrapNumber } from '../../../../math/integers';
import { toExpression } from '../../../../math/values';
import type { Language } from '../../../../types/language';
import { splitPointNames } from '../../../constructions';
import {
  drawDot,
  drawLabel,
  drawLine,
  drawPolygon,
  drawValueLabel,
  fillPolygon,
} from '../../../draw';
import { listPositionsAround, placeLabel } from '../../../placeLabel';
import {
  createScene,
  type Label,
  type Scene,
  type SceneElement,
} from '../../../scene';
import {
  findBounds,
  findCentroid,
  listArcPoints,
  measureDirection,
  measureDistance,
  rotatePoint,
  type Point,
} from '../../../vectors';
import {
  createWedge,
  drawAngleMark,
  findArcOffset,
  placeAngleLabel,
} from './angleMarks';
import { findLabelDirection } from './labelDirection';
import { drawSegmentMarks, placeSegmentLabel } from './segmentMarks';
import {
  isLettered,
  type ShapeCircle,
  type ShapeDiagram,
  type ShapeSegment,
} from './shapeDiagram';

type Projection = (point: Point) => Point;

const DEFAULT_SIZE = [230, 140] as const;

function listCirclePoints(
  { points }: ShapeDiagram,
  { center, radius, arc }: ShapeCircle,
): Point[] {
  return listArcPoints(points[center], radius, arc?.[0], arc?.[1]);
}

/** Maps the figure's own coordinates to scene coordinates, keeping its proportions. */
function createProjection(diagram: ShapeDiagram): Projection {
  const {
    points,
    circles = [],
    rotation = 0,
    isMirrored,
    size: [width, height] = DEFAULT_SIZE,
  } = diagram;
  const orientPoint: Projection = ([x, y]) =>
    rotatePoint([isMirrored ? -x : x, -y], -rotation);
  const { left, top, right, bottom } = findBounds(
    [
      ...Object.values(points),
      ...circles.flatMap(circle => listCirclePoints(diagram, circle)),
    ].map(orientPoint),
  );
  const scale = Math.min(width / (right - left), height / (bottom - top));
  return point => {
    const [x, y] = orientPoint(point);
    return [x * scale, y * scale];
  };
}

function locatePoints(
  { points }: ShapeDiagram,
  names: string,
  projectPoint: Projection,
): Point[] {
  return splitPointNames(names).map(name => projectPoint(points[name]));
}

/** A segment that only labels or marks a polygon's side is not drawn a second time. */
function isPlainPolygonSide(
  { polygons = [] }: ShapeDiagram,
  { ends, color, weight }: ShapeSegment,
): boolean {
  const [start, end] = splitPointNames(ends);
  const isSide = polygons.some(({ vertices }) => {
    const names = splitPointNames(vertices);
    const indexGap = wrapNumber(
      names.indexOf(start) - names.indexOf(end),
      names.length,
    );
    return (
      names.includes(start) &&
      names.includes(end) &&
      (indexGap === 1 || indexGap === names.length - 1)
    );
  });
  return isSide && !color && !weight;
}

/** The point that labels face away from: the center of their own polygon where polygons share at most one vertex. */
function findLabelOrigin(
  diagram: ShapeDiagram,
  names: string,
  projectPoint: Projection,
): Point {
  const groups = (diagram.polygons ?? []).map(({ vertices }) =>
    splitPointNames(vertices),
  );
  const areSeparate =
    groups.length > 1 &&
    new Set(groups.flat()).size >= groups.flat().length - 1;
  const ownGroups = groups.filter(group =>
    splitPointNames(names).every(name => group.includes(name)),
  );
  const pointNames =
    areSeparate && ownGroups.length === 1
      ? ownGroups[0]
      : Object.keys(diagram.points);
  return findCentroid(
    pointNames.map(name => projectPoint(diagram.points[name])),
  );
}

function drawOutlines(
  diagram: ShapeDiagram,
  projectPoint: Projection,
): SceneElement[] {
  const {
    points,
    polygons = [],
    segments = [],
    circles = [],
    regions = [],
    dots = '',
  } = diagram;
  return [
    ...regions.map<SceneElement>(({ rings, color }) => ({
      kind: 'fill',
      rings: rings.map(ring => ring.map(projectPoint)),
      color,
      style: 'hatch',
    })),
    ...circles.flatMap(circle => {
      const outline = listCirclePoints(diagram, circle).map(projectPoint);
      const area = circle.arc
        ? [projectPoint(points[circle.center]), ...outline]
        : outline;
      return [
        drawLine(outline, circle),
        ...(circle.fill ? [fillPolygon(area, circle.fill)] : []),
      ];
    }),
    ...polygons.flatMap(polygon => {
      const vertices = locatePoints(diagram, polygon.vertices, projectPoint);
      return [
        drawPolygon(vertices, polygon),
        ...(polygon.fill ? [fillPolygon(vertices, polygon.fill)] : []),
      ];
    }),
    ...segments.flatMap(segment => {
      const ends = locatePoints(diagram, segment.ends, projectPoint);
      const marks = drawSegmentMarks(ends, segment);
      return isPlainPolygonSide(diagram, segment)
        ? marks
        : [drawLine(ends, segment), ...marks];
    }),
    ...locatePoints(diagram, dots, projectPoint).map(point =>
      drawDot(point, 'chalk', 3),
    ),
  ];
}

function drawMeasureLabel(value: Value, language: Language): Label {
  const hasVariable = listNodes(toExpression(value)).some(
    node => node.kind === 'variable' && node.name !== 'π',
  );
  return drawValueLabel(value, [0, 0], language, {
    color: hasVariable ? 'yellow' : 'sky',
  });
}

export function drawShape(diagram: ShapeDiagram, language: Language): Scene {
  const { points, segments = [], angles = [], notes = [] } = diagram;
  const projectPoint = createProjection(diagram);
  const markedAngles = angles.map((angle, index) => ({
    angle,
    wedge: createWedge(
      locatePoints(diagram, angle.vertices, projectPoint),
      findArcOffset(angles, index),
    ),
    label:
      angle.label === undefined
        ? undefined
        : drawMeasureLabel(angle.label, language),
  }));
  const outlines = drawOutlines(diagram, projectPoint);
  const elements = [
    ...outlines,
    ...markedAngles.flatMap(({ angle, wedge, label }) =>
      drawAngleMark(wedge, angle, angle.color ?? label?.color ?? 'mint'),
    ),
  ];

  function listPositionsNear(name: string, label: Label): Point[] {
    const point = projectPoint(points[name]);
    const center = findLabelOrigin(diagram, name, projectPoint);
    const outward =
      measureDistance(center, point) < 1 ? 90 : measureDirection(center, point);
    const direction = findLabelDirection(point, outward, outlines);
    return [point, ...listPositionsAround(point, direction, label)];
  }

  // The labels with the least freedom are placed first.
  for (const { angle, wedge, label } of markedAngles) {
    if (label) {
      elements.push(
        ...placeAngleLabel(
          wedge,
          { ...label, color: angle.color ?? label.color },
          elements,
        ),
      );
    }
  }
  for (const segment of segments) {
    if (segment.label !== undefined) {
      const ends = locatePoints(diagram, segment.ends, projectPoint);
      elements.push(
        ...placeSegmentLabel(
          ends,
          segment,
          drawMeasureLabel(segment.label, language),
          findLabelOrigin(diagram, segment.ends, projectPoint),
          elements,
        ),
      );
    }
  }
  for (const name of Object.keys(points).filter(isLettered)) {
    const label = drawLabel(name, [0, 0], language);
    elements.push(
      placeLabel(label, listPositionsNear(name, label).slice(1), elements),
    );
  }
  for (const note of notes) {
    const label = drawValueLabel(note.label, [0, 0], language, {
      color: note.color,
    });
    elements.push(
      placeLabel(label, listPositionsNear(note.at, label), elements),
    );
  }
  return createScene(elements);
}
