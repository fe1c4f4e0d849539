import {
  constructTriangleFromSides,
  interpolatePoints,
  math,
  pickForLevel,
  text,
  toRadians,
  type GeneratorContext,
  type Problem,
  type Random,
  type ShapeDiagram,
} from '../../authoring';
import { constructCircle } from './circleFigures';
import {
  appendGiven,
  createFigure,
  extendFigure,
  listSegments,
  markAngle,
  markLength,
} from './figureMarks';
import {
  createAngleQuestion,
  createLengthQuestion,
  createPerimeterQuestion,
} from './figureQuestions';
import type { AngleParams, LengthParams } from './params';
import { explainLeg, pickTriple } from './rightTriangles';
import { THEOREMS } from './theoremStatements';
import { pickScaleneSides } from './triangles';

type Params = AngleParams & LengthParams;

const THEOREM = {
  en: 'A tangent is perpendicular to the radius at the point of tangency.',
  zh: '圆的切线垂直于过切点的半径。',
};

const HINT = {
  en: 'What angle does a tangent make with the radius where it touches the circle?',
  zh: '切线与过切点的半径成什么角？',
};

function createTangentFigure(
  random: Random,
  radius: number,
  tangent: number,
): ShapeDiagram {
  return createFigure(random, {
    points: {
      O: [0, 0],
      A: [0, -radius],
      P: [tangent, -radius],
      t: [-0.6 * radius, -radius],
    },
    segments: listSegments('At'),
    circles: [{ center: 'O', radius, color: 'dim' }],
    dots: 'O',
    polygons: [{ vertices: 'OAP' }],
    size: [240, 155],
    description: {
      en: text`${math`PA`} is tangent at ${math`A`} to a circle with center ${math`O`}.`,
      zh: text`${math`PA`}与${math`⊙O`}相切于点${math`A`}。`,
    },
  });
}

function askTangentLength(random: Random, { maxLength }: Params): Problem {
  const [radius, tangent, distance] = pickTriple(random, maxLength);
  const figure = extendFigure(createTangentFigure(random, radius, tangent), {
    segments: [markLength('OA', radius)],
  });
  return {
    form: 'tangentLength',
    ...createLengthQuestion(
      appendGiven(figure, math`OP = ${distance}`),
      'PA',
      tangent,
    ),
    hint: HINT,
    steps: [
      { ...THEOREM, equation: math`∠OAP = 90°` },
      ...explainLeg('PA', distance, radius),
    ],
    slips: {
      combinedSidesWithoutSquaring: distance - radius,
      stoppedAtSquaredLength: tangent ** 2,
    },
  };
}

function askTangentAngle(random: Random, { angleStep }: Params): Problem {
  const central = random.pickInteger(55, 68, angleStep);
  const figure = extendFigure(
    createTangentFigure(random, 1, Math.tan(toRadians(central))),
    { angles: [markAngle('AOP', central)] },
  );
  return {
    form: 'tangentAngle',
    ...createAngleQuestion(figure, 'APO', 90 - central, 'P'),
    hint: HINT,
    steps: [
      { ...THEOREM, equation: math`∠OAP = 90°` },
      {
        ...THEOREMS.acuteAngles,
        equation: math`∠P = 90° - ${central}° = ${90 - central}°`,
      },
    ],
    slips: { omittedRightAngle: 180 - central },
  };
}

function askTwoTangentsAngle(random: Random, { angleStep }: Params): Problem {
  const angleP = random.pickInteger(40, 70, angleStep);
  const central = 180 - angleP;
  const circle = constructCircle({ A: central / 2, B: -central / 2 });
  const figure = createFigure(random, {
    ...circle,
    points: { ...circle.points, P: [1 / Math.cos(toRadians(central / 2)), 0] },
    polygons: [{ vertices: 'OAPB' }],
    angles: [markAngle('APB', angleP)],
    description: {
      en: text`${math`PA`} and ${math`PB`} are tangent at ${math`A`} and ${math`B`} to a circle with center ${math`O`}.`,
      zh: text`${math`PA`}，${math`PB`}分别与${math`⊙O`}相切于点${math`A`}，${math`B`}。`,
    },
  });
  return {
    form: 'twoTangentsAngle',
    ...createAngleQuestion(figure, 'AOB', central),
    hint: HINT,
    steps: [
      { ...THEOREM, equation: math`∠OAP = ∠OBP = 90°` },
      {
        en: text`The angles of quadrilateral ${math`OAPB`} add up to ${math`360°`}.`,
        zh: text`四边形${math`OAPB`}的内角和是${math`360°`}。`,
        equation: math`∠AOB = 360° - 2 × 90° - ${angleP}° = ${central}°`,
      },
    ],
    slips: {
      treatedSupplementaryAnglesAsEqual: angleP,
      omittedRightAngle: 270 - angleP,
    },
  };
}

function askIncirclePerimeter(random: Random, { maxLength }: Params): Problem {
  const [fromA, fromB, fromC] = pickScaleneSides(
    random,
    Math.floor(maxLength / 3),
  );
  const [ab, bc, ca] = [fromA + fromB, fromB + fromC, fromC + fromA];
  const { A, B, C } = constructTriangleFromSides(ab, bc, ca);
  const half = fromA + fromB + fromC;
  const radius = Math.sqrt((fromA * fromB * fromC) / half);
  const figure = createFigure(random, {
    points: {
      A,
      B,
      C,
      D: interpolatePoints(A, B, fromA / ab),
      E: [fromB, 0],
      F: interpolatePoints(C, A, fromC / ca),
      o: [fromB, radius],
    },
    circles: [{ center: 'o', radius, color: 'dim' }],
    polygons: [{ vertices: 'ADBECF' }],
    dots: 'DEF',
    segments: [
      markLength('AD', fromA),
      markLength('BE', fromB),
      markLength('CF', fromC),
    ],
    description: {
      en: text`A circle touches ${math`AB`}, ${math`BC`} and ${math`CA`} at ${math`D`}, ${math`E`} and ${math`F`}.`,
      zh: text`${math`△ABC`}的内切圆与${math`AB`}，${math`BC`}，${math`CA`}分别相切于点${math`D`}，${math`E`}，${math`F`}。`,
    },
  });
  return {
    form: 'incirclePerimeter',
    ...createPerimeterQuestion(figure, 'ABC', 2 * half),
    hint: {
      en: 'Compare the two tangent segments from each vertex.',
      zh: '从同一个顶点引出的两条切线长有什么关系？',
    },
    steps: [
      {
        en: 'The two tangent segments from a point to a circle are equal.',
        zh: '由切线长定理，从圆外一点引圆的两条切线，切线长相等。',
        equation: [
          math`AF = AD = ${fromA}`,
          math`BD = BE = ${fromB}`,
          math`CE = CF = ${fromC}`,
        ],
      },
      {
        en: 'Each length appears twice in the perimeter.',
        zh: '周长里每个长度都出现两次。',
        equation: math`2 × (${fromA} + ${fromB} + ${fromC}) = ${2 * half}`,
      },
    ],
    slips: { omittedUnlabeledSide: half },
  };
}

export function generateTangentProperties(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askTangentLength, askTangentAngle],
    [askTwoTangentsAngle, askIncirclePerimeter],
  )(random, params);
}
