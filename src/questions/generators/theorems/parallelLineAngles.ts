import {
  addPoints,
  constructTriangleFromAngles,
  createNumberAnswer,
  math,
  movePoint,
  pickForLevel,
  text,
  type Bilingual,
  type GeneratorContext,
  type Point,
  type Problem,
  type Random,
  type Sentence,
} from '../../authoring';
import {
  createFigure,
  extendFigure,
  listSegments,
  markAngle,
  markAuxiliaryLine,
  markParallelSegments,
} from './figureMarks';
import { createAngleQuestion, createFigurePrompt } from './figureQuestions';
import type { AngleParams } from './params';
import { THEOREMS } from './theoremStatements';

interface AnglePair {
  name: Bilingual;
  theorem: Sentence;
  converse: Sentence;

  /** Each entry is an angle at E and its partner at F. */
  angles: [string, string][];
}

const PAIRS: AnglePair[] = [
  {
    name: { en: 'corresponding angles', zh: '同位角' },
    theorem: THEOREMS.correspondingAngles,
    converse: {
      en: 'If corresponding angles are equal, the lines are parallel.',
      zh: '同位角相等，两直线平行。',
    },
    angles: [
      ['GEB', 'EFD'],
      ['GEA', 'EFC'],
      ['AEF', 'CFH'],
      ['BEF', 'DFH'],
    ],
  },
  {
    name: { en: 'alternate interior angles', zh: '内错角' },
    theorem: THEOREMS.alternateAngles,
    converse: {
      en: 'If alternate interior angles are equal, the lines are parallel.',
      zh: '内错角相等，两直线平行。',
    },
    angles: [
      ['AEF', 'EFD'],
      ['BEF', 'EFC'],
    ],
  },
  {
    name: { en: 'same-side interior angles', zh: '同旁内角' },
    theorem: THEOREMS.sameSideAngles,
    converse: {
      en: 'If same-side interior angles are supplementary, the lines are parallel.',
      zh: '同旁内角互补，两直线平行。',
    },
    angles: [
      ['BEF', 'EFD'],
      ['AEF', 'EFC'],
    ],
  },
];

/** The angles that equal the transversal's inclination. The other four are its supplement. */
const INCLINATION_ANGLES = ['GEB', 'AEF', 'EFD', 'CFH'];

const HINT = {
  en: 'Name the pair first: corresponding, alternate interior or same-side interior?',
  zh: '先判断这两个角是同位角、内错角还是同旁内角。',
};

function pickTransversal(random: Random, angleStep: number) {
  const inclination =
    90 + random.pickSign() * random.pickInteger(10, 40, angleStep);
  const pair = random.pickOne(PAIRS);
  const [given, unknown] = random
    .shuffleItems(random.pickOne(pair.angles))
    .map(name => ({
      name,
      degrees: INCLINATION_ANGLES.includes(name)
        ? inclination
        : 180 - inclination,
    }));
  const [H, F, E, G] = [-2.2, -1, 1, 2.2].map(distance =>
    movePoint([0, 0], inclination, distance),
  );
  const points: Record<string, Point> = {
    A: [-3.2, E[1]],
    B: [3.2, E[1]],
    C: [-3.2, F[1]],
    D: [3.2, F[1]],
    E,
    F,
    G,
    H,
  };
  const isEqual = given.degrees === unknown.degrees;
  return {
    pair,
    given,
    unknown,
    layout: {
      points,
      arrangement: {
        en: text`${math`G`}, ${math`E`}, ${math`F`} and ${math`H`} lie in that order. ${math`A`} and ${math`C`} are on the same side of ${math`GH`}.`,
        zh: text`点${math`G`}，${math`E`}，${math`F`}，${math`H`}依次排列，点${math`A`}，${math`C`}在${math`GH`}的同侧。`,
      },
    },
    identification: {
      en: text`${math`∠${given.name}`} and ${math`∠${unknown.name}`} are ${pair.name.en}.`,
      zh: text`${math`∠${given.name}`}与${math`∠${unknown.name}`}是${pair.name.zh}。`,
    },
    equation: isEqual
      ? math`∠${unknown.name} = ∠${given.name} = ${given.degrees}°`
      : math`∠${unknown.name} = 180° - ${given.degrees}° = ${unknown.degrees}°`,
    slips: isEqual
      ? { treatedEqualAnglesAsSupplementary: 180 - given.degrees }
      : { treatedSupplementaryAnglesAsEqual: given.degrees },
  };
}

