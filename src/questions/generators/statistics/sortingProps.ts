import type {
  CollectionDiagram,
  CollectionItem,
} from '../../../figures/diagrams/statistics/collection';
import {
  ANIMALS,
  createRange,
  defineNoun,
  joinAsList,
  OBJECTS,
  toQuantity,
  type Bilingual,
  type ChalkColor,
  type CountableNoun,
  type Diagram,
  type Random,
  type Sentence,
} from '../../authoring';

interface Category {
  /** A plural noun phrase. */
  name: Bilingual;
  measureWord: string;
  members: CountableNoun[];
}

export interface SortedGroup extends CollectionItem {
  noun: CountableNoun;
  count: number;
}

export const ITEM_COLORS: ChalkColor[] = ['sky', 'coral', 'mint', 'lilac'];

export const SYMBOLS: CountableNoun[] = [
  { ...defineNoun('circle', '个', '圆形'), icon: 'circle' },
  { ...defineNoun('square', '个', '正方形'), icon: 'square' },
  { ...defineNoun('triangle', '个', '三角形'), icon: 'triangle' },
  { ...defineNoun('heart', '颗', '爱心'), icon: 'heart' },
  OBJECTS.star,
];

export const SIZE_NAMES_ZH = { big: '大', small: '小' };

/** Nouns whose Chinese name has no size word of its own, unlike 小鸟. */
export const SIZED_NOUNS = [
  ...SYMBOLS,
  OBJECTS.apple,
  OBJECTS.balloon,
  OBJECTS.ball,
  OBJECTS.mushroom,
  ANIMALS.duck,
  ANIMALS.rabbit,
];

export const CATEGORIES: Category[] = [
  {
    name: { en: 'animals', zh: '动物' },
    measureWord: '只',
    members: [
      ANIMALS.cat,
      ANIMALS.dog,
      ANIMALS.elephant,
      ANIMALS.penguin,
      ANIMALS.turtle,
      ANIMALS.rabbit,
    ],
  },
  {
    name: { en: 'pieces of fruit', zh: '水果' },
    measureWord: '个',
    members: [
      OBJECTS.apple,
      OBJECTS.pear,
      { ...defineNoun('pineapple', '个', '菠萝'), icon: 'fruit-pineapple' },
      { ...defineNoun('watermelon', '块', '西瓜'), icon: 'fruit-watermelon' },
    ],
  },
  {
    name: { en: 'vehicles', zh: '交通工具' },
    measureWord: '个',
    members: [
      OBJECTS.car,
      OBJECTS.boat,
      { ...defineNoun('truck', '辆', '卡车'), icon: 'truck' },
      { ...defineNoun('airplane', '架', '飞机'), icon: 'airplane' },
    ],
  },
];

export function shuffleGroups(
  random: Random,
  groups: readonly SortedGroup[],
): CollectionDiagram {
  const items = groups.flatMap(({ count, ...item }) =>
    createRange(1, count).map(() => item),
  );
  return { type: 'collection', items: random.shuffleItems(items) };
}

export function createSortedGraph(groups: readonly SortedGroup[]): Diagram {
  return {
    type: 'pictureGraph',
    rows: groups.map(({ noun, count }) => ({
      symbol: noun,
      symbolCount: count,
    })),
  };
}

/** One group for each of `nouns`, no two of the same size. */
export function pickGroups(
  random: Random,
  nouns: readonly CountableNoun[],
  minCount: number,
  maxCount: number,
): SortedGroup[] {
  const counts = random.pickMany(createRange(minCount, maxCount), nouns.length);
  return nouns.map((noun, index) => ({
    noun,
    count: counts[index],
    color: ITEM_COLORS[index],
  }));
}

/** "3 circles, 2 stars" */
export function describeGroups(groups: readonly SortedGroup[]): Sentence {
  return joinAsList(groups.map(({ count, noun }) => toQuantity(count, noun)));
}

export function listCounts(groups: readonly { count: number }[]): number[] {
  return groups.map(({ count }) => count);
}
