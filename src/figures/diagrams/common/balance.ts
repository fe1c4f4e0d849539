import { sumNumbers } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
import type { Language } from '../../../types/language';
import { joinAsList, text, type Sentence } from '../../../wording/text';
import {
  drawGlyph,
  drawLine,
  drawPolygon,
  drawValueLabel,
  fillPolygon,
  toLabelSentence,
  translateElements,
} from '../../draw';
import {
  createScene,
  type LabelContent,
  type Scene,
  type SceneElement,
} from '../../scene';
import { listRectCorners, type Point } from '../../vectors';
import type { PicturedNoun } from './counters';

/** A pictured object, or a block with a weight or an expression written on it. */
export type BalanceItem = ({ noun: PicturedNoun } | { label: LabelContent }) & {
  color?: ChalkColor;
};

export interface BalanceDiagram {
  type: 'balance';
  left: BalanceItem[];
  right: BalanceItem[];
  /** The beam is level when this is absent. */
  lowerSide?: 'left' | 'right';
}

interface DrawnItem {
  width: number;
  height: number;
  /** Drawn with the middle of the item's base at the origin. */
  elements: SceneElement[];
}

const PAN_WIDTH = 136;
const ARM_LENGTH = 80;
const POST_HEIGHT = 22;
const TILT_HEIGHT = 15;
const OBJECT_SIZE = 42;
const ITEM_GAP = 3;

function drawItem(
  item: BalanceItem,
  defaultColor: ChalkColor,
  language: Language,
): DrawnItem {
  const color = item.color ?? defaultColor;
  if ('noun' in item) {
    const glyph = drawGlyph(
      item.noun.icon,
      [0, -OBJECT_SIZE / 2],
      OBJECT_SIZE,
      { color },
    );
    return { width: OBJECT_SIZE, height: OBJECT_SIZE, elements: [glyph] };
  }
  const label = drawValueLabel(item.label, [0, 0], language);
  const width = Math.max(26, label.width + 10);
  const height = label.height + 12;
  const corners = listRectCorners(-width / 2, -height, width, height);
  return {
    width,
    height,
    elements: [
      fillPolygon(corners, color, 'tint'),
      drawPolygon(corners, { color, weight: 'thin' }),
      { ...label, center: [0, -height / 2] },
    ],
  };
}

function measureRow(row: readonly DrawnItem[]): number {
  return sumNumbers(row.map(({ width }) => width + ITEM_GAP)) - ITEM_GAP;
}

/** Stacks the items in rows on a pan whose center is at the origin. */
function stackItems(items: readonly DrawnItem[]): SceneElement[] {
  const rows: DrawnItem[][] = [];
  for (const item of items) {
    const row = rows[rows.length - 1];
    if (row && measureRow([...row, item]) <= PAN_WIDTH) {
      row.push(item);
    } else {
      rows.push([item]);
    }
  }
  const rowHeights = rows.map(
    row => Math.max(...row.map(({ height }) => height)) + ITEM_GAP,
  );
  return rows.flatMap((row, rowIndex) =>
    row.flatMap((item, index) => {
      const x =
        measureRow(row.slice(0, index + 1)) -
        item.width / 2 -
        measureRow(row) / 2;
      return translateElements(item.elements, [
        x,
        -ITEM_GAP - sumNumbers(rowHeights.slice(0, rowIndex)),
      ]);
    }),
  );
}

function drawPan(
  items: BalanceItem[],
  [x, y]: Point,
  color: ChalkColor,
  language: Language,
): SceneElement[] {
  const reach = PAN_WIDTH / 2;
  const pan = [
    drawLine([
      [-reach - 5, -6],
      [-reach, 0],
      [reach, 0],
      [reach + 5, -6],
    ]),
    drawLine([
      [0, 0],
      [0, POST_HEIGHT],
    ]),
    ...stackItems(items.map(item => drawItem(item, color, language))),
  ];
  return translateElements(pan, [x, y - POST_HEIGHT]);
}

export function drawBalance(
  { left, right, lowerSide }: BalanceDiagram,
  language: Language,
): Scene {
  const drop = lowerSide
    ? { left: TILT_HEIGHT, right: -TILT_HEIGHT }[lowerSide]
    : 0;
  const leftEnd: Point = [-ARM_LENGTH, drop];
  const rightEnd: Point = [ARM_LENGTH, -drop];
  const fulcrum: Point[] = [
    [0, 0],
    [18, 30],
    [-18, 30],
  ];
  return createScene([
    drawLine([leftEnd, rightEnd], { weight: 'bold' }),
    drawPolygon(fulcrum),
    fillPolygon(fulcrum, 'dim'),
    ...drawPan(left, leftEnd, 'sky', language),
    ...drawPan(right, rightEnd, 'coral', language),
  ]);
}

function describePan(items: BalanceItem[]): Sentence {
  return items.length === 0
    ? { en: 'nothing', zh: '空的' }
    : joinAsList(
        items.map(item =>
          'noun' in item
            ? { en: item.noun.one, zh: item.noun.zh }
            : toLabelSentence(item.label),
        ),
      );
}

export function describeBalance({
  left,
  right,
  lowerSide,
}: BalanceDiagram): Sentence {
  const [leftPan, rightPan] = [describePan(left), describePan(right)];
  const state = lowerSide
    ? {
        en: `The ${lowerSide} pan is lower.`,
        zh: `${lowerSide === 'left' ? '左' : '右'}边的托盘比较低。`,
      }
    : { en: 'The pans are level.', zh: '天平平衡。' };
  return {
    en: text`A balance. Left pan: ${leftPan.en}. Right pan: ${rightPan.en}. ${state.en}`,
    zh: text`一架天平。左盘：${leftPan.zh}。右盘：${rightPan.zh}。${state.zh}`,
  };
}
