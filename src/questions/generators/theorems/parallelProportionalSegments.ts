import {
  constructParallelogram,
  constructTriangleFromSides,
  createRational,
  interpolatePoints,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Point,
  type Problem,
  type Random,
  type ShapeDiagram,
  type Triangle,
} from '../../authoring';
import {
  createFigure,
  extendFigure,
  markLength,
  markParallelSegments,
} from './figureMarks';
import { createLengthQuestion } from './figureQuestions';
import { explainProportion, pickRatio, type RatioParams } from './proportions';

const HINT = {
  en: 'Parallel lines cut both lines in the same ratio. Keep matching segments in matching positions.',
  zh: '平行线截得的对应线段成比例，列比例式时注意对应。',
};

const SIMILARITY_HINT = {
  en: 'Find two similar triangles, and compare their whole sides.',
  zh: '先找出两个相似三角形，再用它们的对应边列比例式。',
};

/** Lengths a, b, c, d with a : b = c : d. */
function pickProportion(random: Random, maxTerm: number): number[] {
  const terms = random.shuffleItems(pickRatio(random, maxTerm));
  const scales = random.shuffleItems(
    random.pickOne([
      [2, 3],
      [3, 4],
      [4, 5],
      [5, 6],
    ]),
  );
  return scales.flatMap(scale => terms.map(term => term * scale));
}

function createCutTriangle(
  random: Random,
  { A, B, C }: Triangle,
  ratio: number,
): ShapeDiagram {
  return createFigure(random, {
    points: {
      A,
      B,
      C,
      D: interpolatePoints(A, B, ratio),
      E: interpolatePoints(A, C, ratio),
    },
    polygons: [{ vertices: 'ADBCE' }],
    segments: markParallelSegments('DE', 'BC'),
    description: {
      en: text`In ${math`△ABC`}, ${math`D`} is on ${math`AB`}, ${math`E`} is on ${math`AC`}, and ${math`DE ∥ BC`}.`,
      zh: text`在${math`△ABC`}中，点${math`D`}，${math`E`}分别在${math`AB`}，${math`AC`}上，${math`DE ∥ BC`}。`,
    },
  });
}

function askSidePart(random: Random, { maxTerm }: RatioParams): Problem {
  const [ad, db, ae, ec] = pickProportion(random, maxTerm);
  const [ab, ac] = [ad + db, ae + ec];
  const figure = extendFigure(
    createCutTriangle(
      random,
      constructTriangleFromSides(ab, 0.6 * (ab + ac), ac),
      ad / ab,
    ),
    {
      segments: [
        markLength('AD', ad),
        markLength('DB', db),
        markLength('AE', ae),
      ],
    },
  );
  return {
    form: 'sidePart',
    ...createLengthQuestion(figure, 'EC', ec),
    hint: HINT,
    steps: [
      {
        en: 'A line parallel to one side of a triangle divides the other two sides proportionally.',
        zh: '平行于三角形一边的直线截其他两边，所得的对应线段成比例。',
        equation: math`AD/DB = AE/EC`,
      },
      explainProportion(ad, db, ae, 'EC'),
    ],
    slips: {
      scaledLengthsByAdding: ae + db - ad,
      mismatchedCorrespondingParts: createRational(ad * ae, db),
    },
  };
}

function askParallelSide(random: Random, { maxTerm }: RatioParams): Problem {
  const [ad, db, de, excess] = pickProportion(random, maxTerm);
  const [ab, bc] = [ad + db, de + excess];
  const figure = extendFigure(
    createCutTriangle(random, constructParallelogram(ab, bc, 55), ad / ab),
    {
      segments: [
        markLength('AD', ad),
        markLength('DB', db),
        markLength('DE', de),
      ],
    },
  );
  return {
    form: 'parallelSide',
    ...createLengthQuestion(figure, 'BC', bc),
    hint: SIMILARITY_HINT,
    steps: [
      {
        en: text`${math`DE ∥ BC`}, so ${math`△ADE ∽ △ABC`}.`,
        zh: text`因为${math`DE ∥ BC`}，所以${math`△ADE ∽ △ABC`}。`,
        equation: math`AD/AB = DE/BC`,
      },
      {
        en: text`Find the whole side ${math`AB`}.`,
        zh: text`求出整条边${math`AB`}。`,
        equation: math`AB = ${ad} + ${db} = ${ab}`,
      },
      explainProportion(ad, ab, de, 'BC'),
    ],
    slips: { usedPartAsWholeSide: excess, scaledLengthsByAdding: de + db },
  };
}

