import {
  constructParallelogram,
  constructTriangleFromSides,
  decimal,
  interpolatePoints,
  intersectLines,
  math,
  movePoint,
  pickForLevel,
  projectOntoLine,
  rotatePoint,
  text,
  type GeneratorContext,
  type Point,
  type Problem,
  type Random,
} from '../../authoring';
import {
  constructRays,
  constructRightTriangle,
  createFigure,
  extendFigure,
  listSegments,
  markAuxiliaryLine,
  markEqualAngles,
  markEqualSegments,
  markLength,
  markRightAngle,
} from './figureMarks';
import {
  createAreaQuestion,
  createLengthQuestion,
  createPerimeterQuestion,
} from './figureQuestions';
import type { LengthParams } from './params';

const PERPENDICULAR_BISECTOR = {
  en: 'A point on the perpendicular bisector of a segment is equally far from both ends.',
  zh: '线段垂直平分线上的点与这条线段两个端点的距离相等。',
};

const ANGLE_BISECTOR = {
  en: 'A point on the bisector of an angle is equally far from both sides.',
  zh: '角的平分线上的点到角的两边的距离相等。',
};

function askIsoscelesPerimeter(
  random: Random,
  { maxLength }: LengthParams,
): Problem {
  const base = random.pickInteger(4, maxLength);
  const leg = random.pickInteger(Math.ceil((2 * base) / 3), base + 2);
  const { A: P, B: A, C: B } = constructTriangleFromSides(leg, base, leg);
  const M = interpolatePoints(A, B);
  const figure = createFigure(random, {
    points: { P, A, B, M },
    polygons: [{ vertices: 'PAB' }],
    segments: [
      { ends: 'PM' },
      ...markEqualSegments(['AM', 'MB']),
      markLength('PA', leg),
    ],
    angles: [markRightAngle('PMB')],
    description: {
      en: text`${math`PM`} is the perpendicular bisector of ${math`AB`}. ${math`PA = ${leg}`} and ${math`AB = ${base}`}.`,
      zh: text`${math`PM`}垂直平分${math`AB`}，${math`PA = ${leg}`}，${math`AB = ${base}`}。`,
    },
  });
  return {
    form: 'isoscelesPerimeter',
    ...createPerimeterQuestion(figure, 'PAB', 2 * leg + base),
    hint: {
      en: text`Compare the distances from ${math`P`} to the two ends of ${math`AB`}.`,
      zh: text`点${math`P`}到线段${math`AB`}两个端点的距离有什么关系？`,
    },
    steps: [
      { ...PERPENDICULAR_BISECTOR, equation: math`PB = PA = ${leg}` },
      {
        en: 'Add the three sides.',
        zh: '把三边相加。',
        equation: math`${leg} + ${leg} + ${base} = ${2 * leg + base}`,
      },
    ],
    slips: { omittedUnlabeledSide: leg + base },
  };
}

function askPerimeterBySubstitution(
  random: Random,
  { maxLength }: LengthParams,
): Problem {
  const bc = random.pickInteger(7, maxLength);
  const ab = random.pickInteger(Math.ceil(bc / 2), Math.floor((2 * bc) / 3));
  const { A, B, C } = constructParallelogram(ab, bc, 70);
  const E = interpolatePoints(A, C);
  const D = intersectLines(B, C, E, rotatePoint(A, 90, E));
  const figure = createFigure(random, {
    points: { A, B, C, D, E },
    polygons: [{ vertices: 'ABC' }],
    segments: [
      ...listSegments('AD', 'DE'),
      ...markEqualSegments(['AE', 'EC']),
      markLength('AB', ab),
    ],
    angles: [markRightAngle('DEC')],
    description: {
      en: text`The perpendicular bisector of ${math`AC`} meets ${math`BC`} at ${math`D`}. ${math`AB = ${ab}`} and ${math`BC = ${bc}`}.`,
      zh: text`${math`AC`}的垂直平分线交${math`BC`}于点${math`D`}，${math`AB = ${ab}`}，${math`BC = ${bc}`}。`,
    },
  });
  return {
    form: 'perimeterBySubstitution',
    ...createPerimeterQuestion(figure, 'ABD', ab + bc),
    hint: {
      en: text`You do not need ${math`AD`} itself. Which segment is equal to it?`,
      zh: text`不必求出${math`AD`}，想一想哪条线段与它相等。`,
    },
    steps: [
      { ...PERPENDICULAR_BISECTOR, equation: math`AD = DC` },
      {
        en: text`Replace ${math`AD`} with ${math`DC`}. Together, ${math`BD`} and ${math`DC`} make ${math`BC`}.`,
        zh: text`把${math`AD`}换成${math`DC`}，${math`BD`}与${math`DC`}的和就是${math`BC`}。`,
        equation: math`BD + AD = BD + DC = ${bc}`,
      },
      {
        en: text`Add ${math`AB`}.`,
        zh: text`再加上${math`AB`}。`,
        equation: math`${ab} + ${bc} = ${ab + bc}`,
      },
    ],
    slips: { gaveIntermediateLength: bc },
  };
}

