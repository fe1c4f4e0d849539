import {
  createRange,
  exact,
  getCountingUnit,
  text,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  calculateInteger,
  pickNonRoundNumber,
  toEquation,
  type Calculation,
  type NumberRange,
  type WorkedCalculation,
} from './calculation';
import {
  askFromKnownFact,
  askMissingOperand,
  askResult,
  askStory,
} from './forms/calculationForms';
import { LARGE_NUMBER_STORIES } from './forms/largeNumberStories';

interface Params {
  operator: '×' | '÷';
  /** The range of the basic fact's first factor, or of its quotient. */
  factorRange: NumberRange;
  /** The zeros written after each operand of the basic fact; each entry is equally likely. */
  zeroCounts: ZeroCounts[];
}

interface BasicFact extends Calculation {
  left: number;
  right: number;
}

type ZeroCounts = [left: number, right: number];

/** Keeps a fact outside the times tables, such as 12 × 4, easy to do mentally. */
const MAX_MULTIPLIER_OF_TWO_DIGITS = 4;
const MAX_PICTURED_TENS = 16;
const APPENDED_ZEROS_HINT = {
  en: 'Multiply without the zeros at the ends. Then count the zeros in both factors.',
  zh: '先把零前面的数相乘，再看两个因数末尾一共有几个零。',
};

function listZeroSlips(calculation: Calculation): Problem['slips'] {
  const result = calculateInteger(calculation);
  return { tooFewZeros: exact`${result} ÷ 10`, tooManyZeros: result * 10 };
}

/** 60 × 7 as 6 tens times 7, and 240 ÷ 6 as 24 tens divided by 6. */
function explainInUnits(
  calculation: Calculation,
  fact: Calculation,
  exponent: number,
): Step[] {
  const unit = getCountingUnit(exponent);
  const resultInUnits = toQuantity(calculateInteger(fact), unit);
  return [
    {
      en: text`Think of ${calculation.left} as ${toQuantity(fact.left, unit)}.`,
      zh: text`把${calculation.left}看成${toQuantity(fact.left, unit)}。`,
      equation: toEquation(fact),
    },
    {
      en: text`That gives ${resultInUnits}, or ${calculateInteger(calculation)}.`,
      zh: text`得${resultInUnits}，就是${calculateInteger(calculation)}。`,
      equation: toEquation(calculation),
    },
  ];
}

/** For a product whose factors both end in zeros. */
function explainAppendedZeros(
  calculation: Calculation,
  fact: Calculation,
  zeroCount: number,
): Step[] {
  return [
    {
      en: 'Multiply without the zeros at the ends.',
      zh: text`先把${0}前面的数相乘。`,
      equation: toEquation(fact),
    },
    {
      en: text`The factors end in ${zeroCount} zeros in all. Write that many after ${calculateInteger(fact)}.`,
      zh: text`两个因数末尾一共有${zeroCount}个${0}，就在${calculateInteger(fact)}后面添${zeroCount}个${0}。`,
      equation: toEquation(calculation),
    },
  ];
}

/** The equal groups of tens to multiply, or the tens to share, if few enough to count. */
function createTensPicture({
  left,
  operator,
  right,
}: BasicFact): Problem['diagram'] {
  const groupCount = operator === '×' ? right : 1;
  return left * groupCount <= MAX_PICTURED_TENS
    ? {
        type: 'baseTen',
        numbers: createRange(1, groupCount).map(() => ({ tens: left })),
      }
    : undefined;
}

function solveFromBasicFact(
  fact: BasicFact,
  [leftZeroCount, rightZeroCount]: ZeroCounts,
): WorkedCalculation {
  const calculation = {
    left: exact`${fact.left} × ${10 ** leftZeroCount}`,
    operator: fact.operator,
    right: exact`${fact.right} × ${10 ** rightZeroCount}`,
  };
  const unit = getCountingUnit(leftZeroCount);
  return {
    ...calculation,
    instruction: { en: 'Work it out in your head.', zh: '口算。' },
    diagram:
      leftZeroCount + rightZeroCount === 1
        ? createTensPicture(fact)
        : undefined,
    hint:
      rightZeroCount > 0
        ? APPENDED_ZEROS_HINT
        : {
            en: text`Think of ${calculation.left} as a number of ${unit.other}, and use an easier fact.`,
            zh: text`把${calculation.left}看成几个${unit.zh}，再来算。`,
          },
    steps:
      rightZeroCount === 0
        ? explainInUnits(calculation, fact, leftZeroCount)
        : explainAppendedZeros(
            calculation,
            fact,
            leftZeroCount + rightZeroCount,
          ),
    slips: listZeroSlips(calculation),
  };
}

export function generateRoundNumberProducts(
  random: Random,
  { operator, factorRange, zeroCounts }: Params,
  { level }: GeneratorContext,
): Problem {
  const factor = pickNonRoundNumber(random, factorRange);
  const right = random.pickInteger(
    2,
    factor < 10 ? 9 : MAX_MULTIPLIER_OF_TWO_DIGITS,
  );
  const fact = {
    left: operator === '×' ? factor : factor * right,
    operator,
    right,
  };
  const worked = solveFromBasicFact(fact, random.pickOne(zeroCounts));
  return random.pickOne([
    () => askResult(worked),
    () => askResult(worked),
    () => askStory(random, worked, LARGE_NUMBER_STORIES),
    () => askFromKnownFact(worked, fact),
    ...(operator === '÷' && level === 'full'
      ? [() => askMissingOperand(worked)]
      : []),
  ])();
}
