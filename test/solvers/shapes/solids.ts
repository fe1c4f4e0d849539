import { createFormSolver } from '../forms';
import { findUnique } from '../search';
import { parseViewpoint, solveStackView } from './cubeStacks';
import { readOutline, readOutlines } from './outlines';
import { isShape } from './shapeNames';
import { isSilhouette } from './silhouettes';

const SOLID_PATTERNS = {
  cone: /cone|party hat|sharp pencil|pointy top/,
  cube: /cube|game die|alphabet block|all squares/,
  cuboid: /rectangular prism|brick|box|long and has only flat faces/,
  cylinder: /cylinder|can of soup|glue stick|drum|two flat ends/,
  sphere: /sphere|bubble|orange|marble|round all over/,
};

// Keyed by the shapes of the front view and the top view.
const SOLIDS_BY_VIEWS = {
  'circle,circle': 'sphere',
  'rectangle,circle': 'cylinder',
  'rectangle,rectangle': 'rectangular prism',
  'rectangle,triangle': 'triangular prism',
  'triangle,circle': 'cone',
  'triangle,rectangle': 'square pyramid',
};

export function solveSolidShape({ text }) {
  return choice => SOLID_PATTERNS[choice.diagram.shape].test(text);
}

function solveBaseFace({ diagram: solid }) {
  return choice => {
    const outline = readOutline(choice.diagram);
    return solid.shape === 'prism'
      ? outline.length === solid.sideCount
      : isSilhouette(outline, solid, 'top');
  };
}

export const solveFlatOrSolid = createFormSolver({
  baseFace: solveBaseFace,
  flat: () => choice => choice.diagram.type === 'shape',
  solid: () => choice => choice.diagram.type === 'solid',
});

function solveViewOfSolid({ diagram, text }) {
  return choice =>
    isSilhouette(readOutline(choice.diagram), diagram, parseViewpoint(text));
}

function solveSolidFromView({ diagram, text }) {
  return choice =>
    isSilhouette(readOutline(diagram), choice.diagram, parseViewpoint(text));
}

function solveViewpoint({ diagram, text }) {
  const visibleFace = findUnique(['front', 'right', 'top'], face =>
    text.includes(`the ${diagram[face].one}.`),
  );
  return choice => parseViewpoint(choice.text) === visibleFace;
}

export const solveObjectView = createFormSolver({
  faceSeen: ({ diagram, text }) => diagram[parseViewpoint(text)].one,
  solidFromView: solveSolidFromView,
  viewOfSolid: solveViewOfSolid,
  viewpoint: solveViewpoint,
});

/** A cube is also a rectangular prism, so offering both counts as a second answer. */
function solveSolidFromThreeViews({ diagram }) {
  const [front, left, top] = readOutlines(diagram);
  const names = [front, top].map(outline =>
    findUnique(['circle', 'rectangle', 'triangle'], name =>
      isShape(outline, name),
    ),
  );
  const isCube = [front, left, top].every(outline =>
    isShape(outline, 'square'),
  );
  return choice =>
    choice.text === SOLIDS_BY_VIEWS[names.join()] ||
    (isCube && choice.text === 'cube');
}

export const solveThreeViews = createFormSolver({
  parallelProjection: () => choice => choice.text.includes('sun'),
  solid: solveSolidFromThreeViews,
  viewFromPlan: solveStackView,
  viewOfSolid: solveViewOfSolid,
  viewOfStack: solveStackView,
});
