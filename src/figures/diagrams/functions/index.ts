import { describeGraphSketch, drawGraphSketch } from './graphSketch';
import { describeStickPattern, drawStickPattern } from './stickPattern';

export const FUNCTIONS_RENDERERS = {
  graphSketch: { draw: drawGraphSketch, describe: describeGraphSketch },
  stickPattern: { draw: drawStickPattern, describe: describeStickPattern },
};
