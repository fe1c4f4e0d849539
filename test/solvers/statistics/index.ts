import { solveDotPlot } from './dotPlots';
import {
  solveArrangements,
  solveCompoundProbability,
  solveLikelihood,
  solveSimpleProbability,
} from './outcomes';
import {
  solveExperimentalProbability,
  solveSampleEstimate,
  solveSamplingMethod,
  solveStatisticalQuestion,
} from './sampling';
import { solveScatterPlot, solveTrendLine } from './scatterPlots';
import {
  solveOddOneOut,
  solvePictureGraphRow,
  solveSortAndCount,
  solveThreeGroups,
} from './sorting';
import {
  solveBoxPlot,
  solveCenterAndRange,
  solveDistributionComparison,
  solveHistogram,
  solveMean,
  solveVariance,
  solveWeightedMean,
} from './summaries';
import {
  solveCountTable,
  solvePieChart,
  solveRelativeFrequency,
  solveSurveyChart,
} from './surveys';
import { solveTimeSeries } from './timeSeries';

export const STATISTICS_SOLVERS = {
  'odd-one-out': solveOddOneOut,
  'sort-and-count': solveSortAndCount,
  'picture-graph-most': solvePictureGraphRow,
  'sort-data-three-groups': solveThreeGroups,
  'tally-charts': solveSurveyChart,
  'picture-and-bar-graphs': solveSurveyChart,
  'line-plots': solveDotPlot,
  'arrange-digits': solveArrangements,
  'scaled-graphs': solveSurveyChart,
  'two-way-count-tables': solveCountTable,
  combinations: solveArrangements,
  'double-bar-charts': solveTimeSeries,
  mean: solveMean,
  likelihood: solveLikelihood,
  'line-graphs': solveTimeSeries,
  'fraction-line-plots': solveDotPlot,
  'statistical-questions': solveStatisticalQuestion,
  'median-mode-range': solveCenterAndRange,
  'pie-charts': solvePieChart,
  'box-plots': solveBoxPlot,
  'sampling-methods': solveSamplingMethod,
  'simple-probability': solveSimpleProbability,
  histograms: solveHistogram,
  'estimate-from-sample': solveSampleEstimate,
  'compare-distributions': solveDistributionComparison,
  'scatter-plots': solveScatterPlot,
  'weighted-mean': solveWeightedMean,
  'two-way-frequency': solveRelativeFrequency,
  'trend-line-predictions': solveTrendLine,
  variance: solveVariance,
  'experimental-probability': solveExperimentalProbability,
  'compound-probability': solveCompoundProbability,
};
