import {
  listNodes,
  readWholeNumber,
  type Expression,
  type Unit,
} from '../math/expression';
import { expandMoney } from './money';

function defineUnit(one: string, zh: string, symbol?: string): Unit {
  return { one, other: `${one}s`, zh, symbol };
}

export const UNITS = {
  millimeter: { ...defineUnit('millimeter', '毫米', 'mm'), baseAmount: 1 },
  centimeter: { ...defineUnit('centimeter', '厘米', 'cm'), baseAmount: 10 },
  decimeter: { ...defineUnit('decimeter', '分米', 'dm'), baseAmount: 100 },
  meter: { ...defineUnit('meter', '米', 'm'), baseAmount: 1000 },
  kilometer: { ...defineUnit('kilometer', '千米', 'km'), baseAmount: 1e6 },
  inch: { one: 'inch', other: 'inches', zh: '英寸', symbol: 'in' },
  squareCentimeter: defineUnit('square centimeter', '平方厘米', 'cm²'),
  squareDecimeter: defineUnit('square decimeter', '平方分米', 'dm²'),
  squareMeter: defineUnit('square meter', '平方米', 'm²'),
  hectare: defineUnit('hectare', '公顷', 'ha'),
  squareKilometer: defineUnit('square kilometer', '平方千米', 'km²'),
  cubicCentimeter: defineUnit('cubic centimeter', '立方厘米', 'cm³'),
  cubicDecimeter: defineUnit('cubic decimeter', '立方分米', 'dm³'),
  cubicMeter: defineUnit('cubic meter', '立方米', 'm³'),
  milliliter: { ...defineUnit('milliliter', '毫升', 'mL'), baseAmount: 1 },
  liter: { ...defineUnit('liter', '升', 'L'), baseAmount: 1000 },
  gram: { ...defineUnit('gram', '克', 'g'), baseAmount: 1 },
  kilogram: { ...defineUnit('kilogram', '千克', 'kg'), baseAmount: 1000 },
  tonne: { ...defineUnit('metric ton', '吨'), baseAmount: 1e6 },
  second: { ...defineUnit('second', '秒'), baseAmount: 1 },
  minute: { ...defineUnit('minute', '分钟'), baseAmount: 60 },
  hour: { ...defineUnit('hour', '小时'), baseAmount: 3600 },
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

/** The last side of an equation. After bare numbers, Chinese brackets its unit: 180 + 50 = 230（分钟）. */
export function bracketResultUnit(sides: readonly Expression[]): Expression {
  const [calculation, result] = sides.slice(-2);
  const isBareCalculation =
    calculation.kind === 'operation' &&
    !listNodes(calculation).some(({ kind }) =>
      ['quantity', 'money', 'time', 'geometry'].includes(kind),
    );
  if (!isBareCalculation) {
    return result;
  }
  const quantity =
    result.kind === 'money' && (result.isDecimal || result.cents % 100 === 0)
      ? {
          ...expandMoney({ ...result, isDecimal: true }, 'zh'),
          color: result.color,
        }
      : result;
  return quantity.kind === 'quantity'
    ? { ...quantity, isUnitBracketed: true }
    : result;
}
