export const STATISTICS_RENDERERS = {};
