import { createRange } from '../../../math/integers';
import type { Language } from '../../../types/language';
import { joinSentences, text, type Sentence } from '../../../wording/text';
import { UNITS } from '../../../wording/units';
import { drawLabel, drawLine, drawPolygon, fillPolygon } from '../../draw';
import { createScene, type Scene, type Stroke } from '../../scene';
import { listRectCorners } from '../../vectors';
import {
  drawMeasuredObjects,
  getObjectName,
  type LongObject,
} from './longObjects';

/** Objects above a ruler. Positions are in ticks from 0, and `ticksPerUnit` ticks make one unit. */
export interface RulerDiagram {
  type: 'ruler';
  unit: 'centimeter' | 'inch';
  unitCount: number;
  ticksPerUnit: number;
  objects: LongObject[];
}

const SCALE_WIDTH = 270;
const END_MARGIN = 13;
const BODY_HEIGHT = 60;

function drawTick(tick: number, ticksPerUnit: number, x: number): Stroke {
  const isWhole = tick % ticksPerUnit === 0;
  const minorLength = (2 * tick) % ticksPerUnit === 0 ? 14 : 9;
  return drawLine(
    [
      [x, 0],
      [x, isWhole ? 19 : minorLength],
    ],
    { weight: isWhole ? 'normal' : 'thin' },
  );
}

export function drawRuler(
  { unit, unitCount, ticksPerUnit, objects }: RulerDiagram,
  language: Language,
): Scene {
  const tickCount = unitCount * ticksPerUnit;
  const tickWidth = SCALE_WIDTH / tickCount;
  const body = listRectCorners(
    -END_MARGIN,
    0,
    SCALE_WIDTH + 2 * END_MARGIN,
    BODY_HEIGHT,
  );
  return createScene([
    fillPolygon(body, 'dim', 'tint'),
    drawPolygon(body, { weight: 'thin' }),
    ...createRange(0, tickCount).map(tick =>
      drawTick(tick, ticksPerUnit, tick * tickWidth),
    ),
    ...createRange(0, unitCount).map(value =>
      drawLabel(value, [value * ticksPerUnit * tickWidth, 30], language),
    ),
    drawLabel(
      { en: UNITS[unit].other, zh: UNITS[unit].zh },
      [-4, 49],
      language,
      { color: 'dim', fontSize: 13, align: 'left' },
    ),
    ...drawMeasuredObjects(objects, tickWidth),
  ]);
}

function describePosition(tick: number, ticksPerUnit: number): Sentence {
  const whole = Math.floor(tick / ticksPerUnit);
  const extraTicks = tick % ticksPerUnit;
  return extraTicks === 0
    ? { en: text`${whole}`, zh: text`刻度${whole}` }
    : {
        en: text`${extraTicks} small ${extraTicks === 1 ? 'space' : 'spaces'} past ${whole}`,
        zh: text`刻度${whole}再往右${extraTicks}小格`,
      };
}

export function describeRuler({
  unit,
  ticksPerUnit,
  objects,
}: RulerDiagram): Sentence {
  const { one, other, zh } = UNITS[unit];
  const divisions = {
    en: text`Each ${one} has ${ticksPerUnit} equal spaces.`,
    zh: text`每${zh}平均分成${ticksPerUnit}小格。`,
  };
  return joinSentences([
    { en: `A ruler marked in ${other}.`, zh: `一把以${zh}为单位的尺子。` },
    ...(ticksPerUnit > 1 ? [divisions] : []),
    ...objects.map(object => {
      const name = getObjectName(object);
      const start = describePosition(object.start, ticksPerUnit);
      const end = describePosition(object.end, ticksPerUnit);
      return {
        en: text`The ${name.en} starts at ${start.en} and ends at ${end.en}.`,
        zh: text`${name.zh}的左端在${start.zh}，右端在${end.zh}。`,
      };
    }),
  ]);
}
