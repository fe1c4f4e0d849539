import { UNITS, type Bilingual, type Unit } from '../../authoring';

export interface Variable extends Bilingual {
  unit: Unit;
}

export interface TrendContext {
  x: Variable;
  y: Variable;
  /** In tenths. */
  slopes: number[];
  intercepts: [minimum: number, maximum: number];
}

export const TREND_CONTEXTS: TrendContext[] = [
  {
    x: { en: 'growing time', zh: '生长时间', unit: UNITS.week },
    y: { en: 'plant height', zh: '株高', unit: UNITS.centimeter },
    slopes: [15, 20, 25, 30],
    intercepts: [3, 9],
  },
  {
    x: { en: 'burning time', zh: '燃烧时间', unit: UNITS.hour },
    y: { en: 'candle height', zh: '蜡烛高度', unit: UNITS.centimeter },
    slopes: [-15, -20],
    intercepts: [34, 39],
  },
  {
    x: { en: 'distance', zh: '配送距离', unit: UNITS.kilometer },
    y: { en: 'delivery time', zh: '配送时间', unit: UNITS.minute },
    slopes: [20, 25, 30, 35, 40],
    intercepts: [6, 15],
  },
  {
    x: { en: 'dry spell', zh: '干旱时间', unit: UNITS.day },
    y: { en: 'pond depth', zh: '池塘水深', unit: UNITS.centimeter },
    slopes: [-15, -20, -25],
    intercepts: [45, 58],
  },
  {
    x: { en: 'age', zh: '月龄', unit: UNITS.month },
    y: { en: 'puppy’s mass', zh: '小狗体重', unit: UNITS.kilogram },
    slopes: [15, 20, 25],
    intercepts: [2, 3],
  },
];
