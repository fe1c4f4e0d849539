import {
  addArticle,
  createNumberAnswer,
  createRange,
  createRational,
  defineNoun,
  joinValues,
  listFactors,
  math,
  namePoints,
  pickForLevel,
  sumNumbers,
  text,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  createFigure,
  extendFigure,
  markAngle,
  markAuxiliaryLine,
} from './figureMarks';
import { createAngleQuestion } from './figureQuestions';
import type { AngleParams } from './params';
import {
  constructPolygonFromAngles,
  createRegularFigure,
  POLYGONS,
} from './polygonFigures';

interface Params extends AngleParams {
  maxSideCount: number;
}

function explainAngleSum(sideCount: number): Step[] {
  const diagonals = createRange(3, sideCount - 1).map(index =>
    markAuxiliaryLine(`v1v${index}`),
  );
  return [
    {
      en: text`From one vertex, a polygon with ${sideCount} sides splits into ${sideCount - 2} triangles.`,
      zh: text`从一个顶点出发画对角线，把它分成${toQuantity(sideCount - 2, defineNoun('triangle', '个', '三角形'))}。`,
      diagram: extendFigure(createRegularFigure(sideCount), {
        segments: diagonals,
      }),
    },
    {
      en: text`Each triangle adds ${math`180°`} to the angle sum.`,
      zh: text`每个三角形的内角和是${math`180°`}。`,
      equation: math`(${sideCount} - 2) × 180° = ${(sideCount - 2) * 180}°`,
    },
  ];
}

function askAngleSum(random: Random, { maxSideCount }: Params): Problem {
  const { sideCount, en, zh } = random.pickOne(
    POLYGONS.filter(polygon => polygon.sideCount <= maxSideCount),
  );
  return {
    form: 'angleSum',
    prompt: {
      en: text`What is the sum of the interior angles of ${addArticle(en)}?`,
      zh: text`${zh}的内角和是多少度？`,
    },
    diagram: createRegularFigure(sideCount),
    answer: createNumberAnswer((sideCount - 2) * 180, { layout: math`□°` }),
    hint: {
      en: 'Draw all the diagonals from one vertex and count the triangles.',
      zh: '从一个顶点出发画对角线，数一数分成了几个三角形。',
    },
    steps: explainAngleSum(sideCount),
    slips: {
      countedTrianglePerSide: sideCount * 180,
      swappedInteriorAndExterior: 360,
    },
  };
}

function askRegularAngle(random: Random, { maxSideCount }: Params): Problem {
  const { sideCount, en, zh } = random.pickOne(
    POLYGONS.filter(
      polygon =>
        polygon.sideCount <= maxSideCount && 360 % polygon.sideCount === 0,
    ),
  );
  const sum = (sideCount - 2) * 180;
  return {
    form: 'regularInterior',
    prompt: {
      en: text`How many degrees is each interior angle of a regular ${en}?`,
      zh: text`正${zh}的每个内角是多少度？`,
    },
    diagram: createRegularFigure(sideCount),
    answer: createNumberAnswer(sum / sideCount, { layout: math`□°` }),
    hint: {
      en: 'Find the sum of the interior angles, then share it equally.',
      zh: '先求内角和，再平均分给每个内角。',
    },
    steps: [
      ...explainAngleSum(sideCount),
      {
        en: 'All the angles of a regular polygon are equal.',
        zh: '正多边形的各个内角都相等。',
        equation: math`${sum}° ÷ ${sideCount} = ${sum / sideCount}°`,
      },
    ],
    slips: { swappedInteriorAndExterior: 360 / sideCount },
  };
}

