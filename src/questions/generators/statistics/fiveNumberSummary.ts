import {
  createRange,
  sortAscending,
  type Diagram,
  type Random,
  type Sentence,
} from '../../authoring';
import type { Measurement } from './measurements';

const AXIS = { minimum: 10, maximum: 55, step: 5 };

/** A five-number summary whose values lie on the labeled grid lines of `createBoxPlot`. */
export function pickSummary(random: Random): number[] {
  return sortAscending(
    random.pickMany(createRange(AXIS.minimum, AXIS.maximum, AXIS.step), 5),
  );
}

export function createBoxPlot(
  { title, axisTitle }: Measurement,
  series: { name?: Sentence; summary: number[] }[],
): Diagram {
  return {
    type: 'boxPlot',
    title,
    axis: { ...AXIS, title: axisTitle },
    series,
  };
}
