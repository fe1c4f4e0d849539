import { createRange } from '../../../math/integers';
import type { Language } from '../../../types/language';
import { joinAsList, text, type Sentence } from '../../../wording/text';
import { drawLabel, drawLine } from '../../draw';
import { createScene, type Scene } from '../../scene';
import { COLOR_NAMES } from '../common/colorNames';
import { drawLongObject, getObjectName, type LongObject } from './longObjects';

/** Objects one under another, for comparing lengths. */
interface LengthsDiagram {
  type: 'lengths';
  objects: LongObject[];
  hasGrid?: boolean;
}

export const LENGTHS_COLUMN_COUNT = 10;
const COLUMN_WIDTH = 24;
const ROW_HEIGHT = 34;

export function drawLengths(
  { objects, hasGrid }: LengthsDiagram,
  language: Language,
): Scene {
  const bottom = objects.length * ROW_HEIGHT;
  const right = LENGTHS_COLUMN_COUNT * COLUMN_WIDTH;
  const gridLines = createRange(0, right, COLUMN_WIDTH).map(x =>
    drawLine(
      [
        [x, 0],
        [x, bottom],
      ],
      { weight: 'thin', color: 'dim', isDashed: true },
    ),
  );
  // Questions refer to several objects by color, so a color-blind learner needs the names.
  const colorLabels = objects.map(({ color }, index) =>
    drawLabel(COLOR_NAMES[color], [-8, (index + 0.5) * ROW_HEIGHT], language, {
      color,
      align: 'right',
    }),
  );
  return createScene(
    [
      ...(objects.length > 1 ? colorLabels : []),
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
