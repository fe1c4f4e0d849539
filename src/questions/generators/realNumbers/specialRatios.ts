import {
  algebra,
  createRational,
  math,
  text,
  type Diagram,
  type Expression,
  type Random,
  type Rational,
  type Step,
} from '../../authoring';
import { TRIG_RATIOS, type RatioName } from '../../common/trigRatios';
import { simplifyRadical, writeRadical } from './radicals';

export const SPECIAL_ANGLES = [30, 45, 60] as const;

type SpecialAngle = (typeof SPECIAL_ANGLES)[number];

export interface SpecialRatio {
  name: RatioName;
  angle: SpecialAngle;
}

/** The squared side lengths of the smallest familiar triangle with each angle. */
const SQUARED_SIDES = {
  30: { opposite: 1, adjacent: 3, hypotenuse: 4 },
  45: { opposite: 1, adjacent: 1, hypotenuse: 2 },
  60: { opposite: 3, adjacent: 1, hypotenuse: 4 },
};
export const COMPLEMENTS = { 30: 60, 45: 45, 60: 30 } as const;

export function pickSpecialRatio(random: Random): SpecialRatio {
  return {
    name: random.pickOne(['sin', 'cos', 'tan']),
    angle: random.pickOne(SPECIAL_ANGLES),
  };
}

export function writeRatio({ name, angle }: SpecialRatio): Expression {
  return math`${name} ${angle}°`;
}

export function getSquaredValue({ name, angle }: SpecialRatio): Rational {
  const { numeratorSide, denominatorSide } = TRIG_RATIOS[name];
  return createRational(
    SQUARED_SIDES[angle][numeratorSide],
    SQUARED_SIDES[angle][denominatorSide],
  );
}

/** The square root of a rational, with a rational denominator. */
export function writeSquareRoot({
  numerator,
  denominator,
}: Rational): Expression {
  const { coefficient, radicand } = simplifyRadical(numerator * denominator);
  const scale = createRational(coefficient, denominator);
  return algebra`${writeRadical({ coefficient: scale.numerator, radicand })}/${scale.denominator}`;
}

export function writeRatioValue(ratio: SpecialRatio): Expression {
  return writeSquareRoot(getSquaredValue(ratio));
}

export function hasRationalRoot({ numerator, denominator }: Rational): boolean {
  return simplifyRadical(numerator * denominator).radicand === 1;
}

export function toComplement({ name, angle }: SpecialRatio): SpecialRatio {
  return { name, angle: COMPLEMENTS[angle] };
}

export function explainRatioValue(ratio: SpecialRatio): Step[] {
  const squaredSides = SQUARED_SIDES[ratio.angle];
  const { opposite, adjacent, hypotenuse } = squaredSides;
  const angle = math`${ratio.angle}°`;
  const { numeratorSide, denominatorSide, en, zh } = TRIG_RATIOS[ratio.name];
  const [numerator, denominator] = [numeratorSide, denominatorSide].map(side =>
    writeSquareRoot(createRational(squaredSides[side])),
  );
  const needsRationalizing = !Number.isInteger(
    Math.sqrt(squaredSides[denominatorSide]),
  );
  const quotient = needsRationalizing
    ? math`${numerator}/${denominator}`
    : writeRatioValue(ratio);
  const rationalizing = {
    en: text`Multiply the numerator and denominator by ${denominator}.`,
    zh: text`分子和分母同时乘${denominator}，化去分母中的根号。`,
    equation: math`${quotient} = ${writeRatioValue(ratio)}`,
  };
  const diagram: Diagram = {
    type: 'shape',
    points: {
      A: [0, 0],
      B: [Math.sqrt(adjacent), Math.sqrt(opposite)],
      C: [Math.sqrt(adjacent), 0],
    },
    polygons: [{ vertices: 'ABC' }],
    segments: Object.entries({
      BC: opposite,
      AC: adjacent,
      AB: hypotenuse,
    }).map(([ends, square]) => ({
      ends,
      label: writeSquareRoot(createRational(square)),
    })),
    angles: [
      { vertices: 'BAC', label: angle },
      { vertices: 'ACB', isRight: true },
    ],
    size: [190, 125],
    description: { en: 'A right triangle.', zh: '一个直角三角形。' },
  };
  return [
    {
      en: text`A right triangle with a ${angle} angle has sides in this ratio.`,
      zh: text`含${angle}角的直角三角形，三边的比如图所示。`,
      diagram,
    },
    { en, zh, equation: math`${writeRatio(ratio)} = ${quotient}` },
    ...(needsRationalizing ? [rationalizing] : []),
  ];
}
