import type { Expression, Value } from '../../math/expression';
import { math } from '../../math/notation';

/** `toPercent(25)` is 25%. */
export function toPercent(percent: Value): Expression {
  return math`${percent}%`;
}
