import {
  constructTriangleFromAngles,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createFigure,
  markAngle,
  markEqualSegments,
  markRightAngle,
} from './figureMarks';
import { createMarkedAngleQuestion } from './figureQuestions';
import type { AngleParams } from './params';
import { explainTriangleSum } from './theoremStatements';
import { pickBaseAngle } from './triangles';

function askThirdAngle(random: Random, { angleStep }: AngleParams): Problem {
  const angleB = random.pickInteger(40, 100, angleStep);
  const angleC = random.pickInteger(35, Math.min(80, 140 - angleB), angleStep);
  const knownSum = angleB + angleC;
  const figure = createFigure(random, {
    points: constructTriangleFromAngles(angleB, angleC),
    polygons: [{ vertices: 'ABC' }],
    angles: [markAngle('ABC', angleB), markAngle('ACB', angleC)],
    description: {
      en: 'Two angles of a triangle are given.',
      zh: '已知三角形两个内角的度数。',
    },
  });
  return {
    form: 'thirdAngle',
    ...createMarkedAngleQuestion(figure, 'BAC', 180 - knownSum),
    hint: {
      en: 'The three angles of every triangle have the same total. What is it?',
      zh: '任何三角形的内角和都一样，想一想是多少度。',
    },
    steps: [
      {
        en: 'Add the two angles you know.',
        zh: '先求两个已知角的和。',
        equation: math`${angleB}° + ${angleC}° = ${knownSum}°`,
      },
      explainTriangleSum(math`180° - ${knownSum}° = ${180 - knownSum}°`),
    ],
    slips: {
      stoppedAtKnownAngleSum: knownSum,
      usedWrongAngleTotal: 360 - knownSum,
    },
  };
}

function askAcuteAngle(random: Random, { angleStep }: AngleParams): Problem {
  const angleB = random.pickInteger(25, 60, angleStep);
  const figure = createFigure(random, {
    points: constructTriangleFromAngles(angleB, 90),
    polygons: [{ vertices: 'ABC' }],
    angles: [markAngle('ABC', angleB), markRightAngle('ACB')],
    description: {
      en: 'This is a right triangle.',
      zh: '这是一个直角三角形。',
    },
  });
  return {
    form: 'rightTriangle',
    ...createMarkedAngleQuestion(figure, 'BAC', 90 - angleB),
    hint: {
      en: 'The small square marks a right angle, so you know two of the three angles.',
      zh: '小方块表示直角，所以三个内角中已经知道了两个。',
    },
    steps: [
      {
        en: text`The small square marks a right angle, which is ${math`90°`}.`,
        zh: text`标小方块的角是直角，是${math`90°`}。`,
      },
      explainTriangleSum(math`180° - 90° - ${angleB}° = ${90 - angleB}°`),
    ],
    slips: { omittedRightAngle: 180 - angleB },
  };
}

function askEqualAngles(random: Random, { angleStep }: AngleParams): Problem {
  const base = pickBaseAngle(random, angleStep);
  const apex = 180 - 2 * base;
  const figure = createFigure(random, {
    points: constructTriangleFromAngles(base, base),
    polygons: [{ vertices: 'ABC' }],
    segments: markEqualSegments(['AB', 'AC']),
    angles: [markAngle('BAC', apex)],
    description: {
      en: 'This isosceles triangle has two equal base angles.',
      zh: '这是一个等腰三角形，它的两个底角相等。',
    },
  });
  return {
    form: 'equalAngles',
    ...createMarkedAngleQuestion(figure, 'ABC', base),
    hint: {
      en: 'Find how many degrees are left for the two equal angles, then share them.',
      zh: '先求两个底角一共多少度，再平均分。',
    },
    steps: [
      explainTriangleSum(math`180° - ${apex}° = ${2 * base}°`),
      {
        en: 'The two equal angles share what is left.',
        zh: '两个底角相等，各占一半。',
        equation: math`${2 * base}° ÷ 2 = ${base}°`,
      },
    ],
    slips: { gaveBothBaseAngles: 2 * base },
  };
}

export function generateTriangleAngleSum(
  random: Random,
  params: AngleParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askThirdAngle, askAcuteAngle],
    [askEqualAngles],
  )(random, params);
}
