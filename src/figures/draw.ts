import type { ChalkColor, IconName } from '../types/chalk';
import type { Language } from '../types/language';
import { measureRuns } from '../wording/measureRuns';
import { toSentence, type Sentence } from '../wording/text';
import { typesetLine } from '../wording/typeset';
import type {
  Fill,
  Glyph,
  Label,
  LabelContent,
  SceneElement,
  Stroke,
} from './scene';
import {
  addPoints,
  interpolatePoints,
  listArcPoints,
  measureDirection,
  measureDistance,
  movePoint,
  type Point,
} from './vectors';

export type StrokeStyle = Partial<
  Pick<Stroke, 'color' | 'weight' | 'isDashed'>
>;

export interface LabelStyle extends Partial<
  Pick<Label, 'color' | 'fontSize' | 'isCrossedOut'>
> {
  /** Which part of the label sits on the anchor. */
  align?: 'left' | 'center' | 'right';
}

const LABEL_FONT_SIZE = 15;
const ARROWHEAD_LENGTH = 8;
const BRACE_DEPTH = 9;
const ALIGNMENT_OFFSETS = { left: 0.5, center: 0, right: -0.5 };

export function drawLine(
  points: readonly Point[],
  { color = 'chalk', weight = 'normal', isDashed }: StrokeStyle = {},
): Stroke {
  return { kind: 'stroke', points, color, weight, isDashed };
}

export function drawPolygon(
  points: readonly Point[],
  style?: StrokeStyle,
): Stroke {
  return drawLine([...points, points[0]], style);
}

export function drawCircle(
  center: Point,
  radius: number,
  style?: StrokeStyle,
): Stroke {
  return drawLine(listArcPoints(center, radius), style);
}

export function fillPolygon(
  points: readonly Point[],
  color: ChalkColor,
  style: Fill['style'] = 'hatch',
): Fill {
  return { kind: 'fill', rings: [points], color, style };
}

export function drawDot(
  center: Point,
  color: ChalkColor = 'chalk',
  radius = 3.5,
): Fill {
  const points = listArcPoints(center, radius).filter(
    (_, index) => radius > 8 || index % 3 === 0,
  );
  return fillPolygon(points, color, 'solid');
}

export function drawArrowhead(
  tip: Point,
  direction: number,
  style?: StrokeStyle,
): Stroke {
  return drawLine(
    [
      movePoint(tip, direction + 152, ARROWHEAD_LENGTH),
      tip,
      movePoint(tip, direction - 152, ARROWHEAD_LENGTH),
    ],
    { ...style, isDashed: false },
  );
}

export function drawArrow(
  points: readonly Point[],
  style?: StrokeStyle,
): Stroke[] {
  const [beforeTip, tip] = points.slice(-2);
  return [
    drawLine(points, style),
    drawArrowhead(tip, measureDirection(beforeTip, tip), style),
  ];
}

/** A curly brace that points up when drawn left to right, and down when drawn right to left. */
export function drawBrace(
  start: Point,
  end: Point,
  color: ChalkColor = 'dim',
): Stroke {
  const normal = measureDirection(start, end) - 90;
  const cornerFraction = Math.min(0.2, 5 / measureDistance(start, end));
  const profile = [
    [0, 0],
    [cornerFraction, 0.5],
    [0.5 - cornerFraction, 0.5],
    [0.5, 1],
    [0.5 + cornerFraction, 0.5],
    [1 - cornerFraction, 0.5],
    [1, 0],
  ];
  return drawLine(
    profile.map(([ratio, depth]) =>
      movePoint(
        interpolatePoints(start, end, ratio),
        normal,
        depth * BRACE_DEPTH,
      ),
    ),
    { color, weight: 'thin' },
  );
}

export function drawGlyph(
  icon: IconName,
  center: Point,
  size: number,
  {
    color = 'yellow',
    ...style
  }: Partial<
    Pick<Glyph, 'color' | 'rotation' | 'isMirrored' | 'countGroup'>
  > = {},
): Glyph {
  return { kind: 'glyph', icon, center, size, color, ...style };
}

export function toLabelSentence(content: LabelContent): Sentence {
  return typeof content === 'string'
    ? { en: content, zh: content }
    : toSentence(content);
}

export function drawLabel(
  content: LabelContent,
  [x, y]: Point,
  language: Language,
  {
    color = 'chalk',
    fontSize = LABEL_FONT_SIZE,
    align = 'center',
    isCrossedOut,
  }: LabelStyle = {},
): Label {
  const runs = typesetLine(toLabelSentence(content)[language], language, {
    usesUnitSymbols: true,
  });
  const size = measureRuns(runs, fontSize);
  const center: Point = [x + size.width * ALIGNMENT_OFFSETS[align], y];
  return {
    kind: 'label',
    center,
    runs,
    fontSize,
    color,
    isCrossedOut,
    ...size,
  };
}

/** Yellow when the label asks for an unknown, and `color` otherwise. */
export function drawValueLabel(
  content: LabelContent,
  anchor: Point,
  language: Language,
  style?: LabelStyle,
): Label {
  const label = drawLabel(content, anchor, language, style);
  const isUnknown = label.runs.some(
    run =>
      run.kind === 'box' || (run.kind === 'text' && /[?？]/.test(run.text)),
  );
  return isUnknown ? { ...label, color: 'yellow' } : label;
}

export function translateElements(
  elements: readonly SceneElement[],
  offset: Point,
): SceneElement[] {
  const translatePoint = (point: Point) => addPoints(point, offset);
  return elements.map(element => {
    switch (element.kind) {
      case 'stroke':
        return { ...element, points: element.points.map(translatePoint) };
      case 'fill':
        return {
          ...element,
          rings: element.rings.map(ring => ring.map(translatePoint)),
        };
      default:
        return { ...element, center: translatePoint(element.center) };
    }
  });
}
