import {
  constructRegularPolygon,
  createRange,
  movePoint,
  namePoints,
  sumNumbers,
  text,
  toRadians,
  type Point,
  type ShapeDiagram,
} from '../../authoring';

export function createRegularFigure(sideCount: number): ShapeDiagram {
  const vertices = createRange(1, sideCount)
    .map(index => `v${index}`)
    .join('');
  return {
    type: 'shape',
    points: namePoints(vertices, constructRegularPolygon(sideCount)),
    polygons: [{ vertices }],
    dots: vertices,
    description: {
      en: text`A polygon with ${sideCount} sides.`,
      zh: text`一个有${sideCount}条边的多边形。`,
    },
  };
}

/** Every side touches the unit circle, so the polygon closes for any `angles` with the right sum. */
export function constructPolygonFromAngles(angles: number[]): Point[] {
  const turns = angles.map(angle => 180 - angle);
  return turns.map((turn, index) =>
    movePoint(
      [0, 0],
      -90 + sumNumbers(turns.slice(0, index)) + turn / 2,
      1 / Math.cos(toRadians(turn / 2)),
    ),
  );
}

export const POLYGONS = [
  { sideCount: 5, en: 'pentagon', zh: '五边形' },
  { sideCount: 6, en: 'hexagon', zh: '六边形' },
  { sideCount: 7, en: 'heptagon', zh: '七边形' },
  { sideCount: 8, en: 'octagon', zh: '八边形' },
  { sideCount: 9, en: 'nonagon', zh: '九边形' },
  { sideCount: 10, en: 'decagon', zh: '十边形' },
  { sideCount: 12, en: 'dodecagon', zh: '十二边形' },
];
