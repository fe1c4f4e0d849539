import {
  createNumberAnswer,
  math,
  text,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import { createEqualGroupsModel, createFirstGroupModel } from './barModels';
import {
  EQUAL_GROUP_SITUATIONS,
  type EqualGroupSituation,
} from './equalGroupSituations';
import { explainGrouping } from './story';

interface Params {
  maxFactor: number;
}

function explainCheck(size: number, count: number): Step {
  return {
    en: 'Check by multiplying.',
    zh: '用乘法检查。',
    equation: math`${count} × ${size} = ${size * count}`,
  };
}

function askTotal(
  { itemUnit, describeTotal }: EqualGroupSituation,
  size: number,
  count: number,
): Problem {
  return {
    form: 'total',
    prompt: describeTotal(size, count),
    diagram: createEqualGroupsModel(count, size, math`?`),
    answer: createNumberAnswer(size * count, { unit: itemUnit }),
    hint: {
      en: 'How many equal groups are there, and how many are in each?',
      zh: '想一想：求的是几个几？',
    },
    steps: [
      {
        en: text`There are ${count} groups of ${size}.`,
        zh: text`求的是${count}个${size}是多少。`,
      },
      {
        en: 'Multiply to find the total.',
        zh: '求几个几的和，用乘法。',
        equation: math`${count} × ${size} = ${size * count}`,
      },
    ],
    slips: {
      addedInsteadOfMultiplying: size + count,
      leftOutOneGroup: size * (count - 1),
    },
  };
}

function askGroupSize(
  { itemUnit, describeSharing }: EqualGroupSituation,
  size: number,
  count: number,
): Problem {
  const total = size * count;
  return {
    form: 'groupSize',
    prompt: describeSharing(total, count),
    diagram: createEqualGroupsModel(count, math`?`, total),
    answer: createNumberAnswer(size, { unit: itemUnit }),
    hint: {
      en: 'The total is split into equal parts. How big is one part?',
      zh: '把总数平均分成几份，求每份是多少。',
    },
    steps: [
      {
        en: text`Split ${total} into ${count} equal parts.`,
        zh: text`把${total}平均分成${count}份，用除法。`,
        equation: math`${total} ÷ ${count} = ${size}`,
      },
      explainCheck(size, count),
    ],
    slips: {
      subtractedInsteadOfDividing: total - count,
      repeatedStoryNumber: count,
    },
  };
}

function askGroupCount(
  { groupUnit, describeGrouping }: EqualGroupSituation,
  size: number,
  count: number,
): Problem {
  const total = size * count;
  return {
    form: 'groupCount',
    prompt: describeGrouping(total, size),
    diagram: createFirstGroupModel(count, size, total),
    answer: createNumberAnswer(count, { unit: groupUnit }),
    hint: {
      en: 'How many groups of that size fit into the total?',
      zh: '想一想：总数里面有几个这样的一份？',
    },
    steps: [
      {
        ...explainGrouping(total, size),
        diagram: createEqualGroupsModel(count, size, total),
      },
      explainCheck(size, count),
    ],
    slips: {
      subtractedInsteadOfDividing: total - size,
      repeatedStoryNumber: size,
    },
  };
}

export function generateMultiplyDivideStories(
  random: Random,
  { maxFactor }: Params,
): Problem {
  const [size, count] = [
    random.pickInteger(2, maxFactor),
    random.pickInteger(3, maxFactor),
  ];
  const problem = random.pickOne([askTotal, askGroupSize, askGroupCount])(
    random.pickOne(EQUAL_GROUP_SITUATIONS),
    size,
    count,
  );
  return { ...problem, identity: `${problem.form}:${size}:${count}` };
}
