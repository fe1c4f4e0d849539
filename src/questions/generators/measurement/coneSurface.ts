import {
  createNumberAnswer,
  math,
  pickForLevel,
  text,
  UNITS,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  appendResult,
  CENTIMETERS,
  createMeasureAnswer,
  pickRightTriangle,
} from '../../common/measures/measures';
import {
  appendExactPiInstruction,
  createPiAnswer,
  type RadiusParams,
} from './circles';
import { createCircularSolidFigure } from './roundSolids';
import {
  createSectorFigure,
  explainArcLength,
  explainCancelingPi,
} from './sectors';
import { createSolidFigure } from './solids';

interface Cone {
  radius: number;
  slant: number;
}

const HINT = {
  en: 'The curved surface unrolls into a sector. Its radius is the slant height, and its arc is the circumference of the base.',
  zh: '圆锥的侧面展开图是扇形，半径是母线长，弧长是底面圆的周长。',
};
const CURVED_SURFACE_PROMPT = {
  en: 'Find the area of the curved surface only.',
  zh: '求这个圆锥的侧面积。',
};

function pickCone(random: Random, { maxRadius }: RadiusParams): Cone {
  const radius = random.pickInteger(2, maxRadius);
  return {
    radius,
    slant: random.pickInteger(Math.ceil(radius * 1.5), 3 * radius),
  };
}

function createConeFigure({ radius, slant }: Cone): Diagram {
  return createSolidFigure(
    { shape: 'cone', radius, height: Math.sqrt(slant ** 2 - radius ** 2) },
    { radius, slantHeight: slant },
    UNITS.centimeter,
  );
}

function explainCurvedSurface({ radius, slant }: Cone): Step[] {
  return [
    {
      en: 'The curved surface unrolls into a sector whose arc is the circumference of the base.',
      zh: '侧面展开是扇形，弧长等于底面圆的周长。',
      equation: math`2π × ${radius} = ${2 * radius}π`,
    },
    {
      en: 'Its area is half the arc times the slant height.',
      zh: '侧面积等于弧长与母线长乘积的一半。',
      equation: math`1/2 × ${2 * radius}π × ${slant} = ${radius * slant}π`,
    },
  ];
}

function askCurvedSurface(random: Random, params: RadiusParams): Problem {
  const cone = pickCone(random, params);
  const { radius, slant } = cone;
  return {
    form: 'curvedSurface',
    prompt: appendExactPiInstruction(CURVED_SURFACE_PROMPT),
    diagram: createConeFigure(cone),
    answer: createPiAnswer(radius * slant, UNITS.squareCentimeter),
    hint: HINT,
    steps: explainCurvedSurface(cone),
    slips: {
      forgotHalfInAreaFormula: 2 * radius * slant,
      miscountedSurfaceFaces: radius * (slant + radius),
    },
  };
}

function askTotalSurface(random: Random, params: RadiusParams): Problem {
  const cone = pickCone(random, params);
  const { radius, slant } = cone;
  const total = radius * (slant + radius);
  return {
    form: 'totalSurface',
    prompt: appendExactPiInstruction({
      en: 'Find the total surface area of the cone.',
      zh: '求这个圆锥的全面积。',
    }),
    diagram: createConeFigure(cone),
    answer: createPiAnswer(total, UNITS.squareCentimeter),
    hint: HINT,
    steps: [
      ...explainCurvedSurface(cone),
      {
        en: 'Add the area of the base.',
        zh: '再加上底面积。',
        equation: math`${radius * slant}π + π × ${radius}^2 = ${total}π`,
      },
    ],
    slips: {
      miscountedSurfaceFaces: radius * slant,
      forgotHalfInAreaFormula: total + radius * slant,
    },
  };
}

function askFromHeight(random: Random): Problem {
  const { run: radius, height, slant } = pickRightTriangle(random, 20);
  return {
    form: 'fromHeight',
    prompt: appendExactPiInstruction(CURVED_SURFACE_PROMPT),
    diagram: createCircularSolidFigure('cone', {
      radius,
      height,
      given: 'radius',
      units: CENTIMETERS,
    }),
    answer: createPiAnswer(radius * slant, UNITS.squareCentimeter),
    hint: {
      en: 'The radius, the height and the slant height form a right triangle.',
      zh: '底面半径、高和母线组成直角三角形，先求母线长。',
    },
    steps: [
      {
        en: 'Find the slant height with the Pythagorean theorem.',
        zh: '根据勾股定理求母线长。',
        equation: appendResult(math`sqrt(${radius}^2 + ${height}^2)`),
      },
      ...explainCurvedSurface({ radius, slant }),
    ],
    slips: {
      usedHeightAsSlant: radius * height,
      miscountedSurfaceFaces: radius * (slant + radius),
    },
  };
}

function askNetAngle(random: Random, params: RadiusParams): Problem {
  const cone = random.pickWhere(
    () => pickCone(random, params),
    candidate => (360 * candidate.radius) % candidate.slant === 0,
  );
  const { radius, slant } = cone;
  const angle = (360 * radius) / slant;
  return {
    form: 'netAngle',
    prompt: {
      en: 'The curved surface of this cone is unrolled into a sector. Find its central angle.',
      zh: '求这个圆锥侧面展开图的圆心角的度数。',
    },
    diagram: createConeFigure(cone),
    answer: createNumberAnswer(angle, { layout: math`□°` }),
    hint: HINT,
    steps: [
      {
        en: text`Let the angle be ${math`n°`}. The arc equals the circumference of the base.`,
        zh: text`设圆心角为${math`n°`}，扇形的弧长等于底面圆的周长。`,
        equation: math`(nπ × ${slant})/180 = 2π × ${radius}`,
      },
      explainCancelingPi(math`n = 360 × ${radius} ÷ ${slant} = ${angle}`),
    ],
    slips: { confusedRadiusAndDiameter: math`${angle} ÷ 2` },
  };
}

function askRolledSector(random: Random): Problem {
  const sector = random.pickWhere(
    () => ({
      radius: random.pickInteger(6, 30),
      angle: random.pickOne([60, 72, 90, 120, 135, 144, 150]),
    }),
    ({ radius, angle }) => (radius * angle) % 360 === 0,
  );
  const baseRadius = (sector.radius * sector.angle) / 360;
  return {
    form: 'rolledSector',
    prompt: {
      en: 'This sector is rolled into a cone with no overlap. Find the radius of its base.',
      zh: '用这个扇形围成一个圆锥的侧面（接缝不计），求圆锥的底面半径。',
    },
    diagram: createSectorFigure(random, sector),
    answer: createMeasureAnswer(baseRadius, UNITS.centimeter),
    hint: {
      en: 'The arc of the sector becomes the circumference of the base.',
      zh: '扇形的弧长就是圆锥底面圆的周长。',
    },
    steps: [
      ...explainArcLength(sector),
      {
        en: 'That arc goes once around the base of the cone.',
        zh: '这段弧长等于底面圆的周长。',
        equation: [math`2πr = ${2 * baseRadius}π`, math`r = ${baseRadius}`],
      },
    ],
    slips: { confusedRadiusAndDiameter: 2 * baseRadius },
  };
}

export function generateConeSurface(
  random: Random,
  params: RadiusParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askCurvedSurface, askTotalSurface],
    [askFromHeight, askNetAngle, askRolledSector],
  )(random, params);
}
