import {
  countBoxes,
  isNumeral,
  listNodes,
  type Expression,
} from '../math/expression';
import { haveEqualValue } from '../math/equivalence';
import { BOX } from '../math/values';
import { createNumberAnswer, type KeypadAnswer } from '../questions/answers';
import { listEquations, type Step } from '../questions/problem';
import { listParts } from '../wording/text';

/** A worked step with its result replaced by a box. */
export interface StepChallenge {
  step: Step;
  answer: KeypadAnswer;
}

function hideResult(
  result: Expression,
): { value: Expression; hidden: Expression } | undefined {
  if (isNumeral(result)) {
    return { value: result, hidden: BOX };
  }
  const hasUnit = result.kind === 'quantity' || result.kind === 'suffix';
  return hasUnit && isNumeral(result.operand)
    ? { value: result.operand, hidden: { ...result, operand: BOX } }
    : undefined;
}

function includesValue(
  parts: readonly (string | Expression)[],
  value: Expression,
): boolean {
  return parts.some(
    part =>
      typeof part !== 'string' &&
      listNodes(part).some(
        node => isNumeral(node) && haveEqualValue(node, value),
      ),
  );
}

/** Undefined unless the step's last equation ends on a number that its sentence does not state. */
export function createStepChallenge(step: Step): StepChallenge | undefined {
  const equations = listEquations(step);
  const equation = equations.at(-1);
  if (
    equation?.kind !== 'relation' ||
    equation.signs.at(-1) !== '=' ||
    countBoxes(equation) > 0
  ) {
    return undefined;
  }
  const leadingItems = equation.items.slice(0, -1);
  const result = hideResult(equation.items[leadingItems.length]);
  // With 1/2 = □, nothing says which form is meant.
  const isRenaming = leadingItems.every(isNumeral);
  if (
    !result ||
    isRenaming ||
    includesValue([...listParts(step.en), ...listParts(step.zh)], result.value)
  ) {
    return undefined;
  }
  return {
    // The step's diagram is left out, because it may show the result.
    step: {
      en: step.en,
      zh: step.zh,
      equation: [
        ...equations.slice(0, -1),
        { ...equation, items: [...leadingItems, result.hidden] },
      ],
    },
    answer: createNumberAnswer(result.value),
  };
}
