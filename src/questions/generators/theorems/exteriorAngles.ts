import {
  constructTriangleFromAngles,
  createNumberAnswer,
  interpolatePoints,
  math,
  text,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type ShapeDiagram,
} from '../../authoring';

interface Params {
  angleStep: number;
}

interface RemoteAngles {
  angleA: number;
  angleB: number;
}

const THEOREM = {
  en: 'An exterior angle of a triangle equals the sum of the two remote interior angles.',
  zh: '三角形的外角等于与它不相邻的两个内角的和。',
};

function createFigure(
  random: Random,
  { angleA, angleB }: RemoteAngles,
  unknown: 'BAC' | 'ACD',
): ShapeDiagram {
  const triangle = constructTriangleFromAngles(angleB, 180 - angleA - angleB);
  const labelAngle = (
    vertices: string,
    degrees: number,
  ): { vertices: string; label: Expression } => ({
    vertices,
    label: vertices === unknown ? math`?` : math`${degrees}°`,
  });
  return {
    type: 'shape',
    points: { ...triangle, D: interpolatePoints(triangle.B, triangle.C, 1.55) },
    polygons: [{ vertices: 'ABC' }],
    segments: [{ ends: 'CD' }],
    angles: [
      labelAngle('BAC', angleA),
      labelAngle('ABC', angleB),
      labelAngle('ACD', angleA + angleB),
    ],
    rotation: random.pickOne([0, 0, 12, -12, 180]),
    isMirrored: random.pickBoolean(),
    description: {
      en: text`Side ${math`BC`} of ${math`△ABC`} is extended to ${math`D`}.`,
      zh: text`延长${math`△ABC`}的边${math`BC`}到点${math`D`}。`,
    },
  };
}

function askExteriorAngle(random: Random, angles: RemoteAngles): Problem {
  const { angleA, angleB } = angles;
  const exterior = angleA + angleB;
  return {
    form: 'exterior',
    prompt: {
      en: text`Find the exterior angle ${math`∠ACD`}.`,
      zh: text`如图，求${math`△ABC`}的外角${math`∠ACD`}的度数。`,
    },
    diagram: createFigure(random, angles, 'ACD'),
    answer: createNumberAnswer(exterior, { layout: math`∠ACD = □°` }),
    hint: {
      en: 'Look at the two interior angles that do not touch the exterior angle.',
      zh: '想一想：外角和与它不相邻的两个内角有什么关系？',
    },
    steps: [
      { ...THEOREM, equation: math`∠ACD = ∠A + ∠B` },
      {
        en: 'Substitute the known angles.',
        zh: '代入已知角的度数。',
        equation: math`∠ACD = ${angleA}° + ${angleB}° = ${exterior}°`,
      },
    ],
    slips: { gaveAdjacentInteriorAngle: 180 - exterior },
  };
}

function askRemoteAngle(random: Random, angles: RemoteAngles): Problem {
  const { angleA, angleB } = angles;
  const exterior = angleA + angleB;
  return {
    form: 'remoteInterior',
    prompt: {
      en: text`${math`∠ACD`} is an exterior angle of ${math`△ABC`}. Find ${math`∠A`}.`,
      zh: text`如图，${math`∠ACD`}是${math`△ABC`}的外角，求${math`∠A`}的度数。`,
    },
    diagram: createFigure(random, angles, 'BAC'),
    answer: createNumberAnswer(angleA, { layout: math`∠A = □°` }),
    hint: {
      en: 'Which two interior angles add up to the exterior angle?',
      zh: '哪两个内角的和等于这个外角？',
    },
    steps: [
      { ...THEOREM, equation: math`∠A + ∠B = ∠ACD` },
      {
        en: text`Subtract ${math`∠B`} from the exterior angle.`,
        zh: text`用外角减去${math`∠B`}。`,
        equation: math`∠A = ${exterior}° - ${angleB}° = ${angleA}°`,
      },
    ],
    slips: { gaveAdjacentInteriorAngle: 180 - exterior },
  };
}

export function generateExteriorAngles(
  random: Random,
  { angleStep }: Params,
  { level }: GeneratorContext,
): Problem {
  const angles = {
    angleA: random.pickInteger(40, 80, angleStep),
    angleB: random.pickInteger(30, 65, angleStep),
  };
  return level === 'full' && random.pickBoolean()
    ? askRemoteAngle(random, angles)
    : askExteriorAngle(random, angles);
}
