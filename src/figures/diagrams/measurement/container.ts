import type { ChalkColor } from '../../../types/chalk';
import type { Sentence } from '../../../wording/text';
import { drawLine, fillPolygon } from '../../draw';
import { createScene, type Scene } from '../../scene';
import {
  findBounds,
  interpolatePoints,
  listArcPoints,
  type Point,
} from '../../vectors';
import { SIZE_NAMES, type SizeRank } from './sizedPicture';

export const VESSELS = {
  glass: {
    en: 'glass',
    zh: '玻璃杯',
    bottomRadius: 22,
    topRadius: 31,
    height: 88,
  },
  mug: { en: 'mug', zh: '水杯', bottomRadius: 29, topRadius: 29, height: 72 },
  bucket: {
    en: 'bucket',
    zh: '水桶',
    bottomRadius: 27,
    topRadius: 37,
    height: 62,
  },
};

type Vessel = keyof typeof VESSELS;

export interface ContainerDiagram {
  type: 'container';
  vessel: Vessel;
  /** From 0 for empty to 4 for full. */
  filledQuarters: number;
  color: ChalkColor;
  /** Set where containers of different sizes are compared. */
  size?: SizeRank;
}

const SIZE_SCALES = { 1: 0.34, 2: 0.52, 3: 0.74, 4: 1 };
/** By `filledQuarters`. These avoid "full" and "empty", the words that questions ask about. */
const FILL_LEVELS = [
  { en: 'with nothing in it', zh: '什么也没装的' },
  { en: 'with a little at the bottom', zh: '只装了一点的' },
  { en: 'filled to the middle', zh: '装到中间的' },
  { en: 'filled almost to the top', zh: '快装到最上面的' },
  { en: 'filled to the very top', zh: '一直装到最上面的' },
];

function listHandles(vessel: Vessel): Point[][] {
  const { topRadius, height } = VESSELS[vessel];
  switch (vessel) {
    case 'glass':
      return [];
    case 'mug':
      return [listArcPoints([topRadius, -height / 2], 19, -90, 90)];
    case 'bucket':
      return [listArcPoints([0, -height], topRadius, 180, 360)];
  }
}

export function drawContainer({
  vessel,
  filledQuarters,
  color,
  size = 4,
}: ContainerDiagram): Scene {
  const { bottomRadius, topRadius, height } = VESSELS[vessel];
  const scalePoint = ([x, y]: Point): Point => [
    x * SIZE_SCALES[size],
    y * SIZE_SCALES[size],
  ];
  function listWallPoints(heightRatio: number): Point[] {
    const [x, y] = interpolatePoints(
      [bottomRadius, 0],
      [topRadius, -height],
      heightRatio,
    );
    return [
      [-x, y],
      [-bottomRadius, 0],
      [bottomRadius, 0],
      [x, y],
    ];
  }
  const liquid = fillPolygon(
    listWallPoints(filledQuarters / 4).map(scalePoint),
    color,
    'solid',
  );
  const walls = listWallPoints(1);
  const outlines = [walls, ...listHandles(vessel)];
  return createScene(
    [
      ...(filledQuarters > 0 ? [liquid] : []),
      drawLine([walls[0], walls[3]].map(scalePoint), { weight: 'thin' }),
      ...outlines.map(points =>
        drawLine(points.map(scalePoint), { weight: 'bold' }),
      ),
    ],
    findBounds(outlines.flat()),
  );
}

export function describeContainer({
  vessel,
  filledQuarters,
  size,
}: ContainerDiagram): Sentence {
  const { en, zh } = VESSELS[vessel];
  if (size) {
    return { en: `${SIZE_NAMES[size].en} ${en}`, zh: SIZE_NAMES[size].zh + zh };
  }
  const level = FILL_LEVELS[filledQuarters];
  return { en: `${en} ${level.en}`, zh: level.zh + zh };
}
