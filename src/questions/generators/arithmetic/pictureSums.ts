import {
  applyColor,
  createBoxesAnswer,
  createNumberAnswer,
  math,
  OBJECTS,
  omitChineseNoun,
  text,
  toQuantity,
  type CountableNoun,
  type Problem,
  type Random,
} from '../../authoring';
import {
  calculateInteger,
  createIdentity,
  pickCalculationWithin,
  toEquation,
  type AdditiveCalculation,
  type AdditiveOperator,
  type WorkedCalculation,
} from './calculation';
import { askResult } from './forms/calculationForms';
import { createSumPicture, explainPictureCount } from './methods/pictures';

interface Params {
  operator: AdditiveOperator;
  maxTotal: number;
}

function solveWithPicture(
  calculation: AdditiveCalculation,
  noun: CountableNoun,
): WorkedCalculation {
  const { left, operator, right } = calculation;
  return {
    ...calculation,
    instruction: {
      en: `Use the picture to ${operator === '+' ? 'add' : 'take away'}.`,
      zh: '看图算一算。',
    },
    diagram: createSumPicture(calculation, noun),
    hint:
      operator === '+'
        ? {
            en: 'Count the first group, and keep counting through the second.',
            zh: '先数左边的，再接着数右边的。',
          }
        : {
            en: 'The crossed-out ones are gone. Count the others.',
            zh: '划掉的是去掉的，数一数没有划掉的。',
          },
    steps: [
      {
        ...explainPictureCount(calculation),
        equation: toEquation(calculation),
      },
    ],
    slips:
      operator === '+'
        ? { countedOneGroupOnly: left }
        : { gaveAmountTakenAway: right, keptStartingCount: left },
  };
}

function askPictureResult(
  calculation: AdditiveCalculation,
  noun: CountableNoun,
): Problem {
  return askResult(solveWithPicture(calculation, noun));
}

function askPictureStory(
  calculation: AdditiveCalculation,
  noun: CountableNoun,
): Problem {
  const { left, operator, right } = calculation;
  const { measureWord } = noun;
  const form = operator === '+' ? 'howManyInAll' : 'howManyLeft';
  return {
    ...askPictureResult(calculation, noun),
    form,
    identity: createIdentity(form, calculation),
    prompt:
      operator === '+'
        ? {
            en: text`Put ${toQuantity(left, noun)} and ${toQuantity(right, noun)} together. How many in all?`,
            zh: text`把${toQuantity(left, noun)}和${toQuantity(right, noun)}合起来，一共有几${measureWord}？`,
          }
        : {
            en: text`Start with ${toQuantity(left, noun)} and take away ${right}. How many are left?`,
            zh: text`有${toQuantity(left, noun)}，去掉${right}${measureWord}，还剩几${measureWord}？`,
          },
    display: undefined,
    answer: createNumberAnswer(calculateInteger(calculation), {
      unit: omitChineseNoun(noun),
    }),
  };
}

function askPictureEquation(
  calculation: AdditiveCalculation,
  noun: CountableNoun,
): Problem {
  const { left, operator, right } = calculation;
  const { diagram, steps } = solveWithPicture(calculation, noun);
  const result = calculateInteger(calculation);
  const form = operator === '+' ? 'completeAddition' : 'completeSubtraction';
  return {
    form,
    identity: createIdentity(form, calculation),
    prompt:
      operator === '+'
        ? {
            en: 'How many are added? How many in all?',
            zh: `添上了几${noun.measureWord}？一共有几${noun.measureWord}？`,
          }
        : {
            en: 'How many are crossed out? How many are left?',
            zh: `划掉了几${noun.measureWord}？还剩几${noun.measureWord}？`,
          },
    display: math`${applyColor(left, 'sky')} ${operator} □ = □`,
    diagram,
    answer: createBoxesAnswer([right, result], { equivalents: 'reject' }),
    hint:
      operator === '+'
        ? {
            en: 'Count the second group. Then count both groups together.',
            zh: '先数右边添上的，再把两边合起来数。',
          }
        : {
            en: 'Count the crossed-out ones first. Then count the others.',
            zh: '先数划掉的，再数没有划掉的。',
          },
    steps: [
      operator === '+'
        ? {
            en: text`The second group has ${toQuantity(right, noun)}.`,
            zh: text`右边有${toQuantity(right, noun)}。`,
          }
        : {
            en: text`The picture shows ${toQuantity(right, noun)} crossed out.`,
            zh: text`划掉了${toQuantity(right, noun)}。`,
          },
      ...steps,
    ],
    slips:
      operator === '-' ? { gaveAmountTakenAway: [result, right] } : undefined,
  };
}

export function generatePictureSums(
  random: Random,
  { operator, maxTotal }: Params,
): Problem {
  const calculation = pickCalculationWithin(random, operator, maxTotal);
  const noun = random.pickOne(Object.values(OBJECTS));
  return random.pickOne([
    askPictureResult,
    askPictureStory,
    askPictureEquation,
  ])(calculation, noun);
}
