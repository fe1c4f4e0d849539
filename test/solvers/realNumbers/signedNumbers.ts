import { acceptExtremeChoice, solveComparison } from '../comparisons';
import { evaluate } from '../evaluate';
import { readMarkPositions } from '../numberLines';
import { findUnique, listIntegers } from '../search';
import { evaluateDisplay } from './calculations';

function findChange(start, end) {
  return findUnique(listIntegers(-200, 200), change => start + change === end);
}

export function solveSignedQuantity({ form, numbers, diagram }) {
  if (form === 'readPoint') {
    return readMarkPositions(diagram).A;
  }
  if (form === 'oppositeQuantity') {
    const [, writtenExample, magnitude] = numbers;
    return -Math.sign(writtenExample) * magnitude;
  }
  const [, example, writtenExample, measurement] = numbers;
  return writtenExample + findChange(example, measurement);
}

export function solveSignedOrder(view) {
  if (!view.diagram) {
    return solveComparison(view);
  }
  const positions = readMarkPositions(view.diagram);
  return acceptExtremeChoice(view, ({ expression }) =>
    evaluate(expression, positions),
  );
}

export function solveOppositeOrAbsoluteValue(view) {
  const [given] = view.numbers;
  if (view.display) {
    return evaluateDisplay(view);
  }
  return view.form === 'opposite'
    ? -given
    : [given, -given].filter(value => Math.abs(value) === given);
}

export function solveSignedSum(view) {
  const [high, low] = view.numbers;
  return view.display ? evaluateDisplay(view) : findChange(low, high);
}
