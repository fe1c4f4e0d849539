import {
  constructParallelogram,
  createNumberAnswer,
  decimal,
  intersectLines,
  math,
  movePoint,
  pickForLevel,
  text,
  toRadians,
  type GeneratorContext,
  type Problem,
  type Random,
  type ShapeDiagram,
} from '../../authoring';
import {
  constructRays,
  createFigure,
  extendFigure,
  listSegments,
  markAngle,
  markLength,
} from './figureMarks';
import {
  createAngleQuestion,
  createFigurePrompt,
  createLengthQuestion,
} from './figureQuestions';
import type { AngleParams, LengthParams } from './params';
import { explainHypotenuse, pickTriple } from './rightTriangles';
import { explainTriangleSum, THEOREMS } from './theoremStatements';

type Params = AngleParams & LengthParams;

const RECTANGLE_DIAGONALS = {
  en: 'The diagonals of a rectangle are equal and bisect each other.',
  zh: '矩形的对角线相等且互相平分。',
};

function createRhombus(random: Random, ac: number, bd: number): ShapeDiagram {
  return createFigure(random, {
    points: {
      ...constructRays({ A: 90, C: 270 }, ac / 2),
      ...constructRays({ B: 180, D: 0 }, bd / 2),
    },
    polygons: [{ vertices: 'ABCD' }],
    segments: listSegments('AC', 'BD'),
    description: {
      en: text`The diagonals of rhombus ${math`ABCD`} meet at ${math`O`}. ${math`AC = ${ac}`} and ${math`BD = ${bd}`}.`,
      zh: text`菱形${math`ABCD`}的对角线相交于点${math`O`}，${math`AC = ${ac}`}，${math`BD = ${bd}`}。`,
    },
  });
}

function createRectangle(random: Random, ab: number, bc: number): ShapeDiagram {
  return createFigure(random, {
    points: { ...constructParallelogram(ab, bc), O: [bc / 2, ab / 2] },
    polygons: [{ vertices: 'ABCD' }],
    segments: listSegments('AC', 'BD'),
    description: {
      en: text`The diagonals of rectangle ${math`ABCD`} meet at ${math`O`}.`,
      zh: text`矩形${math`ABCD`}的对角线相交于点${math`O`}。`,
    },
  });
}

function askRhombusSide(random: Random, { maxLength }: Params): Problem {
  const [oa, ob, side] = pickTriple(random, maxLength);
  return {
    form: 'rhombusSide',
    ...createLengthQuestion(createRhombus(random, 2 * oa, 2 * ob), 'AB', side),
    hint: {
      en: text`What kind of triangle is ${math`△AOB`}, and how long are its two shorter sides?`,
      zh: text`${math`△AOB`}是什么三角形？它的两条较短边各是多长？`,
    },
    steps: [
      {
        en: 'The diagonals of a rhombus are perpendicular and bisect each other.',
        zh: '菱形的对角线互相垂直平分。',
        equation: [
          math`OA = ${2 * oa} ÷ 2 = ${oa}`,
          math`OB = ${2 * ob} ÷ 2 = ${ob}`,
        ],
      },
      ...explainHypotenuse('AB', oa, ob),
    ],
    slips: {
      usedWholeDiagonals: 2 * side,
      combinedSidesWithoutSquaring: oa + ob,
    },
  };
}

function askRhombusArea(random: Random, { maxLength }: Params): Problem {
  const bd = random.pickInteger(6, maxLength, 2);
  // Closer diagonals would draw a square.
  const ac = random.pickInteger(bd / 2, Math.floor((3 * bd) / 4));
  return {
    form: 'rhombusArea',
    ...createFigurePrompt(createRhombus(random, ac, bd), {
      en: 'Find its area.',
      zh: '求菱形的面积。',
    }),
    answer: createNumberAnswer((ac * bd) / 2),
    hint: {
      en: 'The diagonals cut a rhombus into four congruent right triangles.',
      zh: '两条对角线把菱形分成四个全等的直角三角形。',
    },
    steps: [
      {
        en: 'The diagonals of a rhombus are perpendicular, so its area is half their product.',
        zh: '菱形的对角线互相垂直，所以面积等于对角线乘积的一半。',
        equation: math`1/2 × AC × BD`,
      },
      {
        en: 'Substitute the lengths.',
        zh: '代入对角线的长。',
        equation: math`1/2 × ${ac} × ${bd} = ${(ac * bd) / 2}`,
      },
    ],
    slips: { forgotHalfInAreaFormula: ac * bd },
  };
}

