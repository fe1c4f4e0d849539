import { listChildren, type Expression, type ExpressionOf } from './expression';
import { sumNumbers } from './integers';
import { toFloat } from './rational';

const SAMPLE_OFFSETS = [0.7313, 1.9177, 3.1409];
const RELATIVE_TOLERANCE = 1e-12;

interface SamplePoint {
  /** With its name, determines the value of each variable. */
  offset: number;
  /** The sign taken for every ±. */
  plusMinus: number;
}

function sampleVariable(
  { name, subscript = '' }: ExpressionOf<'variable'>,
  { offset }: SamplePoint,
): number {
  const characterRoots = [...name, ...subscript].map(character =>
    Math.sqrt(character.charCodeAt(0) % 29),
  );
  return offset + sumNumbers(characterRoots) / offset;
}

function sampleOperation(
  { operator, left, right }: ExpressionOf<'operation'>,
  point: SamplePoint,
): number {
  const leftValue = sampleValue(left, point);
  const rightValue = sampleValue(right, point);
  switch (operator) {
    case '+':
      return leftValue + rightValue;
    case '±':
      return leftValue + point.plusMinus * rightValue;
    case '−':
      return leftValue - rightValue;
    case '÷':
    case ':':
      return leftValue / rightValue;
    default:
      return leftValue * rightValue;
  }
}

/** The value of `node` at `point`; NaN for a non-numeric node. */
function sampleValue(node: Expression, point: SamplePoint): number {
  switch (node.kind) {
    case 'number':
      return toFloat(node.value);
    case 'variable':
      return sampleVariable(node, point);
    case 'fraction':
      return (
        sampleValue(node.numerator, point) /
        sampleValue(node.denominator, point)
      );
    case 'mixed':
      return sampleValue(node.whole, point) + sampleValue(node.fraction, point);
    case 'operation':
      return sampleOperation(node, point);
    case 'power':
      return sampleValue(node.base, point) ** sampleValue(node.exponent, point);
    case 'signed':
      return (
        { '+': 1, '−': -1, '±': point.plusMinus }[node.sign] *
        sampleValue(node.operand, point)
      );
    case 'root':
      return (node.degree === 2 ? Math.sqrt : Math.cbrt)(
        sampleValue(node.operand, point),
      );
    case 'group': {
      const value = sampleValue(node.operand, point);
      return node.bracket === '|' ? Math.abs(value) : value;
    }
    case 'suffix':
      return sampleValue(node.operand, point) / (node.symbol === '%' ? 100 : 1);
    case 'sequence':
      return sumNumbers(
        node.items.map(item =>
          item.kind === 'quantity'
            ? sampleValue(item.operand, point) * (item.unit.baseAmount ?? NaN)
            : NaN,
        ),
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
function sampleTerms(node: Expression, point: SamplePoint): number[] {
  const terms = listRatioTerms(node).map(term => sampleValue(term, point));
  return terms.length === 1 ? terms : terms.map(term => term / terms[0]);
}

function areClose(left: number, right: number): boolean {
  return (
    Math.abs(left - right) <=
    RELATIVE_TOLERANCE * Math.min(Math.abs(left), Math.abs(right))
  );
}

/** The two values of a ± are listed in ascending order, so that (1 ± √5)/2 and (−1 ± √5)/(−2) agree. */
function listSamples(node: Expression): number[] {
  return SAMPLE_OFFSETS.flatMap(offset => {
    const plus = sampleTerms(node, { offset, plusMinus: 1 });
    const minus = sampleTerms(node, { offset, plusMinus: -1 });
    return plus[0] < minus[0] ? [...plus, ...minus] : [...minus, ...plus];
  });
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
