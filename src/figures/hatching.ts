import type { Fill } from './scene';
import type { Point } from './vectors';

const LINE_SPACING = 9;

/** Diagonal segments x + y = c, clipped to the rings by the even-odd rule. */
export function listHatchSegments(rings: Fill['rings']): [Point, Point][] {
  const crossingsByLine = new Map<number, number[]>();
  for (const ring of rings) {
    ring.forEach((start, index) => {
      const end = ring[(index + 1) % ring.length];
      const startLevel = (start[0] + start[1]) / LINE_SPACING;
      const endLevel = (end[0] + end[1]) / LINE_SPACING;
      for (
        let line = Math.ceil(Math.min(startLevel, endLevel));
        line < Math.max(startLevel, endLevel);
        line++
      ) {
        const x =
          start[0] +
          ((end[0] - start[0]) * (line - startLevel)) / (endLevel - startLevel);
        crossingsByLine.set(line, [...(crossingsByLine.get(line) ?? []), x]);
      }
    });
  }
  const segments: [Point, Point][] = [];
  crossingsByLine.forEach((crossings, line) => {
    const points = crossings
      .sort((left, right) => left - right)
      .map<Point>(x => [x, line * LINE_SPACING - x]);
    for (let index = 0; index + 1 < points.length; index += 2) {
      segments.push([points[index], points[index + 1]]);
    }
  });
  return segments;
}
