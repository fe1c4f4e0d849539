export const THEOREMS_RENDERERS = {};
