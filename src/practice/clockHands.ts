import {
  locateHandTip,
  type ClockHand,
  type ClockTime,
} from '../figures/diagrams/common/clock';
import {
  measureDirection,
  measureDistance,
  type Point,
} from '../figures/vectors';
import { wrapNumber } from '../math/integers';
import type { TimeAnswer } from '../questions/answers';

export interface HandDrag {
  hand: ClockHand;
  startTime: ClockTime;
  /** The pointer's position in minutes clockwise from 12, counting whole turns. */
  dialMinutes: number;
}

export function addMinutes(
  { hour, minute }: ClockTime,
  minutes: number,
): ClockTime {
  const total = wrapNumber(hour * 60 + minute + minutes, 12 * 60);
  return { hour: Math.floor(total / 60) || 12, minute: total % 60 };
}

/** The hands start apart, so each can be grabbed, and never on the answer. */
export function getInitialTime({ hour, minute }: TimeAnswer): ClockTime {
  return { hour: hour % 12 === 9 && minute === 0 ? 3 : 9, minute: 0 };
}

/** `pointer` is relative to the center of the dial. */
export function startHandDrag(time: ClockTime, pointer: Point): HandDrag {
  const isNearerHourHand =
    measureDistance(pointer, locateHandTip(time, 'hour')) <
    measureDistance(pointer, locateHandTip(time, 'minute'));
  return {
    hand: isNearerHourHand ? 'hour' : 'minute',
    startTime: time,
    dialMinutes: time.minute,
  };
}

export function moveHandDrag(drag: HandDrag, pointer: Point): HandDrag {
  const pointerMinutes = (measureDirection([0, 0], pointer) + 90) / 6;
  const shortestTurn =
    wrapNumber(pointerMinutes - drag.dialMinutes + 30, 60) - 30;
  return { ...drag, dialMinutes: drag.dialMinutes + shortestTurn };
}

export function readDraggedTime(
  { hand, startTime, dialMinutes }: HandDrag,
  minuteStep: number,
): ClockTime {
  const { hour, minute } = startTime;
  if (hand === 'hour') {
    // Up to half past, an hour hand dropped on a numeral means that hour, not the one before.
    const hourOffset = minute <= 30 ? minute / 100 : minute / 60;
    return addMinutes(
      { hour: Math.round(dialMinutes / 5 - hourOffset), minute },
      0,
    );
  }
  const minutes = Math.round(dialMinutes / minuteStep) * minuteStep;
  // From 12, either way round keeps the hour that the learner has already set.
  const isBackFromTwelve = minute === 0 && minutes < 0;
  return addMinutes(
    { hour, minute: 0 },
    isBackFromTwelve ? minutes + 60 : minutes,
  );
}
