import type { ShapeSegment } from '../../../../figures/diagrams/common/shape/shapeDiagram';
import {
  constructParallelogram,
  createNumberAnswer,
  math,
  Random,
  text,
  toQuantity,
  UNITS,
  type Problem,
  type ShapeDiagram,
} from '../../../authoring';
import { FLAT_SHAPES } from '../flat/flatShapes';

export type ParallelogramKind =
  'parallelogram' | 'rectangle' | 'rhombus' | 'square';

export const PARALLELOGRAM_KINDS: readonly ParallelogramKind[] = [
  'parallelogram',
  'rectangle',
  'rhombus',
  'square',
];

export const QUADRILATERAL_DEFINITIONS = {
  quadrilateral: {
    en: 'A quadrilateral is any closed shape with four straight sides.',
    zh: '由四条线段围成的图形是四边形。',
  },
  trapezoid: {
    en: 'A quadrilateral with exactly one pair of parallel sides is a trapezoid.',
    zh: '只有一组对边平行的四边形是梯形。',
  },
  parallelogram: {
    en: 'A parallelogram is a quadrilateral with two pairs of parallel sides.',
    zh: '两组对边分别平行的四边形是平行四边形。',
  },
  rectangle: {
    en: 'A rectangle has four right angles, and its opposite sides are equal.',
    zh: '长方形的四个角都是直角，对边相等。',
  },
  rhombus: {
    en: 'A rhombus has four equal sides.',
    zh: '菱形的四条边都相等。',
  },
  square: {
    en: 'A square has four equal sides and four right angles.',
    zh: '正方形的四条边都相等，四个角都是直角。',
  },
};

export function hasEqualSides(kind: string): boolean {
  return kind === 'rhombus' || kind === 'square';
}

export function hasRightAngles(kind: string): boolean {
  return kind === 'rectangle' || kind === 'square';
}

/** The parallelogram ABCD, with its right angles marked if it has any. */
export function createParallelogramFigure(
  ab: number,
  bc: number,
  angleB: number,
  segments: ShapeSegment[],
): ShapeDiagram {
  return {
    type: 'shape',
    points: constructParallelogram(ab, bc, angleB),
    polygons: [{ vertices: 'ABCD' }],
    segments,
    angles:
      angleB === 90
        ? ['ABC', 'BCD', 'CDA', 'DAB'].map(vertices => ({
            vertices,
            isRight: true,
          }))
        : [],
    size: [180, 90],
    description: {
      en: text`A quadrilateral ${math`ABCD`}.`,
      zh: text`四边形${math`ABCD`}。`,
    },
  };
}

export function askOppositeSide(
  random: Random,
  kind: 'rectangle' | 'parallelogram',
): Problem {
  const { name } = FLAT_SHAPES[kind];
  const ab = random.pickInteger(3, 9);
  const bc = random.pickInteger(ab + 2, 2 * ab);
  const { unknown, opposite, length, adjacentLength } = random.pickOne([
    { unknown: 'CD', opposite: 'AB', length: ab, adjacentLength: bc },
    { unknown: 'AD', opposite: 'BC', length: bc, adjacentLength: ab },
  ]);
  return {
    form: 'oppositeSide',
    prompt: {
      en: text`This is a ${name.en}. How long is side ${math`${unknown}`}?`,
      zh: text`这是一个${name.zh}，${math`${unknown}`}的长是多少厘米？`,
    },
    diagram: createParallelogramFigure(
      ab,
      bc,
      kind === 'rectangle' ? 90 : random.pickOne([60, 70, 115]),
      [
        { ends: 'AB', label: toQuantity(ab, UNITS.centimeter) },
        { ends: 'BC', label: toQuantity(bc, UNITS.centimeter) },
        { ends: unknown, label: math`?`, color: 'yellow' },
      ],
    ),
    answer: createNumberAnswer(length, { unit: UNITS.centimeter }),
    hint: {
      en: 'Which side is across from the yellow one?',
      zh: '黄色的边和哪条边相对？',
    },
    steps: [
      {
        en: `Opposite sides of a ${name.en} are equal.`,
        zh: `${name.zh}的对边相等。`,
      },
      {
        en: text`${math`${unknown}`} is opposite ${math`${opposite}`}.`,
        zh: text`${math`${unknown}`}的对边是${math`${opposite}`}。`,
        equation: math`${unknown} = ${opposite} = ${toQuantity(length, UNITS.centimeter)}`,
      },
    ],
    slips: { copiedAdjacentSide: adjacentLength },
  };
}
