export const SHAPES_RENDERERS = {};
