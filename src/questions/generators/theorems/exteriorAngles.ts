import {
  constructTriangleFromAngles,
  interpolatePoints,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type ShapeDiagram,
} from '../../authoring';
import { createFigure, listSegments, markAngle } from './figureMarks';
import { createAngleQuestion, createVariableQuestion } from './figureQuestions';
import type { AngleParams } from './params';
import { THEOREMS } from './theoremStatements';

function createExtendedTriangle(
  random: Random,
  angleA: number,
  angleB: number,
  angles: ShapeDiagram['angles'],
): ShapeDiagram {
  const triangle = constructTriangleFromAngles(angleB, 180 - angleA - angleB);
  return createFigure(random, {
    points: { ...triangle, D: interpolatePoints(triangle.B, triangle.C, 1.55) },
    polygons: [{ vertices: 'ABC' }],
    segments: listSegments('CD'),
    angles,
    description: {
      en: text`Side ${math`BC`} of ${math`△ABC`} is extended to ${math`D`}.`,
      zh: text`延长${math`△ABC`}的边${math`BC`}到点${math`D`}。`,
    },
  });
}

function pickRemoteAngles(random: Random, angleStep: number): number[] {
  return [
    random.pickInteger(40, 80, angleStep),
    random.pickInteger(30, 65, angleStep),
  ];
}

function askExteriorAngle(random: Random, { angleStep }: AngleParams): Problem {
  const [angleA, angleB] = pickRemoteAngles(random, angleStep);
  const exterior = angleA + angleB;
  const figure = createExtendedTriangle(random, angleA, angleB, [
    markAngle('BAC', angleA),
    markAngle('ABC', angleB),
  ]);
  return {
    form: 'exterior',
    ...createAngleQuestion(figure, 'ACD', exterior),
    hint: {
      en: 'Look at the two interior angles that do not touch the exterior angle.',
      zh: '找出与这个外角不相邻的两个内角，它们跟外角有什么关系？',
    },
    steps: [
      { ...THEOREMS.exteriorAngle, equation: math`∠ACD = ∠A + ∠B` },
      {
        en: 'Substitute the known angles.',
        zh: '代入已知角的度数。',
        equation: math`∠ACD = ${angleA}° + ${angleB}° = ${exterior}°`,
      },
    ],
    slips: { gaveAdjacentInteriorAngle: 180 - exterior },
  };
}

function askRemoteAngle(random: Random, { angleStep }: AngleParams): Problem {
  const [angleA, angleB] = pickRemoteAngles(random, angleStep);
  const exterior = angleA + angleB;
  const figure = createExtendedTriangle(random, angleA, angleB, [
    markAngle('ABC', angleB),
    markAngle('ACD', exterior),
  ]);
  return {
    form: 'remoteInterior',
    ...createAngleQuestion(figure, 'BAC', angleA, 'A'),
    hint: {
      en: 'Which two interior angles add up to the exterior angle?',
      zh: '哪两个内角的和等于这个外角？',
    },
    steps: [
      { ...THEOREMS.exteriorAngle, equation: math`∠A + ∠B = ∠ACD` },
      {
        en: text`Subtract ${math`∠B`} from the exterior angle.`,
        zh: text`用外角减去${math`∠B`}。`,
        equation: math`∠A = ${exterior}° - ${angleB}° = ${angleA}°`,
      },
    ],
    slips: { gaveAdjacentInteriorAngle: 180 - exterior },
  };
}

function askVariable(random: Random, { angleStep }: AngleParams): Problem {
  const multiple = random.pickInteger(2, 3);
  const angleB = random.pickInteger(
    25,
    Math.floor(145 / (multiple + 1)),
    angleStep,
  );
  const exterior = (multiple + 1) * angleB;
  const figure = createExtendedTriangle(random, multiple * angleB, angleB, [
    markAngle('BAC', math`${multiple}x`),
    markAngle('ABC', math`x`),
    markAngle('ACD', exterior),
  ]);
  return {
    form: 'variable',
    ...createVariableQuestion(figure, angleB),
    hint: {
      en: 'Write an equation that links the exterior angle to the two remote interior angles.',
      zh: '找出与这个外角不相邻的两个内角，根据外角的性质列方程。',
    },
    steps: [
      {
        ...THEOREMS.exteriorAngle,
        equation: math`${multiple}x + x = ${exterior}`,
      },
      {
        en: text`Combine like terms, then divide by ${multiple + 1}.`,
        zh: text`合并同类项，两边再同时除以${multiple + 1}。`,
        equation: [math`${multiple + 1}x = ${exterior}`, math`x = ${angleB}`],
      },
    ],
    slips: {
      gaveAngleInsteadOfVariable: multiple * angleB,
      gaveAdjacentInteriorAngle: 180 - exterior,
    },
  };
}

export function generateExteriorAngles(
  random: Random,
  params: AngleParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askExteriorAngle],
    [askRemoteAngle, askVariable],
  )(random, params);
}
