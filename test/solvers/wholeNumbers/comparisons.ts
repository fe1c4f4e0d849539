import { solveExtremeNumber, solveSign } from '../comparisons';
import { compareValues } from '../evaluate';
import { createFormSolver } from '../forms';

export function solveBoundedChoice({ text, numbers: [bound] }) {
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

export const solveNumberOrder = createFormSolver({
  chooseSign: solveSign,
  chooseSignWithSum: solveSign,
  greatest: solveExtremeNumber,
  least: solveExtremeNumber,
  orderAscending: solveSortedList,
  orderDescending: solveSortedList,
});
