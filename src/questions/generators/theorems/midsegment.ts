import {
  constructTriangleFromAngles,
  constructTriangleFromSides,
  createRational,
  decimal,
  interpolatePoints,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type ShapeDiagram,
  type Step,
  type Triangle,
} from '../../authoring';
import {
  createFigure,
  extendFigure,
  markAngle,
  markEqualSegments,
  markLength,
} from './figureMarks';
import {
  createAngleQuestion,
  createLengthQuestion,
  createPerimeterQuestion,
} from './figureQuestions';
import type { LengthParams } from './params';
import { explainTriangleSum, THEOREMS } from './theoremStatements';
import { pickScaleneSides } from './triangles';

const THEOREM = {
  en: 'A midsegment is parallel to the third side and half as long.',
  zh: '三角形的中位线平行于第三边，并且等于第三边的一半。',
};

const HINT = {
  en: 'A segment that joins two midpoints is a midsegment. How does it compare with the third side?',
  zh: '连接两边中点的线段是中位线，它与第三边有什么关系？',
};

function createMidsegmentFigure(
  random: Random,
  { A, B, C }: Triangle,
): ShapeDiagram {
  return createFigure(random, {
    points: { A, B, C, D: interpolatePoints(A, B), E: interpolatePoints(A, C) },
    polygons: [{ vertices: 'ABC' }],
    segments: [
      { ends: 'DE' },
      ...markEqualSegments(['AD', 'DB']),
      ...markEqualSegments(['AE', 'EC'], 2),
    ],
    description: {
      en: text`${math`D`} and ${math`E`} are the midpoints of ${math`AB`} and ${math`AC`}.`,
      zh: text`在${math`△ABC`}中，${math`D`}，${math`E`}分别是${math`AB`}，${math`AC`}的中点。`,
    },
  });
}

function pickTriangle(random: Random): Triangle {
  return constructTriangleFromAngles(
    random.pickInteger(55, 75, 10),
    random.pickInteger(35, 45, 10),
  );
}

function explainMidsegment(): Step {
  return {
    en: text`${math`DE`} joins two midpoints, so it is a midsegment of ${math`△ABC`}.`,
    zh: text`${math`DE`}连接两边的中点，是${math`△ABC`}的中位线。`,
  };
}

function askMidsegment(random: Random, { maxLength }: LengthParams): Problem {
  const bc = random.pickInteger(4, maxLength);
  const de = decimal`${bc} ÷ 2`;
  const figure = extendFigure(
    createMidsegmentFigure(random, pickTriangle(random)),
    { segments: [markLength('BC', bc)] },
  );
  return {
    form: 'midsegment',
    ...createLengthQuestion(figure, 'DE', de),
    hint: HINT,
    steps: [
      explainMidsegment(),
      { ...THEOREM, equation: math`DE = ${bc} ÷ 2 = ${de}` },
    ],
    slips: { invertedMidsegmentRatio: 2 * bc, pairedUnequalSegments: bc },
    identity: `midsegment ${bc}`,
  };
}

function askThirdSide(random: Random, { maxLength }: LengthParams): Problem {
  const de = random.pickInteger(3, maxLength);
  const figure = extendFigure(
    createMidsegmentFigure(random, pickTriangle(random)),
    { segments: [markLength('DE', de)] },
  );
  return {
    form: 'thirdSide',
    ...createLengthQuestion(figure, 'BC', 2 * de),
    hint: HINT,
    steps: [
      explainMidsegment(),
      { ...THEOREM, equation: math`BC = 2 × ${de} = ${2 * de}` },
    ],
    slips: {
      invertedMidsegmentRatio: createRational(de, 2),
      pairedUnequalSegments: de,
    },
    identity: `thirdSide ${de}`,
  };
}

function askInnerPerimeter(
  random: Random,
  { maxLength }: LengthParams,
): Problem {
  const [ef, df, de] = pickScaleneSides(random, maxLength / 2);
  const { A, B, C } = constructTriangleFromSides(2 * ef, 2 * de, 2 * df);
  const perimeter = de + ef + df;
  const figure = createFigure(random, {
    points: {
      A,
      B,
      C,
      D: interpolatePoints(A, B),
      E: interpolatePoints(A, C),
      F: interpolatePoints(B, C),
    },
    polygons: [{ vertices: 'ABC' }, { vertices: 'DEF', color: 'yellow' }],
    description: {
      en: text`${math`D`}, ${math`E`} and ${math`F`} are the midpoints of the sides. ${math`AB = ${2 * ef}`}, ${math`BC = ${2 * de}`} and ${math`AC = ${2 * df}`}.`,
      zh: text`${math`D`}，${math`E`}，${math`F`}是${math`△ABC`}各边的中点，${math`AB = ${2 * ef}`}，${math`BC = ${2 * de}`}，${math`AC = ${2 * df}`}。`,
    },
  });
  return {
    form: 'innerPerimeter',
    ...createPerimeterQuestion(figure, 'DEF', perimeter),
    hint: HINT,
    steps: [
      {
        ...THEOREM,
        equation: [
          math`EF = AB ÷ 2 = ${ef}`,
          math`DE = BC ÷ 2 = ${de}`,
          math`DF = AC ÷ 2 = ${df}`,
        ],
      },
      {
        en: 'Add the three midsegments.',
        zh: '把三条中位线相加。',
        equation: math`${ef} + ${de} + ${df} = ${perimeter}`,
      },
    ],
    slips: {
      gaveWholeSegmentForHalf: 2 * perimeter,
      invertedMidsegmentRatio: 4 * perimeter,
    },
  };
}

function askAngle(random: Random): Problem {
  const angleB = random.pickInteger(45, 65);
  const angleC = random.pickInteger(40, 55);
  const angleA = 180 - angleB - angleC;
  // △ADE has room for one label, so both givens lie outside it.
  const figure = extendFigure(
    createMidsegmentFigure(random, constructTriangleFromAngles(angleB, angleC)),
    { angles: [markAngle('BDE', 180 - angleB), markAngle('ACB', angleC)] },
  );
  return {
    form: 'angle',
    ...createAngleQuestion(figure, 'BAC', angleA, 'A'),
    hint: HINT,
    steps: [
      { ...THEOREM, equation: math`DE ∥ BC` },
      {
        ...THEOREMS.sameSideAngles,
        equation: math`∠B = 180° - ${180 - angleB}° = ${angleB}°`,
      },
      explainTriangleSum(
        math`∠A = 180° - ${angleB}° - ${angleC}° = ${angleA}°`,
      ),
    ],
    slips: { stoppedAtKnownAngleSum: angleB + angleC },
  };
}

export function generateMidsegment(
  random: Random,
  params: LengthParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askMidsegment, askThirdSide],
    [askInnerPerimeter, askAngle],
  )(random, params);
}
