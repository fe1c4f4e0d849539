// A float evaluator for expression trees that shares no code with src/math.

const OPERATIONS = {
  '+': (left, right) => left + right,
  '−': (left, right) => left - right,
  '×': (left, right) => left * right,
  '·': (left, right) => left * right,
  '': (left, right) => left * right,
  '÷': (left, right) => left / right,
  ':': (left, right) => left / right,
};

/** The key of a variable or a geometry name in a bindings object: "x", "x1", "∠A", "AB". */
export function getSymbolName(node) {
  return `${node.symbol ?? ''}${node.name}${node.subscript ?? ''}`;
}

/**
 * NaN where a node has no value. Money is in cents, a time in minutes, and a quantity its bare amount.
 * `bindings` maps symbol names to numbers, `box` to the value of every box, and `sign` to the ± taken.
 */
export function evaluate(node, bindings = {}) {
  if (typeof node === 'number') {
    return node;
  }
  const evaluateChild = child => evaluate(child, bindings);
  const plusMinus = bindings.sign ?? 1;
  switch (node.kind) {
    case undefined:
      return node.numerator / node.denominator;
    case 'number':
      return evaluateChild(node.value);
    case 'fraction':
      return evaluateChild(node.numerator) / evaluateChild(node.denominator);
    case 'mixed':
      return evaluateChild(node.whole) + evaluateChild(node.fraction);
    case 'repeating':
      return Number(node.prefix.replace('−', '-') + node.cycle.repeat(20));
    case 'variable':
    case 'geometry':
      return (
        bindings[getSymbolName(node)] ?? (node.name === 'π' ? Math.PI : NaN)
      );
    case 'signed':
      return (
        { '+': 1, '−': -1, '±': plusMinus }[node.sign] *
        evaluateChild(node.operand)
      );
    case 'operation':
      return node.operator === '±'
        ? evaluateChild(node.left) + plusMinus * evaluateChild(node.right)
        : OPERATIONS[node.operator](
            evaluateChild(node.left),
            evaluateChild(node.right),
          );
    case 'power':
      return evaluateChild(node.base) ** evaluateChild(node.exponent);
    case 'root':
      return (node.degree === 2 ? Math.sqrt : Math.cbrt)(
        evaluateChild(node.operand),
      );
    case 'group':
      return node.bracket === '|'
        ? Math.abs(evaluateChild(node.operand))
        : evaluateChild(node.operand);
    case 'suffix':
      return evaluateChild(node.operand) / (node.symbol === '%' ? 100 : 1);
    case 'call':
      return (
        Math[node.name]?.((evaluateChild(node.operand) * Math.PI) / 180) ?? NaN
      );
    case 'quantity':
      return (
        evaluateChild(node.operand) * (bindings.getUnitScale?.(node.unit) ?? 1)
      );
    case 'sequence':
      return bindings.getUnitScale
        ? node.items.map(evaluateChild).reduce(OPERATIONS['+'])
        : NaN;
    case 'money':
      return node.cents;
    case 'time':
      return node.hour * 60 + node.minute;
    case 'ordinal':
      return node.position;
    case 'box':
      return bindings.box ?? NaN;
    default:
      return NaN;
  }
}

export function isClose(left, right) {
  return (
    Math.abs(left - right) <=
    1e-11 + 1e-10 * Math.min(Math.abs(left), Math.abs(right))
  );
}

export function compareValues(left, sign, right) {
  const isEqual = isClose(left, right);
  return {
    '=': isEqual,
    '≠': !isEqual,
    '<': left < right && !isEqual,
    '>': left > right && !isEqual,
    '≤': left < right || isEqual,
    '≥': left > right || isEqual,
  }[sign];
}

/** Whether a relation, or every relation of a list or system, is true under `bindings`. */
export function isSatisfied(node, bindings = {}) {
  if (node.kind !== 'relation') {
    return node.items.every(item => isSatisfied(item, bindings));
  }
  const values = node.items.map(item => evaluate(item, bindings));
  return node.signs.every((sign, index) =>
    compareValues(values[index], sign, values[index + 1]),
  );
}

/** Every expression node inside `value`, which may be a node, a line or a diagram. */
export function collectNodes(value, nodes = []) {
  if (typeof value === 'object' && value !== null) {
    if (value.kind) {
      nodes.push(value);
    }
    if (value.kind !== 'number' && value.kind !== 'word') {
      Object.values(value).forEach(child => collectNodes(child, nodes));
    }
  }
  return nodes;
}

function isWrittenNumber(node) {
  switch (node.kind) {
    case 'number':
    case 'money':
    case 'time':
    case 'ordinal':
    case 'repeating':
      return true;
    case 'signed':
      return isWrittenNumber(node.operand);
    case 'fraction':
      return (
        node.numerator.kind === 'number' && node.denominator.kind === 'number'
      );
    case 'mixed':
      return isWrittenNumber(node.whole) && isWrittenNumber(node.fraction);
    default:
      return false;
  }
}

/** The numbers written in a node or line, in reading order. −3/4 is one number, and 20% is 20. */
export function collectNumbers(value) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return isWrittenNumber(value)
    ? [evaluate(value)]
    : Object.values(value).flatMap(collectNumbers);
}

/** The left side minus the right side. */
export function evaluateResidual({ items: [left, right] }, bindings) {
  return evaluate(left, bindings) - evaluate(right, bindings);
}

export function countBoxes(node) {
  return collectNodes(node).filter(({ kind }) => kind === 'box').length;
}

export function isSymbol(node) {
  return (
    (node.kind === 'variable' && node.name !== 'π') || node.kind === 'geometry'
  );
}

export function listSymbolNames(node) {
  return [
    ...new Set(collectNodes(node).filter(isSymbol).map(getSymbolName)),
  ].sort();
}
