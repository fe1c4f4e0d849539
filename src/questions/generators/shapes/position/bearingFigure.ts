import {
  createRange,
  interpolatePoints,
  math,
  movePoint,
  namePoints,
  splitPointNames,
  text,
  wrapNumber,
  type ShapeDiagram,
} from '../../../authoring';
import { scalePoint } from '../grid/gridPoints';
import { abbreviateHeading, getCompassPoint, getHeadingName } from './compass';

/** A direction `degrees` away from the main heading `base`, toward the main heading `toward`. */
export interface Bearing {
  base: number;
  toward: number;
  degrees: number;
}

export const MAIN_HEADINGS = [0, 2, 4, 6];
const ROUTE_LENGTH = 1;
/** The compass lines beside the route are longer than the other two, which leaves the angle more room. */
const NEAR_AXIS_LENGTH = 0.9;
const FAR_AXIS_LENGTH = 0.25;

/** `route` names the observer, then the target. Dots divide it into `partCount` equal parts. */
export function createBearingFigure(
  { base, toward, degrees }: Bearing,
  route = 'AB',
  partCount = 1,
): ShapeDiagram {
  const [observer, target] = splitPointNames(route);
  const isClockwise = wrapNumber(toward - base, 8) === 2;
  const end = movePoint(
    [0, 0],
    90 - 45 * base + (isClockwise ? -degrees : degrees),
    ROUTE_LENGTH,
  );
  const dividers = createRange(1, partCount - 1);
  const dividerNames = dividers.map(index => `d${index}`).join('');
  const [start, side] = [getHeadingName(base), getHeadingName(toward)];
  const parts =
    partCount > 1
      ? {
          en: text` It has ${partCount} equal parts.`,
          zh: text`它被平均分成${partCount}段。`,
        }
      : { en: '', zh: '' };
  return {
    type: 'shape',
    points: {
      ...namePoints(route, [[0, 0], end]),
      ...namePoints(
        'h0h2h4h6',
        MAIN_HEADINGS.map(heading =>
          scalePoint(
            getCompassPoint(heading).offset,
            heading === base || heading === toward
              ? NEAR_AXIS_LENGTH
              : FAR_AXIS_LENGTH,
          ),
        ),
      ),
      ...namePoints(
        dividerNames,
        dividers.map(index =>
          interpolatePoints([0, 0], end, index / partCount),
        ),
      ),
    },
    segments: [
      { ends: 'h0h4', color: 'dim', weight: 'thin' },
      { ends: 'h2h6', color: 'dim', weight: 'thin' },
      { ends: route, color: 'coral' },
    ],
    angles:
      partCount > 1
        ? []
        : [{ vertices: `h${base}${route}`, label: math`${degrees}°` }],
    dots: route + dividerNames,
    notes: MAIN_HEADINGS.map(heading => ({
      at: `h${heading}`,
      label: abbreviateHeading(heading),
      color: 'dim',
    })),
    size: [230, partCount > 1 ? 96 : 150],
    description: {
      en: text`The path from ${math`${observer}`} to ${math`${target}`} runs between ${start.en} and ${side.en}, at ${math`${degrees}°`} to the ${start.en} line.${parts.en}`,
      zh: text`从${math`${observer}`}到${math`${target}`}的路线在正${start.zh}和正${side.zh}之间，与正${start.zh}方向成${math`${degrees}°`}角。${parts.zh}`,
    },
  };
}
