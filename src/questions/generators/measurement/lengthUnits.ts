import { LONG_OBJECT_NAMES } from '../../../figures/diagrams/measurement/longObjects';
import {
  pickForLevel,
  pickPeople,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  askByRepeatedAddition,
  askEitherDirection,
} from '../../common/measures/conversions';
import { askEstimate } from '../../common/measures/estimates';
import { createMeasureAnswer, pickColor } from '../../common/measures/measures';
import {
  askExtremeMeasure,
  askFromCompound,
  createMixedDifference,
  toCompound,
} from '../../common/measures/mixedUnits';
import { LENGTH_BENCHMARKS, METER_BENCHMARKS } from './benchmarks';
import { CM_TO_MM, DM_TO_CM, KM_TO_M, M_TO_CM, M_TO_DM } from './unitPairs';

const METRIC_PAIRS = [CM_TO_MM, DM_TO_CM, M_TO_DM, KM_TO_M];

const COMPARISON_PROMPTS = {
  greatest: { en: 'Which length is the longest?', zh: '下面哪个最长？' },
  least: { en: 'Which length is the shortest?', zh: '下面哪个最短？' },
};

function askMeterEstimate(random: Random): Problem {
  return askEstimate(random, METER_BENCHMARKS);
}

function askWholeMeters(random: Random): Problem {
  return askByRepeatedAddition(random, M_TO_CM);
}

function askMetersAndCentimeters(random: Random): Problem {
  return askFromCompound(M_TO_CM, {
    largeCount: 1,
    smallCount: random.pickInteger(5, 95, 5),
  });
}

function askRibbonLeft(random: Random): Problem {
  const smallCount = random.pickInteger(10, 90, 5);
  const [whole, cut] = [
    toQuantity(1, UNITS.meter),
    toQuantity(smallCount, UNITS.centimeter),
  ];
  return {
    form: 'ribbonLeft',
    prompt: {
      en: text`A ribbon is ${whole} long. You cut off ${cut}. How many centimeters are left?`,
      zh: text`一根彩带长${whole}，剪去${cut}，还剩多少厘米？`,
    },
    ...createMixedDifference(M_TO_CM, { largeCount: 1, smallCount }),
  };
}

function askMillimeterReading(random: Random): Problem {
  const amount = {
    largeCount: random.pickInteger(1, 3),
    smallCount: random.pickInteger(1, 9),
  };
  const objectType = random.pickOne(['nail', 'ribbon']);
  const { en, zh } = LONG_OBJECT_NAMES[objectType];
  const reading = toCompound(CM_TO_MM, amount.largeCount, amount.smallCount);
  const end = amount.largeCount * 10 + amount.smallCount;
  const { steps, slips } = askFromCompound(CM_TO_MM, amount);
  return {
    form: 'readMillimeters',
    prompt: {
      en: `How many millimeters long is the ${en}?`,
      zh: `${zh}长多少毫米？`,
    },
    diagram: {
      type: 'ruler',
      unit: 'centimeter',
      unitCount: 4,
      ticksPerUnit: 10,
      objects: [{ objectType, start: 0, end, color: pickColor(random) }],
    },
    answer: createMeasureAnswer(end, UNITS.millimeter),
    hint: {
      en: 'Read the whole centimeters first. Each small space after that is one millimeter.',
      zh: '先读出整厘米数，再数多出的小格，每小格是一毫米。',
    },
    steps: [
      {
        en: text`The ruler shows ${reading}.`,
        zh: text`从尺子上读出${reading}。`,
      },
      ...steps,
    ],
    slips: { ...slips, countedMarksNotSpaces: end + 1 },
  };
}

function askMetricConversion(random: Random): Problem {
  return askEitherDirection(
    random,
    random.pickOne(METRIC_PAIRS),
    random.pickInteger(2, 9),
  );
}

function askMetricEstimate(random: Random): Problem {
  return askEstimate(random, LENGTH_BENCHMARKS);
}

function askMetricComparison(random: Random): Problem {
  return askExtremeMeasure(
    random,
    random.pickOne(METRIC_PAIRS),
    COMPARISON_PROMPTS,
  );
}

function askDistanceLeft(random: Random): Problem {
  const [{ name }] = pickPeople(random, 1);
  const amount = {
    largeCount: random.pickInteger(1, 4),
    smallCount: random.pickInteger(200, 900, 50),
  };
  const [trailLength, walkedLength] = [
    toQuantity(amount.largeCount, UNITS.kilometer),
    toQuantity(amount.smallCount, UNITS.meter),
  ];
  return {
    form: 'distanceLeft',
    prompt: {
      en: text`A trail is ${trailLength} long. ${name} has walked ${walkedLength} of it. How many meters are left?`,
      zh: text`一条步道全长${trailLength}，${name}已经走了${walkedLength}，还剩多少米？`,
    },
    ...createMixedDifference(KM_TO_M, amount),
  };
}

export function generateMetersAndCentimeters(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askMeterEstimate, askWholeMeters],
    [askMetersAndCentimeters, askRibbonLeft],
  )(random);
}

export function generateMetricLength(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askMillimeterReading, askMetricConversion, askMetricEstimate],
    [askMetricComparison, askDistanceLeft],
  )(random);
}
