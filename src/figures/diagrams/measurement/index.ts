import { describeBlockRow, drawBlockRow } from './blockRow';
import { describeContainer, drawContainer } from './container';
import { describeLengths, drawLengths } from './lengths';
import { describeProtractor, drawProtractor } from './protractor';
import { describeRuler, drawRuler } from './ruler';
import { describeSizedPicture, drawSizedPicture } from './sizedPicture';
import { describeTallObject, drawTallObject } from './tallObject';
import { describeUnitSquares, drawUnitSquares } from './unitSquares';

export const MEASUREMENT_RENDERERS = {
  angle: { draw: drawProtractor, describe: describeProtractor },
  blockRow: { draw: drawBlockRow, describe: describeBlockRow },
  container: { draw: drawContainer, describe: describeContainer },
  lengths: { draw: drawLengths, describe: describeLengths },
  ruler: { draw: drawRuler, describe: describeRuler },
  sizedPicture: { draw: drawSizedPicture, describe: describeSizedPicture },
  tallObject: { draw: drawTallObject, describe: describeTallObject },
  unitSquares: { draw: drawUnitSquares, describe: describeUnitSquares },
};
