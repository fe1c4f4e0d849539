import {
  createNumberAnswer,
  createRational,
  math,
  pickForLevel,
  text,
  toQuantity,
  UNITS,
  type GeneratorContext,
  type Problem,
  type Random,
  type Rational,
  type Sentence,
} from '../../authoring';
import { createMeasureAnswer } from '../../common/measures/measures';
import { appendExactPiInstruction, createPiAnswer } from './circles';
import {
  calculateArcCoefficient,
  createSectorFigure,
  explainArcLength,
  explainCancelingPi,
  explainTurnFraction,
  toArcLength,
  type Sector,
} from './sectors';

interface Params {
  angles: number[];
  maxRadius: number;
}

const HINT = {
  en: 'What fraction of a full turn is the central angle?',
  zh: '想一想：圆心角占周角的几分之几？',
};

function createFormulaHint(): Sentence {
  const [angle, formula] = [math`n°`, math`(nπr)/180`];
  return {
    en: text`An arc of ${angle} has length ${formula}. Put in what you know, and solve.`,
    zh: text`${angle}的圆心角所对的弧长是${formula}。代入已知量，再解方程。`,
  };
}

/** The arc is longer than π, and its coefficient is an integer, a half or a third. */
function pickSector(random: Random, { angles, maxRadius }: Params): Sector {
  return random.pickWhere(
    () => ({
      radius: random.pickInteger(2, maxRadius),
      angle: random.pickOne(angles),
    }),
    sector =>
      sector.angle * sector.radius > 180 &&
      calculateArcCoefficient(sector).denominator <= 3,
  );
}

function calculateAreaCoefficient({ radius, angle }: Sector): Rational {
  return createRational(angle * radius ** 2, 360);
}

function askArcLength(random: Random, params: Params): Problem {
  const sector = pickSector(random, params);
  const coefficient = calculateArcCoefficient(sector);
  return {
    form: 'arcLength',
    prompt: appendExactPiInstruction({
      en: text`Find the length of ${math`arc AB`}.`,
      zh: text`如图，求${math`arc AB`}的长。`,
    }),
    diagram: createSectorFigure(random, sector),
    answer: createPiAnswer(coefficient, UNITS.centimeter),
    hint: HINT,
    steps: explainArcLength(sector),
    slips: {
      usedWholeCircleForSector: 2 * sector.radius,
      confusedArcAndSectorFormulas: calculateAreaCoefficient(sector),
      confusedRadiusAndDiameter: math`${coefficient} ÷ 2`,
    },
  };
}

function askSectorArea(random: Random, params: Params): Problem {
  const sector = pickSector(random, params);
  const { radius, angle } = sector;
  const coefficient = calculateAreaCoefficient(sector);
  return {
    form: 'sectorArea',
    prompt: appendExactPiInstruction({
      en: 'Find the area of the sector.',
      zh: '如图，求扇形的面积。',
    }),
    diagram: createSectorFigure(random, sector),
    answer: createPiAnswer(coefficient, UNITS.squareCentimeter),
    hint: HINT,
    steps: [
      explainTurnFraction(angle),
      {
        en: 'Take that fraction of the area of the circle.',
        zh: '用它乘圆的面积，就是扇形的面积。',
        equation: math`${createRational(angle, 360)} × π × ${radius}^2 = ${coefficient}π`,
      },
    ],
    slips: {
      usedWholeCircleForSector: radius ** 2,
      confusedArcAndSectorFormulas: calculateArcCoefficient(sector),
    },
  };
}

function askAngle(random: Random, params: Params): Problem {
  const sector = pickSector(random, params);
  const { radius, angle } = sector;
  const arc = toQuantity(toArcLength(sector), UNITS.centimeter);
  return {
    form: 'findAngle',
    prompt: {
      en: text`The length of ${math`arc AB`} is ${arc}. Find the central angle.`,
      zh: text`如图，${math`arc AB`}的长是${arc}，求圆心角的度数。`,
    },
    diagram: createSectorFigure(random, sector, 'angle'),
    answer: createNumberAnswer(angle, { layout: math`∠AOB = □°` }),
    hint: createFormulaHint(),
    steps: [
      {
        en: text`Let the angle be ${math`n°`} in the arc length formula.`,
        zh: text`设圆心角为${math`n°`}，根据弧长公式列方程。`,
        equation: math`(nπ × ${radius})/180 = ${toArcLength(sector)}`,
      },
      explainCancelingPi(
        math`n = ${calculateArcCoefficient(sector)} × 180 ÷ ${radius} = ${angle}`,
      ),
    ],
    slips: { confusedRadiusAndDiameter: 2 * angle },
  };
}

function askRadius(random: Random, params: Params): Problem {
  const sector = pickSector(random, params);
  const { radius, angle } = sector;
  const arc = toQuantity(toArcLength(sector), UNITS.centimeter);
  return {
    form: 'findRadius',
    prompt: {
      en: text`The length of ${math`arc AB`} is ${arc}. Find the radius.`,
      zh: text`如图，${math`arc AB`}的长是${arc}，求扇形的半径。`,
    },
    diagram: createSectorFigure(random, sector, 'radius'),
    answer: createMeasureAnswer(radius, UNITS.centimeter),
    hint: createFormulaHint(),
    steps: [
      {
        en: text`Let the radius be ${math`r`} in the arc length formula.`,
        zh: text`设半径为${math`r`}，根据弧长公式列方程。`,
        equation: math`(${angle}πr)/180 = ${toArcLength(sector)}`,
      },
      explainCancelingPi(
        math`r = ${calculateArcCoefficient(sector)} × 180 ÷ ${angle} = ${radius}`,
      ),
    ],
    slips: { confusedRadiusAndDiameter: 2 * radius },
  };
}

export function generateArcsAndSectors(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askArcLength, askSectorArea],
    [askAngle, askRadius],
  )(random, params);
}
