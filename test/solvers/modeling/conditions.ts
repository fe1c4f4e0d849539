import { findUnique, listIntegers } from '../search';

const MAX_ANSWER = 3000;

/**
 * `conditions` maps each form to a predicate of a candidate answer, the prompt's numbers and the view.
 * The solver returns the only positive integer that passes.
 */
export function createIntegerSolver(conditions) {
  return view =>
    findUnique(listIntegers(1, MAX_ANSWER), candidate =>
      conditions[view.form](candidate, view.numbers, view),
    );
}
