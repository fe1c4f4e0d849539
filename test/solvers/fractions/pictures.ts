import { collectNodes, evaluate, isClose } from '../evaluate';
import { findUnique, listIntegers } from '../search';
import { solveDisplayBox } from './equations';

function countShadedParts({ wholes }) {
  return wholes.reduce((sum, { shadedCount }) => sum + shadedCount, 0);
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

/** The position of each lettered point of a number line, keyed by its letter. */
export function readMarkPositions({ marks }) {
  return Object.fromEntries(
    marks.map(({ at, label }) => [collectNodes(label)[0].name, evaluate(at)]),
  );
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

/** Takes out one whole at a time and returns `[whole, numerator, denominator]`. */
function regroupParts(partCount, partsPerWhole) {
  let [wholeCount, remainingCount] = [0, partCount];
  while (remainingCount >= partsPerWhole) {
    wholeCount += 1;
    remainingCount -= partsPerWhole;
  }
  return [wholeCount, remainingCount, partsPerWhole];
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
