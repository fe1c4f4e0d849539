import { evaluate } from '../evaluate';
import { solveComparison } from '../fractions/comparisons';
import { readMarkPositions } from '../fractions/pictures';
import { findUnique, listIntegers } from '../search';
import { solveCalculation } from './calculations';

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
  const getValue = ({ expression }) => evaluate(expression, positions);
  const findExtreme = view.text.includes('greatest') ? Math.max : Math.min;
  const extreme = findExtreme(...view.choices.map(getValue));
  return choice => getValue(choice) === extreme;
}

export function solveOppositeOrAbsoluteValue(view) {
  const [given] = view.numbers;
  if (view.display) {
    return solveCalculation(view);
  }
  return view.form === 'opposite'
    ? -given
    : [given, -given].filter(value => Math.abs(value) === given);
}

export function solveSignedSum(view) {
  const [high, low] = view.numbers;
  return view.display ? solveCalculation(view) : findChange(low, high);
}
