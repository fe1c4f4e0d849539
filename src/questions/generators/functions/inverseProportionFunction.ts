import {
  createChoiceAnswer,
  createNumberAnswer,
  createPlane,
  createRange,
  createRational,
  listFactors,
  math,
  pickForLevel,
  text,
  toCoordinates,
  type CoordPlaneDiagram,
  type GeneratorContext,
  type Point,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';

interface Params {
  maxCoordinate: number;
}

const HINT = {
  en: 'On this kind of graph, the two coordinates of every point have the same product.',
  zh: '反比例函数图象上，每个点横、纵坐标的乘积都相等。',
};

function pickPoint(random: Random, maxCoordinate: number): Point {
  const [x, y] = random
    .pickMany(createRange(2, maxCoordinate), 2)
    .map(size => random.pickSign() * size);
  return [x, y];
}

function sketchHyperbola([x, y]: Point): CoordPlaneDiagram {
  const limit = Math.max(Math.abs(x), Math.abs(y)) + 4;
  return {
    ...createPlane(-limit, limit),
    isSketch: true,
    curves: [{ kind: 'hyperbola', k: x * y }],
  };
}

function explainConstant([x, y]: Point): Step {
  return {
    en: text`Multiply the coordinates of the known point to get ${math`k`}.`,
    zh: text`已知点横、纵坐标的乘积就是${math`k`}。`,
    equation: math`k = ${x} × ${y} = ${x * y}`,
  };
}

function askConstant(random: Random, { maxCoordinate }: Params): Problem {
  const point = pickPoint(random, maxCoordinate);
  const [x, y] = point;
  return {
    form: 'constant',
    prompt: {
      en: text`The graph of ${math`y = k/x`} passes through ${math`(${x}, ${y})`}. Find ${math`k`}.`,
      zh: text`反比例函数${math`y = k/x`}的图象经过点${math`(${x}, ${y})`}，求${math`k`}。`,
    },
    diagram: {
      ...sketchHyperbola(point),
      points: [{ at: point, label: toCoordinates(point) }],
      description: {
        en: text`A hyperbola with the point ${toCoordinates(point)} marked on it.`,
        zh: text`一条双曲线，上面标出了点${toCoordinates(point)}。`,
      },
    },
    answer: createNumberAnswer(x * y, { layout: math`k = □` }),
    hint: {
      en: 'Substitute the coordinates of the point into the equation.',
      zh: '把点的坐标代入函数解析式。',
    },
    steps: [
      {
        en: 'Substitute the point.',
        zh: '把点的坐标代入。',
        equation: math`${y} = k/${x}`,
      },
      {
        en: text`Multiply both sides by ${x}.`,
        zh: text`两边同时乘${x}。`,
        equation: math`k = ${y} × ${x} = ${x * y}`,
      },
    ],
    slips: {
      swappedDirectAndInverse: createRational(y, x),
      misjudgedSignOfConstant: -x * y,
    },
  };
}

function askPointOnGraph(random: Random, { maxCoordinate }: Params): Problem {
  const [x, y] = pickPoint(random, maxCoordinate);
  const [otherX, otherY] = random.pickOne<Point>([
    [y, x],
    [-y, -x],
    [-1, -x * y],
    [x * y, 1],
  ]);
  return {
    form: 'pointOnGraph',
    prompt: {
      en: text`The graph of ${math`y = k/x`} passes through ${math`(${x}, ${y})`}. Which point is also on it?`,
      zh: text`反比例函数${math`y = k/x`}的图象经过点${math`(${x}, ${y})`}，它还经过哪个点？`,
    },
    answer: createChoiceAnswer(toCoordinates([otherX, otherY]), [
      toCoordinates([x, -y]),
    ]),
    hint: HINT,
    steps: [
      explainConstant([x, y]),
      {
        en: text`Only ${math`(${otherX}, ${otherY})`} has the same product.`,
        zh: text`只有点${math`(${otherX}, ${otherY})`}的坐标乘积与它相等。`,
        equation: math`${otherX} × ${otherY} = ${x * y}`,
      },
    ],
    slips: {
      swappedDirectAndInverse: toCoordinates([2 * x, 2 * y]),
      misjudgedSignOfConstant: toCoordinates([-otherX, otherY]),
    },
  };
}

function askMissingCoordinate(
  random: Random,
  { maxCoordinate }: Params,
): Problem {
  const [x, y] = pickPoint(random, maxCoordinate);
  const k = x * y;
  const otherX =
    random.pickSign() *
    random.pickOne(
      listFactors(Math.abs(k)).filter(
        factor => factor > 1 && factor !== Math.abs(x),
      ),
    );
  return {
    form: 'missingCoordinate',
    prompt: {
      en: text`The points ${math`(${x}, ${y})`} and ${math`(${otherX}, n)`} are on the graph of ${math`y = k/x`}. Find ${math`n`}.`,
      zh: text`点${math`(${x}, ${y})`}和${math`(${otherX}, n)`}都在反比例函数${math`y = k/x`}的图象上，求${math`n`}的值。`,
    },
    answer: createNumberAnswer(k / otherX, { layout: math`n = □` }),
    hint: HINT,
    steps: [
      explainConstant([x, y]),
      {
        en: text`Divide ${math`k`} by the new value of ${math`x`}.`,
        zh: text`用${math`k`}除以另一个点的横坐标。`,
        equation: math`n = ${k} ÷ ${otherX} = ${k / otherX}`,
      },
    ],
    slips: {
      swappedDirectAndInverse: createRational(y * otherX, x),
      misjudgedSignOfConstant: -k / otherX,
    },
  };
}

function askFromArea(random: Random, { maxCoordinate }: Params): Problem {
  const point = pickPoint(random, maxCoordinate);
  const k = point[0] * point[1];
  // The sketch has no scale, so P goes where its rectangle is large enough to see.
  const [x, y] = [7 * Math.sign(point[0]), 5 * Math.sign(point[1])];
  const quadrants =
    k > 0
      ? { en: 'first and third', zh: '第一、第三' }
      : { en: 'second and fourth', zh: '第二、第四' };
  return {
    form: 'rectangleArea',
    prompt: {
      en: text`${math`P`} is on ${math`y = k/x`}. The shaded rectangle has area ${Math.abs(k)}. Find ${math`k`}.`,
      zh: text`点${math`P`}在${math`y = k/x`}的图象上，阴影矩形的面积是${Math.abs(k)}，求${math`k`}。`,
    },
    diagram: {
      ...sketchHyperbola([x, y]),
      points: [{ at: [x, y], label: math`P` }],
      paths: [
        {
          vertices: [
            [0, 0],
            [x, 0],
            [x, y],
            [0, y],
          ],
          isClosed: true,
          color: 'yellow',
          weight: 'thin',
          fill: 'yellow',
        },
      ],
      description: {
        en: text`A hyperbola lies in the ${quadrants.en} quadrants. A rectangle has two sides on the axes and a corner at ${math`P`}.`,
        zh: text`双曲线位于${quadrants.zh}象限。矩形有两条边在坐标轴上，一个顶点是${math`P`}。`,
      },
    },
    answer: createNumberAnswer(k, { layout: math`k = □` }),
    hint: {
      en: text`The sides of the rectangle come from the coordinates of ${math`P`}. The quadrant decides the sign.`,
      zh: text`矩形的长和宽由点${math`P`}的坐标决定，再根据象限确定符号。`,
    },
    steps: [
      {
        en: text`The area is the absolute value of the product of the coordinates of ${math`P`}.`,
        zh: text`矩形的面积等于点${math`P`}横、纵坐标乘积的绝对值。`,
        equation: math`abs(k) = ${Math.abs(k)}`,
      },
      {
        en: text`The graph is in the ${quadrants.en} quadrants, so ${math`k`} is ${k > 0 ? 'positive' : 'negative'}.`,
        zh: text`图象位于${quadrants.zh}象限，所以${math`k`}是${k > 0 ? '正' : '负'}数。`,
        equation: math`k = ${k}`,
      },
    ],
    slips: { misjudgedSignOfConstant: -k },
    identity: `area ${k}`,
  };
}

export function generateInverseProportionFunction(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askConstant, askPointOnGraph],
    [askMissingCoordinate, askFromArea],
  )(random, params);
}
