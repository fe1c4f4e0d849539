import { createFormSolver } from '../forms';
import { isSameOnDial, parseTime, readDial, solveSetTime } from './clockFaces';

const HOUR_RANGES = {
  afternoon: [12, 18],
  evening: [18, 24],
};

const TWELVE_HOUR_FORMAT = new Intl.DateTimeFormat('en-US', {
  timeStyle: 'short',
  timeZone: 'UTC',
});

function formatTwelveHour(minutes) {
  return TWELVE_HOUR_FORMAT.format(minutes * 60_000).replace(/\s/, ' ');
}

function solveFromClock({ text, diagram }) {
  const [startHour, endHour] = HOUR_RANGES[text.match(/It is (\w+)/)[1]];
  return choice => {
    const time = parseTime(choice.text);
    return (
      isSameOnDial(time, readDial(diagram)) &&
      time >= startHour * 60 &&
      time < endHour * 60
    );
  };
}

export const solveTwentyFourHour = createFormSolver({
  clockToTwentyFourHour: solveFromClock,
  setFromTwentyFourHour: solveSetTime,
  toTwelveHour: ({ text }) => formatTwelveHour(parseTime(text)),
  toTwentyFourHour:
    ({ text }) =>
    choice =>
      text.includes(` ${formatTwelveHour(parseTime(choice.text))}`),
});
