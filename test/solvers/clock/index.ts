import { CONVERSION_SOLVERS } from '../conversions';
import { createFormSolver } from '../forms';
import { solveCalendar } from './calendars';
import { solveClockFace } from './clockFaces';
import { solveDayPart } from './dayParts';
import { solveDuration } from './durations';
import { solveSchedule } from './schedules';
import { solveTwentyFourHour } from './twentyFourHour';

export const CLOCK_SOLVERS = {
  'day-and-night': solveDayPart,
  oclock: solveClockFace,
  'half-hour': solveClockFace,
  'read-half-hour': solveClockFace,
  'time-five-minutes': solveClockFace,
  'read-five-minutes': solveClockFace,
  'quarter-past-and-to': solveClockFace,
  'time-to-the-minute': solveClockFace,
  'hours-minutes-seconds': createFormSolver(CONVERSION_SOLVERS),
  calendar: solveCalendar,
  'twenty-four-hour-time': solveTwentyFourHour,
  'elapsed-time': solveDuration,
  'start-and-end-times': solveDuration,
  'best-schedule': solveSchedule,
};
