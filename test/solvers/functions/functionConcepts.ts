import { evaluate, isSatisfied } from '../evaluate';
import { HALF_INTEGERS, listIntegers } from '../search';
import {
  evaluatePoint,
  isOnGraph,
  listColumns,
  searchIntegers,
  toFunction,
} from './graphs';

const COORDINATES = listIntegers(-12, 12);

function isFunction(points) {
  return points.every(([x, y]) =>
    points.every(([otherX, otherY]) => otherX !== x || otherY === y),
  );
}

function listSolutionPoints(equation) {
  return COORDINATES.flatMap(x => COORDINATES.map(y => [x, y])).filter(point =>
    isOnGraph(equation, point),
  );
}

function passesVerticalLineTest({ kind, opening }) {
  return kind === 'line' || opening === 'up' || opening === 'down';
}

export function solveIdentifyFunction({ form, diagram }) {
  switch (form) {
    case 'conflictingPair': {
      const points = listColumns(diagram).map(column => evaluatePoint(column));
      return ({ numbers }) =>
        isFunction(points) && !isFunction([...points, numbers]);
    }
    case 'nonFunctionEquation':
      return ({ expression }) => !isFunction(listSolutionPoints(expression));
    default:
      return choice =>
        passesVerticalLineTest(choice.diagram.curve) ===
        (form === 'functionGraph');
  }
}

export function solveFunctionValue({ form, numbers: [given], display }) {
  const [, formula] = display.items;
  return form === 'input'
    ? searchIntegers(1, 100, ([x]) => evaluate(formula, { x }) === given)
    : evaluate(formula, { x: given });
}

export function solveDomain({ display }) {
  return ({ expression }) =>
    HALF_INTEGERS.every(
      x =>
        isSatisfied(expression, { x }) ===
        Number.isFinite(toFunction(display)(x)),
    );
}
