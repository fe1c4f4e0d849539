import {
  createRange,
  joinAsList,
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
  askToLargeUnit,
  askToSmallUnit,
  explainRate,
  type UnitPair,
} from '../../common/measures/conversions';
import { askEstimate } from '../../common/measures/estimates';
import {
  askExtremeMeasure,
  askFromCompound,
  askToCompound,
} from '../../common/measures/mixedUnits';
import { TIME_BENCHMARKS } from './timeBenchmarks';

interface Params {
  maxCount: number;
}

// Symbols keep a conversion with three units on one line.
const HOUR = { ...UNITS.hour, symbol: 'hr' };
const MINUTE = { ...UNITS.minute, symbol: 'min' };
const SECOND = { ...UNITS.second, symbol: 'sec' };

export const HOURS_TO_MINUTES: UnitPair = {
  large: HOUR,
  small: MINUTE,
  rate: 60,
  mistakenRate: 100,
};
const PAIRS: UnitPair[] = [
  HOURS_TO_MINUTES,
  {
    large: { ...MINUTE, zh: '分' },
    small: SECOND,
    rate: 60,
    mistakenRate: 100,
  },
];

/** Counts sixties, because grade 3 does not divide by two-digit numbers. */
function askToLargeUnitByCounting(pair: UnitPair, count: number): Problem {
  const { large, small, rate } = pair;
  const total = count * rate;
  const multiples = joinAsList(createRange(rate, total, rate));
  return {
    ...askToLargeUnit(pair, count),
    steps: [
      explainRate(pair),
      {
        en: text`Count by sixties: ${multiples.en}. That is ${count} sixties.`,
        zh: text`六十、六十地数：${multiples.zh}，一共有${count}个${rate}。`,
        equation: math`${toQuantity(total, small)} = ${toQuantity(count, large)}`,
      },
    ],
  };
}

function askConversion(random: Random, { maxCount }: Params): Problem {
  const pair = random.pickOne(PAIRS);
  const count = random.pickInteger(2, maxCount);
  return random.pickOne([askToSmallUnit, askToLargeUnitByCounting])(
    pair,
    count,
  );
}

function askCompound(random: Random): Problem {
  return random.pickOne([askFromCompound, askToCompound])(
    random.pickOne(PAIRS),
    {
      largeCount: random.pickInteger(1, 3),
      smallCount: random.pickInteger(5, 55, 5),
    },
  );
}

function askComparison(random: Random): Problem {
  return askExtremeMeasure(random, random.pickOne(PAIRS), {
    greatest: { en: 'Which time is the longest?', zh: '哪段时间最长？' },
    least: { en: 'Which time is the shortest?', zh: '哪段时间最短？' },
  });
}

function askDurationEstimate(random: Random): Problem {
  return askEstimate(random, TIME_BENCHMARKS);
}

export function generateHoursMinutesSeconds(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askConversion, askDurationEstimate],
    [askCompound, askComparison],
  )(random, params);
}
