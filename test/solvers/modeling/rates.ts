import { findPositiveInput } from '../bisection';
import { isClose } from '../evaluate';
import { createIntegerSolver } from './conditions';

export const solveWorkRate = createIntegerSolver({
  together: (time, [first, second]) => isClose(time / first + time / second, 1),
  secondAlone: (second, [first, time]) =>
    isClose(time / first + time / second, 1),
  afterHeadStart: (time, [first, second, headStart]) =>
    isClose((headStart + time) / first + time / second, 1),
});

/** Each condition compares the positions of the two travelers. */
export const solveMotionStory = createIntegerSolver({
  meetingTime: (time, [distance, firstSpeed, secondSpeed]) =>
    firstSpeed * time === distance - secondSpeed * time,
  meetingSpeed: (speed, [distance, time, otherSpeed]) =>
    otherSpeed * time === distance - speed * time,
  meetingAfterHeadStart: (time, [distance, slowSpeed, delay, fastSpeed]) =>
    slowSpeed * (delay + time) === distance - fastSpeed * time,
  catchUp: (time, [lead, slowSpeed, fastSpeed]) =>
    lead + slowSpeed * time === fastSpeed * time,
  catchUpAfterDelay: (time, [slowSpeed, delay, fastSpeed]) =>
    slowSpeed * (delay + time) === fastSpeed * time,
  lapping: (time, [lapLength, fastSpeed, slowSpeed]) =>
    fastSpeed * time === slowSpeed * time + lapLength,
});

/** Prompt amounts are in cents; the graph and a money answer are in dollars or yuan. */
export const solvePlans = createIntegerSolver({
  breakEven: (count, [fee, lowRate, highRate]) =>
    fee + lowRate * count === highRate * count,
  breakEvenFromGraph: (count, [fee, lowRate], { diagram }) => {
    const [plottedCount, plottedCost] = diagram.series[0].points.at(-1);
    const graphedCost = (plottedCost * 100 * count) / plottedCount;
    return isClose(fee + lowRate * count, graphedCost);
  },
  leastCountToSave: (count, [fee, lowRate, highRate]) => {
    const isCheaper = amount => fee + lowRate * amount < highRate * amount;
    return isCheaper(count) && !isCheaper(count - 1);
  },
  saving: (saving, [fee, lowRate, highRate, count]) =>
    saving * 100 === Math.abs(fee + lowRate * count - highRate * count),
});

const solveInverseValue = createIntegerSolver({
  findValue: (output, [knownInput, knownOutput, input]) =>
    isClose(output / knownOutput, knownInput / input),
  findLeastInput: (input, [knownInput, knownOutput, limit]) =>
    isClose(limit / knownOutput, knownInput / input),
});

export function solveInverseProportionStory(view) {
  const [input, output] = view.numbers;
  return view.form === 'findFormula'
    ? findPositiveInput(constant => constant / input, output)
    : solveInverseValue(view);
}
