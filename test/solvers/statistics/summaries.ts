import { evaluate } from '../evaluate';
import { createFormSolver } from '../forms';
import { sortAscending, sumValues } from '../lists';
import { findMaximum, findUnique, listIntegers } from '../search';
import {
  computeMean,
  computeRange,
  countOccurrences,
  expandFrequencies,
  listDotValues,
} from './data';

/** Removes the minimum and the maximum until one or two values remain. */
function findMedian(values) {
  return values.length <= 2
    ? computeMean(values)
    : findMedian(sortAscending(values).slice(1, -1));
}

export function findMode(values) {
  return findMaximum([...new Set(values)], value =>
    countOccurrences(values, value),
  );
}

function findQuartiles(values) {
  if (values.length % 4 !== 0) {
    throw new Error(`Quartile methods disagree for ${values.length} values`);
  }
  const sorted = sortAscending(values);
  return [1, 3].map(quarter => {
    const index = (sorted.length * quarter) / 4;
    return computeMean([sorted[index - 1], sorted[index]]);
  });
}

/** Half the mean squared difference over all ordered pairs, which needs no mean. */
function computeVariance(values, divisor) {
  const squares = values.flatMap(left =>
    values.map(right => (left - right) ** 2),
  );
  return sumValues(squares) / (2 * values.length * divisor);
}

/** The numbers of a table row, without its header cell. */
function readRow({ rows }, rowIndex) {
  return rows[rowIndex].slice(1).map(cell => evaluate(cell));
}

function computeInterquartileRange({ summary }) {
  return computeRange(summary.slice(1, -1));
}

export const solveMean = createFormSolver({
  chartMean: ({ diagram }) => computeMean(diagram.series[0].values),
  listMean: ({ numbers }) => computeMean(numbers),
  missingValue: ({ numbers: [count, mean, ...scores] }) =>
    findUnique(
      listIntegers(0, 100),
      score =>
        scores.length + 1 === count && computeMean([...scores, score]) === mean,
    ),
  totalFromMean: ({ numbers: [count, mean] }) =>
    sumValues(Array(count).fill(mean)),
});

export const solveCenterAndRange = createFormSolver({
  median: ({ numbers }) => findMedian(numbers),
  mode: ({ numbers }) => findMode(numbers),
  plotMedian: ({ diagram }) => findMedian(listDotValues(diagram)),
  range: ({ numbers }) => computeRange(numbers),
});

export const solveBoxPlot = createFormSolver({
  lowerQuartile: ({ numbers }) => findQuartiles(numbers)[0],
  upperQuartile: ({ numbers }) => findQuartiles(numbers)[1],
  interquartileRange: ({ numbers }) => computeRange(findQuartiles(numbers)),
  plotLowerQuartile: ({ diagram }) => diagram.series[0].summary[1],
  plotMedian: ({ diagram }) => findMedian(diagram.series[0].summary),
  plotUpperQuartile: ({ diagram }) => diagram.series[0].summary[3],
  plotInterquartileRange: ({ diagram }) =>
    computeInterquartileRange(diagram.series[0]),
  plotRange: ({ diagram }) => computeRange(diagram.series[0].summary),
});

export const solveDistributionComparison = createFormSolver({
  gapInDeviations: ({ diagram }) => {
    const sets = [readRow(diagram, 1), readRow(diagram, 2)];
    const gap = computeRange(sets.map(([mean]) => mean));
    const multiples = listIntegers(1, 40).map(halves => halves / 2);
    return findUnique(multiples, multiple =>
      sets.every(([, deviation]) => multiple * deviation === gap),
    );
  },
  greatestInterquartileRange: ({ diagram }) =>
    findMaximum(diagram.series, computeInterquartileRange).name.en,
  meanGap: ({ diagram }) =>
    computeRange(
      [0, 1].map(index => computeMean(listDotValues(diagram, index))),
    ),
  medianGap: ({ diagram }) =>
    computeRange(diagram.series.map(({ summary }) => findMedian(summary))),
});

export const solveWeightedMean = createFormSolver({
  frequencyTable: ({ diagram }) =>
    computeMean(expandFrequencies(readRow(diagram, 0), readRow(diagram, 1))),
  percentWeights: ({ diagram }) => {
    const percents = readRow(diagram, 2).map(weight =>
      Math.round(weight * 100),
    );
    return computeMean(expandFrequencies(readRow(diagram, 1), percents));
  },
  ratioWeights: ({ diagram, numbers }) =>
    computeMean(expandFrequencies(readRow(diagram, 1), numbers)),
});

export const solveVariance = createFormSolver({
  listVariance: ({ numbers }) =>
    computeVariance(numbers.slice(0, -1), numbers.at(-1)),
  plotVariance: ({ diagram, numbers: [divisor] }) =>
    computeVariance(listDotValues(diagram), divisor),
  steadiest: ({ diagram }) => {
    const [, ...names] = diagram.rows[0];
    const variances = readRow(diagram, 1);
    return findMaximum(names, name => -variances[names.indexOf(name)]).written
      .en;
  },
});

/** Sums the bars whose interval passes `predicate(lowerEdge, upperEdge)`. */
function sumBins({ xAxis: { binEdges }, series }, predicate) {
  return sumValues(
    series[0].values.filter((_, index) =>
      predicate(binEdges[index], binEdges[index + 1]),
    ),
  );
}

export const solveHistogram = createFormSolver({
  binPercent: ({ diagram, numbers: [start, end] }) =>
    (100 * sumBins(diagram, (lower, upper) => lower >= start && upper <= end)) /
    sumValues(diagram.series[0].values),
  countAtLeast: ({ diagram, numbers: [limit] }) =>
    sumBins(diagram, lower => lower >= limit),
  countBelow: ({ diagram, numbers: [limit] }) =>
    sumBins(diagram, (_, upper) => upper <= limit),
  missingFrequency: ({ diagram, numbers: [total] }) =>
    findUnique(
      listIntegers(0, total),
      candidate =>
        sumValues(diagram.series[0].values.map(count => count ?? candidate)) ===
        total,
    ),
});
