export const WORD_PROBLEMS_SOLVERS = {};
