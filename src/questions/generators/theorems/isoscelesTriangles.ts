import {
  constructTriangleFromAngles,
  createRational,
  intersectLines,
  math,
  movePoint,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type ShapeDiagram,
} from '../../authoring';
import {
  createFigure,
  extendFigure,
  listSegments,
  markAngle,
  markEqualSegments,
} from './figureMarks';
import { createAngleQuestion } from './figureQuestions';
import type { AngleParams } from './params';
import { explainTriangleSum, THEOREMS } from './theoremStatements';
import { pickBaseAngle } from './triangles';

const HINT = {
  en: 'Which two angles are opposite the equal sides?',
  zh: '相等的两条边所对的是哪两个角？',
};

function createIsosceles(random: Random, baseAngle: number): ShapeDiagram {
  return createFigure(random, {
    points: constructTriangleFromAngles(baseAngle, baseAngle),
    polygons: [{ vertices: 'ABC' }],
    segments: markEqualSegments(['AB', 'AC']),
    description: {
      en: text`In ${math`△ABC`}, ${math`AB = AC`}.`,
      zh: text`在${math`△ABC`}中，${math`AB = AC`}。`,
    },
  });
}

function askBaseAngle(random: Random, { angleStep }: AngleParams): Problem {
  const base = pickBaseAngle(random, angleStep);
  const apex = 180 - 2 * base;
  const figure = extendFigure(createIsosceles(random, base), {
    angles: [markAngle('BAC', apex)],
  });
  return {
    form: 'baseAngle',
    ...createAngleQuestion(figure, 'ABC', base, 'B'),
    hint: HINT,
    steps: [
      { ...THEOREMS.baseAngles, equation: math`∠B = ∠C` },
      explainTriangleSum(math`∠B = (180° - ${apex}°) ÷ 2 = ${base}°`),
    ],
    slips: { gaveBothBaseAngles: 2 * base, swappedApexAndBaseAngle: apex },
  };
}

function askApexAngle(random: Random, { angleStep }: AngleParams): Problem {
  const base = pickBaseAngle(random, angleStep);
  const apex = 180 - 2 * base;
  const figure = extendFigure(createIsosceles(random, base), {
    angles: [markAngle('ABC', base)],
  });
  return {
    form: 'apexAngle',
    ...createAngleQuestion(figure, 'BAC', apex, 'A'),
    hint: HINT,
    steps: [
      { ...THEOREMS.baseAngles, equation: math`∠C = ∠B = ${base}°` },
      explainTriangleSum(math`∠A = 180° - 2 × ${base}° = ${apex}°`),
    ],
    slips: {
      swappedApexAndBaseAngle: createRational(180 - base, 2),
      gaveBothBaseAngles: 2 * base,
    },
  };
}

function askMedianAngle(random: Random, { angleStep }: AngleParams): Problem {
  const base = random.pickInteger(35, 62, angleStep);
  const figure = {
    ...extendFigure(createIsosceles(random, base), {
      points: { D: [0.5, 0] },
      segments: [{ ends: 'AD' }, ...markEqualSegments(['BD', 'DC'], 2)],
      angles: [markAngle('ACB', base)],
    }),
    description: {
      en: text`In ${math`△ABC`}, ${math`AB = AC`} and ${math`D`} is the midpoint of ${math`BC`}.`,
      zh: text`在${math`△ABC`}中，${math`AB = AC`}，${math`D`}是${math`BC`}的中点。`,
    },
  };
  return {
    form: 'medianAngle',
    ...createAngleQuestion(figure, 'BAD', 90 - base),
    hint: {
      en: 'In an isosceles triangle, what else is the median to the base?',
      zh: '等腰三角形底边上的中线，同时还是什么线？',
    },
    steps: [
      { ...THEOREMS.baseAngles, equation: math`∠B = ∠C = ${base}°` },
      {
        en: 'The median to the base of an isosceles triangle is also its altitude.',
        zh: '等腰三角形“三线合一”，底边上的中线也是高。',
        equation: math`∠ADB = 90°`,
      },
      {
        ...THEOREMS.acuteAngles,
        equation: math`∠BAD = 90° - ${base}° = ${90 - base}°`,
      },
    ],
    slips: { gaveIntermediateAngle: 180 - 2 * base },
  };
}

function askEquilateralAngle(
  random: Random,
  { angleStep }: AngleParams,
): Problem {
  const known = random.pickInteger(32, 44, angleStep);
  const triangle = constructTriangleFromAngles(60, 60);
  const D = intersectLines(
    triangle.A,
    movePoint(triangle.A, 240 + known, 1),
    triangle.B,
    triangle.C,
  );
  const figure = createFigure(random, {
    points: { ...triangle, D },
    polygons: [{ vertices: 'ABC' }],
    segments: listSegments('AD'),
    angles: [markAngle('BAD', known)],
    size: [230, 160],
    description: {
      en: text`${math`△ABC`} is equilateral, and ${math`D`} is on ${math`BC`}.`,
      zh: text`${math`△ABC`}是等边三角形，点${math`D`}在${math`BC`}上。`,
    },
  });
  return {
    form: 'equilateral',
    ...createAngleQuestion(figure, 'ADC', 60 + known),
    hint: {
      en: text`How large is each angle of an equilateral triangle? Then look at ${math`△ABD`}.`,
      zh: text`等边三角形的每个内角是多少度？再观察${math`△ABD`}。`,
    },
    steps: [
      {
        en: 'The three angles of an equilateral triangle are equal.',
        zh: '等边三角形的三个内角都相等。',
        equation: math`∠B = 180° ÷ 3 = 60°`,
      },
      {
        ...THEOREMS.exteriorAngle,
        equation: [
          math`∠ADC = ∠B + ∠BAD`,
          math`∠ADC = 60° + ${known}° = ${60 + known}°`,
        ],
      },
    ],
    slips: { gaveAdjacentInteriorAngle: 120 - known },
  };
}

export function generateIsoscelesTriangles(
  random: Random,
  params: AngleParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askBaseAngle, askApexAngle],
    [askMedianAngle, askEquilateralAngle],
  )(random, params);
}
