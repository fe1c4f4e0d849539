import { createFormSolver } from '../forms';
import { sumValues } from '../lists';
import { readOutline } from './outlines';
import {
  hasProperties,
  isShape,
  listShapeNames,
  SIDE_COUNTS,
  solveDescribedPicture,
  solveNamedPicture,
  solvePicturedName,
} from './shapeNames';
import { isSimilar } from './similarities';

const OBJECT_SHAPES = {
  clock: 'circle',
  'smiley face': 'circle',
  'steering wheel': 'circle',
  'swim ring': 'circle',
  'game board': 'square',
  stamp: 'square',
  window: 'square',
  'pizza slice': 'triangle',
  'warning sign': 'triangle',
  tent: 'triangle',
};

function hasSameShape(first, second) {
  return isSimilar(readOutline(first.diagram), readOutline(second.diagram));
}

function solveMatchingPicture(view) {
  return choice => hasSameShape(view, choice);
}

function countVertices({ diagram }) {
  return readOutline(diagram).length;
}

export const solveMatchShapes = createFormSolver({
  hole: solveMatchingPicture,
  match: solveMatchingPicture,
  oddOneOut:
    ({ choices }) =>
    choice =>
      choices.filter(other => hasSameShape(choice, other)).length === 1,
});

export const solveBasicShapes = createFormSolver({
  byName: solveNamedPicture,
  objectOfShape:
    ({ text }) =>
    choice =>
      OBJECT_SHAPES[choice.text] === listShapeNames(text)[0],
  shapeOfObject:
    ({ diagram }) =>
    choice =>
      isShape(readOutline(choice.diagram), OBJECT_SHAPES[diagram.noun.one]),
});

export const solveFlatShapes = createFormSolver({
  byName: solveNamedPicture,
  nonTriangle: () => choice => countVertices(choice) !== 3,
  rotatedMatch: solveMatchingPicture,
});

export function solveSidesAndCorners(view) {
  return view.choices
    ? choice => countVertices(choice) === view.numbers[0]
    : countVertices(view);
}

export const solveShapeAttributes = createFormSolver({
  afterChange: solvePicturedName,
  alwaysTrue:
    ({ diagram }) =>
    choice =>
      hasProperties(readOutline(diagram), choice.text),
  riddle: solveDescribedPicture,
  truePolygon: solveNamedPicture,
});

export const solvePolygonNames = createFormSolver({
  fromCorners:
    ({ numbers }) =>
    choice =>
      SIDE_COUNTS[choice.text] === numbers[0],
  name: solvePicturedName,
  picture: solveNamedPicture,
  totalSides: ({ text }) =>
    sumValues(listShapeNames(text).map(name => SIDE_COUNTS[name])),
});
