import type { PlanePath } from '../../../../figures/diagrams/common/coordPlane/coordPlaneDiagram';
import {
  addPoints,
  createBoxesAnswer,
  createPlane,
  createRange,
  math,
  Random,
  text,
  toCoordinates,
  toQuantity,
  type CoordPlaneDiagram,
  type Diagram,
  type Expression,
  type Point,
  type Sentence,
  type Step,
  type Unit,
} from '../../../authoring';

export interface GridParams {
  /** The largest absolute value of a coordinate. */
  limit: number;
}

export const PLANE_LIMIT = 5;

const GRID_UNIT = {
  one: 'unit',
  other: 'units',
  measureWord: '个',
  zh: '单位长度',
};

/** The elementary word for one step on a grid. */
export const GRID_CELL = { one: 'unit', other: 'units', zh: '格' };

const AXIS_DIRECTIONS = [
  { positive: { en: 'right', zh: '右' }, negative: { en: 'left', zh: '左' } },
  { positive: { en: 'up', zh: '上' }, negative: { en: 'down', zh: '下' } },
];

/** Off both axes and both diagonals, so that swapping or negating coordinates gives another point. */
export function pickGeneralPoint(random: Random, limit: number): Point {
  const [x, y] = random.pickMany(createRange(1, limit), 2);
  return [x * random.pickSign(), y * random.pickSign()];
}

export function isOnPlane(point: Point): boolean {
  return point.every(coordinate => Math.abs(coordinate) <= PLANE_LIMIT);
}

export function scalePoint([x, y]: Point, factor: number): Point {
  // Adding 0 turns −0 into 0.
  return [x * factor + 0, y * factor + 0];
}

export function subtractPoints(end: Point, start: Point): Point {
  return addPoints(end, scalePoint(start, -1));
}

/** "A(2, −3)". */
export function toNamedPoint(name: string, point: Point): Expression {
  return math`${name}(${point[0]}, ${point[1]})`;
}

/** The four-quadrant plane with lettered points. An image, whose name has a prime, is mint. */
export function createMarkedPlane(
  points: Record<string, Point>,
  paths?: PlanePath[],
): CoordPlaneDiagram {
  return {
    ...createPlane(-PLANE_LIMIT, PLANE_LIMIT),
    points: Object.entries(points).map(([name, at]) => ({
      at,
      label: math`${name}`,
      color: name.includes('′') ? 'mint' : 'coral',
    })),
    paths,
  };
}

export function createPairAnswer(point: Point) {
  return createBoxesAnswer(point, { layout: math`(□, □)` });
}

/** "3 units left" for a `distance` of −3 along axis 0. Axis 1 is vertical. */
export function describeMove(
  axisIndex: number,
  distance: number,
  unit: Unit = GRID_UNIT,
): Sentence {
  const direction =
    AXIS_DIRECTIONS[axisIndex][distance < 0 ? 'negative' : 'positive'];
  const units = toQuantity(Math.abs(distance), unit);
  return {
    en: text`${units} ${direction.en}`,
    zh: text`向${direction.zh}平移${units}`,
  };
}

export function describeShift([dx, dy]: Point): Sentence {
  const [horizontal, vertical] = [describeMove(0, dx), describeMove(1, dy)];
  return {
    en: text`${horizontal.en} and ${vertical.en}`,
    zh: text`先${horizontal.zh}，再${vertical.zh}`,
  };
}

export function explainImage(image: Point, diagram?: Diagram): Step {
  return {
    en: text`So the image is at ${toCoordinates(image)}.`,
    zh: text`所以对应点的坐标是${toCoordinates(image)}。`,
    diagram,
  };
}
