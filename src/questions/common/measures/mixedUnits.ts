import {
  BOX,
  createBoxesAnswer,
  createChoiceAnswer,
  createRange,
  decimal,
  joinValues,
  math,
  MISSING_NUMBER_PROMPT,
  sortAscending,
  text,
  toQuantity,
  toSequence,
  type Expression,
  type Problem,
  type Random,
  type Sentence,
  type Step,
  type Value,
} from '../../authoring';
import { createRateHint, explainRate, type UnitPair } from './conversions';
import { appendResult, createMeasureAnswer } from './measures';

/** A measure in two units, as 2 kg 60 g. */
interface CompoundAmount {
  largeCount: number;
  smallCount: number;
}

export function explainToSmallUnit(pair: UnitPair, largeAmount: Value): Step {
  if (largeAmount === 1) {
    return explainRate(pair);
  }
  const { large, small, rate } = pair;
  const [oneLarge, rateInSmall] = [
    toQuantity(1, large),
    toQuantity(rate, small),
  ];
  return {
    en: text`Change to ${small.other}. ${oneLarge} is ${rateInSmall}.`,
    zh: text`${oneLarge}是${rateInSmall}，把单位换算成${small.zh}。`,
    equation: math`${toQuantity(largeAmount, large)} = ${toQuantity(decimal`${largeAmount} × ${rate}`, small)}`,
  };
}

export function toCompound(
  { large, small }: UnitPair,
  largeCount: Value,
  smallCount: Value,
): Expression {
  return toSequence(
    toQuantity(largeCount, large),
    toQuantity(smallCount, small),
  );
}

export function askFromCompound(
  pair: UnitPair,
  { largeCount, smallCount }: CompoundAmount,
): Problem {
  const { small, rate, mistakenRate } = pair;
  const total = math`${largeCount * rate} + ${smallCount}`;
  return {
    form: 'fromCompound',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`${toCompound(pair, largeCount, smallCount)} = ${toQuantity(BOX, small)}`,
    answer: createMeasureAnswer(total),
    hint: createRateHint(pair),
    steps: [
      explainToSmallUnit(pair, largeCount),
      {
        en: text`Add the other ${toQuantity(smallCount, small)}.`,
        zh: text`再加上${toQuantity(smallCount, small)}。`,
        equation: appendResult(total, small),
      },
    ],
    slips: {
      usedWrongUnitRate: largeCount * mistakenRate + smallCount,
      ignoredDifferentUnits: largeCount + smallCount,
    },
  };
}

export function askToCompound(
  pair: UnitPair,
  { largeCount, smallCount }: CompoundAmount,
): Problem {
  const { large, small, rate, mistakenRate } = pair;
  const total = largeCount * rate + smallCount;
  return {
    form: 'toCompound',
    prompt: {
      en: `Make as many whole ${large.other} as you can.`,
      zh: `最多能换成几${large.zh}？还剩几${small.zh}？`,
    },
    display: math`${toQuantity(total, small)} = ${toCompound(pair, BOX, BOX)}`,
    answer: createBoxesAnswer([largeCount, smallCount]),
    hint: createRateHint(pair),
    steps: [
      explainRate(pair),
      {
        en: text`The most groups of ${rate} that fit in ${total} is ${largeCount}.`,
        zh: text`${total}里面最多有${largeCount}个${rate}。`,
        equation: math`${toQuantity(largeCount * rate, small)} = ${toQuantity(largeCount, large)}`,
      },
      {
        en: 'Find what is left over.',
        zh: '再算还剩多少。',
        equation: appendResult(math`${total} - ${largeCount * rate}`, small),
      },
    ],
    slips: {
      usedWrongUnitRate: [
        Math.floor(total / mistakenRate),
        total % mistakenRate,
      ],
    },
  };
}

/** Four measures near each other, one of them in the large unit. `prompts` ask for each extreme. */
export function askExtremeMeasure(
  random: Random,
  pair: UnitPair,
  prompts: Record<'greatest' | 'least', Sentence>,
): Problem {
  const { large, small, rate } = pair;
  const extreme = random.pickOne(['greatest', 'least']);
  const largeCount = random.pickInteger(2, 5);
  const convertedAmount = largeCount * rate;
  const belowCount = random.pickInteger(0, 3);
  const others = random
    .pickMany(createRange(1, 9), 3)
    .map(
      (tenths, index) =>
        convertedAmount + ((index < belowCount ? -tenths : tenths) * rate) / 10,
    );
  const ascending = sortAscending([convertedAmount, ...others]);
  const toOption = (amount: number) =>
    amount === convertedAmount
      ? toQuantity(largeCount, large)
      : toQuantity(amount, small);
  const correct = toOption(ascending[extreme === 'greatest' ? 3 : 0]);
  return {
    form: extreme,
    prompt: prompts[extreme],
    answer: createChoiceAnswer(correct, ascending.map(toOption)),
    hint: {
      en: 'Write them all in the same unit before you compare.',
      zh: '先统一单位，再比较大小。',
    },
    steps: [
      explainToSmallUnit(pair, largeCount),
      {
        en: 'Now put the numbers in order.',
        zh: '单位相同了，再比较数的大小。',
        equation: joinValues(ascending, '<'),
      },
      { en: text`So choose ${correct}.`, zh: text`所以选${correct}。` },
    ],
    slips: {
      ignoredDifferentUnits: toOption(
        extreme === 'greatest' ? Math.max(...others) : convertedAmount,
      ),
    },
  };
}

/** Everything but the story for "`largeCount` large units minus `smallCount` small units". */
export function createMixedDifference(
  pair: UnitPair,
  { largeCount, smallCount }: CompoundAmount,
): Omit<Problem, 'form' | 'prompt'> {
  const difference = math`${largeCount * pair.rate} - ${smallCount}`;
  return {
    answer: createMeasureAnswer(difference, pair.small),
    hint: {
      en: `Change the ${pair.large.other} to ${pair.small.other} first.`,
      zh: `单位不同，先把${pair.large.zh}换算成${pair.small.zh}。`,
    },
    steps: [
      explainToSmallUnit(pair, largeCount),
      {
        en: 'The units match now, so subtract.',
        zh: '单位相同了，再相减。',
        equation: appendResult(difference, pair.small),
      },
    ],
    slips: {
      ignoredDifferentUnits: Math.abs(smallCount - largeCount),
      usedWrongUnitRate: Math.abs(largeCount * pair.mistakenRate - smallCount),
    },
  };
}
