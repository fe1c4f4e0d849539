import type { Bilingual, Sentence } from '../../authoring';

export type Relation = 'direct' | 'inverse' | 'neither';

export const SITUATIONS: {
  relation: Relation;
  /** Whether one quantity grows as the other does. */
  isIncreasing: boolean;
  quantities: Bilingual;
  reason: Sentence;
}[] = [
  {
    relation: 'direct',
    isIncreasing: true,
    quantities: {
      en: 'distance and time, at a steady speed',
      zh: '速度一定，路程和时间',
    },
    reason: {
      en: 'Distance divided by time is the speed.',
      zh: '路程除以时间等于速度。',
    },
  },
  {
    relation: 'direct',
    isIncreasing: true,
    quantities: {
      en: 'total cost and number of pens, at a fixed price for each pen',
      zh: '钢笔的单价一定，总价和数量',
    },
    reason: {
      en: 'The cost divided by the number of pens is the price of one.',
      zh: '总价除以数量等于单价。',
    },
  },
  {
    relation: 'direct',
    isIncreasing: true,
    quantities: {
      en: 'the perimeter and the side length of a square',
      zh: '正方形的周长和边长',
    },
    reason: {
      en: 'The perimeter divided by the side length is always four.',
      zh: '正方形的周长总是边长的四倍。',
    },
  },
  {
    relation: 'inverse',
    isIncreasing: false,
    quantities: {
      en: 'speed and time, for a trip of fixed length',
      zh: '路程一定，速度和时间',
    },
    reason: {
      en: 'Speed times time is the length of the trip.',
      zh: '速度乘时间等于路程。',
    },
  },
  {
    relation: 'inverse',
    isIncreasing: false,
    quantities: {
      en: 'the length and the width of a rectangle with a fixed area',
      zh: '长方形的面积一定，它的长和宽',
    },
    reason: { en: 'Length times width is the area.', zh: '长乘宽等于面积。' },
  },
  {
    relation: 'inverse',
    isIncreasing: false,
    quantities: {
      en: 'the area of one tile and the number of tiles that cover the same floor',
      zh: '铺同一间教室，每块地砖的面积和所需块数',
    },
    reason: {
      en: 'The area of one tile times the number of tiles is the area of the floor.',
      zh: '每块地砖的面积乘块数等于教室的面积。',
    },
  },
  {
    relation: 'neither',
    isIncreasing: false,
    quantities: {
      en: 'the pages read and the pages left in one book',
      zh: '读同一本书，已读页数和未读页数',
    },
    reason: {
      en: 'Only their sum stays the same.',
      zh: '这两个量只是和一定。',
    },
  },
  {
    relation: 'neither',
    isIncreasing: true,
    quantities: {
      en: 'the ages of a child and a parent',
      zh: '孩子的年龄和爸爸的年龄',
    },
    reason: {
      en: 'Only their difference stays the same.',
      zh: '这两个量只是差一定。',
    },
  },
  {
    relation: 'neither',
    isIncreasing: true,
    quantities: {
      en: 'the area and the side length of a square',
      zh: '正方形的面积和边长',
    },
    reason: {
      en: 'The area divided by the side length is the side length, which changes.',
      zh: '面积除以边长等于边长，而边长是变化的。',
    },
  },
];
