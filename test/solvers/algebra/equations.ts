import {
  evaluate,
  evaluateResidual,
  isClose,
  isSatisfied,
  listSymbolNames,
} from '../evaluate';
import { findCommonZero } from '../linearSystems';
import { sumValues } from '../lists';
import { findUnique, listIntegers } from '../search';
import { listSampleBindings } from './sampling';

function findLinearRoot(getResidual) {
  return findCommonZero([([x]) => getResidual(x)])[0];
}

function sumWeights(pan, x) {
  return sumValues(pan.map(({ label }) => evaluate(label, { x })));
}

export function solveLinearEquation({ display, diagram, choices }) {
  const root = findLinearRoot(x =>
    display
      ? evaluateResidual(display, { x })
      : sumWeights(diagram.left, x) - sumWeights(diagram.right, x),
  );
  return choices ? choice => isSatisfied(choice.expression, { x: root }) : root;
}

/** A value that makes a denominator 0 gives an infinite or NaN residual, so it is never a root. */
function isRoot(equation, bindings) {
  return Math.abs(evaluateResidual(equation, bindings)) < 1e-9;
}

export function solveProportion({ display }) {
  return findUnique(listIntegers(1, 500), x => isRoot(display, { x }));
}

export function solveLinearSystem({ display, layout }) {
  const [x, y] = findCommonZero(
    display.items.map(
      equation => unknowns =>
        evaluateResidual(equation, { x: unknowns[0], y: unknowns[1] }),
    ),
  );
  return layout.kind === 'relation'
    ? evaluate(layout.items[0], { x, y })
    : [x, y];
}

/** The m for which the only root of the cleared equation makes the denominator 0. */
function findParameterWithoutSolution(equation) {
  const { denominator } = equation.items[1];
  const excludedValue = findLinearRoot(x => evaluate(denominator, { x }));
  // The offset keeps the sampled values of x away from excludedValue.
  const offset = 0.5;
  return findUnique(listIntegers(-30, 30), m => {
    const shiftedRoot = findLinearRoot(shifted => {
      const bindings = { m, x: shifted + offset };
      return (
        evaluateResidual(equation, bindings) * evaluate(denominator, bindings)
      );
    });
    return isClose(shiftedRoot + offset, excludedValue);
  });
}

export function solveRationalEquation({ form, display, choices }) {
  if (form === 'parameterForNoSolution') {
    return findParameterWithoutSolution(display);
  }
  const candidates = listIntegers(-1800, 1800).map(value => value / 60);
  const isSolution = x => isRoot(display, { x });
  if (choices && !candidates.some(isSolution)) {
    return 'No solution';
  }
  const root = findUnique(candidates, isSolution);
  return choices ? choice => choice.numbers[0] === root : root;
}

export function solveFormulaRearrangement({ display, values }) {
  const [subject] = listSymbolNames(values.at(-1));
  return ({ expression }) =>
    listSampleBindings(listSymbolNames(display)).every(bindings =>
      isSatisfied(display, {
        ...bindings,
        [subject]: evaluate(expression, bindings),
      }),
    );
}
