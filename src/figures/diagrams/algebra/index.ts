export const ALGEBRA_RENDERERS = {};
