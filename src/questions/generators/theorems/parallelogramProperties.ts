import {
  addPoints,
  constructParallelogram,
  constructTriangleFromSides,
  interpolatePoints,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createFigure,
  listSegments,
  markAngle,
  markEqualAngles,
  markLength,
} from './figureMarks';
import {
  createAngleQuestion,
  createLengthQuestion,
  createPerimeterQuestion,
} from './figureQuestions';
import { askCondition } from './parallelogramConditions';
import type { AngleParams, LengthParams } from './params';
import { THEOREMS } from './theoremStatements';

type Params = AngleParams & LengthParams;

const OPPOSITE_SIDES = {
  en: 'Opposite sides of a parallelogram are equal.',
  zh: '平行四边形的对边相等。',
};

function pickSides(random: Random, maxLength: number): number[] {
  const long = random.pickInteger(5, maxLength);
  return [
    random.pickInteger(Math.ceil(long / 2), Math.floor((3 * long) / 4)),
    long,
  ];
}

function askConsecutiveAngle(random: Random, { angleStep }: Params): Problem {
  const angleB = 90 + random.pickSign() * random.pickInteger(10, 45, angleStep);
  const [vertices, parallels] = random.pickOne([
    ['BAD', 'AD ∥ BC'],
    ['BCD', 'AB ∥ DC'],
  ]);
  const figure = createFigure(random, {
    points: constructParallelogram(2, 3, angleB),
    polygons: [{ vertices: 'ABCD' }],
    angles: [markAngle('ABC', angleB)],
    description: {
      en: text`${math`ABCD`} is a parallelogram.`,
      zh: text`四边形${math`ABCD`}是平行四边形。`,
    },
  });
  return {
    form: 'consecutiveAngle',
    ...createAngleQuestion(figure, vertices, 180 - angleB, vertices[1]),
    hint: {
      en: 'Are the two angles opposite each other or next to each other?',
      zh: '这两个角是对角还是邻角？',
    },
    steps: [
      {
        en: 'Opposite sides of a parallelogram are parallel.',
        zh: '平行四边形的对边平行。',
        equation: math`${parallels}`,
      },
      {
        ...THEOREMS.sameSideAngles,
        equation: math`∠${vertices[1]} = 180° - ${angleB}° = ${180 - angleB}°`,
      },
    ],
    slips: {
      treatedSupplementaryAnglesAsEqual: angleB,
      usedWrongAngleTotal: 360 - angleB,
    },
  };
}

function askSideFromPerimeter(random: Random, { maxLength }: Params): Problem {
  const [ab, bc] = pickSides(random, maxLength);
  const perimeter = 2 * (ab + bc);
  const figure = createFigure(random, {
    points: constructParallelogram(ab, bc, 65),
    polygons: [{ vertices: 'ABCD' }],
    segments: [markLength('AB', ab)],
    description: {
      en: text`Parallelogram ${math`ABCD`} has perimeter ${perimeter}.`,
      zh: text`平行四边形${math`ABCD`}的周长是${perimeter}。`,
    },
  });
  return {
    form: 'sideFromPerimeter',
    ...createLengthQuestion(figure, 'BC', bc),
    hint: {
      en: 'What part of the perimeter do two neighboring sides make?',
      zh: '一组邻边的和与周长有什么关系？',
    },
    steps: [
      {
        ...OPPOSITE_SIDES,
        equation: math`AB + BC = ${perimeter} ÷ 2 = ${ab + bc}`,
      },
      {
        en: text`Subtract ${math`AB`}.`,
        zh: text`减去${math`AB`}的长。`,
        equation: math`BC = ${ab + bc} - ${ab} = ${bc}`,
      },
    ],
    slips: { gaveWholeSegmentForHalf: 2 * bc, gaveIntermediateLength: ab + bc },
  };
}

