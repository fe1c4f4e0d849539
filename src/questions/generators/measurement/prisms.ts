import { projectPolyhedron } from '../../../figures/diagrams/common/solid/polyhedra';
import type { HorizontalPrism } from '../../../figures/diagrams/common/solid/solidDiagram';
import {
  math,
  measureDistance,
  projectOntoLine,
  type Expression,
  type Random,
  type Step,
} from '../../authoring';
import { appendResult, type UnitSystem } from '../../common/measures/measures';
import type { SideParams } from './rectangles';

/** As a fraction of the base. */
const MIN_CORNER_CLEARANCE = 0.08;

/** A hidden corner that is drawn on the slanted front edge makes a prism look like a pyramid. */
export function isHiddenCornerClear(prism: HorizontalPrism): boolean {
  const { base, topBase, height } = prism;
  const { hiddenEdges, visibleEdges } = projectPolyhedron(prism);
  const [corner] = hiddenEdges
    .flat()
    .filter(vertex => !visibleEdges.flat().includes(vertex));
  const foot = projectOntoLine(corner, [base, 0], [topBase, height]);
  return measureDistance(corner, foot) >= MIN_CORNER_CLEARANCE * base;
}

export function pickPrismLength(random: Random, base: number): number {
  return random.pickInteger(base, base + 6);
}

export function pickTriangularPrism(
  random: Random,
  { maxSide }: SideParams,
): HorizontalPrism {
  const base = random.pickInteger(4, maxSide, 2);
  return {
    shape: 'horizontalPrism',
    base,
    topBase: 0,
    topOffset: 0,
    height: random.pickInteger(base / 2 + 1, base + 1),
    length: pickPrismLength(random, base),
  };
}

export function calculateEndArea({
  base,
  topBase,
  height,
}: HorizontalPrism): Expression {
  return topBase === 0
    ? math`${base} × ${height} ÷ 2`
    : math`(${topBase} + ${base}) × ${height} ÷ 2`;
}

export function explainEndArea(
  prism: HorizontalPrism,
  units: UnitSystem,
): Step {
  const isTriangle = prism.topBase === 0;
  return {
    en: `The base of the prism is the ${isTriangle ? 'triangle' : 'trapezoid'} at the front. Find its area.`,
    zh: `棱柱的底面是正面的${isTriangle ? '三角形' : '梯形'}，先求它的面积。`,
    equation: appendResult(calculateEndArea(prism), units.area),
  };
}
