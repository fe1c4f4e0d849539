import { collectNodes, isClose } from '../evaluate';
import { findUnique, listIntegers } from '../search';
import { evaluateInBaseUnits, getUnitScale } from '../units';
import { matchExtreme } from './comparisons';
import { solveEstimate } from './estimates';
import { createFormSolver } from './forms';
import { measureObject, solveMillimeters } from './instruments';
import { searchInput } from './numeric';
import { solveUnknownMass } from './weights';

function listQuantities(value) {
  return collectNodes(value).filter(({ kind }) => kind === 'quantity');
}

/** The prompt's quantities, in base units. */
export function listBaseAmounts({ values }) {
  return listQuantities(values).map(quantity => evaluateInBaseUnits(quantity));
}

export function convertToAnswerUnit(baseAmount, { layout }) {
  return baseAmount / getUnitScale(listQuantities(layout)[0].unit);
}

/** Both sides are linear in the box, so two substitutions locate the root. */
function solveUnitEquation({ display }) {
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
  return matchExtreme(view, ({ expression }) =>
    evaluateInBaseUnits(expression),
  );
}

function solveAmountLeft(view) {
  const [total, used] = listBaseAmounts(view).map(amount =>
    convertToAnswerUnit(amount, view),
  );
  return searchInput(remaining => used + remaining, total, Math.ceil(total));
}

function solveBucketCount(view) {
  const [total, used, capacity] = listBaseAmounts(view);
  return searchInput(count => used + count * capacity, total);
}

function solveBottleCount(view) {
  const [total, capacity] = listBaseAmounts(view);
  return searchInput(count => count * capacity, total);
}

function solveTotalMass(view) {
  const [mass] = listBaseAmounts(view);
  return convertToAnswerUnit(mass * view.numbers[1], view);
}

export function solveRectangleStory(view) {
  const [length, width] = listBaseAmounts(view);
  return convertToAnswerUnit(length * width, view);
}

export const solveUnits = createFormSolver({
  bottleCount: solveBottleCount,
  bucketCount: solveBucketCount,
  compoundToDecimal: solveUnitEquation,
  decimalToCompound: solveUnitEquation,
  distanceLeft: solveAmountLeft,
  estimate: solveEstimate,
  fieldHectares: solveRectangleStory,
  fromCompound: solveUnitEquation,
  gramWeights: solveUnknownMass,
  greatest: solveExtremeQuantity,
  least: solveExtremeQuantity,
  liquidLeft: solveAmountLeft,
  loadLeft: solveAmountLeft,
  mixedWeights: solveUnknownMass,
  readMillimeters: solveMillimeters,
  ribbonLeft: solveAmountLeft,
  toCompound: solveCompoundUnits,
  toLargeUnit: solveUnitEquation,
  toSmallUnit: solveUnitEquation,
  totalTonnes: solveTotalMass,
  weightsOnBothPans: solveUnknownMass,
});

function readScale({ text }) {
  return Number(text.match(/1 : ([\d,]*\d)/)[1].replaceAll(',', ''));
}

function solveScaleRatio(view) {
  const [mapDistance, realDistance] = listBaseAmounts(view);
  return realDistance / mapDistance;
}

export const solveMapScale = createFormSolver({
  findScale: solveScaleRatio,
  fromRuler: view =>
    convertToAnswerUnit(
      (measureObject(view.diagram) / 100) * solveScaleRatio(view),
      view,
    ),
  mapDistance: view =>
    convertToAnswerUnit(listBaseAmounts(view)[0] / readScale(view), view),
  realDistance: view =>
    convertToAnswerUnit(listBaseAmounts(view)[0] * readScale(view), view),
});
