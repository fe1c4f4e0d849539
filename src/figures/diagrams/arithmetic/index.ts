import { describeArray, drawArray } from './array';
import { describeColumn, drawColumn } from './column';
import { describeLongDivision, drawLongDivision } from './longDivision';
import { describeOpenNumberLine, drawOpenNumberLine } from './openNumberLine';

export const ARITHMETIC_RENDERERS = {
  array: { draw: drawArray, describe: describeArray },
  column: { draw: drawColumn, describe: describeColumn },
  longDivision: { draw: drawLongDivision, describe: describeLongDivision },
  openNumberLine: {
    draw: drawOpenNumberLine,
    describe: describeOpenNumberLine,
  },
};
