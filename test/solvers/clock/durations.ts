import { createFormSolver } from '../forms';
import { searchInput } from '../search';
import {
  countDialMinutes,
  isSameOnDial,
  readDial,
  searchDial,
  solveLaterTime,
} from './clockFaces';

function solveEarlierTime({ numbers: [end, duration] }) {
  return searchDial(time => isSameOnDial(time + duration, end));
}

function solveJourneyDuration({ numbers: [start, end] }) {
  const minutes = searchInput(duration => start + duration, end, 1440);
  return [Math.floor(minutes / 60), minutes % 60];
}

function solveOvernightHours({ numbers: [bedtime, wakeTime] }) {
  return searchInput(
    hours => (bedtime + (12 + hours) * 60) % 1440,
    wakeTime,
    24,
  );
}

export const solveDuration = createFormSolver({
  activityLength: ({ numbers: [start, end] }) => countDialMinutes(start, end),
  betweenClocks: ({ diagram: { start, end } }) =>
    countDialMinutes(readDial(start), readDial(end)),
  endTime: solveLaterTime,
  journeyLength: solveJourneyDuration,
  latestDeparture: solveEarlierTime,
  overnightHours: solveOvernightHours,
  startTime: solveEarlierTime,
});
