import { createRange } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
import { text, type Sentence } from '../../../wording/text';
import {
  drawDot,
  drawGlyph,
  drawLine,
  drawPolygon,
  fillPolygon,
} from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { listRectCorners, movePoint, type Point } from '../../vectors';

export const TALL_OBJECT_NAMES = {
  tree: { en: 'tree', zh: '树' },
  flower: { en: 'flower', zh: '花' },
  candle: { en: 'candle', zh: '蜡烛' },
  ladder: { en: 'ladder', zh: '梯子' },
  building: { en: 'building', zh: '楼房' },
};

interface TallObjectDiagram {
  type: 'tallObject';
  objectType: keyof typeof TALL_OBJECT_NAMES;
  /** From 3 to 10. */
  height: number;
  color: ChalkColor;
}

const UNIT_HEIGHT = 15;
const FRAME = { left: -26, top: -10 * UNIT_HEIGHT, right: 26, bottom: 0 };

/** One side of a fir tree's crown, as ratios of its half width and its height. */
const CROWN_PROFILE = [
  [1, 0.18],
  [0.4, 0.44],
  [0.8, 0.44],
  [0.25, 0.7],
  [0.55, 0.7],
];

function drawBody(outline: Point[], color: ChalkColor): SceneElement[] {
  return [fillPolygon(outline, color, 'tint'), drawPolygon(outline, { color })];
}

function drawTree(height: number): SceneElement[] {
  const halfWidth = 12 + height / 11;
  const rightSide = CROWN_PROFILE.map<Point>(([x, y]) => [
    x * halfWidth,
    -y * height,
  ]);
  const leftSide = rightSide.map<Point>(([x, y]) => [-x, y]).reverse();
  return [
    ...drawBody(listRectCorners(-4, 0, 8, rightSide[0][1]), 'coral'),
    ...drawBody([...rightSide, [0, -height], ...leftSide], 'mint'),
  ];
}

function drawFlower(height: number, color: ChalkColor): SceneElement[] {
  const center: Point = [0, 14 - height];
  return [
    drawLine([[0, 0], center], { color: 'mint' }),
    drawGlyph('leaf', [8, -height / 4], 20, { color: 'mint' }),
    ...createRange(30, 330, 60).map(direction =>
      drawDot(movePoint(center, direction, 9), color, 5),
    ),
    drawDot(center, 'chalk', 4),
  ];
}

function drawCandle(height: number, color: ChalkColor): SceneElement[] {
  return [
    ...drawBody(listRectCorners(-9, 0, 18, 18 - height), color),
    drawGlyph('water', [0, 8 - height], 22),
  ];
}

function drawLadder(height: number, color: ChalkColor): SceneElement[] {
  return [
    ...[-13, 13].map(x =>
      drawLine(
        [
          [x, 0],
          [x, -height],
        ],
        { color },
      ),
    ),
    ...createRange(8, height, UNIT_HEIGHT).map(y =>
      drawLine(
        [
          [-13, -y],
          [13, -y],
        ],
        { color },
      ),
    ),
  ];
}

function drawBuilding(height: number, color: ChalkColor): SceneElement[] {
  const windows = createRange(11, height, UNIT_HEIGHT).flatMap(y =>
    [-11, 4].map(x =>
      fillPolygon(listRectCorners(x, -y, 7, 7), color, 'solid'),
    ),
  );
  return [...drawBody(listRectCorners(-19, 0, 38, -height), color), ...windows];
}

const OBJECT_RENDERERS = {
  tree: drawTree,
  flower: drawFlower,
  candle: drawCandle,
  ladder: drawLadder,
  building: drawBuilding,
};

export function drawTallObject({
  objectType,
  height,
  color,
}: TallObjectDiagram): Scene {
  const ground = drawLine(
    [
      [FRAME.left, 0],
      [FRAME.right, 0],
    ],
    { color: 'dim' },
  );
  return createScene(
    [ground, ...OBJECT_RENDERERS[objectType](height * UNIT_HEIGHT, color)],
    FRAME,
  );
}

export function describeTallObject({
  objectType,
  height,
}: TallObjectDiagram): Sentence {
  const { en, zh } = TALL_OBJECT_NAMES[objectType];
  return {
    en: text`${en} ${height} spaces tall`,
    zh: text`${height}格高的${zh}`,
  };
}
