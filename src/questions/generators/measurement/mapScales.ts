import {
  createDecimal,
  createNumberAnswer,
  decimal,
  math,
  pickForLevel,
  text,
  toQuantity,
  UNITS,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  explainToLargeUnit,
  type UnitPair,
} from '../../common/measures/conversions';
import {
  appendResult,
  createMeasureAnswer,
  toQuantities,
} from '../../common/measures/measures';
import { explainToSmallUnit } from '../../common/measures/mixedUnits';
import { createCentimeterRuler } from './measuredObjects';

interface Params {
  /** The real centimeters that one map centimeter stands for. */
  scales: number[];
}

interface MapRoute {
  scale: number;
  mapLength: number;
  kilometers: Expression;
}

const KM_TO_CM: UnitPair = {
  large: UNITS.kilometer,
  small: UNITS.centimeter,
  rate: 100000,
  mistakenRate: 10000,
};

const HINT = {
  en: 'A scale compares the drawn length with the real length in the same unit.',
  zh: '比例尺是图上距离与实际距离的比，两者的单位要相同。',
};

function pickRoute(random: Random, { scales }: Params): MapRoute {
  const [scale, mapLength] = [random.pickOne(scales), random.pickInteger(2, 9)];
  return {
    scale,
    mapLength,
    kilometers: decimal`${mapLength * scale} ÷ ${KM_TO_CM.rate}`,
  };
}

function askRealDistance(random: Random, params: Params): Problem {
  const { scale, mapLength, kilometers } = pickRoute(random, params);
  const [ratio, drawn] = [
    math`1 : ${scale}`,
    toQuantity(mapLength, UNITS.centimeter),
  ];
  return {
    form: 'realDistance',
    prompt: {
      en: text`On a map with scale ${ratio}, two places are ${drawn} apart. How many kilometers apart are they really?`,
      zh: text`在比例尺是${ratio}的地图上，两地相距${drawn}。两地的实际距离是多少千米？`,
    },
    answer: createMeasureAnswer(kilometers, UNITS.kilometer),
    hint: HINT,
    steps: [
      {
        en: text`The real distance is ${scale} times the map distance.`,
        zh: text`实际距离是图上距离的${scale}倍。`,
        equation: appendResult(math`${mapLength} × ${scale}`, UNITS.centimeter),
      },
      explainToLargeUnit(KM_TO_CM, mapLength * scale),
    ],
    slips: {
      skippedUnitConversion: mapLength * scale,
      usedWrongUnitRate: math`${kilometers} × 10`,
    },
  };
}

function askFromRuler(random: Random, params: Params): Problem {
  const { scale, mapLength, kilometers } = pickRoute(random, params);
  const start = random.pickInteger(0, 1);
  const rate = decimal`${scale} ÷ ${KM_TO_CM.rate}`;
  const [oneCentimeter, drawn] = toQuantities([1, mapLength], UNITS.centimeter);
  return {
    form: 'fromRuler',
    prompt: {
      en: text`On this map, ${oneCentimeter} stands for ${toQuantity(rate, UNITS.kilometer)}. How long is the real road?`,
      zh: text`图上${oneCentimeter}表示实际距离${toQuantity(rate, UNITS.kilometer)}。这条公路实际长多少千米？`,
    },
    diagram: createCentimeterRuler([
      { objectType: 'road', start, end: start + mapLength, color: 'yellow' },
    ]),
    answer: createMeasureAnswer(kilometers, UNITS.kilometer),
    hint: {
      en: 'Measure the road first. Every centimeter stands for the same real distance.',
      zh: '先量出图上距离，每厘米表示的实际距离都相同。',
    },
    steps: [
      {
        en: text`On the map, the road runs from ${start} to ${start + mapLength}, which is ${drawn}.`,
        zh: text`公路从刻度${start}到刻度${start + mapLength}，图上距离是${drawn}。`,
      },
      {
        en: 'Multiply by the distance that each centimeter stands for.',
        zh: '乘每厘米表示的实际距离。',
        equation: appendResult(math`${mapLength} × ${rate}`, UNITS.kilometer),
      },
    ],
    slips: {
      ignoredStartOfObject: math`${start + mapLength} × ${rate}`,
      stoppedAfterFirstStep: mapLength,
    },
  };
}

function askMapDistance(random: Random, params: Params): Problem {
  const { scale, mapLength, kilometers } = pickRoute(random, params);
  const [ratio, real] = [
    math`1 : ${scale}`,
    toQuantity(kilometers, UNITS.kilometer),
  ];
  return {
    form: 'mapDistance',
    prompt: {
      en: text`A stretch of railroad is ${real} long. How long is it on a map with scale ${ratio}?`,
      zh: text`一段铁路长${real}，画在比例尺是${ratio}的地图上，应画多少厘米？`,
    },
    answer: createMeasureAnswer(mapLength, UNITS.centimeter),
    hint: HINT,
    steps: [
      explainToSmallUnit(KM_TO_CM, kilometers),
      {
        en: text`Divide by ${scale} to get the map distance.`,
        zh: text`除以${scale}，得到图上距离。`,
        equation: appendResult(
          math`${mapLength * scale} ÷ ${scale}`,
          UNITS.centimeter,
        ),
      },
    ],
    slips: {
      usedWrongUnitRate: createDecimal(mapLength, 1),
      stoppedAfterFirstStep: mapLength * scale,
    },
  };
}

function askScale(random: Random, params: Params): Problem {
  const { scale, mapLength, kilometers } = pickRoute(random, params);
  const [drawn, real] = [
    toQuantity(mapLength, UNITS.centimeter),
    toQuantity(kilometers, UNITS.kilometer),
  ];
  return {
    form: 'findScale',
    prompt: {
      en: text`On a map, ${drawn} stands for ${real}. What is the scale of the map, as a ratio?`,
      zh: text`一幅地图上，${drawn}表示实际距离${real}。这幅地图的比例尺是多少？`,
    },
    answer: createNumberAnswer(scale, { layout: math`1 : □`, form: 'integer' }),
    hint: HINT,
    steps: [
      explainToSmallUnit(KM_TO_CM, kilometers),
      {
        en: 'Write map distance to real distance, and simplify.',
        zh: '写出图上距离与实际距离的比，再化简。',
        equation: math`${mapLength} : ${mapLength * scale} = 1 : ${scale}`,
      },
    ],
    slips: {
      skippedUnitConversion: math`${kilometers} ÷ ${mapLength}`,
      usedWrongUnitRate: scale / 10,
    },
  };
}

export function generateMapScales(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askRealDistance, askFromRuler],
    [askMapDistance, askScale],
  )(random, params);
}
