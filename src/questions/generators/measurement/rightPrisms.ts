import type { HorizontalPrism } from '../../../figures/diagrams/measurement/solid/solidDiagram';
import {
  math,
  text,
  toDecimal,
  toQuantity,
  UNITS,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { pickForm } from './forms';
import {
  appendResult,
  createMeasureAnswer,
  pickRightTriangle,
  pickUnits,
  type UnitSystem,
} from './measures';
import type { SideParams } from './rectangles';
import { createSolidFigure } from './solids';

const VOLUME_HINT = {
  en: 'The two matching end faces are the bases. Multiply the area of one by the distance between them.',
  zh: '前后两个相同的面是底面，用底面积乘两个底面之间的距离。',
};

function pickLength(random: Random, base: number): number {
  return random.pickInteger(base, base + 6);
}

function pickTriangularPrism(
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
    length: pickLength(random, base),
  };
}

function calculateEndArea({
  base,
  topBase,
  height,
}: HorizontalPrism): Expression {
  return topBase === 0
    ? math`${base} × ${height} ÷ 2`
    : math`(${topBase} + ${base}) × ${height} ÷ 2`;
}

function explainEndArea(prism: HorizontalPrism, units: UnitSystem): Step {
  const isTriangle = prism.topBase === 0;
  return {
    en: `The base of the prism is the ${isTriangle ? 'triangle' : 'trapezoid'} at the front. Find its area.`,
    zh: `棱柱的底面是正面的${isTriangle ? '三角形' : '梯形'}，先求它的面积。`,
    equation: appendResult(calculateEndArea(prism), units.area),
  };
}

function askVolume(prism: HorizontalPrism, units: UnitSystem): Problem {
  const { base, topBase, height, length } = prism;
  const isTriangle = topBase === 0;
  const endArea = toDecimal(calculateEndArea(prism));
  const volume = math`${endArea} × ${length}`;
  return {
    form: isTriangle ? 'triangularVolume' : 'trapezoidalVolume',
    prompt: {
      en: `The ends of this right prism are right ${isTriangle ? 'triangles' : 'trapezoids'}. Find its volume.`,
      zh: `这个直棱柱的底面是直角${isTriangle ? '三角形' : '梯形'}，求它的体积。`,
    },
    diagram: createSolidFigure(
      prism,
      { base, height, length, ...(!isTriangle && { topBase }) },
      units.length,
    ),
    answer: createMeasureAnswer(volume, units.volume),
    hint: VOLUME_HINT,
    steps: [
      explainEndArea(prism, units),
      {
        en: 'Multiply by the length of the prism.',
        zh: '底面积乘侧棱长，得到体积。',
        equation: appendResult(volume, units.volume),
      },
    ],
    slips: {
      forgotHalfInAreaFormula: math`${volume} × 2`,
      gaveIntermediateMeasure: endArea,
    },
  };
}

function askTriangularVolume(random: Random, params: SideParams): Problem {
  return askVolume(pickTriangularPrism(random, params), pickUnits(random));
}

function askTrapezoidalVolume(random: Random, params: SideParams): Problem {
  const prism = pickTriangularPrism(random, params);
  return askVolume(
    { ...prism, topBase: random.pickInteger(prism.base / 2, prism.base - 2) },
    pickUnits(random),
  );
}

function askMissingLength(random: Random, params: SideParams): Problem {
  const [prism, units] = [
    pickTriangularPrism(random, params),
    pickUnits(random),
  ];
  const { base, height, length } = prism;
  const endArea = (base * height) / 2;
  const volume = toQuantity(endArea * length, units.volume);
  return {
    form: 'missingLength',
    prompt: {
      en: text`This right triangular prism has a volume of ${volume}. Find the marked length.`,
      zh: text`这个直三棱柱的体积是${volume}，求它的侧棱长。`,
    },
    diagram: createSolidFigure(
      prism,
      { base, height, length: null },
      units.length,
    ),
    answer: createMeasureAnswer(length, units.length),
    hint: {
      en: 'Find the area of the triangular end, then work backward from the volume.',
      zh: '先求底面三角形的面积，再从体积倒推。',
    },
    steps: [
      explainEndArea(prism, units),
      {
        en: 'Divide the volume by that area.',
        zh: '用体积除以底面积。',
        equation: appendResult(
          math`${endArea * length} ÷ ${endArea}`,
          units.length,
        ),
      },
    ],
    slips: { forgotHalfInAreaFormula: math`${length} ÷ 2` },
  };
}

function askSurfaceArea(random: Random, { maxSide }: SideParams): Problem {
  const { run: base, height, slant } = pickRightTriangle(random, maxSide + 3);
  const [length, units] = [pickLength(random, base), pickUnits(random)];
  const prism = {
    shape: 'horizontalPrism',
    base,
    topBase: 0,
    topOffset: 0,
    height,
    length,
  } as const;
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
        en: 'The three rectangles together are the perimeter of the base times the length.',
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
      gaveIntermediateMeasure: sides,
      confusedVolumeAndSurface: endArea * length,
    },
  };
}

function askLateralArea(random: Random): Problem {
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
      gaveIntermediateMeasure: edge * height,
    },
  };
}

export function generatePrismVolume(
  random: Random,
  params: SideParams,
  context: GeneratorContext,
): Problem {
  return pickForm(
    random,
    context,
    [askTriangularVolume, askLateralArea],
    [askTrapezoidalVolume, askMissingLength, askSurfaceArea],
  )(random, params);
}
