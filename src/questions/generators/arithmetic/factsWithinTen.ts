import {
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import {
  pickCalculationWithin,
  toEquation,
  undoCalculation,
  type AdditiveCalculation,
  type AdditiveOperator,
  type WorkedCalculation,
} from './calculation';
import {
  askMatchingCalculation,
  askMissingOperand,
  askResult,
  askStory,
} from './forms/calculationForms';
import { SMALL_NUMBER_STORIES } from './forms/smallNumberStories';
import { countFromStartingNumber, explainCounting } from './methods/counting';

interface Params {
  operator: AdditiveOperator;
  maxTotal: number;
}

const ZERO_FACT_PROBABILITY = 0.08;

function solveByCountingOn(
  calculation: AdditiveCalculation,
): WorkedCalculation {
  const { left, right } = calculation;
  const largerFirst = {
    ...calculation,
    left: Math.max(left, right),
    right: Math.min(left, right),
  };
  const swapStep = {
    en: 'Put the bigger number first. The total stays the same.',
    zh: '把大的数换到前面，得数不变。',
    equation: math`${left} + ${right} = ${right} + ${left}`,
  };
  return {
    ...calculation,
    hint: {
      en: text`Start at ${largerFirst.left} and count on.`,
      zh: text`记住${largerFirst.left}，再接着往后数。`,
    },
    steps: [...(left < right ? [swapStep] : []), explainCounting(largerFirst)],
    slips: { countedStartingNumber: countFromStartingNumber(largerFirst) },
  };
}

function solveByNumberBond(
  calculation: AdditiveCalculation,
): WorkedCalculation {
  const { left, right } = calculation;
  return {
    ...calculation,
    hint: {
      en: text`Think: ${right} and how many more make ${left}?`,
      zh: text`想一想：${left}可以分成${right}和几？`,
    },
    steps: [
      {
        en: text`${left} is made of ${right} and ${left - right}. Take away the ${right}.`,
        zh: text`${left}可以分成${right}和${left - right}，去掉${right}，还剩${left - right}。`,
        equation: toEquation(calculation),
        diagram: {
          type: 'tenGrid',
          groups: [{ count: left, crossedOutCount: right }],
        },
      },
    ],
    slips: { countedStartingNumber: countFromStartingNumber(calculation) },
  };
}

function solveFact(fact: AdditiveCalculation): WorkedCalculation {
  return fact.operator === '+'
    ? solveByCountingOn(fact)
    : solveByNumberBond(fact);
}

/** Shows `fact` with its first number missing. */
function askMissingStart(fact: AdditiveCalculation): Problem {
  return askMissingOperand(solveFact(undoCalculation(fact)));
}

/** Adds or takes away 0, or takes away everything. */
function askZeroFact(
  random: Random,
  { left, operator }: AdditiveCalculation,
): Problem {
  const right = operator === '-' ? random.pickOne([0, left]) : 0;
  const calculation = { left, operator, right };
  const reason: Sentence =
    right === 0
      ? {
          en: text`${0} means none, so the number stays the same.`,
          zh: text`${0}表示一个也没有，所以还是原来的数。`,
        }
      : {
          en: 'Take them all away, and none are left.',
          zh: '全部去掉，就一个也不剩了。',
        };
  return askResult({
    ...calculation,
    hint: { en: 'Act it out with your fingers.', zh: '用手指摆一摆。' },
    steps: [{ ...reason, equation: toEquation(calculation) }],
    slips: { zeroErasedNumber: 0 },
  });
}

export function generateFactsWithinTen(
  random: Random,
  { operator, maxTotal }: Params,
  { level }: GeneratorContext,
): Problem {
  const pickFact = () => pickCalculationWithin(random, operator, maxTotal);
  const fact = pickFact();

  if (random.pickBoolean(ZERO_FACT_PROBABILITY)) {
    return askZeroFact(random, fact);
  }
  return pickForLevel(
    random,
    level,
    [
      () => askResult(solveFact(fact)),
      () => askResult(solveFact(fact)),
      () => askStory(random, solveFact(fact), SMALL_NUMBER_STORIES),
      () => askMatchingCalculation(random, pickFact),
    ],
    [() => askMissingStart(fact)],
  )();
}
