import type { Value } from '../../../../math/expression';
import { clampNumber, createRange } from '../../../../math/integers';
import type { ChalkColor } from '../../../../types/chalk';
import type { Language } from '../../../../types/language';
import {
  drawArrow,
  drawCircle,
  drawDot,
  drawLine,
  drawValueLabel,
} from '../../../draw';
import { offsetLabel, placeLabel } from '../../../placeLabel';
import {
  createScene,
  type LabelContent,
  type Scene,
  type SceneElement,
} from '../../../scene';
import type { Point } from '../../../vectors';
import {
  countSteps,
  listTickLabels,
  type NumberLineDiagram,
  type NumberLineMark,
} from './numberLineDiagram';

const LINE_WIDTH = 264;
const JUMP_SEGMENT_COUNT = 12;
const RAY_HEIGHT = 18;

function listJumpPoints(
  startX: number,
  endX: number,
  heightOffset: number,
): Point[] {
  const height =
    clampNumber(Math.abs(endX - startX) * 0.35, 13, 30) + heightOffset;
  return createRange(0, JUMP_SEGMENT_COUNT).map(index => {
    const ratio = index / JUMP_SEGMENT_COUNT;
    return [
      startX + (endX - startX) * ratio,
      -7 - 4 * height * ratio * (1 - ratio),
    ];
  });
}

function drawMark(
  { isOpen, ray, color = 'yellow' }: NumberLineMark,
  x: number,
  index: number,
): SceneElement[] {
  const dot = isOpen
    ? drawCircle([x, 0], 5.5, { color })
    : drawDot([x, 0], color, 5);
  if (!ray) {
    return [dot];
  }
  const y = -RAY_HEIGHT - index * 10;
  const rayPoints: Point[] = [
    [x, -5.5],
    [x, y],
    [ray === 'left' ? -10 : LINE_WIDTH + 14, y],
  ];
  return [dot, ...drawArrow(rayPoints, { color })];
}

/** The axis leaves a gap inside each open dot, so that the dot reads as hollow. */
function drawAxis(openXs: number[]): SceneElement[] {
  const endpointXs = [
    -12,
    ...openXs
      .sort((left, right) => left - right)
      .flatMap(x => [x - 5.5, x + 5.5]),
    LINE_WIDTH + 18,
  ];
  return createRange(0, endpointXs.length - 2, 2).flatMap(index => {
    const part: Point[] = [
      [endpointXs[index], 0],
      [endpointXs[index + 1], 0],
    ];
    return index === endpointXs.length - 2 ? drawArrow(part) : [drawLine(part)];
  });
}

export function drawNumberLine(
  diagram: NumberLineDiagram,
  language: Language,
): Scene {
  const { marks = [], jumps = [] } = diagram;
  const tickCount = countSteps(diagram, diagram.maximum);
  const locateValue = (value: Value) =>
    (countSteps(diagram, value) / tickCount) * LINE_WIDTH;
  const openXs = marks
    .filter(({ isOpen }) => isOpen)
    .map(({ at }) => locateValue(at));
  const tickLabels = listTickLabels(diagram).map(({ at, label }) => {
    const drawn = drawValueLabel(label, [0, 0], language);
    return {
      ...drawn,
      center: [locateValue(at), 13 + drawn.height / 2] as const,
    };
  });
  const ticks = createRange(0, tickCount)
    .map(index => (index / tickCount) * LINE_WIDTH)
    .filter(x => !openXs.includes(x))
    .map(x => {
      const halfLength = tickLabels.some(({ center }) => center[0] === x)
        ? 7
        : 4;
      return drawLine(
        [
          [x, -halfLength],
          [x, halfLength],
        ],
        { weight: 'thin' },
      );
    });
  const arcs = jumps.map(({ from, to }) => {
    // A jump against the first jump's direction is drawn above it.
    const isReversed =
      locateValue(to) > locateValue(from) !==
      locateValue(jumps[0].to) > locateValue(jumps[0].from);
    return listJumpPoints(
      locateValue(from),
      locateValue(to),
      isReversed ? 40 : 0,
    );
  });
  const elements = [
    ...drawAxis(openXs),
    ...ticks,
    ...tickLabels,
    ...marks.flatMap((mark, index) =>
      drawMark(mark, locateValue(mark.at), index),
    ),
    ...jumps.flatMap(({ color = 'sky' }, index) =>
      drawArrow(arcs[index], { color }),
    ),
  ];

  function addLabelAbove(
    content: LabelContent | undefined,
    anchor: Point,
    color: ChalkColor,
  ) {
    if (content !== undefined) {
      const label = drawValueLabel(content, anchor, language, { color });
      const positions = createRange(4, 84, 8).map(gap =>
        offsetLabel(anchor, -90, label, gap),
      );
      elements.push(placeLabel(label, positions, elements));
    }
  }
  jumps.forEach(({ label, color = 'sky' }, index) =>
    addLabelAbove(label, arcs[index][JUMP_SEGMENT_COUNT / 2], color),
  );
  marks.forEach(({ label, at, color = 'yellow' }) =>
    addLabelAbove(label, [locateValue(at), -7], color),
  );
  return createScene(elements);
}
