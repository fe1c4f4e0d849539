import {
  createRange,
  defineNoun,
  joinAsList,
  SCORE_UNIT,
  text,
  UNITS,
  type Bilingual,
  type Diagram,
  type Sentence,
  type Unit,
} from '../../authoring';

/** Something measured repeatedly, for which values from 5 to 60 are believable. */
export interface Measurement {
  title: Bilingual;
  /** A plural noun phrase with its unit, which introduces a list of values. */
  heading: Bilingual;
  axisTitle: Bilingual;
  unit: Unit;
}

export const MEASUREMENTS: Measurement[] = [
  {
    title: { en: 'Seedlings in the school garden', zh: '校园菜地里的幼苗' },
    heading: {
      en: 'Heights of seedlings, in centimeters',
      zh: '几棵幼苗的高度（单位：厘米）',
    },
    axisTitle: { en: 'Seedling height (cm)', zh: '幼苗高度（厘米）' },
    unit: UNITS.centimeter,
  },
  {
    title: { en: 'Getting to school', zh: '同学们上学要多久' },
    heading: {
      en: 'Travel times to school, in minutes',
      zh: '几名同学上学所用的时间（单位：分钟）',
    },
    axisTitle: { en: 'Time to school (minutes)', zh: '上学用时（分钟）' },
    unit: UNITS.minute,
  },
  {
    title: { en: 'This basketball season', zh: '本赛季篮球比赛' },
    heading: {
      en: 'Points a team scored in its games',
      zh: '篮球队几场比赛的得分（单位：分）',
    },
    axisTitle: { en: 'Points per game', zh: '每场得分（分）' },
    unit: SCORE_UNIT,
  },
  {
    title: { en: 'Fitness test results', zh: '体能测试成绩' },
    heading: {
      en: 'Sit-ups that students did in a minute',
      zh: '几名同学一分钟仰卧起坐的成绩（单位：个）',
    },
    axisTitle: { en: 'Sit-ups in a minute', zh: '一分钟仰卧起坐（个）' },
    unit: defineNoun('sit-up', '个', ''),
  },
  {
    title: { en: 'This year’s harvest', zh: '果园今年的收成' },
    heading: {
      en: 'Fruit picked from each tree, in kilograms',
      zh: '几棵果树的产量（单位：千克）',
    },
    axisTitle: { en: 'Fruit per tree (kg)', zh: '每棵果树的产量（千克）' },
    unit: UNITS.kilogram,
  },
  {
    title: { en: 'Daily practice log', zh: '每日练琴记录' },
    heading: {
      en: 'Daily piano practice, in minutes',
      zh: '每天练琴的时间（单位：分钟）',
    },
    axisTitle: { en: 'Piano practice (minutes)', zh: '练琴时间（分钟）' },
    unit: UNITS.minute,
  },
];

export function createDataPrompt(
  { heading }: Measurement,
  values: readonly number[],
  question: Sentence,
): Sentence {
  const list = joinAsList(values);
  return {
    en: text`${heading.en}: ${list.en}. ${question.en}`,
    zh: text`${heading.zh}分别是${list.zh}。${question.zh}`,
  };
}

export function createDotKey({ one, measureWord = '', zh }: Unit): Sentence {
  return {
    en: `Each dot is one ${one}`,
    zh: `每个点表示一${measureWord}${zh}`,
  };
}

/** A dot plot of integer data, with an empty tick at each end. */
export function createDotPlot(
  { title, axisTitle }: Measurement,
  dataSets: readonly { name?: Sentence; values: readonly number[] }[],
): Diagram {
  const allValues = dataSets.flatMap(({ values }) => values);
  const ticks = createRange(
    Math.min(...allValues) - 1,
    Math.max(...allValues) + 1,
  );
  return {
    type: 'dotPlot',
    title,
    axisTitle,
    ticks,
    series: dataSets.map(({ name, values }) => ({
      name,
      counts: ticks.map(tick => values.filter(value => value === tick).length),
    })),
  };
}
