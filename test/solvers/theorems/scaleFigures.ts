import {
  collectNodes,
  evaluate,
  getSymbolName,
  isClose,
  isSatisfied,
} from '../evaluate';
import {
  findScale,
  isUnknown,
  measureScaledLength,
  measureUnknownSegment,
} from '../figureScale';
import {
  listCorners,
  measureAngle,
  measureArea,
  measurePerimeter,
} from '../geometry';
import { findUnique, listIntegers } from '../search';

function listGivenEquations({ values }) {
  return values.filter(({ signs }) => signs?.every(sign => sign === '='));
}

function measureVertexAngle({ points, polygons }, name) {
  const corner = polygons
    .flatMap(({ vertices }) => listCorners(vertices))
    .find(([, vertex]) => vertex === name);
  return measureAngle(points, corner);
}

/** Binds each segment and angle named in `node` to its measured size. */
function measureNamedParts(view, node) {
  const { diagram } = view;
  const measurePart = name => {
    if (name.length === 1) {
      return measureVertexAngle(diagram, name);
    }
    return name.length === 2
      ? measureScaledLength(view, name)
      : measureAngle(diagram.points, name);
  };
  return Object.fromEntries(
    collectNodes(node)
      .filter(({ kind }) => kind === 'geometry')
      .map(part => [getSymbolName(part), measurePart(part.name)]),
  );
}

function assertGivenEquations(view) {
  const equations = listGivenEquations(view);
  const bindings = measureNamedParts(view, equations);
  if (!equations.every(equation => isSatisfied(equation, bindings))) {
    throw new Error('The figure contradicts an equation in the prompt');
  }
}

function searchAngleVariable({ points, angles }) {
  return findUnique(listIntegers(1, 180), x =>
    angles.every(({ vertices, label }) =>
      isClose(evaluate(label, { x }), measureAngle(points, vertices)),
    ),
  );
}

/** The box's value in a layout such as "AB = □" or "AB = √□", given the left side's value. */
export function toBoxValue(layout, value) {
  return layout.items[1].kind === 'root' ? value ** 2 : value;
}

/** Checks that the figure meets the givens, then measures what the prompt asks for. */
export function solveByMeasuring(view) {
  const { text, diagram, layout } = view;
  assertGivenEquations(view);
  const vertices =
    text.match(/Find the \w+ of △(\w+)/)?.[1] ?? diagram.polygons?.[0].vertices;
  if (/Find (the|its) perimeter/.test(text)) {
    return measurePerimeter(diagram.points, vertices) * findScale(view);
  }
  if (/Find (the|its) area/.test(text)) {
    return measureArea(diagram.points, vertices) * findScale(view) ** 2;
  }
  if (text.includes('Find the radius')) {
    return diagram.circles[0].radius * findScale(view);
  }
  if (text.includes('Find x')) {
    return searchAngleVariable(diagram);
  }
  if (layout.kind !== 'relation') {
    return measureUnknownSegment(view);
  }
  const [unknown] = layout.items;
  return toBoxValue(
    layout,
    evaluate(unknown, measureNamedParts(view, unknown)),
  );
}

/** Measures the angle marked "?", or else the whole angle between the outer arms. */
export function solveMarkedAngle({ diagram: { points, angles } }) {
  const unknown = angles.find(isUnknown);
  const [start, vertex] = angles[0].vertices;
  return measureAngle(
    points,
    unknown?.vertices ?? [start, vertex, angles.at(-1).vertices[2]],
  );
}
