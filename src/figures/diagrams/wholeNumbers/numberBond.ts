import { createRange } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
import type { Language } from '../../../types/language';
import { text, toSentence, type Sentence } from '../../../wording/text';
import { drawCircle, drawGlyph, drawLine, drawValueLabel } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { measureDirection, movePoint, type Point } from '../../vectors';

/** A whole above its two parts, with dots beside each number. Null is the number to find. */
export interface NumberBondDiagram {
  type: 'numberBond';
  whole: number | null;
  parts: readonly (number | null)[];
}

interface BondNode {
  center: Point;
  color: ChalkColor;
  /** 1 puts the dots on the right of the circle, and -1 on its left. */
  dotDirection: 1 | -1;
}

const WHOLE_NODE: BondNode = {
  center: [0, 0],
  color: 'chalk',
  dotDirection: 1,
};
const PART_NODES: BondNode[] = [
  { center: [-36, 76], color: 'sky', dotDirection: -1 },
  { center: [36, 76], color: 'coral', dotDirection: 1 },
];
const RADIUS = 27;
const DOT_PITCH = 16;
const DOTS_PER_ROW = 5;
/** Keeps the bond centered whichever circles have dots. */
const FRAME = { left: -146, top: 0, right: 146, bottom: 0 };

function drawNode(
  value: number | null,
  { center, color, dotDirection }: BondNode,
  language: Language,
): SceneElement[] {
  const dots = createRange(0, (value ?? 0) - 1).map(index => {
    const distance = RADIUS + ((index % DOTS_PER_ROW) + 0.75) * DOT_PITCH;
    const y = center[1] + (Math.floor(index / DOTS_PER_ROW) - 0.5) * DOT_PITCH;
    return drawGlyph(
      'circle',
      [center[0] + dotDirection * distance, y],
      DOT_PITCH - 2,
      { color },
    );
  });
  return [
    drawCircle(center, RADIUS, { color }),
    drawValueLabel(value ?? '?', center, language, { color, fontSize: 26 }),
    ...dots,
  ];
}

function drawBranch({ center }: BondNode): SceneElement {
  const direction = measureDirection(WHOLE_NODE.center, center);
  return drawLine(
    [
      movePoint(WHOLE_NODE.center, direction, RADIUS),
      movePoint(center, direction, -RADIUS),
    ],
    { color: 'dim' },
  );
}

export function drawNumberBond(
  { whole, parts }: NumberBondDiagram,
  language: Language,
): Scene {
  return createScene(
    [
      ...PART_NODES.map(drawBranch),
      ...drawNode(whole, WHOLE_NODE, language),
      ...parts.flatMap((part, index) =>
        drawNode(part, PART_NODES[index], language),
      ),
    ],
    FRAME,
  );
}

export function describeNumberBond({
  whole,
  parts,
}: NumberBondDiagram): Sentence {
  const [top, left, right] = [whole, ...parts].map(value =>
    toSentence(value ?? { en: 'a missing number', zh: '几' }),
  );
  return {
    en: text`A number bond: ${top.en} splits into ${left.en} and ${right.en}.`,
    zh: text`分合式：${top.zh}分成${left.zh}和${right.zh}。`,
  };
}
