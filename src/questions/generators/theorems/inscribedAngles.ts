import {
  createRational,
  math,
  pickForLevel,
  text,
  type GeneratorContext,
  type Problem,
  type Random,
  type ShapeDiagram,
  type Step,
} from '../../authoring';
import { constructCircle } from './circleFigures';
import {
  createFigure,
  extendFigure,
  listSegments,
  markAngle,
  markAuxiliaryLine,
  markRightAngle,
} from './figureMarks';
import { createAngleQuestion } from './figureQuestions';
import type { AngleParams } from './params';
import { THEOREMS } from './theoremStatements';

const HINT = {
  en: 'Find the arc that the angles share. Which vertex is at the center, and which is on the circle?',
  zh: '先找两个角所对的同一条弧，再分清圆心角和圆周角。',
};

function createArcFigure(random: Random, inscribed: number): ShapeDiagram {
  return createFigure(random, {
    ...constructCircle({
      A: 270 - inscribed,
      B: 270 + inscribed,
      C: random.pickInteger(75, 105, 10),
    }),
    segments: listSegments('OA', 'OB', 'CA', 'CB'),
    arrangement: {
      en: text`${math`C`} is on the major arc between ${math`A`} and ${math`B`}.`,
      zh: text`点${math`C`}在优弧${math`AB`}上。`,
    },
    description: {
      en: text`${math`A`}, ${math`B`} and ${math`C`} lie on a circle with center ${math`O`}.`,
      zh: text`点${math`A`}，${math`B`}，${math`C`}都在${math`⊙O`}上。`,
    },
  });
}

function explainSharedArc(): Step {
  return {
    en: text`${math`∠AOB`} is a central angle and ${math`∠ACB`} is an inscribed angle. Both intercept ${math`arc AB`}.`,
    zh: text`${math`∠AOB`}是圆心角，${math`∠ACB`}是圆周角，它们所对的都是${math`arc AB`}。`,
  };
}

function askInscribedAngle(
  random: Random,
  { angleStep }: AngleParams,
): Problem {
  const inscribed = random.pickInteger(35, 70, angleStep);
  const figure = extendFigure(createArcFigure(random, inscribed), {
    angles: [markAngle('AOB', 2 * inscribed)],
  });
  return {
    form: 'inscribed',
    ...createAngleQuestion(figure, 'ACB', inscribed),
    hint: HINT,
    steps: [
      explainSharedArc(),
      {
        ...THEOREMS.inscribedAngle,
        equation: math`∠ACB = ${2 * inscribed}° ÷ 2 = ${inscribed}°`,
      },
    ],
    slips: {
      equatedCentralAndInscribed: 2 * inscribed,
      swappedCentralAndInscribed: 4 * inscribed,
    },
    identity: `inscribed ${inscribed}`,
  };
}

function askCentralAngle(random: Random, { angleStep }: AngleParams): Problem {
  const inscribed = random.pickInteger(40, 70, angleStep);
  const figure = extendFigure(createArcFigure(random, inscribed), {
    angles: [markAngle('ACB', inscribed)],
  });
  return {
    form: 'central',
    ...createAngleQuestion(figure, 'AOB', 2 * inscribed),
    hint: HINT,
    steps: [
      explainSharedArc(),
      {
        ...THEOREMS.inscribedAngle,
        equation: math`∠AOB = 2 × ${inscribed}° = ${2 * inscribed}°`,
      },
    ],
    slips: {
      equatedCentralAndInscribed: inscribed,
      swappedCentralAndInscribed: createRational(inscribed, 2),
    },
    identity: `central ${inscribed}`,
  };
}

function askSemicircleAngle(
  random: Random,
  { angleStep }: AngleParams,
): Problem {
  const angleA = random.pickInteger(30, 60, angleStep);
  const figure = createFigure(random, {
    ...constructCircle({ A: 180, B: 0, C: 2 * angleA }),
    polygons: [{ vertices: 'ABC' }],
    angles: [markAngle('BAC', angleA)],
    description: {
      en: text`${math`AB`} is a diameter, and ${math`C`} lies on the circle.`,
      zh: text`${math`AB`}是${math`⊙O`}的直径，点${math`C`}在${math`⊙O`}上。`,
    },
  });
  return {
    form: 'semicircle',
    ...createAngleQuestion(figure, 'ABC', 90 - angleA, 'B'),
    hint: {
      en: 'What is special about an inscribed angle that intercepts a diameter?',
      zh: '直径所对的圆周角有什么特点？',
    },
    steps: [
      {
        en: 'An angle inscribed in a semicircle is a right angle.',
        zh: '直径所对的圆周角是直角。',
        equation: math`∠C = 90°`,
      },
      {
        ...THEOREMS.acuteAngles,
        equation: math`∠B = 90° - ${angleA}° = ${90 - angleA}°`,
      },
    ],
    slips: { omittedRightAngle: 180 - angleA },
  };
}

function askSameArcAngle(random: Random, { angleStep }: AngleParams): Problem {
  const known = random.pickInteger(32, 55, angleStep);
  const figure = createFigure(random, {
    ...constructCircle({ A: 180, B: 0, C: 2 * known, D: 300 }),
    segments: listSegments('AB', 'AC', 'AD', 'CD'),
    angles: [markAngle('BAC', known)],
    description: {
      en: text`${math`AB`} is a diameter, and ${math`C`} and ${math`D`} lie on the circle on opposite sides of it.`,
      zh: text`${math`AB`}是${math`⊙O`}的直径，点${math`C`}，${math`D`}在${math`⊙O`}上，且位于${math`AB`}两侧。`,
    },
  });
  const workedFigure = extendFigure(figure, {
    segments: [markAuxiliaryLine('BC')],
    angles: [markRightAngle('ACB')],
  });
  return {
    form: 'sameArc',
    ...createAngleQuestion(figure, 'ADC', 90 - known),
    hint: {
      en: text`Draw ${math`BC`}. Which other inscribed angle intercepts ${math`arc AC`}?`,
      zh: text`连接${math`BC`}，${math`arc AC`}所对的圆周角还有哪一个？`,
    },
    steps: [
      {
        en: text`Draw ${math`BC`}. An angle inscribed in a semicircle is a right angle.`,
        zh: text`连接${math`BC`}。直径所对的圆周角是直角。`,
        equation: math`∠ACB = 90°`,
        diagram: workedFigure,
      },
      {
        ...THEOREMS.acuteAngles,
        equation: math`∠ABC = 90° - ${known}° = ${90 - known}°`,
      },
      {
        en: 'Inscribed angles on the same arc are equal.',
        zh: '同弧所对的圆周角相等。',
        equation: math`∠ADC = ∠ABC = ${90 - known}°`,
      },
    ],
    slips: { matchedAnglesOnDifferentArcs: known },
  };
}

export function generateInscribedAngles(
  random: Random,
  params: AngleParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askInscribedAngle, askCentralAngle],
    [askSemicircleAngle, askSameArcAngle],
  )(random, params);
}
