import { createFormSolver } from '../forms';
import { searchInput } from '../search';
import { getCircumference, getDiskArea, solveArcLength } from './circles';
import { integratePolynomial } from './numeric';
import { countCoveredBases, readDimensions } from './prisms';

function readRoundSolid(view) {
  const {
    diameter,
    radius = diameter / 2,
    height,
    slantHeight = Math.hypot(radius, height),
  } = readDimensions(view);
  return { radius, height, slantHeight };
}

export function solveCylinderSurface(view) {
  const { radius, height } = readRoundSolid(view);
  return (
    getCircumference(radius, view) * height +
    countCoveredBases(view) * getDiskArea(radius, view)
  );
}

function integrateCone(baseArea, height) {
  return integratePolynomial(
    depth => baseArea * (depth / height) ** 2,
    0,
    height,
  );
}

function solveConeVolume(view) {
  const { radius, height } = readRoundSolid(view);
  return integrateCone(getDiskArea(radius, view), height);
}

/** Sums concentric shells. */
function solveCylinderVolume(view) {
  const { radius, height } = readRoundSolid(view);
  return integratePolynomial(
    distance => getCircumference(distance, view) * height,
    0,
    radius,
  );
}

export const solveRoundVolume = createFormSolver({
  // The result does not depend on the height, so a height of 1 serves.
  carvedCone: ({ numbers: [volume] }) => volume - integrateCone(volume, 1),
  cone: solveConeVolume,
  coneHeight: ({ numbers: [volume, baseArea] }) =>
    searchInput(height => integrateCone(baseArea, height), volume),
  cylinder: solveCylinderVolume,
});

/** Sums circular slices from the lowest point, or from a hemisphere's flat face. */
function integrateSphere(radius, view) {
  return integratePolynomial(
    level => getDiskArea(Math.sqrt(radius ** 2 - level ** 2), view),
    view.diagram.shape === 'hemisphere' ? 0 : -radius,
    radius,
  );
}

export const solveSphere = createFormSolver(
  {
    findRadius: view =>
      searchInput(radius => integrateSphere(radius, view), view.numbers[0]),
  },
  view => integrateSphere(readRoundSolid(view).radius, view),
);

/** Sums the circumferences along the slant height. */
function solveCurvedSurface(view) {
  const { radius, slantHeight } = readRoundSolid(view);
  return integratePolynomial(
    distance => getCircumference((radius * distance) / slantHeight, view),
    0,
    slantHeight,
  );
}

function solveNetAngle(view) {
  const fullDiskArea = getDiskArea(readRoundSolid(view).slantHeight, view);
  return searchInput(
    degrees => (fullDiskArea * degrees) / 360,
    solveCurvedSurface(view),
  );
}

export const solveConeSurface = createFormSolver({
  curvedSurface: solveCurvedSurface,
  fromHeight: solveCurvedSurface,
  netAngle: solveNetAngle,
  rolledSector: view =>
    searchInput(radius => getCircumference(radius, view), solveArcLength(view)),
  totalSurface: view =>
    solveCurvedSurface(view) + getDiskArea(readRoundSolid(view).radius, view),
});
