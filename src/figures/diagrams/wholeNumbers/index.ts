import { describeAbacus, drawAbacus } from './abacus';
import { describeDice, drawDice } from './dice';
import { describeDivisionLadder, drawDivisionLadder } from './divisionLadder';
import { describeLineUp, drawLineUp } from './lineUp';
import { describeMatchedRows, drawMatchedRows } from './matchedRows';
import { describeNumberBond, drawNumberBond } from './numberBond';
import {
  describePlaceValueTable,
  drawPlaceValueTable,
} from './placeValueTable';
import { describeTenGrid, drawTenGrid } from './tenGrid';

export const WHOLE_NUMBERS_RENDERERS = {
  abacus: { draw: drawAbacus, describe: describeAbacus },
  dice: { draw: drawDice, describe: describeDice },
  divisionLadder: {
    draw: drawDivisionLadder,
    describe: describeDivisionLadder,
  },
  lineUp: { draw: drawLineUp, describe: describeLineUp },
  matchedRows: { draw: drawMatchedRows, describe: describeMatchedRows },
  numberBond: { draw: drawNumberBond, describe: describeNumberBond },
  placeValueTable: {
    draw: drawPlaceValueTable,
    describe: describePlaceValueTable,
  },
  tenGrid: { draw: drawTenGrid, describe: describeTenGrid },
};
