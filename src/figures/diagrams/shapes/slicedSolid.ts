import type { Language } from '../../../types/language';
import type { Sentence } from '../../../wording/text';
import { drawPolygon, fillPolygon, translateElements } from '../../draw';
import { createScene, type Scene } from '../../scene';
import {
  addPoints,
  findBounds,
  interpolatePoints,
  type Point,
} from '../../vectors';
import { getSolidName } from '../common/solid/describeSolid';
import { drawSolidElements } from '../common/solid/drawSolid';
import { projectPolyhedron } from '../common/solid/polyhedra';
import { projectRoundSolid } from '../common/solid/roundSolids';
import type {
  RoundSolid,
  Solid,
  Wireframe,
} from '../common/solid/solidDiagram';

export type Cut = keyof typeof CUT_DESCRIPTIONS;

/** A cube, cuboid, cylinder or cone with one plane cut hatched. */
export interface SlicedSolidDiagram {
  type: 'slicedSolid';
  solid: Solid;
  cut: Cut;
}

/** Completes "It is cut …" and "用一个……的平面去截". */
const CUT_DESCRIPTIONS = {
  horizontal: { en: 'parallel to its base', zh: '平行于底面' },
  vertical: {
    en: 'straight down through the center of its base',
    zh: '经过底面圆心且垂直于底面',
  },
  slanted: {
    en: 'on a slant, without meeting a base',
    zh: '倾斜且不与底面相交',
  },
  corner: {
    en: 'across the three edges that meet at one corner',
    zh: '只与同一顶点处的三条棱相交',
  },
  diagonal: {
    en: 'straight down along a diagonal of its top',
    zh: '经过上底面对角线且垂直于底面',
  },
  allFaces: {
    en: 'through the midpoints of edges, crossing every face',
    zh: '经过棱的中点且与每个面都相交',
  },
};

/** The vertices of each cut of a cuboid, as ratios of its length, width and height. */
const CUBOID_SECTIONS: Partial<Record<Cut, number[][]>> = {
  horizontal: [
    [0, 0, 0.5],
    [1, 0, 0.5],
    [1, 1, 0.5],
    [0, 1, 0.5],
  ],
  corner: [
    [0.25, 0, 1],
    [1, 0, 0.25],
    [1, 0.75, 1],
  ],
  diagonal: [
    [1, 0, 0],
    [1, 0, 1],
    [0, 1, 1],
    [0, 1, 0],
  ],
  allFaces: [
    [0.5, 0, 0],
    [1, 0.5, 0],
    [1, 1, 0.5],
    [0.5, 1, 1],
    [0, 0.5, 1],
    [0, 0, 0.5],
  ],
};

const SOLID_HEIGHT = 124;

function projectCuboidSection(
  { dimensionLines: { length, width, height } }: Wireframe,
  cut: Cut,
): Point[] {
  const vertices = CUBOID_SECTIONS[cut];
  if (!vertices || !length || !width || !height) {
    throw new RangeError(`cut "${cut}" is not defined for this polyhedron`);
  }
  return vertices.map(ratios =>
    [length, width, height]
      .map<Point>(({ ends: [start, end] }, axis) => [
        (end[0] - start[0]) * ratios[axis],
        (end[1] - start[1]) * ratios[axis],
      ])
      .reduce(addPoints),
  );
}

function projectRoundSection(
  { visibleEdges, hiddenEdges }: Wireframe,
  { shape, radius, height }: Extract<RoundSolid, { height: number }>,
  cut: Cut,
): Point[] {
  const rim = [...hiddenEdges[0], ...visibleEdges[0]];
  const raisePoint = (point: Point, ratio: number) =>
    interpolatePoints(
      point,
      shape === 'cone' ? [0, height] : addPoints(point, [0, height]),
      ratio,
    );
  if (cut === 'vertical') {
    return [
      [-radius, 0],
      [radius, 0],
      raisePoint([radius, 0], 1),
      raisePoint([-radius, 0], 1),
    ];
  }
  const tilt = cut === 'slanted' ? 0.25 : 0;
  return rim.map(point => raisePoint(point, 0.45 + (tilt * point[0]) / radius));
}

export function drawSlicedSolid(
  { solid, cut }: SlicedSolidDiagram,
  language: Language,
): Scene {
  const wireframe =
    'radius' in solid ? projectRoundSolid(solid) : projectPolyhedron(solid);
  const { left, top, right, bottom } = findBounds(
    wireframe.visibleEdges.flat(),
  );
  const scale = SOLID_HEIGHT / (bottom - top);
  const section =
    'radius' in solid && 'height' in solid
      ? projectRoundSection(wireframe, solid, cut)
      : projectCuboidSection(wireframe, cut);
  const outline = section.map<Point>(([x, y]) => [x * scale, -y * scale]);
  return createScene([
    ...translateElements(
      drawSolidElements(
        { type: 'solid', ...solid },
        [Infinity, SOLID_HEIGHT],
        language,
      ),
      [((left + right) / 2) * scale, (-(top + bottom) / 2) * scale],
    ),
    fillPolygon(outline, 'yellow'),
    drawPolygon(outline, { color: 'yellow' }),
  ]);
}

export function describeSlicedSolid({
  solid,
  cut,
}: SlicedSolidDiagram): Sentence {
  const name = getSolidName(solid);
  const { en, zh } = CUT_DESCRIPTIONS[cut];
  return {
    en: `A ${name.en} is cut ${en}.`,
    zh: `用一个${zh}的平面去截${name.zh}。`,
  };
}
