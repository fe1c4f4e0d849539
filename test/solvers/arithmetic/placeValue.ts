import { collectNumbers, evaluate } from '../evaluate';
import { findUnique, listIntegers } from '../search';
import { listQuantities } from '../units';

const UNIT_VALUES = { ten: 10, hundred: 100, thousand: 1000 };

export function solvePlaceUnitCount({ display, layout }) {
  const [{ unit }] = listQuantities(layout);
  return findUnique(
    listIntegers(0, 100),
    count => count * UNIT_VALUES[unit.one] === evaluate(display),
  );
}

export function solveMissingDigit({ diagram }) {
  return findUnique(listIntegers(0, 9), digit => {
    const [left, right, result] = [
      diagram.top,
      diagram.bottom,
      diagram.result,
    ].map(row => Number(row.replace('?', digit)));
    const { operator } = diagram;
    return evaluate({ kind: 'operation', operator, left, right }) === result;
  });
}

/** Accepts a calculation that leads from the result back to an operand. */
export function solveInverseCheck({ display }) {
  const [left, right, result] = collectNumbers(display);
  return ({ numbers, value }) =>
    numbers.includes(result) && [left, right].includes(value);
}
