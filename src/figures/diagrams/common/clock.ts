import { createRange } from '../../../math/integers';
import type { ChalkColor } from '../../../types/chalk';
import { text, type Sentence } from '../../../wording/text';
import { drawCircle, drawDot, drawLabel, drawLine } from '../../draw';
import { createScene, type Scene, type SceneElement } from '../../scene';
import { movePoint, type Point } from '../../vectors';

export interface ClockTime {
  hour: number;
  minute: number;
}

export interface ClockDiagram extends ClockTime {
  type: 'clock';
  /** Larger numerals and no minute ticks, for answer options. */
  isSmall?: boolean;
}

export type ClockHand = 'hour' | 'minute';

export const HAND_COLORS: Record<ClockHand, ChalkColor> = {
  hour: 'coral',
  minute: 'sky',
};

const CENTER: Point = [0, 0];
const RADIUS = 96;
const MARKER_RADIUS = 90;
const HUB_RADIUS = 4.5;
const KNOB_RADIUS = 7;
const HAND_LENGTHS: Record<ClockHand, number> = { hour: 37, minute: 59 };

function locateOnDial(turn: number, distance: number): Point {
  return movePoint(CENTER, turn * 360 - 90, distance);
}

/** The fraction of a full turn clockwise from 12. */
export function getHandTurn(
  { hour, minute }: ClockTime,
  hand: ClockHand,
): number {
  return hand === 'hour' ? (hour + minute / 60) / 12 : minute / 60;
}

export function locateHandTip(
  time: ClockTime,
  hand: ClockHand,
  scale = 1,
): Point {
  return locateOnDial(getHandTurn(time, hand), HAND_LENGTHS[hand] * scale);
}

export function drawClockFace(isSmall = false, scale = 1): SceneElement[] {
  const ticks = createRange(0, 59, isSmall ? 5 : 1).map(minute => {
    const isHourTick = minute % 5 === 0;
    const length = isHourTick && !isSmall ? 9 : 5;
    return drawLine(
      [
        locateOnDial(minute / 60, (RADIUS - length) * scale),
        locateOnDial(minute / 60, RADIUS * scale),
      ],
      {
        color: isHourTick ? 'chalk' : 'dim',
        weight: isHourTick ? 'normal' : 'thin',
      },
    );
  });
  const numerals = createRange(1, 12).map(hour =>
    drawLabel(
      hour,
      locateOnDial(hour / 12, (isSmall ? 74 : 75) * scale),
      'en',
      {
        fontSize: (isSmall ? 22 : 16) * scale,
      },
    ),
  );
  return [
    drawCircle(CENTER, RADIUS * scale, { weight: 'bold' }),
    ...ticks,
    ...numerals,
  ];
}

/** The minute hand ends inside the numerals, so a dot identifies a tick that has no numeral. */
function drawMinuteMarker(minute: number, scale = 1): SceneElement {
  const position = locateOnDial(minute / 60, MARKER_RADIUS * scale);
  return drawDot(position, HAND_COLORS.minute, 2.5);
}

function drawHand(hand: ClockHand, tip: Point): SceneElement {
  return drawLine([CENTER, tip], { color: HAND_COLORS[hand], weight: 'bold' });
}

export function drawClockHands(time: ClockTime, scale = 1): SceneElement[] {
  return [
    ...(time.minute % 5 === 0 ? [] : [drawMinuteMarker(time.minute, scale)]),
    drawHand('minute', locateHandTip(time, 'minute', scale)),
    drawHand('hour', locateHandTip(time, 'hour', scale)),
    drawDot(CENTER, 'chalk', HUB_RADIUS),
  ];
}

/** A hand to drag, pointing at 12. The scene is centered on the hub, so that its view can rotate in place. */
export function drawUprightHand(hand: ClockHand, minuteStep: number): Scene {
  const tip = locateOnDial(0, HAND_LENGTHS[hand]);
  const hasMarker = hand === 'minute' && minuteStep % 5 !== 0;
  return createScene(
    [
      ...(hasMarker ? [drawMinuteMarker(0)] : []),
      drawHand(hand, tip),
      drawDot(tip, HAND_COLORS[hand], KNOB_RADIUS),
      drawDot(CENTER, 'chalk', HUB_RADIUS),
    ],
    { left: -KNOB_RADIUS, top: -RADIUS, right: KNOB_RADIUS, bottom: RADIUS },
  );
}

export function drawClock(diagram: ClockDiagram): Scene {
  return createScene([
    ...drawClockFace(diagram.isSmall),
    ...drawClockHands(diagram),
  ]);
}

export function toDialNumeral(hour: number): number {
  return hour % 12 || 12;
}

export function describeClock({ hour, minute }: ClockTime): Sentence {
  const [numeral, nextNumeral] = [toDialNumeral(hour), toDialNumeral(hour + 1)];
  const minuteNumeral = toDialNumeral(Math.floor(minute / 5));
  const extraTicks = minute % 5;
  const hourHand =
    minute === 0
      ? { en: text`points to ${numeral}`, zh: text`指向${numeral}` }
      : {
          en: text`is between ${numeral} and ${nextNumeral}`,
          zh: text`在${numeral}和${nextNumeral}之间`,
        };
  const minuteHand =
    extraTicks === 0
      ? { en: text`points to ${minuteNumeral}`, zh: text`指向${minuteNumeral}` }
      : {
          en: text`is ${extraTicks} small ${extraTicks === 1 ? 'mark' : 'marks'} past ${minuteNumeral}`,
          zh: text`指向${minuteNumeral}后面的第${extraTicks}小格`,
        };
  return {
    en: text`The short hand ${hourHand.en} and the long hand ${minuteHand.en}.`,
    zh: text`短针${hourHand.zh}，长针${minuteHand.zh}。`,
  };
}
