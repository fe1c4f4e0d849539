import type { Value } from '../../../../math/expression';
import type { ChalkColor } from '../../../../types/chalk';
import type { Sentence } from '../../../../wording/text';
import type { StrokeStyle } from '../../../draw';
import type { LabelContent } from '../../../scene';
import type { Point } from '../../../vectors';

export interface ShapePolygon extends StrokeStyle {
  /** Point names in order, as "ABC". */
  vertices: string;
  fill?: ChalkColor;
}

export interface ShapeSegment extends StrokeStyle {
  /** Two point names, as "AB". */
  ends: string;
  label?: Value;
  /** Segments with the same count are equal. */
  tickCount?: number;
  /** Segments with the same count are parallel; the arrows point from the first end to the second. */
  arrowCount?: number;
  /** Marks the labelled span with a brace, for a length that other points divide. */
  hasBrace?: boolean;
}

export interface ShapeAngle {
  /** Three point names with the vertex in the middle. The angle is the one of at most 180°. */
  vertices: string;
  /** A size in degrees, an unknown, or a plain number that names the angle. */
  label?: Value;
  isRight?: boolean;
  /** Angles with the same count are equal. */
  arcCount?: number;
  color?: ChalkColor;
}

export interface ShapeCircle extends StrokeStyle {
  center: string;
  radius: number;
  /** Draws only the arc between two directions, in degrees; `fill` then fills the sector. */
  arc?: readonly [start: number, end: number];
  fill?: ChalkColor;
}

/** A plane figure in the question's own units with y pointing up, scaled to fit the board. */
export interface ShapeDiagram {
  type: 'shape';
  /** Points with upper-case names are lettered in the picture. */
  points: Record<string, Point>;
  polygons?: ShapePolygon[];
  segments?: ShapeSegment[];
  angles?: ShapeAngle[];
  circles?: ShapeCircle[];
  /** Hatched areas: an outline, then any holes. */
  regions?: { rings: Point[][]; color: ChalkColor }[];
  /** Names of the points that get a dot. */
  dots?: string;
  /** Free labels, each placed on or beside a named point. */
  notes?: { at: string; label: LabelContent; color?: ChalkColor }[];
  rotation?: number;
  isMirrored?: boolean;
  /** The space that the figure fills before labels are added, in points. */
  size?: readonly [width: number, height: number];
  /** The configuration in words. Labels and marks between lettered points are appended. */
  description: Sentence;
  /** Relative positions that the picture shows and the answer depends on. Follows `description`. */
  arrangement?: Sentence;
}

export function isLettered(pointNames: string): boolean {
  return !/[a-z]/.test(pointNames);
}
