import {
  collectNodes,
  evaluate,
  getSymbolName,
  isClose,
  isSatisfied,
} from '../evaluate';
import { findUnique, listIntegers } from '../search';
import {
  listCorners,
  measureAngle,
  measureArea,
  measureLength,
  measurePerimeter,
} from './measure';

function isUnknown({ label }) {
  return label !== undefined && Number.isNaN(evaluate(label));
}

function listGivenEquations({ values }) {
  return values.filter(({ signs }) => signs?.every(sign => sign === '='));
}

/** Every length in the labels and the prompt, as [stated, drawn]. */
function listGivenLengths({ text, diagram }) {
  const { points, segments = [], circles, polygons } = diagram;
  const findAll = pattern => [...text.matchAll(pattern)];
  return [
    ...segments
      .filter(({ label }) => label && !Number.isNaN(evaluate(label)))
      .map(({ label, ends }) => [evaluate(label), measureLength(points, ends)]),
    ...findAll(/\b([A-Z]{2}) = (\d+)/g).map(([, ends, length]) => [
      Number(length),
      measureLength(points, ends),
    ]),
    ...findAll(/radius (\d+)/g).map(([, length]) => [
      Number(length),
      circles[0].radius,
    ]),
    ...findAll(/has perimeter (\d+)/g).map(([, length]) => [
      Number(length),
      measurePerimeter(points, polygons[0].vertices),
    ]),
  ];
}

/** Question units per coordinate unit, or 1 if no length is given. Throws if given lengths disagree. */
function findScale(view) {
  const scales = listGivenLengths(view).map(
    ([stated, drawn]) => stated / drawn,
  );
  if (!scales.every(scale => isClose(scale, scales[0]))) {
    throw new Error(`The given lengths imply different scales: ${scales}`);
  }
  return scales[0] ?? 1;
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
      ? measureLength(diagram.points, name) * findScale(view)
      : measureAngle(diagram.points, name);
  };
  return Object.fromEntries(
    collectNodes(node)
      .filter(({ kind }) => kind === 'geometry')
      .map(part => [getSymbolName(part), measurePart(part.name)]),
  );
}

function assertGivensHold(view) {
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
  assertGivensHold(view);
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
    const { ends } = diagram.segments.find(isUnknown);
    return measureLength(diagram.points, ends) * findScale(view);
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
