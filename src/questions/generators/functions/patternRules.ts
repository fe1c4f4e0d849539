import {
  createNumberAnswer,
  math,
  omitChineseNoun,
  pickForLevel,
  STORY_NOUNS,
  text,
  toOrdinal,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';

interface Params {
  maxPosition: number;
}

const PATTERNS = [
  { shape: 'triangle', increase: 2 },
  { shape: 'square', increase: 3 },
  { shape: 'house', increase: 4 },
] as const;

const STICK_HINT = {
  en: 'Count the sticks in the first figure. How many more does each new figure need?',
  zh: '先数第一个图形有几根小棒，再看每次增加几根。',
};

function explainGrowth(increase: number): Step {
  return {
    en: text`Figure ${1} has ${toQuantity(increase + 1, STORY_NOUNS.stick)}. Each new shape shares a side, so it adds only ${increase}.`,
    zh: text`图${1}有${toQuantity(increase + 1, STORY_NOUNS.stick)}。相邻图形共用一条边，每次只增加${toQuantity(increase, STORY_NOUNS.stick)}。`,
  };
}

function explainTerm(
  first: number,
  increase: number,
  position: number,
): Step[] {
  return [
    {
      en: 'Count how many times the pattern grows to get there.',
      zh: '从第一个起，算一算增加了几次。',
      equation: math`${position} - 1 = ${position - 1}`,
    },
    {
      en: 'Add all the increases to the starting number.',
      zh: '用开始的数加上一共增加的数。',
      equation: math`${first} + ${position - 1} × ${increase} = ${first + (position - 1) * increase}`,
    },
  ];
}

function askStickCount(random: Random, { maxPosition }: Params): Problem {
  const { shape, increase } = random.pickOne(PATTERNS);
  const position = random.pickInteger(5, maxPosition);
  return {
    form: 'stickCount',
    prompt: {
      en: text`The pattern continues. How many sticks are in Figure ${position}?`,
      zh: text`照这样摆下去，图${position}需要多少根小棒？`,
    },
    diagram: { type: 'stickPattern', shape },
    answer: createNumberAnswer(increase * position + 1, {
      unit: omitChineseNoun(STORY_NOUNS.stick),
    }),
    hint: STICK_HINT,
    steps: [
      explainGrowth(increase),
      ...explainTerm(increase + 1, increase, position),
    ],
    slips: {
      countedSharedSticksTwice: (increase + 1) * position,
      miscountedPatternSteps: increase * (position + 1) + 1,
    },
  };
}

function askFigureNumber(random: Random, { maxPosition }: Params): Problem {
  const { shape, increase } = random.pickOne(PATTERNS);
  const position = random.pickInteger(6, maxPosition);
  const total = increase * position + 1;
  return {
    form: 'figureNumber',
    prompt: {
      en: text`The pattern continues. Which figure has ${toQuantity(total, STORY_NOUNS.stick)}? Enter its number.`,
      zh: text`照这样摆下去，第几个图形正好用${toQuantity(total, STORY_NOUNS.stick)}？`,
    },
    diagram: { type: 'stickPattern', shape },
    answer: createNumberAnswer(position),
    hint: STICK_HINT,
    steps: [
      explainGrowth(increase),
      {
        en: 'Find how many shapes were added to the first one.',
        zh: '算一算在第一个图形后又增加了几次。',
        equation: math`(${total} - ${increase + 1}) ÷ ${increase} = ${position - 1}`,
      },
      {
        en: 'Count the first shape too.',
        zh: '再加上第一个。',
        equation: math`${position - 1} + 1 = ${position}`,
      },
    ],
    slips: { miscountedPatternSteps: position - 1 },
  };
}

function askNumberTerm(random: Random, { maxPosition }: Params): Problem {
  const first = random.pickInteger(1, 12);
  const increase = random.pickInteger(3, 9);
  const position = random.pickInteger(5, maxPosition);
  return {
    form: 'numberTerm',
    prompt: {
      en: text`A pattern starts at ${first}, and the rule is to add ${increase}. What is the ${toOrdinal(position)} number?`,
      zh: text`一列数的第一个是${first}，后面每个数都比前一个多${increase}。${toOrdinal(position)}个数是多少？`,
    },
    display: math`${first}, ${first + increase}, ${first + 2 * increase}, …`,
    answer: createNumberAnswer(first + (position - 1) * increase),
    hint: {
      en: 'The first number is already there. How many times do you add after it?',
      zh: '第一个数已经有了，后面还要加几次？',
    },
    steps: explainTerm(first, increase, position),
    slips: { miscountedPatternSteps: first + position * increase },
  };
}

export function generatePatternRules(
  random: Random,
  params: Params,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askStickCount, askNumberTerm],
    [askFigureNumber],
  )(random, params);
}
