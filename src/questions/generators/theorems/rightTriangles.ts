import {
  createRange,
  listPrimeFactors,
  math,
  text,
  type Random,
  type ShapeDiagram,
  type Step,
} from '../../authoring';
import {
  constructRightTriangle,
  createFigure,
  markRightAngle,
} from './figureMarks';

type Triple = [firstLeg: number, secondLeg: number, hypotenuse: number];

const PRIMITIVE_TRIPLES: Triple[] = [
  [3, 4, 5],
  [5, 12, 13],
  [8, 15, 17],
  [20, 21, 29],
];

/** Integer sides of a right triangle with the shorter leg first. Triangles too thin to label are left out. */
export function pickTriple(random: Random, maxHypotenuse: number): Triple {
  return random.pickOne(
    PRIMITIVE_TRIPLES.flatMap(([a, b, c]) =>
      createRange(1, Math.floor(maxHypotenuse / c)).map<Triple>(scale => [
        a * scale,
        b * scale,
        c * scale,
      ]),
    ),
  );
}

/** As `pickTriple`, with the legs in either order. */
export function pickShuffledTriple(
  random: Random,
  maxHypotenuse: number,
): Triple {
  const [a, b, c] = pickTriple(random, maxHypotenuse);
  return random.pickBoolean() ? [a, b, c] : [b, a, c];
}

/** Legs whose hypotenuse is a square root that cannot be simplified. */
export function pickRadicalLegs(random: Random, maxLeg: number): number[] {
  return random.pickWhere(
    () => random.pickMany(createRange(1, maxLeg), 2),
    ([a, b]) => {
      const primes = listPrimeFactors(a * a + b * b);
      return (
        new Set(primes).size === primes.length &&
        Math.max(a, b) <= 3 * Math.min(a, b)
      );
    },
  );
}

function explainSquareRoot(side: string, square: number): Step {
  const root = Math.round(Math.sqrt(square));
  return {
    en: 'A length is positive, so take the positive square root.',
    zh: '长度是正数，取算术平方根。',
    equation:
      root * root === square
        ? math`${side} = sqrt(${square}) = ${root}`
        : math`${side} = sqrt(${square})`,
  };
}

export function explainHypotenuse(
  side: string,
  firstLeg: number,
  secondLeg: number,
): Step[] {
  const square = firstLeg ** 2 + secondLeg ** 2;
  return [
    {
      en: text`${math`${side}`} is the hypotenuse. By the Pythagorean theorem, add the squares of the legs.`,
      zh: text`${math`${side}`}是斜边。由勾股定理，它的平方等于两条直角边的平方和。`,
      equation: math`${side}^2 = ${firstLeg}^2 + ${secondLeg}^2 = ${square}`,
    },
    explainSquareRoot(side, square),
  ];
}

export function explainLeg(
  side: string,
  hypotenuse: number,
  otherLeg: number,
): Step[] {
  const square = hypotenuse ** 2 - otherLeg ** 2;
  return [
    {
      en: text`${math`${side}`} is a leg. By the Pythagorean theorem, subtract the square of the other leg from the square of the hypotenuse.`,
      zh: text`${math`${side}`}是直角边。由勾股定理，用斜边的平方减去另一条直角边的平方。`,
      equation: math`${side}^2 = ${hypotenuse}^2 - ${otherLeg}^2 = ${square}`,
    },
    explainSquareRoot(side, square),
  ];
}

export function createRightTriangle(
  random: Random,
  bc: number,
  ac: number,
  segments: ShapeDiagram['segments'],
): ShapeDiagram {
  return createFigure(random, {
    points: constructRightTriangle(bc, ac),
    polygons: [{ vertices: 'ABC' }],
    segments,
    angles: [markRightAngle('ACB')],
    // The longer leg lies across the board, which is wider than it is tall.
    rotation: (ac > bc ? 90 : 0) + random.pickOne([0, 0, 15, 180]),
    description: {
      en: text`In ${math`△ABC`}, ${math`∠C = 90°`}.`,
      zh: text`在${math`△ABC`}中，${math`∠C = 90°`}。`,
    },
  });
}
