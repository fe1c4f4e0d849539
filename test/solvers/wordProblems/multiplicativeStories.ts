import { createFormSolver } from '../forms';
import { addRepeatedly } from '../integers';
import { findLeastInteger, findUnknown } from './unknowns';

function solveProduct({ numbers: [size, count] }) {
  return addRepeatedly(0, size, count);
}

function solveMissingFactor({ numbers: [product, factor] }) {
  return findUnknown(unknown => unknown * factor === product);
}

function solveConstantProduct({ numbers: [first, second, factor] }) {
  return findUnknown(unknown => unknown * factor === first * second);
}

export const solveEqualGroups = createFormSolver({
  groupCount: solveMissingFactor,
  groupSize: solveMissingFactor,
  total: solveProduct,
});

export const solveTimesAsMany = createFormSolver({
  larger: solveProduct,
  smaller: solveMissingFactor,
  multiple: ({ numbers: [smaller, larger] }) =>
    findUnknown(multiple => multiple * smaller === larger),
});

export const solveUnitaryMethod = createFormSolver({
  amountForCount: ({ numbers: [count, amount, newCount] }) =>
    findUnknown(newAmount => newAmount * count === amount * newCount),
  countForAmount: ({ numbers: [count, amount, newAmount] }) =>
    findUnknown(newCount => newAmount * count === amount * newCount),
  regroupTotal: solveConstantProduct,
});

export const solveJourney = createFormSolver({
  distance: solveProduct,
  returnSpeed: solveConstantProduct,
  speed: solveMissingFactor,
  time: solveMissingFactor,
});

export const solveRemainderStory = createFormSolver({
  leftover: ({ numbers: [total, size] }) =>
    findUnknown(
      remainder => remainder < size && (total - remainder) % size === 0,
    ),
  roundDown: ({ numbers: [total, size] }) =>
    findLeastInteger(count => (count + 1) * size > total),
  roundUp: ({ numbers: [total, size] }) =>
    findLeastInteger(count => count * size >= total),
});
