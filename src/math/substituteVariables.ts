import { createOperation, createPower, startsWithSign } from './combine';
import {
  listNodes,
  mapChildren,
  type Expression,
  type Value,
} from './expression';
import { toExpression } from './values';

/** Values by variable name. */
export type Bindings = Readonly<Record<string, Value>>;

function hasBoundVariable(node: Expression, bindings: Bindings): boolean {
  return listNodes(node).some(
    child => child.kind === 'variable' && child.name in bindings,
  );
}

function isParenthesized(node: Expression): boolean {
  return node.kind === 'group' && node.bracket === '(';
}

/** Writes `bindings` into `node` without calculating: 3x² with x = −2 reads 3 × (−2)². */
export function substituteVariables(
  node: Expression,
  bindings: Bindings,
): Expression {
  if (!hasBoundVariable(node, bindings)) {
    return node;
  }
  const result = mapChildren(node, child =>
    substituteVariables(child, bindings),
  );
  switch (result.kind) {
    case 'variable':
      return toExpression(bindings[result.name]);
    case 'operation':
      return createOperation(result.operator || '×', result.left, result.right);
    case 'power':
      return createPower(result.base, result.exponent);
    case 'signed':
      return startsWithSign(result.operand)
        ? {
            ...result,
            operand: { kind: 'group', bracket: '(', operand: result.operand },
          }
        : result;
    case 'group':
      return isParenthesized(result) &&
        listNodes(result.operand).some(isParenthesized)
        ? { ...result, bracket: '[' }
        : result;
    default:
      return result;
  }
}
