import {
  createNumberAnswer,
  createRange,
  getMainMoneyUnit,
  joinSentences,
  math,
  text,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { createEqualParts, createKnownAmount } from './barModels';
import { explainGrouping } from './story';
import {
  RATE_SITUATIONS,
  REGROUPING_STORIES,
  type RateSituation,
} from './unitarySituations';

interface Params {
  maxFactor: number;
}

interface RateData extends Required<RateSituation> {
  rate: number;
  count: number;
  newCount: number;
}

function explainRate({ rate, count, findRateInstruction }: RateData): Step {
  return {
    ...findRateInstruction,
    equation: math`${rate * count} ÷ ${count} = ${rate}`,
  };
}

function askNewAmount(data: RateData): Problem {
  const {
    rate,
    count,
    newCount,
    countUnit,
    amountUnit,
    describeRate,
    askAmount,
  } = data;
  const target = toQuantity(newCount, countUnit);
  return {
    form: 'amountForCount',
    prompt: joinSentences([
      describeRate(count, toQuantity(rate * count, amountUnit)),
      askAmount(newCount),
    ]),
    diagram: {
      type: 'barModel',
      bars: [
        {
          parts: createEqualParts(count, rate),
          braces: [{ label: rate * count }],
        },
        {
          parts: createEqualParts(newCount, rate),
          braces: [{ label: math`?`, isBelow: true }],
        },
      ],
    },
    answer: createNumberAnswer(rate * newCount, { unit: amountUnit }),
    hint: data.findRateInstruction,
    steps: [
      explainRate(data),
      {
        en: text`Multiply to find the amount for ${target}.`,
        zh: text`再求${newCount}个${toQuantity(rate, amountUnit)}是多少，用乘法。`,
        equation: math`${rate} × ${newCount} = ${rate * newCount}`,
      },
    ],
    slips: {
      stoppedAfterFirstStep: rate,
      multipliedTheWholeAmount: rate * count * newCount,
    },
  };
}

function askNewCount(data: RateData): Problem {
  const {
    rate,
    count,
    newCount,
    countUnit,
    amountUnit,
    describeRate,
    askCount,
  } = data;
  const amount = rate * newCount;
  return {
    form: 'countForAmount',
    prompt: joinSentences([
      describeRate(count, toQuantity(rate * count, amountUnit)),
      askCount(toQuantity(amount, amountUnit)),
    ]),
    diagram: {
      type: 'barModel',
      // Undivided bars, so that `newCount` cannot be counted off the upper one.
      bars: [
        {
          parts: [createKnownAmount(rate * count)],
          braces: [{ label: toQuantity(count, countUnit) }],
        },
        {
          parts: [createKnownAmount(amount)],
          braces: [{ label: math`?`, isBelow: true }],
        },
      ],
    },
    answer: createNumberAnswer(newCount, { unit: countUnit, form: 'integer' }),
    hint: data.findRateInstruction,
    steps: [explainRate(data), explainGrouping(amount, rate)],
    slips: { stoppedAfterFirstStep: rate },
  };
}

function askRegrouping(random: Random, { maxFactor }: Params): Problem {
  const [size, count, newSize] = random.pickWhere(
    () => random.pickMany(createRange(2, maxFactor), 3),
    ([first, second, divisor]) =>
      (first * second) % divisor === 0 &&
      first * second <= 12 * divisor &&
      first * second > divisor,
  );
  const total = size * count;
  const { unit, describeStory } = random.pickOne(REGROUPING_STORIES);
  return {
    form: 'regroupTotal',
    prompt: describeStory(size, count, newSize),
    diagram: {
      type: 'barModel',
      bars: [
        {
          parts: [
            createKnownAmount(size),
            ...createEqualParts(count - 1, size),
          ],
        },
        {
          parts: [
            createKnownAmount(newSize),
            { size: total - newSize, isDashed: true },
          ],
        },
      ],
    },
    answer: createNumberAnswer(total / newSize, { unit, form: 'integer' }),
    hint: {
      en: 'The total does not change. Find it first.',
      zh: '总数不变，先求出总数。',
    },
    steps: [
      {
        en: 'Find the total.',
        zh: '先求总数。',
        equation: math`${size} × ${count} = ${total}`,
      },
      explainGrouping(total, newSize),
    ],
    slips: { stoppedAfterFirstStep: total },
  };
}

export function generateUnitaryMethod(
  random: Random,
  params: Params,
  { level, currency }: GeneratorContext,
): Problem {
  if (random.pickBoolean(0.35)) {
    return askRegrouping(random, params);
  }
  const [count, newCount] = random.pickMany(
    createRange(2, params.maxFactor),
    2,
  );
  const data = {
    amountUnit: getMainMoneyUnit(currency),
    ...random.pickOne(RATE_SITUATIONS),
    rate: random.pickInteger(3, params.maxFactor),
    count,
    newCount,
  };
  return level === 'full' && random.pickBoolean()
    ? askNewCount(data)
    : askNewAmount(data);
}
