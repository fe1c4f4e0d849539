import { CONVERSION_SOLVERS } from '../conversions';
import { createFormSolver } from '../forms';
import { searchInput } from '../search';
import { evaluateInBaseUnits, getUnitScale, listQuantities } from '../units';
import { measureObject, solveMillimeters } from './instruments';
import { solveUnknownMass } from './weights';

/** The prompt's quantities, in base units. */
export function listBaseAmounts({ values }) {
  return listQuantities(values).map(quantity => evaluateInBaseUnits(quantity));
}

export function convertToAnswerUnit(baseAmount, { layout }) {
  return baseAmount / getUnitScale(listQuantities(layout)[0].unit);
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
  ...CONVERSION_SOLVERS,
  bottleCount: solveBottleCount,
  bucketCount: solveBucketCount,
  distanceLeft: solveAmountLeft,
  fieldHectares: solveRectangleStory,
  gramWeights: solveUnknownMass,
  liquidLeft: solveAmountLeft,
  loadLeft: solveAmountLeft,
  mixedWeights: solveUnknownMass,
  readMillimeters: solveMillimeters,
  ribbonLeft: solveAmountLeft,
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
