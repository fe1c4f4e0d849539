import {
  joinAsList,
  math,
  namePoints,
  text,
  type ShapeDiagram,
  type Value,
} from '../../../authoring';

/** Lettered points at `positions` along one segment, with a brace over each of `spans`. */
export function createCollinearFigure(
  positions: Record<string, number>,
  spans: Record<string, Value> = {},
): ShapeDiagram {
  const names = Object.keys(positions).sort(
    (left, right) => positions[left] - positions[right],
  );
  const order = joinAsList(names.map(name => math`${name}`));
  return {
    type: 'shape',
    points: namePoints(
      names.join(''),
      names.map(name => [positions[name], 0]),
    ),
    segments: [
      { ends: names[0] + names[names.length - 1] },
      ...Object.entries(spans).map(([ends, label]) => ({
        ends,
        label,
        hasBrace: true,
      })),
    ],
    dots: names.join(''),
    size: [260, 60],
    description: {
      en: text`Points along a segment, in order: ${order.en}.`,
      zh: text`一条线段上依次有点${order.zh}。`,
    },
  };
}
