import {
  createChoiceAnswer,
  createPointAnswer,
  math,
  pickForLevel,
  Random,
  text,
  toQuantity,
  wrapNumber,
  type GeneratorContext,
  type Point,
  type Problem,
} from '../../../authoring';
import {
  createMarkedPlane,
  GRID_CELL,
  pickGeneralPoint,
  toNamedPoint,
  type GridParams,
} from './gridPoints';
import { askPlot, askRead } from './plotPoints';

const QUADRANTS = [
  {
    signs: [1, 1],
    name: { en: 'first quadrant', zh: '第一象限' },
    corner: { en: 'upper right', zh: '右上方' },
  },
  {
    signs: [-1, 1],
    name: { en: 'second quadrant', zh: '第二象限' },
    corner: { en: 'upper left', zh: '左上方' },
  },
  {
    signs: [-1, -1],
    name: { en: 'third quadrant', zh: '第三象限' },
    corner: { en: 'lower left', zh: '左下方' },
  },
  {
    signs: [1, -1],
    name: { en: 'fourth quadrant', zh: '第四象限' },
    corner: { en: 'lower right', zh: '右下方' },
  },
];

function findQuadrantIndex(point: Point): number {
  return QUADRANTS.findIndex(({ signs }) =>
    signs.every((sign, axisIndex) => sign === Math.sign(point[axisIndex])),
  );
}

function askPosition(random: Random, { limit }: GridParams): Problem {
  return random.pickOne([askPlot, askRead])(
    pickGeneralPoint(random, limit),
    createMarkedPlane({}),
  );
}

function askAxisPosition(random: Random, { limit }: GridParams): Problem {
  const coordinate = random.pickNonZero(limit);
  return random.pickOne([askPlot, askRead])(
    random.pickBoolean() ? [coordinate, 0] : [0, coordinate],
    createMarkedPlane({}),
  );
}

function askQuadrant(random: Random, { limit }: GridParams): Problem {
  const point = pickGeneralPoint(random, limit);
  const index = findQuadrantIndex(point);
  const { name, corner } = QUADRANTS[index];
  const [xSign, ySign] = point.map(
    coordinate => math`${coordinate} ${coordinate < 0 ? '<' : '>'} 0`,
  );
  return {
    form: 'quadrant',
    prompt: {
      en: text`In which quadrant is the point ${toNamedPoint('A', point)}?`,
      zh: text`点${toNamedPoint('A', point)}在第几象限？`,
    },
    answer: createChoiceAnswer(
      name,
      QUADRANTS.map(quadrant => quadrant.name),
    ),
    hint: {
      en: 'Use the signs to sketch the point. Quadrants are numbered counterclockwise from the upper right.',
      zh: '根据横、纵坐标的符号画出大致位置。象限从右上方起，按逆时针方向排序。',
    },
    steps: [
      {
        en: text`${xSign} and ${ySign}, so the point is to the ${corner.en} of the origin.`,
        zh: text`横坐标${xSign}，纵坐标${ySign}，所以点在原点的${corner.zh}。`,
        diagram: createMarkedPlane({ A: point }),
      },
      {
        en: `The ${corner.en} is the ${name.en}.`,
        zh: `${corner.zh}是${name.zh}。`,
      },
    ],
    slips: {
      numberedQuadrantsClockwise: QUADRANTS[wrapNumber(-index, 4)].name,
    },
  };
}

function askFromDistances(random: Random, { limit }: GridParams): Problem {
  const point = pickGeneralPoint(random, limit);
  const { name, corner, signs } = QUADRANTS[findQuadrantIndex(point)];
  const [width, height] = point.map(Math.abs);
  const [x, y] = [math`x`, math`y`];
  return {
    form: 'fromDistances',
    prompt: {
      en: text`A point in the ${name.en} is ${toQuantity(height, GRID_CELL)} from the ${x}-axis and ${toQuantity(width, GRID_CELL)} from the ${y}-axis. Tap it.`,
      zh: text`${name.zh}内的一个点到${x}轴的距离是${height}，到${y}轴的距离是${width}。描出这个点。`,
    },
    diagram: createMarkedPlane({}),
    answer: createPointAnswer(point),
    hint: {
      en: text`Distance from the ${x}-axis is measured up or down.`,
      zh: text`到${x}轴的距离要沿竖直方向量。`,
    },
    steps: [
      {
        en: 'The distance from each axis gives the size of the other coordinate.',
        zh: text`到${x}轴的距离是纵坐标的绝对值，到${y}轴的距离是横坐标的绝对值。`,
        equation: [math`abs(y) = ${height}`, math`abs(x) = ${width}`],
      },
      {
        en: `The ${name.en} is at the ${corner.en}, which fixes the signs.`,
        zh: `${name.zh}在原点的${corner.zh}，由此确定符号。`,
        equation: [math`x = ${point[0]}`, math`y = ${point[1]}`],
        diagram: createMarkedPlane({ A: point }),
      },
    ],
    slips: { measuredFromWrongAxis: [signs[0] * height, signs[1] * width] },
  };
}

export function generateFourQuadrants(
  random: Random,
  params: GridParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askPosition, askPosition, askQuadrant],
    [askAxisPosition, askFromDistances],
  )(random, params);
}