function askMissingAngle(random: Random, { angleStep }: Params): Problem {
  const [unknown, ...names] = random.pickOne([
    ['DAB', 'ABC', 'BCD', 'CDA'],
    ['EAB', 'ABC', 'BCD', 'CDE', 'DEA'],
  ]);
  const sideCount = names.length + 1;
  const sum = (sideCount - 2) * 180;
  const mean = sum / sideCount;
  const known = random.pickWhere(
    () => names.map(() => random.pickInteger(70, 130, angleStep)),
    angles => Math.abs(sum - sumNumbers(angles) - mean) <= 25,
  );
  const knownSum = sumNumbers(known);
  const vertices = 'ABCDE'.slice(0, sideCount);
  const figure = createFigure(random, {
    points: namePoints(
      vertices,
      constructPolygonFromAngles([sum - knownSum, ...known]),
    ),
    polygons: [{ vertices }],
    angles: names.map((name, index) => markAngle(name, known[index])),
    size: [240, 170],
    description: {
      en: text`All but one of the angles of ${math`${vertices}`} are given.`,
      zh: text`${sideCount === 4 ? '四' : '五'}边形${math`${vertices}`}中只有一个内角未知。`,
    },
  });
  return {
    form: 'missingAngle',
    ...createAngleQuestion(figure, unknown, sum - knownSum, 'A'),
    hint: {
      en: 'Count the sides and work out the sum of the interior angles first.',
      zh: '先数边数，求出这个多边形的内角和。',
    },
    steps: [
      {
        en: text`The angles of a polygon with ${math`n`} sides add up to ${math`(n - 2) × 180°`}.`,
        zh: text`${math`n`}边形的内角和等于${math`(n - 2) × 180°`}。`,
        equation: math`(${sideCount} - 2) × 180° = ${sum}°`,
      },
      {
        en: 'Add the known angles.',
        zh: '求已知角的和。',
        equation: math`${joinValues(
          known.map(angle => math`${angle}°`),
          '+',
        )} = ${knownSum}°`,
      },
      {
        en: 'Subtract from the angle sum.',
        zh: '用内角和减去已知角的和。',
        equation: math`∠A = ${sum}° - ${knownSum}° = ${sum - knownSum}°`,
      },
    ],
    slips: {
      stoppedAtKnownAngleSum: knownSum,
      countedTrianglePerSide: sideCount * 180 - knownSum,
    },
  };
}

function askSidesFromSum(random: Random, { maxSideCount }: Params): Problem {
  const sideCount = random.pickInteger(5, maxSideCount);
  const sum = (sideCount - 2) * 180;
  return {
    form: 'sidesFromSum',
    prompt: {
      en: text`The interior angles of a polygon add up to ${math`${sum}°`}. How many sides does it have?`,
      zh: text`一个多边形的内角和是${math`${sum}°`}，它的边数是多少？`,
    },
    answer: createNumberAnswer(sideCount),
    hint: {
      en: 'Use the angle sum formula to write an equation for the number of sides.',
      zh: text`设边数为${math`n`}，用内角和公式列方程。`,
    },
    steps: [
      {
        en: text`Use the angle sum formula for ${math`n`} sides.`,
        zh: text`设边数为${math`n`}，根据多边形内角和公式列方程。`,
        equation: math`(n - 2) × 180 = ${sum}`,
      },
      {
        en: text`Divide by ${180}, then add ${2}.`,
        zh: text`两边同时除以${180}，再加${2}。`,
        equation: [math`n - 2 = ${sideCount - 2}`, math`n = ${sideCount}`],
      },
    ],
    slips: { countedTrianglePerSide: sideCount - 2 },
  };
}

function askSidesFromExterior(
  random: Random,
  { maxSideCount }: Params,
): Problem {
  const sideCount = random.pickOne(
    listFactors(360).filter(factor => factor >= 5 && factor <= maxSideCount),
  );
  const exterior = 360 / sideCount;
  return {
    form: 'sidesFromExterior',
    prompt: {
      en: text`Each exterior angle of a regular polygon is ${math`${exterior}°`}. How many sides does it have?`,
      zh: text`一个正多边形的每个外角都是${math`${exterior}°`}，它的边数是多少？`,
    },
    answer: createNumberAnswer(sideCount),
    hint: {
      en: 'Walk once around the polygon. How far do you turn in all?',
      zh: '沿多边形走一圈，一共转过了多少度？',
    },
    steps: [
      {
        en: text`The exterior angles of a polygon add up to ${math`360°`}.`,
        zh: text`多边形的外角和等于${math`360°`}。`,
      },
      {
        en: 'They are all equal, and there is one for each side.',
        zh: '正多边形的各个外角相等，个数与边数相同。',
        equation: math`360 ÷ ${exterior} = ${sideCount}`,
      },
    ],
    slips: { usedWrongAngleTotal: createRational(sideCount, 2) },
  };
}

export function generatePolygonAngles(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askAngleSum, askRegularAngle, askMissingAngle],
    [askSidesFromSum, askSidesFromExterior],
  )(random, params);
}
