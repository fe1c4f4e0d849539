import { describeBarChart, drawBarChart } from './barChart';
import { describeBoxPlot, drawBoxPlot } from './boxPlot';
import { describeCollection, drawCollection } from './collection';
import { describeDotPlot, drawDotPlot } from './dotPlot';
import { describeLineChart, drawLineChart } from './lineChart';
import { describeLinkGraph, drawLinkGraph } from './linkGraph';
import { describeOutcomeTree, drawOutcomeTree } from './outcomeTree';
import { describePictureGraph, drawPictureGraph } from './pictureGraph';
import { describePieChart, drawPieChart } from './pieChart';
import { describeScatterPlot, drawScatterPlot } from './scatterPlot';
import { describeSpinner, drawSpinner } from './spinner';
import { describeTallyChart, drawTallyChart } from './tallyChart';

export const STATISTICS_RENDERERS = {
  barChart: { draw: drawBarChart, describe: describeBarChart },
  boxPlot: { draw: drawBoxPlot, describe: describeBoxPlot },
  collection: { draw: drawCollection, describe: describeCollection },
  dotPlot: { draw: drawDotPlot, describe: describeDotPlot },
  lineChart: { draw: drawLineChart, describe: describeLineChart },
  linkGraph: { draw: drawLinkGraph, describe: describeLinkGraph },
  outcomeTree: { draw: drawOutcomeTree, describe: describeOutcomeTree },
  pictureGraph: { draw: drawPictureGraph, describe: describePictureGraph },
  pieChart: { draw: drawPieChart, describe: describePieChart },
  scatterPlot: { draw: drawScatterPlot, describe: describeScatterPlot },
  spinner: { draw: drawSpinner, describe: describeSpinner },
  tallyChart: { draw: drawTallyChart, describe: describeTallyChart },
};
