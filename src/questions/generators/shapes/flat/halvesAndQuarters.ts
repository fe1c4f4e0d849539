import {
  createChoiceAnswer,
  createNumberAnswer,
  createRange,
  defineNoun,
  joinValues,
  math,
  pickForLevel,
  Random,
  text,
  toQuantity,
  type GeneratorContext,
  type Problem,
  type Step,
} from '../../../authoring';
import { askEqualPartition } from './equalShares';
import {
  createPartitionFigure,
  EQUAL_PARTS_HINT,
  pickPartition,
} from './partitions';

const HALF = {
  name: { en: 'one half', zh: '一半' },
  partCount: 2,
  shadedCount: 1,
};
const QUARTER = {
  name: { en: 'one quarter', zh: '四分之一' },
  partCount: 4,
  shadedCount: 1,
};
const THREE_QUARTERS = {
  name: { en: 'three quarters', zh: '四分之三' },
  partCount: 4,
  shadedCount: 3,
};
const WHOLE = {
  name: { en: 'all of it', zh: '全部' },
  partCount: 4,
  shadedCount: 4,
};
const PORTIONS = [HALF, QUARTER, THREE_QUARTERS, WHOLE];
const PANCAKE = defineNoun('pancake', '张', '饼');

type Portion = typeof HALF;

function explainPortion({ name, partCount, shadedCount }: Portion): Step {
  return {
    en: text`There are ${partCount} equal parts, with ${shadedCount} shaded. That is ${name.en}.`,
    zh: text`平均分成${partCount}份，涂了其中的${shadedCount}份，就是${name.zh}。`,
  };
}

function askShadedPicture(random: Random): Problem {
  const [portion, confused] = random.shuffleItems([HALF, QUARTER]);
  const pickOption = (partCount: number, isEqual: boolean) =>
    createPartitionFigure(pickPartition(random, partCount, isEqual, 1));
  const correct = pickOption(portion.partCount, true);
  return {
    form: 'shadedPicture',
    prompt: {
      en: `Which shape has ${portion.name.en} shaded?`,
      zh: `哪个图形的涂色部分正好是它的${portion.name.zh}？`,
    },
    answer: createChoiceAnswer(correct, [pickOption(3, true)]),
    hint: EQUAL_PARTS_HINT,
    steps: [explainPortion(portion)],
    slips: {
      acceptedUnequalShares: pickOption(portion.partCount, false),
      confusedHalfAndQuarter: pickOption(confused.partCount, true),
    },
  };
}

function askShadedName(random: Random): Problem {
  const portion = random.pickOne([HALF, QUARTER, ...PORTIONS]);
  const confused = portion === HALF ? QUARTER : HALF;
  return {
    form: 'shadedName',
    prompt: {
      en: 'How much of the shape is shaded?',
      zh: '这个图形涂了多少？',
    },
    diagram: createPartitionFigure(
      pickPartition(random, portion.partCount, true, portion.shadedCount),
      [170, 100],
    ),
    answer: createChoiceAnswer(
      portion.name,
      PORTIONS.map(({ name }) => name),
    ),
    hint: {
      en: 'Count all the equal parts. Then count the shaded ones.',
      zh: '先数平均分成了几份，再数涂了几份。',
    },
    steps: [explainPortion(portion)],
    slips: {
      confusedHalfAndQuarter:
        portion.shadedCount === 1 ? confused.name : undefined,
    },
  };
}

function askPieceTotal(random: Random): Problem {
  const [{ partCount }, confused] = random.shuffleItems([HALF, QUARTER]);
  const wholeCount = random.pickInteger(2, 4);
  const shares =
    partCount === 2
      ? { en: 'halves', zh: '二等分' }
      : { en: 'quarters', zh: '四等分' };
  const pancakes = toQuantity(wholeCount, PANCAKE);
  const total = wholeCount * partCount;
  return {
    form: 'pieceTotal',
    prompt: {
      en: text`There are ${pancakes}. Each is cut into ${shares.en}. How many pieces are there in all?`,
      zh: text`有${pancakes}，每张都${shares.zh}，一共能分成几块？`,
    },
    answer: createNumberAnswer(total),
    hint: {
      en: 'First think how many pieces one pancake makes.',
      zh: '先想一张饼能分成几块。',
    },
    steps: [
      {
        en: text`One pancake makes ${partCount} ${shares.en}.`,
        zh: text`一张饼${shares.zh}，分成${partCount}块。`,
        diagram: createPartitionFigure({
          style: 'sectors',
          partCount,
          isEqual: true,
        }),
      },
      {
        en: 'Add the pieces of every pancake.',
        zh: '把每张饼的块数加起来。',
        equation: math`${joinValues(
          createRange(1, wholeCount).map(() => partCount),
          '+',
        )} = ${total}`,
      },
    ],
    slips: { confusedHalfAndQuarter: wholeCount * confused.partCount },
  };
}

function askCutShape(random: Random): Problem {
  return askEqualPartition(random, random.pickOne([2, 4]));
}

export function generateHalvesAndQuarters(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askCutShape, askShadedPicture],
    [askShadedName, askPieceTotal],
  )(random);
}
