import {
  BOX,
  createDecimal,
  decimal,
  defineNoun,
  math,
  MISSING_NUMBER_PROMPT,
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
  askEitherDirection,
  createRateHint,
  explainToLargeUnit,
} from '../../common/measures/conversions';
import { askEstimate } from '../../common/measures/estimates';
import {
  appendResult,
  createMeasureAnswer,
} from '../../common/measures/measures';
import {
  explainToSmallUnit,
  toCompound,
} from '../../common/measures/mixedUnits';
import { CAPACITY_BENCHMARKS, VOLUME_BENCHMARKS } from './benchmarks';
import {
  CUBIC_DM_TO_CM,
  CUBIC_DM_TO_ML,
  CUBIC_M_TO_DM,
  CUBIC_M_TO_L,
  KG_TO_G,
  KM_TO_M,
  L_TO_CUBIC_CM,
  L_TO_ML,
  M_TO_CM,
  SQUARE_M_TO_DM,
  TONNE_TO_KG,
} from './unitPairs';

interface Params {
  maxPlaces: number;
}

// The symbol keeps a conversion with three units on one line.
const T_TO_KG = {
  ...TONNE_TO_KG,
  large: { ...TONNE_TO_KG.large, symbol: 't' },
};
const MEASURE_PAIRS = [M_TO_CM, KM_TO_M, KG_TO_G, T_TO_KG, SQUARE_M_TO_DM];
const VOLUME_PAIRS = [CUBIC_DM_TO_CM, CUBIC_M_TO_DM, L_TO_ML];
const CAPACITY_PAIRS = [CUBIC_M_TO_L, CUBIC_DM_TO_ML, L_TO_CUBIC_CM];

function pickDecimalAmount(random: Random, { maxPlaces }: Params): Expression {
  const places = random.pickInteger(1, maxPlaces);
  const digits = random.pickWhere(
    () => random.pickInteger(2, 10 ** (places + 1) - 1),
    value => value % 10 !== 0,
  );
  return createDecimal(digits, places);
}

function askMeasureConversion(random: Random, params: Params): Problem {
  return askEitherDirection(
    random,
    random.pickOne(MEASURE_PAIRS),
    pickDecimalAmount(random, params),
  );
}

function askCompoundToDecimal(random: Random): Problem {
  const pair = random.pickOne(MEASURE_PAIRS);
  const largeCount = random.pickInteger(1, 9);
  const smallCount =
    random.pickInteger(2, random.pickOne([9, 95])) * (pair.rate / 100);
  const total = math`${largeCount} + ${decimal`${smallCount} ÷ ${pair.rate}`}`;
  return {
    form: 'compoundToDecimal',
    prompt: {
      en: 'Write the measure as a decimal.',
      zh: '在方框里填上合适的小数。',
    },
    display: math`${toCompound(pair, largeCount, smallCount)} = ${toQuantity(BOX, pair.large)}`,
    answer: createMeasureAnswer(total),
    hint: createRateHint(pair),
    steps: [
      explainToLargeUnit(pair, smallCount),
      {
        en: 'Add the whole-number part.',
        zh: '再和整数部分合起来。',
        equation: appendResult(total, pair.large),
      },
    ],
    slips: {
      joinedUnitsWithPoint: math`${largeCount} + ${createDecimal(smallCount, String(smallCount).length)}`,
      usedWrongUnitRate: math`${largeCount} + ${smallCount} ÷ ${pair.mistakenRate}`,
    },
  };
}

function askDecimalToCompound(random: Random): Problem {
  const pair = random.pickOne(MEASURE_PAIRS);
  const [largeCount, tenths] = [
    random.pickInteger(1, 9),
    random.pickInteger(1, 9),
  ];
  const fractionalPart = createDecimal(tenths, 1);
  const amount = decimal`${largeCount} + ${fractionalPart}`;
  return {
    form: 'decimalToCompound',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`${toQuantity(amount, pair.large)} = ${toCompound(pair, largeCount, BOX)}`,
    answer: createMeasureAnswer(math`${fractionalPart} × ${pair.rate}`),
    hint: {
      en: 'Only the part after the decimal point changes to the smaller unit.',
      zh: '整数部分不变，只把小数部分换算成低级单位。',
    },
    steps: [
      {
        en: 'Take away the whole-number part.',
        zh: '先分出小数部分。',
        equation: appendResult(math`${amount} - ${largeCount}`),
      },
      explainToSmallUnit(pair, fractionalPart),
    ],
    slips: {
      joinedUnitsWithPoint: tenths,
      usedWrongUnitRate: math`${fractionalPart} × ${pair.mistakenRate}`,
    },
  };
}

function askVolumeConversion(random: Random, params: Params): Problem {
  return askEitherDirection(
    random,
    random.pickOne(VOLUME_PAIRS),
    pickDecimalAmount(random, params),
  );
}

function askCapacityConversion(random: Random, params: Params): Problem {
  return askEitherDirection(
    random,
    random.pickOne(CAPACITY_PAIRS),
    pickDecimalAmount(random, params),
  );
}

function askVolumeEstimate(random: Random): Problem {
  return askEstimate(
    random,
    random.pickOne([VOLUME_BENCHMARKS, CAPACITY_BENCHMARKS]),
  );
}

function askBottleCount(random: Random): Problem {
  const [capacity, count] = [
    random.pickOne([200, 250, 300, 400, 500]),
    random.pickInteger(6, 18, 2),
  ];
  const liters = createDecimal(capacity * count, 3);
  const [totalVolume, bottleVolume] = [
    toQuantity(liters, UNITS.liter),
    toQuantity(capacity, UNITS.milliliter),
  ];
  return {
    form: 'bottleCount',
    prompt: {
      en: text`You pour ${totalVolume} of juice into bottles that hold ${bottleVolume} each. How many bottles does it fill?`,
      zh: text`把${totalVolume}果汁装进容积是${bottleVolume}的瓶子里，可以装满多少瓶？`,
    },
    answer: createMeasureAnswer(count, defineNoun('bottle', '瓶', '')),
    hint: {
      en: 'Write both amounts in milliliters before you divide.',
      zh: '先把升换算成毫升，再用除法。',
    },
    steps: [
      explainToSmallUnit(L_TO_ML, liters),
      {
        en: 'Divide by what one bottle holds.',
        zh: '再除以每瓶的容积。',
        equation: appendResult(math`${capacity * count} ÷ ${capacity}`),
      },
    ],
    slips: {
      usedWrongUnitRate: createDecimal(count, 1),
      stoppedAfterFirstStep: capacity * count,
    },
  };
}

export function generateConvertWithDecimals(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askMeasureConversion],
    [askCompoundToDecimal, askDecimalToCompound],
  )(random, params);
}

export function generateVolumeAndCapacityUnits(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askVolumeConversion, askVolumeEstimate],
    [askCapacityConversion, askBottleCount],
  )(random, params);
}
