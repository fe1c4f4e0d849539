import {
  BOX,
  createBoxesAnswer,
  math,
  toRemainder,
  type Expression,
  type Problem,
} from '../../../authoring';
import { toColoredOperation } from '../calculation';

export interface RemainderDivision {
  dividend: number;
  divisor: number;
  quotient: number;
  remainder: number;
}

export function createRemainderDivision(
  divisor: number,
  quotient: number,
  remainder: number,
): RemainderDivision {
  return {
    dividend: divisor * quotient + remainder,
    divisor,
    quotient,
    remainder,
  };
}

function toRemainderEquation({
  dividend,
  divisor,
  quotient,
  remainder,
}: RemainderDivision): Expression {
  return math`${dividend} ÷ ${divisor} = ${toRemainder(quotient, remainder)}`;
}

/** `method.steps` must find the quotient and the remainder; the closing step is added here. */
export function askQuotientAndRemainder(
  division: RemainderDivision,
  method: Pick<Problem, 'diagram' | 'hint' | 'steps' | 'slips'>,
): Problem {
  const { dividend, divisor, quotient, remainder } = division;
  return {
    ...method,
    form: 'divideWithRemainder',
    identity: `${dividend}÷${divisor}`,
    prompt: { en: 'Find the quotient and remainder.', zh: '算出商和余数。' },
    display: math`${toColoredOperation({ left: dividend, operator: '÷', right: divisor })} = ${toRemainder(BOX, BOX)}`,
    answer: createBoxesAnswer([quotient, remainder], { equivalents: 'reject' }),
    steps: [
      ...method.steps,
      {
        en: 'What is left is less than the divisor, so it is the remainder.',
        zh: '剩下的数比除数小，它就是余数。',
        equation: toRemainderEquation(division),
      },
    ],
    slips: {
      remainderNotBelowDivisor: [quotient - 1, remainder + divisor],
      swappedQuotientAndRemainder: [remainder, quotient],
      ...method.slips,
    },
  };
}
