import { describeBaseTen, drawBaseTen } from './baseTen';
import { describeTenGrid, drawTenGrid } from './tenGrid';

export const WHOLE_NUMBERS_RENDERERS = {
  baseTen: { draw: drawBaseTen, describe: describeBaseTen },
  tenGrid: { draw: drawTenGrid, describe: describeTenGrid },
};
