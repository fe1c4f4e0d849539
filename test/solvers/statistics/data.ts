import { evaluate } from '../evaluate';
import { sumValues } from '../lists';

export function computeMean(values) {
  return sumValues(values) / values.length;
}

export function computeRange(values) {
  return Math.max(...values) - Math.min(...values);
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
