export const CLOCK_SOLVERS = {};
