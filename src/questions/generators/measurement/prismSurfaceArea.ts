import type { HorizontalPrism } from '../../../figures/diagrams/common/solid/solidDiagram';
import {
  math,
  text,
  toDecimal,
  UNITS,
  type Problem,
  type Random,
} from '../../authoring';
import {
  appendResult,
  createMeasureAnswer,
  pickRightTriangle,
  pickUnits,
} from '../../common/measures/measures';
import { explainEndArea, isHiddenCornerClear, pickPrismLength } from './prisms';
import type { SideParams } from './rectangles';
import { createSolidFigure } from './solids';

export function askPrismSurfaceArea(
  random: Random,
  { maxSide }: SideParams,
): Problem {
  const { run: base, height, slant } = pickRightTriangle(random, maxSide + 3);
  const prism = random.pickWhere<HorizontalPrism>(
    () => ({
      shape: 'horizontalPrism',
      base,
      topBase: 0,
      topOffset: 0,
      height,
      length: pickPrismLength(random, base),
    }),
    isHiddenCornerClear,
  );
  const { length } = prism;
  const units = pickUnits(random);
  const endArea = (base * height) / 2;
  const sides = math`(${base} + ${height} + ${slant}) × ${length}`;
  const area = math`${toDecimal(sides)} + ${endArea} × 2`;
  return {
    form: 'surfaceArea',
    prompt: {
      en: 'Find the total surface area of this right triangular prism.',
      zh: '求这个直三棱柱的表面积。',
    },
    diagram: createSolidFigure(
      prism,
      { base, height, length, slantHeight: slant },
      units.length,
    ),
    answer: createMeasureAnswer(area, units.area),
    hint: {
      en: 'Picture the net: two triangles and three rectangles.',
      zh: '想象它的展开图：两个三角形和三个长方形。',
    },
    steps: [
      explainEndArea(prism, units),
      {
        en: 'The area of the three rectangles is the perimeter of the base times the length.',
        zh: '侧面积等于底面周长乘侧棱长。',
        equation: appendResult(sides, units.area),
      },
      {
        en: 'Add both triangles.',
        zh: '再加上两个底面。',
        equation: appendResult(area, units.area),
      },
    ],
    slips: {
      miscountedSurfaceFaces: math`${sides} + ${endArea}`,
      stoppedAfterFirstStep: sides,
      confusedVolumeAndSurface: endArea * length,
    },
  };
}

export function askLateralArea(random: Random): Problem {
  const [sideCount, edge] = [
    random.pickOne([3, 5, 6]),
    random.pickInteger(2, 6),
  ];
  const height = random.pickInteger(edge + 1, 2 * edge);
  const area = math`${edge * height} × ${sideCount}`;
  return {
    form: 'lateralArea',
    prompt: {
      en: 'All the base edges of this right prism are equal. Find the total area of its side faces.',
      zh: '这个直棱柱的底面各边都相等，求它的侧面积。',
    },
    diagram: createSolidFigure(
      { shape: 'prism', sideCount, edge, height },
      { edge, height },
      UNITS.centimeter,
    ),
    answer: createMeasureAnswer(area, UNITS.squareCentimeter),
    hint: {
      en: 'There is one rectangle for each edge of the base.',
      zh: '底面有几条边，侧面就有几个长方形。',
    },
    steps: [
      {
        en: 'Each side face is the same rectangle.',
        zh: '每个侧面都是相同的长方形。',
        equation: appendResult(
          math`${edge} × ${height}`,
          UNITS.squareCentimeter,
        ),
      },
      {
        en: text`The base has ${sideCount} edges, so there are ${sideCount} side faces.`,
        zh: text`底面有${sideCount}条边，所以有${sideCount}个侧面。`,
        equation: appendResult(area, UNITS.squareCentimeter),
      },
    ],
    slips: {
      miscountedSurfaceFaces: 4 * edge * height,
      stoppedAfterFirstStep: edge * height,
    },
  };
}
