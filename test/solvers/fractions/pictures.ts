import { evaluate, isClose } from '../evaluate';
import { divideBySubtraction } from '../integers';
import { sumValues } from '../lists';
import { readMarkPositions } from '../numberLines';
import { findUnique, listIntegers } from '../search';
import { solveDisplayBox } from './equations';

function countShadedParts({ wholes }) {
  return sumValues(wholes.map(({ shadedCount }) => shadedCount));
}

function measureShadedAmount(diagram) {
  return countShadedParts(diagram) / diagram.wholes[0].partCount;
}

export function solveShadedFraction({ text, numbers, diagram, choices }) {
  if (choices) {
    return choice => isClose(measureShadedAmount(choice.diagram), numbers[0]);
  }
  const shadedAmount = measureShadedAmount(diagram);
  return text.includes('not shaded') ? 1 - shadedAmount : shadedAmount;
}

export function solveNumberLinePoint({ numbers, diagram, choices }) {
  const positions = readMarkPositions(diagram);
  if (choices) {
    return findUnique(Object.keys(positions), letter =>
      isClose(positions[letter], numbers[0]),
    );
  }
  const countSteps = distance =>
    findUnique(listIntegers(1, 20), count =>
      isClose(count * evaluate(diagram.step), distance),
    );
  return [countSteps(positions.A), countSteps(1)];
}

/** Returns `[whole, numerator, denominator]`. */
function regroupParts(partCount, partsPerWhole) {
  return [...divideBySubtraction(partCount, partsPerWhole), partsPerWhole];
}

export function solveMixedNumber(view) {
  const { form, display, diagram } = view;
  if (form === 'readPicture') {
    return regroupParts(countShadedParts(diagram), diagram.wholes[0].partCount);
  }
  if (form === 'toMixed') {
    const { numerator, denominator } = display.items[0];
    return regroupParts(evaluate(numerator), evaluate(denominator));
  }
  return solveDisplayBox(view);
}
