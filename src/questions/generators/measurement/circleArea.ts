import {
  applyColor,
  decimal,
  listArcPoints,
  listRectCorners,
  math,
  movePoint,
  namePoints,
  pickForLevel,
  text,
  toDecimal,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
  type Unit,
} from '../../authoring';
import {
  appendResult,
  createMeasureAnswer,
  toQuantities,
} from '../../common/measures/measures';
import {
  appendPiValue,
  calculateCircleArea,
  calculateCircumference,
  createCircleFigure,
  explainRadius,
  getGivenLength,
  pickCircle,
  RADIUS_STYLE,
  type RadiusParams,
} from './circles';
import { createMeasuredFigure, pickOrientation } from './measuredFigure';

function explainArea(radius: number, unit: Unit): Step {
  return {
    en: 'The area of a circle is pi times the square of its radius.',
    zh: '圆的面积等于圆周率乘半径的平方。',
    equation: appendResult(calculateCircleArea(radius), unit),
  };
}

function askArea(random: Random, params: RadiusParams): Problem {
  const circle = pickCircle(random, params);
  const { radius, given, units } = circle;
  return {
    form: given === 'radius' ? 'fromRadius' : 'fromDiameter',
    prompt: appendPiValue({
      en: 'Find the area of the circle.',
      zh: '求这个圆的面积。',
    }),
    diagram: { ...createCircleFigure(circle), ...pickOrientation(random) },
    answer: createMeasureAnswer(calculateCircleArea(radius), units.area),
    hint: {
      en: 'Multiply the radius by itself, then by pi.',
      zh: '先找到半径，用半径的平方乘圆周率。',
    },
    steps: [
      ...explainRadius(circle),
      {
        en: 'Square the radius.',
        zh: '算出半径的平方。',
        equation: math`${radius}^2 = ${radius} × ${radius} = ${radius ** 2}`,
      },
      {
        ...explainArea(radius, units.area),
        equation: appendResult(math`3.14 × ${radius ** 2}`, units.area),
      },
    ],
    slips: {
      confusedRadiusAndDiameter: calculateCircleArea(getGivenLength(circle)),
      confusedAreaAndPerimeter: calculateCircumference(circle),
    },
  };
}

function askFromCircumference(
  random: Random,
  { maxRadius }: RadiusParams,
): Problem {
  const radius = random.pickInteger(3, maxRadius);
  const circumference = decimal`2 × 3.14 × ${radius}`;
  const givenCircumference = toQuantity(circumference, UNITS.meter);
  return {
    form: 'fromCircumference',
    prompt: appendPiValue({
      en: text`A round flower bed has a circumference of ${givenCircumference}. What is its area?`,
      zh: text`一个圆形花坛的周长是${givenCircumference}，它的面积是多少？`,
    }),
    answer: createMeasureAnswer(calculateCircleArea(radius), UNITS.squareMeter),
    hint: {
      en: 'Use the circumference to find the radius first.',
      zh: '先根据周长求出半径。',
    },
    steps: [
      {
        en: 'Divide by pi, then halve, to get the radius.',
        zh: text`周长除以圆周率，再除以${2}，得到半径。`,
        equation: appendResult(math`${circumference} ÷ 3.14 ÷ 2`, UNITS.meter),
      },
      explainArea(radius, UNITS.squareMeter),
    ],
    slips: {
      confusedRadiusAndDiameter: calculateCircleArea(2 * radius),
      stoppedAfterFirstStep: radius,
    },
  };
}

