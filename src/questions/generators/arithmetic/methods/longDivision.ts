// Long division by a whole number, of whole numbers and decimals alike.
import type {
  DivisionStage,
  LongDivisionDiagram,
} from '../../../../figures/diagrams/arithmetic/longDivision';
import {
  getPlaceName,
  joinSentences,
  math,
  text,
  type Sentence,
  type Step,
  type Value,
} from '../../../authoring';
import { calculateResult, type WorkedCalculation } from '../calculation';
import { countPlaces, formatNumeral, listColumnDigits } from '../placeValue';

export const LONG_DIVISION_HINT = {
  en: 'Start at the left. Divide, multiply, subtract, then bring down the next digit.',
  zh: '从最高位除起，除到哪一位，商就写在那一位上面。每次的余数都要比除数小。',
};

const DECIMAL_POINT_STEP = {
  en: 'Put the decimal point of the quotient straight above the one in the dividend.',
  zh: '点上商的小数点，和被除数的小数点对齐。',
};

/** 试商: a two-digit divisor is rounded to estimate each quotient digit. */
export function getTrialDivisor(divisor: number): number {
  return divisor < 10 ? divisor : Math.round(divisor / 10) * 10;
}

export function createDivisionSetup(
  dividend: Value,
  divisor: Value,
  places?: number,
): LongDivisionDiagram {
  return {
    type: 'longDivision',
    dividend: formatNumeral(dividend, places),
    divisor: formatNumeral(divisor),
  };
}

/** The quotient starts at its first non-zero digit, or at the ones if it is less than 1. */
export function listDivisionStages(
  dividend: Value,
  divisor: number,
  places = 0,
): DivisionStage[] {
  const digits = listColumnDigits(formatNumeral(dividend, places));
  const stages: DivisionStage[] = [];
  let remainder = 0;
  for (let column = digits.length - 1; column >= 0; column--) {
    const partialDividend = remainder * 10 + digits[column];
    const quotientDigit = Math.floor(partialDividend / divisor);
    remainder = partialDividend % divisor;
    if (stages.length > 0 || quotientDigit > 0 || column === places) {
      stages.push({
        column,
        partialDividend,
        quotientDigit,
        product: quotientDigit * divisor,
        remainder,
      });
    }
  }
  return stages;
}

function describeStart(
  { partialDividend }: DivisionStage,
  divisor: number,
): Sentence {
  const leadingDigits = Math.floor(partialDividend / 10);
  return String(partialDividend).length > String(divisor).length
    ? {
        en: text`${leadingDigits} is less than ${divisor}, so start with ${partialDividend}.`,
        zh: text`${leadingDigits}比${divisor}小，不够除，要多看一位。`,
      }
    : { en: text`Start with ${partialDividend}.`, zh: '从被除数的高位除起。' };
}

/** Empty where the estimate needs no adjusting, or where the digit is plain without one. */
function describeWrongEstimate(
  { partialDividend, quotientDigit }: DivisionStage,
  divisor: number,
): Sentence[] {
  const trialDivisor = getTrialDivisor(divisor);
  const estimate = Math.min(9, Math.floor(partialDividend / trialDivisor));
  if (estimate === quotientDigit || estimate === 0 || quotientDigit === 0) {
    return [];
  }
  const isTooBig = estimate > quotientDigit;
  return [
    {
      en: text`Rounding ${divisor} to ${trialDivisor} suggests ${estimate}, which is too ${isTooBig ? 'big' : 'small'}.`,
      zh: text`把${divisor}看作${trialDivisor}，试商${estimate}，${isTooBig ? '商大了，要调小' : '商小了，要调大'}。`,
    },
  ];
}

function describeBringingDown(
  { partialDividend }: DivisionStage,
  isAppendedZero: boolean,
): Sentence {
  if (isAppendedZero) {
    return {
      en: text`Write a ${0} after the remainder to make ${partialDividend}.`,
      zh: text`在余数后面添${0}，得${partialDividend}，继续除。`,
    };
  }
  const hasRemainder = partialDividend >= 10;
  return {
    en: text`Bring down the ${partialDividend % 10}${hasRemainder ? text` to make ${partialDividend}` : ''}.`,
    zh: text`把${partialDividend % 10}落下来，继续除。`,
  };
}

function explainQuotientDigit(
  { partialDividend, quotientDigit, product, remainder }: DivisionStage,
  divisor: number,
  exponent: number,
): Step {
  const { en, zh } = getPlaceName(exponent);
  if (quotientDigit === 0) {
    return {
      en: text`That is less than ${divisor}, so write ${0} in the ${en} place.`,
      zh: text`${partialDividend}除以${divisor}不够商${1}，在${zh}上商${0}。`,
    };
  }
  return {
    en: text`Since ${divisor} fits ${quotientDigit === 1 ? 'once' : text`${quotientDigit} times`}, write ${quotientDigit} in the ${en} place.`,
    zh: text`${partialDividend}除以${divisor}，在${zh}上商${quotientDigit}。`,
    equation: [
      math`${divisor} × ${quotientDigit} = ${product}`,
      math`${partialDividend} - ${product} = ${remainder}`,
    ],
  };
}

/** One step for each digit of the quotient and one for its point, down to `places` decimal places. */
export function explainLongDivision(
  dividend: Value,
  divisor: number,
  places = 0,
): Step[] {
  const stages = listDivisionStages(dividend, divisor, places);
  return stages.flatMap((stage, index): Step[] => {
    const exponent = stage.column - places;
    const firstSentence =
      index === 0
        ? describeStart(stage, divisor)
        : describeBringingDown(stage, -exponent > countPlaces(dividend));
    const digitStep = explainQuotientDigit(stage, divisor, exponent);
    const step = {
      ...joinSentences([
        firstSentence,
        ...describeWrongEstimate(stage, divisor),
        digitStep,
      ]),
      equation: digitStep.equation,
      diagram: {
        ...createDivisionSetup(dividend, divisor, places),
        stages: stages.slice(0, index + 1),
      },
    };
    return exponent === -1 ? [DECIMAL_POINT_STEP, step] : [step];
  });
}

/** `quotient` as written by a learner who skips each stage whose digit is 0: 104 gives 14, and 0.06 gives 0.6. */
export function dropQuotientZeros(quotient: Value): Value {
  const numeral = formatNumeral(quotient);
  return math`${numeral[0] + numeral.slice(1).replace(/0/g, '')}`;
}

/** The quotient must terminate. */
export function solveByLongDivision(
  left: Value,
  right: number,
): WorkedCalculation {
  const quotient = calculateResult({ left, operator: '÷', right });
  return {
    left,
    operator: '÷',
    right,
    instruction: { en: 'Use long division.', zh: '用竖式计算。' },
    diagram: createDivisionSetup(left, right),
    hint: LONG_DIVISION_HINT,
    steps: [
      ...explainLongDivision(left, right, countPlaces(left, quotient)),
      {
        en: 'Nothing is left over. Read the quotient on top.',
        zh: '正好除尽，最上面的数就是商。',
        equation: math`${left} ÷ ${right} = ${quotient}`,
      },
    ],
    slips: { skippedZeroInQuotient: dropQuotientZeros(quotient) },
  };
}
