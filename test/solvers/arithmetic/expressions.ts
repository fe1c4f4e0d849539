import { collectNodes, collectNumbers, evaluate } from '../evaluate';

function removeBrackets(node) {
  return node.kind === 'group' ? node.operand : node;
}

/** Every operation of `node` in evaluation order, as text such as "3 + 4". */
function traceOperations(node) {
  const { kind, left, operator, right } = removeBrackets(node);
  if (kind !== 'operation') {
    return [];
  }
  return [
    ...traceOperations(left),
    ...traceOperations(right),
    `${evaluate(left)} ${operator} ${evaluate(right)}`,
  ];
}

/** Accepts every option that the display evaluates, so a second valid first step is a failure. */
export function solveFirstOperation({ display }) {
  // An operation can come first only if both of its operands are written numbers.
  const operations = collectNodes(display)
    .filter(
      ({ left, right }) => left?.kind === 'number' && right.kind === 'number',
    )
    .flatMap(node => traceOperations(node));
  return ({ expression }) =>
    traceOperations(expression).every(step => operations.includes(step));
}

export function solveCombinedSteps({ values: equations }) {
  const expected = equations.flatMap(({ items }) => traceOperations(items[0]));
  return ({ expression }) =>
    traceOperations(expression).join() === expected.join();
}

export function solveLawName({ display }) {
  const [leftNumbers, rightNumbers] = display.items.map(collectNumbers);
  if (leftNumbers.length !== rightNumbers.length) {
    return 'Distributive property';
  }
  const law =
    leftNumbers.join() === rightNumbers.join() ? 'Associative' : 'Commutative';
  const operation =
    display.items[0].operator === '+' ? 'addition' : 'multiplication';
  return `${law} property of ${operation}`;
}
