export const REAL_NUMBERS_SOLVERS = {};
