import {
  collectNodes,
  compareValues,
  evaluate,
  getSymbolName,
  isSatisfied,
  isSymbol,
  listSymbolNames,
} from '../../solvers/evaluate';
import { listIntegers } from '../../solvers/search';
import { evaluateInBaseUnits } from '../../solvers/units';

const INEQUALITY_SIGNS = ['<', '>', '≤', '≥'];
const UNIT_KINDS = ['quantity', 'money', 'time'];
const MAX_BINDING_COUNT = 400;
const INEQUALITY_SAMPLES = listIntegers(-80, 80).map(index => index / 2);

function hasUnit(node) {
  return collectNodes(node).some(({ kind }) => UNIT_KINDS.includes(kind));
}

/** Each value that some equation states for a symbol, as x = 3 does. Roots x₁ and x₂ also bind x. */
function collectStatedValues(relations) {
  const valuesBySymbol = {};
  for (const { items } of relations.filter(({ signs }) =>
    signs.every(sign => sign === '='),
  )) {
    const values = [1, -1]
      .map(sign => evaluate(items.at(-1), { sign }))
      .filter(Number.isFinite);
    for (const name of items
      .filter(isSymbol)
      .flatMap(item => [
        getSymbolName(item),
        getSymbolName({ ...item, subscript: '' }),
      ])) {
      valuesBySymbol[name] = [
        ...new Set([...(valuesBySymbol[name] ?? []), ...values]),
      ];
    }
  }
  return valuesBySymbol;
}

function listBindings(symbols, valuesBySymbol) {
  return symbols.reduce(
    (partials, symbol) =>
      partials
        .flatMap(partial =>
          (valuesBySymbol[symbol] ?? []).map(value => ({
            ...partial,
            [symbol]: value,
          })),
        )
        .slice(0, MAX_BINDING_COUNT),
    [{ sign: 1 }, { sign: -1 }, { π: 3.14 }],
  );
}

function createSampleBindings(symbols, offset) {
  return Object.fromEntries(
    symbols.map((symbol, index) => [symbol, offset + index * 0.37]),
  );
}

function isPairSatisfied(left, sign, right, bindings) {
  if (right.kind === 'remainder') {
    const [dividend, divisor, quotient, remainder] = [
      left.left,
      left.right,
      right.quotient,
      right.remainder,
    ].map(node => evaluate(node));
    return dividend === divisor * quotient + remainder && remainder < divisor;
  }
  const [leftValue, rightValue] = [
    evaluate(left, bindings),
    evaluate(right, bindings),
  ];
  const [leftScaled, rightScaled] = [
    evaluateInBaseUnits(left, bindings),
    evaluateInBaseUnits(right, bindings),
  ];
  if (sign === '≈') {
    return (
      Math.abs(leftValue - rightValue) <=
      0.5 * Math.max(Math.abs(leftValue), Math.abs(rightValue), 1)
    );
  }
  if (hasUnit(left) && hasUnit(right)) {
    return compareValues(leftScaled, sign, rightScaled);
  }
  // A unit on one side only labels the result, and money may be counted in its main unit.
  const scales = collectNodes([left, right]).some(
    ({ kind }) => kind === 'money',
  )
    ? [1, 100, 0.01]
    : [1];
  return scales.some(scale =>
    compareValues(leftValue * scale, sign, rightValue),
  );
}

function isPairValid(left, sign, right, { valuesBySymbol, premise }) {
  const symbols = listSymbolNames([left, right]);
  const samples = [1.3, 2.9].map(offset =>
    createSampleBindings(symbols, offset),
  );
  const hasValue = node =>
    Number.isFinite(
      evaluateInBaseUnits(
        node.kind === 'remainder' ? node.quotient : node,
        samples[0],
      ),
    );
  if (
    !['=', '≠', '≈', ...INEQUALITY_SIGNS].includes(sign) ||
    !hasValue(left) ||
    !hasValue(right)
  ) {
    return true;
  }
  const isSatisfiedBy = bindings =>
    isPairSatisfied(left, sign, right, bindings);
  if (symbols.length > 0 && sign !== '=') {
    const isImplied = x => !isSatisfied(premise, { x }) || isSatisfiedBy({ x });
    return (
      !premise || symbols.join() !== 'x' || INEQUALITY_SAMPLES.every(isImplied)
    );
  }
  const statedBindings = listBindings(symbols, valuesBySymbol);
  if (samples.every(isSatisfiedBy) || statedBindings.some(isSatisfiedBy)) {
    return true;
  }
  const isDefinition = isSymbol(left) || isSymbol(right);
  const isUnsolvedConstraint =
    statedBindings.length === 0 &&
    listSymbolNames(left).join() !== listSymbolNames(right).join();
  return isDefinition || isUnsolvedConstraint;
}

function isRelationValid({ signs, items }, context) {
  // In "3 × 4 = AB = 13" the numeric sides must agree although a name stands between them.
  const numericItems = signs.every(sign => sign === '=')
    ? items.filter(item => Number.isFinite(evaluate(item)))
    : [];
  return (
    signs.every((sign, index) =>
      isPairValid(items[index], sign, items[index + 1], context),
    ) &&
    numericItems
      .slice(1)
      .every((item, index) =>
        isPairValid(numericItems[index], '=', item, context),
      )
  );
}

function collectRelations(value) {
  return collectNodes(value).filter(({ kind }) => kind === 'relation');
}

/**
 * The step equations that are false. One with symbols must be an identity, hold for the values that
 * the question states, or be a formula that cannot be tested. An inequality in x must follow from the display.
 */
export function findFalseEquations({ prompt, display, steps }) {
  const isInequality = collectRelations(display).some(({ signs }) =>
    INEQUALITY_SIGNS.includes(signs[0]),
  );
  const context = {
    valuesBySymbol: collectStatedValues(
      collectRelations([
        prompt.en,
        display,
        steps.map(step => [step.en, step.equation]),
      ]),
    ),
    premise: isInequality ? display : undefined,
  };
  return collectRelations(
    steps.map(step => [step.en, step.zh, step.equation]),
  ).filter(relation => !isRelationValid(relation, context));
}
