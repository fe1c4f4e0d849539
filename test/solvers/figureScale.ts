// A figure is scaled to fit the board, so a learner gets lengths only from its labels and the prompt.

import { evaluate, isClose } from './evaluate';
import { measureArea, measureLength, measurePerimeter } from './geometry';

export function isUnknown({ label }) {
  return label !== undefined && Number.isNaN(evaluate(label));
}

/** Every length in the labels and the prompt, as [stated, drawn]. An area counts as its square root. */
function listGivenLengths({ text, diagram }) {
  const { points, segments = [], circles, polygons } = diagram;
  const listMatches = pattern => [...text.matchAll(pattern)];
  return [
    ...segments
      .filter(({ label }) => label && !Number.isNaN(evaluate(label)))
      .map(({ label, ends }) => [evaluate(label), measureLength(points, ends)]),
    ...listMatches(/\b([A-Z]{2}) = (\d+)/g).map(([, ends, length]) => [
      Number(length),
      measureLength(points, ends),
    ]),
    ...listMatches(/radius (\d+)/g).map(([, length]) => [
      Number(length),
      circles[0].radius,
    ]),
    ...listMatches(/^The area of this [\w ]+? is (\d+(?:\.\d+)?)/g).map(
      ([, area]) => [
        Math.sqrt(area),
        Math.sqrt(measureArea(points, polygons[0].vertices)),
      ],
    ),
    ...listMatches(
      /(?:has perimeter|^The perimeter of this [\w ]+? is) (\d+)/g,
    ).map(([, length]) => [
      Number(length),
      measurePerimeter(points, polygons[0].vertices),
    ]),
  ];
}

/** Question units per coordinate unit, or 1 if no length is given. Throws if given lengths disagree. */
export function findScale(view) {
  const scales = listGivenLengths(view).map(
    ([stated, drawn]) => stated / drawn,
  );
  if (!scales.every(scale => isClose(scale, scales[0]))) {
    throw new Error(`The given lengths imply different scales: ${scales}`);
  }
  return scales[0] ?? 1;
}

/** The length between two points of the figure, in the question's units. */
export function measureScaledLength(view, ends) {
  return measureLength(view.diagram.points, ends) * findScale(view);
}

export function measureUnknownSegment(view) {
  return measureScaledLength(view, view.diagram.segments.find(isUnknown).ends);
}
