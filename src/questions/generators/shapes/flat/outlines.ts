import {
  constructRegularPolygon,
  createRange,
  listArcPoints,
  movePoint,
  Random,
  type Point,
} from '../../../authoring';

/** Vertices as x, y, x, y, … with y pointing up. A line of symmetry, if any, is vertical. */
const POLYGON_COORDINATES = {
  isoscelesTriangle: [-2, 0, 2, 0, 0, 6],
  rightTriangle: [0, 0, 7, 0, 0, 4],
  scaleneTriangle: [0, 0, 7, 0, -2, 3.5],
  rectangle: [0, 0, 8, 0, 8, 4, 0, 4],
  rhombus: [0, -3, 5, 0, 0, 3, -5, 0],
  parallelogram: [0, 0, 7, 0, 9.5, 3.5, 2.5, 3.5],
  trapezoid: [-4, 0, 4, 0, 2, 4, -2, 4],
  rightTrapezoid: [0, 0, 8, 0, 4.5, 4, 0, 4],
  kite: [0, -6, 3, 0, 0, 2, -3, 0],
  quadrilateral: [0, 0, 8, 0, 6, 5.5, 1.2, 2.6],
  house: [-2, 0, 2, 0, 2, 3, 0, 5.8, -2, 3],
  arrow: [-1, 0, 1, 0, 1, 4, 3, 4, 0, 7, -3, 4, -1, 4],
  cross: [
    1, 0, 2, 0, 2, 1, 3, 1, 3, 2, 2, 2, 2, 3, 1, 3, 1, 2, 0, 2, 0, 1, 1, 1,
  ],
  zigzag: [0, 0, 2, 0, 2, 1, 3, 1, 3, 2, 1, 2, 1, 1, 0, 1],
  boot: [0, 0, 2, 0, 2, 1, 1, 1, 1, 3, 0, 3],
  flag: [0, 0, 0.4, 0, 0.4, 1.5, 2.2, 1.5, 0.4, 3, 0, 3],
};

const REGULAR_SIDE_COUNTS = {
  triangle: 3,
  square: 4,
  pentagon: 5,
  hexagon: 6,
  octagon: 8,
};

export function constructCircle(center: Point, radius: number): Point[] {
  return listArcPoints(center, radius).slice(1);
}

/** `angleOffset` turns the inner vertices away from the middle of the tips, in degrees. */
function constructStar(tipCount: number, angleOffset: number): Point[] {
  return createRange(0, tipCount - 1).flatMap(index => {
    const direction = 90 + (360 * index) / tipCount;
    return [
      movePoint([0, 0], direction, 1),
      movePoint([0, 0], direction + 180 / tipCount + angleOffset, 0.42),
    ];
  });
}

function constructHeart(): Point[] {
  const rightHalf = listArcPoints([1, 0], 1, -45, 180);
  const leftHalf = listArcPoints([-1, 0], 1, 0, 225).slice(1);
  return [[0, -1 - Math.SQRT2], ...rightHalf, ...leftHalf];
}

const CONSTRUCTORS = {
  circle: () => constructCircle([0, 0], 1),
  oval: () => constructCircle([0, 0], 1).map<Point>(([x, y]) => [1.7 * x, y]),
  semicircle: () => listArcPoints([0, 0], 1, 0, 180),
  moon: () => [
    ...listArcPoints([0, 0], 1, 60, 300),
    ...listArcPoints([1, 0], 1, 240, 120).slice(1, -1),
  ],
  heart: constructHeart,
  star: () => constructStar(5, 0),
  pinwheel: () => constructStar(4, 45),
  propeller: () => constructStar(3, 45),
};

export type FlatKind =
  | keyof typeof POLYGON_COORDINATES
  | keyof typeof REGULAR_SIDE_COUNTS
  | keyof typeof CONSTRUCTORS;

function isKeyOf<Table extends object>(
  table: Table,
  key: PropertyKey,
): key is keyof Table {
  return key in table;
}

/** Reads x, y, x, y, … as points. */
export function toPoints(coordinates: readonly number[]): Point[] {
  return createRange(0, coordinates.length - 1, 2).map(index => [
    coordinates[index],
    coordinates[index + 1],
  ]);
}

export function constructOutline(kind: FlatKind): Point[] {
  if (isKeyOf(POLYGON_COORDINATES, kind)) {
    return toPoints(POLYGON_COORDINATES[kind]);
  }
  return isKeyOf(REGULAR_SIDE_COUNTS, kind)
    ? constructRegularPolygon(REGULAR_SIDE_COUNTS[kind])
    : CONSTRUCTORS[kind]();
}

/** A convex polygon of unequal sides whose corners are all easy to see. */
export function pickIrregularOutline(
  random: Random,
  sideCount: number,
): Point[] {
  const maxJitter = Math.floor(60 / sideCount);
  const startDirection = random.pickInteger(0, 345, 15);
  const stretch = sideCount > 6 ? 1.1 : 1.25;
  return createRange(1, sideCount).map(index => {
    const direction =
      startDirection +
      (360 * index) / sideCount +
      random.pickInteger(-maxJitter, maxJitter);
    const [x, y] = movePoint([0, 0], direction, 1);
    return [stretch * x, y];
  });
}

/** A regular polygon of side 1 with its first vertex at the origin and its first side along `direction`. */
export function constructUnitPolygon(
  sideCount: number,
  direction: number,
): Point[] {
  const outline: Point[] = [[0, 0]];
  for (const index of createRange(0, sideCount - 2)) {
    outline.push(
      movePoint(outline[index], direction + (360 * index) / sideCount, 1),
    );
  }
  return outline;
}
