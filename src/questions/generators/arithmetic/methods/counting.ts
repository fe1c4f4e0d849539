import type { NumberLineDiagram } from '../../../../figures/diagrams/common/numberLine';
import {
  clampNumber,
  createRange,
  defineNoun,
  joinAsList,
  text,
  toQuantity,
  type Step,
} from '../../../authoring';
import {
  calculateInteger,
  toEquation,
  type AdditiveCalculation,
} from '../calculation';

const LINE_SPAN = 10;
const LINE_START_INTERVAL = 5;
const MAX_LINE_START = 10;

export const HOP = defineNoun('hop', '格', '');

/** The numbers said aloud when counting on or back. The starting number is not among them. */
function listCountedNumbers({
  left,
  operator,
  right,
}: AdditiveCalculation): number[] {
  return createRange(1, right).map(count =>
    operator === '+' ? left + count : left - count,
  );
}

/** The result of a learner who says the starting number as the first count. */
export function countFromStartingNumber(
  calculation: AdditiveCalculation,
): number {
  return calculateInteger({ ...calculation, right: calculation.right - 1 });
}

/** A line of ten steps with the start marked. The calculation must lie within 10, or within 20 with `right` at most 5. */
export function createStartLine(
  calculation: AdditiveCalculation,
): NumberLineDiagram {
  const highest = Math.max(calculation.left, calculateInteger(calculation));
  const minimum = clampNumber(
    Math.ceil((highest - LINE_SPAN) / LINE_START_INTERVAL) *
      LINE_START_INTERVAL,
    0,
    MAX_LINE_START,
  );
  return {
    type: 'numberLine',
    minimum,
    maximum: minimum + LINE_SPAN,
    marks: [{ at: calculation.left, color: 'sky' }],
  };
}

export function createJumpLine(
  calculation: AdditiveCalculation,
): NumberLineDiagram {
  const endValues = listCountedNumbers(calculation);
  const starts = [calculation.left, ...endValues];
  return {
    ...createStartLine(calculation),
    jumps: endValues.map((to, index) => ({
      from: starts[index],
      to,
      color: 'coral',
    })),
  };
}

export function explainCounting(calculation: AdditiveCalculation): Step {
  const { left, operator, right } = calculation;
  const counted = joinAsList(listCountedNumbers(calculation));
  return {
    en: text`Start at ${left} and count ${operator === '+' ? 'on' : 'back'} ${toQuantity(right, HOP)}: ${counted.en}.`,
    zh: text`从${left}起，${operator === '+' ? '接着' : '倒着'}数${right}个：${counted.zh}。`,
    equation: toEquation(calculation),
    diagram: createJumpLine(calculation),
  };
}
