import {
  math,
  pickForLevel,
  text,
  toDecimal,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { explainToLargeUnit } from '../../common/measures/conversions';
import {
  appendResult,
  createMeasureAnswer,
  explainFormula,
} from '../../common/measures/measures';
import {
  appendPiValue,
  calculateCircleArea,
  calculateCircumference,
  createCircleFigure,
  pickCircle,
  type Circle,
  type RadiusParams,
} from './circles';
import { createMeasuredFigure, pickOrientation } from './measuredFigure';
import { M_TO_CM } from './unitPairs';

const HINT = {
  en: 'The circumference is pi times the diameter, and the diameter is twice the radius.',
  zh: '圆的周长等于圆周率乘直径，直径是半径的两倍。',
};

function explainCircumferenceFormula({ given }: Circle): Step {
  return {
    en: `Use the formula that links the circumference and the ${given}.`,
    zh: `用周长与${given === 'radius' ? '半径' : '直径'}的关系式。`,
    equation: given === 'radius' ? math`C = 2πr` : math`C = πd`,
  };
}

function askCircumference(random: Random, params: RadiusParams): Problem {
  const circle = pickCircle(random, params);
  const { radius, given, units } = circle;
  const circumference = calculateCircumference(circle);
  return {
    form: given === 'radius' ? 'fromRadius' : 'fromDiameter',
    prompt: appendPiValue({
      en: 'Find the circumference.',
      zh: '求这个圆的周长。',
    }),
    diagram: { ...createCircleFigure(circle), ...pickOrientation(random) },
    answer: createMeasureAnswer(circumference, units.length),
    hint: HINT,
    steps: explainFormula(
      explainCircumferenceFormula(circle),
      circumference,
      units.length,
    ),
    slips: {
      confusedRadiusAndDiameter: math`${circumference} ${given === 'radius' ? '÷' : '×'} 2`,
      confusedAreaAndPerimeter: calculateCircleArea(radius),
    },
  };
}

function askFromCircumference(random: Random, params: RadiusParams): Problem {
  const circle = pickCircle(random, params);
  const { radius, given, units } = circle;
  const isRadius = given === 'radius';
  const circumference = toDecimal(calculateCircumference(circle));
  const quotient = isRadius
    ? math`${circumference} ÷ 3.14 ÷ 2`
    : math`${circumference} ÷ 3.14`;
  return {
    form: isRadius ? 'findRadius' : 'findDiameter',
    prompt: appendPiValue({
      en: text`The circumference is ${toQuantity(circumference, units.length)}. Find the ${given}.`,
      zh: text`圆的周长是${toQuantity(circumference, units.length)}，求它的${isRadius ? '半径' : '直径'}。`,
    }),
    diagram: createCircleFigure(circle, { isUnknown: true }),
    answer: createMeasureAnswer(quotient, units.length),
    hint: HINT,
    steps: [
      explainCircumferenceFormula(circle),
      {
        en: 'Divide to work backward from the circumference.',
        zh: '已知周长，用除法倒推。',
        equation: appendResult(quotient, units.length),
      },
    ],
    slips: { confusedRadiusAndDiameter: isRadius ? 2 * radius : radius },
  };
}

function askWheelDistance(random: Random): Problem {
  const [diameter, turnCount] = [
    random.pickInteger(40, 70, 10),
    random.pickOne([10, 20, 50, 100]),
  ];
  const oneTurn = math`3.14 × ${diameter}`;
  const distance = math`${toDecimal(oneTurn)} × ${turnCount}`;
  const givenDiameter = toQuantity(diameter, UNITS.centimeter);
  return {
    form: 'wheelDistance',
    prompt: appendPiValue({
      en: text`A bicycle wheel has a diameter of ${givenDiameter}. How many meters does it roll in ${turnCount} turns?`,
      zh: text`自行车车轮的直径是${givenDiameter}，车轮转${turnCount}圈，前进多少米？`,
    }),
    answer: createMeasureAnswer(math`${distance} ÷ 100`, UNITS.meter),
    hint: {
      en: 'In one turn, a wheel rolls its own circumference. Watch the units.',
      zh: '车轮转一圈，前进的距离就是它的周长。注意单位。',
    },
    steps: [
      {
        en: 'One turn is one circumference.',
        zh: '先求车轮的周长。',
        equation: appendResult(oneTurn, UNITS.centimeter),
      },
      {
        en: 'Multiply by the number of turns.',
        zh: '再乘转的圈数。',
        equation: appendResult(distance, UNITS.centimeter),
      },
      explainToLargeUnit(M_TO_CM, toDecimal(distance)),
    ],
    slips: {
      skippedUnitConversion: distance,
      confusedRadiusAndDiameter: math`${distance} × 2 ÷ 100`,
    },
  };
}

function askSemicircle(random: Random, params: RadiusParams): Problem {
  const { radius, units } = pickCircle(random, params);
  const arc = math`3.14 × ${2 * radius} ÷ 2`;
  const perimeter = math`${toDecimal(arc)} + ${2 * radius}`;
  return {
    form: 'semicircle',
    prompt: appendPiValue({
      en: 'Find the distance all the way around this half circle.',
      zh: '求这个半圆形的周长。',
    }),
    diagram: createMeasuredFigure({
      name: { en: 'half circle closed by its diameter', zh: '半圆形' },
      unit: units.length,
      points: { o: [0, 0], a: [-radius, 0], b: [radius, 0], t: [0, radius] },
      circles: [{ center: 'o', radius, arc: [0, 180] }],
      measures: [{ ends: 'ab', name: 'diameter', amount: 2 * radius }],
      size: [200, 120],
      ...pickOrientation(random),
    }),
    answer: createMeasureAnswer(perimeter, units.length),
    hint: {
      en: 'The way around has a curved part and a straight part.',
      zh: '半圆形的一周包括一段曲线和一条线段。',
    },
    steps: [
      {
        en: 'The curved part is half of a circumference.',
        zh: '曲线部分是圆周长的一半。',
        equation: appendResult(arc, units.length),
      },
      {
        en: 'Add the diameter.',
        zh: '再加上一条直径。',
        equation: appendResult(perimeter, units.length),
      },
    ],
    slips: { leftOutSomeSides: arc },
  };
}

export function generateCircumference(
  random: Random,
  params: RadiusParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askCircumference],
    [askFromCircumference, askWheelDistance, askSemicircle],
  )(random, params);
}
