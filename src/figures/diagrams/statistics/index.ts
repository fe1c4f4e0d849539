import { describeBarChart, drawBarChart } from './barChart';
import { describeLineChart, drawLineChart } from './lineChart';

export const STATISTICS_RENDERERS = {
  barChart: { draw: drawBarChart, describe: describeBarChart },
  lineChart: { draw: drawLineChart, describe: describeLineChart },
};
