export const MONEY_RENDERERS = {};
