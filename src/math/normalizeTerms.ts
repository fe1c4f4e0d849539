import { createOperation, createPower, createSigned } from './combine';
import {
  mapChildren,
  readWholeNumber,
  removeParentheses,
  type Expression,
  type ExpressionOf,
} from './expression';

/** The operand of a negative term, or null when the term is not negative. */
function readNegatedTerm(node: Expression): Expression | null {
  const term = removeParentheses(node);
  if (term.kind !== 'signed' || term.sign !== '−') {
    return null;
  }
  return term.color ? { ...term.operand, color: term.color } : term.operand;
}

function normalizeSum({
  operator,
  left,
  right,
}: ExpressionOf<'operation'>): Expression {
  const negatedTerm = readNegatedTerm(right);
  const term = negatedTerm ?? right;
  const isSubtraction = (operator === '−') !== (negatedTerm !== null);
  if (readWholeNumber(term) === 0) {
    return left;
  }
  if (readWholeNumber(left) === 0) {
    return isSubtraction ? createSigned('−', term) : term;
  }
  return createOperation(isSubtraction ? '−' : '+', left, term);
}

function normalizeProduct({
  left,
  right,
}: ExpressionOf<'operation'>): Expression {
  if (readWholeNumber(left) === 0 || readWholeNumber(right) === 1) {
    return left;
  }
  return readWholeNumber(left) === 1 ? right : createOperation('', left, right);
}

function normalizeNode(node: Expression): Expression {
  switch (node.kind) {
    case 'operation':
      if (node.operator === '+' || node.operator === '−') {
        return normalizeSum(node);
      }
      return node.operator === ''
        ? normalizeProduct(node)
        : createOperation(node.operator, node.left, node.right);
    case 'power':
      return readWholeNumber(node.exponent) === 1
        ? node.base
        : createPower(node.base, node.exponent);
    case 'fraction':
      return readWholeNumber(node.denominator) === 1 ? node.numerator : node;
    case 'root':
      return readWholeNumber(node.operand) === 1 ? node.operand : node;
    case 'signed':
      return readWholeNumber(node.operand) === 0
        ? node.operand
        : createSigned(node.sign, node.operand);
    case 'group':
      return node.operand.kind === 'variable' ? removeParentheses(node) : node;
    default:
      return node;
  }
}

/** Writes terms as a textbook does: no 1x, 0x, x¹, x/1, + 0 or + (−3). Nothing is calculated. */
export function normalizeTerms(node: Expression): Expression {
  const normalized = normalizeNode(mapChildren(node, normalizeTerms));
  return node.color ? { ...normalized, color: node.color } : normalized;
}