function askDistanceToSide(
  random: Random,
  { maxLength }: LengthParams,
): Problem {
  const bd = random.pickInteger(4, maxLength);
  const cd = random.pickInteger(Math.ceil(bd / 2), Math.floor((3 * bd) / 4));
  const bc = bd + cd;
  const triangle = constructRightTriangle(
    bc,
    (bc * cd) / Math.sqrt(bd ** 2 - cd ** 2),
  );
  const D: Point = [bd, 0];
  const figure = createFigure(random, {
    points: { ...triangle, D, E: projectOntoLine(D, triangle.A, triangle.B) },
    polygons: [{ vertices: 'ABC' }],
    segments: [{ ends: 'AD' }, markLength('BD', bd)],
    angles: [
      markRightAngle('ACB'),
      markRightAngle('DEB'),
      ...markEqualAngles(['BAD', 'DAC']),
    ],
    description: {
      en: text`${math`∠C = 90°`}, ${math`AD`} bisects ${math`∠BAC`}, and ${math`DE ⊥ AB`}. ${math`BC = ${bc}`} and ${math`BD = ${bd}`}.`,
      zh: text`${math`∠C = 90°`}，${math`AD`}平分${math`∠BAC`}，${math`DE ⊥ AB`}，${math`BC = ${bc}`}，${math`BD = ${bd}`}。`,
    },
  });
  return {
    form: 'distanceToSide',
    ...createLengthQuestion(figure, 'DE', cd),
    hint: {
      en: text`Which segments show the distances from ${math`D`} to the two sides of ${math`∠BAC`}?`,
      zh: text`点${math`D`}到${math`∠BAC`}两边的距离分别是哪两条线段的长？`,
    },
    steps: [
      {
        en: text`${math`DC`} is the distance from ${math`D`} to ${math`AC`}.`,
        zh: text`${math`DC`}的长是点${math`D`}到${math`AC`}的距离。`,
        equation: math`DC = ${bc} - ${bd} = ${cd}`,
      },
      { ...ANGLE_BISECTOR, equation: math`DE = DC = ${cd}` },
    ],
    slips: { pairedUnequalSegments: bd },
  };
}

function askArea(random: Random, { maxLength }: LengthParams): Problem {
  const height = random.pickInteger(2, Math.floor(maxLength / 2.5));
  const base = random.pickInteger(2 * height + 1, 3 * height);
  const { O, A, B } = constructRays({ A: 60, B: 0 }, base);
  const P = movePoint(O, 30, 2 * height);
  const bisectedAngle = createFigure(random, {
    points: { O, A, B, P, C: projectOntoLine(P, O, A) },
    polygons: [{ vertices: 'OPB' }],
    segments: [{ ends: 'OA' }, markLength('PC', height)],
    angles: [markRightAngle('PCO'), ...markEqualAngles(['AOP', 'POB'])],
    description: {
      en: text`${math`OP`} bisects ${math`∠AOB`}, and ${math`PC ⊥ OA`}.`,
      zh: text`${math`OP`}平分${math`∠AOB`}，${math`PC ⊥ OA`}，垂足为${math`C`}。`,
    },
  });
  const figure = extendFigure(bisectedAngle, {
    segments: [markLength('OB', base)],
  });
  const workedFigure = extendFigure(bisectedAngle, {
    points: { D: projectOntoLine(P, O, B) },
    segments: [
      { ...markLength('OB', base), hasBrace: true },
      markAuxiliaryLine('PD'),
    ],
    angles: [markRightAngle('PDO')],
  });
  const area = decimal`${base} × ${height} ÷ 2`;
  return {
    form: 'area',
    ...createAreaQuestion(figure, 'OPB', area),
    hint: {
      en: text`Draw the height from ${math`P`} to ${math`OB`}. Which segment is equal to it?`,
      zh: text`过点${math`P`}作${math`OB`}边上的高，它与哪条线段相等？`,
    },
    steps: [
      {
        en: text`Draw ${math`PD ⊥ OB`}.`,
        zh: text`过点${math`P`}作${math`PD ⊥ OB`}，垂足为${math`D`}。`,
        diagram: workedFigure,
      },
      { ...ANGLE_BISECTOR, equation: math`PD = PC = ${height}` },
      {
        en: text`Use ${math`OB`} as the base and ${math`PD`} as the height.`,
        zh: text`以${math`OB`}为底、${math`PD`}为高求面积。`,
        equation: math`1/2 × ${base} × ${height} = ${area}`,
      },
    ],
    slips: { forgotHalfInAreaFormula: base * height },
  };
}

export function generateBisectorProperties(
  random: Random,
  params: LengthParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askIsoscelesPerimeter, askDistanceToSide],
    [askPerimeterBySubstitution, askArea],
  )(random, params);
}
