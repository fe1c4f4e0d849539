import { compareValues } from '../evaluate';
import { evaluateInBaseUnits } from '../units';
import { createFormSolver } from './forms';

export function solveSign({ display }) {
  const [left, right] = display.items.map(item => evaluateInBaseUnits(item));
  return choice => compareValues(left, choice.text, right);
}

export function solveExtremeNumber({ text, choices }) {
  const values = choices.map(choice => choice.value);
  return (text.includes('greatest') ? Math.max : Math.min)(...values);
}

export function solveInequality({ text, numbers: [bound] }) {
  const sign = text.includes('greater') ? '>' : '<';
  return choice => compareValues(choice.value, sign, bound);
}

function solveSortedList({ text }) {
  const sign = text.includes('least to greatest') ? '<' : '>';
  return ({ numbers }) =>
    numbers
      .slice(1)
      .every((value, index) => compareValues(numbers[index], sign, value));
}

export const solveComparison = createFormSolver({
  chooseSign: solveSign,
  chooseSignWithSum: solveSign,
  greatest: solveExtremeNumber,
  least: solveExtremeNumber,
  orderAscending: solveSortedList,
  orderDescending: solveSortedList,
});
