export const WHOLE_NUMBERS_RENDERERS = {};
