import { collectNumbers, evaluate } from '../evaluate';
import { parseNumberName } from './numberNames';

function parsePlaceValue(text) {
  return parseNumberName(text.match(/nearest ([a-z ]+?)(?:[.,?]| is )/)[1]);
}

/** Steps through the multiples of `placeValue` while the next is at least as near, so ties round up. */
function findNearestMultiple(value, placeValue) {
  let multiple = 0;
  while (
    Math.abs(multiple + placeValue - value) <= Math.abs(multiple - value)
  ) {
    multiple += placeValue;
  }
  return multiple;
}

/** Binary search for the least integer that passes a monotonic `predicate`. */
function findLowerBound(predicate) {
  let [low, high] = [0, 1e10];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] = predicate(middle) ? [low, middle] : [middle + 1, high];
  }
  return low;
}

export function solveRounded({ text, display }) {
  return findNearestMultiple(collectNumbers(display)[0], parsePlaceValue(text));
}

export function solveRoundedCalculation({ text, display }) {
  const [operation] = display.items;
  const [left, right] = collectNumbers(operation).map(value =>
    findNearestMultiple(value, parsePlaceValue(text)),
  );
  return evaluate({ ...operation, left, right });
}

export function solveUnrounded({ text, numbers: [rounded] }) {
  return choice =>
    findNearestMultiple(choice.value, parsePlaceValue(text)) === rounded;
}

export function solveRoundedUnitCount({ text, numbers: [value] }) {
  const unitValue = parseNumberName(text.match(/How many (.+) is that/)[1]);
  return findNearestMultiple(value, parsePlaceValue(text)) / unitValue;
}

export function solveRoundingBound({ text, numbers: [rounded] }) {
  const roundValue = value => findNearestMultiple(value, parsePlaceValue(text));
  return text.includes('least')
    ? findLowerBound(value => roundValue(value) >= rounded)
    : findLowerBound(value => roundValue(value) > rounded) - 1;
}
