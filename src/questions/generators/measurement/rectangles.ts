import {
  listRectCorners,
  math,
  namePoints,
  text,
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

type Side = 'length' | 'width';

interface RectangleStyle {
  /** The side that the question asks for, which is marked "?". */
  unknown?: Side;
  /** A side that is neither given nor asked for. */
  unlabeled?: Side;
  fill?: ChalkColor;
}

const SIDE_ENDS = { length: 'ab', width: 'bc' };

export function createRectangleFigure(
  rectangle: Rectangle,
  { unknown, unlabeled, fill }: RectangleStyle = {},
): ShapeDiagram {
  const { length, width, units } = rectangle;
  const isSquare = length === width;
  const sides: Side[] = isSquare ? ['length'] : ['length', 'width'];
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
    measures: sides
      .filter(side => side !== unlabeled)
      .map(side => ({
        ends: SIDE_ENDS[side],
        name: isSquare ? 'side' : side,
        amount: side === unknown ? null : rectangle[side],
      })),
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
    zh: text`长方形的周长等于长与宽的和乘${2}。`,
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
    zh: text`正方形的四条边相等，边长等于周长除以${4}。`,
    equation: appendResult(math`${4 * length} ÷ 4`, units.length),
  };
}
