import {
  createNumberAnswer,
  createPointAnswer,
  decimal,
  joinAsList,
  math,
  pickForLevel,
  Random,
  sumNumbers,
  text,
  type CoordPlaneDiagram,
  type GeneratorContext,
  type Point,
  type Problem,
  type Quadrilateral,
  type Sentence,
  type Step,
} from '../../../authoring';
import { createMarkedPlane, toNamedPoint, type GridParams } from './gridPoints';

/** An axis-aligned rectangle that surrounds the origin, with AB horizontal and BC vertical. */
interface GridRectangle extends Quadrilateral {
  width: number;
  height: number;
}

const LENGTH_HINT = {
  en: 'When a segment crosses an axis, add its lengths on each side of that axis.',
  zh: '线段跨过坐标轴时，把它在坐标轴两侧的长度加起来。',
};

function pickRectangle(random: Random, { limit }: GridParams): GridRectangle {
  const pickSpan = () =>
    random.shuffleItems([
      -random.pickInteger(1, limit),
      random.pickInteger(2, limit),
    ]);
  const [[x1, x2], [y1, y2]] = [pickSpan(), pickSpan()];
  return {
    A: [x1, y1],
    B: [x2, y1],
    C: [x2, y2],
    D: [x1, y2],
    width: Math.abs(x2 - x1),
    height: Math.abs(y2 - y1),
  };
}

/** The length that results from subtracting coordinates without their signs. */
function measureWithoutSigns(start: Point, end: Point): number {
  return sumNumbers(
    start.map((coordinate, axisIndex) =>
      Math.abs(Math.abs(coordinate) - Math.abs(end[axisIndex])),
    ),
  );
}

function explainLength(name: string, start: Point, end: Point): Step {
  const axisIndex = start[1] === end[1] ? 0 : 1;
  const [low, high] = [
    Math.min(start[axisIndex], end[axisIndex]),
    Math.max(start[axisIndex], end[axisIndex]),
  ];
  const side = math`${name}`;
  const crossedAxis = axisIndex === 0 ? math`y` : math`x`;
  return {
    en: text`${side} crosses the ${crossedAxis}-axis. Add the distances from its ends to that axis.`,
    zh: text`${side}跨过${crossedAxis}轴，把两端到${crossedAxis}轴的距离相加。`,
    equation: math`${side} = ${Math.abs(low)} + ${high} = ${high - low}`,
  };
}

function listVertices(points: Record<string, Point>): Sentence {
  return joinAsList(
    Object.entries(points).map(([name, point]) => toNamedPoint(name, point)),
  );
}

function createPolygonPlane(points: Record<string, Point>): CoordPlaneDiagram {
  return createMarkedPlane(points, [
    { vertices: Object.values(points), isClosed: true, fill: 'sky' },
  ]);
}

function askDistance(
  random: Random,
  { A, B, C, width, height }: GridRectangle,
): Problem {
  const [P, distance] = random.pickOne([
    [A, width],
    [C, height],
  ]);
  const [first, second] = [toNamedPoint('P', P), toNamedPoint('Q', B)];
  return {
    form: 'distance',
    prompt: {
      en: text`How far apart are ${first} and ${second}?`,
      zh: text`求${first}和${second}两点之间的距离。`,
    },
    answer: createNumberAnswer(distance, { layout: math`PQ = □` }),
    hint: LENGTH_HINT,
    steps: [
      {
        en: 'Plot the two points.',
        zh: '先描出这两个点。',
        diagram: createMarkedPlane({ P, Q: B }, [{ vertices: [P, B] }]),
      },
      explainLength('PQ', P, B),
    ],
    slips: { subtractedAcrossAxis: measureWithoutSigns(P, B) },
  };
}

