import { evaluate, evaluateResidual, isSatisfied } from '../evaluate';
import { fitBoxes } from '../linearSystems';
import { findUnique, HALF_INTEGERS, listIntegers } from '../search';

/** Measures the parabola of an expression in x, or of an equation's residual, from three of its points. */
export function measureParabola(node, bindings = {}) {
  const evaluateNode = node.kind === 'relation' ? evaluateResidual : evaluate;
  const getHeight = x => evaluateNode(node, { ...bindings, x });
  const leading = (getHeight(1) + getHeight(-1)) / 2 - getHeight(0);
  const vertexX = (getHeight(-1) - getHeight(1)) / (4 * leading);
  const vertexY = getHeight(vertexX);
  return { leading, vertexX, vertexY };
}

/** The distinct real roots in ascending order, by symmetry about the vertex. */
export function findRoots(node, bindings = {}) {
  const { leading, vertexX, vertexY } = measureParabola(node, bindings);
  if (Math.abs(vertexY) < 1e-9) {
    return [vertexX];
  }
  const distance = Math.sqrt(-vertexY / leading);
  return Number.isNaN(distance) ? [] : [vertexX - distance, vertexX + distance];
}

export function solveQuadraticEquation({ form, display }) {
  const [smaller, larger] = findRoots(display);
  if (form !== 'radicalRoots') {
    return [smaller, larger];
  }
  // (□ ± √□)/□ with the least denominator that makes every box an integer.
  return listIntegers(1, 20)
    .map(denominator => [
      ((larger + smaller) / 2) * denominator,
      (((larger - smaller) / 2) * denominator) ** 2,
      denominator,
    ])
    .find(boxes => boxes.every(box => Math.abs(box - Math.round(box)) < 1e-9));
}

export function solveCompletedSquare({ form, display }) {
  if (form === 'missingConstant') {
    const { vertexX, vertexY } = measureParabola(display.items[0], { box: 0 });
    return [-vertexY, -vertexX];
  }
  const { vertexX, vertexY } = measureParabola(display);
  return {
    rewriteEquation: [-vertexX, -vertexY],
    rewriteExpression: [-vertexX, vertexY],
    solve: [vertexX, -vertexY],
  }[form];
}

const ROOT_COUNT_PHRASES = [
  'no real roots',
  'two equal real roots',
  'two different real roots',
];

function readRootCount(text) {
  return ROOT_COUNT_PHRASES.findIndex(phrase =>
    text.toLowerCase().includes(phrase),
  );
}

export function solveDiscriminant({ form, text, display }) {
  const hasStatedRoots = k =>
    findRoots(display, { k }).length === readRootCount(text);
  switch (form) {
    case 'equalRoots':
      return findUnique(HALF_INTEGERS, hasStatedRoots);
    case 'parameterRange':
      return ({ expression }) =>
        HALF_INTEGERS.every(
          k => isSatisfied(expression, { k }) === hasStatedRoots(k),
        );
    case 'rootKind':
      return choice => readRootCount(choice.text) === findRoots(display).length;
    default: {
      const { leading, vertexY } = measureParabola(display);
      return -4 * leading * vertexY;
    }
  }
}

export function solveRootsAndCoefficients({ form, display, layout, numbers }) {
  switch (form) {
    case 'buildEquation':
      return fitBoxes(
        display,
        numbers.map(x => ({ x })),
      );
    case 'otherRoot': {
      const [givenRoot] = numbers;
      const candidates = listIntegers(-50, 50);
      const k = findUnique(candidates, candidate =>
        isSatisfied(display, { k: candidate, x: givenRoot }),
      );
      return findUnique(
        candidates,
        x => x !== givenRoot && isSatisfied(display, { k, x }),
      );
    }
    default: {
      const [x1, x2] = findRoots(display);
      return evaluate(layout.items[0], { x1, x2 });
    }
  }
}
