import type { Value } from '../../../../math/expression';
import { createRange } from '../../../../math/integers';
import { exact } from '../../../../math/notation';
import { toFloat } from '../../../../math/rational';
import { toDecimal, toExpression, toRational } from '../../../../math/values';
import type { ChalkColor } from '../../../../types/chalk';
import type { LabelContent } from '../../../scene';

export interface NumberLineMark {
  at: Value;
  /** Written above the dot. */
  label?: LabelContent;
  isOpen?: boolean;
  color?: ChalkColor;
  /** Draws a solution ray from the dot. */
  ray?: 'left' | 'right';
}

export interface NumberLineJump {
  from: Value;
  to: Value;
  label?: LabelContent;
  color?: ChalkColor;
}

export interface NumberLineDiagram {
  type: 'numberLine';
  minimum: Value;
  maximum: Value;
  /** The distance between ticks; 1 by default. A decimal step gives decimal labels. */
  step?: Value;
  /** Labels every nth tick; 1 by default. */
  labelInterval?: number;
  /** Replaces the regular labels under the line. */
  labels?: { at: Value; label: LabelContent }[];
  marks?: NumberLineMark[];
  jumps?: NumberLineJump[];
}

/** The position of `value` in ticks from the left end. */
export function countSteps(
  { minimum, step = 1 }: NumberLineDiagram,
  value: Value,
): number {
  return toFloat(
    exact`(${toRational(value)} - ${toRational(minimum)}) ÷ ${toRational(step)}`,
  );
}

export function listTickLabels(
  diagram: NumberLineDiagram,
): { at: Value; label: LabelContent }[] {
  const { minimum, maximum, step = 1, labelInterval = 1, labels } = diagram;
  return (
    labels ??
    createRange(0, countSteps(diagram, maximum), labelInterval).map(index => {
      const value = exact`${minimum} + ${index} × ${step}`;
      return {
        at: value,
        label: toExpression(step).kind === 'number' ? toDecimal(value) : value,
      };
    })
  );
}
