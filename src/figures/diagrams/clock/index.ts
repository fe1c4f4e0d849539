import { describeCalendar, drawCalendar } from './calendar';
import { describeClockPair, drawClockPair } from './clockPair';
import { describeSky, drawSky } from './sky';

export const CLOCK_RENDERERS = {
  calendar: { draw: drawCalendar, describe: describeCalendar },
  clockPair: { draw: drawClockPair, describe: describeClockPair },
  sky: { draw: drawSky, describe: describeSky },
};
