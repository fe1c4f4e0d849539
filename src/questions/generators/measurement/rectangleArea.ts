import {
  pickForLevel,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  CENTIMETERS,
  createMeasureAnswer,
  METERS,
  toQuantities,
} from '../../common/measures/measures';
import { pickOrientation } from './measuredFigure';
import {
  calculatePerimeter,
  createRectangleFigure,
  explainRectangleArea,
  pickRectangle,
  pickSquare,
  type Rectangle,
  type SideParams,
} from './rectangles';

const LAND_USES = [
  { en: 'garden', zh: '菜地' },
  { en: 'lawn', zh: '草坪' },
  { en: 'play area', zh: '活动场地' },
];

function createAreaTask(
  rectangle: Rectangle,
): Omit<Problem, 'form' | 'prompt'> {
  const { length, width, units } = rectangle;
  const unitSquare = toQuantity(1, units.area);
  return {
    answer: createMeasureAnswer(length * width, units.area),
    hint: {
      en: 'Imagine covering it with unit squares. How many fit in a row, and how many rows?',
      zh: '想象用面积单位去铺：每行能铺几个？能铺几行？',
    },
    steps: [
      {
        en: text`Squares of ${unitSquare} would cover it in ${width} rows of ${length}.`,
        zh: text`用${unitSquare}的正方形去铺，每行${length}个，能铺${width}行。`,
      },
      explainRectangleArea(rectangle),
    ],
    slips: {
      confusedAreaAndPerimeter: calculatePerimeter(rectangle),
      addedDimensions: length + width,
    },
    identity: `${length} by ${width}`,
  };
}

function askRectangle(random: Random, params: SideParams): Problem {
  const rectangle = pickRectangle(random, params);
  return {
    form: 'rectangle',
    prompt: {
      en: 'Find the area of the rectangle.',
      zh: '求这个长方形的面积。',
    },
    diagram: {
      ...createRectangleFigure(rectangle, { fill: 'lilac' }),
      ...pickOrientation(random),
    },
    ...createAreaTask(rectangle),
  };
}

function askSquare(random: Random, params: SideParams): Problem {
  const square = pickSquare(random, params);
  return {
    form: 'square',
    prompt: { en: 'Find the area of the square.', zh: '求这个正方形的面积。' },
    diagram: createRectangleFigure(square, { fill: 'lilac' }),
    ...createAreaTask(square),
  };
}

function askStory(random: Random, params: SideParams): Problem {
  const rectangle = { ...pickRectangle(random, params), units: METERS };
  const [givenLength, givenWidth] = toQuantities(
    [rectangle.length, rectangle.width],
    UNITS.meter,
  );
  const { en, zh } = random.pickOne(LAND_USES);
  return {
    form: 'story',
    prompt: {
      en: text`A rectangular ${en} is ${givenLength} long and ${givenWidth} wide. What is its area?`,
      zh: text`一块长方形${zh}，长${givenLength}，宽${givenWidth}。它的面积是多少平方米？`,
    },
    ...createAreaTask(rectangle),
  };
}

function askLargestSquare(random: Random, params: SideParams): Problem {
  const rectangle = { ...pickRectangle(random, params), units: CENTIMETERS };
  const { length, width } = rectangle;
  const side = toQuantity(width, UNITS.centimeter);
  return {
    form: 'largestSquare',
    prompt: {
      en: 'The largest possible square is cut from this sheet. What is the area of the square?',
      zh: '从这张长方形纸上剪下一个最大的正方形，正方形的面积是多少？',
    },
    diagram: createRectangleFigure(rectangle),
    answer: createMeasureAnswer(width * width, UNITS.squareCentimeter),
    hint: {
      en: 'Which side of the sheet limits how big the square can be?',
      zh: '想一想：正方形的边长最长只能和哪条边一样长？',
    },
    steps: [
      {
        en: text`The side of the square can be no longer than the width, ${side}.`,
        zh: text`最大的正方形的边长等于长方形的宽，是${side}。`,
      },
      explainRectangleArea({ ...rectangle, length: width }),
    ],
    slips: {
      confusedAreaAndPerimeter: 4 * width,
      cutSquareFromLongSide: length * length,
    },
  };
}

export function generateRectangleArea(
  random: Random,
  params: SideParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askRectangle, askSquare],
    [askStory, askLargestSquare],
  )(random, params);
}
