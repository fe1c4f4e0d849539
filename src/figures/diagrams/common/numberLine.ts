import type { Value } from '../../../math/expression';
import { clampNumber, createRange } from '../../../math/integers';
import { exact } from '../../../math/notation';
import { toFloat } from '../../../math/rational';
import { toDecimal, toExpression, toRational } from '../../../math/values';
import type { ChalkColor } from '../../../types/chalk';
import type { Language } from '../../../types/language';
import {
  joinAsList,
  joinSentences,
  text,
  type Sentence,
} from '../../../wording/text';
import {
  drawArrow,
  drawCircle,
  drawDot,
  drawLine,
  drawValueLabel,
  toLabelSentence,
} from '../../draw';
import { offsetLabel, placeLabel } from '../../placeLabel';
import {
  createScene,
  type LabelContent,
  type Scene,
  type SceneElement,
} from '../../scene';
import type { Point } from '../../vectors';

export interface NumberLineMark {
  at: Value;
  /** Written above the dot. */
  label?: LabelContent;
  isOpen?: boolean;
  color?: ChalkColor;
  /** Draws a solution ray from the dot. */
  ray?: 'left' | 'right';
}

export interface NumberLineJump {
  from: Value;
  to: Value;
  label?: LabelContent;
  color?: ChalkColor;
}

export interface NumberLineDiagram {
  type: 'numberLine';
  minimum: Value;
  maximum: Value;
  /** The distance between ticks; 1 by default. A decimal step gives decimal labels. */
  step?: Value;
  /** Labels every nth tick; 1 by default. */
  labelInterval?: number;
  /** Replaces the regular labels under the line. */
  labels?: { at: Value; label: LabelContent }[];
  marks?: NumberLineMark[];
  jumps?: NumberLineJump[];
}

const LINE_WIDTH = 264;
const JUMP_SEGMENT_COUNT = 12;
const RAY_HEIGHT = 18;

/** The position of `value` in ticks from the left end. */
function countSteps(
  { minimum, step = 1 }: NumberLineDiagram,
  value: Value,
): number {
  return toFloat(
    exact`(${toRational(value)} - ${toRational(minimum)}) ÷ ${toRational(step)}`,
  );
}

function listTickLabels(
  diagram: NumberLineDiagram,
): { at: Value; label: LabelContent }[] {
  const { minimum, maximum, step = 1, labelInterval = 1, labels } = diagram;
  return (
    labels ??
    createRange(0, countSteps(diagram, maximum), labelInterval).map(index => {
      const value = exact`${minimum} + ${index} × ${step}`;
      return {
        at: value,
        label: toExpression(step).kind === 'number' ? toDecimal(value) : value,
      };
    })
  );
}

function listJumpPoints(startX: number, endX: number, lift: number): Point[] {
  const height = clampNumber(Math.abs(endX - startX) * 0.35, 13, 30) + lift;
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
  const stops = [
    -12,
    ...openXs
      .sort((left, right) => left - right)
      .flatMap(x => [x - 5.5, x + 5.5]),
    LINE_WIDTH + 18,
  ];
  return createRange(0, stops.length - 2, 2).flatMap(index => {
    const part: Point[] = [
      [stops[index], 0],
      [stops[index + 1], 0],
    ];
    return index === stops.length - 2 ? drawArrow(part) : [drawLine(part)];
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
      const reach = tickLabels.some(({ center }) => center[0] === x) ? 7 : 4;
      return drawLine(
        [
          [x, -reach],
          [x, reach],
        ],
        { weight: 'thin' },
      );
    });
  const arcs = jumps.map(({ from, to }) => {
    // A jump against the first jump's direction is lifted clear of it.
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

function describePosition(diagram: NumberLineDiagram, value: Value): Sentence {
  const stepCount = countSteps(diagram, value);
  const wholeSteps = Math.floor(stepCount);
  if (stepCount === 0) {
    return { en: 'the left end', zh: '最左端' };
  }
  const isBetweenTicks = wholeSteps !== stepCount;
  return {
    en: text`${isBetweenTicks ? 'a little over ' : ''}${wholeSteps} ${wholeSteps === 1 ? 'step' : 'steps'} from the left end`,
    zh: text`左起${wholeSteps}格${isBetweenTicks ? '多' : ''}处`,
  };
}

function describeMark(
  diagram: NumberLineDiagram,
  { at, label, isOpen, ray }: NumberLineMark,
): Sentence {
  const position = describePosition(diagram, at);
  const name = label === undefined ? undefined : toLabelSentence(label);
  return {
    en: text`${isOpen ? 'An open' : 'A solid'} dot${name ? text` labeled ${name.en}` : ''} is at ${position.en}${ray ? `, with an arrow going ${ray}` : ''}.`,
    zh: text`${position.zh}有一个${isOpen ? '空心圆圈' : '实心圆点'}${name ? text`，标着${name.zh}` : ''}${ray ? `，箭头向${ray === 'left' ? '左' : '右'}` : ''}。`,
  };
}

function describeJump(
  diagram: NumberLineDiagram,
  { from, to, label }: NumberLineJump,
): Sentence {
  const isRightward = countSteps(diagram, to) > countSteps(diagram, from);
  const name = label === undefined ? undefined : toLabelSentence(label);
  return {
    en: text`A jump${name ? text` labeled ${name.en}` : ''} goes ${isRightward ? 'right' : 'left'}.`,
    zh: text`一个箭头向${isRightward ? '右' : '左'}跳${name ? text`，标着${name.zh}` : ''}。`,
  };
}

export function describeNumberLine(diagram: NumberLineDiagram): Sentence {
  const { marks = [], jumps = [] } = diagram;
  const tickCount = Math.floor(countSteps(diagram, diagram.maximum));
  const labels = joinAsList(
    listTickLabels(diagram).map(({ label }) => toLabelSentence(label)),
  );
  return joinSentences([
    {
      en: text`A number line of ${tickCount} equal steps is labeled ${labels.en}.`,
      zh: text`一条直线平均分成${tickCount}格，依次标着${labels.zh}。`,
    },
    ...marks.map(mark => describeMark(diagram, mark)),
    ...jumps.map(jump => describeJump(diagram, jump)),
  ]);
}
