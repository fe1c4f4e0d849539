import {
  constructTriangleFromSides,
  math,
  pickForLevel,
  text,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createMeasureAnswer,
  explainFormula,
  pickUnits,
  toQuantities,
} from '../../common/measures/measures';
import {
  createCutFigure,
  pickCutRectangle,
  restoreCorner,
} from './cutRectangles';
import { createMeasuredFigure, pickOrientation } from './measuredFigure';
import {
  calculatePerimeter,
  createRectangleFigure,
  explainRectanglePerimeter,
  explainWidthFromPerimeter,
  pickRectangle,
  pickSquare,
  type SideParams,
} from './rectangles';

const HINT = {
  en: 'The perimeter is the distance all the way around. Count every side once.',
  zh: '周长是图形一周的长度，每条边都要算一次。',
};

function askRectangle(random: Random, params: SideParams): Problem {
  const rectangle = pickRectangle(random, params);
  const { length, width, units } = rectangle;
  const [givenLength, givenWidth] = toQuantities([length, width], units.length);
  return {
    form: 'rectangle',
    prompt: {
      en: 'Find the perimeter of the rectangle.',
      zh: '求这个长方形的周长。',
    },
    diagram: {
      ...createRectangleFigure(rectangle),
      ...pickOrientation(random),
    },
    answer: createMeasureAnswer(calculatePerimeter(rectangle), units.length),
    hint: HINT,
    steps: [
      {
        en: text`Opposite sides are equal: two are ${givenLength} and two are ${givenWidth}.`,
        zh: text`长方形的对边相等：两条长都是${givenLength}，两条宽都是${givenWidth}。`,
      },
      explainRectanglePerimeter(rectangle),
    ],
    slips: {
      leftOutSomeSides: length + width,
      confusedAreaAndPerimeter: length * width,
    },
  };
}

function askSquare(random: Random, params: SideParams): Problem {
  const square = pickSquare(random, params);
  const { length, units } = square;
  const perimeter = calculatePerimeter(square);
  return {
    form: 'square',
    prompt: {
      en: 'Find the perimeter of the square.',
      zh: '求这个正方形的周长。',
    },
    diagram: { ...createRectangleFigure(square), ...pickOrientation(random) },
    answer: createMeasureAnswer(perimeter, units.length),
    hint: HINT,
    steps: explainFormula(
      {
        en: 'All four sides are equal, so the perimeter is four times one side.',
        zh: text`四条边都相等，周长等于边长乘${4}。`,
      },
      perimeter,
      units.length,
    ),
    slips: {
      leftOutSomeSides: 2 * length,
      confusedAreaAndPerimeter: length * length,
    },
  };
}

function askTriangle(random: Random, { maxSide }: SideParams): Problem {
  const base = random.pickInteger(5, maxSide);
  const pickSide = () => random.pickInteger(Math.ceil(base * 0.6), base);
  const [left, right] = [pickSide(), pickSide()];
  const unit = pickUnits(random).length;
  const { A, B, C } = constructTriangleFromSides(left, base, right);
  const perimeter = math`${left} + ${base} + ${right}`;
  return {
    form: 'triangle',
    prompt: {
      en: 'Find the perimeter of the triangle.',
      zh: '求这个三角形的周长。',
    },
    diagram: createMeasuredFigure({
      name: { en: 'triangle', zh: '三角形' },
      unit,
      points: { a: A, b: B, c: C },
      polygons: [{ vertices: 'abc' }],
      measures: [
        { ends: 'ab', name: 'side', amount: left },
        { ends: 'bc', name: 'side', amount: base },
        { ends: 'ca', name: 'side', amount: right },
      ],
      ...pickOrientation(random),
    }),
    answer: createMeasureAnswer(perimeter, unit),
    hint: HINT,
    steps: explainFormula(
      {
        en: 'The perimeter of a triangle is the sum of its three sides.',
        zh: '三角形的周长是三条边的长度之和。',
      },
      perimeter,
      unit,
    ),
    slips: { leftOutSomeSides: left + right },
  };
}

function askLShape(random: Random, params: SideParams): Problem {
  const shape = pickCutRectangle(random, params);
  const { length, width, top, shortSide, units } = shape;
  const diagram = {
    ...createCutFigure(shape, 'rectangle'),
    isMirrored: random.pickBoolean(),
  };
  return {
    form: 'lShape',
    prompt: {
      en: 'Find the perimeter of this figure.',
      zh: '求这个图形的周长。',
    },
    diagram,
    answer: createMeasureAnswer(calculatePerimeter(shape), units.length),
    hint: {
      en: 'Imagine sliding the two unlabeled sides outward. What shape do you get?',
      zh: '把没有标长度的两条边向外平移，会得到什么图形？',
    },
    steps: [
      {
        en: 'Slide the two inner sides outward. They complete a rectangle with the same perimeter.',
        zh: '把凹进去的两条边向外平移，正好围成一个长方形，周长不变。',
        diagram: restoreCorner(diagram),
      },
      explainRectanglePerimeter(shape),
    ],
    slips: { leftOutSomeSides: length + width + top + shortSide },
  };
}

function askMissingWidth(random: Random, params: SideParams): Problem {
  const rectangle = pickRectangle(random, params);
  const { length, width, units } = rectangle;
  const perimeter = toQuantity(2 * (length + width), units.length);
  return {
    form: 'missingWidth',
    prompt: {
      en: text`The perimeter of this rectangle is ${perimeter}. Find its width.`,
      zh: text`这个长方形的周长是${perimeter}，它的宽是多少？`,
    },
    diagram: createRectangleFigure(rectangle, { unknown: 'width' }),
    answer: createMeasureAnswer(width, units.length),
    hint: {
      en: 'One length and one width make half of the perimeter.',
      zh: '一条长加一条宽，是周长的一半。',
    },
    steps: explainWidthFromPerimeter(rectangle),
    slips: {
      leftOutSomeSides: length + 2 * width,
      stoppedAfterFirstStep: 2 * width,
    },
  };
}

export function generatePerimeter(
  random: Random,
  params: SideParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askRectangle, askSquare, askTriangle],
    [askLShape, askMissingWidth],
  )(random, params);
}
