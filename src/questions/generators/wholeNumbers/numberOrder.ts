import {
  BOX,
  createBoxesAnswer,
  createNumberAnswer,
  createRange,
  text,
  toList,
  type Problem,
  type Random,
} from '../../authoring';
import { askDigitsFromWords } from './numberNames';
import {
  askMissingTerm,
  askNeighbor,
  createJumpLine,
  listTerms,
  TERM_COUNT,
} from './sequences';

interface Params {
  minValue: number;
  maxValue: number;
}

const COUNT_ON = { en: 'Count on.', zh: '按顺序数一数。' };

function askBothNeighbors(value: number): Problem {
  return {
    form: 'bothNeighbors',
    prompt: {
      en: 'Fill in the number right before and the number right after.',
      zh: '按从小到大的顺序，填出它的两个相邻数。',
    },
    display: toList([BOX, value, BOX]),
    answer: createBoxesAnswer([value - 1, value + 1]),
    hint: {
      en: 'The number before is one less. The number after is one more.',
      zh: '前面的数少一，后面的数多一。',
    },
    steps: [...askNeighbor(value, -1).steps, ...askNeighbor(value, 1).steps],
    slips: { countedInWrongDirection: [value + 1, value - 1] },
  };
}

export function generateBeforeAndAfter(
  random: Random,
  { minValue, maxValue }: Params,
): Problem {
  const terms = listTerms(
    random.pickInteger(minValue, maxValue - TERM_COUNT + 1),
    1,
  );
  const value = random.pickInteger(minValue + 1, maxValue - 1);
  return random.pickOne([
    () => askMissingTerm(random, terms, COUNT_ON),
    () => askNeighbor(value, random.pickSign()),
    () => askBothNeighbors(value),
  ])();
}

/** Counting is asked where it is hard: across a multiple of ten. */
export function generateCountTo120(
  random: Random,
  { minValue, maxValue }: Params,
): Problem {
  const decade = random.pickInteger(minValue, maxValue - 10, 10);
  return random.pickOne([
    () =>
      askMissingTerm(
        random,
        listTerms(decade - random.pickInteger(1, TERM_COUNT - 1), 1),
        COUNT_ON,
      ),
    () =>
      random.pickBoolean()
        ? askNeighbor(decade + 9, 1)
        : askNeighbor(decade + 10, -1),
    () => askDigitsFromWords(random.pickInteger(minValue, maxValue)),
  ])();
}

function askStepsBack(start: number, stepCount: number): Problem {
  const end = start - stepCount;
  const terms = createRange(end, start).reverse();
  return {
    form: 'stepsBack',
    prompt: {
      en: text`Start at ${start} and count back ${stepCount}. Where do you land?`,
      zh: text`从${start}出发，往回跳${stepCount}格，跳到几？`,
    },
    diagram: {
      type: 'numberLine',
      minimum: end,
      maximum: start + 1,
      labels: [
        { at: end, label: BOX },
        ...[start, start + 1].map(at => ({ at, label: at })),
      ],
      jumps: terms.slice(1).map(to => ({ from: to + 1, to })),
    },
    answer: createNumberAnswer(end),
    hint: {
      en: 'Count backward, one number for each jump.',
      zh: '每往回跳一格，就倒着数一个数。',
    },
    steps: [
      {
        en: 'Each jump back lands on one less.',
        zh: '每往回跳一格，就少一。',
        diagram: createJumpLine(terms),
      },
      { en: text`The last jump lands on ${end}.`, zh: text`最后跳到${end}。` },
    ],
    slips: {
      countedStartingNumber: end + 1,
      countedInWrongDirection: start + stepCount,
    },
  };
}

export function generateCountBackward(
  random: Random,
  { minValue, maxValue }: Params,
): Problem {
  const start = random.pickInteger(minValue + TERM_COUNT - 1, maxValue);
  return random.pickBoolean(0.3)
    ? askStepsBack(Math.min(start, maxValue - 1), random.pickInteger(2, 3))
    : askMissingTerm(random, listTerms(start, -1), {
        en: 'Count backward.',
        zh: '倒着数一数。',
      });
}
