export const MONEY_SOLVERS = {};
