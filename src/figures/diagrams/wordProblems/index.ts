export const WORD_PROBLEMS_RENDERERS = {};
