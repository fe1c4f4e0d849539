import { math } from '../../../math/notation';
import type { Language } from '../../../types/language';
import { joinAsList, text, type Sentence } from '../../../wording/text';
import { splitPointNames } from '../../constructions';
import {
  drawBrace,
  drawDot,
  drawLabel,
  drawLine,
  drawValueLabel,
} from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { addPoints, interpolatePoints, type Point } from '../../vectors';

/** Lettered points along one horizontal segment, with every letter below it. */
interface DividedSegmentDiagram {
  type: 'dividedSegment';
  /** By point name, from left to right, in the question's own units. */
  positions: Record<string, number>;
  /** Two point names, the left one first. The span gets a brace and a question mark. */
  unknownSpan?: string;
}

const SEGMENT_LENGTH = 270;

export function drawDividedSegment(
  { positions, unknownSpan }: DividedSegmentDiagram,
  language: Language,
): Scene {
  const names = Object.keys(positions);
  const scale =
    SEGMENT_LENGTH / (positions[names[names.length - 1]] - positions[names[0]]);
  const locatePoint = (name: string, y = 0): Point => [
    positions[name] * scale,
    y,
  ];
  const elements: SceneElement[] = [
    drawLine([locatePoint(names[0]), locatePoint(names[names.length - 1])]),
    ...names.flatMap(name => [
      drawDot(locatePoint(name), 'sky', 4),
      drawLabel(name, locatePoint(name, 20), language, { fontSize: 17 }),
    ]),
  ];
  if (unknownSpan) {
    const [start, end] = splitPointNames(unknownSpan).map(name =>
      locatePoint(name, -9),
    );
    elements.push(
      drawBrace(start, end, 'yellow'),
      drawValueLabel(
        math`?`,
        addPoints(interpolatePoints(start, end), [0, -23]),
        language,
        { fontSize: 17 },
      ),
    );
  }
  return createScene(elements);
}

export function describeDividedSegment({
  positions,
}: DividedSegmentDiagram): Sentence {
  const order = joinAsList(Object.keys(positions).map(name => math`${name}`));
  return {
    en: text`Points along a segment, in order: ${order.en}.`,
    zh: text`一条线段上依次有点${order.zh}。`,
  };
}
