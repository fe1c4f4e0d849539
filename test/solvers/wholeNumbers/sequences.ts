import { collectNumbers, evaluate } from '../evaluate';
import { findUnique, listIntegers } from '../search';
import { parseNumberName } from './numberNames';

const TERM_CANDIDATES = listIntegers(0, 1200);

function hasConstantStep(terms, step) {
  return terms.slice(1).every((term, index) => term - terms[index] === step);
}

export function solveMissingTerm({ text, display }) {
  const stepName = text.match(/by (\w+)\./)?.[1] ?? 'ones';
  const step = parseNumberName(stepName) * (text.includes('back') ? -1 : 1);
  return findUnique(TERM_CANDIDATES, box =>
    hasConstantStep(
      display.items.map(item => evaluate(item, { box })),
      step,
    ),
  );
}

export function solveAdjacentNumber({ text, numbers: [value] }) {
  return text.includes('after')
    ? TERM_CANDIDATES.find(candidate => candidate > value)
    : TERM_CANDIDATES.findLast(candidate => candidate < value);
}

export function solveBothNeighbors({ display }) {
  const [value] = collectNumbers(display);
  return TERM_CANDIDATES.filter(candidate => Math.abs(candidate - value) === 1);
}

export function solveStepsBack({ numbers: [start, stepCount] }) {
  return listIntegers(0, start).reverse()[stepCount];
}

/** Reads the labels only: the `at` of the unknown tick is not visible to the learner. */
export function solveMissingTick({ diagram }) {
  return findUnique(TERM_CANDIDATES, candidate => {
    const terms = diagram.labels.map(({ label }) =>
      Number.isNaN(evaluate(label)) ? candidate : evaluate(label),
    );
    return hasConstantStep(terms, terms[1] - terms[0]);
  });
}

export function solveTenMoreOrLess({ text, numbers: [difference, value] }) {
  return findUnique(TERM_CANDIDATES, candidate =>
    text.includes('more')
      ? candidate - value === difference
      : value - candidate === difference,
  );
}

/** Slides the piece over a whole 10 × 10 chart to the only offset where its numbers match. */
export function solveChartPiece({ diagram }) {
  const chart = listIntegers(0, 9).map(rowIndex =>
    listIntegers(10 * rowIndex + 1, 10 * rowIndex + 10),
  );
  const windows = listIntegers(0, 7).flatMap(top =>
    listIntegers(0, 7).map(left =>
      chart.slice(top, top + 3).flatMap(row => row.slice(left, left + 3)),
    ),
  );
  const cells = diagram.rows.flat();
  const matchingWindow = findUnique(windows, values =>
    cells.every(
      (cell, index) => typeof cell !== 'number' || cell === values[index],
    ),
  );
  return matchingWindow[cells.indexOf('?')];
}
