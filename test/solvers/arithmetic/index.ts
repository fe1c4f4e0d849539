export const ARITHMETIC_SOLVERS = {};
