import {
  createRational,
  exact,
  joinSentences,
  math,
  pickForLevel,
  text,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
  type Rational,
  type Step,
} from '../../authoring';
import { createMeasureAnswer } from '../../common/measures/measures';
import {
  appendExactPiInstruction,
  createPiAnswer,
  explainRadius,
  getGivenLength,
  pickCircle,
  type RadiusParams,
} from './circles';
import { createSolidFigure } from './solids';

const HINT = {
  en: 'The volume of a sphere is four thirds of pi times the cube of its radius.',
  zh: '球的体积等于三分之四乘圆周率，再乘半径的立方。',
};

function calculateCoefficient(radius: number): Rational {
  return createRational(4 * radius ** 3, 3);
}

function explainSphereVolume(radius: number): Step[] {
  return [
    {
      en: 'Use the formula for the volume of a sphere.',
      zh: '写出球的体积公式。',
      equation: math`V = 4/3 πr^3`,
    },
    {
      en: text`The cube of the radius is ${radius ** 3}.`,
      zh: text`半径的立方是${radius ** 3}。`,
      equation: math`4/3 π × ${radius}^3 = ${calculateCoefficient(radius)}π`,
    },
  ];
}

function askSphere(random: Random, params: RadiusParams): Problem {
  const circle = pickCircle(random, params);
  const { radius, given, units } = circle;
  return {
    form: given === 'radius' ? 'fromRadius' : 'fromDiameter',
    prompt: appendExactPiInstruction({
      en: 'Find the volume of the sphere.',
      zh: '求这个球的体积。',
    }),
    diagram: createSolidFigure(
      { shape: 'sphere', radius },
      { [given]: getGivenLength(circle) },
      units.length,
    ),
    answer: createPiAnswer(calculateCoefficient(radius), units.volume),
    hint: HINT,
    steps: [...explainRadius(circle), ...explainSphereVolume(radius)],
    slips: {
      confusedRadiusAndDiameter: calculateCoefficient(getGivenLength(circle)),
      squaredRadiusOfSphere: createRational(4 * radius ** 2, 3),
      confusedVolumeAndSurface: 4 * radius ** 2,
    },
  };
}

function askHemisphere(random: Random, params: RadiusParams): Problem {
  const { radius, units } = pickCircle(random, params);
  const whole = calculateCoefficient(radius);
  const half = exact`${whole} ÷ 2`;
  return {
    form: 'hemisphere',
    prompt: appendExactPiInstruction({
      en: 'Find the volume of the hemisphere.',
      zh: '求这个半球的体积。',
    }),
    diagram: createSolidFigure(
      { shape: 'hemisphere', radius },
      { radius },
      units.length,
    ),
    answer: createPiAnswer(half, units.volume),
    hint: joinSentences([
      HINT,
      { en: 'A hemisphere is half of that.', zh: '半球的体积是它的一半。' },
    ]),
    steps: [
      ...explainSphereVolume(radius),
      {
        en: 'A hemisphere is half of the sphere.',
        zh: '半球的体积是球的一半。',
        equation: math`${whole}π ÷ 2 = ${half}π`,
      },
    ],
    slips: {
      stoppedAfterFirstStep: whole,
      squaredRadiusOfSphere: createRational(2 * radius ** 2, 3),
    },
  };
}

function askRadius(random: Random, params: RadiusParams): Problem {
  const { radius, units } = pickCircle(random, params);
  const coefficient = calculateCoefficient(radius);
  const volume = toQuantity(math`${coefficient}π`, units.volume);
  return {
    form: 'findRadius',
    prompt: {
      en: text`The volume of this sphere is ${volume}. Find its radius.`,
      zh: text`这个球的体积是${volume}，求它的半径。`,
    },
    diagram: createSolidFigure(
      { shape: 'sphere', radius },
      { radius: null },
      units.length,
    ),
    answer: createMeasureAnswer(radius, units.length),
    hint: HINT,
    steps: [
      {
        en: 'Set the formula equal to the volume.',
        zh: '根据体积公式列方程。',
        equation: math`4/3 πr^3 = ${coefficient}π`,
      },
      {
        en: 'Divide by pi, then multiply by three fourths.',
        zh: '两边除以圆周率，再乘四分之三。',
        equation: math`r^3 = ${radius ** 3}`,
      },
      {
        en: 'Take the cube root.',
        zh: '开立方。',
        equation: math`r = ${radius}`,
      },
    ],
    slips: {
      stoppedAfterFirstStep: radius ** 3,
      confusedRadiusAndDiameter: 2 * radius,
    },
  };
}

export function generateSphereVolume(
  random: Random,
  params: RadiusParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askSphere],
    [askHemisphere, askRadius],
  )(random, params);
}
