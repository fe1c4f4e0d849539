import { isClose } from '../evaluate';
import { listCartesianProduct } from '../lists';
import { findUnique, listIntegers } from '../search';
import { createIntegerSolver } from './conditions';

const MAX_UNKNOWN = 60;

// Money in a prompt is in cents.
const SYSTEM_CONDITIONS = {
  basketball: (x, y, [basketCount, score, lowValue, highValue]) =>
    x + y === basketCount && lowValue * x + highValue * y === score,
  quiz: (x, y, [reward, penalty, questionCount, score]) =>
    x + y === questionCount && reward * x - penalty * y === score,
  river: (x, y, [downstream, upstream]) =>
    x + y === downstream && x - y === upstream,
  snacks: (x, y, numbers) =>
    [numbers.slice(0, 3), numbers.slice(3)].every(
      ([teaCount, bunCount, cost]) =>
        (teaCount * x + bunCount * y) * 100 === cost,
    ),
  tickets: (x, y, [adultPrice, childPrice, groupSize, cost]) =>
    x + y === groupSize && adultPrice * x + childPrice * y === cost,
  trucks: (x, y, [difference, smallCount, largeCount, load]) =>
    y === x + difference && smallCount * x + largeCount * y === load,
};

export function solveSystemStory({ form, numbers }) {
  const values = listIntegers(0, MAX_UNKNOWN);
  return findUnique(listCartesianProduct([values, values]), ([x, y]) =>
    SYSTEM_CONDITIONS[form](x, y, numbers),
  );
}

export const solveQuadraticStory = createIntegerSolver({
  fenceByWall: (width, [fenceLength, area, wallLength]) => {
    const length = fenceLength - 2 * width;
    return length <= wallLength && width * length === area;
  },
  growthRate: (percent, [before, after]) =>
    isClose(before * (1 + percent / 100) * (1 + percent / 100), after),
  openBox: (cut, [length, width, area]) =>
    2 * cut < Math.min(length, width) &&
    (length - 2 * cut) * (width - 2 * cut) === area,
  rectangleWidth: (width, [difference, area]) =>
    width * (width + difference) === area,
  roundRobin: (teamCount, [gameCount]) =>
    teamCount * (teamCount - 1) === 2 * gameCount,
  rowsOfChairs: (rowCount, [chairCount, difference]) =>
    rowCount * (rowCount + difference) === chairCount,
});
