import { createFormSolver } from '../forms';
import { sumValues } from '../lists';
import { findMaximum, findUnique } from '../search';
import { computeRange } from './data';

function listValues(series) {
  return series.values ?? series.points.map(([, value]) => value);
}

/** For each period that `text` names, in axis order, the value of every series. */
function readPeriods({ xAxis, series }, text) {
  return xAxis.categories.flatMap((period, index) =>
    text.includes(period.en)
      ? [series.map(entry => listValues(entry)[index])]
      : [],
  );
}

function measureSeriesDifference(diagram, text) {
  return computeRange(readPeriods(diagram, text).flat());
}

function measureIncrease(diagram, text) {
  const [[start], [end]] = readPeriods(diagram, text);
  return end - start;
}

export const solveTimeSeries = createFormSolver({
  periodTotal: ({ text, diagram }) =>
    sumValues(readPeriods(diagram, text).flat()),
  seriesGap: ({ text, diagram }) => measureSeriesDifference(diagram, text),
  seriesTotal: ({ text, diagram }) =>
    sumValues(
      listValues(
        findUnique(diagram.series, ({ name }) => text.includes(name.en)),
      ),
    ),
  widestGap: ({ choices, diagram }) =>
    findMaximum(choices, ({ text }) => measureSeriesDifference(diagram, text))
      .text,
  change: ({ text, diagram }) =>
    measureIncrease(diagram, text) * (text.includes('increase') ? 1 : -1),
  steepestRise: ({ choices, diagram }) =>
    findMaximum(choices, ({ text }) => measureIncrease(diagram, text)).text,
});
