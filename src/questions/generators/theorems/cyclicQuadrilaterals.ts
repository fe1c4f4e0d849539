import {
  math,
  pickForLevel,
  text,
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
} from './figureMarks';
import { createAngleQuestion } from './figureQuestions';
import type { AngleParams } from './params';
import { THEOREMS } from './theoremStatements';

const THEOREM = {
  en: 'Opposite angles of a cyclic quadrilateral are supplementary.',
  zh: '圆内接四边形的对角互补。',
};

const RATIOS = [
  [1, 2],
  [2, 3],
  [4, 5],
  [5, 7],
  [7, 8],
  [7, 11],
];

function createCyclicFigure(
  random: Random,
  angleA: number,
  angleB: number,
): ShapeDiagram {
  // Arc BCD is twice angleA and arc CDA is twice angleB. This arc CD keeps the four sides balanced.
  const arcCD = angleA + angleB - 90;
  const directionB = -90 - (2 * angleA - arcCD) / 2;
  const directionC = -180 - directionB;
  return createFigure(random, {
    ...constructCircle({
      A: directionC + 2 * angleB,
      B: directionB,
      C: directionC,
      D: directionC + arcCD,
    }),
    polygons: [{ vertices: 'ABCD' }],
    description: {
      en: text`${math`ABCD`} is inscribed in a circle with center ${math`O`}.`,
      zh: text`四边形${math`ABCD`}内接于${math`⊙O`}。`,
    },
  });
}

function pickObliqueAngle(random: Random, angleStep: number): number {
  return 90 + random.pickSign() * random.pickInteger(5, 20, angleStep);
}

function askOppositeAngle(random: Random, { angleStep }: AngleParams): Problem {
  const angleA = pickObliqueAngle(random, angleStep);
  const angleB = random.pickWhere(
    () => pickObliqueAngle(random, angleStep),
    angle => angle !== angleA && angle !== 180 - angleA,
  );
  const figure = extendFigure(createCyclicFigure(random, angleA, angleB), {
    angles: [markAngle('BAD', angleA), markAngle('ABC', angleB)],
  });
  return {
    form: 'oppositeAngle',
    ...createAngleQuestion(figure, 'BCD', 180 - angleA, 'C'),
    hint: {
      en: text`Only one of the given angles matters. Which one is opposite ${math`∠C`}?`,
      zh: text`两个已知角只需要用一个。哪个角是${math`∠C`}的对角？`,
    },
    steps: [
      { ...THEOREM, equation: math`∠A + ∠C = 180°` },
      {
        en: text`Subtract ${math`∠A`}.`,
        zh: text`减去${math`∠A`}。`,
        equation: math`∠C = 180° - ${angleA}° = ${180 - angleA}°`,
      },
    ],
    slips: {
      treatedSupplementaryAnglesAsEqual: angleA,
      gaveIntermediateAngle: 180 - angleB,
    },
  };
}

function askFromRatio(random: Random): Problem {
  const [partsA, partsC] = random.shuffleItems(random.pickOne(RATIOS));
  const part = 180 / (partsA + partsC);
  const figure = appendGiven(
    createCyclicFigure(random, partsA * part, 95),
    math`∠A : ∠C = ${partsA} : ${partsC}`,
  );
  return {
    form: 'ratio',
    ...createAngleQuestion(figure, 'BCD', partsC * part, 'C'),
    hint: {
      en: 'What do the two angles add up to? Share that total in the given ratio.',
      zh: '这两个角的和是多少？再按比分配。',
    },
    steps: [
      { ...THEOREM, equation: math`∠A + ∠C = 180°` },
      {
        en: 'Share the total in the given ratio.',
        zh: '按比分配。',
        equation: math`∠C = 180° × ${partsC}/(${partsA} + ${partsC}) = ${partsC * part}°`,
      },
    ],
    slips: {
      gaveIntermediateAngle: partsA * part,
      usedWrongAngleTotal: 2 * partsC * part,
    },
  };
}

function askFromCentralAngle(
  random: Random,
  { angleStep }: AngleParams,
): Problem {
  const angleA = random.pickInteger(50, 75, angleStep);
  const figure = extendFigure(createCyclicFigure(random, angleA, 90), {
    segments: listSegments('OB', 'OD'),
    angles: [markAngle('BOD', 2 * angleA)],
    arrangement: {
      en: text`${math`C`} is on the minor arc between ${math`B`} and ${math`D`}.`,
      zh: text`点${math`C`}在劣弧${math`BD`}上。`,
    },
  });
  return {
    form: 'centralAngle',
    ...createAngleQuestion(figure, 'BCD', 180 - angleA, 'C'),
    hint: {
      en: text`Use the central angle to find ${math`∠A`} first.`,
      zh: text`先由圆心角求出${math`∠A`}。`,
    },
    steps: [
      {
        ...THEOREMS.inscribedAngle,
        equation: math`∠A = ${2 * angleA}° ÷ 2 = ${angleA}°`,
      },
      { ...THEOREM, equation: math`∠C = 180° - ${angleA}° = ${180 - angleA}°` },
    ],
    slips: {
      gaveIntermediateAngle: angleA,
      equatedCentralAndInscribed: 180 - 2 * angleA,
    },
  };
}

export function generateCyclicQuadrilaterals(
  random: Random,
  params: AngleParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askOppositeAngle],
    [askFromRatio, askFromCentralAngle],
  )(random, params);
}
