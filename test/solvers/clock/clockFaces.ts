import { createFormSolver } from '../forms';
import { findUnique, listIntegers } from '../search';

const MINUTES_PER_DIAL = 720;

export function readDial({ hour, minute }) {
  return hour * 60 + minute;
}

export function isSameOnDial(left, right) {
  return (left - right) % MINUTES_PER_DIAL === 0;
}

/** How many minutes the hands advance from `start` until they show `end`. */
export function countDialMinutes(start, end) {
  return findUnique(listIntegers(0, MINUTES_PER_DIAL - 1), minutes =>
    isSameOnDial(start + minutes, end),
  );
}

/** The only position of the hands that passes `predicate`, as [hour, minute]. */
export function searchDial(predicate) {
  const minutes = findUnique(listIntegers(0, MINUTES_PER_DIAL - 1), predicate);
  return [Math.floor(minutes / 60), minutes % 60];
}

/** Minutes since 0:00 for "3:05", "3 o'clock", "half past 3" or "10 minutes to 4". */
export function parseTime(text) {
  const relative = text.match(
    /(half|quarter|\d+)(?: minutes?)? (past|to) (\d+)/,
  );
  if (relative) {
    const [, amount, direction, hour] = relative;
    const minutes = { half: 30, quarter: 15 }[amount] ?? Number(amount);
    return Number(hour) * 60 + (direction === 'past' ? minutes : -minutes);
  }
  const [, hour, minute = 0] = text.match(/(\d+)(?::(\d\d)| o'clock)/);
  return Number(hour) * 60 + Number(minute);
}

export function solveSetTime({ text }) {
  const stated = parseTime(text);
  return searchDial(time => isSameOnDial(time, stated));
}

export function solveLaterTime({ text, numbers: [start, amount] }) {
  const unitMinutes = text.includes('hour later') ? 60 : 1;
  const duration = (text.includes('half an hour') ? 0.5 : amount) * unitMinutes;
  return searchDial(time => isSameOnDial(time - duration, start));
}

function createReadingSolver(offsetMinutes) {
  return ({ diagram }) =>
    choice =>
      isSameOnDial(parseTime(choice.text), readDial(diagram) + offsetMinutes);
}

export const solveClockFace = createFormSolver({
  findClock:
    ({ text }) =>
    choice =>
      isSameOnDial(readDial(choice.diagram), parseTime(text)),
  hourEarlier: createReadingSolver(-60),
  hourLater: createReadingSolver(60),
  minutesPast: ({ numbers, diagram }) =>
    countDialMinutes(numbers[0], readDial(diagram)),
  minutesToHour: ({ numbers, diagram }) =>
    countDialMinutes(readDial(diagram), numbers[0]),
  readClock: createReadingSolver(0),
  readInWords: createReadingSolver(0),
  readQuarter: createReadingSolver(0),
  setFromDigits: solveSetTime,
  setFromStory: solveSetTime,
  setFromWords: solveSetTime,
  setLater: solveLaterTime,
  setMinutesTo: solveSetTime,
  setQuarterPast: solveSetTime,
  setQuarterTo: solveSetTime,
});
