import { createRange } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import { drawCircle, drawLine, drawPolygon, fillPolygon } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import {
  listArcPoints,
  listRectCorners,
  movePoint,
  type Point,
} from '../../vectors';

interface FractionWhole {
  partCount: number;
  shadedCount: number;
  color?: ChalkColor;
}

/** Equal wholes cut into equal parts: bars one above another, or pies side by side. */
export interface FractionModelDiagram {
  type: 'fractionModel';
  shape: 'bar' | 'pie';
  wholes: FractionWhole[];
}

const MODEL_WIDTH = 270;
const BAR_HEIGHT = 34;
const WHOLE_GAP = 10;
const MAX_PIE_RADIUS = 66;

function drawBar(
  { partCount, shadedCount, color = 'sky' }: FractionWhole,
  index: number,
): SceneElement[] {
  const top = index * (BAR_HEIGHT + WHOLE_GAP);
  const partWidth = MODEL_WIDTH / partCount;
  return [
    fillPolygon(
      listRectCorners(0, top, partWidth * shadedCount, BAR_HEIGHT),
      color,
    ),
    drawPolygon(listRectCorners(0, top, MODEL_WIDTH, BAR_HEIGHT)),
    ...createRange(1, partCount - 1).map(part =>
      drawLine(
        [
          [part * partWidth, top],
          [part * partWidth, top + BAR_HEIGHT],
        ],
        { weight: 'thin' },
      ),
    ),
  ];
}

function drawPie(
  { partCount, shadedCount, color = 'sky' }: FractionWhole,
  index: number,
  pieCount: number,
): SceneElement[] {
  const radius = Math.min(
    MAX_PIE_RADIUS,
    ((MODEL_WIDTH + 30) / pieCount - WHOLE_GAP) / 2,
  );
  const center: Point = [index * (2 * radius + WHOLE_GAP), 0];
  const getDirection = (part: number) => (360 * part) / partCount - 90;
  const cuts = partCount === 1 ? [] : createRange(1, partCount);
  return [
    fillPolygon(
      [
        center,
        ...listArcPoints(
          center,
          radius,
          getDirection(0),
          getDirection(shadedCount),
        ),
      ],
      color,
    ),
    drawCircle(center, radius),
    ...cuts.map(part =>
      drawLine([center, movePoint(center, getDirection(part), radius)]),
    ),
  ];
}

export function drawFractionModel({
  shape,
  wholes,
}: FractionModelDiagram): Scene {
  return createScene(
    wholes.flatMap((whole, index) =>
      shape === 'bar'
        ? drawBar(whole, index)
        : drawPie(whole, index, wholes.length),
    ),
  );
}

export function describeFractionModel({
  shape,
  wholes,
}: FractionModelDiagram): Sentence {
  const name =
    shape === 'bar' ? { en: 'bar', zh: '长方形' } : { en: 'circle', zh: '圆' };
  return joinSentences(
    wholes.map(({ partCount, shadedCount }) => ({
      en: text`A ${name.en} has ${partCount} equal ${partCount === 1 ? 'part' : 'parts'}, with ${shadedCount} shaded.`,
      zh: text`一个${name.zh}平均分成${partCount}份，涂色的有${shadedCount}份。`,
    })),
  );
}
