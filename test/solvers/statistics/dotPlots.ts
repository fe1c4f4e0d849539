import { isClose } from '../evaluate';
import { createFormSolver } from '../forms';
import { sumValues } from '../lists';
import { computeRange, countOccurrences, listDotValues } from './data';
import { findMode } from './summaries';

function createDotSolver(computeStatistic) {
  return ({ diagram, numbers: [target] }) =>
    computeStatistic(listDotValues(diagram), target);
}

export const solveDotPlot = createFormSolver({
  countAtLength: createDotSolver(countOccurrences),
  countLonger: createDotSolver(
    (values, limit) => values.filter(value => value > limit).length,
  ),
  countShorter: createDotSolver(
    (values, limit) => values.filter(value => value < limit).length,
  ),
  lengthSpread: createDotSolver(computeRange),
  mostCommonLength: createDotSolver(findMode),
  spread: createDotSolver(computeRange),
  stackTotal: createDotSolver((values, target) =>
    sumValues(values.filter(value => isClose(value, target))),
  ),
  total: createDotSolver(sumValues),
});
