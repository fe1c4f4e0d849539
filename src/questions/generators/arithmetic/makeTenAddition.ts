import {
  createNumberAnswer,
  math,
  text,
  type Problem,
  type Random,
} from '../../authoring';
import {
  toColoredOperation,
  type AdditiveCalculation,
  type WorkedCalculation,
} from './calculation';
import {
  askMatchingCalculation,
  askResult,
  askStory,
} from './forms/calculationForms';
import { SMALL_NUMBER_STORIES } from './forms/smallNumberStories';
import { createAddendGrids } from './methods/pictures';

interface Params {
  minLargerAddend: number;
}

function pickSumOverTen(
  random: Random,
  { minLargerAddend }: Params,
): AdditiveCalculation {
  const larger = random.pickInteger(minLargerAddend, 9);
  const [left, right] = random.shuffleItems([
    larger,
    random.pickInteger(11 - larger, larger),
  ]);
  return { left, operator: '+', right };
}

/** 凑十法: the smaller addend is split to fill the larger one up to ten. */
function solveByMakingTen(calculation: AdditiveCalculation): WorkedCalculation {
  const { left, right } = calculation;
  const [larger, smaller] = [Math.max(left, right), Math.min(left, right)];
  const complement = 10 - larger;
  const excess = smaller - complement;
  const isDouble = left === right;
  return {
    ...calculation,
    instruction: { en: 'Make a ten to add.', zh: '用凑十法算一算。' },
    diagram: createAddendGrids(calculation),
    hint: {
      en: text`How many does ${larger} need to make ten? Take them from the other number.`,
      zh: text`${larger}和几凑成十？就从另一个数里分出几。`,
    },
    steps: [
      {
        en: text`${larger} needs ${complement} to make ${10}, so split the ${isDouble ? 'other ' : ''}${smaller} into ${complement} and ${excess}.`,
        zh: text`${larger}和${complement}凑成${10}，把${isDouble ? '另一个' : ''}${smaller}分成${complement}和${excess}。`,
        equation: math`${smaller} = ${complement} + ${excess}`,
      },
      {
        en: 'Fill the ten.',
        zh: '先凑成十。',
        equation: math`${larger} + ${complement} = 10`,
        diagram: {
          type: 'tenGrid',
          groups: [
            { count: larger, color: left >= right ? 'sky' : 'coral' },
            { count: smaller, color: left >= right ? 'coral' : 'sky' },
          ],
        },
      },
      {
        en: text`Add the other ${excess}.`,
        zh: text`再加剩下的${excess}。`,
        equation: math`10 + ${excess} = ${10 + excess}`,
      },
    ],
    slips: { madeTenWithoutSplitting: 10 + smaller, droppedTheTen: excess },
  };
}

function askAmountOverTen(calculation: AdditiveCalculation): Problem {
  const { left, right } = calculation;
  const { diagram, hint, steps } = solveByMakingTen(calculation);
  const excess = left + right - 10;
  return {
    form: 'amountOverTen',
    prompt: {
      en: 'Make a ten. How many are left over?',
      zh: '凑成十以后，还要再加几？',
    },
    display: math`${toColoredOperation(calculation)} = 10 + □`,
    diagram,
    answer: createNumberAnswer(excess),
    hint,
    steps: [
      ...steps.slice(0, -1),
      {
        en: text`That leaves ${excess} outside the ten.`,
        zh: text`凑成十以后还剩${excess}，方框里填${excess}。`,
        equation: math`${left} + ${right} = 10 + ${excess}`,
      },
    ],
    slips: {
      madeTenWithoutSplitting: Math.min(left, right),
      gaveTotalForPart: left + right,
    },
  };
}

export function generateMakeTenAddition(
  random: Random,
  params: Params,
): Problem {
  const calculation = pickSumOverTen(random, params);
  const worked = solveByMakingTen(calculation);
  return random.pickOne([
    () => askResult(worked),
    () => askResult(worked),
    () => askAmountOverTen(calculation),
    () => askStory(random, worked, SMALL_NUMBER_STORIES),
    () => askMatchingCalculation(random, () => pickSumOverTen(random, params)),
  ])();
}
