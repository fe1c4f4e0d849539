import { createRange } from '../../../math/integers';
import { joinAsList, text, type Sentence } from '../../../wording/text';
import { drawLine } from '../../draw';
import { createScene, type Scene } from '../../scene';
import { drawLongObject, getObjectName, type LongObject } from './longThings';

/** Objects one under another, for comparing lengths. */
export interface LengthsDiagram {
  type: 'lengths';
  objects: LongObject[];
  hasGrid?: boolean;
}

export const LENGTHS_COLUMN_COUNT = 10;
const COLUMN_WIDTH = 27;
const ROW_HEIGHT = 34;

export function drawLengths({ objects, hasGrid }: LengthsDiagram): Scene {
  const bottom = objects.length * ROW_HEIGHT;
  const right = LENGTHS_COLUMN_COUNT * COLUMN_WIDTH;
  const gridLines = createRange(0, right, COLUMN_WIDTH).map(x =>
    drawLine(
      [
        [x, 0],
        [x, bottom],
      ],
      { weight: 'grid' },
    ),
  );
  return createScene(
    [
      ...(hasGrid ? gridLines : []),
      ...objects.flatMap((object, index) =>
        drawLongObject(object, COLUMN_WIDTH, (index + 0.5) * ROW_HEIGHT),
      ),
    ],
    { left: 0, top: 0, right, bottom },
  );
}

export function describeLengths({ objects }: LengthsDiagram): Sentence {
  return joinAsList(
    objects.map(object => {
      const name = getObjectName(object);
      const length = object.end - object.start;
      return {
        en: text`${name.en} ${length} spaces long`,
        zh: text`${length}格长的${name.zh}`,
      };
    }),
  );
}
