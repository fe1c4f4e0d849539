import { acceptExtremeChoice } from './comparisons';
import { solveEstimate } from './estimates';
import { isClose } from './evaluate';
import { findUnique, listIntegers } from './search';
import { evaluateInBaseUnits, getUnitScale, listQuantities } from './units';

/** Both sides are linear in the box, so two substitutions locate the root. */
export function solveUnitEquation({ display }) {
  const [left, right] = display.items;
  const getResidual = box =>
    evaluateInBaseUnits(left, { box }) - evaluateInBaseUnits(right, { box });
  return getResidual(0) / (getResidual(0) - getResidual(1));
}

function solveCompoundUnits({ display }) {
  const [total, compound] = display.items;
  const [largeScale, smallScale] = listQuantities(compound).map(({ unit }) =>
    getUnitScale(unit),
  );
  const pairs = listIntegers(0, 24).flatMap(large =>
    listIntegers(0, Math.round(largeScale / smallScale) - 1).map(small => [
      large,
      small,
    ]),
  );
  return findUnique(pairs, ([large, small]) =>
    isClose(
      large * largeScale + small * smallScale,
      evaluateInBaseUnits(total),
    ),
  );
}

function solveExtremeQuantity(view) {
  return acceptExtremeChoice(view, ({ expression }) =>
    evaluateInBaseUnits(expression),
  );
}

/** Solvers by form, for the forms that every kind of unit has. */
export const CONVERSION_SOLVERS = {
  compoundToDecimal: solveUnitEquation,
  decimalToCompound: solveUnitEquation,
  estimate: solveEstimate,
  fromCompound: solveUnitEquation,
  greatest: solveExtremeQuantity,
  least: solveExtremeQuantity,
  toCompound: solveCompoundUnits,
  toLargeUnit: solveUnitEquation,
  toSmallUnit: solveUnitEquation,
};
