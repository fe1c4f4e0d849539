import {
  createNumberAnswer,
  joinSentences,
  math,
  text,
  toRational,
  type Expression,
  type KeypadAnswer,
  type Random,
  type Sentence,
  type ShapeDiagram,
  type Step,
  type Unit,
  type Value,
} from '../../authoring';
import {
  appendResult,
  pickUnits,
  type UnitSystem,
} from '../../common/measures/measures';
import { createMeasuredFigure } from './measuredFigure';

export interface RadiusParams {
  maxRadius: number;
}

export interface Circle {
  radius: number;
  /** The measure that the question states. */
  given: 'radius' | 'diameter';
  units: UnitSystem;
}

export const RADIUS_STYLE = { color: 'sky', weight: 'thin' } as const;

export function pickCircle(
  random: Random,
  { maxRadius }: RadiusParams,
): Circle {
  return {
    radius: random.pickInteger(2, maxRadius),
    given: random.pickOne(['radius', 'diameter']),
    units: pickUnits(random),
  };
}

export function getGivenLength({ radius, given }: Circle): number {
  return given === 'radius' ? radius : 2 * radius;
}

export function appendPiValue(prompt: Sentence): Sentence {
  return joinSentences([
    prompt,
    {
      en: text`Use ${math`3.14`} for ${math`π`}.`,
      zh: text`（${math`π`}取${math`3.14`}）`,
    },
  ]);
}

export function appendExactPiInstruction(prompt: Sentence): Sentence {
  return joinSentences([
    prompt,
    {
      en: text`Give the exact answer in terms of ${math`π`}.`,
      zh: text`（结果保留${math`π`}）`,
    },
  ]);
}

export function createPiAnswer(coefficient: Value, unit: Unit): KeypadAnswer {
  return createNumberAnswer(toRational(coefficient), {
    layout: math`□π`,
    unit,
  });
}

export function createCircleFigure(
  circle: Circle,
  { isUnknown = false } = {},
): ShapeDiagram {
  const { radius, given, units } = circle;
  return createMeasuredFigure({
    name: { en: 'circle', zh: '圆' },
    unit: units.length,
    points: { o: [0, 0], a: [-radius, 0], b: [radius, 0] },
    circles: [{ center: 'o', radius }],
    dots: 'o',
    measures: [
      {
        ends: given === 'radius' ? 'ob' : 'ab',
        name: given,
        amount: isUnknown ? null : getGivenLength(circle),
        ...RADIUS_STYLE,
      },
    ],
  });
}

/** Empty when the radius is given. */
export function explainRadius({ radius, given, units }: Circle): Step[] {
  return given === 'radius'
    ? []
    : [
        {
          en: 'The radius is half of the diameter.',
          zh: '半径是直径的一半。',
          equation: appendResult(math`${2 * radius} ÷ 2`, units.length),
        },
      ];
}

export function calculateCircumference({ radius, given }: Circle): Expression {
  return given === 'radius'
    ? math`2 × 3.14 × ${radius}`
    : math`3.14 × ${2 * radius}`;
}

export function calculateCircleArea(radius: number): Expression {
  return math`3.14 × ${radius}^2`;
}
