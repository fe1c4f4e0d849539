import {
  ANIMALS,
  clampNumber,
  createChoiceAnswer,
  createRange,
  text,
  toQuantity,
  type CountableNoun,
  type Diagram,
  type Problem,
  type Random,
} from '../../authoring';
import {
  calculateInteger,
  type AdditiveCalculation,
  type AdditiveOperator,
} from './calculation';
import { createSumPicture, explainPictureCount } from './methods/pictures';

interface Params {
  operator: AdditiveOperator;
  maxCount: number;
}

interface Change extends AdditiveCalculation {
  optionCounts: number[];
}

/** Larger groups are too small to count inside an option. */
const MAX_PICTURE_OPTION_START = 4;
const MAX_NUMBER = 10;
const OPTION_SPAN = 3;
const CHINESE_LEAVING_VERBS: Partial<Record<string, string>> = {
  bee: '飞走',
  bird: '飞走',
  butterfly: '飞走',
  cat: '跑开',
  dog: '跑开',
  duck: '游走',
  fish: '游走',
  rabbit: '跑开',
  snail: '爬走',
  turtle: '爬走',
};

function getChineseLeavingVerb({ one }: CountableNoun): string {
  return CHINESE_LEAVING_VERBS[one] ?? '走开';
}

/** The options are consecutive counts that include the start and the result, at a random offset. */
function pickChange(random: Random, { operator, maxCount }: Params): Change {
  const calculation = {
    left: random.pickInteger(1, maxCount),
    operator,
    right: 1,
  };
  const lowerCount = Math.min(calculation.left, calculateInteger(calculation));
  const firstOption = clampNumber(
    lowerCount - random.pickInteger(0, OPTION_SPAN - 1),
    0,
    MAX_NUMBER - OPTION_SPAN,
  );
  return {
    ...calculation,
    optionCounts: createRange(firstOption, firstOption + OPTION_SPAN),
  };
}

function createGroupPicture(
  noun: CountableNoun,
  count: number,
  columnCount?: number,
): Diagram {
  return {
    type: 'counters',
    groups: [{ noun, count, color: 'sky', columnCount }],
  };
}

/** The parts that every form shares. `toOption` shows a count as a numeral or as a picture. */
function createChangeProblem(
  calculation: Change,
  noun: CountableNoun,
  toOption: (count: number) => number | Diagram = count => count,
): Omit<Problem, 'form' | 'prompt'> {
  const { left: count, operator, optionCounts } = calculation;
  const result = calculateInteger(calculation);
  const oppositeResult = 2 * count - result;
  return {
    identity: count,
    answer: createChoiceAnswer(toOption(result), optionCounts.map(toOption)),
    hint:
      operator === '+'
        ? {
            en: 'Count how many there are at first, then say the next number.',
            zh: `先数一数原来有几${noun.measureWord}，再添一${noun.measureWord}。`,
          }
        : {
            en: 'Cover one with your finger, and count the rest.',
            zh: `用手遮住一${noun.measureWord}，数一数剩下的。`,
          },
    steps: [
      {
        ...explainPictureCount(calculation),
        diagram: createSumPicture(calculation, noun),
      },
      operator === '+'
        ? {
            en: text`One more than ${count} is ${result}.`,
            zh: text`${count}添上${1}是${result}。`,
          }
        : {
            en: text`One fewer than ${count} is ${result}.`,
            zh: text`${count}去掉${1}是${result}。`,
          },
    ],
    slips: {
      keptStartingCount: toOption(count),
      confusedMoreAndFewer: optionCounts.includes(oppositeResult)
        ? toOption(oppositeResult)
        : undefined,
    },
  };
}

function askShownChange(calculation: Change, noun: CountableNoun): Problem {
  const animals = toQuantity(calculation.left, noun);
  const { measureWord } = noun;
  const isJoining = calculation.operator === '+';
  return {
    ...createChangeProblem(calculation, noun),
    form: isJoining ? 'oneJoins' : 'oneLeaves',
    prompt: isJoining
      ? {
          en: text`There ${calculation.left === 1 ? 'was' : 'were'} ${animals}. One more came. How many now?`,
          zh: text`有${animals}，又来了一${measureWord}。现在有几${measureWord}？`,
        }
      : {
          en: text`You see ${animals}. One goes away. How many are left?`,
          zh: text`有${animals}，${getChineseLeavingVerb(noun)}了一${measureWord}。还剩几${measureWord}？`,
        },
    diagram: createSumPicture(calculation, noun),
  };
}

function askImaginedChange(calculation: Change, noun: CountableNoun): Problem {
  const { measureWord, one, zh } = noun;
  const isJoining = calculation.operator === '+';
  return {
    ...createChangeProblem(calculation, noun),
    form: isJoining ? 'imagineOneMore' : 'imagineOneFewer',
    prompt: isJoining
      ? {
          en: `If another ${one} comes, how many will there be?`,
          zh: `如果再来一${measureWord}${zh}，一共有几${measureWord}？`,
        }
      : {
          en: `If one ${one} goes away, how many will be left?`,
          zh: `如果${getChineseLeavingVerb(noun)}一${measureWord}${zh}，还剩几${measureWord}？`,
        },
    diagram: createGroupPicture(noun, calculation.left),
  };
}

function askChangedPicture(calculation: Change, noun: CountableNoun): Problem {
  const isJoining = calculation.operator === '+';
  return {
    ...createChangeProblem(calculation, noun, count =>
      createGroupPicture(noun, count, 3),
    ),
    form: isJoining ? 'pickOneMore' : 'pickOneFewer',
    prompt: {
      en: `Which picture has one ${isJoining ? 'more' : 'fewer'} ${noun.one} than this?`,
      zh: `哪幅图里的${noun.zh}比这里${isJoining ? '多' : '少'}一${noun.measureWord}？`,
    },
    diagram: createGroupPicture(noun, calculation.left),
  };
}

export function generateOneMoreOrFewer(
  random: Random,
  params: Params,
): Problem {
  const calculation = pickChange(random, params);
  const noun = random.pickOne(Object.values(ANIMALS));
  const fitsOptions = calculation.left <= MAX_PICTURE_OPTION_START;
  return random.pickOne([
    askShownChange,
    askImaginedChange,
    ...(fitsOptions ? [askChangedPicture] : []),
  ])(calculation, noun);
}
