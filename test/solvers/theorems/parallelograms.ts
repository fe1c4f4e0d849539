import {
  computeCrossProduct,
  computeDotProduct,
  getVector,
  listCorners,
} from '../geometry';
import { listCartesianProduct } from '../lists';
import { listIntegers } from '../search';
import { solveByMeasuring } from './scaleFigures';

const GRID = listCartesianProduct([listIntegers(0, 4), listIntegers(0, 4)]);
const CORNERS = listCorners('ABCD');

const VECTOR_RELATIONS = {
  '=': (u, v) => computeDotProduct(u, u) === computeDotProduct(v, v),
  '∥': (u, v) => computeCrossProduct(u, v) === 0,
  '⊥': (u, v) => computeDotProduct(u, v) === 0,
};

function isConvex(points) {
  return CORNERS.every(
    ([previous, vertex, next]) =>
      computeCrossProduct(
        getVector(points, [previous, vertex]),
        getVector(points, [vertex, next]),
      ) > 0,
  );
}

function isParallelogram(points) {
  return getVector(points, 'AB').join() === getVector(points, 'DC').join();
}

let cachedNonParallelograms;

function listNonParallelograms() {
  cachedNonParallelograms ??= GRID.flatMap(A =>
    GRID.flatMap(B =>
      GRID.flatMap(C => GRID.map(D => ({ A, B, C, D })).filter(isConvex)),
    ),
  ).filter(points => !isParallelogram(points));
  return cachedNonParallelograms;
}

function satisfiesFact(points, { signs: [sign], items }) {
  return VECTOR_RELATIONS[sign](
    ...items.map(({ name }) => getVector(points, name)),
  );
}

export function solveParallelogram(view) {
  if (view.form !== 'condition') {
    return solveByMeasuring(view);
  }
  const given = view.values.find(({ kind }) => kind === 'relation');
  // A fact is sufficient when no quadrilateral on GRID is a counterexample.
  return ({ expression }) =>
    !listNonParallelograms().some(
      points =>
        satisfiesFact(points, given) && satisfiesFact(points, expression),
    );
}
