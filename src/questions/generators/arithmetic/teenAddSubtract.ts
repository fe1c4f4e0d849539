import {
  math,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  calculateInteger,
  combineParts,
  pickAdditiveOperator,
  pickCalculationWithin,
  toEquation,
  type AdditiveCalculation,
  type WorkedCalculation,
} from './calculation';
import { listStandardForms } from './forms/calculationForms';
import { SMALL_NUMBER_STORIES } from './forms/smallNumberStories';

interface Params {
  maxOnes: number;
}

const TEN_AND_ONES_PROBABILITY = 0.25;

function createTeenGrids({
  left,
  operator,
  right,
}: AdditiveCalculation): Problem['diagram'] {
  return {
    type: 'tenGrid',
    groups:
      operator === '+'
        ? [{ count: left }, { count: right, color: 'coral' }]
        : [{ count: left, crossedOutCount: right }],
  };
}

/** 10 + 4 or 14 − 4. */
function solveTenAndOnes(calculation: AdditiveCalculation): WorkedCalculation {
  const ones = calculation.right;
  return {
    ...calculation,
    diagram: createTeenGrids(calculation),
    hint: {
      en: 'A teen number is made of a ten and some ones.',
      zh: '十几是由一个十和几个一组成的。',
    },
    steps: [
      {
        ...(calculation.operator === '+'
          ? {
              en: text`A ten and ${ones} more make ${10 + ones}.`,
              zh: text`${1}个十和${ones}个一合起来是${10 + ones}。`,
            }
          : {
              en: text`${10 + ones} is a ten and ${ones} more. Take away the ${ones}, and the ten is left.`,
              zh: text`${10 + ones}里有${1}个十和${ones}个一，去掉${ones}个一，还剩${1}个十。`,
            }),
        equation: toEquation(calculation),
      },
    ],
    slips: { droppedTheTen: calculateInteger(calculation) - 10 },
  };
}

/** Solves the calculation whose first number is ten more than that of `onesFact`. */
function solveFromOnesFact(onesFact: AdditiveCalculation): WorkedCalculation {
  const calculation = { ...onesFact, left: 10 + onesFact.left };
  const ones = calculateInteger(onesFact);
  return {
    ...calculation,
    diagram: createTeenGrids(calculation),
    hint: {
      en: 'Keep the ten as it is, and work with the ones.',
      zh: '一个十不变，先算个位上的数。',
    },
    steps: [
      {
        en: text`${calculation.left} is ${10} and ${onesFact.left}. Work with the ones first.`,
        zh: text`把${calculation.left}分成${10}和${onesFact.left}，先算个位。`,
        equation: toEquation(onesFact),
      },
      {
        en: 'Put the ten back.',
        zh: text`再和${10}合起来。`,
        equation: math`10 + ${ones} = ${10 + ones}`,
      },
    ],
    slips: { droppedTheTen: ones },
  };
}

export function generateTeenAddSubtract(
  random: Random,
  { maxOnes }: Params,
  context: GeneratorContext,
): Problem {
  const operator = pickAdditiveOperator(random);
  const worked = random.pickBoolean(TEN_AND_ONES_PROBABILITY)
    ? solveTenAndOnes(
        combineParts(10, operator, random.pickInteger(1, maxOnes)),
      )
    : solveFromOnesFact(pickCalculationWithin(random, operator, maxOnes));
  return random.pickOne(
    listStandardForms(random, worked, SMALL_NUMBER_STORIES, context),
  )();
}
