import {
  BOX,
  createNumberAnswer,
  createRange,
  text,
  toList,
  type Bilingual,
  type Problem,
  type Random,
  type Sentence,
  type Step,
} from '../../authoring';
import { toCountingUnits } from './places';
import {
  askMissingTerm,
  explainTerm,
  listTerms,
  listTermSlips,
  TERM_COUNT,
} from './sequences';

interface TensParams {
  maxTenCount: number;
}

interface SkipParams {
  maxValue: number;
  canCountDown: boolean;
}

const STEP_NAMES: Record<number, Bilingual> = {
  5: { en: 'fives', zh: '五个五个' },
  10: { en: 'tens', zh: '十个十个' },
  100: { en: 'hundreds', zh: '一百一百' },
};

function describeCounting(step: number): Sentence {
  const name = STEP_NAMES[Math.abs(step)];
  return {
    en: `Count ${step < 0 ? 'back ' : ''}by ${name.en}.`,
    zh: `${name.zh}地${step < 0 ? '倒着' : ''}数。`,
  };
}

function explainTens(tenCount: number): Step[] {
  const total = tenCount * 10;
  const tens = toCountingUnits(tenCount, 1);
  return [
    { ...describeCounting(10), equation: toList(createRange(10, total, 10)) },
    { en: text`${tens} make ${total}.`, zh: text`${tens}是${total}。` },
  ];
}

function askCubeCount(tenCount: number): Problem {
  return {
    form: 'countRods',
    prompt: {
      en: 'Each tower has ten cubes. How many cubes are there in all?',
      zh: '每一条有十个小方块，一共有多少个小方块？',
    },
    diagram: { type: 'baseTen', numbers: [{ tens: tenCount }] },
    answer: createNumberAnswer(tenCount * 10),
    hint: {
      en: 'Touch each tower and count by tens.',
      zh: '点一条，数一个十，十个十个地数。',
    },
    steps: explainTens(tenCount),
    slips: { countedTensAsOnes: tenCount },
  };
}

function askTenCount(tenCount: number): Problem {
  return {
    form: 'howManyTens',
    prompt: {
      en: text`How many tens make ${tenCount * 10}?`,
      zh: text`${tenCount * 10}里面有几个十？`,
    },
    answer: createNumberAnswer(tenCount, { layout: toCountingUnits(BOX, 1) }),
    hint: {
      en: 'Count by tens and put up a finger each time.',
      zh: '十个十个地数，数一次伸一根手指。',
    },
    steps: explainTens(tenCount),
    slips: { gaveValueForUnitCount: tenCount * 10 },
  };
}

export function generateCountByTens(
  random: Random,
  { maxTenCount }: TensParams,
): Problem {
  if (random.pickBoolean(0.4)) {
    const first = random.pickInteger(1, maxTenCount - TERM_COUNT + 1) * 10;
    return askMissingTerm(random, listTerms(first, 10), describeCounting(10));
  }
  return random.pickOne([askCubeCount, askTenCount])(
    random.pickInteger(2, maxTenCount),
  );
}

/** Half of the runs by fives and tens cross a hundred, which is where counting goes wrong. */
function pickAscendingTerms(
  random: Random,
  step: number,
  maxValue: number,
): number[] {
  const span = (TERM_COUNT - 1) * step;
  const first =
    step < 100 && random.pickBoolean()
      ? random.pickInteger(100, maxValue - 100, 100) -
        random.pickInteger(step, span, step)
      : random.pickInteger(
          10,
          maxValue - span,
          step === 5 ? 5 : random.pickOne([1, 10]),
        );
  return listTerms(first, step);
}

function askTickValue(random: Random, terms: readonly number[]): Problem {
  const missingIndex = random.pickInteger(2, terms.length - 1);
  return {
    form: 'missingTick',
    prompt: {
      en: 'Which number is missing from the number line?',
      zh: '直线上问号处的数是多少？',
    },
    diagram: {
      type: 'numberLine',
      minimum: terms[0],
      maximum: terms[terms.length - 1],
      step: terms[1] - terms[0],
      labels: terms.map((at, index) => ({
        at,
        label: index === missingIndex ? '?' : at,
      })),
    },
    answer: createNumberAnswer(terms[missingIndex]),
    hint: {
      en: 'Use the first two numbers to see how much each step is worth.',
      zh: '先看前两个数，想想一格表示多少。',
    },
    steps: explainTerm(terms, missingIndex),
    slips: listTermSlips(terms, missingIndex),
  };
}

export function generateSkipCounting(
  random: Random,
  { maxValue, canCountDown }: SkipParams,
): Problem {
  const step = random.pickOne([5, 10, 100]);
  const terms = pickAscendingTerms(random, step, maxValue);
  if (random.pickBoolean(0.3)) {
    return askTickValue(random, terms);
  }
  return canCountDown && random.pickBoolean(0.3)
    ? askMissingTerm(random, terms.reverse(), describeCounting(-step))
    : askMissingTerm(random, terms, describeCounting(step));
}
