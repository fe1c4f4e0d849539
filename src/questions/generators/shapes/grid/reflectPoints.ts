import type { PlanePath } from '../../../../figures/diagrams/common/coordPlane/coordPlaneDiagram';
import {
  createNumberAnswer,
  createPointAnswer,
  interpolatePoints,
  math,
  pickForLevel,
  Random,
  text,
  type GeneratorContext,
  type Point,
  type Problem,
  type Sentence,
  type Step,
} from '../../../authoring';
import {
  createMarkedPlane,
  createPairAnswer,
  describeMove,
  explainImage,
  isOnPlane,
  pickGeneralPoint,
  PLANE_LIMIT,
  scalePoint,
  toNamedPoint,
  type GridParams,
} from './gridPoints';

/** The line on which the coordinate at `axisIndex` equals `value`: x = 0 is the y-axis. */
interface Mirror {
  axisIndex: number;
  value: number;
}

const COORDINATES = [
  { letter: 'x', zh: '横坐标' },
  { letter: 'y', zh: '纵坐标' },
];

const MIRROR_HINT = {
  en: 'The image is straight across the mirror line, and just as far from it.',
  zh: '对称点在对称轴的另一侧，两点的连线被对称轴垂直平分。',
};

function reflectPoint([x, y]: Point, { axisIndex, value }: Mirror): Point {
  return axisIndex === 0 ? [2 * value - x, y] : [x, 2 * value - y];
}

function createMirrorPath({ axisIndex, value }: Mirror): PlanePath {
  return {
    vertices: [-PLANE_LIMIT, PLANE_LIMIT].map(end =>
      axisIndex === 0 ? [value, end] : [end, value],
    ),
    color: 'yellow',
    isDashed: value !== 0,
  };
}

function explainReflectedPoint(point: Point, mirror: Mirror): Step {
  const image = reflectPoint(point, mirror);
  return explainImage(
    image,
    createMarkedPlane({ A: point, 'A′': image }, [
      createMirrorPath(mirror),
      { vertices: [point, image], isDashed: true, weight: 'thin' },
    ]),
  );
}

function getAxisName({ axisIndex }: Mirror): Sentence {
  const letter = math`${COORDINATES[1 - axisIndex].letter}`;
  return { en: text`the ${letter}-axis`, zh: text`${letter}轴` };
}

function explainAxisRule(mirror: Mirror): Step {
  const axis = getAxisName(mirror);
  const [changed, unchanged] = [
    COORDINATES[mirror.axisIndex],
    COORDINATES[1 - mirror.axisIndex],
  ];
  return {
    en: text`Reflecting across ${axis.en} keeps ${math`${unchanged.letter}`} and changes the sign of ${math`${changed.letter}`}.`,
    zh: text`关于${axis.zh}对称的点，${unchanged.zh}相同，${changed.zh}互为相反数。`,
  };
}

function pickAxisMirror(random: Random): Mirror {
  return { axisIndex: random.pickInteger(0, 1), value: 0 };
}

function createAxisGuidance(point: Point, mirror: Mirror) {
  return {
    hint: MIRROR_HINT,
    steps: [explainAxisRule(mirror), explainReflectedPoint(point, mirror)],
    slips: {
      reflectedAcrossWrongAxis: reflectPoint(point, {
        axisIndex: 1 - mirror.axisIndex,
        value: 0,
      }),
      negatedBothCoordinates: scalePoint(point, -1),
    },
  };
}

function askAxisImage(random: Random, point: Point): Problem {
  const mirror = pickAxisMirror(random);
  const axis = getAxisName(mirror);
  return {
    form: 'axisImage',
    prompt: {
      en: text`Reflect ${toNamedPoint('A', point)} across ${axis.en}. Tap its image.`,
      zh: text`描出点${toNamedPoint('A', point)}关于${axis.zh}对称的点。`,
    },
    diagram: createMarkedPlane({ A: point }),
    answer: createPointAnswer(reflectPoint(point, mirror)),
    ...createAxisGuidance(point, mirror),
  };
}

