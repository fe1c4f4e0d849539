import { describePriceTags, drawPriceTags } from './priceTags';

export const MONEY_RENDERERS = {
  priceTags: { draw: drawPriceTags, describe: describePriceTags },
};
