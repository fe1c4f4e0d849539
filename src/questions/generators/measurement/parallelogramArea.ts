import { DIMENSION_NAMES } from '../../../figures/diagrams/common/solid/describeSolid';
import {
  math,
  pickForLevel,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  appendResult,
  CENTIMETERS,
  createMeasureAnswer,
  explainFormula,
  pickUnits,
  toQuantities,
} from '../../common/measures/measures';
import type { SideParams } from './rectangles';
import {
  createSlantedFigure,
  pickLeftSide,
  type SlantedShape,
} from './slantedFigures';

const FORMULA = {
  en: 'Cut along the height and slide the piece over to make a rectangle. So the area is base times height.',
  zh: '沿高剪开再平移，可以拼成长方形，所以平行四边形的面积等于底乘高。',
};

function pickParallelogram(random: Random, params: SideParams): SlantedShape {
  const side = pickLeftSide(random, params);
  const base =
    Math.max(side.run, side.height) + random.pickInteger(2, side.height + 1);
  return { ...side, base, topBase: base, units: pickUnits(random) };
}

function askArea(random: Random, params: SideParams): Problem {
  const shape = pickParallelogram(random, params);
  const { base, height, slant, units } = shape;
  const area = math`${base} × ${height}`;
  return {
    form: 'area',
    prompt: {
      en: 'Find the area of the parallelogram.',
      zh: '求这个平行四边形的面积。',
    },
    diagram: createSlantedFigure(random, shape),
    answer: createMeasureAnswer(area, units.area),
    hint: {
      en: 'Multiply a base by the height that meets it at a right angle.',
      zh: '找到底和与它垂直的高，再相乘。',
    },
    steps: explainFormula(FORMULA, area, units.area),
    slips: {
      usedSlantAsHeight: slant && base * slant,
      halvedParallelogramArea: math`${area} ÷ 2`,
    },
  };
}

function askMissingMeasure(random: Random, params: SideParams): Problem {
  const shape = { ...pickParallelogram(random, params), slant: undefined };
  const { base, height, units } = shape;
  const [unknown, known] = random.shuffleItems(['base', 'height'] as const);
  const area = toQuantity(base * height, units.area);
  return {
    form: unknown === 'base' ? 'missingBase' : 'missingHeight',
    prompt: {
      en: text`The area of this parallelogram is ${area}. Find the marked ${unknown}.`,
      zh: text`这个平行四边形的面积是${area}，求图中的${DIMENSION_NAMES[unknown].zh}。`,
    },
    diagram: createSlantedFigure(random, shape, unknown),
    answer: createMeasureAnswer(shape[unknown], units.length),
    hint: {
      en: 'Area is base times height. Work backward from the area.',
      zh: '面积等于底乘高，从面积倒着想。',
    },
    steps: [
      {
        en: 'Base times height gives the area.',
        zh: '底和高的积等于面积。',
        equation:
          unknown === 'base'
            ? math`? × ${height} = ${base * height}`
            : math`${base} × ? = ${base * height}`,
      },
      {
        en: `Divide the area by the ${known}.`,
        zh: `用面积除以${DIMENSION_NAMES[known].zh}。`,
        equation: appendResult(
          math`${base * height} ÷ ${shape[known]}`,
          units.length,
        ),
      },
    ],
    slips: {
      subtractedToFindFactor: base * height - shape[known],
      halvedParallelogramArea: 2 * shape[unknown],
    },
  };
}

function askSecondHeight(random: Random): Problem {
  const multiple = random.pickInteger(1, 4);
  const [slant, height] = [5 * multiple, 4 * multiple];
  const base = random.pickInteger(slant + 1, 2 * slant);
  const [firstBase, secondBase, firstHeight] = toQuantities(
    [base, slant, height],
    UNITS.centimeter,
  );
  const secondHeight = math`${base * height} ÷ ${slant}`;
  return {
    form: 'secondHeight',
    prompt: {
      en: text`On a base of ${firstBase}, this parallelogram has a height of ${firstHeight}. What is its height on the base of ${secondBase}?`,
      zh: text`这个平行四边形以${firstBase}的边为底，高是${firstHeight}。以${secondBase}的边为底，高是多少？`,
    },
    diagram: createSlantedFigure(random, {
      base,
      topBase: base,
      height,
      run: 3 * multiple,
      slant,
      units: CENTIMETERS,
    }),
    answer: createMeasureAnswer(secondHeight, UNITS.centimeter),
    hint: {
      en: 'Either side can be the base. The area is the same both ways.',
      zh: '哪条边都可以作底，算出的面积是相同的。',
    },
    steps: [
      {
        en: 'Find the area from the base and height that go together.',
        zh: '先用对应的底和高求出面积。',
        equation: appendResult(
          math`${base} × ${height}`,
          UNITS.squareCentimeter,
        ),
      },
      {
        en: 'Divide the area by the other base.',
        zh: '再用面积除以另一条底。',
        equation: appendResult(secondHeight, UNITS.centimeter),
      },
    ],
    slips: { stoppedAfterFirstStep: base * height, usedSlantAsHeight: base },
  };
}

export function generateParallelogramArea(
  random: Random,
  params: SideParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askArea],
    [askMissingMeasure, askSecondHeight],
  )(random, params);
}
