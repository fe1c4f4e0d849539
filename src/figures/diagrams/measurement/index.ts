import { describeSolid } from './solid/describeSolid';
import { drawSolid } from './solid/drawSolid';

export const MEASUREMENT_RENDERERS = {
  solid: { draw: drawSolid, describe: describeSolid },
};
