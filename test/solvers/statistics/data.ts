import { evaluate } from '../evaluate';
import { findUnique } from '../search';

export function sumValues(values) {
  return values.reduce((total, value) => total + value, 0);
}

export function computeMean(values) {
  return sumValues(values) / values.length;
}

export function computeRange(values) {
  return Math.max(...values) - Math.min(...values);
}

/** The item with the highest score. Throws on a tie. */
export function findMaximum(items, getScore) {
  const maximum = Math.max(...items.map(getScore));
  return findUnique(items, item => getScore(item) === maximum);
}

export function countOccurrences(values, target) {
  return values.filter(value => value === target).length;
}

/** Repeats `values[index]` `counts[index]` times. */
export function expandFrequencies(values, counts) {
  return values.flatMap((value, index) => Array(counts[index]).fill(value));
}

export function listDotValues({ ticks, series }, seriesIndex = 0) {
  const values = ticks.map(tick => evaluate(tick));
  return expandFrequencies(values, series[seriesIndex].counts);
}

/** Whether a word of `text` starts with `label`, ignoring case. */
export function includesLabel(text, label) {
  return new RegExp(`\\b${label}`, 'i').test(text);
}
