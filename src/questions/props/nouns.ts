import type { PicturedNoun } from '../../figures/diagrams/common/counters';
import type { Unit } from '../../math/expression';
import type { IconName } from '../../types/chalk';

/** `defineNoun('box', '个', '盒子', 'boxes')`. The plural defaults to adding "s". */
export function defineNoun(
  one: string,
  measureWord: string,
  zh: string,
  other = `${one}s`,
): Unit & { measureWord: string } {
  return { one, other, measureWord, zh };
}

function definePicturedNoun(
  icon: IconName,
  ...words: Parameters<typeof defineNoun>
): CountableNoun {
  return { ...defineNoun(...words), icon };
}

export type CountableNoun = PicturedNoun & { measureWord: string };

/** Chinese drops a noun that the context supplies: 3只 for 3只鸭子. English is unchanged. */
export function omitChineseNoun(noun: Unit): Unit {
  return noun.measureWord ? { ...noun, zh: '' } : noun;
}

export const ANIMALS = {
  duck: definePicturedNoun('duck', 'duck', '只', '鸭子'),
  rabbit: definePicturedNoun('rabbit', 'rabbit', '只', '兔子'),
  fish: definePicturedNoun('fish', 'fish', '条', '鱼', 'fish'),
  cat: definePicturedNoun('cat', 'cat', '只', '小猫'),
  dog: definePicturedNoun('dog-side', 'dog', '只', '小狗'),
  bird: definePicturedNoun('bird', 'bird', '只', '小鸟'),
  butterfly: definePicturedNoun(
    'butterfly',
    'butterfly',
    '只',
    '蝴蝶',
    'butterflies',
  ),
  bee: definePicturedNoun('bee', 'bee', '只', '蜜蜂'),
  turtle: definePicturedNoun('tortoise', 'turtle', '只', '乌龟'),
  snail: definePicturedNoun('snail', 'snail', '只', '蜗牛'),
  penguin: definePicturedNoun('penguin', 'penguin', '只', '企鹅'),
  elephant: definePicturedNoun('elephant', 'elephant', '头', '大象'),
};

export const OBJECTS = {
  apple: definePicturedNoun('food-apple', 'apple', '个', '苹果'),
  pear: definePicturedNoun('fruit-pear', 'pear', '个', '梨'),
  carrot: definePicturedNoun('carrot', 'carrot', '根', '胡萝卜'),
  cookie: definePicturedNoun('cookie', 'cookie', '块', '饼干'),
  mushroom: definePicturedNoun('mushroom', 'mushroom', '个', '蘑菇'),
  star: definePicturedNoun('star', 'star', '颗', '星星'),
  flower: definePicturedNoun('flower-tulip', 'flower', '朵', '花'),
  leaf: definePicturedNoun('leaf', 'leaf', '片', '树叶', 'leaves'),
  balloon: definePicturedNoun('balloon', 'balloon', '个', '气球'),
  ball: definePicturedNoun('basketball', 'ball', '个', '皮球'),
  car: definePicturedNoun('car-side', 'car', '辆', '小汽车'),
  boat: definePicturedNoun('sail-boat', 'boat', '条', '小船'),
  umbrella: definePicturedNoun('umbrella', 'umbrella', '把', '雨伞'),
  pencil: definePicturedNoun('pencil', 'pencil', '支', '铅笔'),
};

/** Excludes the bee, whose glyph is too small to count on an option's tile. */
export const COUNTABLE_NOUNS = [
  ...Object.values(ANIMALS).filter(noun => noun !== ANIMALS.bee),
  ...Object.values(OBJECTS),
];

/** Chinese counts these with a measure word alone, as an answer line does. */
export const COUNT_UNITS = {
  bag: defineNoun('bag', '袋', ''),
  coin: defineNoun('coin', '枚', ''),
  kite: defineNoun('kite', '个', ''),
  member: defineNoun('member', '人', ''),
  page: defineNoun('page', '页', ''),
  piece: defineNoun('piece', '块', ''),
  row: defineNoun('row', '排', ''),
  seat: defineNoun('seat', '个', ''),
  sticker: defineNoun('sticker', '张', ''),
  student: defineNoun('student', '人', ''),
  tree: defineNoun('tree', '棵', ''),
  visitor: defineNoun('visitor', '人', ''),
};

/** Nouns without an icon that several generators use. */
export const STORY_NOUNS = {
  book: defineNoun('book', '本', '书'),
  boy: defineNoun('boy', '名', '男生'),
  girl: defineNoun('girl', '名', '女生'),
  ribbon: defineNoun('ribbon', '条', '彩带'),
  shell: defineNoun('shell', '个', '贝壳'),
  stick: defineNoun('stick', '根', '小棒'),
  sticker: defineNoun('sticker', '张', '贴纸'),
  ticket: defineNoun('ticket', '张', '门票'),
  tree: defineNoun('tree', '棵', '树'),
};
