import {
  math,
  pickForLevel,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  appendResult,
  CENTIMETERS,
  createMeasureAnswer,
} from '../../common/measures/measures';
import {
  calculatePerimeter,
  createRectangleFigure,
  explainRectangleArea,
  explainRectanglePerimeter,
  explainSideFromPerimeter,
  explainWidthFromPerimeter,
  pickRectangle,
  pickSquare,
  type Rectangle,
  type SideParams,
} from './rectangles';

function explainLengthFromArea({ length, width, units }: Rectangle): Step {
  return {
    en: 'Divide the area by the width to get the length.',
    zh: '用面积除以宽，得到长。',
    equation: appendResult(math`${length * width} ÷ ${width}`, units.length),
  };
}

function askLengthFromArea(random: Random, params: SideParams): Problem {
  const rectangle = pickRectangle(random, params);
  const { length, width, units } = rectangle;
  const area = toQuantity(length * width, units.area);
  return {
    form: 'lengthFromArea',
    prompt: {
      en: text`The area of this rectangle is ${area}. Find its length.`,
      zh: text`这个长方形的面积是${area}，它的长是多少？`,
    },
    diagram: createRectangleFigure(rectangle, {
      unknown: 'length',
      fill: 'lilac',
    }),
    answer: createMeasureAnswer(length, units.length),
    hint: {
      en: 'What number times the width gives the area?',
      zh: '想一想：几乘宽等于面积？',
    },
    steps: [
      {
        en: 'Length times width gives the area.',
        zh: '长乘宽等于面积。',
        equation: math`? × ${width} = ${length * width}`,
      },
      explainLengthFromArea(rectangle),
    ],
    slips: { subtractedToFindFactor: length * width - width },
  };
}

function askPerimeterFromArea(random: Random, params: SideParams): Problem {
  const rectangle = pickRectangle(random, params);
  const { length, width, units } = rectangle;
  const area = toQuantity(length * width, units.area);
  return {
    form: 'perimeterFromArea',
    prompt: {
      en: text`The area of this rectangle is ${area}. Find its perimeter.`,
      zh: text`这个长方形的面积是${area}，它的周长是多少？`,
    },
    diagram: createRectangleFigure(rectangle, {
      unlabeled: 'length',
      fill: 'lilac',
    }),
    answer: createMeasureAnswer(calculatePerimeter(rectangle), units.length),
    hint: {
      en: 'Use the area to find the missing side first.',
      zh: '先根据面积求出长，再求周长。',
    },
    steps: [
      explainLengthFromArea(rectangle),
      explainRectanglePerimeter(rectangle),
    ],
    slips: {
      stoppedAfterFirstStep: length,
      leftOutSomeSides: length + width,
    },
  };
}

function askAreaFromPerimeter(random: Random, params: SideParams): Problem {
  const rectangle = pickRectangle(random, params);
  const { length, width, units } = rectangle;
  const perimeter = toQuantity(2 * (length + width), units.length);
  return {
    form: 'areaFromPerimeter',
    prompt: {
      en: text`The perimeter of this rectangle is ${perimeter}. Find its area.`,
      zh: text`这个长方形的周长是${perimeter}，它的面积是多少？`,
    },
    diagram: createRectangleFigure(rectangle, { unlabeled: 'width' }),
    answer: createMeasureAnswer(length * width, units.area),
    hint: {
      en: 'Use the perimeter to find the missing side first.',
      zh: '先根据周长求出宽，再求面积。',
    },
    steps: [
      ...explainWidthFromPerimeter(rectangle),
      explainRectangleArea(rectangle),
    ],
    slips: {
      stoppedAfterFirstStep: width,
      leftOutSomeSides: length * (length + 2 * width),
    },
  };
}

function askSquareArea(random: Random, params: SideParams): Problem {
  const square = pickSquare(random, params);
  const { length, units } = square;
  const perimeter = toQuantity(4 * length, units.length);
  return {
    form: 'squareAreaFromPerimeter',
    prompt: {
      en: text`The perimeter of this square is ${perimeter}. Find its area.`,
      zh: text`这个正方形的周长是${perimeter}，它的面积是多少？`,
    },
    diagram: createRectangleFigure(square, { unlabeled: 'length' }),
    answer: createMeasureAnswer(length * length, units.area),
    hint: {
      en: 'Use the perimeter to find one side first.',
      zh: '先根据周长求出边长。',
    },
    steps: [explainSideFromPerimeter(square), explainRectangleArea(square)],
    slips: {
      stoppedAfterFirstStep: length,
      confusedAreaAndPerimeter: 4 * length,
    },
  };
}

function askRebentWire(random: Random, params: SideParams): Problem {
  const { length, width } = random.pickWhere(
    () => pickRectangle(random, params),
    candidate => (candidate.length + candidate.width) % 2 === 0,
  );
  const side = (length + width) / 2;
  const rectangle = { length, width, units: CENTIMETERS };
  const square = { length: side, width: side, units: CENTIMETERS };
  return {
    form: 'rebentWire',
    prompt: {
      en: 'This wire rectangle is bent into a square. What is the area of the square?',
      zh: '把围成这个长方形的铁丝改围成一个正方形，正方形的面积是多少？',
    },
    diagram: createRectangleFigure(rectangle),
    answer: createMeasureAnswer(side * side, UNITS.squareCentimeter),
    hint: {
      en: 'The wire keeps its length, so the two shapes have the same perimeter.',
      zh: '铁丝的长度不变，所以两个图形的周长相等。',
    },
    steps: [
      explainRectanglePerimeter(rectangle),
      explainSideFromPerimeter(square),
      explainRectangleArea(square),
    ],
    slips: {
      assumedEqualPerimeterEqualArea: length * width,
      stoppedAfterFirstStep: side,
    },
  };
}

export function generateRectangleMissingSide(
  random: Random,
  params: SideParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askLengthFromArea, askPerimeterFromArea, askSquareArea],
    [askAreaFromPerimeter, askRebentWire],
  )(random, params);
}
