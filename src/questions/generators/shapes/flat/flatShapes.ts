import type { Bilingual } from '../../../authoring';
import type { FlatKind } from './outlines';

interface FlatShape {
  name: Bilingual;
  /** What is seen, in words that do not name the shape where naming it is a skill. */
  appearance: Bilingual;
}

function defineShape(
  nameEn: string,
  nameZh: string,
  appearanceEn: string,
  appearanceZh: string,
): FlatShape {
  return {
    name: { en: nameEn, zh: nameZh },
    appearance: { en: appearanceEn, zh: appearanceZh },
  };
}

export const FLAT_SHAPES: Record<FlatKind, FlatShape> = {
  circle: defineShape('circle', '圆', 'a perfectly round shape', '圆圆的图形'),
  oval: defineShape(
    'oval',
    '椭圆',
    'a long, rounded shape',
    '长长的、扁圆的图形',
  ),
  semicircle: defineShape(
    'half circle',
    '半圆',
    'a shape with one straight side and one curve',
    '一边直、一边弯的图形',
  ),
  triangle: defineShape(
    'triangle',
    '三角形',
    'a shape with three equal sides',
    '三条边一样长的图形',
  ),
  isoscelesTriangle: defineShape(
    'triangle',
    '三角形',
    'a shape with three sides, two of them equal',
    '有三条边、其中两条一样长的图形',
  ),
  rightTriangle: defineShape(
    'triangle',
    '三角形',
    'a shape with three unequal sides and a square corner',
    '三条边不一样长、有一个方角的图形',
  ),
  scaleneTriangle: defineShape(
    'triangle',
    '三角形',
    'a leaning shape with three unequal sides',
    '三条边不一样长、斜斜的图形',
  ),
  square: defineShape(
    'square',
    '正方形',
    'a shape with four equal sides and square corners',
    '方方正正、四条边一样长的图形',
  ),
  rectangle: defineShape(
    'rectangle',
    '长方形',
    'a long shape with four square corners',
    '长长的、有四个方角的图形',
  ),
  rhombus: defineShape(
    'rhombus',
    '菱形',
    'a shape with four equal sides and no square corners',
    '四条边一样长、没有方角的图形',
  ),
  parallelogram: defineShape(
    'parallelogram',
    '平行四边形',
    'a leaning shape with two long parallel sides and two short ones',
    '两条长边平行、两条短边也平行的斜斜的图形',
  ),
  trapezoid: defineShape(
    'trapezoid',
    '梯形',
    'a shape with two parallel sides and two equal sides that lean together',
    '一组对边平行、另一组对边相等但不平行的图形',
  ),
  rightTrapezoid: defineShape(
    'trapezoid',
    '梯形',
    'a four-sided shape with just two parallel sides and two square corners',
    '有四条边、两个方角，只有一组对边平行的图形',
  ),
  kite: defineShape(
    'kite',
    '风筝形',
    'a four-sided kite shape with no parallel sides',
    '有四条边、对边都不平行的风筝形',
  ),
  quadrilateral: defineShape(
    'quadrilateral',
    '四边形',
    'a shape with four unequal sides, none parallel',
    '四条边不一样长、也不平行的图形',
  ),
  pentagon: defineShape(
    'pentagon',
    '五边形',
    'a shape with five equal sides and equal corners',
    '五条边一样长、角一样大的图形',
  ),
  hexagon: defineShape(
    'hexagon',
    '六边形',
    'a shape with six equal sides and equal corners',
    '六条边一样长、角一样大的图形',
  ),
  octagon: defineShape(
    'octagon',
    '八边形',
    'a shape with eight equal sides and equal corners',
    '八条边一样长、角一样大的图形',
  ),
  house: defineShape(
    'house shape',
    '小房子形',
    'a house shape',
    '像小房子的图形',
  ),
  arrow: defineShape('arrow', '箭头', 'an arrow', '箭头'),
  cross: defineShape('cross', '十字形', 'a cross with equal arms', '十字形'),
  zigzag: defineShape(
    'zigzag',
    '台阶形',
    'two equal bars, one shifted along the other',
    '两个相同的长条错开拼成的图形',
  ),
  boot: defineShape('boot', '靴子', 'a boot shape', '像靴子的图形'),
  flag: defineShape('flag', '小旗', 'a flag on a pole', '一面小旗'),
  moon: defineShape('moon', '月牙', 'a moon', '月牙'),
  heart: defineShape('heart', '爱心', 'a heart', '爱心'),
  star: defineShape('star', '五角星', 'a five-pointed star', '五角星'),
  pinwheel: defineShape(
    'pinwheel',
    '风车',
    'a pinwheel with four blades',
    '有四片叶子的风车',
  ),
  propeller: defineShape(
    'pinwheel',
    '风车',
    'a pinwheel with three blades',
    '有三片叶子的风车',
  ),
};
