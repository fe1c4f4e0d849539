import { createFormSolver } from '../forms';
import { readOutlines } from './outlines';
import { isShape } from './shapeNames';

const BASE_ADJECTIVES = { 3: 'triangular', 5: 'pentagonal', 6: 'hexagonal' };

/** Rolls a die over the net and lists the face that lands on each square. Opposite faces sum to 0. */
function foldNet({ patterns: [{ rows }] }) {
  const cells = new Map();
  function visitCell(row, column, { bottom, east, south }) {
    const label = rows[row]?.[column] ?? '.';
    if (label === '.' || cells.has(`${row},${column}`)) {
      return;
    }
    cells.set(`${row},${column}`, { label, face: bottom });
    visitCell(row, column + 1, { bottom: east, east: -bottom, south });
    visitCell(row, column - 1, { bottom: -east, east: bottom, south });
    visitCell(row + 1, column, { bottom: south, east, south: -bottom });
    visitCell(row - 1, column, { bottom: -south, east, south: bottom });
  }
  visitCell(0, rows[0].search(/[^.]/), { bottom: 1, east: 2, south: 3 });
  return [...cells.values()];
}

function isCubeNet({ diagram }) {
  const faces = foldNet(diagram).map(cell => cell.face);
  return faces.length === 6 && new Set(faces).size === 6;
}

function solveOppositeFace({ diagram, text }) {
  const faces = Object.fromEntries(
    foldNet(diagram).map(({ label, face }) => [label, face]),
  );
  const [, targetLabel] = text.match(/opposite face (\w)/);
  return choice => faces[choice.text] + faces[targetLabel] === 0;
}

function identifySolid(diagram) {
  const faces = readOutlines(diagram);
  const countFaces = name => faces.filter(face => isShape(face, name)).length;
  if (countFaces('circle') > 0) {
    return countFaces('circle') === 2 ? 'cylinder' : 'cone';
  }
  return countFaces('triangle') >= faces.length - 1
    ? `${BASE_ADJECTIVES[faces.length - 1] ?? 'square'} pyramid`
    : `${BASE_ADJECTIVES[faces.length - 2] ?? 'rectangular'} prism`;
}

export const solveNet = createFormSolver({
  cubeNet: () => isCubeNet,
  net: view => choice => view.text.includes(identifySolid(choice.diagram)),
  oppositeFace: solveOppositeFace,
  solid: ({ diagram }) => identifySolid(diagram),
});
