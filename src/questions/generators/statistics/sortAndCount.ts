import {
  createNumberAnswer,
  createRange,
  joinAsList,
  OBJECTS,
  pickForLevel,
  sumNumbers,
  text,
  type Bilingual,
  type GeneratorContext,
  type Problem,
  type Random,
} from '../../authoring';
import {
  CATEGORIES,
  listCounts,
  pickGroups,
  shuffleGroups,
  SIZE_NAMES_ZH,
  SIZED_NOUNS,
  SYMBOLS,
  type SortedGroup,
} from './sortingProps';

interface Params {
  maxCount: number;
  kindCount: number;
}

interface SortingTask {
  form: string;
  targetName: Bilingual;
  measureWord: string;
  /** Replaces the usual Chinese prompt. */
  promptZh?: string;
  targets: SortedGroup[];
  others: SortedGroup[];
}

function pickKindTask(
  random: Random,
  { maxCount, kindCount }: Params,
): SortingTask {
  const nouns = random.pickMany(
    random.pickOne([SYMBOLS, Object.values(OBJECTS)]),
    kindCount,
  );
  const [target, ...others] = pickGroups(random, nouns, 2, maxCount);
  const { other, zh, measureWord } = target.noun;
  return {
    form: 'countKind',
    targetName: { en: other, zh },
    measureWord,
    targets: [target],
    others,
  };
}

function pickSizeTask(random: Random, { maxCount }: Params): SortingTask {
  const noun = random.pickOne(SIZED_NOUNS);
  const [size, otherSize] = random.shuffleItems(['big', 'small'] as const);
  const [target, other] = pickGroups(random, [noun, noun], 2, maxCount);
  const sizeZh = SIZE_NAMES_ZH[size];
  return {
    form: 'countSize',
    targetName: { en: `${size} ${noun.other}`, zh: `${sizeZh}的${noun.zh}` },
    // To a child, 小兔子 is any rabbit, so the size has to stand apart from the noun.
    promptZh: `${noun.zh}有大有小，${sizeZh}的有几${noun.measureWord}？`,
    measureWord: noun.measureWord,
    targets: [{ ...target, size }],
    others: [{ ...other, color: target.color, size: otherSize }],
  };
}

function pickCategoryTask(random: Random): SortingTask {
  const categories = random.pickMany(CATEGORIES, 2);
  const groups = pickGroups(
    random,
    categories.flatMap(({ members }) => random.pickMany(members, 2)),
    1,
    4,
  );
  return {
    form: 'countCategory',
    targetName: categories[0].name,
    measureWord: categories[0].measureWord,
    targets: groups.slice(0, 2),
    others: groups.slice(2),
  };
}

export function generateSortAndCount(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  const pickTask = pickForLevel(
    random,
    level,
    [pickKindTask, pickSizeTask],
    [pickCategoryTask],
  );
  const { form, targetName, measureWord, promptZh, targets, others } = pickTask(
    random,
    params,
  );
  const count = sumNumbers(listCounts(targets));
  const otherCount = sumNumbers(listCounts(others));
  const counting = joinAsList(createRange(1, count));
  return {
    form,
    prompt: {
      en: `How many ${targetName.en} are there?`,
      zh: promptZh ?? `数一数，有几${measureWord}${targetName.zh}？`,
    },
    diagram: shuffleGroups(random, [...targets, ...others]),
    answer: createNumberAnswer(count),
    hint: {
      en: `Touch only the ${targetName.en} as you count.`,
      zh: `只找${targetName.zh}，点一个，数一个。`,
    },
    steps: [
      {
        en: `Put the ${targetName.en} together.`,
        zh: `把${targetName.zh}放在一起。`,
        diagram: shuffleGroups(random, targets),
      },
      {
        en: text`Count them: ${counting.en}. There are ${count}.`,
        zh: text`数一数：${counting.zh}。一共有${count}${measureWord}。`,
      },
    ],
    slips: {
      countedEveryKind: count + otherCount,
      readWrongCategory: others.length === 1 ? otherCount : undefined,
    },
    identity: `${form}:${count}:${otherCount}`,
  };
}
