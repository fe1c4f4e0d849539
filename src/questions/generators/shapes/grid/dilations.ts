import type { PlanePath } from '../../../../figures/diagrams/common/coordPlane/coordPlaneDiagram';
import {
  addPoints,
  createNumberAnswer,
  createPlane,
  createPointAnswer,
  createRational,
  exact,
  joinSentences,
  math,
  pickForLevel,
  Random,
  text,
  type CoordPlaneDiagram,
  type GeneratorContext,
  type Point,
  type Problem,
  type Rational,
  type Sentence,
  type Step,
} from '../../../authoring';
import { explainOffset, explainReturnToCenter, pickCenter } from './centers';
import {
  createMarkedPlane,
  createPairAnswer,
  explainImage,
  scalePoint,
  subtractPoints,
  toNamedPoint,
} from './gridPoints';

interface Params {
  /** Each scale factor as a numerator and a denominator. */
  factors: number[][];
}

/** `offset` and `imageOffset` are measured from the center of the dilation. */
interface Dilation {
  factor: Rational;
  offset: Point;
  imageOffset: Point;
}

const WIDE_PLANE_LIMIT = 6;
const SCALE_HINT = {
  en: 'Multiply the horizontal and vertical distances from the center by the scale factor.',
  zh: '把这个点到位似中心的水平距离和竖直距离都乘相似比。',
};

function pickDilation(
  random: Random,
  { factors }: Params,
  limit: number,
): Dilation {
  const [numerator, denominator] = random.pickOne(factors);
  const maxCoordinate = Math.floor(limit / Math.max(numerator, denominator));
  const direction: Point = [
    random.pickNonZero(maxCoordinate),
    random.pickNonZero(maxCoordinate),
  ];
  return {
    factor: createRational(numerator, denominator),
    offset: scalePoint(direction, denominator),
    imageOffset: scalePoint(direction, numerator),
  };
}

function createWidePlane(
  points: Record<string, Point>,
  paths?: PlanePath[],
): CoordPlaneDiagram {
  return {
    ...createMarkedPlane(points, paths),
    ...createPlane(-WIDE_PLANE_LIMIT, WIDE_PLANE_LIMIT),
  };
}

function createRay(
  center: Point,
  { factor, offset, imageOffset }: Dilation,
): PlanePath {
  return {
    vertices: [
      center,
      addPoints(
        center,
        factor.numerator > factor.denominator ? imageOffset : offset,
      ),
    ],
    isDashed: true,
    weight: 'thin',
  };
}

function explainScaling({ factor, offset, imageOffset }: Dilation): Step {
  return {
    en: text`Multiply both coordinates by ${factor}.`,
    zh: text`横、纵坐标都乘${factor}。`,
    equation: offset.map(
      (coordinate, axisIndex) =>
        math`${coordinate} × ${factor} = ${imageOffset[axisIndex]}`,
    ),
  };
}

function explainFactor({ factor, offset, imageOffset }: Dilation): Step {
  return {
    en: 'Divide a coordinate of the image by the same coordinate of the original.',
    zh: '用对应点的横坐标除以原来的横坐标，得到相似比。',
    equation: math`k = ${imageOffset[0]} ÷ ${offset[0]} = ${factor}`,
  };
}

function describeMapping({ offset, imageOffset }: Dilation): Sentence {
  const [point, image] = [
    toNamedPoint('A', offset),
    toNamedPoint('A′', imageOffset),
  ];
  return {
    en: text`A dilation centered at the origin takes ${point} to ${image}.`,
    zh: text`以原点为位似中心作位似图形，点${point}的对应点是${image}。`,
  };
}

