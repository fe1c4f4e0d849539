import { describeFractionArea, drawFractionArea } from './fractionArea';
import { describeHundredthsGrid, drawHundredthsGrid } from './hundredthsGrid';

export const FRACTIONS_RENDERERS = {
  fractionArea: { draw: drawFractionArea, describe: describeFractionArea },
  hundredthsGrid: {
    draw: drawHundredthsGrid,
    describe: describeHundredthsGrid,
  },
};
