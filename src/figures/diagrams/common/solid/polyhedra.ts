import { sumNumbers } from '../../../../math/integers';
import { constructRegularPolygon } from '../../../constructions';
import {
  addPoints,
  listRectCorners,
  movePoint,
  rotatePoint,
  type Point,
} from '../../../vectors';
import type {
  HorizontalPrism,
  Polyhedron,
  RegularSolid,
  Wireframe,
} from './solidDiagram';

const DEPTH_DIRECTION = 38;
const DEPTH_SCALE = 0.5;
const BASE_FORESHORTENING = 0.42;

function listEdges(face: readonly Point[]): [Point, Point][] {
  return face.map((vertex, index) => [vertex, face[(index + 1) % face.length]]);
}

function isCounterclockwise(face: readonly Point[]): boolean {
  return (
    sumNumbers(
      listEdges(face).map(([[x1, y1], [x2, y2]]) => x1 * y2 - x2 * y1),
    ) > 0
  );
}

function isSameEdge(
  first: readonly Point[],
  second: readonly Point[],
): boolean {
  return first.every(vertex => second.includes(vertex));
}

/** `faces` bound a convex solid, share vertex objects, and wind counterclockwise seen from outside. */
function createWireframe(
  faces: Point[][],
  dimensionLines: Wireframe['dimensionLines'],
): Wireframe {
  const visibleFaces = faces.filter(isCounterclockwise);
  const frontEdges = visibleFaces.flatMap(listEdges);
  const edges = faces
    .flatMap(listEdges)
    .filter(
      (edge, index, all) =>
        all.findIndex(other => isSameEdge(edge, other)) === index,
    );
  const isVisible = (edge: Point[]) =>
    frontEdges.some(other => isSameEdge(edge, other));
  return {
    visibleEdges: edges.filter(isVisible),
    hiddenEdges: edges.filter(edge => !isVisible(edge)),
    visibleFaces,
    dimensionLines,
  };
}

function listPrismFaces(near: Point[], far: Point[]): Point[][] {
  const farEdges = listEdges(far);
  return [
    near,
    [...far].reverse(),
    ...listEdges(near).map(([start, end], index) => [
      end,
      start,
      ...farEdges[index],
    ]),
  ];
}

function moveIntoDepth(face: readonly Point[], depth: number): Point[] {
  return face.map(vertex =>
    movePoint(vertex, DEPTH_DIRECTION, depth * DEPTH_SCALE),
  );
}

function projectCuboid(
  length: number,
  width: number,
  height: number,
): Wireframe {
  const front = listRectCorners(0, 0, length, height);
  const back = moveIntoDepth(front, width);
  return createWireframe(listPrismFaces(front, back), {
    edge: { ends: [front[0], front[1]] },
    length: { ends: [front[0], front[1]] },
    width: { ends: [front[1], back[1]] },
    height: { ends: [front[0], front[3]] },
  });
}

function projectHorizontalPrism({
  base,
  topBase,
  topOffset,
  height,
  length,
}: HorizontalPrism): Wireframe {
  const topLeft: Point = [topOffset, height];
  const top: Point[] =
    topBase === 0 ? [topLeft] : [[topOffset + topBase, height], topLeft];
  const front: Point[] = [[0, 0], [base, 0], ...top];
  const back = moveIntoDepth(front, length);
  return createWireframe(listPrismFaces(front, back), {
    base: { ends: [front[0], front[1]] },
    topBase: { ends: [back[2], back[back.length - 1]] },
    length: { ends: [front[1], back[1]] },
    height: { ends: [[topOffset, 0], topLeft], isAuxiliary: true },
    slantHeight: { ends: [back[1], back[2]] },
  });
}

function projectRegularSolid({
  shape,
  sideCount,
  edge,
  height,
}: RegularSolid): Wireframe {
  const radius = edge / (2 * Math.sin(Math.PI / sideCount));
  // A quarter of the central angle keeps back edges from lying behind front edges.
  const bottom = constructRegularPolygon(sideCount, radius)
    .map(vertex => rotatePoint(vertex, sideCount === 3 ? -42 : -90 / sideCount))
    .map<Point>(([x, y]) => [x, y * BASE_FORESHORTENING]);
  const baseEdge = { ends: [bottom[0], bottom[1]] } as const;
  if (shape === 'prism') {
    const top = bottom.map(vertex => addPoints(vertex, [0, height]));
    const rightmost = bottom.reduce((best, vertex) =>
      vertex[0] > best[0] ? vertex : best,
    );
    return createWireframe(listPrismFaces(top, bottom), {
      edge: baseEdge,
      height: { ends: [rightmost, addPoints(rightmost, [0, height])] },
    });
  }
  const apex: Point = [0, height];
  return createWireframe(
    [[...bottom].reverse(), ...listEdges(bottom).map(side => [...side, apex])],
    {
      edge: baseEdge,
      height: {
        ends: [[0, 0], apex],
        isAuxiliary: true,
        barOffset: [-radius - edge / 8, 0],
      },
    },
  );
}

export function projectPolyhedron(solid: Polyhedron): Wireframe {
  switch (solid.shape) {
    case 'cuboid':
      return projectCuboid(solid.length, solid.width, solid.height);
    case 'cube':
      return projectCuboid(solid.edge, solid.edge, solid.edge);
    case 'horizontalPrism':
      return projectHorizontalPrism(solid);
    default:
      return projectRegularSolid(solid);
  }
}
