import { createFormSolver } from '../forms';
import { measureDistance, rotatePoint, subtractPoints } from '../geometry';
import { findUnique } from '../search';
import {
  findGridPoint,
  findTranslatedPoint,
  listPromptPoints,
  parseOffset,
  solveStatedMove,
} from './coordinates';
import { isNear, isSamePoint } from './outlines';

const ORIGIN = [0, 0];

function solveTranslationSource({ text }) {
  const [image] = listPromptPoints(text);
  const offset = parseOffset(text);
  return findGridPoint(source =>
    isSamePoint(subtractPoints(image, source), offset),
  );
}

function solveSecondTranslation({ text }) {
  const [source, image, second] = listPromptPoints(text);
  return findTranslatedPoint(image, subtractPoints(second, source));
}

export const solveTranslation = createFormSolver({
  image: solveStatedMove,
  preimage: solveTranslationSource,
  secondImage: solveSecondTranslation,
});

/** Two points of the mirror line that `text` names. */
function parseMirrorLine(text) {
  const stated = text.replaceAll('−', '-').match(/line [xy] = (-?\d+)/);
  const intercept = Number(stated?.[1] ?? 0);
  const isVertical = /y-axis|line x/.test(text);
  return [-10, 10].map(position =>
    isVertical ? [intercept, position] : [position, intercept],
  );
}

function areMirrorImages(first, second, mirrorLine) {
  return (
    !isSamePoint(first, second) &&
    mirrorLine.every(point =>
      isNear(measureDistance(point, first), measureDistance(point, second)),
    )
  );
}

function solveMirrorImage({ text }) {
  const [source] = listPromptPoints(text);
  const mirrorLine = parseMirrorLine(text);
  return findGridPoint(image => areMirrorImages(source, image, mirrorLine));
}

function solveUnknownSum({ text }) {
  const points = listPromptPoints(text);
  const mirrorLine = parseMirrorLine(text);
  const unknowns = findGridPoint(([a, b]) => {
    const [first, second] = points.map(point =>
      point.map(coordinate => ({ a, b })[coordinate] ?? coordinate),
    );
    return areMirrorImages(first, second, mirrorLine);
  });
  return unknowns[0] + unknowns[1];
}

export const solveReflection = createFormSolver({
  axisCoordinates: solveMirrorImage,
  axisImage: solveMirrorImage,
  lineImage: solveMirrorImage,
  unknownSum: solveUnknownSum,
});

export function solveRotation({ text }) {
  const [source, center = ORIGIN] = listPromptPoints(text);
  const degrees = Number(text.match(/(\d+)°/)[1]);
  const sign = /\bclockwise/.test(text) ? -1 : 1;
  return findTranslatedPoint(
    center,
    rotatePoint(subtractPoints(source, center), sign * degrees),
  );
}

/** The image is the only point at both of these distances from `center` and `source`. */
function findDilatedPoint(source, center, factor) {
  const radius = measureDistance(center, source);
  return findGridPoint(
    image =>
      isNear(measureDistance(center, image), Math.abs(factor) * radius) &&
      isNear(measureDistance(source, image), Math.abs(factor - 1) * radius),
  );
}

function solveDilatedImage({ numbers, text }) {
  const [source, center = ORIGIN] = listPromptPoints(text);
  return findDilatedPoint(source, center, numbers.at(-1));
}

function solveScaleFactor({ text }) {
  const [source, image] = listPromptPoints(text);
  const ratio = Math.hypot(...image) / Math.hypot(...source);
  return findUnique([ratio, -ratio], factor =>
    isSamePoint(findDilatedPoint(source, ORIGIN, factor), image),
  );
}

export const solveDilation = createFormSolver({
  centerImage: solveDilatedImage,
  factor: solveScaleFactor,
  originImage: solveDilatedImage,
  secondImage: view =>
    findDilatedPoint(
      listPromptPoints(view.text)[2],
      ORIGIN,
      solveScaleFactor(view),
    ),
});
