import type { Bilingual } from '../../../types/language';
import { joinAsList, type Sentence } from '../../../wording/text';
import { drawCircle, drawGlyph, drawLine, drawPolygon } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { listRectCorners, type Point } from '../../vectors';
import type { PicturedNoun } from '../common/counters';

export type Position = 'above' | 'below' | 'inside' | 'left' | 'right';
export type Landmark = keyof typeof LANDMARK_NAMES;

/** Pictured things in or around one landmark. */
export interface PlacementDiagram {
  type: 'placement';
  landmark: Landmark;
  items: { noun: PicturedNoun; position: Position }[];
}

export const LANDMARK_NAMES = {
  table: { en: 'table', zh: '桌子' },
  cloud: { en: 'cloud', zh: '云朵' },
  box: { en: 'box', zh: '盒子' },
  hoop: { en: 'hoop', zh: '圆圈' },
  house: { en: 'house', zh: '房子' },
};

export const POSITION_NAMES: Record<Position, Bilingual> = {
  above: { en: 'above', zh: '上面' },
  below: { en: 'below', zh: '下面' },
  inside: { en: 'inside', zh: '里面' },
  left: { en: 'beside', zh: '旁边' },
  right: { en: 'beside', zh: '旁边' },
};

const ITEM_SIZE = 38;
const INTERIOR_CENTER: Point = [0, 4];
/** An item beside a landmark is level with it or on its floor, so that it never reads as above or below. */
const SIDE_ITEM_Y: Record<Landmark, number> = {
  table: 32,
  cloud: 0,
  box: 10,
  hoop: 4,
  house: 10,
};
const LANDMARK_STYLE = { color: 'sky', weight: 'bold' } as const;

function getItemCenter(position: Position, landmark: Landmark): Point {
  const centers: Record<Position, Point> = {
    above: [0, -32],
    below: [0, 32],
    inside: INTERIOR_CENTER,
    left: [-62, SIDE_ITEM_Y[landmark]],
    right: [62, SIDE_ITEM_Y[landmark]],
  };
  return centers[position];
}

function drawLandmark(landmark: Landmark): SceneElement[] {
  switch (landmark) {
    case 'table':
      return [
        drawPolygon(listRectCorners(-38, -9, 76, 7), LANDMARK_STYLE),
        ...[-30, 30].map(x =>
          drawLine(
            [
              [x, -2],
              [x, 48],
            ],
            LANDMARK_STYLE,
          ),
        ),
      ];
    case 'cloud':
      return [drawGlyph('cloud', [0, 0], 40, { color: 'sky' })];
    case 'box':
      return [
        drawLine(
          [
            [-42, -34],
            [-30, -24],
            [-30, 28],
            [30, 28],
            [30, -24],
            [42, -34],
          ],
          LANDMARK_STYLE,
        ),
      ];
    case 'hoop':
      return [drawCircle(INTERIOR_CENTER, 33, LANDMARK_STYLE)];
    case 'house':
      return [
        drawPolygon(
          [
            [0, -42],
            [-38, -14],
            [-30, -14],
            [-30, 28],
            [30, 28],
            [30, -14],
            [38, -14],
          ],
          LANDMARK_STYLE,
        ),
      ];
  }
}

export function drawPlacement({ landmark, items }: PlacementDiagram): Scene {
  return createScene([
    ...drawLandmark(landmark),
    ...items.map(({ noun, position }) =>
      drawGlyph(noun.icon, getItemCenter(position, landmark), ITEM_SIZE),
    ),
  ]);
}

export function describePlacement({
  landmark,
  items,
}: PlacementDiagram): Sentence {
  const name = LANDMARK_NAMES[landmark];
  return joinAsList(
    items.map(({ noun, position }) => ({
      en: `the ${noun.one} ${POSITION_NAMES[position].en} the ${name.en}`,
      zh: `${name.zh}${POSITION_NAMES[position].zh}的${noun.zh}`,
    })),
  );
}
