import type { ChalkColor } from '../types/chalk';
import type { Bilingual, Currency } from '../types/language';
import type { Rational } from './rational';

/** The empty operator is juxtaposition, as in 3x. */
export type Operator = '+' | '−' | '±' | '×' | '÷' | '·' | ':' | '';

/** `○` is a comparison sign for the learner to choose. */
export type RelationSign =
  '=' | '≠' | '≈' | '<' | '>' | '≤' | '≥' | '∥' | '⊥' | '≌' | '∽' | '○';

/** A unit of measure or a countable noun. */
export interface Unit {
  one: string;
  other: string;
  zh: string;
  /** Written in English instead of the name, as "cm". */
  symbol?: string;
  /** Written in Chinese between the number and the noun. */
  measureWord?: string;
  /** Its size in the smallest unit of its kind, such as 60 for a minute or 100 for a dollar. */
  baseAmount?: number;
}

type ExpressionContent =
  /** Never negative: −3 is a `signed` node around 3. */
  | { kind: 'number'; value: Rational; places: number }
  | { kind: 'fraction'; numerator: Expression; denominator: Expression }
  | { kind: 'mixed'; whole: Expression; fraction: Expression }
  | { kind: 'repeating'; prefix: string; cycle: string }
  | { kind: 'variable'; name: string; subscript?: string }
  | {
      kind: 'geometry';
      symbol: '' | '∠' | '△' | '⊙' | 'arc';
      name: string;
      subscript?: string;
    }
  | { kind: 'signed'; sign: '+' | '−' | '±'; operand: Expression }
  | {
      kind: 'operation';
      operator: Operator;
      left: Expression;
      right: Expression;
    }
  | { kind: 'power'; base: Expression; exponent: Expression }
  | { kind: 'root'; degree: 2 | 3; operand: Expression }
  | { kind: 'group'; bracket: '(' | '[' | '|'; operand: Expression }
  | { kind: 'suffix'; symbol: '%' | '°'; operand: Expression }
  | { kind: 'call'; name: string; operand: Expression }
  | { kind: 'relation'; signs: RelationSign[]; items: Expression[] }
  | { kind: 'list'; items: Expression[] }
  | { kind: 'system'; items: Expression[] }
  /** Side by side, as "2 h 15 min". */
  | { kind: 'sequence'; items: Expression[] }
  | { kind: 'remainder'; quotient: Expression; remainder: Expression }
  | {
      kind: 'quantity';
      operand: Expression;
      unit: Unit;
      isUnitBracketed?: boolean;
    }
  | { kind: 'money'; cents: number; currency: Currency; isDecimal: boolean }
  | { kind: 'time'; hour: number; minute: number; isDigital: boolean }
  | { kind: 'ordinal'; position: number }
  | { kind: 'word'; written: Bilingual; spoken?: Bilingual; isName?: boolean }
  | { kind: 'box' };

export type Expression = ExpressionContent & { color?: ChalkColor };

export type ExpressionOf<Kind extends Expression['kind']> = Extract<
  Expression,
  { kind: Kind }
>;

/** A plain number must be an integer, so float noise cannot enter a question. */
export type Value = number | Rational | Expression;

/** Rebuilds `node` with each direct child transformed, in reading order. */
export function mapChildren(
  node: Expression,
  transform: (child: Expression) => Expression,
): Expression {
  if ('operand' in node) {
    return { ...node, operand: transform(node.operand) };
  }
  if ('items' in node) {
    return { ...node, items: node.items.map(item => transform(item)) };
  }
  switch (node.kind) {
    case 'fraction':
      return {
        ...node,
        numerator: transform(node.numerator),
        denominator: transform(node.denominator),
      };
    case 'mixed':
      return {
        ...node,
        whole: transform(node.whole),
        fraction: transform(node.fraction),
      };
    case 'operation':
      return {
        ...node,
        left: transform(node.left),
        right: transform(node.right),
      };
    case 'power':
      return {
        ...node,
        base: transform(node.base),
        exponent: transform(node.exponent),
      };
    case 'remainder':
      return {
        ...node,
        quotient: transform(node.quotient),
        remainder: transform(node.remainder),
      };
    default:
      return node;
  }
}

export function listChildren(node: Expression): Expression[] {
  const children: Expression[] = [];
  mapChildren(node, child => {
    children.push(child);
    return child;
  });
  return children;
}

/** `node` and all its descendants, in reading order. */
export function listNodes(node: Expression): Expression[] {
  return [node, ...listChildren(node).flatMap(listNodes)];
}

export function countBoxes(node: Expression): number {
  return listNodes(node).filter(({ kind }) => kind === 'box').length;
}

/** True for a written integer, decimal, numeric fraction or mixed number, with or without a sign. */
export function isNumeral(node: Expression): boolean {
  switch (node.kind) {
    case 'number':
      return true;
    case 'signed':
      return (
        node.sign !== '±' &&
        node.operand.kind !== 'signed' &&
        isNumeral(node.operand)
      );
    case 'fraction':
      return (
        readWholeNumber(node.numerator) !== null &&
        readWholeNumber(node.denominator) !== null
      );
    case 'mixed':
      return isNumeral(node.whole) && isNumeral(node.fraction);
    default:
      return false;
  }
}

/** The value of a written non-negative integer, or null for any other node. */
export function readWholeNumber(node: Expression): number | null {
  return node.kind === 'number' && node.places === 0
    ? node.value.numerator
    : null;
}

export function removeParentheses(node: Expression): Expression {
  return node.kind === 'group' && node.bracket === '(' ? node.operand : node;
}
