export const MEASUREMENT_RENDERERS = {};
