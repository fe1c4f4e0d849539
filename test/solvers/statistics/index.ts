export const STATISTICS_SOLVERS = {};