function askAxisCoordinates(random: Random, point: Point): Problem {
  const mirror = pickAxisMirror(random);
  const axis = getAxisName(mirror);
  return {
    form: 'axisCoordinates',
    prompt: {
      en: text`Point ${toNamedPoint('A', point)} is reflected across ${axis.en}. What are the coordinates of its image?`,
      zh: text`写出点${toNamedPoint('A', point)}关于${axis.zh}对称的点的坐标。`,
    },
    answer: createPairAnswer(reflectPoint(point, mirror)),
    ...createAxisGuidance(point, mirror),
  };
}

function askLineImage(random: Random, point: Point): Problem {
  const mirror = random.pickWhere(
    () => ({
      axisIndex: random.pickInteger(0, 1),
      value: random.pickNonZero(3),
    }),
    candidate =>
      candidate.value !== point[candidate.axisIndex] &&
      isOnPlane(reflectPoint(point, candidate)),
  );
  const { axisIndex, value } = mirror;
  const line = math`${COORDINATES[axisIndex].letter} = ${value}`;
  const image = reflectPoint(point, mirror);
  const gap = value - point[axisIndex];
  const move = describeMove(axisIndex, gap);
  return {
    form: 'lineImage',
    prompt: {
      en: text`Reflect ${toNamedPoint('A', point)} across the line ${line}. Tap its image.`,
      zh: text`描出点${toNamedPoint('A', point)}关于直线${line}对称的点。`,
    },
    diagram: createMarkedPlane({ A: point }, [createMirrorPath(mirror)]),
    answer: createPointAnswer(image),
    hint: MIRROR_HINT,
    steps: [
      {
        en: text`From ${math`A`}, go ${move.en} to reach the line.`,
        zh: text`点${math`A`}${move.zh}，到达对称轴。`,
      },
      {
        en: 'Go the same distance again, past the line.',
        zh: '越过对称轴，再平移同样的距离。',
        equation: math`${value} ${gap < 0 ? '-' : '+'} ${Math.abs(gap)} = ${image[axisIndex]}`,
      },
      explainReflectedPoint(point, mirror),
    ],
    slips: {
      reflectedAcrossWrongAxis: reflectPoint(point, { axisIndex, value: 0 }),
      stoppedAtMirrorLine: interpolatePoints(point, image),
    },
  };
}

function askUnknownSum(random: Random, point: Point): Problem {
  const mirror = pickAxisMirror(random);
  const axis = getAxisName(mirror);
  const image = reflectPoint(point, mirror);
  const [a, b] = [point[0], image[1]];
  const [first, second] = [math`(a, ${point[1]})`, math`(${image[0]}, b)`];
  return {
    form: 'unknownSum',
    prompt: {
      en: text`The points ${first} and ${second} are mirror images across ${axis.en}. Find ${math`a + b`}.`,
      zh: text`已知点${first}与点${second}关于${axis.zh}对称，求${math`a + b`}的值。`,
    },
    answer: createNumberAnswer(a + b, { layout: math`a + b = □` }),
    hint: {
      en: 'One pair of coordinates is equal, and the other pair are opposites. Which is which?',
      zh: '两点的哪个坐标相同？哪个坐标互为相反数？',
    },
    steps: [
      {
        ...explainAxisRule(mirror),
        equation: [math`a = ${a}`, math`b = ${b}`],
      },
      {
        en: 'Add the two values.',
        zh: '把两个值相加。',
        equation: math`a + b = ${a} + ${b} = ${a + b}`,
      },
    ],
    slips: { reflectedAcrossWrongAxis: -(a + b) },
  };
}

export function generateReflectPoints(
  random: Random,
  { limit }: GridParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askAxisImage, askAxisImage, askAxisCoordinates],
    [askLineImage, askLineImage, askUnknownSum],
  )(random, pickGeneralPoint(random, limit));
}
