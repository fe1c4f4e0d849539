import { isSatisfied } from '../evaluate';
import { findUnique, listIntegers } from '../search';
import {
  areSameFunction,
  listEquations,
  readCurve,
  toFunction,
} from './graphs';

// Eighths are exact in floating point.
const SAMPLE_INPUTS = listIntegers(-800, 800).map(index => index / 8);
const INTERCEPT_COUNTS = ['No points', 'One point', 'Two points'];

function searchVertex(parabola) {
  const axis = findUnique(
    SAMPLE_INPUTS,
    x => parabola(x - 1) === parabola(x + 1),
  );
  return [axis, parabola(axis)];
}

export function solveVertex({ form, display, numbers }) {
  if (form === 'axisFromPoints') {
    const [x1, y1, x2, y2] = numbers;
    return findUnique(
      SAMPLE_INPUTS,
      axis => y1 === y2 && axis - x1 === x2 - axis,
    );
  }
  const vertex = searchVertex(toFunction(display));
  return form === 'axis' ? vertex[0] : vertex;
}

/** Applies a move written as "left 2 and up 3". */
function translateGraph(graph, text) {
  const readDistance = direction =>
    Number(text.match(new RegExp(`${direction} (\\d+)`))?.[1] ?? 0);
  const xOffset = readDistance('right') - readDistance('left');
  const yOffset = readDistance('up') - readDistance('down');
  return x => graph(x - xOffset) + yOffset;
}

export function solveShift(view) {
  const { form, text, display, diagram } = view;
  if (form === 'newVertex') {
    return searchVertex(translateGraph(readCurve(diagram.curves[0]), text));
  }
  if (form === 'equation') {
    const translated = translateGraph(toFunction(display), text);
    return ({ expression }) =>
      areSameFunction(toFunction(expression), translated);
  }
  const [original, target] = listEquations(view).map(toFunction);
  return choice =>
    areSameFunction(translateGraph(original, choice.text), target);
}

/** The sampled inputs at which the graph is zero, or after which it changes sign. */
function scanRoots(graph) {
  return SAMPLE_INPUTS.filter(
    (x, index) =>
      graph(x) === 0 || graph(x) * graph(SAMPLE_INPUTS[index + 1]) < 0,
  );
}

export function solveIntercepts({ form, display, numbers }) {
  if (form === 'otherIntercept') {
    const [axis, root] = numbers;
    return findUnique(
      SAMPLE_INPUTS,
      x => x !== root && (x - axis) ** 2 === (root - axis) ** 2,
    );
  }
  const roots = scanRoots(toFunction(display));
  return form === 'count' ? INTERCEPT_COUNTS[roots.length] : roots;
}

function readObjective({ form, display, numbers: [total] }) {
  switch (form) {
    case 'fence':
      return length => (length * (total - length)) / 2;
    case 'product':
      return first => first * (total - first);
    default:
      return toFunction(display);
  }
}

export function solveOptimization(view) {
  const constraints = listEquations(view);
  const outputs = SAMPLE_INPUTS.filter(x =>
    constraints.every(constraint => isSatisfied(constraint, { x })),
  ).map(readObjective(view));
  return view.text.includes('minimum')
    ? Math.min(...outputs)
    : Math.max(...outputs);
}
