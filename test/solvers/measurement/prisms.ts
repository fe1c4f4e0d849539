import { evaluate } from '../evaluate';
import { createFormSolver } from '../forms';
import { sumValues } from '../lists';
import { searchInput } from '../search';
import { assertClose, integratePolynomial } from './numeric';

/** The labeled dimensions of a solid. One that is marked "?" is NaN. */
export function readDimensions({ diagram }) {
  return Object.fromEntries(
    Object.entries(diagram.labels).map(([name, label]) => [
      name,
      evaluate(label),
    ]),
  );
}

function readCuboid(view) {
  const {
    edge,
    length = edge,
    width = edge,
    height = edge,
  } = readDimensions(view);
  return { length, width, height };
}

function countUnitCubes({ length, width, height }) {
  const layerCubeCount = sumValues(Array(width).fill(length));
  return sumValues(Array(height).fill(layerCubeCount));
}

function solveSubmergedStone({
  numbers: [length, width, levelBefore, levelAfter],
}) {
  return length * width * levelAfter - length * width * levelBefore;
}

export const solveCuboidVolume = createFormSolver(
  {
    missingHeight: view =>
      searchInput(
        height => countUnitCubes({ ...readCuboid(view), height }),
        view.numbers[0],
      ),
    submergedStone: solveSubmergedStone,
  },
  view => countUnitCubes(readCuboid(view)),
);

/** How many of a solid's two bases the prompt includes in its area. */
export function countCoveredBases({ text }) {
  if (/not the top or bottom|only/.test(text)) {
    return 0;
  }
  return text.includes('no lid') ? 1 : 2;
}

export function solveCuboidSurface(view) {
  const { length, width, height } = readCuboid(view);
  const unfoldedLength = sumValues([length, width, length, width]);
  return unfoldedLength * height + countCoveredBases(view) * length * width;
}

/** Sums horizontal slices, whose width changes linearly from `base` to `topBase`. */
function getPrismVolume({ base, topBase = 0, height, length }) {
  return integratePolynomial(
    level => length * (base + ((topBase - base) * level) / height),
    0,
    height,
  );
}

function solvePrismSurface(view) {
  const { base, height, length, slantHeight } = readDimensions(view);
  assertClose(Math.hypot(base, height), slantHeight);
  const sideFaces = [base, height, slantHeight].map(edge => edge * length);
  return sumValues(sideFaces) + base * height;
}

function solveLateralArea(view) {
  const { edge, height } = readDimensions(view);
  return sumValues(Array(view.diagram.sideCount).fill(edge * height));
}

export const solvePrism = createFormSolver(
  {
    lateralArea: solveLateralArea,
    missingLength: view =>
      searchInput(
        length => getPrismVolume({ ...readDimensions(view), length }),
        view.numbers[0],
      ),
    surfaceArea: solvePrismSurface,
  },
  view => getPrismVolume(readDimensions(view)),
);
