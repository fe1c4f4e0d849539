import {
  COUNT_UNITS,
  text,
  UNITS,
  type Bilingual,
  type Expression,
  type Sentence,
  type Unit,
} from '../../authoring';

export interface RatioSituation {
  unit: Unit;
  names: Bilingual[];
  ratios: number[][];
  /** The believable sizes of one part. */
  partSizes: number[];
  describeStory: (ratio: Expression) => Sentence;
  describeTotal: (total: Expression) => Sentence;
  describeShare: (name: Bilingual, share: Expression) => Sentence;
  askShare: (name: Bilingual) => Sentence;
}

export const RATIO_SITUATIONS: RatioSituation[] = [
  {
    unit: COUNT_UNITS.sticker,
    names: [
      { en: 'Lily', zh: '丽丽' },
      { en: 'Ben', zh: '贝贝' },
    ],
    ratios: [
      [2, 3],
      [3, 4],
      [5, 3],
      [4, 5],
      [7, 5],
    ],
    partSizes: [4, 5, 6, 7, 8, 9, 12],
    describeStory: ratio => ({
      en: text`Lily and Ben share stickers in the ratio ${ratio}.`,
      zh: text`丽丽和贝贝按${ratio}分贴纸。`,
    }),
    describeTotal: total => ({
      en: text`There are ${total}.`,
      zh: text`贴纸一共有${total}。`,
    }),
    describeShare: (name, share) => ({
      en: text`${name.en} gets ${share}.`,
      zh: text`${name.zh}分得${share}。`,
    }),
    askShare: name => ({
      en: `How many does ${name.en} get?`,
      zh: `${name.zh}分得多少张？`,
    }),
  },
  {
    unit: UNITS.milliliter,
    names: [
      { en: 'syrup', zh: '浓缩汁' },
      { en: 'water', zh: '水' },
    ],
    ratios: [
      [1, 4],
      [1, 5],
      [2, 7],
      [2, 9],
      [3, 7],
    ],
    partSizes: [30, 40, 50, 60, 80, 100],
    describeStory: ratio => ({
      en: text`A drink mixes syrup and water in the ratio ${ratio}.`,
      zh: text`用浓缩汁和水按${ratio}调制饮料。`,
    }),
    describeTotal: total => ({
      en: text`We make ${total}.`,
      zh: text`要调制${total}。`,
    }),
    describeShare: (name, share) => ({
      en: text`We use ${share} of ${name.en}.`,
      zh: text`用了${share}${name.zh}。`,
    }),
    askShare: name => ({
      en: `How much ${name.en} do we need?`,
      zh: `需要${name.zh}多少毫升？`,
    }),
  },
  {
    unit: COUNT_UNITS.student,
    names: [
      { en: 'boys', zh: '男生' },
      { en: 'girls', zh: '女生' },
    ],
    ratios: [
      [2, 3],
      [3, 5],
      [4, 3],
      [5, 6],
      [5, 4],
    ],
    partSizes: [4, 5, 6, 7, 8],
    describeStory: ratio => ({
      en: text`In a choir, the ratio of boys to girls is ${ratio}.`,
      zh: text`合唱队男生与女生人数的比是${ratio}。`,
    }),
    describeTotal: total => ({
      en: text`It has ${total}.`,
      zh: text`全队共有${total}。`,
    }),
    describeShare: (name, share) => ({
      en: text`In this choir, ${share} are ${name.en}.`,
      zh: text`${name.zh}有${share}。`,
    }),
    askShare: name => ({
      en: `How many are ${name.en}?`,
      zh: `${name.zh}有多少人？`,
    }),
  },
  {
    unit: UNITS.squareMeter,
    names: [
      { en: 'tomatoes', zh: '西红柿' },
      { en: 'peppers', zh: '辣椒' },
    ],
    ratios: [
      [3, 2],
      [2, 1],
      [5, 2],
      [3, 4],
      [5, 3],
    ],
    partSizes: [6, 8, 10, 12, 15, 20],
    describeStory: ratio => ({
      en: text`A plot is split between tomatoes and peppers in the ratio ${ratio}.`,
      zh: text`一块菜地按${ratio}的面积比种西红柿和辣椒。`,
    }),
    describeTotal: total => ({
      en: text`Its area is ${total}.`,
      zh: text`菜地共${total}。`,
    }),
    describeShare: (name, share) => ({
      en: text`The ${name.en} get ${share}.`,
      zh: text`${name.zh}种了${share}。`,
    }),
    askShare: name => ({
      en: `What area do the ${name.en} get?`,
      zh: `${name.zh}种了多少平方米？`,
    }),
  },
  {
    unit: UNITS.kilogram,
    names: [
      { en: 'cement', zh: '水泥' },
      { en: 'sand', zh: '沙子' },
      { en: 'gravel', zh: '石子' },
    ],
    ratios: [
      [1, 2, 3],
      [1, 2, 4],
      [2, 3, 5],
      [1, 3, 5],
    ],
    partSizes: [10, 15, 20, 25, 30, 40],
    describeStory: ratio => ({
      en: text`Concrete is cement, sand and gravel in the ratio ${ratio}.`,
      zh: text`混凝土由水泥、沙子和石子按${ratio}配成。`,
    }),
    describeTotal: total => ({
      en: text`A batch weighs ${total}.`,
      zh: text`要配${total}混凝土。`,
    }),
    describeShare: (name, share) => ({
      en: text`A batch has ${share} of ${name.en}.`,
      zh: text`用了${share}${name.zh}。`,
    }),
    askShare: name => ({
      en: `How much ${name.en} is in it?`,
      zh: `需要${name.zh}多少千克？`,
    }),
  },
  {
    unit: UNITS.centimeter,
    names: [
      { en: 'shortest', zh: '最短' },
      { en: 'middle', zh: '第二长' },
      { en: 'longest', zh: '最长' },
    ],
    ratios: [
      [3, 4, 5],
      [2, 3, 4],
      [4, 5, 6],
      [3, 5, 7],
    ],
    partSizes: [3, 4, 5, 6, 7, 8],
    describeStory: ratio => ({
      en: text`A wire is bent into a triangle with sides in the ratio ${ratio}.`,
      zh: text`一根铁丝正好围成三边长度比是${ratio}的三角形。`,
    }),
    describeTotal: total => ({
      en: text`The wire is ${total} long.`,
      zh: text`铁丝长${total}。`,
    }),
    describeShare: (name, share) => ({
      en: text`The ${name.en} side is ${share}.`,
      zh: text`${name.zh}的边是${share}。`,
    }),
    askShare: name => ({
      en: `How long is the ${name.en} side?`,
      zh: `${name.zh}的边是多少厘米？`,
    }),
  },
];
