import { acceptExtremeChoice } from '../comparisons';
import { sumValues } from '../lists';
import { findUnique, listIntegers } from '../search';
import { evaluateInBaseUnits } from '../units';

const TYPICAL_GRAMS = {
  feather: 0.1,
  butterfly: 0.5,
  leaf: 1,
  carrot: 70,
  apple: 180,
  pear: 180,
  penguin: 5000,
  rabbit: 2000,
  cat: 4000,
  dog: 15000,
  car: 1.5e6,
  elephant: 4e6,
  bus: 1.2e7,
};

function getTypicalGrams({ diagram: { noun } }) {
  if (!TYPICAL_GRAMS[noun.one]) {
    throw new Error(`No typical mass for "${noun.one}"`);
  }
  return TYPICAL_GRAMS[noun.one];
}

export function solveRealWeight(view) {
  return acceptExtremeChoice(view, getTypicalGrams);
}

export function solveTiltedBalance({ text, diagram }) {
  const side = findUnique(
    ['left', 'right'],
    candidate => (candidate === diagram.lowerSide) === text.includes('heavier'),
  );
  return choice => choice.diagram.noun.one === diagram[side][0].noun.one;
}

export function solveLevelBalance() {
  return ({ diagram }) => diagram.lowerSide === undefined;
}

function sumPanGrams(loads, unknownGrams) {
  return sumValues(
    loads.map(({ label }) =>
      label ? evaluateInBaseUnits(label) : unknownGrams,
    ),
  );
}

export function solveUnknownMass({ diagram: { left, right } }) {
  return findUnique(
    listIntegers(1, 6000),
    grams => sumPanGrams(left, grams) === sumPanGrams(right, grams),
  );
}
