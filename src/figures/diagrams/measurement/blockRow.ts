import { createRange } from '../../../math/integers';
import {
  joinAsList,
  joinSentences,
  text,
  type Sentence,
} from '../../../wording/text';
import { drawGlyph, drawPolygon } from '../../draw';
import { createScene, type Scene } from '../../scene';
import { listRectCorners } from '../../vectors';
import {
  drawMeasuredObjects,
  getObjectName,
  type LongObject,
} from './longObjects';

/** Objects above a row of equal blocks. Positions are in blocks from the left end. */
interface BlockRowDiagram {
  type: 'blockRow';
  blockCount: number;
  objects: LongObject[];
}

const MAX_ROW_WIDTH = 288;
const MAX_BLOCK_SIZE = 36;

export function drawBlockRow({ blockCount, objects }: BlockRowDiagram): Scene {
  const size = Math.min(MAX_BLOCK_SIZE, MAX_ROW_WIDTH / blockCount);
  const blocks = createRange(0, blockCount - 1).flatMap(index => [
    drawPolygon(listRectCorners(index * size, 0, size, size), {
      weight: 'thin',
    }),
    drawGlyph('square-rounded', [(index + 0.5) * size, size / 2], size, {
      color: 'dim',
      countGroup: 0,
    }),
  ]);
  return createScene([...blocks, ...drawMeasuredObjects(objects, size)]);
}

export function describeBlockRow({ objects }: BlockRowDiagram): Sentence {
  return joinSentences(
    objects.map(object => {
      const name = getObjectName(object);
      const blocks = joinAsList(
        createRange(object.start + 1, object.end).map(() => ({
          en: 'block',
          zh: '方块',
        })),
      );
      return {
        en: text`Along the ${name.en}: ${blocks.en}.`,
        zh: text`${name.zh}的下面摆着：${blocks.zh}。`,
      };
    }),
  );
}
