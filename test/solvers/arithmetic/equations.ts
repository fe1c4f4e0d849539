import { bisectInterval } from '../bisection';
import { evaluateResidual, isClose, isSatisfied } from '../evaluate';

const SEARCH_MAXIMUM = 1e7;
const DECIMAL_PLACE_COUNT = 6;

/** Finds the box value by bisection, then confirms it by substitution. */
function bisectBox(equation) {
  const getResidual = box => evaluateResidual(equation, { box });
  const root = bisectInterval(getResidual, 0, 0, SEARCH_MAXIMUM);
  const box = Number(root.toFixed(DECIMAL_PLACE_COUNT));
  if (getResidual(SEARCH_MAXIMUM) === 0 || !isSatisfied(equation, { box })) {
    throw new Error(`No unique box value in [0, ${SEARCH_MAXIMUM}]`);
  }
  return box;
}

export function solveDisplay({ display }) {
  return bisectBox(display);
}

/** Accepts the option whose value is the number in the prompt. */
export function solveMatchingValue({ numbers: [target] }) {
  return choice => isClose(choice.value, target);
}

export function solveFromKnownFact({ values: [knownFact], display, text }) {
  if (!isSatisfied(knownFact)) {
    throw new Error(`The known fact is false in "${text}"`);
  }
  return bisectBox(display);
}

export function solveEqualBoxes({ display }) {
  const box = bisectBox(display);
  return [box, box];
}
