import { text, type Bilingual, type Sentence } from '../../authoring';

export interface OverlapSituation {
  names: [Bilingual, Bilingual];
  describeGroups: (first: number, second: number) => Sentence;
  both: Bilingual;
  neither: Bilingual;
}

export const OVERLAP_SITUATIONS: OverlapSituation[] = [
  {
    names: [
      { en: 'Sing', zh: '唱歌' },
      { en: 'Dance', zh: '跳舞' },
    ],
    describeGroups: (first, second) => ({
      en: text`${first} children sing and ${second} dance.`,
      zh: text`唱歌的有${first}人，跳舞的有${second}人。`,
    }),
    both: { en: 'do both', zh: '两项都参加' },
    neither: { en: 'do neither', zh: '两项都不参加' },
  },
  {
    names: [
      { en: 'Cat', zh: '养猫' },
      { en: 'Dog', zh: '养狗' },
    ],
    describeGroups: (first, second) => ({
      en: text`${first} children have a cat and ${second} have a dog.`,
      zh: text`养猫的同学有${first}人，养狗的有${second}人。`,
    }),
    both: { en: 'have both', zh: '两种都养' },
    neither: { en: 'have neither', zh: '两种都不养' },
  },
  {
    names: [
      { en: 'Riddle', zh: '谜语' },
      { en: 'Maze', zh: '迷宫' },
    ],
    describeGroups: (first, second) => ({
      en: text`${first} children solved a riddle and ${second} solved a maze.`,
      zh: text`猜出谜语的有${first}人，走出迷宫的有${second}人。`,
    }),
    both: { en: 'solved both', zh: '两项都完成' },
    neither: { en: 'solved neither', zh: '两项都没完成' },
  },
  {
    names: [
      { en: 'Fruit', zh: '水果' },
      { en: 'Bread', zh: '面包' },
    ],
    describeGroups: (first, second) => ({
      en: text`${first} children took fruit on a trip and ${second} took bread.`,
      zh: text`春游时带水果的有${first}人，带面包的有${second}人。`,
    }),
    both: { en: 'took both', zh: '两样都带' },
    neither: { en: 'took neither', zh: '两样都没带' },
  },
  {
    names: [
      { en: 'Pandas', zh: '熊猫馆' },
      { en: 'Lions', zh: '狮子馆' },
    ],
    describeGroups: (first, second) => ({
      en: text`${first} children saw the pandas and ${second} saw the lions.`,
      zh: text`参观熊猫馆的有${first}人，参观狮子馆的有${second}人。`,
    }),
    both: { en: 'saw both', zh: '两个馆都参观' },
    neither: { en: 'saw neither', zh: '两个馆都没参观' },
  },
  {
    names: [
      { en: 'Swim', zh: '游泳' },
      { en: 'Skate', zh: '滑冰' },
    ],
    describeGroups: (first, second) => ({
      en: text`${first} children can swim and ${second} can skate.`,
      zh: text`会游泳的有${first}人，会滑冰的有${second}人。`,
    }),
    both: { en: 'can do both', zh: '两样都会' },
    neither: { en: 'can do neither', zh: '两样都不会' },
  },
];
