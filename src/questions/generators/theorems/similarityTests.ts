import {
  constructParallelogram,
  constructTriangleFromAngles,
  constructTriangleFromSides,
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  createRational,
  math,
  pickForLevel,
  text,
  toList,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createFigure,
  markAngle,
  markEqualAngles,
  markLength,
} from './figureMarks';
import { createFigurePrompt } from './figureQuestions';
import type { AngleParams } from './params';
import { explainProportion, pickRatio, type RatioParams } from './proportions';
import { explainTriangleSum } from './theoremStatements';
import { constructTrianglePair, pickScaleneSides } from './triangles';

type Params = AngleParams & RatioParams;

function askByAngles(random: Random, { angleStep }: Params): Problem {
  const [angleB, angleC] = random.pickWhere(
    () => random.pickMany(createRange(35, 80, angleStep), 2),
    ([first, second]) =>
      first + second <= 135 &&
      new Set([first, second, 180 - first - second]).size === 3,
  );
  const angleA = 180 - angleB - angleC;
  const angles = [angleA, angleB, angleC];
  const [shared, other] = random.shuffleItems([angleB, angleC]);
  const unmatchedAngles = random.pickMany(
    createRange(30, 90, angleStep).filter(
      angle => !angles.includes(angle) && angle + Math.max(...angles) < 170,
    ),
    3,
  );
  const formatPair = (pair: number[]) =>
    math`${Math.min(...pair)}°, ${Math.max(...pair)}°`;
  const wrongPairs = [shared, other, angleA].map((angle, index) =>
    formatPair([angle, unmatchedAngles[index]]),
  );
  const figure = createFigure(random, {
    points: constructTriangleFromAngles(angleB, angleC),
    polygons: [{ vertices: 'ABC' }],
    angles: [markAngle('ABC', angleB), markAngle('ACB', angleC)],
    description: {
      en: text`Two angles of ${math`△ABC`} are given.`,
      zh: text`已知${math`△ABC`}的两个内角。`,
    },
  });
  return {
    form: 'byAngles',
    ...createFigurePrompt(figure, {
      en: 'Which two angles would make another triangle similar to it?',
      zh: '含有下列哪两个内角的三角形与它相似？',
    }),
    answer: createChoiceAnswer(formatPair([shared, angleA]), wrongPairs),
    hint: { en: 'Work out the third angle first.', zh: '先求出第三个内角。' },
    steps: [
      explainTriangleSum(
        math`∠A = 180° - ${angleB}° - ${angleC}° = ${angleA}°`,
      ),
      {
        en: text`Triangles with two pairs of equal angles are similar, and ${math`△ABC`} has both ${math`${shared}°`} and ${math`${angleA}°`}.`,
        zh: text`两角分别相等的两个三角形相似，${math`${shared}°`}和${math`${angleA}°`}都是${math`△ABC`}的内角。`,
      },
    ],
    slips: { matchedOnlyOneAngle: wrongPairs[0] },
  };
}

function askBySides(random: Random, { maxTerm }: Params): Problem {
  const sides = pickScaleneSides(random, 9);
  const [short, middle, long] = sides;
  const [scale, otherScale] = random.pickMany(createRange(2, maxTerm), 2);
  const figure = createFigure(random, {
    points: constructTriangleFromSides(short, long, middle),
    polygons: [{ vertices: 'ABC' }],
    segments: [
      markLength('AB', short),
      markLength('AC', middle),
      markLength('BC', long),
    ],
    description: {
      en: text`The sides of ${math`△ABC`} are given.`,
      zh: text`已知${math`△ABC`}的三边长。`,
    },
  });
  return {
    form: 'bySides',
    ...createFigurePrompt(figure, {
      en: 'Which sides make a triangle similar to it?',
      zh: '以哪组数为边长的三角形与它相似？',
    }),
    answer: createChoiceAnswer(toList(sides.map(side => side * scale)), [
      toList([short * scale - 1, middle * scale, long * scale]),
      toList([short * otherScale, middle * otherScale, long * otherScale + 1]),
    ]),
    hint: {
      en: 'Pair shortest with shortest and longest with longest, then compare the three ratios.',
      zh: '最短边对最短边，最长边对最长边，比较三组边的比。',
    },
    steps: [
      {
        en: 'Pair the sides in order of length and divide.',
        zh: '把三边按长短顺序对应，分别求比。',
        equation: math`${short * scale}/${short} = ${middle * scale}/${middle} = ${long * scale}/${long} = ${scale}`,
      },
      {
        en: 'Triangles whose three sides are proportional are similar.',
        zh: '三边成比例的两个三角形相似。',
      },
    ],
    slips: {
      scaledLengthsByAdding: toList(
        sides.map(side => side + short * (scale - 1)),
      ),
    },
  };
}

function askByIncludedAngle(random: Random, { maxTerm }: Params): Problem {
  const [small, large] = pickRatio(random, maxTerm);
  const [first, second] = random.pickOne([
    [2, 3],
    [3, 4],
    [4, 5],
    [3, 5],
    [5, 6],
  ]);
  const [ab, bc, de, ef] = [
    first * small,
    second * small,
    first * large,
    second * large,
  ];
  const { A, B, C } = constructParallelogram(ab, bc, 65);
  const figure = createFigure(random, {
    ...constructTrianglePair(random, { A, B, C }, 'DEF', large / small),
    segments: [
      markLength('AB', ab),
      markLength('BC', bc),
      markLength('DE', de),
      markLength('EF', math`?`),
    ],
    angles: markEqualAngles(['ABC', 'DEF']),
    description: {
      en: text`In these triangles, ${math`∠B = ∠E`}.`,
      zh: text`在${math`△ABC`}和${math`△DEF`}中，${math`∠B = ∠E`}。`,
    },
  });
  return {
    form: 'byIncludedAngle',
    ...createFigurePrompt(figure, {
      en: text`How long must ${math`EF`} be so that ${math`△ABC ∽ △DEF`}?`,
      zh: text`要使${math`△ABC ∽ △DEF`}，${math`EF`}的长应是多少？`,
    }),
    answer: createNumberAnswer(ef, { layout: math`EF = □` }),
    hint: {
      en: 'What must be true of the sides that form the equal angles?',
      zh: '夹这组等角的两边要满足什么条件？',
    },
    steps: [
      {
        en: 'Triangles are similar if two pairs of sides are proportional and the included angles are equal.',
        zh: '两边成比例且夹角相等的两个三角形相似。',
        equation: math`AB/DE = BC/EF`,
      },
      explainProportion(ab, de, bc, 'EF'),
    ],
    slips: {
      scaledLengthsByAdding: bc + de - ab,
      mismatchedCorrespondingParts: createRational(ab * de, bc),
    },
    identity: `included ${ab} ${bc} ${de}`,
  };
}

export function generateSimilarityTests(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askByAngles, askBySides],
    [askByIncludedAngle],
  )(random, params);
}
