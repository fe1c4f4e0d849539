import type { Expression, ExpressionOf, Operator } from './expression';

const OPERATOR_PRECEDENCE: Record<Operator, number> = {
  ':': 1,
  '+': 2,
  '−': 2,
  '±': 2,
  '×': 3,
  '÷': 3,
  '·': 3,
  '': 4,
};
const ATOM_PRECEDENCE = 5;
const UNBRACKETED_BASES: Expression['kind'][] = [
  'number',
  'variable',
  'geometry',
  'group',
  'box',
  'word',
];

function getPrecedence(node: Expression): number {
  return node.kind === 'operation'
    ? OPERATOR_PRECEDENCE[node.operator]
    : ATOM_PRECEDENCE;
}

function getLeadingNode(node: Expression): Expression {
  if (node.kind === 'operation') {
    return getLeadingNode(node.left);
  }
  return node.kind === 'power' ? node.base : node;
}

export function startsWithSign(node: Expression): boolean {
  const leading = getLeadingNode(node);
  return leading.kind === 'suffix' || leading.kind === 'quantity'
    ? startsWithSign(leading.operand)
    : leading.kind === 'signed';
}

function addBrackets(operand: Expression): Expression {
  return { kind: 'group', bracket: '(', operand };
}

function needsRightBrackets(operator: Operator, right: Expression): boolean {
  if (startsWithSign(right)) {
    return true;
  }
  if (operator === '') {
    return (
      getPrecedence(right) < OPERATOR_PRECEDENCE[''] ||
      getLeadingNode(right).kind === 'number'
    );
  }
  return (
    getPrecedence(right) <=
    OPERATOR_PRECEDENCE[operator === '÷' ? '' : operator]
  );
}

export function createSigned(
  sign: ExpressionOf<'signed'>['sign'],
  operand: Expression,
): Expression {
  const needsBrackets =
    startsWithSign(operand) || getPrecedence(operand) < OPERATOR_PRECEDENCE[''];
  return {
    kind: 'signed',
    sign,
    operand: needsBrackets ? addBrackets(operand) : operand,
  };
}

/** Joins two operands, adding the brackets that a textbook would. */
export function createOperation(
  operator: Operator,
  left: Expression,
  right: Expression,
): Expression {
  if (operator === '' && left.kind === 'signed') {
    return { ...left, operand: createOperation('', left.operand, right) };
  }
  return {
    kind: 'operation',
    operator,
    left:
      getPrecedence(left) < OPERATOR_PRECEDENCE[operator]
        ? addBrackets(left)
        : left,
    right: needsRightBrackets(operator, right) ? addBrackets(right) : right,
  };
}

export function createPower(
  base: Expression,
  exponent: Expression,
): Expression {
  return {
    kind: 'power',
    base: UNBRACKETED_BASES.includes(base.kind) ? base : addBrackets(base),
    exponent,
  };
}

export function createSuffixed(
  symbol: ExpressionOf<'suffix'>['symbol'],
  operand: Expression,
): Expression {
  const needsBrackets = getPrecedence(operand) < OPERATOR_PRECEDENCE[''];
  return {
    kind: 'suffix',
    symbol,
    operand: needsBrackets ? addBrackets(operand) : operand,
  };
}
