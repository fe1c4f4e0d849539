import {
  math,
  type Diagram,
  type Random,
  type Step,
  type Unit,
} from '../../authoring';
import {
  appendResult,
  pickUnits,
  type UnitSystem,
} from '../../common/measures/measures';
import type { SideParams } from './rectangles';
import { createSolidFigure } from './solids';

export interface Cuboid {
  length: number;
  width: number;
  height: number;
  units: UnitSystem;
}

export function pickCuboid(random: Random, { maxSide }: SideParams): Cuboid {
  const length = random.pickInteger(4, maxSide);
  const minSide = Math.ceil(length / 3);
  return {
    length,
    width: random.pickInteger(minSide, length - 1),
    height: random.pickInteger(minSide, length),
    units: pickUnits(random),
  };
}

export function createCuboidFigure(
  { units, ...dimensions }: Cuboid,
  isHeightUnknown = false,
): Diagram {
  return createSolidFigure(
    { shape: 'cuboid', ...dimensions },
    isHeightUnknown ? { ...dimensions, height: null } : dimensions,
    units.length,
  );
}

export function createCubeFigure(edge: number, unit: Unit): Diagram {
  return createSolidFigure({ shape: 'cube', edge }, { edge }, unit);
}

export function explainBaseArea({ length, width, units }: Cuboid): Step {
  return {
    en: 'The area of the base is length times width.',
    zh: '底面积等于长乘宽。',
    equation: appendResult(math`${length} × ${width}`, units.area),
  };
}
