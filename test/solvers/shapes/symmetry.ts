import { createFormSolver } from '../forms';
import {
  measureDistance,
  measureDistanceToLine,
  subtractPoints,
} from '../geometry';
import { findUnique } from '../search';
import { findGridPoint, listPromptPoints } from './coordinates';
import {
  isNear,
  isParallel,
  isSamePoint,
  readOutline,
  readOutlines,
  readPoints,
} from './outlines';
import { listSimilarities } from './similarities';

function listReflections(outline) {
  return listSimilarities(outline, outline).filter(
    mapping => mapping.isReflection,
  );
}

function countAxes({ diagram }) {
  return listReflections(readOutline(diagram)).length;
}

/** Every point of an axis is equidistant from each vertex and its image. */
function isDashedLineAnAxis({ diagram }) {
  const outline = readOutline(diagram);
  const ends = readPoints(diagram, diagram.segments[0].ends);
  return listReflections(outline).some(({ images }) =>
    ends.every(end =>
      outline.every((vertex, index) =>
        isNear(
          measureDistance(end, vertex),
          measureDistance(end, images[index]),
        ),
      ),
    ),
  );
}

/** Measures AA′ at the scale that the stated distance from A to the axis gives. */
function solveMirrorDistance({ diagram, numbers: [statedDistance] }) {
  const [source, image] = readPoints(diagram, 'AA′');
  const axis = readPoints(
    diagram,
    diagram.segments.find(({ isDashed }) => isDashed).ends,
  );
  const scale = statedDistance / measureDistanceToLine(source, axis);
  return measureDistance(source, image) * scale;
}

export const solveLineSymmetry = createFormSolver({
  axis: () => isDashedLineAnAxis,
  axisCount: countAxes,
  mirrorDistance: solveMirrorDistance,
  symmetricShape: () => choice => countAxes(choice) > 0,
});

/** A rotation group contains the half turn exactly when its order is even. */
function hasPointSymmetry({ diagram }) {
  const outline = readOutline(diagram);
  const rotations = listSimilarities(outline, outline).filter(
    mapping => !mapping.isReflection,
  );
  return rotations.length % 2 === 0;
}

function isMidpoint(middle, start, end) {
  return isSamePoint(
    subtractPoints(middle, start),
    subtractPoints(end, middle),
  );
}

export const solvePointSymmetry = createFormSolver({
  asymmetricFigure: () => choice => !hasPointSymmetry(choice),
  bothSymmetries: () => choice =>
    hasPointSymmetry(choice) && countAxes(choice) > 0,
  symmetricFigure: () => hasPointSymmetry,
  center: ({ text }) => {
    const [start, end] = listPromptPoints(text);
    return findGridPoint(middle => isMidpoint(middle, start, end));
  },
  oppositePoint: ({ numbers }) =>
    findGridPoint(end => isMidpoint([0, 0], numbers, end)),
});

/** Throws when `source` has a symmetry, because two motions then give the same picture. */
function findMotion(source, target) {
  const { images, isReflection } = findUnique(
    listSimilarities(source, target),
    Boolean,
  );
  const offsets = source.map((vertex, index) =>
    subtractPoints(images[index], vertex),
  );
  if (isReflection) {
    return { name: 'flip', offsets };
  }
  const isTranslation = offsets.every(offset =>
    isSamePoint(offset, offsets[0]),
  );
  return { name: isTranslation ? 'slide' : 'turn', offsets };
}

function solvePicturedMotion({ diagram }) {
  const { name, offsets } = findMotion(...readOutlines(diagram));
  const areParallel = offsets.every(offset => isParallel(offset, offsets[0]));
  return name === 'flip' && !areParallel ? 'glide reflection' : name;
}

const MOTION_PATTERNS = {
  slide: /along|straight|goes up|raised/,
  flip: /reflected|mirror|folded/,
  turn: /fan|propeller|wheel|minute hand/,
};

export const solveRigidMotion = createFormSolver({
  everydayMotion: view => choice =>
    MOTION_PATTERNS[choice.text].test(view.text),
  image: view => choice =>
    view.text.includes(
      findMotion(readOutline(view.diagram), readOutline(choice.diagram)).name,
    ),
  picturedMotion: solvePicturedMotion,
});
