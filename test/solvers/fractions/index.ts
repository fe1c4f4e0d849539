export const FRACTIONS_SOLVERS = {};
