import {
  createPointAnswer,
  math,
  text,
  toCoordinates,
  type CoordPlaneDiagram,
  type Point,
  type Problem,
  type Sentence,
  type Step,
} from '../../../authoring';
import {
  createPairAnswer,
  describeMove,
  describeShift,
  GRID_CELL,
} from './gridPoints';

const ORDER_HINT = {
  en: 'The first number goes across. The second goes up or down.',
  zh: '第一个数看横向，第二个数看纵向。',
};

/** By axis. */
const NO_MOVES = [
  { en: 'neither left nor right', zh: '不用左右移动' },
  { en: 'neither up nor down', zh: '不用上下移动' },
];

function createRoutePlane(
  point: Point,
  plane: CoordPlaneDiagram,
): CoordPlaneDiagram {
  const [x, y] = point;
  const corner: Point[] = x === 0 || y === 0 ? [] : [[x, 0]];
  return {
    ...plane,
    paths: [{ vertices: [[0, 0], ...corner, point], hasArrow: true }],
    points: [{ at: point, label: toCoordinates(point), color: 'mint' }],
  };
}

function describeAxisMoves(point: Point): Sentence[] {
  return point.map((distance, axisIndex) =>
    distance === 0
      ? NO_MOVES[axisIndex]
      : describeMove(axisIndex, distance, GRID_CELL),
  );
}

function explainPlotting(point: Point, plane: CoordPlaneDiagram): Step[] {
  const [x, y] = point;
  const [across, upward] = describeAxisMoves(point);
  return [
    {
      en: text`Start at the origin. The first number, ${x}, means ${across.en}.`,
      zh: text`从原点出发，第一个数${x}表示${across.zh}。`,
    },
    {
      en: text`The second number, ${y}, means ${upward.en}. That is the point ${toCoordinates(point)}.`,
      zh: text`第二个数${y}表示${upward.zh}。这个点就是${toCoordinates(point)}。`,
      diagram: createRoutePlane(point, plane),
    },
  ];
}

function explainReading(point: Point, plane: CoordPlaneDiagram): Step[] {
  const [x, y] = point;
  const [across, upward] = describeAxisMoves(point);
  return [
    {
      en: text`From the origin, ${math`A`} is ${across.en}, so the first number is ${x}.`,
      zh: text`从原点到点${math`A`}，${across.zh}，所以第一个数是${x}。`,
    },
    {
      en: text`It is ${upward.en}, so the second number is ${y}. The point is ${toCoordinates(point)}.`,
      zh: text`${upward.zh}，所以第二个数是${y}。点${math`A`}就是${toCoordinates(point)}。`,
      diagram: createRoutePlane(point, plane),
    },
  ];
}

function createPositionGuidance([x, y]: Point) {
  return {
    hint: ORDER_HINT,
    slips: {
      swappedCoordinates: [y, x],
      ignoredCoordinateSign: [Math.abs(x), Math.abs(y)],
    },
  };
}

export function askPlot(point: Point, plane: CoordPlaneDiagram): Problem {
  return {
    form: 'plot',
    prompt: {
      en: text`Tap the point ${toCoordinates(point)}.`,
      zh: text`在图中描出点${toCoordinates(point)}。`,
    },
    diagram: plane,
    answer: createPointAnswer(point),
    steps: explainPlotting(point, plane),
    ...createPositionGuidance(point),
  };
}

function describeRoute([x, y]: Point) {
  if (x === 0) {
    return describeMove(1, y);
  }
  return y === 0 ? describeMove(0, x) : describeShift([x, y]);
}

export function askRead(point: Point, plane: CoordPlaneDiagram): Problem {
  const route = describeRoute(point);
  return {
    form: 'read',
    prompt: {
      en: text`What are the coordinates of ${math`A`}?`,
      zh:
        plane.xAxis.minimum < 0
          ? text`写出点${math`A`}的坐标。`
          : text`用数对表示点${math`A`}的位置。`,
    },
    diagram: {
      ...plane,
      points: [{ at: point, label: math`A` }],
      description: {
        en: text`Point ${math`A`} is ${route.en} from the origin.`,
        zh: text`从原点${route.zh}，就到点${math`A`}。`,
      },
    },
    answer: createPairAnswer(point),
    steps: explainReading(point, plane),
    ...createPositionGuidance(point),
  };
}
