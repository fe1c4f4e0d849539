import {
  createChoiceAnswer,
  math,
  pickPeople,
  text,
  toNumber,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  calculateInteger,
  combineParts,
  pickAdditiveOperator,
  pickNonRoundNumber,
  toEquation,
  toOperation,
  undoCalculation,
  type AdditiveCalculation,
  type AdditiveOperator,
  type NumberRange,
} from './calculation';
import { listStandardForms } from './forms/calculationForms';
import { LARGE_NUMBER_STORIES } from './forms/largeNumberStories';
import { askMissingDigit } from './forms/missingDigit';
import { SMALL_NUMBER_STORIES } from './forms/smallNumberStories';
import {
  countRegroupings,
  createFinishedColumns,
  solveInColumns,
} from './methods/columnSums';

interface Params {
  /** The range of both addends, or of the subtrahend and the difference. */
  partRange: NumberRange;
  maxTotal: number;
  /** How many columns carry or borrow; each entry is equally likely. */
  regroupingCounts: number[];
}

function pickColumnSum(
  random: Random,
  operator: AdditiveOperator,
  { partRange, maxTotal, regroupingCounts }: Params,
): AdditiveCalculation {
  const regroupingCount = random.pickOne(regroupingCounts);
  // A subtraction regroups in the same columns as the addition that undoes it.
  const [part, change] = random.pickWhere(
    () => [
      pickNonRoundNumber(random, partRange),
      pickNonRoundNumber(random, partRange),
    ],
    ([left, right]) =>
      left + right <= maxTotal &&
      countRegroupings({ left, operator: '+', right }) === regroupingCount,
  );
  return combineParts(part, operator, change);
}

function askCheck(random: Random, calculation: AdditiveCalculation): Problem {
  const { left, operator, right } = calculation;
  const result = calculateInteger(calculation);
  const check = undoCalculation(calculation);
  const [{ name }] = pickPeople(random, 1);
  const [firstPart, secondPart] =
    operator === '+' ? [left, right] : [result, right];
  const distractors = [
    math`${result} + ${left}`,
    math`${Math.max(firstPart, secondPart)} - ${Math.min(firstPart, secondPart)}`,
    math`${firstPart + secondPart} + ${right}`,
  ];
  // When one part is twice the other, their difference also equals an operand.
  const equalsOperand = (option: Expression) =>
    [left, right].includes(toNumber(option));
  return {
    form: 'chooseCheck',
    prompt: {
      en: text`${name} wants to check this by working backward. Which calculation does that?`,
      zh: text`${name}想验算下面这道题，可以用哪个算式？`,
    },
    display: toEquation(calculation),
    answer: createChoiceAnswer(
      toOperation(check),
      distractors.filter(option => !equalsOperand(option)),
    ),
    hint: {
      en: 'A check undoes the calculation and leads back to a number you started with.',
      zh: '加法和减法互为逆运算，验算的结果应该是题目里原来的数。',
    },
    steps: [
      operator === '+'
        ? {
            en: 'The sum minus one addend must give the other addend.',
            zh: '和减一个加数，应该等于另一个加数。',
          }
        : {
            en: 'The difference plus the number taken away must give the starting number.',
            zh: '差与减数相加，应该等于被减数。',
          },
      {
        en: text`This leads back to ${left}, so the answer is right.`,
        zh: text`结果正好是${left}，说明计算正确。`,
        equation: toEquation(check),
        diagram: createFinishedColumns(check),
      },
    ],
  };
}

export function generateColumnAddSubtract(
  random: Random,
  params: Params & { operator: AdditiveOperator },
  context: GeneratorContext,
): Problem {
  const calculation = pickColumnSum(random, params.operator, params);
  const stories =
    params.maxTotal <= 100 ? SMALL_NUMBER_STORIES : LARGE_NUMBER_STORIES;
  return random.pickOne([
    ...listStandardForms(random, solveInColumns(calculation), stories, context),
    ...(context.level === 'full'
      ? [() => askMissingDigit(random, calculation)]
      : []),
  ])();
}

export function generateAddSubtractLarge(
  random: Random,
  params: Params,
  context: GeneratorContext,
): Problem {
  const calculation = pickColumnSum(
    random,
    pickAdditiveOperator(random),
    params,
  );
  return random.pickOne([
    ...listStandardForms(
      random,
      solveInColumns(calculation),
      LARGE_NUMBER_STORIES,
      context,
    ),
    () => askCheck(random, calculation),
  ])();
}
