import type { Expression, ExpressionOf } from './expression';
import {
  addRationals,
  createRational,
  invertRational,
  multiplyRationals,
  negateRational,
  raiseRational,
  toFloat,
  type Rational,
} from './rational';

function extractRoot(value: number, degree: number): number {
  const root = Math.sign(value) * Math.round(Math.abs(value) ** (1 / degree));
  if (root ** degree !== value) {
    throw new RangeError(`${value} has no integer root of degree ${degree}`);
  }
  return root;
}

function evaluateOperation({
  operator,
  left,
  right,
}: ExpressionOf<'operation'>): Rational {
  const leftValue = evaluateExactly(left);
  const rightValue = evaluateExactly(right);
  switch (operator) {
    case '+':
      return addRationals(leftValue, rightValue);
    case '−':
      return addRationals(leftValue, negateRational(rightValue));
    case '÷':
    case ':':
      return multiplyRationals(leftValue, invertRational(rightValue));
    case '±':
      throw new RangeError('Operator ± has no single value');
    default:
      return multiplyRationals(leftValue, rightValue);
  }
}

/** Throws a RangeError when `node` has no rational value. */
export function evaluateExactly(node: Expression): Rational {
  switch (node.kind) {
    case 'number':
      return node.value;
    case 'fraction':
      return multiplyRationals(
        evaluateExactly(node.numerator),
        invertRational(evaluateExactly(node.denominator)),
      );
    case 'mixed':
      return addRationals(
        evaluateExactly(node.whole),
        evaluateExactly(node.fraction),
      );
    case 'operation':
      return evaluateOperation(node);
    case 'power':
      return raiseRational(
        evaluateExactly(node.base),
        toFloat(evaluateExactly(node.exponent)),
      );
    case 'signed': {
      if (node.sign === '±') {
        throw new RangeError('Sign ± has no single value');
      }
      const value = evaluateExactly(node.operand);
      return node.sign === '−' ? negateRational(value) : value;
    }
    case 'root': {
      const { numerator, denominator } = evaluateExactly(node.operand);
      return createRational(
        extractRoot(numerator, node.degree),
        extractRoot(denominator, node.degree),
      );
    }
    case 'group': {
      const value = evaluateExactly(node.operand);
      return node.bracket === '|' && value.numerator < 0
        ? negateRational(value)
        : value;
    }
    case 'suffix': {
      const value = evaluateExactly(node.operand);
      return node.symbol === '%'
        ? multiplyRationals(value, createRational(1, 100))
        : value;
    }
    case 'quantity':
      return evaluateExactly(node.operand);
    default:
      throw new RangeError(
        `Expression of kind "${node.kind}" has no rational value`,
      );
  }
}
