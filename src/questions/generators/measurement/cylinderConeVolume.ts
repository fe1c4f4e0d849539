import {
  math,
  pickForLevel,
  text,
  toDecimal,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  appendResult,
  createMeasureAnswer,
} from '../../common/measures/measures';
import {
  appendPiValue,
  calculateCircleArea,
  calculateCircumference,
  getGivenLength,
  type RadiusParams,
} from './circles';
import {
  createCircularSolidFigure,
  explainCircularBase,
  pickCircularSolid,
} from './roundSolids';
import { explainPrismVolume } from './solids';

const CONE_FACT = {
  en: 'A cone has one third the volume of a cylinder with the same base and height.',
  zh: '圆锥的体积是与它等底等高的圆柱体积的三分之一。',
};

function askCylinder(random: Random, params: RadiusParams): Problem {
  const cylinder = pickCircularSolid(random, params);
  const { radius, height, units } = cylinder;
  const baseArea = toDecimal(calculateCircleArea(radius));
  return {
    form: 'cylinder',
    prompt: appendPiValue({
      en: 'Find the volume of the cylinder.',
      zh: '求这个圆柱的体积。',
    }),
    diagram: createCircularSolidFigure('cylinder', cylinder),
    answer: createMeasureAnswer(math`${baseArea} × ${height}`, units.volume),
    hint: {
      en: 'Treat it like a prism: find the area of the base, then multiply by the height.',
      zh: '和长方体一样，先求底面积，再乘高。',
    },
    steps: [
      ...explainCircularBase(cylinder),
      explainPrismVolume(baseArea, height, units.volume),
    ],
    slips: {
      confusedRadiusAndDiameter: math`${calculateCircleArea(getGivenLength(cylinder))} × ${height}`,
      confusedVolumeAndSurface: math`${calculateCircumference(cylinder)} × ${height}`,
    },
  };
}

function askCone(random: Random, params: RadiusParams): Problem {
  const cone = random.pickWhere(
    () => pickCircularSolid(random, params),
    candidate => (candidate.radius * candidate.height) % 3 === 0,
  );
  const { radius, height, units } = cone;
  const cylinderVolume = math`${toDecimal(calculateCircleArea(radius))} × ${height}`;
  const volume = math`${cylinderVolume} ÷ 3`;
  return {
    form: 'cone',
    prompt: appendPiValue({
      en: 'Find the volume of the cone.',
      zh: '求这个圆锥的体积。',
    }),
    diagram: createCircularSolidFigure('cone', cone),
    answer: createMeasureAnswer(volume, units.volume),
    hint: {
      en: 'Compare the cone with a cylinder that has the same base and height.',
      zh: '想一想：圆锥和与它等底等高的圆柱，体积有什么关系？',
    },
    steps: [
      ...explainCircularBase(cone),
      { ...CONE_FACT, equation: appendResult(volume, units.volume) },
    ],
    slips: {
      misusedConeThird: cylinderVolume,
      confusedRadiusAndDiameter: math`${calculateCircleArea(getGivenLength(cone))} × ${height} ÷ 3`,
    },
  };
}

function askCarvedCone(random: Random): Problem {
  const coneVolume = random.pickInteger(8, 60);
  const cylinderVolume = toQuantity(3 * coneVolume, UNITS.cubicCentimeter);
  const removedVolume = math`${3 * coneVolume} - ${coneVolume}`;
  return {
    form: 'carvedCone',
    prompt: {
      en: text`A wooden cylinder has a volume of ${cylinderVolume}. It is carved into a cone with the same base and height. What volume of wood is cut away?`,
      zh: text`把一个体积是${cylinderVolume}的圆柱形木块削成与它等底等高的圆锥，削去部分的体积是多少？`,
    },
    answer: createMeasureAnswer(removedVolume, UNITS.cubicCentimeter),
    hint: {
      en: 'Find what part of the cylinder remains as the cone.',
      zh: '先想留下的圆锥占圆柱的几分之几。',
    },
    steps: [
      {
        ...CONE_FACT,
        equation: appendResult(
          math`${3 * coneVolume} ÷ 3`,
          UNITS.cubicCentimeter,
        ),
      },
      {
        en: 'The rest is cut away.',
        zh: '其余的就是削去的部分。',
        equation: appendResult(removedVolume, UNITS.cubicCentimeter),
      },
    ],
    slips: {
      stoppedAfterFirstStep: coneVolume,
      misusedConeThird: math`${3 * coneVolume} ÷ 2`,
    },
  };
}

function askConeHeight(random: Random): Problem {
  const [baseArea, height] = [
    random.pickInteger(12, 45, 3),
    random.pickInteger(4, 12),
  ];
  const volume = (baseArea * height) / 3;
  const [givenVolume, givenBase] = [
    toQuantity(volume, UNITS.cubicCentimeter),
    toQuantity(baseArea, UNITS.squareCentimeter),
  ];
  return {
    form: 'coneHeight',
    prompt: {
      en: text`A cone has a volume of ${givenVolume} and a base area of ${givenBase}. What is its height?`,
      zh: text`一个圆锥的体积是${givenVolume}，底面积是${givenBase}。它的高是多少？`,
    },
    answer: createMeasureAnswer(height, UNITS.centimeter),
    hint: {
      en: 'First find the volume of a cylinder with the same base and height.',
      zh: '先求出与它等底等高的圆柱的体积。',
    },
    steps: [
      {
        en: 'Base area times height is three times the volume of a cone.',
        zh: '底面积与高的积是圆锥体积的三倍。',
        equation: appendResult(math`${volume} × 3`),
      },
      {
        en: 'Divide by the base area.',
        zh: '再除以底面积。',
        equation: appendResult(
          math`${3 * volume} ÷ ${baseArea}`,
          UNITS.centimeter,
        ),
      },
    ],
    slips: { misusedConeThird: math`${height} ÷ 3` },
  };
}

export function generateCylinderConeVolume(
  random: Random,
  params: RadiusParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askCylinder, askCone],
    [askCarvedCone, askConeHeight],
  )(random, params);
}
