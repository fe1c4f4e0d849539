import { findPositiveInput } from '../bisection';
import { isCloseToInteger } from '../integers';

/** Converts to dollars or yuan. Throws on a fraction of a cent, which a learner would have to round. */
export function toMajorUnits(cents) {
  if (!isCloseToInteger(cents)) {
    throw new Error(`Expected an integer number of cents, got ${cents}`);
  }
  return Math.round(cents) / 100;
}

/** The amount, in major units, whose value in cents `compute` maps to `target`. */
export function findAmount(compute, target) {
  return toMajorUnits(findPositiveInput(compute, target));
}

export function findPercent(compute, target) {
  return findPositiveInput(compute, target, 100);
}
