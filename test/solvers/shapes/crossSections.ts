import { findScale } from '../figureScale';
import { createFormSolver } from '../forms';
import { measureArea, measureDistance, measureLength } from '../geometry';
import { listCartesianProduct } from '../lists';
import { findByPattern } from '../search';
import { isNear, measureExtent, readOutline } from './outlines';
import { isShape, SIDE_COUNTS } from './shapeNames';
import { projectSolid } from './silhouettes';

const FACE_COUNTS = {
  cube: 6,
  'rectangular prism': 6,
  'square pyramid': 5,
  'triangular prism': 5,
};

// Planes through a unit cube, as functions that are 0 on the plane.
const CUBE_PLANES = [
  [/diagonal of its top/, ([x, y]) => x - y],
  [/one corner/, ([x, y, z]) => x + y + z - 0.5],
  [/every face/, ([x, y, z]) => x + y + z - 1.5],
];

const CUBE_VERTICES = listCartesianProduct(Array(3).fill([0, 1]));

/** Every plane in CUBE_PLANES meets the cube's edges only at their ends or midpoints. */
function listSectionVertices(evaluatePlane) {
  const [below, on, above] = [-1, 0, 1].map(sign =>
    CUBE_VERTICES.filter(vertex => Math.sign(evaluatePlane(vertex)) === sign),
  );
  const midpoints = below.flatMap(start =>
    above
      .filter(end => measureDistance(start, end) === 1)
      .map(end => start.map((value, axis) => (value + end[axis]) / 2)),
  );
  return [...on, ...midpoints];
}

function isSectionShape([first, ...others], name) {
  const [shortSide, longSide] = others
    .map(vertex => measureDistance(first, vertex))
    .sort((left, right) => left - right);
  return (
    SIDE_COUNTS[name] === others.length + 1 &&
    (name !== 'square' || isNear(shortSide, longSide))
  );
}

function solveSection({ diagram: { solid }, text }) {
  if (text.includes('on a slant')) {
    return choice => /oval|ellipse/.test(choice.text);
  }
  if (/parallel to its base|center of its base/.test(text)) {
    const viewpoint = text.includes('parallel') ? 'top' : 'front';
    const { name } = projectSolid(solid, viewpoint);
    return choice =>
      choice.text === name ||
      (name === 'square' && choice.text === 'rectangle');
  }
  const evaluatePlane = findByPattern(CUBE_PLANES, text);
  return choice =>
    isSectionShape(listSectionVertices(evaluatePlane), choice.text);
}

/** A section of a polyhedron is a polygon with at most one side on each face. */
function solveImpossibleSection({ text }) {
  const faceCount = FACE_COUNTS[text.match(/section of a (.+)\?/)[1]];
  return choice =>
    choice.text === 'circle' || SIDE_COUNTS[choice.text] > faceCount;
}

/** The solid that a profile sweeps out around a vertical axis along its side. */
function identifyRevolvedSolid(diagram) {
  const profile = readOutline(diagram);
  if (isShape(profile, 'triangle')) {
    return 'cone';
  }
  if (isShape(profile, 'rectangle')) {
    return 'cylinder';
  }
  const [radius, height] = measureExtent(profile);
  return isNear(height, 2 * radius) ? 'sphere' : 'hemisphere';
}

function solveRevolvedDiameter(view) {
  const { points, polygons } = view.diagram;
  const axisLength = measureLength(points, view.text.match(/side (\w\w)/)[1]);
  const radius = measureArea(points, polygons[0].vertices) / axisLength;
  return 2 * radius * findScale(view);
}

export const solveCrossSection = createFormSolver({
  impossibleSection: solveImpossibleSection,
  profile: view => choice =>
    identifyRevolvedSolid(choice.diagram) === view.diagram.shape,
  section: solveSection,
  spunDiameter: solveRevolvedDiameter,
  spunSolid: view => choice =>
    identifyRevolvedSolid(view.diagram) === choice.diagram.shape,
});
