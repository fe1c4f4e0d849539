export const FRACTIONS_RENDERERS = {};
