export const ARITHMETIC_RENDERERS = {};
