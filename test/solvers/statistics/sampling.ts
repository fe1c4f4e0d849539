import { isClose } from '../evaluate';
import { createFormSolver } from '../forms';
import { sumValues } from '../lists';
import { findUnique, listIntegers } from '../search';
import { includesLabel } from './data';

// A statistical question asks about the members of a population.
const POPULATION_PATTERN =
  /\b(classes|students|classmates|pandas|riders|novels|batteries|families|visitors|graders|July days|bikes|we|teens)\b/;
// A census is ruled out by a destructive test or by a population too large to list.
const NEEDS_SAMPLE_PATTERN =
  /Crash-testing|Tasting|fireworks|bulbs last|audience|nation|lake|river/;
const RANDOM_SELECTION_PATTERN = /random|drawn/i;
const WHOLE_POPULATION_PATTERN = /\b(all|each|every|list)\b/;

export const solveStatisticalQuestion = createFormSolver({
  verdictWithReason: ({ text }) =>
    POPULATION_PATTERN.test(text)
      ? 'Statistical: the data will vary'
      : 'Not statistical: it has one answer',
  whichIsStatistical: () => choice => POPULATION_PATTERN.test(choice.text),
  whichIsNotStatistical: () => choice => !POPULATION_PATTERN.test(choice.text),
});

export const solveSamplingMethod = createFormSolver({
  fairSample: () => choice =>
    RANDOM_SELECTION_PATTERN.test(choice.text) &&
    WHOLE_POPULATION_PATTERN.test(choice.text),
  needsCensus: () => choice => !NEEDS_SAMPLE_PATTERN.test(choice.text),
  needsSample: () => choice => NEEDS_SAMPLE_PATTERN.test(choice.text),
  sampleSize: ({ numbers: [, groupCount, groupSize] }) =>
    sumValues(Array(groupCount).fill(groupSize)),
});

function findCountWithRate(populationSize, rate) {
  return findUnique(listIntegers(0, populationSize), count =>
    isClose(count / populationSize, rate),
  );
}

export const solveSampleEstimate = createFormSolver({
  fromStory: ({ numbers: [sampleSize, successCount, populationSize] }) =>
    findCountWithRate(populationSize, successCount / sampleSize),
  fromTable: ({ text, numbers: [populationSize], diagram }) => {
    const [headers, counts] = diagram.rows;
    const successCount = findUnique(counts, (_, index) =>
      includesLabel(text, headers[index].en),
    );
    return findCountWithRate(populationSize, successCount / sumValues(counts));
  },
  recapture: ({ numbers: [taggedCount, sampleSize, successCount] }) =>
    findUnique(listIntegers(taggedCount, taggedCount * sampleSize), total =>
      isClose(taggedCount / total, successCount / sampleSize),
    ),
});

function findNearestProbability(rate, decimalPlaces) {
  const scale = 10 ** decimalPlaces;
  return (
    findUnique(
      listIntegers(0, scale),
      scaled => Math.abs(scaled - rate * scale) < 0.5,
    ) / scale
  );
}

export const solveExperimentalProbability = createFormSolver({
  countFromFrequency: ({ numbers: [total, rate] }) =>
    findCountWithRate(total, rate),
  fromTable: ({ diagram }) => {
    const [trialCounts, successCounts] = diagram.rows.map(row => row.slice(1));
    return findNearestProbability(
      sumValues(successCounts) / sumValues(trialCounts),
      1,
    );
  },
  fromTrials: ({ numbers: [trialCount, successCount] }) =>
    findNearestProbability(successCount / trialCount, 2),
});
