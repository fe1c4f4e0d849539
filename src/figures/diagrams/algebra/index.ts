import { describeDotFigures, drawDotFigures } from './dotFigures';
import { describeLayeredSquare, drawLayeredSquare } from './layeredSquare';
import { describePatternRow, drawPatternRow } from './patternRow';
import { describePatternTowers, drawPatternTowers } from './patternTowers';

export const ALGEBRA_RENDERERS = {
  dotFigures: { draw: drawDotFigures, describe: describeDotFigures },
  layeredSquare: { draw: drawLayeredSquare, describe: describeLayeredSquare },
  patternRow: { draw: drawPatternRow, describe: describePatternRow },
  patternTowers: { draw: drawPatternTowers, describe: describePatternTowers },
};
