import type { Bilingual, Random, ShapeDiagram } from '../../authoring';
import {
  pickRightTriangle,
  type UnitSystem,
} from '../../common/measures/measures';
import {
  createMeasuredFigure,
  HEIGHT_STYLE,
  markRightAngles,
  pickOrientation,
  type Measure,
  type MeasuredFigure,
} from './measuredFigure';
import type { SideParams } from './rectangles';

/** A figure between two parallels: a triangle when `topBase` is 0, and a parallelogram when it equals `base`. */
export interface SlantedShape {
  base: number;
  topBase: number;
  height: number;
  /** The horizontal distance from the left end of `base` to the top left vertex. */
  run: number;
  /** The length of the left side, where it is labeled. */
  slant?: number;
  units: UnitSystem;
}

/** Half of the sides have an integer length, which is labeled as a distractor. */
export function pickLeftSide(
  random: Random,
  { maxSide }: SideParams,
): Pick<SlantedShape, 'run' | 'height' | 'slant'> {
  if (random.pickBoolean()) {
    return pickRightTriangle(random, maxSide);
  }
  const height = random.pickInteger(3, maxSide - 2);
  return { height, run: Math.ceil(height / 2) };
}

function getShapeName({ base, topBase }: SlantedShape): Bilingual {
  if (topBase === 0) {
    return { en: 'triangle', zh: '三角形' };
  }
  return topBase === base
    ? { en: 'parallelogram', zh: '平行四边形' }
    : { en: 'trapezoid', zh: '梯形' };
}

/** The base is ab, the top left vertex is d, and the foot of its height is h. */
export function constructSlantedFigure(
  shape: SlantedShape,
  unknown?: 'base' | 'height',
): MeasuredFigure {
  const { base, topBase, height, run, slant, units } = shape;
  const isTrapezoid = topBase > 0 && topBase !== base;
  const measures: Measure[] = [
    {
      ends: 'ab',
      name: isTrapezoid ? 'bottomBase' : 'base',
      amount: unknown === 'base' ? null : base,
      hasBrace: run !== 0,
    },
    {
      ...(run === 0 ? { ends: 'ad' } : { ends: 'dh', ...HEIGHT_STYLE }),
      name: 'height',
      amount: unknown === 'height' ? null : height,
    },
  ];
  if (isTrapezoid) {
    measures.unshift({ ends: 'dc', name: 'topBase', amount: topBase });
  }
  if (slant) {
    measures.push({ ends: 'ad', name: 'slantSide', amount: slant });
  }
  return {
    name: getShapeName(shape),
    unit: units.length,
    points: {
      a: [0, 0],
      b: [base, 0],
      c: [run + topBase, height],
      d: [run, height],
      h: [run, 0],
    },
    polygons: [{ vertices: topBase === 0 ? 'abd' : 'abcd' }],
    segments: run < 0 ? [{ ends: 'ha', ...HEIGHT_STYLE, color: 'dim' }] : [],
    angles:
      isTrapezoid && run === 0
        ? markRightAngles('dab', 'adc')
        : markRightAngles('dhb'),
    measures,
    size: [220, 125],
  };
}

export function createSlantedFigure(
  random: Random,
  shape: SlantedShape,
  unknown?: 'base' | 'height',
): ShapeDiagram {
  return createMeasuredFigure({
    ...constructSlantedFigure(shape, unknown),
    ...pickOrientation(random),
  });
}
