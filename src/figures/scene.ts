import type { Value } from '../math/expression';
import type { ChalkColor, IconName } from '../types/chalk';
import type { Language } from '../types/language';
import type { Size } from '../wording/measureRuns';
import type { Sentence } from '../wording/text';
import type { Run } from '../wording/typeset';
import { expandRect, findBounds, type Point, type Rect } from './vectors';

export interface Stroke {
  kind: 'stroke';
  points: readonly Point[];
  color: ChalkColor;
  /** A `grid` stroke is a faint guide that labels may cover. */
  weight: 'grid' | 'thin' | 'normal' | 'bold';
  isDashed?: boolean;
}

export interface Fill {
  kind: 'fill';
  /** The outline, then any holes. */
  rings: readonly (readonly Point[])[];
  color: ChalkColor;
  style: 'hatch' | 'tint' | 'solid';
}

export interface Label extends Size {
  kind: 'label';
  center: Point;
  runs: Run[];
  fontSize: number;
  color: ChalkColor;
  /** Marks a label that a stroke crosses on purpose, as a regrouped digit. */
  isCrossedOut?: boolean;
}

export interface Glyph {
  kind: 'glyph';
  center: Point;
  icon: IconName;
  size: number;
  color: ChalkColor;
  rotation?: number;
  isMirrored?: boolean;
  /** Glyphs with the same value are counted aloud together when tapped. */
  countGroup?: number;
}

export type SceneElement = Stroke | Fill | Label | Glyph;

/** A flat picture in points at phone size, with y pointing down. */
export interface Scene {
  bounds: Rect;
  elements: SceneElement[];
}

export type LabelContent = string | Value | Sentence;

export interface DiagramRenderer<Spec> {
  draw: (spec: Spec, language: Language) => Scene;
  /** Enough to answer the question without the picture, and never the answer itself. */
  describe: (spec: Spec) => Sentence;
}

const SCENE_MARGIN = 4;

function createCenteredRect(
  [x, y]: Point,
  width: number,
  height: number,
): Rect {
  return {
    left: x - width / 2,
    top: y - height / 2,
    right: x + width / 2,
    bottom: y + height / 2,
  };
}

export function getElementBounds(element: SceneElement): Rect {
  switch (element.kind) {
    case 'stroke':
      return findBounds(element.points);
    case 'fill':
      return findBounds(element.rings.flat());
    case 'label':
      return createCenteredRect(element.center, element.width, element.height);
    case 'glyph':
      return createCenteredRect(element.center, element.size, element.size);
  }
}

/** The bounds enclose every element, and `frame` too where pictures must line up with each other. */
export function createScene(elements: SceneElement[], frame?: Rect): Scene {
  const rects = [...elements.map(getElementBounds), ...(frame ? [frame] : [])];
  const corners = rects.flatMap<Point>(({ left, top, right, bottom }) => [
    [left, top],
    [right, bottom],
  ]);
  return { bounds: expandRect(findBounds(corners), SCENE_MARGIN), elements };
}

export function getSceneSize({ bounds }: Scene): Size {
  return {
    width: bounds.right - bounds.left,
    height: bounds.bottom - bounds.top,
  };
}

/** Converts a scene point to a position within the view that paints the scene at `scale`. */
export function toViewPoint(
  { bounds }: Scene,
  scale: number,
  [x, y]: Point,
): Point {
  return [(x - bounds.left) * scale, (y - bounds.top) * scale];
}

export function fromViewPoint(
  { bounds }: Scene,
  scale: number,
  [x, y]: Point,
): Point {
  return [x / scale + bounds.left, y / scale + bounds.top];
}
