import {
  createNumberAnswer,
  math,
  toDecimal,
  toQuantity,
  toRational,
  UNITS,
  type ChalkColor,
  type Expression,
  type KeypadAnswer,
  type Random,
  type Step,
  type Unit,
  type Value,
} from '../../authoring';

export interface UnitSystem {
  length: Unit;
  area: Unit;
  volume: Unit;
}

export const CENTIMETERS: UnitSystem = {
  length: UNITS.centimeter,
  area: UNITS.squareCentimeter,
  volume: UNITS.cubicCentimeter,
};
export const DECIMETERS: UnitSystem = {
  length: UNITS.decimeter,
  area: UNITS.squareDecimeter,
  volume: UNITS.cubicDecimeter,
};
export const METERS: UnitSystem = {
  length: UNITS.meter,
  area: UNITS.squareMeter,
  volume: UNITS.cubicMeter,
};

const PYTHAGOREAN_TRIPLES = [
  [3, 4, 5],
  [6, 8, 10],
  [5, 12, 13],
  [9, 12, 15],
  [8, 15, 17],
  [12, 16, 20],
];

interface RightTriangle {
  run: number;
  height: number;
  slant: number;
}

export function pickUnits(random: Random): UnitSystem {
  return random.pickOne([CENTIMETERS, CENTIMETERS, METERS]);
}

export function pickColors(random: Random, count: number): ChalkColor[] {
  return random.pickMany(['coral', 'sky', 'mint', 'yellow', 'lilac'], count);
}

export function pickColor(random: Random): ChalkColor {
  return pickColors(random, 1)[0];
}

/** Integer sides, and never so flat that a label cannot fit beside the height. */
export function pickRightTriangle(
  random: Random,
  maxSlant: number,
): RightTriangle {
  return random.pickWhere(
    () => {
      const [shortLeg, longLeg, slant] = random.pickOne(PYTHAGOREAN_TRIPLES);
      const [run, height] = random.shuffleItems([shortLeg, longLeg]);
      return { run, height, slant };
    },
    ({ run, height, slant }) => slant <= maxSlant && 3 * height >= 2 * run,
  );
}

/** `calculation`, an equals sign and its value: 8 × 5 = 40 cm². */
export function appendResult(calculation: Expression, unit?: Unit): Expression {
  const result = toDecimal(calculation);
  return math`${calculation} = ${unit ? toQuantity(result, unit) : result}`;
}

/** The value of `calculation`, which must be entered as an integer or a decimal. */
export function createMeasureAnswer(
  calculation: Value,
  unit?: Unit,
): KeypadAnswer {
  const form =
    toRational(calculation).denominator === 1 ? 'integer' : 'decimal';
  return createNumberAnswer(toDecimal(calculation), { unit, form });
}

export function toQuantities(
  amounts: readonly Value[],
  unit: Unit,
): Expression[] {
  return amounts.map(amount => toQuantity(amount, unit));
}

/** States a formula in words, then evaluates it on the question's numbers. */
export function explainFormula(
  formula: Step,
  calculation: Expression,
  unit: Unit,
): Step[] {
  return [
    formula,
    {
      en: 'Work it out with the numbers given.',
      zh: '列式计算。',
      equation: appendResult(calculation, unit),
    },
  ];
}
