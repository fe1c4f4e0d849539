import type { Bilingual } from '../../../authoring';
import type { FlatKind } from '../flat/outlines';

export type BasicSolidKind = 'cube' | 'cuboid' | 'cylinder' | 'cone' | 'sphere';

interface BasicSolid {
  /** What is seen, in words that do not name the solid. */
  appearance: Bilingual;
  /** Completes "It …" and "它……", and is true of no other basic solid. */
  trait: Bilingual;
  /** The flat shape that a child is most likely to call it. */
  similarFlatKind: FlatKind;
  /** The solid that it is most often taken for. It is never a special case of this one. */
  similarSolidKind?: BasicSolidKind;
  objects: Bilingual[];
}

export const BASIC_SOLID_KINDS: readonly BasicSolidKind[] = [
  'cube',
  'cuboid',
  'cylinder',
  'cone',
  'sphere',
];

export const BASIC_SOLIDS: Record<BasicSolidKind, BasicSolid> = {
  cube: {
    appearance: {
      en: 'a shape with a square on every side',
      zh: '方方正正、每个面都一样的图形',
    },
    trait: {
      en: 'has flat faces that are all squares',
      zh: '方方正正，每个面都是正方形',
    },
    similarFlatKind: 'square',
    similarSolidKind: 'cuboid',
    objects: [
      { en: 'a game die', zh: '骰子' },
      { en: 'an alphabet block', zh: '字母方块' },
    ],
  },
  cuboid: {
    appearance: {
      en: 'a long shape that is flat on every side',
      zh: '长长方方、每个面都平平的图形',
    },
    trait: {
      en: 'is long and has only flat faces',
      zh: '长长方方，每个面都是平的',
    },
    similarFlatKind: 'rectangle',
    objects: [
      { en: 'a brick', zh: '砖头' },
      { en: 'a shoebox', zh: '鞋盒' },
      { en: 'a toothpaste box', zh: '牙膏盒' },
    ],
  },
  cylinder: {
    appearance: {
      en: 'a round shape with two flat ends',
      zh: '上下一样粗、两头是圆的图形',
    },
    trait: {
      en: 'can roll and has two flat ends',
      zh: '能滚动，两头是平平的圆',
    },
    similarFlatKind: 'circle',
    similarSolidKind: 'cone',
    objects: [
      { en: 'a can of soup', zh: '罐头' },
      { en: 'a drum', zh: '小鼓' },
      { en: 'a glue stick', zh: '固体胶棒' },
    ],
  },
  cone: {
    appearance: {
      en: 'a shape with a round bottom and a pointy top',
      zh: '底下圆、顶上尖的图形',
    },
    trait: {
      en: 'has a round bottom and a pointy top',
      zh: '底下圆圆的，顶上尖尖的',
    },
    similarFlatKind: 'triangle',
    similarSolidKind: 'cylinder',
    objects: [
      { en: 'a party hat', zh: '尖尖的生日帽' },
      { en: 'the tip of a sharp pencil', zh: '削好的铅笔尖' },
    ],
  },
  sphere: {
    appearance: { en: 'a shape that is round all over', zh: '圆滚滚的图形' },
    trait: {
      en: 'is round all over and rolls every way',
      zh: '圆滚滚的，往哪边都能滚',
    },
    similarFlatKind: 'circle',
    similarSolidKind: 'cylinder',
    objects: [
      { en: 'a marble', zh: '玻璃弹珠' },
      { en: 'an orange', zh: '橙子' },
      { en: 'a soap bubble', zh: '肥皂泡' },
    ],
  },
};
