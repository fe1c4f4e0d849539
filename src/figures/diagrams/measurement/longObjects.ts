import type { ChalkColor } from '../../../types/chalk';
import type { Bilingual } from '../../../types/language';
import {
  drawLine,
  drawPolygon,
  fillPolygon,
  translateElements,
} from '../../draw';
import type { SceneElement } from '../../scene';
import type { Point } from '../../vectors';
import { COLOR_NAMES } from '../common/colorNames';

export const LONG_OBJECT_NAMES = {
  pencil: { en: 'pencil', zh: '铅笔' },
  crayon: { en: 'crayon', zh: '蜡笔' },
  ribbon: { en: 'ribbon', zh: '彩带' },
  nail: { en: 'nail', zh: '钉子' },
  road: { en: 'road', zh: '公路' },
};

export type LongObjectType = keyof typeof LONG_OBJECT_NAMES;

/** Lies from `start` to `end`, in the smallest divisions of the diagram that holds it. */
export interface LongObject {
  objectType: LongObjectType;
  start: number;
  end: number;
  color: ChalkColor;
}

interface Silhouette {
  /** One half of the outline, from left to right. The other half is its mirror image. */
  profile: Point[];
  /** The x of each line across the body. */
  bands: number[];
}

const HALF_THICKNESS = 8;
const ROW_HEIGHT = 27;

function createSilhouette(
  objectType: LongObjectType,
  length: number,
): Silhouette {
  const edge = HALF_THICKNESS;
  switch (objectType) {
    case 'pencil':
      return {
        profile: [
          [0, edge],
          [length - 16, edge],
          [length, 0],
        ],
        bands: [8, length - 16],
      };
    case 'crayon':
      return {
        profile: [
          [0, edge],
          [length - 12, edge],
          [length - 12, 6],
          [length, 2],
        ],
        bands: [6, length - 18],
      };
    case 'nail':
      return {
        profile: [
          [0, edge],
          [4, edge],
          [4, 3],
          [length - 10, 3],
          [length, 0],
        ],
        bands: [],
      };
    default:
      return {
        profile: [
          [0, edge],
          [length, edge],
        ],
        bands: [],
      };
  }
}

export function getObjectName({ objectType, color }: LongObject): Bilingual {
  const [colorName, name] = [COLOR_NAMES[color], LONG_OBJECT_NAMES[objectType]];
  return { en: `${colorName.en} ${name.en}`, zh: colorName.zh + name.zh };
}

/** `scale` is the width of one division, and `y` the object's center line. */
export function drawLongObject(
  { objectType, start, end, color }: LongObject,
  scale: number,
  y: number,
): SceneElement[] {
  const length = (end - start) * scale;
  const { profile, bands } = createSilhouette(objectType, length);
  const outline = [
    ...profile,
    ...profile.map<Point>(([x, offset]) => [x, -offset]).reverse(),
  ];
  const detailStyle = { color, weight: 'thin' } as const;
  const elements = [
    fillPolygon(outline, color, objectType === 'ribbon' ? 'hatch' : 'tint'),
    drawPolygon(outline, { color }),
    ...bands.map(x =>
      drawLine(
        [
          [x, -HALF_THICKNESS],
          [x, HALF_THICKNESS],
        ],
        detailStyle,
      ),
    ),
    ...(objectType === 'road'
      ? [
          drawLine(
            [
              [0, 0],
              [length, 0],
            ],
            { ...detailStyle, isDashed: true },
          ),
        ]
      : []),
  ];
  return translateElements(elements, [start * scale, y]);
}

/** Stacks `objects` above a measuring edge at y = 0, with a guide from each end down to it. */
export function drawMeasuredObjects(
  objects: readonly LongObject[],
  scale: number,
): SceneElement[] {
  return objects.flatMap((object, index) => {
    const y = HALF_THICKNESS - (objects.length - index) * ROW_HEIGHT;
    const guides = [object.start, object.end].map(position =>
      drawLine(
        [
          [position * scale, y],
          [position * scale, 0],
        ],
        { color: 'dim', weight: 'thin', isDashed: true },
      ),
    );
    return [...guides, ...drawLongObject(object, scale, y)];
  });
}
