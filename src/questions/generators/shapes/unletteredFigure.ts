import type {
  ShapeAngle,
  ShapePolygon,
  ShapeSegment,
} from '../../../figures/diagrams/common/shape/shapeDiagram';
import type { StrokeStyle } from '../../../figures/draw';
import type { LabelContent } from '../../../figures/scene';
import {
  addPoints,
  wrapNumber,
  type ChalkColor,
  type Point,
  type ShapeDiagram,
} from '../../authoring';

export interface FigurePolygon extends Omit<ShapePolygon, 'vertices'> {
  outline: readonly Point[];
}

export interface FigureSegment extends Omit<ShapeSegment, 'ends'> {
  ends: readonly Point[];
}

export interface FigureAngle extends Omit<ShapeAngle, 'vertices'> {
  vertices: readonly Point[];
}

/** A `shape` diagram whose parts are given by coordinates instead of point names. */
export interface FigureParts extends Pick<
  ShapeDiagram,
  'rotation' | 'isMirrored' | 'size' | 'description'
> {
  polygons?: FigurePolygon[];
  segments?: FigureSegment[];
  angles?: FigureAngle[];
  dots?: Point[];
  notes?: { at: Point; label: LabelContent; color?: ChalkColor }[];
}

export type FigureSize = NonNullable<ShapeDiagram['size']>;

export const FIGURE_SIZES = {
  /** A question's figure above a keypad or text options. */
  question: [200, 120],
  /** A question's figure above picture options, or a worked figure. */
  compact: [170, 84],
  option: [112, 84],
  /** An option of a question that has its own figure. */
  smallOption: [104, 64],
} as const;

export const SHAPE_COLORS: readonly ChalkColor[] = [
  'sky',
  'mint',
  'coral',
  'lilac',
  'yellow',
];

export function createUnletteredFigure({
  polygons,
  segments,
  angles,
  dots,
  notes,
  ...layout
}: FigureParts): ShapeDiagram {
  const points: Record<string, Point> = {};
  const namesByPosition = new Map<string, string>();

  function registerPoint(point: Point): string {
    const positionKey = point.map(value => Math.round(value * 1e6)).join();
    const name = namesByPosition.get(positionKey) ?? `p${namesByPosition.size}`;
    namesByPosition.set(positionKey, name);
    points[name] = point;
    return name;
  }

  const registerPoints = (list: readonly Point[]) =>
    list.map(registerPoint).join('');
  return {
    type: 'shape',
    points,
    polygons: polygons?.map(({ outline, ...style }) => ({
      vertices: registerPoints(outline),
      ...style,
    })),
    segments: segments?.map(segment => ({
      ...segment,
      ends: registerPoints(segment.ends),
    })),
    angles: angles?.map(angle => ({
      ...angle,
      vertices: registerPoints(angle.vertices),
    })),
    dots: dots && registerPoints(dots),
    notes: notes?.map(note => ({ ...note, at: registerPoint(note.at) })),
    ...layout,
  };
}

export function fillOutline(
  outline: readonly Point[],
  color: ChalkColor,
): FigurePolygon {
  return { outline, color, fill: color };
}

export function translateOutline(
  outline: readonly Point[],
  offset: Point,
): Point[] {
  return outline.map(point => addPoints(point, offset));
}

/** The segments that join `path` in order, without closing it. */
export function listPathSegments(
  path: readonly Point[],
  style?: StrokeStyle,
): FigureSegment[] {
  return path
    .slice(1)
    .map((point, index) => ({ ends: [path[index], point], ...style }));
}

/** Each vertex of `outline` between its two neighbors. */
export function listCorners(outline: readonly Point[]): Point[][] {
  return outline.map((_, index) =>
    [-1, 0, 1].map(
      offset => outline[wrapNumber(index + offset, outline.length)],
    ),
  );
}
