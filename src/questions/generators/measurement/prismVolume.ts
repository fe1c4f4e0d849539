import type { HorizontalPrism } from '../../../figures/diagrams/common/solid/solidDiagram';
import {
  math,
  pickForLevel,
  text,
  toDecimal,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  appendResult,
  createMeasureAnswer,
  pickUnits,
  type UnitSystem,
} from '../../common/measures/measures';
import {
  calculateEndArea,
  explainEndArea,
  isHiddenCornerClear,
  pickTriangularPrism,
} from './prisms';
import { askLateralArea, askPrismSurfaceArea } from './prismSurfaceArea';
import type { SideParams } from './rectangles';
import { createSolidFigure } from './solids';

const VOLUME_HINT = {
  en: 'The two matching end faces are the bases. Multiply the area of one by the distance between them.',
  zh: '前后两个相同的面是底面，用底面积乘两个底面之间的距离。',
};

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
      stoppedAfterFirstStep: endArea,
    },
  };
}

function pickClearTriangularPrism(
  random: Random,
  params: SideParams,
): HorizontalPrism {
  return random.pickWhere(
    () => pickTriangularPrism(random, params),
    isHiddenCornerClear,
  );
}

function askTriangularVolume(random: Random, params: SideParams): Problem {
  return askVolume(pickClearTriangularPrism(random, params), pickUnits(random));
}

function askTrapezoidalVolume(random: Random, params: SideParams): Problem {
  const prism = random.pickWhere(() => {
    const triangular = pickTriangularPrism(random, params);
    const { base } = triangular;
    return { ...triangular, topBase: random.pickInteger(base / 2, base - 2) };
  }, isHiddenCornerClear);
  return askVolume(prism, pickUnits(random));
}

function askMissingLength(random: Random, params: SideParams): Problem {
  const [prism, units] = [
    pickClearTriangularPrism(random, params),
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

export function generatePrismVolume(
  random: Random,
  params: SideParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askTriangularVolume, askLateralArea],
    [askTrapezoidalVolume, askMissingLength, askPrismSurfaceArea],
  )(random, params);
}
