export const SHAPES_SOLVERS = {};
