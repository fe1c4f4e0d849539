import {
  createDecimal,
  createNumberAnswer,
  decimal,
  math,
  pickForLevel,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  constructRightTriangle,
  createFigure,
  listSegments,
  markLength,
  markRightAngle,
} from './figureMarks';
import { createFigurePrompt, createLengthQuestion } from './figureQuestions';
import type { LengthParams } from './params';
import {
  createRightTriangle,
  explainHypotenuse,
  explainLeg,
  pickRadicalLegs,
  pickShuffledTriple,
  pickTriple,
} from './rightTriangles';

const HINT = {
  en: 'The hypotenuse is opposite the right angle. How is its square related to the squares of the legs?',
  zh: '先找准斜边，它是直角所对的边；再想三边的平方有什么关系。',
};

function askHypotenuse(random: Random, { maxLength }: LengthParams): Problem {
  const [bc, ac, ab] = pickTriple(random, maxLength);
  const figure = createRightTriangle(random, bc, ac, [
    markLength('BC', bc),
    markLength('AC', ac),
  ]);
  return {
    form: 'hypotenuse',
    ...createLengthQuestion(figure, 'AB', ab),
    hint: HINT,
    steps: explainHypotenuse('AB', bc, ac),
    slips: {
      combinedSidesWithoutSquaring: bc + ac,
      stoppedAtSquaredLength: ab ** 2,
    },
  };
}

function askLeg(random: Random, { maxLength }: LengthParams): Problem {
  const [bc, ac, ab] = pickShuffledTriple(random, maxLength);
  const figure = createRightTriangle(random, bc, ac, [
    markLength('BC', bc),
    markLength('AB', ab),
  ]);
  return {
    form: 'leg',
    ...createLengthQuestion(figure, 'AC', ac),
    hint: HINT,
    steps: explainLeg('AC', ab, bc),
    slips: {
      combinedSidesWithoutSquaring: ab - bc,
      stoppedAtSquaredLength: ac ** 2,
    },
  };
}

function askRadicalHypotenuse(random: Random): Problem {
  const [bc, ac] = pickRadicalLegs(random, 9);
  const figure = createRightTriangle(random, bc, ac, [
    markLength('BC', bc),
    markLength('AC', ac),
    markLength('AB', math`?`),
  ]);
  return {
    form: 'radicalHypotenuse',
    ...createFigurePrompt(figure, {
      en: text`Write ${math`AB`} as a square root.`,
      zh: text`求${math`AB`}的长，结果保留根号。`,
    }),
    answer: createNumberAnswer(bc ** 2 + ac ** 2, {
      layout: math`AB = sqrt(□)`,
    }),
    hint: HINT,
    steps: explainHypotenuse('AB', bc, ac),
    slips: {
      combinedSidesWithoutSquaring: bc + ac,
      misidentifiedHypotenuse: Math.abs(bc ** 2 - ac ** 2),
    },
  };
}

function askLadder(random: Random): Problem {
  const decimeters = random.pickWhere(
    () => pickTriple(random, 65),
    ([short, long, hypotenuse]) => hypotenuse >= 20 && 4 * short <= 3 * long,
  );
  const [foot, height, ladder] = decimeters.map(length =>
    createDecimal(length, 1),
  );
  const [bc, ac] = decimeters;
  const [ladderLength, footDistance] = [ladder, foot].map(length =>
    toQuantity(length, UNITS.meter),
  );
  const square = decimal`${height}^2`;
  return {
    form: 'ladder',
    prompt: {
      en: text`A ladder ${ladderLength} long leans against a wall. Its foot is ${footDistance} from the wall. How high does it reach?`,
      zh: text`一架长${ladderLength}的梯子斜靠在竖直的墙上，底端离墙${footDistance}。梯子顶端离地面多高？`,
    },
    diagram: createFigure(random, {
      points: {
        ...constructRightTriangle(bc, ac),
        g: [-0.4 * ac, 0],
        w: [bc, 1.15 * ac],
      },
      segments: [
        ...listSegments('gB', 'Aw'),
        { ...markLength('AB', ladderLength), color: 'coral', weight: 'bold' },
        markLength('BC', footDistance),
        markLength('AC', math`?`),
      ],
      angles: [markRightAngle('ACB')],
      rotation: 0,
      description: {
        en: text`Ladder ${math`AB`} leans on wall ${math`AC`} above the ground ${math`BC`}.`,
        zh: text`梯子${math`AB`}靠在墙${math`AC`}上，${math`BC`}是地面。`,
      },
    }),
    answer: createNumberAnswer(height, { unit: UNITS.meter }),
    hint: {
      en: 'The wall, the ground and the ladder make a right triangle. Which one is the hypotenuse?',
      zh: '墙、地面和梯子围成直角三角形，哪一条是斜边？',
    },
    steps: [
      {
        en: 'The ladder is the hypotenuse. Use the Pythagorean theorem.',
        zh: '梯子是斜边，应用勾股定理。',
        equation: math`AC^2 = ${ladder}^2 - ${foot}^2 = ${square}`,
      },
      {
        en: 'Take the positive square root.',
        zh: '取算术平方根。',
        equation: math`AC = sqrt(${square}) = ${height}`,
      },
    ],
    slips: {
      combinedSidesWithoutSquaring: decimal`${ladder} - ${foot}`,
      stoppedAtSquaredLength: square,
    },
  };
}

export function generatePythagoreanTheorem(
  random: Random,
  params: LengthParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askHypotenuse, askLeg],
    [askRadicalHypotenuse, askLadder],
  )(random, params);
}
