import {
  joinSentences,
  math,
  pickForLevel,
  toDecimal,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import {
  appendResult,
  CENTIMETERS,
  createMeasureAnswer,
} from '../../common/measures/measures';
import {
  appendPiValue,
  calculateCircleArea,
  calculateCircumference,
  type RadiusParams,
} from './circles';
import {
  createCircularSolidFigure,
  explainCircularBase,
  pickCircularSolid,
  type CircularSolid,
} from './roundSolids';

const HINT = {
  en: 'Unroll the curved side into a rectangle. Its length is the circumference of the base.',
  zh: '圆柱的侧面展开是长方形，它的长等于底面周长。',
};

function calculateSideArea(cylinder: CircularSolid): Expression {
  return math`${toDecimal(calculateCircumference(cylinder))} × ${cylinder.height}`;
}

function explainSideArea(cylinder: CircularSolid): Step[] {
  const { units } = cylinder;
  return [
    {
      en: 'Find the circumference of the base.',
      zh: '先求底面周长。',
      equation: appendResult(calculateCircumference(cylinder), units.length),
    },
    {
      en: 'The area of the curved side is the circumference times the height.',
      zh: '侧面积等于底面周长乘高。',
      equation: appendResult(calculateSideArea(cylinder), units.area),
    },
  ];
}

function askCurvedSide(random: Random, params: RadiusParams): Problem {
  const cylinder = pickCircularSolid(random, params);
  const { radius, height, given, units } = cylinder;
  const [side, base] = [
    calculateSideArea(cylinder),
    calculateCircleArea(radius),
  ];
  return {
    form: 'curvedSide',
    prompt: appendPiValue({
      en: 'Find the area of the curved side only.',
      zh: '求这个圆柱的侧面积。',
    }),
    diagram: createCircularSolidFigure('cylinder', cylinder),
    answer: createMeasureAnswer(side, units.area),
    hint: HINT,
    steps: explainSideArea(cylinder),
    slips: {
      confusedRadiusAndDiameter: math`${side} ${given === 'radius' ? '÷' : '×'} 2`,
      miscountedSurfaceFaces: math`${side} + ${base} × 2`,
      confusedVolumeAndSurface: math`${base} × ${height}`,
    },
  };
}

function createSurfaceTask(
  cylinder: CircularSolid,
  { hasLid }: { hasLid: boolean },
): Omit<Problem, 'form' | 'prompt'> {
  const { radius, height, units } = cylinder;
  const [side, base] = [
    toDecimal(calculateSideArea(cylinder)),
    toDecimal(calculateCircleArea(radius)),
  ];
  const [closedArea, openArea] = [
    math`${side} + ${base} × 2`,
    math`${side} + ${base}`,
  ];
  const area = hasLid ? closedArea : openArea;
  return {
    diagram: createCircularSolidFigure('cylinder', cylinder),
    answer: createMeasureAnswer(area, units.area),
    hint: joinSentences([
      HINT,
      { en: 'Then add each flat face.', zh: '再想想要加几个底面。' },
    ]),
    steps: [
      ...explainSideArea(cylinder),
      ...explainCircularBase(cylinder),
      {
        en: `Add the curved side and ${hasLid ? 'both bases' : 'just one base'}.`,
        zh: `侧面积加上${hasLid ? '两' : '一'}个底面的面积。`,
        equation: appendResult(area, units.area),
      },
    ],
    slips: {
      miscountedSurfaceFaces: hasLid ? openArea : closedArea,
      stoppedAfterFirstStep: side,
      confusedVolumeAndSurface: math`${base} × ${height}`,
    },
  };
}

function askClosedCylinder(random: Random, params: RadiusParams): Problem {
  return {
    form: 'closed',
    prompt: appendPiValue({
      en: 'Find the total surface area of the cylinder.',
      zh: '求这个圆柱的表面积。',
    }),
    ...createSurfaceTask(pickCircularSolid(random, params), { hasLid: true }),
  };
}

function askOpenCan(random: Random, params: RadiusParams): Problem {
  return {
    form: 'openTop',
    prompt: appendPiValue({
      en: 'This can has a bottom but no lid. How much metal is needed to make it?',
      zh: '做这样一个无盖的圆柱形铁罐，至少要用多少铁皮？',
    }),
    ...createSurfaceTask(
      { ...pickCircularSolid(random, params), units: CENTIMETERS },
      { hasLid: false },
    ),
  };
}

export function generateCylinderSurfaceArea(
  random: Random,
  params: RadiusParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askCurvedSide, askClosedCylinder],
    [askOpenCan],
  )(random, params);
}
