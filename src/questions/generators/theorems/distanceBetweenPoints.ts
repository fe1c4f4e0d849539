import {
  createNumberAnswer,
  createPlane,
  math,
  pickForLevel,
  text,
  toCoordinates,
  type CoordPlaneDiagram,
  type GeneratorContext,
  type Point,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import type { LengthParams } from './params';
import {
  explainHypotenuse,
  pickRadicalLegs,
  pickShuffledTriple,
} from './rightTriangles';

const PLANE_LIMIT = 5;

const HINT = {
  en: 'The horizontal and vertical distances are the legs of a right triangle.',
  zh: '两点的水平距离和竖直距离，是一个直角三角形的两条直角边。',
};

function pickEndpoints(random: Random, legs: number[], limit: number): Point[] {
  const [xs, ys] = legs.map(leg => {
    const start = random.pickInteger(-limit, limit - leg);
    return random.shuffleItems([start, start + leg]);
  });
  return [
    [xs[0], ys[0]],
    [xs[1], ys[1]],
  ];
}

function plotSegment([start, end]: Point[]): CoordPlaneDiagram {
  return {
    ...createPlane(-PLANE_LIMIT, PLANE_LIMIT),
    points: [
      { at: start, label: math`A` },
      { at: end, label: math`B` },
    ],
    paths: [{ vertices: [start, end], color: 'yellow' }],
  };
}

function explainLegs([start, end]: Point[]): Step {
  return {
    en: 'Subtract the coordinates to get the horizontal and vertical legs of a right triangle.',
    zh: '横、纵坐标分别相减，得到直角三角形两条直角边的长。',
    equation: [0, 1].map(
      axis =>
        math`${Math.max(start[axis], end[axis])} - ${Math.min(start[axis], end[axis])} = ${Math.abs(end[axis] - start[axis])}`,
    ),
  };
}

function explainPlottedLegs([start, end]: Point[]): Step {
  const plane = plotSegment([start, end]);
  return {
    ...explainLegs([start, end]),
    diagram: {
      ...plane,
      paths: [
        ...(plane.paths ?? []),
        {
          vertices: [start, [end[0], start[1]], end],
          color: 'coral',
          isDashed: true,
        },
      ],
    },
  };
}

function askPlottedDistance(random: Random): Problem {
  const [run, rise, distance] = pickShuffledTriple(random, 2 * PLANE_LIMIT);
  const ends = pickEndpoints(random, [run, rise], PLANE_LIMIT);
  return {
    form: 'plotted',
    prompt: {
      en: text`Find the distance between ${math`A`} and ${math`B`}.`,
      zh: text`如图，求${math`A`}，${math`B`}两点间的距离。`,
    },
    diagram: plotSegment(ends),
    answer: createNumberAnswer(distance, { layout: math`AB = □` }),
    hint: HINT,
    steps: [explainPlottedLegs(ends), ...explainHypotenuse('AB', run, rise)],
    slips: {
      combinedSidesWithoutSquaring: run + rise,
      stoppedAtSquaredLength: distance ** 2,
    },
  };
}

function askFromCoordinates(
  random: Random,
  { maxLength }: LengthParams,
): Problem {
  const [run, rise, distance] = pickShuffledTriple(random, maxLength);
  const ends = pickEndpoints(random, [run, rise], 9);
  const [start, end] = ends.map(toCoordinates);
  return {
    form: 'coordinates',
    prompt: {
      en: text`Point ${math`A`} is at ${start} and point ${math`B`} is at ${end}. How far apart are they?`,
      zh: text`点${math`A`}的坐标是${start}，点${math`B`}的坐标是${end}，求这两点间的距离。`,
    },
    answer: createNumberAnswer(distance, { layout: math`AB = □` }),
    hint: HINT,
    steps: [explainLegs(ends), ...explainHypotenuse('AB', run, rise)],
    slips: {
      combinedSidesWithoutSquaring: run + rise,
      stoppedAtSquaredLength: distance ** 2,
    },
  };
}

function askRadicalDistance(random: Random): Problem {
  const [run, rise] = pickRadicalLegs(random, 8);
  const ends = pickEndpoints(random, [run, rise], PLANE_LIMIT);
  return {
    form: 'radical',
    prompt: {
      en: text`Write the distance between ${math`A`} and ${math`B`} as a square root.`,
      zh: text`如图，求${math`A`}，${math`B`}两点间的距离，结果保留根号。`,
    },
    diagram: plotSegment(ends),
    answer: createNumberAnswer(run ** 2 + rise ** 2, {
      layout: math`AB = sqrt(□)`,
    }),
    hint: HINT,
    steps: [explainPlottedLegs(ends), ...explainHypotenuse('AB', run, rise)],
    slips: {
      combinedSidesWithoutSquaring: run + rise,
      misidentifiedHypotenuse: Math.abs(run ** 2 - rise ** 2),
    },
  };
}

export function generateDistanceBetweenPoints(
  random: Random,
  params: LengthParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askPlottedDistance, askFromCoordinates],
    [askRadicalDistance],
  )(random, params);
}
