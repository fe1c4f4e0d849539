import type { Bilingual } from '../../authoring';

export type Association = 'positive' | 'negative' | 'none';

interface Variable {
  title: Bilingual;
  minimum: number;
  /** The axis has five steps. */
  step: number;
}

export interface ScatterContext {
  title: Bilingual;
  association: Association;
  x: Variable;
  y: Variable;
}

function defineVariable(
  en: string,
  zh: string,
  minimum: number,
  step: number,
): Variable {
  return { title: { en, zh }, minimum, step };
}

const TEMPERATURE = defineVariable(
  'Temperature (degrees Celsius)',
  '气温（摄氏度）',
  5,
  5,
);
const QUIZ_SCORE = defineVariable('Quiz score', '测验成绩（分）', 50, 10);
const HEIGHT = defineVariable('Height (cm)', '身高（厘米）', 130, 10);

export const SCATTER_CONTEXTS: ScatterContext[] = [
  {
    title: { en: 'Daily sales at a juice stand', zh: '饮品店每天的销量' },
    association: 'positive',
    x: TEMPERATURE,
    y: defineVariable('Cold drinks sold', '冷饮销量（杯）', 0, 20),
  },
  {
    title: { en: 'Studying for a quiz', zh: '复习时间与测验成绩' },
    association: 'positive',
    x: defineVariable('Study time (minutes)', '复习时间（分钟）', 0, 20),
    y: QUIZ_SCORE,
  },
  {
    title: { en: 'Measuring our class', zh: '同学们的身高与臂展' },
    association: 'positive',
    x: HEIGHT,
    y: defineVariable('Arm span (cm)', '臂展（厘米）', 130, 10),
  },
  {
    title: { en: 'Daily sales at a tea stand', zh: '茶饮店每天的销量' },
    association: 'negative',
    x: TEMPERATURE,
    y: defineVariable('Hot drinks sold', '热饮销量（杯）', 0, 20),
  },
  {
    title: { en: 'Tablets after a full charge', zh: '平板电脑的耗电情况' },
    association: 'negative',
    x: defineVariable('Screen time (hours)', '使用时间（小时）', 0, 2),
    y: defineVariable('Battery left (percent)', '剩余电量（百分比）', 0, 20),
  },
  {
    title: { en: 'Learning to type', zh: '练习打字的效果' },
    association: 'negative',
    x: defineVariable('Typing practice (weeks)', '练习打字的时间（周）', 0, 2),
    y: defineVariable('Typing mistakes', '打错的字数（个）', 0, 10),
  },
  {
    title: { en: 'Height and quiz results', zh: '身高与测验成绩' },
    association: 'none',
    x: HEIGHT,
    y: QUIZ_SCORE,
  },
  {
    title: { en: 'A survey of our class', zh: '班级小调查' },
    association: 'none',
    x: defineVariable(
      'Distance to school (km)',
      '家到学校的距离（千米）',
      0,
      2,
    ),
    y: HEIGHT,
  },
];
