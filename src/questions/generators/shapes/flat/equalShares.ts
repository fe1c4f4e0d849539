import {
  capitalizeText,
  createChoiceAnswer,
  pickForLevel,
  Random,
  text,
  type Bilingual,
  type GeneratorContext,
  type Problem,
  type Step,
} from '../../../authoring';
import { pickOthers } from '../selection';
import { FIGURE_SIZES } from '../unletteredFigure';
import {
  createPartitionFigure,
  EQUAL_PARTS_HINT,
  listPartitionStyles,
  pickPartition,
  type PartitionStyle,
} from './partitions';

const PART_COUNTS = [2, 3, 4];

const SHARE_NAMES: Record<number, Bilingual> = {
  2: { en: 'halves', zh: '二等分' },
  3: { en: 'thirds', zh: '三等分' },
  4: { en: 'fourths', zh: '四等分' },
};

const UNEQUAL_SHARES = { en: 'unequal parts', zh: '没有平均分' };

function explainShareName(partCount: number): Step {
  const name = SHARE_NAMES[partCount];
  return {
    en: text`${capitalizeText(name.en)} are ${partCount} parts of the same size.`,
    zh: text`${name.zh}就是分成同样大的${partCount}份。`,
  };
}

export function askEqualPartition(random: Random, partCount: number): Problem {
  const correct = createPartitionFigure(pickPartition(random, partCount, true));
  return {
    form: 'equalPartition',
    prompt: {
      en: `Which shape is cut into ${SHARE_NAMES[partCount].en}?`,
      zh: text`哪个图形被平均分成了${partCount}份？`,
    },
    answer: createChoiceAnswer(
      correct,
      pickOthers(random, PART_COUNTS, partCount).map(count =>
        createPartitionFigure(pickPartition(random, count, true)),
      ),
    ),
    hint: EQUAL_PARTS_HINT,
    steps: [
      explainShareName(partCount),
      {
        en: text`This shape has ${partCount} parts, and they match exactly.`,
        zh: text`这个图形正好分成${partCount}份，每份一样大。`,
      },
    ],
    slips: {
      acceptedUnequalShares: createPartitionFigure(
        pickPartition(random, partCount, false),
      ),
    },
    hidesNumberWords: true,
  };
}

function askUnequalPartition(random: Random, partCount: number): Problem {
  const correct = createPartitionFigure(
    pickPartition(random, partCount, false),
  );
  const createEqualOption = (style: PartitionStyle) =>
    createPartitionFigure({ style, partCount, isEqual: true });
  const styles = random.shuffleItems(listPartitionStyles(partCount, true));
  return {
    form: 'unequalPartition',
    prompt: {
      en: text`Which cake is not cut into equal shares for ${partCount} friends?`,
      zh: text`${partCount}个小朋友分蛋糕。哪个蛋糕不是平均分的？`,
    },
    answer: createChoiceAnswer(correct, styles.map(createEqualOption)),
    hint: {
      en: 'Imagine stacking the pieces of each cake. Would they match?',
      zh: '想象把切开的几块叠在一起，能完全重合吗？',
    },
    steps: [
      {
        en: 'Equal shares are all the same size.',
        zh: '每份同样大，才是平均分。',
      },
      {
        en: 'In this cake, one piece is bigger than another.',
        zh: '这个蛋糕切得有大有小，不是平均分。',
      },
    ],
    slips: {
      rejectedSlantedCut: styles.includes('diagonals')
        ? createEqualOption('diagonals')
        : undefined,
    },
  };
}

function askShareName(random: Random, partCount: number): Problem {
  const isEqual = random.pickBoolean(0.65);
  const name = SHARE_NAMES[partCount];
  return {
    form: 'shareName',
    prompt: { en: 'What is this shape cut into?', zh: '这个图形是怎样分的？' },
    diagram: createPartitionFigure(
      pickPartition(random, partCount, isEqual),
      FIGURE_SIZES.question,
    ),
    answer: createChoiceAnswer(isEqual ? name : UNEQUAL_SHARES, [
      UNEQUAL_SHARES,
      ...Object.values(SHARE_NAMES),
    ]),
    hint: EQUAL_PARTS_HINT,
    steps: [
      explainShareName(partCount),
      isEqual
        ? {
            en: text`These ${partCount} parts match, so they are ${name.en}.`,
            zh: text`图中的${partCount}份一样大，所以是${name.zh}。`,
          }
        : {
            en: text`These ${partCount} parts do not match, so they are unequal parts.`,
            zh: text`图中的${partCount}份有大有小，所以没有平均分。`,
          },
    ],
    slips: { acceptedUnequalShares: name },
  };
}

export function generateEqualSharesOfShapes(
  random: Random,
  _params: object,
  { level }: GeneratorContext,
): Problem {
  return pickForLevel(
    random,
    level,
    [askEqualPartition, askUnequalPartition],
    [askShareName],
  )(random, random.pickOne(PART_COUNTS));
}
