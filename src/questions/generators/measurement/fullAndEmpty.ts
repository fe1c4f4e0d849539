import {
  VESSELS,
  type ContainerDiagram,
} from '../../../figures/diagrams/measurement/container';
import {
  createChoiceAnswer,
  pickForLevel,
  sortAscending,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import { pickColor } from '../../common/measures/measures';
import { askExtremePicture, type ComparisonParams } from './comparePictures';

const EMPTY = {
  form: 'empty',
  filledQuarters: 0,
  name: { en: 'empty', zh: '空的' },
  reason: {
    en: 'Empty means there is nothing inside.',
    zh: '里面什么都没有，就是空的。',
  },
};
const FULL = {
  form: 'full',
  filledQuarters: 4,
  name: { en: 'full', zh: '装满的' },
  reason: {
    en: 'Full means filled right up to the top.',
    zh: '一直装到最上面，再也装不下，就是满的。',
  },
};
const HALF_FULL = {
  form: 'halfFull',
  filledQuarters: 2,
  name: { en: 'half full', zh: '装了一半的' },
  reason: {
    en: 'Half full means filled up to the middle.',
    zh: '正好装到中间，就是装了一半。',
  },
};

function pickEmptyContainer(random: Random): ContainerDiagram {
  return {
    type: 'container',
    vessel: random.pickOne(['glass', 'mug', 'bucket']),
    filledQuarters: 0,
    color: 'sky',
  };
}

function askFillState(
  random: Random,
  { form, filledQuarters, name, reason }: typeof FULL,
  levels: number[],
): Problem {
  const container = { ...pickEmptyContainer(random), color: pickColor(random) };
  const fillTo = (level: number) => ({ ...container, filledQuarters: level });
  const { en, zh } = VESSELS[container.vessel];
  return {
    form,
    prompt: {
      en: `Tap the ${en} that is ${name.en}.`,
      zh: `点一点${name.zh}${zh}。`,
    },
    answer: createChoiceAnswer(fillTo(filledQuarters), levels.map(fillTo)),
    hint: {
      en: 'Look inside each one. How high is it filled?',
      zh: '看看每一个的里面，装到了多高？',
    },
    steps: [reason],
    slips: { choseOppositeMeasure: fillTo(4 - filledQuarters) },
    identity: `${form} ${container.vessel}`,
    hidesNumberWords: true,
  };
}

function askFullOrEmpty(
  random: Random,
  { optionCount }: ComparisonParams,
): Problem {
  return askFillState(random, random.pickOne([FULL, EMPTY]), [
    0,
    4,
    ...random.pickMany([1, 2, 3], optionCount - 2),
  ]);
}

function askHalfFull(random: Random): Problem {
  return askFillState(random, HALF_FULL, [0, 4]);
}

function askExtremeAmount(
  random: Random,
  { optionCount }: ComparisonParams,
): Problem {
  const container = pickEmptyContainer(random);
  const { en, zh } = VESSELS[container.vessel];
  const levels = sortAscending(random.pickMany([1, 2, 3, 4], optionCount));
  return askExtremePicture(random, {
    pictures: levels.map(filledQuarters => ({ ...container, filledQuarters })),
    least: {
      form: 'leastWater',
      en: `${en} with the least water`,
      zh: `水最少的${zh}`,
    },
    greatest: {
      form: 'mostWater',
      en: `${en} with the most water`,
      zh: `水最多的${zh}`,
    },
    hint: {
      en: 'They are all the same size. Look at how high the water is.',
      zh: '它们一样大，看看水面有多高。',
    },
    reasons: [
      {
        en: `They are the same size. This ${en} has the least, because its water is lowest.`,
        zh: `${zh}一样大，水面最低的，水最少。`,
      },
      {
        en: `They are the same size. This ${en} has the most, because its water is highest.`,
        zh: `${zh}一样大，水面最高的，水最多。`,
      },
    ],
  });
}

function askExtremeCapacity(random: Random): Problem {
  const container = pickEmptyContainer(random);
  const { en, zh } = VESSELS[container.vessel];
  return askExtremePicture(random, {
    pictures: ([1, 2, 3, 4] as const).map(size => ({ ...container, size })),
    least: {
      form: 'holdsLeast',
      en: `${en} that can hold the least`,
      zh: `能装水最少的${zh}`,
    },
    greatest: {
      form: 'holdsMost',
      en: `${en} that can hold the most`,
      zh: `能装水最多的${zh}`,
    },
    hint: {
      en: 'Look at how much room there is inside each one.',
      zh: '看看每一个里面的地方有多大。',
    },
    reasons: [
      {
        en: `The smallest ${en} has the least room inside.`,
        zh: `最小的${zh}里面地方最小，装得最少。`,
      },
      {
        en: `The biggest ${en} has the most room inside.`,
        zh: `最大的${zh}里面地方最大，装得最多。`,
      },
    ],
  });
}

export function generateFullAndEmpty(
  random: Random,
  params: ComparisonParams,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askFullOrEmpty, askExtremeAmount],
    [askHalfFull, askExtremeCapacity],
  )(random, params);
}