function askPairedAngle(random: Random, { angleStep }: AngleParams): Problem {
  const { pair, given, unknown, layout, identification, equation, slips } =
    pickTransversal(random, angleStep);
  const figure = createFigure(random, {
    ...layout,
    segments: [...markParallelSegments('AB', 'CD'), { ends: 'GH' }],
    angles: [markAngle(given.name, given.degrees)],
    description: {
      en: text`${math`AB ∥ CD`}, and line ${math`GH`} crosses them at ${math`E`} and ${math`F`}.`,
      zh: text`${math`AB ∥ CD`}，直线${math`GH`}分别交${math`AB`}，${math`CD`}于点${math`E`}，${math`F`}。`,
    },
  });
  return {
    form: 'pairedAngle',
    ...createAngleQuestion(figure, unknown.name, unknown.degrees),
    hint: HINT,
    steps: [identification, { ...pair.theorem, equation }],
    slips,
  };
}

function askParallelCondition(
  random: Random,
  { angleStep }: AngleParams,
): Problem {
  const { pair, given, unknown, layout, identification, equation, slips } =
    pickTransversal(random, angleStep);
  const figure = createFigure(random, {
    ...layout,
    segments: listSegments('AB', 'CD', 'GH'),
    angles: [
      markAngle(given.name, given.degrees),
      { vertices: unknown.name, label: math`?` },
    ],
    description: {
      en: text`Line ${math`GH`} crosses ${math`AB`} at ${math`E`} and ${math`CD`} at ${math`F`}.`,
      zh: text`直线${math`GH`}分别交${math`AB`}，${math`CD`}于点${math`E`}，${math`F`}。`,
    },
  });
  return {
    form: 'parallelCondition',
    ...createFigurePrompt(figure, {
      en: text`What must ${math`∠${unknown.name}`} be so that ${math`AB ∥ CD`}?`,
      zh: text`要使${math`AB ∥ CD`}，${math`∠${unknown.name}`}应是多少度？`,
    }),
    answer: createNumberAnswer(unknown.degrees, {
      layout: math`∠${unknown.name} = □°`,
    }),
    hint: HINT,
    steps: [identification, { ...pair.converse, equation }],
    slips,
  };
}

function askBend(random: Random, { angleStep }: AngleParams): Problem {
  const upper = random.pickInteger(30, 60, angleStep);
  const lower = random.pickInteger(30, 60, angleStep);
  const {
    A: E,
    B: C,
    C: A,
  } = constructTriangleFromAngles(90 - lower, 90 - upper);
  const figure = createFigure(random, {
    points: { A, B: addPoints(A, [0, 1.6]), C, D: addPoints(C, [0, 1.6]), E },
    segments: [
      ...markParallelSegments('AB', 'CD'),
      ...listSegments('AE', 'CE'),
    ],
    angles: [markAngle('BAE', upper), markAngle('DCE', lower)],
    rotation: random.pickOne([90, -90]),
    arrangement: {
      en: text`${math`B`}, ${math`D`} and ${math`E`} are on the same side of line ${math`AC`}.`,
      zh: text`点${math`B`}，${math`D`}，${math`E`}在直线${math`AC`}的同侧。`,
    },
    description: {
      en: text`${math`AB ∥ CD`}, and ${math`E`} lies between them.`,
      zh: text`${math`AB ∥ CD`}，点${math`E`}在这两条平行线之间。`,
    },
  });
  const workedFigure = extendFigure(figure, {
    points: { F: [E[0], -0.3] },
    segments: [markAuxiliaryLine('EF')],
  });
  return {
    form: 'bend',
    ...createAngleQuestion(figure, 'AEC', upper + lower),
    hint: {
      en: text`Draw a third parallel line through ${math`E`}.`,
      zh: text`过点${math`E`}作${math`AB`}的平行线试一试。`,
    },
    steps: [
      {
        en: text`Draw ${math`EF ∥ AB`}. Then ${math`EF ∥ CD`} too.`,
        zh: text`过点${math`E`}作${math`EF ∥ AB`}，则${math`EF ∥ CD`}。`,
        diagram: workedFigure,
      },
      {
        ...THEOREMS.alternateAngles,
        equation: [math`∠AEF = ∠A = ${upper}°`, math`∠CEF = ∠C = ${lower}°`],
      },
      {
        en: 'Add the two parts.',
        zh: '把两部分相加。',
        equation: math`∠AEC = ${upper}° + ${lower}° = ${upper + lower}°`,
      },
    ],
    slips: { treatedEqualAnglesAsSupplementary: 360 - upper - lower },
  };
}

export function generateParallelLineAngles(
  random: Random,
  params: AngleParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askPairedAngle],
    [askParallelCondition, askBend],
  )(random, params);
}
