import { describeBalance, drawBalance } from './balance';
import { describeBarModel, drawBarModel } from './barModel';
import { describeBaseTen, drawBaseTen } from './baseTen';
import { describeClock, drawClock } from './clock';
import { describeCoins, drawCoins } from './coins';
import { describeCoordPlane } from './coordPlane/describeCoordPlane';
import { drawCoordPlane } from './coordPlane/drawCoordPlane';
import { describeCounters, drawCounters } from './counters';
import { describeFractionModel, drawFractionModel } from './fractionModel';
import { describeNumberLine, drawNumberLine } from './numberLine';
import { describePicture, drawPicture } from './picture';
import { describeShape } from './shape/describeShape';
import { drawShape } from './shape/drawShape';
import { describeSolid } from './solid/describeSolid';
import { drawSolid } from './solid/drawSolid';
import { describeTable, drawTable } from './table';

export const COMMON_RENDERERS = {
  balance: { draw: drawBalance, describe: describeBalance },
  barModel: { draw: drawBarModel, describe: describeBarModel },
  baseTen: { draw: drawBaseTen, describe: describeBaseTen },
  clock: { draw: drawClock, describe: describeClock },
  coins: { draw: drawCoins, describe: describeCoins },
  coordPlane: { draw: drawCoordPlane, describe: describeCoordPlane },
  counters: { draw: drawCounters, describe: describeCounters },
  fractionModel: { draw: drawFractionModel, describe: describeFractionModel },
  numberLine: { draw: drawNumberLine, describe: describeNumberLine },
  picture: { draw: drawPicture, describe: describePicture },
  shape: { draw: drawShape, describe: describeShape },
  solid: { draw: drawSolid, describe: describeSolid },
  table: { draw: drawTable, describe: describeTable },
};