function askRing(random: Random, { maxRadius }: RadiusParams): Problem {
  const outer = random.pickInteger(4, maxRadius);
  const inner = random.pickInteger(Math.ceil(outer / 2), outer - 1);
  const [outerRadius, innerRadius] = toQuantities(
    [outer, inner],
    UNITS.centimeter,
  );
  const area = math`3.14 × ${outer ** 2 - inner ** 2}`;
  return {
    form: 'ring',
    prompt: appendPiValue({
      en: text`Find the area of a ring with outer radius ${outerRadius} and inner radius ${innerRadius}.`,
      zh: text`圆环的外圆半径是${outerRadius}，内圆半径是${innerRadius}，求它的面积。`,
    }),
    diagram: {
      type: 'shape',
      points: { o: [0, 0], a: [outer, 0], b: movePoint([0, 0], 215, inner) },
      circles: [outer, inner].map(radius => ({ center: 'o', radius })),
      regions: [
        {
          rings: [outer, inner].map(radius => listArcPoints([0, 0], radius)),
          color: 'lilac',
        },
      ],
      segments: [
        { ends: 'oa', label: math`R`, ...RADIUS_STYLE },
        { ends: 'ob', label: applyColor(math`r`, 'sky'), ...RADIUS_STYLE },
      ],
      dots: 'o',
      description: {
        en: 'Two circles share a center. The ring between them is shaded.',
        zh: '两个同心圆，阴影部分是它们之间的圆环。',
      },
    },
    answer: createMeasureAnswer(area, UNITS.squareCentimeter),
    hint: {
      en: 'Take the area of the inner circle from the area of the outer circle.',
      zh: '用外圆的面积减去内圆的面积。',
    },
    steps: [
      {
        en: 'The ring is the outer circle minus the inner one. Subtract the squares of the radii.',
        zh: '圆环的面积是外圆面积减内圆面积，先求两个半径的平方差。',
        equation: appendResult(math`${outer}^2 - ${inner}^2`),
      },
      {
        en: 'Multiply by pi.',
        zh: '再乘圆周率。',
        equation: appendResult(area, UNITS.squareCentimeter),
      },
    ],
    slips: {
      squaredDifferenceOfRadii: calculateCircleArea(outer - inner),
      includedUnshadedArea: calculateCircleArea(outer),
    },
  };
}

function askSquareCorners(random: Random, params: RadiusParams): Problem {
  const { radius, units } = pickCircle(random, params);
  const side = 2 * radius;
  const corners = listRectCorners(-radius, -radius, side, side);
  const circleArea = toDecimal(calculateCircleArea(radius));
  const area = math`${side} × ${side} - ${circleArea}`;
  return {
    form: 'squareCorners',
    prompt: appendPiValue({
      en: 'The circle just fits in the square. Find the shaded area.',
      zh: '正方形里有一个最大的圆，求阴影部分的面积。',
    }),
    diagram: createMeasuredFigure({
      name: {
        en: 'square shaded outside its largest circle',
        zh: '正方形，其中最大的圆以外涂有阴影',
      },
      unit: units.length,
      points: { ...namePoints('abcd', corners), o: [0, 0] },
      polygons: [{ vertices: 'abcd' }],
      circles: [{ center: 'o', radius }],
      regions: [
        { rings: [corners, listArcPoints([0, 0], radius)], color: 'lilac' },
      ],
      dots: 'o',
      measures: [{ ends: 'ab', name: 'side', amount: side }],
    }),
    answer: createMeasureAnswer(area, units.area),
    hint: {
      en: 'The diameter of the circle equals the side of the square.',
      zh: '圆的直径等于正方形的边长。',
    },
    steps: [
      {
        en: 'The diameter equals the side of the square. Halve it to get the radius.',
        zh: '圆的直径等于正方形的边长，半径是它的一半。',
        equation: appendResult(math`${side} ÷ 2`, units.length),
      },
      explainArea(radius, units.area),
      {
        en: 'Take the circle from the square.',
        zh: '用正方形的面积减去圆的面积。',
        equation: appendResult(area, units.area),
      },
    ],
    slips: {
      stoppedAfterFirstStep: circleArea,
      includedUnshadedArea: side * side,
    },
  };
}

export function generateCircleArea(
  random: Random,
  params: RadiusParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askArea],
    [askFromCircumference, askRing, askSquareCorners],
  )(random, params);
}