function askThreeParallels(random: Random, { maxTerm }: RatioParams): Problem {
  const [ab, bc, de, ef] = pickProportion(random, maxTerm);
  const height = 0.97 * Math.min(ab + bc, de + ef);
  const measureRun = (length: number) => Math.sqrt(length ** 2 - height ** 2);
  const [A, C, D, F]: Point[] = [
    [0, height],
    [-measureRun(ab + bc), 0],
    [0.5 * height, height],
    [0.5 * height + measureRun(de + ef), 0],
  ];
  const ratio = ab / (ab + bc);
  const figure = createFigure(random, {
    points: {
      A,
      B: interpolatePoints(A, C, ratio),
      C,
      D,
      E: interpolatePoints(D, F, ratio),
      F,
    },
    segments: [
      ...markParallelSegments('AD', 'BE', 'CF'),
      markLength('AB', ab),
      markLength('BC', bc),
      markLength('DE', de),
    ],
    description: {
      en: text`${math`AD`}, ${math`BE`} and ${math`CF`} are parallel, with ${math`B`} on ${math`AC`} and ${math`E`} on ${math`DF`}.`,
      zh: text`${math`AD ∥ BE ∥ CF`}，点${math`B`}，${math`E`}分别在${math`AC`}，${math`DF`}上。`,
    },
  });
  return {
    form: 'threeParallels',
    ...createLengthQuestion(figure, 'EF', ef),
    hint: HINT,
    steps: [
      {
        en: 'Parallel lines divide two transversals proportionally.',
        zh: '两条直线被一组平行线所截，所得的对应线段成比例。',
        equation: math`AB/BC = DE/EF`,
      },
      explainProportion(ab, bc, de, 'EF'),
    ],
    slips: {
      scaledLengthsByAdding: de + bc - ab,
      mismatchedCorrespondingParts: createRational(ab * de, bc),
    },
  };
}

function askCrossing(random: Random, { maxTerm }: RatioParams): Problem {
  const [oa, od, ab, cd] = pickProportion(random, maxTerm);
  const { A: O, B: A, C: B } = constructParallelogram(oa, ab, 45);
  const ratio = (oa + od) / oa;
  const figure = createFigure(random, {
    points: {
      A,
      B,
      C: interpolatePoints(B, O, ratio),
      D: interpolatePoints(A, O, ratio),
      O,
    },
    polygons: [{ vertices: 'OAB' }, { vertices: 'OCD' }],
    segments: [
      ...markParallelSegments('AB', 'CD'),
      markLength('OA', oa),
      markLength('OD', od),
      markLength('AB', ab),
    ],
    rotation: random.pickOne([90, -90]),
    size: [250, 160],
    description: {
      en: text`${math`AB ∥ CD`}, and ${math`AD`} crosses ${math`BC`} at ${math`O`}.`,
      zh: text`${math`AB ∥ CD`}，${math`AD`}与${math`BC`}相交于点${math`O`}。`,
    },
  });
  return {
    form: 'crossing',
    ...createLengthQuestion(figure, 'CD', cd),
    hint: SIMILARITY_HINT,
    steps: [
      {
        en: text`${math`AB ∥ CD`} makes the alternate interior angles equal, so ${math`△OAB ∽ △ODC`}.`,
        zh: text`因为${math`AB ∥ CD`}，内错角相等，所以${math`△OAB ∽ △ODC`}。`,
        equation: math`OA/OD = AB/CD`,
      },
      explainProportion(oa, od, ab, 'CD'),
    ],
    slips: {
      scaledLengthsByAdding: ab + od - oa,
      mismatchedCorrespondingParts: createRational(oa * ab, od),
    },
  };
}

export function generateParallelProportionalSegments(
  random: Random,
  params: RatioParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSidePart, askThreeParallels],
    [askParallelSide, askCrossing],
  )(random, params);
}
