import { evaluate, isClose, isSatisfied, listSymbolNames } from '../evaluate';
import { listIntegers } from '../search';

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
  return listSampleBindings(listSymbolNames([left, right])).every(bindings =>
    isClose(evaluate(left, bindings), evaluate(right, bindings)),
  );
}

export function listSolutions(relation, candidates) {
  return candidates.filter(x => isSatisfied(relation, { x }));
}
