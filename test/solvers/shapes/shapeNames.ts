import { measureSignedArea } from '../geometry';
import { sumValues } from '../lists';
import {
  areAllNear,
  isParallel,
  listAngles,
  listSideLengths,
  listSideVectors,
  readOutline,
} from './outlines';

export const SIDE_COUNTS = {
  triangle: 3,
  quadrilateral: 4,
  rectangle: 4,
  square: 4,
  rhombus: 4,
  parallelogram: 4,
  trapezoid: 4,
  pentagon: 5,
  hexagon: 6,
  heptagon: 7,
  octagon: 8,
};

function hasEqualSides(outline) {
  return areAllNear(listSideLengths(outline));
}

export function hasOnlyRightAngles(outline) {
  return areAllNear([90, ...listAngles(outline)]);
}

function countParallelPairs(quadrilateral) {
  const sides = listSideVectors(quadrilateral);
  return [0, 1].filter(index => isParallel(sides[index], sides[index + 2]))
    .length;
}

/** The isoperimetric quotient is 1 for a circle and less for any other outline. */
function isCircle(outline) {
  const perimeter = sumValues(listSideLengths(outline));
  return (4 * Math.PI * measureSignedArea(outline)) / perimeter ** 2 > 0.99;
}

const QUADRILATERAL_DEFINITIONS = {
  rectangle: hasOnlyRightAngles,
  rhombus: hasEqualSides,
  square: outline => hasOnlyRightAngles(outline) && hasEqualSides(outline),
  parallelogram: outline => countParallelPairs(outline) === 2,
  trapezoid: outline => countParallelPairs(outline) === 1,
};

/** Definitions are inclusive, so a square offered beside a rectangle counts as a second answer. */
export function isShape(outline, name) {
  if (name === 'circle') {
    return isCircle(outline);
  }
  return (
    outline.length === SIDE_COUNTS[name] &&
    (QUADRILATERAL_DEFINITIONS[name]?.(outline) ?? true)
  );
}

export function listShapeNames(text) {
  const names = ['circle', ...Object.keys(SIDE_COUNTS)];
  return text.match(new RegExp(names.join('|'), 'g'));
}

const PROPERTIES = [
  [/round edge/, isCircle],
  [/three sides/, outline => outline.length === 3],
  [/four (\w+ )?sides/, outline => outline.length === 4],
  [/six sides/, outline => outline.length === 6],
  [/equal sides/, hasEqualSides],
  [/two long|longer than it is wide/, outline => !hasEqualSides(outline)],
  [/square corners|four right angles/, hasOnlyRightAngles],
  [/no right angles/, outline => !hasOnlyRightAngles(outline)],
  [/an acute angle/, outline => Math.min(...listAngles(outline)) < 89],
  [/exactly one pair/, outline => countParallelPairs(outline) === 1],
  [
    /two pairs of parallel|equal opposite sides/,
    outline => countParallelPairs(outline) === 2,
  ],
];

/** Whether `text` states at least one geometric property, and `outline` has all that it states. */
export function hasProperties(outline, text) {
  const stated = PROPERTIES.filter(([pattern]) => pattern.test(text));
  return stated.length > 0 && stated.every(([, isMet]) => isMet(outline));
}

/** Accepts the picture of the first shape that the prompt names. An open path has no polygon. */
export function solveNamedPicture({ text }) {
  const [name] = listShapeNames(text);
  return ({ diagram }) =>
    Boolean(diagram.polygons) && isShape(readOutline(diagram), name);
}

export function solvePicturedName({ diagram }) {
  return choice => isShape(readOutline(diagram), choice.text);
}

export function solveDescribedPicture({ text }) {
  return choice => hasProperties(readOutline(choice.diagram), text);
}
