import {
  algebra,
  createRational,
  math,
  movePoint,
  text,
  UNITS,
  type Expression,
  type Random,
  type Rational,
  type ShapeDiagram,
  type Step,
} from '../../authoring';
import { toMeasureLabel } from './measuredFigure';

export interface Sector {
  radius: number;
  angle: number;
}

/** The arc length divided by π. */
export function calculateArcCoefficient({ radius, angle }: Sector): Rational {
  return createRational(angle * radius, 180);
}

export function toArcLength(sector: Sector): Expression {
  return algebra`${calculateArcCoefficient(sector)}π`;
}

export function explainTurnFraction(angle: number): Step {
  return {
    en: 'Find what fraction of a full turn the angle is.',
    zh: '先求圆心角占周角的几分之几。',
    equation: math`${angle}/360 = ${createRational(angle, 360)}`,
  };
}

export function explainArcLength(sector: Sector): Step[] {
  const { radius, angle } = sector;
  return [
    explainTurnFraction(angle),
    {
      en: 'The arc is that fraction of the circumference.',
      zh: '用它乘圆的周长，就是弧长。',
      equation: math`${createRational(angle, 360)} × 2π × ${radius} = ${toArcLength(sector)}`,
    },
  ];
}

export function explainCancelingPi(solution: Expression): Step {
  return {
    en: text`Divide both sides by ${math`π`} and solve.`,
    zh: text`两边同时除以${math`π`}，解方程。`,
    equation: solution,
  };
}

export function createSectorFigure(
  random: Random,
  { radius, angle }: Sector,
  unknown?: keyof Sector,
): ShapeDiagram {
  const start = 90 - angle / 2;
  return {
    type: 'shape',
    points: {
      O: [0, 0],
      A: movePoint([0, 0], start + angle, radius),
      B: movePoint([0, 0], start, radius),
    },
    circles: [{ center: 'O', radius, arc: [start, start + angle] }],
    segments: [
      { ends: 'OA' },
      {
        ends: 'OB',
        label: toMeasureLabel(
          unknown === 'radius' ? null : radius,
          UNITS.centimeter,
        ),
      },
    ],
    angles: [
      {
        vertices: 'AOB',
        label: unknown === 'angle' ? math`?` : math`${angle}°`,
      },
    ],
    rotation: random.pickOne([0, 180, -start]),
    size: [220, 120],
    description: {
      en: text`A sector with center ${math`O`} and ${math`arc AB`}.`,
      zh: text`一个扇形，圆心是${math`O`}，弧是${math`arc AB`}。`,
    },
  };
}
