import { createFormSolver } from '../forms';
import { measureSignedArea, rotatePoint, subtractPoints } from '../geometry';
import { sumValues } from '../lists';
import {
  isSamePoint,
  measureExtent,
  measureHeading,
  readOutline,
  readOutlines,
  toOutline,
} from './outlines';
import { isShape, listShapeNames } from './shapeNames';
import { isSimilar } from './similarities';

/** One copy of `outline` per side, moved so that the side runs from the origin along the x-axis. */
function listAlignments(outline) {
  return outline.map((start, index) => {
    const vertices = [...outline.slice(index), ...outline.slice(0, index)];
    const heading = measureHeading(subtractPoints(vertices[1], start));
    return vertices.map(vertex =>
      rotatePoint(subtractPoints(vertex, start), -heading),
    );
  });
}

/** Every outline that two pieces make when joined along sides of equal length. */
function listUnions([first, second]) {
  return listAlignments(first).flatMap(upper =>
    listAlignments(second)
      .filter(lower => isSamePoint(upper[1], lower[1]))
      .map(lower => {
        const rotated = lower.map(vertex => subtractPoints(upper[1], vertex));
        return toOutline([...upper.slice(1), ...rotated.slice(1)]);
      }),
  );
}

/** A young learner compares triangles and rectangles by name, not by their proportions. */
function isSameKind(first, second) {
  const [firstName, secondName] = [first, second].map(outline =>
    ['triangle', 'square', 'rectangle'].find(name => isShape(outline, name)),
  );
  return firstName ? firstName === secondName : isSimilar(first, second);
}

function canCompose(piecesDiagram, wholeDiagram) {
  return listUnions(readOutlines(piecesDiagram)).some(union =>
    isSameKind(union, readOutline(wholeDiagram)),
  );
}

function solveMissingPiece({ diagram }) {
  const hole = diagram.polygons.find(polygon => polygon.isDashed);
  return choice =>
    isSameKind(readOutline(diagram, hole), readOutline(choice.diagram));
}

export const solveJoinShapes = createFormSolver({
  missingPiece: solveMissingPiece,
  pieces: view => choice => canCompose(choice.diagram, view.diagram),
  whole: view => choice => canCompose(view.diagram, choice.diagram),
});

function countMissingTiles({ diagram }) {
  const tiles = readOutlines(diagram);
  const [width, height] = measureExtent(tiles.flat());
  return (width * height) / measureSignedArea(tiles[0]) - tiles.length;
}

function countCoveringTriangles({ diagram }) {
  const outlines = readOutlines(diagram);
  const triangle = outlines.find(outline => isShape(outline, 'triangle'));
  const squares = outlines.filter(outline => isShape(outline, 'square'));
  return (
    sumValues(squares.map(measureSignedArea)) / measureSignedArea(triangle)
  );
}

function countNamedPieces({ diagram, text }) {
  const [name] = listShapeNames(text);
  return readOutlines(diagram).filter(piece => isShape(piece, name)).length;
}

export const solveComposeShapes = createFormSolver({
  missingTiles: countMissingTiles,
  pieceCount: countNamedPieces,
  triangleCount: countCoveringTriangles,
});
