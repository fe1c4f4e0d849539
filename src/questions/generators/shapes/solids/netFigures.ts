import {
  constructRegularPolygon,
  createRange,
  defineNoun,
  interpolatePoints,
  listArcPoints,
  listRectCorners,
  Random,
  text,
  toQuantity,
  type Bilingual,
  type Point,
  type Sentence,
  type ShapeDiagram,
} from '../../../authoring';
import { FLAT_SHAPES } from '../flat/flatShapes';
import { constructCircle, constructUnitPolygon } from '../flat/outlines';
import { POLYGON_NAMES } from '../polygons/polygonNames';
import {
  createUnletteredFigure,
  listCorners,
  translateOutline,
  type FigurePolygon,
  type FigureSize,
} from '../unletteredFigure';
import { SOLIDS, type SolidKind } from './solidCatalog';

export type NetKind = Exclude<SolidKind, 'cube' | 'sphere' | 'hemisphere'>;

export interface Net {
  bases: Point[][];
  lateralFaces: Point[][];
  /** Lists the faces, as "2 triangles and 3 rectangles". */
  faces: Sentence;
}

const PRISM_HEIGHT = 1.7;

function listFaces(
  baseCount: number,
  base: Bilingual,
  lateralCount: number,
  lateral: Bilingual,
): Sentence {
  const bases = toQuantity(baseCount, defineNoun(base.en, '个', base.zh));
  const laterals = toQuantity(
    lateralCount,
    defineNoun(lateral.en, '个', lateral.zh),
  );
  return {
    en: text`${bases} and ${laterals}`,
    zh: text`${bases}和${laterals}`,
  };
}

function getBaseName(sideCount: number): Bilingual {
  return sideCount === 4 ? FLAT_SHAPES.square.name : POLYGON_NAMES[sideCount];
}

function pickPrismNet(random: Random, sideCount: number): Net {
  return {
    bases: [
      translateOutline(constructUnitPolygon(sideCount, 0), [
        random.pickInteger(0, sideCount - 1),
        PRISM_HEIGHT,
      ]),
      translateOutline(constructUnitPolygon(sideCount, 180), [
        random.pickInteger(1, sideCount),
        0,
      ]),
    ],
    lateralFaces: createRange(0, sideCount - 1).map(left =>
      listRectCorners(left, 0, 1, PRISM_HEIGHT),
    ),
    faces: listFaces(
      2,
      getBaseName(sideCount),
      sideCount,
      FLAT_SHAPES.rectangle.name,
    ),
  };
}

function constructPyramidNet(sideCount: number): Net {
  const base = constructRegularPolygon(sideCount);
  return {
    bases: [base],
    lateralFaces: listCorners(base).map(([, start, end]) => [
      start,
      end,
      interpolatePoints(
        [0, 0],
        interpolatePoints(start, end),
        sideCount === 3 ? 4 : 3,
      ),
    ]),
    faces:
      sideCount === 3
        ? { en: 'four triangles', zh: '四个三角形' }
        : listFaces(
            1,
            getBaseName(sideCount),
            sideCount,
            FLAT_SHAPES.triangle.name,
          ),
  };
}

function pickCylinderNet(random: Random): Net {
  return {
    bases: [-1, 3.4].map(y =>
      constructCircle([random.pickInteger(1, 5), y], 1),
    ),
    lateralFaces: [listRectCorners(0, 0, 2 * Math.PI, 2.4)],
    faces: listFaces(2, FLAT_SHAPES.circle.name, 1, FLAT_SHAPES.rectangle.name),
  };
}

function constructConeNet(): Net {
  return {
    bases: [constructCircle([0, -4], 1)],
    lateralFaces: [[[0, 0], ...listArcPoints([0, 0], 3, 210, 330)]],
    faces: listFaces(1, FLAT_SHAPES.circle.name, 1, {
      en: 'sector',
      zh: '扇形',
    }),
  };
}

export function pickNet(random: Random, kind: NetKind): Net {
  const solid = SOLIDS[kind];
  switch (solid.shape) {
    case 'cuboid':
      return pickPrismNet(random, 4);
    case 'prism':
      return pickPrismNet(random, solid.sideCount);
    case 'pyramid':
      return constructPyramidNet(solid.sideCount);
    case 'cylinder':
      return pickCylinderNet(random);
    case 'cone':
      return constructConeNet();
  }
}

export function createNetFigure(
  { bases, lateralFaces, faces }: Net,
  size: FigureSize,
): ShapeDiagram {
  return createUnletteredFigure({
    polygons: [
      ...lateralFaces.map<FigurePolygon>(outline => ({
        outline,
        weight: 'thin',
      })),
      ...bases.map<FigurePolygon>(outline => ({
        outline,
        weight: 'thin',
        fill: 'sky',
      })),
    ],
    size,
    description: faces,
  });
}
