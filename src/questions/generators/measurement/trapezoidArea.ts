import {
  decimal,
  defineNoun,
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
  explainFormula,
  pickUnits,
} from '../../common/measures/measures';
import type { SideParams } from './rectangles';
import {
  createSlantedFigure,
  pickLeftSide,
  type SlantedShape,
} from './slantedFigures';

const HINT = {
  en: 'Two copies of a trapezoid make a parallelogram whose base is both parallel sides together.',
  zh: '两个完全一样的梯形能拼成平行四边形，它的底是梯形上底与下底的和。',
};

function pickTrapezoid(random: Random, params: SideParams): SlantedShape {
  const side = pickLeftSide(random, params);
  const topBase = random.pickInteger(
    Math.ceil(side.height * 0.7),
    side.height + 2,
  );
  return {
    ...side,
    topBase,
    base: topBase + side.run + random.pickInteger(1, 3),
    units: pickUnits(random),
  };
}

function askTrapezoidArea(random: Random, shape: SlantedShape): Problem {
  const { base, topBase, height, run, slant, units } = shape;
  const baseSum = base + topBase;
  const area = math`${baseSum} × ${height} ÷ 2`;
  return {
    form: run === 0 ? 'rightTrapezoid' : 'area',
    prompt: { en: 'Find the area of the trapezoid.', zh: '求这个梯形的面积。' },
    diagram: createSlantedFigure(random, shape),
    answer: createMeasureAnswer(area, units.area),
    hint: HINT,
    steps: [
      {
        en: 'Add the two parallel sides.',
        zh: '先求上底与下底的和。',
        equation: appendResult(math`${topBase} + ${base}`, units.length),
      },
      {
        en: 'Multiply by the height, then divide by two.',
        zh: text`再乘高，除以${2}。`,
        equation: appendResult(area, units.area),
      },
    ],
    slips: {
      forgotHalfInAreaFormula: baseSum * height,
      usedSlantAsHeight: slant && math`${baseSum} × ${slant} ÷ 2`,
      usedOneTrapezoidBase: base * height,
    },
  };
}

function askGeneralTrapezoid(random: Random, params: SideParams): Problem {
  return askTrapezoidArea(random, pickTrapezoid(random, params));
}

function askRightTrapezoid(random: Random, params: SideParams): Problem {
  return askTrapezoidArea(random, {
    ...pickTrapezoid(random, params),
    run: 0,
    slant: undefined,
  });
}

function askMissingHeight(random: Random, params: SideParams): Problem {
  const shape = { ...pickTrapezoid(random, params), slant: undefined };
  const { base, topBase, height, units } = shape;
  const area = decimal`(${topBase} + ${base}) × ${height} ÷ 2`;
  return {
    form: 'missingHeight',
    prompt: {
      en: text`The area of this trapezoid is ${toQuantity(area, units.area)}. Find its height.`,
      zh: text`这个梯形的面积是${toQuantity(area, units.area)}，它的高是多少？`,
    },
    diagram: createSlantedFigure(random, shape, 'height'),
    answer: createMeasureAnswer(height, units.length),
    hint: HINT,
    steps: [
      {
        en: 'Double the area to undo the halving.',
        zh: text`面积乘${2}，得到两底之和与高的积。`,
        equation: appendResult(math`${area} × 2`),
      },
      {
        en: 'Divide by the sum of the parallel sides.',
        zh: '再除以上底与下底的和。',
        equation: appendResult(
          math`${(topBase + base) * height} ÷ (${topBase} + ${base})`,
          units.length,
        ),
      },
    ],
    slips: { forgotHalfInAreaFormula: math`${height} ÷ 2` },
  };
}

function askLogPile(random: Random): Problem {
  const [top, rowCount] = [random.pickInteger(2, 7), random.pickInteger(4, 9)];
  const bottom = top + rowCount - 1;
  const total = math`(${top} + ${bottom}) × ${rowCount} ÷ 2`;
  const log = defineNoun('log', '根', '');
  return {
    form: 'logPile',
    prompt: {
      en: text`Logs are stacked in ${rowCount} rows, with ${top} in the top row and ${bottom} in the bottom row. Each row has one more than the row above. How many logs are there?`,
      zh: text`一堆圆木共${rowCount}层，顶层${top}根，底层${bottom}根，每层比上一层多一根。这堆圆木共有多少根？`,
    },
    answer: createMeasureAnswer(total, log),
    hint: {
      en: 'From the end, the pile looks like a trapezoid.',
      zh: '这堆圆木的横截面像一个梯形。',
    },
    steps: explainFormula(
      {
        en: 'Use the trapezoid formula: add the top and bottom rows, multiply by the number of rows, and halve.',
        zh: text`和梯形面积一样：顶层根数加底层根数，乘层数，再除以${2}。`,
      },
      total,
      log,
    ),
    slips: {
      forgotHalfInAreaFormula: (top + bottom) * rowCount,
      usedOneTrapezoidBase: bottom * rowCount,
    },
  };
}

export function generateTrapezoidArea(
  random: Random,
  params: SideParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askGeneralTrapezoid, askRightTrapezoid],
    [askMissingHeight, askLogPile],
  )(random, params);
}
