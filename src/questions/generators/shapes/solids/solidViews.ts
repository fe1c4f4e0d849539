import {
  createChoiceAnswer,
  type Bilingual,
  type Point,
  type ShapeDiagram,
} from '../../../authoring';
import { constructCircle, toPoints } from '../flat/outlines';
import {
  createUnletteredFigure,
  FIGURE_SIZES,
  translateOutline,
  type FigurePolygon,
  type FigureSegment,
} from '../unletteredFigure';
import { BASIC_SOLIDS } from './basicSolids';
import { createSolidFigure, getKindName, type SolidKind } from './solidCatalog';
import { VIEWING_HINT, VIEWPOINT_NAMES } from './viewpoints';

type ViewKind = keyof typeof VIEW_SHAPES;

export interface SolidViews {
  kind: SolidKind;
  front: ViewKind;
  left: ViewKind;
  top: ViewKind;
}

interface ViewShape {
  name: Bilingual;
  /** Vertices as x, y, x, y, … around the origin. Without them, the view is a circle of radius 1. */
  coordinates?: number[];
  /** How an apex shows from above: as a dot, or as edges to every vertex. */
  apex?: 'dot' | 'edges';
}

const SQUARE_COORDINATES = [-1, -1, 1, -1, 1, 1, -1, 1];

const VIEW_SHAPES = {
  circle: { name: { en: 'a circle', zh: '圆' } },
  dottedCircle: {
    name: { en: 'a circle with a dot at its center', zh: '带圆心的圆' },
    apex: 'dot',
  },
  square: {
    name: { en: 'a square', zh: '正方形' },
    coordinates: SQUARE_COORDINATES,
  },
  crossedSquare: {
    name: { en: 'a square with its diagonals', zh: '带对角线的正方形' },
    coordinates: SQUARE_COORDINATES,
    apex: 'edges',
  },
  wideRectangle: {
    name: { en: 'a wide rectangle', zh: '横着的长方形' },
    coordinates: [-2, -1, 2, -1, 2, 1, -2, 1],
  },
  tallRectangle: {
    name: { en: 'a tall rectangle', zh: '竖着的长方形' },
    coordinates: [-1, -1.6, 1, -1.6, 1, 1.6, -1, 1.6],
  },
  triangle: {
    name: { en: 'a triangle', zh: '三角形' },
    coordinates: [-1, -1.2, 1, -1.2, 0, 1.2],
  },
  baseTriangle: {
    name: { en: 'a right triangle', zh: '直角三角形' },
    coordinates: [-1, -1, 1, -1, -1, 1],
  },
} satisfies Record<string, ViewShape>;

/** Views that a learner could fairly call the same shape. No two options come from one group. */
const OUTLINE_GROUPS: readonly ViewKind[][] = [
  ['circle', 'dottedCircle'],
  ['square', 'crossedSquare'],
  ['tallRectangle', 'wideRectangle'],
  ['triangle', 'baseTriangle'],
];

export const SOLID_VIEWS: readonly SolidViews[] = [
  { kind: 'cube', front: 'square', left: 'square', top: 'square' },
  {
    kind: 'cuboid',
    front: 'wideRectangle',
    left: 'square',
    top: 'wideRectangle',
  },
  {
    kind: 'cylinder',
    front: 'tallRectangle',
    left: 'tallRectangle',
    top: 'circle',
  },
  { kind: 'sphere', front: 'circle', left: 'circle', top: 'circle' },
  { kind: 'cone', front: 'triangle', left: 'triangle', top: 'dottedCircle' },
  {
    kind: 'squarePyramid',
    front: 'triangle',
    left: 'triangle',
    top: 'crossedSquare',
  },
  {
    kind: 'triangularPrism',
    front: 'tallRectangle',
    left: 'tallRectangle',
    top: 'baseTriangle',
  },
];

export function listBasicViews(): SolidViews[] {
  return SOLID_VIEWS.filter(({ kind }) => kind in BASIC_SOLIDS);
}

export function getViewName(view: ViewKind): Bilingual {
  return VIEW_SHAPES[view].name;
}

export function constructView(view: ViewKind, center: Point) {
  const { coordinates, apex }: ViewShape = VIEW_SHAPES[view];
  const outline = coordinates
    ? translateOutline(toPoints(coordinates), center)
    : constructCircle(center, 1);
  return {
    polygons: [{ outline, color: 'sky' }] satisfies FigurePolygon[],
    segments:
      apex === 'edges'
        ? outline.map<FigureSegment>(vertex => ({
            ends: [center, vertex],
            color: 'sky',
          }))
        : [],
    dots: apex === 'dot' ? [center] : [],
  };
}

export function createViewFigure(view: ViewKind): ShapeDiagram {
  return createUnletteredFigure({
    ...constructView(view, [0, 0]),
    size: FIGURE_SIZES.smallOption,
    description: getViewName(view),
  });
}

export function haveSameOutline(first: ViewKind, second: ViewKind): boolean {
  return OUTLINE_GROUPS.some(
    group => group.includes(first) && group.includes(second),
  );
}

/** Asks for one view of a pictured solid. The caller supplies the prompt. */
export function createViewChoice(
  views: SolidViews,
  viewpoint: 'front' | 'left' | 'top',
) {
  const view = views[viewpoint];
  const [solidName, viewName, from] = [
    getKindName(views.kind),
    getViewName(view),
    VIEWPOINT_NAMES[viewpoint],
  ];
  const otherView = views[viewpoint === 'front' ? 'top' : 'front'];
  const contrastingViews = OUTLINE_GROUPS.filter(
    group => !group.includes(view) && !group.includes(otherView),
  ).map(([plainView]) => plainView);
  return {
    diagram: createSolidFigure(views.kind, 'yellow'),
    answer: createChoiceAnswer(
      createViewFigure(view),
      contrastingViews.map(createViewFigure),
    ),
    hint: VIEWING_HINT,
    steps: [
      {
        en: 'Looking straight at a solid, you see only its flat outline.',
        zh: '正对着一个物体看，看到的是它的平面轮廓。',
      },
      {
        en: `Seen ${from.en}, this ${solidName.en} looks like ${viewName.en}.`,
        zh: `${from.zh}这个${solidName.zh}，看到的是${viewName.zh}。`,
      },
    ],
    slips: { viewedFromWrongSide: createViewFigure(otherView) },
  };
}
