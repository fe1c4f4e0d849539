import {
  collectNodes,
  evaluate,
  getSymbolName,
  isClose,
  isSatisfied,
} from '../evaluate';
import { listIntegers } from '../search';

export function listVariableNames(...nodes) {
  const names = collectNodes(nodes)
    .filter(({ kind }) => kind === 'variable' || kind === 'geometry')
    .map(getSymbolName)
    .filter(name => name !== 'π');
  return [...new Set(names)].sort();
}

export function createBindings(names, getValue) {
  return Object.fromEntries(
    names.map((name, index) => [name, getValue(name, index)]),
  );
}

/** Irrational values, so that no denominator is 0 and no two expressions agree by coincidence. */
export function listSampleBindings(names, sampleCount = 4) {
  return listIntegers(1, sampleCount).map(sample =>
    createBindings(names, (_, index) =>
      Math.log(2 + index + sample * (3 + 4 * index)),
    ),
  );
}

export function areIdentical(left, right) {
  return listSampleBindings(listVariableNames(left, right)).every(bindings =>
    isClose(evaluate(left, bindings), evaluate(right, bindings)),
  );
}

/** The left side minus the right side. */
export function evaluateResidual({ items: [left, right] }, bindings) {
  return evaluate(left, bindings) - evaluate(right, bindings);
}

/** The multiples of 1/2, which tell apart any two intervals with integer bounds. */
export const HALF_INTEGERS = listIntegers(-200, 200).map(value => value / 2);

export function listSolutions(relation, candidates) {
  return candidates.filter(x => isSatisfied(relation, { x }));
}
