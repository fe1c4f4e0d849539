import { DIMENSION_NAMES } from '../../../figures/diagrams/common/solid/describeSolid';
import {
  decimal,
  math,
  pickForLevel,
  text,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  appendResult,
  createMeasureAnswer,
  pickRightTriangle,
  pickUnits,
  toQuantities,
} from '../../common/measures/measures';
import { createMeasuredFigure, pickOrientation } from './measuredFigure';
import type { SideParams } from './rectangles';
import {
  constructSlantedFigure,
  createSlantedFigure,
  pickLeftSide,
  type SlantedShape,
} from './slantedFigures';

const FORMULA = {
  en: 'Two copies of a triangle make a parallelogram. So the area of one is half of base times height.',
  zh: '两个完全一样的三角形能拼成平行四边形，所以三角形的面积是底乘高的一半。',
};

function pickTriangle(random: Random, params: SideParams): SlantedShape {
  const side = pickLeftSide(random, params);
  return {
    ...side,
    base: side.run + side.height + random.pickInteger(0, 3),
    topBase: 0,
    units: pickUnits(random),
  };
}

function createAreaTask({
  base,
  height,
  slant,
  units,
}: SlantedShape): Omit<Problem, 'form'> {
  const area = math`${base} × ${height} ÷ 2`;
  const [baseLength, heightLength] = toQuantities([base, height], units.length);
  return {
    prompt: {
      en: 'Find the area of the triangle.',
      zh: '求这个三角形的面积。',
    },
    answer: createMeasureAnswer(area, units.area),
    hint: {
      en: 'Find a base and the height at a right angle to it. A triangle is half of a parallelogram.',
      zh: '先找到互相垂直的底和高。三角形的面积是等底等高的平行四边形的一半。',
    },
    steps: [
      {
        en: text`The right angle shows that the base of ${baseLength} goes with the height of ${heightLength}.`,
        zh: text`从直角符号看出，底是${baseLength}，对应的高是${heightLength}。`,
      },
      { ...FORMULA, equation: appendResult(area, units.area) },
    ],
    slips: {
      forgotHalfInAreaFormula: base * height,
      usedSlantAsHeight: slant && math`${base} × ${slant} ÷ 2`,
    },
  };
}

function askInsideHeight(random: Random, params: SideParams): Problem {
  const shape = pickTriangle(random, params);
  return {
    form: 'insideHeight',
    diagram: createSlantedFigure(random, shape),
    ...createAreaTask(shape),
  };
}

function askRightTriangle(random: Random, { maxSide }: SideParams): Problem {
  const { run: base, height, slant } = pickRightTriangle(random, maxSide);
  const shape = { base, topBase: 0, height, run: 0, units: pickUnits(random) };
  const figure = constructSlantedFigure(shape);
  return {
    form: 'rightTriangle',
    diagram: createMeasuredFigure({
      ...figure,
      measures: [
        ...figure.measures,
        { ends: 'bd', name: 'slantSide', amount: slant },
      ],
      ...pickOrientation(random),
    }),
    ...createAreaTask({ ...shape, slant }),
  };
}

function askOutsideHeight(random: Random, { maxSide }: SideParams): Problem {
  const height = random.pickInteger(4, maxSide - 2);
  const shape = {
    base: height + random.pickInteger(-1, 4),
    topBase: 0,
    height,
    run: -Math.ceil(height / 2),
    units: pickUnits(random),
  };
  return {
    form: 'outsideHeight',
    diagram: createSlantedFigure(random, shape),
    ...createAreaTask(shape),
  };
}

function askMissingMeasure(random: Random, params: SideParams): Problem {
  const shape = { ...pickTriangle(random, params), slant: undefined };
  const { base, height, units } = shape;
  const [unknown, known] = random.shuffleItems(['base', 'height'] as const);
  const area = decimal`${base} × ${height} ÷ 2`;
  return {
    form: unknown === 'base' ? 'missingBase' : 'missingHeight',
    prompt: {
      en: text`The area of this triangle is ${toQuantity(area, units.area)}. Find the marked ${unknown}.`,
      zh: text`这个三角形的面积是${toQuantity(area, units.area)}，求图中的${DIMENSION_NAMES[unknown].zh}。`,
    },
    diagram: createSlantedFigure(random, shape, unknown),
    answer: createMeasureAnswer(shape[unknown], units.length),
    hint: {
      en: 'The area is half of base times height. Undo the halving first.',
      zh: '面积是底乘高的一半，先求出底和高的积。',
    },
    steps: [
      {
        en: 'Double the area to get base times height.',
        zh: text`面积乘${2}，得到底和高的积。`,
        equation: appendResult(math`${area} × 2`),
      },
      {
        en: `Divide by the ${known}.`,
        zh: `再除以${DIMENSION_NAMES[known].zh}。`,
        equation: appendResult(
          math`${base * height} ÷ ${shape[known]}`,
          units.length,
        ),
      },
    ],
    slips: { forgotHalfInAreaFormula: math`${shape[unknown]} ÷ 2` },
  };
}

export function generateTriangleArea(
  random: Random,
  params: SideParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askInsideHeight, askRightTriangle],
    [askOutsideHeight, askMissingMeasure],
  )(random, params);
}
