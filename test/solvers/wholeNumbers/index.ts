export const WHOLE_NUMBERS_SOLVERS = {};
