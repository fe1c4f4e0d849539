import { createOperation, createPower } from './combine';
import {
  countBoxes,
  listNodes,
  mapChildren,
  type Expression,
} from './expression';
import { normalizeTerms } from './normalizeTerms';

function hasSymbols(node: Expression): boolean {
  return listNodes(node).some(
    ({ kind }) => kind === 'variable' || kind === 'root',
  );
}

/** Replaces the boxes of `layout` with `values` in reading order, changing nothing else. */
export function substituteBoxes(
  layout: Expression,
  values: readonly Expression[],
): Expression {
  const remaining = [...values];
  function substituteNode(node: Expression): Expression {
    return node.kind === 'box'
      ? (remaining.shift() ?? node)
      : mapChildren(node, substituteNode);
  }
  return substituteNode(layout);
}

/** Fills the boxes of `layout` for display, so that □x + □ with 1 and −3 reads x − 3. */
export function fillBoxes(
  layout: Expression,
  values: readonly Expression[],
): Expression {
  const remaining = [...values];
  function fillNode(node: Expression): Expression {
    if (node.kind === 'box') {
      return remaining.shift() ?? node;
    }
    if (countBoxes(node) === 0) {
      return node;
    }
    const filled = mapChildren(node, fillNode);
    if (filled.kind === 'operation') {
      return hasSymbols(filled)
        ? normalizeTerms(filled)
        : createOperation(filled.operator, filled.left, filled.right);
    }
    return filled.kind === 'power'
      ? createPower(filled.base, filled.exponent)
      : filled;
  }
  return fillNode(layout);
}