function askRectangleMeasure(
  random: Random,
  { width, height, ...vertices }: GridRectangle,
): Problem {
  const { A, B, C } = vertices;
  const [shortWidth, shortHeight] = [
    measureWithoutSigns(A, B),
    measureWithoutSigns(B, C),
  ];
  const [measure, otherMeasure] = random.shuffleItems([
    {
      form: 'rectangleArea',
      en: 'area',
      zh: '面积',
      formula: math`${width} × ${height}`,
      value: width * height,
      unsignedValue: shortWidth * shortHeight,
    },
    {
      form: 'rectanglePerimeter',
      en: 'perimeter',
      zh: '周长',
      formula: math`2 × (${width} + ${height})`,
      value: 2 * (width + height),
      unsignedValue: 2 * (shortWidth + shortHeight),
    },
  ]);
  return {
    form: measure.form,
    prompt: {
      en: text`Find the ${measure.en} of ${math`ABCD`}.`,
      zh: text`求长方形${math`ABCD`}的${measure.zh}。`,
    },
    diagram: createPolygonPlane(vertices),
    answer: createNumberAnswer(measure.value),
    hint: LENGTH_HINT,
    steps: [
      explainLength('AB', A, B),
      explainLength('BC', B, C),
      {
        en: `Use the two lengths to find the ${measure.en}.`,
        zh: `用长和宽求${measure.zh}。`,
        equation: math`${measure.formula} = ${measure.value}`,
      },
    ],
    slips: {
      confusedAreaAndPerimeter: otherMeasure.value,
      subtractedAcrossAxis: measure.unsignedValue,
    },
  };
}

function askTriangleArea(
  _random: Random,
  { A, B, C, width, height }: GridRectangle,
): Problem {
  const area = decimal`${width} × ${height} ÷ 2`;
  const vertices = listVertices({ A, B, C });
  return {
    form: 'triangleArea',
    prompt: {
      en: text`A triangle has vertices ${vertices.en}. Find its area.`,
      zh: text`三角形的三个顶点是${vertices.zh}，求它的面积。`,
    },
    answer: createNumberAnswer(area),
    hint: {
      en: 'Sketch it. One side is horizontal and one is vertical: use them as base and height.',
      zh: '先画草图。一条边是水平的，一条边是竖直的，把它们看作底和高。',
    },
    steps: [
      {
        ...explainLength('AB', A, B),
        diagram: createPolygonPlane({ A, B, C }),
      },
      explainLength('BC', B, C),
      {
        en: 'The area is half of base times height.',
        zh: '三角形的面积是底乘高的一半。',
        equation: math`${width} × ${height} ÷ 2 = ${area}`,
      },
    ],
    slips: { forgotHalfInAreaFormula: width * height },
  };
}

function askFourthVertex(
  _random: Random,
  { A, B, C, D }: GridRectangle,
): Problem {
  return {
    form: 'fourthVertex',
    prompt: {
      en: text`Tap the point ${math`D`} that completes rectangle ${math`ABCD`}.`,
      zh: text`描出点${math`D`}，使四边形${math`ABCD`}是长方形。`,
    },
    diagram: createMarkedPlane({ A, B, C }, [{ vertices: [A, B, C] }]),
    answer: createPointAnswer(D),
    hint: {
      en: 'Opposite sides of a rectangle are parallel and equal.',
      zh: '长方形的对边平行且相等。',
    },
    steps: [
      {
        en: text`${math`AD`} is vertical, so ${math`D`} has the same ${math`x`}-coordinate as ${math`A`}: ${D[0]}.`,
        zh: text`${math`AD`}是竖直的，所以点${math`D`}的横坐标和点${math`A`}相同，是${D[0]}。`,
      },
      {
        en: text`${math`CD`} is horizontal, so ${math`D`} has the same ${math`y`}-coordinate as ${math`C`}: ${D[1]}.`,
        zh: text`${math`CD`}是水平的，所以点${math`D`}的纵坐标和点${math`C`}相同，是${D[1]}。`,
        diagram: createPolygonPlane({ A, B, C, D }),
      },
    ],
  };
}

export function generatePolygonsOnGrid(
  random: Random,
  params: GridParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askDistance, askFourthVertex, askRectangleMeasure],
    [askRectangleMeasure, askTriangleArea],
  )(random, pickRectangle(random, params));
}
