import {
  createRange,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type ShapeDiagram,
} from '../../authoring';
import { explainAngleEquation, pickAngleExpression } from './angleEquations';
import {
  appendGiven,
  constructRays,
  createFigure,
  extendFigure,
  listSegments,
  markAngle,
  markRightAngle,
} from './figureMarks';
import { createAngleQuestion, createVariableQuestion } from './figureQuestions';
import type { AngleParams } from './params';
import { THEOREMS } from './theoremStatements';

const VERTICAL_ANGLES = {
  en: 'Vertical angles are equal.',
  zh: '对顶角相等。',
};

const HINT = {
  en: 'Are the angles opposite each other, or side by side on a line?',
  zh: '先看清哪两个角是对顶角，哪两个角是邻补角。',
};

function createCrossing(random: Random, angleAOC: number): ShapeDiagram {
  const half = angleAOC / 2;
  return createFigure(random, {
    points: constructRays({ A: 180 - half, B: -half, C: 180 + half, D: half }),
    segments: listSegments('AB', 'CD'),
    size: [250, 150],
    description: {
      en: text`Lines ${math`AB`} and ${math`CD`} cross at ${math`O`}.`,
      zh: text`直线${math`AB`}，${math`CD`}相交于点${math`O`}。`,
    },
  });
}

function askFromOneAngle(random: Random, { angleStep }: AngleParams): Problem {
  const known = random.pickOne([
    ...createRange(40, 80, angleStep),
    ...createRange(100, 120, angleStep),
  ]);
  const figure = extendFigure(createCrossing(random, known), {
    angles: [markAngle('AOC', known)],
  });
  if (random.pickBoolean()) {
    return {
      form: 'oneAngleGiven',
      ...createAngleQuestion(figure, 'BOD', known),
      hint: HINT,
      steps: [
        {
          en: text`${math`∠BOD`} and ${math`∠AOC`} are opposite each other, so they are vertical angles.`,
          zh: text`${math`∠BOD`}与${math`∠AOC`}的两边互为反向延长线，它们是对顶角。`,
        },
        { ...VERTICAL_ANGLES, equation: math`∠BOD = ∠AOC = ${known}°` },
      ],
      slips: { treatedEqualAnglesAsSupplementary: 180 - known },
    };
  }
  return {
    form: 'oneAngleGiven',
    ...createAngleQuestion(figure, 'AOD', 180 - known),
    hint: HINT,
    steps: [
      {
        en: text`${math`∠AOC`} and ${math`∠AOD`} lie side by side on line ${math`CD`}, so they form a linear pair.`,
        zh: text`${math`∠AOC`}与${math`∠AOD`}合起来是平角，它们互为邻补角。`,
      },
      {
        ...THEOREMS.linearPair,
        equation: math`∠AOD = 180° - ${known}° = ${180 - known}°`,
      },
    ],
    slips: {
      treatedSupplementaryAnglesAsEqual: known,
      usedWrongAngleTotal: (known < 90 ? 90 : 360) - known,
    },
  };
}

function askFromPairSum(random: Random, { angleStep }: AngleParams): Problem {
  const angle = random.pickInteger(35, 80, angleStep);
  const crossing = extendFigure(createCrossing(random, angle), {
    angles: [{ vertices: 'AOC' }, { vertices: 'BOD' }],
  });
  const figure = appendGiven(crossing, math`∠AOC + ∠BOD = ${2 * angle}°`);
  return {
    form: 'pairSum',
    ...createAngleQuestion(figure, 'AOD', 180 - angle),
    hint: HINT,
    steps: [
      {
        ...VERTICAL_ANGLES,
        equation: math`∠AOC = ${2 * angle}° ÷ 2 = ${angle}°`,
      },
      {
        ...THEOREMS.linearPair,
        equation: math`∠AOD = 180° - ${angle}° = ${180 - angle}°`,
      },
    ],
    slips: { gaveIntermediateAngle: angle },
  };
}

function askWithPerpendicular(
  random: Random,
  { angleStep }: AngleParams,
): Problem {
  const angle = random.pickInteger(35, 60, angleStep);
  const crossing = extendFigure(createCrossing(random, angle), {
    points: constructRays({ E: 90 - angle / 2 }, 0.8),
    segments: listSegments('OE'),
    angles: [markAngle('AOC', angle), markRightAngle('AOE')],
    arrangement: {
      en: text`${math`D`} and ${math`E`} are on the same side of ${math`AB`}.`,
      zh: text`点${math`D`}，${math`E`}在直线${math`AB`}的同侧。`,
    },
  });
  const figure = appendGiven(crossing, math`OE ⊥ AB`);
  return {
    form: 'perpendicular',
    ...createAngleQuestion(figure, 'DOE', 90 - angle),
    hint: {
      en: 'Find the angle opposite the given one. It is part of a right angle.',
      zh: '先找已知角的对顶角，它是一个直角的一部分。',
    },
    steps: [
      { ...VERTICAL_ANGLES, equation: math`∠BOD = ∠AOC = ${angle}°` },
      {
        en: text`${math`OE ⊥ AB`}, so ${math`∠BOE`} is a right angle.`,
        zh: text`因为${math`OE ⊥ AB`}，所以${math`∠BOE`}是直角。`,
        equation: math`∠DOE = 90° - ${angle}° = ${90 - angle}°`,
      },
    ],
    slips: { gaveIntermediateAngle: angle, omittedRightAngle: 180 - angle },
  };
}

function askVariable(random: Random, { angleStep }: AngleParams): Problem {
  const degrees = random.pickInteger(50, 75, angleStep);
  const angle = pickAngleExpression(random, degrees);
  const figure = extendFigure(createCrossing(random, degrees), {
    angles: [markAngle('BOD', angle.expression), markAngle('AOC', degrees)],
  });
  return {
    form: 'variable',
    ...createVariableQuestion(figure, angle.solution),
    hint: {
      en: 'How are the two marked angles related? Write that as an equation.',
      zh: '标出的两个角有什么关系？根据这个关系列方程。',
    },
    steps: [
      { ...VERTICAL_ANGLES, equation: math`${angle.expression} = ${degrees}` },
      ...explainAngleEquation(angle),
    ],
    slips: { gaveAngleInsteadOfVariable: degrees },
  };
}

export function generateVerticalAngles(
  random: Random,
  params: AngleParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFromOneAngle],
    [askFromPairSum, askWithPerpendicular, askVariable],
  )(random, params);
}
