import { addArticle, wrapNumber, type Bilingual } from '../../../authoring';
import { FLAT_SHAPES } from '../flat/flatShapes';
import type { FlatKind } from '../flat/outlines';
import { getHeading } from './headings';

/** The part that shows which way a shape faces, and whether it is on top before the shape is turned. */
const ORIENTATION_FEATURES: Partial<
  Record<FlatKind, Bilingual & { isOnTop: boolean }>
> = {
  isoscelesTriangle: { en: 'sharpest corner', zh: '最尖的角', isOnTop: true },
  trapezoid: { en: 'shorter base', zh: '较短的底', isOnTop: true },
  kite: { en: 'sharpest corner', zh: '最尖的角', isOnTop: false },
  heart: { en: 'tip', zh: '尖头', isOnTop: false },
  arrow: { en: 'tip', zh: '尖头', isOnTop: true },
  house: { en: 'roof', zh: '房顶', isOnTop: true },
  semicircle: { en: 'straight side', zh: '直边', isOnTop: false },
};

function describeTurnedShape(kind: FlatKind, rotation: number): Bilingual {
  const { name } = FLAT_SHAPES[kind];
  const feature = ORIENTATION_FEATURES[kind];
  if (!feature) {
    return rotation % 180 === 0
      ? { en: `a wide ${name.en}`, zh: `横放的${name.zh}` }
      : { en: `a tall ${name.en}`, zh: `竖放的${name.zh}` };
  }
  const heading = getHeading(rotation / 90 + (feature.isOnTop ? 1 : -1));
  return {
    en: `${addArticle(name.en)} whose ${feature.en} faces ${heading.en}`,
    zh: `${feature.zh}朝${heading.zh}的${name.zh}`,
  };
}

function describeLineDirection(direction: number): Bilingual {
  const degrees = wrapNumber(direction, 180);
  if (degrees % 90 === 0) {
    return degrees === 0
      ? { en: 'runs from left to right', zh: '从左到右' }
      : { en: 'runs from top to bottom', zh: '从上到下' };
  }
  const slope =
    degrees < 90 ? { en: 'rises', zh: '右上' } : { en: 'falls', zh: '右下' };
  const steepness =
    Math.abs(degrees - 90) < 45
      ? { en: 'steeply', zh: '竖直' }
      : { en: 'gently', zh: '水平' };
  return {
    en: `${slope.en} ${steepness.en} to the right`,
    zh: `斜向${slope.zh}，更接近${steepness.zh}方向`,
  };
}

/** Omits whether the line is an axis of symmetry. `direction` and `rotation` are counterclockwise degrees. */
export function describeFold(
  kind: FlatKind,
  direction: number,
  rotation: number,
): Bilingual {
  const shape = describeTurnedShape(kind, rotation);
  const lineDirection = describeLineDirection(direction + rotation);
  return {
    en: `${shape.en}, with a line through its middle that ${lineDirection.en}`,
    zh: `${shape.zh}，虚线穿过中间，${lineDirection.zh}`,
  };
}
