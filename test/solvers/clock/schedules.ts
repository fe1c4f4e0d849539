import { evaluate } from '../evaluate';
import { createFormSolver } from '../forms';
import { listPermutations, sumValues } from '../lists';

/** The second job runs unattended, and the jobs after the third must fit inside it. */
function solveOverlappingJobs({ diagram }) {
  const durations = diagram.rows.map(([, duration]) => evaluate(duration));
  const [, unattendedMinutes, , ...otherJobs] = durations;
  const savedMinutes = sumValues(otherJobs);
  if (savedMinutes > unattendedMinutes) {
    throw new Error(
      `${savedMinutes} minutes of jobs exceed the ${unattendedMinutes} unattended minutes`,
    );
  }
  return sumValues(durations) - savedMinutes;
}

/** Each round cooks the flatbreads with the most raw sides. */
function solvePanRounds({ numbers: [capacity, minutesPerSide, count] }) {
  let rawSideCounts = Array(count).fill(2);
  let minutes = 0;
  while (rawSideCounts.length > 0) {
    rawSideCounts = rawSideCounts
      .sort((left, right) => right - left)
      .map((sideCount, index) => (index < capacity ? sideCount - 1 : sideCount))
      .filter(sideCount => sideCount > 0);
    minutes += minutesPerSide;
  }
  return minutes;
}

function solveQueueOrder({ numbers }) {
  const totals = listPermutations(numbers).map(queue =>
    sumValues(queue.map((_, index) => sumValues(queue.slice(0, index + 1)))),
  );
  return Math.min(...totals);
}

export const solveSchedule = createFormSolver({
  overlappingJobs: solveOverlappingJobs,
  pancakes: solvePanRounds,
  queueOrder: solveQueueOrder,
});
