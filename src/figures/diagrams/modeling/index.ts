export const MODELING_RENDERERS = {};
