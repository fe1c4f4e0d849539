import type { Language } from '../../../types/language';
import { text, type Sentence } from '../../../wording/text';
import { drawArrow, drawLabel, translateElements } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import {
  describeClock,
  drawClockFace,
  drawClockHands,
  type ClockTime,
} from '../common/clock';

interface ClockPairDiagram {
  type: 'clockPair';
  start: ClockTime;
  end: ClockTime;
}

const CLOCK_SCALE = 0.7;
const CENTER_OFFSET = 82;
const CAPTION_Y = 82;

function drawCaptionedClock(
  time: ClockTime,
  caption: Sentence,
  x: number,
  language: Language,
): SceneElement[] {
  return translateElements(
    [
      ...drawClockFace(true, CLOCK_SCALE),
      ...drawClockHands(time, CLOCK_SCALE),
      drawLabel(caption, [0, CAPTION_Y], language, { color: 'dim' }),
    ],
    [x, 0],
  );
}

export function drawClockPair(
  { start, end }: ClockPairDiagram,
  language: Language,
): Scene {
  return createScene([
    ...drawCaptionedClock(
      start,
      { en: 'Start', zh: '开始' },
      -CENTER_OFFSET,
      language,
    ),
    ...drawArrow(
      [
        [-20, CAPTION_Y],
        [20, CAPTION_Y],
      ],
      { color: 'dim', weight: 'thin' },
    ),
    ...drawCaptionedClock(
      end,
      { en: 'End', zh: '结束' },
      CENTER_OFFSET,
      language,
    ),
  ]);
}

export function describeClockPair({ start, end }: ClockPairDiagram): Sentence {
  const [first, second] = [describeClock(start), describeClock(end)];
  return {
    en: text`Start: ${first.en} End: ${second.en}`,
    zh: text`开始：${first.zh}结束：${second.zh}`,
  };
}
