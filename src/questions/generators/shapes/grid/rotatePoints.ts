import {
  addPoints,
  createPointAnswer,
  math,
  ORIGIN,
  pickForLevel,
  Random,
  text,
  toCoordinates,
  type GeneratorContext,
  type Point,
  type Problem,
  type Sentence,
  type Step,
} from '../../../authoring';
import { explainOffset, explainReturnToCenter, pickCenter } from './centers';
import {
  createMarkedPlane,
  createPairAnswer,
  explainImage,
  pickGeneralPoint,
  toNamedPoint,
  type GridParams,
} from './gridPoints';

/** Counterclockwise quarter turns: 3 is a quarter turn clockwise. */
type QuarterTurns = 1 | 2 | 3;

interface Rotation {
  center: Point;
  /** From the center to the point that turns. */
  offset: Point;
  quarterTurns: QuarterTurns;
}
const IMAGE_RULES = { 1: '(-y, x)', 2: '(-x, -y)', 3: '(y, -x)' };

function rotateOffset([x, y]: Point, quarterTurns: number): Point {
  return quarterTurns === 0 ? [x, y] : rotateOffset([-y, x], quarterTurns - 1);
}

function findImage({ center, offset, quarterTurns }: Rotation): Point {
  return addPoints(center, rotateOffset(offset, quarterTurns));
}

function describeRotation(quarterTurns: QuarterTurns): Sentence {
  if (quarterTurns === 2) {
    return { en: text`${math`180°`}`, zh: text`旋转${math`180°`}` };
  }
  const direction =
    quarterTurns === 1
      ? { en: 'counterclockwise', zh: '逆时针' }
      : { en: 'clockwise', zh: '顺时针' };
  return {
    en: text`${math`90°`} ${direction.en}`,
    zh: text`${direction.zh}旋转${math`90°`}`,
  };
}

function explainRule({ offset, quarterTurns }: Rotation): Step {
  const turn = describeRotation(quarterTurns);
  const [rule, before, after] = [
    math`${IMAGE_RULES[quarterTurns]}`,
    toCoordinates(offset),
    toCoordinates(rotateOffset(offset, quarterTurns)),
  ];
  return {
    en: text`A turn of ${turn.en} takes ${math`(x, y)`} to ${rule}, so ${before} becomes ${after}.`,
    zh: text`${turn.zh}后，${math`(x, y)`}变为${rule}，即${before}变为${after}。`,
  };
}

function explainRotatedPoint(
  rotation: Rotation,
  centers: Record<string, Point> = {},
): Step {
  const { center, offset } = rotation;
  const [point, image] = [addPoints(center, offset), findImage(rotation)];
  return explainImage(
    image,
    createMarkedPlane({ A: point, 'A′': image, ...centers }, [
      { vertices: [point, center, image] },
    ]),
  );
}

function createRotationGuidance({ center, offset, quarterTurns }: Rotation) {
  return {
    hint: {
      en: 'Join the point to the center, and picture that segment turning. Its length does not change.',
      zh: '连接这个点和旋转中心，想象这条线段绕中心转动，长度不变。',
    },
    slips: {
      rotatedInOppositeDirection: addPoints(
        center,
        rotateOffset(offset, 4 - quarterTurns),
      ),
      reflectedInsteadOfRotating: addPoints(center, [-offset[0], offset[1]]),
    },
  };
}

function askOriginImage(_random: Random, rotation: Rotation): Problem {
  const turn = describeRotation(rotation.quarterTurns);
  const point = toNamedPoint('A', rotation.offset);
  return {
    form: 'originImage',
    prompt: {
      en: text`Rotate ${point} by ${turn.en} about the origin. Tap its image.`,
      zh: text`将点${point}绕原点${turn.zh}，描出对应点。`,
    },
    diagram: createMarkedPlane({ A: rotation.offset }, [
      { vertices: [ORIGIN, rotation.offset] },
    ]),
    answer: createPointAnswer(findImage(rotation)),
    ...createRotationGuidance(rotation),
    steps: [explainRule(rotation), explainRotatedPoint(rotation)],
  };
}

function askOriginCoordinates(_random: Random, rotation: Rotation): Problem {
  const turn = describeRotation(rotation.quarterTurns);
  const point = toNamedPoint('A', rotation.offset);
  return {
    form: 'originCoordinates',
    prompt: {
      en: text`Point ${point} is rotated ${turn.en} about the origin. What are the coordinates of its image?`,
      zh: text`将点${point}绕原点${turn.zh}，求对应点的坐标。`,
    },
    answer: createPairAnswer(findImage(rotation)),
    ...createRotationGuidance(rotation),
    steps: [explainRule(rotation), explainRotatedPoint(rotation)],
  };
}

function askCenterImage(random: Random, aboutOrigin: Rotation): Problem {
  const { offset, quarterTurns } = aboutOrigin;
  const rotatedOffset = rotateOffset(offset, quarterTurns);
  const center = pickCenter(random, [offset, rotatedOffset]);
  const rotation = { ...aboutOrigin, center };
  const point = addPoints(center, offset);
  const turn = describeRotation(quarterTurns);
  const { hint, slips } = createRotationGuidance(rotation);
  return {
    form: 'centerImage',
    prompt: {
      en: text`Rotate ${toNamedPoint('A', point)} by ${turn.en} about ${toNamedPoint('P', center)}. Tap its image.`,
      zh: text`将点${toNamedPoint('A', point)}绕点${toNamedPoint('P', center)}${turn.zh}，描出对应点。`,
    },
    diagram: createMarkedPlane({ A: point, P: center }, [
      { vertices: [center, point] },
    ]),
    answer: createPointAnswer(findImage(rotation)),
    hint,
    steps: [
      explainOffset(center, offset),
      explainRule(rotation),
      explainReturnToCenter(center, rotatedOffset),
      explainRotatedPoint(rotation, { P: center }),
    ],
    slips: { ...slips, usedOriginAsCenter: rotateOffset(point, quarterTurns) },
  };
}

export function generateRotatePoints(
  random: Random,
  { limit }: GridParams,
  { level }: GeneratorContext,
): Problem {
  const rotation = {
    center: ORIGIN,
    offset: pickGeneralPoint(random, limit),
    quarterTurns: random.pickOne([1, 1, 2, 3, 3]),
  };
  return pickForLevel(
    random,
    level,
    [askOriginImage],
    [askOriginCoordinates, askCenterImage],
  )(random, rotation);
}
