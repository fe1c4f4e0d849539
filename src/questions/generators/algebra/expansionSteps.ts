import { listChildren, listNodes } from '../../../math/expression';
import type { Expression, Step } from '../../authoring';
import {
  writeLinearEquation,
  type LinearEquation,
} from '../../common/equationSteps';

/** Shows `expanded` and then `combined`, or only one of them when there are no like terms to combine. */
export function explainExpanding(
  expanded: Expression,
  combined: LinearEquation,
): Step {
  const result = writeLinearEquation(combined);
  return countTerms(expanded) === countTerms(result)
    ? { en: 'Remove the parentheses.', zh: '去括号。', equation: result }
    : {
        en: 'Remove the parentheses, then combine like terms.',
        zh: '去括号，再合并同类项。',
        equation: [expanded, result],
      };
}

function countTerms(equation: Expression): number {
  const sums = listNodes(equation).filter(
    node => node.kind === 'operation' && ['+', '−'].includes(node.operator),
  );
  return listChildren(equation).length + sums.length;
}
