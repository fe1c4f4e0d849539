import {
  describeOverlappingSets,
  drawOverlappingSets,
} from './overlappingSets';
import { describeSpacedPosts, drawSpacedPosts } from './spacedPosts';
import { describeWaitingLine, drawWaitingLine } from './waitingLine';

export const WORD_PROBLEMS_RENDERERS = {
  overlappingSets: {
    draw: drawOverlappingSets,
    describe: describeOverlappingSets,
  },
  spacedPosts: { draw: drawSpacedPosts, describe: describeSpacedPosts },
  waitingLine: { draw: drawWaitingLine, describe: describeWaitingLine },
};
