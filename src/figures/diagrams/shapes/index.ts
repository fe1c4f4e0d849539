import { describeCubeStack, drawCubeStack } from './cubeStack';
import { describeDividedSegment, drawDividedSegment } from './dividedSegment';
import { describePictureBox, drawPictureBox } from './pictureBox';
import { describePictureGrid, drawPictureGrid } from './pictureGrid';
import { describePlacement, drawPlacement } from './placement';
import { describeSlicedSolid, drawSlicedSolid } from './slicedSolid';
import { describeSquarePatterns, drawSquarePatterns } from './squarePatterns';
import { describeStraightFigure, drawStraightFigure } from './straightFigure';

export const SHAPES_RENDERERS = {
  cubeStack: { draw: drawCubeStack, describe: describeCubeStack },
  dividedSegment: {
    draw: drawDividedSegment,
    describe: describeDividedSegment,
  },
  pictureBox: { draw: drawPictureBox, describe: describePictureBox },
  pictureGrid: { draw: drawPictureGrid, describe: describePictureGrid },
  placement: { draw: drawPlacement, describe: describePlacement },
  slicedSolid: { draw: drawSlicedSolid, describe: describeSlicedSolid },
  squarePatterns: {
    draw: drawSquarePatterns,
    describe: describeSquarePatterns,
  },
  straightFigure: {
    draw: drawStraightFigure,
    describe: describeStraightFigure,
  },
};
