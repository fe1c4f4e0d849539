export const ALGEBRA_SOLVERS = {};
