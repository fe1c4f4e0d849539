import {
  createNumberAnswer,
  math,
  omitChineseNoun,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  createKnownAmount,
  createPartWholeModel,
  createUnknownAmount,
} from './barModels';
import { describeUnknownStart, type ChangeSituation } from './changeSituations';
import { SMALL_CHANGES } from './smallChangeSituations';
import { pickAddends, pickParts } from './story';

interface Params {
  maxTotal: number;
}

const LOSS_HINT = {
  en: 'Were there more at first, or fewer? Imagine putting back the ones that are gone.',
  zh: '原来比现在多还是少？把去掉的放回来想一想。',
};

function askStartBeforeLoss(
  situation: ChangeSituation,
  change: number,
  remaining: number,
): Problem {
  const start = remaining + change;
  return {
    form: 'startBeforeLoss',
    prompt: describeUnknownStart(
      situation,
      [situation.describeLoss(change)],
      remaining,
    ),
    diagram: createPartWholeModel(
      [
        { ...createKnownAmount(change), isDashed: true },
        createKnownAmount(remaining),
      ],
      math`?`,
    ),
    answer: createNumberAnswer(start, {
      unit: omitChineseNoun(situation.noun),
    }),
    hint: LOSS_HINT,
    steps: [
      {
        en: 'Put together the ones that are gone and the ones that are left.',
        zh: '把去掉的和剩下的合起来，就是原来的。',
        equation: math`${change} + ${remaining} = ${start}`,
      },
      {
        en: 'Check it with the story.',
        zh: '放回题里检查一下。',
        equation: math`${start} - ${change} = ${remaining}`,
      },
    ],
    slips: {
      choseOppositeStoryOperation: Math.abs(remaining - change),
      repeatedStoryNumber: remaining,
    },
  };
}

function askStartBeforeGain(
  situation: ChangeSituation,
  change: number,
  start: number,
): Problem {
  const total = start + change;
  return {
    form: 'startBeforeGain',
    prompt: describeUnknownStart(
      situation,
      [situation.describeGain(change)],
      total,
    ),
    diagram: createPartWholeModel(
      [createUnknownAmount(start), createKnownAmount(change)],
      total,
    ),
    answer: createNumberAnswer(start, {
      unit: omitChineseNoun(situation.noun),
    }),
    hint: {
      en: 'Were there more at first, or fewer? Imagine taking away the new ones.',
      zh: '原来比现在多还是少？把后来添上的去掉想一想。',
    },
    steps: [
      {
        en: 'Take the new ones away from the number there are now.',
        zh: '从现在的数量里去掉后来添上的，就是原来的。',
        equation: math`${total} - ${change} = ${start}`,
      },
      {
        en: 'Check it with the story.',
        zh: '放回题里检查一下。',
        equation: math`${start} + ${change} = ${total}`,
      },
    ],
    slips: {
      choseOppositeStoryOperation: total + change,
      repeatedStoryNumber: total,
    },
  };
}

function askStartBeforeTwoLosses(random: Random, maxTotal: number): Problem {
  const situation = random.pickOne(SMALL_CHANGES);
  const [firstLoss, secondLoss, remaining] = pickAddends(random, maxTotal);
  const totalLoss = firstLoss + secondLoss;
  const start = totalLoss + remaining;
  const lossParts = [firstLoss, secondLoss].map(loss => ({
    ...createKnownAmount(loss),
    isDashed: true,
  }));
  return {
    form: 'startBeforeTwoLosses',
    prompt: describeUnknownStart(
      situation,
      [
        situation.describeLoss(firstLoss),
        situation.describeSecondLoss(secondLoss),
      ],
      remaining,
    ),
    diagram: createPartWholeModel(
      [...lossParts, createKnownAmount(remaining)],
      math`?`,
    ),
    answer: createNumberAnswer(start, {
      unit: omitChineseNoun(situation.noun),
    }),
    hint: LOSS_HINT,
    steps: [
      {
        en: 'Find how many are gone in all.',
        zh: '先算两次一共去掉了多少。',
        equation: math`${firstLoss} + ${secondLoss} = ${totalLoss}`,
      },
      {
        en: 'Add the ones that are left.',
        zh: '再和剩下的合起来，就是原来的。',
        equation: math`${totalLoss} + ${remaining} = ${start}`,
      },
    ],
    slips: {
      stoppedAfterFirstStep: totalLoss,
      leftOutOneGroup: secondLoss + remaining,
    },
    identity: `twoLosses:${firstLoss}:${secondLoss}:${remaining}`,
  };
}

export function generateStartUnknownStories(
  random: Random,
  { maxTotal }: Params,
  { level }: GeneratorContext,
): Problem {
  if (level === 'full' && random.pickBoolean(0.25)) {
    return askStartBeforeTwoLosses(random, maxTotal);
  }
  const [change, remainder] = pickParts(random, maxTotal);
  const askForm =
    level === 'easy' || random.pickBoolean()
      ? askStartBeforeLoss
      : askStartBeforeGain;
  const problem = askForm(random.pickOne(SMALL_CHANGES), change, remainder);
  return { ...problem, identity: `${problem.form}:${change}:${remainder}` };
}
