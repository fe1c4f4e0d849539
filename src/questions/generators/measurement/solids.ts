import type {
  Dimension,
  Solid,
  SolidDiagram,
} from '../../../figures/diagrams/common/solid/solidDiagram';
import { math, type Step, type Unit, type Value } from '../../authoring';
import { appendResult } from '../../common/measures/measures';
import { toMeasureLabel } from './measuredFigure';

/** `amounts` are the dimensions to label. Null marks the unknown. */
export function createSolidFigure(
  solid: Solid,
  amounts: Partial<Record<Dimension, number | null>>,
  unit: Unit,
): SolidDiagram {
  const labels = Object.entries(amounts).map(([dimension, amount]) => [
    dimension,
    toMeasureLabel(amount, unit),
  ]);
  return { type: 'solid', ...solid, labels: Object.fromEntries(labels) };
}

export function explainPrismVolume(
  baseArea: Value,
  height: Value,
  unit: Unit,
): Step {
  return {
    en: 'The volume is the base area times the height.',
    zh: '体积等于底面积乘高。',
    equation: appendResult(math`${baseArea} × ${height}`, unit),
  };
}
