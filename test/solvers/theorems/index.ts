export const THEOREMS_SOLVERS = {};