function askOriginImage(random: Random, params: Params): Problem {
  const dilation = pickDilation(random, params, WIDE_PLANE_LIMIT);
  const { factor, offset, imageOffset } = dilation;
  return {
    form: 'originImage',
    prompt: {
      en: text`Dilate ${toNamedPoint('A', offset)} from the origin by a scale factor of ${factor}. Tap its image.`,
      zh: text`以原点为位似中心，新图形与原图形的相似比为${factor}。在原点同侧描出${toNamedPoint('A', offset)}的对应点。`,
    },
    diagram: createWidePlane({ A: offset }),
    answer: createPointAnswer(imageOffset),
    hint: SCALE_HINT,
    steps: [
      explainScaling(dilation),
      explainImage(
        imageOffset,
        createWidePlane({ A: offset, 'A′': imageOffset }, [
          createRay([0, 0], dilation),
        ]),
      ),
    ],
    slips: {
      addedDilationFactor:
        factor.denominator === 1
          ? addPoints(offset, [factor.numerator, factor.numerator])
          : undefined,
      scaledOnlyOneCoordinate: [imageOffset[0], offset[1]],
    },
  };
}

function askFactor(random: Random, params: Params): Problem {
  const dilation = pickDilation(random, params, 12);
  const { factor, offset, imageOffset } = dilation;
  return {
    form: 'factor',
    prompt: joinSentences([
      describeMapping(dilation),
      {
        en: text`Find the scale factor ${math`k`}.`,
        zh: text`求新图形与原图形的相似比${math`k`}。`,
      },
    ]),
    answer: createNumberAnswer(factor, { layout: math`k = □` }),
    hint: {
      en: 'What were both coordinates multiplied by?',
      zh: '想一想：横、纵坐标都乘了几？',
    },
    steps: [
      explainFactor(dilation),
      {
        en: 'Check with the other coordinate.',
        zh: '用纵坐标检验。',
        equation: math`${offset[1]} × ${factor} = ${imageOffset[1]}`,
      },
    ],
    slips: { invertedDilationFactor: exact`1 ÷ ${factor}` },
  };
}

function askSecondImage(random: Random, params: Params): Problem {
  const first = pickDilation(random, params, 9);
  const factors = [[first.factor.numerator, first.factor.denominator]];
  const second = random.pickWhere(
    () => pickDilation(random, { factors }, 12),
    ({ offset }) => offset[0] !== first.offset[0],
  );
  const point = toNamedPoint('B', second.offset);
  return {
    form: 'secondImage',
    prompt: joinSentences([
      describeMapping(first),
      {
        en: text`Where does it take ${point}?`,
        zh: text`求点${point}的对应点的坐标。`,
      },
    ]),
    answer: createPairAnswer(second.imageOffset),
    hint: {
      en: 'Find the scale factor from the first pair of points.',
      zh: '先根据已知的一对对应点求出相似比。',
    },
    steps: [
      explainFactor(first),
      explainScaling(second),
      explainImage(second.imageOffset),
    ],
    slips: {
      addedDilationFactor: addPoints(
        second.offset,
        subtractPoints(first.imageOffset, first.offset),
      ),
    },
  };
}

function askCenterImage(random: Random, params: Params): Problem {
  const dilation = pickDilation(random, params, WIDE_PLANE_LIMIT);
  const { factor, offset, imageOffset } = dilation;
  const center = pickCenter(random, [offset, imageOffset]);
  const [point, image] = [
    addPoints(center, offset),
    addPoints(center, imageOffset),
  ];
  return {
    form: 'centerImage',
    prompt: {
      en: text`Dilate ${toNamedPoint('A', point)} from ${toNamedPoint('P', center)} by a scale factor of ${factor}. Tap its image.`,
      zh: text`以${toNamedPoint('P', center)}为位似中心，新图形与原图形的相似比为${factor}。在${math`P`}的同侧描出${toNamedPoint('A', point)}的对应点。`,
    },
    diagram: createMarkedPlane({ A: point, P: center }),
    answer: createPointAnswer(image),
    hint: SCALE_HINT,
    steps: [
      explainOffset(center, offset),
      explainScaling(dilation),
      explainReturnToCenter(center, imageOffset),
      explainImage(
        image,
        createMarkedPlane({ A: point, 'A′': image, P: center }, [
          createRay(center, dilation),
        ]),
      ),
    ],
    slips: {
      usedOriginAsCenter:
        factor.denominator === 1
          ? scalePoint(point, factor.numerator)
          : undefined,
    },
  };
}

export function generateDilations(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askOriginImage, askOriginImage, askFactor],
    [askSecondImage, askCenterImage],
  )(random, params);
}