function askRectangleAngle(random: Random, { angleStep }: Params): Problem {
  const known = random.pickInteger(25, 40, angleStep);
  const figure = extendFigure(
    createRectangle(random, Math.tan(toRadians(known)), 1),
    { angles: [markAngle('ACB', known)] },
  );
  return {
    form: 'rectangleAngle',
    ...createAngleQuestion(figure, 'AOB', 2 * known),
    hint: {
      en: text`Compare ${math`OB`} and ${math`OC`}. What kind of triangle is ${math`△BOC`}?`,
      zh: text`比较${math`OB`}和${math`OC`}，${math`△BOC`}是什么三角形？`,
    },
    steps: [
      {
        ...RECTANGLE_DIAGONALS,
        equation: math`OB = OC`,
      },
      { ...THEOREMS.baseAngles, equation: math`∠OBC = ∠OCB = ${known}°` },
      {
        ...THEOREMS.exteriorAngle,
        equation: [
          math`∠AOB = ∠OBC + ∠OCB`,
          math`∠AOB = ${known}° + ${known}° = ${2 * known}°`,
        ],
      },
    ],
    slips: { gaveIntermediateAngle: 180 - 2 * known },
  };
}

function askRectangleHalfDiagonal(
  random: Random,
  { maxLength }: Params,
): Problem {
  const [ab, bc, diagonal] = pickTriple(random, maxLength);
  const half = decimal`${diagonal} ÷ 2`;
  const figure = extendFigure(createRectangle(random, ab, bc), {
    segments: [markLength('AB', ab), markLength('BC', bc)],
  });
  return {
    form: 'rectangleHalfDiagonal',
    ...createLengthQuestion(figure, 'OD', half),
    hint: {
      en: text`Find diagonal ${math`AC`} first. How do the two diagonals compare?`,
      zh: text`先求对角线${math`AC`}，再想两条对角线有什么关系。`,
    },
    steps: [
      {
        en: 'Every angle of a rectangle is a right angle.',
        zh: '矩形的四个角都是直角。',
        equation: math`∠ABC = 90°`,
      },
      ...explainHypotenuse('AC', ab, bc),
      {
        ...RECTANGLE_DIAGONALS,
        equation: [
          math`BD = AC = ${diagonal}`,
          math`OD = ${diagonal} ÷ 2 = ${half}`,
        ],
      },
    ],
    slips: { gaveWholeSegmentForHalf: diagonal },
  };
}

function askSquareAngle(random: Random, { angleStep }: Params): Problem {
  const known = random.pickInteger(52, 70, angleStep);
  const square = constructParallelogram(1, 1);
  const E = intersectLines(
    square.B,
    square.D,
    square.A,
    movePoint(square.A, known - 90, 1),
  );
  const figure = createFigure(random, {
    points: { ...square, E },
    polygons: [{ vertices: 'ABCD' }],
    segments: listSegments('BD', 'AE'),
    angles: [markAngle('BAE', known)],
    size: [230, 160],
    description: {
      en: text`${math`E`} is on diagonal ${math`BD`} of square ${math`ABCD`}.`,
      zh: text`点${math`E`}在正方形${math`ABCD`}的对角线${math`BD`}上。`,
    },
  });
  return {
    form: 'squareAngle',
    ...createAngleQuestion(figure, 'AEB', 135 - known),
    hint: {
      en: 'What does a diagonal of a square do to the corner angles?',
      zh: '正方形的对角线把直角分成了怎样的两个角？',
    },
    steps: [
      {
        en: 'A diagonal of a square bisects its angles.',
        zh: '正方形的每条对角线平分一组对角。',
        equation: math`∠ABE = 90° ÷ 2 = 45°`,
      },
      explainTriangleSum(math`∠AEB = 180° - 45° - ${known}° = ${135 - known}°`),
    ],
    slips: { gaveIntermediateAngle: 45 + known },
  };
}

export function generateSpecialParallelograms(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askRhombusSide, askRhombusArea, askRectangleHalfDiagonal],
    [askRectangleAngle, askSquareAngle],
  )(random, params);
}
