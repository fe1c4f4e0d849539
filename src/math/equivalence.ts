import { listChildren, type Expression, type ExpressionOf } from './expression';
import { toFloat } from './rational';

const SAMPLE_OFFSETS = [0.7313, 1.9177, 3.1409];
const RELATIVE_TOLERANCE = 1e-12;

function sampleOperation(
  { operator, left, right }: ExpressionOf<'operation'>,
  offset: number,
): number {
  const leftValue = sampleValue(left, offset);
  const rightValue = sampleValue(right, offset);
  switch (operator) {
    case '+':
      return leftValue + rightValue;
    case '±':
      return leftValue + offset * Math.abs(rightValue);
    case '−':
      return leftValue - rightValue;
    case '÷':
    case ':':
      return leftValue / rightValue;
    default:
      return leftValue * rightValue;
  }
}

/** The value with each variable set from its name and `offset`; NaN for a non-numeric node. */
function sampleValue(node: Expression, offset: number): number {
  switch (node.kind) {
    case 'number':
      return toFloat(node.value);
    case 'variable':
      return offset + Math.sqrt(node.name.charCodeAt(0) % 29) / offset;
    case 'fraction':
      return (
        sampleValue(node.numerator, offset) /
        sampleValue(node.denominator, offset)
      );
    case 'mixed':
      return (
        sampleValue(node.whole, offset) + sampleValue(node.fraction, offset)
      );
    case 'operation':
      return sampleOperation(node, offset);
    case 'power':
      return (
        sampleValue(node.base, offset) ** sampleValue(node.exponent, offset)
      );
    case 'signed': {
      const value = sampleValue(node.operand, offset);
      return { '+': value, '−': -value, '±': Math.abs(value) }[node.sign];
    }
    case 'root':
      return (node.degree === 2 ? Math.sqrt : Math.cbrt)(
        sampleValue(node.operand, offset),
      );
    case 'group': {
      const value = sampleValue(node.operand, offset);
      return node.bracket === '|' ? Math.abs(value) : value;
    }
    case 'suffix':
      return (
        sampleValue(node.operand, offset) / (node.symbol === '%' ? 100 : 1)
      );
    default:
      return NaN;
  }
}

function listRatioTerms(node: Expression): Expression[] {
  return node.kind === 'operation' && node.operator === ':'
    ? [...listRatioTerms(node.left), node.right]
    : [node];
}

/** A ratio is sampled as its terms relative to the first, and anything else as one value. */
function sampleTerms(node: Expression, offset: number): number[] {
  const terms = listRatioTerms(node).map(term => sampleValue(term, offset));
  return terms.length === 1 ? terms : terms.map(term => term / terms[0]);
}

function areClose(left: number, right: number): boolean {
  return (
    Math.abs(left - right) <=
    RELATIVE_TOLERANCE * Math.min(Math.abs(left), Math.abs(right))
  );
}

function listSamples(node: Expression): number[] {
  return SAMPLE_OFFSETS.flatMap(offset => sampleTerms(node, offset));
}

/**
 * Whether two expressions have the same value, as 2√18 and 6√2 do.
 * Roots and variables have no rational value, so this compares at sample points.
 */
export function haveEqualValue(left: Expression, right: Expression): boolean {
  const rightSamples = listSamples(right);
  return listSamples(left).every((sample, index) =>
    areClose(sample, rightSamples[index]),
  );
}

/** Whether two fillings of one answer layout agree in every part that has a value. */
export function areFillingsEquivalent(
  left: Expression,
  right: Expression,
): boolean {
  if ([...listSamples(left), ...listSamples(right)].some(Number.isFinite)) {
    return haveEqualValue(left, right);
  }
  const rightChildren = listChildren(right);
  return listChildren(left).every((child, index) =>
    areFillingsEquivalent(child, rightChildren[index]),
  );
}
