import {
  createNumberAnswer,
  getCountingUnit,
  text,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  calculateInteger,
  pickAdditiveOperator,
  pickCalculationWithin,
  toColoredOperation,
  toEquation,
  type AdditiveCalculation,
  type WorkedCalculation,
} from './calculation';
import { listStandardForms } from './forms/calculationForms';
import { LARGE_NUMBER_STORIES } from './forms/largeNumberStories';
import { SMALL_NUMBER_STORIES } from './forms/smallNumberStories';
import { createOperandBlocks } from './methods/pictures';

interface Params {
  /** Totals are up to `maxCount` times 10 to the `exponent`; each entry is equally likely. */
  scales: { exponent: number; maxCount: number }[];
}

/** More hundreds or thousands than this do not fit above the keypad. */
const MAX_LARGE_BLOCK_COUNT = 7;

/** `unitFact` counts in tens, hundreds or thousands, according to `exponent`. */
function solveInUnits(
  unitFact: AdditiveCalculation,
  exponent: number,
): WorkedCalculation {
  const { left, operator, right } = unitFact;
  const scale = 10 ** exponent;
  const unit = getCountingUnit(exponent);
  const count = calculateInteger(unitFact);
  const calculation = { left: left * scale, operator, right: right * scale };
  // Ten tens would be drawn as one hundred, from which no tens can be taken.
  const hasBlocks =
    exponent === 1 ? left < 10 : Math.max(left, count) <= MAX_LARGE_BLOCK_COUNT;
  return {
    ...calculation,
    diagram: hasBlocks ? createOperandBlocks(calculation) : undefined,
    hint: {
      en: `How many ${unit.other} make each number? Work with those.`,
      zh: `把两个数都看成几个${unit.zh}，再相${operator === '+' ? '加' : '减'}。`,
    },
    steps: [
      {
        en: text`Think of ${toQuantity(left, unit)} ${operator === '+' ? 'plus' : 'minus'} ${toQuantity(right, unit)}.`,
        zh: text`想：${toQuantity(left, unit)}${operator === '+' ? '加' : '减'}${toQuantity(right, unit)}。`,
        equation: toEquation(unitFact),
      },
      {
        en: text`That is ${toQuantity(count, unit)}, or ${count * scale}.`,
        zh: text`得${toQuantity(count, unit)}，就是${count * scale}。`,
        equation: toEquation(calculation),
      },
    ],
    slips: {
      tooFewZeros: (count * scale) / 10,
      tooManyZeros: count * scale * 10,
    },
  };
}

function askUnitCount(
  unitFact: AdditiveCalculation,
  exponent: number,
): Problem {
  const worked = solveInUnits(unitFact, exponent);
  const unit = getCountingUnit(exponent);
  return {
    form: 'countUnits',
    prompt: {
      // "How many hundreds are in 1,400?" can also mean its hundreds digit.
      en: `The answer is equal to how many ${unit.other}?`,
      zh: `得数是几个${unit.zh}？`,
    },
    display: toColoredOperation(worked),
    answer: createNumberAnswer(calculateInteger(unitFact), { unit }),
    hint: worked.hint,
    steps: worked.steps,
    slips: { gaveValueForUnitCount: calculateInteger(worked) },
  };
}

export function generateRoundNumberSums(
  random: Random,
  { scales }: Params,
  context: GeneratorContext,
): Problem {
  const { exponent, maxCount } = random.pickOne(scales);
  const unitFact = pickCalculationWithin(
    random,
    pickAdditiveOperator(random),
    maxCount,
  );
  const stories = exponent === 1 ? SMALL_NUMBER_STORIES : LARGE_NUMBER_STORIES;
  return random.pickOne([
    ...listStandardForms(
      random,
      solveInUnits(unitFact, exponent),
      stories,
      context,
    ),
    () => askUnitCount(unitFact, exponent),
  ])();
}
