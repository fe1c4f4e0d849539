import type { BarPart } from '../../../figures/diagrams/common/barModel';
import type { Diagram, Expression, Step, Value } from '../../authoring';
import {
  explainLinearEquation,
  writeLinearEquation,
  type LinearEquation,
} from '../../common/equationSteps';

/** Sets up `equation` from `relation`, then solves and checks it. */
export function explainJourney(
  relation: Step & { equation: Expression },
  linear: LinearEquation,
): Step[] {
  const simplified = writeLinearEquation(linear);
  const isSimplified =
    JSON.stringify(simplified) === JSON.stringify(relation.equation);
  return [
    relation,
    ...(isSimplified
      ? []
      : [{ en: 'Simplify.', zh: '化简。', equation: simplified }]),
    ...explainLinearEquation(linear, relation.equation),
  ];
}

/** Distances that add up to `total`. */
export function createMeetingBar(parts: BarPart[], total: Value): Diagram {
  return {
    type: 'barModel',
    bars: [
      {
        parts: parts.map((part, index) => ({
          ...part,
          color: index === parts.length - 1 ? 'coral' : 'sky',
        })),
        braces: [{ label: total }],
      },
    ],
  };
}
