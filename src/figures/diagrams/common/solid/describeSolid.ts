import type { Bilingual } from '../../../../types/language';
import type { Sentence } from '../../../../wording/text';
import { describeMeasures } from '../describeMeasures';
import {
  DIMENSIONS,
  type Dimension,
  type Solid,
  type SolidDiagram,
} from './solidDiagram';

const SHAPE_NAMES = {
  cuboid: { en: 'rectangular prism', zh: '长方体' },
  cube: { en: 'cube', zh: '正方体' },
  cylinder: { en: 'cylinder', zh: '圆柱' },
  cone: { en: 'cone', zh: '圆锥' },
  sphere: { en: 'sphere', zh: '球' },
  hemisphere: { en: 'hemisphere', zh: '半球' },
  prism: { en: 'prism', zh: '棱柱' },
  pyramid: { en: 'pyramid', zh: '棱锥' },
};

const BASE_NAMES: Record<number, Bilingual> = {
  3: { en: 'triangular', zh: '三' },
  4: { en: 'square', zh: '四' },
  5: { en: 'pentagonal', zh: '五' },
  6: { en: 'hexagonal', zh: '六' },
  7: { en: 'heptagonal', zh: '七' },
  8: { en: 'octagonal', zh: '八' },
  9: { en: 'nonagonal', zh: '九' },
  10: { en: 'decagonal', zh: '十' },
};

export const DIMENSION_NAMES: Record<Dimension, Bilingual> = {
  radius: { en: 'radius', zh: '半径' },
  diameter: { en: 'diameter', zh: '直径' },
  edge: { en: 'edge', zh: '棱长' },
  base: { en: 'base', zh: '底' },
  topBase: { en: 'top base', zh: '上底' },
  length: { en: 'length', zh: '长' },
  width: { en: 'width', zh: '宽' },
  height: { en: 'height', zh: '高' },
  slantHeight: { en: 'slant height', zh: '母线长' },
};

export const SLANTED_SIDE_NAME = { en: 'slanted side', zh: '斜着的边长' };

export function getSolidName(solid: Solid): Bilingual {
  if (solid.shape === 'horizontalPrism') {
    const isRight = solid.topOffset === 0;
    const face =
      solid.topBase === 0
        ? { en: 'triangle', zh: '三角形' }
        : { en: 'trapezoid', zh: '梯形' };
    return {
      en: `prism whose front face is a ${isRight ? 'right ' : ''}${face.en}`,
      zh: `正面是${isRight ? '直角' : ''}${face.zh}的直棱柱`,
    };
  }
  const name = SHAPE_NAMES[solid.shape];
  if (!('sideCount' in solid)) {
    return name;
  }
  const base = BASE_NAMES[solid.sideCount];
  return { en: `${base.en} ${name.en}`, zh: base.zh + name.zh };
}

function getDimensionName({ shape }: Solid, dimension: Dimension): Bilingual {
  return shape === 'horizontalPrism' && dimension === 'slantHeight'
    ? SLANTED_SIDE_NAME
    : DIMENSION_NAMES[dimension];
}

export function describeSolid(diagram: SolidDiagram): Sentence {
  if (diagram.description) {
    return diagram.description;
  }
  const name = getSolidName(diagram);
  const measures = DIMENSIONS.flatMap(dimension => {
    const value = diagram.labels?.[dimension];
    return value === undefined
      ? []
      : [{ name: getDimensionName(diagram, dimension), value }];
  });
  return measures.length === 0 ? name : describeMeasures(name, measures);
}
