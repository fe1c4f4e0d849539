import {
  createNumberAnswer,
  createRange,
  createRational,
  exact,
  joinSentences,
  math,
  text,
  toFraction,
  toQuantity,
  type Diagram,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
  type Unit,
  type Value,
} from '../../authoring';
import { equateToValue } from '../../common/fractions/calculations';
import { writeFractionSum } from '../../common/fractions/fractionSteps';
import type { AmountRange } from './storyUnits';
import { WORK_SITUATIONS, type WorkSituation } from './workSituations';

/** The time that each worker takes alone, the faster first. */
type SoloTimes = readonly [first: number, second: number];

const MAX_SPEED_RATIO = 4;
const HINT = {
  en: 'Think of the whole amount as one. Write each rate as a fraction of that whole.',
  zh: text`把工作总量看作单位“${1}”，先求各自的工作效率。`,
};

function findJointTime([first, second]: SoloTimes): number {
  return (first * second) / (first + second);
}

/** The pairs within `range` whose joint time is an integer. */
function listIndividualTimes([minimum, maximum]: AmountRange): SoloTimes[] {
  return createRange(minimum, maximum)
    .flatMap(first =>
      createRange(
        first + 1,
        Math.min(maximum, MAX_SPEED_RATIO * first),
      ).map<SoloTimes>(second => [first, second]),
    )
    .filter(times => Number.isInteger(findJointTime(times)));
}

function createRateBar(
  [first, second]: SoloTimes,
  secondLabel: Value,
): Diagram {
  return {
    type: 'barModel',
    bars: [
      {
        parts: [
          { size: second },
          { size: first, color: 'coral' },
          { size: first * second - first - second, isDashed: true },
        ],
        braces: [
          { label: 1 },
          {
            label: math`1/${first} + ${secondLabel}`,
            span: [0, 1],
            isBelow: true,
          },
        ],
      },
    ],
  };
}

function explainJointRate(unit: Unit, times: SoloTimes): Step {
  const [firstRate, secondRate] = times.map(time => createRational(1, time));
  return {
    en: text`Call the whole ${1}. The two rates are ${firstRate} and ${secondRate} of it per ${unit.one}. Add the rates.`,
    zh: text`把总量看作单位“${1}”，效率分别是${firstRate}和${secondRate}，先求效率和。`,
    equation: writeFractionSum(firstRate, '+', secondRate),
    diagram: createRateBar(times, secondRate),
  };
}

function explainTime(work: Value, rateDenominator: number): Step {
  return {
    en: 'Divide the amount by the rate.',
    zh: '再用工作量除以效率。',
    equation: equateToValue(math`${work} ÷ 1/${rateDenominator}`),
  };
}

function askJointTime(situation: WorkSituation, times: SoloTimes): Problem {
  const { unit } = situation;
  const [first, second] = times;
  const joint = findJointTime(times);
  return {
    form: 'together',
    prompt: joinSentences([
      situation.describeFirst(toQuantity(first, unit)),
      situation.describeSecond(toQuantity(second, unit)),
      situation.togetherQuestion,
    ]),
    answer: createNumberAnswer(joint, { unit }),
    hint: HINT,
    steps: [explainJointRate(unit, times), explainTime(1, joint)],
    slips: {
      combinedTimesInsteadOfRates: first + second,
      averagedWorkTimes: createRational(first + second, 2),
      gaveRateInsteadOfTime: toFraction(1, joint),
    },
  };
}

function askIndividualTime(
  situation: WorkSituation,
  times: SoloTimes,
): Problem {
  const { unit } = situation;
  const [first, second] = times;
  const joint = findJointTime(times);
  const [jointRate, firstRate] = [joint, first].map(time =>
    createRational(1, time),
  );
  return {
    form: 'secondAlone',
    prompt: joinSentences([
      situation.describeFirst(toQuantity(first, unit)),
      situation.describeTogether(toQuantity(joint, unit)),
      situation.secondQuestion,
    ]),
    answer: createNumberAnswer(second, { unit }),
    hint: HINT,
    steps: [
      {
        en: text`Call the whole ${1}. The combined rate is ${jointRate} of it per ${unit.one}. Take away the rate you know, ${firstRate}.`,
        zh: text`把总量看作单位“${1}”，效率和是${jointRate}，从中减去已知的效率${firstRate}。`,
        equation: writeFractionSum(jointRate, '-', firstRate),
        diagram: createRateBar(times, math`?`),
      },
      explainTime(1, second),
    ],
    slips: {
      combinedTimesInsteadOfRates: first - joint,
      gaveRateInsteadOfTime: toFraction(1, second),
    },
  };
}

function askRemainingTime(
  situation: WorkSituation,
  times: SoloTimes,
  headStart: number,
): Problem {
  const { unit } = situation;
  const [first, second] = times;
  const joint = findJointTime(times);
  const remainder = createRational(first - headStart, first);
  return {
    form: 'afterHeadStart',
    prompt: joinSentences([
      situation.describeFirst(toQuantity(first, unit)),
      situation.describeSecond(toQuantity(second, unit)),
      situation.describeHeadStart(toQuantity(headStart, unit)),
      situation.remainingQuestion,
    ]),
    answer: createNumberAnswer(exact`${remainder} × ${joint}`, { unit }),
    hint: {
      en: 'Find the fraction that is left after the head start, then use the combined rate.',
      zh: '先求还剩几分之几，再除以效率和。',
    },
    steps: [
      explainJointRate(unit, times),
      {
        en: 'Find what is left after the head start.',
        zh: '再求剩下的工作量。',
        equation: math`1 - 1/${first} × ${headStart} = ${remainder}`,
      },
      explainTime(remainder, joint),
    ],
    slips: { ignoredHeadStart: joint },
  };
}

export function generateWorkRate(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  const situation = random.pickOne(WORK_SITUATIONS);
  const times = random.pickOne(listIndividualTimes(situation.range));
  if (level === 'easy' || random.pickBoolean(0.35)) {
    return askJointTime(situation, times);
  }
  const [first] = times;
  const headStarts = createRange(2, first - 2).filter(headStart => {
    const remainingTime = ((first - headStart) * findJointTime(times)) / first;
    return Number.isInteger(remainingTime) && remainingTime > 1;
  });
  return headStarts.length > 0 && random.pickBoolean(0.6)
    ? askRemainingTime(situation, times, random.pickOne(headStarts))
    : askIndividualTime(situation, times);
}
