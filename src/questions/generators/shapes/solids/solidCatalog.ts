import { getSolidName } from '../../../../figures/diagrams/common/solid/describeSolid';
import type {
  Solid,
  SolidDiagram,
} from '../../../../figures/diagrams/common/solid/solidDiagram';
import { Random, type Bilingual, type ChalkColor } from '../../../authoring';
import { SHAPE_COLORS } from '../unletteredFigure';

export type SolidKind = keyof typeof SOLIDS;

export const SOLIDS = {
  cube: { shape: 'cube', edge: 1 },
  cuboid: { shape: 'cuboid', length: 8, width: 4, height: 4 },
  cylinder: { shape: 'cylinder', radius: 1, height: 3.2 },
  cone: { shape: 'cone', radius: 1, height: 2.4 },
  sphere: { shape: 'sphere', radius: 1 },
  hemisphere: { shape: 'hemisphere', radius: 1 },
  triangularPrism: { shape: 'prism', sideCount: 3, edge: 2, height: 2.4 },
  pentagonalPrism: { shape: 'prism', sideCount: 5, edge: 1.4, height: 2.4 },
  hexagonalPrism: { shape: 'prism', sideCount: 6, edge: 1.2, height: 2.4 },
  triangularPyramid: { shape: 'pyramid', sideCount: 3, edge: 2.6, height: 2.2 },
  squarePyramid: { shape: 'pyramid', sideCount: 4, edge: 2, height: 2.4 },
  pentagonalPyramid: { shape: 'pyramid', sideCount: 5, edge: 1.6, height: 2.4 },
} satisfies Record<string, Solid>;

export function getKindName(kind: SolidKind): Bilingual {
  return getSolidName(SOLIDS[kind]);
}

/** Small enough to be an option, or to stand above picture options. */
export function createSolidFigure(
  kind: SolidKind,
  color: ChalkColor = 'sky',
): SolidDiagram {
  return { type: 'solid', ...SOLIDS[kind], color, isSmall: true };
}

export function pickSolidFigure(random: Random, kind: SolidKind): SolidDiagram {
  return createSolidFigure(kind, random.pickOne(SHAPE_COLORS));
}
