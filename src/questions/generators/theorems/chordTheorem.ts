import {
  createNumberAnswer,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type Sentence,
  type ShapeDiagram,
  type Step,
  type Value,
} from '../../authoring';
import {
  createFigure,
  extendFigure,
  listSegments,
  markAuxiliaryLine,
  markLength,
  markRightAngle,
} from './figureMarks';
import { createFigurePrompt, createLengthQuestion } from './figureQuestions';
import type { LengthParams } from './params';
import {
  explainHypotenuse,
  explainLeg,
  pickShuffledTriple,
} from './rightTriangles';

const THEOREM = {
  en: 'A perpendicular from the center bisects the chord.',
  zh: '由垂径定理，垂直于弦的直径平分这条弦。',
};

const HINT = {
  en: 'Draw a radius to one end of the chord, and look for a right triangle.',
  zh: '连接圆心和弦的一个端点，找一个直角三角形。',
};

/** The distance from the center, half the chord and the radius. Chords too short to label are left out. */
function pickChord(random: Random, maxRadius: number): number[] {
  return random.pickWhere(
    () => pickShuffledTriple(random, maxRadius),
    ([, half, radius]) => 2 * half > radius,
  );
}

function createChordFigure(
  random: Random,
  [distance, half, radius]: number[],
  description: Sentence,
): ShapeDiagram {
  return createFigure(random, {
    points: {
      O: [0, 0],
      A: [-half, -distance],
      B: [half, -distance],
      M: [0, -distance],
    },
    circles: [{ center: 'O', radius, color: 'dim' }],
    dots: 'O',
    segments: listSegments('AB', 'OM'),
    angles: [markRightAngle('OMA')],
    size: [230, 165],
    description,
  });
}

function explainRadius(figure: ShapeDiagram, radius: Value): Step {
  return {
    en: text`Draw radius ${math`OA`} to make right triangle ${math`OMA`}.`,
    zh: text`连接${math`OA`}，得到直角三角形${math`OMA`}。`,
    equation: math`OA = ${radius}`,
    diagram: extendFigure(figure, { segments: [markAuxiliaryLine('OA')] }),
  };
}

function explainHalfChord(half: number): Step {
  return { ...THEOREM, equation: math`AM = ${2 * half} ÷ 2 = ${half}` };
}

function askChord(random: Random, { maxLength }: LengthParams): Problem {
  const chord = pickChord(random, maxLength);
  const [distance, half, radius] = chord;
  const figure = extendFigure(
    createChordFigure(random, chord, {
      en: text`A circle has center ${math`O`} and radius ${radius}. ${math`OM`} is perpendicular to chord ${math`AB`}.`,
      zh: text`${math`⊙O`}的半径为${radius}，${math`OM`}垂直于弦${math`AB`}，垂足为${math`M`}。`,
    }),
    { segments: [markLength('OM', distance)] },
  );
  return {
    form: 'chord',
    ...createLengthQuestion(figure, 'AB', 2 * half, { hasQuestionMark: false }),
    hint: HINT,
    steps: [
      explainRadius(figure, radius),
      ...explainLeg('AM', radius, distance),
      { ...THEOREM, equation: math`AB = 2 × ${half} = ${2 * half}` },
    ],
    slips: {
      gaveHalfChord: half,
      combinedSidesWithoutSquaring: 2 * (radius - distance),
    },
  };
}

function askDistance(random: Random, { maxLength }: LengthParams): Problem {
  const chord = pickChord(random, maxLength);
  const [distance, half, radius] = chord;
  const figure = createChordFigure(random, chord, {
    en: text`A circle has center ${math`O`} and radius ${radius}. Chord ${math`AB = ${2 * half}`}, and ${math`OM ⊥ AB`}.`,
    zh: text`${math`⊙O`}的半径为${radius}，弦${math`AB = ${2 * half}`}，${math`OM ⊥ AB`}，垂足为${math`M`}。`,
  });
  return {
    form: 'distance',
    ...createLengthQuestion(figure, 'OM', distance),
    hint: HINT,
    steps: [
      explainHalfChord(half),
      explainRadius(figure, radius),
      ...explainLeg('OM', radius, half),
    ],
    slips: {
      combinedSidesWithoutSquaring: radius - half,
      stoppedAtSquaredLength: distance ** 2,
    },
  };
}

function askRadius(random: Random, { maxLength }: LengthParams): Problem {
  const chord = pickChord(random, maxLength);
  const [distance, half, radius] = chord;
  const figure = extendFigure(
    createChordFigure(random, chord, {
      en: text`In a circle with center ${math`O`}, chord ${math`AB = ${2 * half}`} and ${math`OM ⊥ AB`}.`,
      zh: text`在${math`⊙O`}中，弦${math`AB = ${2 * half}`}，${math`OM ⊥ AB`}，垂足为${math`M`}。`,
    }),
    { segments: [markLength('OM', distance)] },
  );
  return {
    form: 'radius',
    ...createLengthQuestion(figure, 'OA', radius),
    hint: {
      en: 'What does the perpendicular from the center do to the chord?',
      zh: '过圆心且垂直于弦的线段，把弦分成怎样的两段？',
    },
    steps: [explainHalfChord(half), ...explainHypotenuse('OA', half, distance)],
    slips: {
      combinedSidesWithoutSquaring: half + distance,
      stoppedAtSquaredLength: radius ** 2,
    },
  };
}

function askRadiusFromArcHeight(
  random: Random,
  { maxLength }: LengthParams,
): Problem {
  const chord = pickChord(random, maxLength);
  const [distance, half, radius] = chord;
  const height = radius - distance;
  const figure = extendFigure(
    createChordFigure(random, chord, {
      en: text`Radius ${math`OC`} is perpendicular to chord ${math`AB`} at ${math`M`}. ${math`AB = ${2 * half}`} and ${math`MC = ${height}`}.`,
      zh: text`${math`⊙O`}的半径${math`OC`}垂直于弦${math`AB`}，垂足为${math`M`}，${math`AB = ${2 * half}`}，${math`MC = ${height}`}。`,
    }),
    { points: { C: [0, -radius] }, segments: [{ ends: 'MC', color: 'sky' }] },
  );
  return {
    form: 'radiusFromArcHeight',
    ...createFigurePrompt(figure, {
      en: text`Find the radius ${math`r`}.`,
      zh: text`求半径${math`r`}。`,
    }),
    answer: createNumberAnswer(radius, { layout: math`r = □` }),
    hint: {
      en: text`Write ${math`OM`} in terms of ${math`r`}, then use the Pythagorean theorem.`,
      zh: text`用${math`r`}表示${math`OM`}，再用勾股定理列方程。`,
    },
    steps: [
      explainHalfChord(half),
      explainRadius(figure, math`r`),
      {
        en: text`${math`OM = r - ${height}`}. Use the Pythagorean theorem.`,
        zh: text`${math`OM = r - ${height}`}，由勾股定理列方程。`,
        equation: math`r^2 = (r - ${height})^2 + ${half}^2`,
      },
      {
        en: text`Expand. The ${math`r^2`} terms cancel.`,
        zh: text`展开后消去${math`r^2`}，解方程。`,
        equation: [
          math`r^2 = r^2 - ${2 * height}r + ${height ** 2} + ${half ** 2}`,
          math`${2 * height}r = ${height ** 2 + half ** 2}`,
          math`r = ${radius}`,
        ],
      },
    ],
    slips: { gaveIntermediateLength: distance },
  };
}

export function generateChordTheorem(
  random: Random,
  params: LengthParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askChord, askDistance, askRadius],
    [askRadiusFromArcHeight],
  )(random, params);
}
