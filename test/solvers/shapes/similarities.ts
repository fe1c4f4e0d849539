import { measureDistance } from '../geometry';
import { sumValues } from '../lists';
import { isNear, listSideLengths } from './outlines';

/**
 * Every vertex mapping from `source` to `target` that scales all distances equally.
 * `images[index]` is the vertex of `target` that `source[index]` maps to.
 */
export function listSimilarities(source, target) {
  const vertexCount = source.length;
  if (target.length !== vertexCount) {
    return [];
  }
  const sourcePerimeter = sumValues(listSideLengths(source));
  const targetPerimeter = sumValues(listSideLengths(target));
  const mappings = target.flatMap((_, offset) =>
    [1, -1].map(step => ({
      isReflection: step < 0,
      images: source.map((__, index) =>
        target.at((offset + step * index) % vertexCount),
      ),
    })),
  );
  // The distances to three non-collinear vertices determine a point.
  const anchorIndexes = [0, 1, 2].map(third =>
    Math.floor((third * vertexCount) / 3),
  );
  return mappings.filter(({ images }) =>
    anchorIndexes.every(anchor =>
      source.every((vertex, index) =>
        isNear(
          measureDistance(vertex, source[anchor]) / sourcePerimeter,
          measureDistance(images[index], images[anchor]) / targetPerimeter,
        ),
      ),
    ),
  );
}

export function isSimilar(first, second) {
  return listSimilarities(first, second).length > 0;
}
