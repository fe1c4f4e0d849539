import {
  readWholeNumber,
  type Expression,
  type Unit,
} from '../math/expression';

function defineUnit(one: string, zh: string, symbol?: string): Unit {
  return { one, other: `${one}s`, zh, symbol };
}

export const UNITS = {
  millimeter: defineUnit('millimeter', '毫米', 'mm'),
  centimeter: defineUnit('centimeter', '厘米', 'cm'),
  decimeter: defineUnit('decimeter', '分米', 'dm'),
  meter: defineUnit('meter', '米', 'm'),
  kilometer: defineUnit('kilometer', '千米', 'km'),
  inch: { one: 'inch', other: 'inches', zh: '英寸', symbol: 'in' },
  squareCentimeter: defineUnit('square centimeter', '平方厘米', 'cm²'),
  squareDecimeter: defineUnit('square decimeter', '平方分米', 'dm²'),
  squareMeter: defineUnit('square meter', '平方米', 'm²'),
  hectare: defineUnit('hectare', '公顷', 'ha'),
  squareKilometer: defineUnit('square kilometer', '平方千米', 'km²'),
  cubicCentimeter: defineUnit('cubic centimeter', '立方厘米', 'cm³'),
  cubicDecimeter: defineUnit('cubic decimeter', '立方分米', 'dm³'),
  cubicMeter: defineUnit('cubic meter', '立方米', 'm³'),
  milliliter: defineUnit('milliliter', '毫升', 'mL'),
  liter: defineUnit('liter', '升', 'L'),
  gram: defineUnit('gram', '克', 'g'),
  kilogram: defineUnit('kilogram', '千克', 'kg'),
  tonne: defineUnit('tonne', '吨'),
  second: defineUnit('second', '秒'),
  minute: defineUnit('minute', '分钟'),
  hour: defineUnit('hour', '小时'),
  day: defineUnit('day', '天'),
  week: defineUnit('week', '周'),
  month: defineUnit('month', '个月'),
  year: defineUnit('year', '年'),
} satisfies Record<string, Unit>;

/** English takes the singular for exactly 1 and for a proper fraction, as in "3/4 liter". */
export function getEnglishUnitName(amount: Expression, unit: Unit): string {
  if (amount.kind === 'fraction') {
    const numerator = readWholeNumber(amount.numerator);
    const denominator = readWholeNumber(amount.denominator);
    const isProper =
      numerator !== null && denominator !== null && numerator < denominator;
    return isProper ? unit.one : unit.other;
  }
  return readWholeNumber(amount) === 1 ? unit.one : unit.other;
}

export function getChineseUnitName({ measureWord = '', zh }: Unit): string {
  return measureWord + zh;
}
