import { createFormSolver } from '../forms';
import { measureSignedArea } from '../geometry';
import { sumValues } from '../lists';
import { areAllNear, isNear, readOutlines } from './outlines';

const PART_COUNTS = { halves: 2, thirds: 3, fourths: 4, quarters: 4 };
const FRACTIONS_BY_NAME = {
  'one quarter': 0.25,
  'one half': 0.5,
  'three quarters': 0.75,
  'all of it': 1,
};

function findNamedValue(valuesByName, text) {
  return valuesByName[
    Object.keys(valuesByName).find(name => text.includes(name))
  ];
}

function listAreas(diagram) {
  return readOutlines(diagram).map(measureSignedArea);
}

function hasEqualParts(diagram, partCount) {
  const areas = listAreas(diagram);
  return areas.length === partCount && areAllNear(areas);
}

function isShadedFraction(diagram, text) {
  const areas = listAreas(diagram);
  const shaded = areas.filter((_, index) => diagram.polygons[index].fill);
  return isNear(
    sumValues(shaded) / sumValues(areas),
    findNamedValue(FRACTIONS_BY_NAME, text),
  );
}

function isCutInto(diagram, text) {
  return text === 'unequal parts'
    ? !areAllNear(listAreas(diagram))
    : hasEqualParts(diagram, findNamedValue(PART_COUNTS, text));
}

export const solvePartition = createFormSolver({
  equalPartition: view => choice => isCutInto(choice.diagram, view.text),
  shareName: view => choice => isCutInto(view.diagram, choice.text),
  unequalPartition: view => choice =>
    !hasEqualParts(choice.diagram, view.numbers[0]),
  shadedName: view => choice => isShadedFraction(view.diagram, choice.text),
  shadedPicture: view => choice => isShadedFraction(choice.diagram, view.text),
  pieceTotal: ({ numbers, text }) =>
    numbers[0] * findNamedValue(PART_COUNTS, text),
});
