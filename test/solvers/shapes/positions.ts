import { createFormSolver } from '../forms';
import { findUnique } from '../search';
import { isNear, readOutline } from './outlines';

const NEIGHBOR_OFFSETS = { above: -1, below: 1, left: -1, right: 1 };

function readRelation(text) {
  const [word] = text.match(
    /\b(above|below|under|inside|outside|left|right)\b/,
  );
  return word === 'under' ? 'below' : word;
}

function hasRelation({ position }, text) {
  const relation = readRelation(text);
  return relation === 'outside' ? position !== 'inside' : position === relation;
}

/** The names in a single row or column, in reading order. */
function listNames(diagram) {
  return diagram.rows.flat().map(noun => noun.one);
}

function solvePlacement({ text }) {
  return choice => hasRelation(choice.diagram.items[0], text);
}

function solveNeighbor({ diagram, text }) {
  const names = listNames(diagram);
  const reference = findUnique(names, name => text.endsWith(` ${name}?`));
  return names[names.indexOf(reference) + NEIGHBOR_OFFSETS[readRelation(text)]];
}

/** The tip is the only vertex on the arrow's axis, and the farthest one in the direction it points. */
function solveArrow({ text }) {
  const sign = NEIGHBOR_OFFSETS[readRelation(text)];
  return choice => {
    const outline = readOutline(choice.diagram);
    const heights = outline.map(([, y]) => y);
    const axisY = (Math.min(...heights) + Math.max(...heights)) / 2;
    const farthest = Math.max(...outline.map(([x]) => sign * x));
    return outline.some(
      ([x, y]) => isNear(sign * x, farthest) && isNear(y, axisY),
    );
  };
}

export const solveAboveBelowInside = createFormSolver({
  aboveOrBelow: solvePlacement,
  insideOrOutside: solvePlacement,
  contents: ({ diagram, text }) =>
    findUnique(diagram.items, item => hasRelation(item, text)).noun.one,
  verticalNeighbor: solveNeighbor,
});

export const solveLeftAndRight = createFormSolver({
  arrow: solveArrow,
  end: ({ diagram, text }) =>
    listNames(diagram).at(readRelation(text) === 'left' ? 0 : -1),
  neighbor: solveNeighbor,
});
