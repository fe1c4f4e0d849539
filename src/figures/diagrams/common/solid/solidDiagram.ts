import type { Value } from '../../../../math/expression';
import type { ChalkColor } from '../../../../types/chalk';
import type { Sentence } from '../../../../wording/text';
import type { Point } from '../../../vectors';

export type RoundSolid =
  | { shape: 'cylinder' | 'cone'; radius: number; height: number }
  | { shape: 'sphere' | 'hemisphere'; radius: number };

/** Upright, on a regular base of `sideCount` sides of length `edge`. */
export interface RegularSolid {
  shape: 'prism' | 'pyramid';
  sideCount: number;
  edge: number;
  height: number;
}

/** A right prism whose front face is a trapezoid, or a triangle when `topBase` is 0. */
export interface HorizontalPrism {
  shape: 'horizontalPrism';
  base: number;
  topBase: number;
  /** The horizontal distance from the left end of `base` to the left end of `topBase`. */
  topOffset: number;
  height: number;
  length: number;
}

export type Polyhedron =
  | { shape: 'cuboid'; length: number; width: number; height: number }
  | { shape: 'cube'; edge: number }
  | RegularSolid
  | HorizontalPrism;

export type Solid = Polyhedron | RoundSolid;

export const DIMENSIONS = [
  'radius',
  'diameter',
  'edge',
  'base',
  'topBase',
  'length',
  'width',
  'height',
  'slantHeight',
] as const;

export type Dimension = (typeof DIMENSIONS)[number];

export type SolidDiagram = Solid & {
  type: 'solid';
  labels?: Partial<Record<Dimension, Value>>;
  color?: ChalkColor;
  /** For answer options. */
  isSmall?: boolean;
  /** Replaces the default description, which names the solid. */
  description?: Sentence;
};

interface DimensionLine {
  ends: readonly [start: Point, end: Point];
  /** Not an edge of the solid, so it is drawn only when it has a label. */
  isAuxiliary?: boolean;
  /** The offset of a dimension bar that carries the label, where the solid has no room for it. */
  barOffset?: Point;
}

/** A projected solid, in the solid's own units with y pointing up. */
export interface Wireframe {
  visibleEdges: Point[][];
  hiddenEdges: Point[][];
  visibleFaces: Point[][];
  dimensionLines: Partial<Record<Dimension, DimensionLine>>;
}
