import { collectNodes, evaluate, isClose, isSatisfied } from '../evaluate';
import { listCartesianProduct } from '../lists';
import { findUnique, listIntegers } from '../search';

/** The only list of `length` integers from −`limit` to `limit` that passes `predicate`. */
export function searchIntegers(length, limit, predicate) {
  return findUnique(
    listCartesianProduct(Array(length).fill(listIntegers(-limit, limit))),
    predicate,
  );
}

/** The function of x on the right side of an equation. */
export function toFunction(equation) {
  return x => evaluate(equation.items[1], { x });
}

export function readCurve({ kind, slope, intercept, a, b, c }) {
  return x => (kind === 'line' ? slope * x + intercept : (a * x + b) * x + c);
}

export function listEquations({ values }) {
  return values.filter(({ kind }) => kind === 'relation');
}

/** The columns of a two-row table, as [x, y] nodes. */
export function listColumns({ rows: [xCells, yCells] }) {
  return xCells.map((cell, index) => [cell, yCells[index]]).slice(1);
}

/** The points given in the table, on the plane or in the prompt, as [x, y] nodes. */
export function listGivenPoints({ diagram, values }) {
  if (diagram) {
    return diagram.rows
      ? listColumns(diagram)
      : diagram.points.map(({ at }) => at);
  }
  return collectNodes(values)
    .filter(({ kind }) => kind === 'list')
    .map(({ items }) => items);
}

export function evaluatePoint(point, bindings) {
  return point.map(coordinate => evaluate(coordinate, bindings));
}

export function isOnGraph(equation, point, bindings = {}) {
  const [x, y] = evaluatePoint(point, bindings);
  return isSatisfied(equation, { ...bindings, x, y });
}

export function areSameFunction(first, second) {
  return listIntegers(-5, 5).every(x => isClose(first(x), second(x)));
}

/** The slope's letter is a word node, because it differs by language. */
function convertWordsToVariables(node) {
  return JSON.parse(
    JSON.stringify(node, (_, value) =>
      value?.kind === 'word'
        ? { kind: 'variable', name: value.written.en }
        : value,
    ),
  );
}

/** One of two marked `points` is the vertex. Reflects the other across the parabola's axis. */
function findMirrorPoint(points, parabola) {
  const [axisX] = findUnique(points, ([x]) =>
    isClose(parabola(x - 1), parabola(x + 1)),
  );
  const [otherX, otherY] = findUnique(points, ([x]) => x !== axisX);
  return [2 * axisX - otherX, otherY];
}

// The search shrinks as the number of unknowns grows.
const COEFFICIENT_LIMITS = { 1: 200, 2: 40, 3: 5 };

/** Searches for the letters in the layout that put every given point on the prompt's graph. */
export function solveCoefficients(view) {
  const [equation] = convertWordsToVariables(listEquations(view));
  const points = listGivenPoints(view);
  const names = collectNodes(convertWordsToVariables(view.layout))
    .filter(({ kind }) => kind === 'variable')
    .map(({ name }) => name);
  const [curve] = view.diagram?.curves ?? [];
  if (curve?.kind === 'parabola') {
    // Two marked points fit two parabolas, so symmetry supplies a third.
    points.push(findMirrorPoint(points, readCurve(curve)));
  }
  return searchIntegers(
    names.length,
    COEFFICIENT_LIMITS[names.length],
    tuple => {
      const bindings = Object.fromEntries(
        names.map((name, index) => [name, tuple[index]]),
      );
      return points.every(point => isOnGraph(equation, point, bindings));
    },
  );
}
