import { describeBalance, drawBalance } from './balance';
import { describeBarModel, drawBarModel } from './barModel';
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
import { describeTable, drawTable } from './table';

export const COMMON_RENDERERS = {
  balance: { draw: drawBalance, describe: describeBalance },
  barModel: { draw: drawBarModel, describe: describeBarModel },
  clock: { draw: drawClock, describe: describeClock },
  coins: { draw: drawCoins, describe: describeCoins },
  coordPlane: { draw: drawCoordPlane, describe: describeCoordPlane },
  counters: { draw: drawCounters, describe: describeCounters },
  fractionModel: { draw: drawFractionModel, describe: describeFractionModel },
  numberLine: { draw: drawNumberLine, describe: describeNumberLine },
  picture: { draw: drawPicture, describe: describePicture },
  shape: { draw: drawShape, describe: describeShape },
  table: { draw: drawTable, describe: describeTable },
};
