import {
  createBoxesAnswer,
  createRange,
  joinAsList,
  math,
  text,
  type Problem,
  type Random,
  type Step,
} from '../../authoring';
import type { AdditiveCalculation, WorkedCalculation } from './calculation';
import {
  askFromKnownFact,
  askResult,
  askStory,
} from './forms/calculationForms';
import { SMALL_NUMBER_STORIES } from './forms/smallNumberStories';
import { createAddendGrids } from './methods/pictures';

interface Params {
  maxAddend: number;
}

function createDouble(addend: number): AdditiveCalculation {
  return { left: addend, operator: '+', right: addend };
}

function explainDouble(addend: number): Step {
  const counted = joinAsList(createRange(2, 2 * addend, 2));
  return {
    en: text`Take one from each group at a time, and count by twos: ${counted.en}.`,
    zh: text`两边各拿一个配成一对，两个两个地数：${counted.zh}。`,
    equation: math`${addend} + ${addend} = ${2 * addend}`,
  };
}

function askDouble(addend: number): Problem {
  const double = createDouble(addend);
  return askResult({
    ...double,
    instruction: {
      en: text`Double ${addend}.`,
      zh: text`两个${addend}合起来是多少？`,
    },
    diagram: createAddendGrids(double),
    hint: {
      en: 'Pair each blue dot with a red one, and count by twos.',
      zh: '一蓝一红配成一对，两个两个地数。',
    },
    steps: [explainDouble(addend)],
    slips: { countedOneGroupOnly: addend },
  });
}

/** `neighbor` is one more or one less than `addend`. */
function solveNearDouble(addend: number, neighbor: number): WorkedCalculation {
  const calculation: AdditiveCalculation = {
    left: addend,
    operator: '+',
    right: neighbor,
  };
  const isMore = neighbor > addend;
  return {
    ...calculation,
    instruction: {
      en: 'Use a double to add.',
      zh: '想两个相同的数相加，再算一算。',
    },
    diagram: createAddendGrids(calculation),
    hint: {
      en: text`Start with ${math`${addend} + ${addend}`}. Is this sum one more or one less?`,
      zh: text`先想${math`${addend} + ${addend}`}，这道题的得数比它多一还是少一？`,
    },
    steps: [
      {
        en: text`Double ${addend}.`,
        zh: text`先算两个${addend}相加。`,
        equation: math`${addend} + ${addend} = ${2 * addend}`,
      },
      {
        en: text`${neighbor} is one ${isMore ? 'more' : 'less'} than ${addend}, so ${isMore ? 'add' : 'take away'} ${1}.`,
        zh: text`${neighbor}比${addend}${isMore ? '多' : '少'}${1}，所以再${isMore ? '加' : '减'}${1}。`,
        equation: math`${2 * addend} ${isMore ? '+' : '-'} 1 = ${addend + neighbor}`,
      },
    ],
    slips: {
      stoppedAtDouble: 2 * addend,
      adjustedWrongWay: 3 * addend - neighbor,
    },
  };
}

function askDoubledNumber(addend: number): Problem {
  const total = 2 * addend;
  return {
    form: 'findDoubledNumber',
    prompt: {
      en: 'Put the same number in both boxes.',
      zh: '在两个方框里填上相同的数。',
    },
    display: math`□ + □ = ${total}`,
    answer: createBoxesAnswer([addend, addend]),
    hint: {
      en: text`Split ${total} into two equal groups.`,
      zh: text`把${total}分成同样多的两份。`,
    },
    steps: [
      {
        en: text`Deal ${total} dots into two equal groups. Each group gets ${addend}.`,
        zh: text`把${total}个圆片分成同样多的两份，每份是${addend}个。`,
        equation: math`${addend} + ${addend} = ${total}`,
        diagram: createAddendGrids(createDouble(addend)),
      },
    ],
  };
}

export function generateDoubles(
  random: Random,
  { maxAddend }: Params,
): Problem {
  const smaller = random.pickInteger(2, maxAddend - 1);
  const [addend, neighbor] = random.shuffleItems([smaller, smaller + 1]);
  const nearDouble = solveNearDouble(addend, neighbor);
  return random.pickOne([
    () => askDouble(addend),
    () => askResult(nearDouble),
    () => askFromKnownFact(nearDouble, createDouble(addend)),
    () => askStory(random, nearDouble, SMALL_NUMBER_STORIES),
    () => askDoubledNumber(addend),
  ])();
}
