import {
  createNumberAnswer,
  createPlane,
  createRange,
  createRational,
  exact,
  invertRational,
  math,
  pickForLevel,
  sortAscending,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Point,
  type Problem,
  type Random,
  type Rational,
} from '../../authoring';
import { appendFractionNote, createValueTable } from './graphs';

interface Params {
  maxNumerator: number;
  maxDenominator: number;
}

const PLANE_LIMIT = 10;

const RATE_FRACTIONS = [
  [1, 2],
  [1, 3],
  [2, 3],
  [1, 4],
  [3, 4],
  [1, 5],
  [2, 5],
  [1, 6],
];

const RATE_STORIES = [
  {
    unit: UNITS.kilometer,
    subject: { en: 'A hiker walks', zh: '一位徒步者' },
    verbZh: '走了',
  },
  {
    unit: UNITS.liter,
    subject: { en: 'A leaky pipe drips', zh: '一根水管' },
    verbZh: '漏水',
  },
  {
    unit: UNITS.meter,
    subject: { en: 'A snail crawls', zh: '一只蜗牛' },
    verbZh: '爬了',
  },
  {
    unit: UNITS.hectare,
    subject: { en: 'A tractor plows', zh: '一台拖拉机' },
    verbZh: '耕地',
  },
];

function pickConstant(
  random: Random,
  { maxNumerator, maxDenominator }: Params,
): Rational {
  return random.pickWhere(
    () =>
      createRational(
        random.pickInteger(1, maxNumerator),
        random.pickInteger(1, maxDenominator),
      ),
    ({ numerator, denominator }) => numerator !== denominator,
  );
}

function solveFromPair([x, y]: Point): Pick<
  Problem,
  'answer' | 'hint' | 'steps' | 'slips'
> {
  const constant = createRational(y, x);
  return {
    answer: createNumberAnswer(constant, { layout: math`k = □` }),
    hint: {
      en: text`Take one pair of values. What do you multiply ${math`x`} by to get ${math`y`}?`,
      zh: text`取一组对应的值：${math`x`}乘几得到${math`y`}？`,
    },
    steps: [
      {
        en: 'Read one pair of values.',
        zh: '读出一组对应的值。',
        equation: math`x = ${x}, y = ${y}`,
      },
      {
        en: text`Divide ${math`y`} by ${math`x`}.`,
        zh: text`用${math`y`}除以${math`x`}。`,
        equation: math`k = ${y} ÷ ${x} = ${constant}`,
      },
    ],
    slips: {
      invertedRateOfChange: invertRational(constant),
      usedDifferenceForRatio: y - x,
    },
  };
}

function askFromTable(random: Random, params: Params): Problem {
  const { numerator, denominator } = pickConstant(random, params);
  const scales = sortAscending(random.pickMany(createRange(2, 8), 3));
  return {
    form: 'table',
    prompt: appendFractionNote({
      en: text`${math`y`} is proportional to ${math`x`}. Find ${math`k`} in ${math`y = kx`}.`,
      zh: text`${math`y`}与${math`x`}成正比例，求${math`y = kx`}中的比例系数${math`k`}。`,
    }),
    diagram: createValueTable(
      scales.map(scale => scale * denominator),
      scales.map(scale => scale * numerator),
    ),
    ...solveFromPair([scales[0] * denominator, scales[0] * numerator]),
  };
}

function askFromGraph(random: Random, params: Params): Problem {
  const { numerator, denominator } = pickConstant(random, params);
  const scale = Math.floor(PLANE_LIMIT / Math.max(numerator, denominator));
  const point: Point = [scale * denominator, scale * numerator];
  return {
    form: 'graph',
    prompt: appendFractionNote({
      en: text`This line is ${math`y = kx`}. Find ${math`k`}.`,
      zh: text`直线${math`y = kx`}如图，求${math`k`}。`,
    }),
    diagram: {
      ...createPlane(0, PLANE_LIMIT),
      curves: [{ kind: 'line', slope: numerator / denominator, intercept: 0 }],
      points: [{ at: point }],
    },
    ...solveFromPair(point),
  };
}

function askFromRate(random: Random): Problem {
  const [time, amount] = sortAscending(
    random
      .pickMany(RATE_FRACTIONS, 2)
      .map(([numerator, denominator]) =>
        createRational(numerator, denominator),
      ),
  );
  const { unit, subject, verbZh } = random.pickOne(RATE_STORIES);
  const constant = exact`${amount} ÷ ${time}`;
  return {
    form: 'rate',
    prompt: appendFractionNote({
      en: text`${subject.en} ${toQuantity(amount, unit)} every ${toQuantity(time, UNITS.hour)}. That is ${math`y`} ${unit.other} in ${math`x`} hours. Find ${math`k`} in ${math`y = kx`}.`,
      zh: text`${subject.zh}${toQuantity(time, UNITS.hour)}${verbZh}${toQuantity(amount, unit)}。照这样计算，${math`x`}小时${verbZh}${math`y`}${unit.zh}。求${math`y = kx`}中的${math`k`}。`,
    }),
    answer: createNumberAnswer(constant, { layout: math`k = □` }),
    hint: {
      en: 'The constant is the amount for one whole hour.',
      zh: '比例系数就是每小时对应的数量。',
    },
    steps: [
      {
        en: 'Divide the amount by the time to get the amount for one hour.',
        zh: '用数量除以时间，得到每小时的数量。',
        equation: math`k = ${amount} ÷ ${time}`,
      },
      {
        en: 'Multiply by the reciprocal.',
        zh: '除以一个数，等于乘它的倒数。',
        equation: math`k = ${amount} × ${invertRational(time)} = ${constant}`,
      },
    ],
    slips: { invertedRateOfChange: invertRational(constant) },
  };
}

export function generateConstantOfProportionality(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFromTable, askFromGraph],
    [askFromRate],
  )(random, params);
}
