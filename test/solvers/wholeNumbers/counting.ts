import { acceptExtremeChoice, findExtremeItem } from '../comparisons';
import { evaluate } from '../evaluate';
import { findUnique, listIntegers } from '../search';

/** One entry for each drawn item: its English plural. */
function listItems(diagram) {
  const groups =
    diagram.groups ?? diagram.rows ?? diagram.faces.map(count => ({ count }));
  return groups.flatMap(({ noun, count, cellIndexes }) =>
    Array(cellIndexes ? new Set(cellIndexes).size : count).fill(
      noun?.other ?? 'dots',
    ),
  );
}

export function countItems(diagram) {
  return listItems(diagram).length;
}

export function solveItemCount({ text, diagram }) {
  return listItems(diagram).filter(name => text.includes(`How many ${name}`))
    .length;
}

export function solveGroupOfSize({ numbers, display }) {
  const size = display ? evaluate(display) : numbers[0];
  return choice => countItems(choice.diagram) === size;
}

export function solveEqualGroup({ diagram }) {
  return choice => countItems(choice.diagram) === countItems(diagram);
}

export function solveExtremeGroup(view) {
  return acceptExtremeChoice(view, ({ diagram }) => countItems(diagram));
}

export function solveExtremeRow({ text, diagram: { rows } }) {
  const { noun } = findExtremeItem(text, rows, row => row.count);
  return choice => choice.diagram.noun.one === noun.one;
}

export function solveRowDifference({ diagram }) {
  const [animals, items] = diagram.rows;
  return findUnique(
    listIntegers(0, 10),
    extraCount => items.count + extraCount === animals.count,
  );
}

export function solveNumberBond({ diagram: { whole, parts } }) {
  return findUnique(
    listIntegers(0, 10),
    value => (parts[0] ?? value) + (parts[1] ?? value) === (whole ?? value),
  );
}
