import { createRange } from '../../../math/integers';
import {
  joinAsList,
  joinLines,
  text,
  type Sentence,
} from '../../../wording/text';
import { drawLine } from '../../draw';
import {
  createScene,
  type Fill,
  type Scene,
  type SceneElement,
} from '../../scene';
import {
  addPoints,
  findCentroid,
  listRectCorners,
  type Point,
} from '../../vectors';

/** Unit cubes stacked on a table, seen from the front, above and to the right. */
interface CubeStackDiagram {
  type: 'cubeStack';
  /** The cube count of each column: rows from back to front, each from left to right. */
  heights: number[][];
  isSmall?: boolean;
}

// A cube is projected onto an integer lattice: its front is 3 × 3 and its depth is the vector (1, 1).
// A nearer cube then hides whole lattice triangles and whole lattice steps of an edge, never a part of one.
const EDGE_LENGTH = 3;
const EDGES: readonly { start: Point; step: Point; stepCount: number }[] = [
  { start: [0, 0], step: [1, 0], stepCount: EDGE_LENGTH },
  { start: [0, 3], step: [1, 0], stepCount: EDGE_LENGTH },
  { start: [1, 4], step: [1, 0], stepCount: EDGE_LENGTH },
  { start: [0, 0], step: [0, 1], stepCount: EDGE_LENGTH },
  { start: [3, 0], step: [0, 1], stepCount: EDGE_LENGTH },
  { start: [4, 1], step: [0, 1], stepCount: EDGE_LENGTH },
  { start: [0, 3], step: [1, 1], stepCount: 1 },
  { start: [3, 3], step: [1, 1], stepCount: 1 },
  { start: [3, 0], step: [1, 1], stepCount: 1 },
];
const FACE_FILLS = [
  { face: 'front', color: 'sky', style: 'tint' },
  { face: 'top', color: 'yellow', style: 'tint' },
  { face: 'right', color: 'lilac', style: 'tint' },
] as const;

/** The lower left corner of each cube's front face, in an order where later cubes hide earlier ones. */
function listCubeOrigins(heights: number[][]): Point[] {
  return heights.flatMap((row, rowIndex) =>
    row.flatMap((height, columnIndex) =>
      createRange(0, height - 1).map<Point>(layer => [
        EDGE_LENGTH * columnIndex - rowIndex,
        EDGE_LENGTH * layer - rowIndex,
      ]),
    ),
  );
}

/** The face of the cube at `origin` that covers `point`, boundary included. */
function findFaceAt(origin: Point, point: Point) {
  const [x, y] = [point[0] - origin[0], point[1] - origin[1]];
  if (
    Math.min(x, y) < 0 ||
    Math.max(x, y) > EDGE_LENGTH + 1 ||
    Math.abs(x - y) > EDGE_LENGTH
  ) {
    return undefined;
  }
  if (Math.max(x, y) <= EDGE_LENGTH) {
    return 'front';
  }
  return y > x ? 'top' : 'right';
}

function listLatticeTriangles([left, bottom]: Point): Point[][] {
  const offsets = createRange(0, EDGE_LENGTH);
  return offsets.flatMap(x =>
    offsets.flatMap(y => {
      const [first, second, third, fourth] = listRectCorners(
        left + x,
        bottom + y,
        1,
        1,
      );
      return [
        [first, second, third],
        [first, third, fourth],
      ];
    }),
  );
}

function drawCube(
  origin: Point,
  nearerOrigins: Point[],
  scale: number,
): SceneElement[] {
  const projectPoint = ([x, y]: Point): Point => [x * scale, -y * scale];
  const isVisible = (piece: Point[]) =>
    nearerOrigins.every(nearer => !findFaceAt(nearer, findCentroid(piece)));
  const triangles = listLatticeTriangles(origin).filter(isVisible);
  const fills = FACE_FILLS.map<Fill>(({ face, ...style }) => ({
    kind: 'fill',
    rings: triangles
      .filter(triangle => findFaceAt(origin, findCentroid(triangle)) === face)
      .map(triangle => triangle.map(projectPoint)),
    ...style,
  }));
  const strokes = EDGES.flatMap(({ start, step, stepCount }) => {
    const getPoint = (index: number) =>
      addPoints(addPoints(origin, start), [step[0] * index, step[1] * index]);
    const points = createRange(1, stepCount)
      .map(index => [getPoint(index - 1), getPoint(index)])
      .filter(isVisible)
      .flat();
    return points.length > 0
      ? [
          drawLine([points[0], points[points.length - 1]].map(projectPoint), {
            weight: 'thin',
          }),
        ]
      : [];
  });
  return [...fills.filter(({ rings }) => rings.length > 0), ...strokes];
}

export function drawCubeStack({ heights, isSmall }: CubeStackDiagram): Scene {
  const origins = listCubeOrigins(heights);
  return createScene(
    origins.flatMap((origin, index) =>
      drawCube(origin, origins.slice(index + 1), isSmall ? 9 : 10.5),
    ),
  );
}

export function describeCubeStack({ heights }: CubeStackDiagram): Sentence {
  const rows = heights.map(joinAsList);
  return {
    en: text`cubes in rows from back to front, with these heights from left to right: ${joinLines(
      rows.map(row => row.en),
      '; ',
    )}`,
    zh: text`从后排到前排，每排从左到右各摞的小正方体个数是：${joinLines(
      rows.map(row => row.zh),
      '；',
    )}`,
  };
}
