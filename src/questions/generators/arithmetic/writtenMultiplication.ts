import {
  BOX,
  createNumberAnswer,
  joinValues,
  listDigits,
  math,
  text,
  type Problem,
  type Random,
} from '../../authoring';
import { pickNonRoundNumber, type NumberRange } from './calculation';
import { askResult, askStory } from './forms/calculationForms';
import { LARGE_NUMBER_STORIES } from './forms/largeNumberStories';
import { multiplyInColumns } from './methods/columnMultiplication';
import { listColumnDigits } from './placeValue';

interface Params {
  multiplicandRange: NumberRange;
  multiplierRange: NumberRange;
}

/** 207 gives 200 and 7. */
function splitByPlaceValue(value: number): number[] {
  return listColumnDigits(String(value))
    .map((digit, column) => digit * 10 ** column)
    .filter(part => part > 0)
    .reverse();
}

/** Splits the multiplier if it has two digits, and otherwise the multiplicand. */
function askPartialProduct(
  random: Random,
  multiplicand: number,
  multiplier: number,
): Problem {
  const [splitFactor, wholeFactor] =
    multiplier < 10 ? [multiplicand, multiplier] : [multiplier, multiplicand];
  const parts = splitByPlaceValue(splitFactor);
  const hiddenPart = random.pickOne(parts.slice(0, -1));
  const terms = parts.map(part =>
    part === hiddenPart ? BOX : part * wholeFactor,
  );
  const toProductEquation = (part: number) =>
    math`${part} × ${wholeFactor} = ${part * wholeFactor}`;
  return {
    form: 'missingPartialProduct',
    prompt: {
      en: 'Find the missing partial product.',
      zh: '分步相乘，方框里的积是多少？',
    },
    display: math`${multiplicand} × ${multiplier} = ${joinValues(terms, '+')}`,
    answer: createNumberAnswer(hiddenPart * wholeFactor),
    hint: {
      en: text`Split ${splitFactor} by place value. Which part has not been multiplied yet?`,
      zh: text`把${splitFactor}按数位拆开，看看哪一部分还没有乘。`,
    },
    steps: [
      {
        en: text`Split ${splitFactor} by place value.`,
        zh: text`把${splitFactor}按数位拆开。`,
        equation: math`${splitFactor} = ${joinValues(parts, '+')}`,
      },
      {
        en: 'See what has been multiplied already.',
        zh: '先看已经乘过的部分。',
        equation: parts
          .filter(part => part !== hiddenPart)
          .map(toProductEquation),
      },
      {
        en: 'Multiply the part that is left.',
        zh: '再乘剩下的部分。',
        equation: toProductEquation(hiddenPart),
      },
    ],
    slips: { unshiftedPartialProduct: listDigits(hiddenPart)[0] * wholeFactor },
  };
}

export function generateWrittenMultiplication(
  random: Random,
  { multiplicandRange, multiplierRange }: Params,
): Problem {
  const multiplier = pickNonRoundNumber(random, multiplierRange);
  // A multiplicand such as 300 is mental arithmetic.
  const multiplicand = random.pickWhere(
    () => random.pickInteger(...multiplicandRange),
    value => splitByPlaceValue(value).length > 1,
  );
  const worked = multiplyInColumns(multiplicand, multiplier);
  return random.pickOne([
    () => askResult(worked),
    () => askResult(worked),
    () => askStory(random, worked, LARGE_NUMBER_STORIES),
    () => askPartialProduct(random, multiplicand, multiplier),
  ])();
}
