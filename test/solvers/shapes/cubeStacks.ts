// `heights` lists rows from back to front. A view is a list of rows of "#" and ".", top row first.
import { createFormSolver } from '../forms';
import { listCartesianProduct } from '../lists';
import { findUnique, listIntegers } from '../search';

// Each maps a cube to [column, row] on the observer's page.
const PROJECTIONS = {
  front: ({ column, level }) => [column, -level],
  left: ({ row, level }) => [row, -level],
  right: ({ row, level }) => [-row, -level],
  top: ({ column, row }) => [column, row],
};

/** The last viewing direction that `text` names. */
export function parseViewpoint(text) {
  const name = text.match(/\b(front|left|right|top|above)\b/g).at(-1);
  return name === 'above' ? 'top' : name;
}

function listCubes(heights) {
  return heights.flatMap((rowHeights, row) =>
    rowHeights.flatMap((height, column) =>
      listIntegers(1, height).map(level => ({ row, column, level })),
    ),
  );
}

/** The heights of a drawn stack, or of a top view whose squares are numbered. */
function readHeights(diagram) {
  return (
    diagram.heights ??
    diagram.patterns[0].rows.map(row =>
      [...row].map(cell => (cell === '.' ? 0 : Number(cell))),
    )
  );
}

function projectCubes(heights, viewpoint) {
  const cells = listCubes(heights).map(PROJECTIONS[viewpoint]);
  const [columns, rows] = [0, 1].map(axis => {
    const indexes = cells.map(cell => cell[axis]);
    return listIntegers(Math.min(...indexes), Math.max(...indexes));
  });
  const filled = new Set(cells.map(String));
  return rows.map(row =>
    columns
      .map(column => (filled.has(`${column},${row}`) ? '#' : '.'))
      .join(''),
  );
}

function hasView(heights, viewpoint, { rows }) {
  return projectCubes(heights, viewpoint).join() === rows.join();
}

export function solveStackView({ diagram, text }) {
  return choice =>
    hasView(
      readHeights(diagram),
      parseViewpoint(text),
      choice.diagram.patterns[0],
    );
}

function solveStackFromView({ diagram, text }) {
  return choice =>
    hasView(choice.diagram.heights, parseViewpoint(text), diagram.patterns[0]);
}

export const solveCubeStackViews = createFormSolver({
  squareCount: ({ diagram, text }) =>
    projectCubes(diagram.heights, parseViewpoint(text)).join().match(/#/g)
      .length,
  stack: solveStackFromView,
  view: solveStackView,
});

function countSquaresInColumn({ rows }, column) {
  return rows.filter(row => row[column] === '#').length;
}

/** Enumerates every stack with the three views, and throws unless all have the same cube count. */
function countCubesFromViews({ diagram }) {
  const [front, left, top] = diagram.patterns;
  const listHeightOptions = (row, column) =>
    listIntegers(
      1,
      Math.min(
        countSquaresInColumn(front, column),
        countSquaresInColumn(left, row),
      ),
    );
  const rowOptions = top.rows.map((cells, row) =>
    listCartesianProduct(
      [...cells].map((cell, column) =>
        cell === '.' ? [0] : listHeightOptions(row, column),
      ),
    ),
  );
  const cubeCounts = listCartesianProduct(rowOptions)
    .filter(
      heights =>
        hasView(heights, 'front', front) && hasView(heights, 'left', left),
    )
    .map(heights => listCubes(heights).length);
  return findUnique([...new Set(cubeCounts)], Boolean);
}

function countCubes({ diagram }) {
  return listCubes(readHeights(diagram)).length;
}

export const solveCubeCount = createFormSolver({
  fromPicture: countCubes,
  fromPlan: countCubes,
  fromViews: countCubesFromViews,
  missingCubes: view =>
    view.numbers.reduce((volume, edge) => volume * edge) - countCubes(view),
});
