import type {
  NumberLineDiagram,
  NumberLineMark,
} from '../../../figures/diagrams/common/numberLine';
import {
  createBoxesAnswer,
  createChoiceAnswer,
  createRange,
  math,
  sortAscending,
  text,
  toFraction,
  type Expression,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import type {
  DenominatorParams,
  FractionTerms,
} from '../../common/fractions/pickFractions';

const POINT_NAMES = ['A', 'B', 'C', 'D'];
const HINT = {
  en: 'Count the equal steps in one whole. Then count the steps from zero, not the tick marks.',
  zh: text`先看从${0}到${1}平均分成了几格，再从${0}开始数格子，不要数刻度线。`,
};

function createLine(
  denominator: number,
  maximum: number,
  marks: NumberLineMark[],
): NumberLineDiagram {
  return {
    type: 'numberLine',
    minimum: 0,
    maximum,
    step: toFraction(1, denominator),
    labelInterval: denominator,
    marks,
  };
}

function explainPosition(
  { numerator, denominator }: FractionTerms,
  maximum: number,
  name: Expression,
): Step[] {
  const unit = toFraction(1, denominator);
  const position = toFraction(numerator, denominator);
  return [
    {
      en: text`From ${0} to ${1} there are ${denominator} equal steps, so each step is ${unit}.`,
      zh: text`从${0}到${1}平均分成${denominator}格，每格是${unit}。`,
    },
    {
      en: text`Point ${name} is ${numerator} ${numerator === 1 ? 'step' : 'steps'} from ${0}, so it is at ${position}.`,
      zh: text`从${0}到点${name}有${numerator}格，所以点${name}表示${position}。`,
      diagram: {
        ...createLine(denominator, maximum, [{ at: position }]),
        jumps: createRange(1, numerator).map(count => ({
          from: toFraction(count - 1, denominator),
          to: toFraction(count, denominator),
        })),
      },
    },
  ];
}

function askPointValue(fraction: FractionTerms): Problem {
  const { numerator, denominator } = fraction;
  const maximum = Math.ceil(numerator / denominator);
  const position = toFraction(numerator, denominator);
  return {
    form: maximum === 1 ? 'readPoint' : 'readPointBeyondOne',
    prompt: {
      en: text`What fraction is at point ${math`A`}?`,
      zh: text`直线上的点${math`A`}用分数表示是多少？`,
    },
    diagram: createLine(denominator, maximum, [
      { at: position, label: math`A` },
    ]),
    // Two boxes rule out a mixed number, a term that this grade has not met.
    answer: createBoxesAnswer([numerator, denominator], {
      layout: math`□/□`,
      equivalents: 'accept',
    }),
    hint: HINT,
    steps: explainPosition(fraction, maximum, math`A`),
    slips: {
      countedMarksNotSpaces: [numerator + 1, denominator + 1],
      countedPartsOfAllWholes: [numerator, denominator * maximum],
      swappedFractionTerms: [denominator, numerator],
    },
  };
}

function askMatchingPoint(random: Random, denominator: number): Problem {
  const numerators = sortAscending(
    random.pickMany(createRange(1, denominator - 1), POINT_NAMES.length),
  );
  const names = POINT_NAMES.map(name => math`${name}`);
  const numerator = random.pickOne(numerators);
  const name = names[numerators.indexOf(numerator)];
  return {
    form: 'findPoint',
    prompt: {
      en: text`Which point is at ${toFraction(numerator, denominator)}?`,
      zh: text`直线上哪个点表示${toFraction(numerator, denominator)}？`,
    },
    diagram: createLine(
      denominator,
      1,
      numerators.map((count, index) => ({
        at: toFraction(count, denominator),
        label: names[index],
      })),
    ),
    answer: createChoiceAnswer(name, names),
    hint: HINT,
    steps: explainPosition({ numerator, denominator }, 1, name),
    slips: {
      countedMarksNotSpaces: names.find(
        (_, index) => numerators[index] === numerator - 1,
      ),
    },
    identity: `findPoint ${numerator}/${denominator}`,
  };
}

export function generateFractionsOnNumberLine(
  random: Random,
  { maxDenominator }: DenominatorParams,
  { level }: GeneratorContext,
): Problem {
  if (random.pickBoolean(0.3)) {
    return askMatchingPoint(random, random.pickInteger(5, maxDenominator));
  }
  const isBeyondOne = level === 'full' && random.pickBoolean(0.35);
  const denominator = random.pickInteger(2, isBeyondOne ? 6 : maxDenominator);
  const numerator =
    random.pickInteger(1, denominator - 1) + (isBeyondOne ? denominator : 0);
  return askPointValue({ numerator, denominator });
}
