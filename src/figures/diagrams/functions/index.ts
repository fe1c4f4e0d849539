export const FUNCTIONS_RENDERERS = {};
