import type { ChalkColor, Random, ShapeDiagram } from '../../authoring';
import { pickUnits } from '../../common/measures/measures';
import { createMeasuredFigure, markRightAngles } from './measuredFigure';
import type { Rectangle, SideParams } from './rectangles';

/** A rectangle with one corner removed, which leaves `top` of its length and `shortSide` of its width. */
interface CutRectangle extends Rectangle {
  top: number;
  shortSide: number;
}

/** The proportions leave room for a label on each side. */
export function pickCutRectangle(
  random: Random,
  { maxSide }: SideParams,
): CutRectangle {
  const length = random.pickInteger(7, maxSide);
  const width = random.pickInteger(Math.ceil(length * 0.6), length - 1);
  const pickPart = (side: number) =>
    random.pickInteger(Math.ceil(side * 0.35), Math.floor(side * 0.65));
  return {
    length,
    width,
    top: pickPart(length),
    shortSide: pickPart(width),
    units: pickUnits(random),
  };
}

export function createCutFigure(
  { length, width, top, shortSide, units }: CutRectangle,
  cut: 'rectangle' | 'triangle',
  fill?: ChalkColor,
): ShapeDiagram {
  const isLShape = cut === 'rectangle';
  return createMeasuredFigure({
    name: isLShape
      ? {
          en: 'rectangle with a smaller rectangle cut from one corner',
          zh: '一角剪去了小长方形的长方形',
        }
      : {
          en: 'rectangle with a triangle cut from one corner',
          zh: '一角剪去了三角形的长方形',
        },
    unit: units.length,
    points: {
      a: [0, 0],
      b: [length, 0],
      c: [length, shortSide],
      d: [top, shortSide],
      e: [top, width],
      f: [0, width],
      g: [length, width],
    },
    polygons: [{ vertices: isLShape ? 'abcdef' : 'abcef', fill }],
    angles: markRightAngles(
      'fab',
      'abc',
      'efa',
      ...(isLShape ? ['bcd', 'def'] : []),
    ),
    measures: [
      { ends: 'ab', name: 'length', amount: length },
      { ends: 'af', name: 'width', amount: width },
      { ends: 'ef', name: 'top', amount: top },
      { ends: 'bc', name: 'shortSide', amount: shortSide },
    ],
    size: [190, 125],
  });
}

/** Adds the removed corner to a figure from `createCutFigure`, in dashes. */
export function restoreCorner(figure: ShapeDiagram): ShapeDiagram {
  const corner = ['eg', 'gc'].map(
    ends => ({ ends, isDashed: true, color: 'yellow' }) as const,
  );
  return { ...figure, segments: [...(figure.segments ?? []), ...corner] };
}
