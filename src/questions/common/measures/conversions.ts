import { getChineseUnitName } from '../../../wording/units';
import {
  BOX,
  createRange,
  decimal,
  joinAsList,
  math,
  MISSING_NUMBER_PROMPT,
  text,
  toQuantity,
  type Problem,
  type Random,
  type Sentence,
  type Step,
  type Unit,
  type Value,
} from '../../authoring';
import { appendResult, createMeasureAnswer, toQuantities } from './measures';

export interface UnitPair {
  large: Unit;
  small: Unit;
  rate: number;
  /** The rate that learners most often use by mistake. */
  mistakenRate: number;
}

export function createRateHint({ large, small }: UnitPair): Sentence {
  return {
    en: `Start with how many ${small.other} make one ${large.one}.`,
    zh: `先想一想：一${large.zh}等于多少${getChineseUnitName(small)}？`,
  };
}

export function explainRate({ large, small, rate }: UnitPair): Step {
  return {
    en: 'Recall how the two units are related.',
    zh: '先想这两个单位之间的关系。',
    equation: math`${toQuantity(1, large)} = ${toQuantity(rate, small)}`,
  };
}

export function askToSmallUnit(pair: UnitPair, largeAmount: Value): Problem {
  const { large, small, rate, mistakenRate } = pair;
  const product = math`${largeAmount} × ${rate}`;
  return {
    form: 'toSmallUnit',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`${toQuantity(largeAmount, large)} = ${toQuantity(BOX, small)}`,
    answer: createMeasureAnswer(product),
    hint: createRateHint(pair),
    steps: [
      explainRate(pair),
      {
        en: text`It takes more of a smaller unit, so multiply by ${rate}.`,
        zh: text`大单位换成小单位，要乘${rate}。`,
        equation: appendResult(product, small),
      },
    ],
    slips: {
      usedWrongUnitRate: math`${largeAmount} × ${mistakenRate}`,
      convertedUnitsBackward: math`${largeAmount} ÷ ${rate}`,
    },
  };
}

export function askToLargeUnit(pair: UnitPair, largeAmount: Value): Problem {
  const { large, small, rate, mistakenRate } = pair;
  const smallAmount = decimal`${largeAmount} × ${rate}`;
  const quotient = math`${smallAmount} ÷ ${rate}`;
  return {
    form: 'toLargeUnit',
    prompt: MISSING_NUMBER_PROMPT,
    display: math`${toQuantity(smallAmount, small)} = ${toQuantity(BOX, large)}`,
    answer: createMeasureAnswer(quotient),
    hint: createRateHint(pair),
    steps: [
      explainRate(pair),
      {
        en: text`It takes fewer of a larger unit, so divide by ${rate}.`,
        zh: text`小单位换成大单位，要除以${rate}。`,
        equation: appendResult(quotient, large),
      },
    ],
    slips: {
      usedWrongUnitRate: math`${smallAmount} ÷ ${mistakenRate}`,
      convertedUnitsBackward: math`${smallAmount} × ${rate}`,
    },
  };
}

export function askEitherDirection(
  random: Random,
  pair: UnitPair,
  largeAmount: Value,
): Problem {
  return random.pickOne([askToSmallUnit, askToLargeUnit])(pair, largeAmount);
}

/** Converts whole units by adding, for grades that do not yet multiply by hundreds. */
export function askByRepeatedAddition(random: Random, pair: UnitPair): Problem {
  const { large, small, rate } = pair;
  const count = random.pickInteger(2, 5);
  const counting = joinAsList(
    toQuantities(createRange(rate, count * rate, rate), small),
  );
  return {
    ...askEitherDirection(random, pair, count),
    steps: [
      explainRate(pair),
      {
        en: text`Count one ${large.one} at a time: ${counting.en}.`,
        zh: text`一${large.zh}一${large.zh}地数，依次是${counting.zh}。`,
        equation: math`${toQuantity(count, large)} = ${toQuantity(count * rate, small)}`,
      },
    ],
  };
}

export function explainToLargeUnit(
  { large, small, rate }: UnitPair,
  smallAmount: Value,
): Step {
  const [rateInSmall, oneLarge] = [
    toQuantity(rate, small),
    toQuantity(1, large),
  ];
  return {
    en: text`Change to ${large.other}. Every ${rateInSmall} is ${oneLarge}.`,
    zh: text`${rateInSmall}是${oneLarge}，把单位换算成${large.zh}。`,
    equation: math`${toQuantity(smallAmount, small)} = ${toQuantity(decimal`${smallAmount} ÷ ${rate}`, large)}`,
  };
}
