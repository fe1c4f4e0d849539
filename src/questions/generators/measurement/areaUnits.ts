import {
  pickForLevel,
  text,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  askEitherDirection,
  explainToLargeUnit,
} from '../../common/measures/conversions';
import { askEstimate } from '../../common/measures/estimates';
import {
  createMeasureAnswer,
  METERS,
  toQuantities,
} from '../../common/measures/measures';
import { askExtremeMeasure } from '../../common/measures/mixedUnits';
import { AREA_BENCHMARKS } from './benchmarks';
import { explainRectangleArea } from './rectangles';
import {
  HECTARE_TO_SQUARE_M,
  SQUARE_DM_TO_CM,
  SQUARE_KM_TO_HECTARE,
  SQUARE_M_TO_DM,
} from './unitPairs';

interface Params {
  maxCount: number;
}

const PAIRS = [
  SQUARE_DM_TO_CM,
  SQUARE_M_TO_DM,
  HECTARE_TO_SQUARE_M,
  SQUARE_KM_TO_HECTARE,
];

function askConversion(random: Random, { maxCount }: Params): Problem {
  return askEitherDirection(
    random,
    random.pickOne(PAIRS),
    random.pickInteger(2, maxCount),
  );
}

function askAreaEstimate(random: Random): Problem {
  return askEstimate(random, AREA_BENCHMARKS);
}

function askComparison(random: Random): Problem {
  return askExtremeMeasure(random, random.pickOne(PAIRS), {
    greatest: { en: 'Which area is the largest?', zh: '哪个面积最大？' },
    least: { en: 'Which area is the smallest?', zh: '哪个面积最小？' },
  });
}

function askFieldHectares(random: Random): Problem {
  const width = random.pickInteger(100, 500, 100);
  const length = random.pickInteger(width + 100, 900, 100);
  const [givenLength, givenWidth] = toQuantities([length, width], UNITS.meter);
  const area = length * width;
  return {
    form: 'fieldHectares',
    prompt: {
      en: text`A rectangular orchard is ${givenLength} long and ${givenWidth} wide. What is its area in hectares?`,
      zh: text`一个长方形果园，长${givenLength}，宽${givenWidth}。它的面积是多少公顷？`,
    },
    answer: createMeasureAnswer(area / 10000, UNITS.hectare),
    hint: {
      en: 'Find the area in square meters, then change it to hectares.',
      zh: '先算出面积是多少平方米，再换算成公顷。',
    },
    steps: [
      explainRectangleArea({ length, width, units: METERS }),
      explainToLargeUnit(HECTARE_TO_SQUARE_M, area),
    ],
    slips: { skippedUnitConversion: area, usedWrongUnitRate: area / 100 },
  };
}

export function generateAreaUnits(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askConversion, askAreaEstimate],
    [askConversion, askComparison, askFieldHectares],
  )(random, params);
}
