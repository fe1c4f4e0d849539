import {
  createRange,
  interpolatePoints,
  measureDirection,
  measureDistance,
  movePoint,
  Random,
  rotatePoint,
  text,
  type ChalkColor,
  type Point,
  type Sentence,
  type ShapeDiagram,
} from '../../../authoring';
import {
  createUnletteredFigure,
  FIGURE_SIZES,
  fillOutline,
  listCorners,
  listPathSegments,
  SHAPE_COLORS,
  type FigureSize,
} from '../unletteredFigure';
import { FLAT_SHAPES } from './flatShapes';
import {
  constructOutline,
  pickIrregularOutline,
  type FlatKind,
} from './outlines';

interface FlatStyle {
  color?: ChalkColor;
  rotation?: number;
  size?: FigureSize;
}

/** The shape that a young child most often takes for each shape. It is never a special case of it. */
export const SIMILAR_KINDS: Partial<Record<FlatKind, FlatKind>> = {
  circle: 'oval',
  oval: 'circle',
  square: 'rectangle',
  rectangle: 'parallelogram',
  triangle: 'house',
  hexagon: 'pentagon',
  moon: 'semicircle',
  semicircle: 'moon',
  star: 'cross',
  cross: 'star',
};

/** In Chinese "round" and "circle" are both 圆, so these avoid the word. */
const UNNAMED_ROUND_APPEARANCES: Partial<Record<FlatKind, string>> = {
  circle: '像车轮一样的图形',
  oval: '像鸡蛋一样的图形',
};

/** For an option of a prompt that names the shape, because the option's description is spoken. */
export function hideShapeName(
  figure: ShapeDiagram,
  kind: FlatKind,
): ShapeDiagram {
  const zh = UNNAMED_ROUND_APPEARANCES[kind] ?? figure.description.zh;
  return { ...figure, description: { ...figure.description, zh } };
}

export function createOutlineFigure(
  outline: readonly Point[],
  description: Sentence,
  { color = 'sky', rotation, size = FIGURE_SIZES.option }: FlatStyle,
): ShapeDiagram {
  return createUnletteredFigure({
    polygons: [fillOutline(outline, color)],
    rotation,
    size,
    description,
  });
}

export function createFlatFigure(
  kind: FlatKind,
  style: FlatStyle = {},
): ShapeDiagram {
  return createOutlineFigure(
    constructOutline(kind),
    FLAT_SHAPES[kind].appearance,
    style,
  );
}

export function createSmallOption(kind: FlatKind): ShapeDiagram {
  return createFlatFigure(kind, { size: FIGURE_SIZES.smallOption });
}

function pickTiltedStyle(random: Random, size?: FigureSize): FlatStyle {
  return {
    color: random.pickOne(SHAPE_COLORS),
    rotation: random.pickOne([15, 30, 45, 160, 195, -20, -35]),
    size,
  };
}

export function pickUprightFigure(
  random: Random,
  kind: FlatKind,
): ShapeDiagram {
  return createFlatFigure(kind, { color: random.pickOne(SHAPE_COLORS) });
}

export function pickTiltedFigure(
  random: Random,
  kind: FlatKind,
  size?: FigureSize,
): ShapeDiagram {
  return createFlatFigure(kind, pickTiltedStyle(random, size));
}

/** Numbers the sides or the corners of `outline`, as a child would count them. */
export function createCountedFigure(
  outline: readonly Point[],
  part: 'side' | 'corner',
): ShapeDiagram {
  const anchors = listCorners(outline)
    .map(([, vertex, next]) =>
      part === 'corner' ? vertex : interpolatePoints(vertex, next),
    )
    .reverse();
  return createUnletteredFigure({
    polygons: [{ outline, color: 'sky' }],
    dots: part === 'corner' ? anchors : undefined,
    notes: anchors.map((at, index) => ({
      at,
      label: index + 1,
      color: 'yellow',
    })),
    size: [170, 100],
    description:
      part === 'corner'
        ? {
            en: 'The corners are numbered in order.',
            zh: '每个角依次标上了数。',
          }
        : {
            en: 'The sides are numbered in order.',
            zh: '每条边依次标上了数。',
          },
  });
}

/** Not a polygon: the last side of `outline` stops short. */
export function createOpenFigure(
  outline: readonly Point[],
  color: ChalkColor,
): ShapeDiagram {
  const gapStart = interpolatePoints(
    outline[outline.length - 1],
    outline[0],
    0.55,
  );
  return createUnletteredFigure({
    segments: listPathSegments([...outline, gapStart], { color }),
    size: FIGURE_SIZES.option,
    description: {
      en: 'straight sides with a gap',
      zh: '边是直的但没有封口的图形',
    },
  });
}

/** Not a polygon: the last side of the counterclockwise `outline` bulges outward. */
export function createCurvedSideFigure(
  outline: readonly Point[],
  color: ChalkColor,
): ShapeDiagram {
  const [start, end] = [outline[outline.length - 1], outline[0]];
  const radius = measureDistance(start, end) / Math.SQRT2;
  const center = movePoint(start, measureDirection(start, end) + 45, radius);
  const arcPoints = createRange(10, 80, 10).map(degrees =>
    rotatePoint(start, degrees, center),
  );
  return createUnletteredFigure({
    polygons: [{ outline: [...outline, ...arcPoints], color }],
    size: FIGURE_SIZES.option,
    description: {
      en: 'a closed shape with a curved side',
      zh: '有一条边是弯曲的封闭图形',
    },
  });
}

export function createPolygonFigure(
  outline: readonly Point[],
  color: ChalkColor,
  size: FigureSize = FIGURE_SIZES.option,
): ShapeDiagram {
  return createUnletteredFigure({
    polygons: [{ outline, color }],
    size,
    description: {
      en: text`a closed shape with ${outline.length} straight sides`,
      zh: text`由${outline.length}条直边围成的图形`,
    },
  });
}

export function pickPolygonFigure(
  random: Random,
  sideCount: number,
): ShapeDiagram {
  return createPolygonFigure(
    pickIrregularOutline(random, sideCount),
    random.pickOne(SHAPE_COLORS),
  );
}
