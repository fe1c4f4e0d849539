export const REAL_NUMBERS_RENDERERS = {};
