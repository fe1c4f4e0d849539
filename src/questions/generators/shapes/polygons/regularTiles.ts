import {
  addArticle,
  joinAsList,
  math,
  movePoint,
  sumNumbers,
  text,
  type Bilingual,
  type ShapeDiagram,
} from '../../../authoring';
import { constructUnitPolygon } from '../flat/outlines';
import {
  createUnletteredFigure,
  listCorners,
  type FigureAngle,
  type FigureSize,
} from '../unletteredFigure';

/** By side count. */
export const TILE_NAMES: Record<number, Bilingual> = {
  3: { en: 'equilateral triangle', zh: '等边三角形' },
  4: { en: 'square', zh: '正方形' },
  5: { en: 'regular pentagon', zh: '正五边形' },
  6: { en: 'regular hexagon', zh: '正六边形' },
  8: { en: 'regular octagon', zh: '正八边形' },
  10: { en: 'regular decagon', zh: '正十边形' },
};

export function getCornerAngle(sideCount: number): number {
  return 180 - 360 / sideCount;
}

export function createTilesFigure(
  sideCounts: number[],
  size: FigureSize,
  hasGapMark = false,
): ShapeDiagram {
  const degrees = sideCounts.map(getCornerAngle);
  const outlines = sideCounts.map((sideCount, index) =>
    constructUnitPolygon(sideCount, sumNumbers(degrees.slice(0, index))),
  );
  const gap: FigureAngle = {
    vertices: [[1, 0], [0, 0], movePoint([0, 0], sumNumbers(degrees), 1)],
    label: math`?`,
  };
  const tiles = joinAsList(
    sideCounts.map((sideCount, index) => ({
      en: text`${addArticle(TILE_NAMES[sideCount].en)} with ${math`${degrees[index]}°`} corners`,
      zh: text`每个角是${math`${degrees[index]}°`}的${TILE_NAMES[sideCount].zh}`,
    })),
  );
  return createUnletteredFigure({
    polygons: outlines.map(outline => ({ outline })),
    angles: [
      ...outlines.map((outline, index) => ({
        vertices: listCorners(outline)[0],
        label: math`${degrees[index]}°`,
        isRight: degrees[index] === 90,
      })),
      ...(hasGapMark ? [gap] : []),
    ],
    dots: [[0, 0]],
    // Several tiles are turned so that the gap faces down, which makes the figure wide rather than tall.
    rotation: sideCounts.length > 1 ? 90 - sumNumbers(degrees) / 2 : 0,
    size,
    description: tiles,
  });
}
