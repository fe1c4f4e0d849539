import { capitalizeText, type Bilingual, type Random } from '../../authoring';

export interface SurveyEntry {
  name: Bilingual;
  count: number;
}

export interface Survey {
  title: Bilingual;
  entries: SurveyEntry[];
}

const SURVEY_SUBJECTS = [
  {
    title: { en: 'Our favorite fruit', zh: '最喜欢的水果' },
    options: { apples: '苹果', pears: '梨', grapes: '葡萄', melon: '甜瓜' },
  },
  {
    title: { en: 'Our favorite sport', zh: '最喜欢的运动' },
    options: {
      soccer: '足球',
      tennis: '网球',
      skating: '滑冰',
      running: '跑步',
    },
  },
  {
    title: { en: 'Our favorite season', zh: '最喜欢的季节' },
    options: { spring: '春季', summer: '夏季', fall: '秋季', winter: '冬季' },
  },
  {
    title: { en: 'Our favorite zoo animal', zh: '最喜欢的动物' },
    options: { pandas: '熊猫', tigers: '老虎', zebras: '斑马', lions: '狮子' },
  },
  {
    title: { en: 'The club we want to join', zh: '最想参加的社团' },
    options: { art: '美术', chess: '棋类', dance: '舞蹈', choir: '合唱' },
  },
  {
    title: { en: 'Our favorite lunch', zh: '最喜欢的午餐' },
    options: { noodles: '面条', rice: '米饭', pizza: '比萨', buns: '包子' },
  },
  {
    title: { en: 'Our favorite books', zh: '最喜欢的图书' },
    options: {
      comics: '漫画',
      poems: '诗歌',
      science: '科普书',
      stories: '故事书',
    },
  },
];

export function toHeading({ en, zh }: Bilingual): Bilingual {
  return { en: capitalizeText(en), zh };
}

/** A survey with one option for each of up to four `counts`. */
export function pickSurvey(random: Random, counts: readonly number[]): Survey {
  const { title, options } = random.pickOne(SURVEY_SUBJECTS);
  const names = Object.entries(options).map(([en, zh]) => ({ en, zh }));
  return {
    title,
    entries: counts.map((count, index) => ({ name: names[index], count })),
  };
}