function askDiagonalTriangle(random: Random, { maxLength }: Params): Problem {
  const [oc, ob] = pickSides(random, maxLength);
  const bc = Math.floor((5 * (oc + ob)) / 6);
  const { A: O, B, C } = constructTriangleFromSides(ob, bc, oc);
  const figure = createFigure(random, {
    points: {
      A: interpolatePoints(C, O, 2),
      B,
      C,
      D: interpolatePoints(B, O, 2),
      O,
    },
    polygons: [{ vertices: 'ABCD' }],
    segments: [...listSegments('AC', 'BD'), markLength('BC', bc)],
    description: {
      en: text`The diagonals of parallelogram ${math`ABCD`} meet at ${math`O`}. ${math`AC = ${2 * oc}`} and ${math`BD = ${2 * ob}`}.`,
      zh: text`平行四边形${math`ABCD`}的对角线相交于点${math`O`}，${math`AC = ${2 * oc}`}，${math`BD = ${2 * ob}`}。`,
    },
  });
  return {
    form: 'diagonalTriangle',
    ...createPerimeterQuestion(figure, 'BOC', oc + ob + bc),
    hint: {
      en: text`Where on each diagonal is ${math`O`}?`,
      zh: text`点${math`O`}在每条对角线的什么位置？`,
    },
    steps: [
      {
        en: 'The diagonals of a parallelogram bisect each other.',
        zh: '平行四边形的对角线互相平分。',
        equation: [
          math`OC = ${2 * oc} ÷ 2 = ${oc}`,
          math`OB = ${2 * ob} ÷ 2 = ${ob}`,
        ],
      },
      {
        en: 'Add the three sides.',
        zh: '把三边相加。',
        equation: math`${oc} + ${ob} + ${bc} = ${oc + ob + bc}`,
      },
    ],
    slips: { usedWholeDiagonals: 2 * oc + 2 * ob + bc },
  };
}

function askBisectedSide(random: Random, { maxLength }: Params): Problem {
  const [ab, bc] = pickSides(random, maxLength);
  const corners = constructParallelogram(ab, bc, 70);
  const figure = createFigure(random, {
    points: { ...corners, E: addPoints(corners.A, [ab, 0]) },
    polygons: [{ vertices: 'ABCDE' }],
    segments: [{ ends: 'BE' }, markLength('AB', ab), markLength('BC', bc)],
    angles: markEqualAngles(['ABE', 'EBC']),
    description: {
      en: text`In parallelogram ${math`ABCD`}, the bisector of ${math`∠ABC`} meets ${math`AD`} at ${math`E`}.`,
      zh: text`在平行四边形${math`ABCD`}中，${math`∠ABC`}的平分线交${math`AD`}于点${math`E`}。`,
    },
  });
  return {
    form: 'angleBisector',
    ...createLengthQuestion(figure, 'ED', bc - ab),
    hint: {
      en: text`Use the parallel sides to find two equal angles in ${math`△ABE`}.`,
      zh: text`利用对边平行，在${math`△ABE`}中找两个相等的角。`,
    },
    steps: [
      { ...THEOREMS.alternateAngles, equation: math`∠AEB = ∠EBC` },
      {
        en: text`${math`BE`} bisects ${math`∠ABC`}.`,
        zh: text`${math`BE`}平分${math`∠ABC`}。`,
        equation: math`∠ABE = ∠EBC = ∠AEB`,
      },
      {
        en: 'Sides opposite equal angles are equal.',
        zh: '等角对等边。',
        equation: math`AE = AB = ${ab}`,
      },
      {
        ...OPPOSITE_SIDES,
        equation: [
          math`AD = BC = ${bc}`,
          math`ED = ${bc} - ${ab} = ${bc - ab}`,
        ],
      },
    ],
    slips: { gaveIntermediateLength: ab },
  };
}

export function generateParallelogramProperties(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askConsecutiveAngle, askSideFromPerimeter],
    [askDiagonalTriangle, askBisectedSide, askCondition],
  )(random, params);
}
