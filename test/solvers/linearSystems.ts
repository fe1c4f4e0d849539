import { evaluateResidual } from './evaluate';
import { substituteNumbers } from './search';

function computeDeterminant([firstRow, ...otherRows]) {
  if (!firstRow) {
    return 1;
  }
  return firstRow.reduce((sum, entry, column) => {
    const minor = otherRows.map(row =>
      row.filter((_, index) => index !== column),
    );
    return sum + (-1) ** column * entry * computeDeterminant(minor);
  }, 0);
}

/** Cramer's rule. Each residual function is linear in its list of unknowns, and there are as many functions as unknowns. */
export function findCommonZero(residualFunctions) {
  const zeros = residualFunctions.map(() => 0);
  const replaceEntry = (row, column, value) =>
    row.map((entry, index) => (index === column ? value : entry));
  const constants = residualFunctions.map(getResidual => -getResidual(zeros));
  const matrix = residualFunctions.map((getResidual, row) =>
    zeros.map(
      (_, column) =>
        getResidual(replaceEntry(zeros, column, 1)) + constants[row],
    ),
  );
  const determinant = computeDeterminant(matrix);
  if (Math.abs(determinant) < 1e-9) {
    throw new Error('Expected 1 solution, but the determinant is 0');
  }
  return zeros.map(
    (_, column) =>
      computeDeterminant(
        matrix.map((row, index) => replaceEntry(row, column, constants[index])),
      ) / determinant,
  );
}

/** The box values that satisfy `equation`, which is linear in them, under each of `bindingsList`. */
export function fitBoxes(equation, bindingsList) {
  return findCommonZero(
    bindingsList.map(
      bindings => boxes =>
        evaluateResidual(substituteNumbers(equation, boxes), bindings),
    ),
  ).map(value => Number(value.toFixed(6)));
}
