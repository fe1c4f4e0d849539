import { measureScaledLength } from '../figureScale';
import { createFormSolver } from '../forms';
import { classifySegments } from './lines';
import {
  hasProperties,
  isShape,
  listShapeNames,
  solveDescribedPicture,
  solveNamedPicture,
  solvePicturedName,
} from './shapeNames';

function createQuadrilateral(baseLength, topRight, topLeft) {
  return [[0, 0], [baseLength, 0], topRight, topLeft];
}

// One representative of each class: square, rectangle, rhombus, parallelogram, trapezoid, irregular.
const REPRESENTATIVES = [
  createQuadrilateral(5, [5, 5], [0, 5]),
  createQuadrilateral(8, [8, 5], [0, 5]),
  createQuadrilateral(5, [8, 4], [3, 4]),
  createQuadrilateral(7, [10, 4], [3, 4]),
  createQuadrilateral(9, [6, 4], [1, 4]),
  createQuadrilateral(9, [7, 6], [1, 3]),
];

function measureRequestedSide(view) {
  return measureScaledLength(view, view.text.match(/side ([A-Z]{2})/)[1]);
}

export const solveQuadrilateral = createFormSolver({
  nameFromMarks: solvePicturedName,
  oppositeSide: measureRequestedSide,
  pictureFromClue: solveDescribedPicture,
  truePolygon: solveNamedPicture,
});

function solveHeight({ diagram, text }) {
  const [base] = text.match(/[A-Z]{2}/);
  return choice =>
    classifySegments(diagram, base, choice.text) === 'perpendicular';
}

function solveTrapezoidParts({ diagram, text }) {
  return choice => {
    const sides = choice.text.split(' and ');
    const areOpposite = new Set(sides.join('')).size === 4;
    const areParallel = classifySegments(diagram, ...sides) === 'parallel';
    return areOpposite && areParallel === text.includes('bases');
  };
}

export const solveParallelogramOrTrapezoid = createFormSolver({
  height: solveHeight,
  oppositeSide: measureRequestedSide,
  picture: solveNamedPicture,
  trapezoidParts: solveTrapezoidParts,
});

/** The representatives that fit a phrase such as "rhombus" or "parallelogram with an acute angle". */
function listMembers(phrase) {
  const [name] = listShapeNames(phrase);
  return REPRESENTATIVES.filter(
    outline =>
      isShape(outline, name) &&
      (phrase === name || hasProperties(outline, phrase)),
  );
}

function solveClassInclusion({ text }) {
  const [, subject, category] = text.match(/Is a (.+) always.* a (\w+)\?/);
  const results = listMembers(subject).map(member => isShape(member, category));
  if (!results.includes(true)) {
    return 'never';
  }
  return results.includes(false) ? 'only sometimes' : 'always';
}

function solveExtraProperty({ text }) {
  const [first, second] = listShapeNames(text).map(listMembers);
  return choice =>
    first.every(member => hasProperties(member, choice.text)) &&
    second.some(member => !hasProperties(member, choice.text));
}

function isTrueStatement({ text }) {
  const [subject, category] = listShapeNames(text);
  return listMembers(subject).every(member => isShape(member, category));
}

export const solveShapeHierarchy = createFormSolver({
  describedFrequency: solveClassInclusion,
  extraProperty: solveExtraProperty,
  frequency: solveClassInclusion,
  trueStatement: () => isTrueStatement,
});
