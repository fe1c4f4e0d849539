import {
  listRectCorners,
  math,
  namePoints,
  type ChalkColor,
  type Expression,
  type Random,
  type ShapeDiagram,
  type Step,
} from '../../authoring';
import {
  appendResult,
  pickUnits,
  type UnitSystem,
} from '../../common/measures/measures';
import { createMeasuredFigure, markRightAngles } from './measuredFigure';

export interface SideParams {
  maxSide: number;
}

export interface Rectangle {
  length: number;
  width: number;
  units: UnitSystem;
}

/** The length is greater than the width, and at most three times it. */
export function pickRectangle(
  random: Random,
  { maxSide }: SideParams,
): Rectangle {
  const width = random.pickInteger(2, Math.min(9, maxSide - 1));
  return {
    length: random.pickInteger(width + 1, Math.min(maxSide, 3 * width)),
    width,
    units: pickUnits(random),
  };
}

export function pickSquare(random: Random, { maxSide }: SideParams): Rectangle {
  const side = random.pickInteger(3, maxSide);
  return { length: side, width: side, units: pickUnits(random) };
}

export function createRectangleFigure(
  { length, width, units }: Rectangle,
  { unknown, fill }: { unknown?: 'length' | 'width'; fill?: ChalkColor } = {},
): ShapeDiagram {
  const isSquare = length === width;
  const bottom = { ends: 'ab', amount: unknown === 'length' ? null : length };
  return createMeasuredFigure({
    name: isSquare
      ? { en: 'square', zh: '正方形' }
      : { en: 'rectangle', zh: '长方形' },
    unit: units.length,
    points: namePoints('abcd', listRectCorners(0, 0, length, width)),
    polygons: [{ vertices: 'abcd', fill }],
    angles: markRightAngles('dab', 'abc', 'bcd', 'cda'),
    segments: isSquare
      ? ['ab', 'bc', 'cd', 'da'].map(ends => ({ ends, tickCount: 1 }))
      : [],
    measures: isSquare
      ? [{ ...bottom, name: 'side' }]
      : [
          { ...bottom, name: 'length' },
          {
            ends: 'bc',
            name: 'width',
            amount: unknown === 'width' ? null : width,
          },
        ],
    size: [200, 115],
  });
}

export function calculatePerimeter({ length, width }: Rectangle): Expression {
  return length === width
    ? math`${length} × 4`
    : math`(${length} + ${width}) × 2`;
}

export function explainRectanglePerimeter(rectangle: Rectangle): Step {
  return {
    en: 'The perimeter of a rectangle is twice the sum of its length and width.',
    zh: '长方形的周长等于长与宽的和乘二。',
    equation: appendResult(
      calculatePerimeter(rectangle),
      rectangle.units.length,
    ),
  };
}

export function explainRectangleArea({
  length,
  width,
  units,
}: Rectangle): Step {
  const formula =
    length === width
      ? {
          en: 'The area of the square is side times side.',
          zh: '正方形的面积等于边长乘边长。',
        }
      : {
          en: 'The area of the rectangle is length times width.',
          zh: '长方形的面积等于长乘宽。',
        };
  return {
    ...formula,
    equation: appendResult(math`${length} × ${width}`, units.area),
  };
}

export function explainWidthFromPerimeter({
  length,
  width,
  units,
}: Rectangle): Step[] {
  return [
    {
      en: 'Half the perimeter is one length plus one width.',
      zh: '周长的一半是长与宽的和。',
      equation: appendResult(math`${2 * (length + width)} ÷ 2`, units.length),
    },
    {
      en: 'Take away the length to get the width.',
      zh: '减去长，就得到宽。',
      equation: appendResult(math`${length + width} - ${length}`, units.length),
    },
  ];
}

export function explainSideFromPerimeter({ length, units }: Rectangle): Step {
  return {
    en: 'A square has four equal sides, so divide its perimeter by four.',
    zh: '正方形的四条边相等，边长等于周长除以四。',
    equation: appendResult(math`${4 * length} ÷ 4`, units.length),
  };
}
