export const MODELING_SOLVERS = {};
