import { defineNoun, UNITS, type Bilingual, type Unit } from '../../authoring';

interface Period {
  name: Bilingual;
  /** The short name on an axis. */
  label: Bilingual;
  /** "on Monday" or "in May". */
  phraseEn: string;
  /** "per day" or "per month". */
  ratePhrase: Bilingual;
}

export interface TimeSeriesContext {
  title: Bilingual;
  axisTitle: Bilingual;
  /** What is measured, as a noun phrase. */
  measure: Bilingual;
  unit: Unit;
  periods: Period[];
  seriesNames: [Bilingual, Bilingual];
}

function definePeriods(
  preposition: string,
  ratePhrase: Bilingual,
  names: Record<string, string>,
): Period[] {
  return Object.entries(names).map(([en, zh]) => ({
    name: { en, zh },
    label: { en: en.slice(0, 3), zh },
    phraseEn: `${preposition} ${en}`,
    ratePhrase,
  }));
}

const DAYS = definePeriods(
  'on',
  { en: 'per day', zh: '每天' },
  {
    Monday: '周一',
    Tuesday: '周二',
    Wednesday: '周三',
    Thursday: '周四',
    Friday: '周五',
  },
);
const MONTHS = definePeriods(
  'in',
  { en: 'per month', zh: '每月' },
  {
    March: '三月',
    April: '四月',
    May: '五月',
    June: '六月',
    July: '七月',
  },
);

export const TIME_SERIES_CONTEXTS: TimeSeriesContext[] = [
  {
    title: { en: 'Library books borrowed', zh: '借书数量统计图' },
    axisTitle: { en: 'Books', zh: '数量（本）' },
    measure: { en: 'number of books', zh: '借书数量' },
    unit: defineNoun('book', '本', ''),
    periods: MONTHS,
    seriesNames: [
      { en: 'Class A', zh: '一班' },
      { en: 'Class B', zh: '二班' },
    ],
  },
  {
    title: { en: 'Monthly rainfall', zh: '月降水量统计图' },
    axisTitle: { en: 'Rain (mm)', zh: '降水量（毫米）' },
    measure: { en: 'rainfall', zh: '降水量' },
    unit: UNITS.millimeter,
    periods: MONTHS,
    seriesNames: [
      { en: 'City A', zh: '甲市' },
      { en: 'City B', zh: '乙市' },
    ],
  },
  {
    title: { en: 'Cakes sold', zh: '蛋糕销量统计图' },
    axisTitle: { en: 'Cakes', zh: '销量（个）' },
    measure: { en: 'number of cakes', zh: '蛋糕销量' },
    unit: defineNoun('cake', '个', ''),
    periods: DAYS,
    seriesNames: [
      { en: 'Shop A', zh: '甲店' },
      { en: 'Shop B', zh: '乙店' },
    ],
  },
  {
    title: { en: 'Time spent reading', zh: '阅读时间统计图' },
    axisTitle: { en: 'Minutes', zh: '时间（分钟）' },
    measure: { en: 'reading time', zh: '阅读时间' },
    unit: UNITS.minute,
    periods: DAYS,
    seriesNames: [
      { en: 'Lily', zh: '丽丽' },
      { en: 'Kai', zh: '小凯' },
    ],
  },
  {
    title: { en: 'Paper recycled', zh: '废纸回收量统计图' },
    axisTitle: { en: 'Paper (kg)', zh: '质量（千克）' },
    measure: { en: 'amount of paper', zh: '废纸回收量' },
    unit: UNITS.kilogram,
    periods: MONTHS,
    seriesNames: [
      { en: 'Team A', zh: '一队' },
      { en: 'Team B', zh: '二队' },
    ],
  },
  {
    title: { en: 'Bikes rented', zh: '自行车出租量统计图' },
    axisTitle: { en: 'Bikes', zh: '数量（辆）' },
    measure: { en: 'number of bikes', zh: '出租量' },
    unit: defineNoun('bike', '辆', ''),
    periods: DAYS,
    seriesNames: [
      { en: 'Park A', zh: '东园' },
      { en: 'Park B', zh: '西园' },
    ],
  },
];
