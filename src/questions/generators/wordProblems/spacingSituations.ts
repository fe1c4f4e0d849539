import {
  defineNoun,
  STORY_NOUNS,
  text,
  UNITS,
  type Bilingual,
  type CountableNoun,
} from '../../authoring';
import type { Story } from './story';

export interface SpacingSituation {
  noun: CountableNoun;
  verbZh: string;
  line: Bilingual;
  loop: Bilingual;
  spacings: number[];
}

export const SPACING_SITUATIONS: SpacingSituation[] = [
  {
    noun: { ...STORY_NOUNS.tree, icon: 'pine-tree' },
    verbZh: '栽',
    line: { en: 'path', zh: '小路' },
    loop: { en: 'pond', zh: '池塘' },
    spacings: [4, 5, 6, 8],
  },
  {
    noun: { ...defineNoun('flag', '面', '彩旗'), icon: 'flag-variant' },
    verbZh: '插',
    line: { en: 'bridge', zh: '大桥' },
    loop: { en: 'rink', zh: '溜冰场' },
    spacings: [3, 4, 5, 10],
  },
  {
    noun: { ...defineNoun('lamp', '盏', '路灯'), icon: 'post-lamp' },
    verbZh: '装',
    line: { en: 'street', zh: '街道' },
    loop: { en: 'lake', zh: '人工湖' },
    spacings: [20, 30, 40, 50],
  },
  {
    noun: { ...defineNoun('cone', '个', '路锥'), icon: 'traffic-cone' },
    verbZh: '放',
    line: { en: 'bike lane', zh: '自行车道' },
    loop: { en: 'work site', zh: '工地' },
    spacings: [3, 4, 5],
  },
  {
    noun: { ...defineNoun('flowerpot', '盆', '花'), icon: 'flower' },
    verbZh: '摆',
    line: { en: 'hallway', zh: '走廊' },
    loop: { en: 'fountain', zh: '喷水池' },
    spacings: [2, 3],
  },
];

export const INTERVAL_STORIES: (Story<[duration: number, count: number]> & {
  hint: Bilingual;
  rule: Bilingual;
  durations: number[];
})[] = [
  {
    unit: UNITS.minute,
    durations: [2, 3, 4, 5, 6],
    hint: {
      en: 'Draw the log. How many cuts make that many pieces?',
      zh: '画一画：锯成这么多段，要锯几次？',
    },
    rule: {
      en: 'There is one cut fewer than there are pieces.',
      zh: '锯的次数比段数少一。',
    },
    describeStory: (duration, count) => ({
      en: text`One cut through a log takes ${duration} minutes. How long does it take to saw a log into ${count} pieces, one cut at a time?`,
      zh: text`锯一根木头，每锯一次要${duration}分钟。锯成${count}段一共要多少分钟？`,
    }),
  },
  {
    unit: UNITS.second,
    durations: [12, 15, 18, 20],
    hint: {
      en: 'Draw the floors. How many times do you climb from one to the next?',
      zh: '画一画：从一楼出发，实际要上几层？',
    },
    rule: {
      en: 'You start on the first floor, so there is one climb fewer than the floor number.',
      zh: '从一楼出发，要爬的层数比楼层数少一。',
    },
    describeStory: (duration, count) => ({
      en: text`Climbing from one floor to the next takes ${duration} seconds. How long does it take from the first floor to floor ${count}?`,
      zh: text`每上一层楼要${duration}秒。照这样计算，从一楼走到${count}楼要多少秒？`,
    }),
  },
];
