import {
  createDecimal,
  createNumberAnswer,
  createPercentAnswer,
  createRational,
  decimal,
  exact,
  findGcd,
  findLcm,
  math,
  text,
  toPercent,
  toQuantity,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Value,
} from '../../authoring';
import { explainLinearEquation } from '../../common/equationSteps';
import { convertToPercent } from '../../common/fractions/calculations';
import {
  listPercentChangeSituations,
  type PercentChangeSituation,
} from './percentChangeSituations';
import { pickMultiple } from './storyUnits';

interface Params {
  percents: number[];
}

interface Change {
  before: number;
  after: number;
  percent: number;
}

function createChangeBars(
  names: PercentChangeSituation['names'],
  { before, after }: Change,
  beforeLabel: Value,
): Diagram {
  const difference = { size: Math.abs(after - before), isDashed: true };
  return {
    type: 'barModel',
    bars: [
      {
        name: names[0],
        parts: [
          { size: before, label: beforeLabel },
          ...(before < after ? [difference] : []),
        ],
      },
      {
        name: names[1],
        parts: [
          { size: after, label: after },
          ...(after < before ? [difference] : []),
        ],
      },
    ],
  };
}

function askPercentOfChange(
  { unit, isIncrease, names, askPercent }: PercentChangeSituation,
  change: Change,
): Problem {
  const { before, after, percent } = change;
  const difference = Math.abs(after - before);
  return {
    form: isIncrease ? 'percentIncrease' : 'percentDecrease',
    prompt: askPercent(toQuantity(before, unit), toQuantity(after, unit)),
    diagram: createChangeBars(names, change, before),
    answer: createPercentAnswer(percent),
    hint: {
      en: 'Find the amount of change, then compare it with the original amount.',
      zh: text`先求相差的量，再看它占原来的量（单位“${1}”）的百分之几。`,
    },
    steps: [
      {
        en: 'Find the amount of change.',
        zh: '先求相差多少。',
        equation: math`${Math.max(before, after)} - ${Math.min(before, after)} = ${difference}`,
      },
      {
        en: 'Divide by the original amount, and write the result as a percent.',
        zh: text`再除以单位“${1}”的量，化成百分数。`,
        equation: math`${difference} ÷ ${before} = ${createDecimal(percent, 2)} = ${percent}%`,
      },
    ],
    slips: {
      confusedChangeWithResult: createRational(100 * after, before),
      usedNewAmountAsBase: createRational(100 * difference, after),
      gaveChangeAsPercent: difference,
    },
  };
}

function askOriginalAmount(
  { unit, isIncrease, names, askOriginal }: PercentChangeSituation,
  change: Change,
): Problem {
  const { before, after } = change;
  const rate = toPercent(change.percent);
  const [operator, inverseOperator] = isIncrease ? ['+', '-'] : ['-', '+'];
  const multiplier = decimal`1 ${operator} ${rate}`;
  const equation = math`(1 ${operator} ${rate})x = ${after}`;
  return {
    form: isIncrease ? 'originalBeforeIncrease' : 'originalBeforeDecrease',
    prompt: askOriginal(rate, toQuantity(after, unit)),
    diagram: createChangeBars(names, change, math`?`),
    answer: createNumberAnswer(before, { unit }),
    hint: {
      en: 'The percent is a percent of the original amount, which you do not know. Write an equation.',
      zh: '百分数是和原来的量相比的。把原来的量设为未知数，列方程。',
    },
    steps: [
      {
        en: text`Let the original amount be ${math`x`}. The new amount is ${convertToPercent(multiplier)} of it, or ${math`${multiplier}x`}.`,
        zh: text`设原来的量为${math`x`}，现在的量是它的${convertToPercent(multiplier)}，即${math`${multiplier}x`}。`,
        equation,
      },
      ...explainLinearEquation(
        { left: [multiplier, 0], right: [0, after], isDecimal: true },
        equation,
      ),
    ],
    slips: {
      usedNewAmountAsBase: exact`${after} × (1 ${inverseOperator} ${rate})`,
    },
  };
}

export function generatePercentChange(
  random: Random,
  { percents }: Params,
  { level, currency }: GeneratorContext,
): Problem {
  const situation = random.pickOne(listPercentChangeSituations(currency));
  const percent = random.pickOne(percents);
  // From 100, the change and its percent would be the same number.
  const before = random.pickWhere(
    () =>
      pickMultiple(
        random,
        situation.range,
        findLcm(5, 100 / findGcd(percent, 100)),
      ),
    amount => amount !== 100,
  );
  const change = {
    before,
    percent,
    after:
      (before * (situation.isIncrease ? 100 + percent : 100 - percent)) / 100,
  };
  return level === 'full' && random.pickBoolean(0.35)
    ? askOriginalAmount(situation, change)
    : askPercentOfChange(situation, change);
}
