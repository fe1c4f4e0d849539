import { evaluate, isClose, isSatisfied } from '../evaluate';

const SEARCH_MAXIMUM = 1e7;
const BISECTION_COUNT = 60;
const DECIMAL_PLACE_COUNT = 6;

/** Finds the box value by bisection, then confirms it by substitution. */
function bisectBox(equation) {
  const [left, right] = equation.items;
  const getDifferenceSign = box =>
    Math.sign(evaluate(left, { box }) - evaluate(right, { box }));
  const upperSign = getDifferenceSign(SEARCH_MAXIMUM);
  let [lowerBound, upperBound] = [0, SEARCH_MAXIMUM];
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration++) {
    const midpoint = (lowerBound + upperBound) / 2;
    if (getDifferenceSign(midpoint) === upperSign) {
      upperBound = midpoint;
    } else {
      lowerBound = midpoint;
    }
  }
  const box = Number(lowerBound.toFixed(DECIMAL_PLACE_COUNT));
  if (upperSign === 0 || !isSatisfied(equation, { box })) {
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
