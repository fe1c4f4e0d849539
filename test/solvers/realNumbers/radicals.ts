import {
  collectNodes,
  countBoxes,
  evaluate,
  isClose,
  isSatisfied,
} from '../evaluate';
import { listCartesianProduct } from '../lists';
import { readMarkPositions } from '../numberLines';
import { findUnique, listIntegers, substituteNumbers } from '../search';
import { evaluateDisplay } from './calculations';

const MAX_COEFFICIENT = 60;
const MAX_RADICAND = 150;

export function solveRootEstimate({ numbers, display, diagram }) {
  const integers = listIntegers(-10, 40);
  if (display) {
    return findUnique(
      integers.map(lower => [lower, lower + 1]),
      bounds => isSatisfied(substituteNumbers(display, bounds)),
    );
  }
  const isNearRoot = value => Math.abs(value - Math.sqrt(numbers[0])) < 0.5;
  return diagram
    ? ({ text }) => isNearRoot(readMarkPositions(diagram)[text])
    : findUnique(integers, isNearRoot);
}

function isSquareFree(radicand) {
  return (
    Number.isInteger(radicand) &&
    listIntegers(2, radicand).every(factor => radicand % factor ** 2 !== 0)
  );
}

/** The only pair from `firstValues` and `secondValues` that `compute` maps to `target`. */
function findPair(firstValues, secondValues, compute, target) {
  return findUnique(listCartesianProduct([firstValues, secondValues]), pair =>
    isClose(compute(...pair), target),
  );
}

export function solveRadical(view) {
  const { form, layout, choices } = view;
  if (choices) {
    return ({ expression }) => isSquareFree(evaluate(expression.operand));
  }
  const value = evaluateDisplay(view);
  if (countBoxes(layout) === 1) {
    return value;
  }
  const integers = listIntegers(1, MAX_COEFFICIENT);
  const radicands = listIntegers(2, MAX_RADICAND).filter(isSquareFree);
  if (form === 'rationalize') {
    return findPair(radicands, integers, (a, b) => Math.sqrt(a) / b, value);
  }
  if (form === 'squareOfSum') {
    const root = evaluate(
      collectNodes(layout).find(({ kind }) => kind === 'root'),
    );
    return findPair(integers, integers, (a, b) => a + b * root, value);
  }
  return findPair(integers, radicands, (a, b) => a * Math.sqrt(b), value);
}
