import { collectNodes, evaluate } from './evaluate';

/** The position of each lettered point of a number line, keyed by its letter. */
export function readMarkPositions({ marks }) {
  return Object.fromEntries(
    marks.map(({ at, label }) => [collectNodes(label)[0].name, evaluate(at)]),
  );
}
