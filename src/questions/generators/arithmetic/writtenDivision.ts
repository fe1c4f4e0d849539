import {
  capitalizeText,
  createChoiceAnswer,
  createRange,
  getPlaceName,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { toColoredOperation, type NumberRange } from './calculation';
import { listStandardForms } from './forms/calculationForms';
import { LARGE_NUMBER_STORIES } from './forms/largeNumberStories';
import {
  askQuotientAndRemainder,
  createRemainderDivision,
  type RemainderDivision,
} from './forms/remainderForm';
import {
  createDivisionSetup,
  dropQuotientZeros,
  explainLongDivision,
  getTrialDivisor,
  listDivisionStages,
  LONG_DIVISION_HINT,
  solveByLongDivision,
} from './methods/longDivision';

interface Params {
  divisorRange: NumberRange;
  quotientRange: NumberRange;
  maxDividend: number;
}

function explainTrialDivisor(divisor: number): Step[] {
  const rounded = getTrialDivisor(divisor);
  if (rounded === divisor) {
    return [];
  }
  return [
    rounded < divisor
      ? {
          en: text`Think of ${divisor} as ${rounded} to estimate each digit. If the product is too big, try a smaller digit.`,
          zh: text`把${divisor}看作${rounded}来试商。如果商大了，就调小。`,
        }
      : {
          en: text`Think of ${divisor} as ${rounded} to estimate each digit. If ${divisor} or more is left over, try a larger digit.`,
          zh: text`把${divisor}看作${rounded}来试商。如果余数不比除数小，就把商调大。`,
        },
  ];
}

function askLongRemainder(division: RemainderDivision): Problem {
  const { dividend, divisor, quotient, remainder } = division;
  return askQuotientAndRemainder(division, {
    diagram: createDivisionSetup(dividend, divisor),
    hint: LONG_DIVISION_HINT,
    steps: [
      ...explainTrialDivisor(divisor),
      ...explainLongDivision(dividend, divisor),
    ],
    slips: { skippedZeroInQuotient: [dropQuotientZeros(quotient), remainder] },
  });
}

function toPlaceOption(exponent: number): Sentence {
  const { en, zh } = getPlaceName(exponent);
  return { en: capitalizeText(en), zh };
}

function askFirstQuotientPlace({
  dividend,
  divisor,
}: RemainderDivision): Problem {
  const [{ column, partialDividend }] = listDivisionStages(dividend, divisor);
  const highestExponent = String(dividend).length - 1;
  return {
    form: 'firstQuotientPlace',
    prompt: {
      en: 'In which place is the first digit of the quotient?',
      zh: '商的最高位在哪一位上？',
    },
    display: toColoredOperation({
      left: dividend,
      operator: '÷',
      right: divisor,
    }),
    diagram: createDivisionSetup(dividend, divisor),
    answer: createChoiceAnswer(
      toPlaceOption(column),
      createRange(0, highestExponent).map(toPlaceOption),
    ),
    hint: {
      en: 'Take digits from the left of the dividend until they are enough to divide.',
      zh: '从被除数的最高位看起，不够除就多看一位。',
    },
    steps: [
      {
        en: text`Take digits from the left of ${dividend}. You can stop at ${partialDividend}, which is enough to divide by ${divisor}.`,
        zh: text`从${dividend}的最高位看起，看到${partialDividend}就够除了。`,
      },
      explainLongDivision(dividend, divisor)[0],
    ],
  };
}

export function generateWrittenDivision(
  random: Random,
  { divisorRange, quotientRange, maxDividend }: Params,
  context: GeneratorContext,
): Problem {
  const divisor = random.pickInteger(...divisorRange);
  const [minQuotient, maxQuotient] = quotientRange;
  const quotient = random.pickInteger(
    minQuotient,
    Math.min(maxQuotient, Math.floor(maxDividend / divisor) - 1),
  );
  const exactDivision = solveByLongDivision(divisor * quotient, divisor);
  const worked = {
    ...exactDivision,
    steps: [...explainTrialDivisor(divisor), ...exactDivision.steps],
  };
  const division = createRemainderDivision(
    divisor,
    quotient,
    random.pickInteger(1, divisor - 1),
  );
  return random.pickOne([
    ...listStandardForms(random, worked, LARGE_NUMBER_STORIES, context),
    () => askLongRemainder(division),
    () => askLongRemainder(division),
    // A two-digit dividend has too few places for three options.
    ...(division.dividend >= 100
      ? [() => askFirstQuotientPlace(division)]
      : []),
  ])();
}
