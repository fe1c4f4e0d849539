import { UNITS, type Unit } from '../../authoring';
import type { UnitPair } from '../../common/measures/conversions';

function definePair(
  large: Unit,
  small: Unit,
  rate: number,
  mistakenRate: number,
): UnitPair {
  return { large, small, rate, mistakenRate };
}

export const CM_TO_MM = definePair(UNITS.centimeter, UNITS.millimeter, 10, 100);
export const DM_TO_CM = definePair(UNITS.decimeter, UNITS.centimeter, 10, 100);
export const M_TO_DM = definePair(UNITS.meter, UNITS.decimeter, 10, 100);
export const M_TO_CM = definePair(UNITS.meter, UNITS.centimeter, 100, 10);
export const KM_TO_M = definePair(UNITS.kilometer, UNITS.meter, 1000, 100);
export const KG_TO_G = definePair(UNITS.kilogram, UNITS.gram, 1000, 100);
export const TONNE_TO_KG = definePair(UNITS.tonne, UNITS.kilogram, 1000, 100);
export const L_TO_ML = definePair(UNITS.liter, UNITS.milliliter, 1000, 100);
export const SQUARE_DM_TO_CM = definePair(
  UNITS.squareDecimeter,
  UNITS.squareCentimeter,
  100,
  10,
);
export const SQUARE_M_TO_DM = definePair(
  UNITS.squareMeter,
  UNITS.squareDecimeter,
  100,
  10,
);
export const HECTARE_TO_SQUARE_M = definePair(
  UNITS.hectare,
  UNITS.squareMeter,
  10000,
  100,
);
export const SQUARE_KM_TO_HECTARE = definePair(
  UNITS.squareKilometer,
  UNITS.hectare,
  100,
  1000,
);
export const CUBIC_DM_TO_CM = definePair(
  UNITS.cubicDecimeter,
  UNITS.cubicCentimeter,
  1000,
  100,
);
export const CUBIC_M_TO_DM = definePair(
  UNITS.cubicMeter,
  UNITS.cubicDecimeter,
  1000,
  100,
);
export const CUBIC_M_TO_L = definePair(
  UNITS.cubicMeter,
  UNITS.liter,
  1000,
  100,
);
export const CUBIC_DM_TO_ML = definePair(
  UNITS.cubicDecimeter,
  UNITS.milliliter,
  1000,
  1,
);
export const L_TO_CUBIC_CM = definePair(
  UNITS.liter,
  UNITS.cubicCentimeter,
  1000,
  1,
);
