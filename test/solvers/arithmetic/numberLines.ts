import { evaluate } from '../evaluate';
import { findUnique, listIntegers } from '../search';
import { verifyBoxes } from './pictures';

export function solveHops({ diagram, numbers: [, hopCount], text }) {
  const ticks = listIntegers(diagram.minimum, diagram.maximum);
  const path = text.includes('back') ? ticks.reverse() : ticks;
  return path[path.indexOf(diagram.marks[0].at) + hopCount];
}

export function solveDrawnHops({ diagram: { jumps }, display }) {
  return verifyBoxes(display, [jumps.length, jumps.at(-1).to]);
}

/** The position after every jump, with `missingSize` for an unlabeled one. Throws on a false end label. */
function simulateJumps({ start, direction, jumps }, missingSize = NaN) {
  return jumps.reduce((position, { size = missingSize, endValue }) => {
    const next = direction === 'forward' ? position + size : position - size;
    if (endValue !== undefined && endValue !== next) {
      throw new Error(`Expected endValue ${next}, found ${endValue}`);
    }
    return next;
  }, start);
}

export function solveFinalPosition({ diagram, display }) {
  return verifyBoxes(display, [simulateJumps(diagram)]);
}

export function solveMissingJump({ diagram, values: [expression] }) {
  return findUnique(
    listIntegers(1, 100),
    size => simulateJumps(diagram, size) === evaluate(expression),
  );
}

export function solveJumpTotal({ diagram, display }) {
  const distance = Math.abs(simulateJumps(diagram) - diagram.start);
  return verifyBoxes(display, [distance]);
}
