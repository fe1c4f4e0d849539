export const CLOCK_RENDERERS = {};
