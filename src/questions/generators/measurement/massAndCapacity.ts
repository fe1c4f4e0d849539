import {
  defineNoun,
  math,
  pickForLevel,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { explainToLargeUnit } from '../../common/measures/conversions';
import { askEstimate } from '../../common/measures/estimates';
import {
  appendResult,
  createMeasureAnswer,
  toQuantities,
} from '../../common/measures/measures';
import { createMixedDifference } from '../../common/measures/mixedUnits';
import { TONNE_BENCHMARKS } from './benchmarks';
import { L_TO_ML, TONNE_TO_KG } from './unitPairs';

const CARRIERS = [
  { en: 'truck', zh: '一辆货车' },
  { en: 'boat', zh: '一条小货船' },
  { en: 'freight elevator', zh: '一部货梯' },
];

const LIQUIDS = [
  { container: 'bottle', en: 'juice', zh: '一瓶果汁' },
  { container: 'carton', en: 'milk', zh: '一大盒牛奶' },
  { container: 'pot', en: 'tea', zh: '一壶茶' },
];

function askLoadLeft(random: Random): Problem {
  const carrier = random.pickOne(CARRIERS);
  const largeCount = random.pickInteger(2, 5);
  const smallCount = random.pickInteger(600, largeCount * 1000 - 100, 100);
  const [limit, load] = [
    toQuantity(largeCount, UNITS.tonne),
    toQuantity(smallCount, UNITS.kilogram),
  ];
  return {
    form: 'loadLeft',
    prompt: {
      en: text`A ${carrier.en} can carry ${limit}. It already holds ${load}. How many more kilograms can it take?`,
      zh: text`${carrier.zh}限载${limit}，已经装了${load}，最多还能装多少千克？`,
    },
    ...createMixedDifference(TONNE_TO_KG, { largeCount, smallCount }),
  };
}

function askLiquidLeft(random: Random): Problem {
  const liquid = random.pickOne(LIQUIDS);
  const amount = {
    largeCount: random.pickInteger(1, 2),
    smallCount: random.pickInteger(150, 850, 50),
  };
  const [total, poured] = [
    toQuantity(amount.largeCount, UNITS.liter),
    toQuantity(amount.smallCount, UNITS.milliliter),
  ];
  return {
    form: 'liquidLeft',
    prompt: {
      en: text`A ${liquid.container} holds ${total} of ${liquid.en}. You pour out ${poured}. How many milliliters are left?`,
      zh: text`${liquid.zh}有${total}，倒出${poured}，还剩多少毫升？`,
    },
    ...createMixedDifference(L_TO_ML, amount),
  };
}

function askTotalTonnes(random: Random): Problem {
  const [count, mass] = random.pickWhere(
    () => [random.pickInteger(2, 8), random.pickInteger(200, 800, 50)],
    ([machineCount, kilograms]) => (machineCount * kilograms) % 1000 === 0,
  );
  const total = count * mass;
  const unitMass = toQuantity(mass, UNITS.kilogram);
  return {
    form: 'totalTonnes',
    prompt: {
      en: text`One machine weighs ${unitMass}. How many metric tons do ${count} of these machines weigh?`,
      zh: text`一台机器重${unitMass}，${count}台这样的机器共重多少吨？`,
    },
    answer: createMeasureAnswer(total / 1000, UNITS.tonne),
    hint: {
      en: 'Find the total in kilograms, then change it to metric tons.',
      zh: '先算一共多少千克，再换算成吨。',
    },
    steps: [
      {
        en: 'Multiply to find the total mass.',
        zh: '用乘法算出总质量。',
        equation: appendResult(math`${mass} × ${count}`, UNITS.kilogram),
      },
      explainToLargeUnit(TONNE_TO_KG, total),
    ],
    slips: { skippedUnitConversion: total, usedWrongUnitRate: total / 100 },
  };
}

function askBucketCount(random: Random): Problem {
  const [capacity, count, used] = [
    random.pickInteger(4, 9),
    random.pickInteger(3, 9),
    random.pickInteger(10, 40, 5),
  ];
  const remainder = capacity * count;
  const [totalVolume, usedVolume, bucketVolume] = toQuantities(
    [remainder + used, used, capacity],
    UNITS.liter,
  );
  return {
    form: 'bucketCount',
    prompt: {
      en: text`A tank holds ${totalVolume} of water. After ${usedVolume} is used, the rest goes into buckets that hold ${bucketVolume} each. How many buckets does it fill?`,
      zh: text`水箱里有${totalVolume}水，用去${usedVolume}后，把剩下的装进水桶，每桶装${bucketVolume}。能装满几桶？`,
    },
    answer: createMeasureAnswer(count, defineNoun('bucket', '桶', '')),
    hint: {
      en: 'Find how much water is left before you share it out.',
      zh: '先算还剩多少水，再看能装几桶。',
    },
    steps: [
      {
        en: 'Subtract the water that was used.',
        zh: '先算剩下的水。',
        equation: appendResult(
          math`${remainder + used} - ${used}`,
          UNITS.liter,
        ),
      },
      {
        en: 'Divide by what one bucket holds.',
        zh: '再除以每桶装的升数。',
        equation: appendResult(math`${remainder} ÷ ${capacity}`),
      },
    ],
    slips: { stoppedAfterFirstStep: remainder },
  };
}

function askMassEstimate(random: Random): Problem {
  return askEstimate(random, TONNE_BENCHMARKS);
}

export function generateMassAndCapacity(
  random: Random,
  _params: unknown,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askLoadLeft, askLiquidLeft, askMassEstimate],
    [askTotalTonnes, askBucketCount],
  )(random);
}
