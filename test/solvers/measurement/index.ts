export const MEASUREMENT_SOLVERS = {};
