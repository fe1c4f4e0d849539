export const FUNCTIONS_SOLVERS = {};
